import { createNanoEvents } from 'nanoevents';

export const CH340 = {
  vendorId: 0x1a86,
  productId: 0x7523,
  productName: 'USB Serial',
  driverName: 'Ch34xSerialDriver',
  portCount: 1,
};

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

/** The patched native module of the USB library, with the Android behaviour behind it. */
export class UsbSerialModuleDouble {
  unsupportedBaudRates = [];
  /** Like the second port of a CP2105, it rejects these after it has set the baud rate. */
  unsupportedDataBits = [];
  isSendFailing = false;
  /** true or false answers each permission dialog immediately; null leaves it open. */
  permissionAnswer = true;
  dialogCount = 0;
  readonly sends = [];
  /** The state of DTR and RTS after each change. */
  readonly controlLineHistory = [];
  readonly openPorts = new Map();
  private readonly devices = new Map();
  private readonly permittedIds = new Set();
  private readonly events = createNanoEvents();
  private nextDeviceId = 1002;
  private dialogDeviceId = null;

  readonly eventSource = {
    addListener: (name, listener) => ({ remove: this.events.on(name, listener) }),
  };

  readonly nativeModule = {
    list: async () => [...this.devices.values()],
    tryRequestPermission: async (deviceId) => {
      this.getDevice(deviceId);
      if (this.permittedIds.has(deviceId)) return 1;
      this.dialogCount++;
      this.dialogDeviceId = deviceId;
      if (this.permissionAnswer !== null) this.answerDialog(this.permissionAnswer);
      return 0;
    },
    open: async (deviceId, portIndex, baudRate, dataBits, stopBits, parity) => {
      this.openPorts.delete(deviceId);
      const { driverName, portCount } = this.getDevice(deviceId);
      if (driverName === null) throw createNativeError('driver_not_found');
      if (portIndex >= portCount) throw createNativeError('not_enough_ports');
      if (!this.permittedIds.has(deviceId)) throw createNativeError('permission_denied');
      this.validateBaudRate(baudRate);
      const parameters = { baudRate, dataBits, stopBits, parity };
      this.openPorts.set(deviceId, { portIndex, ...parameters, dtr: false, rts: false });
      return deviceId;
    },
    setParameters: async (deviceId, baudRate, dataBits, stopBits, parity) => {
      const port = this.getOpenPort(deviceId);
      this.validateBaudRate(baudRate);
      port.baudRate = baudRate;
      if (this.unsupportedDataBits.includes(dataBits)) {
        throw createNativeError('unsupported_parameters');
      }
      Object.assign(port, { dataBits, stopBits, parity });
    },
    setDtr: async (deviceId, isAsserted) => this.setControlLine(deviceId, { dtr: isAsserted }),
    setRts: async (deviceId, isAsserted) => this.setControlLine(deviceId, { rts: isAsserted }),
    send: async (deviceId, hex, timeoutMs) => {
      this.getOpenPort(deviceId);
      if (this.isSendFailing) throw createNativeError('send_failed');
      this.sends.push({ bytes: [...Buffer.from(hex, 'hex')], timeoutMs });
    },
    close: async (deviceId) => {
      if (!this.openPorts.delete(deviceId)) throw createNativeError('device_not_open_or_closed');
    },
  };

  /** Returns the device ID, which is new at each attach. */
  attachDevice(device) {
    const deviceId = this.nextDeviceId++;
    this.devices.set(deviceId, { deviceId, ...device });
    this.events.emit('usbSerialPortDevicesChanged');
    return deviceId;
  }

  /** Raises only the broadcast. On a phone, the read of an open port fails before or after it. */
  detachDevice(deviceId) {
    this.devices.delete(deviceId);
    this.events.emit('usbSerialPortDevicesChanged');
  }

  failRead(deviceId) {
    if (this.openPorts.delete(deviceId)) {
      this.events.emit('usbSerialPortReadFailed', { deviceId, message: 'get_status failed' });
    }
  }

  receiveBytes(deviceId, bytes) {
    const data = Buffer.from(bytes).toString('hex').toUpperCase();
    this.events.emit('usbSerialPortDataReceived', { deviceId, data });
  }

  answerDialog(isGranted, { isBroadcastLost = false } = {}) {
    if (isGranted) this.permittedIds.add(this.dialogDeviceId);
    if (!isBroadcastLost) this.events.emit('usbSerialPortPermissionAnswered');
  }

  private getDevice(deviceId) {
    if (!this.devices.has(deviceId)) throw createNativeError('device_not_found');
    return this.devices.get(deviceId);
  }

  private getOpenPort(deviceId) {
    if (!this.openPorts.has(deviceId)) throw createNativeError('device_not_open');
    return this.openPorts.get(deviceId);
  }

  private validateBaudRate(baudRate) {
    if (this.unsupportedBaudRates.includes(baudRate)) {
      throw createNativeError('unsupported_parameters');
    }
  }

  private setControlLine(deviceId, line) {
    const { dtr, rts } = Object.assign(this.getOpenPort(deviceId), line);
    this.controlLineHistory.push({ dtr, rts });
  }
}
