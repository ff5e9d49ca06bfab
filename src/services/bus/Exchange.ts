import type { ResponseScanner, ScannedBytes } from '../../modbus/framing/ResponseScanner';
import { createResponseScanner } from '../../modbus/framing/streamParsers';
import { answersRequest, isConfirmedByCopy } from '../../modbus/pdu/matchResponse';
import { areBytesEqual } from '../../modbus/pdu/packing';
import { isReadOnlyRequest } from '../../modbus/pdu/request';
import type { FailedResult, ResponseResult } from '../../modbus/pdu/result';
import { diagnoseFailure } from '../../models/bus/diagnoseFailure';
import type { FrameClass, ReceivedBytes, ReceivedFrame } from '../../models/bus/trafficEvents';
import type { EchoState } from './EchoDetector';
import type { ForeignTraffic } from './ForeignTraffic';
import type { Transmission, ValidFrame } from './Transmission';
import type { UnansweredRequests } from './UnansweredRequests';

/** A copy of the previous response may be a duplicate if its rttMs is below this fraction of that one's. */
const DUPLICATE_RTT_RATIO = 0.75;
/** How long to wait for a second frame after a copy of the request that may be an echo. */
const ECHO_DECISION_MS = 200;

type Segment = ScannedBytes & ReceivedBytes;

export type ExchangeOutcome =
  | { name: 'answered'; result: ResponseResult }
  | { name: 'ambiguous'; result: ResponseResult; candidates: Transmission[] }
  /** result applies if the connection does not echo, and failure if it does. */
  | { name: 'copyOnly'; result: ResponseResult; failure: FailedResult }
  | { name: 'failed'; result: FailedResult }
  | { name: 'abandoned' };

type ExchangeState =
  | { name: 'awaitingResponse' }
  | { name: 'possibleEcho'; frame: ValidFrame; endMs: number }
  /** The segments that follow frame are held back with it, so that they are emitted in order. */
  | { name: 'possibleDuplicate'; frame: ValidFrame; endMs: number; heldSegments: Segment[] }
  | { name: 'ended'; outcome: ExchangeOutcome };

interface ExchangeContext {
  unansweredRequests: UnansweredRequests<Transmission>;
  foreignTraffic: ForeignTraffic;
  /** Both are as they were when the request was transmitted. */
  readonly echoState: EchoState;
  readonly previousResponse: ResponseResult | null;
  emitFrame(frame: ReceivedFrame): void;
}

/**
 * Classifies the bytes that follow one transmission, and decides its outcome. It sets no timer.
 * docs/architecture.md has the table of its states.
 */
export class Exchange {
  private state: ExchangeState = { name: 'awaitingResponse' };
  private readonly scanner: ResponseScanner;
  /** The frames that arrived before the outcome. */
  private readonly frames: FrameClass[] = [];
  /** The arrival times of the first and the last byte in the scanner's buffer. */
  private bufferStartMs = 0;
  private bufferEndMs = 0;

  constructor(
    readonly transmission: Transmission,
    private readonly context: ExchangeContext,
  ) {
    this.scanner = createResponseScanner(transmission.frame, context.echoState !== 'absent');
  }

  hasEnded(): boolean {
    return this.state.name === 'ended';
  }

  hasIncompleteFrame(): boolean {
    return this.scanner.hasIncompleteFrame();
  }

  /** Returns the time at which the current state times out. */
  getEndMs(): number {
    return 'endMs' in this.state ? this.state.endMs : this.transmission.deadlineMs;
  }

  /** Also takes the chunks after the outcome, in which it looks for late responses. */
  addChunk(chunk: Uint8Array, nowMs: number): void {
    this.bufferStartMs = this.hasIncompleteFrame() ? this.bufferStartMs : nowMs;
    this.bufferEndMs = nowMs;
    this.handleScan(this.scanner.addChunk(chunk));
  }

  /** Emits the buffered bytes, except for the start of a response that is still awaited. */
  handleSilence(): void {
    this.handleScan(this.scanner.scanBuffer(this.hasEnded() ? 'timedOut' : 'silent'));
  }

  /** Stops waiting. The request stays unanswered, so its response is still recognised. */
  abandonResponse(): void {
    if (!this.hasEnded()) {
      this.endExchange({ name: 'abandoned' });
    }
  }

  /** Ends the exchange with what has arrived, unless it has ended already. */
  decideOutcome(): ExchangeOutcome {
    if (!this.hasEnded()) {
      this.handleScan(this.scanner.scanBuffer('timedOut'));
    }
    const { state, transmission, scanner } = this;
    if (state.name === 'ended') {
      return state.outcome;
    }
    if (state.name === 'possibleDuplicate' && scanner.defect === null) {
      this.state = { name: 'awaitingResponse' };
      const outcome = this.acceptResponse(state.frame);
      state.heldSegments.forEach((segment) => this.emitUnsolicited(segment));
      return outcome;
    }
    const failure = diagnoseFailure(transmission.request, this.frames, scanner);
    if (state.name === 'possibleEcho') {
      const result = transmission.decodeResult(state.frame);
      return this.endExchange({ name: 'copyOnly', result, failure });
    }
    // A corrupt frame was the response, unless it may have been the echo.
    const hasEcho = this.frames.some(({ kind }) => kind === 'echo');
    if (scanner.defect !== null && (hasEcho || this.context.echoState !== 'present')) {
      this.context.unansweredRequests.recordCorruptResponse(transmission);
    }
    return this.endExchange({ name: 'failed', result: failure });
  }

