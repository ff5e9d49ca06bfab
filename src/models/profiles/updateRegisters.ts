import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';

/** Returns profile with changes applied to the registers that have the IDs of targets. */
export function updateRegisters(
  profile: Profile,
  targets: RegisterDef[],
  changes: Partial<RegisterDef>,
): Profile {
  const targetIds = new Set(targets.map(({ id }) => id));
  const registers = profile.registers.map((register) =>
    targetIds.has(register.id) ? { ...register, ...changes } : register,
  );
  return { ...profile, registers };
}
