import { screen } from '@testing-library/react-native';

import {
  connectUsbAdapter,
  enterText,
  pressAndroidBack,
  pressControl,
  renderApp,
  restartApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { readSavedData } from '../helpers/services/storage';

it('opens a new adapter with the default serial settings', async () => {
  const { serialPort } = await renderApp();
  await pressControl('Settings');

  await selectOption('Baud rate', '38400');
  await pressAndroidBack();
  await connectUsbAdapter();

  expect(serialPort.config.baudRate).toBe(38400);
});

it('closes an open menu, not the screen, on Android Back', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Baud rate');

  await pressAndroidBack();

  expect(screen.queryByText('38400')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

it('keeps the screen awake as soon as the switch is on', async () => {
  const { display } = await renderApp();
  await pressControl('Settings');

  await pressControl('Keep screen awake');

  expect(display.isKeptAwake()).toBe(true);
});

it('saves a number that is still being edited when the screen is left', async () => {
  await renderApp();
  await pressControl('Settings');
  await enterText('Log limit', '300');
  await pressAndroidBack();

  await restartApp();
  await pressControl('Settings');

  expect(screen.getByLabelText('Log limit')).toHaveDisplayValue('300');
});

it('saves a number that is still being edited when the app goes to the background', async () => {
  const platform = await renderApp();
  await pressControl('Settings');
  await enterText('Log limit', '300');

  await runAction(() => platform.lifecycle.enterBackground());

  expect(await readSavedData(platform, 'settings')).toMatchObject({ logLimit: 300 });
});

it('shows the version in About', async () => {
  await renderApp();
  await pressControl('Settings');

  await pressControl('About Twinlead');

  expect(screen.getByText('Version 1.1.0')).toBeVisible();
});
