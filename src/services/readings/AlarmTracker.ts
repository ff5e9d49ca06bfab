import isEqual from 'fast-deep-equal';

import {
  describeAlarmCrossing,
  findAlarm,
  hasAlarmLimits,
  type Alarm,
} from '../../models/monitor/alarm';
import {
  getDisplayedReading,
  isCompleteReading,
  type RegisterReading,
} from '../../models/monitor/reading';
import { isUnresponsiveStatus } from '../../models/monitor/slaveHealth';
import { qualifyRepeatedLabels } from '../../models/profiles/repeatedLabels';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { DEFAULT_SETTINGS, type Settings } from '../../models/schema/settings';
import { EventEmitter } from '../../platform/EventSource';
import type { CoreServices } from '../CoreServices';
import type { ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';
import type { ReadingFeed } from './ReadingFeed';

interface AlarmEvents {
  /** An alarm of null means inside the limits. */
  crossing(
    register: RegisterDef,
    reading: RegisterReading,
    alarm: Alarm | null,
    previous: Alarm | null,
  ): void;
  /** A reading of registerId is in alarm. It is raised after the crossing that the reading causes. */
  alarmReading(registerId: string): void;
  /** A pause, an outage or an edit ended the alarm of registerId ageMs ago, without a crossing. */
  interruption(registerId: string, ageMs: number): void;
}

/** Lists the live readings that are outside their alarm limits, and logs each crossing. */
export class AlarmTracker extends EventEmitter<AlarmEvents> {
  private readonly alarmIdStore: ThrottledStore<string[]>;
  /** The IDs of the registers that are in alarm. */
  readonly alarmIds: ReadableStore<string[]>;

  private registersWithLimits = new Map<string, RegisterDef>();
  /** By register ID, from the last good response: a failure is not a crossing. */
  private readonly lastAlarms = new Map<string, Alarm | null>();
  private readonly liveAlarmIds = new Set<string>();
  private notation = DEFAULT_SETTINGS.addressNotation;

  constructor(
    private readonly services: Pick<CoreServices, 'clock' | 'trafficLog'>,
    private readonly feed: ReadingFeed,
  ) {
    super();
    this.alarmIds = this.alarmIdStore = new ThrottledStore<string[]>(services.clock, []);
    feed.on('start', (profile) => {
      this.lastAlarms.clear();
      this.loadLimits(profile);
    });
    feed.on('profileChange', (profile) => {
      this.loadLimits(profile);
      this.interruptAlarms((registerId, alarm) => this.findLatestAlarm(registerId) !== alarm);
      this.recheckAlarms();
    });
    feed.on('pause', (_reason, ageMs) => this.interruptAlarms(() => true, ageMs));
    // A recording must not start with an alarm whose register fails or is no longer read.
    feed.on('flush', () => this.interruptAlarms((id) => !this.liveAlarmIds.has(id)));
    feed.on('healthChange', (slaveId, status) => {
      if (isUnresponsiveStatus(status)) {
        this.interruptSlaveAlarms(slaveId);
      }
    });
    feed.on('readings', (readings) => {
      readings.forEach((reading) => this.checkReading(reading));
      const alarmIds = [...this.liveAlarmIds];
      if (!isEqual(alarmIds, this.alarmIds.getState())) {
        this.alarmIdStore.changeState(() => alarmIds);
      }
    });
    feed.on('expiry', () => this.recheckAlarms());
  }

  applySettings({ addressNotation }: Pick<Settings, 'addressNotation'>): void {
    this.notation = addressNotation;
  }

  private recheckAlarms(): void {
    this.liveAlarmIds.clear();
    for (const [registerId, register] of this.registersWithLimits) {
      const { reading, isLive } = this.feed.readings.getEntry(registerId);
      if (isLive && reading !== null && findAlarm(register, reading) !== null) {
        this.liveAlarmIds.add(registerId);
      }
    }
    this.alarmIdStore.resetState([...this.liveAlarmIds]);
  }

  private loadLimits(profile: Profile): void {
    this.registersWithLimits = new Map(
      qualifyRepeatedLabels(profile)
        .filter(hasAlarmLimits)
        .map((register) => [register.id, register]),
    );
  }

  /** Checks the latest reading against the present limits. */
  private findLatestAlarm(registerId: string): Alarm | null {
    const register = this.registersWithLimits.get(registerId);
    const reading = getDisplayedReading(this.feed.readings.getEntry(registerId).reading);
    return register && reading ? findAlarm(register, reading) : null;
  }

  private interruptAlarms(
    isSelected: (registerId: string, alarm: Alarm) => boolean,
    ageMs = 0,
  ): void {
    for (const [registerId, alarm] of this.lastAlarms) {
      if (alarm !== null && isSelected(registerId, alarm)) {
        this.lastAlarms.delete(registerId);
        this.events.emit('interruption', registerId, ageMs);
      }
    }
  }

  /** Each alarm ends at its last reading, because a silence is detected only after timeouts. */
  private interruptSlaveAlarms(slaveId: number): void {
    const profile = this.feed.getProfile();
    const nowMs = this.services.clock.getMonotonicMs();
    for (const [registerId, register] of this.registersWithLimits) {
      if (profile !== null && getSlaveId(profile, register) === slaveId) {
        const { readAtMs } = this.feed.readings.getEntry(registerId);
        this.interruptAlarms((id) => id === registerId, nowMs - readAtMs);
      }
    }
  }

  private checkReading(reading: RegisterReading): void {
    const { registerId } = reading;
    const register = this.registersWithLimits.get(registerId);
    if (register === undefined) {
      return;
    }
    const alarm = findAlarm(register, reading);
    if (alarm === null) {
      this.liveAlarmIds.delete(registerId);
    } else {
      this.liveAlarmIds.add(registerId);
    }
    const previous = this.lastAlarms.get(registerId) ?? null;
    if (isCompleteReading(reading) && alarm !== previous) {
      this.lastAlarms.set(registerId, alarm);
      this.events.emit('crossing', register, reading, alarm, previous);
      this.services.trafficLog.addInfo(describeAlarmCrossing(register, reading, this.notation));
    }
    if (alarm !== null) {
      this.events.emit('alarmReading', registerId);
    }
  }
}
