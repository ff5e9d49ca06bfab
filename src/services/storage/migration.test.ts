import { buildProfile } from '../../../test/helpers/data/profiles';
import { createMessage } from '../../../test/helpers/data/quickMessages';
import { createFiles, openStorage } from '../../../test/helpers/services/storage';
import { getSavedData } from './savedDataStores';

const PROFILES = ['Pump', 'Boiler', 'Chiller'].map((name) =>
  buildProfile([{ label: 'Flow' }], { id: name.toLowerCase(), name }),
);
const [PUMP, BOILER, CHILLER] = PROFILES;
const DAMAGED_PROFILE = {
  ...PUMP,
  id: 'meter',
  name: 'Meter',
  registers: [{ ...PUMP.registers[0], dataType: 'float128' }],
};
const EXPECTED_DATA = {
  profiles: PROFILES,
  quickMessages: [{ ...createMessage('Ping', [{ payloadHex: '01' }]), id: 'ping' }],
  settings: { logLimit: 700 },
};

function createFormat1Files(profiles = [PUMP, DAMAGED_PROFILE, BOILER, CHILLER]) {
  const { quickMessages, settings } = EXPECTED_DATA;
  return createFiles({
    'profiles.json': { version: 1, profiles },
    'quickMessages.json': { version: 1, quickMessages },
    'settings.json': { version: 1, settings },
  });
}

/** The first start completes the migration, and the second has only the new files to load from. */
async function expectCompleteMigration(files) {
  expect(getSavedData((await openStorage(files)).stores)).toMatchObject(EXPECTED_DATA);
  expect(await files.hasFile('profiles.json')).toBe(false);
  expect(await files.hasFile('quickMessages.json')).toBe(false);

  const { stores, storage } = await openStorage(files);
  expect(getSavedData(stores)).toMatchObject(EXPECTED_DATA);
  expect(storage.problems.getState()).toEqual([]);
  const backupName = Object.keys(files.getTexts()).find((name) => name.endsWith('.bak'));
  expect(JSON.parse(await files.readText(backupName))).toMatchObject(DAMAGED_PROFILE);
}

it('replaces each list by one file per item', async () => {
  const { files } = await openStorage(await createFormat1Files(PROFILES));

  expect(Object.keys(files.getTexts()).sort()).toEqual([
    'profiles-boiler.json',
    'profiles-chiller.json',
    'profiles-pump.json',
    'profiles.order.json',
    'quickMessages-ping.json',
    'quickMessages.order.json',
    'settings.json',
  ]);
});

it('loads every valid profile, and reports the damaged one', async () => {
  const { stores, storage } = await openStorage(await createFormat1Files());

  expect(stores.profiles.getState()).toEqual(PROFILES);
  expect(storage.problems.getState()).toMatchObject([
    { itemName: 'Meter', detail: 'Register 1, “Flow”: The data type “float128” is not known.' },
  ]);
});

it('survives a crash at every operation', async () => {
  let operationNumber = 0;
  for (let hasCrashed = true; hasCrashed;) {
    const files = await createFormat1Files();
    files.crashAtOperation(++operationNumber);
    await openStorage(files);
    hasCrashed = files.hasCrashed();
    files.recoverFromCrash();

    await expectCompleteMigration(files);
  }
  expect(operationNumber).toBeGreaterThan(20);
});

it('loads all data without loss if the disk becomes full at any operation', async () => {
  let freeBytes = 0;
  for (let isSaved = false; !isSaved; freeBytes += 20) {
    const files = await createFormat1Files();
    const usedBytes = (await files.listFiles()).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    files.capacityBytes = usedBytes + freeBytes;
    const { stores, storage } = await openStorage(files);
    expect(getSavedData(stores)).toMatchObject(EXPECTED_DATA);
    isSaved = await storage.waitUntilSaved();
    files.capacityBytes = Infinity;

    await expectCompleteMigration(files);
  }
  expect(freeBytes).toBeGreaterThan(1000);
});

