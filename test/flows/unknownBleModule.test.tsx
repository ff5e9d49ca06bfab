import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectBleModule,
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
} from '../helpers/screens/app';

async function isAtAnswered() {
  await enterText('Message', 'AT');
  await pressControl('Send');
  await advanceTime(500);
  return screen.queryByText(/← RX OK/) !== null;
}

let bleSerial;

beforeEach(async () => {
  ({ bleSerial } = await renderApp());
  await connectBleModule('Custom UART');
});

it('connects only once both characteristics are chosen', async () => {
  await pressControl('Write to: AE01');

  expect(getControl('Connect')).toBeDisabled();
});

it('does not offer the Device Name characteristic for writing', () => {
  expect(screen.queryByLabelText('Write to: 2A00')).toBeNull();
});

it('offers the choice again after Cancel', async () => {
  await pressControls('Cancel', 'Choose characteristics');

  expect(getControl('Write to: AE01')).toBeVisible();
});

it('persists the choice across a restart and a Reconnect', async () => {
  await pressControls('Write to: AE01', 'Receive from: AE02', 'Connect');

  await restartApp();
  await connectBleModule('Custom UART');
  await pressControls('Connect tab', 'Disconnect', 'Terminal tab', 'Reconnect');

  expect(await isAtAnswered()).toBe(true);
});

it('reconnects with other characteristics after a wrong choice', async () => {
  await pressControls('Write to: AE01', 'Receive from: 2A19', 'Connect');
  expect(await isAtAnswered()).toBe(false);

  await pressControls('Connect tab', 'Change characteristics', 'Receive from: AE02', 'Connect');

  expect(await isAtAnswered()).toBe(true);
});

it('persists a corrected choice that connects only on Retry', async () => {
  await pressControls('Write to: AE01', 'Receive from: 2A19', 'Connect');
  await pressControls('Connect tab', 'Change characteristics', 'Receive from: AE02');
  const modulesOutOfRange = bleSerial.modules.splice(0);
  await pressControl('Connect');
  bleSerial.modules.push(...modulesOutOfRange);
  await pressControl('Retry');

  await restartApp();
  await connectBleModule('Custom UART');

  expect(await isAtAnswered()).toBe(true);
});
