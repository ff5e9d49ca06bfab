import type { RegisterReading } from '../../models/monitor/reading';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { ReadingFeed } from '../readings/ReadingFeed';

const MAX_IDLE_MS = 5000;

interface MasterRead {
  rangeKey: string;
  /** The epoch time of the request. A reading has that of the request that returned its value. */
  ts: number;
  /** The monotonic time of the request. One without a response is reported seconds later. */
  requestMs: number;
  /** The readings that it completes. The read of an exponent completes those of earlier reads. */
  readings: RegisterReading[];
  /** True if its response has values, even if they complete no reading yet. */
  hasValues: boolean;
  /** If it is true, the next read of this range belongs to the same cycle. */
  allowsRetry: boolean;
  /** The ts of each read whose value still awaits its exponent. */
  pendingTimestamps: number[];
}

interface Cycle {
  readings: Map<string, RegisterReading>;
  rangeKeys: Set<string>;
  /** The ts of each of its reads. */
  timestamps: Set<number>;
  /** Both are monotonic times. */
  startMs: number;
  lastRequestMs: number;
  /** It is null unless the next cycle ended this one. */
  cycleMs: number | null;
}

/**
 * Groups another master's reads into the cycles of the feed, each of which is a row of a recording.
 * A cycle ends when the master returns to a range, or has read nothing for MAX_IDLE_MS. It is
 * published once none of its values awaits an exponent, so that each value is in the row of its read.
 */
export class MasterCycle {
  /** The cycles that are not published yet, oldest first. The last one may be openCycle. */
  private cycles: Cycle[] = [];
  private openCycle: Cycle | null = null;
  /** The latest cycle, if the idle timer ended it. One of its requests may have been outstanding. */
  private timedOutCycle: Cycle | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly feed: Pick<ReadingFeed, 'endCycle'>,
  ) {}

  addRead(read: MasterRead): void {
    const { rangeKey, ts, requestMs, readings, allowsRetry, pendingTimestamps } = read;
    if (!this.belongsToTimedOutCycle(read)) {
      this.timedOutCycle = null;
    }
    const cycle = this.timedOutCycle ?? this.getOrCreateCycle(rangeKey);
    cycle.lastRequestMs = Math.max(cycle.lastRequestMs, requestMs);
    cycle.timestamps.add(ts);
    if (!allowsRetry) {
      cycle.rangeKeys.add(rangeKey);
    }
    for (const reading of readings) {
      this.cycles
        .findLast(({ timestamps }) => timestamps.has(reading.ts))
        ?.readings.set(reading.registerId, reading);
    }
    this.cancelTimer?.();
    this.cancelTimer = this.clock.setTimer(() => {
      this.openCycle = null;
      this.timedOutCycle = cycle;
      this.publishCycles(pendingTimestamps);
    }, MAX_IDLE_MS);
    this.publishCycles(pendingTimestamps);
  }

  /** Publishes every cycle as it is, including the one that is under way. */
  flushCycles(): void {
    this.cancelTimer?.();
    this.openCycle = null;
    this.timedOutCycle = null;
    this.publishCycles([]);
  }

  discardCycles(): void {
    this.cycles = [];
    this.flushCycles();
  }

  /** A failed read is already an empty cell of that row. A read with values needs a row of its own. */
  private belongsToTimedOutCycle({ rangeKey, requestMs, hasValues }: MasterRead): boolean {
    const cycle = this.timedOutCycle;
    return (
      cycle !== null &&
      !hasValues &&
      !cycle.rangeKeys.has(rangeKey) &&
      requestMs - cycle.lastRequestMs < MAX_IDLE_MS
    );
  }

  private getOrCreateCycle(rangeKey: string): Cycle {
    const nowMs = this.clock.getMonotonicMs();
    if (this.openCycle?.rangeKeys.has(rangeKey)) {
      this.openCycle.cycleMs = Math.round(nowMs - this.openCycle.startMs);
      this.openCycle = null;
    }
    if (this.openCycle === null) {
      this.openCycle = {
        readings: new Map(),
        rangeKeys: new Set(),
        timestamps: new Set(),
        startMs: nowMs,
        lastRequestMs: -Infinity,
        cycleMs: null,
      };
      this.cycles.push(this.openCycle);
    }
    return this.openCycle;
  }

  private publishCycles(pendingTimestamps: number[]): void {
    const isComplete = (cycle: Cycle): boolean =>
      cycle !== this.openCycle && !pendingTimestamps.some((ts) => cycle.timestamps.has(ts));
    // A listener of the feed can discard the remaining cycles, so each pass reads the list again.
    while (this.cycles.length > 0 && isComplete(this.cycles[0])) {
      const [{ readings, lastRequestMs, cycleMs }] = this.cycles.splice(0, 1);
      const ageMs = Math.round(this.clock.getMonotonicMs() - lastRequestMs);
      this.feed.endCycle(readings, { cycleMs, hasOverrun: false }, ageMs);
    }
  }
}
