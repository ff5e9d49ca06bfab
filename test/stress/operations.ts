import { createSensor } from '../../dev/simulator/devices/sensor';
import { decodeLinkValue } from '../../src/models/commissioning/linkValues';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { snapshotSchema } from '../../src/models/schema/snapshot';
import { createMessage } from '../helpers/data/quickMessages';
import { READ_REQUEST } from '../helpers/data/requests';
import {
  ABSENT_SLAVE_ID,
  CONTROLLER_PROFILE,
  NEW_SENSOR_PROFILE,
  SERVED_PROFILE,
  WRITE_ADDRESSES,
} from './profiles';
import { RAW_ADDRESS } from './WireChecker';

/** Each function takes the result of createStressContext. */
interface Operation {
  name: string;
  start(context): unknown;
  /** What the operation's Stop button, or leaving its screen, calls. */
  stop?(context): unknown;
  /** True while its screen shows it as running. */
  isActive?(context): boolean;
  /** The addresses that it may write to. */
  writeAddresses?: number[];
  continuesAfterBackground?: boolean;
  waitsForReconnect?: boolean;
}

const CONTROLLER_ID = CONTROLLER_PROFILE.slaveId;
const MESSAGE_ID = 'Two writes';

/** Returns the saved version, which a test may have edited. */
function getControllerProfile({ savedData }) {
  return savedData.profiles.getState().find(({ id }) => id === CONTROLLER_PROFILE.id);
}

function getRegister(registerId: string) {
  return CONTROLLER_PROFILE.registers.find(({ id }) => id === registerId);
}

function createPermittedWrite({ wireChecker }, fc: 6 | 16, address: number, maxCount = 1) {
  const values = [wireChecker.permitWrite(address, { maxCount })];
  return { slaveId: CONTROLLER_ID, fc, address, quantity: fc === 16 ? 1 : null, values };
}

function writeRegister(context, registerId: string, value: number) {
  const profile = getControllerProfile(context);
  return context.registerWriter.writeRegister(profile, getRegister(registerId), String(value));
}

/** The field is the low byte, so the write must keep the high byte of this bus's controller. */
function writeBitField(context) {
  const { wireChecker } = context;
  const fieldValue = wireChecker.createUniqueValue();
  const highByte = wireChecker.getActualWord(CONTROLLER_PROFILE, getRegister('bitField')) & 0xff00;
  wireChecker.permitWrite(WRITE_ADDRESSES.bitField, { value: highByte | fieldValue });
  return writeRegister(context, 'bitField', fieldValue);
}

function runQuickMessage(context) {
  const createWrite = () => createPermittedWrite(context, 6, WRITE_ADDRESSES.quickMessage);
  const requests = [{ ...READ_REQUEST, slaveId: CONTROLLER_ID }, createWrite(), createWrite()];
  const steps = requests.map((modbus) => ({ modbus, delayAfterMs: 1000 }));
  return context.quickMessageRunner.runMessage(createMessage(MESSAGE_ID, steps));
}

async function loadSnapshot(context) {
  const { snapshotLoader, wireChecker } = context;
  const registerIds = ['firstParameter', 'secondParameter'];
  const values = registerIds.map((id) => ({
    ...getRegister(id),
    value: String(wireChecker.createUniqueValue()),
  }));
  const fields = { id: 'snapshot', name: 'Snapshot', savedAt: 0, slaveId: CONTROLLER_ID, values };
  const profile = getControllerProfile(context);
  await snapshotLoader.compareDevice(profile, snapshotSchema.parse(fields), CONTROLLER_ID);
  if (snapshotLoader.getState().status === 'compared') {
    values.forEach(({ address, value }) => wireChecker.permitWrite(address, { value: +value }));
    await snapshotLoader.writeDifferences(new Set(registerIds));
  }
}

