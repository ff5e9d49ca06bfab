import { EXCEPTION_FLAG } from './exceptions';
import type { Message } from './message';
import { unpackBits, unpackWords } from './packing';
import { READ_HEADER_LENGTH } from './pduLength';
import type { ModbusRequest } from './request';
import type { ModbusResponse } from './result';

function decodeData(request: ModbusRequest, pdu: Uint8Array): number[] {
  switch (request.fc) {
    case 1:
    case 2:
      return unpackBits(pdu, READ_HEADER_LENGTH, request.quantity);
    case 3:
    case 4:
    case 23:
      return unpackWords(pdu, READ_HEADER_LENGTH, request.quantity);
    case 43:
    case 'custom':
      return Array.from(pdu.subarray(1));
    default:
      return [];
  }
}

/** Decodes a message for which answersRequest is true. */
export function decodeResponse(
  request: ModbusRequest,
  { slaveId, pdu, isLengthAmbiguous }: Message,
): ModbusResponse {
  return pdu[0] & EXCEPTION_FLAG
    ? { status: 'exception', slaveId, exceptionCode: pdu[1] }
    : { status: 'ok', slaveId, data: decodeData(request, pdu), isLengthAmbiguous };
}
