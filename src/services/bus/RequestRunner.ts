import isEqual from 'fast-deep-equal';

import { encodeRequestFrame, type RequestFrame } from '../../modbus/framing/framing';
import { chooseDistinctRequest, createSingleRead } from '../../modbus/pdu/checkRequests';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import {
  getFunctionCode,
  isReadOnlyRequest,
  type ModbusRequest,
  type ReadOnlyRequest,
} from '../../modbus/pdu/request';
import {
  createCancelledResult,
  diagnoseAsLate,
  haveEqualResponses,
  isSilence,
  type CancelledResult,
  type ModbusResult,
} from '../../modbus/pdu/result';
import type { CheckPurpose } from '../../models/bus/trafficEvents';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../../models/schema/profile';
import type { BusLine, RunOptions } from './BusLine';
import { checkResponseOrder } from './checkResponseOrder';
import type { ExchangeOutcome } from './Exchange';
import type { SlaveRecord } from './SlaveRecord';
import type { Transmission } from './Transmission';

type Attempt =
  | (Exclude<ExchangeOutcome, { name: 'abandoned' }> & { transmission: Transmission })
  | { name: 'cancelled'; result: CancelledResult };

/**
 * Takes one request to its result. Where a response proves nothing, it transmits read-only checks
 * and repeats a read. It never repeats a write.
 */
export class RequestRunner {
  private readonly slave: SlaveRecord;
  /** The transmissions of the request itself and, if it is a read, of its checks. */
  private readonly transmissions: Transmission[] = [];

  constructor(
    private readonly line: BusLine,
    private readonly frame: RequestFrame,
    private readonly options: RunOptions,
  ) {
    this.slave = line.getOrCreateSlaveRecord(frame.request.slaveId);
  }

  async runRequest(): Promise<ModbusResult> {
    const { request } = this.frame;
    if (request.slaveId === BROADCAST_SLAVE_ID) {
      return this.line.sendBroadcast(this.frame, this.options);
    }
    this.slave.startRequest();
    const result = await (isReadOnlyRequest(request) ? this.runRead(request) : this.runWrite());
    return isSilence(result) ? this.diagnoseSilence(result) : result;
  }

  private async runRead(read: ReadOnlyRequest): Promise<ModbusResult> {
    let attempt = await this.runAttempt(this.frame);
    if (attempt.name === 'ambiguous' && this.countOtherCandidates(attempt) > 0) {
      await this.resynchronizeSlave(read, attempt);
      attempt = await this.repeatRead();
    }
    this.slave.recordRead(read, attempt.result);
    return attempt.result;
  }

  /** Tries to empty the slave's list of unanswered requests, with the cheapest check that it answers. */
  private async resynchronizeSlave(
    read: ReadOnlyRequest,
    { transmission, candidates, result }: Attempt & { name: 'ambiguous' },
  ): Promise<void> {
    const { slave } = this;
    const sendCheck = async (check: ModbusRequest): Promise<ModbusResult> =>
      (await this.runCheck(check, 'resynchronization')).result;
    if (slave.isCheckDue(candidates.length)) {
      const requests = this.listUnanswered().map(({ request }) => request);
      const check = chooseDistinctRequest(read, requests, result.status === 'exception');
      slave.recordCheck(await this.repeatCheck(check, 'resynchronization', transmission));
    }
    if (!slave.ignoresChecks() || read.fc === 43) {
      return;
    }
    const check = slave.findDistinctRead(read);
    const similarRead = slave.findSimilarRead(read);
    if (check) {
      slave.recordRead(check, await this.repeatCheck(check, 'resynchronization', transmission));
    } else if (similarRead && (await checkResponseOrder([similarRead, read], sendCheck))) {
      this.line.unansweredRequests.markAnswered(this.transmissions[this.transmissions.length - 1]);
    }
  }

  /**
   * Repeats the read until its response fits no other request, or has come more times in a row than
   * other requests can explain. Each response removes an unanswered request, so this ends.
   */
  private async repeatRead(): Promise<Attempt> {
    let attempt = await this.runAttempt(this.frame);
    let otherCount = this.countOtherCandidates(attempt);
    while (otherCount > 0) {
      const previousResult = attempt.result;
      attempt = await this.runAttempt(this.frame);
      const isRepeated = haveEqualResponses(previousResult, attempt.result);
      otherCount = Math.min(
        this.countOtherCandidates(attempt),
        isRepeated ? otherCount - 1 : Infinity,
      );
    }
    return attempt;
  }

