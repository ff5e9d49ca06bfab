import type { Framing } from '../../modbus/framing/framing';
import type { BleDevice } from '../../models/connection/bleDevice';
import type { ConnectionErrorCode } from '../../models/connection/connectionError';
import {
  getBusConfig,
  hasBusConfig,
  INITIAL_CONNECTION_STATE,
  type ConnectionEvents,
  type ConnectionState,
  type ConnectionTransition,
} from '../../models/connection/connectionState';
import type { DeviceSettings } from '../../models/connection/deviceSettings';
import { getBleTiming, getUsbTiming, type LinkTiming } from '../../models/connection/linkTiming';
import { getUsbDeviceName, isCdcBoard, type UsbDevice } from '../../models/connection/usbDevice';
import type { BusConfig, ControlLines, SerialConfig } from '../../models/schema/serialConfig';
import type { CharacteristicChoice } from '../../models/schema/settings';
import { EventEmitter } from '../../platform/EventSource';
import type { Platform } from '../../platform/Platform';
import { getTransportErrorCode, NoSerialServiceError } from '../../platform/TransportError';
import { Store } from '../Store';
import { Transports } from './Transports';
import { UsbDeviceTracker } from './UsbDeviceTracker';

/** The one link to a device, over USB or BLE. A failure to connect is a state, not a rejection. */
export class Connection extends EventEmitter<ConnectionEvents> {
  private readonly store = new Store(INITIAL_CONNECTION_STATE);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;
  readonly usbDevices: UsbDeviceTracker;

  private readonly transports: Transports;
  /** Incremented by each connect and disconnect, to detect a superseded operation. */
  private generation = 0;
  private pendingOpen: Promise<void> = Promise.resolve();
  private lastConnectedState = INITIAL_CONNECTION_STATE;

  constructor(private readonly platform: Pick<Platform, 'serialPort' | 'bleSerial'>) {
    super();
    const { serialPort, bleSerial } = platform;
    this.usbDevices = new UsbDeviceTracker(serialPort);
    this.transports = new Transports(platform, this.usbDevices);
    serialPort.on('data', (bytes) => this.events.emit('data', bytes));
    serialPort.on('detached', () => this.markDisconnected('unplugged'));
    serialPort.on('error', (error) => this.markFailed(error));
    bleSerial.on('data', (bytes) => this.events.emit('data', bytes));
    bleSerial.on('disconnected', () => this.markDisconnected('linkLost'));
    bleSerial.on('poweredOff', () => this.handleBluetoothOff());
  }

  isConnected(): boolean {
    return this.getState().state === 'connected';
  }

  getTiming(): LinkTiming {
    const { transport, config, framing } = this.getState();
    return transport === 'ble' ? getBleTiming(framing) : getUsbTiming(config, framing);
  }

  /** True behind a UART bridge chip. On other links, bytes can travel faster than getTiming says. */
  hasExactWireTiming(): boolean {
    const { usbDevice } = this.getState();
    return usbDevice !== null && !isCdcBoard(usbDevice);
  }

  /** True if deviceId is the adapter or module that was connected last, also after a replug. */
  isLastDevice(deviceId: string): boolean {
    const { usbDevice } = this.lastConnectedState;
    const lastDevice = usbDevice
      ? this.usbDevices.findDevice(usbDevice).device
      : this.lastConnectedState;
    return deviceId === lastDevice?.deviceId;
  }

  /** Resolves to true if this call connected. */
  connectUsb(
    usbDevice: UsbDevice,
    config: SerialConfig,
    controlLines: ControlLines,
    framing: Framing = 'rtu',
  ): Promise<boolean> {
    const device = { usbDevice, deviceId: usbDevice.deviceId, name: getUsbDeviceName(usbDevice) };
    return this.connect({ transport: 'usb', ...device, config, controlLines, framing });
  }

  connectBle(
    { id, name }: Pick<BleDevice, 'id' | 'name'>,
    framing: Framing = 'rtu',
    characteristicChoice?: CharacteristicChoice,
  ): Promise<boolean> {
    const device = { deviceId: id, name: name ?? id };
    return this.connect({ transport: 'ble', ...device, framing, characteristicChoice });
  }

  /** Connects to the last device again. Without deviceSettings, it keeps the last ones. */
  async reconnect(deviceSettings?: DeviceSettings): Promise<boolean> {
    const previous = this.getState();
    return previous.transport !== null && this.connect({ ...previous, ...deviceSettings });
  }

  /** Also cancels a connection attempt. */
  async disconnect(): Promise<void> {
    this.markDisconnected();
    await this.transports.closeDevices();
  }

  /** Clears lastError if it is one of resolvedCodes. */
  clearError(resolvedCodes: ConnectionErrorCode[]): void {
    const { lastError } = this.getState();
    if (lastError !== null && resolvedCodes.includes(lastError)) {
      this.store.updateState({ state: 'disconnected', lastError: null });
    }
  }

