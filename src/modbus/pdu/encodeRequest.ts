import type { Message } from './message';
import { packBits, packWords } from './packing';
import {
  COIL_OFF,
  COIL_ON,
  DEVICE_ID_MEI_TYPE,
  getFunctionCode,
  type ModbusRequest,
} from './request';
import { findRequestError } from './validateRequest';

function encodeWithByteCount(headerWords: number[], bytes: number[]): number[] {
  return [...packWords(headerWords), bytes.length, ...bytes];
}

/** Returns the bytes after the function code, without checking the protocol limits. */
export function encodeRequestData(request: ModbusRequest): number[] {
  switch (request.fc) {
    case 1:
    case 2:
    case 3:
    case 4:
      return packWords([request.address, request.quantity]);
    case 5:
      return packWords([request.address, request.values[0] ? COIL_ON : COIL_OFF]);
    case 6:
      return packWords([request.address, request.values[0]]);
    case 15:
      return encodeWithByteCount(
        [request.address, request.values.length],
        packBits(request.values),
      );
    case 16:
      return encodeWithByteCount(
        [request.address, request.values.length],
        packWords(request.values),
      );
    case 23:
      return encodeWithByteCount(
        [request.address, request.quantity, request.writeAddress, request.values.length],
        packWords(request.values),
      );
    case 43:
      return [DEVICE_ID_MEI_TYPE, request.readDeviceIdCode, request.objectId];
    case 'custom':
      return request.data;
  }
}

/** Throws RangeError if the request exceeds a protocol limit. */
export function encodeRequest(request: ModbusRequest): Message {
  const error = findRequestError(request);
  if (error !== null) {
    throw new RangeError(error);
  }
  const data = encodeRequestData(request);
  const pdu = new Uint8Array(1 + data.length);
  pdu[0] = getFunctionCode(request);
  pdu.set(data, 1);
  return { slaveId: request.slaveId, pdu };
}
