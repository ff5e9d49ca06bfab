import { Paths } from 'expo-file-system';

import type { AppLifecycle } from '../AppLifecycle';
import type { Platform } from '../Platform';
import { createFilePicker, createPdfPrinter, shareSheet } from './fileExchange';
import { NativeFileStore } from './NativeFileStore';
import { clipboard, createDisplay, webBrowser } from './systemControls';

export type SystemAdapters = Omit<
  Platform,
  'clock' | 'lifecycle' | 'foregroundService' | 'serialPort' | 'bleSerial' | 'systemSettings'
>;

/** Returns the adapters that need only Expo's own native modules. */
export function createSystemAdapters(lifecycle: AppLifecycle): SystemAdapters {
  const cacheFiles = new NativeFileStore(Paths.cache.uri);
  return {
    documentFiles: new NativeFileStore(Paths.document.uri),
    recordingFiles: new NativeFileStore(`${Paths.document.uri}recordings/`),
    cacheFiles,
    shareSheet,
    filePicker: createFilePicker(cacheFiles),
    pdfPrinter: createPdfPrinter(cacheFiles),
    clipboard,
    webBrowser,
    display: createDisplay(lifecycle),
  };
}
