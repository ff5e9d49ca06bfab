import { countMatchingBytes } from '../../modbus/pdu/packing';
import type { ReceivedBytes } from '../../models/bus/trafficEvents';
import type { EchoState } from '../bus/EchoDetector';

/** An echo is missing if a different frame arrives this long after it was due. */
const ECHO_TIMEOUT_MS = 250;

/** Monotonic arrival times, after one response. */
interface EchoWindow {
  /** Until then the response is on the wire, so no request can start. */
  earliestRequestMs: number;
  latestEchoMs: number;
}

/** A frame keeps a valid CRC with one final 00 more or less, and a response can then parse as a request. */
function isResponseCopy(response: Uint8Array, bytes: Uint8Array): boolean {
  return (
    Math.abs(response.length - bytes.length) <= 1 &&
    countMatchingBytes(response, bytes) === Math.min(response.length, bytes.length)
  );
}

/**
 * Tells the echo of a response from a request. An FC05 or FC06 response equals its request, so a copy
 * can also be the master's next write. Every other response, and one that a different frame follows,
 * shows whether the adapter echoes. Until then, the arrival time decides.
 */
export class EchoFilter {
  private echoState: EchoState = 'unknown';
  private lastResponse: Uint8Array = new Uint8Array(0);
  /**
   * The responses whose echo may still arrive, oldest first. A request that was already in the adapter
   * arrives before the echo, and can be answered before it.
   */
  private pendingEchoes: (EchoWindow & { bytes: Uint8Array })[] = [];

  addResponse(bytes: Uint8Array, window: EchoWindow): void {
    this.lastResponse = bytes;
    this.pendingEchoes.push({ ...window, bytes });
  }

  /** Noise of about the length of a response is its damaged echo. */
  addNoise({ bytes }: ReceivedBytes): void {
    const oldest = this.pendingEchoes.at(0);
    if (oldest && bytes.length > oldest.bytes.length / 2) {
      this.pendingEchoes.shift();
    }
  }

  /** True if the adapter is known to echo, and the echo of the last response has not arrived. */
  isEchoDue(): boolean {
    return this.echoState === 'present' && this.pendingEchoes.length > 0;
  }

  /** Takes every valid frame, in order. Returns true if it is an echo. */
  consumeEcho({ bytes, startMs }: ReceivedBytes, isSingleWrite: boolean): boolean {
    // A busy JavaScript thread can deliver an echo at any time, so a late copy shows nothing.
    const echoes = this.pendingEchoes.filter(
      (echo) => startMs < echo.latestEchoMs + ECHO_TIMEOUT_MS || isResponseCopy(echo.bytes, bytes),
    );
    const index = echoes.findIndex((echo) => isResponseCopy(echo.bytes, bytes));
    // Echoes arrive in order, so the copy of a later response shows that an earlier one had none.
    const isEchoMissing = echoes.length < this.pendingEchoes.length || index > 0;
    if (this.echoState === 'unknown' && isEchoMissing) {
      this.echoState = 'absent';
    }
    this.pendingEchoes = echoes.slice(index + 1);
    if (isSingleWrite) {
      return index !== -1 && startMs < this.getEchoDeadlineMs(echoes[index]);
    }
    const isEcho = index !== -1 || isResponseCopy(this.lastResponse, bytes);
    if (isEcho) {
      this.echoState = 'present';
    }
    return isEcho;
  }

  private getEchoDeadlineMs({ earliestRequestMs, latestEchoMs }: EchoWindow): number {
    switch (this.echoState) {
      case 'absent':
        return earliestRequestMs;
      case 'unknown':
        return latestEchoMs;
      case 'present':
        return Infinity;
    }
  }
}
