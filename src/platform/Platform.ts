import type { AppLifecycle } from './AppLifecycle';
import type { BleSerial } from './BleSerial';
import type { Clock } from './Clock';
import type { FileStore } from './FileStore';
import type { ForegroundService } from './ForegroundService';
import type { SerialPort } from './SerialPort';

export interface ShareSheet {
  isAvailable(): Promise<boolean>;
  /**
   * Resolves alike on share and on cancel, and rejects while another call is pending.
   * The receiver may read the file later, so it must not be deleted.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null on cancel, and rejects while another call is pending. */
  pickFile(): Promise<PickedFile | null>;
}

export interface PdfPrinter {
  /** Renders html as an A4 PDF named fileName in the cache directory and returns its URI. */
  printToFile(html: string, fileName: string): Promise<string>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface WebBrowser {
  /** Hands url to the phone's browser. Rejects if the phone has none. */
  openUrl(url: string): Promise<void>;
}

export interface Display {
  /** The screen stays on while any tag is set. */
  setKeepAwake(tag: string, isKeptAwake: boolean): Promise<void>;
  /** Lets the screen follow the phone's rotation. */
  allowRotation(): Promise<void>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  /** Shows Android's prompt. BleSerial raises poweredOn if the user accepts. */
  requestBluetoothEnable(): Promise<void>;
}

/** Everything that the app needs from the phone. An entry point passes it to App. */
export interface Platform {
  clock: Clock;
  lifecycle: AppLifecycle;
  foregroundService: ForegroundService;
  serialPort: SerialPort;
  bleSerial: BleSerial;
  /** Profiles, quick messages, settings and the device library. */
  documentFiles: FileStore;
  /** A subdirectory of the document directory. */
  recordingFiles: FileStore;
  /** Exports; Android may delete them. */
  cacheFiles: FileStore;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  pdfPrinter: PdfPrinter;
  clipboard: Clipboard;
  webBrowser: WebBrowser;
  display: Display;
  systemSettings: SystemSettings;
}
