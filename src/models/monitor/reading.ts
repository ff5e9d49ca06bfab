import type { ReadResult } from '../../modbus/pdu/readResult';
import type { Diagnosis } from '../../modbus/pdu/result';
import { getRegisterCount, type RegisterValue } from '../../modbus/values/dataTypes';
import { getSlaveId, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { getScaledValue } from '../values/registerValue';

/** unavailable: the device answered, but its words are no measurement. */
export type ReadingStatus = ReadResult['status'] | 'unavailable';

/** The outcome of the latest attempt to read one register. */
export interface RegisterReading {
  registerId: string;
  /** Empty unless status is ok. */
  raw: number[];
  /** Scaled; null unless status is ok. */
  value: RegisterValue | null;
  status: ReadingStatus;
  /** Epoch time of the attempt, in ms. */
  ts: number;
  exceptionCode?: number;
  diagnosis?: Diagnosis;
  /** On a failed reading, the most recent reading whose status was ok. */
  lastGoodReading?: RegisterReading;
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
  const registerId = register.id;
  if (result.status === 'ok') {
    const startIndex = register.address - readAddress;
    const raw = result.data.slice(startIndex, startIndex + getRegisterCount(register));
    if (register.scaleFactorAddress !== null && exponentWord === null) {
      return { registerId, raw, value: null, status: 'unavailable', ts };
    }
    return { registerId, raw, value: getScaledValue(register, raw), status: 'ok', ts };
  }
  const reading = { registerId, raw: [], value: null, status: result.status, ts };
  return result.status === 'exception'
    ? { ...reading, exceptionCode: result.exceptionCode }
    : { ...reading, diagnosis: result.diagnosis };
}

/** Returns reading if its status is ok, and otherwise the last one whose status was. */
export function getLastGoodReading(reading: RegisterReading | null): RegisterReading | undefined {
  return reading?.status === 'ok' ? reading : reading?.lastGoodReading;
}

/** A reading stays valid through an edit that leaves this key as it is. */
export function getReadingKey(profile: Profile, register: RegisterDef): string {
  const { id, fc, address, dataType, registerCount, wordOrder } = register;
  const { bitOffset, bitCount, scale, offset, unit } = register;
  const source = [id, getSlaveId(profile, register), fc, address, dataType, registerCount];
  return JSON.stringify([...source, wordOrder, bitOffset, bitCount, scale, offset, unit]);
}
