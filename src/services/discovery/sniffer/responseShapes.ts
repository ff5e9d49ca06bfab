import type { Segment } from '../../../modbus/framing/FrameSplitter';
import { FRAME_CODECS, type Framing } from '../../../modbus/framing/framing';
import { hasExceptionHeader, hasExpectedHeader } from '../../../modbus/pdu/matchResponse';
import { countMatchingBytes } from '../../../modbus/pdu/packing';
import {
  EXCEPTION_PDU_LENGTH,
  getExpectedPduLength,
  TWO_WORD_PDU_LENGTH,
} from '../../../modbus/pdu/pduLength';
import { returnsValues, type ModbusRequest } from '../../../modbus/pdu/request';
import type { LinkTiming } from '../../../models/connection/linkTiming';

/** True for a read of bits whose address has the high byte 3, which also reads as a byte count. */
export function resemblesResponse(request: ModbusRequest): boolean {
  return (request.fc === 1 || request.fc === 2) && request.address >> 8 === 3;
}

/** True if both requests are FC05, or both FC06, and their addresses differ. */
export function isWriteToOtherAddress(request: ModbusRequest, previous?: ModbusRequest): boolean {
  return (
    (request.fc === 5 || request.fc === 6) &&
    previous?.fc === request.fc &&
    previous.address !== request.address
  );
}

/** True if response could be the master's repeat of the read, which holds no values. */
export function isCopyOfRead(
  { request, frame }: { request: ModbusRequest; frame: Uint8Array },
  response: Uint8Array,
): boolean {
  return (
    returnsValues(request) &&
    countMatchingBytes(frame, response) >= Math.min(frame.length, response.length)
  );
}

/** Returns the length of the response to request that the unreadable bytes start like, or null. */
export function findExpectedLength(
  request: ModbusRequest,
  bytes: Uint8Array,
  framing: Framing,
): number | null {
  const codec = FRAME_CODECS[framing];
  const header = codec.decodeHeader(bytes, 0);
  if (header === null || header.pdu.length === 0) {
    return null;
  }
  const isException = hasExceptionHeader(request, header);
  if (!isException && !hasExpectedHeader(request, header)) {
    return null;
  }
  const pduLength = isException ? EXCEPTION_PDU_LENGTH : (getExpectedPduLength(request) ?? 0);
  return codec.getFrameLength(pduLength);
}

/**
 * Estimates how many requests an unreadable segment includes. Consecutive unreadable frames form one
 * segment, so even one that is shorter than the expected responseLength may include a request.
 */
export function estimateRequestCount(
  { bytes, startMs, endMs }: Segment,
  responseLength: number | null,
  framing: Framing,
  { byteTimeMs, silenceMs }: LinkTiming,
): number {
  const codec = FRAME_CODECS[framing];
  const hasPause = endMs - startMs > bytes.length * byteTimeMs + silenceMs;
  const isOneResponse = bytes.length === responseLength && !hasPause;
  return isOneResponse || bytes.length < codec.getFrameLength(1)
    ? 0
    : Math.max(1, Math.round(bytes.length / codec.getFrameLength(TWO_WORD_PDU_LENGTH)));
}
