import { INCONCLUSIVE_EXCEPTION_CODES } from './exceptions';
import { areBytesEqual } from './packing';

/** What the received bytes show about a failed exchange. */
export type Diagnosis =
  | { cause: 'silence' }
  | { cause: 'echoOnly' }
  /** Another master's request had no readable response in time. One may have been late or unreadable. */
  | { cause: 'observedTimeout' }
  | { cause: 'otherSlave'; slaveId: number }
  /** lateByMs is null if the response fits several requests that timed out. */
  | { cause: 'lateResponse'; lateByMs: number | null }
  | { cause: 'unreadableBytes' }
  | { cause: 'truncated' }
  | { cause: 'badCrc' }
  | { cause: 'badLrc' }
  | { cause: 'swappedCrc' }
  | { cause: 'mismatch' }
  /** The slave answers every one-register read with the same word. */
  | { cause: 'constantResponse' }
  /** A write received a response that could also be an echo, or belong to an earlier request. */
  | { cause: 'ambiguousResponse' };

interface OkResponse {
  status: 'ok';
  /** The ID in the response; it differs from the request's only for a reserved slave ID. */
  slaveId: number;
  /**
   * 0 or 1 per bit (FC01, FC02), one unsigned word per register (FC03, FC04, FC23), the bytes
   * after the function code (FC43, custom), or nothing (writes).
   */
  data: number[];
  /** True if the data of a custom response may be longer; see Message. */
  isLengthAmbiguous?: boolean;
}

interface ExceptionResponse {
  status: 'exception';
  slaveId: number;
  exceptionCode: number;
}

export type ModbusResponse = OkResponse | ExceptionResponse;

interface Reception {
  /** The bytes on the wire, for display. */
  frame: Uint8Array;
  /** From the write of the request to the last byte of the response. */
  rttMs: number;
}

export type OkResult = OkResponse & Reception;
export type ExceptionResult = ExceptionResponse & Reception;
export type ResponseResult = OkResult | ExceptionResult;

export interface FailedResult {
  /** mismatch: a frame with a valid checksum that does not answer the request. */
  status: 'timeout' | 'crc' | 'mismatch';
  diagnosis: Diagnosis;
}

/** A broadcast or raw bytes were written; no response is expected. */
export interface SentResult {
  status: 'sent';
}

export type CancelReason = 'aborted' | 'disconnected' | 'locked' | 'background' | 'otherMaster';

export interface CancelledResult {
  status: 'cancelled';
  reason: CancelReason;
  /** If true, a write may or may not have taken effect. */
  wasTransmitted: boolean;
}

export type ModbusResult = OkResult | ExceptionResult | FailedResult | SentResult | CancelledResult;

/** True for an exception, a timeout and a corrupt or mismatched response. */
export function isFailedResult(result: ModbusResult): boolean {
  return result.status === 'exception' || 'diagnosis' in result;
}

export function wasTransmitted(result: ModbusResult): boolean {
  return result.status !== 'cancelled' || result.wasTransmitted;
}

/** True if the request was transmitted, and result does not show whether the slave executed it. */
export function isUnconfirmed(result: ModbusResult): boolean {
  return result.status === 'cancelled'
    ? result.wasTransmitted
    : 'diagnosis' in result || hasExceptionCode(result, INCONCLUSIVE_EXCEPTION_CODES);
}

/** True for an exception which shows that the slave did not execute the request. */
export function isRejected(result: ModbusResult): boolean {
  return result.status === 'exception' && !isUnconfirmed(result);
}

export function createCancelledResult(
  reason: CancelReason,
  wasTransmitted: boolean,
): CancelledResult {
  return { status: 'cancelled', reason, wasTransmitted };
}

export function haveEqualResponses(first: ModbusResult, second: ModbusResult): boolean {
  return 'frame' in first && 'frame' in second && areBytesEqual(first.frame, second.frame);
}

export function hasExceptionCode(result: ModbusResult, exceptionCodes: number[]): boolean {
  return result.status === 'exception' && exceptionCodes.includes(result.exceptionCode);
}

/** True if nothing came back, apart from an echo. */
export function isSilence(result: ModbusResult): boolean {
  return 'diagnosis' in result && ['silence', 'echoOnly'].includes(result.diagnosis.cause);
}

/** Returns result with the diagnosis that a late response supplies, if result is a timeout. */
export function diagnoseAsLate(result: ModbusResult, lateByMs: number | null): ModbusResult {
  return result.status === 'timeout'
    ? { status: 'timeout', diagnosis: { cause: 'lateResponse', lateByMs } }
    : result;
}
