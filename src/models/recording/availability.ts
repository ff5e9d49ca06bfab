import { formatDurationRange } from '../events/describeEvent';
import {
  closeEvent,
  getLatestTimeMs,
  getMinDurationMs,
  selectEvents,
  selectPauses,
  sumEvents,
  type MonitorEvent,
} from '../events/monitorEvent';
import { sumDurationsMs } from '../lists/numberLists';
import { formatCount } from '../text/countText';
import { formatDuration, formatTime } from '../text/timeText';
import type { RecordingSummary, TimeSpan } from './recordingSummary';

export const TIMELINE_WIDTH = 1000;
/** An outage of seconds stays visible on a timeline of days. */
const MIN_MARK_WIDTH = 12;
/** Adjacent events and rows are timed by separate clock reads, so a smaller difference counts as 0. */
const TIME_TOLERANCE_MS = 250;

export interface SlaveAvailability {
  slaveId: number | null;
  /** The fraction of the polled time, from 0 to 1, in which the slave answered. Pauses do not count. */
  ratio: number;
  outages: MonitorEvent[];
  outageMs: number;
  /** The part of outageMs that unanswered requests confirm. */
  minOutageMs: number;
  /** A damaged response or an exception is an answer, so these do not lower ratio. */
  errors: MonitorEvent[];
  errorCount: number;
}

/** Merged pauses around startMs are taken to be unbroken up to it, as the slave had not been asked. */
function getPolledMs({ startMs, endMs }: TimeSpan, pauses: MonitorEvent[]): number {
  const earlierPauseMs = pauses.reduce(
    (sumMs, pause) => sumMs + Math.min(Math.max(0, startMs - pause.startMs), pause.durationMs),
    0,
  );
  return endMs - startMs - (sumDurationsMs(pauses) - earlierPauseMs);
}

/** Worst first. The slaves of unreadSlaveIds are left out. */
export function listAvailabilities(summary: RecordingSummary): SlaveAvailability[] {
  const { columns, unreadSlaveIds, startMs } = summary;
  const endMs = getLatestTimeMs(summary.events, summary.endMs);
  const events = summary.events.map((event) => closeEvent(event, 'interrupted', endMs));
  return [...new Set(columns.map(({ slaveId }) => slaveId))]
    .filter((slaveId) => !unreadSlaveIds.includes(slaveId))
    .map((slaveId) => {
      const ownEvents = events.filter(
        ({ details }) => 'slaveId' in details && details.slaveId === slaveId,
      );
      const outages = selectEvents(ownEvents, 'outage');
      const errors = selectEvents(ownEvents, 'error');
      const errorCount = sumEvents(errors).occurrenceCount;
      const outageMs = sumDurationsMs(outages);
      const minOutageMs = outages.reduce((sumMs, outage) => sumMs + getMinDurationMs(outage), 0);
      // If the first outage follows no answer, the slave had not been asked before it.
      const first = outages.at(0);
      const hadAnswered =
        first?.details.kind !== 'outage' ||
        !['notAnswering', 'emptyFromStart'].includes(first.details.cause);
      const polledSpan = { startMs: hadAnswered ? startMs : first.startMs, endMs };
      const polledMs = getPolledMs(polledSpan, selectPauses(events, slaveId));
      const answeredMs = polledMs - outageMs < TIME_TOLERANCE_MS ? 0 : polledMs - outageMs;
      const ratio = first ? answeredMs / Math.max(polledMs, 1) : 1;
      return { slaveId, ratio, outages, outageMs, minOutageMs, errors, errorCount };
    })
    .sort(
      (first, second) =>
        first.ratio - second.ratio ||
        second.errorCount - first.errorCount ||
        (first.slaveId ?? 0) - (second.slaveId ?? 0),
    );
}

/** Rounds down, so that only a slave without an outage has 100%. */
export function formatAvailability(ratio: number): string {
  return `${Math.floor(ratio * 10_000) / 100}%`;
}

function describeOutages({ outages, outageMs, minOutageMs }: SlaveAvailability): string {
  const { occurrenceCount } = sumEvents(outages);
  const duration = formatDurationRange(minOutageMs, outageMs);
  const time = formatTime(outages[0].startMs);
  const suffix = outages.at(-1)?.status === 'ended' ? '' : ', no end seen';
  return occurrenceCount === 1
    ? `Out for ${duration} at ${time}${suffix}`
    : `Out ${occurrenceCount} times, ${duration} in all, first at ${time}${suffix}`;
}

/** Returns text such as "Out for 8 s at 01:58:11 · 3 errors", which is empty for a faultless slave. */
export function describeOutagesAndErrors(slave: SlaveAvailability): string {
  return [
    slave.outages.length > 0 && describeOutages(slave),
    slave.errorCount > 0 && formatCount(slave.errorCount, 'error'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The timeline ends with the last row, so later pause time is stated apart. The text can be empty. */
export function describePauses({ events, endMs }: RecordingSummary): string {
  const pauses = selectPauses(events);
  const trailingMs = pauses.reduce(
    (sumMs, pause) => sumMs + Math.min(Math.max(0, pause.endMs - endMs), pause.durationMs),
    0,
  );
  const timelineMs = sumDurationsMs(pauses) - trailingMs;
  return [
    timelineMs >= TIME_TOLERANCE_MS &&
      `Nothing was recorded for ${formatDuration(timelineMs)}, shown in grey.`,
    trailingMs >= TIME_TOLERANCE_MS &&
      `After its last row, the recording was paused for ${formatDuration(trailingMs)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the single pauses that one of outages precedes and follows. */
export function selectEnclosedPauses(
  pauses: MonitorEvent[],
  outages: MonitorEvent[],
): MonitorEvent[] {
  return pauses.filter((pause) => {
    const middleMs = (pause.startMs + pause.endMs) / 2;
    return (
      pause.occurrenceCount === 1 &&
      pause.status === 'ended' &&
      outages.some(({ startMs, endMs }) => startMs < middleMs && middleMs < endMs)
    );
  });
}

/** Returns an SVG path with a rectangle for each event, in a box of TIMELINE_WIDTH by 1. */
export function createTimelinePath(
  events: MonitorEvent[],
  { startMs, endMs }: TimeSpan,
  minWidth = MIN_MARK_WIDTH,
): string {
  const getX = (timeMs: number): number =>
    Math.round(
      (TIMELINE_WIDTH * (Math.min(timeMs, endMs) - startMs)) / Math.max(endMs - startMs, 1),
    );
  const rectangles = events.map((event) => {
    const left = Math.min(getX(event.startMs), TIMELINE_WIDTH - minWidth);
    const right = getX(closeEvent(event, 'interrupted', endMs).endMs);
    return `M${left} 0H${Math.max(right, left + minWidth)}V1H${left}Z`;
  });
  return rectangles.join('');
}
