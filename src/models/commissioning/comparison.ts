import { Big } from 'big.js';
import isEqual from 'fast-deep-equal';

import { listAddresses } from '../../modbus/pdu/addressRange';
import { isCompleteReading, type Readings, type RegisterReading } from '../monitor/reading';
import { haveSameValue } from '../monitor/registerWrite';
import { LINK_ROLES } from '../schema/linkChange';
import type { Profile } from '../schema/profile';
import { getRegisterRange, type RegisterDef } from '../schema/register';
import type { SavedRegister, Snapshot } from '../schema/snapshot';
import { normalizeNumberText, padAmbiguousDecimal } from '../text/numberText';
import { formatValueWithUnit } from '../values/registerDisplay';
import { parseWriteInput } from '../values/writeInput';
import { findSerialNumber } from './deviceProfile';
import { decodeLinkValue, findLinkRegister, isLinkRegister, type LinkValue } from './linkValues';
import {
  describeMissingValue,
  findValueText,
  getFormatKey,
  indexWritableRegisters,
} from './snapshotValues';

/** A saved value that the device does not hold, and that can be written. */
export interface Difference {
  register: RegisterDef;
  reading: RegisterReading;
  /** The saved value in the form that parseWriteInput accepts. */
  valueText: string;
  /** The two values as the user reads them, with every digit. */
  savedText: string;
  deviceText: string;
  /** It is null unless the register holds the slave ID or a serial setting. */
  linkValue: LinkValue | null;
  /** True if the register has a role, or shares a word with one that has. Its group does not select it. */
  needsExplicitSelection: boolean;
}

/** A register that could not be compared, or whose saved value cannot be written. */
export interface SkippedRegister {
  register: RegisterDef;
  /** It is shown to the user. */
  reason: string;
}

export interface Comparison {
  device: Profile;
  serialNumber: string | null;
  /** They are in the order of the profile's registers. */
  differences: Difference[];
  skippedRegisters: SkippedRegister[];
  equalCount: number;
}

function listAddressKeys(register: RegisterDef): string[] {
  return listAddresses(getRegisterRange(register)).map((address) => `${register.fc}:${address}`);
}

function getExponentKey({ fc, scaleFactorAddress }: RegisterDef): string {
  return `${fc}:${scaleFactorAddress}`;
}

/** True if reading has the same value at any exponent, as zero words and a sentinel have. */
function isExponentIndependent(reading: RegisterReading | undefined): boolean {
  return (
    reading !== undefined &&
    isCompleteReading(reading) &&
    (reading.unavailableCause === 'sentinel' || reading.raw.every((word) => word === 0))
  );
}

/** Returns, in the user's words, why LinkChanger could not tell a saved value from that of reading. */
function findLinkValueError(
  device: Profile,
  { register, role, setting, label }: LinkValue,
  reading: RegisterReading,
): string | null {
  if (getFormatKey(findLinkRegister(device, role) ?? register) !== getFormatKey(register)) {
    return 'An earlier register of the profile has the same role';
  }
  const deviceValue = decodeLinkValue(register, reading);
  return deviceValue && isEqual(deviceValue.setting, { ...deviceValue.setting, ...setting })
    ? `The profile does not say how the saved “${label}” differs from “${deviceValue.label}”`
    : null;
}

/** Returns null if the device holds the saved value. */
function compareRegister(
  device: Profile,
  register: RegisterDef,
  saved: SavedRegister | undefined,
  reading: RegisterReading | undefined,
  isOverBle: boolean,
): Omit<Difference, 'needsExplicitSelection'> | SkippedRegister | null {
  const valueText = normalizeNumberText(padAmbiguousDecimal(saved?.value ?? '')).value;
  if (valueText === undefined) {
    return { register, reason: saved?.note ? `Not saved: ${saved.note}` : 'Not in the snapshot' };
  }
  if (reading === undefined || !isCompleteReading(reading)) {
    return { register, reason: `Not read: ${describeMissingValue(register, reading)}` };
  }
  const deviceValueText = findValueText(register, reading);
  if (deviceValueText !== null && new Big(valueText).eq(deviceValueText)) {
    return null;
  }
  const words = parseWriteInput(valueText, register, reading);
  if (words.error !== undefined) {
    return { register, reason: `The saved ${valueText} cannot be written. ${words.error}` };
  }
  const savedSample = { raw: words.value, exponent: reading.exponent };
  const savedText = formatValueWithUnit(register, savedSample, 'exact');
  const linkValue = decodeLinkValue(register, savedSample);
  if (
    isLinkRegister(register) &&
    (linkValue === null || (isOverBle && linkValue.role !== 'slaveId'))
  ) {
    return { register, reason: `The app could not reach the device at the saved ${savedText}` };
  }
  const linkValueError = linkValue && findLinkValueError(device, linkValue, reading);
  if (linkValueError !== null) {
    return { register, reason: linkValueError };
  }
  const deviceText = formatValueWithUnit(register, reading, 'exact');
  return { register, reading, valueText, savedText, deviceText, linkValue };
}

