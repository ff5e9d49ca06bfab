import type { ReadResult } from '../../modbus/pdu/readResult';
import type { PolledValue } from '../../models/monitor/pollPlan';
import { createReading, type RegisterReading } from '../../models/monitor/reading';
import type { RegisterDef } from '../../models/schema/register';

export interface KnownExponent {
  /** The latest word, unless it is too old to count as read before a value. */
  word?: number;
  hasChanged: boolean;
}

interface PartialReading {
  /** previousExponentWord is the latest one from before this read, if there was any. */
  value?: { readAddress: number; result: ReadResult; previousExponentWord?: number };
  nextKind: PolledValue['kind'];
  hasExponentFailure?: boolean;
}

/**
 * Makes one reading for each of some registers. An exponent can change between two reads, so one from
 * another read than the value counts only if it was the same before and after that value.
 */
export class ReadingAssembler {
  private readonly partialReadings: Map<RegisterDef, PartialReading>;

  /** knownExponents is keyed by register ID. It is updated, to serve the next assembler. */
  constructor(
    registers: RegisterDef[],
    private readonly knownExponents: Map<string, KnownExponent>,
  ) {
    this.partialReadings = new Map(registers.map((register) => [register, { nextKind: 'value' }]));
    // An exponent that varies can leave its word after one cycle, and return to it during the next.
    for (const { id } of registers) {
      if (knownExponents.get(id)?.hasChanged) {
        knownExponents.set(id, { hasChanged: true });
      }
    }
  }

  /** True if the register has no reading yet, and this is the part of it to read next. */
  needsRead({ register, kind }: PolledValue): boolean {
    return this.partialReadings.get(register)?.nextKind === kind;
  }

  /** Takes the result of a read of values that starts at readAddress. Returns the readings that it completes. */
  addResult(
    values: PolledValue[],
    readAddress: number,
    result: ReadResult,
    ts: number,
  ): RegisterReading[] {
    const readings: RegisterReading[] = [];
    // Values come first, so that an exponent at a lower address finds the value of the same read.
    const parts = [
      ...values.filter(({ kind }) => kind === 'value'),
      ...values.filter(({ kind }) => kind === 'exponent'),
    ];
    for (const { register, kind, address } of parts) {
      const partial = this.partialReadings.get(register);
      if (partial === undefined) {
        continue;
      }
      let exponentWord: number | null = null;
      let isComplete = true;
      if (kind === 'value') {
        const previousExponentWord = this.knownExponents.get(register.id)?.word;
        partial.value = { readAddress, result, previousExponentWord };
        isComplete =
          register.scaleFactorAddress === null ||
          result.status !== 'ok' ||
          partial.hasExponentFailure === true;
      } else if (result.status === 'ok') {
        exponentWord = result.data[address - readAddress];
        this.recordExponent(register, exponentWord);
        isComplete =
          partial.value?.result === result || partial.value?.previousExponentWord === exponentWord;
      } else {
        partial.hasExponentFailure = true;
      }
      partial.nextKind = kind === 'value' ? 'exponent' : 'value';
      const { value } = partial;
      if (isComplete && value) {
        readings.push(createReading(register, value.readAddress, value.result, ts, exponentWord));
        this.partialReadings.delete(register);
      }
    }
    return readings;
  }

  /** Makes the values of registers that await their exponent due again, as after a write to them. */
  discardValues(registers: RegisterDef[]): void {
    for (const register of registers.filter((item) => this.partialReadings.has(item))) {
      this.partialReadings.set(register, { nextKind: 'value' });
    }
  }

  /** Returns a reading without an exponent for each value whose exponent has kept changing. */
  createUnconfirmedReadings(ts: number): RegisterReading[] {
    return [...this.partialReadings].flatMap(([register, { value }]) =>
      value ? createReading(register, value.readAddress, value.result, ts) : [],
    );
  }

  /** Returns a failed reading for each register that has no reading yet. */
  createRemainingFailures(failure: ReadResult, ts: number): RegisterReading[] {
    return [...this.partialReadings.keys()].map((register) =>
      createReading(register, 0, failure, ts),
    );
  }

  private recordExponent({ id }: RegisterDef, word: number): void {
    const previous = this.knownExponents.get(id);
    const hasChanged = previous !== undefined && (previous.hasChanged || previous.word !== word);
    this.knownExponents.set(id, { word, hasChanged });
  }
}
