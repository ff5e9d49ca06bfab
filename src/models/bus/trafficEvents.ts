import type { Message } from '../../modbus/pdu/message';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ResponseResult } from '../../modbus/pdu/result';

/** Why the queue transmits a read-only request that no sender asked for. */
export type CheckPurpose = 'echoCheck' | 'resynchronization';

export type FrameClass =
  | { kind: 'response'; request: ModbusRequest; result: ResponseResult }
  /** If several requests fit, request and minLateByMs are of the newest, and lateByMs is null. */
  | { kind: 'lateResponse'; request: ModbusRequest; minLateByMs: number; lateByMs: number | null }
  /** It fits several requests, and the newest of them has not timed out. */
  | { kind: 'ambiguousResponse' }
  | { kind: 'echo' }
  /** A copy of a write, on a connection that has not yet shown whether it echoes. */
  | { kind: 'possibleEcho' }
  /** A valid frame that answers no request of this master. */
  | { kind: 'foreign'; message: Message }
  /** Anything else, such as text or a corrupt frame. Nothing is scanned while no response is due. */
  | { kind: 'noise' };

/** startMs and endMs are the monotonic arrival times of the first and the last byte. */
export interface ReceivedBytes {
  bytes: Uint8Array;
  startMs: number;
  endMs: number;
}

export type ReceivedFrame = FrameClass & ReceivedBytes;

/** Every transmitted or received byte is in exactly one event, in the order of the wire. */
export interface TrafficEvents {
  /** Raised immediately before each write. request is null unless bytes is a Modbus frame. */
  transmit(bytes: Uint8Array, request: ModbusRequest | null, purpose?: CheckPurpose): void;
  receive(frame: ReceivedFrame): void;
}
