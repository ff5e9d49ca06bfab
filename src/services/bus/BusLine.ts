import type { RequestFrame } from '../../modbus/framing/framing';
import { MAX_PDU_LENGTH } from '../../modbus/pdu/limits';
import {
  createCancelledResult,
  type CancelReason,
  type ModbusResult,
  type ResponseResult,
} from '../../modbus/pdu/result';
import { SLICE_LEAD_MS, splitIntoSlices } from '../../models/bus/splitIntoSlices';
import type { CheckPurpose, ReceivedFrame, TrafficEvents } from '../../models/bus/trafficEvents';
import type { CancelTimer, Clock } from '../../platform/Clock';
import type { Connection } from '../connection/Connection';
import { EchoDetector } from './EchoDetector';
import { Exchange, type ExchangeOutcome } from './Exchange';
import { ForeignTraffic } from './ForeignTraffic';
import { LineTimer, MAX_SILENCE_WAIT_MS } from './LineTimer';
import { SlaveRecord } from './SlaveRecord';
import { Transmission } from './Transmission';
import { UnansweredRequests } from './UnansweredRequests';

/** The time that slaves get to carry out a broadcast. */
const BROADCAST_TURNAROUND_MS = 100;

/** SendOptions with the settings applied. */
export interface RunOptions {
  timeoutMs: number;
  gapMs: number;
  acceptsEarlierRead?: boolean;
  /** Consulted immediately before each transmission. */
  getCancelReason: () => CancelReason | null;
}

/**
 * The half-duplex line: it writes, passes received bytes to the latest exchange, and holds what
 * outlasts an exchange. Calls must not overlap.
 */
export class BusLine {
  readonly unansweredRequests = new UnansweredRequests<Transmission>();
  readonly echoDetector = new EchoDetector();
  readonly timer: LineTimer;

