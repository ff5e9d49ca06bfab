import type { Message } from '../../modbus/pdu/message';
import type { ReadOnlyRequest, ReadRequest, ServerIdRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';
import type { SendOptions } from './sendOptions';

export type LockPurpose = 'scan' | 'listen' | 'slave';

/** Exclusive use of the bus. It cannot send a write request. */
export interface BusLock {
  send(request: ReadOnlyRequest | ServerIdRequest, options?: SendOptions): Promise<ModbusResult>;
  /** Resolves once the request is written; the holder reads responses from the Connection itself. */
  sendProbe(request: ReadRequest, options?: SendOptions): Promise<ModbusResult>;
  /**
   * Writes a slave's response after the standard's frame gap, not interFrameMs, and in the background
   * too. It is cancelled if the monotonic time deadlineMs has passed by then.
   */
  sendResponse(response: Message, signal: AbortSignal, deadlineMs: number): Promise<ModbusResult>;
  /** Does nothing if the lock is already released. A disconnection also releases it. */
  release(): void;
}
