import { screen } from '@testing-library/react-native';

import { buildProfile, TWO_TEMPERATURE_PROFILE } from '../helpers/data/profiles';
import {
  advanceTime,
  enterText,
  getControl,
  pressControl,
  pressControls,
} from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

async function openAlarmLimits() {
  await pressControls(/^Temperature, /, 'Alarm limits');
}

describe('limits saved from a trend for every register of its unit', () => {
  beforeEach(async () => {
    await startMonitor(TWO_TEMPERATURE_PROFILE);
    await openAlarmLimits();
    await enterText('Low limit', '30');
    await enterText('High limit', '40,5');
    await pressControls('Also for 1 other register', 'Save');
    await advanceTime(500);
  });

  it('keep the history of the trend', () => {
    expect(screen.getByText(/^2 readings since [\d:]+$/)).toBeVisible();
  });

  it('raise alarms on the cards of that unit only', async () => {
    await pressControl('Back');

    expect(screen.getByLabelText(/^Temperature, 25.3 °C, Low/)).toBeVisible();
    expect(screen.getByLabelText(/^Return, 48.0 °C, High/)).toBeVisible();
    expect(screen.getByLabelText(/^Humidity, 48.0 %, ok/)).toBeVisible();
    expect(screen.getByText('2 alarms')).toBeVisible();
  });
});

describe('a high limit copied to a register that has a low limit', () => {
  beforeEach(async () => {
    await openMonitor(
      buildProfile([
        { label: 'Temperature', unit: '°C' },
        { label: 'Return', unit: '°C', alarmLow: 10 },
      ]),
    );
    await openAlarmLimits();
    await enterText('High limit', '40');
    await pressControl('Also for 1 other register');
  });

  it('shows the limits of that register before and after', () => {
    expect(screen.getByText('Return: at least 10 °C → 10 to 40 °C')).toBeOnTheScreen();
  });

  it('keeps the low limit', async () => {
    await pressControls('Save', 'Back', /^Return, /);

    expect(screen.getByLabelText('Alarm limits: 10 to 40 °C')).toBeVisible();
  });

  it('is rejected if it is below the low limit', async () => {
    await enterText('High limit', '5');

    expect(getControl('Save')).toBeDisabled();
  });
});

it('rejects a limit that is not a number', async () => {
  await openMonitor(TWO_TEMPERATURE_PROFILE);
  await openAlarmLimits();

  await enterText('Low limit', 'x');

  expect(getControl('Save')).toBeDisabled();
});

it('rejects a high limit below the low limit', async () => {
  await openMonitor(TWO_TEMPERATURE_PROFILE);
  await openAlarmLimits();

  await enterText('Low limit', '30');
  await enterText('High limit', '20');

  expect(screen.getByText('The high limit is below the low limit')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});
