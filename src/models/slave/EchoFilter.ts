import { areBytesEqual } from '../../modbus/pdu/packing';
import type { ReceivedBytes } from '../bus/trafficEvents';

/** How much later a busy JavaScript thread may deliver an echo that is known to come. */
const MAX_STALL_MS = 250;

/**
 * Tells the echo of a response from a request. An FC05 or FC06 response equals its request, so a copy
 * can also be the master's next write. Every other response shows whether the adapter echoes; until
 * one has, the arrival time decides.
 */
export class EchoFilter {
  private echoState: 'unknown' | 'present' | 'absent' = 'unknown';
  private lastResponse: Uint8Array = new Uint8Array(0);
  /** The latest time at which the echo of lastResponse starts; null once anything has followed it. */
  private echoDeadlineMs: number | null = null;

  addResponse(bytes: Uint8Array, echoDeadlineMs: number): void {
    this.lastResponse = bytes;
    this.echoDeadlineMs = echoDeadlineMs;
  }

  /** Noise of about the length of the response is its damaged echo. */
  addNoise({ bytes }: ReceivedBytes): void {
    if (bytes.length > this.lastResponse.length / 2) {
      this.echoDeadlineMs = null;
    }
  }

  /** Takes every valid frame, in order. Returns true if it is an echo. */
  consumeEcho({ bytes, startMs }: ReceivedBytes, isSingleWrite: boolean): boolean {
    const deadlineMs = this.echoDeadlineMs;
    if (!areBytesEqual(bytes, this.lastResponse)) {
      if (this.echoState === 'unknown' && deadlineMs !== null) {
        this.echoState = 'absent';
      }
      return false;
    }
    this.echoDeadlineMs = null;
    if (!isSingleWrite) {
      this.echoState = 'present';
      return true;
    }
    if (deadlineMs === null || this.echoState === 'absent') {
      return false;
    }
    return startMs <= deadlineMs + (this.echoState === 'present' ? MAX_STALL_MS : 0);
  }
}
