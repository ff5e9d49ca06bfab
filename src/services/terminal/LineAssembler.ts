import {
  isText,
  TEXT_CHARACTER_SOURCE,
  trimPartialCharacter,
  type ByteString,
} from '../../models/terminal/byteString';
import type { LogEntry } from '../../models/terminal/logEntry';

/** Bounds the memory of the log. Longer data continues on the next line. */
const MAX_LINE_LENGTH = 256;
/** Firmware often prints one line in several calls, with work between them. */
export const TEXT_SILENCE_MS = 1000;

/** One byte of text in any ASCII-based encoding, such as Latin-1 or GBK. */
const TEXT_BYTE_SOURCE = String.raw`[\t\x1b -~\x80-\xff]`;
const NON_UTF8_LINE_SOURCE = String.raw`${TEXT_BYTE_SOURCE}+(?:\r*\n|\r+(?=${TEXT_BYTE_SOURCE}))`;

/** 0D and 0A also occur in binary frames, so they end a line only in the context of text. */
const LINE_END_PATTERN = new RegExp(
  [
    String.raw`^(?:${TEXT_CHARACTER_SOURCE}+|\r)\r*\n`,
    // A CR may be half of CRLF, and a leading LF may be slave ID 10: the next byte decides.
    String.raw`^${TEXT_CHARACTER_SOURCE}*\r+(?=${TEXT_CHARACTER_SOURCE})`,
    String.raw`^\n(?=[\r\n]|${TEXT_CHARACTER_SOURCE})`,
    // Text that is not UTF-8 needs evidence against binary data: two ASCII characters in a row,
    // CRLF, or a next line of the same kind.
    String.raw`^(?=${TEXT_BYTE_SOURCE}*?(?:[ -~]{2}|\r\n))${NON_UTF8_LINE_SOURCE}`,
    String.raw`^${NON_UTF8_LINE_SOURCE}(?=${TEXT_BYTE_SOURCE}+[\r\n])`,
    // Text that follows noise.
    String.raw`[ -~]\r\n|[ -~]{8}\n`,
  ].join('|'),
);

type ReceivedLine = Pick<LogEntry, 'ts' | 'bytes'>;

/** startMs and endMs are the monotonic arrival times of the first and the last byte. */
type Chunk = ReceivedLine & { startMs: number; endMs: number };

/** Returns the longest prefix of bytes that fits on a line and does not cut a character of text. */
export function limitLineLength(bytes: ByteString): ByteString {
  const prefix = bytes.slice(0, MAX_LINE_LENGTH);
  return bytes.length > MAX_LINE_LENGTH && isText(prefix) ? trimPartialCharacter(prefix) : prefix;
}

/** Joins received bytes that are no Modbus frame into lines: one per burst or line of text. It sets no timer. */
export class LineAssembler {
  private openBytes: ByteString = '';
  private openTs = 0;
  private lastChunkTs = 0;
  private lastChunkAtMs = 0;

  constructor(private readonly onLine: (line: ReceivedLine) => void) {}

  /** Returns the line that the next chunk may extend. */
  getOpenLine(): ReceivedLine | null {
    return this.openBytes === '' ? null : { ts: this.openTs, bytes: this.openBytes };
  }

  /** silenceMs is the silence that ends a binary frame on the current link. */
  addChunk({ bytes, ts, startMs, endMs }: Chunk, silenceMs: number): void {
    const gapMs = startMs - this.lastChunkAtMs;
    if (gapMs >= silenceMs && (gapMs >= TEXT_SILENCE_MS || !isText(this.openBytes + bytes))) {
      this.endLine();
    }
    this.lastChunkAtMs = endMs;
    this.lastChunkTs = ts;
    if (this.openBytes === '') {
      this.openTs = ts;
    }
    this.openBytes += bytes;
    for (let length = this.findLineLength(); length > 0; length = this.findLineLength()) {
      this.emitLine(length);
    }
  }

  /** Ends the open line if no chunk at or after nowMs could extend it. */
  endIdleLine(nowMs: number): void {
    if (nowMs - this.lastChunkAtMs >= TEXT_SILENCE_MS) {
      this.endLine();
    }
  }

  endLine(): void {
    this.emitLine(this.openBytes.length);
  }

  /** Returns the length of the first complete line, or 0. */
  private findLineLength(): number {
    const { openBytes } = this;
    // Most chunks have no line break, and includes is far faster than the pattern.
    const hasLineBreak = openBytes.includes('\n') || openBytes.includes('\r');
    const match = hasLineBreak && LINE_END_PATTERN.exec(openBytes.slice(0, MAX_LINE_LENGTH));
    if (match) {
      return match.index + match[0].length;
    }
    return openBytes.length > MAX_LINE_LENGTH ? limitLineLength(openBytes).length : 0;
  }

  private emitLine(length: number): void {
    if (length > 0) {
      this.onLine({ ts: this.openTs, bytes: this.openBytes.slice(0, length) });
      this.openBytes = this.openBytes.slice(length);
      this.openTs = this.lastChunkTs;
    }
  }
}
