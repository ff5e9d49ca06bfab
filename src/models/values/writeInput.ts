import { MAX_RESERVED_SLAVE_ID, MAX_SLAVE_ID, MIN_SLAVE_ID } from '../../modbus/pdu/limits';
import { showsBitPattern, supportsBitField, type RegisterDef } from '../schema/register';
import { STANDARD_BAUD_RATES } from '../schema/serialConfig';
import { padAmbiguousDecimal, parseInteger } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import { getBitCount } from './bitField';
import { formatHexValue } from './registerDisplay';
import {
  applyExponent,
  findExponentError,
  findSentinelLabel,
  formatExactValue,
  type RegisterSample,
} from './registerSample';
import { findValueLabel, formatRegisterValue, getRawValue, getScaledValue } from './registerValue';
import { parseValueInput } from './valueInput';

export const HEX_PREFIX = '0x';
const MAX_BAUD_CODE = 255;

/** A register, or one labelled bit of parentRegister. */
export type WriteTarget = RegisterDef & { parentRegister?: RegisterDef };

type ScaledLimits = Pick<RegisterDef, 'minValue' | 'maxValue'>;

/** True if a write depends on what the device holds: the other bits, the exponent, or a serial setting. */
export function needsReadBeforeWrite(register: RegisterDef): boolean {
  const { bitCount, scaleFactorAddress, readMode } = register;
  return (
    bitCount !== null ||
    scaleFactorAddress !== null ||
    (isSerialSetting(register) && readMode !== 'never')
  );
}

function isSerialSetting({ role }: RegisterDef): boolean {
  return role === 'baudRate' || role === 'parity';
}

/** A serial setting that the device does not know can make it unreachable. */
export function acceptsOnlyLabels(register: RegisterDef): boolean {
  return isSerialSetting(register) && Object.keys(register.valueLabels).length > 0;
}

export function isSingleBit({ dataType, bitCount }: RegisterDef): boolean {
  return dataType === 'bool' || bitCount === 1;
}

/** A slave ID is at most 247, unless the register's own maximum allows a reserved ID. */
function getWriteLimits({ role, minValue, maxValue }: RegisterDef): ScaledLimits {
  if (role !== 'slaveId') {
    return { minValue, maxValue };
  }
  return {
    minValue: Math.max(minValue ?? MIN_SLAVE_ID, MIN_SLAVE_ID),
    maxValue: Math.min(maxValue ?? MAX_SLAVE_ID, MAX_RESERVED_SLAVE_ID),
  };
}

/** Returns text such as "From 0 to 50", or null if register has no write limits. */
export function describeWriteLimits(register: RegisterDef): string | null {
  const { minValue, maxValue } = getWriteLimits(register);
  if (minValue === null) {
    return maxValue === null ? null : `At most ${maxValue}`;
  }
  return maxValue === null ? `At least ${minValue}` : `From ${minValue} to ${maxValue}`;
}

export function hasLinkRole(register: RegisterDef): boolean {
  return register.role === 'slaveId' || isSerialSetting(register);
}

/** One model can store its baud rate as a code in some units, and as the rate itself in others. */
function classifySerialValue(
  register: RegisterDef,
  words: readonly number[],
): 'label' | 'rate' | 'code' | null {
  if (acceptsOnlyLabels(register)) {
    return findValueLabel(register, words) === undefined ? null : 'label';
  }
  const value = Number(getScaledValue(register, words));
  if (STANDARD_BAUD_RATES.includes(value)) {
    return 'rate';
  }
  return Number.isInteger(value) && value >= 0 && value <= MAX_BAUD_CODE ? 'code' : null;
}

function findUnknownCodeError(register: RegisterDef, currentSample: RegisterSample): string | null {
  const { raw } = currentSample;
  const holdsUnknownCode = raw.length > 0 && classifySerialValue(register, raw) === null;
  if (acceptsOnlyLabels(register)) {
    return holdsUnknownCode
      ? `The device holds ${formatExactValue(register, currentSample)}, which has no label, so it may use other codes. Correct the value labels in the profile first`
      : null;
  }
  return holdsUnknownCode || register.role === 'parity' || register.readMode === 'never'
    ? 'A wrong code can make the device unreachable. Give this register value labels first'
    : null;
}

/** A serial setting must be of the same kind as currentWords, which is empty before the first read. */
function findRoleError(
  register: RegisterDef,
  currentWords: number[],
  words: number[],
): { error: string } | null {
  if (isSerialSetting(register)) {
    const kind = classifySerialValue(register, words);
    const expectedKind =
      currentWords.length > 0 ? classifySerialValue(register, currentWords) : kind;
    const choices = acceptsOnlyLabels(register)
      ? Object.values(register.valueLabels)
      : STANDARD_BAUD_RATES;
    const error =
      expectedKind === 'code'
        ? 'The device holds a code, not the rate itself. Enter a code from its manual'
        : `Choose one of ${choices.join(', ')}`;
    return kind !== null && kind === expectedKind ? null : { error };
  }
  return register.role === 'slaveId' && !Number.isInteger(Number(getScaledValue(register, words)))
    ? { error: 'Enter a whole number' }
    : null;
}

