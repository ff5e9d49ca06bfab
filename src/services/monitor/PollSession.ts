import { sumDurationsMs } from '../../models/lists/numberLists';
import { hasAlarmLimits } from '../../models/monitor/alarm';
import { groupRegistersBySlave } from '../../models/monitor/pollPlan';
import {
  estimatePeriods,
  hasSameReads,
  isReadDue,
  sortOldestFirst,
  type ReadBatch,
  type ReadPeriods,
} from '../../models/monitor/pollSchedule';
import type { RegisterReading } from '../../models/monitor/reading';
import { getNextRetryMs, isUnresponsive, listRetries } from '../../models/monitor/slaveHealth';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import type { Clock } from '../../platform/Clock';
import type { MonitorServices } from '../BusServices';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { createFeedObserver } from '../readings/readObserver';
import { waitForDelay } from '../timers';
import { ProfileReader } from './ProfileReader';

/** Limits the search for what one slave rejects, so that other values keep updating meanwhile. */
const SEARCH_TIME_MS = 8000;
/** From this poll interval on, a slave may be asleep at each cycle, and a single probe would only wake it. */
const MIN_SLEEP_INTERVAL_MS = 5000;
/** A cycle may take this long from the next one, so that the bus is not idle when a batch almost fits. */
const MAX_OVERSHOOT_MS = 15;

interface Cycle {
  profile: Profile;
  signal: AbortSignal;
  index: number;
  /** The time at which the next cycle is due. */
  endMs: number;
  /** The readings made so far, by register ID. */
  readings: Map<string, RegisterReading>;
}

/** Decides what each cycle reads. What it learns about the slaves outlasts a pause and an edit. */
export class PollSession {
  private readonly clock: Clock;
  private readonly profileId: string;
  private readonly reader: ProfileReader;
  private cycleCount = 0;
  /** The latest cycle, until it publishes its readings. */
  private unfinishedCycle: Cycle | null = null;
  /** By register ID, the index of the last cycle that read it. */
  private readonly lastCycleIndices = new Map<string, number>();
  private periods: ReadPeriods;
  private absentRetryAtMs = -Infinity;

  constructor(
    services: MonitorServices,
    private readonly feed: ReadingFeed,
    profile: Profile,
  ) {
    this.clock = services.clock;
    this.profileId = profile.id;
    this.reader = new ProfileReader(services, profile, createFeedObserver(feed));
    this.periods = { priorityMs: profile.pollMs, otherMs: profile.pollMs };
  }

  /** Returns the expected time between two readings of register. */
  getPeriodMs(register: RegisterDef): number {
    if (register.readMode === 'once') {
      return Infinity;
    }
    return this.hasPriority(register) ? this.periods.priorityMs : this.periods.otherMs;
  }

  /** True if a cycle is in progress, and its remaining reads are also valid for editedProfile. */
  canFinishCycle(editedProfile: Profile): boolean {
    const cycle = this.unfinishedCycle;
    return cycle !== null && !cycle.signal.aborted && hasSameReads(cycle.profile, editedProfile);
  }

  /** Resolves after signal aborts. Nothing is published from then on. */
  async runCycles(initialProfile: Profile, signal: AbortSignal): Promise<void> {
    let dueMs = this.clock.getMonotonicMs();
    while (!signal.aborted) {
      // Stars and alarm limits can change without an abort.
      const profile = this.feed.getProfile() ?? initialProfile;
      this.reader.setProfile(profile);
      // Counting from the previous due time prevents drift; a slow cycle skips the missed intervals.
      const endMs = dueMs + profile.pollMs;
      const index = this.cycleCount++;
      await this.runCycle({ profile, signal, index, endMs, readings: new Map() });
      dueMs = Math.max(endMs, this.clock.getMonotonicMs() - MAX_OVERSHOOT_MS);
      await waitForDelay(this.clock, dueMs - this.clock.getMonotonicMs(), signal);
    }
  }

  private async runCycle(cycle: Cycle): Promise<void> {
    const { registers, pollMs } = cycle.profile;
    const startMs = this.clock.getMonotonicMs();
    this.unfinishedCycle = cycle;
    await this.retryUnresponsiveSlaves(cycle);
    const dueRegisters = registers.filter((register) => this.isDue(cycle, register));
    const batches = this.reader.planBatches(dueRegisters);
    const fitsInterval = sumDurationsMs(batches) <= pollMs;
    if (fitsInterval) {
      this.periods = { priorityMs: pollMs, otherMs: pollMs };
      await this.readRegisters(cycle, dueRegisters);
    } else {
      await this.readByPriority(cycle, batches);
    }
    if (!cycle.signal.aborted) {
      this.unfinishedCycle = null;
      const cycleMs = Math.round(this.clock.getMonotonicMs() - startMs);
      const isIncomplete = dueRegisters.some((register) => this.isPending(cycle, register));
      this.feed.endCycle(cycle.readings, {
        cycleMs,
        hasOverrun: !fitsInterval && (cycleMs > pollMs || isIncomplete),
      });
    }
  }

