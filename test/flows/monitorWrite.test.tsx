import { screen } from '@testing-library/react-native';

import { buildProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  doubleTapControl,
  enterText,
  getControl,
  pressControl,
  pressControls,
  pressControlTwice,
  selectOption,
} from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

const PROFILE = buildProfile(
  [
    { label: 'Setpoint', dataType: 'float32', unit: 'Hz', isWritable: true, maxValue: 50 },
    { label: 'Ramp', address: 2, scale: 0.1, valueLabels: { 20: 'Fast' }, isWritable: true },
    { label: 'Pump', slaveId: 2, fc: 1, dataType: 'bool', isWritable: true },
  ],
  { slaveId: 3, pollMs: 60000 },
);

/** Returns the transmitted write requests, without their CRC. */
function getWrites({ serialPort }) {
  return serialPort.writes
    .getHexStrings()
    .filter((hex) => !/^.. 0[1-4]/.test(hex))
    .map((hex) => hex.slice(0, -6));
}

it('previews a write without transmitting', async () => {
  const platform = await startMonitor(PROFILE);

  await pressControl('Write Setpoint');
  await enterText('Value', '45,5');

  for (const row of [
    'Slave: 3',
    'Address: Holding register 0',
    'Old value: 42.5 Hz',
    'New value: 45.5 Hz',
    'Raw words: 4236 0000 (FC16)',
  ]) {
    expect(screen.getByLabelText(row)).toBeOnTheScreen();
  }
  expect(getWrites(platform)).toEqual([]);
});

describe('a double tap on Write', () => {
  let platform;

  beforeEach(async () => {
    platform = await startMonitor(PROFILE);
    await pressControl('Write Setpoint');
    await enterText('Value', '45.5');
    await pressControlTwice('Write');
    await advanceTime(500);
  });

  it('transmits one write', () => {
    expect(getWrites(platform)).toEqual(['03 10 00 00 00 02 04 42 36 00 00']);
  });

  it('shows the read-back in the dialog', () => {
    expect(screen.getByText('The device reads back 45.5 Hz.')).toBeOnTheScreen();
  });

  it('shows the read-back on the card', async () => {
    await pressControl('Close');

    expect(screen.getByLabelText(/^Setpoint, 45.5 Hz, ok/)).toBeVisible();
  });
});

it('rejects a value above the maximum', async () => {
  await startMonitor(PROFILE);
  await pressControl('Write Setpoint');

  await enterText('Value', '50.5');

  expect(screen.getByText('The maximum is 50')).toBeOnTheScreen();
  expect(getControl('Write')).toBeDisabled();
});

it('writes the raw value of a chosen label', async () => {
  const platform = await startMonitor(PROFILE);
  await pressControl('Write Ramp');

  await selectOption('Value label', 'Fast');
  await pressControl('Write');

  expect(getWrites(platform)).toEqual(['03 06 00 02 00 14']);
});

it('switches a relay, and reports the result even if the dialog was closed', async () => {
  const platform = await startMonitor(PROFILE);

  await pressControl('Switch Pump');
  await pressControl('Write');
  await pressControl('Close');
  await advanceTime(500);

  expect(getWrites(platform)).toEqual(['02 05 00 00 FF 00']);
  expect(screen.getByText('Written. The device reads back ON.')).toBeOnTheScreen();
});

it('keeps the result open when the second tap on Write presses Close', async () => {
  await startMonitor(PROFILE);
  await pressControl('Switch Pump');

  await doubleTapControl('Write', 'Close');
  await advanceTime(100);

  expect(screen.getByText('The device reads back ON.')).toBeOnTheScreen();
});

describe('when the read-back is lost', () => {
  beforeEach(async () => {
    const { bus } = await startMonitor(PROFILE);
    await pressControl('Write Setpoint');
    await enterText('Value', '45.5');
    bus.faults.replaceNextResponse((response) => {
      bus.faults.isSilent = true;
      return [response];
    });
    await pressControl('Write');
    await advanceTime(5000);
  });

  it('reports the write as not read back', () => {
    expect(screen.getByText('Written, but not read back')).toBeOnTheScreen();
  });

  it('marks the old value as not live', async () => {
    await pressControl('Close');

    expect(screen.getByLabelText(/^Setpoint, 42.5 Hz, not live/)).toBeVisible();
  });
});

it.each([
  ['bool', 'Data type', 'bool', '01 06 00 02 00 01'],
  ['coil', 'Function', /^01/, '01 05 00 02 FF 00'],
])(
  'writes ON to a %s that was added after a byte-swapped float',
  async (_name, field, option, expected) => {
    const platform = await openMonitor(buildProfile([{ dataType: 'float32', wordOrder: 'DC_BA' }]));
    await pressControls('Monitor menu', 'Edit profile', 'Add register');
    await enterText('Label', 'Run');
    await selectOption(field, option);
    await pressControls('More options', 'Writable', 'Done', 'Save');

    await pressControls('Write Run', 'Value: ON', 'Write');
    await advanceTime(500);

    expect(getWrites(platform)).toEqual([expected]);
  },
);

describe('the old value', () => {
  it('is still shown after the write if it was not live', async () => {
    await startMonitor(PROFILE);
    await pressControls('Stop polling', 'Write Setpoint');
    await enterText('Value', '45.5');

    await pressControl('Write');
    await advanceTime(500);

    expect(screen.getByLabelText(/^Old value/)).toHaveAccessibleName(/: 42.5 Hz at \d/);
  });

  it('has a timestamp if the register is read once', async () => {
    await startMonitor({ ...PROFILE, registers: [{ ...PROFILE.registers[0], readMode: 'once' }] });

    await pressControl('Write Setpoint');

    expect(screen.getByLabelText(/^Old value/)).toHaveAccessibleName(/: 42.5 Hz at \d/);
  });
});
