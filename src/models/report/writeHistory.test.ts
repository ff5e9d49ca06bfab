import { MAX_WRITE_RECORD_COUNT } from '../schema/writeHistory';
import { appendRecord, mergeRecord } from './writeHistory';

const EMPTY_HISTORY = { id: 'profile', records: [], droppedCount: 0 };
const TIMEOUT = { outcome: 'unconfirmed', errorText: 'No response' };
const OTHER_TARGET = { target: { fc: 3, address: 1 } };
const TWO_WORDS = { values: [1, 2], newText: '1, 2' };

function buildRecord(fields = {}) {
  const target = { fc: 3, address: 0 };
  return { ts: 0, lastTs: 0, count: 1, slaveId: 1, target, values: [1], newText: '1', ...fields };
}

it.each([
  ['one value', [{}, {}, {}], [3]],
  ['one value with occasional timeouts', [{}, TIMEOUT, {}, TIMEOUT, {}], [3, 2]],
  ['two addresses in turn', [{}, OTHER_TARGET, {}, OTHER_TARGET], [2, 2]],
  ['two tables in turn', [{}, { target: { fc: 1, address: 0 }, newText: 'On' }, {}], [2, 1]],
  ['two slaves in turn', [{}, { slaveId: 2, newText: '2' }, {}], [2, 1]],
  ['a custom function code', [{ target: null }, {}, { target: null }], [2, 1]],
  ['a range around a write to its second word', [TWO_WORDS, OTHER_TARGET, TWO_WORDS], [1, 1, 1]],
  ['a word around a write to its range', [OTHER_TARGET, TWO_WORDS, OTHER_TARGET], [1, 1, 1]],
  ['a value around a broadcast of another', [{}, { slaveId: 0, newText: '2' }, {}], [1, 1, 1]],
  ['a value that changes and returns', [{}, { newText: '2' }, {}], [1, 1, 1]],
  [
    'a list that changes and returns under one text',
    [{ values: [1] }, { values: [2] }, { values: [1] }],
    [1, 1, 1],
  ],
  ['one value an hour apart', [{}, { ts: 3_600_000 }], [1, 1]],
])('merges the writes of %s', (_name, writes, expectedCounts) => {
  const { records } = writes.map(buildRecord).reduce(mergeRecord, EMPTY_HISTORY);

  expect(records.map(({ count }) => count)).toEqual(expectedCounts);
});

it('drops the oldest record of a full history, and counts its writes', () => {
  const records = Array(MAX_WRITE_RECORD_COUNT).fill(buildRecord({ count: 7 }));

  const history = appendRecord({ ...EMPTY_HISTORY, records }, buildRecord({ newText: '2' }));

  expect(history.records).toHaveLength(MAX_WRITE_RECORD_COUNT);
  expect(history.records.at(-1).newText).toBe('2');
  expect(history.droppedCount).toBe(7);
});
