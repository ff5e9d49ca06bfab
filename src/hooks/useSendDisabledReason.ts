import type { LockPurpose } from '../services/bus/BusLock';
import { useConnection } from './useConnection';
import { useLockPurpose } from './useLockPurpose';

const LOCK_HINTS: Record<LockPurpose, string> = {
  scan: 'A scan is using the bus',
  listen: 'Listen is on, so nothing can be sent',
  slave: 'The phone is acting as a device',
};

/** Returns why nothing can be sent now, in the user's words, or null. */
export function useSendDisabledReason(): string | null {
  const { state } = useConnection();
  const lockPurpose = useLockPurpose();
  if (state !== 'connected') {
    return 'Not connected';
  }
  return lockPurpose && LOCK_HINTS[lockPurpose];
}

/** Returns why Listen is off and cannot start now, in the user's words, or null. */
export function useListenDisabledReason(): string | null {
  const sendDisabledReason = useSendDisabledReason();
  return useLockPurpose() === 'listen' ? null : sendDisabledReason;
}
