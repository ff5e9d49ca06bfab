import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ReportProgress } from '../models/schema/backup';
import { yieldToEventLoop } from '../services/timers';

const MAX_BLOCKING_MS = 100;

interface TaskProgress {
  /** From 0 to 1. It is null unless a task has been running for MAX_BLOCKING_MS. */
  progress: number | null;
  runTask: <Result>(task: (reportProgress: ReportProgress) => Promise<Result>) => Promise<Result>;
}

/** Lets the screen render and take taps between the steps of a long computation. */
export function useTaskProgress(): TaskProgress {
  const { clock } = useServices();
  const [progress, setProgress] = useState<number | null>(null);

  const runTask: TaskProgress['runTask'] = (task) => {
    let resumedAtMs = clock.getMonotonicMs();
    return task(async (newProgress) => {
      if (clock.getMonotonicMs() - resumedAtMs >= MAX_BLOCKING_MS) {
        setProgress(newProgress);
        await yieldToEventLoop(clock);
        resumedAtMs = clock.getMonotonicMs();
      }
    }).finally(() => setProgress(null));
  };

  return { progress, runTask };
}
