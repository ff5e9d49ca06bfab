import { buildProfile } from '../../../test/helpers/data/profiles';
import { openStorage, readSavedData } from '../../../test/helpers/services/storage';
import { DEFAULT_SAVED_DATA } from '../../models/schema/savedData';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';
import { DEFAULT_SETTINGS } from '../../models/schema/settings';
import { reduceProfiles } from '../../reducers/profilesReducer';
import { getSavedData } from './savedDataStores';

const [PUMP, BOILER, CHILLER, METER] = ['Pump', 'Boiler', 'Chiller', 'Meter'].map((name) =>
  buildProfile([{ label: 'Flow' }], { id: name.toLowerCase(), name }),
);
const PROFILES = [PUMP, BOILER, CHILLER];
const SETTINGS = { ...DEFAULT_SETTINGS, logLimit: 700 };

async function openFilledStorage() {
  const fixture = await openStorage();
  await fixture.saveData({ profiles: PROFILES, settings: SETTINGS });
  return fixture;
}

function readProfiles(documentFiles) {
  return readSavedData({ documentFiles }, 'profiles');
}

it('loads defaults and writes nothing when no file exists', async () => {
  const { files, stores } = await openStorage();

  expect(getSavedData(stores)).toEqual(DEFAULT_SAVED_DATA);
  expect(files.getTexts()).toEqual({});
});

it('writes nothing at a start with saved data', async () => {
  const { files } = await openFilledStorage();
  const writeText = jest.spyOn(files, 'writeText');

  const { stores } = await openStorage(files);

  expect(getSavedData(stores)).toMatchObject({ profiles: PROFILES, settings: SETTINGS });
  expect(writeText).not.toHaveBeenCalled();
});

describe('a save', () => {
  it.each([
    ['an edit', { type: 'save', profile: { ...BOILER, slaveId: 9 } }, 'profiles-boiler.json.tmp'],
    ['a move', { type: 'move', index: 2, offset: -1 }, 'profiles.order.json.tmp'],
    ['a deletion', { type: 'delete', id: 'pump' }, 'profiles.order.json.tmp'],
  ])('writes one file for %s', async (_description, action, expectedName) => {
    const { files, saveData } = await openFilledStorage();
    const writeText = jest.spyOn(files, 'writeText');
    const profiles = reduceProfiles(PROFILES, action);

    await saveData({ profiles });

    expect(writeText.mock.calls.map(([name]) => name)).toEqual([expectedName]);
    expect(await readProfiles(files)).toEqual(profiles);
  });

  it('round-trips an ID that is not a valid file name', async () => {
    const { files, saveData } = await openStorage();
    const profiles = [{ ...PUMP, id: '../50%.tmp' }];

    await saveData({ profiles });

    expect(Object.keys(files.getTexts()).join()).not.toContain('/');
    expect(await readProfiles(files)).toEqual(profiles);
  });

  it('keeps an edit that is made while the previous one is being written', async () => {
    const { files, storage, saveData } = await openStorage();
    jest.spyOn(files, 'hasFile').mockImplementationOnce(async () => {
      void saveData({ profiles: [{ ...PUMP, name: 'Second' }] });
      return false;
    });

    await saveData({ profiles: [PUMP] });
    await storage.waitUntilSaved();

    expect(await readProfiles(files)).toMatchObject([{ name: 'Second' }]);
  });

  describe.each([1, 2, 3, 4, 5])('after a save that fails at operation %d', (operationNumber) => {
    async function failSave() {
      const { files, saveData } = await openFilledStorage();
      files.crashAtOperation(operationNumber);
      await saveData({ profiles: [{ ...PUMP, name: 'New' }, BOILER, CHILLER] });
      files.recoverFromCrash();
      return { files, saveData };
    }

    it('loses no profile', async () => {
      const { files } = await failSave();

      expect(await readProfiles(files)).toHaveLength(3);
    });

    it('saves a revert', async () => {
      const { files, saveData } = await failSave();

      await saveData({ profiles: PROFILES });

      expect(await readProfiles(files)).toEqual(PROFILES);
    });
  });

  it('writes the other profiles if one is invalid', async () => {
    const { files, saveData } = await openFilledStorage();

    expect(await saveData({ profiles: [{ ...PUMP, pollMs: NaN }, METER] })).toBe(false);
    expect(await readProfiles(files)).toEqual([PUMP, METER]);
  });

  it('fails only for the data that was not written', async () => {
    const { files, storage, saveData } = await openFilledStorage();
    files.isDiskFull = true;

    await saveData({ settings: DEFAULT_SETTINGS });

    expect(await storage.waitUntilSaved('settings')).toBe(false);
    expect(await storage.waitUntilSaved('profiles')).toBe(true);
  });
});

describe('a damaged file', () => {
  it.each([
    ['an unknown data type', (text) => text.replace('uint16', 'float128')],
    ['a truncated text', (text) => text.slice(0, -20)],
  ])('affects only the profile that has %s, and reports it', async (_description, damageText) => {
    const { files } = await openFilledStorage();
    const text = damageText(await files.readText('profiles-boiler.json'));
    await files.writeText('profiles-boiler.json', text);

    const { stores, storage } = await openStorage(files);

    expect(stores.profiles.getState()).toEqual([PUMP, CHILLER]);
    expect(storage.problems.getState()).toMatchObject([{ cause: 'damaged', itemName: 'Boiler' }]);
    expect(await files.readText('profiles-boiler.json.bak')).toBe(text);
  });

  it('loses no profile if it is the order file', async () => {
    const { files } = await openFilledStorage();
    await files.writeText('profiles.order.json', '');

    expect(await readProfiles(files)).toEqual(expect.arrayContaining(PROFILES));
  });
});

describe('a read error at the start', () => {
  it.each(['profiles-boiler.json', 'profiles.order.json', 'settings.json'])(
    'in %s changes no file, and a second load reads all data',
    async (name) => {
      const { files } = await openFilledStorage();
      const expectedTexts = files.getTexts();
      files.unreadableNames.add(name);
      const { stores, storage } = await openStorage(files);
      expect(storage.problems.getState()).toMatchObject([{ cause: 'readError' }]);

      files.unreadableNames.clear();
      await storage.loadUnreadFiles();
      await storage.waitUntilSaved();

      expect(getSavedData(stores)).toMatchObject({ profiles: PROFILES, settings: SETTINGS });
      expect(storage.problems.getState()).toEqual([]);
      expect(files.getTexts()).toEqual(expectedTexts);
    },
  );

  it('in the directory loses neither the stored profiles nor one that is added meanwhile', async () => {
    const { files } = await openFilledStorage();
    jest.spyOn(files, 'listFiles').mockRejectedValueOnce(new Error('EIO'));
    const { stores, storage, saveData } = await openStorage(files);
    await saveData({ profiles: [METER] });

    await storage.loadUnreadFiles();

    expect(stores.profiles.getState()).toEqual([...PROFILES, METER]);
  });

  it('in the settings keeps the serial settings of an adapter that is used meanwhile', async () => {
    const { files } = await openFilledStorage();
    files.unreadableNames.add('settings.json');
    const { stores, storage, saveData } = await openStorage(files);
    files.unreadableNames.clear();
    const lastConfigByDevice = { 'usb:1:2:0': DEFAULT_SERIAL_CONFIG };
    expect(await saveData({ settings: { ...DEFAULT_SETTINGS, lastConfigByDevice } })).toBe(false);

    await storage.loadUnreadFiles();

    expect(await storage.waitUntilSaved()).toBe(true);
    expect(stores.settings.getState()).toEqual({ ...SETTINGS, lastConfigByDevice });
  });
});
