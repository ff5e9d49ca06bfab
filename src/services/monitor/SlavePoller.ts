import type { AddressRange } from '../../modbus/pdu/readPlan';
import { isPossibleRefusal, isUnanswered, type ReadResult } from '../../modbus/pdu/readResult';
import type { ReadRequest } from '../../modbus/pdu/request';
import type { PolledTable, SlaveRegisters } from '../../models/monitor/pollPlan';
import type { RegisterDef } from '../../models/schema/register';
import type { Clock } from '../../platform/Clock';
import { locateRefusal } from './locateRefusal';
import { getRangeKey, TablePlan, type PolledRead } from './TablePlan';

const SILENT_SLAVE_RETRY_MS = 5000;
const IGNORED_VALUE_RETRY_MS = 30000;
/** No search starts later than this into a SlaveCycle, so that other values keep updating. */
const SEARCH_TIME_LIMIT_MS = 8000;
/** The lifetime of a refusal of a read that was accepted before. */
const TEMPORARY_REFUSAL_LIFETIME_MS = 60000;
/** Its multiples, modulo 1, spread evenly over a list of any length. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export interface CycleContext {
  /** Rejects if polling is interrupted. isTrial marks a read that tests what the slave accepts. */
  sendRead(request: ReadRequest, isTrial: boolean): Promise<ReadResult>;
  /** The data of a good result starts at address. */
  publishResult(registers: RegisterDef[], address: number, result: ReadResult): void;
}

/** One slave's part of one cycle. */
interface SlaveCycle extends CycleContext {
  searchDeadlineMs: number;
  hasResponse: boolean;
}

type ReadOutcome = 'published' | 'replanned' | 'slaveSilent';

/** Reads the registers of one slave, and distinguishes a refused read from a silent slave. */
export class SlavePoller {
  private readonly plans: TablePlan[];
  /** The latest request that was answered; repeating it shows whether the slave still responds. */
  private controlRequest: ReadRequest | null = null;
  private silentCycleCount = 0;
  private retryAtMs = -Infinity;
  private ignoredRetryCount = 0;
  private ignoredRetryAtMs = -Infinity;

  constructor(
    private readonly slave: SlaveRegisters,
    tables: PolledTable[],
    private readonly clock: Clock,
  ) {
    this.plans = tables.map((table) => new TablePlan(table));
  }

  isResponding(): boolean {
    return this.silentCycleCount === 0;
  }

  /** False for a while after the slave was silent twice in a row. */
  isDue(): boolean {
    return this.silentCycleCount < 2 || this.clock.getMonotonicMs() >= this.retryAtMs;
  }

  async pollRegisters(context: CycleContext): Promise<void> {
    const nowMs = this.clock.getMonotonicMs();
    const cycle = {
      ...context,
      searchDeadlineMs: nowMs + SEARCH_TIME_LIMIT_MS,
      hasResponse: false,
    };
    // After one lost response, a slave that has answered before gets its planned reads and no probe.
    const needsProbe = this.silentCycleCount > (this.controlRequest === null ? 0 : 1);
    if (needsProbe && !(await this.probeSlave(cycle))) {
      return;
    }
    for (const plan of this.plans) {
      plan.removeExpiredRefusals(nowMs);
      if (!(await this.pollTable(cycle, plan))) {
        return;
      }
    }
    this.silentCycleCount = 0;
    await this.retryIgnoredValue(cycle);
  }

  /** Reads one value, another each time, as the slave may ignore merged reads or some addresses. */
  private async probeSlave(cycle: SlaveCycle): Promise<boolean> {
    const requests = this.plans.flatMap((plan) =>
      (plan.reads.length > 0 ? plan.reads : plan.ignoredReads)
        .flatMap(({ parts }) => parts)
        .map((part) => this.createRequest(plan, part)),
    );
    const index = Math.floor(((this.silentCycleCount * GOLDEN_RATIO) % 1) * requests.length);
    const result = await this.sendRequest(cycle, requests[index]);
    if (isUnanswered(result)) {
      this.markSilent(cycle, result);
    }
    return cycle.hasResponse;
  }

  /** Resolves to false if the slave is silent. */
  private async pollTable(cycle: SlaveCycle, plan: TablePlan): Promise<boolean> {
    const publishedKeys = new Set<string>();
    let pendingReads = [...plan.reads];
    while (pendingReads.length > 0) {
      const [read] = pendingReads.splice(0, 1);
      const outcome = await this.pollRead(cycle, plan, read);
      if (outcome === 'slaveSilent') {
        return false;
      }
      publishedKeys.add(getRangeKey(read));
      if (outcome === 'replanned') {
        pendingReads = plan.reads.filter((next) => !publishedKeys.has(getRangeKey(next)));
      }
    }
    return true;
  }

