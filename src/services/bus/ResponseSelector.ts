import { ResponseScanner, type LineState } from '../../modbus/framing/ResponseScanner';
import { MIN_FRAME_LENGTH } from '../../modbus/pdu/limits';
import {
  answersRequest,
  canResponseStartWithRequest,
  isAddressedSlave,
  isOwnResponse,
  isSameFrame,
} from '../../modbus/pdu/matchResponse';
import type { FailedResult } from '../../modbus/pdu/result';
import type { LinkTiming } from '../../models/connection/linkTiming';
import { diagnoseFailure } from './diagnoseFailure';
import type { Transmission, UnansweredRequests } from './UnansweredRequests';

/** A slave that sends one stop bit where the port has two needs this share of the wire time. */
const MIN_WIRE_TIME_RATIO = 0.9;
/** A copy of the previous response may be a duplicate if its rttMs is below this share of that one's. */
const DUPLICATE_RTT_RATIO = 0.75;
/** How long to wait for a second frame after a copy of the request that may be an echo. */
const ECHO_DECISION_MS = 200;

interface TimedFrame {
  frame: Uint8Array;
  rttMs: number;
}

interface ExchangeResponse extends TimedFrame {
  status: 'received';
  /** null unless the frame could belong to another request; see UnansweredRequests.recordResponse. */
  ambiguityWaitMs: number | null;
}

export type ExchangeOutcome = ExchangeResponse | FailedResult | { status: 'disconnected' };

/** What the exchanges of one connection share. */
export interface ExchangeContext {
  unansweredRequests: UnansweredRequests;
  /** Whether the adapter returns transmitted bytes; null until an exchange has shown it. */
  isEchoing: boolean | null;
  previousResponse: TimedFrame | null;
  onIgnoredFrame: (frame: Uint8Array) => void;
}

export interface ExchangeTiming extends LinkTiming {
  timeoutMs: number;
  hasExactWireTiming: boolean;
}

/**
 * Decides which received frame is the response to one transmission. A frame that fits the request
 * but may be an echo, a duplicate or an overtaken late response is provisional: it is the response
 * only if no other frame follows it.
 */
export class ResponseSelector {
  /** null while the response is awaited. */
  outcome: ExchangeOutcome | null = null;
  provisional: (TimedFrame & { endMs: number }) | null = null;
  /** A further frame, after an ambiguous outcome, that was counted as this transmission's. */
  secondResponse: Uint8Array | null = null;

  private readonly scanner: ResponseScanner;
  private hasEcho = false;
  private ignoredFrame: Uint8Array | null = null;
  /** The time from the transmission to the latest chunk. */
  private rttMs = 0;

  constructor(
    private readonly context: ExchangeContext,
    private readonly transmission: Transmission,
    private readonly timing: ExchangeTiming,
  ) {
    const detectsEcho = context.isEchoing !== false || !canResponseStartWithRequest(transmission);
    this.scanner = new ResponseScanner(transmission, detectsEcho);
  }

  hasIncompleteFrame(): boolean {
    return this.scanner.hasIncompleteFrame();
  }

  addChunk(chunk: Uint8Array, receivedAtMs: number): void {
    this.rttMs = receivedAtMs - this.transmission.sentAtMs;
    this.scanner.addChunk(chunk).forEach((frame) => this.handleFrame(frame));
  }

  scanBuffer(lineState: LineState): void {
    this.scanner.scanBuffer(lineState).forEach((frame) => this.handleFrame(frame));
  }

  /** Stops waiting. The response, if it comes, is recognised as belonging to this request. */
  abandonResponse(): void {
    if (this.outcome === null) {
      this.context.unansweredRequests.addTransmission(this.transmission);
      this.outcome = { status: 'disconnected' };
    }
  }

  /** Sets the outcome from what has arrived. */
  handleTimeout(): void {
    const { provisional, scanner, ignoredFrame } = this;
    if (provisional !== null && scanner.defect === null && ignoredFrame === null) {
      this.acceptResponse(provisional, false);
    } else {
      this.recordFailure();
    }
  }

  private handleFrame(frame: Uint8Array): void {
    const { transmission, timing } = this;
    const characterCount =
      transmission.frame.length + Math.ceil(frame.length * MIN_WIRE_TIME_RATIO);
    const isTooEarly =
      timing.hasExactWireTiming && this.rttMs < characterCount * timing.characterTimeMs;
    if (this.scanner.isEcho(frame) || (isTooEarly && isSameFrame(frame, transmission.frame))) {
      this.hasEcho = true;
      if (this.context.isEchoing === null && !isTooEarly && isOwnResponse(transmission)) {
        this.setProvisionalFrame(
          frame,
          this.rttMs + ECHO_DECISION_MS + frame.length * timing.characterTimeMs,
        );
      }
    } else if (this.outcome === null && !isTooEarly && answersRequest(transmission, frame)) {
      this.handleMatchingFrame(frame);
    } else {
      this.handleUnsolicitedFrame(frame);
    }
  }

