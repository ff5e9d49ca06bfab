import { findAlarm, type Alarm } from '../../models/monitor/alarm';
import {
  getDisplayedReading,
  isCompleteReading,
  type RegisterReading,
} from '../../models/monitor/reading';
import type { RegisterDef } from '../../models/schema/register';
import { formatValueWithUnit, getQualifiedName } from '../../models/values/registerDisplay';
import type { AlarmTracker } from '../readings/AlarmTracker';
import type { DetectorContext } from './DetectorContext';

/** Turns the crossings of alarm limits into events. */
export class AlarmEventDetector {
  /** By register ID, the epoch time of the latest reading that was in alarm. */
  private readonly lastAlarmTimesMs = new Map<string, number>();
  /** The IDs of the registers that have had no complete reading since their alarm was interrupted. */
  private readonly interruptedIds = new Set<string>();

  constructor(
    private readonly context: DetectorContext,
    alarmTracker: AlarmTracker,
  ) {
    context.feed.on('start', () => this.lastAlarmTimesMs.clear());
    alarmTracker.on('interruption', (registerId) => this.interruptedIds.add(registerId));
    // alarmTracker has subscribed earlier, so it raises the crossings of readings before this runs.
    context.feed.on('readings', (readings) =>
      readings
        .filter(isCompleteReading)
        .forEach(({ registerId }) => this.interruptedIds.delete(registerId)),
    );
    alarmTracker.on('crossing', (...crossing) => this.addCrossing(...crossing));
    alarmTracker.on('alarmReading', (registerId) =>
      this.lastAlarmTimesMs.set(registerId, context.readEpochMs()),
    );
  }

  findLastAlarmMs(registerId: string): number | undefined {
    return this.lastAlarmTimesMs.get(registerId);
  }

  /** Returns the latest value of registerId, or null if that value does not raise alarm. */
  formatAlarmValue(registerId: string, alarm: Alarm): string | null {
    const { feed } = this.context;
    const register = feed.getProfile()?.registers.find(({ id }) => id === registerId);
    const reading = getDisplayedReading(feed.readings.getEntry(registerId).reading);
    return register && reading && findAlarm(register, reading) === alarm
      ? formatValueWithUnit(register, reading)
      : null;
  }

  private addCrossing(
    register: RegisterDef,
    reading: RegisterReading,
    alarm: Alarm | null,
    previous: Alarm | null,
  ): void {
    const { getNotation, publishChange } = this.context;
    const details = {
      kind: 'alarm',
      registerId: register.id,
      registerName: getQualifiedName(register, getNotation()),
      valueText: formatValueWithUnit(register, reading),
    } as const;
    if (previous !== null) {
      const phase = alarm === null ? 'ended' : 'interrupted';
      publishChange({ phase, details: { ...details, alarm: previous } });
    }
    if (alarm !== null) {
      const isContinuation = this.interruptedIds.has(register.id);
      publishChange({ phase: 'started', details: { ...details, alarm }, isContinuation });
    }
  }
}
