import { Big } from 'big.js';
import isEqual from 'fast-deep-equal';

import type { WriteRequest } from '../../modbus/pdu/request';
import {
  isRejected,
  type CancelledResult,
  type ModbusResult,
  type OkResult,
} from '../../modbus/pdu/result';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import { getSlaveId, type Profile } from '../schema/profile';
import { isReadableRegister, type RegisterDef } from '../schema/register';
import { decodeSample, formatExactValue, type RegisterSample } from '../values/registerSample';
import { getRawValue } from '../values/registerValue';

export type FailedRead = Exclude<ModbusResult, OkResult>;

/** The result of reading one register and its exponent. */
export type SampleResult = { status: 'ok'; sample: RegisterSample } | FailedRead;

export type SentWriteOutcome =
  /** The device acknowledged the write, and reads back the new value. */
  | 'written'
  /** The device acknowledged a write that cannot be checked: a command, or a write-only register. */
  | 'accepted'
  /** The device acknowledged the write, and kept reading back another value. */
  | 'differs'
  /** The device acknowledged the write, and the read-back failed. */
  | 'notReadBack'
  /** The device answered with an exception, and did not execute the write. */
  | 'rejected'
  /** No conclusive response came, so the write may or may not have taken effect. */
  | 'unconfirmed';

/** Accompanies the requests of one call of writeRegister, so that listeners can attribute them. */
export interface WriteOrigin {
  writeId: number;
  profile: Profile;
}

/** A write that was transmitted. */
export interface RegisterWrite {
  outcome: SentWriteOutcome;
  /** The definition at the time of the write. */
  register: RegisterDef;
  /** Epoch time, in ms. */
  ts: number;
  /** It comes from the read before the write, or else from a live reading, and is null without either. */
  oldSample: RegisterSample | null;
  newSample: RegisterSample;
  request: WriteRequest;
  result: ModbusResult;
  /** The last attempt; null if the write was rejected or interrupted, or the register is write-only. */
  readBack: SampleResult | null;
}

/** A write that was not transmitted, so the device is unchanged. */
export type UnsentWrite =
  | { outcome: 'cancelled'; result: CancelledResult }
  /** The read of the other bits or of the exponent failed. */
  | { outcome: 'readFailed'; result: FailedRead }
  /** error is in the user's words. */
  | { outcome: 'invalidValue'; error: string };

export type WriteResult = RegisterWrite | UnsentWrite;

export function isSentWrite(write: WriteResult): write is RegisterWrite {
  return 'request' in write;
}

export function createWriteRequest(
  profile: Profile,
  register: RegisterDef,
  values: number[],
): WriteRequest {
  const registerFc = values.length === 1 ? 6 : 16;
  return {
    slaveId: getSlaveId(profile, register),
    fc: register.writeFc ?? (register.fc === 1 ? 5 : registerFc),
    address: register.address,
    quantity: values.length,
    values,
  };
}

/** Returns the registers of profile that a read of register also reads, such as the other fields of its word. */
export function findRegistersWithSameSample(
  profile: Profile,
  register: RegisterDef,
): RegisterDef[] {
  return profile.registers.filter(
    (other) =>
      other.address === register.address &&
      other.fc === register.fc &&
      getSlaveId(profile, other) === getSlaveId(profile, register) &&
      getRegisterCount(other) === getRegisterCount(register) &&
      other.scaleFactorAddress === register.scaleFactorAddress &&
      isReadableRegister(other),
  );
}

/** Ignores the bits outside a bit field, and allows the device to hold the value with another exponent. */
export function haveSameValue(
  register: RegisterDef,
  first: RegisterSample,
  second: RegisterSample,
): boolean {
  if (first.exponent === second.exponent) {
    // Unlike ===, isEqual is true for two NaNs, which is what a float in erased memory decodes to.
    return isEqual(getRawValue(register, first.raw), getRawValue(register, second.raw));
  }
  return (
    [first, second].every((sample) => decodeSample(register, sample).status === 'ok') &&
    new Big(formatExactValue(register, first)).eq(formatExactValue(register, second))
  );
}

export function classifyWrite({
  register,
  newSample,
  result,
  readBack,
}: Omit<RegisterWrite, 'outcome'>): SentWriteOutcome {
  if (result.status !== 'ok') {
    return isRejected(result) ? 'rejected' : 'unconfirmed';
  }
  if (readBack?.status === 'ok' && haveSameValue(register, newSample, readBack.sample)) {
    return 'written';
  }
  // A device usually clears a command register when it has acted.
  if (readBack === null || register.role === 'command') {
    return 'accepted';
  }
  return readBack.status === 'ok' ? 'differs' : 'notReadBack';
}
