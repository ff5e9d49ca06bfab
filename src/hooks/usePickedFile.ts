import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { findFileSizeError } from '../models/text/fileSize';
import type { ParseResult } from '../models/text/parseResult';
import { Store } from '../services/Store';
import { useRetainedState } from './useRetainedState';
import { useStore } from './useStore';

export type PickedFileState<Content> =
  | { status: 'none' | 'reading' }
  | { status: 'failed'; error: string }
  | { status: 'parsed'; content: Content };

interface PickedFileActions<Content> {
  state: PickedFileState<Content>;
  /** Opens the picker, unless it is open. Cancelling it changes nothing. */
  pickFile: () => void;
  closeFile: () => void;
}

/** A file over maxSizeMb is rejected before it is read. */
export function usePickedFile<Content>(
  parseFile: (
    bytes: Uint8Array,
    fileName: string,
  ) => ParseResult<Content> | Promise<ParseResult<Content>>,
  maxSizeMb: number,
  { opensWithScreen = false }: { opensWithScreen?: boolean } = {},
): PickedFileActions<Content> {
  const { filePicker } = useServices().platform;
  // Android can recreate the activity behind the picker. A store passes the file to the new screen.
  // Its state is null only at first, so the new screen does not open the picker again.
  const [store] = useRetainedState(
    'pickedFile',
    () => new Store<PickedFileState<Content> | null>(null),
  );
  const isPicking = useRef(false);

  const pickFile = useCallback(() => {
    async function readFile(): Promise<void> {
      const file = await filePicker.pickFile();
      if (file === null) {
        return;
      }
      store.setState({ status: 'reading' });
      const sizeError = findFileSizeError(file.sizeBytes, maxSizeMb);
      const result: ParseResult<Content> = sizeError
        ? { error: sizeError }
        : await parseFile(await file.readBytes(), file.name);
      store.setState(
        result.error === undefined
          ? { status: 'parsed', content: result.value }
          : { status: 'failed', error: result.error },
      );
    }

    if (!isPicking.current) {
      isPicking.current = true;
      readFile()
        .catch(() =>
          store.setState({
            status: 'failed',
            error: 'The file could not be opened. If it is in cloud storage, download it first.',
          }),
        )
        .finally(() => (isPicking.current = false));
    }
  }, [filePicker, parseFile, maxSizeMb, store]);

  useEffect(() => {
    if (opensWithScreen && store.getState() === null) {
      store.setState({ status: 'none' });
      pickFile();
    }
  }, [opensWithScreen, store, pickFile]);

  return {
    state: useStore(store) ?? { status: 'none' },
    pickFile,
    closeFile: () => store.setState({ status: 'none' }),
  };
}
