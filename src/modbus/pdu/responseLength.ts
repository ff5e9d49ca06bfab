import { CRC_LENGTH } from '../framing/crc';
import { EXCEPTION_FLAG } from './exceptions';
import { BROADCAST_SLAVE_ID, MAX_FRAME_LENGTH, MIN_FRAME_LENGTH } from './limits';
import type { ModbusRequest } from './request';

export const EXCEPTION_RESPONSE_LENGTH = 5;
export const WRITE_RESPONSE_LENGTH = 8;
/** An FC22 response repeats its request. */
export const MASK_WRITE_FRAME_LENGTH = 10;
/** FC07 returns one status byte. */
const EXCEPTION_STATUS_RESPONSE_LENGTH = 5;
/** Slave ID, function code and byte count. */
export const READ_HEADER_LENGTH = 3;
/** Slave ID, function code, MEI type, ID code, conformity, more follows, next object, object count. */
const DEVICE_ID_HEADER_LENGTH = 8;

function getDeviceIdResponseLength(bytes: Uint8Array, offset: number): number {
  const objectCount = bytes[offset + DEVICE_ID_HEADER_LENGTH - 1] ?? 0;
  let length = DEVICE_ID_HEADER_LENGTH;
  for (let index = 0; index < objectCount && length <= MAX_FRAME_LENGTH; index++) {
    // Each object is its ID, its length and its value.
    length += 2 + (bytes[offset + length + 1] ?? 0);
  }
  return length + CRC_LENGTH;
}

function getDeclaredLength(bytes: Uint8Array, offset: number): number | null {
  const functionCode = bytes[offset + 1];
  switch (functionCode) {
    case undefined:
      return MIN_FRAME_LENGTH;
    case 1:
    case 2:
    case 3:
    case 4:
    case 12:
    case 17:
    case 20:
    case 21:
    case 23:
      return READ_HEADER_LENGTH + (bytes[offset + 2] ?? 0) + CRC_LENGTH;
    case 5:
    case 6:
    case 11:
    case 15:
    case 16:
      return WRITE_RESPONSE_LENGTH;
    case 7:
      return EXCEPTION_STATUS_RESPONSE_LENGTH;
    case 22:
      return MASK_WRITE_FRAME_LENGTH;
    case 43:
      return getDeviceIdResponseLength(bytes, offset);
    default:
      return functionCode & EXCEPTION_FLAG ? EXCEPTION_RESPONSE_LENGTH : null;
  }
}

/**
 * Returns the length that the header at bytes[offset] declares, or null if no response of a known
 * structure starts there. For an incomplete header it is a lower bound beyond the end of bytes.
 */
export function getResponseLength(bytes: Uint8Array, offset = 0): number | null {
  const length = bytes[offset] === BROADCAST_SLAVE_ID ? null : getDeclaredLength(bytes, offset);
  return length !== null && length <= MAX_FRAME_LENGTH ? length : null;
}

/** Returns the length of a successful response, or null if the request does not determine it. */
export function getExpectedResponseLength(request: ModbusRequest): number | null {
  switch (request.fc) {
    case 1:
    case 2:
      return READ_HEADER_LENGTH + Math.ceil(request.quantity / 8) + CRC_LENGTH;
    case 3:
    case 4:
    case 23:
      return READ_HEADER_LENGTH + 2 * request.quantity + CRC_LENGTH;
    case 43:
    case 'custom':
      return null;
    default:
      return WRITE_RESPONSE_LENGTH;
  }
}
