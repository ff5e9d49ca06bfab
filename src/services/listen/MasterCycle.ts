import type { RegisterReading } from '../../models/monitor/reading';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { ReadingFeed } from '../readings/ReadingFeed';

const MAX_IDLE_MS = 5000;

/**
 * Groups another master's reads into the cycles of the feed, each of which is a row of a recording.
 * A cycle ends when the master returns to a range, or has read nothing for MAX_IDLE_MS.
 */
export class MasterCycle {
  private readings = new Map<string, RegisterReading>();
  private readonly rangeKeys = new Set<string>();
  private startMs = 0;
  private lastReadMs = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly feed: Pick<ReadingFeed, 'endCycle'>,
  ) {}

  /** If allowsRetry is true, the next read of this range belongs to the same cycle. */
  addRead(rangeKey: string, readings: RegisterReading[], allowsRetry: boolean): void {
    const nowMs = this.clock.getMonotonicMs();
    if (this.rangeKeys.has(rangeKey)) {
      this.endCycle(Math.round(nowMs - this.startMs));
    }
    if (this.cancelTimer === null) {
      this.startMs = nowMs;
    }
    if (!allowsRetry) {
      this.rangeKeys.add(rangeKey);
    }
    readings.forEach((reading) => this.readings.set(reading.registerId, reading));
    this.lastReadMs = nowMs;
    this.cancelTimer?.();
    this.cancelTimer = this.clock.setTimer(() => this.flushCycle(), MAX_IDLE_MS);
  }

  /** Ends the cycle that is under way, if there is one. */
  flushCycle(): void {
    if (this.cancelTimer !== null) {
      this.endCycle(null);
    }
  }

  discardCycle(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.readings = new Map();
    this.rangeKeys.clear();
  }

  private endCycle(cycleMs: number | null): void {
    const { readings } = this;
    this.discardCycle();
    const ageMs = Math.round(this.clock.getMonotonicMs() - this.lastReadMs);
    this.feed.endCycle(readings, { cycleMs, hasOverrun: false }, ageMs);
  }
}
