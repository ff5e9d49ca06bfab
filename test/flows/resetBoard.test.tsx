import { screen } from '@testing-library/react-native';

import { ESP32_BOARD_NAME } from '../../dev/simulator/devices/esp32Board';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import {
  advanceTime,
  connectUsbAdapter,
  getControl,
  pressControls,
  renderApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';

/** At this time after Reset board, only RTS is asserted. */
const IN_RESET_AT_MS = 250;

async function connectBoard(controlLines = { dtr: false, rts: false }) {
  const platform = await renderApp({
    settings: {
      defaultConfig: { ...DEFAULT_SERIAL_CONFIG, baudRate: 115200 },
      controlLinesByDevice: { 'usb:1A86:55D4:0': controlLines },
    },
  });
  await runAction(() => platform.serialPort.replugAdapter(ESP32_BOARD_NAME));
  await connectUsbAdapter('CH9102');
  return platform;
}

it.each([
  { dtr: false, rts: false },
  { dtr: true, rts: false },
  { dtr: true, rts: true },
])('boots an ESP32 once and restores the lines to %j', async (controlLines) => {
  const { serialPort } = await connectBoard(controlLines);

  await selectOption('Terminal menu', 'Reset board');
  await advanceTime(1000);

  expect(screen.getAllByText(/main: ready/)).toHaveLength(1);
  expect(serialPort.controlLines).toEqual(controlLines);
});

it('does not leave the board in reset when the app enters the background', async () => {
  const { serialPort, lifecycle } = await connectBoard();
  await selectOption('Terminal menu', 'Reset board');
  await advanceTime(IN_RESET_AT_MS);

  await runAction(() => lifecycle.enterBackground());

  expect(serialPort.controlLines).toEqual({ dtr: false, rts: false });
});

it('is disabled during Listen, where RTS could drive the bus', async () => {
  await connectBoard();

  await pressControls('Modbus tab', 'Listen', 'Start', 'Back', 'Terminal tab', 'Terminal menu');

  expect(getControl('Reset board')).toBeDisabled();
});

it('logs a failure if the adapter rejects the control lines', async () => {
  const { serialPort } = await connectBoard();
  jest.spyOn(serialPort, 'setControlLines').mockRejectedValue(new Error('unsupported'));

  await selectOption('Terminal menu', 'Reset board');
  await advanceTime(1000);

  expect(screen.getByText(/The reset failed/)).toBeVisible();
});

it('reports no failure if the reset makes a board with native USB drop its link', async () => {
  const { serialPort } = await renderApp();
  await connectUsbAdapter();
  await pressControls('Terminal menu', 'Reset board');
  await advanceTime(IN_RESET_AT_MS);

  jest.spyOn(serialPort, 'setControlLines').mockImplementation(async () => {
    serialPort.unplugAdapter();
    throw new Error('the control transfer failed');
  });
  await advanceTime(500);

  expect(screen.getByText(/was unplugged/)).toBeVisible();
  expect(screen.queryAllByText(/reset failed|cannot reset/)).toHaveLength(0);
});
