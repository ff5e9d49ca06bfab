import { countMatchingBytes } from '../../modbus/pdu/packing';
import type { EchoState } from '../bus/EchoDetector';
import type { ReceivedBytes } from '../bus/trafficEvents';

/** How much later a busy JavaScript thread may deliver an echo that is known to come. */
const MAX_STALL_MS = 250;

/** Monotonic arrival times, after one response. */
interface EchoWindow {
  /** Until then the response is on the wire, so no request can start. */
  earliestRequestMs: number;
  latestEchoMs: number;
}

/** A frame keeps a valid CRC with one final 00 more or less, and a response can then parse as a request. */
function isCopyOf(response: Uint8Array, bytes: Uint8Array): boolean {
  return (
    Math.abs(response.length - bytes.length) <= 1 &&
    countMatchingBytes(response, bytes) === Math.min(response.length, bytes.length)
  );
}

/**
 * Tells the echo of a response from a request. An FC05 or FC06 response equals its request, so a copy
 * can also be the master's next write. Every other response, and one that no copy follows, shows
 * whether the adapter echoes. Until then, the arrival time decides.
 */
export class EchoFilter {
  private echoState: EchoState = 'unknown';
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

  /** True if the adapter is known to echo, and the echo of the last response has not arrived. */
  isEchoDue(): boolean {
    return this.echoState === 'present' && this.window !== null;
  }

  /** Takes every valid frame, in order. Returns true if it is an echo. */
  consumeEcho({ bytes, startMs }: ReceivedBytes, isSingleWrite: boolean): boolean {
    const { window } = this;
    const isCopy = isCopyOf(this.lastResponse, bytes);
    const isEchoMissing =
      window !== null && (!isCopy || startMs >= window.latestEchoMs + MAX_STALL_MS);
    if (this.echoState === 'unknown' && isEchoMissing) {
      this.echoState = 'absent';
    }
    if (!isCopy) {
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
