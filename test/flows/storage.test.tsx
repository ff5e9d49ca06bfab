import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { buildProfile } from '../helpers/data/profiles';
import {
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  runAction,
} from '../helpers/screens/app';
import { importText } from '../helpers/services/import';
import { createFiles, readSavedData } from '../helpers/services/storage';

const BOILER = buildProfile([{ label: 'Level' }, { label: 'Flow', dataType: 'float32' }]);

function renderAppWithFiles(documentFiles) {
  return renderApp({ platform: createFakePlatform({ documentFiles }) });
}

it('shows a failed save until it succeeds', async () => {
  const platform = await renderApp();
  platform.documentFiles.isDiskFull = true;
  await pressControls('Settings', 'Keep screen awake');
  expect(screen.getByText('Could not save your settings')).toBeVisible();

  platform.documentFiles.isDiskFull = false;
  await pressControl('Save again');

  expect(screen.queryByText('Could not save your settings')).toBeNull();
  expect(await readSavedData(platform, 'settings')).toMatchObject({ keepAwake: true });
});

it('repeats a failed save when the app returns to the foreground', async () => {
  const platform = await renderApp();
  platform.documentFiles.isDiskFull = true;
  await pressControls('Settings', 'Keep screen awake');

  await runAction(() => platform.lifecycle.enterBackground());
  platform.documentFiles.isDiskFull = false;
  await runAction(() => platform.lifecycle.enterForeground());

  expect(await readSavedData(platform, 'settings')).toMatchObject({ keepAwake: true });
});

describe.each([
  ['Saved on the Quick tab.', ['Modbus tab', 'Save as quick message', 'Save']],
  ['Added Boiler (2).', ['Profiles tab', 'Duplicate Boiler']],
])('the notice "%s"', (notice, controlNames) => {
  it('appears after the save', async () => {
    await renderApp({ profiles: [BOILER] });

    await pressControls(...controlNames);

    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  it('does not appear if the save fails', async () => {
    const { documentFiles } = await renderApp({ profiles: [BOILER] });
    documentFiles.isDiskFull = true;

    await pressControls(...controlNames);

    expect(screen.getByText(/^Could not save your/)).toBeVisible();
    expect(screen.queryByText(notice)).toBeNull();
  });
});

describe('a stored profile with an invalid register', () => {
  let shareSheet;

  beforeEach(async () => {
    const text = JSON.stringify({ version: 1, profiles: [BOILER] }).replace('float32', 'float128');
    ({ shareSheet } = await renderAppWithFiles(await createFiles({ 'profiles.json': text })));
  });

  it('is reported with that register', () => {
    expect(screen.getByText('Could not open the profile “Boiler”')).toBeVisible();
    expect(screen.getByText(/^Register 2, “Flow”: The data type “float128”/)).toBeVisible();
  });

  it('is shared as a file whose other registers import', async () => {
    await pressControl('Share the file');

    const { registers } = importText(shareSheet.sharedFiles[0].text);
    expect(registers).toMatchObject([{ label: 'Level' }]);
  });
});

it('loads an unreadable file on Try again', async () => {
  const files = await createFiles({ 'profiles.json': { version: 1, profiles: [BOILER] } });
  files.unreadableNames.add('profiles.json');
  await renderAppWithFiles(files);
  await openTab('Profiles');
  expect(screen.getByText('Could not read your profiles')).toBeVisible();

  files.unreadableNames.clear();
  await pressControl('Try again');

  expect(screen.getByText('Boiler')).toBeVisible();
  expect(screen.queryByText('Could not read your profiles')).toBeNull();
});

it.each([
  ['profiles.json', 'Profiles tab'],
  ['quickMessages.json', 'Quick tab'],
])('shows no empty state while %s is unreadable', async (fileName, tabName) => {
  const files = await createFiles({ [fileName]: {} });
  files.unreadableNames.add(fileName);
  await renderAppWithFiles(files);

  await pressControls('Later', tabName);

  expect(screen.queryByText(/^No .* yet/)).toBeNull();
  expect(getControl('Try again')).toBeVisible();
});

it('keeps the stored settings of an adapter that was opened while they could not be read', async () => {
  const lastConfigByDevice = {
    'usb:1A86:7523:0': { baudRate: 19200, dataBits: 8, parity: 'even', stopBits: 1 },
  };
  const files = await createFiles({
    'settings.json': { version: 2, settings: { lastConfigByDevice } },
  });
  files.unreadableNames.add('settings.json');
  const platform = await renderAppWithFiles(files);
  await pressControl('Connect to CH340');

  files.unreadableNames.clear();
  await pressControl('Try again');

  expect(await readSavedData(platform, 'settings')).toMatchObject({ lastConfigByDevice });
});

it('does not overwrite the settings of a newer version, and warns again after a change', async () => {
  const texts = { 'settings.json': '{"version":3}' };
  const { documentFiles } = await renderAppWithFiles(await createFiles(texts));

  await pressControls('OK', 'Settings', 'Keep screen awake');

  expect(screen.getByText('Saved by a newer version of Twinlead')).toBeVisible();
  expect(documentFiles.getTexts()).toEqual(texts);
});

it('says that a new order is not saved while the order file is unreadable', async () => {
  const { documentFiles } = await renderApp({ profiles: [buildProfile([0])] });
  documentFiles.unreadableNames.add('profiles.order.json');

  await restartApp();

  expect(screen.getByText(/but changes to the order are not saved\.$/)).toBeVisible();
});
