import { MAX_FRAME_LENGTH, MIN_FRAME_LENGTH } from '../../modbus/limits';
import {
  answersRequest,
  isAddressedSlave,
  isOwnResponse,
  type EncodedRequest,
} from '../../modbus/matchResponse';
import { EXCEPTION_RESPONSE_LENGTH, getExpectedResponseLength } from '../../modbus/responseLength';
import { ResponseScanner } from '../../modbus/ResponseScanner';
import type { FailedResult } from '../../modbus/result';
import type { LinkTiming } from '../../models/linkTiming';
import type { CancelTimer, Clock } from '../../platform/Clock';
import { diagnoseFailure } from './diagnoseFailure';
import type { Transmission, UnansweredRequests } from './UnansweredRequests';

/** How long to wait for a second frame after a copy of the request that may be an echo. */
const ECHO_DECISION_MS = 200;

export interface ExchangeResponse {
  status: 'received';
  frame: Uint8Array;
  rttMs: number;
  /** null unless the frame could belong to another request; see UnansweredRequests.recordResponse. */
  ambiguityWaitMs: number | null;
}

export type ExchangeOutcome = ExchangeResponse | FailedResult | { status: 'disconnected' };

/** What the exchanges of one connection share. */
export interface ExchangeContext {
  clock: Clock;
  unansweredRequests: UnansweredRequests;
  /** Whether the adapter returns transmitted bytes; null until an exchange has shown it. */
  isEchoing: boolean | null;
  onIgnoredFrame: (frame: Uint8Array) => void;
}

interface ExchangeTiming extends LinkTiming {
  timeoutMs: number;
  hasExactWireTiming: boolean;
}

/** Waits for the response to one transmission. Construct it immediately before the write. */
export class Exchange {
  readonly outcome: Promise<ExchangeOutcome>;

