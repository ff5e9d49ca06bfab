import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { App } from '../App';
import { createFakePlatform, type FakePlatform } from '../dev/fakes/createFakePlatform';
import { FORMAT_VERSION, type SavedData } from '../src/models/schema/savedData';
import { createServices, type Services } from '../src/services/createServices';

/** Longer than any animation of Paper or React Navigation. */
const ANIMATION_DURATION_MS = 500;

let currentPlatform: FakePlatform;
let currentServices: Services;

interface RenderOptions extends Partial<Omit<SavedData, 'settings'>> {
  platform?: FakePlatform;
  settings?: Partial<SavedData['settings']>;
}

/**
 * Runs action, such as an unplug, then lets the app react without advancing its clock. Animations
 * run on Jest's fake timers, which are independent of the app's FakeClock.
 */
export async function runAction(action: () => unknown) {
  await act(async () => {
    await action();
    await currentPlatform.fakeClock.advanceTime(0);
  });
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_DURATION_MS));
}

/** Advances the clock of the app and the simulated devices. */
export function advanceTime(durationMs: number) {
  return runAction(() => currentPlatform.fakeClock.advanceTime(durationMs));
}

function setWindowSize(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

export function rotateScreen() {
  const { width, height } = Dimensions.get('window');
  return runAction(() => setWindowSize(height, width));
}

/** Starts the app in portrait orientation, with the given data already saved. */
export async function renderApp({
  platform = createFakePlatform(),
  ...savedData
}: RenderOptions = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  currentPlatform = platform;
  setWindowSize(412, 915);
  for (const [key, data] of Object.entries(savedData)) {
    await platform.documentFiles.writeText(
      `${key}.json`,
      JSON.stringify({ version: FORMAT_VERSION, [key]: data }),
    );
  }
  currentServices = createServices(platform);
  render(<App services={currentServices} />);
  await advanceTime(0);
  return platform;
}

/** Closes the app and starts it again on the same files. */
export function restartApp() {
  const { documentFiles, recordingFiles } = currentPlatform;
  screen.unmount();
  return renderApp({ platform: createFakePlatform({ documentFiles, recordingFiles }) });
}

/** Mounts the app again in the same process, as Android does after a change of font size. */
export async function recreateActivity() {
  screen.unmount();
  render(<App services={currentServices} />);
  await advanceTime(0);
}

/** Returns the topmost visible control with this accessibility label or text. */
export function getControl(name: string | RegExp) {
  return screen
    .getAllByRole(/^(button|tab|radio|switch|checkbox|combobox|menuitem)$/, { name })
    .at(-1);
}

export function pressControl(name: string | RegExp) {
  return runAction(() => fireEvent.press(getControl(name)));
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
  }
}

/** Both taps arrive before the next render. */
export function pressControlTwice(name: string | RegExp) {
  const control = getControl(name);
  return runAction(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function longPressControl(name: string | RegExp) {
  return runAction(() => fireEvent(getControl(name), 'longPress'));
}

export function pressAndroidBack() {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Replaces the text of the topmost field with this label. */
export function enterText(label: string, text: string) {
  return runAction(() => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));
}

export async function selectOption(label: string, option: string | RegExp) {
  await pressControl(label);
  await pressControl(option);
}

export function openTab(name: 'Connect' | 'Terminal' | 'Modbus' | 'Profiles' | 'Quick') {
  return pressControl(`${name} tab`);
}

/** Connects from the Connect tab, and ends on the Terminal tab. */
export async function connectUsbAdapter(name = 'CH340') {
  await openTab('Connect');
  await pressControl(`Connect to ${name}`);
}

export async function connectBleModule(name: string) {
  await openTab('Connect');
  await pressControl('Connection type: BLE');
  await pressControl('Scan');
  await advanceTime(2000);
  await pressControl(`Connect to ${name}`);
  await advanceTime(currentPlatform.bleSerial.connectDelayMs);
}
