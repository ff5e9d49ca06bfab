import { buildProfile } from '../../../test/helpers/data/profiles';
import { containsAllRegisters } from './observedValues';

const MODE = { label: 'Mode', valueLabels: { 1: 'Heating' } };
const DEVICE = buildProfile([MODE]);

it('matches a copy that has gained a star and a register', () => {
  expect(containsAllRegisters(buildProfile([{ ...MODE, isStarred: true }, 1]), DEVICE)).toBe(true);
});

it.each([{ label: 'Fault' }, { valueLabels: { 1: 'Cooling' } }, { bitLabels: { 0: 'Ready' } }])(
  'does not match another map with the same IDs and addresses, but %j',
  (fields) => {
    expect(containsAllRegisters(buildProfile([{ ...MODE, ...fields }]), DEVICE)).toBe(false);
  },
);
