import type { Segment, SegmentHandler } from '../../../modbus/framing/FrameSplitter';
import { FRAME_CODECS, type Framing } from '../../../modbus/framing/framing';
import { decodeRequest } from '../../../modbus/pdu/decodeRequest';
import { EXCEPTION_FLAG } from '../../../modbus/pdu/exceptions';
import { BROADCAST_SLAVE_ID } from '../../../modbus/pdu/limits';
import {
  answersRequest,
  hasExceptionHeader,
  hasExpectedHeader,
} from '../../../modbus/pdu/matchResponse';
import type { Message } from '../../../modbus/pdu/message';
import { areBytesEqual, countMatchingBytes } from '../../../modbus/pdu/packing';
import { EXCEPTION_PDU_LENGTH, getExpectedPduLength } from '../../../modbus/pdu/pduLength';
import { returnsValues, type ModbusRequest } from '../../../modbus/pdu/request';
import type { LinkTiming } from '../../../models/connection/linkTiming';
import type { ObservedExchange, TrafficStatus } from '../../../models/discovery/busTraffic';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../../../models/schema/profile';

/** The other master's timeout is unknown, so a request may be answered for this long. */
const MAX_RESPONSE_TIME_MS = RESPONSE_TIMEOUT_RANGE_MS.max;
/**
 * Some frames are valid both as the response and as the master's next request: the copy of a write,
 * and 17 to 24 coils. One that comes within this time is the response.
 */
const RESPONSE_DUE_MS = 200;

interface PendingRequest {
  request: ModbusRequest;
  frame: Uint8Array;
  startMs: number;
  endMs: number;
}

/** A read that may still be answered. frame is null if several different reads may be. */
interface UnansweredRead {
  frame: Uint8Array | null;
  expiresAtMs: number;
}

/** Reads with the same key have responses that are indistinguishable. */
function getResponseKey({ request }: PendingRequest): string {
  return `${request.slaveId}:${request.fc}:${getExpectedPduLength(request)}`;
}

/** True for a read of bits whose address has the high byte 3, which also reads as a byte count. */
function resemblesResponse(request: ModbusRequest): boolean {
  return (request.fc === 1 || request.fc === 2) && request.address >> 8 === 3;
}

/** Returns null unless the unreadable bytes start like a response to request. */
function findResponseDefect(
  request: ModbusRequest,
  bytes: Uint8Array,
  framing: Framing,
): 'corrupt' | 'truncated' | null {
  const codec = FRAME_CODECS[framing];
  const header = codec.decodeHeader(bytes, 0);
  if (header === null || header.pdu.length === 0) {
    return null;
  }
  const isException = hasExceptionHeader(request, header);
  if (!isException && !hasExpectedHeader(request, header)) {
    return null;
  }
  const pduLength = isException ? EXCEPTION_PDU_LENGTH : (getExpectedPduLength(request) ?? 0);
  return bytes.length < codec.getFrameLength(pduLength) ? 'truncated' : 'corrupt';
}

/** Pairs another master's requests with their responses. */
export class ExchangePairer implements SegmentHandler {
  private pending: PendingRequest | null = null;
  /** In order of expiry. */
  private readonly unansweredReads = new Map<string, UnansweredRead>();
  /** The latest of each slave ID. */
  private readonly responseTimesMs = new Map<number, number>();
  /** The frames of answered reads that would also be valid responses. */
  private readonly responseLikeReads = new Set<string>();

  constructor(
    private readonly framing: Framing,
    private readonly timing: LinkTiming,
    private readonly onExchange: (exchange: ObservedExchange) => void,
  ) {}

  hasPendingRequest(): boolean {
    return this.pending !== null;
  }

  /** Reports the pending request as unanswered if no response can arrive after nowMs. */
  expireRequest(nowMs: number): void {
    if (this.pending !== null && nowMs - this.pending.endMs > MAX_RESPONSE_TIME_MS) {
      this.abandonRequest();
    }
  }

  expectsResponse(header: Message, startMs: number): boolean {
    const { pending } = this;
    if (pending === null) {
      return false;
    }
    const responseTimeMs = this.responseTimesMs.get(pending.request.slaveId) ?? 0;
    const maxDelayMs = Math.max(RESPONSE_DUE_MS, responseTimeMs + this.timing.silenceMs);
    return startMs - pending.endMs <= maxDelayMs && hasExpectedHeader(pending.request, header);
  }

