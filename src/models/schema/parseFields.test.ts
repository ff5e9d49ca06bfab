import { buildProfile } from '../../../test/helpers/data/profiles';
import { parseHandEditedFields } from './parseFields';
import { profileSchema } from './profile';

function parseEditedRegister(changes) {
  const profile = buildProfile([0, { label: 'Flow' }]);
  Object.assign(profile.registers[1], changes);
  return parseHandEditedFields(profileSchema, profile);
}

it.each([
  [{ unit: null }, { unit: '' }],
  [{ valueLabels: null }, { valueLabels: {} }],
  [
    { address: '100', scale: '0.1' },
    { address: 100, scale: 0.1 },
  ],
  [{ fc: '4' }, { fc: 4 }],
  [{ isWritable: 'False' }, { isWritable: false }],
  [{ label: 40001 }, { label: '40001' }],
  [{ dataType: 'Float32' }, { dataType: 'float32' }],
])('reads %j as %j', (changes, expected) => {
  expect(parseEditedRegister(changes).value.registers[1]).toMatchObject(expected);
});

it.each([
  [{ dataType: 'float128' }, 'The data type “float128” is not known.'],
  [{ scale: null }, 'The scale is missing.'],
  [{ offset: '' }, 'The offset is missing.'],
  [{ address: '0100' }, 'The address “0100” is not valid.'],
  [{ alarmHigh: '1,000' }, 'The alarm high “1,000” is not valid.'],
  [{ slaveId: 300 }, 'The slave ID is over the limit of 255.'],
  [{ scale: 0 }, 'The scale cannot be 0.'],
])('rejects %j and reports the register', (changes, expected) => {
  expect(parseEditedRegister(changes).error).toBe(`Register 2, “Flow”: ${expected}`);
});
