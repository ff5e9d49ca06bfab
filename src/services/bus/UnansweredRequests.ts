import {
  answersRequest,
  canReachSameSlave,
  isSameFrame,
  type EncodedRequest,
} from '../../modbus/pdu/matchResponse';
import { isReadOnlyRequest, type ModbusRequest } from '../../modbus/pdu/request';
import type { Clock } from '../../platform/Clock';
import { EventEmitter } from '../../platform/EventSource';

/** How long after its timeout a request may still be answered. */
const LATE_RESPONSE_WINDOW_MS = 5000;

/** Times are monotonic. */
export interface Transmission extends EncodedRequest {
  sentAtMs: number;
  deadlineMs: number;
}

interface Entry extends Transmission {
  expiresAtMs: number;
  /** True if the transmission received a response that may have been another request's. */
  hadAmbiguousResponse: boolean;
}

interface UnansweredRequestEvents {
  answered(request: ModbusRequest, lateByMs: number): void;
}

/**
 * A repeat of entry's request received a response. If that was entry's, the repeat's own is still
 * to come, so entry stands for it too. A repeat in the original window starts a new one; after that,
 * one more timeout suffices to follow a slave that stays one response behind.
 */
function extendWindow(entry: Entry, repeat: Transmission): void {
  if (!entry.hadAmbiguousResponse) {
    const startsWindow = repeat.sentAtMs <= entry.deadlineMs + LATE_RESPONSE_WINDOW_MS;
    const timeoutMs = repeat.deadlineMs - repeat.sentAtMs;
    const expiresAtMs = repeat.deadlineMs + (startsWindow ? LATE_RESPONSE_WINDOW_MS : timeoutMs);
    entry.expiresAtMs = Math.max(entry.expiresAtMs, expiresAtMs);
  }
}

/**
 * Counts the responses that slaves may still send. A read response carries no address, so a late
 * one passes every check for the next read of the same length. A slave answers in order, and each
 * request at most once, so each response cancels the oldest entry that it could belong to.
 * A gateway can answer out of order, so an entry that an ambiguous response cancelled is kept as
 * overtaken until a surplus response arrives or its window ends.
 */
export class UnansweredRequests extends EventEmitter<UnansweredRequestEvents> {
  private entries: Entry[] = [];
  private overtakenEntries: Entry[] = [];

  constructor(private readonly clock: Clock) {
    super();
  }

  isEmpty(): boolean {
    return this.getEntries().length === 0 && this.getOvertakenEntries().length === 0;
  }

  hasRequestToSameSlave({ request }: EncodedRequest): boolean {
    return this.getEntries().some((entry) => canReachSameSlave(entry.request, request));
  }

  /** True if response could be a late one that the responses to later requests have overtaken. */
  canBeOvertaken(response: Uint8Array): boolean {
    return this.getOvertakenEntries().some((entry) => answersRequest(entry, response));
  }

  hasRequest({ frame }: EncodedRequest): boolean {
    return this.getEntries().some((entry) => isSameFrame(entry.frame, frame));
  }

  /** Returns the time until which a response is still due, rather than late. */
  getLatestDeadlineMs(): number {
    return Math.max(...this.getEntries().map(({ deadlineMs }) => deadlineMs));
  }

  addTransmission(transmission: Transmission): void {
    // Timers stop in the background, so a timeout can be noticed long after its deadline.
    const timedOutAtMs = Math.max(transmission.deadlineMs, this.clock.getMonotonicMs());
    const expiresAtMs = timedOutAtMs + LATE_RESPONSE_WINDOW_MS;
    this.getEntries().push({ ...transmission, expiresAtMs, hadAmbiguousResponse: false });
  }

  /** Records a frame that no exchange is waiting for. Returns the transmission that it answers, or null. */
  recordUnsolicitedFrame(response: Uint8Array): Transmission | null {
    const isOwner = (candidate: Entry): boolean => answersRequest(candidate, response);
    const overtakenEntry = this.getOvertakenEntries().find(isOwner);
    const entry = this.getEntries().find(isOwner) ?? overtakenEntry;
    if (entry === undefined) {
      return null;
    }
    this.removeEntry(entry);
    if (entry.hadAmbiguousResponse) {
      // The two entries stood for one missing response.
      this.removeEntry(overtakenEntry);
    }
    this.events.emit(
      'answered',
      entry.request,
      Math.ceil(this.clock.getMonotonicMs() - entry.deadlineMs),
    );
    return entry;
  }

  /**
   * Records a response that fits transmission. Returns null if no different request could own it.
   * Otherwise transmission replaces the oldest possible owner, and the result is how long to wait
   * for a further response before transmitting again.
   */
  recordResponse(transmission: Transmission, response: Uint8Array): number | null {
    const owners = this.getEntries().filter((entry) => answersRequest(entry, response));
    if (owners.every((entry) => this.isInterchangeable(entry, transmission))) {
      owners.forEach((entry) => extendWindow(entry, transmission));
      return null;
    }
    const nowMs = this.clock.getMonotonicMs();
    const [owner] = owners;
    // Only a real timeout starts a new window; otherwise one timeout would double every later read.
    const expiresAtMs = owner.hadAmbiguousResponse
      ? owner.expiresAtMs
      : transmission.deadlineMs + LATE_RESPONSE_WINDOW_MS;
    this.removeEntry(owner);
    this.entries.push({
      ...transmission,
      deadlineMs: nowMs,
      expiresAtMs,
      hadAmbiguousResponse: true,
    });
    if (owner.hadAmbiguousResponse) {
      return 0;
    }
    this.overtakenEntries.push(owner);
    // If the response was the owner's, the slave may need as long again for this transmission.
    const ownerResponseTimeMs = Math.min(nowMs - owner.sentAtMs, owner.expiresAtMs - nowMs);
    return Math.max(ownerResponseTimeMs, transmission.deadlineMs - transmission.sentAtMs);
  }

  /** Removes the entry of one ambiguous response that proved to be the request's own. */
  confirmResponse({ frame }: EncodedRequest): void {
    const entry = this.entries.find(
      (candidate) => candidate.hadAmbiguousResponse && isSameFrame(candidate.frame, frame),
    );
    this.removeEntry(entry);
  }

  /** True if transmission repeats entry, and no other write between the two is unanswered. */
  private isInterchangeable(entry: Entry, { request, frame }: Transmission): boolean {
    const isOtherWrite = (later: Entry): boolean =>
      !isReadOnlyRequest(later.request) &&
      canReachSameSlave(later.request, request) &&
      !isSameFrame(later.frame, frame);
    return (
      isSameFrame(entry.frame, frame) &&
      !this.entries.slice(this.entries.indexOf(entry)).some(isOtherWrite)
    );
  }

  private removeEntry(entry: Entry | undefined): void {
    this.entries = this.entries.filter((candidate) => candidate !== entry);
    this.overtakenEntries = this.overtakenEntries.filter((candidate) => candidate !== entry);
  }

  private getEntries(): Entry[] {
    this.entries = this.omitExpired(this.entries);
    return this.entries;
  }

  private getOvertakenEntries(): Entry[] {
    this.overtakenEntries = this.omitExpired(this.overtakenEntries);
    return this.overtakenEntries;
  }

  private omitExpired(entries: Entry[]): Entry[] {
    const nowMs = this.clock.getMonotonicMs();
    return entries.filter(({ expiresAtMs }) => expiresAtMs >= nowMs);
  }
}
