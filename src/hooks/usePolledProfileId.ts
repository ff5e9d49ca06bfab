import { useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns the ID of the profile that is being polled, or null. */
export function usePolledProfileId(): string | null {
  const { poller } = useServices();
  return useSyncExternalStore(poller.subscribe, poller.getPolledId);
}
