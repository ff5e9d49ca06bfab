import { asciiCodec, measureAsciiLine } from './ascii';
import { ResponseScanner, type FrameMatch, type LineState } from './ResponseScanner';

/** Finds ASCII frames by their colon and line ending. */
export class AsciiResponseScanner extends ResponseScanner {
  protected matchFrame(offset: number, lineState: LineState): FrameMatch {
    const length = measureAsciiLine(this.buffer, offset);
    if (length === null) {
      return 'noise';
    }
    const header = asciiCodec.decodeHeader(this.buffer, offset);
    if (length === 'incomplete') {
      return this.matchPartialFrame(header, lineState);
    }
    const bytes = this.buffer.subarray(offset, offset + length);
    const message = asciiCodec.decodeFrame(bytes);
    if (header !== null && this.isExpectedHeader(header)) {
      this.defect = message === null ? 'badLrc' : null;
    }
    return message === null ? 'noise' : { kind: 'frame', bytes, message };
  }
}
