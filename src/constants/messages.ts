import { MAX_PROFILE_REGISTER_COUNT } from '../models/schema/profile';

export const REGISTER_LIMIT_MESSAGE = `A profile holds at most ${MAX_PROFILE_REGISTER_COUNT} registers`;
export const INVALID_FIELD_MESSAGE = 'Correct the marked field first';
