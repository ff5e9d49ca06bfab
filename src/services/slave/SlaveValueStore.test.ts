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
  const { fakeClock, lifecycle } = platform;
  return { savedData, store, getWords, fakeClock, lifecycle };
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

it('starts from every value of a snapshot that lacks their listed scale factor', () => {
  const { savedData, store } = createStore();
  const profile = buildProfile([
    { address: 0, scaleFactorAddress: 2 },
    { address: 1, scaleFactorAddress: 2 },
    { address: 2, dataType: 'int16' },
  ]);
  const values = ['50', '12.5'].map((value, index) => ({ ...profile.registers[index], value }));
  savedData.profiles.setState([profile]);

  savedData.snapshots.setState([{ ...createSnapshot(1, { value: '0' }), values }]);

  const range = { slaveId: 1, fc: 3, address: 0, quantity: 3 };
  expect(store.openMemory(profile).readWords(range)).toEqual([500, 125, 0xffff]);
});

it.each([
  [{ wordOrder: 'CD_AB' }, [25, 0]],
  [{ scale: 0.01 }, [0, 250]],
  [{ address: 7 }, [0, 25]],
  [{ unit: 'A', wordOrder: 'CD_AB' }, [25, 0]],
  [{ slaveId: 9 }, [0, 25]],
])('keeps a value in engineering units through the edit %j', (edit, expected) => {
  const { savedData, store, getWords } = createStore();
  store.setValue(PROFILE, REGISTER, [{ register: REGISTER, sample: { raw: [0, 25] } }]);

  savedData.profiles.setState([{ ...PROFILE, registers: [{ ...REGISTER, ...edit }] }]);

  expect(getWords()).toEqual(expected);
});

it.each([{ wordOrder: 'CD_AB' }, { scale: 0.01 }, { dataType: 'float32' }])(
  'keeps the words that the master wrote over an entered value through the edit %j',
  (edit) => {
    const { savedData, store, getWords } = createStore();
    store.setValue(PROFILE, REGISTER, [{ register: REGISTER, sample: { raw: [0, 25] } }]);
    store.openMemory(PROFILE).writeWords({ slaveId: 1, fc: 3, address: 0 }, [0, 30]);

    savedData.profiles.setState([{ ...PROFILE, registers: [{ ...REGISTER, ...edit }] }]);

    expect(getWords()).toEqual([0, 30]);
  },
);

it('keeps an entered value in engineering units through two edits', () => {
  const { savedData, store, getWords } = createStore();
  store.setValue(PROFILE, REGISTER, [{ register: REGISTER, sample: { raw: [0, 25] } }]);

  const words = [0.01, 0.001].map((scale) => {
    savedData.profiles.setState([{ ...PROFILE, registers: [{ ...REGISTER, scale }] }]);
    return getWords()[1];
  });

  expect(words).toEqual([250, 2500]);
});

it('keeps the words of an entered value that does not fit the edited scale', () => {
  const { savedData, store, getWords } = createStore();
  store.setValue(PROFILE, REGISTER, [{ register: REGISTER, sample: { raw: [0, 25] } }]);

  savedData.profiles.setState([{ ...PROFILE, registers: [{ ...REGISTER, scale: 1 }] }]);

  expect(getWords()).toEqual([0, 25]);
});

it.each([{ unit: '%' }, { dataType: 'int16' }])(
  'keeps the scale factor of an entered value through the edit %j',
  (edit) => {
    const { savedData, store } = createStore();
    const profile = buildProfile([{ scaleFactorAddress: 1 }]);
    const [register] = profile.registers;
    savedData.profiles.setState([profile]);
    store.setValue(profile, register, [{ register, sample: { raw: [500], exponent: -1 } }]);

    savedData.profiles.setState([{ ...profile, registers: [{ ...register, ...edit }] }]);

    expect(store.openMemory(profile).getSample(register)).toEqual({ raw: [500], exponent: -1 });
  },
);

it('keeps a scale factor that the master wrote before any of its values through an edit', () => {
  const { savedData, store } = createStore();
  const profile = buildProfile([{ scaleFactorAddress: 1 }]);
  const range = { slaveId: 1, fc: 3, address: 1, quantity: 1 };
  savedData.profiles.setState([profile]);
  store.openMemory(profile).writeWords(range, [0xffff]);

  savedData.profiles.setState([{ ...profile, name: 'Inverter' }]);

  expect(store.openMemory(profile).readWords(range)).toEqual([0xffff]);
});

