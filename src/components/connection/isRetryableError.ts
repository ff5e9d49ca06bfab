import type { TransportErrorCode } from '../../platform/TransportError';

const PERMANENT_ERRORS: TransportErrorCode[] = [
  'bluetoothUnsupported',
  'noSerialService',
  'severalDevices',
  'unsupportedConfig',
  'unsupportedDevice',
];

export function isRetryableError(code: TransportErrorCode): boolean {
  return !PERMANENT_ERRORS.includes(code);
}
