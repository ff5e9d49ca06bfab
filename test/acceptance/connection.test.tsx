import { screen } from '@testing-library/react-native';

import {
  connectUsbAdapter,
  pressControl,
  renderApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';

it('check 3: a CH340 opened at 19200 shows as connected at 19200', async () => {
  await renderApp();

  await selectOption('Baud rate', '19200');
  await connectUsbAdapter('CH340');

  expect(screen.getByText('Connected · USB CH340 · 19200 8N1')).toBeVisible();
});

it('check 4: Reconnect after a replug reopens the port at 19200', async () => {
  const { serialPort } = await renderApp();
  await selectOption('Baud rate', '19200');
  await connectUsbAdapter('CH340');

  await runAction(() => serialPort.unplugAdapter());
  await runAction(() => serialPort.replugAdapter());
  await pressControl('Reconnect');

  expect(screen.getByText('Connected · USB CH340 · 19200 8N1')).toBeVisible();
  expect(serialPort.configHistory.map(({ baudRate }) => baudRate)).toEqual([19200, 19200]);
});
