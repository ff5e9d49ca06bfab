import { EXCEPTION_FLAG } from './exceptions';
import type { Message } from './message';
import { unpackBits, unpackWords } from './packing';
import { getRequestPduLength, READ_WRITE_HEADER_LENGTH, WRITE_HEADER_LENGTH } from './pduLength';
import {
  COIL_OFF,
  COIL_ON,
  DEVICE_ID_MEI_TYPE,
  type CustomRequest,
  type ModbusRequest,
} from './request';

/** Returns null if the fields of pdu contradict each other, or its function code has no variant. */
function decodeStandardRequest({ slaveId, pdu }: Message): ModbusRequest | null {
  const fc = pdu[0];
  const [address, quantity] = unpackWords(pdu, 1, 2);
  switch (fc) {
    case 1:
    case 2:
    case 3:
    case 4:
      return { slaveId, fc, address, quantity, values: null };
    case 5:
      return quantity === COIL_ON || quantity === COIL_OFF
        ? { slaveId, fc, address, quantity: null, values: [quantity === COIL_ON ? 1 : 0] }
        : null;
    case 6:
      return { slaveId, fc, address, quantity: null, values: [quantity] };
    case 15:
    case 16: {
      const byteCount = fc === 15 ? Math.ceil(quantity / 8) : 2 * quantity;
      if (pdu.length !== WRITE_HEADER_LENGTH + byteCount) {
        return null;
      }
      const unpackValues = fc === 15 ? unpackBits : unpackWords;
      const values = unpackValues(pdu, WRITE_HEADER_LENGTH, quantity);
      return { slaveId, fc, address, quantity, values };
    }
    case 23: {
      const [writeAddress, writeQuantity] = unpackWords(pdu, 5, 2);
      if (pdu.length !== READ_WRITE_HEADER_LENGTH + 2 * writeQuantity) {
        return null;
      }
      const values = unpackWords(pdu, READ_WRITE_HEADER_LENGTH, writeQuantity);
      return { slaveId, fc, address, quantity, writeAddress, values };
    }
    case 43:
      return pdu[1] === DEVICE_ID_MEI_TYPE
        ? { slaveId, fc, readDeviceIdCode: pdu[2], objectId: pdu[3] }
        : null;
    default:
      return null;
  }
}

/** Decodes any message without interpreting its data. */
export function decodeCustomRequest({ slaveId, pdu }: Message): CustomRequest {
  return { slaveId, fc: 'custom', functionCode: pdu[0], data: Array.from(pdu.subarray(1)) };
}

/**
 * The inverse of encodeRequest. Returns null unless message is a whole request. The result may
 * exceed a protocol limit, because another master may have sent it.
 */
export function decodeRequest(message: Message): ModbusRequest | null {
  const { pdu } = message;
  const functionCode = pdu[0];
  const isRequest =
    functionCode > 0 &&
    functionCode < EXCEPTION_FLAG &&
    (getRequestPduLength(pdu) ?? pdu.length) === pdu.length;
  return isRequest ? (decodeStandardRequest(message) ?? decodeCustomRequest(message)) : null;
}
