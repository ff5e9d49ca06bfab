import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { readSavedData } from '../helpers/services/storage';

async function listenToSecondMaster() {
  const platform = await renderApp();
  platform.simulator.slaves.ftdiSensor.holdingRegisters.setValues(0, [253, 482]);
  await connectUsbAdapter('FTDI FT232R');
  platform.simulator.secondMaster.startPolling();
  await openTab('Modbus');
  await pressControl('Listen');
  await pressControl('Start');
  await advanceTime(2000);
  await pressControl('Detect settings');
  await advanceTime(4000);
  return platform;
}

it('shows the values that another master reads in the summary', async () => {
  await listenToSecondMaster();

  await pressControl('View: Summary');

  expect(screen.getByText('253, 482')).toBeVisible();
});

it('creates a profile from the ranges that another master reads', async () => {
  const platform = await listenToSecondMaster();

  await pressControls('View: Summary', 'Make profile', 'Save');
  await advanceTime(1000);

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    {
      slaveId: 37,
      serialConfig: { baudRate: 19200, parity: 'even' },
      registers: [257, 258, 259, 260, 1, 2].map((address) => ({ address })),
    },
  ]);
  expect(platform.serialPort.writes.entries).toEqual([]);
});

describe('a profile that is made while detection tries other settings', () => {
  it.each([
    ['Show as', ['Show slave 37 as…', /^XY-MD02/]],
    ['Act as this device', ['Act as this device, slave 38', 'Use just the requested registers']],
    ['the inspector', [/253, 482/, 'int16: 253', 'Add', 'Save']],
  ])('has the settings of the traffic, from %s', async (_, controlNames) => {
    const platform = await listenToSecondMaster();
    platform.simulator.secondMaster.stopPolling();
    await advanceTime(1000);
    await selectOption('Listen menu', 'Detect settings');
    await advanceTime(14_000);
    expect(screen.getByText('Trying 19200 8E1 ASCII')).toBeVisible();

    await pressControls('View: Summary', ...controlNames);
    await advanceTime(1000);

    expect(await readSavedData(platform, 'profiles')).toMatchObject([
      { serialConfig: { baudRate: 19200, parity: 'even' }, framing: 'rtu' },
    ]);
  });
});

it('logs the detected settings in the Terminal', async () => {
  await listenToSecondMaster();

  await pressControls('Back', 'Terminal tab');

  expect(screen.getByText(/Serial settings changed to 19200 8E1/)).toBeOnTheScreen();
});

it('shows an unplug as the cause of its stop', async () => {
  const { serialPort } = await listenToSecondMaster();

  await runAction(() => serialPort.unplugAdapter('ftdi'));

  expect(screen.getByText('Listening stopped')).toBeVisible();
  expect(screen.getByText(/unplugged\. Reconnect, then tap Start\./)).toBeVisible();
});

it('keeps Send disabled, with the reason, after the user leaves', async () => {
  await listenToSecondMaster();

  await pressControl('Back');

  expect(getControl('Send')).toBeDisabled();
  expect(screen.getByText('Listen is on, so nothing can be sent')).toBeVisible();
  expect(screen.getByText('Listening only')).toBeVisible();
});

it('filters the traffic by slave', async () => {
  await listenToSecondMaster();

  await selectOption('Slave filter', 'Slave 38');

  expect(screen.getAllByText('Slave 38, read 2 input registers at 1')[0]).toBeVisible();
  expect(screen.queryByText(/^Slave 37, /)).toBeNull();
});

it('exports the decoded traffic with its bytes', async () => {
  const { shareSheet } = await listenToSecondMaster();

  await selectOption('Listen menu', 'Export traffic');

  expect(shareSheet.sharedFiles[0].text).toMatch(
    /> Slave 37, read 2 input registers at 1 \[25 04 00 01 00 02 .. ..\]\n\S+ < Slave 37, values 253, 482 \[25 04 04 00 FD 01 E2 .. ..\]\n/,
  );
});

it('opens Listen from the status bar, where it can be stopped', async () => {
  await listenToSecondMaster();
  await pressControl('Back');

  await pressControl('Listening only');
  await pressControl('Stop');

  expect(screen.queryByText('Listening only')).toBeNull();
});

it('asks before it clears the traffic', async () => {
  await listenToSecondMaster();

  await selectOption('Listen menu', 'Clear traffic');
  expect(screen.queryAllByText(/^Slave 37, /)).not.toEqual([]);
  await pressControl('Clear');

  expect(screen.queryAllByText(/^Slave 37, /)).toEqual([]);
});

it('disables the serial settings until detection ends', async () => {
  const names = ['Baud rate', 'Data bits: 7', 'Parity: Even', 'Stop bits: 2', 'DTR', 'RTS'];
  await renderApp();
  await connectUsbAdapter();
  await pressControls('Modbus tab', 'Listen', 'Start');

  await selectOption('Listen menu', 'Detect settings');
  await pressControls('Back', 'Connect tab');
  names.forEach((name) => expect(getControl(name)).toBeDisabled());

  await pressControls('Listening only', 'Cancel', 'Back');
  names.forEach((name) => expect(getControl(name)).toBeEnabled());
});
