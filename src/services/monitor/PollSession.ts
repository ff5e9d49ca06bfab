import { isPossibleRefusal, isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import type { ModbusRequest, ReadRequest } from '../../modbus/pdu/request';
import type { FailedResult } from '../../modbus/pdu/result';
import {
  countRefusedTrials,
  countResult,
  countTransmission,
  type LinkStatistics,
} from '../../models/monitor/linkStatistics';
import { createPolledTables, groupRegistersBySlave } from '../../models/monitor/pollPlan';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { BusServices } from '../BusServices';
import type { ThrottledStore } from '../ThrottledStore';
import { waitForDelay } from '../timers';
import { SlavePoller, type CycleContext } from './SlavePoller';

/** A timeout makes the next cycle overdue, which would replace the failure before a card shows it. */
const FAILURE_DISPLAY_MS = 500;

interface SessionOutput extends Pick<CycleContext, 'publishResult'> {
  statistics: ThrottledStore<LinkStatistics>;
  publishCycle(durationMs: number, polledIds: ReadonlySet<string>): void;
}

/** Unwinds a cycle whose request was cancelled. */
class CycleInterruptedError extends Error {}

/** Runs the cycles of one version of a profile. What it learns about the slaves outlasts a pause. */
export class PollSession {
  private readonly slaves: SlavePoller[];
  private readonly ownRequests = new WeakSet<ModbusRequest>();
  /** By slave ID. A late response explains that slave's next timeout. */
  private readonly lateResults = new Map<number, FailedResult>();
  /** Maps the result of each refused trial to its slave ID. */
  private readonly refusedTrials = new WeakMap<ReadResult, number>();
  private hasFailureInCycle = false;
  /** The registers whose latest read got no valid response. */
  private readonly failedIds = new Set<string>();
  private newFailureAtMs = -Infinity;

  constructor(
    private readonly services: BusServices,
    private readonly profile: Profile,
    private readonly output: SessionOutput,
  ) {
    const timing = services.connection.getTiming();
    this.slaves = groupRegistersBySlave(profile).map(
      (slave) =>
        new SlavePoller(
          slave,
          createPolledTables(profile, slave.registers, timing),
          services.clock,
        ),
    );
  }

  /** Resolves after signal aborts. Nothing is published from then on. */
  async runCycles(signal: AbortSignal): Promise<void> {
    const { clock } = this.services;
    const { pollMs } = this.profile;
    this.subscribeToQueue(signal);
    try {
      let dueMs = clock.getMonotonicMs();
      while (!signal.aborted) {
        await this.runCycle(signal);
        // Counting from the previous due time prevents drift; a slow cycle skips the missed intervals.
        dueMs = Math.max(
          dueMs + pollMs,
          clock.getMonotonicMs(),
          this.newFailureAtMs + Math.min(pollMs, FAILURE_DISPLAY_MS),
        );
        await waitForDelay(clock, dueMs - clock.getMonotonicMs(), signal);
      }
    } catch (error) {
      if (!(error instanceof CycleInterruptedError)) {
        throw error;
      }
    }
  }

  private subscribeToQueue(signal: AbortSignal): void {
    const { requestQueue } = this.services;
    const subscriptions = [
      requestQueue.on('transmit', (_bytes, request) => {
        if (request !== null && this.ownRequests.has(request)) {
          this.output.statistics.changeState((state) => countTransmission(state, request.slaveId));
        }
      }),
      requestQueue.on('lateResponse', (request, lateByMs) => {
        if (this.ownRequests.has(request)) {
          const diagnosis = { cause: 'lateResponse', lateByMs } as const;
          this.lateResults.set(request.slaveId, { status: 'timeout', diagnosis });
        }
      }),
    ];
    subscriptions.forEach((unsubscribe) => signal.addEventListener('abort', unsubscribe));
  }

  private async runCycle(signal: AbortSignal): Promise<void> {
    const { clock } = this.services;
    const startMs = clock.getMonotonicMs();
    const polledIds = new Set<string>();
    const context: CycleContext = {
      sendRead: (request, isTrial) => this.sendRead(request, isTrial, signal),
      publishResult: (registers, address, result) => {
        if (!signal.aborted) {
          registers.forEach(({ id }) => polledIds.add(id));
          this.trackFailures(registers, result);
          this.countPublishedTrial(result);
          this.output.publishResult(registers, address, result);
        }
      },
    };
    this.hasFailureInCycle = false;
    for (const slave of this.slaves) {
      if (slave.isDue() || !this.slaves.some((other) => other.isResponding())) {
        await slave.pollRegisters(context);
      }
    }
    if (signal.aborted) {
      return;
    }
    const cycleMs = Math.round(clock.getMonotonicMs() - startMs);
    const isOverrun = cycleMs > this.profile.pollMs && !this.hasFailureInCycle;
    this.output.statistics.changeState((state) => ({
      ...state,
      cycleMs,
      hasOverrun: state.hasOverrun || isOverrun,
    }));
    this.output.publishCycle(cycleMs, polledIds);
  }

  private async sendRead(
    request: ReadRequest,
    isTrial: boolean,
    signal: AbortSignal,
  ): Promise<ReadResult> {
    const { slaveId } = request;
    const { timeoutMs, requestGapMs: gapMs } = this.profile;
    this.ownRequests.add(request);
    const outcome = await this.services.requestQueue.send(request, { timeoutMs, gapMs, signal });
    if (signal.aborted || outcome.status === 'cancelled' || outcome.status === 'sent') {
      throw new CycleInterruptedError();
    }
    const result = isUnanswered(outcome) ? (this.lateResults.get(slaveId) ?? outcome) : outcome;
    this.lateResults.delete(slaveId);
    this.hasFailureInCycle ||= 'diagnosis' in result;
    if (isTrial && isPossibleRefusal(result)) {
      this.refusedTrials.set(result, slaveId);
      this.output.statistics.changeState((state) => countRefusedTrials(state, slaveId, 1));
    } else {
      this.output.statistics.changeState((state) => countResult(state, slaveId, result));
    }
    return result;
  }

  private trackFailures(registers: RegisterDef[], result: ReadResult): void {
    for (const { id } of registers) {
      if (!('diagnosis' in result)) {
        this.failedIds.delete(id);
      } else if (!this.failedIds.has(id)) {
        this.failedIds.add(id);
        this.newFailureAtMs = this.services.clock.getMonotonicMs();
      }
    }
  }

  /** A refused trial becomes an error if its result fails a register. */
  private countPublishedTrial(result: ReadResult): void {
    const slaveId = this.refusedTrials.get(result);
    if (slaveId !== undefined) {
      this.output.statistics.changeState((state) =>
        countResult(countRefusedTrials(state, slaveId, -1), slaveId, result),
      );
    }
  }
}
