import { buildProfile } from '../../../test/helpers/data/profiles';
import { createSavedRegister, findMismatches } from './snapshotValues';

const { registers } = buildProfile(
  [0, 1, 2].map((address) => ({ address, label: `P${address}`, isWritable: true })),
);
const values = registers.map((register) => createSavedRegister(register));

it.each([
  [{ label: 'Renamed', id: 'other', group: 'Moved' }, 0],
  [{ address: 9 }, 1],
  [{ dataType: 'int16' }, 1],
  [{ scale: 0.1 }, 1],
  [{ unit: 'Hz' }, 1],
  [{ isWritable: false }, 1],
])('finds in the edit %j %i mismatches', (changes, expectedCount) => {
  expect(
    findMismatches(values, [{ ...registers[0], ...changes }, ...registers.slice(1)]),
  ).toHaveLength(expectedCount);
});

it('reports a mismatch for registers that differ only in their labels', () => {
  const otherRegisters = registers.map((register) => ({ ...register, label: 'Other' }));

  expect(findMismatches(values, otherRegisters)).toHaveLength(3);
});
