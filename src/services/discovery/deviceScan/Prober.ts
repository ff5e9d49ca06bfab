import { MAX_SLAVE_ID, MIN_SLAVE_ID } from '../../../modbus/pdu/limits';
import type { ReadRequest } from '../../../modbus/pdu/request';
import {
  MIN_GAP_SLOT_COUNT,
  type PlannedProbe,
  type ScanTiming,
} from '../../../models/discovery/scanPlan';
import { FrameReader } from '../../bus/FrameReader';
import { waitForDelay } from '../../timers';
import type { ScanContext } from '../ScanRunner';
import { ProbeTracker, type ProbeListener } from './ProbeTracker';

/** Makes a timer due just before its display frame, so that a late callback does not cost a frame. */
const TIMER_MARGIN_MS = 2;
/** Bounds the time that collisions add to a pass. */
const MAX_REPEAT_COUNT = 6;
/** An ID is reported as shared once this many of its rechecks got a corrupt response. */
const RECHECK_COUNT = 3;
/** A probe of a distant ID shows whether the corrupt bytes depend on the ID at all. */
const CONTROL_ID_OFFSET = 123;

export interface ProberListener extends ProbeListener {
  /** True if slaveId needs no further probe. */
  isKnown(slaveId: number): boolean;
  isLineNoisy(): boolean;
  onRecheck(slaveId: number): void;
  /** Unreadable bytes follow the probe of any ID. */
  onLineNoise(): void;
}

/** Sends probes at one serial setting and reads the responses, from construction until close(). */
export class Prober {
  private readonly tracker: ProbeTracker;
  private readonly reader: FrameReader;
  private readonly repeatedRequests = new Set<ReadRequest>();
  private lastSentAtMs = -Infinity;
  /** The planned time of the next probe. */
  private dueMs = 0;

  constructor(
    private readonly context: ScanContext,
    private readonly timing: ScanTiming,
    private readonly listener: ProberListener,
  ) {
    this.tracker = new ProbeTracker(timing, listener);
    this.reader = new FrameReader(context, this.tracker);
  }

  async sendProbes(
    probes: PlannedProbe[],
    onProgress: (probe: PlannedProbe) => void,
  ): Promise<void> {
    const { clock, signal } = this.context;
    this.dueMs = clock.getMonotonicMs() - TIMER_MARGIN_MS;
    for (const probe of probes) {
      if (signal.aborted) {
        return;
      }
      onProgress(probe);
      await this.sendOnSchedule(probe);
      await this.repeatCollidedProbe();
    }
  }

  /** Repeats, one at a time, each probe whose request or response may have been corrupted. */
  async recheckProbes(): Promise<void> {
    const { listener, tracker } = this;
    this.reader.flush();
    const recheckedRequests = new Set<ReadRequest>();
    while (!this.context.signal.aborted) {
      const request = [
        ...tracker.listUnconfirmedProbes(),
        ...(listener.isLineNoisy() ? [] : tracker.listInconclusiveProbes()),
      ].find(
        (candidate) => !recheckedRequests.has(candidate) && !listener.isKnown(candidate.slaveId),
      );
      if (request === undefined) {
        return;
      }
      recheckedRequests.add(request);
      listener.onRecheck(request.slaveId);
      await this.recheckProbe(request);
    }
  }

  close(): void {
    this.reader.close();
  }

  /** A skipped probe keeps its gap, because the plan relies on the times of the others. */
  private async sendOnSchedule({ request, gapMs }: PlannedProbe): Promise<void> {
    const { clock, signal } = this.context;
    if (!this.listener.isKnown(request.slaveId)) {
      await this.sendProbe(request);
    }
    const earliestMs =
      this.lastSentAtMs + MIN_GAP_SLOT_COUNT * this.timing.slotMs - TIMER_MARGIN_MS;
    this.dueMs = Math.max(this.dueMs + gapMs, earliestMs);
    await waitForDelay(clock, this.dueMs - clock.getMonotonicMs(), signal);
  }

  /** A slave never received a probe that collided with a slower slave's response. */
  private async repeatCollidedProbe(): Promise<void> {
    const { repeatedRequests } = this;
    if (repeatedRequests.size === MAX_REPEAT_COUNT) {
      return;
    }
    const request = this.tracker
      .listCollidedProbes(this.context.clock.getMonotonicMs())
      .find(
        (collided) => !repeatedRequests.has(collided) && !this.listener.isKnown(collided.slaveId),
      );
    if (request !== undefined) {
      repeatedRequests.add(request);
      await this.sendOnSchedule({ request, gapMs: MIN_GAP_SLOT_COUNT * this.timing.slotMs });
    }
  }

  private async sendProbe(request: ReadRequest): Promise<void> {
    const { clock, lock, requestQueue, signal } = this.context;
    // An echo or a response can arrive before the write resolves.
    const unsubscribe = requestQueue.on('transmit', () => {
      this.lastSentAtMs = clock.getMonotonicMs();
      this.tracker.addProbe(request, this.lastSentAtMs);
    });
    await lock.sendProbe(request, { signal, timeoutMs: this.timing.responseWindowMs });
    unsubscribe();
  }

  private async recheckProbe(request: ReadRequest): Promise<void> {
    for (let count = 0; count < RECHECK_COUNT; count++) {
      if (!(await this.probeForNoise(request))) {
        return;
      }
    }
    const controlId = ((request.slaveId + CONTROL_ID_OFFSET) % MAX_SLAVE_ID) + MIN_SLAVE_ID;
    if (await this.probeForNoise({ ...request, slaveId: controlId })) {
      this.listener.onLineNoise();
    } else if (!this.context.signal.aborted) {
      this.listener.onSharedId(request.slaveId);
    }
  }

  /** Resolves to true if only unreadable bytes follow request. */
  private async probeForNoise(request: ReadRequest): Promise<boolean> {
    const { clock, signal } = this.context;
    await this.sendProbe(request);
    await waitForDelay(clock, this.timing.responseWindowMs, signal);
    this.reader.flush();
    return !signal.aborted && this.tracker.hasNoiseAfterLatestProbe();
  }
}
