import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { App } from '../../../App';
import { createFakePlatform, type FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { DOUBLE_TAP_GUARD_TEST_ID } from '../../../src/components/common/DoubleTapGuard';
import type { SavedData } from '../../../src/models/schema/savedData';
import { DEFAULT_SETTINGS } from '../../../src/models/schema/settings';
import { createServices, type Services } from '../../../src/services/createServices';
import { openStorage } from '../services/storage';

/** Longer than any animation of Paper or React Navigation. */
const ANIMATION_DURATION_MS = 500;
/** The time between the two taps of a double tap. */
const DOUBLE_TAP_GAP_MS = 150;
/** Longer than a snapshot, a link change or a quick message takes on the simulated bus. */
const TASK_DURATION_MS = 20_000;
const CONTROL_ROLE_PATTERN = /^(button|tab|radio|switch|checkbox|combobox|menuitem)$/;

let currentPlatform: FakePlatform;
let currentServices: Services;
/** Touches carry their own timestamps, so a pause between taps does not advance the app's clock. */
let touchTimeMs = 0;
let commitCount = 0;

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

export function setWindowSize(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

export function rotateScreen() {
  const { width, height } = Dimensions.get('window');
  return runAction(() => setWindowSize(height, width));
}

function mountApp() {
  render(
    <Profiler id="app" onRender={() => commitCount++}>
      <App services={currentServices} />
    </Profiler>,
  );
}

/** The count rises whenever React renders any part of the app. */
export function getCommitCount() {
  return commitCount;
}

/** Starts the app in portrait orientation, with the given data already saved. */
export async function renderApp({
  platform = createFakePlatform(),
  ...savedData
}: RenderOptions = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  currentPlatform = platform;
  setWindowSize(412, 915);
  if (Object.keys(savedData).length > 0) {
    const { saveData } = await openStorage(platform.documentFiles);
    const settings = { ...DEFAULT_SETTINGS, ...savedData.settings };
    expect(await saveData({ ...savedData, settings })).toBe(true);
  }
  currentServices = createServices(platform);
  mountApp();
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
  mountApp();
  await advanceTime(0);
}

/**
 * Returns the topmost visible control with this accessibility label or text, and throws if there
 * is none. Matching a name is slow, so the search starts at the top and ends at the first match.
 */
export function getControl(name: string | RegExp) {
  const control = screen
    .queryAllByRole(CONTROL_ROLE_PATTERN, { includeHiddenElements: true })
    .findLast(
      (element) => within(element).queryAllByRole(CONTROL_ROLE_PATTERN, { name }).length > 0,
    );
  return control ?? screen.getByRole(CONTROL_ROLE_PATTERN, { name });
}

interface TapOptions {
  /** The time since the previous tap. */
  gapMs?: number;
  /** The position of the finger in dp. The test renderer has no layout, so it defaults to 0. */
  y?: number;
}

function getTextContent(element) {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

/** Offers the touch to the DoubleTapGuard before the control, as the responder system does. */
function dispatchTap(control, { gapMs = 1000, y = 0 }: TapOptions = {}) {
  touchTimeMs += gapMs;
  const guard = screen.root.findByProps({ testID: DOUBLE_TAP_GUARD_TEST_ID }).props;
  const target = Object.assign(control, { textContent: getTextContent(control) });
  const event = { target, timeStamp: touchTimeMs, nativeEvent: { pageX: 0, pageY: y } };
  if (!guard.onStartShouldSetResponderCapture(event)) {
    fireEvent.press(control);
  }
  guard.onTouchEnd(event);
}

export function pressControl(name: string | RegExp, options?: TapOptions) {
  return runAction(() => dispatchTap(getControl(name), options));
}

/** A double tap whose second tap lands on secondName, which the first tap puts under the finger. */
export async function doubleTapControl(
  name: string | RegExp,
  secondName = name,
  gapMs = DOUBLE_TAP_GAP_MS,
) {
  await pressControl(name);
  await advanceTime(gapMs);
  await pressControl(secondName, { gapMs });
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
  }
}

/** Presses the controls, then advances the clock until the task that the last one starts has ended. */
export async function pressControlsAndWait(...names: (string | RegExp)[]) {
  await pressControls(...names);
  await advanceTime(TASK_DURATION_MS);
}

/** A double tap in which both taps arrive before the next render. */
export function pressControlTwice(name: string | RegExp) {
  const control = getControl(name);
  return runAction(() => {
    dispatchTap(control);
    dispatchTap(control, { gapMs: DOUBLE_TAP_GAP_MS });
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
