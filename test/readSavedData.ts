import type { FakePlatform } from '../dev/fakes/createFakePlatform';
import type { SavedData } from '../src/models/schema/savedData';

/** Returns what the app has written to storage under key. */
export async function readSavedData({ documentFiles }: FakePlatform, key: keyof SavedData) {
  return JSON.parse(await documentFiles.readText(`${key}.json`))[key];
}
