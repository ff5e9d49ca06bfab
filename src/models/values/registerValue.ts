import { Big } from 'big.js';

import type { RegisterValue } from '../../modbus/values/dataTypes';
import { decodeValue } from '../../modbus/values/values';
import type { RegisterDef } from '../schema/register';

/** The fields that turn registers into a value. */
export type ValueFormat = Pick<RegisterDef, 'dataType' | 'wordOrder'> &
  Partial<Pick<RegisterDef, 'scale' | 'offset' | 'bitOffset' | 'bitCount' | 'valueLabels'>>;

/** Any decimal of 6 significant digits survives float32, and 9 digits identify any float32. */
const FLOAT32_DIGIT_COUNTS = [6, 7, 8, 9];

/** Returns the shortest decimal that is the same float32: 230.1, not 230.10000610351562. */
function roundToShortestDecimal(value: number): number {
  for (const digitCount of FLOAT32_DIGIT_COUNTS) {
    const decimal = Number(value.toPrecision(digitCount));
    if (Math.fround(decimal) === value) {
      return decimal;
    }
  }
  return value;
}

/** Returns the value after the bit field, and before scale and offset. */
function getRawValue(
  { dataType, wordOrder, bitOffset, bitCount }: ValueFormat,
  words: readonly number[],
): RegisterValue {
  const value = decodeValue(words, dataType, wordOrder);
  if (dataType === 'float32') {
    return roundToShortestDecimal(Number(value));
  }
  if (!bitCount) {
    return value;
  }
  const bits = BigInt.asUintN(bitCount, BigInt(value) >> BigInt(bitOffset ?? 0));
  return typeof value === 'bigint' ? bits : Number(bits);
}

/** Uses decimal arithmetic, in which 253 × 0.1 is 25.3. */
function applyScale(
  { dataType, scale = 1, offset = 0 }: ValueFormat,
  rawValue: RegisterValue,
): RegisterValue | Big {
  if (typeof rawValue === 'string' || dataType === 'bool' || (scale === 1 && offset === 0)) {
    return rawValue;
  }
  return Number.isFinite(Number(rawValue))
    ? new Big(String(rawValue)).times(scale).plus(offset)
    : Number(rawValue) * scale;
}

/** Returns raw × scale + offset. An unscaled 64-bit integer stays a bigint. */
export function getScaledValue(format: ValueFormat, words: readonly number[]): RegisterValue {
  const value = applyScale(format, getRawValue(format, words));
  // Adding 0 turns the -0 of a negative scale into 0.
  return typeof value === 'object' ? value.toNumber() + 0 : value;
}

function countDecimals(value: number): number {
  const { c: digits, e: exponent } = new Big(value);
  return Math.max(0, digits.length - 1 - exponent);
}

/** Returns the exact scaled value. A scaled integer keeps its scale's decimals: 250 × 0.1 is "25.0". */
export function formatScaledValue(format: ValueFormat, words: readonly number[]): string {
  const value = applyScale(format, getRawValue(format, words));
  const { dataType, scale = 1, offset = 0 } = format;
  return typeof value === 'object' && !dataType.startsWith('float')
    ? value.toFixed(Math.max(countDecimals(scale), countDecimals(offset)))
    : value.toString();
}

/** Returns what the user reads: the value's label, ON or OFF for a bool, or the scaled value. */
export function formatRegisterValue(format: ValueFormat, words: readonly number[]): string {
  if (format.dataType === 'string') {
    return formatScaledValue(format, words);
  }
  const rawValue = getRawValue(format, words);
  const boolText = rawValue === 0 ? 'OFF' : 'ON';
  return (
    format.valueLabels?.[String(rawValue)] ??
    (format.dataType === 'bool' ? boolText : formatScaledValue(format, words))
  );
}
