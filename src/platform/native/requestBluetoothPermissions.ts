import { PermissionsAndroid, Platform } from 'react-native';

import { TransportError } from '../TransportError';

const ANDROID_12_API_LEVEL = 31;

/** Prompts for the permissions that are missing, and rejects if one stays denied. */
export async function requestBluetoothPermissions(): Promise<void> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const permissions =
    Number(Platform.Version) >= ANDROID_12_API_LEVEL
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  const deniedPermission = permissions.find((name) => results[name] !== RESULTS.GRANTED);
  if (deniedPermission) {
    throw new TransportError(
      'bluetoothPermissionDenied',
      `the request for ${deniedPermission} returned ${results[deniedPermission]}`,
    );
  }
}
