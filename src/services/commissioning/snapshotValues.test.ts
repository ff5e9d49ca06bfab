import { compareWords } from '../../../test/helpers/services/snapshots';
import { listGroupSelection } from '../../models/commissioning/comparisonRows';

it.each([
  [
    'a float that rounds to the same text',
    { dataType: 'float32', decimalCount: 1 },
    [0x4366, 0x199b],
    [0x4366, 0x199a],
  ],
  ['a tiny scaled float', { dataType: 'float32', scale: 0.3 }, [0x0000, 0x0001], [0, 0]],
  ['an integer above 2^53', { dataType: 'uint64' }, [0x20, 0, 0, 1], [0x20, 0, 0, 0]],
  ['a scaled negative integer', { dataType: 'int16', scale: 0.001, offset: -40 }, [0xfa24], [0]],
  ['a word that is shown as hex', { displayFormat: 'hex', scale: 0.1 }, [0xbeef], [0]],
  ['a scaled sentinel', { scale: 0.1, sentinelLabels: { 65535: 'Off' } }, [0xffff], [0]],
  ['a signed sentinel', { dataType: 'int16', sentinelLabels: { 32768: 'Off' } }, [0x8000], [0]],
])('restores every bit of %s', async (_, fields, savedWords, deviceWords) => {
  const { writeAllDifferences, table } = await compareWords([fields], savedWords, deviceWords);

  await writeAllDifferences();

  expect(table.getValues(0, savedWords.length)).toEqual(savedWords);
});

it.each([
  ['encodes the value with the exponent of the device', [0, -2], ['1:0=4250'], 0],
  ['finds no difference in an equal value with another exponent', [4250, -2], [], 0],
  ['does not round a value that the exponent of the device cannot hold', [42, 0], [], 1],
])('%s', async (_, deviceWords, expectedWrites, skippedCount) => {
  const { writeAllDifferences, writes, comparison } = await compareWords(
    [{ scaleFactorAddress: 1 }],
    [425, -1],
    deviceWords,
  );

  await writeAllDifferences();

  expect(writes).toEqual(expectedWrites);
  expect(comparison.skippedRegisters).toHaveLength(skippedCount);
});

it('finds no difference if the device holds the saved sentinel', async () => {
  const fields = { sentinelLabels: { 65535: 'Off' } };

  const { comparison } = await compareWords([fields], [0xffff], [0xffff]);

  expect(comparison.equalCount).toBe(1);
});

it('does not convert a sentinel to a number at another exponent', async () => {
  const fields = { scaleFactorAddress: 1, sentinelLabels: { 999: 'Off' } };

  const { comparison } = await compareWords([fields], [999, 0], [0, -1]);

  expect(comparison.skippedRegisters).toMatchObject([{ reason: 'Not saved: Off' }]);
});

it('does not convert a number to a sentinel at another exponent', async () => {
  const fields = { scaleFactorAddress: 1, sentinelLabels: { 999: 'Off' } };

  const { comparison } = await compareWords([fields], [9990, -2], [0, -1]);

  expect(comparison.skippedRegisters).toMatchObject([
    { reason: 'The saved 99.90 cannot be written. On this device it would mean “Off”' },
  ]);
});

it.each([null, 'command'])(
  'writes an exponent with the role %s before the value that depends on it',
  async (role) => {
    const registers = [{ scaleFactorAddress: 1 }, { address: 1, dataType: 'int16', role }];
    const { writeAllDifferences, writes } = await compareWords(registers, [425, -1], [0, -2]);

    await writeAllDifferences();

    expect(writes).toEqual(['1:1=65535', '1:0=425']);
  },
);

it.each([
  [null, ['1:2=65535', '1:1=425', '1:0=7']],
  ['command', ['1:0=7', '1:2=65535', '1:1=425']],
])(
  'writes nothing between an exponent and its value with the role %s',
  async (role, expectedWrites) => {
    const registers = [
      { address: 0 },
      { address: 1, scaleFactorAddress: 2, role },
      { address: 2, dataType: 'int16' },
    ];
    const { writeAllDifferences, writes } = await compareWords(registers, [7, 425, -1], [0, 1, -2]);

    await writeAllDifferences();

    expect(writes).toEqual(expectedWrites);
  },
);

it('writes an exponent, then its plain value, then its command', async () => {
  const registers = [
    { address: 0, scaleFactorAddress: 2, role: 'command' },
    { address: 1, scaleFactorAddress: 2 },
    { address: 2, dataType: 'int16' },
  ];
  const { writeAllDifferences, writes } = await compareWords(registers, [7, 425, -1], [0, 1, -2]);

  await writeAllDifferences();

  expect(writes).toEqual(['1:2=65535', '1:1=425', '1:0=7']);
});

