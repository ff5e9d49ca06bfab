import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { createRegister, type RegisterDef } from '../schema/register';
import { countDecimals } from '../text/decimalText';
import { formatDuration } from '../text/timeText';
import { TREND_BUCKET_COUNT, type TrendBucket, type TrendWindow } from '../trend/trend';
import type { TimeSpan } from './recordingSummary';

const MAX_TICK_COUNT = 4;
/** A label with seconds is wider. */
const MAX_SECOND_TICK_COUNT = 2;
const TICK_INTERVALS_MS = [
  ...[1, 2, 5, 10, 20, 30].map((seconds) => seconds * 1000),
  ...[1, 2, 5, 10, 15, 30].map((minutes) => minutes * millisecondsInMinute),
  ...[1, 2, 3, 4, 6, 12].map((hours) => hours * millisecondsInHour),
];
/** A value with more decimals than this is taken to be a float, and not a scaled integer. */
const MAX_SCALED_DECIMAL_COUNT = 3;

/** Returns a window whose buckets cover span, and exceed it as little as the ticks allow. */
export function selectSpanWindow({ startMs, endMs }: TimeSpan): TrendWindow {
  const durationMs = Math.max(endMs - startMs, TICK_INTERVALS_MS[0]);
  const coversDuration = (intervalMs: number): boolean =>
    intervalMs * (intervalMs < millisecondsInMinute ? MAX_SECOND_TICK_COUNT : MAX_TICK_COUNT) >=
    durationMs;
  const tickMs =
    TICK_INTERVALS_MS.find(coversDuration) ??
    Math.ceil(durationMs / MAX_TICK_COUNT / millisecondsInDay) * millisecondsInDay;
  // One bucket is reserved, because the first starts on a multiple of bucketMs.
  let bucketsPerTick = Math.floor((tickMs * (TREND_BUCKET_COUNT - 1)) / durationMs);
  while (tickMs % bucketsPerTick !== 0) {
    bucketsPerTick--;
  }
  return { label: formatDuration(durationMs), tickMs, bucketMs: tickMs / bucketsPerTick };
}

/** A recording does not store its registers. This one gives a column's statistics suitable decimals. */
export function createColumnRegister(buckets: TrendBucket[]): RegisterDef {
  const isFloat = buckets.some(
    ({ firstExtreme }) => countDecimals(firstExtreme) > MAX_SCALED_DECIMAL_COUNT,
  );
  return createRegister({ id: 'column', dataType: isFloat ? 'float64' : 'int64' });
}
