import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { FileStore } from '../FileStore';
import type { FilePicker, PdfPrinter, ShareSheet } from '../Platform';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const shareSheet: ShareSheet = {
  isAvailable: isAvailableAsync,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

export const filePicker: FilePicker = {
  async pickFile() {
    // Providers disagree on the MIME type of CSV, so a narrower filter would disable valid files.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    // The size is that of the copy, because a provider need not report one.
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};

export function createPdfPrinter(cacheFiles: FileStore): PdfPrinter {
  return {
    async printToFile(html, fileName) {
      const { uri: temporaryUri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
      const uri = cacheFiles.getFileUri(fileName);
      await new File(temporaryUri).move(new File(uri), { overwrite: true });
      return uri;
    },
  };
}
