import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { SecondMaster } from '../../dev/simulator/SecondMaster';
import { createSimpleSlave } from '../../dev/simulator/simpleSlave';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { Repeater } from '../../src/services/bus/Repeater';
import { createServices } from '../../src/services/createServices';
import { ReportReader } from '../../src/services/report/ReportReader';
import { waitForDelay } from '../../src/services/timers';
import { buildProfile } from '../helpers/data/profiles';
import { createMessage } from '../helpers/data/quickMessages';
import { READ_REQUEST, WRITE_REQUEST } from '../helpers/data/requests';
import { ABSENT_SLAVE_ID, CONTROLLER_PROFILE, OPERATION_PROFILES } from './profiles';
import { WireChecker } from './WireChecker';

export const FAST_CONFIG = { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 };

/** A sensor, a relay and an absent slave. */
export const PROFILE = buildProfile(
  [
    { alarmHigh: 0 },
    { slaveId: 2, fc: 1, dataType: 'bool', isWritable: true },
    { slaveId: ABSENT_SLAVE_ID },
  ],
  { pollMs: 200, timeoutMs: 100 },
);

export const SEQUENCE = createMessage(
  'Sequence',
  [READ_REQUEST, WRITE_REQUEST, WRITE_REQUEST].map((modbus) => ({ modbus, delayAfterMs: 1500 })),
);

const PRODUCT_IDS = { ch340: 0x7523, cp2102: 0xea60 };

const NATIVE_METHOD_NAMES = {
  serialPort: ['open', 'setConfig', 'write', 'close'],
  bleSerial: ['connect', 'write'],
  foregroundService: ['start', 'stop'],
};

const OTHER_MASTER_REQUESTS = [
  { ...READ_REQUEST, slaveId: CONTROLLER_PROFILE.slaveId, address: 100, quantity: 2 },
  { ...READ_REQUEST, slaveId: CONTROLLER_PROFILE.slaveId, address: 200 },
  { ...READ_REQUEST, slaveId: ABSENT_SLAVE_ID },
];

/** A simple slave derives its values from the ID that it is created with. */
function createController(valueSeed: number) {
  return Object.assign(createSimpleSlave(valueSeed), { id: CONTROLLER_PROFILE.slaveId });
}

/** As with a native module, each call takes effect durationMs before its promise resolves. */
export function delayNativeCalls(context, durationMs: number) {
  for (const [fakeName, methodNames] of Object.entries(NATIVE_METHOD_NAMES)) {
    const fake = context[fakeName];
    for (const methodName of methodNames) {
      const callMethod = fake[methodName].bind(fake);
      fake[methodName] = (...parameters) =>
        callMethod(...parameters).finally(() => waitForDelay(context.fakeClock, durationMs));
    }
  }
}

/** Returns the app's services and the fakes under them, connected to the bus of the CH340. */
export async function createStressContext(transport = 'usb') {
  const platform = createFakePlatform();
  const { fakeClock, serialPort, simulator } = platform;
  simulator.buses.ch340.slaves.push(createController(1));
  simulator.buses.cp2102.slaves.push(createController(2));
  const services = createServices(platform);
  services.savedData.profiles.setState([PROFILE, ...OPERATION_PROFILES]);

  async function connectAdapter(name: keyof typeof PRODUCT_IDS) {
    const devices = await serialPort.listDevices();
    const device = devices.find(({ productId }) => productId === PRODUCT_IDS[name]);
    const controlLines = { dtr: false, rts: false };
    return services.connection.connectUsb(device, DEFAULT_SERIAL_CONFIG, controlLines);
  }

  const context = {
    ...services,
    ...platform,
    builderRepeater: new Repeater(services),
    terminalRepeater: new Repeater(services),
    reportReader: new ReportReader(services),
    wireChecker: new WireChecker(services),
    otherMaster: new SecondMaster(
      fakeClock,
      platform.bus,
      DEFAULT_SERIAL_CONFIG,
      OTHER_MASTER_REQUESTS,
    ),
    connectAdapter,
    connectBle: () => services.connection.connectBle(simulator.bleModules.hm10),
    countWrites: () => serialPort.writes.entries.length + platform.bleSerial.writes.entries.length,
  };
  await (transport === 'usb' ? connectAdapter('ch340') : context.connectBle());
  return context;
}
