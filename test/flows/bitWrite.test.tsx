import { screen } from '@testing-library/react-native';

import { buildProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  enterText,
  getControl,
  pressControl,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

/** Two views of the simulated drive's holding register 2, which holds 0x0032. */
const PROFILE = buildProfile(
  [
    {
      label: 'Options',
      address: 2,
      displayFormat: 'bits',
      bitLabels: { 0: 'Jog', 1: 'Fan' },
      isWritable: true,
    },
    { label: 'Mode', address: 2, bitOffset: 4, bitCount: 2, isWritable: true },
  ],
  { slaveId: 3, pollMs: 60000 },
);

it('shows the whole word before and after, also without polling', async () => {
  await openMonitor(PROFILE);

  await pressControl('Write Mode');
  await advanceTime(500);
  await enterText('Value', '1');

  expect(screen.getByLabelText('Whole word: 0032 → 0012 (FC06)')).toBeOnTheScreen();
});

it('shows the words that were sent if the device changed after the preview', async () => {
  const { simulator } = await startMonitor(PROFILE);
  await pressControl('Write Mode');
  await enterText('Value', '1');
  simulator.slaves.drive.holdingRegisters.setValues(2, [0x8032]);

  await pressControl('Write');
  await advanceTime(500);

  expect(screen.getByLabelText('Whole word: 8032 → 8012 (FC06)')).toBeOnTheScreen();
});

it('switches one labelled bit', async () => {
  await startMonitor(PROFILE);
  await pressControl('Write Options');

  await selectOption('Part to write', 'Bit 0: Jog');
  await pressControl('Write');
  await advanceTime(500);
  await pressControl('Close');

  expect(screen.getByLabelText(/^Options, Jog, Fan, Bit 4, Bit 5, ok/)).toBeVisible();
});

it('allows no write until the register has been read', async () => {
  const { simulator } = await openMonitor(PROFILE);
  simulator.slaves.drive.isSilent = true;
  await pressControl('Write Mode');
  await enterText('Value', '1');
  await advanceTime(1500);
  expect(getControl('Write')).toBeDisabled();

  simulator.slaves.drive.isSilent = false;
  await pressControl('Try again');
  await advanceTime(3000);

  expect(getControl('Write')).toBeEnabled();
});

describe('the old value after an unplug', () => {
  it('is the latest reading, not the one from when the dialog opened', async () => {
    const { simulator, serialPort } = await openMonitor({ ...PROFILE, pollMs: 1000 });
    simulator.slaves.drive.isSilent = true;
    await pressControl('Start polling');
    await advanceTime(8000);
    simulator.slaves.drive.isSilent = false;
    await pressControl('Write Mode');
    await advanceTime(3000);
    simulator.slaves.drive.holdingRegisters.setValues(2, [0x0012]);
    await advanceTime(15_000);

    await runAction(() => serialPort.unplugAdapter());

    expect(screen.getByLabelText(/^Old value/)).toHaveAccessibleName(/: 1 at \d/);
  });

  it('has a timestamp even without polling', async () => {
    const { serialPort } = await openMonitor(PROFILE);
    await pressControl('Write Mode');
    await advanceTime(500);

    await runAction(() => serialPort.unplugAdapter());

    expect(screen.getByLabelText(/^Old value/)).toHaveAccessibleName(/: 3 at \d/);
  });
});

it('shows the switch of a set bit of a 64-bit word as on', async () => {
  const { simulator } = await openMonitor(
    buildProfile([{ dataType: 'uint64', bitOffset: 0, bitCount: 1, isWritable: true }]),
  );
  simulator.slaves.sensor.holdingRegisters.setValues(0, [0, 0, 0, 1]);

  await pressControl('Start polling');
  await advanceTime(500);

  expect(getControl(/^Switch /)).toBeVisible();
  expect(screen.root.findAllByProps({ icon: 'toggle-switch' })).not.toEqual([]);
});

it('shows no old state for a bit of a sentinel', async () => {
  const [options] = PROFILE.registers;
  await startMonitor({
    ...PROFILE,
    registers: [{ ...options, sentinelLabels: { 0x32: 'Absent' } }],
  });
  await pressControl('Write Options');

  await selectOption('Part to write', 'Bit 1: Fan');

  expect(screen.getByLabelText(/^Old value/)).toHaveAccessibleName('Old value: Absent');
});
