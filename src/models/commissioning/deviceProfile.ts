import { groupRegistersBySlave } from '../monitor/pollPlan';
import type { Readings } from '../monitor/reading';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { getValueDisplay } from '../values/registerDisplay';

/** Returns, in ascending order, the slaves of profile that have a register for which isIncluded is true. */
export function findSlaveIds(
  profile: Profile,
  isIncluded: (register: RegisterDef) => boolean,
): number[] {
  return groupRegistersBySlave(profile, profile.registers.filter(isIncluded)).map(
    ({ slaveId }) => slaveId,
  );
}

export function findWritableSlaveIds(profile: Profile): number[] {
  return findSlaveIds(profile, ({ isWritable }) => isWritable);
}

/** Returns the first of preferredIds that slaveIds includes, or else the first of slaveIds. */
export function selectSlaveId(slaveIds: number[], preferredIds: number[]): number {
  return preferredIds.find((id) => slaveIds.includes(id)) ?? slaveIds[0] ?? preferredIds[0];
}

export function isSerialNumber({ role }: RegisterDef): boolean {
  return role === 'serialNumber';
}

/** Returns the registers that saving or comparing a snapshot reads. */
export function listSnapshotRegisters({ registers }: Profile): RegisterDef[] {
  return registers.filter((register) => register.isWritable || isSerialNumber(register));
}

/** Returns null for one that is all zeros or all 0xFFFF too, since every unprogrammed unit has that. */
export function findSerialNumber(device: Profile, readings: Readings): string | null {
  const register = device.registers.find(isSerialNumber);
  const reading = register && readings.get(register.id);
  if (!register || reading?.status !== 'ok' || reading.raw.every((word) => word === 0xffff)) {
    return null;
  }
  const { text } = getValueDisplay(register, reading, 'exact');
  return /^(0x)?[0\s]*$/.test(text) ? null : text;
}
