import { decodeRequestFrame, FRAME_CODECS, type RequestFrame } from '../../modbus/framing/framing';
import { answersRequest, hasExpectedHeader } from '../../modbus/pdu/matchResponse';
import type { Message } from '../../modbus/pdu/message';
import { areBytesEqual, concatBytes } from '../../modbus/pdu/packing';
import { READ_HEADER_LENGTH } from '../../modbus/pdu/pduLength';
import { isReadOnlyRequest } from '../../modbus/pdu/request';
import { MAX_TURNAROUND_NOISE_LENGTH } from '../../models/bus/diagnoseFailure';
import type { ReceivedFrame } from '../../models/bus/trafficEvents';

/** The length of a read request in ASCII. The response to a write names its address, so it needs no check. */
const MAX_REQUEST_LENGTH = 17;
const HISTORY_LENGTH = MAX_REQUEST_LENGTH + MAX_TURNAROUND_NOISE_LENGTH;
/** Another address changes the checksum too. A frame that differs in one byte is a corrupt echo. */
const MIN_DIFFERING_BYTE_COUNT = 2;

/** True if bytes is a valid read that differs from ownFrame, and message answers it. */
function isOtherRead(bytes: Uint8Array, message: Message, ownFrame: RequestFrame): boolean {
  const frame = decodeRequestFrame(bytes);
  return (
    frame !== null &&
    isReadOnlyRequest(frame.request) &&
    !areBytesEqual(bytes, ownFrame.bytes) &&
    answersRequest(frame.request, message)
  );
}

/** True if bytes starts with the whole header of a response to request. */
function hasResponseHeader(bytes: Uint8Array, { request, framing }: RequestFrame): boolean {
  const header = FRAME_CODECS[framing].decodeHeader(bytes, 0);
  return header?.pdu.length === READ_HEADER_LENGTH && hasExpectedHeader(request, header);
}

/**
 * True if bytes is a corrupt read that differs from ownFrame in its address. Either its address and
 * checksum are intact, and valid between the other bytes of ownFrame, or those other bytes are. The
 * data of a corrupt response can equal those bytes too, so its header rules out the second case.
 */
function isCorruptRead(bytes: Uint8Array, message: Message, ownFrame: RequestFrame): boolean {
  const { request, framing, bytes: ownBytes } = ownFrame;
  if (!isReadOnlyRequest(request) || request.fc === 43 || !answersRequest(request, message)) {
    return false;
  }
  const repairedBytes = ownBytes.slice();
  for (const index of FRAME_CODECS[framing].addressDependentIndices) {
    repairedBytes[index] = bytes[index];
  }
  const differingBytes = repairedBytes.filter((byte, index) => byte !== ownBytes[index]);
  const areOtherBytesIntact =
    areBytesEqual(repairedBytes, bytes) && !hasResponseHeader(bytes, ownFrame);
  return (
    differingBytes.length >= MIN_DIFFERING_BYTE_COUNT &&
    (areOtherBytesIntact || isOtherRead(repairedBytes, message, ownFrame))
  );
}

/**
 * Keeps the latest bytes that belong to no request of the app. A read response carries no address,
 * so only the request before it shows that it is meant for another master.
 */
export class ForeignTraffic {
  /** null if there are none. Leading zeros pad it, so that a request without its start is a corrupt one. */
  private latestBytes: Uint8Array | null = null;

  addFrame({ kind, bytes }: ReceivedFrame): void {
    if (kind === 'noise' || kind === 'foreign') {
      const olderBytes = this.latestBytes ?? new Uint8Array(HISTORY_LENGTH);
      const joinedBytes = concatBytes(olderBytes, bytes.subarray(-HISTORY_LENGTH));
      this.latestBytes = joinedBytes.subarray(-HISTORY_LENGTH);
    } else if (kind !== 'echo') {
      this.clearBytes();
    }
  }

  clearBytes(): void {
    this.latestBytes = null;
  }

  /**
   * True if message answers a read that differs from ownFrame, and that only turnaround noise separates
   * from message. Two reads whose responses can be confused have the same length.
   */
  isForeignResponse(message: Message, ownFrame: RequestFrame): boolean {
    const { latestBytes } = this;
    for (let end = MAX_REQUEST_LENGTH; latestBytes !== null && end <= HISTORY_LENGTH; end++) {
      const bytes = latestBytes.subarray(0, end).subarray(-ownFrame.bytes.length);
      if (isOtherRead(bytes, message, ownFrame) || isCorruptRead(bytes, message, ownFrame)) {
        return true;
      }
    }
    return false;
  }
}
