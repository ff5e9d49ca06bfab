import { screen } from '@testing-library/react-native';

import { SecondMaster } from '../../dev/simulator/SecondMaster';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { buildProfile } from '../helpers/data/profiles';
import { createRtuFrame } from '../helpers/data/requests';
import {
  advanceTime,
  connectBleModule,
  connectUsbAdapter,
  doubleTapControl,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  runAction,
} from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

const PROFILE = buildProfile([{ label: 'Temperature', dataType: 'int16', scale: 0.1, unit: '°C' }]);
const READ = createRtuFrame('01 03 0000 0001');

async function openFromProfileMenu() {
  await openTab('Profiles');
  await pressControls('More for Boiler', 'Act as this device');
}

async function startAnswering() {
  const platform = await renderApp({ profiles: [PROFILE] });
  platform.bus.slaves = [];
  await connectUsbAdapter();
  await openFromProfileMenu();
  await doubleTapControl('Start answering', 'Stop');
  await advanceTime(3000);
  return platform;
}

/** Returns what the app transmits after request. */
async function sendAsMaster(platform, request: Uint8Array) {
  const previousCount = platform.bus.transmissions.length;
  await runAction(() => platform.serialPort.receiveBytes(request));
  await advanceTime(200);
  return platform.bus.transmissions.slice(previousCount).map(({ bytes }) => bytes);
}

async function findAbsentMeter() {
  const { simulator } = await renderApp();
  await connectUsbAdapter('CP210x');
  simulator.meterMaster.startPolling();
  await openTab('Modbus');
  await pressControls('Listen', 'Start');
  await advanceTime(4000);
  await pressControls('Show slave 3', 'Act as this device, slave 3');
  return simulator.buses.cp2102;
}

it('answers as the meter whose requests Listen finds unanswered', async () => {
  const bus = await findAbsentMeter();
  expect(screen.getByText('Fits the requests (1)')).toBeVisible();
  await pressControls(/SDM630/, /^Voltage L1, /);
  await enterText('Value', '231,6');
  await pressControls('Set', 'Start answering');
  await advanceTime(6000);

  await pressControls(
    'Show the requests',
    'Add these registers: Slave 3, read 6 input registers at 346',
  );
  await advanceTime(2000);

  expect(screen.getAllByText('Answered, after 2 exceptions')).toHaveLength(1);
  expect(bus.transmissions.map(({ bytes }) => bytes)).toContainEqual(
    createRtuFrame(`03 04 24 4367 999A ${'00'.repeat(32)}`),
  );
});

it('keeps the values when the same template is picked again', async () => {
  await findAbsentMeter();
  await pressControls(/SDM630/, /^Voltage L1, /);
  await enterText('Value', '231.6');
  await pressControls('Set', 'Act as device menu', 'Edit profile');
  await enterText('Name', 'Stand-in');
  await pressControls('Save', 'Back');

  await pressControls('Act as this device, slave 3', /SDM630/);

  expect(getControl('Voltage L1, 231.6 V')).toBeVisible();
});

it('answers over BLE', async () => {
  const { simulator, clock } = await renderApp({ profiles: [{ ...PROFILE, slaveId: 9 }] });
  const request = { slaveId: 9, fc: 3, address: 0, quantity: 1, values: null };
  await connectBleModule('HMSoft');
  await openFromProfileMenu();
  new SecondMaster(clock, simulator.buses.ch340, DEFAULT_SERIAL_CONFIG, [request]).startPolling();

  await pressControl('Start answering');
  await advanceTime(6000);

  expect(screen.getByText(/^(1\d) of \1 answered$/)).toBeVisible();
});

