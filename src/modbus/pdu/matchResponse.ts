import { CRC_LENGTH } from '../framing/crc';
import { EXCEPTION_FLAG } from './exceptions';
import { MAX_SLAVE_ID } from './limits';
import { DEVICE_ID_MEI_TYPE, getFunctionCode, type ModbusRequest } from './request';
import {
  getExpectedResponseLength,
  getResponseLength,
  READ_HEADER_LENGTH,
  WRITE_RESPONSE_LENGTH,
} from './responseLength';

export interface EncodedRequest {
  request: ModbusRequest;
  frame: Uint8Array;
}

/** Returns how many leading bytes of frame are repeated at bytes[offset]. */
export function countMatchingBytes(frame: Uint8Array, bytes: Uint8Array, offset = 0): number {
  let count = 0;
  while (count < frame.length && frame[count] === bytes[offset + count]) {
    count++;
  }
  return count;
}

export function isSameFrame(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && countMatchingBytes(first, second) === first.length;
}

/** A request to a reserved slave ID is answered from the slave's own ID. */
export function isAddressedSlave(request: ModbusRequest, slaveId: number): boolean {
  return slaveId === request.slaveId || request.slaveId > MAX_SLAVE_ID;
}

export function canReachSameSlave(first: ModbusRequest, second: ModbusRequest): boolean {
  return isAddressedSlave(first, second.slaveId) || isAddressedSlave(second, first.slaveId);
}

/** True if the header at bytes[offset], as far as it has arrived, is that of a successful response. */
export function hasExpectedHeader(request: ModbusRequest, bytes: Uint8Array, offset = 0): boolean {
  const availableLength = bytes.length - offset;
  if (!isAddressedSlave(request, bytes[offset])) {
    return false;
  }
  if (availableLength > 1 && bytes[offset + 1] !== getFunctionCode(request)) {
    return false;
  }
  const expectedLength = getExpectedResponseLength(request);
  return (
    availableLength < READ_HEADER_LENGTH ||
    expectedLength === null ||
    expectedLength === getResponseLength(bytes, offset)
  );
}

/** True if an exception response to the request starts at bytes[offset]. */
export function hasExceptionHeader(request: ModbusRequest, bytes: Uint8Array, offset = 0): boolean {
  return (
    bytes[offset + 1] === (getFunctionCode(request) | EXCEPTION_FLAG) &&
    isAddressedSlave(request, bytes[offset])
  );
}

/** True if response, a whole frame with a valid CRC, is a possible answer to the request. */
export function answersRequest({ request, frame }: EncodedRequest, response: Uint8Array): boolean {
  if (!hasExpectedHeader(request, response)) {
    return hasExceptionHeader(request, response);
  }
  switch (request.fc) {
    case 5:
    case 6:
    case 15:
    case 16: {
      // The response repeats the address and the value or quantity.
      const end = WRITE_RESPONSE_LENGTH - CRC_LENGTH;
      return isSameFrame(frame.subarray(1, end), response.subarray(1, end));
    }
    case 43:
      return response[2] === DEVICE_ID_MEI_TYPE;
    default:
      return true;
  }
}

/** True for FC05 and FC06, and for a read whose address has its byte count as the high byte. */
export function canResponseStartWithRequest(encoded: EncodedRequest): boolean {
  const { frame } = encoded;
  return (getResponseLength(frame) ?? Infinity) >= frame.length && answersRequest(encoded, frame);
}

/** True if a slave may confirm the request with a copy of it. Such a copy never supplies read values. */
export function isOwnResponse({ request, frame }: EncodedRequest): boolean {
  return request.fc === 'custom'
    ? request.functionCode > 4 && (getResponseLength(frame) ?? frame.length) === frame.length
    : request.fc === 5 || request.fc === 6;
}
