import {
  decodeRequestFrame,
  FRAME_CODECS,
  type RequestFrame,
} from '../../src/modbus/framing/framing';
import { EXCEPTION_FLAG } from '../../src/modbus/pdu/exceptions';
import { BROADCAST_SLAVE_ID } from '../../src/modbus/pdu/limits';
import { isReadOnlyRequest } from '../../src/modbus/pdu/request';
import type { SerialConfig } from '../../src/models/schema/serialConfig';
import type { CancelTimer, Clock } from '../../src/platform/Clock';
import { executeRequest } from './executeRequest';
import { FaultInjector } from './FaultInjector';
import { Receiver, type PortOptions } from './Receiver';
import type { SimulatedSlave } from './SimulatedSlave';
import {
  canDecode,
  createTransmission,
  getFrameGapMs,
  overlapsInterval,
  type Transmission,
} from './transmission';

/** Longer than any frame gap or latency timer: a transmission that ended this long ago is fully processed. */
const RETENTION_MS = 100;

/** A master's connection to the bus. */
export interface BusPort {
  /** The bytes start immediately, or after those that the port is still transmitting. */
  write(bytes: Uint8Array): void;
  setConfig(config: SerialConfig): void;
  /** Stops receiving; written bytes still reach the slaves. */
  close(): void;
}

/** A half-duplex RS-485 bus, paced by the baud rate. It sets no timer while it is idle. */
export class SimulatedBus {
  readonly faults = new FaultInjector();
  /** Every write of a port and every response, in the order of scheduling. */
  readonly transmissions: Transmission[] = [];
  /** Set to false for long runs, so that transmissions stops growing. */
  recordsTraffic = true;
  private activeTransmissions: Transmission[] = [];
  private readonly receivers = new Set<Receiver>();
  private readonly responseEndMsBySlave = new Map<SimulatedSlave, number>();

  constructor(
    private readonly clock: Clock,
    public slaves: SimulatedSlave[],
  ) {}

  openPort(initialOptions: PortOptions): BusPort {
    const options = { ...initialOptions };
    const receiver = new Receiver(this.clock, options, (item) => this.findCollisions(item));
    this.receivers.add(receiver);
    // Writes that are less than a frame gap apart form one frame.
    let frameParts: Transmission[] = [];
    let cancelFrameEnd: CancelTimer | undefined;
    return {
      write: (bytes) => {
        const nowMs = this.clock.getMonotonicMs();
        const gapMs = getFrameGapMs(options.config);
        const previousEndMs = frameParts.at(-1)?.endMs ?? -Infinity;
        if (nowMs < previousEndMs + gapMs) {
          cancelFrameEnd?.();
        } else {
          frameParts = [];
        }
        const startMs = Math.max(nowMs, previousEndMs);
        const transmission = createTransmission('master', bytes.slice(), options.config, startMs);
        receiver.ownTransmissions.add(transmission);
        this.addTransmission(transmission);
        const parts = frameParts;
        parts.push(transmission);
        cancelFrameEnd = this.clock.setTimer(
          () => this.handleFrame(parts.splice(0)),
          transmission.endMs + gapMs - nowMs,
        );
      },
      setConfig: (config) => {
        options.config = config;
      },
      close: () => {
        receiver.discardInput();
        this.receivers.delete(receiver);
      },
    };
  }

  /** Returns the recorded transmissions of the ports. */
  getRequests(): Transmission[] {
    return this.transmissions.filter(({ source }) => source === 'master');
  }

  private addTransmission(transmission: Transmission): void {
    const cutoffMs = this.clock.getMonotonicMs() - RETENTION_MS;
    const earliestStartMs = this.activeTransmissions.reduce(
      (timeMs, { startMs, endMs }) => (endMs > cutoffMs ? Math.min(timeMs, startMs) : timeMs),
      cutoffMs,
    );
    this.activeTransmissions = this.activeTransmissions.filter(
      ({ endMs }) => endMs > earliestStartMs,
    );
    this.activeTransmissions.push(transmission);
    if (this.recordsTraffic) {
      this.transmissions.push(transmission);
    }
    for (const receiver of this.receivers) {
      if (this.faults.hasEcho || !receiver.ownTransmissions.has(transmission)) {
        receiver.addTransmission(transmission);
      }
    }
  }

  private findCollisions(transmission: Transmission): Transmission[] {
    const { startMs, endMs } = transmission;
    return this.activeTransmissions.filter(
      (other) => other !== transmission && overlapsInterval(other, startMs, endMs),
    );
  }

  private handleFrame(parts: Transmission[]): void {
    const bytes = Uint8Array.from(parts.flatMap((part) => [...part.bytes]));
    const frame = decodeRequestFrame(bytes);
    const hasCollision = parts.some((part) => this.findCollisions(part).length > 0);
    if (frame === null || hasCollision || this.faults.isSilent) {
      return;
    }
    const request = { ...parts[0], ...frame, endMs: parts[parts.length - 1].endMs };
    for (const slave of this.slaves) {
      if (this.acceptsRequest(slave, request)) {
        this.handleRequest(slave, request);
      }
    }
  }

  private acceptsRequest(
    slave: SimulatedSlave,
    { message, framing, config, startMs }: Transmission & RequestFrame,
  ): boolean {
    const { serialConfig, queuesRequests, minRequestGapMs } = slave.options;
    return (
      (message.slaveId === slave.id || message.slaveId === BROADCAST_SLAVE_ID) &&
      framing === slave.options.framing &&
      !slave.isSilent &&
      canDecode(serialConfig ?? config, config) &&
      (queuesRequests || startMs >= this.getResponseEndMs(slave) + minRequestGapMs)
    );
  }

  private handleRequest(
    slave: SimulatedSlave,
    { message, request, framing, config, endMs }: Transmission & RequestFrame,
  ): void {
    const requestPdu = message.pdu;
    if (message.slaveId === BROADCAST_SLAVE_ID) {
      executeRequest(slave, requestPdu, endMs);
      return;
    }
    const fault = this.faults.takeNextFault();
    const responsePdu =
      fault.exceptionCode === undefined
        ? executeRequest(slave, requestPdu, endMs)
        : [requestPdu[0] | EXCEPTION_FLAG, fault.exceptionCode];
    if (responsePdu === null) {
      return;
    }
    const { linkChangeTime } = slave.options;
    if (linkChangeTime !== 'powerCycle' && !isReadOnlyRequest(request)) {
      slave.applyStoredLink();
    }
    const response = FRAME_CODECS[framing].encodeFrame({
      slaveId: linkChangeTime === 'beforeResponse' ? slave.id : message.slaveId,
      pdu: Uint8Array.from(responsePdu),
    });
    const gapMs = getFrameGapMs(config);
    const turnaroundMs = Math.max(fault.delayMs ?? slave.options.turnaroundMs, gapMs);
    let startMs = Math.max(endMs, this.getResponseEndMs(slave)) + turnaroundMs;
    for (const frame of fault.replaceResponse?.(response) ?? [response]) {
      const transmission = createTransmission('slave', frame, config, startMs);
      this.addTransmission(transmission);
      this.responseEndMsBySlave.set(slave, transmission.endMs);
      startMs = transmission.endMs + gapMs;
    }
  }

  private getResponseEndMs(slave: SimulatedSlave): number {
    return this.responseEndMsBySlave.get(slave) ?? -Infinity;
  }
}
