import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  rotateScreen,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { openConnectedBuilder, readDriveSetpoint, sendRequest } from '../helpers/screens/builder';

describe('a finished result', () => {
  it('keeps its written value when the byte order changes', async () => {
    await openConnectedBuilder();
    await selectOption('Function', '16 Write registers');
    await selectOption('Data type', 'float32');
    await enterText('Value 1', '37.5');
    await sendRequest();

    await selectOption('Byte order', 'CD AB');

    expect(screen.getByText(/at 0: 37.5 as float32$/)).toBeVisible();
  });

  it('keeps its read values when the type of a write changes', async () => {
    await openConnectedBuilder();
    await readDriveSetpoint();

    await selectOption('Function', '16 Write registers');
    await selectOption('Data type', 'float32');

    expect(getControl('Address 0: 16938')).toBeVisible();
  });

  it('shows its serial settings once they have changed', async () => {
    await openConnectedBuilder();
    await sendRequest();

    await pressControls(/^Connected · USB/, 'Parity: Even', 'Close');

    expect(screen.getByText('This result is from CH340 at 9600 8N1.')).toBeVisible();
  });

  it('shows its request before the values in landscape once the form differs', async () => {
    await openConnectedBuilder();
    await rotateScreen();
    await readDriveSetpoint();

    await enterText('Slave ID', '4');

    const texts = screen.getAllByText(/^(16938|Slave 3, read)/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Slave 3, read 3 holding registers at 0',
      '16938',
    ]);
  });

  it('closes its inspector when the notification opens another screen during Add', async () => {
    const { foregroundService } = await openConnectedBuilder();
    await pressControls('Terminal tab', 'Terminal menu', 'Capture to a file', 'Modbus tab');
    await advanceTime(1000);
    await readDriveSetpoint();
    await pressControls('Address 0: 16938', 'uint16: 16938');

    await runAction(() => foregroundService.pressNotification());

    expect(getControl('Terminal menu')).toBeOnTheScreen();
    expect(screen.queryByText('Holding register 0')).toBeNull();
  });

  it('is removed when another adapter connects', async () => {
    await openConnectedBuilder();
    await sendRequest();

    await connectUsbAdapter('CP210x');
    await openTab('Modbus');

    expect(screen.queryByText('OK')).toBeNull();
  });
});

describe('Repeat', () => {
  it('still shows a failure after later reads have succeeded', async () => {
    const { bus } = await openConnectedBuilder();
    bus.faults.rejectNextRequest(6);

    await pressControls('Repeat', 'Start');
    await advanceTime(2500);

    expect(screen.getByText('2 good')).toBeVisible();
    expect(screen.getByText('1 failed')).toBeVisible();
    expect(screen.getByText(/^Last failure at .*: Exception 06, device busy$/)).toBeVisible();
  });

  it('shows the values before the request and the last failure in landscape', async () => {
    const { bus } = await openConnectedBuilder();
    await rotateScreen();
    await enterText('Slave ID', '3');
    bus.faults.rejectNextRequest(6);

    await pressControls('Repeat', 'Start');
    await advanceTime(1500);

    const texts = screen.getAllByText(/^(1 failed|16938|Slave 3, read|Last failure)/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      '1 failed',
      '16938',
      'Slave 3, read 1 holding register at 0',
      expect.stringMatching(/^Last failure/),
    ]);
  });

  it('shows the cause of an automatic stop', async () => {
    const { lifecycle } = await openConnectedBuilder();
    await pressControls('Repeat', 'Start');

    await runAction(() => lifecycle.enterBackground());
    await runAction(() => lifecycle.enterForeground());

    expect(screen.getByText('Repeat stopped: the app went to the background.')).toBeVisible();
  });

  it('closes its dialog when the notification opens another screen', async () => {
    const { foregroundService } = await openConnectedBuilder();
    await pressControls('Terminal tab', 'Terminal menu', 'Capture to a file', 'Modbus tab');
    await advanceTime(1000);
    await pressControl('Repeat');

    await runAction(() => foregroundService.pressNotification());

    expect(getControl('Terminal menu')).toBeOnTheScreen();
    expect(screen.queryByText('Start')).toBeNull();
  });

  it('shows no cause after Stop', async () => {
    await openConnectedBuilder();
    await pressControls('Repeat', 'Start');

    await pressControl('Stop');

    expect(screen.queryByText(/^Repeat stopped/)).toBeNull();
  });
});
