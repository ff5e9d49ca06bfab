import { fireEvent, screen } from '@testing-library/react-native';

import { buildProfile, getTemplateProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import {
  advanceTime,
  connectBleModule,
  connectUsbAdapter,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { openMonitor } from '../helpers/screens/monitor';

it('opens the device list from the status bar while not connected', async () => {
  await renderApp();
  await openTab('Modbus');

  await runAction(() => fireEvent.press(screen.getByLabelText('Connect')));

  expect(getControl('Connect to CH340')).toBeVisible();
});

it('opens the serial settings of the open port', async () => {
  const { serialPort } = await renderApp();
  await connectUsbAdapter();

  await pressControl(/^Connected · USB/);
  await selectOption('Baud rate', '19200');

  expect(serialPort.config.baudRate).toBe(19200);
});

it.each([
  ['Parity: Even', 1],
  ['Parity: None', 0],
  ['Modbus mode: ASCII', 1],
  ['Modbus mode: RTU', 0],
])('after a tap on %s at 8N1 RTU, logs %d changes', async (name, expectedCount) => {
  await renderApp();
  await connectUsbAdapter();

  await pressControls(/^Connected · USB/, name, 'Close');
  await advanceTime(200);

  expect(screen.queryAllByText(/ changed to /)).toHaveLength(expectedCount);
});

it('ends neither a recording nor a capture when the serial settings change', async () => {
  await openMonitor(buildProfile(SENSOR_REGISTERS));
  await pressControls(
    'Record',
    'Start recording',
    'Terminal tab',
    'Terminal menu',
    'Capture to a file',
  );

  await pressControls(/^Connected · USB/, 'Baud rate', '19200', 'Close');
  await advanceTime(2000);

  expect(getControl('Recording, open Monitor')).toBeVisible();
  expect(getControl('Capturing, open Recordings')).toBeVisible();
});

it('shows an unplug and the next step', async () => {
  const { serialPort } = await renderApp();
  await connectUsbAdapter();

  await runAction(() => serialPort.unplugAdapter());

  expect(screen.getByText('Adapter unplugged. Plug it in again, then reconnect.')).toBeVisible();
});

it('removes "Adapter not found" after a replug', async () => {
  const { serialPort } = await renderApp();
  await connectUsbAdapter();
  await runAction(() => serialPort.unplugAdapter());
  await pressControl('Reconnect');
  expect(screen.getByText(/^Adapter not found/)).toBeVisible();

  await runAction(() => serialPort.replugAdapter());

  expect(screen.queryByText(/^Adapter not found/)).toBeNull();
});

it('reports that Bluetooth is off only while it is off', async () => {
  const { bleSerial } = await renderApp();
  await connectBleModule('HMSoft');

  await runAction(() => bleSerial.setBluetoothOn(false));
  expect(screen.getByText(/^Bluetooth is off\. Turn it on/)).toBeVisible();
  await runAction(() => bleSerial.setBluetoothOn(true));

  expect(screen.queryByText(/^Bluetooth is off\./)).toBeNull();
});

it('disables the serial settings during a link change, which restores its own', async () => {
  const { bus } = await openMonitor(getTemplateProfile('xy-md02'));
  bus.slaves = [];
  await pressControls('Monitor menu', 'Change ID or baud rate', 'New baud rate', '19200');
  await pressControl('Change');
  await advanceTime(300);

  await pressControl(/^Connected · USB/);

  expect(getControl('Parity: Even')).toBeDisabled();
});
