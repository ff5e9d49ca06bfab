import { useServices } from '../context/ServicesContext';
import type { LockPurpose } from '../services/bus/BusLock';
import { useStore } from './useStore';

/** Returns the purpose of the bus lock, or null while nothing holds the lock. */
export function useLockPurpose(): LockPurpose | null {
  return useStore(useServices().requestQueue.lockPurpose);
}
