export type TransportErrorCode =
  | 'usbPermissionDenied'
  | 'deviceNotFound'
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
  | 'noSerialService';

/** The only error that SerialPort and BleSerial reject with. The message is technical; screens use the code. */
export class TransportError extends Error {
  override readonly name = 'TransportError';

  constructor(
    readonly code: TransportErrorCode,
    message: string,
  ) {
    super(message);
  }
}
