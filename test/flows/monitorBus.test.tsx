import { fireEvent, screen } from '@testing-library/react-native';

import { createSensorBusProfile } from '../../dev/samples/sensorBusProfile';
import { createSensorBus } from '../../dev/simulator/devices/sensor';
import { buildProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  enterText,
  getControl,
  pressControl,
  pressControls,
  rotateScreen,
  runAction,
} from '../helpers/screens/app';
import { getValueNames, openMonitor, startMonitor } from '../helpers/screens/monitor';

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

it('pins a copy of the column titles above a scrolled table', async () => {
  await startSensorBus();
  const nativeEvent = {
    contentOffset: { x: 0, y: 300 },
    contentSize: { width: 400, height: 1500 },
    layoutMeasurement: { width: 400, height: 900 },
  };

  await runAction(() => fireEvent.scroll(screen.getByText('Humidity (%)'), { nativeEvent }));

  expect(screen.getAllByText('Humidity (%)')).toHaveLength(2);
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

it('gives no current status in Link statistics for a slave ID that an edit has replaced', async () => {
  await startMonitor(buildProfile([0], { slaveId: 99, timeoutMs: 100 }));
  await pressControls('Monitor menu', 'Edit profile');
  await enterText('Slave ID', '1');

  await pressControls('Save', 'Link statistics');

  expect(screen.queryByText(/^Not answering/)).toBeNull();
  expect(screen.getByText('No longer in the profile')).toBeVisible();
});

it('keeps Link statistics open when the screen rotates', async () => {
  await startMonitor(buildProfile([0]));
  await pressControl('Link statistics');

  await rotateScreen();

  expect(screen.getByText('No errors')).toBeVisible();
});

it('names the slave of a trend in landscape', async () => {
  await startSensorBus();
  await pressControl(/^Slave 3: Humidity, /);

  await rotateScreen();

  expect(screen.getByText('Slave 3: Humidity')).toBeVisible();
});

it('overlays at most eight lines', async () => {
  await startSensorBus();
  await pressControls(/^Slave 1: Humidity, /, 'Overlay');

  await pressControls(...[2, 3, 4, 5, 6, 7, 8].map((slaveId) => `Slave ${slaveId}: Humidity`));

  expect(getControl('Slave 8: Humidity')).toBeChecked();
  expect(getControl('Slave 9: Humidity')).toBeDisabled();
});
