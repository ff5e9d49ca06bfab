import { decodeRequestFrame, type RequestFrame } from '../../modbus/framing/framing';
import { answersRequest } from '../../modbus/pdu/matchResponse';
import type { Message } from '../../modbus/pdu/message';
import { areBytesEqual, concatBytes } from '../../modbus/pdu/packing';
import { isReadOnlyRequest } from '../../modbus/pdu/request';
import type { ReceivedFrame } from './trafficEvents';

/** The length of a read request in ASCII. The response to a write names its address, so it needs no check. */
const MAX_REQUEST_LENGTH = 17;

/**
 * Keeps the latest bytes that belong to no request of the app. A read response carries no address,
 * so only the request before it shows that it is meant for another master.
 */
export class ForeignTraffic {
  private latestBytes: Uint8Array = new Uint8Array(0);

  addFrame({ kind, bytes }: ReceivedFrame): void {
    if (kind === 'noise' || kind === 'foreign') {
      const joinedBytes = concatBytes(this.latestBytes, bytes.subarray(-MAX_REQUEST_LENGTH));
      this.latestBytes = joinedBytes.subarray(-MAX_REQUEST_LENGTH);
    } else if (kind !== 'echo') {
      this.clearBytes();
    }
  }

  clearBytes(): void {
    this.latestBytes = new Uint8Array(0);
  }

  /**
   * True if message answers a read that was received directly before it and differs from
   * ownFrame. Two reads whose responses can be confused have the same length.
   */
  isForeignResponse(message: Message, ownFrame: RequestFrame): boolean {
    const frame = decodeRequestFrame(this.latestBytes.subarray(-ownFrame.bytes.length));
    return (
      frame !== null &&
      isReadOnlyRequest(frame.request) &&
      !areBytesEqual(frame.bytes, ownFrame.bytes) &&
      answersRequest(frame.request, message)
    );
  }
}
