import { isFailedReading, type RegisterReading } from '../monitor/reading';
import { describeFailureCause } from '../monitor/readingProblems';
import { extractSlave } from '../profiles/busLocation';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import {
  getLocationKey,
  savedRegisterSchema,
  type SavedRegister,
  type Snapshot,
} from '../schema/snapshot';
import { formatValueWithUnit } from '../values/registerDisplay';
import { formatExactValue } from '../values/registerSample';
import { getRawValue } from '../values/registerValue';
import { findWritableSlaveIds, selectSlaveId } from './deviceProfile';

/** A saved register that the profile does not have in the same form. */
export interface RegisterMismatch {
  saved: SavedRegister;
  /** What the profile has at the same address and bits, if anything. */
  register: RegisterDef | undefined;
}

/** Returns, in the user's words, why a register has no value. A write-only register has no reading. */
export function describeMissingValue(register: RegisterDef, reading?: RegisterReading): string {
  if (reading === undefined) {
    return 'Write-only';
  }
  return isFailedReading(reading)
    ? describeFailureCause(reading)
    : formatValueWithUnit(register, reading);
}

/**
 * Returns the value of reading as a write takes it, or null if it has none. A sentinel such as
 * 65535 = Off is a setting too, unless another exponent would turn its number into other words.
 */
export function findValueText(register: RegisterDef, reading: RegisterReading): string | null {
  const isWritableSentinel =
    reading.unavailableCause === 'sentinel' &&
    register.scaleFactorAddress === null &&
    Number.isFinite(Number(getRawValue(register, reading.raw)));
  return reading.status === 'ok' || isWritableSentinel ? formatExactValue(register, reading) : null;
}

export function createSavedRegister(
  register: RegisterDef,
  reading?: RegisterReading,
): SavedRegister {
  const value = reading ? findValueText(register, reading) : null;
  const note = value === null ? describeMissingValue(register, reading) : '';
  return savedRegisterSchema.parse({ ...register, value, note });
}

/** Two registers with the same key turn a value into the same words. */
export function getFormatKey(register: RegisterDef | SavedRegister): string {
  const { dataType, wordOrder, scale, offset, scaleFactorAddress, unit } = register;
  return [
    getLocationKey(register),
    dataType,
    wordOrder,
    scale,
    offset,
    scaleFactorAddress,
    unit,
  ].join(':');
}

/** Returns the writable registers by format key. Of a register that is listed twice, it keeps one. */
export function indexWritableRegisters(registers: RegisterDef[]): Map<string, RegisterDef> {
  return new Map(
    registers
      .filter(({ isWritable }) => isWritable)
      .map((register) => [getFormatKey(register), register]),
  );
}

/**
 * A few renamed registers are no mismatch. If most have other names, the profile is probably of
 * another model, with plain 16-bit parameters at the same addresses.
 */
export function findMismatches(
  values: SavedRegister[],
  registers: RegisterDef[],
): RegisterMismatch[] {
  const registersByFormat = indexWritableRegisters(registers);
  const registersByLocation = new Map(registers.map((item) => [getLocationKey(item), item]));
  const pairs = values.map((saved) => ({
    saved,
    register: registersByFormat.get(getFormatKey(saved)),
  }));
  const renamedPairs = pairs.filter(
    ({ saved, register }) => register && register.label !== saved.label,
  );
  const unmatchedPairs = pairs
    .filter(({ register }) => register === undefined)
    .map(({ saved }) => ({ saved, register: registersByLocation.get(getLocationKey(saved)) }));
  const isOtherModel = renamedPairs.length > Math.max(1, values.length / 2);
  return isOtherModel ? [...unmatchedPairs, ...renamedPairs] : unmatchedPairs;
}

/**
 * Returns the slave of profile whose registers describe the device at deviceSlaveId. It prefers one
 * that fits snapshot, because a factory ID or an earlier ID can belong to another model in profile.
 */
export function findSnapshotSlaveId(
  profile: Profile,
  snapshot: Snapshot,
  deviceSlaveId = snapshot.slaveId,
): number {
  const slaveIds = findWritableSlaveIds(profile);
  const matchingIds = slaveIds.filter(
    (id) => findMismatches(snapshot.values, extractSlave(profile, id).registers).length === 0,
  );
  return selectSlaveId(matchingIds.length > 0 ? matchingIds : slaveIds, [
    deviceSlaveId,
    snapshot.slaveId,
  ]);
}
