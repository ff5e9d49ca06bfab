import { createId } from '../schema/id';
import { getSlaveId, type Profile } from '../schema/profile';

/** A note can hold a safety warning, so it is kept, but only once for several devices of one model. */
function joinNotes(target: Profile, device: Profile): string {
  return target.note.includes(device.note)
    ? target.note
    : `${target.note}\n\n${device.name}: ${device.note}`.trim();
}

/** Returns target with the registers and the note of device, and the stricter of each read option. */
export function joinProfiles(target: Profile, device: Profile): Profile {
  const addedRegisters = device.registers.map((register) => {
    const slaveId = getSlaveId(device, register);
    // More registers of target's own device must follow a later change of its slave ID.
    return { ...register, id: createId(), slaveId: slaveId === target.slaveId ? null : slaveId };
  });
  return {
    ...target,
    registers: [...target.registers, ...addedRegisters],
    note: joinNotes(target, device),
    readAcrossGaps: target.readAcrossGaps && device.readAcrossGaps,
    maxReadCount: Math.min(target.maxReadCount, device.maxReadCount),
    requestGapMs: Math.max(target.requestGapMs, device.requestGapMs),
    timeoutMs: Math.max(target.timeoutMs, device.timeoutMs),
  };
}
