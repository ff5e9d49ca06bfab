import { encodeRequestData } from './encodeRequest';
import { EXCEPTION_FLAG } from './exceptions';
import type { Message } from './message';
import { packBits, packWords } from './packing';
import { TWO_WORD_PDU_LENGTH } from './pduLength';
import { getFunctionCode, isBitFunctionCode, type ModbusRequest } from './request';
import type { ModbusResponse } from './result';

function encodeData(request: ModbusRequest, data: number[]): number[] {
  switch (request.fc) {
    case 5:
    case 6:
    case 15:
    case 16:
      // The response repeats the address, and the value or the quantity.
      return encodeRequestData(request).slice(0, TWO_WORD_PDU_LENGTH - 1);
    case 43:
    case 'custom':
      return data;
    default: {
      const bytes = isBitFunctionCode(request.fc) ? packBits(data) : packWords(data);
      return [bytes.length, ...bytes];
    }
  }
}

/** The inverse of decodeResponse. */
export function encodeResponse(request: ModbusRequest, response: ModbusResponse): Message {
  const functionCode = getFunctionCode(request);
  const bytes =
    response.status === 'ok'
      ? [functionCode, ...encodeData(request, response.data)]
      : [functionCode | EXCEPTION_FLAG, response.exceptionCode];
  return { slaveId: response.slaveId, pdu: new Uint8Array(bytes) };
}