  private resolveOutcome: ((outcome: ExchangeOutcome) => void) | null = null;
  private readonly transmission: Transmission;
  private readonly scanner: ResponseScanner;
  private readonly isOwnResponse: boolean;
  private ignoredFrame: Uint8Array | null = null;
  /** The arrival of a copy of the request that is the response unless another frame follows. */
  private undecidedCopyAtMs: number | null = null;
  private lastChunkAtMs = -Infinity;
  private byteCountAfterDeadline = 0;
  private isWritten = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly context: ExchangeContext,
    encoded: EncodedRequest,
    private readonly timing: ExchangeTiming,
  ) {
    const sentAtMs = context.clock.getMonotonicMs();
    const responseLength = getExpectedResponseLength(encoded.request) ?? EXCEPTION_RESPONSE_LENGTH;
    const wireTimeMs = (encoded.frame.length + responseLength) * timing.characterTimeMs;
    this.transmission = {
      ...encoded,
      sentAtMs,
      deadlineMs: sentAtMs + wireTimeMs + timing.timeoutMs,
    };
    this.isOwnResponse = isOwnResponse(encoded);
    this.scanner = new ResponseScanner(encoded, !this.isOwnResponse || context.isEchoing !== false);
    this.outcome = new Promise((resolve) => {
      this.resolveOutcome = resolve;
    });
  }

  isPending(): boolean {
    return this.resolveOutcome !== null;
  }

  hasIncompleteFrame(): boolean {
    return this.scanner.hasIncompleteFrame();
  }

  /** Call when the write has resolved. A slow write, as over BLE, does not shorten the timeout. */
  startTimeout(): void {
    const { transmission } = this;
    transmission.deadlineMs = Math.max(
      transmission.deadlineMs,
      this.context.clock.getMonotonicMs() + this.timing.timeoutMs,
    );
    this.isWritten = true;
    this.scheduleTimer();
  }

  /** Stops waiting. The response, if it comes, is recognised as belonging to this request. */
  abandon(): void {
    if (this.isPending()) {
      this.context.unansweredRequests.addTransmission(this.transmission);
      this.finish({ status: 'disconnected' });
    }
  }

  /** Also takes the chunks after the outcome, in which it looks for late responses. */
  addChunk(chunk: Uint8Array): void {
    this.lastChunkAtMs = this.context.clock.getMonotonicMs();
    if (this.lastChunkAtMs > this.transmission.deadlineMs) {
      this.byteCountAfterDeadline += chunk.length;
    }
    this.runScanner(() => this.scanner.addChunk(chunk));
    this.scheduleTimer();
  }

  private runScanner(scanFrames: () => Uint8Array[]): void {
    const hadEcho = this.scanner.hasEcho;
    for (const frame of scanFrames()) {
      this.handleFrame(frame);
    }
    if (!hadEcho && this.scanner.hasEcho && this.canCopyBeResponse()) {
      this.undecidedCopyAtMs = this.lastChunkAtMs;
    }
  }

  private canCopyBeResponse(): boolean {
    const { request, frame, sentAtMs } = this.transmission;
    const earliestResponseMs = sentAtMs + 2 * frame.length * this.timing.characterTimeMs;
    const isTooEarly = this.timing.hasExactWireTiming && this.lastChunkAtMs < earliestResponseMs;
    // Some coil reads are their own response by coincidence; an echo must never supply values.
    const isCoilRead = request.fc === 1 || request.fc === 2;
    return this.isOwnResponse && this.context.isEchoing === null && !isTooEarly && !isCoilRead;
  }

  private handleFrame(frame: Uint8Array): void {
    if (this.isPending() && answersRequest(this.transmission, frame)) {
      // More noise than this could be a corrupt echo.
      if (this.scanner.hasEcho || this.scanner.noiseByteCount < MIN_FRAME_LENGTH) {
        this.context.isEchoing = this.scanner.hasEcho;
      }
      this.acceptResponse(frame, this.lastChunkAtMs);
      return;
    }
    if (!this.context.unansweredRequests.recordStrayFrame(frame) && this.isPending()) {
      this.ignoredFrame = this.hasMismatch() ? this.ignoredFrame : frame;
      this.context.onIgnoredFrame(frame);
    }
  }

  private hasMismatch(): boolean {
    return (
      this.ignoredFrame !== null &&
      isAddressedSlave(this.transmission.request, this.ignoredFrame[0])
    );
  }

  /** Returns the time at which the exchange ends if nothing more arrives. */
  private getEndMs(): number {
    const { frame, deadlineMs } = this.transmission;
    const endMs =
      this.undecidedCopyAtMs === null
        ? deadlineMs
        : this.undecidedCopyAtMs + ECHO_DECISION_MS + frame.length * this.timing.characterTimeMs;
    const isStillArriving =
      this.scanner.hasIncompleteFrame() && this.byteCountAfterDeadline < MAX_FRAME_LENGTH;
    return isStillArriving ? Math.max(endMs, this.lastChunkAtMs + this.timing.silenceMs) : endMs;
  }

  private scheduleTimer(): void {
    if (!this.isPending() || !this.isWritten) {
      return;
    }
    const { clock } = this.context;
    const nowMs = clock.getMonotonicMs();
    const silentAtMs = this.lastChunkAtMs + this.timing.silenceMs;
    const awaitsSilence = this.scanner.hasIncompleteFrame() && silentAtMs > nowMs;
    const dueMs = Math.min(this.getEndMs(), awaitsSilence ? silentAtMs : Infinity);
    this.cancelTimer?.();
    this.cancelTimer = clock.setTimer(() => this.handleTimer(dueMs), Math.max(0, dueMs - nowMs));
  }

  private handleTimer(dueMs: number): void {
    this.runScanner(() => this.scanner.scanBuffer('silent'));
    if (this.isPending() && dueMs >= this.getEndMs()) {
      this.runScanner(() => this.scanner.scanBuffer('timedOut'));
    }
    if (this.isPending() && dueMs >= this.getEndMs()) {
      this.handleTimeout();
    }
    this.scheduleTimer();
  }

  private handleTimeout(): void {
    const { context, scanner, transmission } = this;
    if (this.undecidedCopyAtMs !== null && scanner.defect === null && !this.hasMismatch()) {
      this.acceptResponse(transmission.frame, this.undecidedCopyAtMs);
      return;
    }
    const failure = diagnoseFailure(transmission.request, scanner, this.ignoredFrame);
    if (scanner.hasEcho && this.undecidedCopyAtMs === null) {
      context.isEchoing = true;
    } else if (failure.diagnosis.cause === 'silence') {
      context.isEchoing ??= false;
    }
    // A corrupt response was this request's, unless an earlier request is unanswered too.
    if (
      failure.status !== 'crc' ||
      context.unansweredRequests.hasSlave(transmission.request.slaveId)
    ) {
      context.unansweredRequests.addTransmission(transmission);
    }
    this.finish(failure);
  }

  private acceptResponse(frame: Uint8Array, receivedAtMs: number): void {
    const { transmission } = this;
    const ambiguityWaitMs = this.context.unansweredRequests.recordResponse(transmission, frame);
    this.finish({
      status: 'received',
      frame,
      rttMs: Math.round(receivedAtMs - transmission.sentAtMs),
      ambiguityWaitMs,
    });
  }

  private finish(outcome: ExchangeOutcome): void {
    this.cancelTimer?.();
    this.resolveOutcome?.(outcome);
    this.resolveOutcome = null;
  }
}
