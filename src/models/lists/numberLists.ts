import type { Range } from '../schema/range';

/** Returns the distinct numbers in ascending order. */
export function sortDistinctNumbers(numbers: Iterable<number>): number[] {
  return [...new Set(numbers)].sort((first, second) => first - second);
}

/** Returns one range for each run of consecutive integers. integers must ascend. */
export function groupConsecutiveIntegers(integers: number[]): Range[] {
  const ranges: Range[] = [];
  for (const integer of integers) {
    const lastRange = ranges.at(-1);
    if (lastRange?.max === integer - 1) {
      lastRange.max = integer;
    } else {
      ranges.push({ min: integer, max: integer });
    }
  }
  return ranges;
}

export function sumDurationsMs(items: { durationMs: number }[]): number {
  return items.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0);
}
