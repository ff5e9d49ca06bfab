import type { BleDevice } from '../../models/connection/bleDevice';
import { SYSTEM_SETTINGS_ERRORS } from '../../models/connection/connectionError';
import type { Platform } from '../../platform/Platform';
import { getTransportErrorCode, type TransportErrorCode } from '../../platform/TransportError';
import { Store } from '../Store';
import { waitForDelay } from '../timers';

export const BLE_SCAN_DURATION_MS = 10_000;
const PUBLISH_INTERVAL_MS = 250;

interface BleScanState {
  phase: 'idle' | 'scanning' | 'finished';
  elapsedMs: number;
  /** Recognised modules first, then in the order of discovery, so a changing RSSI moves no row. */
  devices: BleDevice[];
  error: TransportErrorCode | null;
}

const INITIAL_STATE: BleScanState = { phase: 'idle', elapsedMs: 0, devices: [], error: null };

export class BleScanner {
  private readonly store = new Store(INITIAL_STATE);
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  private readonly deviceById = new Map<string, BleDevice>();

  constructor(private readonly platform: Pick<Platform, 'bleSerial' | 'clock' | 'lifecycle'>) {
    platform.bleSerial.on('advertisement', (device) => this.recordAdvertisement(device));
    platform.bleSerial.on('poweredOn', () => {
      if (this.getState().error === 'bluetoothOff') {
        void this.startScan();
      }
    });
    platform.lifecycle.on('background', () => {
      const { error } = this.getState();
      if (error !== null && SYSTEM_SETTINGS_ERRORS.includes(error)) {
        this.store.setState(INITIAL_STATE);
      }
    });
  }

  async startScan(): Promise<void> {
    if (this.getState().phase === 'scanning') {
      return;
    }
    this.deviceById.clear();
    this.store.setState({ ...INITIAL_STATE, phase: 'scanning' });
    const controller = new AbortController();
    void this.publishProgress(controller.signal);
    const error = await this.platform.bleSerial
      .scan(BLE_SCAN_DURATION_MS)
      .then(() => null, getTransportErrorCode);
    controller.abort();
    this.store.updateState({ phase: 'finished', devices: this.getSortedDevices(), error });
  }

  stopScan(): void {
    this.platform.bleSerial.stopScan();
  }

  /** Counts timer intervals, so the time behind a permission dialog is not counted. */
  private async publishProgress(signal: AbortSignal): Promise<void> {
    for (
      let elapsedMs = 0;
      elapsedMs < BLE_SCAN_DURATION_MS && !signal.aborted;
      elapsedMs += PUBLISH_INTERVAL_MS
    ) {
      this.store.updateState({ elapsedMs, devices: this.getSortedDevices() });
      await waitForDelay(this.platform.clock, PUBLISH_INTERVAL_MS, signal);
    }
  }

  /** A device's name and its services can arrive in different advertisements. */
  private recordAdvertisement(device: BleDevice): void {
    const previous = this.deviceById.get(device.id);
    this.deviceById.set(device.id, {
      ...device,
      name: device.name ?? previous?.name ?? null,
      bleProfile: device.bleProfile ?? previous?.bleProfile ?? null,
    });
  }

  private getSortedDevices(): BleDevice[] {
    const devices = [...this.deviceById.values()];
    return [
      ...devices.filter(({ bleProfile }) => bleProfile !== null),
      ...devices.filter(({ bleProfile }) => bleProfile === null),
    ];
  }
}
