import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { openMonitor, startMonitor } from '../openMonitor';
import { buildProfile, SENSOR_REGISTERS } from '../pollingFixture';
import { advanceTime, pressControl, runAction } from '../renderApp';

const PROFILE = buildProfile([
  ...SENSOR_REGISTERS,
  { label: 'Return', address: 1, scale: 0.1, unit: '°C' },
]);

it('shows the current value and the statistics of the chosen time span', async () => {
  const { simulator } = await startMonitor({ ...PROFILE, pollMs: 40000 });
  simulator.slaves.sensor.holdingRegisters.setValues(0, [200]);
  await advanceTime(80000);

  await pressControl(/^Temperature, /);
  expect(screen.getByLabelText(/^Current value: 20.0 °C, ok/)).toBeVisible();
  expect(screen.getByLabelText('Minimum: 20.0')).toBeVisible();
  expect(screen.getByLabelText('Average: 21.77')).toBeVisible();
  expect(screen.getByLabelText('Maximum: 25.3')).toBeVisible();

  await pressControl('Time span: 1 min');
  expect(screen.getByLabelText('Maximum: 20.0')).toBeVisible();
});

it('overlays a register of the same unit, and exports both lines', async () => {
  const { shareSheet } = await startMonitor(PROFILE);
  await pressControl(/^Temperature, /);
  const chart = screen.getByLabelText('Chart over 1 min');
  await runAction(() =>
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 380, height: 300 } } }),
  );

  await pressControl('Compare');
  expect(screen.queryByRole('switch', { name: 'Humidity' })).toBeNull();
  await pressControl('Return');
  await pressControl('Done');
  await pressControl('Export trend');

  expect(chart.findAllByType(Path)).toHaveLength(2);
  expect(shareSheet.sharedFiles[0].text).toContain(',25.3,25.30,25.3,48.0,48.00,48.0\r\n');
});

it('clears the trend after asking', async () => {
  await startMonitor(PROFILE);
  await pressControl(/^Temperature, /);

  await pressControl('Clear trend');
  await pressControl('Clear');

  expect(screen.getByLabelText('Maximum: --')).toBeVisible();
  expect(screen.getByText('Waiting for a good reading.')).toBeVisible();
});

it('says what to do before polling has started', async () => {
  await openMonitor(PROFILE);
  await pressControl(/^Temperature, /);
  expect(screen.getByText('Tap Start on Monitor to see this value move.')).toBeVisible();
});
