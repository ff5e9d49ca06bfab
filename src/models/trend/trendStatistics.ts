import { Big } from 'big.js';

import { isIntegerType } from '../../modbus/values/dataTypes';
import type { Range } from '../schema/range';
import type { RegisterDef } from '../schema/register';
import {
  countDecimals,
  formatFixed,
  formatFloat,
  selectFloatDecimalCount,
} from '../text/decimalText';
import { DOUBLE_DIGIT_COUNT } from '../text/numberText';
import type { Precision } from '../values/registerDisplay';
import type { TrendBucket } from './trend';

/** The significant digits that identify any float32. */
const FLOAT32_DIGIT_COUNT = 9;
/** The significant digits that survive the rounding errors of a long sum of doubles. */
const SUM_DIGIT_COUNT = 12;

/** Without readings, min is Infinity, max is -Infinity and average is NaN. */
interface TrendStatistics extends Range {
  average: number;
  readingCount: number;
  gapCount: number;
}

export function summarizeBuckets(buckets: TrendBucket[]): TrendStatistics {
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let readingCount = 0;
  let gapCount = 0;
  for (const bucket of buckets) {
    min = Math.min(min, bucket.firstExtreme, bucket.lastExtreme);
    max = Math.max(max, bucket.firstExtreme, bucket.lastExtreme);
    gapCount += bucket.isAfterGap && readingCount > 0 ? 1 : 0;
    sum += bucket.sum;
    readingCount += bucket.count;
  }
  return { min, max, average: sum / readingCount, readingCount, gapCount };
}

/** Rounds relative to the largest reading, so that readings which cancel out give 0 and not 1e-17. */
function roundAverage(statistics: TrendStatistics, digitCount: number): number {
  const { min, max, average } = statistics;
  const { e: exponent } = new Big(getMagnitude(statistics));
  const rounded = new Big(average).round(digitCount - 1 - exponent).toNumber();
  return Math.min(Math.max(rounded, min), max);
}

function getMagnitude({ min, max }: Range): number {
  return Math.max(Math.abs(min), Math.abs(max));
}

function formatWithDecimals(
  statistics: TrendStatistics,
  decimalCount: number,
  averageDecimalCount: number,
  precision: Precision = 'rounded',
): string[] {
  const { min, max, average } = statistics;
  if (getMagnitude(statistics) >= 10 ** (DOUBLE_DIGIT_COUNT - decimalCount)) {
    // A spreadsheet would read an exported cell with the prefix as text.
    const prefix = precision === 'rounded' ? '≈' : '';
    return [min, average, max].map((value) => prefix + value.toPrecision(SUM_DIGIT_COUNT));
  }
  return [
    formatFixed(min, decimalCount),
    formatFixed(roundAverage(statistics, DOUBLE_DIGIT_COUNT), averageDecimalCount),
    formatFixed(max, decimalCount),
  ];
}

/** Uses the decimals of a card, or more if the minimum and the maximum would look the same. */
function formatFloatStatistics(statistics: TrendStatistics): string[] {
  const { min, max } = statistics;
  const decimalCount = selectFloatDecimalCount(getMagnitude(statistics));
  if (decimalCount === null || min === max) {
    return [min, roundAverage(statistics, SUM_DIGIT_COUNT), max].map(formatFloat);
  }
  const spreadDecimalCount = -new Big(max).minus(min).e;
  return formatWithDecimals(
    statistics,
    Math.max(decimalCount, spreadDecimalCount),
    Math.max(decimalCount, spreadDecimalCount + 1),
  );
}

/** Returns the texts of the minimum, average and maximum. statistics must have a reading. */
export function formatStatistics(
  { dataType, decimalCount, scale, offset }: RegisterDef,
  statistics: TrendStatistics,
  precision: Precision = 'rounded',
): string[] {
  const { min, max } = statistics;
  if (precision === 'rounded' && decimalCount !== null) {
    return formatWithDecimals(statistics, decimalCount, decimalCount);
  }
  if (isIntegerType(dataType)) {
    // A reading can have more decimals than the scale if its exponent was another one.
    const stepDecimalCount = Math.max(...[scale, offset, min, max].map(countDecimals));
    return formatWithDecimals(statistics, stepDecimalCount, stepDecimalCount + 1, precision);
  }
  const digitCount = dataType === 'float32' ? FLOAT32_DIGIT_COUNT : SUM_DIGIT_COUNT;
  return precision === 'rounded'
    ? formatFloatStatistics(statistics)
    : [min, roundAverage(statistics, digitCount), max].map(String);
}
