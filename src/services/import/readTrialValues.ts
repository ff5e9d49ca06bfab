import { isFailedReading, type RegisterReading } from '../../models/monitor/reading';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { MonitorServices } from '../BusServices';
import { ProfileReader } from '../monitor/ProfileReader';

export interface TrialValue {
  register: RegisterDef;
  reading: RegisterReading;
}

/**
 * Resolves to the values of the first of registerSets that the device answers, or to one failure.
 * That is an exception only if every read got one, since a lost response does not rule out its set.
 * Resolves to no values once signal aborts.
 */
export async function readTrialValues(
  services: MonitorServices,
  profile: Profile,
  registerSets: RegisterDef[][],
  signal: AbortSignal,
): Promise<TrialValue[]> {
  const failures: TrialValue[] = [];
  for (const registers of registerSets) {
    const reader = new ProfileReader(services, { ...profile, registers });
    const readings = await reader.readRegisters(registers, signal);
    if (signal.aborted) {
      return [];
    }
    const values = registers.flatMap((register) => {
      const reading = readings.get(register.id);
      return reading ? { register, reading } : [];
    });
    if (values.some(({ reading }) => !isFailedReading(reading))) {
      return values;
    }
    failures.push(...values);
  }
  const lostResponse = failures.find(({ reading }) => reading.status !== 'exception');
  return lostResponse ? [lostResponse] : failures.slice(0, 1);
}
