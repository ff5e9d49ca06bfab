import { screen } from '@testing-library/react-native';

import { buildProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  enterText,
  getControl,
  pressControl,
  pressControls,
  selectOption,
} from '../helpers/screens/app';
import { startMonitor } from '../helpers/screens/monitor';
import { openProfileEditor } from '../helpers/screens/profiles';

const SENTINEL_FIELD = 'Codes for “not available”';

async function openRegisterEditor(fields) {
  await openProfileEditor(buildProfile([{ label: 'Level', ...fields }]));
  await pressControl('Edit Level');
}

it.each(['Value labels', SENTINEL_FIELD])(
  'rejects a point that could be a thousands separator in %s',
  async (field) => {
    await openRegisterEditor({});
    await pressControl('More options');

    await enterText(field, '10.000 = Over range');

    expect(getControl('Done')).toBeDisabled();
    expect(screen.getByText('Line 1: Write 10000 or 10')).toBeVisible();
  },
);

it('rejects a stored sentinel that the new data type cannot hold', async () => {
  await openRegisterEditor({ dataType: 'int16', sentinelLabels: { '-32768': 'No sensor' } });

  await selectOption('Data type', 'uint16');

  expect(getControl('Done')).toBeDisabled();
  expect(screen.getByText(/^-32768 cannot occur/)).toBeVisible();
});

it.each([
  ['bcd16', 'Value labels', 0x0012],
  ['bcd16', SENTINEL_FIELD, 0x0999],
  ['signMagnitude16', 'Value labels', 0x8001],
])('matches a hex key of %s in %s with the bit pattern', async (dataType, field, word) => {
  const { simulator } = await startMonitor(buildProfile([{ label: 'Level', dataType }]));
  simulator.slaves.sensor.holdingRegisters.setValues(0, [word]);
  await pressControls('Monitor menu', 'Edit profile', 'Edit Level', 'More options');

  await enterText(field, `0x${word.toString(16)} = Empty`);
  await pressControls('Done', 'Save');
  await advanceTime(1500);

  expect(screen.getByLabelText(/^Level, /)).toHaveAccessibleName(/^Level, Empty, /);
});

it('keeps a typed sentinel while the bit count is retyped', async () => {
  await openRegisterEditor({ bitOffset: 0, bitCount: 1 });
  await enterText(SENTINEL_FIELD, '0xFF = No sensor');

  await enterText('Number of bits', '');
  await enterText('Number of bits', '8');

  expect(screen.getByLabelText(SENTINEL_FIELD)).toHaveDisplayValue('0xFF = No sensor');
  expect(getControl('Done')).toBeEnabled();
});

it.each(['Value labels', SENTINEL_FIELD])(
  'rejects an invalid BCD pattern in %s that would match a real value',
  async (field) => {
    await openRegisterEditor({ dataType: 'bcd16' });
    await pressControl('More options');

    await enterText(field, '0x00FF = No sensor');

    expect(getControl('Done')).toBeDisabled();
    expect(screen.getByText(/^Line 1: 0xFF is not a valid BCD 16 value/)).toBeVisible();
  },
);

it.each([
  [{ bitOffset: 0, bitCount: 2 }, '01 = Run\n10 = Jog', '10', '0 to 3'],
  [{ dataType: 'bool' }, '1 = Forward\n2 = Reverse', '2', '0 to 1'],
  [{ dataType: 'uint16' }, '-1 = Auto', '-1', '0 to 65535'],
])('for %j, rejects the value labels %j', async (fields, text, key, range) => {
  await openRegisterEditor({ ...fields, isWritable: true });

  await enterText('Value labels', text);

  expect(screen.getByText(`${key} cannot occur. The raw value runs from ${range}`)).toBeVisible();
});
