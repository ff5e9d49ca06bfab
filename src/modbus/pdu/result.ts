/** What the received bytes show about a failed exchange. */
export type Diagnosis =
  | { cause: 'silence' }
  | { cause: 'echoOnly' }
  | { cause: 'otherSlave'; slaveId: number }
  | { cause: 'lateResponse'; lateByMs: number }
  | { cause: 'unreadableBytes' }
  | { cause: 'truncated' }
  | { cause: 'badCrc' }
  | { cause: 'swappedCrc' }
  | { cause: 'mismatch' }
  /** A write received a response that could also belong to an earlier request. */
  | { cause: 'ambiguousResponse' };

interface ReceivedResponse {
  /** The ID in the response; it differs from the request's only for a reserved slave ID. */
  slaveId: number;
  frame: Uint8Array;
  /** From the write of the request to the last byte of the response. */
  rttMs: number;
}

export interface OkResult extends ReceivedResponse {
  status: 'ok';
  /**
   * 0 or 1 per bit (FC01, FC02), one unsigned word per register (FC03, FC04, FC23), the bytes
   * between function code and CRC (FC43, custom), or nothing (writes).
   */
  data: number[];
}

export interface ExceptionResult extends ReceivedResponse {
  status: 'exception';
  exceptionCode: number;
}

export interface FailedResult {
  /** mismatch: a frame with a valid CRC that does not answer the request. */
  status: 'timeout' | 'crc' | 'mismatch';
  diagnosis: Diagnosis;
}

/** A broadcast or raw bytes were written; no response is expected. */
export interface SentResult {
  status: 'sent';
}

export type CancelReason = 'aborted' | 'disconnected' | 'locked' | 'background';

export interface CancelledResult {
  status: 'cancelled';
  reason: CancelReason;
  /** If true, a write may or may not have taken effect. */
  wasTransmitted: boolean;
}

export type ModbusResult = OkResult | ExceptionResult | FailedResult | SentResult | CancelledResult;

export function wasTransmitted(result: ModbusResult): boolean {
  return result.status !== 'cancelled' || result.wasTransmitted;
}

/** True if the request was transmitted, and then failed or was cancelled without a valid response. */
export function isUnconfirmed(result: ModbusResult): boolean {
  return result.status === 'cancelled' ? result.wasTransmitted : 'diagnosis' in result;
}
