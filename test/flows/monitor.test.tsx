import { screen } from '@testing-library/react-native';

import { createBatteryProfile } from '../../dev/samples/batteryProfile';
import { createBattery } from '../../dev/simulator/devices/battery';
import { formatTime } from '../../src/models/text/timeText';
import * as trendChart from '../../src/models/trend/trendChart';
import * as registerDisplay from '../../src/models/values/registerDisplay';
import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import { advanceTime, openTab, pressControl, pressControls } from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

const PROFILE = buildProfile(SENSOR_REGISTERS);

afterEach(() => jest.restoreAllMocks());

it('marks a value as not live after Stop', async () => {
  await startMonitor(PROFILE);
  expect(screen.getByLabelText(/^Temperature, 25.3 °C, ok/)).toBeVisible();

  await pressControl('Stop polling');

  expect(screen.getByLabelText(/^Temperature, 25.3 °C, not live/)).toBeVisible();
});

it('marks a value as not live after three intervals, before a timeout of 5 s ends', async () => {
  const { bus } = await startMonitor({ ...PROFILE, timeoutMs: 5000 });

  bus.faults.isSilent = true;
  await advanceTime(3200);

  expect(screen.getByLabelText(/^Temperature, 25.3 °C, not live/)).toBeVisible();
});

it('keeps the last good value and its time after a failure', async () => {
  const { bus, clock } = await startMonitor(PROFILE);
  const goodTime = formatTime(clock.getEpochMs());

  bus.faults.isSilent = true;
  await advanceTime(4000);

  expect(
    screen.getByLabelText(`Temperature, 25.3 °C, timeout, No response, ${goodTime}`),
  ).toBeVisible();
});

it('shows the advice once for registers that fail with the same cause', async () => {
  const { bus } = await startMonitor(PROFILE);

  bus.faults.isSilent = true;
  await advanceTime(4000);
  await pressControl('Slave 1: No response');

  expect(screen.getAllByText(/Check the A\/B wiring/)).toHaveLength(1);
});

it('keeps polling on another tab', async () => {
  const { bus } = await startMonitor(PROFILE);

  await openTab('Connect');
  await advanceTime(2000);

  expect(bus.getRequests()).toHaveLength(3);
});

it('stops polling when the profile is deleted', async () => {
  const { bus } = await startMonitor(PROFILE);

  await pressControl('Back');
  await pressControl('Delete Boiler');
  await pressControl('Delete');
  await advanceTime(3000);

  expect(bus.getRequests()).toHaveLength(1);
});

it('shows no reading of the polled profile in another with the same register IDs', async () => {
  await startMonitor(PROFILE, { ...PROFILE, id: 'copy', name: 'Copy', slaveId: 9 });

  await pressControl('Back');
  await pressControl('Monitor Copy');
  await advanceTime(1000);

  expect(screen.getByLabelText('Temperature, not read yet')).toBeVisible();
  expect(screen.getByLabelText('Sent: 0')).toBeVisible();
  expect(screen.getByText('Starting here stops the polling of Boiler')).toBeVisible();
});

it('switches to the serial settings of the profile in one tap', async () => {
  const serialConfig = { baudRate: 19200, dataBits: 8, parity: 'even', stopBits: 1 };
  const { serialPort } = await openMonitor({ ...PROFILE, serialConfig });

  await pressControl('Switch to 19200 8E1');

  expect(serialPort.config).toEqual(serialConfig);
  expect(screen.queryByText('Switch to 19200 8E1')).toBeNull();
});

it('removes the offer of other serial settings once reads succeed', async () => {
  const serialConfig = { baudRate: 19200, dataBits: 8, parity: 'even', stopBits: 1 };

  await startMonitor({ ...PROFILE, serialConfig });

  expect(screen.queryByText('Switch to 19200 8E1')).toBeNull();
});

it('shows "Recording saved" only on the recorded profile', async () => {
  await startMonitor(PROFILE, { ...PROFILE, id: 'copy', name: 'Copy' });
  await pressControls('Record', 'Start recording', 'Back', 'Monitor Copy');
  await advanceTime(2000);

  await pressControls('Monitor menu', 'Recordings', 'End recording Boiler', 'Back');
  expect(screen.queryByText('Recording saved')).toBeNull();

  await pressControls('Back', 'Monitor Boiler');
  expect(screen.getByText('Recording saved')).toBeVisible();
});

it('removes "Recording saved" once the user has left Monitor', async () => {
  await startMonitor(PROFILE);
  await pressControls('Record', 'Start recording');
  await advanceTime(2000);

  await pressControls('End recording', 'Back', 'Monitor Boiler');

  expect(screen.queryByText('Recording saved')).toBeNull();
});

it('offers to read across gaps when a cycle overruns the interval', async () => {
  const { serialPort } = await startMonitor(
    buildProfile([0, 2, 4, 6, 8, 10, 12, 14], { slaveId: 3, pollMs: 200 }),
  );

  await pressControl('Polling could be faster');
  await pressControl('Read across gaps');
  await advanceTime(500);

  expect(serialPort.writes.getHexStrings().at(-1)).toMatch(/^03 03 00 00 00 0F/);
  expect(screen.queryByText('Read across gaps')).toBeNull();
});

it('reports that a slave is no longer read across gaps', async () => {
  const { bus } = await openMonitor(createBatteryProfile());
  bus.slaves.push(createBattery());

  await pressControl('Start polling');
  await advanceTime(2000);

  expect(screen.getByText('Not reading across gaps on slave 20')).toBeVisible();
});

it('shows response times and failures by cause on request', async () => {
  await startMonitor(buildProfile([0, { slaveId: 9 }], { timeoutMs: 100 }));

  await pressControl('Link statistics');

  expect(screen.getByText('1 of 1 good · average 26 ms (26–26)')).toBeOnTheScreen();
  expect(screen.getByText('2 × No response')).toBeOnTheScreen();
});

it('re-renders only the card and the sparkline of a new reading, at 500 registers', async () => {
  const addresses = Array.from({ length: 500 }, (_, index) => 2 * index);
  await startMonitor(
    buildProfile(addresses, { slaveId: 3, requestGapMs: 1000, monitorLayout: 'cards' }),
  );
  // The first two readings arrive together, because the second verifies the first.
  await advanceTime(1000);
  const getValueDisplay = jest.spyOn(registerDisplay, 'getValueDisplay');
  const createSparklinePath = jest.spyOn(trendChart, 'createSparklinePath');

  await advanceTime(1000);

  expect(getValueDisplay.mock.calls.map(([{ id }]) => id)).toEqual(['r2']);
  expect(createSparklinePath).toHaveBeenCalledTimes(1);
});
