import { useProfiles } from '../context/ProfilesContext';
import type { Profile } from '../models/schema/profile';

/** Returns the saved profile, or null if it was deleted. */
export function useMonitoredProfile(profileId: string): Profile | null {
  return useProfiles().find(({ id }) => id === profileId) ?? null;
}
