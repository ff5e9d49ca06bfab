import { decodeCustomRequest, isValidFrame } from '../../modbus/pdu/decodeRequest';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import type { EncodedRequest } from '../../modbus/pdu/matchResponse';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { Clock } from '../../platform/Clock';
import { EventEmitter } from '../../platform/EventSource';
import type { Connection } from '../connection/Connection';
import { waitForDelay } from '../timers';
import { Exchange } from './Exchange';
import type { ExchangeContext, ExchangeOutcome } from './ResponseSelector';
import { UnansweredRequests } from './UnansweredRequests';

export interface BusLineEvents {
  /** Raised immediately before each write. request is null for raw bytes. */
  transmit(bytes: Uint8Array, request: ModbusRequest | null): void;
  /** A valid frame that does not answer the outstanding request, such as another slave's. */
  ignoredFrame(frame: Uint8Array): void;
  /** request, the same object that was sent, was answered after its timeout. */
  lateResponse(request: ModbusRequest, lateByMs: number): void;
}

/** A request is transmitted after this long even if bytes keep arriving. */
const MAX_SILENCE_WAIT_MS = 1000;

/** The half-duplex line: tracks when it is idle, and receives the response to each transmission. Calls must not overlap. */
export class BusLine extends EventEmitter<BusLineEvents> {
  readonly unansweredRequests: UnansweredRequests;

