import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { OPERATIONS } from './operations';
import { OPERATION_PROFILES } from './profiles';
import { FAST_CONFIG } from './stressContext';

/** The user can act only in the foreground, and adds the profiles again after deleting them. */
function createUserAction(runAction) {
  return (context) => {
    context.lifecycle.enterForeground();
    if (context.savedData.profiles.getState().length === 0) {
      context.savedData.profiles.setState(OPERATION_PROFILES);
    }
    return runAction(context);
  };
}

export function stopOperation(context, { stop, writeAddresses = [] }) {
  context.wireChecker.revokePermits(writeAddresses);
  return stop(context);
}

/** The adapters are plugged in again immediately, but the app stays disconnected. */
export function dropLink({ bleSerial, serialPort }) {
  bleSerial.dropLink();
  for (const name of ['ch340', 'cp2102']) {
    serialPort.unplugAdapter(name);
    serialPort.replugAdapter(name);
  }
}

function editProfiles({ savedData }, editRegister) {
  const { profiles } = savedData;
  profiles.setState(
    profiles.getState().map((item) => ({ ...item, registers: item.registers.map(editRegister) })),
  );
}

export function denyConsent({ requestQueue: { otherMasterGuard } }) {
  if (otherMasterGuard.getState() !== null) {
    otherMasterGuard.stopSenders();
  }
}

const USER_ACTIONS = {
  Disconnect: ({ connection }) => connection.disconnect(),
  Reconnect: ({ connection }) => connection.isConnected() || connection.reconnect(),
  'connect the CH340': ({ connectAdapter }) => connectAdapter('ch340'),
  'connect the CP2102': ({ connectAdapter }) => connectAdapter('cp2102'),
  'connect over BLE': ({ connectBle }) => connectBle(),
  'set 19200 baud': ({ connection }) => connection.setConfig(FAST_CONFIG),
  'set ASCII': ({ connection }) => connection.setFraming('ascii'),
  'set 9600 baud and RTU': ({ connection }) =>
    connection.setConfig({ ...DEFAULT_SERIAL_CONFIG, framing: 'rtu' }),
  'answer Send anyway': ({ requestQueue: { otherMasterGuard } }) =>
    otherMasterGuard.getState() && otherMasterGuard.grantConsent(),
  'answer Don’t send': denyConsent,
  'star the registers': (context) =>
    editProfiles(context, (register) => ({ ...register, isStarred: true })),
  'edit an address': (context) =>
    editProfiles(context, (register) =>
      register.id === 'measurement' ? { ...register, address: register.address + 1 } : register,
    ),
  'delete the profiles': ({ savedData }) => savedData.profiles.setState([]),
};

const BUS_FAULTS = {
  'a corrupt response': (faults) => faults.corruptNextCrc(),
  'a lost response': (faults) => faults.dropNextResponse(),
  'a response after 60 ms': (faults) => faults.delayNextResponse(60),
  'a response after 150 ms': (faults) => faults.delayNextResponse(150),
  'a response after 1200 ms': (faults) => faults.delayNextResponse(1200),
  'a truncated response': (faults) => faults.truncateNextResponse(),
  'a busy slave': (faults) => faults.rejectNextRequest(6),
};

const EXTERNAL_EVENTS = {
  'an unplug': dropLink,
  'an unplug and Reconnect': (context) => {
    dropLink(context);
    return ACTIONS.Reconnect(context);
  },
  'a failed USB write': ({ serialPort }) => serialPort.writes.failNextWrite(),
  'the adapter rejects 19200 baud': ({ serialPort }) => serialPort.unsupportedBaudRates.push(19200),
  'the background': ({ lifecycle }) => lifecycle.enterBackground(),
  'the foreground': ({ lifecycle }) => lifecycle.enterForeground(),
  'a killed service': ({ foregroundService }) => foregroundService.killService(),
  'a denied service': ({ foregroundService }) => (foregroundService.isStartDenied = true),
  'another master starts': ({ otherMaster }) => otherMaster.startPolling(),
  'the other master stops': ({ otherMaster }) => otherMaster.stopPolling(),
};

function mapActions(actions, wrapAction) {
  return Object.fromEntries(
    Object.entries(actions).map(([name, item]) => [name, wrapAction(item)]),
  );
}

function createFaultAction(injectFault) {
  return ({ bus, wireChecker }) => injectFault((wireChecker.getConnectedBus() ?? bus).faults);
}

export const DISTURBANCES = {
  ...mapActions(USER_ACTIONS, createUserAction),
  ...mapActions(BUS_FAULTS, createFaultAction),
  ...EXTERNAL_EVENTS,
};

export function createOperationActions(operation) {
  const { name, start, stop } = operation;
  const actions = {
    [`start ${name}`]: start,
    ...(stop && { [`stop ${name}`]: (context) => stopOperation(context, operation) }),
  };
  return mapActions(actions, createUserAction);
}

/** Everything that a step of a scenario can do, by name. Each takes the result of createStressContext. */
export const ACTIONS = Object.assign({}, DISTURBANCES, ...OPERATIONS.map(createOperationActions));
