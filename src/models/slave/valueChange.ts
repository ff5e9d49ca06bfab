import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { Big } from 'big.js';

import { unpackWords } from '../../modbus/pdu/packing';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import { encodeValue, reorderWords } from '../../modbus/values/values';
import { getSlaveId, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { findAmbiguousPointError, normalizeNumberText } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import {
  applyExponent,
  decodeSample,
  findExponentError,
  formatExactValue,
  type RegisterSample,
} from '../values/registerSample';
import { getRawValue } from '../values/registerValue';
import { parseValueInput } from '../values/valueInput';
import { HEX_PREFIX } from '../values/writeInput';
import { encodeSentinelPattern } from './sentinelPatterns';
import type { SlaveMemory } from './SlaveMemory';

/** The valid exponents, nearest to 0 first. */
const EXPONENTS = Array.from({ length: 21 }, (_, index) => index - 10).sort(
  (first, second) => Math.abs(first) - Math.abs(second),
);
const NON_LATIN1_PATTERN = /[\u0100-\uffff]/;
const DECIMAL_FRACTION_PATTERN = /^-?\d+\.\d+$/;

export interface SampleChange {
  register: RegisterDef;
  sample: RegisterSample;
}

/** Write limits protect a real device. The phone may report any value that the type can hold. */
export function removeWriteLimits(register: RegisterDef): RegisterDef {
  return { ...register, minValue: null, maxValue: null, role: null };
}

function encodeText(text: string, register: RegisterDef): ParseResult<number[]> {
  const registerCount = getRegisterCount(register);
  if (NON_LATIN1_PATTERN.test(text)) {
    return { error: 'Use only Latin letters, digits and punctuation' };
  }
  if (text.length > 2 * registerCount) {
    return { error: `At most ${2 * registerCount} characters fit` };
  }
  const words = unpackWords(
    latin1fromString(text.padEnd(2 * registerCount, '\0')),
    0,
    registerCount,
  );
  // Text keeps its register sequence in every order.
  return { value: words.flatMap((word) => reorderWords([word], register.wordOrder)) };
}

/** True if the format decides what text means: hex can be bits, and "1.500" can be 1500. */
function isAmbiguousNumber(text: string): boolean {
  return findAmbiguousPointError(text) !== null || text.toLowerCase().includes(HEX_PREFIX);
}

/** Returns the float that is nearest to text, or null if register is no float, text is ambiguous or there is none. */
function encodeNearestFloat(text: string, register: RegisterDef): number[] | null {
  const { dataType, wordOrder, scale, offset } = register;
  if ((dataType !== 'float32' && dataType !== 'float64') || isAmbiguousNumber(text)) {
    return null;
  }
  const rawValue = (Number(normalizeNumberText(text).value) - offset) / scale;
  const words = encodeValue(rawValue, dataType, wordOrder);
  return Number.isFinite(getRawValue(register, words)) ? words : null;
}

/** The result has the exponent of current, and its bits outside a bit field. */
export function encodeSample(
  text: string,
  register: RegisterDef,
  current: RegisterSample,
): ParseResult<SampleChange> {
  const patternWords = encodeSentinelPattern(text, register, current.raw);
  if (patternWords) {
    return { value: { register, sample: { ...current, raw: patternWords } } };
  }
  if (findExponentError(register, current) !== null) {
    return { error: 'Set its scale factor to a value from -10 to 10 first' };
  }
  const format = removeWriteLimits(applyExponent(register, current));
  const { value, error = '' } =
    register.dataType === 'string'
      ? encodeText(text, register)
      : parseValueInput(text, format, current.raw);
  const raw = value ?? encodeNearestFloat(text, format);
  return raw ? { value: { register, sample: { ...current, raw } } } : { error };
}

function listTableRegisters(profile: Profile, register: RegisterDef): RegisterDef[] {
  const slaveId = getSlaveId(profile, register);
  return profile.registers.filter(
    (other) => other.fc === register.fc && getSlaveId(profile, other) === slaveId,
  );
}

/**
 * Looks for an exponent at which text, and every value that shares the exponent, is exact. An
 * exponent that has a row of its own is not changed once it has a value, unless that row is one of
 * unsetRegisters.
 */
function findRescaling(
  memory: SlaveMemory,
  register: RegisterDef,
  text: string,
  unsetRegisters?: ReadonlySet<RegisterDef>,
): SampleChange[] | null {
  const { scaleFactorAddress } = register;
  const others = listTableRegisters(memory.profile, register).filter(
    (other) => other.id !== register.id && memory.hasValue(other) && !unsetRegisters?.has(other),
  );
  if (scaleFactorAddress === null || others.some(({ address }) => address === scaleFactorAddress)) {
    return null;
  }
  const texts = new Map([[register, text]]);
  for (const other of others) {
    const sample = memory.getSample(other);
    if (
      other.scaleFactorAddress === scaleFactorAddress &&
      decodeSample(other, sample).status === 'ok'
    ) {
      texts.set(other, removeAmbiguity(other, formatExactValue(other, sample)));
    }
  }
  for (const exponent of EXPONENTS) {
    const changes = [...texts].flatMap(
      ([target, targetText]) =>
        encodeSample(targetText, target, { ...memory.getSample(target), exponent }).value ?? [],
    );
    if (changes.length === texts.size) {
      return changes;
    }
  }
  return null;
}

/** A user's "1.234" may mean 1234 and is rejected. In a program's text the point is always decimal. */
function removeAmbiguity({ dataType }: RegisterDef, text: string): string {
  return dataType !== 'string' && DECIMAL_FRACTION_PATTERN.test(text)
    ? new Big(text).toExponential()
    : text;
}

/**
 * Returns the changes that give register the value of text, which is in engineering units.
 * unsetRegisters had no value before the batch of changes that this one belongs to.
 */
export function planValueChange(
  memory: SlaveMemory,
  register: RegisterDef,
  text: string,
  unsetRegisters?: ReadonlySet<RegisterDef>,
): ParseResult<SampleChange[]> {
  const change = encodeSample(text, register, memory.getSample(register));
  if (change.error === undefined) {
    return { value: [change.value] };
  }
  const changes = isAmbiguousNumber(text)
    ? null
    : findRescaling(memory, register, text, unsetRegisters);
  return changes ? { value: changes } : { error: change.error };
}

export function applySampleChanges(memory: SlaveMemory, changes: SampleChange[]): void {
  changes.forEach(({ register, sample }) => memory.setSample(register, sample));
}

/** Sets values that a program wrote as text. Returns the error of each one that does not fit. */
export function setValueTexts(
  memory: SlaveMemory,
  texts: Map<RegisterDef, string>,
): Map<RegisterDef, string> {
  // An exponent must be set before the values that use it, and a whole word before its bit fields.
  const getRank = ({ scaleFactorAddress, bitCount }: RegisterDef): number =>
    2 * Number(scaleFactorAddress !== null) + Number(bitCount !== null);
  const orderedTexts = [...texts].sort(([first], [second]) => getRank(first) - getRank(second));
  const unsetRegisters = new Set(
    memory.profile.registers.filter(
      (register) => !texts.has(register) && !memory.hasValue(register),
    ),
  );
  const errors = new Map<RegisterDef, string>();
  for (const [register, text] of orderedTexts) {
    const changes = planValueChange(
      memory,
      register,
      removeAmbiguity(register, text),
      unsetRegisters,
    );
    if (changes.error === undefined) {
      applySampleChanges(memory, changes.value);
    } else {
      errors.set(register, changes.error);
    }
  }
  return errors;
}
