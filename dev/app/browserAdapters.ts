import type { SystemAdapters } from '../../src/platform/native/createSystemAdapters';
import type { PickedFile } from '../../src/platform/Platform';
import { FakeFileStore, resolveFileUri } from '../fakes/FakeFileStore';
import { FakeDisplay, FakePdfPrinter } from '../fakes/systemFakes';
import { IndexedDbMirror } from './IndexedDbMirror';

export function createBrowserAdapters(): SystemAdapters {
  const documentFiles = new FakeFileStore('documents', new IndexedDbMirror('documents'));
  const recordingFiles = new FakeFileStore('recordings', new IndexedDbMirror('recordings'));
  const cacheFiles = new FakeFileStore('cache');
  const htmlPrinter = new FakePdfPrinter(cacheFiles);
  return {
    documentFiles,
    recordingFiles,
    cacheFiles,
    shareSheet: {
      isAvailable: async () => true,
      async shareFile(uri, mimeType) {
        const { name, bytes } = resolveFileUri([documentFiles, recordingFiles, cacheFiles], uri);
        downloadFile(new File([bytes], name, { type: mimeType }));
      },
    },
    filePicker: { pickFile },
    pdfPrinter: {
      printToFile: (html, fileName) =>
        htmlPrinter.printToFile(html, fileName.replace(/\.pdf$/, '.html')),
    },
    clipboard: { copyText: async (text) => navigator.clipboard.writeText(text) },
    webBrowser: { openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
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
