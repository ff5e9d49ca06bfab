import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  doubleTapControl,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  rotateScreen,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { openConnectedBuilder, readDriveSetpoint, sendRequest } from '../helpers/screens/builder';

it('does not report rejected serial settings as changed when they stop a repeat', async () => {
  const { serialPort } = await openConnectedBuilder();
  serialPort.unsupportedBaudRates = [19200];
  await pressControls('Repeat', 'Start', /^Connected/);

  await selectOption('Baud rate', '19200');
  await pressControl('Close');

  expect(screen.getByText('Repeat stopped: you chose other serial settings.')).toBeVisible();
});

it('does not describe an unanswered Report Server ID as a write', async () => {
  await openConnectedBuilder();
  await enterText('Slave ID', '99');
  await selectOption('Function', 'Custom request');

  await sendRequest(3000);

  expect(screen.getByText(/^Nothing came back/)).toBeVisible();
});

it('disables Send with a hint while not connected', async () => {
  await renderApp();
  await openTab('Modbus');

  expect(getControl('Send')).toBeDisabled();
  expect(screen.getByText('Not connected')).toBeVisible();
});

it('shows a response with its own request after the form has changed', async () => {
  await openConnectedBuilder();
  await readDriveSetpoint();

  await enterText('Start address', '100');
  await selectOption('Show as', 'float32');

  expect(screen.getByText('Slave 3, read 3 holding registers at 0')).toBeVisible();
  expect(getControl('Address 0: 42.5')).toHaveTextContent(/422A 0000/);
  expect(getControl('Address 2: incomplete')).toBeVisible();
  expect(screen.getByText(/^\d+ ms$/)).toBeVisible();
});

it('changes the advice for a timeout when the response arrives late', async () => {
  const { bus } = await openConnectedBuilder();
  bus.faults.delayNextResponse(1550);

  await sendRequest(1200);
  expect(screen.getByText(/^Nothing came back/)).toBeVisible();
  await advanceTime(1000);

  expect(screen.getByText('Timeout')).toBeVisible();
  expect(screen.getByText(/^The response came 5\d\d ms after the timeout/)).toBeVisible();
});

it('disables Send for a fraction in an integer type', async () => {
  await openConnectedBuilder();
  await selectOption('Function', '16 Write registers');

  await enterText('Value 1', '2.5');

  expect(getControl('Send')).toBeDisabled();
});

it('writes a typed float once for a double tap', async () => {
  const { serialPort, simulator } = await openConnectedBuilder();
  await enterText('Slave ID', '3');
  await selectOption('Function', '16 Write registers');
  await enterText('Value 1', '2.5');
  await selectOption('Data type', 'float32');

  await doubleTapControl('Send');
  await advanceTime(200);

  expect(simulator.slaves.drive.holdingRegisters.getValues(0, 2)).toEqual([0x4020, 0]);
  expect(serialPort.writes.entries).toHaveLength(1);
});

it('points to the setting that allows a reserved slave ID', async () => {
  await openConnectedBuilder();

  await enterText('Slave ID', '248');

  expect(screen.getByText('The maximum is 247. To use 248, allow it in Settings.')).toBeVisible();
});

describe('a request in the route parameters', () => {
  beforeEach(async () => {
    await renderApp();
    const { navigation } = screen.UNSAFE_root.find(
      ({ props }) => props.route?.name === 'Tabs' && props.navigation,
    ).props;
    const request = { slaveId: 1, fc: 3, address: 107, quantity: 3, values: null };
    await runAction(() => navigation.navigate('Tabs', { screen: 'Modbus', params: { request } }));
  });

  it('fills the form', () => {
    expect(screen.getByText('01 03 00 6B 00 03 74 17')).toBeVisible();
  });

  it('does not overwrite a later edit when the tab is opened again', async () => {
    await enterText('Quantity', '5');
    await openTab('Quick');
    await openTab('Modbus');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  });
});

describe('Repeat after an edit and a rotation', () => {
  const EXPECTED_FRAMES = Array(3).fill('01 03 00 00 00 01 84 0A');
  let serialPort;

  beforeEach(async () => {
    ({ serialPort } = await openConnectedBuilder());
    await pressControl('Repeat');
    await enterText('Interval', '200');
    await pressControl('Start');
    await enterText('Quantity', '2');
    await rotateScreen();
    await advanceTime(500);
  });

  it('continues with the original request', () => {
    expect(screen.getByText('Repeating every 200 ms, without your changes')).toBeVisible();
    expect(serialPort.writes.getHexStrings()).toEqual(EXPECTED_FRAMES);
  });

  it('stops when another tab is opened', async () => {
    await openTab('Quick');
    await advanceTime(1000);

    expect(serialPort.writes.getHexStrings()).toEqual(EXPECTED_FRAMES);
  });
});

it('mounts only the first rows of a 2000-coil response', async () => {
  const { simulator } = await openConnectedBuilder();
  simulator.slaves.sensor.coils.addWritable(0, Array(2000).fill(1));
  await selectOption('Function', '01 Read coils');
  await enterText('Quantity', '2000');

  await sendRequest(1000);

  expect(getControl('Address 0: ON')).toBeVisible();
  expect(screen.getAllByText('ON').length).toBeLessThan(50);
});

it('reports a broadcast write as sent', async () => {
  const { simulator } = await openConnectedBuilder({ settings: { allowReservedSlaveIds: true } });
  await enterText('Slave ID', '0');
  await selectOption('Function', '05 Write one coil');
  await pressControl('Value: ON');

  await sendRequest();

  expect(screen.getByText('Sent')).toBeVisible();
  expect(simulator.slaves.relayBoard.coils.getValue(0)).toBe(1);
});

it('sends a custom request to a reserved ID and shows which slave answered', async () => {
  const { serialPort } = await openConnectedBuilder({ settings: { allowReservedSlaveIds: true } });
  await enterText('Slave ID', '248');
  await selectOption('Function', 'Custom request');
  await enterText('Function code', '0x42');

  await sendRequest(50);
  serialPort.receiveBytes(Uint8Array.of(0x01, 0x42, 0x80, 0x11));
  await advanceTime(500);

  expect(serialPort.writes.getHexStrings()).toEqual(['F8 42 C2 41']);
  expect(screen.getByText('Slave 1 answered')).toBeVisible();
});

it('disables Send for a broadcast once its setting is turned off', async () => {
  await openConnectedBuilder({ settings: { allowReservedSlaveIds: true } });
  await enterText('Slave ID', '0');
  await selectOption('Function', '05 Write one coil');

  await pressControls('Settings', /^Allow slave IDs/, 'Back');

  expect(getControl('Send')).toBeDisabled();
  expect(screen.getByText('To use slave ID 0, allow it in Settings.')).toBeVisible();
});

it('offers the function of a Modicon reference to another table', async () => {
  await openConnectedBuilder({ settings: { addressNotation: 'modicon' } });

  await enterText('Start address', '30001');
  await pressControl('Switch to function 04, input registers');

  expect(screen.getByText('01 04 00 00 00 01 31 CA')).toBeVisible();
});
