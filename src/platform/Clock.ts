export type CancelTimer = () => void;

export interface Clock {
  /** For timestamps. It jumps when the user or the network sets the time. */
  getEpochMs(): number;
  /** For durations. */
  getMonotonicMs(): number;
  /**
   * On the phone, timers fire on display frames (16.7 ms). They stop in the background unless the
   * ForegroundService runs.
   */
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}
