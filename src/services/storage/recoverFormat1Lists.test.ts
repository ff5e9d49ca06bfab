import { buildProfile } from '../../../test/helpers/data/profiles';
import { createMessage } from '../../../test/helpers/data/quickMessages';
import { createFiles, openStorage } from '../../../test/helpers/services/storage';

const [PUMP, BOILER] = ['Pump', 'Boiler'].map((name) => buildProfile([0], { id: name, name }));

function createList(...profiles) {
  return { version: 1, profiles };
}

async function loadProfileNames(files) {
  return (await openStorage(files)).stores.profiles.getState().map(({ name }) => name);
}

it.each(['profiles.json.bak', 'profiles.json.2.bak'])('adds the profiles of %s', async (name) => {
  const files = await createFiles({
    'profiles.json': createList(PUMP),
    [name]: createList(BOILER),
  });
  expect(await loadProfileNames(files)).toEqual(['Pump', 'Boiler']);
});

it('adds the messages of quickMessages.json.bak', async () => {
  const quickMessages = [createMessage('Ping', [{ payloadHex: '01' }])];
  const files = await createFiles({ 'quickMessages.json.bak': { version: 1, quickMessages } });
  const { stores } = await openStorage(files);
  expect(stores.quickMessages.getState()).toMatchObject([{ name: 'Ping' }]);
});

it('adds the valid profiles of a list that has a damaged one', async () => {
  const files = await createFiles({ 'profiles.json.bak': createList({ name: 'Meter' }, PUMP) });
  expect(await loadProfileNames(files)).toEqual(['Pump']);
});

it('does not duplicate a profile that was restored under another ID', async () => {
  const files = await createFiles({
    'profiles.json': createList({ ...PUMP, id: 'restored' }),
    'profiles.json.bak': createList(PUMP),
  });
  expect(await loadProfileNames(files)).toEqual(['Pump']);
});

it('does not add a recovered profile again after its deletion', async () => {
  const files = await createFiles({ 'profiles.json.bak': createList(PUMP) });
  await (await openStorage(files)).saveData({ profiles: [] });
  expect(await loadProfileNames(files)).toEqual([]);
});

it('does not add a profile again that was deleted after a recovery on a full disk', async () => {
  const files = await createFiles({ 'profiles.json.bak': createList(PUMP, BOILER) });
  files.isDiskFull = true;
  const { stores, saveData } = await openStorage(files);
  files.isDiskFull = false;
  await saveData({ profiles: stores.profiles.getState().slice(1) });
  expect(await loadProfileNames(files)).toEqual(['Boiler']);
});

it('keeps the list until its profiles are saved', async () => {
  const files = await createFiles({ 'profiles.json.bak': createList(PUMP) });
  files.isDiskFull = true;
  await openStorage(files);
  expect(await loadProfileNames(files)).toEqual(['Pump']);
});

it.each(['profiles.json', 'profiles.json.bak'])(
  'changes no file while %s is unreadable',
  async (name) => {
    const files = await createFiles({
      'profiles.json.bak': createList(PUMP),
      [name]: createList(PUMP),
    });
    const expectedTexts = files.getTexts();
    files.unreadableNames.add(name);
    await openStorage(files);
    expect(files.getTexts()).toEqual(expectedTexts);
  },
);
