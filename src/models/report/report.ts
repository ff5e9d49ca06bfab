import type { Framing } from '../../modbus/framing/framing';
import type { MonitorEvent } from '../events/monitorEvent';
import { ALARM_NAMES, findAlarm, hasAlarmLimits } from '../monitor/alarm';
import type { LinkStatistics } from '../monitor/linkStatistics';
import { isCompleteReading, type RegisterReading } from '../monitor/reading';
import { describeFailureCause } from '../monitor/readingProblems';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { SerialConfig } from '../schema/serialConfig';
import type { WriteHistory } from '../schema/writeHistory';
import { formatValueWithUnit } from '../values/registerDisplay';
import type { ReportScope } from './reportScope';
import { WRITE_OUTCOMES } from './writeRecord';

export interface ReportForm {
  site: string;
  technician: string;
  /** One visit can cover several profiles, but a note is about one. */
  notesByProfileId: Partial<Record<string, string>>;
}

export const EMPTY_REPORT_FORM: ReportForm = { site: '', technician: '', notesByProfileId: {} };

/** read is a live reading of a register that has no limits. */
type CheckOutcome = 'pass' | 'read' | 'fail' | 'unchecked';
export type TotalKey = CheckOutcome | 'written';

export const OUTCOME_NAMES: Record<CheckOutcome, string> = {
  pass: 'Pass',
  read: 'Read',
  fail: 'Fail',
  unchecked: 'Not checked',
};

interface CheckResult {
  outcome: CheckOutcome;
  /** It is shown to the user, and is null if outcome is pass or read. */
  reason: string | null;
}

export interface RegisterCheck extends CheckResult {
  register: RegisterDef;
  reading: RegisterReading | null;
}

/** What is known about a profile's devices at one instant. */
export interface Report {
  createdAt: number;
  profile: Profile;
  scope: ReportScope;
  /** Monitor is running, or the registers of scope were read anew on the present connection. */
  isLive: boolean;
  /** The readings are the responses to another master's requests. */
  isListening: boolean;
  /** The registers were read for this report, and statistics counts those reads. */
  hasOwnReads: boolean;
  /** null if the profile has not been read. serialConfig is null on BLE. */
  link: { adapter: string; serialConfig: SerialConfig | null; framing: Framing } | null;
  checks: RegisterCheck[];
  writeHistory: WriteHistory;
  /** Counts reads only. */
  statistics: LinkStatistics;
  /** The events since Monitor last started, or null if it started with another profile. */
  events: MonitorEvent[] | null;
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
  return { outcome: hasAlarmLimits(register) ? 'pass' : 'read', reason: null };
}

/** Each register and each write is in exactly one total. */
export function countTotals({ checks, writeHistory }: Report): Record<TotalKey, number> {
  const totals = { pass: 0, read: 0, written: 0, fail: 0, unchecked: 0 };
  for (const { outcome } of checks) {
    totals[outcome]++;
  }
  for (const { outcome, count } of writeHistory.records) {
    totals[WRITE_OUTCOMES[outcome].total] += count;
  }
  return totals;
}
