import { groupByKey } from '../lists/itemLists';
import { getSlaveId, type Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';

/**
 * Returns the registers of profile, to be shown without group headings. A label that one slave has
 * in several groups gets its group, as in "Voltage (Phase 2)". The result must not be saved.
 */
export function qualifyRepeatedLabels(profile: Profile): RegisterDef[] {
  const registersByLabel = groupByKey(
    profile.registers,
    (register) => `${getSlaveId(profile, register)}:${register.label}`,
  );
  const repeatedRegisters = new Set(
    [...registersByLabel.values()]
      .filter((registers) => registers.some(({ group }) => group !== registers[0].group))
      .flat(),
  );
  return profile.registers.map((register) => {
    const { label, group } = register;
    return label && group && repeatedRegisters.has(register)
      ? { ...register, label: `${label} (${group})` }
      : register;
  });
}
