import { z } from 'zod';

import type { JsonObject } from './json';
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

/** Returns the refusal of a file whose format this version of the app does not know, or null. */
export function findVersionError({ version = FORMAT_VERSION }: JsonObject): string | null {
  return version === FORMAT_VERSION
    ? null
    : `This file has format version ${JSON.stringify(version)}, and this app reads version ${FORMAT_VERSION}.`;
}
