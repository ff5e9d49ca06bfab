import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { Repeater } from '../../src/services/bus/Repeater';
import { createServices } from '../../src/services/createServices';
import { buildProfile } from '../pollingFixture';
import { createMessage, READ_REQUEST, WRITE_REQUEST } from '../quickMessageFixtures';

export const FAST_CONFIG = { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 };

/** A sensor, a relay and an absent slave. */
export const PROFILE = buildProfile(
  [{ alarmHigh: 0 }, { slaveId: 2, fc: 1, dataType: 'bool', isWritable: true }, { slaveId: 9 }],
  { pollMs: 200, timeoutMs: 100 },
);

export const SEQUENCE = createMessage(
  'Sequence',
  [READ_REQUEST, WRITE_REQUEST, WRITE_REQUEST].map((modbus) => ({ modbus, delayAfterMs: 1500 })),
);

/** Returns the app's services and the fakes under them, connected to the bus of the CH340. */
export async function createStressContext(transport = 'usb') {
  const platform = createFakePlatform();
  const services = createServices(platform);
  services.savedData.profiles.setState([PROFILE]);

  /** The product IDs are those of the CH340 and the CP2102. */
  async function connectAdapter(productId: 0x7523 | 0xea60) {
    const devices = await platform.serialPort.listDevices();
    const device = devices.find((candidate) => candidate.productId === productId);
    return services.connection.connectUsb(device, DEFAULT_SERIAL_CONFIG, {
      dtr: false,
      rts: false,
    });
  }

  await (transport === 'usb'
    ? connectAdapter(0x7523)
    : services.connection.connectBle(platform.simulator.bleModules.hm10));
  return {
    ...services,
    ...platform,
    repeater: new Repeater(services),
    connectOtherAdapter: () => connectAdapter(0xea60),
    countWrites: () =>
      platform.serialPort.writes.entries.length + platform.bleSerial.writes.entries.length,
  };
}

/** stop is what the operation's Stop button, or leaving its screen, calls. */
export const OPERATIONS = [
  {
    name: 'a device scan',
    start: ({ deviceScanner }) => deviceScanner.start({ searchesSettings: true }),
    stop: ({ deviceScanner }) => deviceScanner.stop(),
  },
  {
    name: 'a register scan',
    start: ({ registerScanner }) =>
      registerScanner.start({ slaveId: 1, fc: 3, firstAddress: 0, lastAddress: 299 }),
    stop: ({ registerScanner }) => registerScanner.stop(),
  },
  {
    name: 'a recognition',
    start: ({ deviceRecognizer }) => deviceRecognizer.start(3),
    stop: ({ deviceRecognizer }) => deviceRecognizer.stop(),
  },
  {
    name: 'Listen with detection',
    continuesAfterBackground: true,
    start: async ({ fakeClock, serialPort, sniffer }) => {
      // Noise makes detection go on to the next setting.
      fakeClock.setTimer(() => serialPort.receiveBytes([0xff]), 10);
      await sniffer.start();
      await sniffer.detectConfig();
    },
    stop: ({ sniffer }) => sniffer.stop(),
  },
  {
    name: 'Listen behind an outstanding request',
    continuesAfterBackground: true,
    start: async ({ builderSender, fakeClock, sniffer }) => {
      void builderSender.sendOnce({ ...READ_REQUEST, slaveId: 9 });
      await fakeClock.advanceTime(0);
      await sniffer.start();
    },
    stop: ({ sniffer }) => sniffer.stop(),
  },
  {
    name: 'polling with recording',
    waitsForReconnect: true,
    continuesAfterBackground: true,
    start: ({ poller, recorder }) => {
      poller.start(PROFILE.id);
      recorder.start('zeroBased');
    },
    stop: ({ poller }) => poller.stop(),
  },
  {
    name: 'a write from Monitor',
    continuesAfterBackground: true,
    start: ({ registerWriter }) => registerWriter.writeRegister(PROFILE, PROFILE.registers[1], '1'),
  },
  {
    name: 'a Terminal repeat',
    start: ({ repeater, requestQueue }) =>
      repeater.start((signal) => requestQueue.sendRaw(new Uint8Array(60), { signal }), 50),
    stop: ({ repeater }) => repeater.stop(),
  },
  {
    name: 'a Builder repeat',
    start: ({ repeater, builderSender }) =>
      repeater.start(builderSender.createRepeatedSend(WRITE_REQUEST), 50),
    stop: ({ repeater }) => repeater.stop(),
  },
  {
    name: 'a quick message sequence',
    start: ({ quickMessageRunner }) => quickMessageRunner.runMessage(SEQUENCE),
    stop: ({ quickMessageRunner }) => quickMessageRunner.stopRun(SEQUENCE.id),
  },
];
