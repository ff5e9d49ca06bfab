import type { RegisterDef } from '../schema/register';
import type { ReadingEntry } from './liveness';
import { isFailedReading } from './reading';

/** The registers of one planned request, and the time that it is expected to take. */
export interface ReadBatch {
  registers: RegisterDef[];
  durationMs: number;
}

/** The expected time between two reads of a register that has priority, and of any other. */
export interface ReadPeriods {
  priorityMs: number;
  otherMs: number;
}

/** A register whose readMode is once is due until it has a complete live reading. */
export function isReadDue({ readMode }: RegisterDef, { reading, isLive }: ReadingEntry): boolean {
  if (readMode !== 'once') {
    return readMode === 'cycle';
  }
  return (
    !isLive ||
    reading === null ||
    isFailedReading(reading) ||
    reading.unavailableCause === 'missingExponent'
  );
}

export function sumDurationsMs(batches: ReadBatch[]): number {
  return batches.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0);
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
