import { containsRange, sliceWords } from '../../modbus/pdu/addressRange';
import { getLatestValues, getRequestPeriodMs, type ObservedRange } from '../discovery/busTraffic';
import { getPolledValues, type PolledValue } from '../monitor/pollPlan';
import { createSampleReading, type RegisterReading } from '../monitor/reading';
import type { RegisterDef } from '../schema/register';
import { createSample } from '../values/registerSample';

/** An exponent can change, so it is not applied to a value that was read much earlier or later. */
const MAX_PAIR_INTERVAL_MS = 2000;

interface ReadPart {
  words: number[];
  startMs: number;
  periodMs: number;
}

/**
 * Decodes registers whose value and exponent another master reads in different requests. As in polling,
 * both must come from one cycle: here, within half the time after which the master repeats either.
 */
export class ExponentPairer {
  private readonly partsById = new Map<string, Partial<Record<PolledValue['kind'], ReadPart>>>();

  /** Returns the expected time between two pairs of register, or 0 if it has no part. */
  getPeriodMs({ id }: RegisterDef): number {
    const { value, exponent } = this.partsById.get(id) ?? {};
    return Math.max(value?.periodMs ?? 0, exponent?.periodMs ?? 0);
  }

  /** The latest response to range must be certain. Returns the readings that it completes. */
  addRead(range: ObservedRange, registers: RegisterDef[]): RegisterReading[] {
    const { startMs, ts } = range.latestEntry;
    const values = getLatestValues(range);
    const periodMs = getRequestPeriodMs(range);
    return registers.flatMap((register) => {
      const part = getPolledValues(register).find((item) => containsRange(range, item));
      if (!part) {
        return [];
      }
      const parts = this.partsById.get(register.id) ?? {};
      parts[part.kind] = { words: sliceWords(values, range.address, part), startMs, periodMs };
      this.partsById.set(register.id, parts);
      const { value, exponent } = parts;
      return value && exponent && areInOneCycle(value, exponent)
        ? createSampleReading(register, createSample(value.words, exponent.words[0]), ts)
        : [];
    });
  }

  discardParts(registers: RegisterDef[]): void {
    registers.forEach(({ id }) => this.partsById.delete(id));
  }
}

function areInOneCycle(first: ReadPart, second: ReadPart): boolean {
  const maxIntervalMs = Math.min(first.periodMs / 2, second.periodMs / 2, MAX_PAIR_INTERVAL_MS);
  return maxIntervalMs > 0 && Math.abs(first.startMs - second.startMs) <= maxIntervalMs;
}
