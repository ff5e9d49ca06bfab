import { FakeClock } from '../../../dev/fakes/FakeClock';
import { recognizeSlave } from '../../../dev/fakes/recognizeSlave';
import { createInverter } from '../../../dev/simulator/devices/inverter';
import { SimulatedSlave } from '../../../dev/simulator/SimulatedSlave';
import { resolveDraft } from '../../models/profiles/registerDraft';
import { formatValueWithUnit } from '../../models/values/registerDisplay';

/** Recognises a device with a common model, then the given [ID, length] models. All points are 0. */
async function recognizeChain(models, markerAddress = 40000) {
  const slave = new SimulatedSlave(1);
  const words = [[1, 65], ...models, [0xffff, 0]].flatMap(([id, length]) => [
    id,
    length,
    ...new Array(length).fill(0),
  ]);
  slave.holdingRegisters.setValues(markerAddress, [0x5375, 0x6e53, ...words]);
  const { candidates } = await recognizeSlave(slave);
  return candidates[0];
}

function findRegister({ profile }, label) {
  return profile.registers.find((register) => register.label === label);
}

describe('the simulated inverter', () => {
  const recognizeInverter = () => recognizeSlave(createInverter(2, new FakeClock()));

  it('is a certain candidate with one uncovered model', async () => {
    const { candidates } = await recognizeInverter();

    expect(candidates).toMatchObject([
      {
        isCertain: true,
        uncoveredModelIds: [123],
        profile: { name: 'Twinlead SIM-PV-5000', slaveId: 2 },
      },
    ]);
  });

  it('has scaled preview values', async () => {
    const { candidates } = await recognizeInverter();

    expect(
      candidates[0].previewValues
        .map(({ register, sample }) => formatValueWithUnit(register, sample))
        .join(),
    ).toMatch(/^23\d\.\d V,1\d\.\d\d A,(49|50)\.\d{3} Hz$/);
  });

  it('reports its serial number', async () => {
    const { properties } = await recognizeInverter();

    expect(properties).toContainEqual({ name: 'Serial number', text: 'PV-7E0A41C2' });
  });
});

it.each([0, 50000])('finds the marker at %i', async (markerAddress) => {
  const candidate = await recognizeChain([[103, 50]], markerAddress);

  expect(findRegister(candidate, 'Power').address).toBe(markerAddress + 83);
});

// The lengths and offsets are those of the published definitions. The first point is at 40071.
it.each([
  [103, 50, 'Voltage L3', 10, 11, 'uint16'],
  [102, 50, 'Energy', 22, 24, 'uint32'],
  [101, 50, 'Heat sink temperature', 32, 35, 'int16'],
  [101, 50, 'State', 36, null, 'uint16'],
  [111, 60, 'Frequency', 22, null, 'float32'],
  [113, 60, 'Events', 48, null, 'uint32'],
  [201, 105, 'Power', 16, 20, 'int16'],
  [203, 105, 'Energy imported L3', 50, 52, 'uint32'],
  [204, 105, 'Reactive energy Q4', 94, 102, 'uint32'],
  [211, 124, 'Energy imported', 66, null, 'float32'],
  [214, 124, 'Events', 122, null, 'uint32'],
])(
  'in model %i of length %i, maps %s to offset %i',
  async (id, length, label, offset, scaleOffset, dataType) => {
    expect(findRegister(await recognizeChain([[id, length]]), label)).toMatchObject({
      address: 40071 + offset,
      scaleFactorAddress: scaleOffset && 40071 + scaleOffset,
      dataType,
    });
  },
);

it.each([
  [103, 50, 'Current', [0xffff]],
  [103, 50, 'Power', [0x8000]],
  [103, 50, 'Events', [0xffff, 0xffff]],
  [113, 60, 'Power', [0x7fc0, 0]],
])(
  'in model %i of length %i, shows %s of %j as not implemented',
  async (id, length, label, raw) => {
    const register = findRegister(await recognizeChain([[id, length]]), label);

    expect(formatValueWithUnit(register, { raw, exponent: 0 })).toBe('Not implemented');
  },
);

it('omits the unused phases of a single-phase model', async () => {
  expect(findRegister(await recognizeChain([[101, 50]]), 'Current L2')).toBeUndefined();
});

it('distinguishes the values of an inverter from those of its attached meter', async () => {
  const candidate = await recognizeChain([
    [103, 50],
    [1, 65],
    [203, 105],
  ]);

  // The addresses in SolarEdge's documentation.
  expect(findRegister(candidate, 'Power').address).toBe(40083);
  expect(findRegister(candidate, 'Meter 1: Power').address).toBe(40206);
});

it('reports a model with a non-standard length as not covered', async () => {
  const candidate = await recognizeChain([[103, 48]]);

  expect(candidate.uncoveredModelIds).toEqual([103]);
  expect(findRegister(candidate, 'Power')).toBeUndefined();
});

it('builds registers that a pass through the register editor leaves unchanged', async () => {
  const { registers } = (
    await recognizeChain([
      [103, 50],
      [213, 124],
    ])
  ).profile;

  expect(registers.map((register) => resolveDraft(register).register)).toEqual(registers);
});
