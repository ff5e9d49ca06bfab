import type { Segment, SegmentHandler } from '../../../modbus/framing/FrameSplitter';
import type { Framing } from '../../../modbus/framing/framing';
import { decodeRequest } from '../../../modbus/pdu/decodeRequest';
import { EXCEPTION_FLAG } from '../../../modbus/pdu/exceptions';
import { BROADCAST_SLAVE_ID } from '../../../modbus/pdu/limits';
import { hasExpectedHeader } from '../../../modbus/pdu/matchResponse';
import type { Message } from '../../../modbus/pdu/message';
import { areBytesEqual } from '../../../modbus/pdu/packing';
import type { ModbusRequest } from '../../../modbus/pdu/request';
import type { LinkTiming } from '../../../models/connection/linkTiming';
import type { ObservedExchange, TrafficStatus } from '../../../models/discovery/busTraffic';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../../../models/schema/profile';
import type { Clock } from '../../../platform/Clock';
import type { ObservedTransmission, ResponseMatcher } from './ResponseMatcher';
import {
  estimateRequestCount,
  findExpectedLength,
  isCopyOfRead,
  isWriteToOtherAddress,
  resemblesResponse,
} from './responseShapes';

/** The other master's timeout is unknown, so a request may be answered for this long. */
const MAX_RESPONSE_TIME_MS = RESPONSE_TIMEOUT_RANGE_MS.max;
/**
 * Some frames are valid both as the response and as the master's next request: the copy of a write,
 * and 17 to 24 coils. One that comes within this time is the response.
 */
const RESPONSE_DUE_MS = 200;

type RequestSegment = Extract<Segment, { kind: 'request' }>;

interface PendingRequest {
  request: ModbusRequest;
  transmission: ObservedTransmission;
  frame: Uint8Array;
  startMs: number;
  endMs: number;
  /** It may instead be the confirmation of an FC05 or FC06 request that was not received. */
  mayBeConfirmation: boolean;
  /** The identical FC05 or FC06 before it. That is reported once this one proves to be its retry. */
  original: PendingRequest | null;
}

/** Pairs another master's requests with their responses. */
export class ExchangePairer implements SegmentHandler {
  private pending: PendingRequest | null = null;
  /** A request that is also a slow response to pending. It is a request only if something answers it. */
  private ambiguousFrame: RequestSegment | null = null;
  /** The latest response time of each slave ID. */
  private readonly responseTimesMs = new Map<number, number>();
  /** The frames of answered reads that would also be valid responses. */
  private readonly responseLikeReads = new Set<string>();
  /** The latest time at which a request can have ended without being received intact. */
  private missedRequestEndMs: number;

