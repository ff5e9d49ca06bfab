import type { BleProfile } from '../../src/models/connection/bleDevice';
import { findSerialService } from '../../src/models/connection/bleModules';
import { isSameCharacteristic } from '../../src/models/connection/gattCharacteristic';
import type { CharacteristicChoice } from '../../src/models/schema/settings';
import type { BleSerial, BleSerialEvents } from '../../src/platform/BleSerial';
import type { Clock } from '../../src/platform/Clock';
import { EventEmitter } from '../../src/platform/EventSource';
import { NoSerialServiceError, TransportError } from '../../src/platform/TransportError';
import { waitForDelay } from '../../src/services/timers';
import type { BleLink, BleModule } from '../simulator/devices/bleModules';
import { splitBytes } from '../simulator/splitBytes';
import { startInterval } from '../simulator/startInterval';
import { WriteRecorder } from './WriteRecorder';

const ADVERTISING_INTERVAL_MS = 500;
const RSSI_AMPLITUDE_DB = 6;

export class FakeBleSerial extends EventEmitter<BleSerialEvents> implements BleSerial {
  readonly writes: WriteRecorder;
  /** While true, the user denies the permission dialog of scan() and connect(). */
  isPermissionDenied = false;
  /** While true, scan() rejects with locationOff, as it does up to Android 11. */
  isLocationOff = false;
  /** The duration of connect(). With 0, it resolves without the clock advancing. */
  connectDelayMs = 0;
  private isPoweredOn = true;
  private scanController: AbortController | undefined;
  private connectController: AbortController | undefined;
  private connection: { link: BleLink; payloadSize: number } | null = null;

  constructor(
    private readonly clock: Clock,
    readonly modules: BleModule[],
  ) {
    super();
    this.writes = new WriteRecorder(clock);
  }

  async scan(durationMs: number): Promise<void> {
    this.stopScan();
    this.requireBluetooth();
    if (this.isLocationOff) {
      throw new TransportError('locationOff', 'location services are off');
    }
    this.scanController = new AbortController();
    const { signal } = this.scanController;
    this.emitAdvertisements(0);
    const cancelInterval = startInterval(this.clock, ADVERTISING_INTERVAL_MS, (index) =>
      this.emitAdvertisements(index + 1),
    );
    await waitForDelay(this.clock, durationMs, signal);
    cancelInterval();
    this.requireBluetooth();
  }

  stopScan(): void {
    this.scanController?.abort();
  }

  async connect(id: string, choice?: CharacteristicChoice): Promise<BleProfile> {
    this.stopScan();
    this.closeLink();
    this.requireBluetooth();
    this.connectController = new AbortController();
    const { signal } = this.connectController;
    await waitForDelay(this.clock, this.connectDelayMs, signal);
    this.requireBluetooth();
    const device = this.modules.find((candidate) => candidate.id === id);
    if (signal.aborted || !device) {
      throw new TransportError('connectFailed', `the connection to ${id} was cancelled or failed`);
    }
    const { service, unknownLayout } = device;
    const characteristics = unknownLayout?.characteristics ?? [];
    if (!service || (unknownLayout && !findSerialService(device.name, characteristics, choice))) {
      throw new NoSerialServiceError(id, characteristics);
    }
    // A wrong choice connects too, but carries no data in that direction.
    const isSerialCharacteristic = (role: keyof CharacteristicChoice): boolean =>
      !unknownLayout ||
      !choice ||
      isSameCharacteristic(choice[role], unknownLayout.serialPair[role]);
    const { profile, payloadSize, openLink } = service;
    const link = openLink((bytes) => {
      if (isSerialCharacteristic('notify')) {
        splitBytes(bytes, payloadSize).forEach((chunk) => this.receiveBytes(chunk));
      }
    });
    this.connection = {
      link: isSerialCharacteristic('write') ? link : { ...link, write: () => {} },
      payloadSize,
    };
    return unknownLayout ? 'custom' : profile;
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (!this.connection) {
      throw new TransportError('notOpen', 'there is no BLE link');
    }
    const { link, payloadSize } = this.connection;
    await this.writes.performWrite(bytes, () =>
      splitBytes(bytes, payloadSize).forEach((chunk) => link.write(chunk)),
    );
  }

  async disconnect(): Promise<void> {
    this.closeLink();
  }

  isConnected(): boolean {
    return this.connection !== null;
  }

  isBluetoothOn(): boolean {
    return this.isPoweredOn;
  }

  setBluetoothOn(isOn: boolean): void {
    const wasOn = this.isPoweredOn;
    this.isPoweredOn = isOn;
    if (!isOn) {
      this.stopScan();
      this.dropLink();
      this.events.emit('poweredOff');
    } else if (!wasOn) {
      this.events.emit('poweredOn');
    }
  }

  /** Loses the link, as when the module goes out of range. */
  dropLink(): void {
    const wasConnected = this.isConnected();
    this.closeLink();
    if (wasConnected) {
      this.events.emit('disconnected');
    }
  }

  /** Raises one notification synchronously if there is a link, bypassing the module. */
  receiveBytes(bytes: ArrayLike<number>): void {
    if (this.isConnected()) {
      this.events.emit('data', Uint8Array.from(bytes));
    }
  }

  private emitAdvertisements(roundIndex: number): void {
    this.modules.forEach(({ id, name, rssi, bleProfile }, moduleIndex) => {
      const offset = Math.round(RSSI_AMPLITUDE_DB * Math.sin(roundIndex * (moduleIndex + 0.7)));
      this.events.emit('advertisement', { id, name, rssi: rssi + offset, bleProfile });
    });
  }

  private requireBluetooth(): void {
    if (this.isPermissionDenied) {
      throw new TransportError('bluetoothPermissionDenied', 'Bluetooth permission denied');
    }
    if (!this.isPoweredOn) {
      throw new TransportError('bluetoothOff', 'the Bluetooth adapter is powered off');
    }
  }

  private closeLink(): void {
    this.connectController?.abort();
    this.connection?.link.close();
    this.connection = null;
  }
}
