import { createProfile } from '../schema/profile';
import { appendRegister, findRegisterOfFirstValue } from './addToProfile';
import { getValueBlock } from './responseValues';

const BLOCK = { slaveId: 3, fc: 3, address: 10, values: [0x422a, 0] };

it('assigns the values of FC23 to its read address and the responding slave', () => {
  const request = { slaveId: 255, fc: 23, address: 10, quantity: 2, writeAddress: 50, values: [1] };
  const result = { status: 'ok', slaveId: 3, data: [0x422a, 0] };

  expect(getValueBlock({ request, result })).toEqual(BLOCK);
});

it('keeps the requested slave ID if the response has ID 0, which cannot be read', () => {
  const request = { slaveId: 255, fc: 3, address: 10, quantity: 1, values: null };
  const result = { status: 'ok', slaveId: 0, data: [1] };

  expect(getValueBlock({ request, result }).slaveId).toBe(255);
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

it.each([
  ['the second word of a float', { address: 11 }, 'Flow'],
  ['the following address', { address: 12 }, undefined],
  ['the same address of another slave', { slaveId: 4 }, undefined],
])('finds an overlapping register for %s only if it shares a word', (_title, fields, label) => {
  const emptyProfile = createProfile({ id: 'p', createdAt: 0, slaveId: 3 });
  const profile = appendRegister(
    emptyProfile,
    BLOCK,
    { dataType: 'float32', wordOrder: 'AB_CD' },
    'Flow',
  );

  expect(findRegisterOfFirstValue(profile, { ...BLOCK, ...fields }, 'uint16')?.label).toBe(label);
});
