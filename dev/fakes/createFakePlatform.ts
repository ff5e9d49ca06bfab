import type { Platform } from '../../src/platform/Platform';
import type { SimulatedBus } from '../simulator/SimulatedBus';
import {
  createFakeTransports,
  type FakeTransportOptions,
  type FakeTransports,
} from './createFakeTransports';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeFileStore } from './FakeFileStore';
import { FakeForegroundService } from './FakeForegroundService';
import { PhoneClock } from './PhoneClock';
import {
  FakeClipboard,
  FakeDisplay,
  FakeFilePicker,
  FakePdfPrinter,
  FakeShareSheet,
  FakeSystemSettings,
  FakeWebBrowser,
} from './systemFakes';

export interface FakePlatformOptions extends FakeTransportOptions {
  /** Rounds the app's timers up to 16.7 ms display frames. */
  hasFrameTimers?: boolean;
  /** Pass the stores of an earlier platform to simulate a restart. */
  documentFiles?: FakeFileStore;
  recordingFiles?: FakeFileStore;
}

export interface FakePlatform extends Omit<Platform, keyof FakeTransports>, FakeTransports {
  /** The exact time, which the simulated devices use and the test advances. */
  fakeClock: FakeClock;
  /** The app's view of fakeClock. */
  clock: PhoneClock;
  /** The bus of the CH340 and the HM-10. */
  bus: SimulatedBus;
  lifecycle: FakeAppLifecycle;
  foregroundService: FakeForegroundService;
  documentFiles: FakeFileStore;
  recordingFiles: FakeFileStore;
  cacheFiles: FakeFileStore;
  shareSheet: FakeShareSheet;
  filePicker: FakeFilePicker;
  pdfPrinter: FakePdfPrinter;
  clipboard: FakeClipboard;
  webBrowser: FakeWebBrowser;
  display: FakeDisplay;
  systemSettings: FakeSystemSettings;
}

/** Returns a Platform on fake time, for tests and benchmarks in Node. */
export function createFakePlatform({
  hasFrameTimers,
  documentFiles = new FakeFileStore('documents'),
  recordingFiles = new FakeFileStore('documents/recordings'),
  ...transportOptions
}: FakePlatformOptions = {}): FakePlatform {
  const fakeClock = new FakeClock();
  const lifecycle = new FakeAppLifecycle();
  const foregroundService = new FakeForegroundService(lifecycle);
  const transports = createFakeTransports(fakeClock, transportOptions);
  const cacheFiles = new FakeFileStore('cache');
  return {
    ...transports,
    fakeClock,
    clock: new PhoneClock(fakeClock, lifecycle, { hasFrameTimers, foregroundService }),
    bus: transports.simulator.buses.ch340,
    lifecycle,
    foregroundService,
    documentFiles,
    recordingFiles,
    cacheFiles,
    shareSheet: new FakeShareSheet([documentFiles, recordingFiles, cacheFiles]),
    filePicker: new FakeFilePicker(),
    pdfPrinter: new FakePdfPrinter(cacheFiles),
    clipboard: new FakeClipboard(),
    webBrowser: new FakeWebBrowser(),
    display: new FakeDisplay(),
    systemSettings: new FakeSystemSettings(transports.bleSerial),
  };
}
