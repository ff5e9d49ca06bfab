import { getMedianIntervalMs, type ObservedRange } from '../../models/discovery/busTraffic';
import { getMaxLiveAgeMs } from '../../models/monitor/liveness';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { ReadingFeed } from '../readings/ReadingFeed';

/** It exceeds MasterCycle's idle timeout, so that the last cycle is recorded before the pause. */
const MIN_SILENCE_MS = 10_000;

/** Pauses the feed when the other master stops reading the profile's slaves, until its next read. */
export class MasterSilenceDetector {
  /** The period of the latest answered range that has one; 0 until the master repeats a read. */
  private periodMs = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly feed: ReadingFeed,
  ) {
    feed.on('start', () => (this.periodMs = 0));
    feed.on('pause', () => this.cancelTimer?.());
    feed.on('resume', () => this.restartTimer());
    feed.on('stop', () => this.cancelTimer?.());
  }

  addRead(range: ObservedRange): void {
    this.feed.setPauseReason(null);
    if (range.latestEntry.status === 'ok') {
      this.periodMs = getMedianIntervalMs(range) || this.periodMs;
    }
    this.restartTimer();
  }

  private restartTimer(): void {
    this.cancelTimer?.();
    if (this.periodMs > 0) {
      const timeoutMs = Math.max(getMaxLiveAgeMs(this.periodMs), MIN_SILENCE_MS);
      this.cancelTimer = this.clock.setTimer(
        () => this.pauseFeed(timeoutMs - this.periodMs),
        timeoutMs,
      );
    }
  }

  /** A master may wait long before it retries a slave that does not answer. That is still an outage. */
  private pauseFeed(ageMs: number): void {
    if (this.feed.statistics.getState().slaves.some(({ health }) => health === 'responding')) {
      this.feed.setPauseReason('masterSilent', ageMs);
    }
  }
}
