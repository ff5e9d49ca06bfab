import { createProfile } from '../schema/profile';
import { appendRegister, getValueBlock, listInterpretations } from './responseValues';

const BLOCK = { slaveId: 3, fc: 3, address: 10, values: [0x422a, 0] };

function getTextsByFormat(block) {
  return Object.fromEntries(
    listInterpretations(block).map(({ formatName, text }) => [formatName, text]),
  );
}

it('interprets one register only as the types that fit it', () => {
  expect(getTextsByFormat({ ...BLOCK, values: [0xff01] })).toEqual({
    uint16: '65281',
    'uint16 BA': '511',
    int16: '-255',
    'int16 BA': '511',
    text: 'ÿ·',
    'text BA': '·ÿ',
    'sign-magnitude 16': '-32513',
    'sign-magnitude 16 BA': '511',
  });
});

it('interprets four registers as an exact 64-bit integer in each order', () => {
  expect(getTextsByFormat({ ...BLOCK, values: [0x20, 0, 0, 1] })).toMatchObject({
    'uint64 AB CD': '9007199254740993',
    'uint64 CD AB': '281474976710688',
    'uint64 BA DC': '2305843009213694208',
    'uint64 DC BA': '72057594037936128',
  });
});

it('places the values of FC23 at its read address, on the slave that answered', () => {
  const request = { slaveId: 255, fc: 23, address: 10, quantity: 2, writeAddress: 50, values: [1] };
  const result = { status: 'ok', slaveId: 3, data: [0x422a, 0] };

  expect(getValueBlock({ request, result })).toEqual(BLOCK);
});

it.each([
  ['the address and length of its text', { address: 10, registerCount: 2 }],
  ['its own slave ID if the profile has another', { slaveId: 3 }],
])('appends a register with %s', (_title, expected) => {
  const profile = createProfile({ id: 'p', createdAt: 0, slaveId: 1 });

  const { registers } = appendRegister(
    profile,
    BLOCK,
    { dataType: 'string', wordOrder: 'AB_CD' },
    'Name',
  );

  expect(registers).toMatchObject([expected]);
});