  /** Counts the requests that the response of attempt also fits, and whose value the sender cannot use. */
  private countOtherCandidates(attempt: Attempt): number {
    if (attempt.name !== 'ambiguous') {
      return 0;
    }
    const acceptsEarlierRead =
      (this.options.acceptsEarlierRead ?? this.slave.ignoresChecks()) &&
      this.listUnanswered().every(({ request }) => isReadOnlyRequest(request));
    const isUsable = (candidate: Transmission): boolean =>
      isEqual(candidate.request, this.frame.request) &&
      (acceptsEarlierRead || this.transmissions.includes(candidate));
    return attempt.candidates.filter((candidate) => !isUsable(candidate)).length;
  }

  /** Resynchronises first, because a response that fits an earlier write cannot be resolved afterwards. */
  private async runWrite(): Promise<ModbusResult> {
    const { echoDetector, unansweredRequests } = this.line;
    const check = createSingleRead(this.frame.request);
    const earlierWrite = this.findEarlierWrite();
    if (earlierWrite) {
      await this.repeatCheck(check, 'resynchronization', earlierWrite);
    }
    const isSynchronized = !this.findEarlierWrite();
    const attempt = await this.runAttempt(this.frame);
    if (attempt.name !== 'copyOnly') {
      return attempt.result;
    }
    const checkResult = await this.repeatCheck(check, 'echoCheck', attempt.transmission);
    if (checkResult.status === 'cancelled') {
      return checkResult;
    }
    echoDetector.finishCheck();
    if (echoDetector.getState() === 'present') {
      const response = attempt.transmission.getDeferredResponse();
      return response?.kind === 'response' ? response.result : attempt.failure;
    }
    if (echoDetector.getState() === 'absent' && isSynchronized) {
      unansweredRequests.markAnswered(attempt.transmission);
      return attempt.result;
    }
    return { status: 'timeout', diagnosis: { cause: 'ambiguousResponse' } };
  }

  /**
   * Gives a slave that has just been late the time to be late again. Its response would otherwise
   * arrive during the next request, where it cannot be recognised as late.
   */
  private async diagnoseSilence(result: ModbusResult): Promise<ModbusResult> {
    const latest = this.transmissions[this.transmissions.length - 1];
    await this.line.timer.waitUntil(() => {
      const latenessMs = this.slave.getRecentLatenessMs();
      const waitMs = Math.min(latenessMs + this.options.timeoutMs, RESPONSE_TIMEOUT_RANGE_MS.max);
      const isExpected = latenessMs > 0 && this.listUnanswered().includes(latest);
      return isExpected ? latest.deadlineMs + waitMs : -Infinity;
    });
    const lateResponse = this.transmissions
      .map((transmission) => transmission.getDeferredResponse())
      .findLast((response) => response?.kind === 'lateResponse');
    return lateResponse ? diagnoseAsLate(result, lateResponse.lateByMs) : result;
  }

  private listUnanswered(): Transmission[] {
    return this.line.unansweredRequests.listEntries(this.frame.request);
  }

  /** Returns the newest unanswered write whose exception response, at least, would also fit this one. */
  private findEarlierWrite(): Transmission | undefined {
    const functionCode = getFunctionCode(this.frame.request);
    return this.listUnanswered().findLast(
      ({ request }) => getFunctionCode(request) === functionCode,
    );
  }

  /**
   * Sends check until it fails, or its response fits no request older than transmission. That takes
   * several attempts only if earlier checks are unanswered too.
   */
  private async repeatCheck(
    check: ModbusRequest,
    purpose: CheckPurpose,
    { sentAtMs }: Transmission,
  ): Promise<ModbusResult> {
    let attempt: Attempt;
    do {
      attempt = await this.runCheck(check, purpose);
    } while (attempt.name === 'ambiguous' && attempt.candidates[0].sentAtMs < sentAtMs);
    return attempt.result;
  }

  private runCheck(check: ModbusRequest, purpose: CheckPurpose): Promise<Attempt> {
    return this.runAttempt(encodeRequestFrame(check, this.frame.framing), purpose);
  }

  private async runAttempt(frame: RequestFrame, purpose?: CheckPurpose): Promise<Attempt> {
    const { line, options, transmissions } = this;
    await line.timer.waitForSilence(options.gapMs);
    let reason = options.getCancelReason();
    if (reason === null) {
      const outcome = await line.runExchange(frame, options.timeoutMs, purpose);
      if (purpose === undefined || isReadOnlyRequest(this.frame.request)) {
        transmissions.push(outcome.transmission);
      }
      // Timers stop in the background, so a failure that spans it proves nothing about the slave.
      const isInconclusive =
        outcome.name === 'failed' && options.getCancelReason() === 'background';
      if (outcome.name !== 'abandoned' && !isInconclusive) {
        return outcome;
      }
      reason = isInconclusive ? 'background' : 'disconnected';
    }
    return { name: 'cancelled', result: createCancelledResult(reason, transmissions.length > 0) };
  }
}
