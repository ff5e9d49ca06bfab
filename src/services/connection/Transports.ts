import {
  INITIAL_CONNECTION_STATE,
  type ConnectionState,
} from '../../models/connection/connectionState';
import type { UsbDevice } from '../../models/connection/usbDevice';
import type { Platform } from '../../platform/Platform';
import { TransportError } from '../../platform/TransportError';
import type { UsbDeviceTracker } from './UsbDeviceTracker';

/** Opens, writes to and closes the USB port or the BLE link that a ConnectionState describes. */
export class Transports {
  constructor(
    private readonly platform: Pick<Platform, 'serialPort' | 'bleSerial'>,
    private readonly usbDevices: UsbDeviceTracker,
  ) {}

  /** Resolves to the fields of the state that are known only once the device is open. */
  async openDevice(target: ConnectionState): Promise<Partial<ConnectionState>> {
    const { usbDevice, deviceId, characteristicChoice } = target;
    return usbDevice === null
      ? { bleProfile: await this.platform.bleSerial.connect(deviceId, characteristicChoice) }
      : this.openUsbDevice(usbDevice, target);
  }

  writeBytes({ transport }: ConnectionState, bytes: Uint8Array): Promise<void> {
    const { serialPort, bleSerial } = this.platform;
    return (transport === 'ble' ? bleSerial : serialPort).write(bytes);
  }

  async closeDevices(): Promise<void> {
    await Promise.all([this.platform.serialPort.close(), this.platform.bleSerial.disconnect()]);
  }

  private async openUsbDevice(
    knownDevice: UsbDevice,
    { config, controlLines }: ConnectionState,
  ): Promise<Partial<ConnectionState>> {
    const { serialPort } = this.platform;
    await this.usbDevices.refreshDevices();
    const { device, errorCode } = this.usbDevices.findDevice(knownDevice);
    if (device === undefined) {
      throw new TransportError(
        errorCode,
        `no single device matches deviceId ${knownDevice.deviceId}`,
      );
    }
    await serialPort.open(device.deviceId, config);
    // A device that has no control lines is still usable.
    const appliedLines = await serialPort.setControlLines(controlLines).then(
      () => controlLines,
      () => INITIAL_CONNECTION_STATE.controlLines,
    );
    return { usbDevice: device, deviceId: device.deviceId, controlLines: appliedLines };
  }
}
