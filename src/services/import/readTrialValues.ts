import { isFailedReading, type RegisterReading } from '../../models/monitor/reading';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { MonitorServices } from '../BusServices';
import { ProfileReader } from '../monitor/ProfileReader';

export interface TrialValue {
  register: RegisterDef;
  reading: RegisterReading;
}

/** Resolves to the values of the first of registerSets that the device answers, or to the failures of the last. */
export async function readTrialValues(
  services: MonitorServices,
  profile: Profile,
  registerSets: RegisterDef[][],
  signal: AbortSignal,
): Promise<TrialValue[]> {
  let values: TrialValue[] = [];
  for (const registers of registerSets) {
    const reader = new ProfileReader(services, { ...profile, registers });
    const readings = await reader.readRegisters(registers, signal);
    values = registers.flatMap((register) => {
      const reading = readings.get(register.id);
      return reading ? { register, reading } : [];
    });
    if (values.some(({ reading }) => !isFailedReading(reading))) {
      break;
    }
  }
  return values;
}
