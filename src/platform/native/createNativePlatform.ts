import { NativeEventEmitter, NativeModules } from 'react-native';

import type { Platform } from '../Platform';
import { systemClock } from '../systemClock';
import { createSystemAdapters } from './createSystemAdapters';
import { NativeAppLifecycle } from './NativeAppLifecycle';
import { NativeBleSerial } from './NativeBleSerial';
import { NativeForegroundService } from './NativeForegroundService';
import { NativeSerialPort } from './NativeSerialPort';
import { systemSettings } from './systemControls';

/** Call it once: the adapters listen to native events for the life of the process. */
export function createNativePlatform(): Platform {
  const lifecycle = new NativeAppLifecycle();
  const usbModule = NativeModules.UsbSerialportForAndroid;
  const usbEvents = new NativeEventEmitter(usbModule);
  return {
    clock: systemClock,
    lifecycle,
    foregroundService: new NativeForegroundService(lifecycle, systemClock),
    serialPort: new NativeSerialPort(usbModule, usbEvents, lifecycle, systemClock),
    bleSerial: new NativeBleSerial(lifecycle, systemClock),
    ...createSystemAdapters(lifecycle),
    systemSettings,
  };
}
