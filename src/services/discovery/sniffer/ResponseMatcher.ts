import isEqual from 'fast-deep-equal';

import { getResponseKey } from '../../../modbus/pdu/matchResponse';
import type { Message } from '../../../modbus/pdu/message';
import { returnsValues, type ModbusRequest } from '../../../modbus/pdu/request';
import {
  LATE_RESPONSE_WINDOW_MS,
  UnansweredRequests,
} from '../../../models/bus/UnansweredRequests';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../../../models/schema/profile';
import type { Clock } from '../../../platform/Clock';

/** At a master's timeout of 200 ms, this many unanswered requests take 50 s. */
const MAX_UNANSWERED_COUNT = 250;
/** How long the response to an unreadable request is expected. */
const UNREADABLE_WINDOW_MS = RESPONSE_TIMEOUT_RANGE_MS.max;
/** A listener cannot resynchronise a slave, so once that appears to be synchronised its entries last only this long. */
const RECOVERY_WINDOW_MS = 5000;

export interface ObservedTransmission {
  request: ModbusRequest;
  sentAtMs: number;
  expiresAtMs: number;
  /** Infinity unless the response is presumed lost, which makes the entry expire early. */
  recoveryEndMs: number;
}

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

/**
 * Decides which of another master's requests a response belongs to. It uses the ordered list of the
 * request queue, and adds the one case that a master never has: a request that was unreadable.
 */
export class ResponseMatcher {
  private readonly unansweredRequests = new UnansweredRequests<ObservedTransmission>(
    MAX_UNANSWERED_COUNT,
  );
  /** Oldest first. */
  private unreadableRequests: UnreadableRequest[] = [];
  /** By response key. request is null once the master has sent two different reads with that key. */
  private readonly reads = new Map<
    string,
    { request: ModbusRequest | null; isRepeated: boolean }
  >();

  constructor(private readonly clock: Clock) {}

  addRequest(request: ModbusRequest): ObservedTransmission {
    if (returnsValues(request)) {
      const key = getResponseKey(request);
      const previous = this.reads.get(key);
      const isRepeated = isEqual(previous?.request, request);
      this.reads.set(key, { request: !previous || isRepeated ? request : null, isRepeated });
    }
    const sentAtMs = this.clock.getMonotonicMs();
    const transmission = {
      request,
      sentAtMs,
      expiresAtMs: sentAtMs + LATE_RESPONSE_WINDOW_MS,
      recoveryEndMs: Infinity,
    };
    this.unansweredRequests.addEntry(transmission, sentAtMs);
    return transmission;
  }

  addUnreadableRequest(endMs: number): void {
    this.unreadableRequests = [
      ...this.unreadableRequests.filter(({ expiresAtMs }) => expiresAtMs >= endMs),
      { expiresAtMs: endMs + UNREADABLE_WINDOW_MS, excludedSlaveIds: new Set<number>() },
    ].slice(-MAX_UNANSWERED_COUNT);
  }

  addCorruptResponse(pending: ObservedTransmission): void {
    this.unansweredRequests.recordCorruptResponse(pending);
  }

  /**
   * pending is the master's latest request, or null if that has had its outcome. appearsSynchronized is
   * true if the timing of the response speaks against the slave being a response behind.
   */
  addResponse(
    message: Message,
    pending: ObservedTransmission | null,
    startMs: number,
    appearsSynchronized: boolean,
  ): ResponseMatch {
    const candidates = this.unansweredRequests.findCandidates(message);
    const unreadable = this.unreadableRequests.find(
      ({ expiresAtMs, excludedSlaveIds }) =>
        expiresAtMs >= startMs && !excludedSlaveIds.has(message.slaveId),
    );
    if (candidates.length === 0) {
      this.unreadableRequests = this.unreadableRequests.filter((other) => other !== unreadable);
      return 'unpaired';
    }
    this.recordResponse(candidates, appearsSynchronized ? startMs + RECOVERY_WINDOW_MS : Infinity);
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
   * Each remaining candidate may be in the list only in place of the one before it, so it takes over
   * that one's recoveryEndMs. Otherwise one lost response would keep every later one uncertain.
   */
  private recordResponse(candidates: ObservedTransmission[], maxRecoveryEndMs: number): void {
    for (let index = candidates.length - 1; index > 0; index--) {
      const entry = candidates[index];
      entry.recoveryEndMs = Math.min(candidates[index - 1].recoveryEndMs, maxRecoveryEndMs);
      entry.expiresAtMs = Math.min(entry.recoveryEndMs, entry.sentAtMs + LATE_RESPONSE_WINDOW_MS);
    }
    this.unansweredRequests.markAnswered(candidates[0]);
  }

  /**
   * A master repeats its requests, so an unreadable one is taken to be one of those. Only a read
   * that has come round again, with no similar one between, is known to have none.
   */
  private hasSimilarRead(request: ModbusRequest): boolean {
    return returnsValues(request) && !this.reads.get(getResponseKey(request))?.isRepeated;
  }
}
