import type { Segment } from '../../modbus/framing/FrameSplitter';
import { FRAMINGS } from '../../modbus/framing/framing';
import { createFrameSplitter } from '../../modbus/framing/streamParsers';
import { EXCEPTION_FLAG } from '../../modbus/pdu/exceptions';
import { hasExpectedHeader } from '../../modbus/pdu/matchResponse';
import type { Message } from '../../modbus/pdu/message';
import { areBytesEqual } from '../../modbus/pdu/packing';
import type { ModbusRequest } from '../../modbus/pdu/request';
import { findRequestError } from '../../modbus/pdu/validateRequest';
import type { ReceivedFrame } from '../../models/bus/trafficEvents';
import type { Clock } from '../../platform/Clock';
import { UnexplainedBursts, type Burst } from './UnexplainedBursts';

/** Older traffic is no evidence. */
const EVIDENCE_WINDOW_MS = 30_000;
/** Bytes that start this soon after a transmission may be its echo or its response. */
const RESPONSE_WINDOW_MS = 500;
/** Holds MIN_BURST_COUNT cycles of a master that polls once a second, after RESPONSE_WINDOW_MS. */
const LISTEN_DURATION_MS = 3500;
const MAX_ECHO_DELAY_MS = 2000;
const MIN_BURST_COUNT = 3;
/** Hours of noise can pass a checksum once. A scan is short, so for it one request is enough. */
const MIN_REQUEST_COUNT = 2;
/** After a silent check has found nothing, the next one needs this many times as many bursts. */
const SUSPICION_BACKOFF_FACTOR = 5;
const MAX_HISTORY_LENGTH = 32;
/** Only this many bytes of each interval are examined, which bounds the cost on a fast line. */
const SAMPLE_LENGTH = 256;
const SAMPLE_INTERVAL_MS = 250;

/** unexplainedBytes: what a master at other serial settings looks like. */
export type OtherMasterEvidence = 'requests' | 'unexplainedBytes';

interface OwnTransmission {
  bytes: Uint8Array;
  request: ModbusRequest | null;
  sentAtMs: number;
  isAnswered: boolean;
}

/** True if there are minCount times, and the pause since the last is no longer than their source takes. */
function isOngoing(timesMs: number[], minCount: number, nowMs: number): boolean {
  const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
  const maxPauseMs = Math.max(LISTEN_DURATION_MS, 2 * Math.max(...gapsMs));
  return timesMs.length >= minCount && nowMs - timesMs[timesMs.length - 1] <= maxPauseMs;
}

/**
 * Finds another master in the traffic of one bus: by its requests, or by bursts of unexplained bytes
 * that keep coming while the app is silent. It sets no timer. isScan selects the lower thresholds of
 * a scan, which fills the bus and has the user watching.
 */
export class OtherMasterDetector {
  private readonly bursts = new UnexplainedBursts((prefix) => this.isResponseStart(prefix));
  private readonly splitters = FRAMINGS.map((framing) =>
    createFrameSplitter(framing, {
      expectsResponse: (header) => this.hasResponseShape(header),
      handleSegment: (segment) => this.handleSegment(segment),
    }),
  );
  /** The latest ones, oldest first. */
  private transmissions: OwnTransmission[] = [];
  private requestTimesMs: number[] = [];
  private sample = { startMs: -Infinity, length: 0 };
  private suspiciousBurstCount = MIN_BURST_COUNT;

  constructor(private readonly clock: Clock) {}

  addTransmission(bytes: Uint8Array, request: ModbusRequest | null): void {
    const sentAtMs = this.clock.getMonotonicMs();
    this.transmissions = [
      ...this.transmissions.slice(1 - MAX_HISTORY_LENGTH),
      { bytes, request, sentAtMs, isAnswered: false },
    ];
  }

  addFrame(frame: ReceivedFrame, silenceMs: number): void {
    if (frame.kind === 'response') {
      this.transmissions.forEach((own) => (own.isAnswered ||= own.request === frame.request));
    }
    // The queue looks only for responses, so a request reaches this as either kind.
    if (frame.kind !== 'noise' && frame.kind !== 'foreign') {
      return;
    }
    const bytes = this.takeSample(frame);
    if (bytes !== null) {
      this.splitters.forEach((splitter) => splitter.addChunk(bytes, frame.endMs));
    }
    if (bytes !== null && frame.kind === 'noise') {
      this.bursts.addBytes({ ...frame, bytes }, silenceMs);
    }
  }

