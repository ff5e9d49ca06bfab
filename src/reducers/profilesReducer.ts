import isEqual from 'fast-deep-equal';
import { moveElement, upsertById } from '../models/lists/itemLists';
import type { Profile } from '../models/schema/profile';
import { ITEM_SCHEMAS } from '../models/schema/savedData';

type ProfilesAction =
  | { type: 'save'; profile: Profile }
  | { type: 'delete'; id: string }
  | { type: 'move'; index: number; offset: number };

export function reduceProfiles(profiles: Profile[], action: ProfilesAction): Profile[] {
  switch (action.type) {
    case 'save': {
      // Parsing copies every register, and a debug build of React diffs each copy in every component.
      const parsed = ITEM_SCHEMAS.profiles.parse(action.profile);
      return upsertById(profiles, isEqual(parsed, action.profile) ? action.profile : parsed);
    }
    case 'delete':
      return profiles.filter(({ id }) => id !== action.id);
    case 'move':
      return moveElement(profiles, action.index, action.offset);
  }
}
