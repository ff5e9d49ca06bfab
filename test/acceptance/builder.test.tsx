import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  getControl,
  openTab,
  pressControl,
  renderApp,
  selectOption,
} from '../helpers/screens/app';

it('check 1: slave 1, FC03, address 0, quantity 1 previews 01 03 00 00 00 01 84 0A', async () => {
  await renderApp();
  await openTab('Modbus');

  await enterText('Slave ID', '1');
  await selectOption('Function', '03 Read holding registers');
  await enterText('Start address', '0');
  await enterText('Quantity', '1');

  expect(screen.getByText('01 03 00 00 00 01 84 0A')).toBeVisible();
  expect(screen.getByText('84 0A')).toHaveStyle({ color: '#35D0C5' });
});

it('check 2: FC03 with quantity 126 disables Send and says that the maximum is 125', async () => {
  await renderApp();
  await connectUsbAdapter();
  await openTab('Modbus');
  expect(getControl('Send')).toBeEnabled();

  await enterText('Quantity', '126');

  expect(getControl('Send')).toBeDisabled();
  expect(screen.getByText('The maximum is 125')).toBeVisible();
});

it('check 7: FC03 to an unsupported address shows exception 02, illegal data address', async () => {
  await renderApp();
  await connectUsbAdapter();
  await openTab('Modbus');

  await enterText('Start address', '9000');
  await pressControl('Send');
  await advanceTime(200);

  expect(screen.getByText('Exception 02, illegal data address')).toBeVisible();
});
