import type { CancelTimer, Clock } from '../platform/Clock';

const NOTIFY_INTERVAL_MS = 100;

/** Resolves after delayMs, or as soon as signal aborts. A delay of 0 or less sets no timer. */
export function waitForDelay(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  if (delayMs <= 0 || signal?.aborted) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const finishWait = (): void => {
      cancelTimer();
      signal?.removeEventListener('abort', finishWait);
      resolve();
    };
    const cancelTimer = clock.setTimer(finishWait, delayMs);
    signal?.addEventListener('abort', finishWait);
  });
}

/** Lets pending events and renders run between the batches of a long operation. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return waitForDelay(clock, 1);
}

/** Runs action once for any number of calls of schedule, after the delay of the first. */
export class DeferredCall {
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly action: () => void,
  ) {}

  schedule(delayMs: number): void {
    this.cancelTimer ??= this.clock.setTimer(() => {
      this.cancelTimer = null;
      this.action();
    }, delayMs);
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}

/**
 * Returns a function that schedules one call of notify 100 ms later, however often it is called
 * until then. Services use it to publish fast-changing data to the screens.
 */
export function throttleNotification(clock: Clock, notify: () => void): () => void {
  const notification = new DeferredCall(clock, notify);
  return () => notification.schedule(NOTIFY_INTERVAL_MS);
}
