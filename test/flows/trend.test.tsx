import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { buildProfile, TWO_TEMPERATURE_PROFILE } from '../helpers/data/profiles';
import {
  advanceTime,
  getControl,
  pressControl,
  pressControls,
  runAction,
} from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

describe('a trend of 25.3 and then two readings of 20.0', () => {
  beforeEach(async () => {
    const { simulator } = await startMonitor({ ...TWO_TEMPERATURE_PROFILE, pollMs: 40000 });
    simulator.slaves.sensor.holdingRegisters.setValues(0, [200]);
    await advanceTime(80000);
    await pressControl(/^Temperature, /);
  });

  it('shows the current value', () => {
    expect(screen.getByLabelText(/^Current value: 20.0 °C, ok/)).toBeVisible();
  });

  it('shows the statistics of all three readings', () => {
    expect(screen.getByLabelText('Minimum: 20.0')).toBeVisible();
    expect(screen.getByLabelText('Average: 21.77')).toBeVisible();
    expect(screen.getByLabelText('Maximum: 25.3')).toBeVisible();
  });

  it('excludes the first reading from a shorter time span', async () => {
    await pressControl('Time span: 1 min');

    expect(screen.getByLabelText('Maximum: 20.0')).toBeVisible();
  });
});

describe('Overlay', () => {
  let shareSheet, chart;

  beforeEach(async () => {
    ({ shareSheet } = await startMonitor(TWO_TEMPERATURE_PROFILE));
    await pressControl(/^Temperature, /);
    chart = screen.getByLabelText('Chart over 1 min');
    await runAction(() =>
      fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 380, height: 300 } } }),
    );
    await pressControl('Overlay');
  });

  it('offers no register of another unit', () => {
    expect(getControl('Return')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Humidity' })).toBeNull();
  });

  it('draws a second line for the selected register', async () => {
    await pressControls('Return', 'Done');

    expect(chart.findAllByType(Path)).toHaveLength(2);
  });

  it('keeps the selection after Back', async () => {
    await pressControls('Return', 'Done', 'Back', /^Temperature, /, 'Overlay');

    expect(getControl('Return')).toBeChecked();
  });

  it('adds the selected register to the export', async () => {
    await pressControls('Return', 'Done', 'Export trend');

    expect(shareSheet.sharedFiles[0].text).toContain(',25.3,25.30,25.3,48.0,48.00,48.0\r\n');
  });
});

it('clears the trend after confirmation', async () => {
  await startMonitor(TWO_TEMPERATURE_PROFILE);
  await pressControl(/^Temperature, /);

  await pressControl('Clear trend');
  await pressControl('Clear');

  expect(screen.getByLabelText('Maximum: --')).toBeVisible();
});

it('shows a waiting state while every read of the register fails', async () => {
  await startMonitor(buildProfile([{ label: 'Missing', address: 50 }]));
  await pressControl(/^Missing, /);
  expect(screen.getByText('Waiting for a good reading.')).toBeVisible();
});

it('shows a hint to start polling before the first reading', async () => {
  await openMonitor(TWO_TEMPERATURE_PROFILE);
  await pressControl(/^Temperature, /);
  expect(screen.getByText('Start polling on Monitor to see this value move.')).toBeVisible();
});

describe('a label that two groups share', () => {
  const PHASES = ['Phase 1', 'Phase 2'].map((group, address) => ({
    label: 'Voltage',
    unit: 'V',
    isStarred: true,
    group,
    address,
  }));

  it('has its group under Starred, in Overlay and in the legend', async () => {
    await startMonitor(buildProfile(PHASES));

    await pressControls(/^Voltage \(Phase 1\), 253 V/, 'Overlay', 'Voltage (Phase 2)', 'Done');

    expect(screen.getByText('Voltage (Phase 2)')).toBeVisible();
  });

  it('is saved without its group', async () => {
    await startMonitor(buildProfile(PHASES));

    await pressControls(/^Voltage \(Phase 1\), /, 'Remove star', 'Back');

    expect(getControl(/^Voltage, 253 V/)).toBeVisible();
  });
});