/** Connects a new sensor unless one is still at its factory ID, and changes its ID and baud rate. */
function changeLink({ linkChanger, wireChecker }) {
  const { slaveId, registers } = NEW_SENSOR_PROFILE;
  const slaves = wireChecker.getConnectedBus()?.slaves ?? [];
  if (!slaves.some(({ id }) => id === slaveId)) {
    const sensor = createSensor(slaveId, DEFAULT_SERIAL_CONFIG);
    sensor.options.linkChangeTime = 'afterResponse';
    slaves.push(sensor);
  }
  const values = [
    wireChecker.permitWrite(WRITE_ADDRESSES.slaveId),
    wireChecker.permitWrite(WRITE_ADDRESSES.baudRate, { value: 19200 }),
  ].map((word, index) => decodeLinkValue(registers[index], { raw: [word] }));
  return linkChanger.changeLink(NEW_SENSOR_PROFILE, { profileSlaveId: slaveId, slaveId, values });
}

/** For a service that has stop() and a status. */
function createControls(serviceName: string, activeStatuses = ['running']) {
  return {
    stop: (context) => context[serviceName].stop(),
    isActive: (context) => activeStatuses.includes(context[serviceName].getState().status),
  };
}

const LISTEN_CONTROLS = {
  ...createControls('sniffer', ['listening', 'detecting']),
  continuesAfterBackground: true,
};

function isFeedActive({ readingFeed }, expectedSource: string) {
  const { status, source } = readingFeed.getState();
  return status !== 'stopped' && source === expectedSource;
}

