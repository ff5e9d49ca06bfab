import { Platform as ReactNativePlatform } from 'react-native';

import { createSystemAdapters } from '../../src/platform/native/createSystemAdapters';
import { NativeAppLifecycle } from '../../src/platform/native/NativeAppLifecycle';
import type { Platform } from '../../src/platform/Platform';
import { systemClock } from '../../src/platform/systemClock';
import { createFakeTransports, type FakeTransports } from '../fakes/createFakeTransports';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeForegroundService } from '../fakes/FakeForegroundService';
import { PhoneClock } from '../fakes/PhoneClock';
import { FakeSystemSettings } from '../fakes/systemFakes';
import { createBrowserAdapters } from './browserAdapters';

const BLE_CONNECT_DELAY_MS = 600;

export type DevPlatform = Platform &
  FakeTransports & { lifecycle: FakeAppLifecycle; foregroundService: FakeForegroundService };

/** Returns a Platform in real time for a browser or Expo Go, with simulated USB and BLE devices. */
export function createDevPlatform(): DevPlatform {
  const transports = createFakeTransports(systemClock, { recordsTraffic: false });
  transports.bleSerial.connectDelayMs = BLE_CONNECT_DELAY_MS;
  const lifecycle = createLifecycle();
  const foregroundService = new FakeForegroundService(lifecycle);
  return {
    ...transports,
    ...(ReactNativePlatform.OS === 'web'
      ? createBrowserAdapters()
      : createSystemAdapters(lifecycle)),
    lifecycle,
    foregroundService,
    clock: new PhoneClock(systemClock, lifecycle, { foregroundService }),
    systemSettings: new FakeSystemSettings(transports.bleSerial),
  };
}

/** Follows the panel as well as AppState, which in a browser is the page's visibility. */
function createLifecycle(): FakeAppLifecycle {
  const lifecycle = new FakeAppLifecycle();
  const hostLifecycle = new NativeAppLifecycle();
  hostLifecycle.on('background', () => lifecycle.enterBackground());
  hostLifecycle.on('foreground', () => lifecycle.enterForeground());
  return lifecycle;
}
