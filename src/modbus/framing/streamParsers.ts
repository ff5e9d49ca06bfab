import { AsciiFrameSplitter } from './AsciiFrameSplitter';
import { AsciiResponseScanner } from './AsciiResponseScanner';
import type { FrameSplitter, SegmentHandler } from './FrameSplitter';
import type { Framing, RequestFrame } from './framing';
import type { ResponseScanner } from './ResponseScanner';
import { RtuFrameSplitter } from './RtuFrameSplitter';
import { RtuResponseScanner } from './RtuResponseScanner';

const SCANNER_CLASSES = { rtu: RtuResponseScanner, ascii: AsciiResponseScanner };
const SPLITTER_CLASSES = { rtu: RtuFrameSplitter, ascii: AsciiFrameSplitter };

export function createResponseScanner(frame: RequestFrame, canEcho: boolean): ResponseScanner {
  return new SCANNER_CLASSES[frame.framing](frame, canEcho);
}

export function createFrameSplitter(framing: Framing, handler: SegmentHandler): FrameSplitter {
  return new SPLITTER_CLASSES[framing](handler);
}
