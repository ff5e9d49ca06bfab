import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Recording } from '../services/recording/RecordingStorage';
import { useSubscribeWhileVisible } from './useSubscribeWhileVisible';

type RecordingList = Recording[] | 'loading' | 'failed';

/** Lists the recordings again after each change to them. */
export function useRecordings(): RecordingList {
  const { recordingStorage } = useServices();
  const [recordings, setRecordings] = useState<RecordingList>('loading');
  const subscribe = useSubscribeWhileVisible(
    useCallback((listener) => recordingStorage.on('change', listener), [recordingStorage]),
  );
  useEffect(() => {
    let latestRequestId = 0;
    async function loadRecordings(): Promise<void> {
      const requestId = ++latestRequestId;
      const result = await recordingStorage.listRecordings().catch(() => 'failed' as const);
      if (requestId === latestRequestId) {
        setRecordings(result);
      }
    }
    void loadRecordings();
    return subscribe(() => void loadRecordings());
  }, [recordingStorage, subscribe]);
  return recordings;
}
