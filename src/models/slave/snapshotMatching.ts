import { getFormatKey } from '../commissioning/snapshotValues';
import { getSlaveId, listSlaveIds, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { SavedRegister, Snapshot } from '../schema/snapshot';
import { getLabelWithoutSlave } from '../values/registerDisplay';
import type { SlaveMemory } from './SlaveMemory';
import { setValueTexts } from './valueChange';

interface SnapshotMatch {
  register: RegisterDef;
  saved: SavedRegister;
  text: string;
}

/** Pairs the values of snapshot with the registers of profile that have the same address and format. */
function matchSnapshot(profile: Profile, snapshot: Snapshot): SnapshotMatch[] {
  const savedByKey = new Map(snapshot.values.map((saved) => [getFormatKey(saved), saved]));
  const hasOneSlave = listSlaveIds(profile).length === 1;
  return profile.registers.flatMap((register) => {
    const saved = savedByKey.get(getFormatKey(register));
    const isSameSlave = hasOneSlave || getSlaveId(profile, register) === snapshot.slaveId;
    return isSameSlave && saved?.value ? { register, saved, text: saved.value } : [];
  });
}

/** Sets the values of snapshot. Returns those that fit no register of memory. */
export function applySnapshot(memory: SlaveMemory, snapshot: Snapshot): SavedRegister[] {
  const matches = matchSnapshot(memory.profile, snapshot);
  const texts = new Map(matches.map(({ register, text }) => [register, text]));
  const errors = setValueTexts(memory, texts);
  const appliedKeys = new Set(
    [...texts.keys()].filter((register) => !errors.has(register)).map(getFormatKey),
  );
  return snapshot.values.filter((saved) => saved.value && !appliedKeys.has(getFormatKey(saved)));
}

/** Another model can have the same formats at the same addresses, so most names must match too. */
function isSameModel(profile: Profile, snapshot: Snapshot): boolean {
  const matches = matchSnapshot(profile, snapshot).filter(
    ({ register, saved }) => saved.label === getLabelWithoutSlave(register),
  );
  return matches.length > snapshot.values.filter(({ value }) => value).length / 2;
}

/** Returns the snapshots of the model that profile describes, newest first. */
export function listMatchingSnapshots(profile: Profile, snapshots: Snapshot[]): Snapshot[] {
  return snapshots
    .filter((snapshot) => isSameModel(profile, snapshot))
    .sort((first, second) => second.savedAt - first.savedAt);
}
