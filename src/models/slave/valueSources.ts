import { getRegisterCount } from '../../modbus/values/dataTypes';
import { getFormatKey } from '../commissioning/snapshotValues';
import { getSlaveId, listSlaveIds, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import type { StoredValue } from '../schema/slaveValues';
import type { Snapshot } from '../schema/snapshot';
import { decodeSample, formatExactValue } from '../values/registerSample';
import type { SlaveMemory } from './SlaveMemory';
import { setValueTexts } from './valueChange';

const storedValuesByMemory = new WeakMap<SlaveMemory, Map<string, StoredValue>>();

function getStoredFormatKey(register: RegisterDef): string {
  return `${getFormatKey(register)}:${getRegisterCount(register)}`;
}

/** Formats only the registers that changed since the previous call, because a save delays a response. */
export function collectStoredValues(memory: SlaveMemory): StoredValue[] {
  const valuesById = storedValuesByMemory.get(memory) ?? new Map<string, StoredValue>();
  storedValuesByMemory.set(memory, valuesById);
  for (const register of memory.takeChangedRegisters().filter((item) => memory.hasValue(item))) {
    const sample = memory.getSample(register);
    const isMeasurement = decodeSample(register, sample).status === 'ok';
    const text = isMeasurement ? formatExactValue(register, sample) : null;
    const formatKey = getStoredFormatKey(register);
    valuesById.set(register.id, { registerId: register.id, formatKey, ...sample, text });
  }
  return [...valuesById.values()];
}

/** A register whose type, order or scale was edited keeps its value in engineering units, if that still fits. */
export function loadStoredValues(memory: SlaveMemory, values: StoredValue[]): void {
  const valuesById = new Map(values.map((value) => [value.registerId, value]));
  const texts = new Map<RegisterDef, string>();
  for (const register of memory.profile.registers) {
    const value = valuesById.get(register.id);
    if (value?.formatKey === getStoredFormatKey(register)) {
      memory.setSample(register, value);
    } else if (value?.text) {
      texts.set(register, value.text);
    }
  }
  setValueTexts(memory, texts);
}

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
