import isEqual from 'fast-deep-equal';

import { getEndAddress } from '../../modbus/pdu/addressRange';
import type { PlannedRead } from '../../modbus/pdu/readPlan';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { sumDurationsMs } from '../lists/numberLists';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { ReadingEntry } from './liveness';
import type { PolledValue } from './pollPlan';
import { isFailedReading } from './reading';

/** The registers of one planned request, and the time that it is expected to take. */
export interface ReadBatch {
  registers: RegisterDef[];
  /** The same registers, in the smallest groups that may be read without the rest. */
  groups: RegisterDef[][];
  durationMs: number;
}

/** The expected time between two reads of a register that has priority, and of any other. */
export interface ReadPeriods {
  priorityMs: number;
  otherMs: number;
}

/** A register whose readMode is once is due until it has a complete live reading, and any write to it has settled. */
export function isReadDue(
  { readMode }: RegisterDef,
  { reading, isLive, readAtMs, settlesAtMs = -Infinity }: ReadingEntry,
): boolean {
  if (readMode !== 'once') {
    return readMode === 'cycle';
  }
  return (
    !isLive ||
    readAtMs < settlesAtMs ||
    reading === null ||
    isFailedReading(reading) ||
    reading.unavailableCause === 'missingExponent'
  );
}

/** True if the profiles differ only in fields that affect no request and no reading. */
export function hasSameReads(first: Profile, second: Profile): boolean {
  const resetDisplayFields = (profile: Profile): Profile => ({
    ...profile,
    name: '',
    note: '',
    monitorLayout: null,
    updatedAt: 0,
    registers: profile.registers.map((register) => ({
      ...register,
      isStarred: false,
      alarmLow: null,
      alarmHigh: null,
    })),
  });
  return isEqual(resetDisplayFields(first), resetDisplayFields(second));
}

/**
 * Some meters reject a register read with an odd address or quantity, or answer it with a wrong value.
 * If read has neither, it is therefore divided only at even addresses.
 */
export function createReadBatch(read: PlannedRead<PolledValue>, durationMs: number): ReadBatch {
  const areEven = (...numbers: number[]): boolean => numbers.every((number) => number % 2 === 0);
  const isEvenRead =
    areEven(read.address, read.quantity) && !isBitFunctionCode(read.values[0].register.fc);
  const groups: RegisterDef[][] = [];
  let endAddress = read.address;
  for (const value of read.values) {
    if (!isEvenRead || (value.address >= endAddress && areEven(endAddress, value.address))) {
      groups.push([]);
    }
    if (value.kind === 'value') {
      groups[groups.length - 1].push(value.register);
    }
    endAddress = Math.max(endAddress, getEndAddress(value));
  }
  return { registers: groups.flat(), groups, durationMs };
}

/** Sorts batches by their least recently read register. Ties keep their order. */
export function sortOldestFirst(
  batches: ReadBatch[],
  getLastCycleIndex: (register: RegisterDef) => number,
): ReadBatch[] {
  return batches
    .map((batch) => ({ batch, cycleIndex: Math.min(...batch.registers.map(getLastCycleIndex)) }))
    .sort((first, second) => first.cycleIndex - second.cycleIndex)
    .map(({ batch }) => batch);
}

/** Assumes that each cycle reads all priorityBatches, and at least one of otherBatches. */
export function estimatePeriods(
  priorityBatches: ReadBatch[],
  otherBatches: ReadBatch[],
  pollMs: number,
): ReadPeriods {
  const priorityReadMs = sumDurationsMs(priorityBatches);
  const otherReadMs = sumDurationsMs(otherBatches);
  const cycleCount = Math.min(
    otherBatches.length,
    Math.ceil(otherReadMs / Math.max(pollMs - priorityReadMs, 1)),
  );
  const cycleMs = Math.max(pollMs, priorityReadMs + otherReadMs / Math.max(cycleCount, 1));
  return { priorityMs: cycleMs, otherMs: Math.max(cycleCount, 1) * cycleMs };
}
