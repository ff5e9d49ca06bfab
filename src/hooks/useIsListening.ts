import { useServices } from '../context/ServicesContext';
import { useLockPurpose } from './useLockPurpose';
import { useSnapshot } from './useStore';

/** True if Monitor is in its listening mode for this profile: Listen is on, or gave its latest readings. */
export function useIsListening(profileId: string): boolean {
  const { readingFeed } = useServices();
  const lockPurpose = useLockPurpose();
  const hasListened = useSnapshot(readingFeed.subscribe, () => {
    const state = readingFeed.getState();
    return state.source === 'listener' && state.profileId === profileId;
  });
  return lockPurpose === 'listen' || hasListened;
}
