import { useProfiles } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import type { Profile } from '../models/schema/profile';
import { useStore } from './useStore';

/** Returns the profile in the version that its readings belong to, or null if it was deleted. */
export function useMonitoredProfile(profileId: string): Profile | null {
  const polledProfile = useStore(useServices().poller).profile;
  const savedProfile = useProfiles().find(({ id }) => id === profileId) ?? null;
  return polledProfile?.id === profileId ? polledProfile : savedProfile;
}
