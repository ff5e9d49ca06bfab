import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { EMPTY_READING_ENTRY, type ReadingEntry } from '../models/monitor/liveness';
import type { Profile } from '../models/schema/profile';
import { useSnapshot } from './useStore';

/** Re-renders only for this register. The entry is empty unless profile is the saved version. */
export function useReading(profile: Profile, registerId: string): ReadingEntry {
  const { readingFeed } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => readingFeed.readings.subscribe(registerId, listener),
    [readingFeed, registerId],
  );
  return useSnapshot(subscribe, () =>
    readingFeed.getProfile() === profile
      ? readingFeed.readings.getEntry(registerId)
      : EMPTY_READING_ENTRY,
  );
}
