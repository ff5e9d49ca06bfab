import type { ReadResult } from '../../modbus/pdu/readResult';
import { mayChangeSlave, type ModbusRequest } from '../../modbus/pdu/request';
import { isRejected, wasTransmitted, type ModbusResult } from '../../modbus/pdu/result';
import type { PauseReason } from '../../models/events/monitorEvent';
import {
  EMPTY_FEED_STATE,
  type FeedEvents,
  type FeedSource,
  type FeedState,
  type StopReason,
} from '../../models/monitor/feedState';
import {
  countResult,
  EMPTY_LINK_STATISTICS,
  getSlaveStatistics,
  updateSlaveStatistics,
  type LinkStatistics,
} from '../../models/monitor/linkStatistics';
import { findUnchangedIds, type UnreadCause } from '../../models/monitor/liveness';
import { createReading, type RegisterReading } from '../../models/monitor/reading';
import { isUnresponsiveStatus, type SlaveHealth } from '../../models/monitor/slaveHealth';
import { findWrittenRegisters } from '../../models/profiles/registerOverlap';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import { isReadableRegister, type RegisterDef } from '../../models/schema/register';
import type { CancelTimer } from '../../platform/Clock';
import { EventEmitter } from '../../platform/EventSource';
import type { MonitorServices } from '../BusServices';
import { Store, type ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
import { ReadingStore } from './ReadingStore';
import { RegisterDemand } from './RegisterDemand';
import { startOverdueCheck } from './startOverdueCheck';

/**
 * The readings and link statistics of one profile at a time. The Poller or the ProfileListener feeds it.
 * Cards, history, alarms, recording and the report use it without knowing the source.
 */
export class ReadingFeed extends EventEmitter<FeedEvents> {
  private readonly store = new Store(EMPTY_FEED_STATE);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private readonly readingStore: ReadingStore;
  readonly readings: Pick<ReadingStore, 'getEntry' | 'subscribe' | 'failures' | 'unrequestedIds'>;

  private readonly statisticsStore: ThrottledStore<LinkStatistics>;
  /** Counted since the last start. */
  readonly statistics: ReadableStore<LinkStatistics>;

  readonly demand = new RegisterDemand();

  private cancelOverdueCheck: CancelTimer | null = null;

  constructor(private readonly services: MonitorServices) {
    super();
    const { clock, connection, requestQueue, savedData } = services;
    this.readings = this.readingStore = new ReadingStore(clock, () => this.events.emit('expiry'));
    this.statistics = this.statisticsStore = new ThrottledStore(clock, EMPTY_LINK_STATISTICS);
    let previousProfiles = savedData.profiles.getState();
    savedData.profiles.subscribe(() => {
      const previous = this.getProfile(previousProfiles);
      previousProfiles = savedData.profiles.getState();
      this.applyProfileChange(previous, this.getProfile());
    });
    // A disconnection stops the feed before the outstanding request has its result.
    let wasActiveAtTransmission = false;
    requestQueue.on('transmit', () => (wasActiveAtTransmission = this.getActiveId() !== null));
    requestQueue.on('result', (request, result) => {
      const isMonitored = wasActiveAtTransmission || this.getActiveId() !== null;
      if (mayChangeSlave(request) && wasTransmitted(result) && isMonitored) {
        this.addWrite(request, result);
      }
    });
    connection.on('configChange', () => {
      this.readingStore.expireAll();
      if (this.getActiveId() !== null) {
        this.store.updateState({ connection: connection.getState() });
      }
    });
    connection.on('deviceChange', () => this.resetState(EMPTY_FEED_STATE));
  }

  getProfile(profiles = this.services.savedData.profiles.getState()): Profile | null {
    const { profileId } = this.getState();
    return profiles.find(({ id }) => id === profileId) ?? null;
  }

  /** Returns the ID of the profile unless the feed is stopped. */
  getActiveId = (): string | null => {
    const { status, profileId } = this.getState();
    return status === 'stopped' ? null : profileId;
  };

  /** Stops any other source. getPeriodMs returns the expected time between two readings of a register. */
  start(
    profile: Profile,
    source: FeedSource,
    getPeriodMs: (register: RegisterDef) => number,
  ): void {
    const connection = this.services.connection.getState();
    this.resetState({
      status: 'running',
      pauseReason: null,
      profileId: profile.id,
      source,
      connection,
    });
    this.cancelOverdueCheck = startOverdueCheck(this.services.clock, this.readings, {
      listRegisters: () => this.getProfile()?.registers ?? [],
      getPeriodMs,
      onCheck: (overdueIds, missedIds) => {
        this.expireOverdueValues(overdueIds);
        this.events.emit('overdue', missedIds);
      },
    });
    this.events.emit('start', profile);
  }

  stop(reason: StopReason): void {
    if (this.getActiveId() !== null) {
      this.cancelOverdueCheck?.();
      this.readingStore.expireAll();
      this.store.updateState({ status: 'stopped', pauseReason: null });
      this.events.emit('stop', reason);
    }
  }

  /** null resumes. The pause began ageMs ago. */
  setPauseReason(pauseReason: PauseReason | null, ageMs = 0): void {
    const { status, pauseReason: previous } = this.getState();
    if (pauseReason !== null && pauseReason !== previous && status !== 'stopped') {
      this.readingStore.expireAll();
      this.store.updateState({ status: 'paused', pauseReason });
      this.events.emit('pause', pauseReason, ageMs);
    } else if (pauseReason === null && previous !== null) {
      const connection = this.services.connection.getState();
      this.store.updateState({ status: 'running', pauseReason, connection });
      this.events.emit('resume', previous);
    }
  }

  setSlavePaused(slaveId: number, isPaused: boolean, ageMs = 0): void {
    this.events.emit('slavePause', slaveId, isPaused, ageMs);
  }

  /** Reports that the app has just been suspended for durationMs, as a pause that is already over. */
  addSuspension(durationMs: number): void {
    this.setPauseReason('suspended', durationMs);
    this.setPauseReason(null);
  }

  /** The readings must be of the current version of the profile. They are live only if isCurrent and the feed runs. */
  addReadings(newReadings: RegisterReading[], isCurrent = true): void {
    const isLive = isCurrent && this.getState().status === 'running';
    const readings = newReadings.map((reading) => this.readingStore.addReading(reading, isLive));
    this.events.emit('readingsStored');
    if (isLive && readings.length > 0) {
      this.events.emit('readings', readings);
    }
  }

  /** Has no effect on the registers that have a reading. */
  setUnreadCause(registers: RegisterDef[], cause: UnreadCause | undefined): void {
    registers.forEach(({ id }) => this.readingStore.setUnreadCause(id, cause));
  }

  /** The values that request may have changed are not live until they are read again. */
  addWrite(request: ModbusRequest, result: ModbusResult): void {
    const profile = this.getProfile();
    if (profile !== null && !isRejected(result)) {
      this.readingStore.recordWrite(findWrittenRegisters(profile, request).map(({ id }) => id));
    }
    this.events.emit('write', request, result);
  }

  /** The values of the selected registers are not live until they are read again. */
  expireValues(isSelected: (register: RegisterDef, slaveId: number) => boolean): void {
    this.readingStore.expireValues(this.selectRegisters(isSelected).map(({ id }) => id));
  }

  endCycle(
    readings: ReadonlyMap<string, RegisterReading>,
    summary: Pick<LinkStatistics, 'cycleMs' | 'hasOverrun'>,
    ageMs = 0,
  ): void {
    this.statisticsStore.changeState((state) => ({ ...state, ...summary }));
    this.events.emit('cycle', readings, ageMs);
  }

  countResult(slaveId: number, result: ReadResult, ageMs: number): void {
    this.events.emit('beforeResult');
    this.statisticsStore.changeState((state) => countResult(state, slaveId, result));
    this.events.emit('result', slaveId, result, ageMs);
  }

  reportUncertainResponse(slaveId: number): void {
    this.events.emit('uncertainResponse', slaveId);
  }

  requestFlush(): void {
    this.events.emit('flush');
  }

  changeStatistics(getNextState: (state: LinkStatistics) => LinkStatistics): void {
    this.statisticsStore.changeState(getNextState);
  }

  /**
   * No value of a silent slave is live, and every reading of an absent one fails. When the slave
   * returns, those failures stop being live, as a large profile takes a minute to replace them.
   */
  setSlaveHealth(slaveId: number, health: SlaveHealth): void {
    this.events.emit('beforeResult');
    const isOfSlave = (register: RegisterDef, registerSlaveId: number): boolean =>
      registerSlaveId === slaveId && isReadableRegister(register);
    const previous = getSlaveStatistics(this.statistics.getState(), slaveId).health;
    if (health.status === 'silent') {
      this.expireValues(isOfSlave);
    } else if (health.status === 'absent') {
      const ts = this.services.clock.getEpochMs();
      this.addReadings(
        this.selectRegisters(isOfSlave).map((register) =>
          createReading(register, 0, health.failure, ts),
        ),
      );
    } else if (isUnresponsiveStatus(previous)) {
      this.readingStore.expireEntries(this.selectRegisters(isOfSlave).map(({ id }) => id));
    }
    if (health.status !== previous) {
      this.statisticsStore.changeState((state) =>
        updateSlaveStatistics(state, slaveId, { health: health.status }),
      );
      this.events.emit('healthChange', slaveId, health.status, previous);
    }
  }

  private selectRegisters(
    isSelected: (register: RegisterDef, slaveId: number) => boolean,
  ): RegisterDef[] {
    const profile = this.getProfile();
    return (
      profile?.registers.filter((register) =>
        isSelected(register, getSlaveId(profile, register)),
      ) ?? []
    );
  }

  private expireOverdueValues(overdueIds: string[]): void {
    if (this.getState().source === 'listener') {
      // Another master may never repeat a failed read, so its failures expire too.
      this.readingStore.expireEntries(overdueIds);
    } else {
      this.readingStore.expireValues(overdueIds);
    }
  }

  private applyProfileChange(previous: Profile | null, profile: Profile | null): void {
    if (previous === null || profile === previous) {
      return;
    }
    if (profile === null || profile.registers.length === 0) {
      this.resetState(EMPTY_FEED_STATE);
      return;
    }
    const unchangedIds = findUnchangedIds(previous, profile);
    this.readingStore.retainReadings(unchangedIds);
    this.events.emit('profileChange', profile, unchangedIds);
  }

  private resetState(state: FeedState): void {
    this.stop('requested');
    this.readingStore.retainReadings(new Set());
    this.statisticsStore.resetState(EMPTY_LINK_STATISTICS);
    this.store.setState(state);
  }
}
