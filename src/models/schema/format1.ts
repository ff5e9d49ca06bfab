import { readVersion } from './formatVersion';
import { listJsonObjects, type JsonObject } from './json';
import type { RegisterRole } from './register';

/** The holding registers of release 1.0's templates that have a role in format 2. */
const TEMPLATE_ROLES: { label: string; addresses: unknown[]; role: RegisterRole }[] = [
  { label: 'Slave ID', addresses: [2, 20, 26, 46, 257, 16384], role: 'slaveId' },
  { label: 'Baud rate', addresses: [45, 258, 8192], role: 'baudRate' },
  { label: 'Parity and stop bits', addresses: [18], role: 'parity' },
  { label: 'Serial number', addresses: [64512], role: 'serialNumber' },
  { label: 'Control word', addresses: [99], role: 'command' },
];

/** Release 1.0 appended this to the labels of a template that joined a profile. */
const SLAVE_SUFFIX_PATTERN = / \(slave \d+\)$/;

function findTemplateRole({ label, fc, address }: JsonObject): RegisterRole | undefined {
  const name = String(label).replace(SLAVE_SUFFIX_PATTERN, '');
  return TEMPLATE_ROLES.find(
    (entry) => fc === 3 && entry.label === name && entry.addresses.includes(address),
  )?.role;
}

/**
 * If file is a profile, a stored list or a backup of format 1, gives the registers that came from a
 * template their roles, in place. Without them, a slave ID takes 1.5 and a snapshot can start a motor.
 */
export function migrateFormat1(file: JsonObject): void {
  if (readVersion(file) !== 1) {
    return;
  }
  for (const profile of [file, ...listJsonObjects(file.profiles)]) {
    for (const register of listJsonObjects(profile.registers)) {
      const role = findTemplateRole(register);
      if (role !== undefined) {
        register.role ??= role;
        register.readMode ??= role === 'command' ? 'cycle' : 'once';
      }
    }
  }
}
