import { useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns the ID of the profile that is being polled, or null. */
export function usePolledProfileId(): string | null {
  const { readingFeed } = useServices();
  return useSyncExternalStore(readingFeed.subscribe, readingFeed.getActiveId);
}