  private readonly context: ExchangeContext;
  private latestExchange: Exchange | null = null;
  private transmitEndMs = -Infinity;
  private lastChunkAtMs = -Infinity;
  /** Until then, more bytes of a burst of late responses may arrive. */
  private lateResponseEndMs = -Infinity;
  /** Aborting it makes the current wait evaluate its end time again. */
  private waitController: AbortController | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
  ) {
    super();
    this.unansweredRequests = new UnansweredRequests(clock);
    this.context = {
      unansweredRequests: this.unansweredRequests,
      isEchoing: null,
      previousResponse: null,
      onIgnoredFrame: (frame) => this.events.emit('ignoredFrame', frame),
    };
    this.unansweredRequests.on('answered', (request, lateByMs) => {
      this.waitController?.abort();
      if (lateByMs > 0) {
        this.events.emit('lateResponse', request, lateByMs);
      }
    });
    connection.on('data', (chunk) => this.handleChunk(chunk));
    connection.on('closed', () => {
      this.latestExchange?.abandonResponse();
      this.context.isEchoing = null;
      this.context.previousResponse = null;
      this.transmitEndMs = -Infinity;
      this.waitController?.abort();
    });
  }

  /** Waits until the last transmission has left the wire and gapMs has passed. Received text does not extend it. */
  waitForGap(gapMs: number): Promise<void> {
    const endMs = this.getGapEndMs(gapMs);
    return this.waitUntil(() => endMs);
  }

  /** Waits until no response is due and the line has been silent for gapMs. */
  waitForSilence(gapMs: number): Promise<void> {
    const limitMs =
      Math.max(this.clock.getMonotonicMs(), this.getGapEndMs(gapMs)) + MAX_SILENCE_WAIT_MS;
    return this.waitUntil(() => {
      const silentAtMs = Math.max(this.getGapEndMs(gapMs), this.lateResponseEndMs);
      return Math.max(Math.min(silentAtMs, limitMs), this.unansweredRequests.getLatestDeadlineMs());
    });
  }

  /**
   * After an ambiguous response, waits for the request's own until no late response has arrived
   * for waitMs, so that a slave can work off its backlog. Returns the response, or null.
   */
  async waitForOwnResponse(encoded: EncodedRequest, waitMs: number): Promise<Uint8Array | null> {
    const idleTimeoutMs = waitMs + this.connection.getTiming().silenceMs;
    let endMs = this.clock.getMonotonicMs() + idleTimeoutMs;
    const unsubscribe = this.unansweredRequests.on('answered', () => {
      endMs = this.clock.getMonotonicMs() + idleTimeoutMs;
    });
    await this.waitUntil(() => (this.unansweredRequests.hasRequest(encoded) ? endMs : -Infinity));
    unsubscribe();
    return this.latestExchange?.getSecondResponse() ?? null;
  }

  async runExchange(encoded: EncodedRequest, timeoutMs: number): Promise<ExchangeOutcome> {
    const exchange = this.createExchange(encoded, timeoutMs);
    await this.writeBytes(encoded.frame, encoded.request);
    exchange.startTimeout();
    return exchange.outcome;
  }

  /**
   * Writes without waiting for a response. If bytes are a Modbus request, its response is due for
   * timeoutMs, and is never taken for a later request's. Resolves to false if the write failed.
   */
  writeWithoutResponse(
    bytes: Uint8Array,
    request: ModbusRequest | null,
    timeoutMs: number,
  ): Promise<boolean> {
    if (isValidFrame(bytes) && bytes[0] !== BROADCAST_SLAVE_ID) {
      const encoded = { frame: bytes, request: request ?? decodeCustomRequest(bytes) };
      this.createExchange(encoded, timeoutMs).abandonResponse();
    }
    return this.writeBytes(bytes, request);
  }

  private createExchange(encoded: EncodedRequest, timeoutMs: number): Exchange {
    const { connection } = this;
    const timing = {
      ...connection.getTiming(),
      timeoutMs,
      hasExactWireTiming: connection.hasExactWireTiming(),
    };
    this.latestExchange = new Exchange(this.clock, this.context, encoded, timing);
    return this.latestExchange;
  }

  private async writeBytes(bytes: Uint8Array, request: ModbusRequest | null): Promise<boolean> {
    const { clock, connection } = this;
    const startMs = clock.getMonotonicMs();
    this.events.emit('transmit', bytes, request);
    const isWritten = await connection.write(bytes);
    // A bridge chip accepts bytes long before they have left its UART.
    const wireTimeMs =
      isWritten && connection.hasExactWireTiming()
        ? bytes.length * connection.getTiming().characterTimeMs
        : 0;
    this.transmitEndMs = Math.max(startMs + wireTimeMs, clock.getMonotonicMs());
    return isWritten;
  }

  private handleChunk(chunk: Uint8Array): void {
    this.lastChunkAtMs = this.clock.getMonotonicMs();
    const exchange = this.latestExchange;
    const expectsLateResponse = !this.unansweredRequests.isEmpty();
    const isSolicited = exchange?.isPending();
    if (isSolicited || expectsLateResponse) {
      exchange?.addChunk(chunk);
    }
    const hasSurplusBytes =
      !isSolicited || (!exchange?.isPending() && exchange?.hasIncompleteFrame());
    const startsBurst = expectsLateResponse && hasSurplusBytes;
    if (startsBurst || this.lastChunkAtMs < this.lateResponseEndMs) {
      this.lateResponseEndMs = this.lastChunkAtMs + this.connection.getTiming().silenceMs;
    }
  }

  private getGapEndMs(gapMs: number): number {
    return (
      Math.max(this.transmitEndMs, this.lastChunkAtMs) +
      Math.max(gapMs, this.connection.getTiming().frameGapMs)
    );
  }

  /** Waits until a time that may move while it waits, or until the connection closes. */
  private async waitUntil(getEndMs: () => number): Promise<void> {
    let reachedMs = this.clock.getMonotonicMs();
    let endMs = getEndMs();
    while (endMs > reachedMs && this.connection.isConnected()) {
      this.waitController = new AbortController();
      const { signal } = this.waitController;
      await waitForDelay(this.clock, endMs - this.clock.getMonotonicMs(), signal);
      reachedMs = signal.aborted ? this.clock.getMonotonicMs() : endMs;
      endMs = getEndMs();
    }
  }
}
