import { answersRequest, canReachSameSlave } from '../../modbus/pdu/matchResponse';
import type { Message } from '../../modbus/pdu/message';
import type { ModbusRequest } from '../../modbus/pdu/request';

/** How long after its timeout a request may still be answered. */
export const LATE_RESPONSE_WINDOW_MS = 60_000;
/** Fewer unanswered requests are taken for lost responses, which must expire so that they do not add up. */
const MIN_BACKLOG_COUNT = 10;

/**
 * The requests that may still be answered, oldest first. A read response carries no address, so a
 * late one passes every check for the next read of the same length. But a slave answers in order,
 * and each request at most once. Counting a response for the oldest request that it fits therefore
 * never removes a request whose response is still to come.
 */
export class UnansweredRequests<Entry extends { request: ModbusRequest; expiresAtMs: number }> {
  private entries: Entry[] = [];
  /** Maps the ID of a slave that still answers old requests to the time until which it keeps all its entries. */
  private readonly backlogEndTimesMs = new Map<number, number>();

  constructor(private readonly maxLength = Infinity) {}

  isEmpty(nowMs: number): boolean {
    return this.entries.every((entry) => this.isExpired(entry, nowMs));
  }

  /** Returns the entries that can have reached the slave of request. */
  listEntries(request: ModbusRequest): Entry[] {
    return this.entries.filter((entry) => canReachSameSlave(entry.request, request));
  }

  /** Returns the entries that message could answer. */
  findCandidates(message: Message): Entry[] {
    return this.entries.filter(({ request }) => answersRequest(request, message));
  }

  /** Also drops the expired entries. */
  addEntry(entry: Entry, nowMs: number): void {
    const olderEntries = this.entries.filter((other) => !this.isExpired(other, nowMs));
    this.entries = [...olderEntries, entry].slice(-this.maxLength);
  }

  /** Removes answered, and every older request to the same slave. */
  markAnswered(answered: Entry): void {
    const answeredIndex = this.entries.indexOf(answered);
    this.entries = this.entries.filter(
      ({ request }, index) => index > answeredIndex || request.slaveId !== answered.request.slaveId,
    );
    const backlog = this.listEntries(answered.request);
    if (backlog.length >= MIN_BACKLOG_COUNT) {
      this.backlogEndTimesMs.set(answered.request.slaveId, backlog[backlog.length - 1].expiresAtMs);
    }
  }

  /** A corrupt response fits any request, so it counts only if entry is the slave's only one. */
  recordCorruptResponse(entry: Entry): void {
    if (this.listEntries(entry.request).length === 1) {
      this.markAnswered(entry);
    }
  }

  private isExpired({ request, expiresAtMs }: Entry, nowMs: number): boolean {
    return (
      expiresAtMs < nowMs && (this.backlogEndTimesMs.get(request.slaveId) ?? -Infinity) < nowMs
    );
  }
}
