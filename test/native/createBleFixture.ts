import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { PhoneClock } from '../../dev/fakes/PhoneClock';
import { NativeBleSerial } from '../../src/platform/native/NativeBleSerial';
import { BlePlxModuleDouble } from './BlePlxModuleDouble';

/** Returns the real adapter and the library's own BleManager over a double of the native module. */
export async function createBleFixture({ apiLevel = 36, ...peripheral } = {}) {
  const clock = new FakeClock();
  const lifecycle = new FakeAppLifecycle();
  const ble = new BlePlxModuleDouble(clock);
  Object.assign(ble.peripheral, peripheral);
  Object.assign(NativeModules.BlePlx, ble.nativeModule);
  // Removes the previous test's listeners from the singleton.
  await new BleManager().destroy();

  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const permissions = { result: 'granted', requestedNames: [] };
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    permissions.requestedNames = names;
    return Object.fromEntries(names.map((name) => [name, permissions.result]));
  });

  const bleSerial = new NativeBleSerial(lifecycle, new PhoneClock(clock, lifecycle));
  return { clock, lifecycle, ble, permissions, bleSerial };
}
