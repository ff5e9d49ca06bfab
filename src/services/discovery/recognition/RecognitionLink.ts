import {
  BUSY_EXCEPTION_CODES,
  GATEWAY_EXCEPTION_CODES,
  ILLEGAL_DATA_ADDRESS,
  ILLEGAL_REQUEST_CODES,
  TRANSIENT_EXCEPTION_CODES,
} from '../../../modbus/pdu/exceptions';
import type { ModbusRequest, ReadOnlyRequest, ServerIdRequest } from '../../../modbus/pdu/request';
import { hasExceptionCode, isSilence, type ModbusResult } from '../../../modbus/pdu/result';
import { LONG_GAP_MS } from '../../../models/discovery/scanPlan';
import type { Unsubscribe } from '../../../platform/EventSource';
import type { ScanContext } from '../ScanRunner';

/** As in a device scan, a slave that has not answered yet is taken to answer within this time. */
const INITIAL_TIMEOUT_MS = 150;
/** One request that is answered only when repeated can be a lost frame; this many show a need for a gap. */
const MISSED_REQUEST_LIMIT = 2;
const MAX_ATTEMPT_COUNT = 3;
/** Each retry of the control request has the full timeout, so that they outlast a late response. */
const MAX_CONTROL_RETRY_COUNT = 3;

type RecognitionRequest = ReadOnlyRequest | ServerIdRequest;
/** adaptive shortens the timeout of the settings for a slave that ignores requests. */
export type TimeoutMode = 'adaptive' | 'full';

/** True if repeating the request cannot give a better result. */
function isConclusive(result: ModbusResult): boolean {
  return (
    result.status === 'ok' ||
    result.status === 'cancelled' ||
    hasExceptionCode(result, ILLEGAL_REQUEST_CODES)
  );
}

function isRepeatedRejection(result: ModbusResult, previousResult: ModbusResult | null): boolean {
  if (previousResult === null || hasExceptionCode(result, BUSY_EXCEPTION_CODES)) {
    return false;
  }
  return result.status === 'exception'
    ? hasExceptionCode(previousResult, [result.exceptionCode])
    : isSilence(result) && isSilence(previousResult);
}

/**
 * Sends about 100 requests to an unknown slave, most of which it does not support. It learns how
 * fast the slave is, so that one which ignores such requests does not cost a full timeout for each.
 */
export class RecognitionLink {
  /** True once a fault has left a request without an answer or a rejection. */
  hasFailedRequest = false;
  /** A request that was answered. Repeating it shows whether the slave still responds. */
  private controlRequest: RecognitionRequest | null = null;
  private hasConclusiveResponse = false;
  /** The last request that was taken as rejected before any conclusive response. */
  private unverifiedRequest: RecognitionRequest | null = null;
  private lastResult: ModbusResult | null = null;
  /** The longest time to a response, without its wire time. */
  private maxLatencyMs = 0;
  private ignoresRequests = false;
  /** The function codes that have had exception 02, so that a timeout is a fault and no rejection. */
  private readonly rejectingFunctionCodes = new Set<RecognitionRequest['fc']>();
  /** The function codes at which a timeout has been taken as a rejection. */
  private readonly ignoredFunctionCodes = new Set<RecognitionRequest['fc']>();
  private missedRequestCount = 0;
  private lastRequest: RecognitionRequest | null = null;
  private readonly unansweredRequests = new Set<ModbusRequest>();
  /** Those of unansweredRequests that have had a late response, or that of an earlier request. */
  private readonly lateRequests = new Set<ModbusRequest>();

  /** onNoResponse is called if a slave that has answered stops doing so, or stays busy. */
  constructor(
    private readonly context: ScanContext,
    private readonly onNoResponse: () => void,
    private readonly timeoutMode: TimeoutMode,
  ) {}

  /** Must be active during every send. */
  watchResponses(): Unsubscribe {
    return this.context.requestQueue.on('receive', (frame) => {
      if (frame.kind === 'lateResponse' || frame.kind === 'ambiguousResponse') {
        const request = frame.kind === 'lateResponse' ? frame.request : this.lastRequest;
        if (request !== null && this.unansweredRequests.has(request)) {
          this.lateRequests.add(request);
        }
      }
    });
  }

  /** True if the slave has answered a request only after its timeout. */
  hasLateResponse(): boolean {
    return this.lateRequests.size > 0;
  }

  hasAnswered(): boolean {
    return this.controlRequest !== null;
  }

  /** Returns the silence that the slave has turned out to need before a request. */
  getGapMs(): number {
    return this.missedRequestCount >= MISSED_REQUEST_LIMIT ? LONG_GAP_MS : 0;
  }

