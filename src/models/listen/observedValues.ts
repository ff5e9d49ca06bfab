import isEqual from 'fast-deep-equal';

import { containsAddress } from '../../modbus/pdu/addressRange';
import { BROADCAST_SLAVE_ID, MAX_WRITE_REGISTER_COUNT } from '../../modbus/pdu/limits';
import { findUnchangedIds } from '../monitor/liveness';
import { containsRegister, findOverlappingRegisters } from '../profiles/registerOverlap';
import type { Profile } from '../schema/profile';
import { getRegisterRange, type RegisterDef } from '../schema/register';
import { describeAddress, type AddressNotation } from '../text/address';
import { formatList } from '../text/countText';
import { formatValueWithUnit, getRegisterName } from '../values/registerDisplay';
import { extractSample, getBlockRange, type ValueBlock } from '../values/valueBlock';

/** An event lists every value of a write that has at most this many. */
const MAX_SHORT_WRITE_LENGTH = 8;

export interface NamedValue {
  name: string;
  text: string;
}

function pickLabelFields({ label, valueLabels, bitLabels }: RegisterDef): Partial<RegisterDef> {
  return { label, valueLabels, bitLabels };
}

/**
 * True if profile was saved from device, and still has all its registers. Every map numbers its
 * register IDs alike, so only the labels tell two maps with the same layout apart.
 */
export function containsAllRegisters(profile: Profile, device: Profile): boolean {
  const unchangedIds = findUnchangedIds(profile, device);
  const labelsById = new Map(
    profile.registers.map((register) => [register.id, pickLabelFields(register)]),
  );
  return (
    device.registers.length > 0 &&
    device.registers.every(
      (register) =>
        unchangedIds.has(register.id) &&
        isEqual(labelsById.get(register.id), pickLabelFields(register)),
    )
  );
}

export function findWholeRegisters(profile: Profile, block: ValueBlock): RegisterDef[] {
  const range = getBlockRange(block);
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
    const isNamed = registers.some((register) =>
      containsAddress(getRegisterRange(register), address),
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

function listWrittenTexts(
  profile: Profile,
  block: ValueBlock,
  notation: AddressNotation,
): string[] {
  return listWrittenValues(profile, block, notation).map(({ name, text }) => `${name}: ${text}`);
}

/** Returns text such as "Speed: 42.5 Hz and 2 more". */
export function describeWrittenValues(
  profile: Profile,
  block: ValueBlock,
  notation: AddressNotation,
): string {
  return formatList(listWrittenTexts(profile, block, notation), 1);
}

/**
 * Returns text such as "Master to slave 2, Speed: 42.5 Hz". Of a long write, it lists only the values
 * that differ from previousValues, which are those of the last write to this range, if any.
 */
export function describeMasterWrite(
  profile: Profile,
  block: ValueBlock,
  previousValues: number[],
  notation: AddressNotation,
): string {
  const target = block.slaveId === BROADCAST_SLAVE_ID ? 'all slaves' : `slave ${block.slaveId}`;
  const texts = listWrittenTexts(profile, block, notation);
  const previousTexts = new Set(
    texts.length > MAX_SHORT_WRITE_LENGTH
      ? listWrittenTexts(profile, { ...block, values: previousValues }, notation)
      : [],
  );
  const changedTexts = texts.filter((text) => !previousTexts.has(text));
  const listedCount = Math.min(
    changedTexts.length || MAX_SHORT_WRITE_LENGTH,
    MAX_WRITE_REGISTER_COUNT,
  );
  return `Master to ${target}, ${formatList([...new Set([...changedTexts, ...texts])], listedCount)}`;
}
