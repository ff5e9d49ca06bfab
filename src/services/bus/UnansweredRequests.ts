import { decodeResponse } from '../../modbus/pdu/decodeResponse';
import { MAX_RESERVED_SLAVE_ID } from '../../modbus/pdu/limits';
import { answersRequest, canReachSameSlave } from '../../modbus/pdu/matchResponse';
import type { Message } from '../../modbus/pdu/message';
import { getFunctionCode, type ModbusRequest } from '../../modbus/pdu/request';
import type { ExceptionResult, OkResult } from '../../modbus/pdu/result';
import type { FrameClass, ReceivedBytes } from '../../models/bus/trafficEvents';
import type { Clock } from '../../platform/Clock';

/** How long after its timeout a request may still be answered. */
const LATE_RESPONSE_WINDOW_MS = 60_000;
/** One unanswered check may have been lost; this many in a row show that the slave ignores them. */
const IGNORED_CHECK_COUNT = 2;
/**
 * Only time clears the list of a slave that ignores checks, and each entry costs every read another
 * repetition. Once such a slave responds again, its entries therefore last only this long.
 */
const UNCHECKED_WINDOW_MS = 5000;

/** Times are monotonic. */
export interface Transmission {
  request: ModbusRequest;
  sentAtMs: number;
  deadlineMs: number;
  expiresAtMs: number;
  /** A response that arrived in time, but after the exchange had ended. */
  response: OkResult | ExceptionResult | null;
}

/** sentAtMs and minLateByMs refer to the newest request that the response fits. */
export interface LateResponse {
  sentAtMs: number;
  minLateByMs: number;
  /** null if the response also fits an older request. */
  lateByMs: number | null;
}

interface SlaveRecord {
  /** The latest one since the slave's last request began. */
  lateResponse: LateResponse | null;
  /** Consecutive checks without a response, and the time of the last of them. */
  unansweredCheckCount: number;
  lastCheckAtMs: number;
}

export type ValidFrame = ReceivedBytes & { message: Message };

export function decodeResult(
  { request, sentAtMs }: Transmission,
  { message, bytes, endMs }: ValidFrame,
): OkResult | ExceptionResult {
  return { ...decodeResponse(request, message), frame: bytes, rttMs: Math.round(endMs - sentAtMs) };
}

/**
 * The requests that may still be answered, oldest first. A read response carries no address, so a
 * late one passes every check for the next read of the same length. But a slave answers in order,
 * and each request at most once. Counting a response for the oldest request that it fits therefore
 * never removes a request whose response is still to come.
 */
export class UnansweredRequests {
  /** Indexed by slave ID. */
  readonly slaves = Array.from({ length: MAX_RESERVED_SLAVE_ID + 1 }, (): SlaveRecord => ({
    lateResponse: null,
    unansweredCheckCount: 0,
    lastCheckAtMs: 0,
  }));

  private transmissions: Transmission[] = [];

  /** A listener sends no checks, and does not control how many requests there are. */
  constructor(
    private readonly clock: Clock,
    private readonly options = { canSendChecks: true, maxLength: Infinity },
  ) {}

  isEmpty(): boolean {
    const nowMs = this.clock.getMonotonicMs();
    return this.transmissions.every(({ expiresAtMs }) => expiresAtMs < nowMs);
  }

  includes(transmission: Transmission): boolean {
    return this.transmissions.includes(transmission);
  }

  /** Returns the unanswered requests that can have reached the slave of request. */
  listRequests(request: ModbusRequest): ModbusRequest[] {
    return this.transmissions
      .map((entry) => entry.request)
      .filter((other) => canReachSameSlave(other, request));
  }

  /** Returns the newest transmission whose exception response, at least, would also fit request. */
  findLatestSimilar(request: ModbusRequest): Transmission | undefined {
    return this.transmissions.findLast(
      (entry) =>
        canReachSameSlave(entry.request, request) &&
        getFunctionCode(entry.request) === getFunctionCode(request),
    );
  }