  private handleScan(items: ScannedBytes[]): void {
    for (const item of items) {
      this.handleSegment({ ...item, startMs: this.bufferStartMs, endMs: this.bufferEndMs });
      this.bufferStartMs = this.bufferEndMs;
    }
  }

  private handleSegment(segment: Segment): void {
    const { state } = this;
    if (
      state.name === 'possibleDuplicate' &&
      (segment.kind === 'noise' || areBytesEqual(segment.bytes, state.frame.bytes))
    ) {
      state.heldSegments.push(segment);
      return;
    }
    this.rejectPossibleDuplicate();
    if (segment.kind === 'noise') {
      this.emitUnsolicited(segment);
      return;
    }
    const { frame } = this.transmission;
    const { request, bytes } = frame;
    const isTooEarly = this.transmission.isTooEarly(segment);
    if (segment.kind === 'echo' || (isTooEarly && areBytesEqual(segment.bytes, bytes))) {
      this.handleRequestCopy(segment, isTooEarly);
    } else if (this.context.foreignTraffic.isForeignResponse(segment.message, frame)) {
      this.emitFrame(segment, { kind: 'foreign', message: segment.message });
      // The bytes of this response must not pass for the other master's next request.
      this.context.foreignTraffic.clearBytes();
    } else if (state.name !== 'ended' && !isTooEarly && answersRequest(request, segment.message)) {
      this.handleFittingFrame(segment, state.name === 'awaitingResponse');
    } else {
      this.emitUnsolicited(segment);
    }
  }

  private handleRequestCopy(frame: Segment & ValidFrame, isTooEarly: boolean): void {
    const { request, timing } = this.transmission;
    if (isTooEarly || this.context.echoState === 'present' || !isConfirmedByCopy(request)) {
      this.emitFrame(frame, { kind: 'echo' });
    } else if (this.hasEnded()) {
      this.emitUnsolicited(frame);
    } else {
      const endMs = frame.endMs + ECHO_DECISION_MS + frame.bytes.length * timing.characterTimeMs;
      this.state = { name: 'possibleEcho', frame, endMs };
      this.emitFrame(frame, { kind: 'possibleEcho' });
    }
  }

  private handleFittingFrame(frame: ValidFrame, isFirstFrame: boolean): void {
    const { transmission } = this;
    const { unansweredRequests, previousResponse } = this.context;
    const candidates = unansweredRequests.findCandidates(frame.message);
    if (candidates.length > 1) {
      unansweredRequests.markAnswered(candidates[0]);
      this.emitFrame(frame, { kind: 'ambiguousResponse' });
      // A write cannot be repeated, so it keeps waiting for a response that can only be its own.
      if (isReadOnlyRequest(transmission.request)) {
        const result = transmission.decodeResult(frame);
        this.endExchange({ name: 'ambiguous', result, candidates });
      }
    } else if (
      isFirstFrame &&
      previousResponse !== null &&
      frame.endMs - transmission.sentAtMs < previousResponse.rttMs * DUPLICATE_RTT_RATIO &&
      areBytesEqual(frame.bytes, previousResponse.frame)
    ) {
      // The request's own response would take about as long as the previous one did.
      const endMs = transmission.sentAtMs + previousResponse.rttMs + transmission.timing.silenceMs;
      this.state = { name: 'possibleDuplicate', frame, endMs, heldSegments: [] };
    } else {
      this.acceptResponse(frame);
    }
  }

  private acceptResponse(frame: ValidFrame): ExchangeOutcome {
    const { transmission } = this;
    const result = transmission.decodeResult(frame);
    this.context.unansweredRequests.markAnswered(transmission);
    this.emitFrame(frame, { kind: 'response', request: transmission.request, result });
    return this.endExchange({ name: 'answered', result });
  }

  private rejectPossibleDuplicate(): void {
    const { state } = this;
    if (state.name === 'possibleDuplicate') {
      this.state = { name: 'awaitingResponse' };
      this.emitFrame(state.frame, { kind: 'foreign', message: state.frame.message });
      state.heldSegments.forEach((segment) => this.emitUnsolicited(segment));
    }
  }

  private endExchange(outcome: ExchangeOutcome): ExchangeOutcome {
    this.rejectPossibleDuplicate();
    this.state = { name: 'ended', outcome };
    return outcome;
  }

  /** Emits bytes that are not the awaited response. They may answer an exchange that has ended. */
  private emitUnsolicited(segment: Segment): void {
    if (segment.kind === 'noise') {
      this.emitFrame(segment, { kind: 'noise' });
      return;
    }
    const { unansweredRequests } = this.context;
    const candidates = unansweredRequests
      .findCandidates(segment.message)
      .filter((candidate) => candidate !== this.transmission || this.hasEnded());
    const newest = candidates.at(-1);
    if (newest) {
      unansweredRequests.markAnswered(candidates[0]);
      this.emitFrame(segment, newest.addDeferredResponse(segment, candidates.length === 1));
    } else {
      this.emitFrame(segment, { kind: 'foreign', message: segment.message });
    }
  }

  private emitFrame({ bytes, startMs, endMs }: ReceivedBytes, frameClass: FrameClass): void {
    if (!this.hasEnded()) {
      this.frames.push(frameClass);
    }
    this.context.emitFrame({ ...frameClass, bytes, startMs, endMs });
  }
}
