import { getFormatKey } from '../commissioning/snapshotValues';
import { getSlaveId, listSlaveIds, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { Snapshot } from '../schema/snapshot';

/** Returns the values of snapshot for the registers of profile that have the same name and format. */
export function matchSnapshot(profile: Profile, snapshot: Snapshot): Map<RegisterDef, string> {
  const savedByKey = new Map(snapshot.values.map((saved) => [getFormatKey(saved), saved]));
  const hasOneSlave = listSlaveIds(profile).length === 1;
  const texts = new Map<RegisterDef, string>();
  for (const register of profile.registers) {
    const saved = savedByKey.get(getFormatKey(register));
    const isSameSlave = hasOneSlave || getSlaveId(profile, register) === snapshot.slaveId;
    if (isSameSlave && saved?.value && saved.label === register.label) {
      texts.set(register, saved.value);
    }
  }
  return texts;
}

/** Returns the snapshots of which most values belong to registers of profile, newest first. */
export function listMatchingSnapshots(profile: Profile, snapshots: Snapshot[]): Snapshot[] {
  return snapshots
    .filter(
      (snapshot) =>
        matchSnapshot(profile, snapshot).size >
        snapshot.values.filter(({ value }) => value).length / 2,
    )
    .sort((first, second) => second.savedAt - first.savedAt);
}
