import type { CancelTimer, Clock } from '../../platform/Clock';
import type { AscendingClock } from '../AscendingClock';

const INTERVAL_MS = 1000;

/**
 * Detects that Android has suspended the app, which raises no event. It measures epoch time, because
 * monotonic time stops while the phone sleeps, so a clock set forward in the background looks the same.
 */
export class Heartbeat {
  private lastBeatMs: number;
  private cancelTimer: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly epochClock: AscendingClock,
    private readonly maxGapMs: number,
    private readonly onGap: (gapMs: number) => void,
  ) {
    this.lastBeatMs = epochClock.readEpochMs();
    this.cancelTimer = this.scheduleBeat();
  }

  /** If more than maxGapMs have passed since the last call, calls onGap and returns true. */
  checkGap(): boolean {
    const gapMs = this.epochClock.readEpochMs() - this.lastBeatMs;
    this.lastBeatMs += gapMs;
    const hasGap = gapMs > this.maxGapMs;
    if (hasGap) {
      this.onGap(gapMs);
    }
    return hasGap;
  }

  /** The time so far is not reported as a gap. */
  resetGap(): void {
    this.lastBeatMs = this.epochClock.readEpochMs();
  }

  stop(): void {
    this.cancelTimer();
  }

  private scheduleBeat(): CancelTimer {
    return this.clock.setTimer(() => {
      this.cancelTimer = this.scheduleBeat();
      this.checkGap();
    }, INTERVAL_MS);
  }
}
