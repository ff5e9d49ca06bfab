import { useRef } from 'react';

import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';

interface ShareActions {
  /** createFile resolves to the URI of the file. */
  shareFile: (createFile: () => Promise<string>, mimeType: string) => Promise<void>;
  /** Shares text as a file in the cache directory. */
  shareText: (fileName: string, text: string, mimeType: string) => Promise<void>;
}

/** Opens the share sheet, once for a double tap. A failure shows a notice. */
export function useShare(): ShareActions {
  const { shareSheet, cacheFiles } = useServices().platform;
  const showNotice = useShowNotice();
  const isSharing = useRef(false);

  async function shareFile(createFile: () => Promise<string>, mimeType: string): Promise<void> {
    if (isSharing.current) {
      return;
    }
    isSharing.current = true;
    try {
      if (await shareSheet.isAvailable()) {
        await shareSheet.shareFile(await createFile(), mimeType);
      } else {
        showNotice('Sharing is not available on this phone.');
      }
    } catch {
      showNotice('Could not share the file. Check that the phone has free storage.');
    }
    isSharing.current = false;
  }

  function shareText(fileName: string, text: string, mimeType: string): Promise<void> {
    return shareFile(async () => {
      await cacheFiles.writeText(fileName, text);
      return cacheFiles.getFileUri(fileName);
    }, mimeType);
  }

  return { shareFile, shareText };
}
