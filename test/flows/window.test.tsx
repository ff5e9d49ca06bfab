import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  advanceTime,
  enterText,
  openTab,
  pressAndroidBack,
  pressControl,
  pressControls,
  renderApp,
  rotateScreen,
  runAction,
} from '../helpers/screens/app';

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

function emitKeyboardEvent(name) {
  const endCoordinates = { screenX: 0, screenY: 160, width: 915, height: 252 };
  return runAction(() => DeviceEventEmitter.emit(name, { endCoordinates }));
}

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  await renderApp();
});

it('pads the bottom inset only on a screen without a tab bar', async () => {
  await pressControl('Settings');

  const margins = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .map(({ props }) => StyleSheet.flatten(props.style).marginBottom);
  expect(margins).toEqual([undefined, INSETS.bottom]);
});

describe('a menu', () => {
  beforeEach(() => pressControls('Settings', 'Baud rate'));

  it('stays between the system bars', () => {
    expect(screen.getByTestId('menu-area')).toHaveStyle(INSETS);
  });

  it.each([
    ['Back', pressAndroidBack],
    ['a rotation', rotateScreen],
  ])('closes on %s without leaving its screen', async (_title, interrupt) => {
    await interrupt();

    expect(screen.queryAllByRole('menuitem')).toHaveLength(0);
    expect(screen.getByText('Keep screen awake')).toBeVisible();
  });
});

describe('a notice', () => {
  beforeEach(() => pressControls('Modbus tab', 'Save as quick message', 'Save'));

  it('shows on the screen that its action returns to', () => {
    expect(screen.getByText('Saved on the Quick tab.')).toBeOnTheScreen();
  });

  it('is dismissed when the user opens another screen', async () => {
    await advanceTime(1000);

    await openTab('Connect');

    expect(screen.queryByText('Saved on the Quick tab.')).toBeNull();
  });
});

describe('a landscape dialog above the keyboard', () => {
  beforeEach(async () => {
    await pressControls('Profiles tab', 'Add profile', 'From a template', /XY-MD02/);
    await enterText('Slave ID', '7x');
    await rotateScreen();
    await emitKeyboardEvent('keyboardDidShow');
  });

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  it('hides its title until the keyboard closes', async () => {
    expect(screen.queryByRole('heading', { name: 'XY-MD02' })).toBeNull();

    await emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByRole('heading', { name: 'XY-MD02' })).toBeOnTheScreen();
  });

  it('keeps the typed text', () => {
    expect(screen.getByLabelText('Slave ID')).toHaveDisplayValue('7x');
  });
});

it('keeps a dialog of the status bar open while a landscape keyboard hides the bar', async () => {
  await rotateScreen();
  await pressControls('Connect to CH340', /^Connected · USB/, 'Baud rate', 'Other…');

  await emitKeyboardEvent('keyboardDidShow');
  await emitKeyboardEvent('keyboardDidHide');

  expect(screen.getByLabelText('Rate')).toBeOnTheScreen();
});
