import { areBytesEqual } from '../../modbus/pdu/packing';
import type { ReceivedBytes } from '../bus/trafficEvents';

/** How much later a busy JavaScript thread may deliver an echo that is known to come. */
const MAX_STALL_MS = 250;

/** Monotonic arrival times, after one response. */
interface EchoWindow {
  /** Until then the response is on the wire, so no request can start. */
  earliestRequestMs: number;
  latestEchoMs: number;
}

/**
 * Tells the echo of a response from a request. An FC05 or FC06 response equals its request, so a copy
 * can also be the master's next write. Every other response shows whether the adapter echoes; until
 * one has, the arrival time decides.
 */
export class EchoFilter {
  private echoState: 'unknown' | 'present' | 'absent' = 'unknown';
  private lastResponse: Uint8Array = new Uint8Array(0);
  /** null once the echo of lastResponse, or its copy, has arrived. */
  private window: EchoWindow | null = null;

  addResponse(bytes: Uint8Array, window: EchoWindow): void {
    this.lastResponse = bytes;
    this.window = window;
  }

  /** Noise of about the length of the response is its damaged echo. */
  addNoise({ bytes }: ReceivedBytes): void {
    if (bytes.length > this.lastResponse.length / 2) {
      this.window = null;
    }
  }

  /** Takes every valid frame, in order. Returns true if it is an echo. */
  consumeEcho({ bytes, startMs }: ReceivedBytes, isSingleWrite: boolean): boolean {
    const { window } = this;
    if (!areBytesEqual(bytes, this.lastResponse)) {
      if (this.echoState === 'unknown' && window !== null) {
        this.echoState = 'absent';
      }
      return false;
    }
    this.window = null;
    if (!isSingleWrite) {
      this.echoState = 'present';
      return true;
    }
    return window !== null && startMs < this.getEchoDeadlineMs(window);
  }

  private getEchoDeadlineMs({ earliestRequestMs, latestEchoMs }: EchoWindow): number {
    switch (this.echoState) {
      case 'absent':
        return earliestRequestMs;
      case 'unknown':
        return latestEchoMs;
      case 'present':
        return latestEchoMs + MAX_STALL_MS;
    }
  }
}
