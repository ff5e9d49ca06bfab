import { sliceWords } from '../../modbus/pdu/addressRange';
import type { ReadResult } from '../../modbus/pdu/readResult';
import type { Diagnosis } from '../../modbus/pdu/result';
import type { RegisterValue } from '../../modbus/values/dataTypes';
import { getSlaveId, type Profile } from '../schema/profile';
import { getRegisterRange, type RegisterDef } from '../schema/register';
import {
  createSample,
  decodeSample,
  type RegisterSample,
  type UnavailableCause,
} from '../values/registerSample';

/** unavailable: the device answered, but its words are no measurement. */
export type ReadingStatus = ReadResult['status'] | 'unavailable';

/** The outcome of the latest attempt to read one register. raw is empty if the attempt failed. */
export interface RegisterReading extends RegisterSample {
  registerId: string;
  /** Scaled; null unless status is ok. */
  value: RegisterValue | null;
  status: ReadingStatus;
  /** Epoch time of the attempt, in ms. */
  ts: number;
  unavailableCause?: UnavailableCause;
  exceptionCode?: number;
  diagnosis?: Diagnosis;
  /** On a failed reading, the most recent reading whose status was ok. */
  lastGoodReading?: RegisterReading;
}

/** Keyed by register ID. */
export type Readings = ReadonlyMap<string, RegisterReading>;

export function createSampleReading(
  register: RegisterDef,
  sample: RegisterSample,
  ts: number,
): RegisterReading {
  return { registerId: register.id, ...sample, ...decodeSample(register, sample), ts };
}

/**
 * result belongs to a read that starts at readAddress and includes register. exponentWord is the
 * word at the register's scaleFactorAddress, or null if that has not been read.
 */
export function createReading(
  register: RegisterDef,
  readAddress: number,
  result: ReadResult,
  ts: number,
  exponentWord: number | null = null,
): RegisterReading {
  if (result.status === 'ok') {
    const raw = sliceWords(result.data, readAddress, getRegisterRange(register));
    return createSampleReading(register, createSample(raw, exponentWord), ts);
  }
  const reading = { registerId: register.id, raw: [], value: null, status: result.status, ts };
  return result.status === 'exception'
    ? { ...reading, exceptionCode: result.exceptionCode }
    : { ...reading, diagnosis: result.diagnosis };
}

/** True if the request failed. An unavailable reading comes from a good response. */
export function isFailedReading({ status }: Pick<RegisterReading, 'status'>): boolean {
  return status !== 'ok' && status !== 'unavailable';
}

/** True if the device answered the reads of both the value and its exponent, if it has one. */
export function isCompleteReading(reading: RegisterReading): boolean {
  return !isFailedReading(reading) && reading.unavailableCause !== 'missingExponent';
}

/** Returns reading if its status is ok, and otherwise the last one whose status was. */
export function getLastGoodReading(reading: RegisterReading | null): RegisterReading | undefined {
  return reading?.status === 'ok' ? reading : reading?.lastGoodReading;
}

/** Returns the reading whose words a screen shows: reading itself, or after a failure the last good one. */
export function getDisplayedReading(reading: RegisterReading | null): RegisterReading | undefined {
  return reading && !isFailedReading(reading) ? reading : reading?.lastGoodReading;
}

/** The fields that decide what is read, and what value it gives. */
const READING_KEY_FIELDS = [
  'id',
  'fc',
  'address',
  'dataType',
  'registerCount',
  'wordOrder',
  'bitOffset',
  'bitCount',
  'scale',
  'scaleFactorAddress',
  'offset',
  'unit',
  'sentinelLabels',
] as const;

/** A reading stays valid through an edit that leaves this key as it is. */
export function getReadingKey(profile: Profile, register: RegisterDef): string {
  return JSON.stringify([
    getSlaveId(profile, register),
    register.readMode === 'never',
    ...READING_KEY_FIELDS.map((field) => register[field]),
  ]);
}
