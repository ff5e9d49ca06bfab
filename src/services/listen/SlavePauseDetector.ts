import { isUnanswered } from '../../modbus/pdu/readResult';
import { getEntryResult, type ObservedRange } from '../../models/discovery/busTraffic';
import { findShortestPeriodMs, getSilenceTimeoutMs } from '../../models/listen/masterSilence';
import { getSlaveStatistics } from '../../models/monitor/linkStatistics';
import { isUnresponsiveStatus } from '../../models/monitor/slaveHealth';
import { listSlaveIds } from '../../models/schema/profile';
import type { Clock } from '../../platform/Clock';
import type { ReadingFeed } from '../readings/ReadingFeed';

/** A master that has not repeated an unanswered read after this time has dropped the slave. */
const MAX_RETRY_DELAY_MS = 180_000;

interface SlaveReads {
  /** It is null until the master's first read of the slave, and then 0 until it repeats a read. */
  periodMs: number | null;
  /** The monotonic time of the latest read, or of a later start or resumption of the feed. */
  idleSinceMs: number;
  wasUnanswered: boolean;
}

/** Reports each slave of the profile that the other master leaves out while it reads another. */
export class SlavePauseDetector {
  private readsBySlaveId = new Map<number, SlaveReads>();

  constructor(
    private readonly clock: Clock,
    private readonly feed: ReadingFeed,
  ) {
    feed.on('profileChange', () => this.trackProfileSlaves([]));
    feed.on('resume', () =>
      this.readsBySlaveId.forEach((reads) => (reads.idleSinceMs = clock.getMonotonicMs())),
    );
  }

  /** ranges are those that the master read before the feed started. */
  start(ranges: ObservedRange[]): void {
    this.readsBySlaveId.clear();
    this.trackProfileSlaves(ranges);
  }

  addRead(range: ObservedRange): void {
    const nowMs = this.clock.getMonotonicMs();
    for (const [slaveId, reads] of this.readsBySlaveId) {
      const { periodMs } = reads;
      const idleMs = nowMs - reads.idleSinceMs;
      if (slaveId === range.slaveId) {
        this.feed.setSlavePaused(slaveId, false);
        this.readsBySlaveId.set(slaveId, {
          periodMs: findShortestPeriodMs([range]) ?? periodMs ?? 0,
          idleSinceMs: nowMs,
          wasUnanswered: isUnanswered(
            getEntryResult(range.latestEntry, { ...range, values: null }),
          ),
        });
      } else if (idleMs > this.getTimeoutMs(slaveId, reads)) {
        this.feed.setSlavePaused(slaveId, true, idleMs - (periodMs ?? 0));
      }
    }
  }

  /** A master may wait long before it retries a slave that does not answer. That is part of an outage. */
  private getTimeoutMs(slaveId: number, { periodMs, wasUnanswered }: SlaveReads): number {
    const { health } = getSlaveStatistics(this.feed.statistics.getState(), slaveId);
    if (periodMs === 0 || isUnresponsiveStatus(health)) {
      return Infinity;
    }
    return Math.max(getSilenceTimeoutMs(periodMs ?? 0), wasUnanswered ? MAX_RETRY_DELAY_MS : 0);
  }

  private trackProfileSlaves(ranges: ObservedRange[]): void {
    const profile = this.feed.getProfile();
    const createReads = (slaveId: number): SlaveReads => ({
      periodMs: findShortestPeriodMs(ranges.filter((range) => range.slaveId === slaveId)),
      idleSinceMs: this.clock.getMonotonicMs(),
      wasUnanswered: false,
    });
    this.readsBySlaveId = new Map(
      (profile ? listSlaveIds(profile) : []).map((slaveId) => [
        slaveId,
        this.readsBySlaveId.get(slaveId) ?? createReads(slaveId),
      ]),
    );
  }
}
