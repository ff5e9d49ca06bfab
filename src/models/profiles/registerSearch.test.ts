import { createRegister } from '../schema/register';
import { createRegisterMatcher } from './registerSearch';

const REGISTER = createRegister({
  id: 'r0',
  label: 'Acceleration time',
  group: 'Ramps',
  description: 'From standstill to full speed',
  address: 2301,
});

it.each(['', 'TIME accel ', 'ramps', 'standstill', '2301', '42302', '0x08fd'])(
  'matches the query "%s"',
  (query) => {
    expect(createRegisterMatcher(query, 'zeroBased')(REGISTER)).toBe(true);
  },
);

it.each(['accel limit', '230', '32302'])('does not match the query "%s"', (query) => {
  expect(createRegisterMatcher(query, 'zeroBased')(REGISTER)).toBe(false);
});
