import { encodeRequestFrame, type RequestFrame } from '../../modbus/framing/framing';
import { chooseDistinctRequest, createSingleRead } from '../../modbus/pdu/checkRequests';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { isReadOnlyRequest, type ModbusRequest } from '../../modbus/pdu/request';
import {
  createCancelledResult,
  diagnoseAsLate,
  isSilence,
  type CancelledResult,
  type CancelReason,
  type ModbusResult,
} from '../../modbus/pdu/result';
import type { CheckPurpose } from '../../models/bus/trafficEvents';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../../models/schema/profile';
import type { BusLine } from './BusLine';
import type { ExchangeOutcome } from './Exchange';
import type { LateResponse, Transmission } from './UnansweredRequests';

/** The time that slaves get to carry out a broadcast. */
const BROADCAST_TURNAROUND_MS = 100;

export interface RunOptions {
  timeoutMs: number;
  gapMs: number;
  /** Consulted immediately before each transmission. */
  getCancelReason: () => CancelReason | null;
}

type Attempt =
  | (Exclude<ExchangeOutcome, { name: 'abandoned' }> & { transmission: Transmission })
  | { name: 'cancelled'; result: CancelledResult };

/**
 * Takes one request to its result. Where a response proves nothing, it transmits read-only checks
 * and repeats a read. It never repeats a write.
 */
export class RequestRunner {
  /** The transmissions of the request itself, without the checks. */
  private readonly transmissions: Transmission[] = [];

  constructor(
    private readonly line: BusLine,
    private readonly frame: RequestFrame,
    private readonly options: RunOptions,
  ) {}

  async runRequest(): Promise<ModbusResult> {
    const { request } = this.frame;
    if (request.slaveId === BROADCAST_SLAVE_ID) {
      return this.runBroadcast();
    }
    const slave = this.line.context.unansweredRequests.slaves[request.slaveId];
    const previousLateByMs = slave.lateResponse?.minLateByMs ?? 0;
    slave.lateResponse = null;
    const result = await (isReadOnlyRequest(request) ? this.runRead() : this.runWrite());
    if (!isSilence(result)) {
      return result;
    }
    const lateResponse = await this.waitForLateResponse(previousLateByMs);
    const isOwn = lateResponse !== null && lateResponse.sentAtMs >= this.transmissions[0].sentAtMs;
    return isOwn ? diagnoseAsLate(result, lateResponse.lateByMs) : result;
  }

  private async runBroadcast(): Promise<ModbusResult> {
    const { line, frame, options } = this;
    await line.waitForSilence(options.gapMs);
    const reason = options.getCancelReason();
    if (reason !== null) {
      return createCancelledResult(reason, false);
    }
    const isWritten = await line.writeBytes(frame.bytes, frame.request);
    await line.waitForGap(BROADCAST_TURNAROUND_MS);
    return isWritten ? { status: 'sent' } : createCancelledResult('disconnected', true);
  }

  /** Each response removes an unanswered request, so the repetition ends. */
  private async runRead(): Promise<ModbusResult> {
    const { unansweredRequests } = this.line.context;
    const { request } = this.frame;
    let attempt = await this.runAttempt(this.frame);
    if (attempt.name === 'ambiguous' && !unansweredRequests.ignoresChecks(request.slaveId)) {
      const isRefused = attempt.result.status === 'exception';
      await this.runChecks('resynchronization', attempt.transmission, () =>
        chooseDistinctRequest(request, unansweredRequests.listRequests(request), isRefused),
      );
    }
    const isOtherRequest = (candidate: Transmission): boolean =>
      !this.transmissions.includes(candidate);
    while (attempt.name === 'ambiguous' && attempt.candidates.some(isOtherRequest)) {
      attempt = await this.runAttempt(this.frame);
    }
    return attempt.result;
  }

