import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { buildProfile } from '../pollingFixture';
import { readSavedData } from '../readSavedData';
import {
  advanceTime,
  doubleTapControl,
  enterText,
  getControl,
  openTab,
  pressControl,
  renderApp,
  selectOption,
} from '../renderApp';

const HEAT_PUMP_BYTES = Uint8Array.from(
  readFileSync('test/fixtures/import/heat-pump-windows-1252.csv'),
);

async function openFile(platform, fileName, content) {
  platform.filePicker.queueFile(fileName, content);
  await openTab('Profiles');
  await pressControl('Add profile');
  await pressControl('From a file');
}

it('asks only what the file does not specify, then saves the registers', async () => {
  const platform = await renderApp();
  await openFile(platform, 'Heat pump.csv', HEAT_PUMP_BYTES);
  expect(screen.getByText('What does the address “30001” mean?')).toBeVisible();
  expect(screen.getByText('Reads address 30000')).toBeVisible();
  expect(screen.getByText('Reads input register 0')).toBeVisible();
  await pressControl('Modicon');
  expect(getControl(/^Save/)).toBeDisabled();
  await advanceTime(1000);
  await pressControl('CD AB');
  await pressControl('Show: Skipped (1)');
  expect(screen.getByText('Line 7: Kennlinie')).toBeVisible();
  expect(screen.getByText('The type “Tabelle” is not known')).toBeVisible();
  await pressControl('Save 3 registers');
  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    {
      name: 'Heat pump',
      registers: [{ fc: 4, address: 0, scale: 0.1 }, { address: 2, wordOrder: 'CD_AB' }, { fc: 3 }],
    },
  ]);
});

it('reads a field from the column that the user picks', async () => {
  const platform = await renderApp();
  await openFile(platform, 'Tank.csv', 'Tag,Text,Address,FC,Type,Slave ID\nLT1,Level,0,4,u16,7');
  await selectOption('Label column', 'Text');
  await pressControl('Save 1 register');
  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { slaveId: 7, registers: [{ label: 'Level', slaveId: null }] },
  ]);
});

it('saves a searched selection from a file over the register limit', async () => {
  const platform = await renderApp();
  const rows = Array.from({ length: 2001 }, (_, index) => `Cell ${index},${index},3,u16`);
  await openFile(platform, 'Battery.csv', ['Name,Address,FC,Type', ...rows].join('\n'));
  while (screen.queryByText(/^Reading row/)) {
    await advanceTime(20);
  }
  expect(screen.getByText('A profile holds at most 2000 registers; select fewer')).toBeVisible();
  expect(getControl('Save 2001 registers')).toBeDisabled();
  await pressControl('Show: Rows (2001)');
  await pressControl('Select none of the rows shown');
  await enterText('Search rows', 'cell 1234');
  await pressControl('Cell 1234');
  await pressControl('Save 1 register');
  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { registers: [{ address: 1234 }] },
  ]);
});

it('ignores the second tap of a double tap, which would answer the next question', async () => {
  await openFile(await renderApp(), 'Heat pump.csv', HEAT_PUMP_BYTES);
  await doubleTapControl('Modicon', 'BA DC');
  expect(screen.getByText('Answer “Word order” in Setup')).toBeVisible();
});

it('asks before leaving a preview with choices made', async () => {
  await openFile(await renderApp(), 'Heat pump.csv', HEAT_PUMP_BYTES);
  await pressControl('Modicon');
  await pressControl('Back');
  expect(screen.getByText('Discard changes?')).toBeVisible();
});

it('refuses a file over 5 MB', async () => {
  await openFile(await renderApp(), 'Manual.pdf', new Uint8Array(6_000_000));
  expect(screen.getByText('This file is larger than the limit of 5 MB.')).toBeVisible();
});

it.each(['Profile file (JSON)', 'Spreadsheet (CSV)'])(
  'imports a shared %s beside the original',
  async (format) => {
    const register = { address: 5, label: '=Flow', scale: 0.1 };
    const platform = await renderApp({ profiles: [buildProfile([register])] });
    await openTab('Profiles');
    await pressControl('Share Boiler');
    await pressControl(format);
    const [{ name, text }] = platform.shareSheet.sharedFiles;
    await openFile(platform, name, text);
    await pressControl('Save 1 register');
    expect(await readSavedData(platform, 'profiles')).toMatchObject([
      { name: 'Boiler' },
      { name: 'Boiler (2)', registers: [register] },
    ]);
  },
);
