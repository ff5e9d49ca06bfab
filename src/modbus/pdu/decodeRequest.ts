import { CRC_LENGTH, hasValidCrc } from '../framing/crc';
import { EXCEPTION_FLAG } from './exceptions';
import { MAX_FRAME_LENGTH, MIN_FRAME_LENGTH } from './limits';
import { unpackBits, unpackWords } from './packing';
import {
  COIL_OFF,
  COIL_ON,
  DEVICE_ID_MEI_TYPE,
  type CustomRequest,
  type ModbusRequest,
} from './request';
import { MASK_WRITE_FRAME_LENGTH } from './responseLength';

/** Slave ID, function code, address, quantity and byte count. */
const WRITE_HEADER_LENGTH = 7;
/** A write header with a second address and quantity. */
const READ_WRITE_HEADER_LENGTH = 11;
/** Slave ID, function code and byte count. */
const FILE_RECORD_HEADER_LENGTH = 3;
/** Slave ID, function code, MEI type, ID code, object ID and CRC. */
const DEVICE_ID_REQUEST_LENGTH = 7;
/** A read, a single write or a diagnostic request: slave ID, function code, two words and CRC. */
export const TWO_WORD_REQUEST_LENGTH = 8;

function getDeclaredLength(bytes: Uint8Array, offset: number): number | null {
  switch (bytes[offset + 1]) {
    case undefined:
    case 7:
    case 11:
    case 12:
    case 17:
      return MIN_FRAME_LENGTH;
    case 1:
    case 2:
    case 3:
    case 4:
    case 5:
    case 6:
    case 8:
      return TWO_WORD_REQUEST_LENGTH;
    case 15:
    case 16:
      return WRITE_HEADER_LENGTH + (bytes[offset + WRITE_HEADER_LENGTH - 1] ?? 0) + CRC_LENGTH;
    case 20:
    case 21:
      return FILE_RECORD_HEADER_LENGTH + (bytes[offset + 2] ?? 0) + CRC_LENGTH;
    case 22:
      return MASK_WRITE_FRAME_LENGTH;
    case 23:
      return (
        READ_WRITE_HEADER_LENGTH + (bytes[offset + READ_WRITE_HEADER_LENGTH - 1] ?? 0) + CRC_LENGTH
      );
    case 43:
      return DEVICE_ID_REQUEST_LENGTH;
    default:
      return null;
  }
}

/**
 * Returns the length that the header at bytes[offset] declares, or null if no request of a known
 * structure starts there. For an incomplete header it is a lower bound beyond the end of bytes.
 */
export function getRequestLength(bytes: Uint8Array, offset = 0): number | null {
  const length = getDeclaredLength(bytes, offset);
  return length !== null && length <= MAX_FRAME_LENGTH ? length : null;
}

/** Returns null if the fields of frame contradict each other, or its function code has no variant. */
function decodeStandardRequest(frame: Uint8Array): ModbusRequest | null {
  const slaveId = frame[0];
  const fc = frame[1];
  const [address, quantity] = unpackWords(frame, 2, 2);
  const byteCount = frame[WRITE_HEADER_LENGTH - 1];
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
      return byteCount === Math.ceil(quantity / 8)
        ? {
            slaveId,
            fc,
            address,
            quantity,
            values: unpackBits(frame, WRITE_HEADER_LENGTH, quantity),
          }
        : null;
    case 16:
      return byteCount === 2 * quantity
        ? {
            slaveId,
            fc,
            address,
            quantity,
            values: unpackWords(frame, WRITE_HEADER_LENGTH, quantity),
          }
        : null;
    case 23: {
      const [writeAddress, writeQuantity] = unpackWords(frame, 6, 2);
      if (frame[READ_WRITE_HEADER_LENGTH - 1] !== 2 * writeQuantity) {
        return null;
      }
      const values = unpackWords(frame, READ_WRITE_HEADER_LENGTH, writeQuantity);
      return { slaveId, fc, address, quantity, writeAddress, values };
    }
    case 43:
      return frame[2] === DEVICE_ID_MEI_TYPE
        ? { slaveId, fc, readDeviceIdCode: frame[3], objectId: frame[4] }
        : null;
    default:
      return null;
  }
}

/** True if frame has a legal length and a valid CRC. */
export function isValidFrame(frame: Uint8Array): boolean {
  return frame.length >= MIN_FRAME_LENGTH && frame.length <= MAX_FRAME_LENGTH && hasValidCrc(frame);
}

/** Decodes a valid frame without interpreting its data. */
export function decodeCustomRequest(frame: Uint8Array): CustomRequest {
  const data = Array.from(frame.subarray(2, -CRC_LENGTH));
  return { slaveId: frame[0], fc: 'custom', functionCode: frame[1], data };
}

/**
 * The inverse of encodeRequest. Returns null unless frame is a whole request with a valid CRC. The
 * result may exceed a protocol limit, because another master may have sent it.
 */
export function decodeRequest(frame: Uint8Array): ModbusRequest | null {
  const functionCode = frame[1];
  const isRequest =
    functionCode > 0 &&
    functionCode < EXCEPTION_FLAG &&
    (getDeclaredLength(frame, 0) ?? frame.length) === frame.length &&
    isValidFrame(frame);
  if (!isRequest) {
    return null;
  }
  return decodeStandardRequest(frame) ?? decodeCustomRequest(frame);
}
