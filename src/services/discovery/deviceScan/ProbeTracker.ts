import type { Segment, SegmentHandler } from '../../../modbus/framing/FrameSplitter';
import { decodeResponse } from '../../../modbus/pdu/decodeResponse';
import { encodeRequest } from '../../../modbus/pdu/encodeRequest';
import { EXCEPTION_FLAG, GATEWAY_EXCEPTION_CODES } from '../../../modbus/pdu/exceptions';
import { answersRequest, hasExpectedHeader } from '../../../modbus/pdu/matchResponse';
import type { Message } from '../../../modbus/pdu/message';
import { areBytesEqual } from '../../../modbus/pdu/packing';
import type { ReadRequest } from '../../../modbus/pdu/request';
import { hasExceptionCode } from '../../../modbus/pdu/result';
import { TURNAROUND_BYTES } from '../../../models/bus/diagnoseFailure';
import type { ScanTiming } from '../../../models/discovery/scanPlan';

/** A frame may be noise that passes the checksum if more unreadable bytes than this precede it. */
const MAX_TRUSTED_NOISE_LENGTH = 16;

interface SentProbe {
  request: ReadRequest;
  sentAtMs: number;
  hasEcho: boolean;
  responseCount: number;
  /** The start of another master's latest request with the same slave ID and function code. */
  foreignRequestAtMs?: number;
}

export interface ProbeResponse {
  request: ReadRequest;
  responseTimeMs: number;
}

export interface ProbeListener {
  onResponse(response: ProbeResponse): void;
  /** One probe received two responses. */
  onSharedId(slaveId: number): void;
}

/** Attributes the traffic at one serial setting to probes that were sent without waiting. */
export class ProbeTracker implements SegmentHandler {
  /** Newest first. */
  private readonly probes: SentProbe[] = [];
  private readonly responseTimeMsById = new Map<number, number>();
  /** IDs of frames that arrived in noise, and need a second frame. */
  private readonly unconfirmedIds = new Set<number>();
  private readonly noiseIntervals: Pick<Segment, 'startMs' | 'endMs'>[] = [];
  private noiseLength = 0;

  constructor(
    private readonly timing: ScanTiming,
    private readonly listener: ProbeListener,
  ) {}

  addProbe(request: ReadRequest, sentAtMs: number): void {
    this.probes.unshift({ request, sentAtMs, hasEcho: false, responseCount: 0 });
  }

  /** True if unreadable bytes, and no response, have followed the latest probe. */
  hasNoiseAfterLatestProbe(): boolean {
    const [{ sentAtMs, responseCount }] = this.probes;
    return responseCount === 0 && this.noiseIntervals.some(({ endMs }) => endMs >= sentAtMs);
  }

  /** Returns the probes whose only response arrived in noise. */
  listUnconfirmedProbes(): ReadRequest[] {
    return this.probes
      .map(({ request }) => request)
      .filter(({ slaveId }) => this.unconfirmedIds.has(slaveId));
  }

  /** Returns the probes that were on the wire with unreadable bytes, and whose response is overdue. */
  listCollidedProbes(nowMs: number): ReadRequest[] {
    const { transferMs, responseWindowMs } = this.timing;
    return this.noiseIntervals
      .filter(({ endMs }) => endMs + responseWindowMs <= nowMs)
      .flatMap(({ startMs, endMs }) => this.listProbes(startMs - transferMs, endMs))
      .map(({ request }) => request);
  }

  /** Returns the probes that may have reached a slave whose response was lost, or that collided with a response. */
  listInconclusiveProbes(): ReadRequest[] {
    const { transferMs, responseWindowMs } = this.timing;
    // A found slave that missed a probe answered it while something else was on the wire.
    const collisionTimesMs = this.probes.flatMap(({ request, sentAtMs, responseCount }) => {
      const responseTimeMs = this.responseTimeMsById.get(request.slaveId);
      return responseCount === 0 && responseTimeMs !== undefined ? [sentAtMs + responseTimeMs] : [];
    });
    const matchesKnownCollision = (noiseMs: number): boolean =>
      collisionTimesMs.some(
        (timeMs) =>
          Math.abs(timeMs - noiseMs) <= transferMs &&
          this.listProbes(timeMs - transferMs, timeMs).length > 0,
      );
    return [
      ...collisionTimesMs.flatMap((timeMs) => this.listProbes(timeMs - transferMs, timeMs)),
      ...this.noiseIntervals
        .filter(
          ({ startMs, endMs }) => !matchesKnownCollision(startMs) || !matchesKnownCollision(endMs),
        )
        .flatMap(({ startMs, endMs }) => this.listProbes(startMs - responseWindowMs, endMs)),
    ].map(({ request }) => request);
  }

  expectsResponse(header: Message, startMs: number): boolean {
    const probe = this.findProbe(header, startMs);
    return probe !== undefined && hasExpectedHeader(probe.request, header);
  }

  handleSegment(segment: Segment): void {
    const { kind, bytes, startMs, endMs } = segment;
    if (kind === 'noise') {
      if (!bytes.every((byte) => TURNAROUND_BYTES.includes(byte))) {
        this.noiseLength += bytes.length;
        this.noiseIntervals.push({ startMs, endMs });
      }
      return;
    }
    const probe = this.findProbe(segment.message, startMs);
    if (kind === 'request' && probe && startMs > probe.sentAtMs + this.timing.responseWindowMs) {
      probe.foreignRequestAtMs = startMs;
    } else if (
      probe?.hasEcho === false &&
      areBytesEqual(encodeRequest(probe.request).pdu, segment.message.pdu)
    ) {
      probe.hasEcho = true;
    } else if (kind === 'response' && probe !== undefined) {
      this.handleResponse(probe, segment);
    }
    this.noiseLength = 0;
  }

  private listProbes(startMs: number, endMs: number): SentProbe[] {
    return this.probes.filter(({ sentAtMs }) => sentAtMs >= startMs && sentAtMs <= endMs);
  }

  /** A frame can wait in the splitter while its probe is sent again, so its arrival time decides. */
  private findProbe({ slaveId, pdu }: Message, startMs: number): SentProbe | undefined {
    const fc = pdu[0] & ~EXCEPTION_FLAG;
    return this.probes.find(
      ({ request, sentAtMs }) =>
        request.slaveId === slaveId && request.fc === fc && sentAtMs <= startMs,
    );
  }

  private handleResponse(
    probe: SentProbe,
    { message, bytes, endMs }: Segment & { message: Message },
  ): void {
    const { request, sentAtMs, foreignRequestAtMs } = probe;
    const { slaveId } = request;
    if (this.noiseLength > MAX_TRUSTED_NOISE_LENGTH && !this.unconfirmedIds.has(slaveId)) {
      this.unconfirmedIds.add(slaveId);
      return;
    }
    const responseTimeMs = Math.round(endMs - (foreignRequestAtMs ?? sentAtMs));
    const result = answersRequest(request, message)
      ? { ...decodeResponse(request, message), frame: bytes, rttMs: responseTimeMs }
      : null;
    if (result && hasExceptionCode(result, GATEWAY_EXCEPTION_CODES)) {
      return;
    }
    if (!this.responseTimeMsById.has(slaveId)) {
      this.responseTimeMsById.set(slaveId, responseTimeMs);
      this.listener.onResponse({ request, responseTimeMs });
    }
    if (foreignRequestAtMs !== undefined) {
      return;
    }
    probe.responseCount++;
    if (probe.responseCount === 2) {
      this.listener.onSharedId(slaveId);
    }
  }
}
