import type { Clock } from './Clock';

/** Uses only standard globals, so it serves the phone, the browser and Node. */
export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  setTimer(callback, delayMs) {
    // setTimeout truncates a fractional delay.
    const timer = setTimeout(callback, Math.ceil(delayMs));
    return () => clearTimeout(timer);
  },
};
