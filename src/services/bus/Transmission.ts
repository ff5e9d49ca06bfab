import { FRAME_CODECS, type RequestFrame } from '../../modbus/framing/framing';
import { decodeResponse } from '../../modbus/pdu/decodeResponse';
import type { Message } from '../../modbus/pdu/message';
import { EXCEPTION_PDU_LENGTH, getExpectedPduLength } from '../../modbus/pdu/pduLength';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ResponseResult } from '../../modbus/pdu/result';
import type { FrameClass, ReceivedBytes } from '../../models/bus/trafficEvents';
import type { LinkTiming } from '../../models/connection/linkTiming';
import { LATE_RESPONSE_WINDOW_MS } from './UnansweredRequests';

/** A slave that sends one stop bit where the port has two needs this fraction of the wire time. */
const MIN_WIRE_TIME_RATIO = 0.9;

export type ValidFrame = ReceivedBytes & { message: Message };

/** One write of a request to the line, and what the arrival time of a frame means for it. Times are monotonic. */
export class Transmission {
  readonly request: ModbusRequest;
  private timeoutStartMs: number;
  private deferredResponse: FrameClass | null = null;

  constructor(
    readonly frame: RequestFrame,
    readonly timing: LinkTiming & { hasExactWireTiming: boolean },
    readonly sentAtMs: number,
    private readonly timeoutMs: number,
  ) {
    this.request = frame.request;
    this.timeoutStartMs =
      sentAtMs +
      frame.bytes.length * timing.characterTimeMs +
      this.getWireTimeMs(getExpectedPduLength(frame.request) ?? EXCEPTION_PDU_LENGTH);
  }

  get deadlineMs(): number {
    return this.timeoutStartMs + this.timeoutMs;
  }

  get expiresAtMs(): number {
    return this.deadlineMs + LATE_RESPONSE_WINDOW_MS;
  }

  getWireTimeMs(pduLength: number): number {
    return FRAME_CODECS[this.frame.framing].getFrameLength(pduLength) * this.timing.characterTimeMs;
  }

  /** Returns the response that arrived when the exchange had already ended, if there is one. */
  getDeferredResponse(): FrameClass | null {
    return this.deferredResponse;
  }

  /** True behind a bridge chip if a frame ended before the request and a response could have. */
  isTooEarly({ bytes, endMs }: ValidFrame): boolean {
    const { hasExactWireTiming, characterTimeMs } = this.timing;
    const length = this.frame.bytes.length + Math.ceil(bytes.length * MIN_WIRE_TIME_RATIO);
    return hasExactWireTiming && endMs - this.sentAtMs < length * characterTimeMs;
  }

  decodeResult({ message, bytes, endMs }: ValidFrame): ResponseResult {
    const rttMs = Math.round(endMs - this.sentAtMs);
    return { ...decodeResponse(this.request, message), frame: bytes, rttMs };
  }

  /** A slow write, as over BLE, does not shorten the timeout. */
  recordWriteEnd(nowMs: number): void {
    this.timeoutStartMs = Math.max(this.timeoutStartMs, nowMs);
  }

  /** Takes a response that arrives after the exchange has ended. isCertain is false if it also fits an older request. */
  addDeferredResponse(frame: ValidFrame, isCertain: boolean): FrameClass {
    const { request } = this;
    const minLateByMs = Math.ceil(frame.endMs - this.deadlineMs);
    if (minLateByMs > 0) {
      const lateByMs = isCertain ? minLateByMs : null;
      this.deferredResponse = { kind: 'lateResponse', request, minLateByMs, lateByMs };
    } else if (isCertain) {
      this.deferredResponse = { kind: 'response', request, result: this.decodeResult(frame) };
    } else {
      this.deferredResponse = { kind: 'ambiguousResponse' };
    }
    return this.deferredResponse;
  }
}
