import { importRow } from '../../../test/helpers/services/import';

it.each([
  ['bcd16', '0x12', '12'],
  ['sm16', '0x8001', '-1'],
  ['int16', '0xFFFF', '-1'],
  ['int16', '65535', '-1'],
  ['uint16', '0x12', '18'],
])('keys the label of the %s value %s as %s', (Type, value, key) => {
  expect(importRow({ Type, States: `${value}=Fault` }).valueLabels).toEqual({ [key]: 'Fault' });
});

it.each([
  ['bcd16', '0=Off; 0x00FF=Fault', '0x00FF'],
  ['uint16', '{"0":"Off","10.000":"Full"}', '10.000'],
])('warns about a %s with the states %s', (Type, States, value) => {
  expect(importRow({ Type, States }).warning.reason).toContain(`“${value}” is unclear`);
});

it('takes no value labels from the prose above a list of states', () => {
  const row = importRow({ Scale: '1', Notes: '"2-way 3-port valve\n0: Closed\n1: Open"' });
  expect((row.register ?? row).valueLabels).toEqual({});
});
