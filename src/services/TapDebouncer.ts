import type { Clock } from '../platform/Clock';

/** Android's double-tap timeout of 300 ms, plus the duration of the second press. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

/** An exchange can end between the two taps of a double tap, so a busy flag alone would send twice. */
export class TapDebouncer {
  private lastTap = { key: '', timeMs: -Infinity };

  constructor(private readonly clock: Clock) {}

  /** Returns false for the second tap of a double tap on the action that key identifies. */
  acceptTap(key: string): boolean {
    const timeMs = this.clock.getMonotonicMs();
    if (key === this.lastTap.key && timeMs - this.lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS) {
      return false;
    }
    this.lastTap = { key, timeMs };
    return true;
  }
}
