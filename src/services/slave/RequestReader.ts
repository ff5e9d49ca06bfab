import { CRC_LENGTH } from '../../modbus/framing/crc';
import type { Segment } from '../../modbus/framing/FrameSplitter';
import { decodeCustomRequest, decodeRequest } from '../../modbus/pdu/decodeRequest';
import { EXCEPTION_FLAG } from '../../modbus/pdu/exceptions';
import { answersRequest, hasExpectedHeader } from '../../modbus/pdu/matchResponse';
import type { Message } from '../../modbus/pdu/message';
import { getResponsePduLength } from '../../modbus/pdu/pduLength';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ReceivedBytes } from '../../models/bus/trafficEvents';
import { RtuRequestLocator } from '../../models/slave/RtuRequestLocator';
import type { Unsubscribe } from '../../platform/EventSource';
import { FrameReader } from '../bus/FrameReader';
import type { BusServices } from '../BusServices';
import type { EchoFilter } from './EchoFilter';

/** Two periods of an FTDI chip's latency timer. */
const USB_ECHO_LATENCY_MS = 32;

/** A valid frame on the bus that is not an echo. */
export interface BusFrame {
  slaveId: number;
  /** null if the frame can only be a response. */
  request: ModbusRequest | null;
  /** The time since the preceding request if the frame could be its response, and otherwise null. */
  responseTimeMs: number | null;
  /** The monotonic time at which its last byte arrived. */
  endMs: number;
}

/** A frame of the wrong length is still a request, which gets an exception. */
function decodeAnyRequest(message: Message): ModbusRequest | null {
  const { pdu } = message;
  const canBeRequest =
    pdu[0] > 0 && pdu[0] < EXCEPTION_FLAG && getResponsePduLength(pdu) !== pdu.length;
  return decodeRequest(message) ?? (canBeRequest ? decodeCustomRequest(message) : null);
}

/** Reads the bus as the slaves slaveIds, at the current serial settings, from construction until close(). */
export class RequestReader {
  private readonly frameReader: FrameReader;
  private readonly locator: RtuRequestLocator | null;
  private readonly subscriptions: Unsubscribe[];
  private previousRequest: { request: ModbusRequest; endMs: number } | null = null;
  private splitByteCount = 0;
  private followsNoise = false;

  constructor(
    private readonly services: BusServices,
    private readonly slaveIds: number[],
    private readonly echoFilter: EchoFilter,
    private readonly onFrame: (frame: BusFrame) => void,
  ) {
    const { clock, connection, requestQueue } = services;
    const { framing } = connection.getState();
    const timing = connection.getTiming();
    this.locator = framing === 'rtu' ? new RtuRequestLocator(slaveIds, timing) : null;
    // Listeners run in order: the locator gets each chunk before the FrameReader, and is asked after it.
    this.subscriptions = [
      connection.on('data', (chunk) => this.locator?.addChunk(chunk, clock.getMonotonicMs())),
    ];
    this.frameReader = new FrameReader(services, {
      expectsResponse: (header) => this.expectsResponse(header),
      handleSegment: (segment) => this.handleSegment(segment),
    });
    this.subscriptions.push(
      connection.on('data', () => this.flushLocatedRequest()),
      requestQueue.on('transmit', (bytes) => this.expectEcho(bytes)),
    );
  }

  close(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.frameReader.close();
  }

  private expectEcho(response: Uint8Array): void {
    const { clock, connection } = this.services;
    const { characterTimeMs, silenceMs } = connection.getTiming();
    const latencyMs = connection.getState().transport === 'usb' ? USB_ECHO_LATENCY_MS : silenceMs;
    const wireTimeMs = response.length * characterTimeMs;
    const nowMs = clock.getMonotonicMs();
    // Bytes from before the response must not be taken for its damaged echo.
    this.frameReader.flush();
    this.echoFilter.addResponse(response, {
      earliestRequestMs: nowMs + (connection.hasExactWireTiming() ? wireTimeMs : 0),
      latestEchoMs: nowMs + wireTimeMs + latencyMs,
    });
  }

  private expectsResponse(header: Message): boolean {
    const previous = this.previousRequest;
    return (
      previous !== null &&
      (!this.slaveIds.includes(header.slaveId) || this.echoFilter.isEchoDue()) &&
      hasExpectedHeader(previous.request, header)
    );
  }

  private flushLocatedRequest(): void {
    const located = this.locator?.findRequest();
    if (!located) {
      return;
    }
    this.frameReader.flush();
    // The splitter takes a request for noise if its length is not the declared one.
    if (this.followsNoise) {
      const nowMs = this.services.clock.getMonotonicMs();
      this.followsNoise = false;
      this.locator?.keepLastBytes(0);
      this.handleFrame({ bytes: located.bytes, startMs: nowMs, endMs: nowMs }, located.message);
    }
  }

  private handleSegment(segment: Segment): void {
    const { followsNoise } = this;
    this.followsNoise = segment.kind === 'noise';
    this.splitByteCount += segment.bytes.length;
    if (segment.kind === 'noise') {
      this.echoFilter.addNoise(segment);
      return;
    }
    const laterByteCount = this.frameReader.receivedByteCount - this.splitByteCount;
    this.locator?.keepLastBytes(laterByteCount);
    const isInsideDamagedFrame = followsNoise && laterByteCount >= CRC_LENGTH;
    this.handleFrame(segment, segment.message, isInsideDamagedFrame);
  }

  private handleFrame(frame: ReceivedBytes, message: Message, isInsideDamagedFrame = false): void {
    const { slaveId } = message;
    const request = decodeAnyRequest(message);
    const isEcho = this.echoFilter.consumeEcho(frame, request?.fc === 5 || request?.fc === 6);
    if (isEcho || (isInsideDamagedFrame && this.slaveIds.includes(slaveId))) {
      return;
    }
    const previous = this.previousRequest;
    const responseTimeMs =
      previous && answersRequest(previous.request, message) ? frame.startMs - previous.endMs : null;
    this.previousRequest = request && { request, endMs: frame.endMs };
    this.onFrame({ slaveId, request, responseTimeMs, endMs: frame.endMs });
  }
}
