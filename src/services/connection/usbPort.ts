import { getUsbDeviceKey, type UsbDevice } from '../../models/connection/usbDevice';
import type { SerialPort } from '../../platform/SerialPort';
import { TransportError } from '../../platform/TransportError';
import { INITIAL_CONNECTION_STATE, type ConnectionState } from './connectionState';

/** Resolves to the fields of the state that describe the open port. */
export async function openUsbDevice(
  serialPort: SerialPort,
  usbDevice: UsbDevice,
  { config, controlLines }: Pick<ConnectionState, 'config' | 'controlLines'>,
): Promise<Partial<ConnectionState>> {
  await serialPort.open(usbDevice.deviceId, config);
  // A device that has no control lines is still usable.
  const appliedLines = await serialPort.setControlLines(controlLines).then(
    () => controlLines,
    () => INITIAL_CONNECTION_STATE.controlLines,
  );
  return { usbDevice, deviceId: usbDevice.deviceId, controlLines: appliedLines };
}

/** Finds previous among the attached devices; after a replug it has another deviceId. */
export async function findUsbDevice(
  serialPort: SerialPort,
  previous: UsbDevice,
): Promise<UsbDevice> {
  const key = getUsbDeviceKey(previous);
  const attachedDevices = await serialPort.listDevices();
  const matches = attachedDevices.filter((device) => getUsbDeviceKey(device) === key);
  const device =
    matches.length === 1
      ? matches[0]
      : matches.find(({ deviceId }) => deviceId === previous.deviceId);
  if (device === undefined) {
    const code = matches.length === 0 ? 'deviceNotFound' : 'severalDevices';
    throw new TransportError(code, `expected 1 device with key ${key}, found ${matches.length}`);
  }
  return device;
}
