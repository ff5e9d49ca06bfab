import type { SystemAdapters } from '../../src/platform/native/createSystemAdapters';
import type { PickedFile } from '../../src/platform/Platform';
import { FakeFileStore, resolveFileUri } from '../fakes/FakeFileStore';
import { FakeDisplay, FakePdfPrinter } from '../fakes/systemFakes';

/** The parts of Platform that the dev app takes from the browser or the phone. */
/** A Map that is loaded from localStorage and writes through to it. */
class LocalStorageMap extends Map<string, string> {
  constructor(private readonly keyPrefix: string) {
    super();
    for (const [key, text] of Object.entries<string>(localStorage)) {
      if (key.startsWith(keyPrefix)) {
        super.set(key.slice(keyPrefix.length), text);
      }
    }
  }

  override set(name: string, text: string): this {
    localStorage.setItem(this.keyPrefix + name, text);
    return super.set(name, text);
  }

  override delete(name: string): boolean {
    localStorage.removeItem(this.keyPrefix + name);
    return super.delete(name);
  }
}

export function createBrowserAdapters(): SystemAdapters {
  const documentFiles = new FakeFileStore('documents', new LocalStorageMap('documents/'));
  const recordingFiles = new FakeFileStore('recordings', new LocalStorageMap('recordings/'));
  const cacheFiles = new FakeFileStore('cache');
  const htmlPrinter = new FakePdfPrinter(cacheFiles);
  return {
    documentFiles,
    recordingFiles,
    cacheFiles,
    shareSheet: {
      isAvailable: async () => true,
      async shareFile(uri, mimeType) {
        const { name, text } = resolveFileUri([documentFiles, recordingFiles, cacheFiles], uri);
        downloadFile(new File([text], name, { type: mimeType }));
      },
    },
    filePicker: { pickFile },
    pdfPrinter: {
      printToFile: (html, fileName) =>
        htmlPrinter.printToFile(html, fileName.replace(/\.pdf$/, '.html')),
    },
    clipboard: { copyText: async (text) => navigator.clipboard.writeText(text) },
    display: new FakeDisplay(),
  };
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.item(0);
      resolve(file ? createPickedFile(file) : null);
    });
    input.click();
  });
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
