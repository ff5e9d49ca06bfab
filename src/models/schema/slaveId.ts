import {
  BROADCAST_SLAVE_ID,
  MAX_RESERVED_SLAVE_ID,
  MAX_SLAVE_ID,
  MIN_SLAVE_ID,
} from '../../modbus/pdu/limits';
import { parseInteger } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';
import type { Range } from './range';

export function isReservedSlaveId(slaveId: number): boolean {
  return slaveId < MIN_SLAVE_ID || slaveId > MAX_SLAVE_ID;
}

/** Returns the slave IDs that a form accepts. Only a request that needs no response can be broadcast. */
export function getSlaveIdRange(allowsReservedIds: boolean, canBroadcast = false): Range {
  return {
    min: allowsReservedIds && canBroadcast ? BROADCAST_SLAVE_ID : MIN_SLAVE_ID,
    max: allowsReservedIds ? MAX_RESERVED_SLAVE_ID : MAX_SLAVE_ID,
  };
}

/** Returns what the user must do before slaveId can be used, if anything. */
export function findReservedIdError(
  slaveId: number,
  allowsReservedIds: boolean,
): string | undefined {
  return isReservedSlaveId(slaveId) && !allowsReservedIds
    ? `To use slave ID ${slaveId}, allow it in Settings.`
    : undefined;
}

/** The error for a reserved ID says how to allow it. */
export function parseSlaveId(
  text: string,
  allowsReservedIds: boolean,
  canBroadcast = false,
): ParseResult<number> {
  const parsed = parseInteger(text, getSlaveIdRange(allowsReservedIds, canBroadcast));
  const reservedId = parseInteger(text, getSlaveIdRange(true, canBroadcast)).value;
  return parsed.error !== undefined && reservedId !== undefined
    ? { error: `${parsed.error}. To use ${reservedId}, allow it in Settings.` }
    : parsed;
}