  private readonly foreignTraffic = new ForeignTraffic();
  private slaveRecords: Partial<Record<number, SlaveRecord>> = {};
  private previousResponse: ResponseResult | null = null;
  private latestExchange: Exchange | null = null;
  private cancelSilenceTimer: CancelTimer | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly clock: Clock,
    private readonly listener: TrafficEvents,
  ) {
    this.timer = new LineTimer(connection, clock);
    connection.on('data', (chunk) => this.handleChunk(chunk));
    connection.on('configChange', () => (this.slaveRecords = {}));
    connection.on('closed', () => {
      this.flushExchange();
      this.echoDetector.resetState();
      this.foreignTraffic.clearBytes();
      this.slaveRecords = {};
      this.previousResponse = null;
      this.timer.transmitEndMs = -Infinity;
      this.timer.updateWait();
    });
  }

  getOrCreateSlaveRecord(slaveId: number): SlaveRecord {
    return (this.slaveRecords[slaveId] ??= new SlaveRecord());
  }

  /** Writes bytes that are no request. */
  sendBytes(bytes: Uint8Array, options: RunOptions): Promise<ModbusResult> {
    return this.writeAfterGap(options, () => this.writeBytes(bytes, null));
  }

  /**
   * Like sendBytes, but a cancellation also takes effect between two slices, and it resolves at
   * most SLICE_LEAD_MS before the last byte is transmitted.
   */
  async sendSlices(bytes: Uint8Array, options: RunOptions): Promise<ModbusResult> {
    const [firstSlice, ...laterSlices] = splitIntoSlices(bytes, this.connection.getTiming());
    const result = await this.sendBytes(firstSlice, options);
    if (result.status !== 'sent') {
      return result;
    }
    for (const slice of laterSlices) {
      await this.timer.waitUntil(() => this.timer.transmitEndMs - SLICE_LEAD_MS);
      const reason = options.getCancelReason();
      if (reason !== null) {
        return createCancelledResult(reason, true);
      }
      await this.writeBytes(slice, null);
    }
    await this.timer.waitUntil(() => this.timer.transmitEndMs - SLICE_LEAD_MS);
    return this.getWriteResult();
  }

  async sendBroadcast(
    { bytes, request }: RequestFrame,
    options: RunOptions,
  ): Promise<ModbusResult> {
    await this.timer.waitForSilence(options.gapMs);
    const result = await this.writeAfterGap(options, () => this.writeBytes(bytes, request));
    if (result.status !== 'sent') {
      return result;
    }
    await this.timer.waitForGap(BROADCAST_TURNAROUND_MS);
    return this.getWriteResult();
  }

  /** Writes a request without waiting for its response, which is still never taken for that of a later request. */
  sendProbe(frame: RequestFrame, options: RunOptions): Promise<ModbusResult> {
    return this.writeAfterGap(options, async () => {
      (await this.startExchange(frame, options.timeoutMs)).abandonResponse();
    });
  }

  /** Writes a request at once. A frame that is still arriving at its timeout is received to its end. */
  async runExchange(
    frame: RequestFrame,
    timeoutMs: number,
    purpose?: CheckPurpose,
  ): Promise<ExchangeOutcome & { transmission: Transmission }> {
    const exchange = await this.startExchange(frame, timeoutMs, purpose);
    const { transmission } = exchange;
    const { silenceMs } = transmission.timing;
    const maxExtensionMs = transmission.getWireTimeMs(MAX_PDU_LENGTH) + MAX_SILENCE_WAIT_MS;
    await this.timer.waitUntil(() => {
      if (exchange.hasEnded()) {
        return -Infinity;
      }
      const endMs = exchange.getEndMs();
      const silentAtMs = Math.min(this.timer.lastChunkAtMs + silenceMs, endMs + maxExtensionMs);
      return exchange.hasIncompleteFrame() ? Math.max(endMs, silentAtMs) : endMs;
    });
    return { ...exchange.decideOutcome(), transmission };
  }

  private async writeAfterGap(
    options: RunOptions,
    write: () => Promise<void>,
  ): Promise<ModbusResult> {
    await this.timer.waitForGap(options.gapMs);
    const reason = options.getCancelReason();
    if (reason !== null) {
      return createCancelledResult(reason, false);
    }
    await write();
    return this.getWriteResult();
  }

  /** A disconnection discards the bytes that the adapter has not transmitted yet. */
  private getWriteResult(): ModbusResult {
    return this.connection.isConnected()
      ? { status: 'sent' }
      : createCancelledResult('disconnected', true);
  }

  private async startExchange(
    frame: RequestFrame,
    timeoutMs: number,
    purpose?: CheckPurpose,
  ): Promise<Exchange> {
    const { clock, connection, echoDetector, unansweredRequests } = this;
    const hasExactWireTiming = connection.hasExactWireTiming();
    const timing = { ...connection.getTiming(), hasExactWireTiming };
    const transmission = new Transmission(frame, timing, clock.getMonotonicMs(), timeoutMs);
    this.flushExchange();
    unansweredRequests.addEntry(transmission, transmission.sentAtMs);
    echoDetector.startRequest(frame.request);
    const exchange = new Exchange(transmission, {
      unansweredRequests,
      foreignTraffic: this.foreignTraffic,
      echoState: echoDetector.getState(),
      previousResponse: this.previousResponse,
      emitFrame: (receivedFrame) => this.handleFrame(receivedFrame),
    });
    this.latestExchange = exchange;
    await this.writeBytes(frame.bytes, frame.request, purpose);
    transmission.recordWriteEnd(clock.getMonotonicMs());
    return exchange;
  }

  /** A failed write closes the connection. */
  private async writeBytes(...details: Parameters<TrafficEvents['transmit']>): Promise<void> {
    const { clock, connection } = this;
    const [bytes] = details;
    const startMs = Math.max(clock.getMonotonicMs(), this.timer.transmitEndMs);
    this.latestExchange?.handleSilence();
    this.listener.transmit(...details);
    const isWritten = await connection.write(bytes);
    // A bridge chip accepts bytes long before they have left its UART.
    const wireTimeMs =
      isWritten && connection.hasExactWireTiming()
        ? bytes.length * connection.getTiming().characterTimeMs
        : 0;
    this.timer.transmitEndMs = Math.max(startMs + wireTimeMs, clock.getMonotonicMs());
  }

  private handleChunk(bytes: Uint8Array): void {
    const nowMs = this.clock.getMonotonicMs();
    const exchange = this.latestExchange;
    this.timer.lastChunkAtMs = nowMs;
    if (exchange === null || (exchange.hasEnded() && this.unansweredRequests.isEmpty(nowMs))) {
      this.flushExchange();
      this.latestExchange = null;
      this.handleFrame({ kind: 'noise', bytes, startMs: nowMs, endMs: nowMs });
      return;
    }
    this.cancelSilenceTimer?.();
    exchange.addChunk(bytes, nowMs);
    this.timer.updateWait();
    if (exchange.hasIncompleteFrame()) {
      this.cancelSilenceTimer = this.clock.setTimer(() => {
        exchange.handleSilence();
        this.timer.updateWait();
      }, this.connection.getTiming().silenceMs);
    }
  }

  private handleFrame(frame: ReceivedFrame): void {
    this.echoDetector.addFrame(frame);
    if (frame.kind === 'response') {
      this.previousResponse = frame.result;
    } else if (frame.kind === 'lateResponse') {
      this.getOrCreateSlaveRecord(frame.request.slaveId).recordLateResponse(frame.minLateByMs);
    }
    this.foreignTraffic.addFrame(frame);
    this.listener.receive(frame);
  }

  /** Ends the latest exchange and emits the bytes that it still holds. */
  private flushExchange(): void {
    this.cancelSilenceTimer?.();
    this.latestExchange?.abandonResponse();
    this.latestExchange?.handleSilence();
  }
}
