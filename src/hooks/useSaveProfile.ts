import { useProfilesDispatch } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import type { Profile } from '../models/schema/profile';

/** Returns a function that saves a profile under its own ID, with updatedAt set to the current time. */
export function useSaveProfile(): (profile: Profile) => void {
  const dispatch = useProfilesDispatch();
  const { clock } = useServices();
  return (profile) =>
    dispatch({ type: 'save', profile: { ...profile, updatedAt: clock.getEpochMs() } });
}
