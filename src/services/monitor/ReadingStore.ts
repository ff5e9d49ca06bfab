import { createNanoEvents } from 'nanoevents';

import { getLastGoodReading, type RegisterReading } from '../../models/monitor/reading';
import type { Clock } from '../../platform/Clock';
import type { Unsubscribe } from '../../platform/EventSource';
import { Store, type ReadableStore } from '../Store';
import { throttleNotification } from '../timers';

export interface ReadingEntry {
  /** null before the first attempt. */
  reading: RegisterReading | null;
  /** False once polling has stopped or paused, until the register is read again. */
  isLive: boolean;
}

export const EMPTY_READING_ENTRY: ReadingEntry = { reading: null, isLive: false };

/** The latest reading of each register. A new reading notifies only that register's listeners. */
export class ReadingStore {
  private readonly failureStore = new Store<RegisterReading[]>([]);
  /** The live readings whose status is not ok. */
  readonly failures: ReadableStore<RegisterReading[]> = this.failureStore;

  private readonly entries = new Map<string, ReadingEntry>();
  private readonly changedIds = new Set<string>();
  /** Event names have a prefix, because an imported register ID could be "constructor". */
  private readonly events = createNanoEvents<Record<`change:${string}`, () => void>>();
  private readonly scheduleNotification: () => void;

  constructor(clock: Clock) {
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
    const { registerId, status } = newReading;
    const reading =
      status === 'ok'
        ? newReading
        : { ...newReading, lastGoodReading: getLastGoodReading(this.getEntry(registerId).reading) };
    this.entries.set(registerId, { reading, isLive });
    this.changedIds.add(registerId);
    this.scheduleNotification();
    return reading;
  }

  /** Marks every reading as not live, and removes those that shouldKeep rejects. Notifies at once. */
  expireReadings(shouldKeep: (registerId: string) => boolean = () => true): void {
    for (const [registerId, { reading }] of this.entries) {
      if (shouldKeep(registerId)) {
        this.entries.set(registerId, { reading, isLive: false });
      } else {
        this.entries.delete(registerId);
      }
      this.changedIds.add(registerId);
    }
    this.notifyListeners();
  }

  private notifyListeners(): void {
    const changedIds = [...this.changedIds];
    const previousFailures = this.failures.getState();
    const failures = previousFailures.filter(({ registerId }) => !this.changedIds.has(registerId));
    this.changedIds.clear();
    for (const registerId of changedIds) {
      const { reading, isLive } = this.getEntry(registerId);
      if (isLive && reading !== null && reading.status !== 'ok') {
        failures.push(reading);
      }
      this.events.emit(`change:${registerId}`);
    }
    if (failures.length > 0 || previousFailures.length > 0) {
      this.failureStore.setState(failures);
    }
  }
}
