import type { Profile } from '../schema/profile';
import { isNumericRegister, type RegisterDef } from '../schema/register';
import { isCompleteReading, type RegisterReading } from './reading';

type AlarmLimits = Pick<RegisterDef, 'alarmLow' | 'alarmHigh'>;

/** A value that is no measurement, such as a sensor's fault code, is inside no limits. */
export type Alarm = 'high' | 'low' | 'unavailable';

export const ALARM_NAMES: Record<Alarm, string> = {
  high: 'High',
  low: 'Low',
  unavailable: 'Unavailable',
};

export function hasAlarmLimits(register: RegisterDef): boolean {
  return (register.alarmLow !== null || register.alarmHigh !== null) && isNumericRegister(register);
}

/** Returns null if register has no limits, the read failed, or the value is inside or on the limits. */
export function findAlarm(register: RegisterDef, reading: RegisterReading): Alarm | null {
  const { value } = reading;
  if (!hasAlarmLimits(register) || !isCompleteReading(reading) || typeof value === 'string') {
    return null;
  }
  if (value === null) {
    return 'unavailable';
  }
  if (value > (register.alarmHigh ?? Infinity)) {
    return 'high';
  }
  return value < (register.alarmLow ?? -Infinity) ? 'low' : null;
}

/** Returns text such as "207 to 253 V" or "at most 80 °C", or null if register has no limits. */
export function describeAlarmLimits(register: RegisterDef): string | null {
  if (!hasAlarmLimits(register)) {
    return null;
  }
  const { alarmLow, alarmHigh, unit } = register;
  const suffix = unit && ` ${unit}`;
  if (alarmLow === null) {
    return `at most ${alarmHigh}${suffix}`;
  }
  return alarmHigh === null
    ? `at least ${alarmLow}${suffix}`
    : `${alarmLow} to ${alarmHigh}${suffix}`;
}

export function applyAlarmLimits(
  profile: Profile,
  targets: RegisterDef[],
  limits: AlarmLimits,
  updatedAt: number,
): Profile {
  const targetIds = new Set(targets.map(({ id }) => id));
  const registers = profile.registers.map((register) =>
    targetIds.has(register.id) ? { ...register, ...limits } : register,
  );
  return { ...profile, registers, updatedAt };
}