it('does not write an exponent whose value already matches', async () => {
  const registers = [{ scaleFactorAddress: 1 }, { address: 1, dataType: 'int16' }];
  const { writeAllDifferences, writes } = await compareWords(registers, [425, -1], [4250, -2]);

  await writeAllDifferences();

  expect(writes).toEqual([]);
});

describe('an exponent that is selected without the value that depends on it', () => {
  const registers = [
    { scaleFactorAddress: 1, sentinelLabels: { 999: 'Off' } },
    { address: 1, dataType: 'int16' },
  ];

  it.each([
    ['is not written if the value differs', [1000, -2], []],
    ['is not written if the saved value cannot be loaded', [42, 0], []],
    ['is written if the value is zero', [0, -2], ['1:1=65535']],
    ['is written if the value is a sentinel', [999, -2], ['1:1=65535']],
  ])('%s', async (_, deviceWords, expectedWrites) => {
    const services = await compareWords(registers, [425, -1], deviceWords);

    await services.runTask(services.snapshotLoader.writeDifferences(new Set(['r1'])));

    expect(services.writes).toEqual(expectedWrites);
  });

  it('is not written if the value is no longer zero', async () => {
    const services = await compareWords(registers, [425, -1], [0, -2]);
    services.table.setValues(0, [1000]);

    await services.runTask(services.snapshotLoader.writeDifferences(new Set(['r1'])));

    expect(services.writes).toEqual([]);
  });
});

describe('a word that contains the slave ID as a bit field', () => {
  const registers = [{ address: 0 }, { bitOffset: 0, bitCount: 8, role: 'slaveId' }];

  it.each([
    ['is not written if that would change the ID', 0x0102, []],
    ['is written if only its other bits differ', 0x0101, ['1:0=257']],
  ])('%s', async (_, savedWord, expectedWrites) => {
    const services = await compareWords(registers, [savedWord], [0x0001]);

    await services.runTask(services.snapshotLoader.writeDifferences(new Set(['r0'])));

    expect(services.writes).toEqual(expectedWrites);
  });
});

it('writes two fields of one word, and keeps its other bits', async () => {
  const fields = [0, 4].map((bitOffset) => ({ bitOffset, bitCount: 4 }));
  const { writeAllDifferences, table } = await compareWords(fields, [0x0012], [0xab00]);

  await writeAllDifferences();

  expect(table.getValue(0)).toBe(0xab12);
});

it('lists a value that could not be saved, and never writes it', async () => {
  const registers = [
    { dataType: 'bcd16', sentinelLabels: { 65535: 'No sensor' } },
    { address: 1, readMode: 'never' },
    { address: 50 },
  ];
  const { snapshot, writeAllDifferences, writes } = await compareWords(
    registers,
    [65535, 7],
    [1, 1],
  );

  await writeAllDifferences();

  expect(snapshot.values.map(({ note }) => note)).toEqual([
    'No sensor',
    'Write-only',
    'Exception 02, illegal data address',
  ]);
  expect(writes).toEqual([]);
});

it('excludes a command, and a bit field of its word, from a group', async () => {
  const registers = [{ role: 'command' }, { bitOffset: 0, bitCount: 1 }, { address: 1 }];
  const { comparison } = await compareWords(registers, [1, 1], [0, 0]);

  expect(listGroupSelection(comparison.differences)).toEqual(['r2']);
});

it('writes a saved float with three decimals, which is ambiguous only when typed', async () => {
  const registers = [{ address: 0, dataType: 'float32' }];
  const { writeAllDifferences, compareDevice } = await compareWords(registers, [0x3f90, 0], [0, 0]);

  await writeAllDifferences();

  expect(await compareDevice()).toMatchObject({ equalCount: 1 });
});

it('skips a second register with the same link role', async () => {
  const registers = [0, 1].map((address) => ({
    address,
    label: `Port ${address}`,
    role: 'baudRate',
  }));

  const { comparison } = await compareWords(registers, [9600, 9600], [9600, 19200]);

  expect(comparison.skippedRegisters).toMatchObject([
    { reason: 'An earlier register of the profile has the same role' },
  ]);
});

describe('with a parity label that omits the stop bits', () => {
  const registers = [{ role: 'parity', valueLabels: { 0: 'None', 1: 'None, 2 stop bits' } }];

  it('writes the saved label that has them', async () => {
    const { writeAllDifferences, writes } = await compareWords(registers, [1], [0]);

    await writeAllDifferences();

    expect(writes).toEqual(['1:0=1']);
  });

  it('skips the saved label that omits them', async () => {
    const { comparison } = await compareWords(registers, [0], [1]);

    expect(comparison.skippedRegisters).toHaveLength(1);
  });
});
