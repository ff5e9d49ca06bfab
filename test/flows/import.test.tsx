import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { buildProfile } from '../helpers/data/profiles';
import { createWorkbook } from '../helpers/data/workbook';
import {
  advanceTime,
  doubleTapControl,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  selectOption,
} from '../helpers/screens/app';
import { openImportFile } from '../helpers/screens/profiles';
import { readSavedData } from '../helpers/services/storage';

const HEAT_PUMP_BYTES = Uint8Array.from(
  readFileSync('test/fixtures/import/heat-pump-windows-1252.csv'),
);

describe('a file that specifies neither addressing nor word order', () => {
  let platform;

  async function answerQuestions() {
    await pressControl('Modicon');
    await advanceTime(1000);
    await pressControl('CD AB');
  }

  beforeEach(async () => {
    platform = await renderApp();
    await openImportFile(platform, 'Heat pump.csv', HEAT_PUMP_BYTES);
  });

  it('asks for the addressing, with the address that each answer reads', () => {
    expect(screen.getByText('What does the address “30001” mean?')).toBeVisible();
    expect(screen.getByText('Reads address 30000')).toBeVisible();
    expect(screen.getByText('Reads input register 0')).toBeVisible();
  });

  it('disables Save while a question is unanswered', async () => {
    await pressControl('Modicon');

    expect(getControl(/^Save/)).toBeDisabled();
  });

  it('lists a skipped row with its line number and reason', async () => {
    await answerQuestions();
    await pressControl('Show: Skipped (1)');

    expect(screen.getByText('Line 7: Kennlinie')).toBeVisible();
    expect(screen.getByText('The type “Tabelle” is not known')).toBeVisible();
  });

  it('saves the registers according to the answers', async () => {
    await answerQuestions();
    await pressControl('Save 3 registers');

    expect(await readSavedData(platform, 'profiles')).toMatchObject([
      {
        name: 'Heat pump',
        registers: [
          { fc: 4, address: 0, scale: 0.1 },
          { address: 2, wordOrder: 'CD_AB' },
          { fc: 3 },
        ],
      },
    ]);
  });
});

it('reads a field from the column that the user picks', async () => {
  const platform = await renderApp();
  await openImportFile(
    platform,
    'Tank.csv',
    'Tag,Text,Address,FC,Type,Slave ID\nLT1,Level,0,4,u16,7',
  );
  await selectOption('Label column', 'Text');
  await pressControl('Save 1 register');
  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { slaveId: 7, registers: [{ label: 'Level', slaveId: null }] },
  ]);
});

it('saves a searched selection from a file over the register limit', async () => {
  const platform = await renderApp();
  const rows = Array.from({ length: 2001 }, (_, index) => `Cell ${index},${index},3,u16`);
  await openImportFile(platform, 'Battery.csv', ['Name,Address,FC,Type', ...rows].join('\n'));
  while (screen.queryByText(/^Reading row/)) {
    await advanceTime(20);
  }
  expect(getControl('Save 0 registers')).toBeDisabled();
  await pressControl('Show: Rows (2001)');
  await enterText('Search rows', 'cell 1234');
  await pressControl('Cell 1234');
  await pressControl('Save 1 register');
  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { registers: [{ address: 1234 }] },
  ]);
});

it('ignores the second tap of a double tap, which would answer the next question', async () => {
  await openImportFile(await renderApp(), 'Heat pump.csv', HEAT_PUMP_BYTES);
  await doubleTapControl('Modicon', 'BA DC');
  expect(screen.getByText(/^In which order/)).toBeVisible();
});

it('asks before leaving a preview with choices made', async () => {
  await openImportFile(await renderApp(), 'Heat pump.csv', HEAT_PUMP_BYTES);
  await pressControl('Modicon');
  await pressControl('Back');
  expect(screen.getByText('Discard changes?')).toBeVisible();
});

it('rejects a file over 5 MB', async () => {
  await openImportFile(await renderApp(), 'Manual.pdf', new Uint8Array(6_000_000));
  expect(screen.getByText('This file is larger than the limit of 5 MB.')).toBeVisible();
});

it.each(['Profile file (JSON)', 'Spreadsheet (CSV)'])(
  'imports a shared %s beside the original',
  async (format) => {
    const register = { address: 5, label: '=Flow', scale: 0.1 };
    const platform = await renderApp({ profiles: [buildProfile([register])] });
    await openTab('Profiles');
    await pressControl('More for Boiler');
    await pressControl('Share');
    await pressControl(format);
    const [{ name, text }] = platform.shareSheet.sharedFiles;
    await openImportFile(platform, name, text);
    await pressControl('Save 1 register');
    expect(await readSavedData(platform, 'profiles')).toMatchObject([
      { name: 'Boiler' },
      { name: 'Boiler (2)', registers: [register] },
    ]);
  },
);

async function readSavedRegisters(platform) {
  const [{ registers }] = await readSavedData(platform, 'profiles');
  return registers;
}

it('saves the ticked group of a map over the register limit', async () => {
  const platform = await renderApp();
  const registers = Array.from({ length: 2003 }, (_, address) => ({
    name: `Value ${address}`,
    group: address < 2000 ? 'Harmonics' : 'Energy',
    area: 'input',
    type: 'uint16',
    address,
  }));
  await openImportFile(
    platform,
    'm.json',
    JSON.stringify({ mbmap: 2, vendor: 'A', model: 'B', registers }),
  );
  while (screen.queryByText(/^Reading row/)) {
    await advanceTime(20);
  }
  await pressControls('Energy', 'Save 3 registers');
  expect((await readSavedRegisters(platform))[0].address).toBe(2000);
});

