import { closeEvent, getSubjectKey, type EventDetails, type MonitorEvent } from './monitorEvent';

/** A list is longer than this only if it has more subjects, each of which then has one event. */
export const MAX_EVENT_COUNT = 500;
/** An occurrence that starts this soon after the last one of its subject is part of the same event. */
const BURST_GAP_MS = 60_000;

export interface EventChange {
  /** instant is an occurrence without a duration. ended and interrupted close one that has started. */
  phase: 'started' | 'ended' | 'interrupted' | 'instant';
  details: EventDetails;
  /** How long ago it happened. The default is 0. */
  ageMs?: number;
  /** For a change that closes an event: how much earlier it may have ended. The default is 0. */
  uncertainMs?: number;
  /** For a start: no read has shown an end since its subject was interrupted, so a burst counts it once. */
  isContinuation?: boolean;
}

function mergeEvents(first: MonitorEvent, second: MonitorEvent): MonitorEvent {
  return {
    ...first,
    endMs: second.endMs,
    status: second.status,
    occurrenceCount: first.occurrenceCount + second.occurrenceCount,
    durationMs: first.durationMs + second.durationMs,
    uncertainMs: first.uncertainMs + second.uncertainMs,
  };
}

function isSameBurst(previous: MonitorEvent, { details, startMs }: MonitorEvent): boolean {
  const isOtherWrite =
    details.kind === 'write' &&
    previous.details.kind === 'write' &&
    (details.requestText !== previous.details.requestText ||
      details.outcomeText !== previous.details.outcomeText);
  return !isOtherWrite && startMs - previous.endMs <= BURST_GAP_MS;
}

/**
 * Collects occurrences into a bounded number of events. A full list drops nothing: the subject with
 * the most events loses detail, so a slave that flaps cannot displace another's single outage.
 */
export class EventList {
  /** Each subject's events, oldest first. Only the last can be ongoing. */
  private readonly eventsBySubject = new Map<string, MonitorEvent[]>();
  private eventCount = 0;
  private nextId = 0;

  /** No event starts before startMs. */
  constructor(private readonly startMs: number) {}

  /** Returns false if change starts what is ongoing or closes what is not, and so has no effect. */
  applyChange(change: EventChange, nowMs: number): boolean {
    const { phase, details, ageMs = 0, uncertainMs, isContinuation = false } = change;
    const key = getSubjectKey(details);
    const events = this.eventsBySubject.get(key) ?? [];
    const previous = events.at(-1);
    const timeMs = Math.max(Math.round(nowMs - ageMs), previous?.endMs ?? this.startMs);
    const isClosing = phase === 'ended' || phase === 'interrupted';
    if (previous?.status === 'ongoing') {
      events[events.length - 1] = isClosing
        ? closeEvent(previous, phase, timeMs, uncertainMs)
        : previous;
      return isClosing;
    }
    if (!isClosing) {
      this.eventsBySubject.set(key, events);
      const event: MonitorEvent = {
        id: this.nextId++,
        details,
        startMs: timeMs,
        endMs: timeMs,
        occurrenceCount: 1,
        durationMs: 0,
        uncertainMs: 0,
        status: phase === 'started' ? 'ongoing' : 'ended',
      };
      this.addEvent(events, event, isContinuation);
    }
    return !isClosing;
  }

  /** Oldest first. */
  getEvents(): MonitorEvent[] {
    return [...this.eventsBySubject.values()]
      .flat()
      .sort((first, second) => first.startMs - second.startMs || first.id - second.id);
  }

  createCopy(): EventList {
    const copy = new EventList(this.startMs);
    this.eventsBySubject.forEach((events, key) => copy.eventsBySubject.set(key, [...events]));
    copy.eventCount = this.eventCount;
    copy.nextId = this.nextId;
    return copy;
  }

  private addEvent(events: MonitorEvent[], event: MonitorEvent, isContinuation: boolean): void {
    const previous = events.at(-1);
    if (previous && isSameBurst(previous, event)) {
      const occurrenceCount = isContinuation && previous.status === 'interrupted' ? 0 : 1;
      events[events.length - 1] = mergeEvents(previous, { ...event, occurrenceCount });
      return;
    }
    events.push(event);
    if (++this.eventCount > Math.max(MAX_EVENT_COUNT, this.eventsBySubject.size)) {
      this.mergeShortestPair();
    }
  }

  /** Of the subject with the most events, merges the two neighbours that span the least time. */
  private mergeShortestPair(): void {
    const events = [...this.eventsBySubject.values()].reduce((longest, candidate) =>
      candidate.length > longest.length ? candidate : longest,
    );
    const spansMs = events.slice(1).map(({ endMs }, index) => endMs - events[index].startMs);
    const index = spansMs.indexOf(Math.min(...spansMs));
    events.splice(index, 2, mergeEvents(events[index], events[index + 1]));
    this.eventCount--;
  }
}
