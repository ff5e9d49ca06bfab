import { buildProfile } from '../../../test/helpers/data/profiles';
import { getSlaveId } from '../schema/profile';
import { DEFAULT_SERIAL_CONFIG } from '../schema/serialConfig';
import { updateProfileLink } from './linkChange';

const createLink = (slaveId) => ({ ...DEFAULT_SERIAL_CONFIG, framing: 'rtu', slaveId });

it.each([
  ['changes the default slave ID of a profile', 1, 1, 9, [9, 2]],
  ['changes a slave ID that is set on registers', 2, 2, 9, [1, 9]],
  ['does not merge two slaves', 1, 1, 2, undefined],
  [
    'does not change a profile slave whose ID differs from that of the changed device',
    2,
    30,
    9,
    undefined,
  ],
])('%s', (_, profileSlaveId, oldId, newId, expectedIds) => {
  const change = { profileSlaveId, oldLink: createLink(oldId), foundLink: createLink(newId) };

  const profile = updateProfileLink(buildProfile([0, { slaveId: 2 }]), change);

  expect(profile?.registers.map((register) => getSlaveId(profile, register))).toEqual(expectedIds);
});

it('removes the previous slave ID from a label that format 1 generated', () => {
  const change = { profileSlaveId: 2, oldLink: createLink(2), foundLink: createLink(9) };
  const profile = buildProfile([0, { label: 'Level (slave 2)', slaveId: 2 }]);

  expect(updateProfileLink(profile, change).registers[1].label).toBe('Level');
});
