import { getUsbDeviceKey, type UsbDevice } from '../../models/connection/usbDevice';
import type { SerialPort } from '../../platform/SerialPort';
import { Store } from '../Store';

type SearchResult =
  | { device: UsbDevice; errorCode?: never }
  | { device?: never; errorCode: 'deviceNotFound' | 'severalDevices' };

/**
 * Follows an adapter across a replug, which changes its deviceId. Most adapters have no serial
 * number, so two of one model are known to differ only if they were attached at the same time.
 * Its state is the attached devices.
 */
export class UsbDeviceTracker {
  private readonly attachedDevices = new Store<UsbDevice[]>([]);
  readonly getState = this.attachedDevices.getState;
  readonly subscribe = this.attachedDevices.subscribe;

  /** For each deviceId, the other adapters of its model at the last time that it was attached. */
  private readonly otherIdsById = new Map<string, string[]>();

  constructor(private readonly serialPort: SerialPort) {
    serialPort.on('devicesChanged', () => void this.refreshDevices());
  }

  async refreshDevices(): Promise<void> {
    // Listing fails on a phone without USB host support, which has no devices.
    const devices = await this.serialPort.listDevices().catch(() => []);
    for (const device of devices) {
      const otherDevices = filterByModel(devices, device).filter((other) => other !== device);
      this.otherIdsById.set(
        device.deviceId,
        otherDevices.map(({ deviceId }) => deviceId),
      );
    }
    this.attachedDevices.setState(devices);
  }

  /** Finds previous among the devices of the latest refresh. */
  findDevice(previous: UsbDevice): SearchResult {
    const matches = filterByModel(this.getState(), previous);
    const device = matches.find(({ deviceId }) => deviceId === previous.deviceId);
    if (device !== undefined) {
      return { device };
    }
    const otherIds = this.otherIdsById.get(previous.deviceId) ?? [];
    const newDevices = matches.filter(({ deviceId }) => !otherIds.includes(deviceId));
    if (newDevices.length === 0) {
      return { errorCode: 'deviceNotFound' };
    }
    // If one of the others has been unplugged too, the new device can be that one.
    const areOthersAttached = matches.length - newDevices.length === otherIds.length;
    return newDevices.length === 1 && areOthersAttached
      ? { device: newDevices[0] }
      : { errorCode: 'severalDevices' };
  }
}

function filterByModel(devices: UsbDevice[], model: UsbDevice): UsbDevice[] {
  return devices.filter((device) => getUsbDeviceKey(device) === getUsbDeviceKey(model));
}
