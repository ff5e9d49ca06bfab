import { CRC_LENGTH } from '../framing/crc';
import { EXCEPTION_FLAG } from './exceptions';
import { unpackBits, unpackWords } from './packing';
import type { ModbusRequest } from './request';
import { READ_HEADER_LENGTH } from './responseLength';
import type { ExceptionResult, OkResult } from './result';

function decodeData(request: ModbusRequest, frame: Uint8Array): number[] {
  switch (request.fc) {
    case 1:
    case 2:
      return unpackBits(frame, READ_HEADER_LENGTH, request.quantity);
    case 3:
    case 4:
    case 23:
      return unpackWords(frame, READ_HEADER_LENGTH, request.quantity);
    case 43:
    case 'custom':
      return Array.from(frame.subarray(2, -CRC_LENGTH));
    default:
      return [];
  }
}

/** Decodes a frame for which answersRequest is true. */
export function decodeResponse(
  request: ModbusRequest,
  frame: Uint8Array,
  rttMs: number,
): OkResult | ExceptionResult {
  const slaveId = frame[0];
  return frame[1] & EXCEPTION_FLAG
    ? { status: 'exception', exceptionCode: frame[2], slaveId, frame, rttMs }
    : { status: 'ok', data: decodeData(request, frame), slaveId, frame, rttMs };
}
