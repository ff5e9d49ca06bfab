import { buildProfile } from '../../../test/helpers/data/profiles';
import { getSlaveId } from '../schema/profile';
import { DEFAULT_SERIAL_CONFIG } from '../schema/serialConfig';
import { updateProfileLink } from './linkChange';

const createLink = (slaveId) => ({ ...DEFAULT_SERIAL_CONFIG, framing: 'rtu', slaveId });

it.each([
  ['moves the default slave of a profile', 1, 1, 9, [9, 2]],
  ['moves a slave that its registers name', 2, 2, 9, [1, 9]],
  ['does not merge two slaves', 1, 1, 2, undefined],
  ['does not move a slave whose registers were only borrowed', 2, 30, 9, undefined],
])('%s', (_, profileSlaveId, oldId, newId, expectedIds) => {
  const change = { profileSlaveId, oldLink: createLink(oldId), foundLink: createLink(newId) };

  const profile = updateProfileLink(buildProfile([0, { slaveId: 2 }]), change);

  expect(profile?.registers.map((register) => getSlaveId(profile, register))).toEqual(expectedIds);
});
