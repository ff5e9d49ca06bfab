import type { ReadResult } from '../../modbus/pdu/readResult';
import type { RegisterDef } from '../schema/register';
import type { PolledValue } from './pollPlan';
import { createReading, type RegisterReading } from './reading';

/** A field is undefined until the read that includes it has ended. */
interface PartialReading {
  value?: { readAddress: number; result: ReadResult };
  /** null if the register has no exponent, or its read failed. */
  exponentWord?: number | null;
}

/** Makes one reading for each of some registers, whose value and exponent may come in different reads. */
export class ReadingAssembler {
  private readonly partialReadings: Map<RegisterDef, PartialReading>;

  constructor(registers: RegisterDef[]) {
    this.partialReadings = new Map(
      registers.map((register) => [
        register,
        register.scaleFactorAddress === null ? { exponentWord: null } : {},
      ]),
    );
  }

  /** Takes the result of a read of values that starts at readAddress. Returns the readings that it completes. */
  addResult(
    values: PolledValue[],
    readAddress: number,
    result: ReadResult,
    ts: number,
  ): RegisterReading[] {
    const readings: RegisterReading[] = [];
    for (const { register, kind, address } of values) {
      const partial = this.partialReadings.get(register) ?? {};
      if (kind === 'value') {
        partial.value = { readAddress, result };
      } else {
        partial.exponentWord = result.status === 'ok' ? result.data[address - readAddress] : null;
      }
      const { value, exponentWord } = partial;
      if (value !== undefined && exponentWord !== undefined) {
        readings.push(createReading(register, value.readAddress, value.result, ts, exponentWord));
        this.partialReadings.delete(register);
      }
    }
    return readings;
  }

  /** Returns a failed reading for each register that has no reading yet. */
  failRemaining(failure: ReadResult, ts: number): RegisterReading[] {
    return [...this.partialReadings.keys()].map((register) =>
      createReading(register, 0, failure, ts),
    );
  }
}
