import { reduceProfiles } from '../reducers/profilesReducer';
import { createReducerContext } from './createReducerContext';

export const [ProfilesProvider, useProfiles, useProfilesDispatch] = createReducerContext(
  'profiles',
  reduceProfiles,
);
