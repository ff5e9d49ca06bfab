import { useServices } from '../context/ServicesContext';
import type { Profile } from '../models/schema/profile';
import type { RegisterDef } from '../models/schema/register';
import type { RegisterSample } from '../models/values/registerSample';
import { useSnapshot } from './useStore';

/** Returns what the phone answers for register, and renders again only when that changes. */
export function useSlaveSample(profile: Profile, register: RegisterDef): RegisterSample {
  const { slaveValueStore } = useServices();
  // A sample is a new object each time, so its JSON is the snapshot that React compares.
  const json = useSnapshot(slaveValueStore.revision.subscribe, () =>
    JSON.stringify(slaveValueStore.openMemory(profile).getSample(register)),
  );
  return JSON.parse(json) as RegisterSample;
}
