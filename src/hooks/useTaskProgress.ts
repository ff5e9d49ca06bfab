import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ProgressCallback } from '../models/schema/backup';
import { yieldToEventLoop } from '../services/timers';

const MAX_BLOCKING_MS = 100;

export interface TaskProgress {
  /** null unless a task has been running for MAX_BLOCKING_MS. progress runs from 0 to 1. */
  task: { label: string; progress: number } | null;
  runTask: <Result>(
    label: string,
    runSteps: (reportProgress: ProgressCallback) => Promise<Result>,
  ) => Promise<Result>;
}

/** Lets the screen render and take taps between the steps of a long computation. */
export function useTaskProgress(): TaskProgress {
  const { clock } = useServices();
  const [task, setTask] = useState<TaskProgress['task']>(null);

  const runTask: TaskProgress['runTask'] = (label, runSteps) => {
    let resumedAtMs = clock.getMonotonicMs();
    return runSteps(async (progress) => {
      if (clock.getMonotonicMs() - resumedAtMs >= MAX_BLOCKING_MS) {
        setTask({ label, progress });
        await yieldToEventLoop(clock);
        resumedAtMs = clock.getMonotonicMs();
      }
    }).finally(() => setTask(null));
  };

  return { task, runTask };
}
