import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { FileStore } from '../FileStore';
import type { FilePicker, PdfPrinter, ShareSheet } from '../Platform';

/** A4 in points. Without textZoom, the page would follow the system font size. */
const PDF_PAGE_OPTIONS = { width: 595, height: 842, textZoom: 100 };
const PICKED_COPY_NAME = 'picked-file';

export const shareSheet: ShareSheet = {
  isAvailable: isAvailableAsync,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

export function createFilePicker(cacheFiles: FileStore): FilePicker {
  return {
    async pickFile() {
      // Providers disagree on the MIME type of CSV, so a narrower filter would disable valid files.
      // The picker's own copy would run on the UI thread, before the size can be checked.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      if (result.canceled) return null;
      const [{ name, uri, size }] = result.assets;
      const file = new File(uri);
      if (size) return { name, sizeBytes: size, readBytes: () => file.bytes() };

      // A provider need not report a size, so a copy is made on a background thread and measured.
      const copy = new File(cacheFiles.getFileUri(PICKED_COPY_NAME));
      await file.copy(copy, { overwrite: true });
      return { name, sizeBytes: copy.size, readBytes: () => copy.bytes() };
    },
  };
}

export function createPdfPrinter(cacheFiles: FileStore): PdfPrinter {
  return {
    async printToFile(html, fileName) {
      const { uri: temporaryUri } = await printToFileAsync({
        // A text register can hold a NUL, at which the conversion to a Java string would end html.
        html: html.replaceAll('\0', ' '),
        ...PDF_PAGE_OPTIONS,
      });
      const uri = cacheFiles.getFileUri(fileName);
      await new File(temporaryUri).move(new File(uri), { overwrite: true });
      return uri;
    },
  };
}
