import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { overlapsRange } from '../../modbus/pdu/readPlan';
import { isBitFunctionCode, isReadOnlyRequest, type ModbusRequest } from '../../modbus/pdu/request';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { getPolledValues } from './pollPlan';
import { getReadingKey, type RegisterReading } from './reading';

/** A value is overdue when it is older than both of these. */
const OVERDUE_PERIOD_COUNT = 3;
const MIN_OVERDUE_AGE_MS = 5000;

/** The latest reading of a register. */
export interface ReadingEntry {
  /** null before the first attempt. */
  reading: RegisterReading | null;
  /** The monotonic time of reading. */
  readAtMs: number;
  /**
   * No reading is live after a stop, a pause or a change of the serial settings. A value also stops
   * being live when it is overdue, when it is written, and when its slave falls silent.
   */
  isLive: boolean;
}

export const EMPTY_READING_ENTRY: ReadingEntry = {
  reading: null,
  readAtMs: -Infinity,
  isLive: false,
};

/** periodMs is the expected time between two readings of the value. */
export function isOverdue(ageMs: number, periodMs: number): boolean {
  return ageMs > Math.max(OVERDUE_PERIOD_COUNT * periodMs, MIN_OVERDUE_AGE_MS);
}

/** True if request writes the value or the exponent of register, which belongs to slaveId. */
export function isWrittenBy(
  request: ModbusRequest,
  register: RegisterDef,
  slaveId: number,
): boolean {
  if (isReadOnlyRequest(request) || request.fc === 'custom') {
    return false;
  }
  const address = request.fc === 23 ? request.writeAddress : request.address;
  const writtenRange = { address, quantity: request.values.length };
  return (
    (request.slaveId === slaveId || request.slaveId === BROADCAST_SLAVE_ID) &&
    register.fc === (isBitFunctionCode(request.fc) ? 1 : 3) &&
    getPolledValues(register).some((value) => overlapsRange(value, writtenRange))
  );
}

/** Returns the IDs of the registers whose readings stay valid when previous is edited into profile. */
export function findUnchangedIds(previous: Profile, profile: Profile): Set<string> {
  const previousKeys = new Set(
    previous.registers.map((register) => getReadingKey(previous, register)),
  );
  return new Set(
    profile.registers
      .filter((register) => previousKeys.has(getReadingKey(profile, register)))
      .map(({ id }) => id),
  );
}
