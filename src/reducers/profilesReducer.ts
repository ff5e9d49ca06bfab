import { z } from 'zod';

import { profileSchema, type Profile } from '../models/schema/profile';
import { upsertById } from './upsertById';

type ProfilesAction = { type: 'save'; profile: Profile } | { type: 'delete'; id: string };

/** Compiled, because a restore saves every profile of a backup at once. */
const compiledProfileSchema = z.compile(profileSchema);

export function reduceProfiles(profiles: Profile[], action: ProfilesAction): Profile[] {
  switch (action.type) {
    case 'save':
      // One invalid profile would make the whole file unreadable at the next start.
      return upsertById(profiles, compiledProfileSchema.parse(action.profile));
    case 'delete':
      return profiles.filter(({ id }) => id !== action.id);
  }
}
