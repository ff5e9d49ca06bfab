import {
  answersRequest,
  isAddressedSlave,
  isSameFrame,
  type EncodedRequest,
} from '../../modbus/matchResponse';
import type { ModbusRequest } from '../../modbus/request';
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
  answered(request: ModbusRequest, response: Uint8Array, lateByMs: number): void;
}

/**
 * Counts the responses that slaves may still send. A read response carries no address, so a late
 * one passes every check for the next read of the same length. A slave answers in order, and each
 * request at most once, so each response cancels the oldest entry that it could belong to.
 */
export class UnansweredRequests extends EventEmitter<UnansweredRequestEvents> {
  private entries: Entry[] = [];

  constructor(private readonly clock: Clock) {
    super();
  }

  isEmpty(): boolean {
    return this.getEntries().length === 0;
  }

  hasSlave(slaveId: number): boolean {
    return this.getEntries().some(({ request }) => isAddressedSlave(request, slaveId));
  }

  hasRequest({ frame }: EncodedRequest): boolean {
    return this.getEntries().some((entry) => isSameFrame(entry.frame, frame));
  }

  /** Returns the time until which a response is still due, rather than late. */
  getLatestDeadlineMs(): number {
    return Math.max(...this.getEntries().map(({ deadlineMs }) => deadlineMs));
  }

  addTransmission(transmission: Transmission): void {
    const expiresAtMs = transmission.deadlineMs + LATE_RESPONSE_WINDOW_MS;
    this.getEntries().push({ ...transmission, expiresAtMs, hadAmbiguousResponse: false });
  }

  /** Records a frame that no exchange is waiting for. Returns true if it answers an entry. */
  recordStrayFrame(response: Uint8Array): boolean {
    const entry = this.getEntries().find((candidate) => answersRequest(candidate, response));
    if (entry === undefined) {
      return false;
    }
    this.removeEntry(entry);
    const lateByMs = Math.ceil(this.clock.getMonotonicMs() - entry.deadlineMs);
    this.events.emit('answered', entry.request, response, lateByMs);
    return true;
  }

  /**
   * Records a response that fits transmission. Returns null if no different request could own it.
   * Otherwise transmission replaces the oldest possible owner, and the result is how long to wait
   * for a further response before transmitting again.
   */
  recordResponse(transmission: Transmission, response: Uint8Array): number | null {
    const owners = this.getEntries().filter((entry) => answersRequest(entry, response));
    if (owners.every(({ frame }) => isSameFrame(frame, transmission.frame))) {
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

  private removeEntry(entry: Entry | undefined): void {
    this.entries = this.entries.filter((candidate) => candidate !== entry);
  }

  private getEntries(): Entry[] {
    if (this.entries.length > 0) {
      const nowMs = this.clock.getMonotonicMs();
      this.entries = this.entries.filter(({ expiresAtMs }) => expiresAtMs >= nowMs);
    }
    return this.entries;
  }
}
