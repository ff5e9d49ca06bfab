import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { buildProfile } from '../../../test/helpers/data/profiles';
import { snapshotSchema } from '../../models/schema/snapshot';
import { createServices } from '../createServices';

const PROFILE = buildProfile([{ label: 'Limit', dataType: 'uint32', scale: 0.1 }]);
const [REGISTER] = PROFILE.registers;

function createStore() {
  const platform = createFakePlatform();
  const { savedData, slaveValueStore: store } = createServices(platform);
  savedData.profiles.setState([PROFILE]);
  function getWords() {
    const memory = store.openMemory(PROFILE);
    return memory.getSample(memory.profile.registers[0]).raw;
  }
  return { savedData, store, getWords, fakeClock: platform.fakeClock };
}

function createSnapshot(savedAt: number, fields) {
  const values = [{ ...REGISTER, ...fields }];
  return snapshotSchema.parse({ id: `s${savedAt}`, name: '', savedAt, slaveId: 1, values });
}

it('starts from the newest snapshot of the same model', () => {
  const { savedData, getWords } = createStore();
  expect(getWords()).toEqual([0, 0]);

  savedData.snapshots.setState([
    createSnapshot(2, { value: '2.5' }),
    createSnapshot(1, { value: '1.5' }),
    createSnapshot(3, { value: '3.5', label: 'Ramp time' }),
  ]);

  expect(getWords()).toEqual([0, 25]);
});

it.each([
  [{ wordOrder: 'CD_AB' }, [25, 0]],
  [{ scale: 0.01 }, [0, 250]],
  [{ address: 7 }, [0, 25]],
  [{ slaveId: 9 }, [0, 25]],
])('keeps a value in engineering units through the edit %j', (edit, expected) => {
  const { savedData, store, getWords } = createStore();
  store.setValues(PROFILE, [{ register: REGISTER, sample: { raw: [0, 25] } }]);

  savedData.profiles.setState([{ ...PROFILE, registers: [{ ...REGISTER, ...edit }] }]);

  expect(getWords()).toEqual(expected);
});

it('saves a burst of the master’s writes once', async () => {
  const { savedData, store, fakeClock } = createStore();
  const handleSave = jest.fn();
  savedData.slaveValues.subscribe(handleSave);

  [1, 2, 3].forEach((word) => store.openMemory(PROFILE).setSample(REGISTER, { raw: [0, word] }));
  await fakeClock.advanceTime(10_000);

  expect(handleSave).toHaveBeenCalledTimes(1);
  expect(savedData.slaveValues.getState()).toMatchObject([{ values: [{ raw: [0, 3] }] }]);
});

it('saves a later write of one word of a saved value', () => {
  const { savedData, store } = createStore();
  store.setValues(PROFILE, [{ register: REGISTER, sample: { raw: [0, 25] } }]);

  store.openMemory(PROFILE).writeWords({ slaveId: 1, fc: 3, address: 1 }, [30]);
  store.saveValues(PROFILE.id);

  expect(savedData.slaveValues.getState()).toMatchObject([{ values: [{ text: '3.0' }] }]);
});

it('deletes the values with their profile', () => {
  const { savedData, store } = createStore();
  store.setValues(PROFILE, [{ register: REGISTER, sample: { raw: [0, 25] } }]);

  savedData.profiles.setState([]);

  expect(savedData.slaveValues.getState()).toEqual([]);
});
