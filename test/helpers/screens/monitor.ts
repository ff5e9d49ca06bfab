import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  openTab,
  pressControl,
  pressControls,
  renderApp,
} from './app';

/** Starts the app with these profiles saved, connects the CH340 and opens the first one's Monitor. */
export async function openMonitor(...profiles) {
  const platform = await renderApp({ profiles });
  platform.simulator.slaves.sensor.holdingRegisters.setValues(0, [253, 480]);
  await connectUsbAdapter();
  await openTab('Profiles');
  await pressControl(`Monitor ${profiles[0].name}`);
  return platform;
}

/** Also presses Start, and advances the clock by 500 ms. */
export async function startMonitor(...profiles) {
  const platform = await openMonitor(...profiles);
  await pressControl('Start polling');
  await advanceTime(500);
  return platform;
}

/** Opens the first profile's Monitor, starts a recording and advances the clock by durationMs. */
export async function startRecording(profiles, durationMs = 2500) {
  const platform = await openMonitor(...profiles);
  await pressControls('Record', 'Start recording');
  await advanceTime(durationMs);
  return platform;
}

/** Returns the register name of each card, row or table cell. FlashList recycles them in any order. */
export function getValueNames() {
  return screen
    .getAllByLabelText(/, (\d\d:\d\d:\d\d|not read yet)$/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}
