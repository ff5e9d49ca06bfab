import { screen } from '@testing-library/react-native';

import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import { advanceTime, getControl, openTab, pressControl, runAction } from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

it('check 5: an unplug stops polling, reads disconnected and adds an info line to the log', async () => {
  const { serialPort } = await startMonitor(buildProfile(SENSOR_REGISTERS));

  await runAction(() => serialPort.unplugAdapter());
  await advanceTime(3000);

  expect(screen.getByText(/^Not polling/)).toBeVisible();
  expect(screen.getByLabelText('Sent: 1')).toBeVisible();
  expect(getControl('Start polling')).toBeDisabled();
  expect(screen.getByText('Disconnected · USB CH340 · 9600 8N1')).toBeVisible();
  await openTab('Terminal');
  expect(screen.getByText(/Disconnected: CH340 was unplugged/)).toBeVisible();
});

it('check 9: with no device answering, each card shows timeout and the error counter rises', async () => {
  const { bus } = await openMonitor(buildProfile(SENSOR_REGISTERS));
  bus.faults.isSilent = true;

  await pressControl('Start polling');
  await advanceTime(1500);

  expect(screen.getAllByText('timeout')).toHaveLength(2);
  expect(screen.getByLabelText('Errors: 1')).toBeVisible();
  await advanceTime(2500);
  expect(screen.getByLabelText('Errors: 3')).toBeVisible();
});
