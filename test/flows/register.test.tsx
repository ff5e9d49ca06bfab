import { screen } from '@testing-library/react-native';

import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import { pressControl, pressControls } from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

it('shows the description, address, raw words and limits of a register', async () => {
  await startMonitor(
    buildProfile([{ label: 'Humidity', address: 1, description: 'Of the room', alarmHigh: 900 }]),
  );

  await pressControl(/^Humidity, /);

  expect(screen.getByText('Of the room')).toBeVisible();
  expect(screen.getByLabelText('Address: Holding register 1')).toBeVisible();
  expect(screen.getByLabelText('Raw words: 01E0 (hex)')).toBeVisible();
  expect(screen.getByLabelText('Alarm limits: at most 900')).toBeVisible();
});

it('shows no average for a labelled state', async () => {
  await startMonitor(buildProfile([{ label: 'State', valueLabels: { 253: 'Running' } }]));

  await pressControl(/^State, /);

  expect(screen.getByLabelText(/^Current value: Running/)).toBeVisible();
  expect(screen.queryByText('Average')).toBeNull();
});

it('lists a register under Starred after a tap on its star', async () => {
  await openMonitor(buildProfile(SENSOR_REGISTERS));

  await pressControls(/^Humidity, /, 'Star', 'Back');

  expect(screen.getByText('Starred (1)')).toBeVisible();
});

it('does not offer to copy the limits of a measurement to a setting or a write-only register', async () => {
  await openMonitor(
    buildProfile([
      { label: 'Flow', unit: '°C' },
      { label: 'Return', address: 1, unit: '°C' },
      { label: 'Offset', address: 2, unit: '°C', readMode: 'once' },
      { label: 'Setpoint', address: 3, unit: '°C', readMode: 'never' },
    ]),
  );

  await pressControls(/^Flow, /, 'Alarm limits');

  expect(screen.getByText('Also for 1 other register')).toBeVisible();
});