  /** Resolves to false if the adapter rejects config. Without a connection, it only changes the state. */
  setConfig({
    framing = this.getState().framing,
    ...config
  }: SerialConfig & Partial<BusConfig>): Promise<boolean> {
    return this.changePort({ config, framing }, () => {
      if (!hasBusConfig(this.getState(), { ...config, framing })) {
        this.events.emit('configChangeStart');
      }
      return this.platform.serialPort.setConfig(config);
    });
  }

  /** Applies to BLE too, since the framing is the app's own work. */
  setFraming(framing: Framing): void {
    this.applyChanges({ framing });
  }

  /** Resolves to false if the adapter rejects controlLines. */
  setControlLines(controlLines: ControlLines): Promise<boolean> {
    return this.changePort({ controlLines }, () =>
      this.platform.serialPort.setControlLines(controlLines),
    );
  }

  /** For RequestQueue only. A failed write closes the connection and resolves to false. */
  async write(bytes: Uint8Array): Promise<boolean> {
    const { generation } = this;
    try {
      await this.transports.writeBytes(this.getState(), bytes);
      return true;
    } catch (error) {
      if (generation === this.generation) {
        this.markFailed(error);
        await this.transports.closeDevices();
      }
      return false;
    }
  }

  private async connect(target: Partial<ConnectionState>): Promise<boolean> {
    if (this.getState().state === 'connecting') {
      return false;
    }
    this.markDisconnected();
    this.generation++;
    const { generation } = this;
    this.store.setState({
      ...INITIAL_CONNECTION_STATE,
      ...target,
      state: 'connecting',
      lastError: null,
      characteristics: [],
    });
    // A cancelled attempt may still be opening its transport; it must close it before this one starts.
    this.pendingOpen = this.pendingOpen.then(() => this.runAttempt(generation));
    await this.pendingOpen;
    return generation === this.generation;
  }

  private async runAttempt(generation: number): Promise<void> {
    await this.transports.closeDevices();
    if (generation !== this.generation) {
      return;
    }
    try {
      const details = await this.transports.openDevice(this.getState());
      if (generation === this.generation) {
        this.markConnected(details);
        return;
      }
    } catch (error) {
      if (generation === this.generation) {
        this.markFailed(error);
      }
    }
    await this.transports.closeDevices();
  }

  private async changePort(
    changes: Partial<ConnectionState>,
    configurePort: () => Promise<void>,
  ): Promise<boolean> {
    const { generation } = this;
    const { state, transport } = this.getState();
    if (transport !== 'usb' || state === 'connecting') {
      return false;
    }
    const isApplied =
      state !== 'connected' ||
      (await configurePort().then(
        () => generation === this.generation,
        () => false,
      ));
    if (isApplied) {
      this.applyChanges(changes);
    }
    return isApplied;
  }

  private applyChanges(changes: Partial<ConnectionState>): void {
    const previousConfig = getBusConfig(this.getState());
    this.store.updateState(changes);
    if (!hasBusConfig(this.getState(), previousConfig)) {
      this.events.emit('configChange');
    }
  }

  private handleBluetoothOff(): void {
    const { transport, lastError } = this.getState();
    if (transport === 'ble' && this.isConnected()) {
      this.markDisconnected('bluetoothOff');
      void this.platform.bleSerial.disconnect();
    } else if (lastError === 'linkLost') {
      // Android can report the lost link before its cause.
      this.store.updateState({ lastError: 'bluetoothOff' });
      this.events.emit('transition', 'causeUpdated', this.getState());
    }
  }

  private markConnected(details: Partial<ConnectionState>): void {
    const state: ConnectionState = { ...this.getState(), ...details, state: 'connected' };
    const isSameDevice = this.isLastDevice(state.deviceId);
    this.lastConnectedState = state;
    this.store.setState(state);
    if (!isSameDevice) {
      this.events.emit('deviceChange');
    }
    this.events.emit('transition', 'connected', state);
  }

  private markDisconnected(lastError: ConnectionErrorCode | null = null): void {
    const isCancelled = lastError === null && !this.isConnected();
    this.markClosed(isCancelled ? 'cancelled' : 'disconnected', {
      state: 'disconnected',
      lastError,
    });
  }

  private markFailed(error: unknown): void {
    const lastError = getTransportErrorCode(error);
    const characteristics = error instanceof NoSerialServiceError ? error.characteristics : [];
    this.markClosed('failed', { state: 'error', lastError, characteristics });
  }

  private markClosed(transition: ConnectionTransition, changes: Partial<ConnectionState>): void {
    const { state } = this.getState();
    if (state !== 'connected' && state !== 'connecting') {
      return;
    }
    this.generation++;
    this.store.updateState(changes);
    this.events.emit('transition', transition, this.getState());
    if (state === 'connected') {
      this.events.emit('closed');
    }
  }
}
