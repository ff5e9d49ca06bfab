import type { UsbDevice } from '../../src/models/connection/usbDevice';
import type { ControlLines, SerialConfig } from '../../src/models/schema/serialConfig';
import type { Clock } from '../../src/platform/Clock';
import { EventEmitter } from '../../src/platform/EventSource';
import type { SerialPort, SerialPortEvents } from '../../src/platform/SerialPort';
import { TransportError } from '../../src/platform/TransportError';
import type { UsbAdapter } from '../simulator/devices/usbAdapters';
import type { BusPort, SimulatedBus } from '../simulator/SimulatedBus';
import { WriteRecorder } from './WriteRecorder';

const FIRST_DEVICE_NUMBER = 1002;

/** USB adapters on simulated buses. Methods that take an adapter name default to the first adapter. */
export class FakeSerialPort extends EventEmitter<SerialPortEvents> implements SerialPort {
  readonly writes: WriteRecorder;
  /** While true, the user denies the permission dialog of open(). */
  isPermissionDenied = false;
  /** open() and setConfig() reject these with unsupportedConfig. */
  unsupportedBaudRates: number[] = [];
  /** null while the port is closed. */
  config: SerialConfig | null = null;
  /** The config of every successful open() and setConfig(). */
  readonly configHistory: SerialConfig[] = [];
  controlLines: ControlLines = { dtr: false, rts: false };
  private readonly deviceIdByName = new Map<string, string>();
  private nextDeviceNumber = FIRST_DEVICE_NUMBER;
  private connection: { adapter: UsbAdapter; port: BusPort } | null = null;

  constructor(
    clock: Clock,
    private readonly adapters: UsbAdapter[],
  ) {
    super();
    this.writes = new WriteRecorder(clock);
    adapters.forEach(({ name }) => this.replugAdapter(name));
  }

  async listDevices(): Promise<UsbDevice[]> {
    return this.adapters
      .filter(({ name }) => this.isAttached(name))
      .map(({ name, vendorId, productId, driverName, productName }) => ({
        deviceId: this.getDeviceId(name),
        vendorId,
        productId,
        portIndex: 0,
        portCount: 1,
        driverName,
        productName,
      }));
  }

  async open(deviceId: string, config: SerialConfig): Promise<void> {
    this.closeConnection();
    const adapter = this.adapters.find(({ name }) => this.deviceIdByName.get(name) === deviceId);
    if (!adapter) {
      throw new TransportError('deviceNotFound', `no attached device has deviceId ${deviceId}`);
    }
    if (adapter.driverName === null) {
      throw new TransportError('unsupportedDevice', `deviceId ${deviceId} has no driver`);
    }
    if (this.isPermissionDenied) {
      throw new TransportError('usbPermissionDenied', `permission denied for deviceId ${deviceId}`);
    }
    this.recordConfig(config);
    this.controlLines = { dtr: false, rts: false };
    const { bus, latencyTimerMs, packetSize } = adapter;
    const onData = (bytes: Uint8Array): void => this.receiveBytes(bytes);
    const port = bus.openPort({ config, latencyTimerMs, packetSize, onData });
    this.connection = { adapter, port };
  }

  async setConfig(config: SerialConfig): Promise<void> {
    const port = this.requireOpenPort();
    this.recordConfig(config);
    port.setConfig(config);
  }

  async setControlLines(lines: ControlLines): Promise<void> {
    this.requireOpenPort();
    this.controlLines = lines;
    this.connection?.adapter.onControlLines?.(lines);
  }

  async write(bytes: Uint8Array): Promise<void> {
    const port = this.requireOpenPort();
    await this.writes.performWrite(bytes, () => port.write(bytes));
  }

  async close(): Promise<void> {
    this.closeConnection();
  }

  isOpen(): boolean {
    return this.connection !== null;
  }

  getConnectedBus(): SimulatedBus | null {
    return this.connection?.adapter.bus ?? null;
  }

  isAttached(name: string): boolean {
    return this.deviceIdByName.has(name);
  }

  getDeviceId(name = this.adapters[0].name): string {
    const deviceId = this.deviceIdByName.get(name);
    if (deviceId === undefined) {
      throw new Error(`adapter ${name} is not attached`);
    }
    return deviceId;
  }

  addAdapter(adapter: UsbAdapter): void {
    this.adapters.push(adapter);
    this.replugAdapter(adapter.name);
  }

  unplugAdapter(name = this.adapters[0].name): void {
    this.deviceIdByName.delete(name);
    if (this.connection?.adapter.name === name) {
      this.closeConnection();
      this.events.emit('detached');
    }
    this.events.emit('devicesChanged');
  }

  /** Attaches an unplugged adapter under a new device ID, as Android does. */
  replugAdapter(name = this.adapters[0].name): void {
    if (!this.isAttached(name)) {
      this.deviceIdByName.set(name, `${this.nextDeviceNumber++}:0`);
      this.events.emit('devicesChanged');
    }
  }

  /** Raises data synchronously if the port is open, bypassing the bus. */
  receiveBytes(bytes: ArrayLike<number>): void {
    if (this.isOpen()) {
      this.events.emit('data', Uint8Array.from(bytes));
    }
  }

  /** Closes the open port and raises error. */
  failRead(): void {
    this.requireOpenPort();
    this.closeConnection();
    this.events.emit('error', new TransportError('readFailed', 'injected read failure'));
  }

  private recordConfig(config: SerialConfig): void {
    if (this.unsupportedBaudRates.includes(config.baudRate)) {
      throw new TransportError('unsupportedConfig', `baudRate ${config.baudRate} is not supported`);
    }
    this.config = config;
    this.configHistory.push(config);
  }

  private requireOpenPort(): BusPort {
    if (!this.connection) {
      throw new TransportError('notOpen', 'the serial port is not open');
    }
    return this.connection.port;
  }

  private closeConnection(): void {
    this.connection?.port.close();
    this.connection = null;
    this.config = null;
  }
}
