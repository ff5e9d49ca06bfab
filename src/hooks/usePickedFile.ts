import { useCallback, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { findFileSizeError } from '../models/text/fileSize';
import type { ParseResult } from '../models/text/parseResult';

type PickedFileState<Content> =
  | { status: 'none' | 'reading' }
  | { status: 'refused'; error: string }
  | { status: 'parsed'; content: Content };

interface PickedFileActions<Content> {
  state: PickedFileState<Content>;
  /** Opens the picker, once for a double tap. Cancelling it changes nothing. */
  pickFile: () => void;
  closeFile: () => void;
}

/** A file over maxSizeMb is refused before it is read. */
export function usePickedFile<Content>(
  parseFile: (bytes: Uint8Array, fileName: string) => ParseResult<Content>,
  maxSizeMb: number,
): PickedFileActions<Content> {
  const { filePicker } = useServices().platform;
  const [state, setState] = useState<PickedFileState<Content>>({ status: 'none' });
  const isPicking = useRef(false);

  const pickFile = useCallback(() => {
    async function readFile(): Promise<void> {
      const file = await filePicker.pickFile();
      if (file === null) {
        return;
      }
      setState({ status: 'reading' });
      const sizeError = findFileSizeError(file.sizeBytes, maxSizeMb);
      const result: ParseResult<Content> = sizeError
        ? { error: sizeError }
        : parseFile(await file.readBytes(), file.name);
      setState(
        result.error === undefined
          ? { status: 'parsed', content: result.value }
          : { status: 'refused', error: result.error },
      );
    }

    if (!isPicking.current) {
      isPicking.current = true;
      readFile()
        .catch(() =>
          setState({
            status: 'refused',
            error: 'The file could not be opened. If it is in cloud storage, download it first.',
          }),
        )
        .finally(() => (isPicking.current = false));
    }
  }, [filePicker, parseFile, maxSizeMb]);

  return { state, pickFile, closeFile: () => setState({ status: 'none' }) };
}
