import { screen, within } from '@testing-library/react-native';

import { createMessage } from '../helpers/data/quickMessages';
import {
  advanceTime,
  connectBleModule,
  connectUsbAdapter,
  enterText,
  pressControl,
  renderApp,
  rotateScreen,
  selectOption,
} from '../helpers/screens/app';

it('check 6: "AT" with CRLF to a NUS module shows as a timestamped TX line 41 54 0D 0A', async () => {
  const { bleSerial } = await renderApp();
  await connectBleModule('Nordic_UART');

  await selectOption('Line ending', 'CRLF');
  await enterText('Message', 'AT');
  await pressControl('Send');
  await advanceTime(200);

  expect(screen.getByText(/^\d\d:\d\d:\d\d\.\d{3} → TX AT<CR><LF>$/)).toBeVisible();
  expect(screen.getByText('41 54 0D 0A')).toBeVisible();
  expect(bleSerial.writes.getHexStrings()).toEqual(['41 54 0D 0A']);
});

it('check 11: Stop ends a repeat of "01" every 1000 ms', async () => {
  const { serialPort } = await renderApp();
  await connectUsbAdapter();
  await pressControl('Input mode: Hex');
  await enterText('Message', '01');
  await pressControl('Repeat');
  await enterText('Repeat interval', '1000');
  await pressControl('Start');
  await advanceTime(2500);

  await pressControl('Stop');
  await advanceTime(5000);

  expect(screen.getAllByText(/→ TX 01$/)).toHaveLength(3);
  expect(serialPort.writes.getHexStrings()).toEqual(['01', '01', '01']);
});

it('check 12: in landscape the log is beside the input and the quick messages', async () => {
  await renderApp({ quickMessages: [createMessage('Ping', [{ payloadHex: '01' }])] });
  await connectUsbAdapter();

  await rotateScreen();
  await advanceTime(100);

  const panes = screen.getByTestId('terminal-panes');
  const [leftPane, rightPane] = panes.children.map(within);
  expect(panes).toHaveStyle({ flexDirection: 'row' });
  expect(leftPane.getByText(/Connected to CH340/)).toBeVisible();
  expect(rightPane.getByLabelText('Message')).toBeVisible();
  expect(rightPane.getByText('Ping')).toBeVisible();
});
