import { useServices } from '../context/ServicesContext';
import { EMPTY_LINK_STATISTICS, type LinkStatistics } from '../models/monitor/linkStatistics';
import { useStore } from './useStore';

/** The statistics are empty unless this profile was the last one to be polled. */
export function useLinkStatistics(profileId: string): LinkStatistics {
  const { readingFeed } = useServices();
  const feedProfileId = useStore(readingFeed).profileId;
  const statistics = useStore(readingFeed.statistics);
  return feedProfileId === profileId ? statistics : EMPTY_LINK_STATISTICS;
}
