import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createUsbAdapter } from '../../../dev/simulator/devices/usbAdapters';
import { describeTransition } from '../../models/connection/connectionErrorText';

const FAST_CONFIG = { baudRate: 115200, dataBits: 8, parity: 'even', stopBits: 1 };

it('does not reconnect automatically after a replug', async () => {
  const { connection, platform } = await connectFakeBus();

  platform.serialPort.unplugAdapter();
  platform.serialPort.replugAdapter();
  await platform.fakeClock.advanceTime(10_000);

  expect(connection.getState().state).toBe('disconnected');
});

it('reconnects with the settings that were changed while connected', async () => {
  const { connection, platform } = await connectFakeBus();
  await connection.setConfig(FAST_CONFIG);
  platform.serialPort.unplugAdapter();
  platform.serialPort.replugAdapter();

  await connection.reconnect();

  expect(platform.serialPort.config).toEqual(FAST_CONFIG);
});

it('reports deviceNotFound when Reconnect finds no adapter', async () => {
  const { connection, platform } = await connectFakeBus();
  platform.serialPort.unplugAdapter();

  await connection.reconnect();

  expect(connection.getState()).toMatchObject({ state: 'error', lastError: 'deviceNotFound' });
});

it('does not choose between two matching adapters', async () => {
  const { connection, platform } = await connectFakeBus();
  platform.serialPort.unplugAdapter();
  platform.serialPort.replugAdapter();
  platform.serialPort.addAdapter({ ...createUsbAdapter('ch340', platform.bus), name: 'second' });

  await connection.reconnect();

  expect(connection.getState()).toMatchObject({ state: 'error', lastError: 'severalDevices' });
});

it('keeps the previous settings when the adapter rejects new ones', async () => {
  const { connection, platform } = await connectFakeBus();
  platform.serialPort.unsupportedBaudRates = [115200];

  expect(await connection.setConfig(FAST_CONFIG)).toBe(false);
  expect(connection.getState()).toMatchObject({ state: 'connected', config: { baudRate: 9600 } });
});

it('closes the USB port before it connects over BLE', async () => {
  const { connection, platform } = await connectFakeBus();

  await platform.fakeClock.runUntilSettled(
    connection.connectBle(platform.simulator.bleModules.nus),
  );

  expect(platform.serialPort.isOpen()).toBe(false);
  expect(connection.getState()).toMatchObject({ state: 'connected', bleProfile: 'nus' });
});

it('stays disconnected when an attempt is cancelled', async () => {
  const { connection, platform } = await connectFakeBus();
  platform.bleSerial.connectDelayMs = 500;
  const attempt = connection.connectBle(platform.simulator.bleModules.nus);
  await platform.fakeClock.advanceTime(1);

  await connection.disconnect();

  expect(await platform.fakeClock.runUntilSettled(attempt)).toBe(false);
  expect(connection.getState().state).toBe('disconnected');
});

it('closes a port that opens after its attempt was cancelled', async () => {
  const { connection, platform } = await connectFakeBus();
  const { serialPort } = platform;
  const openPort = serialPort.open.bind(serialPort);
  serialPort.open = async (...parameters) => {
    await connection.disconnect();
    await openPort(...parameters);
  };

  await connection.reconnect();

  expect(serialPort.isOpen()).toBe(false);
});

it('raises one info line for a lost BLE link', async () => {
  const { connection, platform } = await connectFakeBus({ transport: 'ble' });
  const onInfo = jest.fn();
  connection.on('transition', (...details) => onInfo(describeTransition(...details)));

  platform.bleSerial.dropLink();

  expect(onInfo.mock.calls).toEqual([['Disconnected: HMSoft lost its link']]);
});

it('keeps the cause of an unplug when another model is plugged in', async () => {
  const { connection, platform } = await connectFakeBus();

  platform.serialPort.unplugAdapter();
  platform.serialPort.addAdapter({ ...createUsbAdapter('ftdi', platform.bus), name: 'second' });
  await platform.fakeClock.advanceTime(0);

  expect(connection.getState()).toMatchObject({ state: 'disconnected', lastError: 'unplugged' });
});

it('reports bluetoothOff when that event precedes the loss of the link', async () => {
  const { connection, platform } = await connectFakeBus({ transport: 'ble' });
  jest.spyOn(platform.bleSerial, 'dropLink').mockImplementationOnce(() => {});

  platform.bleSerial.setBluetoothOn(false);
  platform.bleSerial.dropLink();

  expect(connection.getState()).toMatchObject({ state: 'disconnected', lastError: 'bluetoothOff' });
});

describe('with a second adapter of the same model', () => {
  async function unplugFirstAdapter() {
    const { connection, platform } = await connectFakeBus();
    const { serialPort, fakeClock } = platform;
    const onDeviceChange = jest.fn();
    connection.on('deviceChange', onDeviceChange);
    serialPort.addAdapter({ ...createUsbAdapter('ch340', platform.bus), name: 'second' });
    await fakeClock.advanceTime(0);
    serialPort.unplugAdapter();
    await fakeClock.advanceTime(0);
    return { connection, serialPort, onDeviceChange };
  }

  it('keeps the cause of an unplug', async () => {
    const { connection } = await unplugFirstAdapter();

    expect(connection.getState().lastError).toBe('unplugged');
  });

  it('does not open the second one on reconnect', async () => {
    const { connection } = await unplugFirstAdapter();

    await connection.reconnect();

    expect(connection.getState()).toMatchObject({ state: 'error', lastError: 'deviceNotFound' });
  });

  it('reconnects to the first one after a replug, without a deviceChange', async () => {
    const { connection, serialPort, onDeviceChange } = await unplugFirstAdapter();
    serialPort.replugAdapter();

    await connection.reconnect();

    expect(connection.getState().deviceId).toBe(serialPort.getDeviceId());
    expect(onDeviceChange).not.toHaveBeenCalled();
  });

  it('does not choose when both were unplugged and one has returned', async () => {
    const { connection, serialPort } = await unplugFirstAdapter();
    serialPort.unplugAdapter('second');
    serialPort.replugAdapter('second');

    await connection.reconnect();

    expect(connection.getState()).toMatchObject({ state: 'error', lastError: 'severalDevices' });
  });

  it('raises deviceChange when the second one connects', async () => {
    const { connection, serialPort, onDeviceChange } = await unplugFirstAdapter();
    const [secondDevice] = await serialPort.listDevices();

    await connection.connectUsb(secondDevice, FAST_CONFIG, { dtr: false, rts: false });

    expect(onDeviceChange).toHaveBeenCalledTimes(1);
  });
});
