import { buildProfile } from '../../../test/helpers/data/profiles';
import { updateAutomaticName } from './automaticName';
import { applyLocation } from './busLocation';

const PROFILE = buildProfile([0], { name: 'Slave 3', slaveId: 3 });

it.each([
  [[7], 'Slave 7'],
  [[7, 8, 9], 'Bus'],
  [[5], 'Slave 5 (2)'],
])('names a copy for slave IDs %j as %j', (slaveIds, expected) => {
  const copy = applyLocation(PROFILE, { slaveIds, config: null });

  expect(updateAutomaticName(PROFILE, copy, [PROFILE, { name: 'Slave 5' }]).name).toBe(expected);
});
