import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import {
  connectUsbAdapter,
  enterText,
  pressAndroidBack,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from '../renderApp';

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

it('shows the version in About', async () => {
  await renderApp();
  await pressControl('Settings');

  await pressControl('About Twinlead');

  expect(screen.getByText('Version 1.0.0')).toBeVisible();
});

it('shows a failed save until it succeeds', async () => {
  const { documentFiles } = await renderApp();
  documentFiles.isDiskFull = true;
  await pressControl('Settings');
  await pressControl('Keep screen awake');
  expect(screen.getByText('Could not save your settings')).toBeVisible();

  documentFiles.isDiskFull = false;
  await pressControl('Save again');

  expect(screen.queryByText('Could not save your settings')).toBeNull();
  expect(await documentFiles.readText('settings.json')).toContain('"keepAwake":true');
});

it('tells the user where an unreadable file was kept', async () => {
  const platform = createFakePlatform();
  await platform.documentFiles.writeText('profiles.json', '{');

  await renderApp({ platform });

  expect(
    screen.getByText('Your profiles could not be read. The file was kept as profiles.json.bak.'),
  ).toBeVisible();
});