export const OPERATIONS: Operation[] = [
  {
    name: 'polling',
    continuesAfterBackground: true,
    start: ({ poller }) => poller.start(CONTROLLER_PROFILE.id),
    stop: ({ poller }) => poller.stop(),
    isActive: (context) => isFeedActive(context, 'poller'),
  },
  {
    name: 'a recording',
    waitsForReconnect: true,
    continuesAfterBackground: true,
    start: ({ poller, recorder }) => {
      // During Listening only, the poller does not start, and the listener's values are recorded.
      poller.start(CONTROLLER_PROFILE.id);
      recorder.start('zeroBased');
    },
    stop: ({ poller, recorder }) => [recorder.stop(), poller.stop()],
    isActive: ({ recorder }) => recorder.getState().isRecording,
  },
  {
    name: 'a capture',
    waitsForReconnect: true,
    continuesAfterBackground: true,
    start: ({ logCapture }) => logCapture.start(),
    stop: ({ logCapture }) => logCapture.stop(),
    isActive: ({ logCapture }) => logCapture.getState().isCapturing,
  },
  {
    name: 'a device scan',
    ...createControls('deviceScanner'),
    start: ({ deviceScanner }) => deviceScanner.start({ searchesSettings: true }),
  },
  {
    name: 'a register scan',
    ...createControls('registerScanner'),
    start: ({ registerScanner }) =>
      registerScanner.start({ slaveId: 1, fc: 3, firstAddress: 0, lastAddress: 299 }),
  },
  {
    name: 'a recognition',
    ...createControls('deviceRecognizer'),
    start: ({ deviceRecognizer }) => deviceRecognizer.start(3),
  },
  {
    name: 'Listen with detection',
    ...LISTEN_CONTROLS,
    start: async ({ fakeClock, serialPort, sniffer }) => {
      // Noise makes detection go on to the next setting.
      fakeClock.setTimer(() => serialPort.receiveBytes([0xff]), 10);
      await sniffer.start();
      await sniffer.detectConfig();
    },
  },
  {
    name: 'Listen behind an outstanding request',
    ...LISTEN_CONTROLS,
    start: async ({ builderSender, fakeClock, sniffer }) => {
      void builderSender.sendOnce({ ...READ_REQUEST, slaveId: ABSENT_SLAVE_ID });
      await fakeClock.advanceTime(0);
      await sniffer.start();
    },
  },
  {
    name: 'Listening only',
    ...LISTEN_CONTROLS,
    start: ({ otherMaster, profileListener }) => {
      otherMaster.startPolling();
      return profileListener.start(CONTROLLER_PROFILE.id);
    },
    isActive: (context) => isFeedActive(context, 'listener'),
  },
  {
    name: 'acting as a device',
    ...createControls('slaveServer', ['listening', 'serving']),
    continuesAfterBackground: true,
    start: ({ otherMaster, slaveServer }) => {
      otherMaster.startPolling();
      return slaveServer.start(SERVED_PROFILE.id);
    },
  },
  {
    name: 'a read for a report',
    start: (context) => {
      const profile = getControllerProfile(context);
      return context.reportReader.readRegisters(profile, profile.registers);
    },
    stop: ({ reportReader }) => reportReader.stop(),
    isActive: ({ reportReader }) => reportReader.getState().progress !== null,
  },
  {
    name: 'saving a snapshot',
    ...createControls('snapshotSaver'),
    start: (context) =>
      context.snapshotSaver.saveSnapshot(getControllerProfile(context), CONTROLLER_ID, 'Snapshot'),
  },
  {
    name: 'loading a snapshot',
    ...createControls('snapshotLoader', ['comparing', 'writing']),
    writeAddresses: [WRITE_ADDRESSES.firstParameter, WRITE_ADDRESSES.secondParameter],
    start: loadSnapshot,
  },
  {
    name: 'a change of ID and baud rate',
    ...createControls('linkChanger'),
    writeAddresses: [WRITE_ADDRESSES.slaveId, WRITE_ADDRESSES.baudRate],
    start: changeLink,
  },
  {
    name: 'a register write',
    writeAddresses: [WRITE_ADDRESSES.setpoint],
    continuesAfterBackground: true,
    start: (context) =>
      writeRegister(context, 'setpoint', context.wireChecker.permitWrite(WRITE_ADDRESSES.setpoint)),
  },
  {
    name: 'a bit write',
    writeAddresses: [WRITE_ADDRESSES.bitField],
    continuesAfterBackground: true,
    start: writeBitField,
  },
  {
    name: 'a Builder send',
    writeAddresses: [WRITE_ADDRESSES.builder],
    start: (context) =>
      context.builderSender.sendOnce(createPermittedWrite(context, 16, WRITE_ADDRESSES.builder)),
    isActive: ({ builderSender }) => builderSender.getState().isWaiting,
  },
  {
    name: 'a Builder repeat',
    writeAddresses: [WRITE_ADDRESSES.repeat],
    start: (context) => {
      const request = createPermittedWrite(context, 6, WRITE_ADDRESSES.repeat, Infinity);
      context.builderRepeater.start(context.builderSender.createRepeatedSend(request), 50);
    },
    stop: ({ builderRepeater }) => builderRepeater.stop(),
    isActive: ({ builderRepeater }) => builderRepeater.getState(),
  },
  {
    name: 'a Terminal repeat',
    writeAddresses: [RAW_ADDRESS],
    start: ({ requestQueue, terminalRepeater, wireChecker }) => {
      const value = wireChecker.permitWrite(RAW_ADDRESS, { maxCount: Infinity });
      const bytes = new Uint8Array(60).fill(value);
      terminalRepeater.start((signal) => requestQueue.sendRaw(bytes, { signal }), 50);
    },
    stop: ({ terminalRepeater }) => terminalRepeater.stop(),
    isActive: ({ terminalRepeater }) => terminalRepeater.getState(),
  },
  {
    name: 'a quick message',
    writeAddresses: [WRITE_ADDRESSES.quickMessage],
    start: runQuickMessage,
    stop: ({ quickMessageRunner }) => quickMessageRunner.stopRun(MESSAGE_ID),
    isActive: ({ quickMessageRunner }) => quickMessageRunner.isRunning(MESSAGE_ID),
  },
];
