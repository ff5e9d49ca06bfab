import { useServices } from '../context/ServicesContext';
import { useSnapshot } from './useStore';

/** Returns the ID of the profile that is being polled, or null. */
export function usePolledProfileId(): string | null {
  const { readingFeed } = useServices();
  return useSnapshot(readingFeed.subscribe, readingFeed.getActiveId);
}
