import { useEffect, useState } from 'react';

import type { ImportSource } from '../import/importSource';
import { openImportFile, type ImportFile } from '../import/parseImportFile';
import type { ParseResult } from '../models/text/parseResult';

const UNREADABLE_FILE_ERROR =
  'Its contents could not be read. Save its registers as CSV, and import that.';

/** Returns null while file is being parsed. */
export function useImportSource(file: ImportFile): ParseResult<ImportSource> | null {
  const [parsed, setParsed] = useState<{ file: ImportFile; result: ParseResult<ImportSource> }>();
  useEffect(() => {
    const controller = new AbortController();
    void openImportFile(file, controller.signal)
      .catch(() => ({ error: UNREADABLE_FILE_ERROR }))
      .then((result) => {
        if (!controller.signal.aborted) {
          setParsed({ file, result });
        }
      });
    return () => controller.abort();
  }, [file]);
  return parsed?.file === file ? parsed.result : null;
}
