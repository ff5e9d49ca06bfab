import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { containsRange, overlapsRange, type AddressRange } from '../../modbus/pdu/readPlan';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import type { ValueBlock } from '../builder/responseValues';
import { findUnchangedIds } from '../monitor/liveness';
import { getPolledValues } from '../monitor/pollPlan';
import { getSlaveId, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { describeAddress, type AddressNotation, type TableAddress } from '../text/address';
import { formatList } from '../text/describeRequest';
import { formatValueWithUnit, getRegisterName } from '../values/registerDisplay';
import { createSample, type RegisterSample } from '../values/registerSample';

type SlaveRange = TableAddress & AddressRange & { slaveId: number };

export interface NamedValue {
  name: string;
  text: string;
}

/** True if profile was saved from device, and still has all its registers. */
export function hasRegistersOf(profile: Profile, device: Profile): boolean {
  return (
    device.registers.length > 0 &&
    findUnchangedIds(profile, device).size === device.registers.length
  );
}

/** Returns the registers that have a word of their value, or their exponent, in range. */
export function findOverlappingRegisters(profile: Profile, range: SlaveRange): RegisterDef[] {
  return profile.registers.filter(
    (register) =>
      register.fc === range.fc &&
      (range.slaveId === BROADCAST_SLAVE_ID || range.slaveId === getSlaveId(profile, register)) &&
      getPolledValues(register).some((value) => overlapsRange(value, range)),
  );
}

/**
 * True if range has every word of register, and its exponent. Parts from different requests are
 * never joined: a counter can carry, and an exponent can change, between the two.
 */
export function containsRegister(range: AddressRange, register: RegisterDef): boolean {
  return getPolledValues(register).every((value) => containsRange(range, value));
}

/** block must contain register. */
export function extractSample(
  { address, values }: ValueBlock,
  register: RegisterDef,
): RegisterSample {
  const { scaleFactorAddress } = register;
  const startIndex = register.address - address;
  return createSample(
    values.slice(startIndex, startIndex + getRegisterCount(register)),
    scaleFactorAddress === null ? null : values[scaleFactorAddress - address],
  );
}

export function findWholeRegisters(profile: Profile, block: ValueBlock): RegisterDef[] {
  const range = { ...block, quantity: block.values.length };
  return findOverlappingRegisters(profile, range).filter((register) =>
    containsRegister(range, register),
  );
}

/** Returns the values that a write sets. A word that is part of no whole register is named by its address. */
export function listWrittenValues(
  profile: Profile,
  block: ValueBlock,
  notation: AddressNotation,
): NamedValue[] {
  const registers = findWholeRegisters(profile, block);
  const namedValues = registers.map((register) => ({
    name: getRegisterName(register, notation),
    text: formatValueWithUnit(register, extractSample(block, register), 'exact'),
  }));
  block.values.forEach((word, index) => {
    const address = block.address + index;
    const isNamed = registers.some(
      (register) =>
        register.address <= address && address < register.address + getRegisterCount(register),
    );
    if (!isNamed) {
      namedValues.push({
        name: describeAddress({ fc: block.fc, address }, notation),
        text: String(word),
      });
    }
  });
  // A broadcast sets the same register on each of several equal slaves.
  return [...new Map(namedValues.map((value) => [`${value.name}:${value.text}`, value])).values()];
}

/** Returns text such as "Speed: 42.5 Hz, Command: Run". */
export function describeWrittenValues(
  profile: Profile,
  block: ValueBlock,
  notation: AddressNotation,
): string {
  return formatList(
    listWrittenValues(profile, block, notation).map(({ name, text }) => `${name}: ${text}`),
  );
}
