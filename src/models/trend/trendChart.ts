import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import { sortDistinctNumbers } from '../lists/numberLists';
import type { Range } from '../schema/range';
import { TREND_BUCKET_COUNT, type Trend, type TrendBucket } from './trend';
import { summarizeBuckets } from './trendStatistics';

/** Offsets on the x axis, whose unit is one bucket. */
const LAST_EXTREME_OFFSET = 0.125;
const GAP_OFFSET = -0.5;
/** A time label before this would collide with the value axis. */
const MIN_TICK_X = 16;
const RANGE_PADDING_RATIO = 0.08;
const MIN_RELATIVE_PADDING = 1e-10;
const MIN_ABSOLUTE_PADDING = 1e-100;
const ZERO_TOLERANCE_RATIO = 1e-9;

/** A null y breaks the line. */
interface LinePoint {
  x: number;
  y: number | null;
}

/** Has x, and the value of each series under its key from getSeriesKey. */
type ChartRow = Record<string, number | null>;

interface ChartModel {
  rows: ChartRow[];
  yRange: Range;
  ticks: { x: number; label: string }[];
}

export function getSeriesKey(seriesIndex: number): string {
  return `y${seriesIndex}`;
}

/** chart-kit adds up its tick step, so the tick at 0 can arrive as 2.8e-17. */
export function formatAxisValue(value: number, { min, max }: Range): string {
  return Math.abs(value) < (max - min) * ZERO_TOLERANCE_RATIO ? '0' : String(value);
}

/** Every segment gets at least two points, so that a single reading between gaps is drawn. */
function createLinePoints(buckets: TrendBucket[]): LinePoint[] {
  const points: LinePoint[] = [];
  for (const { index, firstExtreme, lastExtreme, isAfterGap } of buckets) {
    const isFirst = points.length === 0;
    if (isAfterGap && !isFirst) {
      points.push({ x: index + GAP_OFFSET, y: null });
    }
    points.push({ x: index, y: firstExtreme });
    if (isFirst || isAfterGap || lastExtreme !== firstExtreme) {
      points.push({ x: index + LAST_EXTREME_OFFSET, y: lastExtreme });
    }
  }
  return points;
}

/** Returns the height of the line from previous to next at x, or null if there is no such line. */
function interpolateLine(
  previous: LinePoint | undefined,
  next: LinePoint | undefined,
  x: number,
): number | null {
  if (next?.x === x) {
    return next.y;
  }
  if (!previous || !next || previous.y === null || next.y === null) {
    return null;
  }
  return previous.y + ((next.y - previous.y) * (x - previous.x)) / (next.x - previous.x);
}

function getPaddedRange(buckets: TrendBucket[]): Range {
  const { min, max } = buckets.length > 0 ? summarizeBuckets(buckets) : { min: 0, max: 0 };
  const magnitude = Math.max(Math.abs(min), Math.abs(max)) || 1;
  const span = max - min || magnitude / 10;
  // chart-kit's tick loop never ends if its step is below the precision of a double.
  const padding = Math.max(
    span * RANGE_PADDING_RATIO,
    magnitude * MIN_RELATIVE_PADDING,
    MIN_ABSOLUTE_PADDING,
  );
  return { min: min - padding, max: max + padding };
}

/** Ticks are at multiples of tickMs in local time, so a date marks the start of that day. */
function createTicks({ window: { bucketMs, tickMs }, startMs }: Trend): ChartModel['ticks'] {
  const timePattern = tickMs < millisecondsInMinute ? 'HH:mm:ss' : 'HH:mm';
  const pattern = tickMs < millisecondsInDay ? timePattern : 'MM-dd';
  const ticks = [];
  for (let x = MIN_TICK_X; x < TREND_BUCKET_COUNT; x++) {
    const epochMs = startMs + x * bucketMs;
    const localMs = epochMs - new Date(epochMs).getTimezoneOffset() * millisecondsInMinute;
    const sinceTickMs = localMs - Math.floor(localMs / tickMs) * tickMs;
    if (sinceTickMs < bucketMs) {
      const label = lightFormat(epochMs - sinceTickMs, pattern);
      ticks.push({ x: x - sinceTickMs / bucketMs, label });
    }
  }
  return ticks;
}

/** All series share the rows, and null is a gap, so a row between two points of a series lies on their line. */
export function createChartModel(trend: Trend): ChartModel {
  const lines = trend.series.map(({ buckets }) => createLinePoints(buckets));
  const ticks = createTicks(trend);
  const sortedXValues = sortDistinctNumbers([
    0,
    TREND_BUCKET_COUNT,
    ...[...ticks, ...lines.flat()].map(({ x }) => x),
  ]);
  const rows = sortedXValues.map((x): ChartRow => ({ x }));
  lines.forEach((points, seriesIndex) => {
    const key = getSeriesKey(seriesIndex);
    let nextIndex = 0;
    sortedXValues.forEach((x, rowIndex) => {
      while (nextIndex < points.length && points[nextIndex].x < x) {
        nextIndex++;
      }
      rows[rowIndex][key] = interpolateLine(points[nextIndex - 1], points[nextIndex], x);
    });
  });
  return { rows, ticks, yRange: getPaddedRange(trend.series.flatMap(({ buckets }) => buckets)) };
}

/** Returns an SVG path in a square of size, from the first bucket to the end of the window. */
export function createSparklinePath(buckets: TrendBucket[], size: number): string {
  const { min, max } = getPaddedRange(buckets);
  const firstX = buckets[0]?.index ?? 0;
  let path = '';
  let command = 'M';
  for (const { x, y } of createLinePoints(buckets)) {
    if (y !== null) {
      const left = Math.round((size * (x - firstX)) / (TREND_BUCKET_COUNT - firstX));
      path += `${command}${left} ${Math.round((size * (max - y)) / (max - min))}`;
    }
    command = y === null ? 'M' : 'L';
  }
  return path;
}
