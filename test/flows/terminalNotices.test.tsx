import { screen } from '@testing-library/react-native';

import { CHANGED_CONTROL_TIMEOUT_MS } from '../../src/services/DoubleTapFilter';
import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  pressControl,
  pressControls,
  renderApp,
} from '../helpers/screens/app';

async function answerOtherMasterDialog(label) {
  await advanceTime(2 * CHANGED_CONTROL_TIMEOUT_MS);
  await pressControl(label);
  await advanceTime(CHANGED_CONTROL_TIMEOUT_MS);
}

it.each([
  ['Send', ['Send']],
  ['Repeat', ['Repeat', 'Start']],
])('dismisses "Nothing was sent." when %s retries a declined write', async (_, controls) => {
  const { simulator, serialPort } = await renderApp();
  await connectUsbAdapter('FTDI FT232R');
  simulator.secondMaster.startPolling();
  await advanceTime(3000);
  await pressControls('Input mode: Hex', 'Append CRC');
  await enterText('Message', '25 06 01 03 00 01');
  await pressControl('Send');
  await answerOtherMasterDialog('Don’t send');
  expect(screen.getByText('Nothing was sent.')).toBeOnTheScreen();

  await pressControls(...controls);
  await answerOtherMasterDialog('Send anyway');

  expect(serialPort.writes.entries).not.toEqual([]);
  expect(screen.queryByText('Nothing was sent.')).toBeNull();
});
