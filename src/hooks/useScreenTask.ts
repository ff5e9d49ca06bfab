import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { keepAwakeWhile } from '../services/keepAwakeWhile';
import type { ReadableStore } from '../services/Store';
import { useStore } from './useStore';

/**
 * Returns the state of task, and stops it when the screen loses focus. The display stays on
 * while it runs, because the background would end it.
 */
export function useScreenTask<State extends { status: string }>(
  task: ReadableStore<State> & { stop(): Promise<void> },
): State {
  const { display } = useServices().platform;
  useFocusEffect(useCallback(() => () => void task.stop(), [task]));
  useEffect(
    () => keepAwakeWhile(display, task, ({ status }) => status === 'running'),
    [display, task],
  );
  return useStore(task);
}
