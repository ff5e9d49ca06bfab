import { screen } from '@testing-library/react-native';

import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import {
  advanceTime,
  getCommitCount,
  openTab,
  pressControl,
  runAction,
} from '../helpers/screens/app';
import { startMonitor } from '../helpers/screens/monitor';

const PROFILE = buildProfile(SENSOR_REGISTERS);

it.each(['Quick tab', 'Settings'])('renders nothing for the polling behind %s', async (name) => {
  await startMonitor(PROFILE);
  await pressControl(name);
  const commitCount = getCommitCount();

  await advanceTime(5000);

  expect(getCommitCount()).toBe(commitCount);
});

it('shows the latest value on return to a hidden Monitor', async () => {
  const { simulator } = await startMonitor(PROFILE);
  await openTab('Quick');
  simulator.slaves.sensor.holdingRegisters.setValues(0, [200]);
  await advanceTime(5000);

  await openTab('Profiles');

  expect(screen.getByLabelText(/^Temperature, 20.0 °C, ok/)).toBeVisible();
});

describe('an unplug in the background', () => {
  let lifecycle, commitCount;

  beforeEach(async () => {
    const platform = await startMonitor(PROFILE);
    ({ lifecycle } = platform);
    commitCount = getCommitCount();
    await runAction(() => lifecycle.enterBackground());
    await runAction(() => platform.serialPort.unplugAdapter());
    await advanceTime(5000);
  });

  it('renders nothing', () => {
    expect(getCommitCount()).toBe(commitCount);
  });

  it('shows on return to the foreground', async () => {
    await runAction(() => lifecycle.enterForeground());

    expect(screen.getByText('Disconnected · USB CH340 · 9600 8N1')).toBeVisible();
    expect(screen.getByLabelText(/^Temperature, 25.3 °C, not live/)).toBeVisible();
  });
});
