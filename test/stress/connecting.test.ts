import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { createServices } from '../../src/services/createServices';
import { waitForDelay } from '../../src/services/timers';

const CONNECT_DURATION_MS = 600;

/** USB opens in two halves: the permission dialog, and then the control lines. */
async function createSlowContext() {
  const platform = createFakePlatform();
  const { bleSerial, fakeClock, serialPort, simulator } = platform;
  bleSerial.connectDelayMs = CONNECT_DURATION_MS;
  for (const methodName of ['open', 'setControlLines']) {
    const callMethod = serialPort[methodName].bind(serialPort);
    serialPort[methodName] = (...parameters) =>
      waitForDelay(fakeClock, CONNECT_DURATION_MS / 2).then(() => callMethod(...parameters));
  }
  const services = createServices(platform);
  const [device] = await serialPort.listDevices();
  const connectTransport = (transport) =>
    transport === 'usb'
      ? services.connection.connectUsb(device, DEFAULT_SERIAL_CONFIG, { dtr: true, rts: true })
      : services.connection.connectBle(simulator.bleModules.hm10);
  return { ...services, ...platform, connectTransport };
}

const INTERRUPTIONS = {
  'a double tap': ({ connectTransport }, transport) => connectTransport(transport),
  'the background': ({ lifecycle }) => lifecycle.enterBackground(),
  Cancel: ({ connection }) => connection.disconnect(),
  'Cancel and Reconnect': ({ connection }) => [connection.disconnect(), connection.reconnect()],
  'Cancel and USB': ({ connection, connectTransport }) => [
    connection.disconnect(),
    connectTransport('usb'),
  ],
  'Cancel and BLE': ({ connection, connectTransport }) => [
    connection.disconnect(),
    connectTransport('ble'),
  ],
  'an unplug': ({ serialPort }) => serialPort.unplugAdapter(),
  'Bluetooth off': ({ bleSerial }) => bleSerial.setBluetoothOn(false),
};

it.each([
  ['usb', 'a double tap', 'usb'],
  ['usb', 'the background', 'usb'],
  ['usb', 'Cancel', 'nothing'],
  ['usb', 'Cancel and Reconnect', 'usb'],
  ['usb', 'Cancel and BLE', 'ble'],
  ['usb', 'an unplug', 'nothing'],
  ['usb', 'Bluetooth off', 'usb'],
  ['ble', 'a double tap', 'ble'],
  ['ble', 'the background', 'ble'],
  ['ble', 'Cancel', 'nothing'],
  ['ble', 'Cancel and Reconnect', 'ble'],
  ['ble', 'Cancel and USB', 'usb'],
  ['ble', 'an unplug', 'ble'],
  ['ble', 'Bluetooth off', 'nothing'],
])(
  'connecting over %s with %s leaves %s open, with a matching state',
  async (transport, name, expected) => {
    for (const timeMs of [0, 150, 300, 450, 599]) {
      const context = await createSlowContext();
      const { bleSerial, connection, fakeClock, serialPort } = context;
      void context.connectTransport(transport);
      await fakeClock.advanceTime(timeMs);

      INTERRUPTIONS[name](context, transport);
      await fakeClock.advanceTime(5000);

      expect([serialPort.isOpen(), bleSerial.isConnected()]).toEqual([
        expected === 'usb',
        expected === 'ble',
      ]);
      expect(connection.getState()).toMatchObject(
        expected === 'nothing'
          ? { state: expect.stringMatching(/^(disconnected|error)$/) }
          : { state: 'connected', transport: expected },
      );
    }
  },
);

it.each([
  ['a double tap', ({ bleScanner }) => bleScanner.startScan()],
  ['Stop', ({ bleScanner }) => bleScanner.stopScan()],
  ['Bluetooth off', INTERRUPTIONS['Bluetooth off']],
  ['the background', INTERRUPTIONS['the background']],
  ['a connection', ({ connectTransport }) => connectTransport('ble')],
])('a BLE scan with %s ends with its devices and no timer', async (_name, interrupt) => {
  const context = await createSlowContext();
  const { bleScanner, clock, fakeClock, lifecycle } = context;
  void bleScanner.startScan();
  await fakeClock.advanceTime(1100);

  void interrupt(context);
  await fakeClock.advanceTime(9000);
  lifecycle.enterForeground();
  await fakeClock.advanceTime(0);

  expect(bleScanner.getState()).toMatchObject({ phase: 'finished', devices: { length: 5 } });
  expect(clock.getPendingTimerCount()).toBe(0);
});
