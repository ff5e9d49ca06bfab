import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { formatCount } from '../text/countText';
import { describeException } from '../text/describeResult';
import { formatDuration, formatTime } from '../text/timeText';
import {
  getMinDurationMs,
  selectEvents,
  sumEvents,
  type EventDetails,
  type EventKind,
  type MonitorEvent,
  type PauseReason,
} from './monitorEvent';

const EVENT_NOUNS: Record<EventKind, string> = {
  outage: 'outage',
  error: 'error',
  alarm: 'alarm',
  write: 'write',
  pause: 'pause',
  configChange: 'settings change',
};
export const EVENT_KINDS = Object.keys(EVENT_NOUNS) as EventKind[];

const OUTAGE_PHRASES = {
  stoppedAnswering: 'stopped answering',
  notAnswering: 'did not answer',
  emptyCells: 'gave no values',
  emptyFromStart: 'gave no values',
};

const ERROR_NOUNS = {
  timeout: 'missed response',
  crc: 'CRC error',
  lrc: 'LRC error',
  mismatch: 'unexpected response',
};

const ALARM_PHRASES = { high: 'too high', low: 'too low', unavailable: 'unavailable' };

export const PAUSE_TITLES: Record<PauseReason, string> = {
  background: 'Paused in the background',
  detectingSettings: 'Detecting settings',
  disconnected: 'Disconnected',
  masterSilent: 'No reads from the master',
  otherMaster: 'Paused for another master',
  stateUnknown: 'State unknown',
  suspended: 'App suspended, or clock set forward',
  unreadableTraffic: 'Unreadable traffic',
};

export function describeEventSlave(slaveId: number | null): string {
  return slaveId === null ? 'The profile’s slave' : `Slave ${slaveId}`;
}

function describeTitle({ details, occurrenceCount }: MonitorEvent): string {
  switch (details.kind) {
    case 'outage':
      return `${describeEventSlave(details.slaveId)} ${OUTAGE_PHRASES[details.cause]}`;
    case 'error':
      return `${describeEventSlave(details.slaveId)}: ${
        typeof details.cause === 'number'
          ? `${occurrenceCount} × ${describeException(details.cause)}`
          : formatCount(occurrenceCount, ERROR_NOUNS[details.cause])
      }`;
    case 'alarm':
      return `${details.registerName} ${ALARM_PHRASES[details.alarm]}: ${details.valueText}`;
    case 'write':
      return details.requestText;
    case 'pause':
      return details.slaveId === undefined
        ? PAUSE_TITLES[details.reason]
        : `${describeEventSlave(details.slaveId)}: ${PAUSE_TITLES[details.reason]}`;
    case 'configChange':
      return `Serial settings changed to ${details.configText}`;
  }
}

function getEndPhrase(details: EventDetails): string {
  if (details.kind === 'pause') {
    return details.reason === 'disconnected' ? 'Reconnected' : 'Resumed';
  }
  return details.kind === 'alarm' ? 'Back inside limits' : 'Back';
}

/** Returns text such as "8 s" or "5 s to 10 s". */
export function formatDurationRange(minMs: number, maxMs: number): string {
  return [...new Set([formatDuration(minMs), formatDuration(maxMs)])].join(' to ');
}

function formatEndTime({ startMs, endMs }: MonitorEvent): string {
  return isSameDay(startMs, endMs) ? formatTime(endMs) : format(endMs, 'd MMM HH:mm:ss');
}

/** Describes an event whose occurrences have a duration. */
function describeEventDuration(event: MonitorEvent): string {
  const { details, occurrenceCount, status } = event;
  const minDuration = formatDuration(getMinDurationMs(event));
  const duration = formatDurationRange(getMinDurationMs(event), event.durationMs);
  const endTime = formatEndTime(event);
  if (occurrenceCount > 1) {
    return {
      ongoing: `${occurrenceCount} times, ongoing since ${endTime}`,
      ended: `${occurrenceCount} times until ${endTime}, ${duration} in all`,
      interrupted: `${occurrenceCount} times, at least ${minDuration} in all, no end seen by ${endTime}`,
      truncated: `${occurrenceCount} times, no end seen by ${endTime}`,
    }[status];
  }
  switch (status) {
    case 'ongoing':
      return 'Ongoing';
    case 'ended':
      // The duration of an outage or an alarm omits the interruptions inside it.
      return event.durationMs < event.endMs - event.startMs
        ? `Until ${endTime}, ${duration} in all`
        : `${getEndPhrase(details)} after ${duration}`;
    case 'interrupted':
      return `For at least ${minDuration}`;
    case 'truncated':
      return `No end seen by ${endTime}`;
  }
}

function describeDetail(event: MonitorEvent): string {
  const { details, occurrenceCount } = event;
  const endTime = formatEndTime(event);
  switch (details.kind) {
    case 'error':
      return occurrenceCount > 1 ? `Until ${endTime}` : 'Once';
    case 'configChange':
      return occurrenceCount > 1 ? `${occurrenceCount} times until ${endTime}` : 'On this phone';
    case 'write':
      return occurrenceCount > 1
        ? `${details.outcomeText}, then ${formatCount(occurrenceCount - 1, 'more write')} until ${endTime}`
        : details.outcomeText;
    default:
      return describeEventDuration(event);
  }
}

/** Returns texts such as "Slave 7 stopped answering" and "Back after 8 s". */
export function describeEvent(event: MonitorEvent): { title: string; detail: string } {
  return { title: describeTitle(event), detail: describeDetail(event) };
}

/** Counts the occurrences, as in "2 outages, 14 errors, 1 write". */
export function summarizeEvents(events: MonitorEvent[]): string {
  const counts = EVENT_KINDS.flatMap((kind) => {
    const { occurrenceCount } = sumEvents(selectEvents(events, kind));
    return occurrenceCount > 0 ? formatCount(occurrenceCount, EVENT_NOUNS[kind]) : [];
  });
  return counts.join(', ') || 'No events';
}
