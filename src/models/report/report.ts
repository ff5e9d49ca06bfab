import { ALARM_NAMES, findAlarm, hasAlarmLimits } from '../monitor/alarm';
import type { LinkStatistics } from '../monitor/linkStatistics';
import { isCompleteReading, type RegisterReading } from '../monitor/reading';
import { describeFailureCause } from '../monitor/readingProblems';
import type { RegisterWrite } from '../monitor/registerWrite';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { SerialConfig } from '../schema/serialConfig';
import { formatValueWithUnit } from '../values/registerDisplay';

export interface ReportForm {
  site: string;
  technician: string;
  notes: string;
}

export const EMPTY_REPORT_FORM: ReportForm = { site: '', technician: '', notes: '' };

type CheckOutcome = 'pass' | 'fail' | 'unchecked';

export const OUTCOME_NAMES: Record<CheckOutcome, string> = {
  pass: 'Pass',
  fail: 'Fail',
  unchecked: 'Not checked',
};

interface CheckResult {
  outcome: CheckOutcome;
  /** In the user's words; null for a pass. */
  reason: string | null;
}

export interface RegisterCheck extends CheckResult {
  register: RegisterDef;
  reading: RegisterReading | null;
}

/** The state of Monitor at one instant. */
export interface Report {
  createdAt: number;
  profile: Profile;
  isPolling: boolean;
  /** null if the profile has not been polled. serialConfig is null on BLE. */
  link: { adapter: string; serialConfig: SerialConfig | null } | null;
  checks: RegisterCheck[];
  writes: RegisterWrite[];
  statistics: LinkStatistics;
}

/** A pass needs a good, current reading inside limits. */
export function checkReading(
  register: RegisterDef,
  reading: RegisterReading | null,
  isCurrent: boolean,
): CheckResult {
  if (reading === null) {
    return {
      outcome: 'unchecked',
      reason: register.readMode === 'never' ? 'Write-only' : 'Not read',
    };
  }
  if (reading.status === 'unavailable') {
    // A map that covers several models has registers that this one does not implement.
    const outcome = hasAlarmLimits(register) || !isCompleteReading(reading) ? 'fail' : 'unchecked';
    return { outcome, reason: formatValueWithUnit(register, reading) };
  }
  if (reading.status !== 'ok') {
    return { outcome: 'fail', reason: describeFailureCause(reading) };
  }
  const alarm = findAlarm(register, reading);
  if (alarm !== null) {
    return { outcome: 'fail', reason: ALARM_NAMES[alarm] };
  }
  if (!isCurrent) {
    return { outcome: 'unchecked', reason: 'Not live' };
  }
  return hasAlarmLimits(register)
    ? { outcome: 'pass', reason: null }
    : { outcome: 'unchecked', reason: 'No limits' };
}

export function countOutcomes(checks: RegisterCheck[]): Record<CheckOutcome, number> {
  const counts = { pass: 0, fail: 0, unchecked: 0 };
  for (const { outcome } of checks) {
    counts[outcome]++;
  }
  return counts;
}
