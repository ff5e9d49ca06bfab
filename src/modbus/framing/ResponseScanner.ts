import { hasExceptionHeader, hasExpectedHeader } from '../pdu/matchResponse';
import type { Message } from '../pdu/message';
import { concatBytes, countMatchingBytes } from '../pdu/packing';
import { getResponsePduLength } from '../pdu/pduLength';
import type { RequestFrame } from './framing';

/**
 * Decides which incomplete frames may still be completed: all of them while receiving, only the
 * echo and the expected response once the line is silent, and none after the timeout.
 */
export type LineState = 'receiving' | 'silent' | 'timedOut';

/** A frame with a valid checksum. echo is the first copy of the request. */
export interface ScannedFrame {
  kind: 'frame' | 'echo';
  bytes: Uint8Array;
  message: Message;
}

export type ScannedBytes = ScannedFrame | { kind: 'noise'; bytes: Uint8Array };

export type FrameMatch = ScannedFrame | 'incomplete' | 'noise';

type FrameDefect = 'badCrc' | 'badLrc' | 'swappedCrc' | 'truncated';

const NO_BYTES = new Uint8Array(0);

/** True for FC05 and FC06, and for a read whose address has its byte count as the high byte. */
function canResponseStartWithRequest({ request, message }: RequestFrame): boolean {
  const responseLength = getResponsePduLength(message.pdu) ?? Infinity;
  return responseLength >= message.pdu.length && hasExpectedHeader(request, message);
}

/**
 * Splits the bytes that follow one request into frames and noise, and returns every byte once.
 * Scanning never passes an incomplete frame, so the chunking does not change the outcome.
 */
export abstract class ResponseScanner {
  noiseByteCount = 0;
  /** The defect of a frame that had the expected header, unless an echo or a valid one followed. */
  defect: FrameDefect | null = null;

  protected buffer: Uint8Array = NO_BYTES;
  /** The number of bytes that were received before buffer[0]. */
  protected scannedByteCount = 0;
  private awaitsEcho: boolean;

  /** If canEcho is false, a copy of the request is an echo only where no response can look like it. */
  constructor(
    protected readonly requestFrame: RequestFrame,
    canEcho: boolean,
  ) {
    this.awaitsEcho = canEcho || !canResponseStartWithRequest(requestFrame);
  }

  hasIncompleteFrame(): boolean {
    return this.buffer.length > 0;
  }

  addChunk(chunk: Uint8Array): ScannedBytes[] {
    this.buffer = this.buffer.length === 0 ? chunk : concatBytes(this.buffer, chunk);
    return this.scanBuffer('receiving');
  }

  /** Returns the buffered bytes up to the first frame that may still be completed in lineState. */
  scanBuffer(lineState: LineState): ScannedBytes[] {
    const { buffer } = this;
    const items: ScannedBytes[] = [];
    let noiseStart = 0;
    let offset = 0;
    while (offset < buffer.length) {
      const match = this.matchEcho(offset, lineState) ?? this.matchFrame(offset, lineState);
      if (match === 'incomplete') {
        break;
      }
      if (match === 'noise') {
        offset++;
      } else {
        this.addNoise(items, noiseStart, offset);
        items.push(match);
        offset += match.bytes.length;
        noiseStart = offset;
      }
    }
    this.addNoise(items, noiseStart, offset);
    this.buffer = offset < buffer.length ? buffer.subarray(offset) : NO_BYTES;
    this.scannedByteCount += offset;
    return items;
  }

  /** Examines buffer[offset], and updates defect if the expected response starts there. */
  protected abstract matchFrame(offset: number, lineState: LineState): FrameMatch;

  protected isExpectedHeader(header: Message): boolean {
    const { request } = this.requestFrame;
    return hasExpectedHeader(request, header) || hasExceptionHeader(request, header);
  }

  /** Decides about a frame whose end is missing. header is null if the slave ID is missing too. */
  protected matchPartialFrame(header: Message | null, lineState: LineState): FrameMatch {
    const isExpected = header === null || this.isExpectedHeader(header);
    if (lineState === 'receiving' || (lineState === 'silent' && isExpected)) {
      return 'incomplete';
    }
    if (isExpected && header !== null && header.pdu.length > 0) {
      this.defect ??= 'truncated';
    }
    return 'noise';
  }

  private addNoise(items: ScannedBytes[], start: number, end: number): void {
    if (end > start) {
      this.noiseByteCount += end - start;
      items.push({ kind: 'noise', bytes: this.buffer.subarray(start, end) });
    }
  }

  private matchEcho(offset: number, lineState: LineState): FrameMatch | null {
    const { bytes, message } = this.requestFrame;
    const length = this.awaitsEcho ? countMatchingBytes(bytes, this.buffer, offset) : 0;
    if (length === bytes.length) {
      this.awaitsEcho = false;
      this.defect = null;
      return { kind: 'echo', bytes, message };
    }
    return offset + length === this.buffer.length && lineState !== 'timedOut' ? 'incomplete' : null;
  }
}
