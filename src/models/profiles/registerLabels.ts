import { CODECS } from '../../modbus/values/codecs';
import { createBitMask } from '../../modbus/values/integerEncodings';
import type { RegisterDef, ValueLabels } from '../schema/register';
import { formatDataType } from '../text/dataTypeText';
import { formatHexNumber } from '../text/hex';
import { parseInteger } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import { getBitCount, getRawLimits, replaceBits } from '../values/bitField';
import { getRawValue } from '../values/registerValue';
import { parseValueLabels } from './valueLabelText';

export const LABEL_FIELDS = ['valueLabels', 'bitLabels', 'sentinelLabels'] as const;

export type LabelField = (typeof LABEL_FIELDS)[number];

/** Returns, in the user's words, why the label of key could never apply to an integer or a bool, or null. */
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
  const { min, max } = getRawLimits(register);
  // The key of a sentinel can also be a bit pattern.
  const maxKey = field === 'sentinelLabels' ? createBitMask(bitCount) : max;
  return value < min || value > Number(maxKey)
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
 * is the key of a sentinel, if no raw value is equal to it.
 */
function decodePatternKey(
  pattern: bigint,
  register: RegisterDef,
  field: LabelField,
): ParseResult<string> {
  if (field === 'bitLabels' || CODECS[register.dataType].kind === 'float') {
    return { value: String(pattern) };
  }
  const maxPattern =
    field === 'valueLabels' ? createBitMask(getBitCount(register)) : getRawLimits(register).max;
  const rawValue =
    pattern > maxPattern ? pattern : getRawValue(register, replaceBits(register, [], pattern));
  if (Number.isNaN(rawValue)) {
    return {
      error: `0x${formatHexNumber(pattern, 1)} is not a valid ${formatDataType(register.dataType)} value, so it is unavailable without this line`,
    };
  }
  // The negative zero of sign-magnitude decodes to 0, whose label it must not become.
  return { value: String(rawValue || pattern) };
}

/** Returns the key of a value label that a register map gives an integer register as text. */
export function parseValueLabelKey(text: string, register: RegisterDef): ParseResult<string> {
  if (/^0x/i.test(text)) {
    return decodePatternKey(BigInt(text), register, 'valueLabels');
  }
  return text.includes('.')
    ? { error: `${text} is not written as a whole number` }
    : { value: convertUnsignedKey(String(BigInt(text)), register) };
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
  if (labels.error !== undefined || CODECS[register.dataType].kind === 'float') {
    return labels;
  }
  const checkedLabels: ValueLabels = {};
  for (const [parsedKey, label] of Object.entries(labels.value)) {
    const key = field === 'valueLabels' ? convertUnsignedKey(parsedKey, register) : parsedKey;
    const error = findKeyError(key, register, field);
    if (error !== null) {
      return { error };
    }
    checkedLabels[key] = label;
  }
  return { value: checkedLabels };
}
