import { screen } from '@testing-library/react-native';

import { createFactoryDrive } from '../../dev/simulator/devices/drive';
import { createEnergyMeter } from '../../dev/simulator/devices/energyMeter';
import { SimulatedSlave } from '../../dev/simulator/SimulatedSlave';
import { buildProfile, getTemplateProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  connectBleModule,
  enterText,
  getControl,
  openTab,
  pressAndroidBack,
  pressControl,
  pressControls,
  pressControlsAndWait,
  restartApp,
  selectOption,
} from '../helpers/screens/app';
import { openMonitor } from '../helpers/screens/monitor';

const METER_PROFILE = getTemplateProfile('eastron-sdm630');
const DRIVE_REGISTERS = [
  { label: 'Setpoint', dataType: 'float32', unit: 'Hz', isWritable: true },
  { label: 'Ramp time', address: 2, scale: 0.1, unit: 's', isWritable: true },
  { label: 'Run', fc: 1, dataType: 'bool', role: 'command', isWritable: true },
  { address: 12, dataType: 'string', registerCount: 6, role: 'serialNumber' },
].map((fields) => ({ ...fields, group: 'Motor' }));
const DRIVE_PROFILE = buildProfile(DRIVE_REGISTERS, { name: 'Pump', slaveId: 3 });

