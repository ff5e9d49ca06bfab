import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { LibraryMap } from '../devices/library/libraryIndex';
import type { ImportFile } from '../import/parseImportFile';
import type { PickedFileState } from './usePickedFile';

/** The largest maps block for seconds, so the screen first gets the time to show its progress. */
const UNPACK_DELAY_MS = 50;

/** Unpacks map, if there is one, and reports it as usePickedFile reports a file. */
export function useLibraryMapFile(map: LibraryMap | undefined): PickedFileState<ImportFile> {
  const { clock, deviceLibrary } = useServices();
  const [state, setState] = useState<PickedFileState<ImportFile>>({ status: 'reading' });
  useEffect(() => {
    if (map) {
      return clock.setTimer(() => {
        const { value: bytes, error = 'The library has been removed.' } =
          deviceLibrary.getState().archive?.unpackMap(map) ?? {};
        setState(
          bytes
            ? { status: 'parsed', content: { name: map.path, bytes } }
            : { status: 'failed', error },
        );
      }, UNPACK_DELAY_MS);
    }
  }, [clock, deviceLibrary, map]);
  return state;
}
