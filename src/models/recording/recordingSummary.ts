import { millisecondsInMinute } from 'date-fns/constants';

import type { MonitorEvent } from '../events/monitorEvent';

const EVENT_MARGIN_MS = 2 * millisecondsInMinute;
/** A longer event is shown in two parts: its start and its end. */
const MAX_WHOLE_EVENT_MS = 10 * millisecondsInMinute;

/** Both fields are epoch times. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export interface RecordingColumn {
  title: string;
  /** Format 1 stores neither, but a title names its slave unless that is the profile's own. */
  slaveId: number | null;
  registerId: string | null;
}

/** An opened recording without its values. It ends with its last row. */
export interface RecordingSummary extends TimeSpan {
  profileName: string;
  /** The time column is not included. */
  columns: RecordingColumn[];
  /** Oldest first. */
  events: MonitorEvent[];
  /** Their availability is unknown, because no cyclic read showed an answer or an outage. */
  unreadSlaveIds: RecordingColumn['slaveId'][];
  /** The recording has no stored events, so events were derived from its empty cells. */
  hasDerivedEvents: boolean;
  /** The recorder never closed it. */
  wasInterrupted: boolean;
}

export function createColumnFromTitle(title: string): RecordingColumn {
  const match = /^Slave (\d+): /.exec(title);
  return { title, slaveId: match && Number(match[1]), registerId: null };
}

/** Returns the index of the column that shows event best. */
export function findEventColumnIndex(
  columns: RecordingColumn[],
  { details }: MonitorEvent,
): number {
  const index = columns.findIndex(({ registerId, slaveId }) =>
    details.kind === 'alarm'
      ? registerId === details.registerId
      : 'slaveId' in details && slaveId === details.slaveId,
  );
  return Math.max(index, 0);
}

/** Returns the minutes around event: one span, or for a long event one for each of its ends. */
export function getEventSpans({ startMs, endMs }: MonitorEvent, recording: TimeSpan): TimeSpan[] {
  const addMargin = (firstMs: number, lastMs: number): TimeSpan => ({
    startMs: Math.max(firstMs - EVENT_MARGIN_MS, recording.startMs),
    endMs: Math.min(lastMs + EVENT_MARGIN_MS, Math.max(lastMs, recording.endMs)),
  });
  return endMs - startMs <= MAX_WHOLE_EVENT_MS
    ? [addMargin(startMs, endMs)]
    : [addMargin(startMs, startMs), addMargin(endMs, endMs)];
}

export function overlapsSpan(event: MonitorEvent, span: TimeSpan): boolean {
  return event.startMs <= span.endMs && (event.status === 'ongoing' || event.endMs >= span.startMs);
}
