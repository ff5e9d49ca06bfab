import { SYSTEM_SETTINGS_ERRORS } from '../../models/connection/connectionError';
import type { Platform } from '../../platform/Platform';
import type { Connection } from './Connection';

function recheckAdapter(connection: Connection): void {
  const { usbDevice } = connection.getState();
  if (usbDevice === null) {
    return;
  }
  const { errorCode } = connection.usbDevices.findDevice(usbDevice);
  if (errorCode !== 'deviceNotFound') {
    connection.clearError(['unplugged', 'deviceNotFound']);
  }
  if (errorCode !== 'severalDevices') {
    connection.clearError(['severalDevices']);
  }
}

/** Clears the connection's lastError when its cause is resolved. It never reconnects. */
export function clearErrorsWhenResolved(
  connection: Connection,
  { bleSerial, lifecycle }: Pick<Platform, 'bleSerial' | 'lifecycle'>,
): void {
  connection.usbDevices.subscribe(() => recheckAdapter(connection));
  bleSerial.on('poweredOn', () => connection.clearError(['bluetoothOff']));
  lifecycle.on('background', () => connection.clearError(SYSTEM_SETTINGS_ERRORS));
}
