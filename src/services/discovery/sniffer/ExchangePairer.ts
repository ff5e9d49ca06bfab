import type { Segment, SegmentHandler } from '../../../modbus/framing/FrameSplitter';
import { FRAME_CODECS, type Framing } from '../../../modbus/framing/framing';
import { EXCEPTION_FLAG } from '../../../modbus/pdu/exceptions';
import { BROADCAST_SLAVE_ID } from '../../../modbus/pdu/limits';
import { answersRequest, hasExpectedHeader } from '../../../modbus/pdu/matchResponse';
import type { Message } from '../../../modbus/pdu/message';
import { areBytesEqual, countMatchingBytes } from '../../../modbus/pdu/packing';
import { getExpectedPduLength } from '../../../modbus/pdu/pduLength';
import { returnsValues, type ModbusRequest } from '../../../modbus/pdu/request';
import type { LinkTiming } from '../../../models/connection/linkTiming';
import type { ObservedExchange, TrafficStatus } from '../../../models/discovery/busTraffic';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../../../models/schema/profile';

/** The other master's timeout is unknown, so a request may be answered for this long. */
const MAX_RESPONSE_TIME_MS = RESPONSE_TIMEOUT_RANGE_MS.max;
/** A copy of a write that follows it later than this is the master's retry, not the confirmation. */
const MAX_CONFIRMATION_DELAY_MS = 200;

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

/** Pairs another master's requests with their responses. */
export class ExchangePairer implements SegmentHandler {
  private pending: PendingRequest | null = null;
  /** In order of expiry. */
  private readonly unansweredReads = new Map<string, UnansweredRead>();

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
    const { silenceMs } = this.timing;
    const maxDelayMs = returnsValues(pending.request)
      ? silenceMs
      : Math.max(silenceMs, MAX_CONFIRMATION_DELAY_MS);
    return startMs - pending.endMs <= maxDelayMs && hasExpectedHeader(pending.request, header);
  }

  handleSegment(segment: Segment): void {
    const { bytes, startMs, endMs } = segment;
    this.expireRequest(startMs);
    if (segment.kind === 'request') {
      this.abandonRequest();
      this.pending = { request: segment.request, frame: bytes, startMs, endMs };
      if (segment.request.slaveId === BROADCAST_SLAVE_ID) {
        this.finishRequest(this.pending, 'broadcast', null);
      }
    } else if (segment.kind === 'response') {
      this.handleResponse(segment);
    } else {
      this.handleNoise(segment);
    }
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
    const codec = FRAME_CODECS[framing];
    // Noise of this length may be a corrupt request, to which the next response would belong.
    if (pending !== null && bytes.length >= codec.getFrameLength(1)) {
      const header = codec.decodeHeader(bytes, 0);
      const pduLength = getExpectedPduLength(pending.request);
      const isResponse =
        header !== null &&
        hasExpectedHeader(pending.request, header) &&
        pduLength !== null &&
        bytes.length === codec.getFrameLength(pduLength);
      if (isResponse) {
        this.finishRequest(pending, 'corrupt', bytes);
        return;
      }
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
