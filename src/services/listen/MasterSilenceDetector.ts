import {
  getMedianIntervalMs,
  MIN_UNREADABLE_RUN_LENGTH,
  type ObservedRange,
} from '../../models/discovery/busTraffic';
import { getMaxLiveAgeMs } from '../../models/monitor/liveness';
import { isUnresponsiveStatus } from '../../models/monitor/slaveHealth';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { Sniffer } from '../discovery/sniffer/Sniffer';
import type { ReadingFeed } from '../readings/ReadingFeed';
import type { MasterCycle } from './MasterCycle';

const MIN_SILENCE_MS = 10_000;

/** Returns 0 after a failed read, because the intervals of its retries are not the master's period. */
function getAnsweredPeriodMs(range: ObservedRange): number {
  return range.latestEntry.status === 'ok' ? getMedianIntervalMs(range) : 0;
}

/** Pauses the feed while no read of the profile's slaves is received from the other master. */
export class MasterSilenceDetector {
  /**
   * The period of the latest answered range that has one. It is null until the master's first read,
   * and then 0 until the master repeats a read.
   */
  private periodMs: number | null = null;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly services: { clock: Clock; sniffer: Sniffer },
    private readonly feed: ReadingFeed,
    private readonly cycle: MasterCycle,
  ) {
    feed.on('pause', () => this.cancelTimer?.());
    feed.on('resume', () => this.restartTimer());
    feed.on('stop', () => this.cancelTimer?.());
  }

  /** ranges are those of the profile's slaves that the master read before the feed started. */
  start(ranges: ObservedRange[]): void {
    const periodsMs = ranges.map(getAnsweredPeriodMs).filter((periodMs) => periodMs > 0);
    this.periodMs = periodsMs.length > 0 ? Math.min(...periodsMs) : null;
    this.restartTimer();
  }

  addRead(range: ObservedRange): void {
    if (this.feed.getState().status === 'paused') {
      // A suspended app can receive this read before any of its timers fires.
      this.feed.requestFlush();
      this.feed.setPauseReason(null);
    }
    this.periodMs = getAnsweredPeriodMs(range) || (this.periodMs ?? 0);
    this.restartTimer();
  }

  private restartTimer(): void {
    const { clock, sniffer } = this.services;
    this.cancelTimer?.();
    if (this.periodMs === 0 || this.feed.getState().source !== 'listener') {
      return;
    }
    const periodMs = this.periodMs ?? 0;
    const timeoutMs = Math.max(getMaxLiveAgeMs(periodMs), MIN_SILENCE_MS);
    const previousRunLength = sniffer.getState().unreadableRunLength;
    this.cancelTimer = clock.setTimer(() => {
      const unreadableByteCount = sniffer.getState().unreadableRunLength - previousRunLength;
      this.pauseFeed(unreadableByteCount >= MIN_UNREADABLE_RUN_LENGTH, timeoutMs - periodMs);
      // The reason can change during the pause.
      this.restartTimer();
    }, timeoutMs);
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
