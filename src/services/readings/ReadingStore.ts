import { createNanoEvents } from 'nanoevents';

import {
  EMPTY_READING_ENTRY,
  getLiveValue,
  WRITE_SETTLING_TIME_MS,
  type ReadingEntry,
  type UnreadCause,
} from '../../models/monitor/liveness';
import {
  getLastGoodReading,
  isCompleteReading,
  isFailedReading,
  type RegisterReading,
} from '../../models/monitor/reading';
import type { Clock } from '../../platform/Clock';
import type { Unsubscribe } from '../../platform/EventSource';
import { Store, type ReadableStore } from '../Store';
import { throttleNotification } from '../timers';

/** Listeners are notified of a new failure at once, and of the recovery no sooner than this, so that a card shows it. */
const FAILURE_DISPLAY_MS = 500;

/** The latest reading of each register. A new reading notifies only that register's listeners. */
export class ReadingStore {
  private readonly failureStore = new Store<RegisterReading[]>([]);
  /** The live readings that failed, or that lack their exponent. */
  readonly failures: ReadableStore<RegisterReading[]> = this.failureStore;

  private readonly unrequestedStore = new Store<ReadonlySet<string>>(new Set());
  /** The IDs of the registers whose unreadCause is notRequested. */
  readonly unrequestedIds: ReadableStore<ReadonlySet<string>> = this.unrequestedStore;

  private readonly entries = new Map<string, ReadingEntry>();
  /** For each changed register, the earliest time at which to notify its listeners. */
  private readonly notifyTimesMs = new Map<string, number>();
  /** Event names have a prefix, because an imported register ID could be "constructor". */
  private readonly events = createNanoEvents<Record<`change:${string}`, () => void>>();
  private readonly scheduleNotification: () => void;

  constructor(
    private readonly clock: Clock,
    private readonly onExpiry: () => void,
  ) {
    this.scheduleNotification = throttleNotification(clock, () => this.notifyListeners());
  }

  getEntry(registerId: string): ReadingEntry {
    return this.entries.get(registerId) ?? EMPTY_READING_ENTRY;
  }

  subscribe(registerId: string, listener: () => void): Unsubscribe {
    return this.events.on(`change:${registerId}`, listener);
  }

  /** Returns the stored reading, which after a failure has its lastGoodReading. */
  addReading(newReading: RegisterReading, isLive: boolean): RegisterReading {
    const { registerId } = newReading;
    const previous = this.getEntry(registerId);
    const hadFailed = previous.reading !== null && isFailedReading(previous.reading);
    const hasFailed = isFailedReading(newReading);
    const reading = hasFailed
      ? { ...newReading, lastGoodReading: getLastGoodReading(previous.reading) }
      : newReading;
    const readAtMs = this.clock.getMonotonicMs();
    this.entries.set(registerId, {
      reading,
      lastCompleteReading: isCompleteReading(reading) ? reading : previous.lastCompleteReading,
      readAtMs,
      isLive,
      settlesAtMs: previous.settlesAtMs,
    });
    if (hasFailed && !hadFailed) {
      this.events.emit(`change:${registerId}`);
    }
    const isRecovery = hadFailed && !hasFailed;
    const pendingAtMs = this.notifyTimesMs.get(registerId) ?? -Infinity;
    this.notifyTimesMs.set(
      registerId,
      isRecovery ? previous.readAtMs + FAILURE_DISPLAY_MS : pendingAtMs,
    );
    this.scheduleNotification();
    return reading;
  }

  setUnreadCause(registerId: string, unreadCause: UnreadCause | undefined): void {
    const entry = this.getEntry(registerId);
    if (entry.reading === null && entry.unreadCause !== unreadCause) {
      this.entries.set(registerId, { ...entry, unreadCause });
      this.notifyTimesMs.set(registerId, -Infinity);
      this.scheduleNotification();
    }
  }

  /** Expires the values of registers that have just been written. */
  recordWrite(registerIds: string[]): void {
    const settlesAtMs = this.clock.getMonotonicMs() + WRITE_SETTLING_TIME_MS;
    registerIds.forEach((id) => this.entries.set(id, { ...this.getEntry(id), settlesAtMs }));
    this.expireValues(registerIds);
  }

  /** Leaves failures live: they apply until the next attempt, however late that is. */
  expireValues(registerIds: string[]): void {
    this.expireEntries(registerIds.filter((id) => getLiveValue(this.getEntry(id)) !== null));
  }

  expireAll(): void {
    this.expireEntries([...this.entries.keys()]);
  }

  /** Removes the readings of all other registers. */
  retainReadings(registerIds: ReadonlySet<string>): void {
    const removedIds = [...this.entries.keys()].filter((id) => !registerIds.has(id));
    removedIds.forEach((id) => this.entries.delete(id));
    this.notifyExpiry(removedIds);
  }

  expireEntries(registerIds: string[]): void {
    registerIds.forEach((id) => this.entries.set(id, { ...this.getEntry(id), isLive: false }));
    this.notifyExpiry(registerIds);
  }

  private notifyExpiry(registerIds: string[]): void {
    if (registerIds.length > 0) {
      registerIds.forEach((id) => this.notifyTimesMs.set(id, -Infinity));
      this.notifyListeners();
      this.onExpiry();
    }
  }

  private updateUnrequestedIds(): void {
    const previousIds = this.unrequestedIds.getState();
    const isUnrequested = (id: string): boolean => this.getEntry(id).unreadCause === 'notRequested';
    if ([...this.notifyTimesMs.keys()].some((id) => previousIds.has(id) !== isUnrequested(id))) {
      this.unrequestedStore.setState(new Set([...this.entries.keys()].filter(isUnrequested)));
    }
  }

  private notifyListeners(): void {
    this.updateUnrequestedIds();
    const nowMs = this.clock.getMonotonicMs();
    const previousFailures = this.failures.getState();
    const failures = previousFailures.filter(
      ({ registerId }) => !this.notifyTimesMs.has(registerId),
    );
    for (const [registerId, notifyAtMs] of [...this.notifyTimesMs]) {
      const { reading, isLive } = this.getEntry(registerId);
      if (isLive && reading !== null && !isCompleteReading(reading)) {
        failures.push(reading);
      }
      if (notifyAtMs <= nowMs) {
        this.notifyTimesMs.delete(registerId);
        this.events.emit(`change:${registerId}`);
      } else {
        this.scheduleNotification();
      }
    }
    if (failures.length > 0 || previousFailures.length > 0) {
      this.failureStore.setState(failures);
    }
  }
}
