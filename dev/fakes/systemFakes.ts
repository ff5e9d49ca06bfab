import type {
  Clipboard,
  Display,
  FilePicker,
  PdfPrinter,
  PickedFile,
  ShareSheet,
  SystemSettings,
  WebBrowser,
} from '../../src/platform/Platform';
import type { FakeBleSerial } from './FakeBleSerial';
import { resolveFileUri, type FakeFileStore } from './FakeFileStore';

/** A system dialog that cannot be opened twice at once. */
class ModalDialog {
  private isShown = false;

  protected async showDialog(): Promise<void> {
    if (this.isShown) {
      throw new Error('another call is pending');
    }
    this.isShown = true;
    await Promise.resolve();
    this.isShown = false;
  }
}

export class FakeShareSheet extends ModalDialog implements ShareSheet {
  /** text is the content of the file at the time of sharing. */
  readonly sharedFiles: { uri: string; mimeType: string; name: string; text: string }[] = [];
  isSupported = true;

  constructor(private readonly stores: FakeFileStore[]) {
    super();
  }

  async isAvailable(): Promise<boolean> {
    return this.isSupported;
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    await this.showDialog();
    const { name, text } = resolveFileUri(this.stores, uri);
    this.sharedFiles.push({ uri, mimeType, name, text });
  }
}

export class FakeFilePicker extends ModalDialog implements FilePicker {
  private readonly queuedFiles: PickedFile[] = [];

  /** Sets the result of one pickFile(). With no file queued, the user cancels. */
  queueFile(name: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.queuedFiles.push({ name, sizeBytes: bytes.length, readBytes: async () => bytes });
  }

  async pickFile(): Promise<PickedFile | null> {
    await this.showDialog();
    return this.queuedFiles.shift() ?? null;
  }
}

/** Stores the HTML itself as the PDF file. */
export class FakePdfPrinter implements PdfPrinter {
  constructor(private readonly cacheFiles: FakeFileStore) {}

  async printToFile(html: string, fileName: string): Promise<string> {
    await this.cacheFiles.writeText(fileName, html);
    return this.cacheFiles.getFileUri(fileName);
  }
}

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}

export class FakeWebBrowser implements WebBrowser {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}

export class FakeDisplay implements Display {
  isRotationAllowed = false;
  private readonly keepAwakeTags = new Set<string>();

  async setKeepAwake(tag: string, isKeptAwake: boolean): Promise<void> {
    if (isKeptAwake) {
      this.keepAwakeTags.add(tag);
    } else {
      this.keepAwakeTags.delete(tag);
    }
  }

  async allowRotation(): Promise<void> {
    this.isRotationAllowed = true;
  }

  isKeptAwake(): boolean {
    return this.keepAwakeTags.size > 0;
  }
}

export class FakeSystemSettings implements SystemSettings {
  readonly calls: (keyof SystemSettings)[] = [];

  constructor(private readonly bleSerial: FakeBleSerial) {}

  async openAppSettings(): Promise<void> {
    this.calls.push('openAppSettings');
  }

  async openLocationSettings(): Promise<void> {
    this.calls.push('openLocationSettings');
  }

  async requestBluetoothEnable(): Promise<void> {
    this.calls.push('requestBluetoothEnable');
    this.bleSerial.setBluetoothOn(true);
  }
}
