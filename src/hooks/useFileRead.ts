import { useEffect, useMemo } from 'react';

import type { ReadControl } from '../services/recording/RecordingRowReader';
import { Store } from '../services/Store';
import { useStore } from './useStore';

export type FileRead<Result> =
  | { status: 'reading'; progress: number }
  | { status: 'finished'; result: Result }
  | { status: 'failed' };

/** Runs readFile, which must be memoised, and aborts it when it changes or the component unmounts. */
export function useFileRead<Result>(
  readFile: (control: ReadControl) => Promise<Result>,
): FileRead<Result> {
  // Each read has its own store, so an earlier result is never shown for a later read.
  const read = useMemo(
    () => ({ readFile, store: new Store<FileRead<Result>>({ status: 'reading', progress: 0 }) }),
    [readFile],
  );
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function setState(state: FileRead<Result>): void {
      if (!signal.aborted) {
        read.store.setState(state);
      }
    }
    read
      .readFile({ signal, onProgress: (progress) => setState({ status: 'reading', progress }) })
      .then(
        (result) => setState({ status: 'finished', result }),
        () => setState({ status: 'failed' }),
      );
    return () => controller.abort();
  }, [read]);
  return useStore(read.store);
}
