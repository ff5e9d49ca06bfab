import { decodeRequest } from '../pdu/decodeRequest';
import { FrameSplitter, isInvalidRead, type Match } from './FrameSplitter';
import { getRtuRequestLength, getRtuResponseLength, MIN_RTU_FRAME_LENGTH, rtuCodec } from './rtu';

/** Finds RTU frames by structure and CRC. */
export class RtuFrameSplitter extends FrameSplitter {
  protected matchFrame(isSilent: boolean): Match {
    const { buffer, offset } = this;
    if (offset + MIN_RTU_FRAME_LENGTH > buffer.length) {
      return 'incomplete';
    }
    const requestLength = getRtuRequestLength(buffer, offset);
    const responseLength = getRtuResponseLength(buffer, offset);
    if (requestLength === null) {
      return this.matchRole('response', responseLength, isSilent);
    }
    if (this.isResponseDue(rtuCodec.decodeHeader(buffer, offset), offset)) {
      // An FC08 response has the structure of its request.
      return (
        this.matchRole('response', responseLength ?? requestLength, isSilent) ??
        this.matchRole('request', requestLength, isSilent)
      );
    }
    const match = this.matchRole('request', requestLength, isSilent);
    const isLikelyRequest =
      match === 'incomplete' ||
      (match?.role.kind === 'request' && !isInvalidRead(match.role.request));
    return isLikelyRequest
      ? match
      : (this.matchRole('response', responseLength, isSilent) ?? match);
  }

  /**
   * A vendor's function code declares no length. Its frame starts the unemitted bytes, and ends at
   * runEnd or where its slave ID and function code appear again.
   */
  protected override emitFramesInNoise(runEnd: number): void {
    const { buffer } = this;
    for (let end = this.noiseStart + MIN_RTU_FRAME_LENGTH; end <= runEnd; end++) {
      const start = this.noiseStart;
      const isBoundary =
        end === runEnd || (buffer[end] === buffer[start] && buffer[end + 1] === buffer[start + 1]);
      const message = isBoundary ? rtuCodec.decodeFrame(buffer.subarray(start, end)) : null;
      const request = message && decodeRequest(message);
      if (message !== null && request !== null) {
        this.emitSegment(
          this.isResponseDue(message, start)
            ? { kind: 'response', message }
            : { kind: 'request', message, request },
          end,
        );
      }
    }
  }

  private matchRole(kind: 'request' | 'response', length: number | null, isSilent: boolean): Match {
    const { buffer, offset } = this;
    if (length === null) {
      return null;
    }
    if (offset + length > buffer.length) {
      return isSilent ? null : 'incomplete';
    }
    const message = rtuCodec.decodeFrame(buffer.subarray(offset, offset + length));
    if (message === null) {
      return null;
    }
    if (kind === 'response') {
      return { role: { kind, message }, length };
    }
    const request = decodeRequest(message);
    return request && { role: { kind, message, request }, length };
  }
}
