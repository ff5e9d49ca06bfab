import type { FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { FakeFileStore } from '../../../dev/fakes/FakeFileStore';
import { FORMAT_VERSION } from '../../../src/models/schema/formatVersion';
import {
  DEFAULT_SAVED_DATA,
  type SavedData,
  type SavedDataKey,
} from '../../../src/models/schema/savedData';
import { SavedDataStorage } from '../../../src/services/storage/SavedDataStorage';
import { createSavedDataStores } from '../../../src/services/storage/savedDataStores';

/** contents maps each file name to its text, or to a value that is written as JSON. */
export async function createFiles(contents: Record<string, unknown>) {
  const files = new FakeFileStore();
  for (const [name, content] of Object.entries(contents)) {
    await files.writeText(name, typeof content === 'string' ? content : JSON.stringify(content));
  }
  return files;
}

/** Loads files as a start of the app does, and waits for any migration. */
export async function openStorage(files = new FakeFileStore()) {
  const stores = createSavedDataStores();
  const storage = new SavedDataStorage(files, stores);
  await storage.load();
  await storage.waitUntilSaved();

  /** Replaces the given parts of the saved data, and resolves to true if they were saved. */
  function saveData(data: Partial<SavedData>) {
    Object.entries(data).forEach(([key, state]) => stores[key].setState(state));
    return storage.waitUntilSaved();
  }

  return { files, stores, storage, saveData };
}

/** Returns the text of a backup that holds data. */
export function formatBackup(data: Partial<SavedData>) {
  return JSON.stringify({ version: FORMAT_VERSION, ...DEFAULT_SAVED_DATA, ...data });
}

/** Returns what the next start would load under key. It loads a copy, so the app's files stay as they are. */
export async function readSavedData(
  { documentFiles }: Pick<FakePlatform, 'documentFiles'>,
  key: SavedDataKey,
) {
  const { stores } = await openStorage(await createFiles(documentFiles.getTexts()));
  return stores[key].getState();
}

/** Returns the saved registers of the first profile. */
export async function readSavedRegisters(platform) {
  const [{ registers }] = await readSavedData(platform, 'profiles');
  return registers;
}
