import { ADDRESS_COUNT } from './limits';
import { getExpectedPduLength } from './pduLength';
import {
  isBitFunctionCode,
  type DeviceIdRequest,
  type ModbusRequest,
  type ReadOnlyRequest,
  type ReadRequest,
} from './request';

/** Each gives another response length. Two registers come first, since many meters reject one. */
const SHORT_REGISTER_COUNTS = [2, 1, 4];
const SHORT_BIT_COUNTS = [1, 9, 17];

/** Returns the first request for the basic identification objects of a slave. */
export function createDeviceIdRequest(slaveId: number): DeviceIdRequest {
  return { slaveId, fc: 43, readDeviceIdCode: 1, objectId: 0 };
}

/**
 * Returns a read-only request whose response can be told from those to read and to unansweredRequests:
 * a shorter read at the same address, or else FC43. If the slave rejects read, it would reject a
 * shorter one with the same exception.
 */
export function chooseDistinctRequest(
  read: ReadOnlyRequest,
  unansweredRequests: ModbusRequest[],
  isRejected: boolean,
): ReadOnlyRequest {
  const fallback = createDeviceIdRequest(read.slaveId);
  if (isRejected || read.fc === 43) {
    return fallback;
  }
  const usedLengths = unansweredRequests
    .filter(({ fc }) => fc === read.fc)
    .map(getExpectedPduLength);
  const shorterRead = (isBitFunctionCode(read.fc) ? SHORT_BIT_COUNTS : SHORT_REGISTER_COUNTS)
    .filter((quantity) => quantity < read.quantity && read.address + quantity <= ADDRESS_COUNT)
    .map((quantity) => ({ ...read, quantity }))
    .find((candidate) => !usedLengths.includes(getExpectedPduLength(candidate)));
  return shorterRead ?? fallback;
}

/** Returns a read of one item at the address of write, or of holding register 0 if it has none. */
export function createSingleRead(write: ModbusRequest): ReadRequest {
  return {
    slaveId: write.slaveId,
    fc: write.fc !== 'custom' && isBitFunctionCode(write.fc) ? 1 : 3,
    address: 'address' in write ? write.address : 0,
    quantity: 1,
    values: null,
  };
}
