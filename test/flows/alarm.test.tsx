import { screen } from '@testing-library/react-native';

import { openMonitor, startMonitor } from '../openMonitor';
import { buildProfile, SENSOR_REGISTERS } from '../pollingFixture';
import { advanceTime, enterText, getControl, pressControl } from '../renderApp';

const PROFILE = buildProfile([
  ...SENSOR_REGISTERS,
  { label: 'Return', address: 1, scale: 0.1, unit: '°C' },
]);

it('sets the limits of all registers of one unit from a trend, and keeps its history', async () => {
  await startMonitor(PROFILE);
  await pressControl(/^Temperature, /);

  await pressControl('Alarm limits');
  await enterText('Low limit', '30');
  await enterText('High limit', '40,5');
  await pressControl('Also for 1 other register');
  await pressControl('Save');
  await advanceTime(500);
  expect(screen.getByText(/^2 readings since [\d:]+$/)).toBeVisible();

  await pressControl('Back');
  expect(screen.getByLabelText(/^Temperature, 25.3 °C, Low/)).toBeVisible();
  expect(screen.getByLabelText(/^Return, 48.0 °C, High/)).toBeVisible();
  expect(screen.getByLabelText(/^Humidity, 48.0 %, ok/)).toBeVisible();
  expect(screen.getByText('2 alarms')).toBeVisible();
});

it('refuses limits that are reversed or not numbers', async () => {
  await openMonitor(PROFILE);
  await pressControl(/^Temperature, /);
  await pressControl('Alarm limits');

  await enterText('Low limit', 'x');
  expect(getControl('Save')).toBeDisabled();

  await enterText('Low limit', '30');
  await enterText('High limit', '20');
  expect(screen.getByText('The high limit is below the low limit')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});
