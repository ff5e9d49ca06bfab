import isEqual from 'fast-deep-equal';

import type { Message } from '../../../modbus/pdu/message';
import { getExpectedPduLength } from '../../../modbus/pdu/pduLength';
import { returnsValues, type ModbusRequest } from '../../../modbus/pdu/request';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../../../models/schema/profile';
import type { Clock } from '../../../platform/Clock';
import { UnansweredRequests, type Transmission } from '../../bus/UnansweredRequests';

/** At a master's timeout of 200 ms, this many unanswered requests take 50 s. */
const MAX_UNANSWERED_COUNT = 250;
/** How long the response to an unreadable request is expected. */
const UNREADABLE_WINDOW_MS = RESPONSE_TIMEOUT_RANGE_MS.max;

/**
 * certain: it answers the pending request, or an identical earlier one.
 * uncertain: it fits the pending request, and also a different one.
 * late: it fits only earlier requests.
 * unpaired: its request was not received, or was unreadable.
 */
type ResponseMatch = 'certain' | 'uncertain' | 'late' | 'unpaired';

/** Bytes that the slaves may have received as a valid request. */
interface UnreadableRequest {
  expiresAtMs: number;
  /** The slaves that have answered a later request, and so will not answer this one. */
  excludedSlaveIds: Set<number>;
}

/** Reads with the same key have responses that are indistinguishable. */
function getResponseKey(request: ModbusRequest): string {
  return `${request.slaveId}:${request.fc}:${getExpectedPduLength(request)}`;
}

/**
 * Decides which of another master's requests a response belongs to. It uses the ordered list of the
 * request queue, and adds the one case that a master never has: a request that was unreadable.
 */
export class ResponseMatcher {
  private readonly unansweredRequests: UnansweredRequests;
  /** Oldest first. */
  private unreadableRequests: UnreadableRequest[] = [];
  /** By response key. request is null once the master has sent two different reads with that key. */
  private readonly reads = new Map<
    string,
    { request: ModbusRequest | null; isRepeated: boolean }
  >();

  constructor(clock: Clock) {
    this.unansweredRequests = new UnansweredRequests(clock, {
      canSendChecks: false,
      maxLength: MAX_UNANSWERED_COUNT,
    });
  }

  addRequest(request: ModbusRequest): Transmission {
    if (returnsValues(request)) {
      const key = getResponseKey(request);
      const previous = this.reads.get(key);
      const isRepeated = isEqual(previous?.request, request);
      this.reads.set(key, { request: !previous || isRepeated ? request : null, isRepeated });
    }
    // The master's timeout is unknown, so no response counts as being in time.
    return this.unansweredRequests.addRequest(request, 0);
  }

  addUnreadableRequest(endMs: number): void {
    this.unreadableRequests = [
      ...this.unreadableRequests.filter(({ expiresAtMs }) => expiresAtMs >= endMs),
      { expiresAtMs: endMs + UNREADABLE_WINDOW_MS, excludedSlaveIds: new Set<number>() },
    ].slice(-MAX_UNANSWERED_COUNT);
  }

  addCorruptResponse(pending: Transmission): void {
    this.unansweredRequests.recordCorruptResponse(pending);
  }

  /** pending is the master's latest request, or null if that has had its outcome. */
  addResponse(message: Message, pending: Transmission | null, startMs: number): ResponseMatch {
    const candidates = this.unansweredRequests.findCandidates(message);
    const unreadable = this.unreadableRequests.find(
      ({ expiresAtMs, excludedSlaveIds }) =>
        expiresAtMs >= startMs && !excludedSlaveIds.has(message.slaveId),
    );
    if (candidates.length === 0) {
      this.unreadableRequests = this.unreadableRequests.filter((other) => other !== unreadable);
      return 'unpaired';
    }
    this.unansweredRequests.recordResponse(candidates);
    if (pending === null || !candidates.includes(pending)) {
      return unreadable ? 'unpaired' : 'late';
    }
    const { request } = pending;
    if (
      candidates.some((other) => other !== pending && !isEqual(other.request, request)) ||
      (unreadable && this.hasSimilarRead(request))
    ) {
      return 'uncertain';
    }
    unreadable?.excludedSlaveIds.add(message.slaveId);
    return 'certain';
  }

  /**
   * A master repeats its requests, so an unreadable one is taken to be one of those. Only a read
   * that has come round again, with no similar one between, is known to have none.
   */
  private hasSimilarRead(request: ModbusRequest): boolean {
    return returnsValues(request) && !this.reads.get(getResponseKey(request))?.isRepeated;
  }
}
