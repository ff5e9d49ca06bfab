import { containsRange, sliceWords } from '../../modbus/pdu/addressRange';
import { getLatestValues, getRequestPeriodMs, type ObservedRange } from '../discovery/busTraffic';
import { getMaxLiveAgeMs } from '../monitor/liveness';
import { getPolledValues } from '../monitor/pollPlan';
import { createSampleReading, type RegisterReading } from '../monitor/reading';
import type { RegisterDef } from '../schema/register';
import { createSample } from '../values/registerSample';

interface RegisterParts {
  exponentWord?: number;
  /** The latest value since exponentWord was read. */
  value?: { words: number[]; ts: number; expiresAtMs: number };
  periodsMs: { value: number; exponent: number };
}

/**
 * Decodes registers whose value and exponent another master reads in different requests. As in polling,
 * the exponent counts only if it was the same before and after the value.
 */
export class ExponentPairer {
  private readonly partsById = new Map<string, RegisterParts>();

  /** Returns the expected time between two readings of register, or 0 if it is unknown. */
  getPeriodMs({ id }: RegisterDef): number {
    const periodsMs = this.partsById.get(id)?.periodsMs;
    return periodsMs ? Math.max(periodsMs.value, periodsMs.exponent) : 0;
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
      const words = sliceWords(values, range.address, part);
      const parts = this.partsById.get(register.id) ?? { periodsMs: { value: 0, exponent: 0 } };
      this.partsById.set(register.id, parts);
      parts.periodsMs[part.kind] = periodMs;
      if (part.kind === 'value') {
        parts.value = { words, ts, expiresAtMs: startMs + getMaxLiveAgeMs(periodMs) };
        return [];
      }
      const { value, exponentWord } = parts;
      parts.value = undefined;
      parts.exponentWord = words[0];
      return value && startMs <= value.expiresAtMs && exponentWord === words[0]
        ? createSampleReading(register, createSample(value.words, exponentWord), value.ts)
        : [];
    });
  }

  /** Returns the ts of each value that a read of its exponent after nowMs can still complete. */
  listPendingTimestamps(nowMs: number): number[] {
    return [...this.partsById.values()].flatMap(({ value, exponentWord }) =>
      value && exponentWord !== undefined && nowMs <= value.expiresAtMs ? value.ts : [],
    );
  }

  /** Removes the parts of all other registers. */
  retainParts(registerIds: ReadonlySet<string>): void {
    [...this.partsById.keys()]
      .filter((id) => !registerIds.has(id))
      .forEach((id) => this.partsById.delete(id));
  }

  discardValues(registers: RegisterDef[]): void {
    registers.forEach(({ id }) => delete this.partsById.get(id)?.value);
  }
}
