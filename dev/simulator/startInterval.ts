import type { CancelTimer, Clock } from '../../src/platform/Clock';

/** Calls callback every intervalMs with the index of the call, until the result is called. */
export function startInterval(
  clock: Clock,
  intervalMs: number,
  callback: (index: number) => void,
): CancelTimer {
  let index = 0;
  const runInterval = (): void => {
    cancelTimer = clock.setTimer(runInterval, intervalMs);
    callback(index++);
  };
  let cancelTimer = clock.setTimer(runInterval, intervalMs);
  return () => cancelTimer();
}
