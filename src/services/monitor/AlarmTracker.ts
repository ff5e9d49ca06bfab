import {
  ALARM_NAMES,
  describeAlarmLimits,
  findAlarm,
  hasAlarmLimits,
  type Alarm,
} from '../../models/monitor/alarm';
import { isCompleteReading, type RegisterReading } from '../../models/monitor/reading';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { DEFAULT_SETTINGS, type Settings } from '../../models/schema/settings';
import { formatValueWithUnit, getQualifiedName } from '../../models/values/registerDisplay';
import type { CoreServices } from '../CoreServices';
import type { ReadingFeed } from '../readings/ReadingFeed';
import type { ReadableStore } from '../Store';
import { ThrottledStore } from '../ThrottledStore';

/** Counts the live readings that are outside their alarm limits, and logs each crossing. */
export class AlarmTracker {
  private readonly countStore: ThrottledStore<number>;
  readonly alarmCount: ReadableStore<number>;

  private registersWithLimits = new Map<string, RegisterDef>();
  /** By register ID, from the last good response: a failure or a pause is not a crossing. */
  private readonly lastAlarms = new Map<string, Alarm | null>();
  private readonly liveAlarmIds = new Set<string>();
  private notation = DEFAULT_SETTINGS.addressNotation;

  constructor(
    private readonly services: Pick<CoreServices, 'clock' | 'trafficLog'>,
    private readonly feed: ReadingFeed,
  ) {
    this.countStore = new ThrottledStore(services.clock, 0);
    this.alarmCount = this.countStore;
    feed.on('start', (profile) => {
      this.lastAlarms.clear();
      this.loadLimits(profile);
    });
    feed.on('profileChange', (profile) => {
      this.loadLimits(profile);
      this.recountAlarms();
    });
    feed.on('readings', (readings) => {
      readings.forEach((reading) => this.checkReading(reading));
      if (this.liveAlarmIds.size !== this.alarmCount.getState()) {
        this.countStore.changeState(() => this.liveAlarmIds.size);
      }
    });
    feed.on('expiry', () => this.recountAlarms());
  }

  applySettings({ addressNotation }: Pick<Settings, 'addressNotation'>): void {
    this.notation = addressNotation;
  }

  private recountAlarms(): void {
    this.liveAlarmIds.clear();
    for (const [registerId, register] of this.registersWithLimits) {
      const { reading, isLive } = this.feed.readings.getEntry(registerId);
      if (isLive && reading !== null && findAlarm(register, reading) !== null) {
        this.liveAlarmIds.add(registerId);
      }
    }
    this.countStore.resetState(this.liveAlarmIds.size);
  }

  private loadLimits({ registers }: Profile): void {
    this.registersWithLimits = new Map(
      registers.filter(hasAlarmLimits).map((register) => [register.id, register]),
    );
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
    if (isCompleteReading(reading) && alarm !== (this.lastAlarms.get(registerId) ?? null)) {
      this.lastAlarms.set(registerId, alarm);
      const title = alarm === null ? 'Back inside limits' : ALARM_NAMES[alarm];
      const name = getQualifiedName(register, this.notation);
      this.services.trafficLog.addInfo(
        `${title}: ${name} is ${formatValueWithUnit(register, reading)} (limits: ${describeAlarmLimits(register)})`,
      );
    }
  }
}
