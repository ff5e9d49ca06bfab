import { useServices } from '../context/ServicesContext';
import { useSnapshot, useStore } from './useStore';

/** True if Monitor is in its listening mode for this profile: Listen is on, or gave its latest readings. */
export function useIsListening(profileId: string): boolean {
  const { readingFeed, requestQueue } = useServices();
  const lockPurpose = useStore(requestQueue.lockPurpose);
  const hasListened = useSnapshot(readingFeed.subscribe, () => {
    const state = readingFeed.getState();
    return state.source === 'listener' && state.profileId === profileId;
  });
  return lockPurpose === 'listen' || hasListened;
}
