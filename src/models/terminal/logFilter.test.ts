import { createEntryFilter } from './logFilter';

const REQUEST = { slaveId: 1, fc: 3, address: 100, quantity: 2, values: null };
const ENTRIES = [
  { id: 0, dir: 'info', bytes: '', note: 'Slave 7: Timeout' },
  { id: 1, dir: 'tx', bytes: '\x01\x03\x00\x64', request: REQUEST },
  { id: 2, dir: 'tx', bytes: 'AT+NAME?\r\n' },
  { id: 3, dir: 'rx', bytes: '\x1b[0;32m25\xc2\xb0C\x1b[0m \xc3\x9cber\n' },
  { id: 4, dir: 'rx', bytes: '\x10\x10\x30' },
].map((entry) => ({ ...entry, ts: new Date(2026, 0, 15, 14, 25, entry.id, 120).getTime() }));

const getIds = (entries) => entries.map(({ id }) => id);

it.each([
  ['text in either letter case, with punctuation', 'at+name?', 'all', [2]],
  ['non-ASCII text across a colour change', '°c über', 'all', [3]],
  ['hex at byte boundaries only', '0103', 'all', [1]],
  ['a byte as the ASCII display shows it', '<10>0', 'all', [4]],
  ['pasted hex', '0x01, 0x03', 'all', [1]],
  ['the summary of a request', 'holding', 'all', [1]],
  ['an info line', 'timeout', 'all', [0]],
  ['the label INFO', 'INFO', 'all', [0]],
  ['a time', '14:25:02', 'all', [2]],
  ['seconds with milliseconds', '03.120', 'all', [3]],
  ['no time for plain digits', '14', 'all', []],
  ['nothing inside a colour sequence', '32m', 'all', []],
  ['a direction alone', ' ', 'rx', [3, 4]],
  ['a query and a direction', '0A', 'tx', [2]],
])('matches %s', (_title, query, direction, expectedIds) => {
  expect(getIds(createEntryFilter({ query, direction }, 'zeroBased')(ENTRIES))).toEqual(
    expectedIds,
  );
});

it('matches an ANSI sequence inside binary data, where it is displayed', () => {
  const filterEntries = createEntryFilter({ query: '<ESC>[2J', direction: 'all' }, 'zeroBased');

  expect(getIds(filterEntries([{ id: 0, dir: 'rx', bytes: '\x01\x1b[2J' }]))).toEqual([0]);
});

it('updates its matches when the log drops its oldest entries and replaces its newest', () => {
  const filterEntries = createEntryFilter({ query: '', direction: 'all' }, 'zeroBased');
  filterEntries(ENTRIES);

  const matches = filterEntries([...ENTRIES.slice(2, 4), { ...ENTRIES[4], id: 5 }]);

  expect(getIds(matches)).toEqual([2, 3, 5]);
});

it('matches the newest line again after bytes are appended to it', () => {
  const filterEntries = createEntryFilter({ query: 'ready', direction: 'all' }, 'zeroBased');
  filterEntries([{ id: 0, dir: 'rx', bytes: 'rea' }]);

  expect(getIds(filterEntries([{ id: 0, dir: 'rx', bytes: 'ready' }]))).toEqual([0]);
});

it('has no matches after the log is cleared', () => {
  const filterEntries = createEntryFilter({ query: '', direction: 'tx' }, 'zeroBased');
  filterEntries(ENTRIES);

  expect(filterEntries([])).toEqual([]);
});
