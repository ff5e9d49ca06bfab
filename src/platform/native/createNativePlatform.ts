import { Paths } from 'expo-file-system';
import { NativeEventEmitter, NativeModules } from 'react-native';

import type { Platform } from '../Platform';
import { systemClock } from '../systemClock';
import { createPdfPrinter, filePicker, shareSheet } from './fileExchange';
import { NativeAppLifecycle } from './NativeAppLifecycle';
import { NativeBleSerial } from './NativeBleSerial';
import { NativeFileStore } from './NativeFileStore';
import { NativeSerialPort } from './NativeSerialPort';
import { clipboard, createDisplay, systemSettings } from './systemControls';

/** Call it once: the adapters listen to native events for the life of the process. */
export function createNativePlatform(): Platform {
  const lifecycle = new NativeAppLifecycle();
  const usbModule = NativeModules.UsbSerialportForAndroid;
  const usbEvents = new NativeEventEmitter(usbModule);
  const cacheFiles = new NativeFileStore(Paths.cache.uri);
  return {
    clock: systemClock,
    lifecycle,
    serialPort: new NativeSerialPort(usbModule, usbEvents, lifecycle, systemClock),
    bleSerial: new NativeBleSerial(lifecycle, systemClock),
    documentFiles: new NativeFileStore(Paths.document.uri),
    recordingFiles: new NativeFileStore(`${Paths.document.uri}recordings/`),
    cacheFiles,
    shareSheet,
    filePicker,
    pdfPrinter: createPdfPrinter(cacheFiles),
    clipboard,
    display: createDisplay(lifecycle),
    systemSettings,
  };
}
