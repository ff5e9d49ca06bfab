import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { formatProfileJson } from '../../src/import/formats/profileJson';
import { buildProfile } from '../helpers/data/profiles';
import { createWorkbook } from '../helpers/data/workbook';
import {
  advanceTime,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  selectOption,
} from '../helpers/screens/app';
import { openImportFile } from '../helpers/screens/profiles';
import { readSavedData, readSavedRegisters } from '../helpers/services/storage';

async function waitForConversion() {
  while (screen.queryByText(/^Reading row/)) {
    await advanceTime(20);
  }
}

describe('a file over the register limit', () => {
  let platform;

  beforeEach(async () => {
    platform = await renderApp();
    const rows = Array.from({ length: 2001 }, (_, index) => `Cell ${index},${index},3,u16`);
    await openImportFile(platform, 'Battery.csv', ['Name,Address,FC,Type', ...rows].join('\n'));
    await waitForConversion();
  });

  it('starts with no selection', () => {
    expect(getControl('Save 0 registers')).toBeDisabled();
  });

  it('saves a searched selection', async () => {
    await pressControl('Show: Rows (2001)');
    await enterText('Search rows', 'cell 1234');
    await pressControls('Cell 1234', 'Save 1 register');
    expect(await readSavedData(platform, 'profiles')).toMatchObject([
      { registers: [{ address: 1234 }] },
    ]);
  });
});

it('keeps the selection when an accepted row takes the file over the register limit', async () => {
  const rows = Array.from(
    { length: 2000 },
    (_, index) => `Cell ${index},${index},3,u16,${index < 10 ? 'Main' : 'Service'},`,
  );
  const lines = ['Name,Address,FC,Type,Group,Notes', ...rows, 'Inlet,3000,3,u16,Main,235 = 23.5'];
  await openImportFile(await renderApp(), 'Battery.csv', lines.join('\n'));
  await waitForConversion();

  await pressControls('Show: Rows (2000)', 'Service', 'Show: To check (1)', 'Inlet');

  expect(getControl('Save 11 registers')).toBeEnabled();
});

it("keeps the scale field of a maker's type mounted while a large file is converted again", async () => {
  const rows = Array.from(
    { length: 1200 },
    (_, index) => `Cell ${index},${index},3,${index < 900 ? 'u16' : 'T7'}`,
  );
  const lines = ['Name,Address,FC,Type', ...rows];
  await openImportFile(await renderApp(), 'Battery.csv', lines.join('\n'));
  await waitForConversion();
  await pressControls('Type “T7”', 'uint16');
  await waitForConversion();

  await enterText('Scale of “T7”', '0.');
  await waitForConversion();

  expect(screen.getByLabelText('Scale of “T7”')).toHaveDisplayValue('0.');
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

it('renames a shared profile that is named after its previous slave ID', async () => {
  const platform = await renderApp();
  const profile = { ...buildProfile([{ address: 5 }]), name: 'Slave 7', slaveId: 7 };
  await openImportFile(platform, 'Slave-7.json', formatProfileJson(profile));
  await enterText('Slave ID', '5');
  await pressControl('Save 1 register');
  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { name: 'Slave 5', slaveId: 5 },
  ]);
});

it('saves the selected group of a map over the register limit', async () => {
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
  await waitForConversion();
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

it('shows the slave ID of the target profile once the encoding is chosen', async () => {
  const platform = await renderApp({ profiles: [{ ...buildProfile([]), slaveId: 3 }] });
  const bytes = Buffer.from('Name,Address,FC,Type\nEtat à,0,3,u16', 'latin1');
  await openImportFile(platform, 'Drive.csv', Uint8Array.from(bytes));
  await selectOption('Add to', 'Boiler');

  await pressControl('Western European');

  expect(screen.getByLabelText('Slave ID')).toHaveDisplayValue('3');
});

it('keeps the edits of a sheet while another one is chosen', async () => {
  const bytes = Uint8Array.from(readFileSync('dev/samples/meter-and-sensor.xlsx'));
  await openImportFile(await renderApp(), 'Meter.xlsx', bytes);
  await pressControls('Energy meter', 'Modicon', 'AB CD', /^Show: Rows/, 'Edit Voltage L1');
  await enterText('Label', 'Mains');
  await pressControls('Done', 'Show: Setup');

  await pressControls('Sheet', 'Room sensor', 'Sheet', 'Energy meter', /^Show: Rows/);

  expect(getControl('Mains')).toBeChecked();
});

it('saves a reserved slave ID that was typed before Settings allowed it', async () => {
  const platform = await renderApp();
  await openImportFile(platform, 'Sensor.csv', 'Name,Address,FC,Type\nLevel,0,3,u16');
  await enterText('Slave ID', '255');

  await pressControls('Settings', /^Allow slave IDs/, 'Back', 'Save 1 register');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([{ slaveId: 255 }]);
});
