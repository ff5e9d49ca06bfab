import { describeEvent, summarizeEvents } from './describeEvent';
import { EventList, MAX_EVENT_COUNT } from './EventList';
import { sumEvents } from './monitorEvent';

function addOutage(list, slaveId, startMs, durationMs) {
  const details = { kind: 'outage', slaveId, cause: 'stoppedAnswering' };
  list.applyChange({ phase: 'started', details }, startMs);
  list.applyChange({ phase: 'ended', details }, startMs + durationMs);
}

/** Slave 7 is out once, and then slave 3 is out 5,000 times, too rarely to be one burst. */
function createFullList() {
  const list = new EventList(0);
  addOutage(list, 7, 1000, 8000);
  for (let index = 1; index <= 5000; index++) {
    addOutage(list, 3, index * 90_000, 2000);
  }
  return list.getEvents();
}

it('merges the outages of a burst, with the sum of their durations', () => {
  const list = new EventList(0);
  [0, 30_000, 70_000].forEach((startMs) => addOutage(list, 7, startMs, 2000));

  expect(list.getEvents()).toMatchObject([{ startMs: 0, endMs: 72_000 }]);
  expect(describeEvent(list.getEvents()[0]).detail).toMatch(/^3 times until \S+, 6 s in all$/);
});

it('does not merge outages that are over a minute apart', () => {
  const list = new EventList(0);
  [0, 63_000].forEach((startMs) => addOutage(list, 7, startMs, 2000));
  expect(list.getEvents()).toHaveLength(2);
});

it('merges a repeated write, but not a write of another value', () => {
  const list = new EventList(0);
  for (const requestText of ['write 1', 'write 1', 'write 2']) {
    const details = { kind: 'write', slaveId: 1, requestText, outcomeText: 'OK' };
    list.applyChange({ phase: 'instant', details }, 0);
  }
  expect(list.getEvents().map(({ occurrenceCount }) => occurrenceCount)).toEqual([2, 1]);
});

it('keeps exact totals when a flapping slave exceeds the entry limit', () => {
  const events = createFullList();

  expect(events).toHaveLength(MAX_EVENT_COUNT);
  expect(sumEvents(events).durationMs).toBe(10_008_000);
  expect(summarizeEvents(events)).toBe('5001 outages');
});

it('keeps the single outage of another slave in a full list', () => {
  expect(describeEvent(createFullList()[0])).toEqual({
    title: 'Slave 7 stopped answering',
    detail: 'Back after 8 s',
  });
});

it('does not describe merged occurrences as ended if the last one was interrupted', () => {
  const list = new EventList(0);
  const details = { kind: 'outage', slaveId: 1, cause: 'stoppedAnswering' };

  ['started', 'ended', 'started', 'interrupted'].forEach((phase, index) =>
    list.applyChange({ phase, details }, index * 2000),
  );

  expect(describeEvent(list.getEvents()[0]).detail).toMatch(
    /^2 times, at least 4 s in all, no end seen by \S+$/,
  );
});
