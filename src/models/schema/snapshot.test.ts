import { parseSnapshotFile } from './snapshot';

const REGISTER = {
  label: 'Ramp',
  fc: 3,
  address: 2,
  dataType: 'uint16',
  wordOrder: 'AB_CD',
  scale: 0.1,
  offset: 0,
};

function parseFile(value, fields = {}) {
  const file = {
    name: 'Pump',
    savedAt: 0,
    slaveId: 1,
    values: [{ ...REGISTER, value }],
    ...fields,
  };
  return parseSnapshotFile(new TextEncoder().encode(JSON.stringify(file)));
}

it('accepts an unquoted value', () => {
  expect(parseFile(2.5).value.values[0].value).toBe('2.5');
});

it.each([
  ['fast', {}, 'Register 1, “Ramp”: Enter a number.'],
  ['1,500', {}, 'Register 1, “Ramp”: Write 1500 or 1.5.'],
  ['1', { version: 99 }, 'from a newer version'],
  ['1', { values: undefined }, 'This file is not a snapshot.'],
])('rejects the value %s with the fields %j', (value, fields, expectedError) => {
  expect(parseFile(value, fields).error).toContain(expectedError);
});
