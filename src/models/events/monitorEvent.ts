import { z } from 'zod';
import { sumDurationsMs } from '../lists/numberLists';

/**
 * background: the app left the foreground while no foreground service ran for it.
 * detectingSettings: Listen tries other serial settings, and decodes no traffic meanwhile.
 * masterSilent: the master that the app listens to reads none of the profile's slaves.
 * otherMaster: the request queue waits for the user's answer, or for another master to go.
 * stateUnknown: one slave was out before another pause, and no request to it has ended since.
 * suspended: the app's timers stopped without notice, or the clock was set forward.
 * unreadableTraffic: the app listens and receives bytes, but no request that passes its checksum.
 */
const pauseReasonSchema = z.enum([
  'background',
  'detectingSettings',
  'disconnected',
  'masterSilent',
  'otherMaster',
  'stateUnknown',
  'suspended',
  'unreadableTraffic',
]);
export type PauseReason = z.infer<typeof pauseReasonSchema>;

const eventDetailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('outage'),
    /** null is the profile's own slave in a recording of format 1, which does not store its ID. */
    slaveId: z.number().nullable(),
    /**
     * emptyCells: it was derived from the rows of a recording, which do not show the cause.
     * emptyFromStart: the same, and no value of the slave precedes it.
     */
    cause: z.enum(['stoppedAnswering', 'notAnswering', 'emptyCells', 'emptyFromStart']),
  }),
  z.object({
    kind: z.literal('error'),
    slaveId: z.number(),
    /** A number is an exception code. */
    cause: z.union([z.enum(['timeout', 'crc', 'lrc', 'mismatch']), z.number()]),
  }),
  z.object({
    kind: z.literal('alarm'),
    registerId: z.string(),
    alarm: z.enum(['high', 'low', 'unavailable']),
    /** The texts are stored, because a recording outlasts its profile. */
    registerName: z.string(),
    valueText: z.string(),
  }),
  z.object({
    kind: z.literal('write'),
    slaveId: z.number(),
    requestText: z.string(),
    outcomeText: z.string(),
  }),
  z.object({
    kind: z.literal('pause'),
    reason: pauseReasonSchema,
    /** If it is set, the other slaves are still read. */
    slaveId: z.number().optional(),
  }),
  z.object({ kind: z.literal('configChange'), configText: z.string() }),
]);
export type EventDetails = z.infer<typeof eventDetailsSchema>;
export type EventKind = EventDetails['kind'];

/** One occurrence, or several of the same subject. Times are epoch times. */
export const monitorEventSchema = z.object({
  id: z.number(),
  /** They describe the first occurrence. */
  details: eventDetailsSchema,
  startMs: z.number(),
  /** While the event is ongoing, this is the start of its latest occurrence. */
  endMs: z.number(),
  occurrenceCount: z.number(),
  /** The sum of the occurrences' durations up to endMs. */
  durationMs: z.number(),
  /** The part of durationMs after the last read that showed each occurrence of an outage or alarm. */
  uncertainMs: z.number().default(0),
  /**
   * interrupted: the readings paused or stopped at endMs, so its real end is unknown.
   * truncated: its recording was never closed, so the last read that showed it is unknown too.
   */
  status: z.enum(['ongoing', 'ended', 'interrupted', 'truncated']),
});
export type MonitorEvent = z.infer<typeof monitorEventSchema>;

/** Returns a key that the occurrences of one thing share, such as the outages of slave 7. */
export function getSubjectKey(details: EventDetails): string {
  switch (details.kind) {
    case 'outage':
    case 'write':
      return `${details.kind}:${details.slaveId}`;
    case 'error':
      return `error:${details.slaveId}:${details.cause}`;
    case 'alarm':
      return `alarm:${details.alarm}:${details.registerId}`;
    case 'pause':
      return `pause:${details.reason}:${details.slaveId}`;
    case 'configChange':
      return `configChange:${details.configText}`;
  }
}

/** Returns event unchanged unless it is ongoing. */
export function closeEvent(
  event: MonitorEvent,
  status: Exclude<MonitorEvent['status'], 'ongoing'>,
  timeMs: number,
  uncertainMs = 0,
): MonitorEvent {
  if (event.status !== 'ongoing') {
    return event;
  }
  const occurrenceMs = Math.max(timeMs - event.endMs, 0);
  return {
    ...event,
    status,
    endMs: event.endMs + occurrenceMs,
    durationMs: event.durationMs + occurrenceMs,
    uncertainMs: event.uncertainMs + Math.min(uncertainMs, occurrenceMs),
  };
}

/** An event can end after the last row, which is written only at the end of a cycle. */
export function getLatestTimeMs(events: MonitorEvent[], lastRowMs: number): number {
  return events.reduce((latestMs, { endMs }) => Math.max(latestMs, endMs), lastRowMs);
}

export function getMinDurationMs({ durationMs, uncertainMs }: MonitorEvent): number {
  return durationMs - uncertainMs;
}

export function selectEvents(events: MonitorEvent[], kind: EventKind): MonitorEvent[] {
  return events.filter(({ details }) => details.kind === kind);
}

/** Returns the pauses of all slaves, and those of slaveId alone. */
export function selectPauses(
  events: MonitorEvent[],
  slaveId: number | null = null,
): MonitorEvent[] {
  return events.filter(
    ({ details }) => details.kind === 'pause' && (details.slaveId ?? slaveId) === slaveId,
  );
}

export function sumEvents(
  events: MonitorEvent[],
): Pick<MonitorEvent, 'occurrenceCount' | 'durationMs'> {
  return {
    occurrenceCount: events.reduce((sum, event) => sum + event.occurrenceCount, 0),
    durationMs: sumDurationsMs(events),
  };
}
