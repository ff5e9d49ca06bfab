import { EXCEPTION_FLAG } from './exceptions';
import { MAX_PDU_LENGTH } from './limits';
import type { ModbusRequest } from './request';

/** Function code and exception code. */
export const EXCEPTION_PDU_LENGTH = 2;
/** Function code and two words: a read request, a single write, or the response to a write. */
export const TWO_WORD_PDU_LENGTH = 5;
/** Function code and byte count. */
export const READ_HEADER_LENGTH = 2;
/** Function code, address, quantity and byte count. */
export const WRITE_HEADER_LENGTH = 6;
/** A write header with a second address and quantity. */
export const READ_WRITE_HEADER_LENGTH = 10;
/** An FC22 response repeats its request. */
const MASK_WRITE_PDU_LENGTH = 7;
/** FC07 returns one status byte. */
const EXCEPTION_STATUS_PDU_LENGTH = 2;
/** Function code, MEI type, ID code and object ID. */
const DEVICE_ID_REQUEST_LENGTH = 4;
/** Function code, MEI type, ID code, conformity, more follows, next object and object count. */
const DEVICE_ID_HEADER_LENGTH = 7;

/** Returns the length of a PDU whose header ends with a byte count, or null above the limit. */
function getCountedLength(bytes: Uint8Array, offset: number, headerLength: number): number | null {
  const length = headerLength + (bytes[offset + headerLength - 1] ?? 0);
  return length <= MAX_PDU_LENGTH ? length : null;
}

function getDeviceIdResponseLength(bytes: Uint8Array, offset: number): number | null {
  const objectCount = bytes[offset + DEVICE_ID_HEADER_LENGTH - 1] ?? 0;
  let length = DEVICE_ID_HEADER_LENGTH;
  for (let index = 0; index < objectCount && length <= MAX_PDU_LENGTH; index++) {
    // Each object is its ID, its length and its value.
    length += 2 + (bytes[offset + length + 1] ?? 0);
  }
  return length <= MAX_PDU_LENGTH ? length : null;
}

/**
 * Returns the length that the PDU at bytes[offset] declares, or null if it is no request of a known
 * structure. For an incomplete header it is a lower bound beyond the end of bytes.
 */
export function getRequestPduLength(bytes: Uint8Array, offset = 0): number | null {
  switch (bytes[offset]) {
    case undefined:
    case 7:
    case 11:
    case 12:
    case 17:
      return 1;
    case 1:
    case 2:
    case 3:
    case 4:
    case 5:
    case 6:
    case 8:
      return TWO_WORD_PDU_LENGTH;
    case 15:
    case 16:
      return getCountedLength(bytes, offset, WRITE_HEADER_LENGTH);
    case 20:
    case 21:
      return getCountedLength(bytes, offset, READ_HEADER_LENGTH);
    case 22:
      return MASK_WRITE_PDU_LENGTH;
    case 23:
      return getCountedLength(bytes, offset, READ_WRITE_HEADER_LENGTH);
    case 43:
      return DEVICE_ID_REQUEST_LENGTH;
    default:
      return null;
  }
}

/** The counterpart of getRequestPduLength for a response. */
export function getResponsePduLength(bytes: Uint8Array, offset = 0): number | null {
  const functionCode = bytes[offset];
  switch (functionCode) {
    case undefined:
      return 1;
    case 1:
    case 2:
    case 3:
    case 4:
    case 12:
    case 17:
    case 20:
    case 21:
    case 23:
      return getCountedLength(bytes, offset, READ_HEADER_LENGTH);
    case 5:
    case 6:
    case 11:
    case 15:
    case 16:
      return TWO_WORD_PDU_LENGTH;
    case 7:
      return EXCEPTION_STATUS_PDU_LENGTH;
    case 22:
      return MASK_WRITE_PDU_LENGTH;
    case 43:
      return getDeviceIdResponseLength(bytes, offset);
    default:
      return functionCode & EXCEPTION_FLAG ? EXCEPTION_PDU_LENGTH : null;
  }
}

/** Returns the PDU length of a successful response, or null if request does not determine it. */
export function getExpectedPduLength(request: ModbusRequest): number | null {
  switch (request.fc) {
    case 1:
    case 2:
      return READ_HEADER_LENGTH + Math.ceil(request.quantity / 8);
    case 3:
    case 4:
    case 23:
      return READ_HEADER_LENGTH + 2 * request.quantity;
    case 43:
    case 'custom':
      return null;
    default:
      return TWO_WORD_PDU_LENGTH;
  }
}