  /** Probes each silent slave. Absent ones take turns, so that they leave the others most of the time. */
  private async retryUnresponsiveSlaves({ profile, signal }: Cycle): Promise<void> {
    const slaves = groupRegistersBySlave(profile, profile.registers.filter(isReadableRegister));
    const isResponding = ({ slaveId }: { slaveId: number }): boolean =>
      !isUnresponsive(this.reader.getHealth(slaveId));
    for (const slave of listRetries(slaves, (slaveId) => this.reader.getHealth(slaveId))) {
      const isLimited = slave.status === 'absent' && slaves.some(isResponding);
      const startMs = this.clock.getMonotonicMs();
      if (isLimited && startMs < this.absentRetryAtMs) {
        continue;
      }
      await this.reader.probeSlave(slave, signal);
      if (profile.pollMs >= MIN_SLEEP_INTERVAL_MS && !isResponding(slave)) {
        await this.reader.probeSlave(slave, signal);
      }
      // An aborted probe may have lasted as long as a pause, which is not time taken from the others.
      if (isLimited && !isResponding(slave) && !signal.aborted) {
        const endMs = this.clock.getMonotonicMs();
        const retry = { allowedAtMs: this.absentRetryAtMs, startMs, endMs };
        this.absentRetryAtMs = getNextRetryMs(retry, profile.pollMs);
      }
    }
  }

  /**
   * Reads the registers that have priority, and then the others, oldest first: at least one batch, and
   * as many as the interval allows. If no register has priority, it reads them all.
   */
  private async readByPriority(cycle: Cycle, batches: ReadBatch[]): Promise<void> {
    const { profile, signal, endMs } = cycle;
    const isPending = (register: RegisterDef): boolean => this.isPending(cycle, register);
    const groups = batches.flatMap((batch) => batch.groups);
    const selectRegisters = (isSelected: (register: RegisterDef) => boolean): RegisterDef[] =>
      groups.filter((group) => group.some(isSelected) && group.some(isPending)).flat();
    this.periods = estimatePeriods(
      this.reader.planBatches(selectRegisters(this.hasPriority)),
      batches.filter((batch) => !batch.registers.every(this.hasPriority)),
      profile.pollMs,
    );
    await this.readRegisters(cycle, selectRegisters(this.hasFixedPriority));
    await this.readRegisters(cycle, selectRegisters(this.isVisible));
    let batchCount = 0;
    for (const batch of sortOldestFirst(batches, this.getLastCycleIndex)) {
      // Rows that have scrolled into view do not wait for the next cycle.
      await this.readRegisters(cycle, selectRegisters(this.isVisible));
      const overshootMs = this.clock.getMonotonicMs() + batch.durationMs - endMs;
      const isOutOfTime = batchCount > 0 && overshootMs > MAX_OVERSHOOT_MS;
      if (signal.aborted || (isOutOfTime && profile.registers.some(this.hasPriority))) {
        return;
      }
      if (batch.registers.some(isPending)) {
        await this.readRegisters(
          cycle,
          batch.registers.filter((register) => this.isDue(cycle, register)),
        );
        batchCount++;
      }
    }
  }

  private async readRegisters(cycle: Cycle, registers: RegisterDef[]): Promise<void> {
    const readings = await this.reader.readRegisters(registers, cycle.signal, SEARCH_TIME_MS);
    for (const [registerId, reading] of readings) {
      cycle.readings.set(registerId, reading);
      this.lastCycleIndices.set(registerId, cycle.index);
    }
  }

  private isDue({ profile }: Cycle, register: RegisterDef): boolean {
    return (
      isReadDue(register, this.feed.readings.getEntry(register.id)) &&
      !isUnresponsive(this.reader.getHealth(getSlaveId(profile, register)))
    );
  }

  private isPending(cycle: Cycle, register: RegisterDef): boolean {
    return !cycle.readings.has(register.id) && this.isDue(cycle, register);
  }

  private readonly getLastCycleIndex = ({ id }: RegisterDef): number =>
    this.lastCycleIndices.get(id) ?? -1;

  private readonly isVisible = (register: RegisterDef): boolean =>
    this.feed.demand.hasRegister('visible', this.profileId, register);

  private readonly hasFixedPriority = (register: RegisterDef): boolean =>
    register.isStarred ||
    hasAlarmLimits(register) ||
    this.feed.demand.hasRegister('recorded', this.profileId, register);

  private readonly hasPriority = (register: RegisterDef): boolean =>
    this.hasFixedPriority(register) || this.isVisible(register);
}
