import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Profile } from '../models/schema/profile';
import { EMPTY_READING_ENTRY, type ReadingEntry } from '../services/monitor/ReadingStore';

/** Re-renders only for this register. profile must come from useMonitoredProfile. */
export function useReading(profile: Profile, registerId: string): ReadingEntry {
  const { poller } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => poller.readings.subscribe(registerId, listener),
    [poller, registerId],
  );
  return useSyncExternalStore(subscribe, () =>
    poller.getState().profile === profile
      ? poller.readings.getEntry(registerId)
      : EMPTY_READING_ENTRY,
  );
}
