import { screen } from '@testing-library/react-native';

import { DEFAULT_SETTINGS } from '../../src/models/schema/settings';
import { buildProfile } from '../helpers/data/profiles';
import { createMessage } from '../helpers/data/quickMessages';
import {
  connectBleModule,
  connectUsbAdapter,
  enterText,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
} from '../helpers/screens/app';
import { formatBackup, readSavedData } from '../helpers/services/storage';

const PING = createMessage('Ping', [{ payloadHex: '01' }]);

async function openBackup(platform, text) {
  platform.filePicker.queueFile('backup.json', text);
  await pressControl('Settings');
  await pressControl('Restore');
}

describe('a backup from another phone', () => {
  let newPhone;

  beforeEach(async () => {
    const oldPhone = await renderApp({
      profiles: [buildProfile([0])],
      quickMessages: [PING],
      settings: { logLimit: 700 },
    });
    await pressControls('Settings', 'Back up');
    screen.unmount();
    newPhone = await renderApp({ profiles: [buildProfile([9], { name: 'Chiller' })] });
    await openBackup(newPhone, oldPhone.shareSheet.sharedFiles[0].text);
  });

  it('is previewed with the items that it adds', () => {
    expect(screen.getByText('Adds 1 profile: Boiler.')).toBeVisible();
    expect(screen.getByText('Adds 1 quick message: Ping.')).toBeVisible();
  });

  it('is restored in addition to the existing profiles', async () => {
    await pressControl('Restore');

    expect(screen.getByText('The backup was restored.')).toBeOnTheScreen();
    expect(await readSavedData(newPhone, 'profiles')).toMatchObject([
      { name: 'Chiller' },
      { name: 'Boiler' },
    ]);
    expect(await readSavedData(newPhone, 'quickMessages')).toMatchObject([{ name: 'Ping' }]);
    expect(await readSavedData(newPhone, 'settings')).toMatchObject({ logLimit: 700 });
  });
});

it.each([
  [10, 'Adds 10 profiles: A, B, C, D, E, F, G, H, I, J.'],
  [12, 'Adds 12 profiles: A, B, C, D, E, F, G, H, I, J and 2 more.'],
])('lists at most ten names of %d missing profiles', async (profileCount, expected) => {
  const profiles = [...'ABCDEFGHIJKL']
    .slice(0, profileCount)
    .map((name) => buildProfile([0], { id: name, name }));

  await openBackup(await renderApp(), formatBackup({ profiles }));

  expect(screen.getByText(expected)).toBeVisible();
});

it('keeps settings that the user has changed on this phone', async () => {
  const platform = await renderApp({ settings: { logLimit: 900 } });
  await openBackup(platform, formatBackup({}));
  await pressControl('Restore');
  expect(await readSavedData(platform, 'settings')).toMatchObject({ logLimit: 900 });
});

it('keeps the Modbus mode and the control lines of an adapter that this phone has used', async () => {
  const platform = await renderApp();
  await connectUsbAdapter();
  const settings = {
    ...DEFAULT_SETTINGS,
    framingByDevice: { 'usb:1A86:7523:0': 'ascii' },
    controlLinesByDevice: { 'usb:1A86:7523:0': { dtr: false, rts: true } },
  };
  await openBackup(platform, formatBackup({ settings }));
  await pressControl('Restore');

  const { serialPort } = await restartApp();
  await connectUsbAdapter();

  expect(screen.getByText(/^Connected · USB CH340 · 9600 8N1$/)).toBeVisible();
  expect(serialPort.controlLines.rts).toBe(false);
});

it('keeps the Modbus mode of a BLE module that this phone has used', async () => {
  const platform = await renderApp();
  await connectBleModule('HMSoft');
  const framingByDevice = { [platform.simulator.bleModules.hm10.id]: 'ascii' };
  await openBackup(platform, formatBackup({ settings: { ...DEFAULT_SETTINGS, framingByDevice } }));
  await pressControl('Restore');

  await restartApp();
  await connectBleModule('HMSoft');

  expect(screen.getByText(/^Connected · BLE HMSoft$/)).toBeVisible();
});

it('backs up a number whose field still has the focus', async () => {
  const { shareSheet } = await renderApp();
  await pressControl('Settings');
  await enterText('Log limit', '300');

  await pressControl('Back up');

  expect(JSON.parse(shareSheet.sharedFiles[0].text).settings.logLimit).toBe(300);
});

describe('Back up while a profile cannot be read', () => {
  let shareSheet;

  beforeEach(async () => {
    const { documentFiles } = await renderApp({
      profiles: [buildProfile([0], { id: 'boiler' })],
      quickMessages: [PING],
    });
    documentFiles.unreadableNames.add('profiles-boiler.json');
    ({ shareSheet } = await restartApp());
    await pressControls('Later', 'Settings', 'Back up');
  });

  it('warns about the omitted profile before it shares a file', () => {
    expect(shareSheet.sharedFiles).toEqual([]);
    expect(screen.getByText(/^The backup would lack 1 profile/)).toBeVisible();
  });

  it('shares the other data on request', async () => {
    await pressControl('Back up the rest');

    expect(shareSheet.sharedFiles[0].text).toContain('Ping');
  });
});

describe('a backup with a damaged profile', () => {
  let platform;

  beforeEach(async () => {
    platform = await renderApp();
    const profiles = [
      buildProfile([0, { label: 'Flow', dataType: 'float32' }]),
      buildProfile([0], { name: 'Chiller' }),
    ];
    await openBackup(platform, formatBackup({ profiles }).replace('float32', 'float128'));
  });

  it('is previewed with that profile and its invalid register', () => {
    expect(screen.getByText('Cannot restore the profile “Boiler”')).toBeVisible();
    expect(
      screen.getByText('Register 2, “Flow”: The data type “float128” is not known.'),
    ).toBeVisible();
  });

  it('is restored without that profile', async () => {
    await pressControl('Restore');

    expect(
      screen.getByText('The backup was restored, except for the profile “Boiler”.'),
    ).toBeOnTheScreen();
    expect(await readSavedData(platform, 'profiles')).toMatchObject([{ name: 'Chiller' }]);
  });
});

it('does not confirm a restore that could not be saved', async () => {
  const platform = await renderApp();
  await openBackup(platform, formatBackup({ profiles: [buildProfile([0])] }));
  platform.documentFiles.isDiskFull = true;

  await pressControl('Restore');

  expect(screen.getByText('Could not save your profiles')).toBeVisible();
  expect(screen.queryByText(/was restored/)).toBeNull();
});

it('rejects a file that is not a backup', async () => {
  await openBackup(await renderApp(), 'Name,Address\nFlow,1');
  expect(screen.getByText('Nothing was restored')).toBeVisible();
});

it('shows a notice if the phone has no share sheet', async () => {
  const { shareSheet } = await renderApp();
  shareSheet.isSupported = false;

  await pressControl('Settings');
  await pressControl('Back up');

  expect(screen.getByText('Sharing is not available on this phone.')).toBeOnTheScreen();
});

it('promises no serial settings from a backup whose settings are damaged', async () => {
  const text = formatBackup({ quickMessages: [PING], settings: { logLimit: 1 } });

  await openBackup(await renderApp(), text);

  expect(screen.getByText('Cannot restore your settings')).toBeVisible();
  expect(screen.queryByText(/get their serial settings back/)).toBeNull();
});