/** Saves the installed drive, and then replaces it with a fresh one. */
async function saveDrive() {
  const platform = await openMonitor(DRIVE_PROFILE);
  await pressControlsAndWait('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
  platform.bus.slaves = [createFactoryDrive(3, 1)];
  return platform;
}

async function changeFirstDevice() {
  await pressControls('Monitor menu', 'Change ID or baud rate');
  await enterText('New slave ID', '11');
  await selectOption('New baud rate', '19200');
  await pressControlsAndWait('Change');
}

it('loads a group into a fresh drive without starting its motor', async () => {
  const { bus } = await saveDrive();
  expect(screen.getByText('VFD-204817')).toBeOnTheScreen();

  await pressControlsAndWait('Compare Pump');
  expect(screen.getByText('Saved 5.0 s · Device 10.0 s')).toBeOnTheScreen();
  expect(getControl('Tick the values to write')).toBeDisabled();
  await pressControls('Motor (3)', 'Write 2 values');
  expect(screen.getByText('Write 2 values to slave 3?')).toBeOnTheScreen();
  await pressControlsAndWait('Write');

  expect(screen.getByText('2 of 2 values written')).toBeOnTheScreen();
  expect(bus.slaves[0].holdingRegisters.getValues(0, 3)).toEqual([0x422a, 0, 50]);
  expect(bus.slaves[0].coils.getValue(0)).toBe(0);
});

it.each(['ASCII', 'BLE'])('saves and loads a value over %s', async (linkName) => {
  const framing = linkName === 'ASCII' ? 'ascii' : 'rtu';
  const slave = new SimulatedSlave(1, { framing });
  slave.holdingRegisters.addWritable(0, [7]);
  const { bus } = await openMonitor(
    buildProfile([{ label: 'Mode', isWritable: true }], { framing }),
  );
  bus.slaves = [slave];
  if (linkName === 'BLE') {
    await connectBleModule('HMSoft');
    await openTab('Profiles');
  } else {
    await pressControl(/^Switch to /);
  }
  await pressControlsAndWait('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
  slave.holdingRegisters.setValues(0, [0]);

  await pressControlsAndWait(/^Compare /);
  await pressControlsAndWait('Mode', 'Write 1 value', 'Write');

  expect(slave.holdingRegisters.getValue(0)).toBe(7);
});

it('stops the writes on Back, and shows the partial result', async () => {
  const { display } = await saveDrive();
  await pressControlsAndWait('Compare Pump');
  await pressControls('Motor (3)', 'Write 2 values', 'Write');
  await advanceTime(150);
  expect(display.isKeptAwake()).toBe(true);

  await pressAndroidBack();
  await advanceTime(2000);

  expect(screen.getByLabelText('Setpoint, Written: 42.5 Hz')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ramp time, Not written: 5.0 s')).toBeOnTheScreen();
  expect(display.isKeptAwake()).toBe(false);
});

it('imports a shared snapshot, and rejects it for a profile with another scale', async () => {
  const { shareSheet } = await saveDrive();
  await pressControl('Share Pump');
  screen.unmount();
  const registers = DRIVE_REGISTERS.map((fields) => ({ ...fields, scale: 1 }));
  const { filePicker } = await openMonitor(buildProfile(registers));
  filePicker.queueFile('Pump.json', shareSheet.sharedFiles[0].text);

  await pressControls('Monitor menu', 'Settings snapshots', 'Import a snapshot', 'Import');
  await pressControl('Compare Pump');

  expect(screen.getByText(/differ in 1 register/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ramp time, Saved: .*× 0.1/)).toBeOnTheScreen();
});

it('restores a deleted snapshot from the backup', async () => {
  const { shareSheet, filePicker } = await saveDrive();
  await pressControls('Settings', 'Back up', 'Back', 'Delete Pump', 'Delete');
  expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
  filePicker.queueFile('backup.json', shareSheet.sharedFiles[0].text);

  await pressControls('Settings', 'Restore', 'Restore', 'Back');

  expect(getControl('Compare Pump')).toBeOnTheScreen();
});

it('assigns the next ID to each further meter in two taps, and lists them after a restart', async () => {
  const { bus } = await openMonitor(METER_PROFILE);
  bus.slaves = [createEnergyMeter(1)];
  await changeFirstDevice();
  await pressControl('Update profile and adapter');
  for (const unitIndex of [1, 2]) {
    bus.slaves.push(createEnergyMeter(1, unitIndex));
    await pressControlsAndWait('Next device', 'Change');
  }

  const { shareSheet } = await restartApp();
  await openTab('Profiles');
  await pressControls('Monitor Eastron SDM630', 'Monitor menu', 'Change ID or baud rate');
  await pressControls('List menu', 'Share as CSV');

  const rows = shareSheet.sharedFiles[0].text.trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(',').slice(2, 8).join())).toEqual([
    '21034567,1,9600 8N1,11,19200 8N1,Changed',
    '21034568,1,9600 8N1,12,19200 8N1,Changed',
    '21034569,1,9600 8N1,13,19200 8N1,Changed',
  ]);
});

it('polls a sensor at its new settings after its restart', async () => {
  const { simulator } = await openMonitor(getTemplateProfile('xy-md02'));
  await changeFirstDevice();
  expect(screen.getByText(/still answers as slave 1 at 9600 8N1/)).toBeOnTheScreen();
  simulator.slaves.sensor.applyStoredLink();

  await pressControlsAndWait('Check again');
  await pressControls('Update profile and adapter', 'Back', 'Start polling');
  await advanceTime(1000);

  expect(screen.getByLabelText(/^Temperature, 25.3/)).toBeOnTheScreen();
});

it('changes only the ID over BLE', async () => {
  await openMonitor(getTemplateProfile('xy-md02'));
  await connectBleModule('HMSoft');
  await openTab('Profiles');
  await pressControls('Monitor menu', 'Change ID or baud rate');
  expect(screen.queryByText('New baud rate')).toBeNull();

  await enterText('New slave ID', '11');
  await pressControlsAndWait('Change');

  expect(screen.getByText(/still answers as slave 1\. /)).toBeOnTheScreen();
});

it('changes the chosen slave of a profile with several', async () => {
  const registers = [1, 2].flatMap((slaveId) =>
    METER_PROFILE.registers.map((item) => ({ ...item, id: item.id + slaveId, slaveId })),
  );
  const { bus } = await openMonitor({ ...METER_PROFILE, registers });
  bus.slaves = [createEnergyMeter(1), createEnergyMeter(2, 1)];
  await pressControls('Monitor menu', 'Change ID or baud rate');

  await selectOption('Device', 'Slave 2');
  await enterText('New slave ID', '11');
  await pressControlsAndWait('Change');

  expect(bus.slaves.map(({ id }) => id)).toEqual([1, 11]);
});

it('keeps the new values when the user keeps a recording', async () => {
  await openMonitor(getTemplateProfile('xy-md02'));
  await pressControls('Record', 'Start recording');
  await changeFirstDevice();

  await pressControlsAndWait('Keep recording', 'Change', 'End and continue');

  expect(screen.getByText('Slave 11')).toBeOnTheScreen();
});