  private async pollRead(
    cycle: SlaveCycle,
    plan: TablePlan,
    read: PolledRead,
  ): Promise<ReadOutcome> {
    const isUntried = !plan.wasAccepted(read) && !plan.isKnownRefusal(read);
    const result = await this.sendRequest(cycle, this.createRequest(plan, read), isUntried);
    if (isUnanswered(result)) {
      // A silent slave may cost only one timeout, so the control request is sent only if a response is likely.
      if (!(cycle.hasResponse || isUntried) || !(await this.sendControlRequest(cycle))) {
        plan.countRefusal(read);
        this.markSilent(cycle, result);
        return 'slaveSilent';
      }
    }
    if (result.status === 'ok') {
      plan.recordAcceptance(read);
    } else if (
      isPossibleRefusal(result) &&
      plan.countRefusal(read) &&
      this.clock.getMonotonicMs() < cycle.searchDeadlineMs &&
      (await this.confirmRefusal(cycle, plan, read))
    ) {
      return 'replanned';
    }
    publishRead(cycle, read, result);
    return 'published';
  }

  /**
   * Resolves to true if the plan changed. That takes a range that is refused twice, with an answer
   * from the slave in between. Trial values are not published: some meters answer a one-register
   * read with a constant.
   */
  private async confirmRefusal(
    cycle: SlaveCycle,
    plan: TablePlan,
    read: PolledRead,
  ): Promise<boolean> {
    const lifetimeMs = plan.wasAccepted(read) ? TEMPORARY_REFUSAL_LIFETIME_MS : Infinity;
    const sendTrial = async (range: AddressRange): Promise<ReadResult> => {
      const result = await this.sendRequest(cycle, this.createRequest(plan, range), true);
      if (result.status === 'ok') {
        plan.recordAcceptance(read, range);
      }
      return result;
    };
    const refusal = await locateRefusal(read.parts, async (range) =>
      isPossibleRefusal(await sendTrial(range)),
    );
    if (!(await this.sendControlRequest(cycle, true))) {
      return false;
    }
    const result = await sendTrial(refusal);
    if (!isPossibleRefusal(result)) {
      return false;
    }
    const nowMs = this.clock.getMonotonicMs();
    // A refused value needs no expiry, because its own read shows when it is accepted again.
    const expiresAtMs = refusal.cause === 'value' ? Infinity : nowMs + lifetimeMs;
    plan.addRefusal(read, { ...refusal, isSilent: isUnanswered(result), expiresAtMs });
    if (refusal.cause === 'value') {
      const values = read.values.filter((value) => getRangeKey(value) === getRangeKey(refusal));
      publishRead(cycle, { ...read, values }, result);
      this.ignoredRetryAtMs = nowMs + IGNORED_VALUE_RETRY_MS;
    }
    return true;
  }

  private async retryIgnoredValue(cycle: SlaveCycle): Promise<void> {
    const ignored = this.plans.flatMap((plan) => plan.ignoredReads.map((read) => ({ plan, read })));
    if (ignored.length === 0 || this.clock.getMonotonicMs() < this.ignoredRetryAtMs) {
      return;
    }
    const { plan, read } = ignored[this.ignoredRetryCount % ignored.length];
    this.ignoredRetryCount++;
    const result = await this.sendRequest(cycle, this.createRequest(plan, read));
    if (result.status === 'ok') {
      plan.recordAcceptance(read);
    } else {
      this.ignoredRetryAtMs = this.clock.getMonotonicMs() + IGNORED_VALUE_RETRY_MS;
    }
    publishRead(cycle, read, result);
  }

  /** Resolves to true if the slave answers. */
  private async sendControlRequest(cycle: SlaveCycle, isTrial = false): Promise<boolean> {
    const request = this.controlRequest;
    return request !== null && !isUnanswered(await this.sendRequest(cycle, request, isTrial));
  }

  private async sendRequest(
    cycle: SlaveCycle,
    request: ReadRequest,
    isTrial = false,
  ): Promise<ReadResult> {
    const result = await cycle.sendRead(request, isTrial);
    if (!isUnanswered(result)) {
      cycle.hasResponse = true;
      this.controlRequest = request;
    }
    return result;
  }

  private createRequest({ fc }: TablePlan, { address, quantity }: AddressRange): ReadRequest {
    return { slaveId: this.slave.slaveId, fc, address, quantity, values: null };
  }

  private markSilent(cycle: SlaveCycle, result: ReadResult): void {
    this.silentCycleCount++;
    this.retryAtMs = this.clock.getMonotonicMs() + SILENT_SLAVE_RETRY_MS;
    cycle.publishResult(this.slave.registers, 0, result);
  }
}

function publishRead(context: CycleContext, read: PolledRead, result: ReadResult): void {
  const registers = read.values.map(({ register }) => register);
  context.publishResult(registers, read.address, result);
}
