import { useEffect } from 'react';

import { useProfiles } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';

/** Passes edits and the deletion of the polled profile to the poller. */
export function usePolledProfileSync(): void {
  const { poller } = useServices();
  const profiles = useProfiles();
  useEffect(() => poller.syncProfiles(profiles), [poller, profiles]);
}
