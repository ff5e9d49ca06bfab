import { screen } from '@testing-library/react-native';

import { loadTemplates, searchTemplates } from '../../src/devices/templates';
import { openMonitor } from '../openMonitor';
import { readSavedData } from '../readSavedData';
import {
  advanceTime,
  connectBleModule,
  connectUsbAdapter,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
} from '../renderApp';

async function selectAscii() {
  await openTab('Connect');
  await pressControl('Modbus mode: ASCII');
}

describe.each([
  ['an adapter', () => connectUsbAdapter()],
  ['a BLE module', () => connectBleModule('HMSoft')],
])('on %s', (_name, connectDevice) => {
  it('keeps ASCII across a restart, and not for another device', async () => {
    await renderApp();
    await connectDevice();
    await selectAscii();

    await restartApp();
    await connectUsbAdapter('CP210x');
    expect(screen.queryByText(/· ASCII$/)).toBeNull();
    await connectDevice();

    expect(screen.getByText(/· ASCII$/)).toBeVisible();
  });

  it('gives an imported register map the framing of the connection', async () => {
    const platform = await renderApp();
    await connectDevice();
    await selectAscii();
    const registers = [{ name: 'Speed', area: 'holding', address: 8451, type: 'uint16' }];
    const map = { mbmap: 2, vendor: 'Acme', model: 'D1', registers };
    platform.filePicker.queueFile('d1.mbmap.json', JSON.stringify(map));

    await pressControls('Profiles tab', 'Add profile', 'From a file');
    await advanceTime(500);
    await pressControl(/^Save/);

    expect(await readSavedData(platform, 'profiles')).toMatchObject([{ framing: 'ascii' }]);
  });

  it('previews, sends and logs a request in ASCII', async () => {
    await renderApp();
    await connectDevice();
    await selectAscii();
    await openTab('Modbus');
    await enterText('Slave ID', '4');
    await enterText('Start address', '8451');
    expect(screen.getByText(':040321030001D4<CR><LF>')).toBeVisible();

    await pressControl('Send');
    await advanceTime(500);

    expect(getControl('Address 8451: 5000')).toBeVisible();
    await openTab('Terminal');
    expect(screen.getByText(/Slave 4, value 5000/)).toBeVisible();
  });
});

it('offers the switch to ASCII for the Delta template, and then polls the drive', async () => {
  const [{ profile }] = searchTemplates(loadTemplates(), 'Delta');
  await openMonitor({ ...profile, slaveId: 4 });

  await pressControls('Switch to 9600 7N2 ASCII', 'Start polling');
  await advanceTime(1000);

  expect(getControl(/^Output frequency, 50\.00 Hz/)).toBeVisible();
});