it('replaces a set value with that of a snapshot', async () => {
  await openMonitor({ ...PROFILE, registers: [{ ...PROFILE.registers[0], isWritable: true }] });
  await pressControls('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
  await advanceTime(2000);
  await pressControls('Back', 'Back');
  await openFromProfileMenu();
  await pressControl('Temperature, 25.3 °C');
  await enterText('Value', '1');
  await pressControl('Set');

  await pressControls('Act as device menu', 'Use a snapshot…', 'Use');

  expect(getControl('Temperature, 25.3 °C')).toBeVisible();
});

it('names a value of a snapshot that does not fit the scale factor', async () => {
  const { bus } = await openMonitor(
    buildProfile([
      { label: 'Limit', address: 0, isWritable: true, scaleFactorAddress: 1 },
      { label: 'Factor', address: 1, dataType: 'int16' },
    ]),
  );
  bus.slaves[0].holdingRegisters.setValues(0, [125, 0xffff]);
  await pressControls('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
  await advanceTime(2000);
  await pressControls('Back', 'Back');
  await openFromProfileMenu();
  await pressControl('Factor, -1');
  await enterText('Value', '0');
  await pressControl('Set');

  await pressControls('Act as device menu', 'Use a snapshot…', 'Use');

  expect(screen.getByText('Values set from the snapshot. Did not fit: Limit.')).toBeOnTheScreen();
});

it('answers every observed read without a template', async () => {
  await findAbsentMeter();

  await pressControls('Use just the requested registers', 'Start answering');
  await advanceTime(6000);

  expect(screen.getByText(/^(\d+) of \1 answered$/)).toBeVisible();
});

it('starts from the last readings', async () => {
  const platform = await renderApp({ profiles: [PROFILE] });
  platform.simulator.slaves.sensor.holdingRegisters.setValues(0, [217]);
  await connectUsbAdapter();
  await openTab('Profiles');
  await pressControls('Monitor Boiler', 'Start polling');
  await advanceTime(500);

  await pressControls('Stop polling', 'Back');
  await openFromProfileMenu();

  expect(getControl('Temperature, 21.7 °C')).toBeVisible();
});

describe('a value that the master writes', () => {
  beforeEach(async () => {
    await sendAsMaster(await startAnswering(), createRtuFrame('01 06 0000 FF83'));
  });

  it('is shown immediately', () => {
    expect(getControl('Temperature, -12.5 °C')).toBeVisible();
  });

  it('persists across a restart', async () => {
    await pressControl('Stop');
    await restartApp();
    await openFromProfileMenu();

    expect(getControl('Temperature, -12.5 °C')).toBeVisible();
  });
});

it('answers in the background, under the foreground service', async () => {
  const platform = await startAnswering();

  await runAction(() => platform.lifecycle.enterBackground());

  expect(platform.foregroundService.notification.title).toBe('Acting as slave 1');
  expect(await sendAsMaster(platform, READ)).toEqual([createRtuFrame('01 03 02 0000')]);
});

describe('on the Modbus tab while answering', () => {
  beforeEach(async () => {
    await startAnswering();
    await pressControl('Back');
    await openTab('Modbus');
  });

  it('disables Send', () => {
    expect(getControl('Send')).toBeDisabled();
  });

  it('enables Send after a stop through the status bar', async () => {
    await pressControls('Acting as slave 1', 'Stop', 'Back');

    expect(getControl('Send')).toBeEnabled();
  });
});

it('answers with an exception until the fault is turned off', async () => {
  const platform = await startAnswering();

  await pressControls('View: Faults', 'Answer with an exception');
  expect(await sendAsMaster(platform, READ)).toEqual([createRtuFrame('01 83 04')]);

  await pressControl('Turn off');
  expect(await sendAsMaster(platform, READ)).toEqual([createRtuFrame('01 03 02 0000')]);
});

it('reports that another device answers at the slave ID', async () => {
  const { simulator } = await renderApp({ profiles: [PROFILE] });
  await connectUsbAdapter('CP210x');
  simulator.meterMaster.startPolling();
  await openFromProfileMenu();

  await pressControl('Start answering');
  await advanceTime(3000);

  expect(screen.getByText('Something already answers as slave 1')).toBeVisible();
});

it('stops at an unplug, and ends the foreground service', async () => {
  const platform = await startAnswering();

  await runAction(() => platform.serialPort.unplugAdapter('ch340'));

  expect(screen.getByText('Answering stopped')).toBeVisible();
  expect(platform.foregroundService.isRunning()).toBe(false);
});

it('sets a text that fits its registers', async () => {
  const profile = buildProfile([{ label: 'Serial', dataType: 'string', registerCount: 2 }]);
  await renderApp({ profiles: [profile] });
  await openFromProfileMenu();
  await pressControl(/^Serial/);
  await enterText('Value', 'SN123');
  expect(getControl('Set')).toBeDisabled();

  await enterText('Value', 'SN12');
  await pressControl('Set');

  expect(getControl('Serial, SN12')).toBeVisible();
});

it('replaces a set value with Monitor’s last reading', async () => {
  await startMonitor(PROFILE);
  await pressControls('Back', 'More for Boiler', 'Act as this device', 'Temperature, 25.3 °C');
  await enterText('Value', '1');
  await pressControl('Set');

  await pressControls('Act as device menu', 'Use the last readings');

  expect(getControl('Temperature, 25.3 °C')).toBeVisible();
});

it('asks before an open editor overwrites registers that were added meanwhile', async () => {
  const platform = await startAnswering();
  await sendAsMaster(platform, createRtuFrame('01 03 0009 0001'));
  await pressControls('Back', /^Edit/, /^Acting as slave 1/, 'Show the requests');
  await pressControls(/^Add these registers/, 'Back');

  await pressControl('Save');

  expect(screen.getByText('Replace the newer version?')).toBeOnTheScreen();
});

it('offers no fault switches on the screen of a profile that is not the served one', async () => {
  await startAnswering();
  await pressControls('Back', /^Duplicate/, 'More for Boiler (2)', 'Act as this device');

  await pressControl('View: Faults');

  expect(screen.getByText('The phone is acting as another device')).toBeVisible();
  expect(screen.queryByText('Stay silent')).toBeNull();
});
