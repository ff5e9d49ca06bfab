import { decodeRequest } from '../pdu/decodeRequest';
import type { Message } from '../pdu/message';
import { getResponsePduLength } from '../pdu/pduLength';
import { asciiCodec, measureAsciiLine } from './ascii';
import { FrameSplitter, isInvalidRead, type Match, type Role } from './FrameSplitter';

/** Finds ASCII frames by their colon and line ending. */
export class AsciiFrameSplitter extends FrameSplitter {
  protected matchFrame(isSilent: boolean): Match {
    const { buffer, offset } = this;
    const length = measureAsciiLine(buffer, offset);
    if (typeof length !== 'number') {
      return isSilent ? null : length;
    }
    const message = asciiCodec.decodeFrame(buffer.subarray(offset, offset + length));
    return message && { role: this.chooseRole(message), length };
  }

  private chooseRole(message: Message): Role {
    const { pdu } = message;
    const request = decodeRequest(message);
    const canBeResponse = (getResponsePduLength(pdu) ?? pdu.length) === pdu.length;
    return request === null ||
      (canBeResponse && (this.isResponseDue(message, this.offset) || isInvalidRead(request)))
      ? { kind: 'response', message }
      : { kind: 'request', message, request };
  }
}
