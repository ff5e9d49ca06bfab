import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';

import type { BleProfile } from '../../models/connection/bleDevice';
import { detectAdvertisedProfile } from '../../models/connection/bleModules';
import type { CharacteristicChoice } from '../../models/schema/settings';
import type { AppLifecycle } from '../AppLifecycle';
import type { BleSerial, BleSerialEvents } from '../BleSerial';
import type { Clock } from '../Clock';
import { EventEmitter } from '../EventSource';
import { TransportError } from '../TransportError';
import { convertBleError } from './bleErrors';
import { BleLink } from './BleLink';
import { requestBluetoothPermissions } from './requestBluetoothPermissions';
import { waitForCompletion, waitForForeground } from './waitForCompletion';

export class NativeBleSerial extends EventEmitter<BleSerialEvents> implements BleSerial {
  private manager: BleManager | null = null;
  private scanAbortController: AbortController | null = null;
  private link: BleLink | null = null;
  /** After a connect, Android reports only the name in its own cache, which can be missing. */
  private readonly advertisedNameById = new Map<string, string>();

  constructor(
    private readonly lifecycle: AppLifecycle,
    private readonly clock: Clock,
  ) {
    super();
  }

  async scan(durationMs: number): Promise<void> {
    this.stopScan();
    this.scanAbortController = new AbortController();
    const { signal } = this.scanAbortController;
    try {
      await this.ensureBluetoothReady();
      // Bluetooth turns on behind a system prompt, where the timer that ends a scan would not run.
      await waitForForeground(this.lifecycle, signal);
      await this.runScan(durationMs, signal);
    } catch (error) {
      throw convertBleError(error, 'scanFailed');
    }
  }

  stopScan(): void {
    this.scanAbortController?.abort();
  }

  async connect(id: string, choice?: CharacteristicChoice): Promise<BleProfile> {
    this.stopScan();
    const previousDisconnect = this.disconnect();
    const link = new BleLink(this.getManager(), id, {
      onData: (bytes) => this.events.emit('data', bytes),
      onLost: () => this.events.emit('disconnected'),
    });
    this.link = link;
    try {
      await previousDisconnect;
      await this.ensureBluetoothReady();
      return await link.open(this.advertisedNameById.get(id), choice);
    } catch (error) {
      await link.close();
      throw convertBleError(error, 'connectFailed');
    }
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (!this.link) throw new TransportError('notOpen', 'no BLE device is connected');
    try {
      await this.link.write(bytes);
    } catch (error) {
      throw convertBleError(error, 'writeFailed');
    }
  }

  async disconnect(): Promise<void> {
    await this.link?.close();
  }

  /** BleManager is a singleton that starts native code: it is created late and never destroyed. */
  private getManager(): BleManager {
    if (!this.manager) {
      this.manager = new BleManager();
      this.manager.onStateChange((state) =>
        this.events.emit(state === State.PoweredOn ? 'poweredOn' : 'poweredOff'),
      );
    }
    return this.manager;
  }

  private async ensureBluetoothReady(): Promise<void> {
    // Permissions come first, because Android's prompt to turn Bluetooth on requires them.
    await requestBluetoothPermissions();
    const state = await this.getManager().state();
    if (state !== State.PoweredOn) {
      const code = state === State.Unsupported ? 'bluetoothUnsupported' : 'bluetoothOff';
      throw new TransportError(code, `the Bluetooth state is ${state}`);
    }
  }

  private runScan(durationMs: number, signal: AbortSignal): Promise<void> {
    const manager = this.getManager();
    return waitForCompletion(signal, (resolve, reject) => {
      const cancelTimer = this.clock.setTimer(resolve, durationMs);
      // The timer stops in the background, where the scan would otherwise never end.
      const unsubscribe = this.lifecycle.on('background', resolve);
      // There is no UUID filter, because many modules do not advertise their service.
      manager
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
          if (error) reject(error);
          else if (device) this.reportAdvertisement(device);
        })
        .catch(reject);
      return () => {
        cancelTimer();
        unsubscribe();
        void manager.stopDeviceScan();
      };
    });
  }

  private reportAdvertisement(device: Device): void {
    const { id, rssi } = device;
    const name = device.localName ?? device.name;
    if (name !== null) this.advertisedNameById.set(id, name);
    const bleProfile = detectAdvertisedProfile(name, device.serviceUUIDs ?? []);
    this.events.emit('advertisement', { id, name, rssi, bleProfile });
  }
}
