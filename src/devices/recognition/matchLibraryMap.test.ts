import { createFakeLibrary, recognizeSlave } from '../../../dev/fakes/recognizeSlave';
import { packLibrary } from '../../../dev/samples/library';
import { fillUnmappedAddresses, setRawValue } from '../../../dev/simulator/profileSlave';
import { SimulatedSlave } from '../../../dev/simulator/SimulatedSlave';
import { createRegister } from '../../models/schema/register';

const IDENTITY_ADDRESS = 210;
const TEXT_REGISTER = createRegister({
  id: 'model',
  address: IDENTITY_ADDRESS,
  dataType: 'string',
  registerCount: 10,
});

/** Returns a map of holding registers 0 to 3 and, if it is given, an identity register. */
function createMap(identityRegister, fields = {}) {
  const identity = identityRegister ? [{ address: IDENTITY_ADDRESS, ...identityRegister }] : [];
  const registers = [...[0, 1, 2, 3].map((address) => ({ address })), ...identity].map(
    (register) => ({
      name: `Value ${register.address}`,
      area: 'holding',
      type: 'uint16',
      ...register,
    }),
  );
  return { vendor: 'Acme Controls', model: 'EM540', registers, ...fields };
}

function createCodeMap(code) {
  return createMap({ role: 'model', enum: { [code]: 'EM540' } });
}

function createDevice(code, { registerCount = 4, ...options } = {}) {
  const slave = new SimulatedSlave(1, options);
  slave.holdingRegisters.setValues(0, new Array(registerCount).fill(7));
  slave.holdingRegisters.setValues(IDENTITY_ADDRESS, [code]);
  return slave;
}

async function listMatches(slave, ...maps) {
  const { candidates } = await recognizeSlave(slave, await createFakeLibrary(packLibrary(maps)));
  return candidates.map(({ model, isCertain }) => `${isCertain ? 'certain' : 'likely'} ${model}`);
}

it.each([
  [1760, ['certain EM540']],
  [103, ['likely EM540']],
  [1000, ['likely EM540']],
  [0, []],
  [1, ['likely EM540']],
  [0xffff, []],
])('with the model code %i, returns %j', async (code, expected) => {
  expect(await listMatches(createDevice(code), createCodeMap(code))).toEqual(expected);
});

it.each([
  [1760, ['likely EM540']],
  [103, []],
  [1, []],
])(
  'with the code %i and unlisted registers after one block, returns %j',
  async (code, expected) => {
    const device = createDevice(code, { registerCount: 10 });

    expect(await listMatches(device, createCodeMap(code))).toEqual(expected);
  },
);

it.each([1760, 103, 1])('rejects the code %i inside a dense block of registers', async (code) => {
  const controller = createDevice(code, { registerCount: 1000 });

  expect(await listMatches(controller, createCodeMap(code))).toEqual([]);
});

it('rejects a device that has the code but not the registers', async () => {
  expect(await listMatches(createDevice(1760, { registerCount: 0 }), createCodeMap(1760))).toEqual(
    [],
  );
});

it.each([
  ['every read with the code', 1760, fillUnmappedAddresses(new SimulatedSlave(1), () => 1760)],
  ['every read with its address', 210, fillUnmappedAddresses(new SimulatedSlave(1), Number)],
  ['one-register reads with the code', 1760, createDevice(0, { singleRegisterValue: 1760 })],
])('rejects a device that answers %s', async (_name, code, slave) => {
  expect(await listMatches(slave, createCodeMap(code))).toEqual([]);
});

it('rejects the code 1 on a device whose other addresses read as 0', async () => {
  const slave = fillUnmappedAddresses(createDevice(1), () => 0);

  expect(await listMatches(slave, createCodeMap(1))).toEqual([]);
});

it('rejects a code within random data that is mostly zeros', async () => {
  const slave = fillUnmappedAddresses(createDevice(1760), (address) => (address % 8 === 1 ? 9 : 0));

  expect(await listMatches(slave, createCodeMap(1760))).toEqual([]);
});

it.each([
  [{ enum: { 1760: 'EM540 X', 1761: 'EM540 PFA' } }, ['certain EM540 X']],
  [{ enum: { 1760: 'EM540 X', 1761: 'Off' } }, []],
  [{ enum: { 1760: 'EM540 X' }, access: 'RW' }, []],
])('with the register %j, which has no role, returns %j', async (register, expected) => {
  expect(await listMatches(createDevice(1760), createMap(register))).toEqual(expected);
});

it('rates two models with the same code as likely', async () => {
  const sibling = createMap({ role: 'model', enum: { 1760: 'EM530' } }, { model: 'EM530' });

  expect(await listMatches(createDevice(1760), createCodeMap(1760), sibling)).toEqual([
    'likely EM540',
    'likely EM530',
  ]);
});

it('uses only the map’s own models of a shared code table', async () => {
  const register = { role: 'model', enum: { 1744: 'EM530', 1760: 'EM540' } };
  const maps = [createMap(register), createMap(register, { model: 'EM530' })];

  expect(await listMatches(createDevice(1744), ...maps)).toEqual(['certain EM530']);
});

it.each([
  ['  em-540 ', ['certain EM540']],
  ['PowerLine EM540', ['certain EM540']],
  ['EM540-H', []],
  ['XEM540', []],
  ['', []],
])('with the model text "%s", returns %j', async (text, expected) => {
  const slave = createDevice(0);
  setRawValue(slave, TEXT_REGISTER, text);

  expect(
    await listMatches(slave, createMap({ role: 'model', type: 'string', length: 10 })),
  ).toEqual(expected);
});

it('rates a match by reference values as likely', async () => {
  expect(await listMatches(createDevice(0xd201), createMap({ reference: '0xD201' }))).toEqual([
    'likely null',
  ]);
});

it('discards a match by reference values once the model is identified', async () => {
  const sibling = createMap({ reference: 1760 }, { model: 'Gateway' });

  expect(await listMatches(createDevice(1760), sibling, createCodeMap(1760))).toEqual([
    'certain EM540',
  ]);
});

it('compares the FC17 field that the map names', async () => {
  const field = {
    name: 'Type',
    role: 'model',
    offset: 1,
    type: 'uint16',
    enum: { '0x06E0': 'EM540' },
  };
  const map = createMap(null, { identify: { function: 17, fields: [field] } });

  expect(await listMatches(createDevice(0, { serverId: [1, 0x06, 0xe0] }), map)).toEqual([
    'certain EM540',
  ]);
});

it.each([
  ['ACME Inc.', ['certain EM540']],
  ['Other Controls', []],
])(
  'with the FC43 vendor "%s" and a map without an identity, returns %j',
  async (vendor, expected) => {
    const slave = createDevice(0, { identification: [vendor, 'EM540', '1.0'] });

    expect(await listMatches(slave, createMap(null))).toEqual(expected);
  },
);
