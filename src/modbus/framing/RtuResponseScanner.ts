import { hasExpectedHeader } from '../pdu/matchResponse';
import { computeCrc, CRC_LENGTH, hasValidCrc } from './crc';
import { ResponseScanner, type FrameMatch, type LineState } from './ResponseScanner';
import { MAX_RTU_FRAME_LENGTH, MIN_RTU_FRAME_LENGTH, getRtuResponseLength, rtuCodec } from './rtu';

/** Finds RTU frames by header, length and CRC, because chunks do not preserve the frame gaps. */
export class RtuResponseScanner extends ResponseScanner {
  /** The end of the latest corrupt response in the stream. A valid frame inside it is its payload. */
  private corruptEnd = 0;

  protected matchFrame(offset: number, lineState: LineState): FrameMatch {
    const { buffer } = this;
    const { request } = this.requestFrame;
    if (
      request.fc === 'custom' &&
      hasExpectedHeader(request, rtuCodec.decodeHeader(buffer, offset))
    ) {
      return this.matchCustomResponse(offset, lineState);
    }
    const length = getRtuResponseLength(buffer, offset);
    return length === null ? 'noise' : this.matchLength(offset, length, lineState);
  }

  private matchLength(offset: number, length: number, lineState: LineState): FrameMatch {
    const { buffer } = this;
    if (offset + length > buffer.length) {
      return this.matchPartialFrame(rtuCodec.decodeHeader(buffer, offset), lineState);
    }
    const bytes = buffer.subarray(offset, offset + length);
    const end = this.scannedByteCount + offset + length;
    const message = rtuCodec.decodeFrame(bytes);
    if (message !== null && end > this.corruptEnd) {
      if (this.defect !== null && this.isExpectedHeader(message)) {
        this.defect = null;
      }
      return { kind: 'frame', bytes, message };
    }
    if (message === null && this.isExpectedHeader(rtuCodec.decodeHeader(bytes, 0))) {
      const bigEndianCrc = (bytes[length - 2] << 8) | bytes[length - 1];
      const isSwapped = computeCrc(bytes, 0, length - CRC_LENGTH) === bigEndianCrc;
      this.defect = isSwapped ? 'swappedCrc' : 'badCrc';
      this.corruptEnd = Math.max(this.corruptEnd, end);
    }
    return 'noise';
  }

  /**
   * A custom response may have any structure, so silence ends it. Its length is the standard one if
   * that passes the CRC, or else the longest that does.
   */
  private matchCustomResponse(offset: number, lineState: LineState): FrameMatch {
    const bytes = this.buffer.subarray(offset, offset + MAX_RTU_FRAME_LENGTH);
    const canGrow = bytes.length < MAX_RTU_FRAME_LENGTH;
    if (lineState === 'receiving' && canGrow) {
      return 'incomplete';
    }
    const standardLength = getRtuResponseLength(bytes, 0) ?? Infinity;
    if (standardLength <= bytes.length && hasValidCrc(bytes, 0, standardLength)) {
      return this.matchLength(offset, standardLength, lineState);
    }
    for (let length = bytes.length; length >= MIN_RTU_FRAME_LENGTH; length--) {
      // A frame followed by 00 passes the CRC again, so the two readings cannot be told apart.
      const endsWithZero = bytes[length - 1] === 0 && length > MIN_RTU_FRAME_LENGTH;
      if (!endsWithZero && hasValidCrc(bytes, 0, length)) {
        const match = this.matchLength(offset, length, lineState);
        return typeof match === 'object' && bytes[length] === 0
          ? { ...match, message: { ...match.message, isLengthAmbiguous: true } }
          : match;
      }
    }
    // No length passes the CRC, so at the timeout the bytes are a corrupt response.
    return lineState !== 'timedOut' && canGrow
      ? 'incomplete'
      : this.matchLength(offset, Math.max(bytes.length, MIN_RTU_FRAME_LENGTH), lineState);
  }
}
