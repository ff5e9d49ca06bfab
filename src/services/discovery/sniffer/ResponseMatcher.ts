import { getResponseKey } from '../../../modbus/pdu/matchResponse';
import type { Message } from '../../../modbus/pdu/message';
import { countMatchingBytes } from '../../../modbus/pdu/packing';
import { returnsValues, type ModbusRequest } from '../../../modbus/pdu/request';
import { LagEvidence } from '../../../models/listen/LagEvidence';
import type { Clock } from '../../../platform/Clock';
import { LATE_RESPONSE_WINDOW_MS, UnansweredRequests } from '../../bus/UnansweredRequests';

/** At a master's timeout of 200 ms, this many unanswered requests take LATE_RESPONSE_WINDOW_MS. */
const MAX_UNANSWERED_COUNT = 300;
/** A master that scans addresses sends an unbounded number of different requests. */
const MAX_STORED_RESPONSE_COUNT = 2000;

export interface ObservedTransmission {
  request: ModbusRequest;
  /** Equal for identical requests. */
  requestKey: string;
  sentAtMs: number;
  expiresAtMs: number;
}

/**
 * certain: it answers the pending request, or an identical earlier one.
 * uncertain: it fits the pending request, and may also answer a different one.
 * mismatch: it is from the slave of the pending request, and fits no request.
 * late: it fits only earlier requests.
 * unpaired: its request was not received, or was unreadable.
 */
type ResponseMatch = 'certain' | 'uncertain' | 'mismatch' | 'late' | 'unpaired';

/** Bytes that the slaves may have received as a valid request. */
interface UnreadableRequest {
  requestKey: null;
  sentAtMs: number;
  /** The slaves for which it counts as answered. */
  answeredSlaveIds: Set<number>;
}

/** Consecutive requests to one slave that each got one fitting response. */
interface ResponseSeries {
  latest: ObservedTransmission;
  evidence: LagEvidence;
}

/**
 * Decides which of another master's requests a response belongs to. It uses the ordered list of the
 * request queue, in which an unreadable request fits every response. A listener cannot resynchronise a
 * slave, so it waits until the traffic rules out that the slave lags.
 */
export class ResponseMatcher {
  private readonly unansweredRequests = new UnansweredRequests<ObservedTransmission>(
    MAX_UNANSWERED_COUNT,
  );
  /** Oldest first. */
  private unreadableRequests: UnreadableRequest[] = [];
  private readonly seriesBySlaveId = new Map<number, ResponseSeries>();
  /** For each slave that has responded: true if it has since answered more requests than are listed. */
  private readonly hasUnlistedBacklog = new Map<number, boolean>();
  /** By response key. requestKey is null once the master has sent two different reads with that key. */
  private readonly reads = new Map<string, { requestKey: string | null; isRepeated: boolean }>();
  private distrustsFirstResponses = false;

  /**
   * Times that differ by at most toleranceMs count as equal. certainPdus holds, by request key, the PDU
   * of the latest certain response to a read. It outlasts the matcher, as evidence for the next one.
   */
  constructor(
    private readonly clock: Clock,
    private readonly toleranceMs: number,
    private readonly certainPdus: Map<string, Uint8Array>,
  ) {}

  addRequest(request: ModbusRequest): ObservedTransmission {
    const requestKey = JSON.stringify(request);
    if (returnsValues(request)) {
      const key = getResponseKey(request);
      const previous = this.reads.get(key);
      const isRepeated = previous?.requestKey === requestKey;
      this.reads.set(key, { requestKey: !previous || isRepeated ? requestKey : null, isRepeated });
    }
    const sentAtMs = this.clock.getMonotonicMs();
    const expiresAtMs = sentAtMs + LATE_RESPONSE_WINDOW_MS;
    const transmission = { request, requestKey, sentAtMs, expiresAtMs };
    this.unansweredRequests.addEntry(transmission, sentAtMs);
    this.unreadableRequests = this.unreadableRequests.filter(
      (unreadable) => sentAtMs - unreadable.sentAtMs <= LATE_RESPONSE_WINDOW_MS,
    );
    return transmission;
  }

  addUnreadableRequest(sentAtMs: number): void {
    this.unreadableRequests = [
      ...this.unreadableRequests,
      { requestKey: null, sentAtMs, answeredSlaveIds: new Set<number>() },
    ].slice(-MAX_UNANSWERED_COUNT);
  }

  /** Each slave's first response may be late for a request from before this matcher. */
  distrustFirstResponses(): void {
    this.distrustsFirstResponses = true;
  }

  addCorruptResponse(pending: ObservedTransmission): void {
    this.unansweredRequests.recordCorruptResponse(pending);
  }

  /** pending is the master's latest request, or null if that has had its outcome. */
  addResponse(
    message: Message,
    pending: ObservedTransmission | null,
    startMs: number,
  ): ResponseMatch {
    const candidates = this.unansweredRequests.findCandidates(message);
    if (pending !== null && candidates.includes(pending)) {
      const otherCandidates = this.findOtherCandidates(message, pending, candidates, startMs);
      this.markAnswered(otherCandidates.at(-1) ?? pending, message.slaveId);
      const isUncertain = otherCandidates.some(({ requestKey }) =>
        requestKey === null
          ? this.hasSimilarRead(pending.request)
          : requestKey !== pending.requestKey,
      );
      return isUncertain ? 'uncertain' : this.addUnambiguousResponse(message, pending);
    }
    const match = this.addUnsolicitedResponse(message.slaveId, candidates.at(0), startMs);
    const isMismatch = candidates.length === 0 && message.slaveId === pending?.request.slaveId;
    return isMismatch ? 'mismatch' : match;
  }

