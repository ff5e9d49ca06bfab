import { Big, type BigSource } from 'big.js';

const FLOAT_DIGIT_COUNT = 5;
/** A number whose decimal exponent is outside this range is shown in scientific notation. */
const MIN_FIXED_EXPONENT = -4;
const MAX_FIXED_EXPONENT = 14;

export function countDecimals(value: BigSource): number {
  const { c: digits, e: exponent } = new Big(value);
  return Math.max(0, digits.length - 1 - exponent);
}

/** Rounds first, so that -0.001 gives "0.00" and not "-0.00". */
export function formatFixed(value: BigSource, decimalCount: number): string {
  return new Big(value).round(decimalCount).toFixed(decimalCount);
}

/** Returns the decimals that give value five significant digits, or null if it needs scientific notation. */
export function selectFloatDecimalCount(value: BigSource): number | null {
  const { e: exponent } = new Big(value);
  return exponent < MIN_FIXED_EXPONENT || exponent > MAX_FIXED_EXPONENT
    ? null
    : Math.max(0, FLOAT_DIGIT_COUNT - 1 - exponent);
}

/**
 * Rounds the decimals of a measurement to five significant digits, and keeps trailing zeros so that
 * its width is steady. A number with no more digits than that, such as a setting of 42.5, is not padded.
 */
export function formatFloat(value: BigSource): string {
  const decimal = new Big(value);
  if (decimal.c.length <= FLOAT_DIGIT_COUNT) {
    return decimal.toString();
  }
  const decimalCount = selectFloatDecimalCount(decimal);
  return decimalCount === null
    ? decimal.toExponential(FLOAT_DIGIT_COUNT - 1)
    : formatFixed(decimal, decimalCount);
}
