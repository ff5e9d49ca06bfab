import { screen } from '@testing-library/react-native';

import { createSensorBusProfile } from '../../dev/samples/sensorBusProfile';
import { createSensorBus } from '../../dev/simulator/devices/sensor';
import { advanceTime, getControl, pressControl, pressControls } from '../helpers/screens/app';
import { getValueNames, openMonitor } from '../helpers/screens/monitor';

/** Polls the 12 sensors as a table. Sensor 7 is silent. */
async function startSensorBus() {
  const platform = await openMonitor({ ...createSensorBusProfile(), timeoutMs: 100 });
  platform.bus.slaves = createSensorBus();
  platform.bus.slaves[6].isSilent = true;
  await pressControls('Layout', 'Table', 'Start polling');
  await advanceTime(1500);
  return platform;
}

it('shows every value of every slave in a table without stars', async () => {
  await startSensorBus();

  expect(getValueNames()).toHaveLength(24);
});

it('keeps only the column of a value that is starred on one slave', async () => {
  await startSensorBus();

  await pressControls(/^Slave 3: Humidity, /, 'Star', 'Back');

  expect(getValueNames()).toEqual(Array(12).fill(expect.stringContaining('Humidity')));
});

it('records a value of every slave after Columns has starred it', async () => {
  const { recordingFiles } = await startSensorBus();

  await pressControls('Columns', 'Humidity', 'Done');
  await pressControls('Record', 'Registers: Starred (12)', 'Start recording');

  expect(Object.values(recordingFiles.getTexts())).toContainEqual(
    expect.stringMatching(/^\uFEFFTime(,Slave \d+: Humidity \(%\)){12}\r\n/),
  );
});

it('shows the slave that fails', async () => {
  await startSensorBus();

  expect(screen.getByText('Slave 7: No response')).toBeVisible();
});

it('lists the worst slave first in Link statistics', async () => {
  await startSensorBus();

  await pressControl('Link statistics');

  expect(screen.getAllByText(/^Slave \d+$/)[0]).toHaveTextContent('Slave 7');
});

it('overlays at most eight lines', async () => {
  await startSensorBus();
  await pressControls(/^Slave 1: Humidity, /, 'Overlay');

  await pressControls(...[2, 3, 4, 5, 6, 7, 8].map((slaveId) => `Slave ${slaveId}: Humidity`));

  expect(getControl('Slave 8: Humidity')).toBeChecked();
  expect(getControl('Slave 9: Humidity')).toBeDisabled();
});
