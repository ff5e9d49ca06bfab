import { screen } from '@testing-library/react-native';

import { createSampleLibrary, packLibrary } from '../../dev/samples/library';
import {
  advanceTime,
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
} from '../helpers/screens/app';
import { openTemplates } from '../helpers/screens/profiles';
import { readSavedData } from '../helpers/services/storage';

const SAMPLE_LIBRARY = createSampleLibrary();

async function startAdding(bytes = SAMPLE_LIBRARY) {
  const platform = await renderApp();
  await openTemplates();
  platform.filePicker.queueFile('library.zip', bytes);
  await pressControls('Add 1,500 more devices', 'Choose the ZIP');
  return platform;
}

async function addLibrary(bytes = SAMPLE_LIBRARY) {
  const platform = await startAdding(bytes);
  await advanceTime(1000);
  return platform;
}

it('opens the library’s page in the browser', async () => {
  const { webBrowser } = await renderApp();
  await openTemplates();

  await pressControls('Add 1,500 more devices', 'Download the ZIP');

  expect(webBrowser.openedUrls).toEqual(['https://github.com/nobrega8/mbmap-library']);
});

it('finds a map by one of its models after a restart, with its status and credit', async () => {
  await addLibrary();
  await restartApp();
  await openTemplates();

  await enterText('Search templates', 'vfd1500');

  expect(screen.getByText('Twinlead · mbmap library (1)')).toBeVisible();
  expect(screen.getByText('Twinlead Simulated drive')).toBeVisible();
  expect(screen.getByText('Tested')).toBeVisible();
});

it('reads no file of the library when the app starts', async () => {
  const { documentFiles } = await addLibrary();
  const readers = [jest.spyOn(documentFiles, 'readBytes'), jest.spyOn(documentFiles, 'readText')];

  await restartApp();

  const readNames = readers.flatMap((reader) => reader.mock.calls.map(([name]) => name));
  expect(readNames.filter((name) => name.startsWith('library'))).toEqual([]);
});

it('keeps a profile created from one group of a map when the library is removed', async () => {
  const platform = await addLibrary();
  await enterText('Search templates', 'simulated relay');
  await pressControl('Twinlead Simulated relay board');
  await advanceTime(100);
  await pressControls(/^Show: Rows/, /^Inputs/, 'Save 8 registers');

  await pressControls(
    'Back',
    'Add profile',
    'From a template',
    'Device library',
    'Remove',
    'Remove',
  );

  expect(getControl('Add 1,500 more devices')).toBeVisible();
  const [{ registers }] = await readSavedData(platform, 'profiles');
  expect(registers.map(({ group }) => group)).toEqual(Array(8).fill('Relays'));
});

it('asks for a selection from a map above the profile limit', async () => {
  const registers = Array.from({ length: 2001 }, (_, address) => ({
    name: `Value ${address}`,
    area: 'input',
    address,
    type: 'uint16',
  }));
  await addLibrary(packLibrary([{ vendor: 'Acme', model: 'Analyser', registers }]));
  await enterText('Search templates', 'acme');

  await pressControl('Acme Analyser');
  await advanceTime(100);
  while (screen.queryByText(/^Reading row/)) {
    await advanceTime(10);
  }

  expect(screen.getByText('This map has 2001 registers')).toBeVisible();
  expect(getControl(/^Save/)).toBeDisabled();
});

it('shows progress while it adds a library', async () => {
  await startAdding();

  expect(screen.getByRole('progressbar', { name: /^Adding the library/ })).toBeVisible();
});

it('adds no library after Cancel', async () => {
  await startAdding();

  await pressControl('Cancel');
  await advanceTime(1000);

  expect(getControl('Add 1,500 more devices')).toBeVisible();
});

it('keeps the old library when its replacement is damaged', async () => {
  const { filePicker } = await addLibrary();
  filePicker.queueFile('library.zip', SAMPLE_LIBRARY.slice(0, 5000));

  await pressControls('Device library', 'Replace the library');

  expect(screen.getByText(/damaged or incomplete/)).toBeVisible();
  expect(screen.getByText('3 maps from mbmap')).toBeVisible();
});

it('reports a damaged map that is found during a search', async () => {
  const registers = [{ name: 'Voltage'.repeat(20_000), area: 'input', address: 0, type: 'uint16' }];
  const bytes = packLibrary([{ vendor: 'Acme', model: 'M1', registers }], 0);
  bytes[Buffer.from(bytes).indexOf('Voltage')] ^= 1;
  await startAdding(bytes);

  await enterText('Search templates', 'sdm');
  await advanceTime(1000);

  expect(screen.getByText(/damaged or incomplete/)).toBeVisible();
});
