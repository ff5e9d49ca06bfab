import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { PhoneClock } from '../../dev/fakes/PhoneClock';
import { NativeForegroundService } from '../../src/platform/native/NativeForegroundService';
import { BackgroundActionsModuleDouble } from './BackgroundActionsModuleDouble';

/** Returns the real adapter and the library's own JavaScript over a double of the native module. */
export function createForegroundServiceFixture({ apiLevel = 36 } = {}) {
  const clock = new FakeClock();
  const lifecycle = new FakeAppLifecycle();
  const android = new BackgroundActionsModuleDouble(clock, lifecycle);
  Object.assign(NativeModules.RNBackgroundActions, android.nativeModule);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const requestPermission = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockReset()
    .mockResolvedValue('granted');
  const service = new NativeForegroundService(lifecycle, new PhoneClock(clock, lifecycle));
  return { clock, lifecycle, android, requestPermission, service };
}
