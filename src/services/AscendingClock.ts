import type { Clock } from '../platform/Clock';

/**
 * An epoch time that never runs backwards: after the phone's clock is set back, it continues from
 * where it was. It does follow a jump forward, because monotonic time stops while the phone sleeps.
 */
export class AscendingClock {
  /** The largest difference between the epoch time and the monotonic time so far. */
  private offsetMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  readEpochMs(): number {
    const epochMs = this.clock.getEpochMs();
    const monotonicMs = this.clock.getMonotonicMs();
    this.offsetMs = Math.max(this.offsetMs, epochMs - monotonicMs);
    return Math.max(epochMs, Math.floor(monotonicMs + this.offsetMs));
  }
}
