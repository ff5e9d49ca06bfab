import { isIntegerType } from '../../modbus/values/dataTypes';
import { createBitMask } from '../../modbus/values/integerEncodings';
import type { RegisterDef, ValueLabels } from '../schema/register';
import { parseInteger } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import { getBitCount, getRawLimits, replaceBits } from '../values/bitField';
import { getRawValue } from '../values/registerValue';
import { parseValueLabels } from './valueLabelText';

export const LABEL_FIELDS = ['valueLabels', 'bitLabels', 'sentinelLabels'] as const;

export type LabelField = (typeof LABEL_FIELDS)[number];

/** Returns, in the user's words, why the label of key could never apply to an integer register, or null. */
function findKeyError(key: string, register: RegisterDef, field: LabelField): string | null {
  const bitCount = getBitCount(register);
  if (field === 'bitLabels') {
    return parseInteger(key, { min: 0, max: bitCount - 1 }).error === undefined
      ? null
      : `There is no bit ${key}. Number the bits from 0 to ${bitCount - 1}`;
  }
  const value = Number(key);
  if (!Number.isInteger(value)) {
    return `${key} is not a whole number. Enter the raw value, before the scale`;
  }
  // A sentinel that never matches lets the device's fault code pass as a measurement.
  const { min, max } = getRawLimits(register);
  return field === 'sentinelLabels' && (value < min || value > Number(createBitMask(bitCount)))
    ? `${key} cannot occur. The raw value runs from ${min} to ${max}`
    : null;
}

/** Manuals give a negative value as an unsigned number, such as 65535 for -1. */
function convertUnsignedKey(key: string, register: RegisterDef): string {
  const { min, max } = getRawLimits(register);
  const pattern = /^\d+$/.test(key) ? BigInt(key) : 0n;
  const isNegativePattern = min === ~max && pattern > max && pattern <= max - min;
  return isNegativePattern ? String(BigInt.asIntN(getBitCount(register), pattern)) : key;
}

/**
 * Returns the key for a bit pattern, which is its raw value: 0x0012 is 12 in BCD. The pattern itself
 * is the key if it has no raw value of its own, or is a sentinel that no raw value is equal to.
 */
function decodePatternKey(pattern: bigint, register: RegisterDef, field: LabelField): string {
  if (field === 'bitLabels' || !isIntegerType(register.dataType)) {
    return String(pattern);
  }
  const maxPattern =
    field === 'valueLabels' ? createBitMask(getBitCount(register)) : getRawLimits(register).max;
  const rawValue =
    pattern > maxPattern ? NaN : getRawValue(register, replaceBits(register, [], pattern));
  // An invalid pattern decodes to NaN, and the negative zero of sign-magnitude to 0.
  return String(rawValue || pattern);
}

/** Parses text as the label table field of register. */
export function parseRegisterLabels(
  text: string,
  register: RegisterDef,
  field: LabelField,
): ParseResult<ValueLabels> {
  const labels = parseValueLabels(text, register[field], (pattern) =>
    decodePatternKey(pattern, register, field),
  );
  if (labels.error !== undefined || !isIntegerType(register.dataType)) {
    return labels;
  }
  const checkedLabels: ValueLabels = {};
  for (const [key, label] of Object.entries(labels.value)) {
    const error = findKeyError(key, register, field);
    if (error !== null) {
      return { error };
    }
    checkedLabels[field === 'valueLabels' ? convertUnsignedKey(key, register) : key] = label;
  }
  return { value: checkedLabels };
}