it.each([
  [{ unit: '%' }, 0x0013],
  [{ bitOffset: 6 }, 0x0043],
  [{ wordOrder: 'BA_DC' }, 0x1003],
  [{ scale: 0.1 }, 0x0013],
])('keeps the bits beside an entered bit field through the edit %j', (edit, expected) => {
  const { savedData, store } = createStore();
  const profile = buildProfile([{ bitOffset: 4, bitCount: 2 }]);
  const [register] = profile.registers;
  savedData.profiles.setState([profile]);
  store.setValue(profile, register, [{ register, sample: { raw: [0x0013] } }]);

  savedData.profiles.setState([{ ...profile, registers: [{ ...register, ...edit }] }]);

  expect(store.openMemory(profile).getSample(register).raw).toEqual([expected]);
});

it('clears the previous bit of an entered bit field that moves within a shared word', () => {
  const { savedData, store } = createStore();
  const profile = buildProfile([4, 0].map((bitOffset) => ({ address: 0, bitOffset, bitCount: 1 })));
  const [register, other] = profile.registers;
  savedData.profiles.setState([profile]);
  store.setValue(profile, register, [{ register, sample: { raw: [0x0011] } }]);

  savedData.profiles.setState([{ ...profile, registers: [{ ...register, bitOffset: 5 }, other] }]);

  expect(store.openMemory(profile).getSample(other).raw).toEqual([0x0021]);
});

describe('the saved words of two registers', () => {
  function editAfterRestart(registers) {
    const profile = buildProfile([0, 1]);
    const first = createStore();
    first.savedData.profiles.setState([profile]);
    first.store.openMemory(profile).writeWords({ slaveId: 1, fc: 3, address: 0 }, [0x4367, 0x999a]);
    first.store.saveValues(profile.id);
    const { savedData, store } = createStore();
    savedData.slaveValues.setState(first.savedData.slaveValues.getState());
    savedData.profiles.setState([buildProfile(registers)]);
    return store.openMemory(profile).readWords({ slaveId: 1, fc: 3, address: 0, quantity: 2 });
  }

  it('stay when the registers are merged into one', () => {
    expect(editAfterRestart([{ dataType: 'float32' }])).toEqual([0x4367, 0x999a]);
  });

  it('are dropped at an address that is no longer listed', () => {
    expect(editAfterRestart([0, 2])).toEqual([0x4367, 0]);
  });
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

it('saves the master’s last write when the app enters the background', () => {
  const { savedData, store, lifecycle } = createStore();
  store.openMemory(PROFILE).setSample(REGISTER, { raw: [0, 3] });

  lifecycle.enterBackground();

  expect(savedData.slaveValues.getState()).toMatchObject([{ values: [{ raw: [0, 3] }] }]);
});

it('has the same words after a restart as after two edits', async () => {
  const { savedData, store, getWords, fakeClock } = createStore();
  store.setValue(PROFILE, REGISTER, [{ register: REGISTER, sample: { raw: [0, 25] } }]);
  for (const scale of [0.01, 1]) {
    savedData.profiles.setState([{ ...PROFILE, registers: [{ ...REGISTER, scale }] }]);
    expect(getWords()).toEqual([0, 250]);
  }
  await fakeClock.advanceTime(10_000);

  const restarted = createStore();
  restarted.savedData.profiles.setState(savedData.profiles.getState());
  restarted.savedData.slaveValues.setState(savedData.slaveValues.getState());

  expect(restarted.getWords()).toEqual([0, 250]);
});

it('saves a later write of one word of a saved value', () => {
  const { savedData, store } = createStore();
  store.setValue(PROFILE, REGISTER, [{ register: REGISTER, sample: { raw: [0, 25] } }]);

  store.openMemory(PROFILE).writeWords({ slaveId: 1, fc: 3, address: 1 }, [30]);
  store.saveValues(PROFILE.id);

  expect(savedData.slaveValues.getState()).toMatchObject([{ values: [{ raw: [0, 30] }] }]);
});

it('deletes the values with their profile', () => {
  const { savedData, store } = createStore();
  store.setValue(PROFILE, REGISTER, [{ register: REGISTER, sample: { raw: [0, 25] } }]);

  savedData.profiles.setState([]);

  expect(savedData.slaveValues.getState()).toEqual([]);
});
