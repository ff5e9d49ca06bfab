import { Big } from 'big.js';

import { getRegisterCount } from '../../modbus/values/dataTypes';
import type { Range } from '../schema/range';
import type { RegisterDef } from '../schema/register';
import { DOUBLE_DIGIT_COUNT } from '../text/numberText';
import { formatScaledValue } from '../values/registerValue';
import type { TrendBucket } from './trend';

const AVERAGE_DIGIT_COUNTS = { float32: 6, float64: 12 };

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
function roundAverage({ min, max, average }: TrendStatistics, digitCount: number): number {
  const { e: exponent } = new Big(Math.max(Math.abs(min), Math.abs(max)));
  const rounded = new Big(average).round(digitCount - 1 - exponent).toNumber();
  return Math.min(Math.max(rounded, min), max);
}

function formatFixed(value: number, decimalCount: number): string {
  return new Big(value).round(decimalCount).toFixed(decimalCount);
}

/** Returns the texts of the minimum, average and maximum. statistics must have a reading. */
export function formatStatistics(register: RegisterDef, statistics: TrendStatistics): string[] {
  const { dataType } = register;
  const { min, max, average } = statistics;
  if (dataType === 'float32' || dataType === 'float64') {
    return [min, roundAverage(statistics, AVERAGE_DIGIT_COUNTS[dataType]), max].map(String);
  }
  const zeroText = formatScaledValue(
    register,
    new Array<number>(getRegisterCount(register)).fill(0),
  );
  const decimalCount = zeroText.split('.')[1]?.length ?? 0;
  if (Math.max(Math.abs(min), Math.abs(max)) >= 10 ** (DOUBLE_DIGIT_COUNT - decimalCount)) {
    return [min, average, max].map(
      (value) => `≈${value.toPrecision(AVERAGE_DIGIT_COUNTS.float64)}`,
    );
  }
  return [
    formatFixed(min, decimalCount),
    formatFixed(roundAverage(statistics, DOUBLE_DIGIT_COUNT), decimalCount + 1),
    formatFixed(max, decimalCount),
  ];
}
