import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { unlockAsync } from 'expo-screen-orientation';
import { Linking } from 'react-native';

import type { Clipboard, Display, SystemSettings } from '../Platform';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const display: Display = {
  setKeepAwake: (tag, isKeptAwake) =>
    isKeptAwake ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag),
  allowRotation: unlockAsync,
};

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  // BleManager.enable() does nothing on Android 12 and later.
  requestBluetoothEnable: () =>
    Linking.sendIntent('android.bluetooth.adapter.action.REQUEST_ENABLE').catch(() =>
      Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
    ),
};
