import { Big } from 'big.js';
import isEqual from 'fast-deep-equal';

import { isCompleteReading, type Readings, type RegisterReading } from '../monitor/reading';
import { haveSameValue } from '../monitor/registerWrite';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { SavedRegister, Snapshot } from '../schema/snapshot';
import { normalizeNumberText, padAmbiguousDecimal } from '../text/numberText';
import { formatValueWithUnit } from '../values/registerDisplay';
import { findSentinelLabel } from '../values/registerSample';
import { parseWriteInput } from '../values/writeInput';
import { findSerialNumber } from './deviceProfile';
import { decodeLinkValue, findLinkRegister, isLinkRegister, type LinkValue } from './linkValues';
import {
  changesLinkBits,
  getExponentKey,
  isExponentIndependent,
  listAddressKeys,
  listRescaledRegisters,
} from './sharedWords';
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
  // findValueText saves no sentinel of such a register, so valueText was a measurement.
  if (
    register.scaleFactorAddress !== null &&
    findSentinelLabel(register, words.value) !== undefined
  ) {
    const reason = `The saved ${valueText} cannot be written. On this device it would mean “${savedText}”`;
    return { register, reason };
  }
  if (!isLinkRegister(register) && changesLinkBits(device, register, reading.raw, words.value)) {
    return { register, reason: 'It would also change the slave ID or a serial setting' };
  }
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
 * True if readings show the same unit as comparison, the same value for each of differences, and no
 * other value that an exponent in differences would change.
 */
export function isComparisonCurrent(
  comparison: Comparison,
  differences: Difference[],
  readings: Readings,
): boolean {
  const { device, serialNumber } = comparison;
  const writtenRegisters = differences.map(({ register }) => register);
  return (
    (serialNumber === null || findSerialNumber(device, readings) === serialNumber) &&
    listRescaledRegisters(device, writtenRegisters).every(({ id }) =>
      isExponentIndependent(readings.get(id)),
    ) &&
    differences.every(({ register, reading }) => {
      const current = readings.get(register.id);
      return current && isCompleteReading(current) && haveSameValue(register, reading, current);
    })
  );
}
