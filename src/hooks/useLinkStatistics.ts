import { useServices } from '../context/ServicesContext';
import { EMPTY_LINK_STATISTICS, type LinkStatistics } from '../models/monitor/linkStatistics';
import { useStore } from './useStore';

/** The statistics are empty unless this profile was the last one to be polled. */
export function useLinkStatistics(profileId: string): LinkStatistics {
  const { poller } = useServices();
  const { profile } = useStore(poller);
  const statistics = useStore(poller.statistics);
  return profile?.id === profileId ? statistics : EMPTY_LINK_STATISTICS;
}
