import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { unlockAsync } from 'expo-screen-orientation';
import { Linking } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';
import type { Clipboard, Display, SystemSettings, WebBrowser } from '../Platform';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const webBrowser: WebBrowser = { openUrl: (url) => Linking.openURL(url) };

/**
 * Keep-awake is a flag of the activity's window, and Android can replace the activity in the
 * background. expo-keep-awake rejects while there is no activity and sets the flag only for its
 * first tag, so the tags are kept here and the flag is set again on each return to the foreground.
 */
export function createDisplay(lifecycle: AppLifecycle): Display {
  const tags = new Set<string>();

  async function applyKeepAwake(): Promise<void> {
    if (!lifecycle.isInForeground()) return;
    await deactivateKeepAwake();
    if (tags.size > 0) await activateKeepAwakeAsync();
  }

  lifecycle.on('foreground', () => void applyKeepAwake());
  return {
    setKeepAwake(tag, isKeptAwake) {
      if (isKeptAwake) tags.add(tag);
      else tags.delete(tag);
      return applyKeepAwake();
    },
    allowRotation: unlockAsync,
  };
}

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  // BleManager.enable() does nothing on Android 12 and later.
  requestBluetoothEnable: () =>
    Linking.sendIntent('android.bluetooth.adapter.action.REQUEST_ENABLE').catch(() =>
      Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
    ),
};
