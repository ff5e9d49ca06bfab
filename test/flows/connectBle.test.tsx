import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectBleModule,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  runAction,
} from '../helpers/screens/app';

async function startBleScan() {
  await pressControl('Connection type: BLE');
  await pressControl('Scan');
}

function getDeviceLabels() {
  return screen
    .getAllByRole('button', { name: /^Connect to/ })
    .map((row) => row.props.accessibilityLabel);
}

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

it('does not scan again for a tap that was meant for Stop', async () => {
  await renderApp();
  await startBleScan();
  await advanceTime(10_000);

  await pressControl('Scan');

  expect(screen.queryByText(/^Scanning/)).toBeNull();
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

it('links to the system settings when the permission is denied', async () => {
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

it('logs no disconnection for an attempt that was cancelled', async () => {
  const { bleSerial } = await renderApp();
  bleSerial.connectDelayMs = 10_000;
  await startBleScan();
  await advanceTime(2000);

  await pressControls('Connect to HMSoft', 'Cancel', 'Terminal tab');
  await advanceTime(200);

  expect(screen.getByText(/INFO/)).toHaveTextContent(/INFO Cancelled connecting to HMSoft$/);
});

describe('a Reconnect that fails after 10 seconds', () => {
  beforeEach(async () => {
    const { bleSerial } = await renderApp();
    await connectBleModule('HMSoft');
    await runAction(() => bleSerial.dropLink());
    bleSerial.modules.length = 0;
    bleSerial.connectDelayMs = 10_000;
    await pressControl('Reconnect');
  });

  it('opens Connect', async () => {
    await advanceTime(10_000);

    expect(getControl('Retry')).toBeVisible();
  });

  it('does not leave a screen that was opened meanwhile', async () => {
    await pressControls('Terminal menu', 'Recordings');

    await advanceTime(10_000);

    expect(screen.getByText('No recordings yet')).toBeVisible();
  });
});
