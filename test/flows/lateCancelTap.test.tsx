import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import {
  advanceTime,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  runAction,
} from '../helpers/screens/app';

const ATTEMPT_DURATION_MS = 5000;
const DOCK_LAYOUT = { x: 0, y: 800, width: 412, height: 60 };
const CANCEL_Y = 830;

/** The test renderer has no layout, so this reports that of the bar that holds the control. */
function reportDockLayout(name) {
  const { x, y, width, height } = DOCK_LAYOUT;
  View.prototype.measure.mockImplementationOnce((onMeasure) =>
    onMeasure(x, y, width, height, x, y),
  );
  fireEvent(getControl(name), 'layout', { nativeEvent: { layout: DOCK_LAYOUT }, persist() {} });
}

async function runSlowAttempt({ isInRange = true } = {}) {
  const { bleSerial } = await renderApp();
  bleSerial.connectDelayMs = ATTEMPT_DURATION_MS;
  await pressControls('Connection type: BLE', 'Scan');
  await advanceTime(2000);
  if (!isInRange) {
    bleSerial.modules.length = 0;
  }
  await pressControl('Connect to HMSoft');
  reportDockLayout('Cancel');
  await advanceTime(ATTEMPT_DURATION_MS);
  return bleSerial;
}

it.each([
  ['ignores a tap where Cancel was 200 ms ago', 200, CANCEL_Y, 0],
  ['accepts a tap where Cancel was 600 ms ago', 600, CANCEL_Y, 1],
  ['accepts an immediate tap above Cancel', 0, 780, 1],
])('the Terminal %s', async (_title, delayMs, y, expectedCount) => {
  const bleSerial = await runSlowAttempt();
  await advanceTime(delayMs);

  await pressControl('Send', { y });
  await advanceTime(200);

  expect(bleSerial.writes.entries).toHaveLength(expectedCount);
});

it('opens a tab that is tapped just as the connection opens', async () => {
  await runSlowAttempt();

  await pressControl('Profiles tab', { y: 880 });

  expect(getControl('Profiles tab')).toBeSelected();
});

it('does not connect to the device whose row replaces Cancel after a failure', async () => {
  await runSlowAttempt({ isInRange: false });

  await pressControl('Connect to Fitness band', { y: CANCEL_Y });

  expect(screen.getByText('Error · BLE HMSoft')).toBeVisible();
});

it('does not connect to that device after a failure of the status bar’s Reconnect', async () => {
  await runSlowAttempt({ isInRange: false });
  await pressControl('Reconnect');
  await advanceTime(ATTEMPT_DURATION_MS);

  await pressControl('Connect to Fitness band', { y: CANCEL_Y });

  expect(screen.getByText('Error · BLE HMSoft')).toBeVisible();
});

it('does not connect to the device whose row replaces Disconnect after a lost link', async () => {
  const bleSerial = await runSlowAttempt();
  await pressControl('Connect tab');
  await advanceTime(1000);
  await runAction(() => bleSerial.dropLink());

  await pressControl('Connect to Fitness band', { y: CANCEL_Y });

  expect(screen.getByText('Disconnected · BLE HMSoft')).toBeVisible();
});

it('offers no Connect a device during an attempt, because Find my device would replace it', async () => {
  const { bleSerial } = await renderApp();
  bleSerial.connectDelayMs = ATTEMPT_DURATION_MS;
  await pressControls('Connection type: BLE', 'Scan');
  await advanceTime(2000);

  await pressControls('Connect to HMSoft', 'Terminal tab');

  expect(screen.getByText('No traffic yet')).toBeVisible();
  expect(screen.queryByText('Connect a device')).toBeNull();
});
