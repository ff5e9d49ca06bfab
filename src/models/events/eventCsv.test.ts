import { parse } from 'papaparse';

import { formatEventCsv } from './eventCsv';

it.each([
  [
    'Event',
    { kind: 'alarm', alarm: 'high', registerName: '=A1', valueText: '7' },
    "'=A1 too high: 7",
  ],
  ['Detail', { kind: 'write', slaveId: 1, requestText: 'Pump: ON', outcomeText: '=A1' }, "'=A1"],
])('escapes a formula in the column %s', (columnTitle, details, expectedCell) => {
  const event = {
    details,
    startMs: 0,
    endMs: 0,
    occurrenceCount: 1,
    durationMs: 0,
    status: 'ended',
  };

  const [row] = parse(formatEventCsv([event]), { header: true }).data;

  expect(row[columnTitle]).toBe(expectedCell);
});
