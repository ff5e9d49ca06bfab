import { z } from 'zod';

import { containsRange, sliceWords, type TableRange } from '../../modbus/pdu/addressRange';
import { MAX_SLAVE_ID } from '../../modbus/pdu/limits';
import { READ_FUNCTION_CODES } from '../../modbus/pdu/request';
import type { Profile } from '../../models/schema/profile';
import { getRegisterRange, type RegisterDef } from '../../models/schema/register';
import { getScaledValue } from '../../models/values/registerValue';
import { answersAnyAddress, hasData, planRanges, type DeviceReader } from './deviceReads';

/** Variants of a model lack a few of its registers. */
const MIN_ANSWERED_RATIO = 0.75;
/** A product may be off by this fraction, plus 1 for rounding. */
const PRODUCT_TOLERANCE = 0.1;

/** What a device must return to be a likely match for a template. Registers are named by ID. */
export const valueRulesSchema = z.object({
  /** The range, or the list, of possible scaled values. The first entry is read first. */
  values: z.record(
    z.string(),
    z.union([z.object({ min: z.number(), max: z.number() }), z.array(z.number())]),
  ),
  /** At least one of these is not 0, which rules out a smaller model with the same layout. */
  anyNonZero: z.array(z.string()).optional(),
  /** These hold no data, which rules out a larger model with the same layout. */
  emptyRanges: z
    .array(
      z.object({ fc: z.literal(READ_FUNCTION_CODES), address: z.number(), quantity: z.number() }),
    )
    .default([]),
  /** One value is the product of others, as DC power is of voltage and current. */
  product: z.object({ result: z.string(), factors: z.array(z.string()) }).optional(),
  /** The register with the role slaveId holds the ID at which the device answers. */
  holdsSlaveId: z.boolean().default(false),
});
type ValueRules = z.infer<typeof valueRulesSchema>;

/** Reads the registers of one profile on demand, so that a mismatch usually costs one request. */
class ValueChecker {
  constructor(
    private readonly reader: DeviceReader,
    private readonly profile: Profile,
  ) {}

  async hasPossibleValues(values: ValueRules['values']): Promise<boolean> {
    for (const [id, expected] of Object.entries(values)) {
      const [value] = await this.readValues([id]);
      const isPossible = Array.isArray(expected)
        ? expected.includes(value)
        : value >= expected.min && value <= expected.max;
      if (!isPossible) {
        return false;
      }
    }
    return true;
  }

  async hasNonZeroValue(ids: string[]): Promise<boolean> {
    return (await this.readValues(ids)).some(Boolean);
  }

  async hasProduct(resultId: string, factorIds: string[]): Promise<boolean> {
    const [result, ...factors] = await this.readValues([resultId, ...factorIds]);
    const expected = factors.reduce((product, factor) => product * factor);
    return Math.abs(result - expected) <= 1 + PRODUCT_TOLERANCE * Math.abs(expected);
  }

  /** Any unit answers a reserved ID, whatever its own ID is. */
  async holdsSlaveId(): Promise<boolean> {
    const { slaveId } = this.reader;
    const [value] = await this.readValues(this.listIds(({ role }) => role === 'slaveId'));
    return slaveId > MAX_SLAVE_ID ? value > 0 : value === slaveId;
  }

  /** A range inside a polling read is taken from that read, so that a lost response cannot empty it. */
  async hasNoData(ranges: TableRange[]): Promise<boolean> {
    for (const range of ranges) {
      if (hasData(await this.readWords(range, 'cycle'))) {
        return false;
      }
    }
    return true;
  }

  async answersPolling(): Promise<boolean> {
    const values = await this.readValues(this.listIds(({ readMode }) => readMode === 'cycle'));
    const answeredCount = values.filter((value) => !Number.isNaN(value)).length;
    return answeredCount >= MIN_ANSWERED_RATIO * values.length;
  }

  answersAnyAddressLike(id: string): Promise<boolean> {
    const register = this.getRegister(id);
    const read = this.findPollingRead(getRegisterRange(register), register.readMode);
    return answersAnyAddress(this.reader, read);
  }

  private listIds(isIncluded: (register: RegisterDef) => boolean): string[] {
    return this.profile.registers.filter(isIncluded).map(({ id }) => id);
  }

  private getRegister(id: string): RegisterDef {
    const register = this.profile.registers.find((candidate) => candidate.id === id);
    if (register === undefined) {
      throw new Error(`a rule of template ${this.profile.id} names the unknown register ${id}`);
    }
    return register;
  }

  /** Returns the request in which polling would read range. Some devices accept no other. */
  private findPollingRead(range: TableRange, readMode: RegisterDef['readMode']): TableRange {
    const { registers, maxReadCount, readAcrossGaps } = this.profile;
    const peers = registers.filter((peer) => peer.fc === range.fc && peer.readMode === readMode);
    const reads = planRanges(peers, maxReadCount, readAcrossGaps);
    return reads.find((read) => containsRange(read, range)) ?? range;
  }

  private async readWords(
    range: TableRange,
    readMode: RegisterDef['readMode'],
  ): Promise<number[] | null> {
    const read = this.findPollingRead(range, readMode);
    const words = await this.reader.readRange(read);
    return words && sliceWords(words, read.address, range);
  }

  /** A value that could not be read is NaN, which satisfies no rule. */
  private async readValues(ids: string[]): Promise<number[]> {
    const values = [];
    for (const register of ids.map((id) => this.getRegister(id))) {
      const words = await this.readWords(getRegisterRange(register), register.readMode);
      values.push(words ? Number(getScaledValue(register, words)) : NaN);
    }
    return values;
  }
}

export async function satisfiesValueRules(
  reader: DeviceReader,
  profile: Profile,
  { values, anyNonZero, emptyRanges, product, holdsSlaveId }: ValueRules,
): Promise<boolean> {
  const checker = new ValueChecker(reader, profile);
  return (
    (await checker.hasPossibleValues(values)) &&
    (!anyNonZero || (await checker.hasNonZeroValue(anyNonZero))) &&
    (!product || (await checker.hasProduct(product.result, product.factors))) &&
    (!holdsSlaveId || (await checker.holdsSlaveId())) &&
    (await checker.hasNoData(emptyRanges)) &&
    (await checker.answersPolling()) &&
    !(await checker.answersAnyAddressLike(Object.keys(values)[0]))
  );
}
