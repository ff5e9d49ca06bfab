import { hasValidCrc } from '../../modbus/framing/crc';
import { decodeResponse } from '../../modbus/pdu/decodeResponse';
import {
  answersRequest,
  countMatchingBytes,
  type EncodedRequest,
} from '../../modbus/pdu/matchResponse';
import { getResponseLength } from '../../modbus/pdu/responseLength';
import type { ExceptionResult, OkResult } from '../../modbus/pdu/result';

/**
 * Looks for the response in the bytes received since a request was sent raw. Returns null if they
 * cannot become one. The first copy of the request may be an echo, so it is never the response.
 * rttMs is not measured.
 */
export function findRawResponse(
  encoded: EncodedRequest,
  bytes: Uint8Array,
): OkResult | ExceptionResult | 'incomplete' | null {
  const copiedLength = countMatchingBytes(encoded.frame, bytes);
  const start = copiedLength === encoded.frame.length ? copiedLength : 0;
  const length = getResponseLength(bytes, start) ?? 0;
  if (copiedLength === bytes.length || start + length > bytes.length) {
    return 'incomplete';
  }
  const frame = bytes.subarray(start, start + length);
  return length > 0 && hasValidCrc(frame) && answersRequest(encoded, frame)
    ? decodeResponse(encoded.request, frame, 0)
    : null;
}
