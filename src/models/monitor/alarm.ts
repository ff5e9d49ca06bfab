import { groupByKey } from '../lists/itemLists';
import { isNumericRegister, registerSchema, type RegisterDef } from '../schema/register';
import type { AddressNotation } from '../text/address';
import { formatValueWithUnit, getQualifiedName } from '../values/registerDisplay';
import { isCompleteReading, type RegisterReading } from './reading';

type AlarmLimits = Pick<RegisterDef, 'alarmLow' | 'alarmHigh'>;

export interface LimitsChange {
  /** They all have the same limits now. */
  registers: RegisterDef[];
  /** The first of them with its new limits. */
  result: RegisterDef;
  isValid: boolean;
}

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

/** Returns the log line for a reading that has crossed a limit of register, in either direction. */
export function describeAlarmCrossing(
  register: RegisterDef,
  reading: RegisterReading,
  notation: AddressNotation,
): string {
  const alarm = findAlarm(register, reading);
  const title = alarm === null ? 'Back inside limits' : ALARM_NAMES[alarm];
  const name = getQualifiedName(register, notation);
  return `${title}: ${name} is ${formatValueWithUnit(register, reading)} (limits: ${describeAlarmLimits(register)})`;
}

/** Returns the limits to copy to other registers. One that register lacks before and after is left out. */
export function selectCopiedLimits(
  register: RegisterDef,
  { alarmLow, alarmHigh }: AlarmLimits,
): Partial<AlarmLimits> {
  return {
    ...((alarmLow ?? register.alarmLow) !== null && { alarmLow }),
    ...((alarmHigh ?? register.alarmHigh) !== null && { alarmHigh }),
  };
}

/** Returns the result of applying limits to targets, which are grouped by their present limits. */
export function previewCopiedLimits(
  targets: RegisterDef[],
  limits: Partial<AlarmLimits>,
): LimitsChange[] {
  const groups = groupByKey(targets, ({ alarmLow, alarmHigh }) => `${alarmLow}:${alarmHigh}`);
  return Array.from(groups.values(), (registers) => {
    const result = { ...registers[0], ...limits };
    return { registers, result, isValid: registerSchema.safeParse(result).success };
  });
}

/**
 * Returns the other numeric registers that have the unit and readMode of register, so that the limits
 * of a temperature do not reach its offset setting. An empty unit matches none.
 */
export function findLimitCopyTargets(
  registers: RegisterDef[],
  { id, unit, readMode }: RegisterDef,
): RegisterDef[] {
  return registers.filter(
    (other) =>
      unit !== '' &&
      other.unit === unit &&
      other.readMode === readMode &&
      other.id !== id &&
      isNumericRegister(other),
  );
}
