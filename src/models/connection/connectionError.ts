/** Why a connection failed, or ended without the user asking. */
export type ConnectionErrorCode =
  | 'usbPermissionDenied'
  | 'deviceNotFound'
  | 'severalDevices'
  | 'unsupportedDevice'
  | 'unsupportedConfig'
  | 'openFailed'
  | 'notOpen'
  | 'writeFailed'
  | 'readFailed'
  | 'bluetoothUnsupported'
  | 'bluetoothPermissionDenied'
  | 'bluetoothOff'
  | 'locationOff'
  | 'scanFailed'
  | 'connectFailed'
  | 'noSerialService'
  | 'unplugged'
  | 'linkLost';

/** The user resolves these in Android's settings, and no event reports that. */
export const SYSTEM_SETTINGS_ERRORS: ConnectionErrorCode[] = [
  'bluetoothPermissionDenied',
  'locationOff',
];

const PERMANENT_ERRORS: ConnectionErrorCode[] = [
  'bluetoothUnsupported',
  'noSerialService',
  'severalDevices',
  'unsupportedConfig',
  'unsupportedDevice',
];

export function isRetryableError(code: ConnectionErrorCode): boolean {
  return !PERMANENT_ERRORS.includes(code);
}