  /** Resynchronises first, because a response that fits an earlier write cannot be resolved afterwards. */
  private async runWrite(): Promise<ModbusResult> {
    const { context } = this.line;
    const { request } = this.frame;
    const check = createSingleRead(request);
    const earlierWrite = context.unansweredRequests.findLatestSimilar(request);
    if (earlierWrite) {
      await this.runChecks('resynchronization', earlierWrite, () => check);
    }
    const isSynchronized = !context.unansweredRequests.findLatestSimilar(request);
    const attempt = await this.runAttempt(this.frame);
    if (attempt.name !== 'copyOnly') {
      return attempt.result;
    }
    const { name, result: checkResult } = await this.runChecks(
      'echoCheck',
      attempt.transmission,
      () => check,
    );
    // An exchange sets the state on an echo or its own response. Here the lack of an echo is enough.
    if (context.echoState === 'unknown' && (name === 'ambiguous' || isSilence(checkResult))) {
      context.echoState = 'absent';
    }
    if (context.echoState === 'present') {
      return attempt.transmission.response ?? attempt.failure;
    }
    if (context.echoState === 'absent' && isSynchronized) {
      context.unansweredRequests.markAnswered(attempt.transmission);
      return attempt.result;
    }
    return checkResult.status === 'cancelled'
      ? checkResult
      : { status: 'timeout', diagnosis: { cause: 'ambiguousResponse' } };
  }

  /**
   * After a timeout, gives a slave that has just been late the time to be late again. Its response
   * would otherwise arrive during the next request, where it cannot be recognised as late.
   */
  private async waitForLateResponse(previousLateByMs: number): Promise<LateResponse | null> {
    const { unansweredRequests } = this.line.context;
    const last = this.transmissions[this.transmissions.length - 1];
    const slave = unansweredRequests.slaves[last.request.slaveId];
    await this.line.waitUntil(() => {
      const lateByMs = previousLateByMs + (slave.lateResponse?.minLateByMs ?? 0);
      const waitMs = Math.min(lateByMs + this.options.timeoutMs, RESPONSE_TIMEOUT_RANGE_MS.max);
      return lateByMs > 0 && unansweredRequests.includes(last)
        ? last.deadlineMs + waitMs
        : -Infinity;
    });
    return slave.lateResponse;
  }

  /**
   * Sends checks until a response can only be to the given transmission or a later one, or until a
   * check fails. It takes several only if earlier checks are unanswered too.
   */
  private async runChecks(
    purpose: CheckPurpose,
    { sentAtMs }: Transmission,
    createCheck: () => ModbusRequest,
  ): Promise<Attempt> {
    const { request, framing } = this.frame;
    let attempt: Attempt;
    do {
      attempt = await this.runAttempt(encodeRequestFrame(createCheck(), framing), purpose);
      if (attempt.name !== 'cancelled') {
        this.line.context.unansweredRequests.recordCheck(
          request.slaveId,
          !isSilence(attempt.result),
        );
      }
    } while (attempt.name === 'ambiguous' && attempt.candidates[0].sentAtMs < sentAtMs);
    return attempt;
  }

  private async runAttempt(frame: RequestFrame, purpose?: CheckPurpose): Promise<Attempt> {
    const { line, options, transmissions } = this;
    const cancelAttempt = (reason: CancelReason): Attempt => ({
      name: 'cancelled',
      result: createCancelledResult(reason, transmissions.length > 0),
    });
    await line.waitForSilence(options.gapMs);
    const reason = options.getCancelReason();
    if (reason !== null) {
      return cancelAttempt(reason);
    }
    const exchange = await line.startExchange(frame, options.timeoutMs, purpose);
    const { transmission } = exchange;
    if (purpose === undefined) {
      transmissions.push(transmission);
    }
    const outcome = await line.waitForOutcome(exchange);
    if (outcome.name === 'abandoned') {
      return cancelAttempt('disconnected');
    }
    // Timers stop in the background, so a failure that spans it proves nothing about the slave.
    return outcome.name === 'failed' && options.getCancelReason() === 'background'
      ? cancelAttempt('background')
      : { ...outcome, transmission };
  }
}
