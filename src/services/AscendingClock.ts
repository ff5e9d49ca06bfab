import type { Unsubscribe } from '../platform/EventSource';
import type { Platform } from '../platform/Platform';

/** A smaller step of the phone's clock is a routine correction, and is followed. */
const MIN_JUMP_MS = 1000;

/**
 * An epoch time that continues from where it was when the phone's clock is set. The exception is a
 * jump forward while the app is in the background. That cannot be told from sleep, during which
 * Android's monotonic time stops, so it counts as elapsed time.
 */
export class AscendingClock {
  /** The largest difference between the returned time and the monotonic time so far. */
  private offsetMs = -Infinity;
  /** The sum of the jumps forward that were not followed. */
  private skippedMs = 0;
  /** True if the app has been in the foreground at all times since the previous read. */
  private hasStayedInForeground = false;
  readonly unsubscribe: Unsubscribe;

  constructor(private readonly platform: Pick<Platform, 'clock' | 'lifecycle'>) {
    this.unsubscribe = platform.lifecycle.on('background', () => {
      this.hasStayedInForeground = false;
    });
  }

  readEpochMs(): number {
    const { clock, lifecycle } = this.platform;
    const phoneEpochMs = clock.getEpochMs();
    const monotonicMs = clock.getMonotonicMs();
    const jumpMs = phoneEpochMs - this.skippedMs - (monotonicMs + this.offsetMs);
    if (this.hasStayedInForeground && jumpMs >= MIN_JUMP_MS) {
      this.skippedMs += Math.round(jumpMs);
    }
    this.hasStayedInForeground = lifecycle.isInForeground();
    const epochMs = phoneEpochMs - this.skippedMs;
    this.offsetMs = Math.max(this.offsetMs, epochMs - monotonicMs);
    return Math.max(epochMs, Math.floor(monotonicMs + this.offsetMs));
  }
}
