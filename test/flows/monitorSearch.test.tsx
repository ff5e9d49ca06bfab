import { screen } from '@testing-library/react-native';

import { createDriveProfile } from '../../dev/samples/driveProfile';
import { buildProfile, PLANT_PROFILE } from '../helpers/data/profiles';
import {
  advanceTime,
  enterText,
  pressAndroidBack,
  pressControl,
  pressControls,
  recreateActivity,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { getValueNames, openMonitor, startMonitor } from '../helpers/screens/monitor';

const DRIVE_PROFILE = createDriveProfile();

async function searchRegisters(query) {
  await pressControl('Search registers');
  await enterText('Search registers', query);
}

it('finds and changes a parameter of the drive in five taps', async () => {
  const { simulator } = await openMonitor(DRIVE_PROFILE);

  await pressControl('Start polling');
  await searchRegisters('accel');
  await pressControls(/^Acceleration time, /, 'Write');
  await enterText('Value', '12.5');
  await pressControl('Write');
  await advanceTime(500);

  expect(simulator.slaves.drive.holdingRegisters.getValue(2301)).toBe(125);
});

it('reads a search result from the end of a large profile within a second', async () => {
  await startMonitor(DRIVE_PROFILE);

  await searchRegisters('system');
  await advanceTime(1000);

  expect(screen.getByLabelText(/^System source 1, \d+, ok/)).toBeVisible();
});

it.each([
  ['Starred', 'Humidity'],
  ['Alarm', 'Temperature'],
  ['Failing', 'Missing'],
])('lists only the registers of the filter %s', async (filterName, expectedName) => {
  await startMonitor(PLANT_PROFILE);

  await pressControls('Search registers', filterName);

  expect(getValueNames()).toEqual([expectedName]);
});

it.each([
  ['1 alarm', 'Temperature'],
  ['Show failing registers', 'Missing'],
])('navigates from the notice "%s" to its register', async (noticeName, expectedName) => {
  await startMonitor(PLANT_PROFILE);

  await pressControl(noticeName);

  expect(getValueNames()).toEqual([expectedName]);
});

it('removes a register from the Alarm filter when it is back inside its limits', async () => {
  const { simulator } = await startMonitor(PLANT_PROFILE);
  await pressControl('1 alarm');

  simulator.slaves.sensor.holdingRegisters.setValues(0, [90]);
  await advanceTime(1000);

  expect(screen.getByText('No alarms')).toBeVisible();
});

it('does not report an absence of alarms while a recording is paused', async () => {
  const { serialPort } = await startMonitor(PLANT_PROFILE);
  await pressControls('Record', 'Start recording', '1 alarm');

  await runAction(() => serialPort.unplugAdapter());

  expect(screen.queryByText('No alarms')).toBeNull();
  expect(
    screen.getByText('Alarms and failures are unknown until the readings resume.'),
  ).toBeVisible();
});

it('does not report an absence of alarms while a register with limits fails', async () => {
  const { simulator } = await startMonitor(PLANT_PROFILE);
  await pressControl('1 alarm');

  simulator.slaves.sensor.isSilent = true;
  await advanceTime(6000);

  expect(screen.queryByText('No alarms')).toBeNull();
  expect(screen.getByText('Alarms unknown')).toBeVisible();
});

it.each([
  ['Alarm', 'Alarms unknown'],
  ['Failing', 'Not all read yet'],
])('reports no result for the %s filter before the first response', async (chip, expected) => {
  const { simulator } = await openMonitor({ ...PLANT_PROFILE, timeoutMs: 5000 });
  simulator.slaves.sensor.isSilent = true;

  await pressControls('Start polling', 'Search registers', chip);
  await advanceTime(4000);

  expect(screen.queryByText(/^No (alarms|register is failing)$/)).toBeNull();
  expect(screen.getByText(expected)).toBeVisible();
});

it('reports an absence of alarms only while the values with limits are live', async () => {
  const { simulator } = await startMonitor(buildProfile([{ alarmHigh: 300 }], { timeoutMs: 5000 }));
  await pressControls('Search registers', 'Alarm');
  expect(screen.getByText('No alarms')).toBeVisible();

  simulator.slaves.sensor.isSilent = true;
  await advanceTime(4500);

  expect(screen.queryByText('No alarms')).toBeNull();
});

it('does not report an absence of alarms before polling', async () => {
  await openMonitor(PLANT_PROFILE);

  await pressControls('Search registers', 'Alarm');

  expect(screen.getByText('Start polling to find alarms and failures.')).toBeVisible();
});

it('lists only the registers of the selected group', async () => {
  await openMonitor(PLANT_PROFILE);

  await pressControl('Search registers');
  await selectOption('Group', 'Room');

  expect(getValueNames().sort()).toEqual(['Humidity', 'Temperature']);
});

it('closes the search, and not Monitor, on Back', async () => {
  await openMonitor(PLANT_PROFILE);
  await searchRegisters('temp');

  await pressAndroidBack();

  expect(getValueNames()).toHaveLength(3);
});

it('keeps the search when Android recreates the activity', async () => {
  await openMonitor(PLANT_PROFILE);
  await searchRegisters('temp');

  await recreateActivity();

  expect(getValueNames()).toEqual(['Temperature']);
});

it('does not report an absence of alarms if no register has limits', async () => {
  await startMonitor(buildProfile([{ label: 'Power alarm', valueLabels: { 253: 'On' } }]));

  await pressControls('Search registers', 'Alarm');

  expect(screen.queryByText('No alarms')).toBeNull();
  expect(screen.getByText('No alarm limits yet')).toBeVisible();
});

it('lists a register under Failing if the read of its scale factor fails', async () => {
  await startMonitor(buildProfile([{ label: 'Power', scaleFactorAddress: 5000 }]));
  await advanceTime(3000);

  await pressControl('Show failing registers');

  expect(screen.getByText('Slave 1: Scale not read')).toBeVisible();
  expect(getValueNames()).toEqual(['Power']);
});

it('does not report an absence of failures while the values are overdue', async () => {
  const { simulator } = await startMonitor(buildProfile([0], { timeoutMs: 5000 }));
  await pressControls('Search registers', 'Failing');

  simulator.slaves.sensor.isSilent = true;
  await advanceTime(4500);

  expect(screen.queryByText('No register is failing')).toBeNull();
});
