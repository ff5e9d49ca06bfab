import { decodeRequest, getRequestLength } from '../pdu/decodeRequest';
import { MAX_FRAME_LENGTH, MIN_FRAME_LENGTH } from '../pdu/limits';
import { concatBytes } from '../pdu/packing';
import { isReadOnlyRequest, type ModbusRequest } from '../pdu/request';
import { getResponseLength } from '../pdu/responseLength';
import { findRequestError } from '../pdu/validateRequest';
import { hasValidCrc } from './crc';

/** Holds a request and a response of unknown structure. A longer run becomes several segments. */
const MAX_NOISE_LENGTH = 2 * MAX_FRAME_LENGTH;

type Role = { kind: 'request'; request: ModbusRequest } | { kind: 'response' } | { kind: 'noise' };

/** startMs and endMs are the arrival times of the first and the last byte. */
export type Segment = Role & { bytes: Uint8Array; startMs: number; endMs: number };

export interface SegmentHandler {
  /**
   * True if header, which arrived at startMs, begins a response that is due. It decides between two
   * valid readings: an FC06 response is also a request, and a frame followed by 00 passes the CRC.
   */
  expectsResponse(header: Uint8Array, startMs: number): boolean;
  handleSegment(segment: Segment): void;
}

type Match = { role: Role; length: number } | 'incomplete' | null;

/**
 * Splits the traffic of a bus into requests, responses and noise, by structure and CRC. Every byte
 * is in one segment. addChunk never passes an incomplete frame, so chunking cannot change them.
 */
export class FrameSplitter {
  private buffer: Uint8Array = new Uint8Array(0);
  /** One per byte of buffer. */
  private arrivalTimesMs: number[] = [];
  /** buffer[noiseStart..offset) starts no frame of a known structure. */
  private noiseStart = 0;
  private offset = 0;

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
    this.emitVendorFrames(this.buffer.length);
    const freshIndex = this.arrivalTimesMs.findIndex((timeMs) => timeMs > staleAtMs);
    this.emitSegment({ kind: 'noise' }, freshIndex === -1 ? this.buffer.length : freshIndex);
    this.offset = this.noiseStart;
    this.dropEmittedBytes();
  }

  private scanBuffer(isSilent: boolean): void {
    while (this.offset + MIN_FRAME_LENGTH <= this.buffer.length) {
      const match = this.matchFrame(isSilent);
      if (match === 'incomplete') {
        return;
      }
      if (match !== null || this.offset - this.noiseStart === MAX_NOISE_LENGTH) {
        this.emitVendorFrames(this.offset);
        this.emitSegment({ kind: 'noise' }, this.offset);
      }
      this.offset += match?.length ?? 1;
      if (match !== null) {
        this.emitSegment(match.role, this.offset);
      }
    }
  }

  private matchFrame(isSilent: boolean): Match {
    const { buffer, offset } = this;
    const requestLength = getRequestLength(buffer, offset);
    const responseLength = getResponseLength(buffer, offset);
    if (requestLength === null) {
      return this.matchResponse(responseLength, isSilent);
    }
    if (this.isResponseDue(offset)) {
      // An FC08 response has the structure of its request.
      return (
        this.matchResponse(responseLength ?? requestLength, isSilent) ??
        this.matchRequest(requestLength, isSilent)
      );
    }
    const match = this.matchRequest(requestLength, isSilent);
    return match === null || isInvalidRead(match)
      ? (this.matchResponse(responseLength, isSilent) ?? match)
      : match;
  }

  private matchResponse(length: number | null, isSilent: boolean): Match {
    const { buffer, offset } = this;
    if (length === null) {
      return null;
    }
    if (offset + length > buffer.length) {
      return isSilent ? null : 'incomplete';
    }
    return hasValidCrc(buffer, offset, offset + length)
      ? { role: { kind: 'response' }, length }
      : null;
  }

  private matchRequest(length: number, isSilent: boolean): Match {
    const { buffer, offset } = this;
    if (offset + length > buffer.length) {
      return isSilent ? null : 'incomplete';
    }
    const request = decodeRequest(buffer.subarray(offset, offset + length));
    return request && { role: { kind: 'request', request }, length };
  }

  private isResponseDue(start: number): boolean {
    const header = this.buffer.subarray(start, start + MIN_FRAME_LENGTH);
    return this.handler.expectsResponse(header, this.arrivalTimesMs[start]);
  }

  /**
   * A vendor's function code declares no length. Its frame starts the unemitted bytes, and ends at
   * runEnd or where its slave ID and function code appear again.
   */
  private emitVendorFrames(runEnd: number): void {
    const { buffer } = this;
    for (let end = this.noiseStart + MIN_FRAME_LENGTH; end <= runEnd; end++) {
      const start = this.noiseStart;
      const isBoundary =
        end === runEnd || (buffer[end] === buffer[start] && buffer[end + 1] === buffer[start + 1]);
      const request = isBoundary ? decodeRequest(buffer.subarray(start, end)) : null;
      if (request !== null) {
        this.emitSegment(
          this.isResponseDue(start) ? { kind: 'response' } : { kind: 'request', request },
          end,
        );
      }
    }
  }

  private emitSegment(role: Role, end: number): void {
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

/** A read beyond the protocol's limits is more likely a response of about the same length. */
function isInvalidRead(match: NonNullable<Match>): boolean {
  if (match === 'incomplete' || match.role.kind !== 'request') {
    return false;
  }
  const { request } = match.role;
  return isReadOnlyRequest(request) && findRequestError(request) !== null;
}
