import { MIN_UNREADABLE_RUN_LENGTH, type ObservedRange } from '../../models/discovery/busTraffic';
import { findShortestPeriodMs, getSilenceTimeoutMs } from '../../models/listen/masterSilence';
import { isUnresponsiveStatus } from '../../models/monitor/slaveHealth';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { Sniffer } from '../discovery/sniffer/Sniffer';
import type { ReadingFeed } from '../readings/ReadingFeed';
import type { MasterCycle } from './MasterCycle';
import { SlavePauseDetector } from './SlavePauseDetector';

/** Pauses the feed while no read of the profile's slaves is received from the other master. */
export class MasterSilenceDetector {
  /**
   * The period of the latest answered range that has one. It is null until the master's first read,
   * and then 0 until the master repeats a read.
   */
  private periodMs: number | null = null;
  /** The monotonic time of the latest request. One without a response is reported seconds later. */
  private lastRequestMs = -Infinity;
  private cancelTimer: CancelTimer | null = null;
  private readonly slavePauseDetector: SlavePauseDetector;

  constructor(
    private readonly services: { clock: Clock; sniffer: Sniffer },
    private readonly feed: ReadingFeed,
    private readonly cycle: MasterCycle,
  ) {
    this.slavePauseDetector = new SlavePauseDetector(services.clock, feed);
    feed.on('pause', () => this.cancelTimer?.());
    feed.on('resume', () => this.restartTimer());
    feed.on('stop', () => this.cancelTimer?.());
  }

  /** ranges are those of the profile's slaves that the master read before the feed started. */
  start(ranges: ObservedRange[]): void {
    this.periodMs = findShortestPeriodMs(ranges);
    this.slavePauseDetector.start(ranges);
    this.restartTimer();
  }

  addRead(range: ObservedRange): void {
    if (this.feed.getState().status === 'paused') {
      // A suspended app can receive this read before any of its timers fires.
      this.feed.requestFlush();
      this.feed.setPauseReason(null);
    }
    this.periodMs = findShortestPeriodMs([range]) ?? this.periodMs ?? 0;
    this.slavePauseDetector.addRead(range);
    this.lastRequestMs = Math.max(this.lastRequestMs, range.latestEntry.startMs);
    this.restartTimer(this.services.clock.getMonotonicMs() - this.lastRequestMs);
  }

  /** The master has already been silent for silenceMs. */
  private restartTimer(silenceMs = 0): void {
    const { clock, sniffer } = this.services;
    this.cancelTimer?.();
    // The cycle time replaces the period if no repeated read has succeeded.
    const { cycleMs } = this.feed.statistics.getState();
    const periodMs = this.periodMs === 0 ? cycleMs : (this.periodMs ?? 0);
    if (periodMs === null || this.feed.getState().source !== 'listener') {
      return;
    }
    const timeoutMs = getSilenceTimeoutMs(periodMs);
    const previousRunLength = sniffer.getState().unreadableRunLength;
    this.cancelTimer = clock.setTimer(() => {
      this.pauseFeed(
        this.hasUnreadableTraffic(previousRunLength),
        silenceMs + timeoutMs - periodMs,
      );
      // The reason can change during the pause.
      this.restartTimer();
    }, timeoutMs);
  }

  /** True if the unreadable run has grown since it had previousRunLength. */
  private hasUnreadableTraffic(previousRunLength: number): boolean {
    const runLength = this.services.sniffer.getState().unreadableRunLength;
    // A shorter run is a new one.
    const byteCount = runLength < previousRunLength ? runLength : runLength - previousRunLength;
    return byteCount >= MIN_UNREADABLE_RUN_LENGTH;
  }

  /** A master may wait long before it retries a slave that does not answer. That is still an outage. */
  private pauseFeed(isUnreadable: boolean, ageMs: number): void {
    const statuses = this.feed.statistics.getState().slaves.map(({ health }) => health);
    if (statuses.includes('responding') || !statuses.some(isUnresponsiveStatus)) {
      this.cycle.flushCycles();
      this.feed.setPauseReason(isUnreadable ? 'unreadableTraffic' : 'masterSilent', ageMs);
    }
  }
}
