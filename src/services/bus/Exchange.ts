import { MAX_FRAME_LENGTH } from '../../modbus/pdu/limits';
import type { EncodedRequest } from '../../modbus/pdu/matchResponse';
import {
  EXCEPTION_RESPONSE_LENGTH,
  getExpectedResponseLength,
} from '../../modbus/pdu/responseLength';
import type { CancelTimer, Clock } from '../../platform/Clock';
import {
  ResponseSelector,
  type ExchangeContext,
  type ExchangeOutcome,
  type ExchangeTiming,
} from './ResponseSelector';
import type { Transmission } from './UnansweredRequests';

/** Times the wait for the response to one transmission. Construct it immediately before the write. */
export class Exchange {
  readonly outcome: Promise<ExchangeOutcome>;

  private resolveOutcome: ((outcome: ExchangeOutcome) => void) | null = null;
  private readonly transmission: Transmission;
  private readonly selector: ResponseSelector;
  private lastChunkAtMs = -Infinity;
  private byteCountAfterDeadline = 0;
  private isWritten = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    context: ExchangeContext,
    encoded: EncodedRequest,
    private readonly timing: ExchangeTiming,
  ) {
    const sentAtMs = clock.getMonotonicMs();
    const responseLength = getExpectedResponseLength(encoded.request) ?? EXCEPTION_RESPONSE_LENGTH;
    const wireTimeMs = (encoded.frame.length + responseLength) * timing.characterTimeMs;
    this.transmission = {
      ...encoded,
      sentAtMs,
      deadlineMs: sentAtMs + wireTimeMs + timing.timeoutMs,
    };
    this.selector = new ResponseSelector(context, this.transmission, timing);
    this.outcome = new Promise((resolve) => {
      this.resolveOutcome = resolve;
    });
  }

  isPending(): boolean {
    return this.selector.outcome === null;
  }

  hasIncompleteFrame(): boolean {
    return this.selector.hasIncompleteFrame();
  }

  getSecondResponse(): Uint8Array | null {
    return this.selector.secondResponse;
  }

  /** Call when the write has resolved. A slow write, as over BLE, does not shorten the timeout. */
  startTimeout(): void {
    const { transmission } = this;
    transmission.deadlineMs = Math.max(
      transmission.deadlineMs,
      this.clock.getMonotonicMs() + this.timing.timeoutMs,
    );
    this.isWritten = true;
    this.updateWait();
  }

  abandonResponse(): void {
    this.selector.abandonResponse();
    this.updateWait();
  }

  /** Also takes the chunks after the outcome, in which it looks for late responses. */
  addChunk(chunk: Uint8Array): void {
    this.lastChunkAtMs = this.clock.getMonotonicMs();
    if (this.lastChunkAtMs > this.transmission.deadlineMs) {
      this.byteCountAfterDeadline += chunk.length;
    }
    this.selector.addChunk(chunk, this.lastChunkAtMs);
    this.updateWait();
  }

  /** Returns the time at which the exchange ends if nothing more arrives. */
  private getEndMs(): number {
    const endMs = this.selector.provisional?.endMs ?? this.transmission.deadlineMs;
    const isStillArriving =
      this.hasIncompleteFrame() && this.byteCountAfterDeadline < MAX_FRAME_LENGTH;
    return isStillArriving ? Math.max(endMs, this.lastChunkAtMs + this.timing.silenceMs) : endMs;
  }

  /** Resolves the outcome if there is one; otherwise sets the timer for the next silence or the end. */
  private updateWait(): void {
    const { clock, selector } = this;
    this.cancelTimer?.();
    if (selector.outcome !== null) {
      this.resolveOutcome?.(selector.outcome);
    } else if (this.isWritten) {
      const nowMs = clock.getMonotonicMs();
      const silentAtMs = this.lastChunkAtMs + this.timing.silenceMs;
      const awaitsSilence = this.hasIncompleteFrame() && silentAtMs > nowMs;
      const dueMs = Math.min(this.getEndMs(), awaitsSilence ? silentAtMs : Infinity);
      this.cancelTimer = clock.setTimer(() => this.handleTimer(dueMs), Math.max(0, dueMs - nowMs));
    }
  }

  private handleTimer(dueMs: number): void {
    // Each scan can find a frame that ends the exchange or moves its end.
    const isTimedOut = (): boolean => this.isPending() && dueMs >= this.getEndMs();
    this.selector.scanBuffer('silent');
    if (isTimedOut()) {
      this.selector.scanBuffer('timedOut');
    }
    if (isTimedOut()) {
      this.selector.handleTimeout();
    }
    this.updateWait();
  }
}
