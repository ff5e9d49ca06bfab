import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { startInterval } from '../../dev/simulator/startInterval';
import { createProfile } from '../../src/models/schema/profile';
import { createRegister } from '../../src/models/schema/register';
import { CHANGED_CONTROL_TIMEOUT_MS } from '../../src/services/DoubleTapFilter';
import { createRtuFrame } from '../helpers/data/requests';
import {
  advanceTime,
  connectUsbAdapter,
  pressAndroidBack,
  pressControl,
  pressControls,
  renderApp,
  runAction,
} from '../helpers/screens/app';

const QUESTION = 'Someone else is talking';
const PROFILE = createProfile({
  id: 'profile',
  name: 'Sensor',
  createdAt: 0,
  registers: [createRegister({ id: 'register', label: 'Temperature' })],
});
const TOOLS = [
  ['Find devices', ['Modbus tab', 'Find devices', 'Start']],
  ['Scan registers', ['Modbus tab', 'Scan registers', 'Start']],
  ['Repeat', ['Modbus tab', 'Repeat', 'Start']],
  [
    'The import preview',
    [
      'Profiles tab',
      'Add profile',
      'From a file',
      'Energy meter',
      'Modicon',
      'AB CD',
      /^Show: Rows/,
    ],
  ],
  ['Monitor', ['Profiles tab', 'Monitor Sensor', 'Start polling']],
];

/** The second master uses other serial settings than the adapter. */
async function startToolBesideMaster(controls) {
  const platform = await renderApp({ profiles: [PROFILE] });
  await connectUsbAdapter('FTDI FT232R');
  platform.filePicker.queueFile(
    'Meter.xlsx',
    Uint8Array.from(readFileSync('dev/samples/meter-and-sensor.xlsx')),
  );
  platform.simulator.secondMaster.startPolling();
  await advanceTime(3000);
  await pressControls(...controls);
  await advanceTime(2000);
  expect(screen.getByText(QUESTION)).toBeVisible();
  await advanceTime(CHANGED_CONTROL_TIMEOUT_MS);
  return platform;
}

it.each(TOOLS)('%s asks once, and sends nothing if the user declines', async (_, controls) => {
  const { serialPort, display } = await startToolBesideMaster(controls);

  await pressControl('Don’t send');
  await advanceTime(5000);

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(serialPort.writes.entries).toEqual([]);
  expect(display.isKeptAwake()).toBe(false);
});

it.each(TOOLS)('%s continues after Send anyway', async (_, controls) => {
  const { serialPort } = await startToolBesideMaster(controls);

  await pressControl('Send anyway');
  await advanceTime(5000);

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(serialPort.writes.entries.length).toBeGreaterThan(1);
});

describe('the import preview, after the user has declined a trial', () => {
  async function openRowsAfterDecline() {
    await startToolBesideMaster([
      'Profiles tab',
      'Add profile',
      'From a file',
      'Energy meter',
      'Try on the device',
    ]);
    await pressControls('Don’t send', 'Modicon', 'AB CD', /^Show: Rows/);
    await advanceTime(2000);
  }

  it('shows why it has no live values instead of asking again', async () => {
    await openRowsAfterDecline();
    expect(screen.getByText(/^No live values/)).toBeVisible();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('asks again after Try again', async () => {
    await openRowsAfterDecline();
    await pressControl('Try again');
    await advanceTime(2000);
    expect(screen.getByText(QUESTION)).toBeVisible();
  });
});

it('continues a recording through repeated noise', async () => {
  const { serialPort, fakeClock } = await renderApp({ profiles: [PROFILE] });
  await connectUsbAdapter();
  await pressControls('Profiles tab', 'Monitor Sensor', 'Record', 'Start recording');
  await advanceTime(1500);

  startInterval(fakeClock, 170, () => serialPort.receiveBytes([0xfe, 0xf8, 0x80, 0xe0]));
  await advanceTime(10_000);

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(serialPort.writes.entries.length).toBeGreaterThan(10);
});

it('switches from a scan to Listen', async () => {
  const { serialPort } = await startToolBesideMaster(TOOLS[0][1]);

  await pressControl('Listen instead');
  await advanceTime(1000);

  expect(screen.getByText('Listening only')).toBeVisible();
  expect(serialPort.writes.entries).toEqual([]);
});

it('continues a scan if Send anyway comes after a minute', async () => {
  const { serialPort } = await startToolBesideMaster(TOOLS[0][1]);
  await advanceTime(61_000);

  await pressControl('Send anyway');
  await advanceTime(1000);

  expect(serialPort.writes.getHexStrings()[0]).toBe('01 03 00 00 00 01 84 0A');
});

it('treats Android’s Back as a refusal to send', async () => {
  const { serialPort } = await startToolBesideMaster(['Modbus tab', 'Send']);

  await pressAndroidBack();
  await advanceTime(5000);

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(serialPort.writes.entries).toEqual([]);
});

it('does not report another master’s FC06 request as a slave’s response', async () => {
  const { bus, serialPort } = await renderApp();
  bus.slaves = [];
  await connectUsbAdapter();
  await pressControls('Modbus tab', 'Send');
  await advanceTime(100);

  await runAction(() => serialPort.receiveBytes(createRtuFrame('09 06 0005 002C')));
  await advanceTime(2000);

  expect(screen.getByText(/^A frame with slave ID 9 came instead/)).toBeVisible();
});
