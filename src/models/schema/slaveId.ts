import {
  BROADCAST_SLAVE_ID,
  MAX_RESERVED_SLAVE_ID,
  MAX_SLAVE_ID,
  MIN_SLAVE_ID,
} from '../../modbus/pdu/limits';
import type { Range } from './range';

/** Returns the slave IDs that a form accepts. Only a request that needs no response can be broadcast. */
export function getSlaveIdRange(allowsReservedIds: boolean, canBroadcast = false): Range {
  return {
    min: allowsReservedIds && canBroadcast ? BROADCAST_SLAVE_ID : MIN_SLAVE_ID,
    max: allowsReservedIds ? MAX_RESERVED_SLAVE_ID : MAX_SLAVE_ID,
  };
}
