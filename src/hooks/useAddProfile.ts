import { useProfiles, useProfilesDispatch } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import { createUniqueName } from '../models/profiles/uniqueName';
import { createId } from '../models/schema/id';
import type { Profile } from '../models/schema/profile';

/** Returns a function that saves a copy of source under a new ID and an unused name, so it overwrites nothing. */
export function useAddProfile(): (source: Profile) => Profile {
  const profiles = useProfiles();
  const dispatch = useProfilesDispatch();
  const { clock } = useServices();
  return (source) => {
    const epochMs = clock.getEpochMs();
    const profile = {
      ...source,
      id: createId(),
      name: createUniqueName(source.name, profiles),
      createdAt: epochMs,
      updatedAt: epochMs,
    };
    dispatch({ type: 'save', profile });
    return profile;
  };
}