  findEvidence(isScan: boolean): OtherMasterEvidence | null {
    const nowMs = this.clock.getMonotonicMs();
    const requestTimesMs = this.requestTimesMs.filter((ms) => ms >= nowMs - EVIDENCE_WINDOW_MS);
    if (isOngoing(requestTimesMs, isScan ? 1 : MIN_REQUEST_COUNT, nowMs)) {
      return 'requests';
    }
    const burstTimesMs = this.listSuspiciousBursts(isScan)
      .filter((burst) => this.isUnsolicited(burst))
      .map(({ startMs }) => startMs);
    return isOngoing(burstTimesMs, MIN_BURST_COUNT, nowMs) ? 'unexplainedBytes' : null;
  }

  /** Returns until when the app must be silent to learn whether its own requests cause the bursts. */
  getListenEndMs(isScan: boolean): number {
    return (this.listSuspiciousBursts(isScan).at(-1)?.startMs ?? -Infinity) + LISTEN_DURATION_MS;
  }

  /** Keeps a faulty bus from costing a silent check every few requests. */
  raiseSuspicionThreshold(): void {
    this.suspiciousBurstCount *= SUSPICION_BACKOFF_FACTOR;
  }

  resetSuspicionThreshold(): void {
    this.suspiciousBurstCount = MIN_BURST_COUNT;
  }

  /** Returns the recent bursts, or none if they look like the noise of a faulty bus. */
  private listSuspiciousBursts(isScan: boolean): Burst[] {
    const bursts = this.bursts.listBursts(this.clock.getMonotonicMs() - EVIDENCE_WINDOW_MS);
    // A master repeats its requests, so their misdecoded bytes repeat too. Random noise does not.
    const repeatCount = bursts.length - new Set(bursts.map(({ prefixKey }) => prefixKey)).size;
    const isSuspicious = isScan
      ? bursts.length >= this.suspiciousBurstCount ||
        bursts.some((burst) => this.isUnsolicited(burst))
      : repeatCount >= this.suspiciousBurstCount;
    return isSuspicious ? bursts : [];
  }

  private isUnsolicited({ startMs }: Burst): boolean {
    return startMs > (this.transmissions.at(-1)?.sentAtMs ?? -Infinity) + RESPONSE_WINDOW_MS;
  }

  private isResponseStart([slaveId, functionCode]: number[]): boolean {
    const header = { slaveId, pdu: Uint8Array.of(functionCode & ~EXCEPTION_FLAG) };
    return this.transmissions.some(({ request }) => request && hasExpectedHeader(request, header));
  }

  /** Ignores the slave ID, because a response from the wrong slave is no request either. */
  private hasResponseShape({ pdu }: Message): boolean {
    return this.transmissions.some(
      ({ request }) => request && hasExpectedHeader(request, { slaveId: request.slaveId, pdu }),
    );
  }

  /** Returns the part of bytes that fits into the current sample, or null if that is full. */
  private takeSample({ bytes, endMs }: ReceivedFrame): Uint8Array | null {
    const { startMs } = this.sample;
    if (endMs - startMs >= SAMPLE_INTERVAL_MS) {
      // Noise that resembles the header of a long frame would hold back the requests behind it.
      this.splitters.forEach((splitter) => splitter.handleSilence(startMs));
      this.sample = { startMs: endMs, length: 0 };
    }
    const length = Math.min(bytes.length, SAMPLE_LENGTH - this.sample.length);
    this.sample.length += length;
    return length > 0 ? bytes.subarray(0, length) : null;
  }

  private handleSegment(segment: Segment): void {
    if (
      segment.kind === 'request' &&
      segment.request.fc !== 'custom' &&
      findRequestError(segment.request) === null &&
      !this.isPossibleEcho(segment)
    ) {
      this.requestTimesMs = [...this.requestTimesMs.slice(1 - MAX_HISTORY_LENGTH), segment.endMs];
    }
  }

  /** The queue does not recognise the echo of a broadcast, of raw bytes or of an earlier probe. */
  private isPossibleEcho({ bytes, startMs }: Segment): boolean {
    return this.transmissions.some(
      (own) =>
        !own.isAnswered &&
        startMs - own.sentAtMs <= MAX_ECHO_DELAY_MS &&
        (own.request === null || areBytesEqual(own.bytes, bytes)),
    );
  }
}
