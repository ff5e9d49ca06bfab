import { createBitMask } from '../../modbus/values/integerEncodings';
import { encodeValue } from '../../modbus/values/values';
import { isNumericRegister, type RegisterDef } from '../schema/register';
import { extractBits, getBitCount, getRawLimits, replaceBits } from '../values/bitField';
import { formatHexValue } from '../values/registerDisplay';
import { getValueChoices } from '../values/writeInput';

/**
 * True if key is a bit pattern and no raw value, such as 0x8000 in an int16. A float's key can be
 * either: it is taken for a pattern from that of 1.0 upwards, which is 1,065,353,216 in a float32.
 */
function isPatternKey(register: RegisterDef, key: string): boolean {
  const { dataType, wordOrder } = register;
  if (!isNumericRegister(register) || !/^\d+$/.test(key)) {
    return false;
  }
  const pattern = BigInt(key);
  return (
    pattern <= createBitMask(getBitCount(register)) &&
    (dataType === 'float32' || dataType === 'float64'
      ? pattern >= extractBits(register, encodeValue(1, dataType, wordOrder))
      : pattern > getRawLimits(register).max)
  );
}

/** Returns the sentinels that are keyed by a bit pattern. value is that pattern in hex. */
function listPatternChoices(register: RegisterDef): { label: string; value: string }[] {
  return Object.entries(register.sentinelLabels)
    .filter(([key]) => isPatternKey(register, key))
    .map(([key, label]) => ({
      label,
      value: formatHexValue(register, replaceBits(register, [], BigInt(key))),
    }));
}

/** Returns the labelled values of register, including its sentinels, as encodeSample takes them. */
export function listServedChoices(
  register: RegisterDef,
  exponent?: number,
): { label: string; value: string }[] {
  const rawValueEntries = Object.entries(register.sentinelLabels).filter(
    ([key]) => !isPatternKey(register, key),
  );
  const valueLabels = { ...register.valueLabels, ...Object.fromEntries(rawValueEntries) };
  return [
    ...getValueChoices({ ...register, valueLabels }, exponent),
    ...listPatternChoices(register),
  ];
}

/** Returns null unless text is the hex pattern of a sentinel. A bit field keeps the other bits of currentWords. */
export function encodeSentinelPattern(
  text: string,
  register: RegisterDef,
  currentWords: readonly number[],
): number[] | null {
  return listPatternChoices(register).some(
    ({ value }) => value.toLowerCase() === text.toLowerCase(),
  )
    ? replaceBits(register, currentWords, BigInt(text))
    : null;
}
