import { z } from 'zod';

import { containsRange, sliceWords, type TableRange } from '../../modbus/pdu/addressRange';
import { MAX_SLAVE_ID } from '../../modbus/pdu/limits';
import { READ_FUNCTION_CODES } from '../../modbus/pdu/request';
import type { Profile } from '../../models/schema/profile';
import { getRegisterRange, type RegisterDef } from '../../models/schema/register';
import { getScaledValue } from '../../models/values/registerValue';
import {
  answersAnyAddress,
  countRangesWithData,
  planRanges,
  type DeviceReader,
} from './deviceReads';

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

  async answersPolling(): Promise<boolean> {
    const values = await this.readValues(this.listIds(({ readMode }) => readMode === 'cycle'));
    const answeredCount = values.filter((value) => !Number.isNaN(value)).length;
    return answeredCount >= MIN_ANSWERED_RATIO * values.length;
  }

  answersAnyAddressLike(id: string): Promise<boolean> {
    return answersAnyAddress(this.reader, this.findPollingRead(this.getRegister(id)));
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

  /** Returns the request in which polling would read register. Some devices accept no other. */
  private findPollingRead(register: RegisterDef): TableRange {
    const { registers, maxReadCount, readAcrossGaps } = this.profile;
    const peers = registers.filter(
      ({ fc, readMode }) => fc === register.fc && readMode === register.readMode,
    );
    const ownRange = getRegisterRange(register);
    const ranges = planRanges(peers, maxReadCount, readAcrossGaps);
    return ranges.find((range) => containsRange(range, ownRange)) ?? ownRange;
  }

  /** A value that could not be read is NaN, which satisfies no rule. */
  private async readValues(ids: string[]): Promise<number[]> {
    const values = [];
    for (const register of ids.map((id) => this.getRegister(id))) {
      const read = this.findPollingRead(register);
      const readWords = await this.reader.readRange(read);
      const words = readWords && sliceWords(readWords, read.address, getRegisterRange(register));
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
    (await countRangesWithData(reader, emptyRanges)) === 0 &&
    (await checker.answersPolling()) &&
    !(await checker.answersAnyAddressLike(Object.keys(values)[0]))
  );
}
