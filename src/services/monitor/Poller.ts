import type { ReadResult } from '../../modbus/pdu/readResult';
import { EMPTY_LINK_STATISTICS, type LinkStatistics } from '../../models/monitor/linkStatistics';
import { createReading, getReadingKey, type RegisterReading } from '../../models/monitor/reading';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { EventEmitter } from '../../platform/EventSource';
import type { BusServices } from '../BusServices';
import type { ConnectionState } from '../connection/connectionState';
import { Store, type ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
import { PollSession } from './PollSession';
import { ReadingStore } from './ReadingStore';

export type StopReason = 'requested' | 'disconnected' | 'locked';

interface PollerState {
  /** paused: the app is in the background, where Android stops timers. */
  status: 'stopped' | 'polling' | 'paused';
  /** The version of the profile that the readings and statistics belong to. It stays after a stop. */
  profile: Profile | null;
}

interface PollerEvents {
  start(profile: Profile): void;
  stop(reason: StopReason): void;
  pause(): void;
  resume(): void;
  /** The profile was edited. Earlier readings stay valid only for unchangedIds. */
  profileChange(profile: Profile, unchangedIds: ReadonlySet<string>): void;
  /** The readings that one result produced. */
  readings(readings: RegisterReading[]): void;
  /**
   * A cycle has ended; readings has the current reading of every register, in the profile's order.
   * Only those of polledIds were made in this cycle.
   */
  cycle(readings: RegisterReading[], durationMs: number, polledIds: ReadonlySet<string>): void;
}

/** Polls one profile at a time. A disconnection or a bus lock stops it, and the background pauses it. */
export class Poller extends EventEmitter<PollerEvents> {
  private readonly store = new Store<PollerState>({ status: 'stopped', profile: null });
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private readonly readingStore: ReadingStore;
  readonly readings: Pick<ReadingStore, 'getEntry' | 'subscribe' | 'failures'>;

  private readonly statisticsStore: ThrottledStore<LinkStatistics>;
  /** Counted since the last start. */
  readonly statistics: ReadableStore<LinkStatistics>;

  private session: PollSession | null = null;
  private controller: AbortController | null = null;
  private polledConnection: ConnectionState | null = null;

  constructor(private readonly services: BusServices) {
    super();
    const { clock, connection, lifecycle, requestQueue } = services;
    this.readingStore = new ReadingStore(clock);
    this.readings = this.readingStore;
    this.statisticsStore = new ThrottledStore(clock, EMPTY_LINK_STATISTICS);
    this.statistics = this.statisticsStore;
    requestQueue.on('interrupted', (reason) => {
      if (reason === 'background') {
        this.pause();
      } else if (reason !== 'aborted') {
        this.stop(reason);
      }
    });
    lifecycle.on('foreground', () => this.resume());
    connection.on('configChange', () => {
      // Other serial settings change the cheapest plan, and which slaves answer.
      this.readingStore.expireReadings();
      this.replaceSession();
    });
    connection.on('deviceChange', () => this.resetState({ status: 'stopped', profile: null }));
  }

  /** Stops any other profile. Does nothing if profile is being polled, is empty, or the bus is unavailable. */
  start(profile: Profile): void {
    const { connection, requestQueue, lifecycle } = this.services;
    const isBusAvailable = connection.isConnected() && requestQueue.lockPurpose.getState() === null;
    if (!isBusAvailable || profile.registers.length === 0 || this.getPolledId() === profile.id) {
      return;
    }
    this.stop();
    this.resetState({ status: lifecycle.isInForeground() ? 'polling' : 'paused', profile });
    this.events.emit('start', profile);
    this.replaceSession();
  }

  stop(reason: StopReason = 'requested'): void {
    if (this.getState().status !== 'stopped') {
      this.session = null;
      this.interruptCycles('stopped');
      this.events.emit('stop', reason);
    }
  }

  /** Returns the ID of the profile that is being polled or is paused, or null. */
  getPolledId = (): string | null => {
    const { status, profile } = this.getState();
    return status === 'stopped' ? null : (profile?.id ?? null);
  };

  /** Returns the connection as it was during the latest polling, or null before the first. */
  getPolledConnection(): ConnectionState | null {
    return this.polledConnection;
  }

  /** Applies an edit or the deletion of the poller's profile. Call it with all saved profiles. */
  syncProfiles(profiles: Profile[]): void {
    const previous = this.getState().profile;
    const profile = profiles.find(({ id }) => id === previous?.id);
    if (previous === null || profile === previous) {
      return;
    }
    if (profile === undefined || profile.registers.length === 0) {
      this.stop();
      this.resetState({ status: 'stopped', profile: null });
      return;
    }
    const previousKeys = new Set(previous.registers.map((item) => getReadingKey(previous, item)));
    const unchangedIds = new Set(
      profile.registers
        .filter((register) => previousKeys.has(getReadingKey(profile, register)))
        .map(({ id }) => id),
    );
    this.readingStore.expireReadings((registerId) => unchangedIds.has(registerId));
    this.statisticsStore.resetState({ ...this.statistics.getState(), hasOverrun: false });
    this.store.updateState({ profile });
    this.events.emit('profileChange', profile, unchangedIds);
    this.replaceSession();
  }

  /** Takes the result of a read of register alone. Ignores it unless profile is the poller's version. */
  publishReadBack(profile: Profile, register: RegisterDef, result: ReadResult): void {
    if (profile === this.getState().profile) {
      this.publishResult([register], register.address, result);
    }
  }

  private pause(): void {
    if (this.getState().status === 'polling') {
      this.interruptCycles('paused');
      this.events.emit('pause');
    }
  }

  private resume(): void {
    if (this.getState().status === 'paused') {
      this.store.updateState({ status: 'polling' });
      this.events.emit('resume');
      this.restartCycles();
    }
  }

  private resetState(state: PollerState): void {
    this.readingStore.expireReadings(() => false);
    this.statisticsStore.resetState(EMPTY_LINK_STATISTICS);
    this.store.setState(state);
  }

  private interruptCycles(status: 'stopped' | 'paused'): void {
    this.controller?.abort();
    this.readingStore.expireReadings();
    this.store.updateState({ status });
  }

  private replaceSession(): void {
    const { status, profile } = this.getState();
    if (status === 'stopped' || profile === null) {
      return;
    }
    this.polledConnection = this.services.connection.getState();
    this.session = new PollSession(this.services, profile, {
      statistics: this.statisticsStore,
      publishResult: (...details) => this.publishResult(...details),
      publishCycle: (durationMs, polledIds) => {
        const readings = profile.registers.flatMap(
          ({ id }) => this.readings.getEntry(id).reading ?? [],
        );
        this.events.emit('cycle', readings, durationMs, polledIds);
      },
    });
    this.restartCycles();
  }

  private restartCycles(): void {
    this.controller?.abort();
    if (this.getState().status === 'polling') {
      this.controller = new AbortController();
      void this.session?.runCycles(this.controller.signal);
    }
  }

  private publishResult(registers: RegisterDef[], address: number, result: ReadResult): void {
    const ts = this.services.clock.getEpochMs();
    const isLive = this.getState().status === 'polling';
    const readings = registers.map((register) =>
      this.readingStore.addReading(createReading(register, address, result, ts), isLive),
    );
    if (isLive) {
      this.events.emit('readings', readings);
    }
  }
}
