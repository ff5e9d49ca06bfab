import { MAX_FRAME_LENGTH } from '../../modbus/pdu/limits';
import {
  isText,
  TEXT_CHARACTER_SOURCE,
  trimPartialCharacter,
  type ByteString,
} from '../../models/terminal/byteString';
import type { LogEntry } from '../../models/terminal/logEntry';
import type { Clock } from '../../platform/Clock';

/** Bounds the memory of the log. Longer data continues on the next line. */
const MAX_LINE_LENGTH = MAX_FRAME_LENGTH;
/** An echo, another slave's frame and the response. */
const MAX_EXCHANGE_LENGTH = 3 * MAX_FRAME_LENGTH;
/** Firmware often prints one line in several calls, with work between them. */
const TEXT_SILENCE_MS = 1000;

/** 0D and 0A also occur in binary frames, so they end a line only in the context of text. */
const LINE_END_PATTERN = new RegExp(
  [
    String.raw`^(?:${TEXT_CHARACTER_SOURCE}+|\r)\r*\n`,
    // A CR may be half of CRLF, and a leading LF may be slave ID 10: the next byte decides.
    String.raw`^${TEXT_CHARACTER_SOURCE}*\r+(?=${TEXT_CHARACTER_SOURCE})`,
    String.raw`^\n(?=[\r\n]|${TEXT_CHARACTER_SOURCE})`,
    // Text that follows noise, or is not UTF-8.
    String.raw`[ -~]\r\n|[ -~]{8}\n`,
  ].join('|'),
);

type ReceivedLine = Pick<LogEntry, 'ts' | 'bytes' | 'note' | 'isWarning'>;

/** Returns the longest prefix of bytes that fits on a line and does not cut a character of text. */
export function limitLineLength(bytes: ByteString): ByteString {
  const prefix = bytes.slice(0, MAX_LINE_LENGTH);
  return bytes.length > MAX_LINE_LENGTH && isText(prefix) ? trimPartialCharacter(prefix) : prefix;
}

/** Joins received chunks into lines: one per frame or line of text. It sets no timer. */
export class LineAssembler {
  private isResponseDue = false;
  private openBytes: ByteString = '';
  private openTs = 0;
  private lastChunkTs = 0;
  private lastChunkAtMs = 0;

  constructor(
    private readonly clock: Clock,
    private readonly onLine: (line: ReceivedLine) => void,
  ) {}

  /** Returns the line that the next chunk may extend. */
  getOpenLine(): ReceivedLine | null {
    return this.openBytes === '' ? null : { ts: this.openTs, bytes: this.openBytes };
  }

  /** silenceMs is the silence that ends a binary frame on the current link. */
  addChunk(chunk: ByteString, silenceMs: number): void {
    const nowMs = this.clock.getMonotonicMs();
    const gapMs = nowMs - this.lastChunkAtMs;
    if (
      !this.isResponseDue &&
      gapMs >= silenceMs &&
      (gapMs >= TEXT_SILENCE_MS || !isText(this.openBytes + chunk))
    ) {
      this.endLine();
    }
    this.lastChunkAtMs = nowMs;
    this.lastChunkTs = this.clock.getEpochMs();
    if (this.openBytes === '') {
      this.openTs = this.lastChunkTs;
    }
    this.openBytes += chunk;
    this.emitCompleteLines();
  }

  /** While true, neither silence nor a line ending ends the open line, so extractFrame finds a frame whole. */
  setResponseDue(isResponseDue: boolean): void {
    this.isResponseDue = isResponseDue;
    this.emitCompleteLines();
  }

  /** Gives frame a line of its own, if the open line contains it. The last copy counts: an echo comes first. */
  extractFrame(frame: ByteString, details: Pick<LogEntry, 'note' | 'isWarning'>): void {
    const index = this.openBytes.lastIndexOf(frame);
    if (index !== -1) {
      this.emitLine(index);
      this.emitLine(frame.length, details);
    }
  }

  endLine(): void {
    this.emitLine(this.openBytes.length);
  }

  private emitCompleteLines(): void {
    for (let length = this.findLineLength(); length > 0; length = this.findLineLength()) {
      this.emitLine(length);
    }
  }

  /** Returns the length of the first complete line, or 0. */
  private findLineLength(): number {
    const { openBytes, isResponseDue } = this;
    const match = !isResponseDue && LINE_END_PATTERN.exec(openBytes.slice(0, MAX_LINE_LENGTH));
    if (match) {
      return match.index + match[0].length;
    }
    const maxLength = isResponseDue ? MAX_EXCHANGE_LENGTH : MAX_LINE_LENGTH;
    return openBytes.length > maxLength ? limitLineLength(openBytes).length : 0;
  }

  private emitLine(length: number, details?: Partial<ReceivedLine>): void {
    if (length > 0) {
      this.onLine({ ts: this.openTs, bytes: this.openBytes.slice(0, length), ...details });
      this.openBytes = this.openBytes.slice(length);
      this.openTs = this.lastChunkTs;
    }
  }
}