  private addUnambiguousResponse(message: Message, pending: ObservedTransmission): ResponseMatch {
    const isFirstResponse = !this.hasUnlistedBacklog.has(message.slaveId);
    this.hasUnlistedBacklog.set(message.slaveId, false);
    if (isFirstResponse && this.distrustsFirstResponses && this.hasSimilarRead(pending.request)) {
      return 'uncertain';
    }
    this.storeResponse(pending, message);
    return 'certain';
  }

  private addUnsolicitedResponse(
    slaveId: number,
    oldestCandidate: ObservedTransmission | undefined,
    startMs: number,
  ): ResponseMatch {
    this.seriesBySlaveId.delete(slaveId);
    const unreadable = this.listUnreadableRequests(slaveId).at(0);
    if (oldestCandidate) {
      const isUnreadableOlder = unreadable && unreadable.sentAtMs <= oldestCandidate.sentAtMs;
      this.markAnswered(isUnreadableOlder ? unreadable : oldestCandidate, slaveId);
    } else if (unreadable) {
      this.unreadableRequests = this.unreadableRequests.filter((other) => other !== unreadable);
    } else {
      // A slave's first response only shows that Listen started during an exchange.
      this.hasUnlistedBacklog.set(slaveId, this.hasUnlistedBacklog.has(slaveId));
    }
    if (this.hasUnlistedBacklog.get(slaveId) && this.listUnreadableRequests(slaveId).length === 0) {
      this.addUnreadableRequest(startMs);
    }
    return oldestCandidate && !unreadable ? 'late' : 'unpaired';
  }

  /** Adds message to the slave's evidence. Returns the requests before pending that it may answer, newest first. */
  private findOtherCandidates(
    { slaveId, pdu }: Message,
    pending: ObservedTransmission,
    candidates: ObservedTransmission[],
    startMs: number,
  ): (ObservedTransmission | UnreadableRequest)[] {
    const entries = [
      ...this.listUnreadableRequests(slaveId),
      ...this.unansweredRequests.listEntries(pending.request).filter((entry) => entry !== pending),
    ]
      .sort((first, second) => first.sentAtMs - second.sentAtMs)
      .reverse();
    const candidateSet = new Set(candidates);
    const earlierRequests = entries.map((entry) => ({
      sentAtMs: entry.sentAtMs,
      fitsResponse: entry.requestKey === null || candidateSet.has(entry),
      resemblance: this.compareResemblance(pdu, entry.requestKey, pending.requestKey),
    }));
    const series = this.seriesBySlaveId.get(slaveId);
    const evidence =
      series && series.latest === entries[0] ? series.evidence : new LagEvidence(this.toleranceMs);
    this.seriesBySlaveId.set(slaveId, { latest: pending, evidence });
    evidence.addResponse(pending.sentAtMs, startMs - pending.sentAtMs, earlierRequests);
    return entries.filter(
      (_, index) => earlierRequests[index].fitsResponse && !evidence.isRuledOut(index),
    );
  }

  /** Returns how many more leading bytes pdu shares with the last response to firstKey than with that to secondKey. */
  private compareResemblance(pdu: Uint8Array, firstKey: string | null, secondKey: string): number {
    const firstPdu = firstKey && this.certainPdus.get(firstKey);
    const secondPdu = this.certainPdus.get(secondKey);
    return firstPdu && secondPdu && firstPdu !== secondPdu
      ? countMatchingBytes(firstPdu, pdu) - countMatchingBytes(secondPdu, pdu)
      : 0;
  }

  /** An exception is not stored: every successful response would resemble any other read more. */
  private storeResponse({ request, requestKey }: ObservedTransmission, { pdu }: Message): void {
    if (this.certainPdus.size > MAX_STORED_RESPONSE_COUNT) {
      this.certainPdus.clear();
    }
    if (returnsValues(request) && pdu[0] === request.fc) {
      this.certainPdus.set(requestKey, pdu);
    }
  }

  /** Removes answered, and every older request, from those that the slave may still answer. */
  private markAnswered(answered: ObservedTransmission | UnreadableRequest, slaveId: number): void {
    if (answered.requestKey === null) {
      answered.answeredSlaveIds.add(slaveId);
      return;
    }
    this.unansweredRequests.markAnswered(answered);
    this.unreadableRequests
      .filter(({ sentAtMs }) => sentAtMs <= answered.sentAtMs)
      .forEach(({ answeredSlaveIds }) => answeredSlaveIds.add(slaveId));
  }

  private listUnreadableRequests(slaveId: number): UnreadableRequest[] {
    return this.unreadableRequests.filter(({ answeredSlaveIds }) => !answeredSlaveIds.has(slaveId));
  }

  /**
   * A master repeats its requests, so an unreadable one is taken to be one of those. Only a read
   * that has been repeated, with no similar one between, is known to have none.
   */
  private hasSimilarRead(request: ModbusRequest): boolean {
    return returnsValues(request) && !this.reads.get(getResponseKey(request))?.isRepeated;
  }
}