  /** Treats the next request as the first, which has the full timeout. */
  resetTimeout(): void {
    this.ignoresRequests = false;
    this.lastResult = null;
  }

  /**
   * Some slaves reject a request with silence or an exception such as 04, but a fault looks the
   * same. The first of a series of such failures is therefore repeated, after a presence check.
   */
  readonly sendRequest = async (request: RecognitionRequest): Promise<ModbusResult> => {
    let previousResult = this.lastResult;
    for (let attemptCount = 1; ; attemptCount++) {
      const gapMs = attemptCount > 1 ? LONG_GAP_MS : this.getGapMs();
      const result = await this.sendOnce(request, gapMs, this.getTimeoutMs());
      if (isConclusive(result)) {
        const wasMissed = attemptCount > 1 && previousResult !== null && isSilence(previousResult);
        this.missedRequestCount += Number(wasMissed);
        return result;
      }
      // hasFailedRequest bounds the extra attempts for a slave that rejects reads in both ways.
      const isLost =
        isSilence(result) && this.rejectingFunctionCodes.has(request.fc) && !this.hasFailedRequest;
      if (!isLost && isRepeatedRejection(result, previousResult)) {
        if (isSilence(result)) {
          this.ignoredFunctionCodes.add(request.fc);
        }
        if (!this.hasConclusiveResponse) {
          this.unverifiedRequest = request;
        }
        return result;
      }
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        this.hasFailedRequest = true;
        return result;
      }
      previousResult = result;
      await this.checkPresence();
    }
  };

  /** The failures before the slave's first conclusive response may have been an outage. */
  async repeatUnverifiedRequest(): Promise<void> {
    if (this.unverifiedRequest !== null && this.hasConclusiveResponse) {
      const result = await this.sendOnce(this.unverifiedRequest, LONG_GAP_MS, this.getTimeoutMs());
      this.hasFailedRequest ||= isConclusive(result);
    }
  }

  /** Sends nothing if the slave has never answered, or has just done so. */
  async checkPresence(): Promise<void> {
    const { controlRequest, lastResult } = this;
    if (controlRequest === null || (lastResult && isConclusive(lastResult))) {
      return;
    }
    for (let retryCount = 0; retryCount <= MAX_CONTROL_RETRY_COUNT; retryCount++) {
      const timeoutMs = retryCount === 0 ? this.getTimeoutMs() : undefined;
      const result = await this.sendOnce(controlRequest, LONG_GAP_MS, timeoutMs);
      const isPresent = this.hasConclusiveResponse
        ? isConclusive(result)
        : 'rttMs' in result && !hasExceptionCode(result, TRANSIENT_EXCEPTION_CODES);
      if (isPresent) {
        return;
      }
    }
    this.onNoResponse();
  }

  /** undefined selects the full timeout of the settings. */
  private getTimeoutMs(): number | undefined {
    const { silenceMs } = this.context.connection.getTiming();
    const { maxLatencyMs } = this;
    if (!this.ignoresRequests || this.timeoutMode === 'full') {
      return undefined;
    }
    return this.hasAnswered()
      ? maxLatencyMs + Math.max(maxLatencyMs, silenceMs)
      : Math.max(INITIAL_TIMEOUT_MS, silenceMs);
  }

  private async sendOnce(
    request: RecognitionRequest,
    gapMs: number,
    timeoutMs?: number,
  ): Promise<ModbusResult> {
    const { lock, signal, connection } = this.context;
    this.lastRequest = request;
    this.unansweredRequests.add(request);
    const result = await lock.send(request, { signal, timeoutMs, gapMs });
    if ('rttMs' in result) {
      this.unansweredRequests.delete(request);
      this.lateRequests.delete(request);
    }
    this.lastResult = result;
    this.ignoresRequests ||= isSilence(result);
    if (hasExceptionCode(result, [ILLEGAL_DATA_ADDRESS])) {
      this.rejectingFunctionCodes.add(request.fc);
      this.hasFailedRequest ||= this.ignoredFunctionCodes.has(request.fc);
    }
    if ('rttMs' in result && !hasExceptionCode(result, GATEWAY_EXCEPTION_CODES)) {
      const wireTimeMs = result.frame.length * connection.getTiming().characterTimeMs;
      this.maxLatencyMs = Math.max(this.maxLatencyMs, result.rttMs - wireTimeMs);
      this.controlRequest = isConclusive(result) ? request : (this.controlRequest ?? request);
      this.hasConclusiveResponse ||= isConclusive(result);
    }
    return result;
  }
}
