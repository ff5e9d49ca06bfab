import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import Mustache from 'mustache';

import { describeAlarmLimits } from '../monitor/alarm';
import { describeWrite, formatWrittenValues } from '../monitor/describeWrite';
import type { SlaveStatistics } from '../monitor/linkStatistics';
import { describeFailureCount } from '../monitor/readingProblems';
import type { RegisterWrite } from '../monitor/registerWrite';
import { getSlaveId } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { formatSerialConfig } from '../schema/serialConfig';
import { ADDRESS_NOTATION_NAMES, describeAddress, type AddressNotation } from '../text/address';
import { formatDateTime, formatTime } from '../text/timeText';
import { formatValueWithUnit } from '../values/registerDisplay';
import {
  countOutcomes,
  OUTCOME_NAMES,
  type RegisterCheck,
  type Report,
  type ReportForm,
} from './report';
import { REPORT_TEMPLATE } from './reportTemplate';

const NO_VALUE = '–';

/** The values of one section of the template. */
type View = Record<string, unknown>;

function createDetailViews(
  { profile, link }: Report,
  form: ReportForm,
  notation: AddressNotation,
): View[] {
  const serialText = link?.serialConfig
    ? formatSerialConfig(link.serialConfig)
    : 'Set in the BLE module';
  return [
    { label: 'Site', text: form.site.trim() },
    { label: 'Technician', text: form.technician.trim() },
    { label: 'Adapter', text: link?.adapter ?? NO_VALUE },
    { label: 'Serial settings', text: link ? serialText : NO_VALUE },
    { label: 'Poll interval', text: `${profile.pollMs} ms` },
    { label: 'Addresses', text: ADDRESS_NOTATION_NAMES[notation] },
  ].filter(({ text }) => text !== '');
}

function createCheckView({ register, reading, outcome, reason }: RegisterCheck): View {
  return {
    value: reading?.status === 'ok' ? formatValueWithUnit(register, reading) : NO_VALUE,
    limits: describeAlarmLimits(register) ?? NO_VALUE,
    outcome,
    result: OUTCOME_NAMES[outcome],
    reason,
  };
}

function createWriteView(write: RegisterWrite): View {
  const { oldText, newText, readBackText } = formatWrittenValues(write);
  const { severity, title } = describeWrite(write);
  return {
    oldValue: oldText ?? NO_VALUE,
    newValue: newText,
    readBackValue: readBackText ?? NO_VALUE,
    outcome: severity === 'success' ? 'pass' : 'fail',
    result: title,
  };
}

function createSlaveView({ responseTimes, failureCounts, ...counts }: SlaveStatistics): View {
  return {
    ...counts,
    responseTimes: [responseTimes?.minMs, responseTimes?.averageMs, responseTimes?.maxMs].map(
      (timeMs) => (timeMs === undefined ? NO_VALUE : `${Math.round(timeMs)} ms`),
    ),
    causes: failureCounts.map(describeFailureCount),
  };
}

/** Returns a self-contained HTML page. Mustache escapes every value. */
export function renderReport(report: Report, form: ReportForm, notation: AddressNotation): string {
  const { createdAt, profile, isPolling, checks, writes, statistics } = report;
  const formatEventTime = (epochMs: number): string =>
    isSameDay(epochMs, createdAt) ? formatTime(epochMs) : formatDateTime(epochMs);
  const createRowView = (register: RegisterDef, epochMs: number | undefined): View => ({
    label: register.label || NO_VALUE,
    slaveId: getSlaveId(profile, register),
    address: describeAddress(register, notation),
    time: epochMs === undefined ? NO_VALUE : formatEventTime(epochMs),
  });
  return Mustache.render(REPORT_TEMPLATE, {
    profileName: profile.name,
    date: format(createdAt, 'd MMMM yyyy'),
    time: format(createdAt, "HH:mm:ss 'UTC'xxx"),
    details: createDetailViews(report, form, notation),
    notes: form.notes.trim(),
    counts: countOutcomes(checks),
    isPolling,
    checks: checks.map((check) => ({
      ...createRowView(check.register, check.reading?.ts),
      ...createCheckView(check),
    })),
    writes: writes.map((write) => ({
      ...createRowView(write.register, write.ts),
      ...createWriteView(write),
    })),
    slaves: statistics.slaves.map(createSlaveView),
  });
}
