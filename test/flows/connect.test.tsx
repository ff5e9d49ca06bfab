import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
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
  runAction,
  selectOption,
} from '../helpers/screens/app';

const PICO = { vendorId: 0x2e8a, productId: 0x000a, driverName: 'CdcAcmSerialDriver' };

async function startBleScan() {
  await pressControl('Connection type: BLE');
  await pressControl('Scan');
}

function getDeviceLabels() {
  return screen
    .getAllByRole('button', { name: /^Connect to/ })
    .map((row) => row.props.accessibilityLabel);
}

describe('USB', () => {
  it('opens the Terminal after connecting', async () => {
    await renderApp();

    await connectUsbAdapter();

    expect(screen.getByRole('heading', { name: 'Terminal' })).toBeVisible();
  });

  it('shows the empty state when the last adapter is unplugged', async () => {
    const { serialPort } = await renderApp();

    await runAction(() =>
      ['ch340', 'cp2102', 'ftdi'].forEach((name) => serialPort.unplugAdapter(name)),
    );

    expect(screen.getByText('Plug in a USB serial adapter')).toBeVisible();
  });

  it('connects on Retry after the permission was refused', async () => {
    const { serialPort } = await renderApp();
    serialPort.isPermissionDenied = true;
    await connectUsbAdapter();
    expect(screen.getByText('USB access denied')).toBeVisible();

    serialPort.isPermissionDenied = false;
    await pressControl('Retry');

    expect(serialPort.isOpen()).toBe(true);
  });

  it('opens a device with its own settings after a restart', async () => {
    await renderApp();
    await selectOption('For adapter', 'CP210x');
    await pressControl('Parity: Even');
    await connectUsbAdapter('CP210x');

    const { serialPort } = await restartApp();
    await connectUsbAdapter('CH340');
    await connectUsbAdapter('CP210x');

    expect(serialPort.configHistory.map(({ parity }) => parity)).toEqual(['none', 'even']);
  });

  it('opens at a typed baud rate', async () => {
    const { serialPort } = await renderApp();

    await selectOption('Baud rate', 'Other…');
    await enterText('Rate', '74880');
    await pressControl('Use');
    await connectUsbAdapter();

    expect(serialPort.config.baudRate).toBe(74880);
  });

  it('asks before opening a CDC board at 1200 baud', async () => {
    const { serialPort } = await renderApp({ platform: createFakePlatform({ adapter: PICO }) });

    await selectOption('Baud rate', '1200');
    await connectUsbAdapter('Raspberry Pi Pico');

    expect(screen.getByText('Use 1200 baud?')).toBeVisible();
    expect(serialPort.isOpen()).toBe(false);
  });

  it('closes the port on Disconnect', async () => {
    const { serialPort } = await renderApp();
    await connectUsbAdapter();

    await openTab('Connect');
    await pressControl('Disconnect');

    expect(serialPort.isOpen()).toBe(false);
  });
});

describe('a baud rate that is chosen while disconnected', () => {
  async function chooseRateAfterDisconnect() {
    const platform = await renderApp();
    await connectUsbAdapter('CP210x');
    await pressControls('Connect tab', 'Disconnect');
    await selectOption('Baud rate', '115200');
    return platform;
  }

  it.each(['Reconnect', 'Connect to CP210x'])('is used by "%s"', async (name) => {
    const { serialPort } = await chooseRateAfterDisconnect();

    await pressControl(name);

    expect(serialPort.config.baudRate).toBe(115200);
  });

  it('is not used for another adapter', async () => {
    const { serialPort } = await chooseRateAfterDisconnect();

    await pressControl('Connect to CH340');

    expect(serialPort.config.baudRate).toBe(9600);
  });

  it('is used by Retry', async () => {
    const { serialPort } = await renderApp();
    serialPort.isPermissionDenied = true;
    await connectUsbAdapter();
    serialPort.isPermissionDenied = false;

    await selectOption('Baud rate', '115200');
    await pressControl('Retry');

    expect(serialPort.config.baudRate).toBe(115200);
  });

  it('removes the message about a refused rate', async () => {
    const { serialPort } = await renderApp();
    serialPort.unsupportedBaudRates = [9600];
    await connectUsbAdapter();
    expect(screen.getByText('Settings not supported')).toBeVisible();

    await selectOption('Baud rate', '115200');

    expect(screen.queryByText('Settings not supported')).toBeNull();
  });
});

describe('BLE', () => {
  it('hides the serial settings', async () => {
    await renderApp();

    await pressControl('Connection type: BLE');

    expect(screen.queryByText('Baud rate')).toBeNull();
  });

  it('scans for 10 seconds', async () => {
    await renderApp();
    await startBleScan();

    await advanceTime(9500);
    expect(screen.getByText('Scanning, 1 s left')).toBeVisible();
    await advanceTime(500);

    expect(getControl('Scan')).toBeEnabled();
  });

  it('lists an unknown device after the recognised modules', async () => {
    await renderApp();

    await startBleScan();
    await advanceTime(3000);

    expect(getDeviceLabels().slice(-2).sort()).toEqual([
      'Connect to Custom UART',
      'Connect to Fitness band',
    ]);
  });

  it('keeps the order of rows while the signal changes', async () => {
    await renderApp();
    await startBleScan();
    await advanceTime(3000);
    const initialLabels = getDeviceLabels();

    await advanceTime(6000);

    expect(getDeviceLabels()).toEqual(initialLabels);
  });

  it('explains a device without a serial service', async () => {
    await renderApp();

    await connectBleModule('Fitness band');

    expect(screen.getByText(/has no serial service that Twinlead knows/)).toBeVisible();
  });

  it('offers no Reconnect to a device without a serial service', async () => {
    await renderApp();

    await connectBleModule('Fitness band');

    expect(screen.queryByText('Reconnect')).toBeNull();
  });

  it('links to the system settings when the permission is refused', async () => {
    const { bleSerial, systemSettings } = await renderApp();
    bleSerial.isPermissionDenied = true;

    await startBleScan();
    await pressControl('Open system settings');

    expect(systemSettings.calls).toEqual(['openAppSettings']);
  });

  it('removes the permission message after a visit to the system settings', async () => {
    const { bleSerial, lifecycle } = await renderApp();
    bleSerial.isPermissionDenied = true;
    await startBleScan();

    await runAction(() => lifecycle.enterBackground());
    await runAction(() => lifecycle.enterForeground());

    expect(screen.queryByText('Bluetooth permission needed')).toBeNull();
  });

  it('scans once the user has turned Bluetooth on from the prompt', async () => {
    const { bleSerial } = await renderApp();
    bleSerial.setBluetoothOn(false);

    await startBleScan();
    await pressControl('Turn on Bluetooth');

    expect(screen.getByText('Scanning, 10 s left')).toBeVisible();
  });

  it('reconnects from the status bar after a lost link', async () => {
    const { bleSerial } = await renderApp();
    await connectBleModule('HMSoft');
    await runAction(() => bleSerial.dropLink());

    await pressControl('Reconnect');

    expect(screen.getByText('Connected · BLE HMSoft')).toBeVisible();
  });
});
