import { groupByKey } from '../lists/itemLists';
import { sortDistinctNumbers } from '../lists/numberLists';
import { createId } from '../schema/id';
import { getSlaveId, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { formatBusConfig, type BusConfig } from '../schema/serialConfig';
import { getLabelWithoutSlave } from '../values/registerDisplay';

/** Where one device, or several of one model, answer. */
export interface BusLocation {
  /** They are in ascending order. */
  slaveIds: number[];
  /** null if it is not known, as over BLE. */
  config: BusConfig | null;
}

/** Returns the profile of one device: the registers of slaveId, with no slave ID of their own. */
export function extractSlave(profile: Profile, slaveId: number): Profile {
  const registers = profile.registers
    .filter((register) => getSlaveId(profile, register) === slaveId)
    .map((register) => ({ ...register, label: getLabelWithoutSlave(register), slaveId: null }));
  return { ...profile, slaveId, registers };
}

function copyRegisters(registers: RegisterDef[], slaveIds: number[]): RegisterDef[] {
  const commonRegisters = registers.filter(({ slaveId }) => slaveId === null);
  const copies = slaveIds.flatMap((slaveId) =>
    commonRegisters.map((register) => ({ ...register, id: createId(), slaveId })),
  );
  return [...copies, ...registers.filter(({ slaveId }) => slaveId !== null)];
}

/** Returns profile for location. Each of several slaves gets a copy of the registers that have no slave ID of their own. */
export function applyLocation(profile: Profile, { slaveIds, config }: BusLocation): Profile {
  const registers =
    slaveIds.length > 1 ? copyRegisters(profile.registers, slaveIds) : profile.registers;
  const locatedProfile = { ...profile, slaveId: slaveIds[0], registers };
  if (config === null) {
    return locatedProfile;
  }
  const { framing, ...serialConfig } = config;
  return { ...locatedProfile, framing, serialConfig };
}

/** Returns the serial settings at which the most slaves answer, with those slaves. */
export function findCommonLocation(
  slaves: { slaveId: number; config: BusConfig | null }[],
): BusLocation {
  const groups = groupByKey(slaves, ({ config }) => config && formatBusConfig(config));
  const locations = Array.from(groups.values(), (group) => ({
    config: group[0].config,
    slaveIds: sortDistinctNumbers(group.map(({ slaveId }) => slaveId)),
  }));
  const [largestLocation = { slaveIds: [], config: null }] = locations.sort(
    (first, second) => second.slaveIds.length - first.slaveIds.length,
  );
  return largestLocation;
}
