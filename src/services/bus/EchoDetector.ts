import type { ModbusRequest } from '../../modbus/pdu/request';
import { MAX_TURNAROUND_NOISE_LENGTH } from '../../models/bus/diagnoseFailure';
import type { ReceivedFrame } from '../../models/bus/trafficEvents';

export type EchoState = 'unknown' | 'present' | 'absent';

/** Learns from the classified frames of one connection whether its adapter returns the bytes that it transmits. */
export class EchoDetector {
  private state: EchoState = 'unknown';
  /** The latest request, and what has arrived since it was transmitted. */
  private request: ModbusRequest | null = null;
  private hasCopy = false;
  private noiseByteCount = 0;

  getState(): EchoState {
    return this.state;
  }

  resetState(): void {
    this.state = 'unknown';
    this.request = null;
  }

  startRequest(request: ModbusRequest): void {
    this.request = request;
    this.hasCopy = false;
    this.noiseByteCount = 0;
  }

  addFrame(frame: ReceivedFrame): void {
    this.hasCopy ||= frame.kind === 'echo' || frame.kind === 'possibleEcho';
    this.noiseByteCount += frame.kind === 'noise' ? frame.bytes.length : 0;
    const isResponse = frame.kind === 'response' && frame.request === this.request;
    if (frame.kind === 'echo' || (isResponse && this.hasCopy)) {
      this.state = 'present';
    } else if (isResponse && !this.mayHaveCorruptEcho()) {
      // One echo can be lost or delayed, so an adapter that has echoed needs two such responses.
      this.state = this.state === 'present' ? 'unknown' : 'absent';
    }
  }

  /** The adapter has just delivered a frame, so a check that it does not echo needs no response to settle the state. */
  finishCheck(): void {
    if (this.state === 'unknown' && !this.mayHaveCorruptEcho()) {
      this.state = 'absent';
    }
  }

  private mayHaveCorruptEcho(): boolean {
    return this.noiseByteCount > (this.state === 'present' ? 0 : MAX_TURNAROUND_NOISE_LENGTH);
  }
}