it('cancels a long conversion', async () => {
  const rows = Array.from({ length: 5000 }, (_, index) => `Cell ${index},${index},3,u16`);
  await openImportFile(
    await renderApp(),
    'Battery.csv',
    ['Name,Address,FC,Type', ...rows].join('\n'),
  );
  await pressControl('Cancel');
  expect(getControl('Add profile')).toBeVisible();
});

describe('sections', () => {
  const text = 'Address,Name,Type\nMesswerte\n0,Flow,u16\nParameter\n9,Mode,u16';

  it.each([
    [
      ['Input registers', 'Holding registers'],
      [{ fc: 4 }, { fc: 3 }],
    ],
    [
      ['Same for all 2 sections', 'Input registers'],
      [{ fc: 4 }, { fc: 4 }],
    ],
  ])('applies the answers %j', async (names, expected) => {
    const platform = await renderApp();
    await openImportFile(platform, 'Pump.csv', text);
    await pressControls(...names, 'Save 2 registers');
    expect(await readSavedRegisters(platform)).toMatchObject(expected);
  });
});

it('changes an inferred choice', async () => {
  const platform = await renderApp();
  await openImportFile(platform, 'Tank.csv', 'Name,Address (0-based),FC,Type\nLevel,5,4,u16');
  await pressControls('Addressing', '1-based', 'Save 1 register');
  expect(await readSavedRegisters(platform)).toMatchObject([{ address: 4 }]);
});

it('assigns a column that it asked about', async () => {
  const platform = await renderApp();
  await openImportFile(platform, 'Tank.csv', 'Name,Address,FC,Type,Desimaalit\nLevel,0,4,u16,2');
  await pressControls('Scale', 'Counts decimals', 'Save 1 register');
  expect(await readSavedRegisters(platform)).toMatchObject([{ scale: 0.01 }]);
});

it('decodes a file in the character set whose line the user picks', async () => {
  const platform = await renderApp();
  const bytes = Uint8Array.from(
    readFileSync('test/fixtures/import/cases/heat-meter-windows-1252.csv'),
  );
  await openImportFile(platform, 'Heat meter.csv', bytes);
  await pressControls('Western European', 'Modicon', 'Save 14 registers');
  expect((await readSavedRegisters(platform))[3].unit).toBe('m³/h');
});

describe('rows to check', () => {
  let platform;
  beforeEach(async () => {
    platform = await renderApp();
    const rows = ['Mode,0,3,u16,RW,', 'Inlet,1,3,u16,R,235 = 23.5', 'Outlet,2,3,u16,R,235 = 23.5'];
    await openImportFile(
      platform,
      'Boiler.csv',
      ['Name,Address,FC,Type,Access,Notes', ...rows].join('\n'),
    );
  });

  it('excludes them by default', async () => {
    await pressControl('Save 1 register');
    expect(await readSavedRegisters(platform)).toMatchObject([{ label: 'Mode' }]);
  });

  it('accepts the rows of one cause together', async () => {
    await pressControls('Show: To check (2)', /^Accept all/, 'Save 3 registers');
    expect(await readSavedRegisters(platform)).toHaveLength(3);
  });

  it('edits the rows of one cause together', async () => {
    await pressControls('Show: To check (2)', /^Edit all/);
    await enterText('Scale', '0.1');
    await pressControls('Done', 'Save 3 registers');
    expect(await readSavedRegisters(platform)).toMatchObject([
      { scale: 1 },
      { label: 'Inlet', address: 1, scale: 0.1 },
      { label: 'Outlet', address: 2, scale: 0.1 },
    ]);
  });
});

it('imports a skipped row that the user completes', async () => {
  const platform = await renderApp();
  await openImportFile(
    platform,
    'Tank.csv',
    'Name,Address,FC,Type\nLevel,0,4,u16\nMode,1,4,u16\nFlow,soon,4,u16',
  );
  await pressControls('Show: Skipped (1)', 'Edit Flow');
  await enterText('Address', '7');
  await pressControls('Done', 'Save 3 registers');
  expect((await readSavedRegisters(platform))[2]).toMatchObject({ label: 'Flow', address: 7 });
});

it('makes the writable rows read-only from their review', async () => {
  const platform = await renderApp();
  await openImportFile(platform, 'Tank.csv', 'Name,Address,FC,Type,Access\nMode,0,3,u16,RW');
  await pressControls('Review 1 writable', 'Make them read-only', 'Save 1 register');
  expect(await readSavedRegisters(platform)).toMatchObject([{ isWritable: false }]);
});

it('adds a second sheet to the profile of the first', async () => {
  const header = ['Address', 'Name', 'Type'];
  const bytes = createWorkbook({
    'Holding registers': [header, [0, 'Speed', 'u16']],
    Coils: [header, [0, 'Run', 'bool']],
  });
  const platform = await renderApp();
  await openImportFile(platform, 'Drive.xlsx', bytes);
  await pressControl('Holding registers');
  await enterText('Slave ID', '7');
  await pressControl('Save 1 register');
  await openImportFile(platform, 'Drive.xlsx', bytes);
  await pressControl('Coils');
  await selectOption('Add to', 'Drive');
  await pressControl('Save 1 register');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    {
      registers: [
        { label: 'Speed', fc: 3 },
        { label: 'Run', fc: 1, slaveId: null },
      ],
    },
  ]);
});

it('saves one register per element after one tap under To check', async () => {
  const platform = await renderApp();
  await openImportFile(platform, 'Pack.csv', 'Address,Name,Type,FC\n0,Cell,uint16[3],3');
  await pressControls('Show: To check (1)', 'Cell: 3 values', 'Save 3 registers');

  expect(await readSavedRegisters(platform)).toMatchObject([
    { label: 'Cell 1' },
    { address: 1 },
    { address: 2 },
  ]);
});
