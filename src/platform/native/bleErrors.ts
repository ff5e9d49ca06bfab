import { BleAndroidErrorCode, BleErrorCode, type BleError } from 'react-native-ble-plx';

import { TransportError, type TransportErrorCode } from '../TransportError';

const ERROR_CODE_BY_BLE_CODE: Partial<Record<BleErrorCode, TransportErrorCode>> = {
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothPermissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** Converts an error of react-native-ble-plx; defaultCode applies unless the phone is the cause. */
export function convertBleError(error: unknown, defaultCode: TransportErrorCode): TransportError {
  if (error instanceof TransportError) return error;
  const { errorCode, reason, message } = error as BleError;
  return new TransportError(ERROR_CODE_BY_BLE_CODE[errorCode] ?? defaultCode, reason ?? message);
}

/** Android's GATT status 133, with which a connection to a working device fails intermittently. */
export function isGenericGattError(error: unknown): boolean {
  return (error as BleError).androidErrorCode === BleAndroidErrorCode.Error;
}

export function isDisconnectionError(error: unknown): boolean {
  const { errorCode } = error as BleError;
  return [BleErrorCode.DeviceDisconnected, BleErrorCode.DeviceNotConnected].includes(errorCode);
}
