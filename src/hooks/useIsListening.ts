import { useServices } from '../context/ServicesContext';
import { useLockPurpose } from './useLockPurpose';
import { useSnapshot } from './useStore';

/** True if the feed's readings belong to this profile, and come from another master's traffic. */
export function useHasListened(profileId: string): boolean {
  const { readingFeed } = useServices();
  return useSnapshot(readingFeed.subscribe, () => {
    const state = readingFeed.getState();
    return state.source === 'listener' && state.profileId === profileId;
  });
}

/** True if Monitor is in its listening mode for this profile: Listen is on, or gave its latest readings. */
export function useIsListening(profileId: string): boolean {
  const hasListened = useHasListened(profileId);
  return useLockPurpose() === 'listen' || hasListened;
}
