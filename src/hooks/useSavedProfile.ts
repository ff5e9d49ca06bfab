import { useServices } from '../context/ServicesContext';
import type { Profile } from '../models/schema/profile';
import { useSnapshot } from './useStore';

/** Returns the saved profile, or null if it was deleted. An edit does not render a hidden screen. */
export function useSavedProfile(profileId: string): Profile | null {
  const { profiles } = useServices().savedData;
  return useSnapshot(
    profiles.subscribe,
    () => profiles.getState().find(({ id }) => id === profileId) ?? null,
  );
}
