import { FakeFileStore } from '../../../dev/fakes/FakeFileStore';
import { createProfile } from '../../models/schema/profile';
import { DEFAULT_SAVED_DATA } from '../../models/schema/savedData';
import { SavedDataStorage } from './SavedDataStorage';
import { createSavedDataStores, getSavedData } from './savedDataStores';

async function loadStorage(files = new FakeFileStore('documents')) {
  const stores = createSavedDataStores();
  const storage = new SavedDataStorage(files, stores);
  await storage.load();
  const saveProfiles = (profiles) => {
    stores.profiles.setState(profiles);
    return storage.retrySave();
  };
  const saveProfile = (name: string) =>
    saveProfiles([createProfile({ id: 'a', createdAt: 0, name })]);
  return { files, stores, storage, saveProfile, saveProfiles };
}

async function loadProfileName(files: FakeFileStore) {
  const { stores } = await loadStorage(files);
  return getSavedData(stores).profiles[0]?.name;
}

it('loads defaults when no file exists', async () => {
  const { stores } = await loadStorage();

  expect(getSavedData(stores)).toEqual(DEFAULT_SAVED_DATA);
});

it('writes only the file whose data changed', async () => {
  const { files, saveProfile } = await loadStorage();

  await saveProfile('Boiler');

  expect(Object.keys(files.getTexts())).toEqual(['profiles.json']);
});

it('keeps the last of several overlapping saves', async () => {
  const { files, saveProfile } = await loadStorage();

  await Promise.all(['First', 'Second', 'Third'].map(saveProfile));

  expect(await loadProfileName(files)).toBe('Third');
});

it.each([1, 2, 3, 4, 5, 6, 7])(
  'has the old or the new data after a crash at operation %d of a save',
  async (operationNumber) => {
    const { files, saveProfile } = await loadStorage();
    await saveProfile('Old');

    files.crashAtOperation(operationNumber);
    await saveProfile('New');
    files.recoverFromCrash();

    expect(await loadProfileName(files)).toMatch(/^(Old|New)$/);
  },
);

it.each([
  ['truncated', '{"version":1,"profiles":[{'],
  ['invalid', '{"version":1,"profiles":[{"name":5}]}'],
  ['from a later version', '{"version":2,"profiles":[]}'],
])('keeps a file that is %s under an unused .bak name', async (_name, text) => {
  const files = new FakeFileStore('documents');
  await files.writeText('profiles.json.bak', 'an earlier backup');
  await files.writeText('profiles.json', text);

  await loadStorage(files);

  expect(files.getTexts()).toEqual({
    'profiles.json.bak': 'an earlier backup',
    'profiles.json.2.bak': text,
  });
});

it('keeps the old data when the disk is full', async () => {
  const { files, saveProfile } = await loadStorage();
  await saveProfile('Old');

  files.isDiskFull = true;
  await saveProfile('New');

  expect(await loadProfileName(files)).toBe('Old');
});

it.each([1, 2, 3, 4, 5])(
  'keeps a revert that follows a failure at operation %d of a save',
  async (operationNumber) => {
    const { files, stores, saveProfile, saveProfiles } = await loadStorage();
    await saveProfile('Old');
    const oldData = getSavedData(stores);
    files.crashAtOperation(operationNumber);
    await saveProfile('New');
    files.recoverFromCrash();

    await saveProfiles(oldData.profiles);

    expect(await loadProfileName(files)).toBe('Old');
  },
);

it.each([1, 2, 3, 4, 5])(
  'has readable data after a failure at operation %d and a crash in the next save',
  async (failedOperation) => {
    for (const crashedOperation of [1, 2, 3, 4, 5, 6]) {
      const { files, saveProfile } = await loadStorage();
      await saveProfile('Old');
      for (const operationNumber of [failedOperation, crashedOperation]) {
        files.crashAtOperation(operationNumber);
        await saveProfile('New');
        files.recoverFromCrash();
      }

      expect(await loadProfileName(files)).toMatch(/^(Old|New)$/);
    }
  },
);

it('does not overwrite a file that could not be loaded at the start', async () => {
  const files = new FakeFileStore('documents');
  await (await loadStorage(files)).saveProfile('Old');
  files.crashAtOperation(0);
  const { saveProfile } = await loadStorage(files);
  files.recoverFromCrash();

  await saveProfile('New');

  expect(await files.readText('profiles.json.bak')).toContain('"Old"');
});

it('keeps the old data instead of data that it could not load again', async () => {
  const { files, stores, storage, saveProfile, saveProfiles } = await loadStorage();
  await saveProfile('Old');
  const data = getSavedData(stores);

  await saveProfiles([{ ...data.profiles[0], pollMs: NaN }]);

  expect(storage.getState().unsavedKeys).toEqual(['profiles']);
  expect(await loadProfileName(files)).toBe('Old');
});

it('loads a profile that has only the required fields', async () => {
  const files = new FakeFileStore('documents');
  const register = {
    id: 'r',
    label: 'T',
    fc: 3,
    address: 0,
    dataType: 'int16',
    wordOrder: 'AB_CD',
    scale: 1,
    offset: 0,
    unit: '',
  };
  const profile = {
    id: 'a',
    name: 'Plain',
    slaveId: 1,
    pollMs: 1000,
    timeoutMs: 500,
    registers: [register],
    createdAt: 0,
    updatedAt: 0,
  };
  await files.writeText('profiles.json', JSON.stringify({ version: 1, profiles: [profile] }));

  expect(await loadProfileName(files)).toBe('Plain');
});
