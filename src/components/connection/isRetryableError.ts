import type { ConnectionErrorCode } from '../../services/connection/connectionState';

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