it('keeps the old files if the new ones do not read back', async () => {
  const files = await createFormat1Files();
  const expectedTexts = files.getTexts();
  files.truncatesSilently = true;

  await openStorage(files);

  expect(files.getTexts()).toEqual(expectedTexts);
});

it('prefers an edit to the old file that could not be removed', async () => {
  const files = await createFormat1Files();
  const oldText = await files.readText('profiles.json');
  const profiles = [CHILLER, { ...PUMP, slaveId: 9 }, BOILER];
  await (await openStorage(files)).saveData({ profiles });
  await files.writeText('profiles.json', oldText);

  expect((await openStorage(files)).stores.profiles.getState()).toEqual(profiles);
});

it('prefers an edit to the old file that a second load can read', async () => {
  const files = await createFormat1Files(PROFILES);
  const oldText = await files.readText('profiles.json');
  const profiles = [{ ...PUMP, slaveId: 9 }, BOILER, CHILLER];
  await (await openStorage(files)).saveData({ profiles });
  await files.writeText('profiles.json', oldText);
  files.unreadableNames.add('profiles.json');
  const { stores, storage } = await openStorage(files);

  files.unreadableNames.clear();
  await storage.loadUnreadFiles();

  expect(stores.profiles.getState()).toEqual(profiles);
});

it('keeps an unreadable old file, and migrates it on a second load', async () => {
  const files = await createFormat1Files();
  files.unreadableNames.add('profiles.json');
  const { stores, storage } = await openStorage(files);
  expect(storage.problems.getState()).toMatchObject([{ key: 'profiles', cause: 'readError' }]);

  files.unreadableNames.clear();
  await storage.loadUnreadFiles();
  await storage.waitUntilSaved();

  expect(stores.profiles.getState()).toEqual(PROFILES);
  await expectCompleteMigration(files);
});

it.each(['profiles.json.tmp', 'profiles.json.prev'])(
  'migrates the %s that an interrupted save of format 1 left',
  async (name) => {
    const files = await createFormat1Files();
    await files.renameFile('profiles.json', name);

    await expectCompleteMigration(files);
  },
);

describe('a deletion while a full disk blocks the migration', () => {
  async function deleteOnFullDisk() {
    const files = await createFormat1Files(PROFILES);
    files.isDiskFull = true;
    const { storage, saveData } = await openStorage(files);
    return { files, storage, isSaved: await saveData({ profiles: [PUMP] }) };
  }

  it('is reported as unsaved', async () => {
    expect((await deleteOnFullDisk()).isSaved).toBe(false);
  });

  it('persists across a restart', async () => {
    const { files } = await deleteOnFullDisk();

    expect((await openStorage(files)).stores.profiles.getState()).toEqual([PUMP]);
  });

  it('leaves no file of a deleted profile once the migration is complete', async () => {
    const { files } = await deleteOnFullDisk();

    files.isDiskFull = false;
    await openStorage(files);

    expect(Object.keys(files.getTexts()).filter((name) => /boiler/.test(name))).toEqual([]);
  });

  it('is permanent after the next successful save', async () => {
    const { files, storage } = await deleteOnFullDisk();

    files.isDiskFull = false;
    storage.saveChanges();
    await storage.waitUntilSaved();

    expect((await openStorage(files)).stores.profiles.getState()).toEqual([PUMP]);
  });
});

it('keeps a migrated profile deleted if its list was unreadable at the deletion', async () => {
  const files = await createFiles({
    'profiles.json': { version: 1, profiles: [PUMP, BOILER] },
    'profiles-pump.json': { version: 2, ...PUMP },
  });
  files.unreadableNames.add('profiles.json');
  await (await openStorage(files)).saveData({ profiles: [] });

  files.unreadableNames.clear();

  expect((await openStorage(files)).stores.profiles.getState()).toEqual([BOILER]);
});
