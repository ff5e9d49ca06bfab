import { z } from 'zod';

import { profileSchema } from './profile';
import { quickMessageSchema } from './quickMessage';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

/** The "version" field of every file that the app writes as JSON. */
export const FORMAT_VERSION = 1;

export const savedDataSchema = z.object({
  profiles: z.array(profileSchema),
  quickMessages: z.array(quickMessageSchema),
  settings: settingsSchema,
});
export type SavedData = z.infer<typeof savedDataSchema>;

export const DEFAULT_SAVED_DATA: SavedData = {
  profiles: [],
  quickMessages: [],
  settings: DEFAULT_SETTINGS,
};