  constructor(
    clock: Clock,
    private readonly framing: Framing,
    private readonly timing: LinkTiming,
    readonly matcher: ResponseMatcher,
    private readonly onExchange: (exchange: ObservedExchange) => void,
  ) {
    this.missedRequestEndMs = clock.getMonotonicMs();
  }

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
    if (this.ambiguousFrame !== null) {
      return hasExpectedHeader(this.ambiguousFrame.request, header);
    }
    const responseTimeMs = this.responseTimesMs.get(pending.request.slaveId) ?? 0;
    const maxDelayMs = Math.max(RESPONSE_DUE_MS, responseTimeMs + this.timing.silenceMs);
    return startMs - pending.endMs <= maxDelayMs && hasExpectedHeader(pending.request, header);
  }

  handleSegment(segment: Segment): void {
    this.expireRequest(segment.startMs);
    const { ambiguousFrame } = this;
    if (ambiguousFrame === null && segment.kind === 'request' && this.mayBeResponse(segment)) {
      this.ambiguousFrame = segment;
      return;
    }
    if (ambiguousFrame !== null && segment.kind === 'response') {
      this.ambiguousFrame = null;
      this.startRequest(ambiguousFrame.request, ambiguousFrame);
    }
    const request = this.findRequest(segment);
    if (request !== null) {
      this.startRequest(request, segment);
    } else if (segment.kind === 'response') {
      this.handleResponse(segment);
    } else {
      this.handleNoise(segment);
    }
  }

  private mayBeResponse({ request, message, bytes }: RequestSegment): boolean {
    const { pending } = this;
    return (
      pending !== null &&
      resemblesResponse(request) &&
      hasExpectedHeader(pending.request, message) &&
      !this.isKnownRead(bytes)
    );
  }

  private isKnownRead(frame: Uint8Array): boolean {
    return this.responseLikeReads.has(frame.join()) || this.isPendingFrame(frame);
  }

  private isPendingFrame(frame: Uint8Array): boolean {
    return this.pending !== null && areBytesEqual(this.pending.frame, frame);
  }

  private startRequest(request: ModbusRequest, { bytes, startMs, endMs }: Segment): void {
    const { pending } = this;
    const isSingleWrite = request.fc === 5 || request.fc === 6;
    const original = isSingleWrite && this.isPendingFrame(bytes) ? pending : null;
    if (original !== null) {
      this.reportOriginal(original);
    } else if (
      pending?.original &&
      startMs - pending.endMs < (pending.startMs - pending.original.endMs) / 2
    ) {
      // It was probably a slow confirmation: after a retry, the master would have waited as long again.
      this.finishRequest(pending.original, 'uncertain', { ...pending, bytes: pending.frame });
    } else {
      this.abandonRequest();
    }
    if (request.slaveId === BROADCAST_SLAVE_ID) {
      const { framing } = this;
      this.onExchange({ status: 'broadcast', framing, request: bytes, response: null, startMs });
    } else {
      const transmission = this.matcher.addRequest(request);
      const mayBeConfirmation =
        isSingleWrite && startMs - this.missedRequestEndMs <= RESPONSE_DUE_MS;
      this.pending = {
        request,
        transmission,
        frame: bytes,
        startMs,
        endMs,
        mayBeConfirmation,
        original,
      };
      this.missedRequestEndMs = -Infinity;
    }
  }

  /**
   * A read that the master is known to send stays a request, even where a response is due. So does a
   * single write to another address than that of the pending one.
   */
  private findRequest(segment: Segment): ModbusRequest | null {
    if (segment.kind !== 'response') {
      return segment.kind === 'request' ? segment.request : null;
    }
    const request = decodeRequest(segment.message);
    const isRequest =
      request !== null &&
      ((resemblesResponse(request) && this.isKnownRead(segment.bytes)) ||
        isWriteToOtherAddress(request, this.pending?.request));
    return isRequest ? request : null;
  }

  private handleResponse(segment: Segment & { message: Message }): void {
    const { pending, framing } = this;
    const { message, bytes, startMs } = segment;
    const match = this.matcher.addResponse(message, pending?.transmission ?? null, startMs);
    if (pending === null || match === 'late' || match === 'unpaired') {
      const status = match === 'late' ? 'late' : 'unpaired';
      this.onExchange({ status, framing, request: null, response: bytes, startMs });
      return;
    }
    if (resemblesResponse(pending.request)) {
      this.responseLikeReads.add(pending.frame.join());
    }
    if (match === 'mismatch') {
      this.finishRequest(pending, 'mismatch', segment);
    } else if (match === 'uncertain' || isCopyOfRead(pending, bytes)) {
      this.finishRequest(pending, 'uncertain', segment);
    } else {
      this.responseTimesMs.set(pending.request.slaveId, startMs - pending.endMs);
      this.finishRequest(pending, message.pdu[0] & EXCEPTION_FLAG ? 'exception' : 'ok', segment);
    }
  }

  private handleNoise(segment: Segment): void {
    if (this.ambiguousFrame !== null) {
      this.abandonRequest();
    }
    const { pending, framing } = this;
    const { bytes, startMs, endMs } = segment;
    const expectedLength = pending && findExpectedLength(pending.request, bytes, framing);
    const requestCount = estimateRequestCount(segment, expectedLength, framing, this.timing);
    const mayIncludeRequest = requestCount > 0;
    for (let index = 0; index < requestCount; index++) {
      this.missedRequestEndMs = endMs;
      this.matcher.addUnreadableRequest(endMs);
    }
    if (pending !== null && expectedLength !== null) {
      if (!mayIncludeRequest) {
        this.matcher.addCorruptResponse(pending.transmission);
      }
      this.finishRequest(pending, bytes.length < expectedLength ? 'truncated' : 'corrupt', segment);
      return;
    }
    if (mayIncludeRequest) {
      this.abandonRequest();
    }
    this.onExchange({ status: 'unreadable', framing, request: null, response: bytes, startMs });
  }

  private abandonRequest(): void {
    const { pending, ambiguousFrame } = this;
    this.ambiguousFrame = null;
    if (ambiguousFrame !== null) {
      // If it was a request after all, its late response must not be matched to a later one.
      this.matcher.addRequest(ambiguousFrame.request);
    }
    if (pending !== null) {
      const isUncertain = ambiguousFrame !== null || pending.mayBeConfirmation;
      this.finishRequest(pending, isUncertain ? 'uncertain' : 'unanswered', ambiguousFrame);
    }
  }

  private reportOriginal(retry: PendingRequest): void {
    const { original } = retry;
    retry.original = null;
    if (original !== null) {
      this.finishRequest(original, original.mayBeConfirmation ? 'uncertain' : 'unanswered', null);
    }
  }

  private finishRequest(
    pending: PendingRequest,
    status: TrafficStatus,
    response: Pick<Segment, 'bytes' | 'endMs'> | null,
  ): void {
    const { frame, startMs } = pending;
    this.reportOriginal(pending);
    this.pending = null;
    this.onExchange({
      status,
      framing: this.framing,
      request: frame,
      response: response?.bytes ?? null,
      startMs,
      rttMs: response ? Math.round(response.endMs - startMs) : undefined,
    });
  }
}
