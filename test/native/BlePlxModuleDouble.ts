import { DeviceEventEmitter } from 'react-native';

import { NUS_LAYOUT, NUS_SERVICE } from './gattLayouts';

export const PERIPHERAL_ID = 'E4:5F:01:A2:3C:7D';

const CANCELLED = 2;
const DISCONNECTED = 201;
const NOT_CONNECTED = 205;
const MTU_CHANGE_FAILED = 206;
const WRITE_FAILED = 401;
const NOTIFY_CHANGE_FAILED = 403;
const GATT_ERROR = 133;

/** The native module passes an error to BleManager as JSON in the message. */
function createNativeError(errorCode, androidErrorCode = null) {
  return new Error(JSON.stringify({ errorCode, androidErrorCode, reason: null }));
}

/** The Android module of react-native-ble-plx, with one peripheral in range. */
export class BlePlxModuleDouble {
  readonly peripheral = {
    localName: 'Nordic_UART',
    serviceUUIDs: [NUS_SERVICE],
    characteristics: NUS_LAYOUT,
    /** null makes the MTU request fail. */
    mtu: 247,
  };
  isWriteFailing = false;
  isSubscriptionFailing = false;
  scanErrorCode = null;
  /** This many connections fail with status 133. Each also fails the next, unless it is cancelled. */
  gattErrorCount = 0;
  /** The options of each running scan. A second start without a stop leaks the first scan. */
  readonly scans = [];
  readonly writes = [];
  isConnected = false;
  private state = 'PoweredOn';
  private hasFailedConnection = false;
  private cancelPendingConnect = null;
  private readonly monitors = new Map();

  constructor(private readonly clock) {}

  readonly nativeModule = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: () => {},
    removeListeners: () => {},
    createClient: () => {},
    destroyClient: async () => {},
    state: async () => this.state,
    startDeviceScan: async (uuids, options) => {
      this.scans.push({ uuids, ...options });
      if (this.scanErrorCode === null) this.sendAdvertisement();
      else
        DeviceEventEmitter.emit('ScanEvent', [createNativeError(this.scanErrorCode).message, null]);
    },
    stopDeviceScan: async () => void this.scans.pop(),
    isDeviceConnected: async () => this.isConnected,
    connectToDevice: async (id, { timeout }) => {
      if (id !== PERIPHERAL_ID) await this.failConnect(id, timeout);
      this.hasFailedConnection ||= this.gattErrorCount-- > 0;
      if (this.hasFailedConnection) throw createNativeError(DISCONNECTED, GATT_ERROR);
      this.isConnected = true;
      return this.getConnectedDevice();
    },
    cancelDeviceConnection: async (id) => {
      if (this.cancelPendingConnect) this.cancelPendingConnect();
      else if (this.hasFailedConnection) this.hasFailedConnection = false;
      else if (this.isConnected) this.dropLink();
      else throw createNativeError(NOT_CONNECTED);
      return { id };
    },
    discoverAllServicesAndCharacteristicsForDevice: async () => this.getConnectedDevice(),
    servicesForDevice: async () => {
      const uuids = new Set(this.peripheral.characteristics.map(({ serviceUUID }) => serviceUUID));
      return [...uuids].map((uuid) => ({ uuid }));
    },
    characteristicsForDevice: async (id, uuid) =>
      this.peripheral.characteristics.filter(({ serviceUUID }) => serviceUUID === uuid),
    requestMTUForDevice: async () => {
      if (this.peripheral.mtu === null) throw createNativeError(MTU_CHANGE_FAILED);
      return { ...this.getConnectedDevice(), mtu: this.peripheral.mtu };
    },
    requestConnectionPriorityForDevice: async () => this.getConnectedDevice(),
    monitorCharacteristicForDevice: (id, serviceUuid, uuid, transactionId) =>
      new Promise((resolve, reject) => {
        if (this.isSubscriptionFailing) reject(createNativeError(NOTIFY_CHANGE_FAILED));
        else this.monitors.set(transactionId, { uuid, reject });
      }),
    cancelTransaction: async (transactionId) => this.endMonitor(transactionId, CANCELLED),
    writeCharacteristicForDevice: async (id, serviceUuid, uuid, value, hasResponse) => {
      this.getConnectedDevice();
      if (this.isWriteFailing) throw createNativeError(WRITE_FAILED);
      this.writes.push({
        serviceUuid,
        uuid,
        bytes: [...Buffer.from(value, 'base64')],
        hasResponse,
      });
      return { uuid, value };
    },
  };

  setState(state) {
    this.state = state;
    DeviceEventEmitter.emit('StateChangeEvent', 'Resetting');
    DeviceEventEmitter.emit('StateChangeEvent', state);
  }

  sendNotification(uuid, bytes) {
    const value = Buffer.from(bytes).toString('base64');
    for (const [transactionId, monitor] of this.monitors) {
      if (monitor.uuid === uuid) {
        DeviceEventEmitter.emit('ReadEvent', [null, { uuid, value }, transactionId]);
      }
    }
  }

  /** The event has a null error, whether the app or the peripheral ended the link. */
  dropLink() {
    this.isConnected = false;
    for (const transactionId of this.monitors.keys()) this.endMonitor(transactionId, DISCONNECTED);
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: PERIPHERAL_ID }]);
  }

  private sendAdvertisement() {
    const { localName, serviceUUIDs } = this.peripheral;
    const device = { id: PERIPHERAL_ID, name: null, localName, rssi: -52, serviceUUIDs };
    DeviceEventEmitter.emit('ScanEvent', [null, device]);
  }

  private async failConnect(id, timeoutMs) {
    await new Promise((resolve) => {
      this.cancelPendingConnect = resolve;
      this.clock.setTimer(resolve, timeoutMs);
    });
    this.cancelPendingConnect = null;
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
    throw createNativeError(CANCELLED);
  }

  private endMonitor(transactionId, errorCode) {
    this.monitors.get(transactionId)?.reject(createNativeError(errorCode));
    this.monitors.delete(transactionId);
  }

  private getConnectedDevice() {
    if (!this.isConnected) throw createNativeError(NOT_CONNECTED);
    return { id: PERIPHERAL_ID, name: null, mtu: 23 };
  }
}
