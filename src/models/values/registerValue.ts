import { Big } from 'big.js';

import { isIntegerType, type RegisterValue } from '../../modbus/values/dataTypes';
import { decodeValue } from '../../modbus/values/values';
import type { RegisterDef } from '../schema/register';
import { countDecimals } from '../text/decimalText';
import { extractBits, getFieldEncoding, type BitLayout } from './bitField';

/** The fields that turn registers into a value. */
export type ValueFormat = BitLayout &
  Partial<Pick<RegisterDef, 'scale' | 'offset' | 'valueLabels'>>;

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

/** Returns the value after the bit field, and before scale and offset. An invalid pattern is NaN. */
export function getRawValue(format: BitLayout, words: readonly number[]): RegisterValue {
  const { dataType, wordOrder, bitCount } = format;
  const value = decodeValue(words, dataType, wordOrder);
  if (dataType === 'float32') {
    return roundToShortestDecimal(Number(value));
  }
  if (!bitCount) {
    return value;
  }
  const fieldValue = getFieldEncoding(format).decode(extractBits(format, words), bitCount) ?? NaN;
  return typeof value === 'bigint' ? fieldValue : Number(fieldValue);
}

/** Decimal arithmetic makes 3 × 0.1 exactly 0.3. rawValue must be finite. */
export function scaleDecimal(
  rawValue: number | bigint,
  { scale, offset }: Pick<RegisterDef, 'scale' | 'offset'>,
): Big {
  return new Big(String(rawValue)).times(scale).plus(offset);
}

function applyScale(
  { dataType, scale = 1, offset = 0 }: ValueFormat,
  rawValue: RegisterValue,
): RegisterValue | Big {
  if (typeof rawValue === 'string' || dataType === 'bool' || (scale === 1 && offset === 0)) {
    return rawValue;
  }
  return Number.isFinite(Number(rawValue))
    ? scaleDecimal(rawValue, { scale, offset })
    : Number(rawValue) * scale;
}

/** Returns rawValue × scale + offset. An unscaled 64-bit integer stays a bigint. */
export function scaleRawValue(format: ValueFormat, rawValue: RegisterValue): RegisterValue {
  const value = applyScale(format, rawValue);
  // Adding 0 turns the -0 of a negative scale into 0.
  return typeof value === 'object' ? value.toNumber() + 0 : value;
}

export function getScaledValue(format: ValueFormat, words: readonly number[]): RegisterValue {
  return scaleRawValue(format, getRawValue(format, words));
}

/** Returns the exact scaled value. A scaled integer keeps its scale's decimals: 250 × 0.1 is "25.0". */
export function formatScaledValue(format: ValueFormat, words: readonly number[]): string {
  const value = applyScale(format, getRawValue(format, words));
  const { dataType, scale = 1, offset = 0 } = format;
  return typeof value === 'object' && isIntegerType(dataType)
    ? value.toFixed(Math.max(countDecimals(scale), countDecimals(offset)))
    : value.toString();
}

/** Returns the label of the value, if it has one. A bool without labels is ON or OFF. */
export function findValueLabel(format: ValueFormat, words: readonly number[]): string | undefined {
  if (format.dataType === 'string') {
    return undefined;
  }
  const rawValue = getRawValue(format, words);
  const boolText = rawValue === 0 ? 'OFF' : 'ON';
  return (
    format.valueLabels?.[String(rawValue)] ?? (format.dataType === 'bool' ? boolText : undefined)
  );
}

/** Returns the label of the value, or else the exact scaled value. */
export function formatRegisterValue(format: ValueFormat, words: readonly number[]): string {
  return findValueLabel(format, words) ?? formatScaledValue(format, words);
}
