import type { FakePlatform } from '../dev/fakes/createFakePlatform';
import type { SavedDataKey } from '../src/models/schema/savedData';
import { createFiles, openStorage } from './storageFixture';

/** Returns what the next start would load under key. It loads a copy, so the app's files stay as they are. */
export async function readSavedData(
  { documentFiles }: Pick<FakePlatform, 'documentFiles'>,
  key: SavedDataKey,
) {
  const { stores } = await openStorage(await createFiles(documentFiles.getTexts()));
  return stores[key].getState();
}
