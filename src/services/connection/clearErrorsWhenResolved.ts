import type { Platform } from '../../platform/Platform';
import type { SerialPort } from '../../platform/SerialPort';
import { getTransportErrorCode } from '../../platform/TransportError';
import type { Connection } from './Connection';
import { SYSTEM_SETTINGS_ERRORS } from './connectionState';
import { findUsbDevice } from './usbPort';

async function recheckAdapter(connection: Connection, serialPort: SerialPort): Promise<void> {
  const { usbDevice, lastError } = connection.getState();
  if (usbDevice === null || lastError === null) {
    return;
  }
  const searchError = await findUsbDevice(serialPort, usbDevice).then(
    () => null,
    getTransportErrorCode,
  );
  if (searchError !== 'deviceNotFound') {
    connection.clearError(['unplugged', 'deviceNotFound']);
  }
  if (searchError !== 'severalDevices') {
    connection.clearError(['severalDevices']);
  }
}

/** Clears the connection's lastError when its cause has gone. It never reconnects. */
export function clearErrorsWhenResolved(
  connection: Connection,
  { serialPort, bleSerial, lifecycle }: Pick<Platform, 'serialPort' | 'bleSerial' | 'lifecycle'>,
): void {
  serialPort.on('devicesChanged', () => void recheckAdapter(connection, serialPort));
  bleSerial.on('poweredOn', () => connection.clearError(['bluetoothOff']));
  lifecycle.on('background', () => connection.clearError(SYSTEM_SETTINGS_ERRORS));
}
