import { Big } from 'big.js';

import { isIntegerType, type RegisterValue } from '../../modbus/values/dataTypes';
import { decodeValue } from '../../modbus/values/values';
import type { RegisterDef } from '../schema/register';
import { extractBits, getRawLimits } from './bitField';
import { formatScaledValue, getRawValue, scaleRawValue } from './registerValue';

/** SunSpec limits a scale factor to -10..10, and sends -32768 for one that is not implemented. */
const MAX_EXPONENT_MAGNITUDE = 10;

/** What a device held for one register at one time. */
export interface RegisterSample {
  raw: number[];
  /** The value at the register's scaleFactorAddress; absent if there is none, or it was not read. */
  exponent?: number;
}

/** Why a sample is no measurement. invalidPattern is, for example, a BCD digit above 9. */
export type UnavailableCause =
  'sentinel' | 'notANumber' | 'infinity' | 'invalidPattern' | 'missingExponent' | 'invalidExponent';

type DecodedSample =
  | { status: 'ok'; value: RegisterValue }
  | { status: 'unavailable'; value: null; unavailableCause: UnavailableCause };

/** exponentWord is the word at the register's scaleFactorAddress, or null if none was read. */
export function createSample(raw: number[], exponentWord: number | null): RegisterSample {
  return exponentWord === null
    ? { raw }
    : { raw, exponent: Number(decodeValue([exponentWord], 'int16', 'AB_CD')) };
}

/** Returns null if register needs no exponent, or sample has a valid one. */
export function findExponentError(
  register: RegisterDef,
  sample: RegisterSample,
): 'missingExponent' | 'invalidExponent' | null {
  if (register.scaleFactorAddress === null) {
    return null;
  }
  if (sample.exponent === undefined) {
    return 'missingExponent';
  }
  // An extreme scale can underflow or overflow with the exponent.
  const { scale } = applyExponent(register, sample);
  const isValid =
    Math.abs(sample.exponent) <= MAX_EXPONENT_MAGNITUDE && scale !== 0 && Number.isFinite(scale);
  return isValid ? null : 'invalidExponent';
}

/** Returns register with the sample's exponent as a part of its scale. */
export function applyExponent(register: RegisterDef, { exponent }: RegisterSample): RegisterDef {
  return register.scaleFactorAddress === null || exponent === undefined
    ? register
    : { ...register, scale: new Big(`1e${exponent}`).times(register.scale).toNumber() };
}

/**
 * Returns the label of words if they are a sentinel. Manuals give the sentinels of signed integers
 * and floats as bit patterns, such as 0x8000 for -32768, so a key may also be the unsigned pattern.
 */
export function findSentinelLabel(
  register: RegisterDef,
  words: readonly number[],
): string | undefined {
  const { sentinelLabels, dataType } = register;
  if (dataType === 'string' || Object.keys(sentinelLabels).length === 0) {
    return undefined;
  }
  const rawValue = getRawValue(register, words);
  const pattern = extractBits(register, words);
  // The pattern of a valid BCD number can be another valid number: 10 is 0x0010, which is 16.
  const isPatternAmbiguous =
    isIntegerType(dataType) && !Number.isNaN(rawValue) && pattern <= getRawLimits(register).max;
  // Many decimals stand for one float32: 3.40282347e38 and 3.4028235e38, or 99999999 and 1e8.
  const float32Key =
    dataType === 'float32' &&
    Object.keys(sentinelLabels).find(
      (key) => Math.fround(Number(key)) === Math.fround(Number(rawValue)),
    );
  return (
    sentinelLabels[float32Key || String(rawValue)] ??
    (isPatternAmbiguous ? undefined : sentinelLabels[String(pattern)])
  );
}

function createUnavailableSample(unavailableCause: UnavailableCause): DecodedSample {
  return { status: 'unavailable', value: null, unavailableCause };
}

/** Returns raw × 10^exponent × scale + offset, or the reason why the sample is no measurement. */
export function decodeSample(register: RegisterDef, sample: RegisterSample): DecodedSample {
  if (findSentinelLabel(register, sample.raw) !== undefined) {
    return createUnavailableSample('sentinel');
  }
  const rawValue = getRawValue(register, sample.raw);
  if (Number.isNaN(rawValue)) {
    return createUnavailableSample(
      isIntegerType(register.dataType) ? 'invalidPattern' : 'notANumber',
    );
  }
  const exponentError = findExponentError(register, sample);
  if (exponentError !== null) {
    return createUnavailableSample(exponentError);
  }
  const value = scaleRawValue(applyExponent(register, sample), rawValue);
  return value === Infinity || value === -Infinity
    ? createUnavailableSample('infinity')
    : { status: 'ok', value };
}

/** Returns the value with every digit and no label, as a write takes it. The sample must be a measurement. */
export function formatExactValue(register: RegisterDef, sample: RegisterSample): string {
  return formatScaledValue(applyExponent(register, sample), sample.raw);
}