  private handleMatchingFrame(frame: Uint8Array): void {
    const { provisional, rttMs } = this;
    const { previousResponse, unansweredRequests } = this.context;
    if (
      provisional === null &&
      (this.canBeDuplicate(frame) || unansweredRequests.canBeOvertaken(frame))
    ) {
      // The request's own response would take about as long as the previous one did.
      this.setProvisionalFrame(
        frame,
        Math.max(rttMs, previousResponse?.rttMs ?? 0) + this.timing.silenceMs,
      );
    } else if (provisional === null || this.scanner.isEcho(provisional.frame)) {
      this.updateEchoState();
      this.acceptResponse({ frame, rttMs }, false);
    } else if (!isSameFrame(frame, provisional.frame)) {
      // A duplicate precedes the request's own response; a late response may precede or follow it.
      const isAmbiguous = unansweredRequests.canBeOvertaken(provisional.frame);
      if (isAmbiguous) {
        unansweredRequests.recordUnsolicitedFrame(provisional.frame);
      }
      this.updateEchoState();
      this.acceptResponse({ frame, rttMs }, isAmbiguous);
    }
  }

  private handleUnsolicitedFrame(frame: Uint8Array): void {
    const { context, transmission, ignoredFrame } = this;
    const owner = context.unansweredRequests.recordUnsolicitedFrame(frame);
    if (this.outcome !== null) {
      if (owner?.frame === transmission.frame) {
        this.secondResponse = frame;
      }
    } else if (owner === null) {
      // A frame from the addressed slave is the better evidence for the diagnosis.
      if (ignoredFrame === null || !isAddressedSlave(transmission.request, ignoredFrame[0])) {
        this.ignoredFrame = frame;
      }
      context.onIgnoredFrame(frame);
    }
  }

  private canBeDuplicate(frame: Uint8Array): boolean {
    const previous = this.context.previousResponse;
    return (
      previous !== null &&
      this.rttMs < previous.rttMs * DUPLICATE_RTT_RATIO &&
      isSameFrame(frame, previous.frame)
    );
  }

  /** Makes frame provisional until durationMs after the transmission. */
  private setProvisionalFrame(frame: Uint8Array, durationMs: number): void {
    this.provisional = { frame, rttMs: this.rttMs, endMs: this.transmission.sentAtMs + durationMs };
    this.ignoredFrame = null;
  }

  /** Records whether an echo preceded the response. */
  private updateEchoState(): void {
    const { context, hasEcho } = this;
    // Noise may be a corrupt echo, and a late response may arrive before the echo.
    const maxNoiseByteCount = context.isEchoing ? 0 : MIN_FRAME_LENGTH - 1;
    const canHideEcho =
      this.scanner.noiseByteCount > maxNoiseByteCount ||
      context.unansweredRequests.hasRequestToSameSlave(this.transmission);
    if (hasEcho || !canHideEcho) {
      context.isEchoing = hasEcho;
    }
  }

  private acceptResponse({ frame, rttMs }: TimedFrame, isAmbiguous: boolean): void {
    const waitMs = this.context.unansweredRequests.recordResponse(this.transmission, frame);
    this.context.previousResponse = { frame, rttMs };
    this.outcome = {
      status: 'received',
      frame,
      rttMs: Math.round(rttMs),
      ambiguityWaitMs: waitMs ?? (isAmbiguous ? 0 : null),
    };
  }

  private recordFailure(): void {
    const { context, transmission, hasEcho, ignoredFrame } = this;
    const { defect, noiseByteCount } = this.scanner;
    const failure = diagnoseFailure(transmission.request, {
      defect,
      noiseByteCount,
      hasEcho,
      ignoredFrame,
    });
    if (hasEcho) {
      context.isEchoing = true;
    } else if (failure.diagnosis.cause === 'silence') {
      context.isEchoing ??= false;
    }
    // A corrupt frame was the response, unless it may have been the echo or a late response.
    const isAnswered =
      failure.status === 'crc' &&
      (hasEcho || !context.isEchoing) &&
      !context.unansweredRequests.hasRequestToSameSlave(transmission);
    if (!isAnswered) {
      context.unansweredRequests.addTransmission(transmission);
    }
    this.outcome = failure;
  }
}
