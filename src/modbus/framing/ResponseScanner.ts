import { MAX_FRAME_LENGTH, MIN_FRAME_LENGTH } from '../pdu/limits';
import {
  countMatchingBytes,
  hasExceptionHeader,
  hasExpectedHeader,
  type EncodedRequest,
} from '../pdu/matchResponse';
import { concatBytes } from '../pdu/packing';
import { getResponseLength } from '../pdu/responseLength';
import { computeCrc, CRC_LENGTH, hasValidCrc } from './crc';

/**
 * Decides which incomplete frames may still be completed: all of them while receiving, only the
 * echo and the expected response once the line is silent, and none after the timeout.
 */
export type LineState = 'receiving' | 'silent' | 'timedOut';

/**
 * Splits the bytes that follow one request into frames, by header, length and CRC. A byte that
 * starts no frame is noise. Scanning never passes an incomplete frame, so neither the chunking
 * nor a frame inside a payload changes the outcome.
 */
export class ResponseScanner {
  noiseByteCount = 0;
  /** The defect of a frame that had the expected header, unless an echo or a valid one followed. */
  defect: 'badCrc' | 'swappedCrc' | 'truncated' | null = null;

  private hasEcho = false;
  private buffer: Uint8Array = new Uint8Array(0);
  /** A valid frame that ends at or before this index is payload of a corrupt response. */
  private corruptEnd = 0;

  /** If detectsEcho is true, the first copy of the request is returned as an echo; see isEcho. */
  constructor(
    private readonly encoded: EncodedRequest,
    private readonly detectsEcho: boolean,
  ) {}

  hasIncompleteFrame(): boolean {
    return this.buffer.length > 0;
  }

  /** True if frame, which this scanner returned, is the first copy of the request. */
  isEcho(frame: Uint8Array): boolean {
    return frame === this.encoded.frame;
  }

  /** Returns the frames with a valid CRC that chunk completes. */
  addChunk(chunk: Uint8Array): Uint8Array[] {
    this.buffer = concatBytes(this.buffer, chunk);
    return this.scanBuffer('receiving');
  }

  /** Returns the frames that were waiting behind a frame that lineState shows to be noise. */
  scanBuffer(lineState: LineState): Uint8Array[] {
    const { buffer } = this;
    const frames: Uint8Array[] = [];
    let offset = 0;
    while (offset < buffer.length) {
      const echoLength =
        this.detectsEcho && !this.hasEcho
          ? countMatchingBytes(this.encoded.frame, buffer, offset)
          : 0;
      if (echoLength === this.encoded.frame.length) {
        this.hasEcho = true;
        this.defect = null;
        frames.push(this.encoded.frame);
        offset += echoLength;
        continue;
      }
      if (offset + echoLength === buffer.length && lineState !== 'timedOut') {
        break;
      }
      const frameLength = this.measureFrame(offset, lineState);
      if (frameLength === 'incomplete') {
        break;
      }
      if (frameLength === 'noise') {
        this.noiseByteCount++;
        offset++;
      } else {
        frames.push(buffer.subarray(offset, offset + frameLength));
        offset += frameLength;
      }
    }
    this.buffer = buffer.subarray(offset);
    this.corruptEnd -= offset;
    return frames;
  }

  private measureFrame(offset: number, lineState: LineState): number | 'incomplete' | 'noise' {
    const { buffer } = this;
    const { request } = this.encoded;
    const isSuccess = hasExpectedHeader(request, buffer, offset);
    const isExpected = isSuccess || hasExceptionHeader(request, buffer, offset);
    const length =
      isSuccess && request.fc === 'custom'
        ? this.findCustomResponseLength(offset, lineState)
        : getResponseLength(buffer, offset);
    if (length === null) {
      return 'noise';
    }
    const end = offset + length;
    if (end > buffer.length) {
      if (lineState === 'receiving' || (lineState === 'silent' && isExpected)) {
        return 'incomplete';
      }
      if (isExpected && buffer.length - offset > 1) {
        this.defect ??= 'truncated';
      }
      return 'noise';
    }
    if (hasValidCrc(buffer, offset, end)) {
      if (end <= this.corruptEnd) {
        return 'noise';
      }
      if (isExpected) {
        this.defect = null;
      }
      return length;
    }
    if (isExpected) {
      const bigEndianCrc = (buffer[end - 2] << 8) | buffer[end - 1];
      this.defect =
        computeCrc(buffer, offset, end - CRC_LENGTH) === bigEndianCrc ? 'swappedCrc' : 'badCrc';
      this.corruptEnd = Math.max(this.corruptEnd, end);
    }
    return 'noise';
  }

  /**
   * A custom response may have any structure, so silence ends it: its length is the standard one
   * if that passes the CRC, or else the longest that does. Until then it is MAX_FRAME_LENGTH.
   */
  private findCustomResponseLength(offset: number, lineState: LineState): number {
    const candidate = this.buffer.subarray(offset, offset + MAX_FRAME_LENGTH);
    if (lineState === 'receiving' && candidate.length < MAX_FRAME_LENGTH) {
      return MAX_FRAME_LENGTH;
    }
    const standardLength = getResponseLength(candidate) ?? Infinity;
    if (standardLength <= candidate.length && hasValidCrc(candidate, 0, standardLength)) {
      return standardLength;
    }
    for (let length = candidate.length; length >= MIN_FRAME_LENGTH; length--) {
      if (hasValidCrc(candidate, 0, length)) {
        return length;
      }
    }
    // At the timeout, the bytes that have arrived are a corrupt response.
    return lineState === 'timedOut'
      ? Math.max(candidate.length, MIN_FRAME_LENGTH)
      : MAX_FRAME_LENGTH;
  }
}
