import { FRAME_CODECS, type RequestFrame } from '../../modbus/framing/framing';
import { MAX_PDU_LENGTH } from '../../modbus/pdu/limits';
import { EXCEPTION_PDU_LENGTH, getExpectedPduLength } from '../../modbus/pdu/pduLength';
import type { CheckPurpose, TrafficEvents } from '../../models/bus/trafficEvents';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { Connection } from '../connection/Connection';
import { Exchange, type ExchangeContext, type ExchangeOutcome } from './Exchange';
import { UnansweredRequests } from './UnansweredRequests';

/** A request is transmitted after this long even if bytes keep arriving. */
const MAX_SILENCE_WAIT_MS = 1000;

/** The half-duplex line: it writes, passes received bytes to the latest exchange, and times every wait. Calls must not overlap. */
export class BusLine {
  readonly context: ExchangeContext;

  private latestExchange: Exchange | null = null;
  private transmitEndMs = -Infinity;
  private lastChunkAtMs = -Infinity;
  private cancelSilenceTimer: CancelTimer | null = null;
  /** Makes the current wait evaluate its end time again. */
  private updateWait: (() => void) | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
    private readonly listener: TrafficEvents,
  ) {
    this.context = {
      unansweredRequests: new UnansweredRequests(clock),
      echoState: 'unknown',
      previousResponse: null,
      emitFrame: (frame) => listener.receive(frame),
    };
    connection.on('data', (chunk) => this.handleChunk(chunk));
    connection.on('closed', () => {
      this.flushExchange();
      this.context.echoState = 'unknown';
      this.context.previousResponse = null;
      this.transmitEndMs = -Infinity;
      this.updateWait?.();
    });
  }

  /** Waits until the last transmission has left the wire and gapMs has passed. Received text does not extend it. */
  waitForGap(gapMs: number): Promise<void> {
    const endMs = this.getGapEndMs(gapMs);
    return this.waitUntil(() => endMs);
  }

  /** Waits until the line has been silent for gapMs. */
  waitForSilence(gapMs: number): Promise<void> {
    const limitMs =
      Math.max(this.clock.getMonotonicMs(), this.getGapEndMs(gapMs)) + MAX_SILENCE_WAIT_MS;
    return this.waitUntil(() => Math.min(this.getGapEndMs(gapMs), limitMs));
  }

  /** Waits until a time that received bytes may move, or until the connection closes. */
  async waitUntil(getEndMs: () => number): Promise<void> {
    const { clock } = this;
    let reachedMs = clock.getMonotonicMs();
    while (getEndMs() > reachedMs && this.connection.isConnected()) {
      const endMs = getEndMs();
      reachedMs = await new Promise<number>((resolve) => {
        const cancelTimer = clock.setTimer(() => resolve(endMs), endMs - clock.getMonotonicMs());
        this.updateWait = () => {
          cancelTimer();
          resolve(clock.getMonotonicMs());
        };
      });
      this.updateWait = null;
    }
  }

  /** Writes a request. From then on, its response is never taken for that of a later request. */
  async startExchange(
    frame: RequestFrame,
    timeoutMs: number,
    purpose?: CheckPurpose,
  ): Promise<Exchange> {
    const { connection, context } = this;
    const timing = {
      ...connection.getTiming(),
      hasExactWireTiming: connection.hasExactWireTiming(),
    };
    const wireTimeMs =
      frame.bytes.length * timing.characterTimeMs +
      this.getWireTimeMs(frame, getExpectedPduLength(frame.request) ?? EXCEPTION_PDU_LENGTH);
    this.flushExchange();
    const transmission = context.unansweredRequests.addRequest(
      frame.request,
      wireTimeMs + timeoutMs,
    );
    const exchange = new Exchange(context, frame, transmission, timing);
    this.latestExchange = exchange;
    await this.writeBytes(frame.bytes, frame.request, purpose);
    // A slow write, as over BLE, does not shorten the timeout.
    transmission.deadlineMs = Math.max(
      transmission.deadlineMs,
      this.clock.getMonotonicMs() + timeoutMs,
    );
    return exchange;
  }

  /** A frame that is still arriving at the timeout is received to its end. */
  async waitForOutcome(exchange: Exchange): Promise<ExchangeOutcome> {
    const { silenceMs } = this.connection.getTiming();
    const maxExtensionMs =
      this.getWireTimeMs(exchange.requestFrame, MAX_PDU_LENGTH) + MAX_SILENCE_WAIT_MS;
    await this.waitUntil(() => {
      if (exchange.hasEnded()) {
        return -Infinity;
      }
      const endMs = exchange.getEndMs();
      const silentAtMs = Math.min(this.lastChunkAtMs + silenceMs, endMs + maxExtensionMs);
      return exchange.hasIncompleteFrame() ? Math.max(endMs, silentAtMs) : endMs;
    });
    return exchange.decideOutcome();
  }

  /** Resolves to false if the write failed, which closes the connection. */
  async writeBytes(...details: Parameters<TrafficEvents['transmit']>): Promise<boolean> {
    const { clock, connection } = this;
    const [bytes] = details;
    const startMs = clock.getMonotonicMs();
    this.latestExchange?.handleSilence();
    this.listener.transmit(...details);
    const isWritten = await connection.write(bytes);
    // A bridge chip accepts bytes long before they have left its UART.
    const wireTimeMs =
      isWritten && connection.hasExactWireTiming()
        ? bytes.length * connection.getTiming().characterTimeMs
        : 0;
    this.transmitEndMs = Math.max(startMs + wireTimeMs, clock.getMonotonicMs());
    return isWritten;
  }

  private handleChunk(bytes: Uint8Array): void {
    const nowMs = this.clock.getMonotonicMs();
    const exchange = this.latestExchange;
    this.lastChunkAtMs = nowMs;
    if (exchange === null || (exchange.hasEnded() && this.context.unansweredRequests.isEmpty())) {
      this.flushExchange();
      this.latestExchange = null;
      this.listener.receive({ kind: 'noise', bytes, startMs: nowMs, endMs: nowMs });
      return;
    }
    this.cancelSilenceTimer?.();
    exchange.addChunk(bytes, nowMs);
    this.updateWait?.();
    if (exchange.hasIncompleteFrame()) {
      this.cancelSilenceTimer = this.clock.setTimer(() => {
        exchange.handleSilence();
        this.updateWait?.();
      }, this.connection.getTiming().silenceMs);
    }
  }

  /** Ends the latest exchange and emits the bytes that it still holds. */
  private flushExchange(): void {
    this.cancelSilenceTimer?.();
    this.latestExchange?.abandonResponse();
    this.latestExchange?.handleSilence();
  }

  private getWireTimeMs({ framing }: RequestFrame, pduLength: number): number {
    return (
      FRAME_CODECS[framing].getFrameLength(pduLength) * this.connection.getTiming().characterTimeMs
    );
  }

  private getGapEndMs(gapMs: number): number {
    return (
      Math.max(this.transmitEndMs, this.lastChunkAtMs) +
      Math.max(gapMs, this.connection.getTiming().frameGapMs)
    );
  }
}