/** snapshot must have no mismatch with the registers of device. */
export function compareSnapshot(
  snapshot: Snapshot,
  device: Profile,
  readings: Readings,
  isOverBle: boolean,
): Comparison {
  const savedByFormat = new Map(snapshot.values.map((saved) => [getFormatKey(saved), saved]));
  const roleAddressKeys = new Set(
    device.registers.filter(({ role }) => role !== null).flatMap(listAddressKeys),
  );
  const comparison: Comparison = {
    device,
    serialNumber: findSerialNumber(device, readings),
    differences: [],
    skippedRegisters: [],
    equalCount: 0,
  };
  const results = [...indexWritableRegisters(device.registers)].map(([key, register]) => {
    const reading = readings.get(register.id);
    const result = compareRegister(device, register, savedByFormat.get(key), reading, isOverBle);
    return { register, reading, result };
  });
  // Writing one of these exponents would change a value that is not listed as a difference.
  const fixedExponentKeys = new Set(
    results
      .filter(({ result }) => result === null || 'reason' in result)
      .filter(({ reading }) => !isExponentIndependent(reading))
      .map(({ register }) => getExponentKey(register)),
  );
  for (const { register, result } of results) {
    if (result === null) {
      comparison.equalCount++;
    } else if ('reason' in result) {
      comparison.skippedRegisters.push(result);
    } else if (fixedExponentKeys.has(listAddressKeys(register)[0])) {
      const reason = 'This scale factor would change a value that matches or cannot be loaded';
      comparison.skippedRegisters.push({ register, reason });
    } else {
      const needsExplicitSelection = listAddressKeys(register).some((item) =>
        roleAddressKeys.has(item),
      );
      comparison.differences.push({ ...result, needsExplicitSelection });
    }
  }
  return comparison;
}

/** Returns a difference outside selectedIds whose value a selected exponent would change. */
export function findRescaledDifference(
  { differences }: Comparison,
  selectedIds: ReadonlySet<string>,
): Difference | undefined {
  const selectedAddressKeys = new Set(
    differences
      .filter(({ register }) => selectedIds.has(register.id))
      .flatMap(({ register }) => listAddressKeys(register)),
  );
  return differences.find(
    ({ register, reading }) =>
      !selectedIds.has(register.id) &&
      selectedAddressKeys.has(getExponentKey(register)) &&
      !isExponentIndependent(reading),
  );
}

/**
 * Returns exponents first, since the other values are encoded with them. Commands follow the plain
 * values, on which they may act, and the slave ID and serial settings come last.
 */
export function sortForWriting(device: Profile, differences: Difference[]): Difference[] {
  const exponentKeys = new Set(device.registers.map(getExponentKey));
  function getRank({ register, linkValue, needsExplicitSelection }: Difference): number {
    if (linkValue !== null) {
      return 3 + LINK_ROLES.indexOf(linkValue.role);
    }
    if (needsExplicitSelection) {
      return 2;
    }
    return exponentKeys.has(listAddressKeys(register)[0]) ? 0 : 1;
  }
  return [...differences].sort((first, second) => getRank(first) - getRank(second));
}

/** True if readings show the same unit as comparison, and the same value for each of differences. */
export function isComparisonCurrent(
  comparison: Comparison,
  differences: Difference[],
  readings: Readings,
): boolean {
  const { device, serialNumber } = comparison;
  return (
    (serialNumber === null || findSerialNumber(device, readings) === serialNumber) &&
    differences.every(({ register, reading }) => {
      const current = readings.get(register.id);
      return current && isCompleteReading(current) && haveSameValue(register, reading, current);
    })
  );
}
