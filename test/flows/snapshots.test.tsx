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
  selectOption,
} from '../helpers/screens/app';
import { openMonitor } from '../helpers/screens/monitor';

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

describe('the snapshot of a replaced drive', () => {
  let bus;

  beforeEach(async () => {
    ({ bus } = await saveDrive());
  });

  it('is listed with its serial number', () => {
    expect(screen.getByText('VFD-204817')).toBeOnTheScreen();
  });

  it('is compared with no difference selected', async () => {
    await pressControlsAndWait('Compare Pump');

    expect(screen.getByText('Saved 5.0 s · Device 10.0 s')).toBeOnTheScreen();
    expect(getControl('Tick the values to write')).toBeDisabled();
  });

  it('asks for confirmation before a group is written', async () => {
    await pressControlsAndWait('Compare Pump');
    await pressControls('Motor (3)', 'Write 2 values');

    expect(screen.getByText('Write 2 values to slave 3?')).toBeOnTheScreen();
  });

  it('writes a group without its command coil', async () => {
    await pressControlsAndWait('Compare Pump');
    await pressControlsAndWait('Motor (3)', 'Write 2 values', 'Write');

    expect(screen.getByText('2 of 2 values written')).toBeOnTheScreen();
    expect(bus.slaves[0].holdingRegisters.getValues(0, 3)).toEqual([0x422a, 0, 50]);
    expect(bus.slaves[0].coils.getValue(0)).toBe(0);
  });

  it('overwrites a float that is NaN, as in erased memory', async () => {
    bus.slaves[0].holdingRegisters.setValues(0, [0xffff, 0xffff]);

    await pressControlsAndWait('Compare Pump');
    await pressControlsAndWait('Setpoint', 'Write 1 value', 'Write');

    expect(screen.queryByText(/has changed since the comparison/)).toBeNull();
    expect(bus.slaves[0].holdingRegisters.getValues(0, 2)).toEqual([0x422a, 0]);
  });
});

describe('a selected scale factor', () => {
  let slave;

  beforeEach(async () => {
    slave = new SimulatedSlave(1);
    slave.holdingRegisters.addWritable(0, [425, 0xffff]);
    const { bus } = await openMonitor(
      buildProfile([
        { label: 'Limit', scaleFactorAddress: 1, isWritable: true },
        { label: 'Factor', address: 1, dataType: 'int16', isWritable: true },
      ]),
    );
    bus.slaves = [slave];
    await pressControlsAndWait('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
    slave.holdingRegisters.setValues(0, [1000, 0xfffe]);
    await pressControlsAndWait(/^Compare /);
    await pressControl('Factor');
  });

  it('cannot be written without the value that it would change', () => {
    expect(getControl('Write 1 value')).toBeDisabled();
    expect(screen.getByText('Tick “Limit” too: its scale factor would change it.')).toBeVisible();
  });

  it('is written together with that value', async () => {
    await pressControlsAndWait('Limit', 'Write 2 values', 'Write');

    expect(slave.holdingRegisters.getValues(0, 2)).toEqual([425, 0xffff]);
  });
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

describe('a replacement that has loaded the saved link', () => {
  async function loadLink(meter, ...labels) {
    const { bus } = await openMonitor({ ...getTemplateProfile('eastron-sdm630'), slaveId: 11 });
    bus.slaves = [meter];
    await pressControlsAndWait('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
    bus.slaves = [createEnergyMeter(1, 1)];
    await pressControlsAndWait(/^Compare /);
    await pressControl('Another slave');
    await enterText('Slave ID', '1');
    await pressControlsAndWait('Compare');
    await pressControlsAndWait(...labels, /^Write \d value/, 'Write');
  }

  it('is compared again at its new ID', async () => {
    await loadLink(createEnergyMeter(11), 'Slave ID');

    await pressControlsAndWait('Compare again');

    expect(screen.getByText('No differences to load')).toBeOnTheScreen();
  });

  it('is not compared again until the adapter has its new baud rate', async () => {
    const meter = createEnergyMeter(11);
    // The float 3 is the code for 19200 baud.
    meter.holdingRegisters.setValues(28, [0x4040, 0]);
    await loadLink(meter, 'Baud rate');
    expect(getControl('Compare again')).toBeDisabled();

    await pressControlsAndWait('Update profile and adapter');

    expect(getControl('Compare again')).toBeEnabled();
  });
});

it('does not report an incomplete snapshot as saved when the storage is full', async () => {
  const { documentFiles } = await openMonitor(
    buildProfile([257, 500].map((address) => ({ address, isWritable: true }))),
  );
  documentFiles.isDiskFull = true;

  await pressControlsAndWait('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');

  expect(screen.queryByText(/^Saved|was saved/)).toBeNull();
  expect(screen.getByText('1 value not read')).toBeOnTheScreen();
});

describe('during the writes', () => {
  let display;

  beforeEach(async () => {
    ({ display } = await saveDrive());
    await pressControlsAndWait('Compare Pump');
    await pressControls('Motor (3)', 'Write 2 values', 'Write');
    await advanceTime(150);
  });

  it('keeps the screen on', () => {
    expect(display.isKeptAwake()).toBe(true);
  });

  it('stops on Back, and shows the partial result', async () => {
    await pressAndroidBack();
    await advanceTime(2000);

    expect(screen.getByLabelText('Setpoint, Written: 42.5 Hz')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ramp time, Not written: 5.0 s')).toBeOnTheScreen();
    expect(display.isKeptAwake()).toBe(false);
  });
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

it('compares a replacement whose factory ID belongs to another model in the profile', async () => {
  const registers = [
    { label: 'Offset', slaveId: 1, address: 259, isWritable: true },
    ...DRIVE_REGISTERS.map((fields) => ({ ...fields, slaveId: 3 })),
  ];
  const { bus } = await openMonitor(buildProfile(registers));
  await pressControls('Monitor menu', 'Settings snapshots', 'Save a snapshot');
  await selectOption('Device', 'Slave 3');
  await pressControlsAndWait('Save');
  bus.slaves = [createFactoryDrive(1, 1)];
  await pressControlsAndWait(/^Compare /);

  await pressControl('Another slave');
  await enterText('Slave ID', '1');
  await pressControlsAndWait('Compare');

  expect(screen.getByText('Saved 5.0 s · Device 10.0 s')).toBeOnTheScreen();
});
