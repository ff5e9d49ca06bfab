import { encodeRequestFrame } from '../../../modbus/framing/framing';
import { createDeviceIdRequest } from '../../../modbus/pdu/checkRequests';
import {
  GATEWAY_EXCEPTION_CODES,
  ILLEGAL_DATA_ADDRESS,
  ILLEGAL_REQUEST_CODES,
} from '../../../modbus/pdu/exceptions';
import { isPossibleRejection } from '../../../modbus/pdu/readResult';
import type { ReadOnlyRequest, ReadRequest } from '../../../modbus/pdu/request';
import { hasExceptionCode, isSilence, type ModbusResult } from '../../../modbus/pdu/result';
import { createProbeRequest, LONG_GAP_MS } from '../../../models/discovery/scanPlan';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../../../models/schema/profile';
import type { Unsubscribe } from '../../../platform/EventSource';
import type { ScanContext } from '../ScanRunner';

const MAX_ATTEMPT_COUNT = 3;
/** Covers the jitter of a USB latency timer and of the phone's timers. */
const TIMEOUT_MARGIN_MS = 20;
const RESPONSE_TIME_FACTOR = 1.5;
const RESPONSE_TIME_SAMPLE_COUNT = 8;
/** Applies when the user scans a slave that has never answered. */
const ASSUMED_RESPONSE_TIME_MS = 65;
/**
 * Some slaves ignore a request that closely follows their response. After a timeout, this many
 * requests therefore wait for LONG_GAP_MS, which bounds the cost of one lost response to 3 s.
 */
const LONG_GAP_REQUEST_COUNT = 50;

export type ScanReadOutcome =
  | { name: 'values'; values: number[] }
  | { name: 'illegalRequest'; exceptionCode: number }
  /**
   * A timeout, or an exception such as 04. Some slaves treat an unmapped address that way, but a
   * fault looks the same.
   */
  | { name: 'suspectedUnmapped' }
  | { name: 'failed' }
  | { name: 'cancelled' };

/** Sends a scan's reads to one slave. It repeats inconclusive ones, and times out as early as that slave allows. */
export class ScanLink {
  /** A request that was answered. Repeating it shows whether the slave still responds. */
  private control: { request: ReadOnlyRequest; status: 'ok' | 'exception' } | null = null;
  /** If a slave reports unmapped addresses with exception 02, its timeouts are faults. */
  private sendsAddressExceptions = false;
  private isLossy = false;
  private responseTimesMs: number[] = [];
  /** Twice the timeout that a response has last exceeded. */
  private minTimeoutMs = 0;
  private ambiguousResponseCount = 0;
  private requestCountSinceTimeout = Infinity;

  /** onFault is called when a late or lost response shows that earlier timeouts may have been faults. */
  constructor(
    private readonly slaveId: number,
    private readonly onFault: () => void,
  ) {}

  hasResponded(): boolean {
    return this.control !== null;
  }

  assumeResponseTime(): void {
    this.responseTimesMs = [ASSUMED_RESPONSE_TIME_MS];
  }

  /** Must be active during every send. */
  watchResponses({ requestQueue }: ScanContext): Unsubscribe {
    return requestQueue.on('receive', ({ kind }) => {
      if (kind === 'lateResponse') {
        this.handleLateResponse();
      } else if (kind === 'ambiguousResponse') {
        this.ambiguousResponseCount++;
      }
    });
  }

  /** If isLikelyMapped is true, suspectedUnmapped needs two timeouts. */
  async sendRead(
    context: ScanContext,
    request: ReadRequest,
    isLikelyMapped: boolean,
  ): Promise<ScanReadOutcome> {
    let suspicionCount = 0;
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      const result = await this.sendRequest(context, request, this.getTimeoutMs());
      if (result.status === 'cancelled' || result.status === 'sent') {
        return { name: 'cancelled' };
      }
      if (result.status === 'ok') {
        return { name: 'values', values: result.data };
      }
      const isException = result.status === 'exception';
      if (isException && ILLEGAL_REQUEST_CODES.includes(result.exceptionCode)) {
        this.sendsAddressExceptions ||= result.exceptionCode === ILLEGAL_DATA_ADDRESS;
        return { name: 'illegalRequest', exceptionCode: result.exceptionCode };
      }
      this.isLossy ||= result.status === 'crc';
      if (
        isException
          ? isPossibleRejection(result)
          : isSilence(result) && !this.sendsAddressExceptions
      ) {
        suspicionCount++;
      }
      if (suspicionCount >= (isException || isLikelyMapped || this.isLossy ? 2 : 1)) {
        return { name: 'suspectedUnmapped' };
      }
    }
    return { name: 'failed' };
  }

  /** Resolves to true if the slave answers the control request or, while there is none, any common request. */
  async checkPresence(context: ScanContext): Promise<boolean> {
    const { control, slaveId } = this;
    const requests = control
      ? new Array<ReadOnlyRequest>(MAX_ATTEMPT_COUNT).fill(control.request)
      : [
          createProbeRequest(slaveId, 0),
          createProbeRequest(slaveId, 1),
          createDeviceIdRequest(slaveId),
        ];
    for (const request of requests) {
      const result = await this.sendRequest(context, request);
      const { status } = result;
      const isFromGateway = hasExceptionCode(result, GATEWAY_EXCEPTION_CODES);
      if (status === 'ok' || (status === this.control?.status && !isFromGateway)) {
        return true;
      }
      if (control !== null && status !== 'cancelled') {
        this.isLossy = true;
        this.onFault();
      }
    }
    return false;
  }

  /** undefined selects the user's response timeout. */
  private getTimeoutMs(): number | undefined {
    if (this.sendsAddressExceptions || this.responseTimesMs.length === 0) {
      return undefined;
    }
    const timeoutMs = TIMEOUT_MARGIN_MS + RESPONSE_TIME_FACTOR * Math.max(...this.responseTimesMs);
    return Math.min(Math.max(timeoutMs, this.minTimeoutMs), RESPONSE_TIMEOUT_RANGE_MS.max);
  }

  private async sendRequest(
    { lock, signal, connection }: ScanContext,
    request: ReadOnlyRequest,
    timeoutMs?: number,
  ): Promise<ModbusResult> {
    this.ambiguousResponseCount = 0;
    const gapMs = this.requestCountSinceTimeout < LONG_GAP_REQUEST_COUNT ? LONG_GAP_MS : 0;
    const result = await lock.send(request, { signal, timeoutMs, gapMs });
    this.requestCountSinceTimeout = isSilence(result) ? 0 : this.requestCountSinceTimeout + 1;
    if (result.status === 'ok' || (result.status === 'exception' && isPossibleRejection(result))) {
      const { bytes } = encodeRequestFrame(request, connection.getState().framing);
      const wireTimeMs =
        (bytes.length + result.frame.length) * connection.getTiming().characterTimeMs;
      this.responseTimesMs = [
        ...this.responseTimesMs.slice(1 - RESPONSE_TIME_SAMPLE_COUNT),
        Math.max(0, result.rttMs - wireTimeMs),
      ];
      if (this.control?.status !== 'ok') {
        this.control = { request, status: result.status };
      }
    } else if (this.ambiguousResponseCount > 0 && isSilence(result)) {
      // A response came, but not to this request.
      this.handleLateResponse();
    }
    return result;
  }

  private handleLateResponse(): void {
    this.minTimeoutMs = 2 * (this.getTimeoutMs() ?? 0);
    this.onFault();
  }
}