  /** True if a check would only cost a timeout. One is tried again after UNCHECKED_WINDOW_MS. */
  ignoresChecks(slaveId: number): boolean {
    const { unansweredCheckCount, lastCheckAtMs } = this.slaves[slaveId];
    const isRecent = this.clock.getMonotonicMs() < lastCheckAtMs + UNCHECKED_WINDOW_MS;
    return unansweredCheckCount >= IGNORED_CHECK_COUNT && isRecent;
  }

  recordCheck(slaveId: number, isAnswered: boolean): void {
    const slave = this.slaves[slaveId];
    slave.unansweredCheckCount = isAnswered ? 0 : slave.unansweredCheckCount + 1;
    slave.lastCheckAtMs = this.clock.getMonotonicMs();
  }

  /** Returns the transmissions that message could answer, oldest first. */
  findCandidates(message: Message): Transmission[] {
    return this.transmissions.filter(({ request }) => answersRequest(request, message));
  }

  /** Adds a request that is about to be written, and drops the expired ones. */
  addRequest(request: ModbusRequest, timeoutMs: number): Transmission {
    const sentAtMs = this.clock.getMonotonicMs();
    const deadlineMs = sentAtMs + timeoutMs;
    const expiresAtMs = deadlineMs + LATE_RESPONSE_WINDOW_MS;
    const transmission = { request, sentAtMs, deadlineMs, expiresAtMs, response: null };
    this.transmissions = this.transmissions.filter((older) => older.expiresAtMs >= sentAtMs);
    if (this.transmissions.push(transmission) > this.options.maxLength) {
      this.transmissions.shift();
    }
    return transmission;
  }

  /** Removes answered, and every older request to the same slave. */
  markAnswered(answered: Transmission): void {
    const answeredIndex = this.transmissions.indexOf(answered);
    this.transmissions = this.transmissions.filter(
      ({ request }, index) => index > answeredIndex || request.slaveId !== answered.request.slaveId,
    );
  }

  /** Counts a response that fits all of candidates. */
  recordResponse(candidates: Transmission[]): void {
    const [oldest] = candidates;
    const newest = candidates[candidates.length - 1];
    this.markAnswered(oldest);
    const { unansweredCheckCount } = this.slaves[newest.request.slaveId];
    if (unansweredCheckCount >= IGNORED_CHECK_COUNT || !this.options.canSendChecks) {
      const limitMs = this.clock.getMonotonicMs() + UNCHECKED_WINDOW_MS;
      // Each entry may stay in the list only in place of the one before it, so it takes over that
      // one's expiry. Otherwise one lost response would keep every later one ambiguous.
      for (let index = candidates.length - 1; index > 0; index--) {
        const expiresAtMs = Math.min(candidates[index - 1].expiresAtMs, limitMs);
        candidates[index].expiresAtMs = Math.max(expiresAtMs, candidates[index].deadlineMs);
      }
    }
  }

  /** A corrupt response fits any request, so it counts only if there is just one. */
  recordCorruptResponse(transmission: Transmission): void {
    if (this.listRequests(transmission.request).length === 1) {
      this.markAnswered(transmission);
    }
  }

  /** Counts a frame that is not the awaited response. current is the request that it cannot answer. */
  recordUnsolicitedFrame(frame: ValidFrame, current: Transmission | null): FrameClass {
    const candidates = this.findCandidates(frame.message).filter((other) => other !== current);
    const newest = candidates.at(-1);
    if (newest === undefined) {
      return { kind: 'foreign', message: frame.message };
    }
    this.recordResponse(candidates);
    const { request, sentAtMs, deadlineMs } = newest;
    const minLateByMs = Math.ceil(frame.endMs - deadlineMs);
    if (minLateByMs > 0) {
      const lateByMs = candidates.length === 1 ? minLateByMs : null;
      const slave = this.slaves[request.slaveId];
      slave.lateResponse = { sentAtMs, minLateByMs, lateByMs };
      // The checks of a slow slave time out although it does not ignore them.
      slave.unansweredCheckCount = 0;
      return { kind: 'lateResponse', request, lateByMs };
    }
    if (candidates.length > 1) {
      return { kind: 'ambiguousResponse' };
    }
    newest.response = decodeResult(newest, frame);
    return { kind: 'response', request, result: newest.response };
  }
}
