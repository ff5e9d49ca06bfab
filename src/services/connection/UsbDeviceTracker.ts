import { getUsbDeviceKey, type UsbDevice } from '../../models/connection/usbDevice';
import type { SerialPort } from '../../platform/SerialPort';
import { Store } from '../Store';

type SearchResult =
  | { device: UsbDevice; errorCode?: never }
  | { device?: never; errorCode: 'deviceNotFound' | 'severalDevices' };

/** The other adapters of one adapter's model. */
interface Siblings {
  /** Those of the last refresh at which the adapter was attached. */
  devices: UsbDevice[];
  /** The most that were attached beside it. A hub's adapters detach one by one. */
  maxCount: number;
}

const NO_SIBLINGS: Siblings = { devices: [], maxCount: 0 };

/**
 * Follows an adapter across a replug, after which it can have any deviceId, even another adapter's.
 * Most adapters have no serial number, so two of one model are known to differ only if they were
 * attached at the same time. Its state is the attached devices, each the same object until it detaches.
 */
export class UsbDeviceTracker {
  private readonly attachedDevices = new Store<UsbDevice[]>([]);
  readonly getState = this.attachedDevices.getState;
  readonly subscribe = this.attachedDevices.subscribe;

  private readonly siblingsByDevice = new WeakMap<UsbDevice, Siblings>();

  constructor(private readonly serialPort: SerialPort) {
    serialPort.on('devicesChanged', () => void this.refreshDevices());
  }

  async refreshDevices(): Promise<void> {
    // Listing fails on a phone without USB host support, which has no devices.
    const listedDevices = await this.serialPort.listDevices().catch(() => []);
    const devices = listedDevices.map((device) => this.findByDeviceId(device) ?? device);
    for (const device of devices) {
      const siblings = filterByModel(devices, device).filter((other) => other !== device);
      const { maxCount } = this.siblingsByDevice.get(device) ?? NO_SIBLINGS;
      this.siblingsByDevice.set(device, {
        devices: siblings,
        maxCount: Math.max(maxCount, siblings.length),
      });
    }
    this.attachedDevices.setState(devices);
  }

  /** Finds previous among the devices of the latest refresh. */
  findDevice(previous: UsbDevice): SearchResult {
    const siblings = this.siblingsByDevice.get(previous);
    const device = this.findByDeviceId(previous);
    // An object that is not from this tracker can be identified only by its deviceId.
    if (device !== undefined && (device === previous || siblings === undefined)) {
      return { device };
    }
    const { devices: otherDevices, maxCount } = siblings ?? NO_SIBLINGS;
    const matches = filterByModel(this.getState(), previous);
    const newDevices = matches.filter((match) => !otherDevices.includes(match));
    if (newDevices.length === 0) {
      return { errorCode: 'deviceNotFound' };
    }
    // If one of the others has been unplugged too, the new device can be that one.
    const areOthersAttached = matches.length - newDevices.length === maxCount;
    return newDevices.length === 1 && areOthersAttached
      ? { device: newDevices[0] }
      : { errorCode: 'severalDevices' };
  }

  private findByDeviceId(device: UsbDevice): UsbDevice | undefined {
    return filterByModel(this.getState(), device).find(
      ({ deviceId }) => deviceId === device.deviceId,
    );
  }
}

function filterByModel(devices: UsbDevice[], model: UsbDevice): UsbDevice[] {
  return devices.filter((device) => getUsbDeviceKey(device) === getUsbDeviceKey(model));
}
