import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { buildProfile } from '../data/profiles';
import { connectServices } from './connection';
import { runUntilCycleEnd } from './polling';

/** Returns the app's services, polling a bus with slaves 1 and 2. */
export async function startMonitorServices(registers, profileFields = {}) {
  const slaves = [createSimpleSlave(1), createSimpleSlave(2)];
  const profile = buildProfile(registers, profileFields);
  const services = await connectServices(profile, { slaves, recordsTraffic: false });

  /** Runs one cycle for each item: the word, or words, that slave 1 then holds from address 0. */
  async function pollWords(...cycles: (number | number[])[]) {
    for (const words of cycles) {
      slaves[0].holdingRegisters.setValues(0, [words].flat());
      await runUntilCycleEnd(services);
    }
  }

  services.poller.start(profile.id);
  return { ...services, profile, slaves, pollWords };
}
