import { screen } from '@testing-library/react-native';

import { loadTemplates, searchTemplates } from '../../src/devices/templates';
import { createMessage } from '../helpers/data/quickMessages';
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
} from '../helpers/screens/app';
import { sendRequest } from '../helpers/screens/builder';
import { openMonitor } from '../helpers/screens/monitor';
import { readSavedData } from '../helpers/services/storage';

async function selectAscii() {
  await openTab('Connect');
  await pressControl('Modbus mode: ASCII');
}

describe.each([
  ['an adapter', () => connectUsbAdapter()],
  ['a BLE module', () => connectBleModule('HMSoft')],
])('on %s', (_name, connectDevice) => {
  describe('after ASCII was selected and the app restarted', () => {
    beforeEach(async () => {
      await renderApp();
      await connectDevice();
      await selectAscii();
      await restartApp();
      await connectUsbAdapter('CP210x');
    });

    it('does not use ASCII for another device', () => {
      expect(screen.queryByText(/· ASCII$/)).toBeNull();
    });

    it('uses ASCII for the same device', async () => {
      await connectDevice();

      expect(screen.getByText(/· ASCII$/)).toBeVisible();
    });
  });

  it('applies the framing of the connection to an imported register map', async () => {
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

  describe('a request in the Builder', () => {
    beforeEach(async () => {
      await renderApp();
      await connectDevice();
      await selectAscii();
      await openTab('Modbus');
      await enterText('Slave ID', '4');
      await enterText('Start address', '8451');
    });

    it('is previewed as an ASCII frame', () => {
      expect(screen.getByText(':040321030001D4<CR><LF>')).toBeVisible();
    });

    it('shows the decoded response', async () => {
      await sendRequest(500);

      expect(getControl('Address 8451: 5000')).toBeVisible();
    });

    it('logs the decoded response', async () => {
      await sendRequest(500);
      await openTab('Terminal');

      expect(screen.getByText(/Slave 4, value 5000/)).toBeVisible();
    });
  });
});

it('offers the switch to ASCII for the Delta template, and then polls the drive', async () => {
  const [{ profile }] = searchTemplates(loadTemplates(), 'Delta');
  await openMonitor({ ...profile, slaveId: 4 });

  await pressControls('Switch to 9600 7N2 ASCII', 'Start polling');
  await advanceTime(1000);

  expect(getControl(/^Output frequency, 50\.00 Hz/)).toBeVisible();
});

describe('a corrupt response', () => {
  beforeEach(async () => {
    const [{ profile }] = searchTemplates(loadTemplates(), 'Delta');
    const { bus } = await openMonitor({ ...profile, slaveId: 4 });
    bus.faults.corruptNextCrc();
    bus.faults.corruptNextCrc();
    await pressControls('Switch to 9600 7N2 ASCII', 'Start polling');
    await advanceTime(1500);
  });

  it('is an LRC error on a card', () => {
    expect(screen.getAllByText('LRC error')[0]).toBeVisible();
  });

  it('is an LRC error in the log', async () => {
    await pressControls('Back', 'Terminal tab');

    expect(screen.getByText(/LRC error/)).toBeVisible();
  });
});

it('scans registers in ASCII, and creates an ASCII profile from them', async () => {
  const platform = await renderApp();
  await connectUsbAdapter();
  await selectAscii();
  await pressControls('Modbus tab', 'Scan registers');
  await enterText('Slave ID', '4');
  await enterText('First address', '8440');
  await enterText('Last address', '8480');

  await pressControl('Start');
  await advanceTime(8000);
  await enterText('Find a value', '50');
  await pressControls(/^Address 8451: /, 'Make profile', 'Save');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { slaveId: 4, framing: 'ascii', registers: [{ address: 8451, scale: 0.01 }] },
  ]);
});

it.each([
  [
    'a Modbus step',
    { modbus: { slaveId: 4, fc: 6, address: 8193, quantity: null, values: [3000] } },
  ],
  ['a typed frame', { text: ':040620010BB812\r\n' }],
])('writes once with %s of a quick message', async (_name, step) => {
  const { bus } = await renderApp({ quickMessages: [createMessage('30 Hz', [step])] });
  await connectUsbAdapter();
  await selectAscii();

  await pressControls('Quick tab', 'Send 30 Hz');
  await advanceTime(1000);

  expect(screen.getByText('Slave 4, write confirmed')).toBeVisible();
  expect(bus.getRequests().map(({ bytes }) => new TextDecoder().decode(bytes))).toEqual([
    ':040620010BB812\r\n',
    ':040320010001D7\r\n',
  ]);
});
