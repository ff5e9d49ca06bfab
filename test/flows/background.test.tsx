import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  advanceTime,
  connectUsbAdapter,
  getCommitCount,
  getControl,
  pressControl,
  pressControls,
  recreateActivity,
  renderApp,
  runAction,
} from '../helpers/screens/app';

async function startListening(platform = createFakePlatform()) {
  const defaultConfig = { baudRate: 19200, dataBits: 8, parity: 'even', stopBits: 1 };
  await renderApp({ platform, settings: { defaultConfig } });
  await connectUsbAdapter('FTDI FT232R');
  await pressControls('Modbus tab', 'Listen', 'Start');
  return platform;
}

it('lets the screen turn off while it listens', async () => {
  const { display } = await startListening();

  expect(display.isKeptAwake()).toBe(false);
});

describe('traffic that arrives in the background', () => {
  let platform, commitCount;

  beforeEach(async () => {
    platform = await startListening();
    await runAction(() => platform.lifecycle.enterBackground());
    commitCount = getCommitCount();
    platform.simulator.secondMaster.startPolling();
    await advanceTime(30_000);
  });

  it('causes no render', () => {
    expect(getCommitCount()).toBe(commitCount);
  });

  it('is listed in the foreground, without a warning', async () => {
    await runAction(() => platform.lifecycle.enterForeground());

    expect(screen.getAllByText(/^Slave 37, read /)[0]).toBeVisible();
    expect(screen.queryByText('Keep Twinlead open')).toBeNull();
  });
});

it.each([
  ['Stop', () => pressControl('Stop')],
  ['an unplug', ({ serialPort }) => runAction(() => serialPort.unplugAdapter('ftdi'))],
])('removes the notification after %s', async (_title, endListening) => {
  const platform = await startListening();
  expect(platform.foregroundService.notification.title).toBe('Listening to the bus');

  await endListening(platform);

  expect(platform.foregroundService.notification).toBeNull();
});

it('opens Listen from the notification', async () => {
  const { foregroundService } = await startListening();
  await pressControls('Back', 'Quick tab');

  await runAction(() => foregroundService.pressNotification());

  expect(getControl('Listen menu')).toBeVisible();
});

it('opens Listen when the notification launches a new Android activity', async () => {
  const { foregroundService } = await startListening();
  await pressControls('Back', 'Quick tab');

  foregroundService.hasLaunchedActivity = true;
  await recreateActivity();

  expect(getControl('Listen menu')).toBeVisible();
});

it('warns immediately that the screen stays on if Android denies the service', async () => {
  const platform = createFakePlatform();
  platform.foregroundService.isStartDenied = true;

  await startListening(platform);

  expect(screen.getByText(/did not let Twinlead run in the background/)).toBeVisible();
  expect(platform.display.isKeptAwake()).toBe(true);
});

it('reports the pause and keeps the screen on after Android kills the service', async () => {
  const { lifecycle, foregroundService, display } = await startListening();
  await runAction(() => lifecycle.enterBackground());

  foregroundService.killService();
  await advanceTime(600_000);
  await runAction(() => lifecycle.enterForeground());

  expect(screen.getByText(/^Android paused Twinlead from \S+ to \S+, unless/)).toBeVisible();
  expect(display.isKeptAwake()).toBe(true);
});
