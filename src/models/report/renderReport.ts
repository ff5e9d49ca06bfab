import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import Mustache from 'mustache';

import { describeEvent, summarizeEvents } from '../events/describeEvent';
import { describeAlarmLimits } from '../monitor/alarm';
import { createRegisterSections } from '../monitor/registerSections';
import { getSlaveId } from '../schema/profile';
import { formatSerialConfig } from '../schema/serialConfig';
import type { WriteRecord } from '../schema/writeHistory';
import { ADDRESS_NOTATION_NAMES, describeAddress, type AddressNotation } from '../text/address';
import { FRAMING_NAMES } from '../text/frameText';
import { shortenText } from '../text/shortenText';
import { formatDateTime, formatTime } from '../text/timeText';
import { formatValueWithUnit, getLabelWithoutSlave } from '../values/registerDisplay';
import {
  describeReportContent,
  describeDroppedWrites,
  listFailures,
  listTotals,
} from './describeReport';
import { createLinkRows, type LinkStatisticsRow } from './linkRows';
import { OUTCOME_NAMES, type RegisterCheck, type Report, type ReportForm } from './report';
import { describeScope } from './reportScope';
import { REPORT_TEMPLATE } from './reportTemplate';
import { describeWriteOutcome, isBroadcast, WRITE_OUTCOMES } from './writeRecord';

const NO_VALUE = '–';
const MAX_FAILURE_LINE_COUNT = 20;
const MAX_EVENT_ROW_COUNT = 15;
/** A shorter table needs no headings, and they would push a small meter onto a second page. */
const MIN_TITLED_CHECK_COUNT = 40;
/** Chromium does not repeat a table header that is taller than a quarter of the page. */
const MAX_PAGE_HEADER_TEXT_LENGTH = 120;

/** The values of one section of the template. */
type View = Record<string, unknown>;

/** Omits the date if epochMs is on the day of referenceMs. */
function formatRelativeTime(epochMs: number, referenceMs: number): string {
  return isSameDay(epochMs, referenceMs) ? formatTime(epochMs) : formatDateTime(epochMs);
}

function createDetailViews(
  { profile, scope, link, isListening }: Report,
  form: ReportForm,
  notation: AddressNotation,
): View[] {
  const serialText = link?.serialConfig
    ? formatSerialConfig(link.serialConfig)
    : 'Set in the BLE module';
  const protocolText = link && `Modbus ${FRAMING_NAMES[link.framing]}`;
  return [
    { label: 'Site', text: form.site.trim() },
    { label: 'Technician', text: form.technician.trim() },
    { label: 'Adapter', text: link?.adapter ?? NO_VALUE },
    { label: 'Serial settings', text: link ? serialText : NO_VALUE },
    { label: 'Protocol', text: protocolText ?? NO_VALUE },
    { label: 'Source', text: isListening ? 'Listening to another master' : '' },
    { label: 'Addresses', text: ADDRESS_NOTATION_NAMES[notation] },
    { label: 'Registers', text: describeScope(profile, scope) },
  ].filter(({ text }) => text !== '');
}

function createCheckView(
  { profile, createdAt }: Report,
  { register, reading, outcome, reason }: RegisterCheck,
  notation: AddressNotation,
): View {
  return {
    label: getLabelWithoutSlave(register) || NO_VALUE,
    slaveId: getSlaveId(profile, register),
    address: describeAddress(register, notation),
    value: reading?.status === 'ok' ? formatValueWithUnit(register, reading) : NO_VALUE,
    limits: describeAlarmLimits(register) ?? NO_VALUE,
    time: reading ? formatRelativeTime(reading.ts, createdAt) : NO_VALUE,
    outcome,
    result: OUTCOME_NAMES[outcome],
    reason,
  };
}

/** The sections are Monitor's, except that a starred register stays in its group. */
function createSectionViews(report: Report, notation: AddressNotation): View[] {
  const { profile, checks } = report;
  const viewsById = new Map(
    checks.map((check) => [check.register.id, createCheckView(report, check, notation)]),
  );
  const registers = checks.map(({ register }) => ({ ...register, isStarred: false }));
  return createRegisterSections({ ...profile, registers }).map((section) => ({
    title: checks.length >= MIN_TITLED_CHECK_COUNT && section.title,
    checks: section.registers.map(({ id }) => viewsById.get(id)),
  }));
}

function createWriteView(record: WriteRecord, notation: AddressNotation): View {
  const { ts, lastTs, count, target } = record;
  const [date, time] = formatDateTime(ts).split(' ');
  return {
    label: record.label || NO_VALUE,
    slaveId: isBroadcast(record) ? 'All' : record.slaveId,
    address: target ? describeAddress(target, notation) : NO_VALUE,
    oldValue: record.oldText ?? NO_VALUE,
    newValue: record.newText,
    readBackValue: record.readBackText ?? NO_VALUE,
    date,
    time,
    repetition: count > 1 && `${count} times, until ${formatRelativeTime(lastTs, ts)}`,
    outcome: WRITE_OUTCOMES[record.outcome].total,
    result: describeWriteOutcome(record),
  };
}

/** The app's own writes have their own section; those of another master are events only. */
function createEventsView({ events, isListening, createdAt }: Report): View | null {
  if (events === null) {
    return null;
  }
  const selectedEvents = events.filter(({ details }) => isListening || details.kind !== 'write');
  return {
    summary: summarizeEvents(selectedEvents),
    isTruncated: selectedEvents.length > MAX_EVENT_ROW_COUNT,
    rows: selectedEvents.slice(-MAX_EVENT_ROW_COUNT).map((event) => ({
      ...describeEvent(event),
      time: formatRelativeTime(event.startMs, createdAt),
    })),
  };
}

function createSlaveView({ responseTimes, ...counts }: LinkStatisticsRow): View {
  return {
    ...counts,
    responseTimes: [responseTimes?.minMs, responseTimes?.averageMs, responseTimes?.maxMs].map(
      (timeMs) => (timeMs === undefined ? NO_VALUE : `${Math.round(timeMs)} ms`),
    ),
  };
}

/** Returns a self-contained HTML page. Mustache escapes every value. */
export function renderReport(report: Report, form: ReportForm, notation: AddressNotation): string {
  const { createdAt, profile, isLive, isListening, hasOwnReads, writeHistory } = report;
  return Mustache.render(REPORT_TEMPLATE, {
    pageHeader: [form.site.trim(), profile.name]
      .filter((text) => text !== '')
      .map((text) => shortenText(text, MAX_PAGE_HEADER_TEXT_LENGTH))
      .join(' · '),
    profileName: profile.name,
    date: format(createdAt, 'd MMMM yyyy'),
    time: format(createdAt, "HH:mm:ss 'UTC'xxx"),
    details: createDetailViews(report, form, notation),
    notes: form.notesByProfileId[profile.id]?.trim(),
    content: describeReportContent(report),
    totals: listTotals(report),
    failures: listFailures(report, notation, MAX_FAILURE_LINE_COUNT),
    isLive,
    hasOwnReads,
    activity: isListening ? 'listening' : 'polling',
    sections: createSectionViews(report, notation),
    writes: writeHistory.records.map((record) => createWriteView(record, notation)),
    droppedWritesText: describeDroppedWrites(writeHistory.droppedCount),
    events: createEventsView(report),
    slaves: createLinkRows(report).map(createSlaveView),
  });
}
