import { EventList } from '../events/EventList';
import {
  describeOutagesAndErrors,
  describePauses,
  formatAvailability,
  listAvailabilities,
  selectEnclosedPauses,
} from './availability';

/** Slaves 1 to 3 are recorded for 100 s. Each change is its time, phase and details. */
function createSummary(...changes) {
  const list = new EventList(0);
  changes.forEach(([timeMs, phase, details]) => list.applyChange({ phase, details }, timeMs));
  const columns = [1, 2, 3].map((slaveId) => ({ slaveId }));
  return { columns, unreadSlaveIds: [], events: list.getEvents(), startMs: 0, endMs: 100_000 };
}

function listSlaves(...changes) {
  return listAvailabilities(createSummary(...changes));
}

it('counts an ongoing outage up to the last row', () => {
  const [worst] = listSlaves([75_000, 'started', { kind: 'outage', slaveId: 3 }]);
  expect(worst).toMatchObject({ slaveId: 3, ratio: 0.75 });
});

it('ignores the part of a pause that follows the last row', () => {
  const pause = { kind: 'pause', reason: 'disconnected' };
  const outage = { kind: 'outage', slaveId: 3 };
  const [worst] = listSlaves(
    [0, 'started', outage],
    [50_000, 'ended', outage],
    [100_000, 'started', pause],
    [900_000, 'interrupted', pause],
  );
  expect(worst.ratio).toBe(0.5);
});

it('counts the polled time between merged pauses, the first of which precedes the first read', () => {
  const pause = { kind: 'pause', reason: 'masterSilent' };
  const outage = { kind: 'outage', slaveId: 3, cause: 'notAnswering' };
  const [worst] = listSlaves(
    [0, 'started', pause],
    [40_000, 'ended', pause],
    [40_000, 'started', outage],
    [50_000, 'ended', outage],
    [80_000, 'started', pause],
    [90_000, 'ended', pause],
  );
  expect(worst.ratio).toBe(0.8);
});

it('lists a slave with errors before those without', () => {
  const slaves = listSlaves([1000, 'instant', { kind: 'error', slaveId: 2, cause: 'crc' }]);
  expect(slaves.map(({ slaveId }) => slaveId)).toEqual([2, 1, 3]);
  expect(describeOutagesAndErrors(slaves[0])).toBe('1 error');
});

it.each([
  ['ended', /^Out for 5 s at [\d:]{8}$/],
  ['interrupted', /^Out for 5 s at [\d:]{8}, no end seen$/],
])('describes an %s outage as %s', (phase, expected) => {
  const outage = { kind: 'outage', slaveId: 3 };
  const [worst] = listSlaves([95_000, 'started', outage], [100_000, phase, outage]);
  expect(describeOutagesAndErrors(worst)).toMatch(expected);
});

it('never rounds the availability of a slave with an outage up to 100%', () => {
  expect(formatAvailability(1 - 1 / 43_200)).toBe('99.99%');
});

it('counts a series of outages whose last one follows the last row', () => {
  const outage = { kind: 'outage', slaveId: 3 };
  const [worst] = listSlaves(
    [75_000, 'started', outage],
    [95_000, 'ended', outage],
    [120_000, 'started', outage],
    [125_000, 'interrupted', outage],
  );
  expect(worst).toMatchObject({ slaveId: 3, outageMs: 25_000, ratio: 0.8 });
});

it('does not count the milliseconds between an outage and a pause as available', () => {
  const outage = { kind: 'outage', slaveId: 3, cause: 'notAnswering' };
  const [worst] = listSlaves(
    [0, 'started', outage],
    [9000, 'interrupted', outage],
    [9002, 'started', { kind: 'pause', reason: 'disconnected' }],
  );
  expect(formatAvailability(worst.ratio)).toBe('0%');
});

it('selects a pause inside an outage, but not one that follows it', () => {
  const pauses = [
    { startMs: 10_000, endMs: 20_000, occurrenceCount: 1, status: 'ended' },
    { startMs: 30_000, endMs: 90_000, occurrenceCount: 1, status: 'ended' },
  ];
  expect(selectEnclosedPauses(pauses, [{ startMs: 0, endMs: 30_001 }])).toEqual([pauses[0]]);
});

describe('describePauses', () => {
  const pause = { kind: 'pause', reason: 'disconnected' };

  it('separates the pause time on the timeline from that after the last row', () => {
    const summary = createSummary(
      [70_000, 'started', pause],
      [80_000, 'ended', pause],
      [100_000, 'started', pause],
      [900_000, 'interrupted', pause],
    );
    expect(describePauses(summary)).toBe(
      'Nothing was recorded for 10 s, shown in grey. After its last row, the recording was paused for 13 min 20 s.',
    );
  });

  it('states no duration for a pause that starts 1 ms before the last row and has no saved end', () => {
    const summary = createSummary([99_999, 'started', pause], [100_000, 'interrupted', pause]);
    expect(describePauses(summary)).toBe('');
  });
});
