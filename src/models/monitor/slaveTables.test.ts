import { buildProfile } from '../../../test/helpers/data/profiles';
import { createTableItems } from './monitorItems';
import { createSlaveTables } from './slaveTables';

/** Returns each table row as its slave ID followed by its register IDs. */
function listRows(registers, maxColumnCount = 3) {
  return createTableItems(createSlaveTables(buildProfile(registers)), maxColumnCount)
    .filter(({ type }) => type === 'tableRow')
    .map((row) => [row.slaveId, ...row.registers.map(({ id }) => id)].join(' '));
}

it('returns no table if all slaves have different registers', () => {
  expect(listRows([{ label: 'Voltage' }, { label: 'Pressure', slaveId: 2 }])).toEqual([]);
});

it('aligns the columns of slaves whose registers are in another order', () => {
  const registers = [0, 1, { address: 1, slaveId: 2 }, { address: 0, slaveId: 2 }];
  expect(listRows(registers)).toEqual(['1 r0 r1', '2 r3 r2']);
});

it('matches a label of format 1 that ends in its slave ID', () => {
  const registers = [{ label: 'Level' }, { label: 'Level (slave 2)', slaveId: 2 }];
  expect(listRows(registers)).toEqual(['1 r0', '2 r1']);
});

it('creates a separate table for a slave with different registers', () => {
  const registers = [0, { address: 9, slaveId: 2 }, { slaveId: 3 }];
  expect(listRows(registers)).toEqual(['1 r0', '3 r2', '2 r1']);
});

it('keeps two registers that differ only in their data type', () => {
  const registers = [1, 2].flatMap((slaveId) =>
    ['uint16', 'int16'].map((dataType) => ({ label: 'Level', slaveId, dataType })),
  );
  expect(listRows(registers)).toEqual(['1 r0 r1', '2 r2 r3']);
});

it('wraps the starred columns that do not fit into another table', () => {
  const registers = [
    { isStarred: true },
    { address: 1, isStarred: true },
    { slaveId: 2 },
    { address: 1, slaveId: 2 },
  ];
  expect(listRows(registers, 1)).toEqual(['1 r0', '2 r2', '1 r1', '2 r3']);
});

it('adds the group to a column label that two groups share', () => {
  const registers = [1, 2].flatMap((slaveId) =>
    ['Panel', 'Battery'].map((group, address) => ({ label: 'Voltage', group, address, slaveId })),
  );

  const [{ columns }] = createSlaveTables(buildProfile(registers));

  expect(columns.map(([{ label }]) => label)).toEqual(['Voltage (Panel)', 'Voltage (Battery)']);
});
