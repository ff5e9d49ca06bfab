import { encodeResponse } from './encodeResponse';
import { EXCEPTION_FLAG } from './exceptions';
import { MAX_SLAVE_ID } from './limits';
import type { Message } from './message';
import { areBytesEqual } from './packing';
import {
  EXCEPTION_PDU_LENGTH,
  getExpectedPduLength,
  getResponsePduLength,
  READ_HEADER_LENGTH,
} from './pduLength';
import { DEVICE_ID_MEI_TYPE, getFunctionCode, type ModbusRequest } from './request';

/** A request to a reserved slave ID is answered from the slave's own ID. */
export function isAddressedSlave(request: ModbusRequest, slaveId: number): boolean {
  return slaveId === request.slaveId || request.slaveId > MAX_SLAVE_ID;
}

export function canReachSameSlave(first: ModbusRequest, second: ModbusRequest): boolean {
  return isAddressedSlave(first, second.slaveId) || isAddressedSlave(second, first.slaveId);
}

/** Reads with the same key have successful responses that are indistinguishable. */
export function getResponseKey(request: ModbusRequest): string {
  return `${request.slaveId}:${request.fc}:${getExpectedPduLength(request)}`;
}

/** True if a message, as far as it has arrived, starts like a successful response to request. */
export function hasExpectedHeader(request: ModbusRequest, { slaveId, pdu }: Message): boolean {
  if (!isAddressedSlave(request, slaveId)) {
    return false;
  }
  if (pdu.length > 0 && pdu[0] !== getFunctionCode(request)) {
    return false;
  }
  const expectedLength = getExpectedPduLength(request);
  return (
    pdu.length < READ_HEADER_LENGTH ||
    expectedLength === null ||
    expectedLength === getResponsePduLength(pdu)
  );
}

/** True if a message starts like an exception response to request. */
export function hasExceptionHeader(request: ModbusRequest, { slaveId, pdu }: Message): boolean {
  return (
    pdu[0] === (getFunctionCode(request) | EXCEPTION_FLAG) && isAddressedSlave(request, slaveId)
  );
}

/** True if a whole message is a possible response to request. */
export function answersRequest(request: ModbusRequest, message: Message): boolean {
  const { slaveId, pdu } = message;
  if (!hasExpectedHeader(request, message)) {
    return hasExceptionHeader(request, message) && pdu.length === EXCEPTION_PDU_LENGTH;
  }
  switch (request.fc) {
    case 5:
    case 6:
    case 15:
    case 16:
      return areBytesEqual(pdu, encodeResponse(request, { status: 'ok', slaveId, data: [] }).pdu);
    case 43:
      return pdu[1] === DEVICE_ID_MEI_TYPE && pdu.length === getResponsePduLength(pdu);
    case 'custom':
      return true;
    default:
      return pdu.length === getExpectedPduLength(request);
  }
}

/** True if a slave may confirm request with a copy of it. Such a copy never supplies read values. */
export function isConfirmedByCopy(request: ModbusRequest): boolean {
  if (request.fc !== 'custom') {
    return request.fc === 5 || request.fc === 6;
  }
  const pdu = Uint8Array.of(request.functionCode, ...request.data);
  return request.functionCode > 4 && (getResponsePduLength(pdu) ?? pdu.length) === pdu.length;
}
