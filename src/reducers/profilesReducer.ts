import type { Profile } from '../models/schema/profile';
import { ITEM_SCHEMAS } from '../models/schema/savedData';
import { moveElement } from './moveElement';
import { upsertById } from './upsertById';

type ProfilesAction =
  | { type: 'save'; profile: Profile }
  | { type: 'delete'; id: string }
  | { type: 'move'; index: number; offset: number };

export function reduceProfiles(profiles: Profile[], action: ProfilesAction): Profile[] {
  switch (action.type) {
    case 'save':
      return upsertById(profiles, ITEM_SCHEMAS.profiles.parse(action.profile));
    case 'delete':
      return profiles.filter(({ id }) => id !== action.id);
    case 'move':
      return moveElement(profiles, action.index, action.offset);
  }
}
