import { TransportError, type TransportErrorCode } from '../TransportError';

export const ERROR_CODE_BY_NATIVE_CODE: Record<string, TransportErrorCode | undefined> = {
  device_not_found: 'deviceNotFound',
  driver_not_found: 'unsupportedDevice',
  not_enough_ports: 'deviceNotFound',
  permission_denied: 'usbPermissionDenied',
  open_failed: 'openFailed',
  unsupported_parameters: 'unsupportedConfig',
  device_not_open: 'notOpen',
  device_not_open_or_closed: 'notOpen',
  send_failed: 'writeFailed',
};

/** Converts a rejection of the native USB module; defaultCode applies if its code is unknown. */
export function convertUsbError(error: unknown, defaultCode: TransportErrorCode): TransportError {
  const { code = '', message } = error as Error & { code?: string };
  return new TransportError(ERROR_CODE_BY_NATIVE_CODE[code] ?? defaultCode, message);
}
