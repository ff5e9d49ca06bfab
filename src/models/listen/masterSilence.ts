import { getMedianIntervalMs, type ObservedRange } from '../discovery/busTraffic';
import { getMaxLiveAgeMs } from '../monitor/liveness';

const MIN_SILENCE_MS = 10_000;

/**
 * Returns null if none of ranges has been repeated. A range whose latest read failed is ignored,
 * because the intervals of its retries are not the master's period.
 */
export function findShortestPeriodMs(ranges: ObservedRange[]): number | null {
  const periodsMs = ranges
    .filter(({ latestEntry }) => latestEntry.status === 'ok')
    .map(getMedianIntervalMs)
    .filter((periodMs) => periodMs > 0);
  return periodsMs.length > 0 ? Math.min(...periodsMs) : null;
}

/** Returns the time without a read after which a master with periodMs counts as silent. */
export function getSilenceTimeoutMs(periodMs: number): number {
  return Math.max(getMaxLiveAgeMs(periodMs), MIN_SILENCE_MS);
}
