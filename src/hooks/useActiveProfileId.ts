import { useServices } from '../context/ServicesContext';
import { useSnapshot } from './useStore';

/** Returns the ID of the profile that is being polled or listened to, or null. */
export function useActiveProfileId(): string | null {
  const { readingFeed } = useServices();
  return useSnapshot(readingFeed.subscribe, readingFeed.getActiveId);
}

/** True while the profile is being polled or listened to, even if that is paused. */
export function useIsMonitored(profileId: string): boolean {
  return useActiveProfileId() === profileId;
}
