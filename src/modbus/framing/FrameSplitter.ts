import type { Message } from '../pdu/message';
import { concatBytes } from '../pdu/packing';
import { isReadOnlyRequest, type ModbusRequest } from '../pdu/request';
import { findRequestError } from '../pdu/validateRequest';

export type Role =
  | { kind: 'request'; message: Message; request: ModbusRequest }
  | { kind: 'response'; message: Message }
  | { kind: 'noise' };

/** startMs and endMs are the arrival times of the first and the last byte. */
export type Segment = Role & { bytes: Uint8Array; startMs: number; endMs: number };

export interface SegmentHandler {
  /**
   * True if header, which arrived at startMs, begins a response that is due. It decides between two
   * valid readings: an FC06 response is also a request, and a frame followed by 00 passes the CRC.
   */
  expectsResponse(header: Message, startMs: number): boolean;
  handleSegment(segment: Segment): void;
}

export type Match = { role: Role; length: number } | 'incomplete' | null;

/** Holds an RTU request and response of unknown structure. A longer run becomes several segments. */
const MAX_NOISE_LENGTH = 512;

/** A read beyond the protocol's limits is more likely a response of about the same length. */
export function isInvalidRead(request: ModbusRequest): boolean {
  return isReadOnlyRequest(request) && findRequestError(request) !== null;
}

/**
 * Splits the traffic of a bus into requests, responses and noise. Every byte is in one segment.
 * addChunk never passes an incomplete frame, so chunking cannot change the segments.
 */
export abstract class FrameSplitter {
  protected buffer: Uint8Array = new Uint8Array(0);
  /** buffer[noiseStart..offset) starts no frame that matchFrame recognises. */
  protected noiseStart = 0;
  protected offset = 0;
  /** One per byte of buffer. */
  private arrivalTimesMs: number[] = [];

  constructor(private readonly handler: SegmentHandler) {}

  hasBufferedBytes(): boolean {
    return this.buffer.length > 0;
  }

  addChunk(chunk: Uint8Array, timeMs: number): void {
    const previousLength = this.buffer.length;
    this.buffer = concatBytes(this.buffer, chunk);
    this.arrivalTimesMs.length = this.buffer.length;
    this.arrivalTimesMs.fill(timeMs, previousLength);
    this.scanBuffer(false);
    this.dropEmittedBytes();
  }

  /**
   * Emits the frames that wait behind an incomplete one. Trailing bytes become noise only if they
   * arrived by staleAtMs, because a stalled JavaScript thread looks like silence inside a frame.
   */
  handleSilence(staleAtMs: number): void {
    this.scanBuffer(true);
    this.emitFramesInNoise?.(this.buffer.length);
    const freshIndex = this.arrivalTimesMs.findIndex((timeMs) => timeMs > staleAtMs);
    this.emitSegment({ kind: 'noise' }, freshIndex === -1 ? this.buffer.length : freshIndex);
    this.offset = this.noiseStart;
    this.dropEmittedBytes();
  }

  /** Examines buffer[offset]. If isSilent is true, an incomplete frame is no match. */
  protected abstract matchFrame(isSilent: boolean): Match;

  /** Emits the frames in buffer[noiseStart..runEnd) that only the end of that run delimits. */
  protected emitFramesInNoise?(runEnd: number): void;

  protected isResponseDue(header: Message, start: number): boolean {
    return this.handler.expectsResponse(header, this.arrivalTimesMs[start]);
  }

  protected emitSegment(role: Role, end: number): void {
    const start = this.noiseStart;
    if (end > start) {
      this.noiseStart = end;
      this.handler.handleSegment({
        bytes: this.buffer.slice(start, end),
        startMs: this.arrivalTimesMs[start],
        endMs: this.arrivalTimesMs[end - 1],
        ...role,
      });
    }
  }

  private scanBuffer(isSilent: boolean): void {
    while (this.offset < this.buffer.length) {
      const match = this.matchFrame(isSilent);
      if (match === 'incomplete') {
        return;
      }
      if (match !== null || this.offset - this.noiseStart === MAX_NOISE_LENGTH) {
        this.emitFramesInNoise?.(this.offset);
        this.emitSegment({ kind: 'noise' }, this.offset);
      }
      this.offset += match?.length ?? 1;
      if (match !== null) {
        this.emitSegment(match.role, this.offset);
      }
    }
  }

  private dropEmittedBytes(): void {
    const count = this.noiseStart;
    if (count > 0) {
      this.buffer = this.buffer.subarray(count);
      this.arrivalTimesMs = this.arrivalTimesMs.slice(count);
      this.offset -= count;
      this.noiseStart = 0;
    }
  }
}
