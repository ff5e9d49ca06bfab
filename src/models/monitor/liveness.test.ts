import { buildProfile } from '../../../test/helpers/data/profiles';
import { findUnchangedIds } from './liveness';

function listUnchangedIds(changes) {
  return [...findUnchangedIds(buildProfile([{}]), buildProfile([changes]))];
}

it.each([
  { slaveId: 9 },
  { fc: 4 },
  { address: 1 },
  { dataType: 'int16' },
  { wordOrder: 'BA_DC' },
  { bitOffset: 0, bitCount: 8 },
  { scale: 0.1 },
  { offset: -40 },
  { scaleFactorAddress: 5 },
  { sentinelLabels: { 0: 'No sensor' } },
])('discards the reading of a register after the edit %j', (changes) => {
  expect(listUnchangedIds(changes)).toEqual([]);
});

it('keeps the reading of a register after an edit that does not affect its value', () => {
  expect(listUnchangedIds({ label: 'Flow', isStarred: true, alarmHigh: 5 })).toEqual(['r0']);
});
