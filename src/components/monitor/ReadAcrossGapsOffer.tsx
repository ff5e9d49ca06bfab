import { useState, useSyncExternalStore, type ReactElement } from 'react';

import { useProfilesDispatch } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import { usePolledProfileId } from '../../hooks/usePolledProfileId';
import { estimateCycle } from '../../models/monitor/pollPlan';
import type { Profile } from '../../models/profile';
import { formatCount } from '../../models/text';
import { Banner } from '../common/Banner';

/** Shown once a cycle has overrun the poll interval, if readAcrossGaps would save requests. */
export function ReadAcrossGapsOffer({ profile }: { profile: Profile }): ReactElement | null {
  const { poller, connection, clock } = useServices();
  const { statistics } = poller;
  const dispatch = useProfilesDispatch();
  const isPolled = usePolledProfileId() === profile.id;
  const hasOverrun = useSyncExternalStore(
    statistics.subscribe,
    () => statistics.getState().hasOverrun,
  );
  const [isDeclined, setIsDeclined] = useState(false);
  if (!isPolled || !hasOverrun || isDeclined || profile.readAcrossGaps) {
    return null;
  }
  const fasterProfile = { ...profile, readAcrossGaps: true };
  const current = estimateCycle(profile, connection.getTiming());
  const faster = estimateCycle(fasterProfile, connection.getTiming());
  if (faster.requestCount >= current.requestCount) {
    return null;
  }
  return (
    <Banner
      severity="info"
      title="Slower than the poll interval"
      message={`Reading across gaps needs ${formatCount(faster.requestCount, 'request')} instead of ${current.requestCount}, about ${faster.cycleMs} ms. It also reads unlisted addresses, and a few devices clear a register when it is read.`}
      actions={[
        { label: 'Not now', color: 'textSecondary', onPress: () => setIsDeclined(true) },
        {
          label: 'Read across gaps',
          onPress: () =>
            dispatch({
              type: 'save',
              profile: { ...fasterProfile, updatedAt: clock.getEpochMs() },
            }),
        },
      ]}
    />
  );
}
