import { createId } from '../schema/id';
import type { Profile } from '../schema/profile';

/** Returns target with the registers of device, under device's slave ID, and the stricter of each read option. */
export function joinProfiles(target: Profile, device: Profile): Profile {
  const usedLabels = new Set(target.registers.map(({ label }) => label));
  const addedRegisters = device.registers.map(({ label, ...register }) => ({
    ...register,
    id: createId(),
    label: usedLabels.has(label) ? `${label} (slave ${device.slaveId})` : label,
    slaveId: device.slaveId,
  }));
  return {
    ...target,
    registers: [...target.registers, ...addedRegisters],
    readAcrossGaps: target.readAcrossGaps && device.readAcrossGaps,
    maxReadCount: Math.min(target.maxReadCount, device.maxReadCount),
    requestGapMs: Math.max(target.requestGapMs, device.requestGapMs),
    timeoutMs: Math.max(target.timeoutMs, device.timeoutMs),
  };
}