  handleSegment(segment: Segment): void {
    const { bytes, startMs, endMs } = segment;
    this.expireRequest(startMs);
    const request = this.findRequest(segment);
    if (request !== null) {
      this.abandonRequest();
      this.pending = { request, frame: bytes, startMs, endMs };
      if (request.slaveId === BROADCAST_SLAVE_ID) {
        this.finishRequest(this.pending, 'broadcast', null);
      }
    } else if (segment.kind === 'response') {
      this.handleResponse(segment);
    } else {
      this.handleNoise(segment);
    }
  }

  /** A read that the master is known to send stays a request, even where a response is due. */
  private findRequest(segment: Segment): ModbusRequest | null {
    if (segment.kind !== 'response') {
      return segment.kind === 'request' ? segment.request : null;
    }
    const { pending } = this;
    const request = decodeRequest(segment.message);
    const isKnownRead =
      request !== null &&
      resemblesResponse(request) &&
      (this.responseLikeReads.has(segment.bytes.join()) ||
        (pending !== null && areBytesEqual(pending.frame, segment.bytes)));
    return isKnownRead ? request : null;
  }

  private handleResponse({ message, bytes, startMs }: Segment & { message: Message }): void {
    const { pending, framing } = this;
    if (pending === null || !answersRequest(pending.request, message)) {
      this.onExchange({ status: 'unpaired', framing, request: null, response: bytes, startMs });
    } else if (message.pdu[0] & EXCEPTION_FLAG) {
      this.finishRequest(pending, 'exception', bytes);
    } else {
      const isCertain =
        !returnsValues(pending.request) || this.confirmOwner(pending, bytes, startMs);
      if (isCertain) {
        this.responseTimesMs.set(pending.request.slaveId, startMs - pending.endMs);
      }
      if (resemblesResponse(pending.request)) {
        this.responseLikeReads.add(pending.frame.join());
      }
      this.finishRequest(pending, isCertain ? 'ok' : 'uncertain', bytes);
    }
  }

  /** Returns false if response could be a late one to another read, or a copy of the request. */
  private confirmOwner(pending: PendingRequest, response: Uint8Array, nowMs: number): boolean {
    const { frame } = pending;
    const earlier = this.unansweredReads.get(getResponseKey(pending));
    if (earlier !== undefined && earlier.expiresAtMs >= nowMs && !isRepeatOf(earlier, frame)) {
      // If the response was the earlier read's, the response to pending is now the late one.
      earlier.frame = null;
      return false;
    }
    return countMatchingBytes(frame, response) < Math.min(frame.length, response.length);
  }

  private handleNoise({ bytes, startMs }: Segment): void {
    const { pending, framing } = this;
    const defect = pending && findResponseDefect(pending.request, bytes, framing);
    if (pending !== null && defect !== null) {
      this.finishRequest(pending, defect, bytes);
      return;
    }
    // Noise of this length may be a corrupt request, to which the next response would belong.
    if (bytes.length >= FRAME_CODECS[framing].getFrameLength(1)) {
      this.abandonRequest();
    }
    this.onExchange({ status: 'unreadable', framing, request: null, response: bytes, startMs });
  }

  private abandonRequest(): void {
    const { pending } = this;
    if (pending !== null) {
      if (returnsValues(pending.request)) {
        this.addUnansweredRead(pending);
      }
      this.finishRequest(pending, 'unanswered', null);
    }
  }

  private addUnansweredRead(read: PendingRequest): void {
    for (const [key, { expiresAtMs }] of this.unansweredReads) {
      if (expiresAtMs >= read.endMs) {
        break;
      }
      this.unansweredReads.delete(key);
    }
    const key = getResponseKey(read);
    const earlier = this.unansweredReads.get(key);
    this.unansweredReads.delete(key);
    this.unansweredReads.set(key, {
      frame: earlier === undefined || isRepeatOf(earlier, read.frame) ? read.frame : null,
      expiresAtMs: read.endMs + MAX_RESPONSE_TIME_MS,
    });
  }

  private finishRequest(
    { frame, startMs }: PendingRequest,
    status: TrafficStatus,
    response: Uint8Array | null,
  ): void {
    this.pending = null;
    this.onExchange({ status, framing: this.framing, request: frame, response, startMs });
  }
}

function isRepeatOf(earlier: UnansweredRead, frame: Uint8Array): boolean {
  return earlier.frame !== null && areBytesEqual(earlier.frame, frame);
}
