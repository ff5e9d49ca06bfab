import { listSlaveIds, type Profile } from '../schema/profile';
import { describeSlaves } from '../text/slaveText';
import { createUniqueName, removeNameSuffix } from './uniqueName';

/**
 * Returns profile, which is an edit or a copy of previous. If it has another slaveId, and a name
 * that only states the previous one, such as "Slave 3", it gets a name that none of profiles has.
 */
export function updateAutomaticName(
  previous: Profile,
  profile: Profile,
  profiles: Profile[],
): Profile {
  const hasOutdatedName =
    profile.slaveId !== previous.slaveId &&
    profile.name === previous.name &&
    removeNameSuffix(previous.name) === describeSlaves([previous.slaveId]);
  if (!hasOutdatedName) {
    return profile;
  }
  const [slaveId = profile.slaveId, ...otherIds] = listSlaveIds(profile);
  const name = otherIds.length > 0 ? 'Bus' : describeSlaves([slaveId]);
  return { ...profile, name: createUniqueName(name, profiles) };
}