/** A write of one labelled bit sends the whole value, so that must be valid for parentRegister. */
function findParentError(
  { parentRegister }: WriteTarget,
  currentWords: number[],
  words: number[],
): { error: string } | null {
  if (parentRegister === undefined) {
    return null;
  }
  if (findSentinelLabel(parentRegister, currentWords) !== undefined) {
    return { error: 'The device gives no value for the other bits' };
  }
  const hexText = formatHexValue(parentRegister, words);
  const { error } = parseValueInput(hexText, parentRegister, words);
  return error === undefined ? null : { error: `The whole value would be ${hexText}. ${error}` };
}

/**
 * Returns the words that give register the value of text, or the reason why none do.
 * currentSample is what the device holds; it matters only if needsReadBeforeWrite(register).
 */
export function parseWriteInput(
  text: string,
  register: WriteTarget,
  currentSample: RegisterSample = { raw: [] },
): ParseResult<number[]> {
  if (findExponentError(register, currentSample) !== null) {
    return { error: 'The device gives no valid scale factor for this value' };
  }
  const codeError = isSerialSetting(register) && findUnknownCodeError(register, currentSample);
  if (codeError) {
    return { error: codeError };
  }
  const format = { ...applyExponent(register, currentSample), ...getWriteLimits(register) };
  const words = parseValueInput(text, format, currentSample.raw);
  if (words.error !== undefined) {
    return words;
  }
  return (
    findRoleError(format, currentSample.raw, words.value) ??
    findParentError(register, currentSample.raw, words.value) ??
    words
  );
}

/** Returns the labelled values of register as the user would type them, or none if it lacks its exponent. */
export function getValueChoices(
  register: RegisterDef,
  exponent?: number,
): { label: string; value: string }[] {
  const { dataType, wordOrder, bitOffset, bitCount, valueLabels } = register;
  if (findExponentError(register, { raw: [], exponent }) !== null) {
    return [];
  }
  const rawTexts = isSingleBit(register) ? ['0', '1'] : Object.keys(valueLabels);
  return rawTexts.flatMap((rawText) => {
    const rawFormat = { dataType, wordOrder, bitOffset, bitCount };
    const raw = parseValueInput(padAmbiguousDecimal(rawText), rawFormat).value;
    if (raw === undefined) {
      return [];
    }
    const value = showsBitPattern(register)
      ? formatHexValue(register, raw)
      : padAmbiguousDecimal(formatExactValue(register, { raw, exponent }));
    return { label: formatRegisterValue(register, raw), value };
  });
}

function createSingleBitRegister(register: RegisterDef, bitIndex: number): WriteTarget {
  return {
    ...register,
    parentRegister: register,
    label: `${register.label}: ${register.bitLabels[bitIndex]}`,
    bitOffset: (register.bitOffset ?? 0) + bitIndex,
    bitCount: 1,
    displayFormat: 'decimal',
    valueLabels: { 0: 'OFF', 1: 'ON' },
    sentinelLabels: {},
    scale: 1,
    offset: 0,
    scaleFactorAddress: null,
    minValue: null,
    maxValue: null,
  };
}

/** Returns a one-bit field for each labelled bit of a control word, so that it can be written alone. */
export function getBitChoices(register: RegisterDef): { label: string; value: WriteTarget }[] {
  const canWriteOneBit =
    showsBitPattern(register) &&
    supportsBitField(register) &&
    register.readMode !== 'never' &&
    !hasLinkRole(register);
  return Object.entries(canWriteOneBit ? register.bitLabels : {})
    .filter(
      ([index]) =>
        parseInteger(index, { min: 0, max: getBitCount(register) - 1 }).error === undefined,
    )
    .map(([index, label]) => ({
      label: `Bit ${index}: ${label}`,
      value: createSingleBitRegister(register, Number(index)),
    }));
}

/** A single bit starts at the opposite of its value, a bit pattern with 0x, and anything else empty. */
export function getInitialValueText(
  register: RegisterDef,
  sample: RegisterSample | undefined,
): string {
  if (!isSingleBit(register)) {
    return showsBitPattern(register) ? HEX_PREFIX : '';
  }
  const [off, on] = getValueChoices(register, sample?.exponent);
  return (sample && (getRawValue(register, sample.raw) ? off : on))?.value ?? '';
}
