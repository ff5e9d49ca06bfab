import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useIsMonitored } from '../../hooks/useActiveProfileId';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSnapshot } from '../../hooks/useStore';
import { estimateCycle } from '../../models/monitor/pollPlan';
import type { Profile } from '../../models/schema/profile';
import { formatCount } from '../../models/text/countText';
import { NoticeLine } from '../common/NoticeLine';

/** Shown while the registers do not fit the poll interval, if readAcrossGaps would save requests. */
export function ReadAcrossGapsOffer({ profile }: { profile: Profile }): ReactElement | null {
  const { readingFeed, connection } = useServices();
  const { statistics } = readingFeed;
  const { interFrameMs } = useSettings();
  const saveProfile = useSaveProfile();
  const isMonitored = useIsMonitored(profile.id);
  const hasOverrun = useSnapshot(statistics.subscribe, () => statistics.getState().hasOverrun);
  const [isDeclined, setIsDeclined] = useState(false);
  if (!isMonitored || !hasOverrun || isDeclined || profile.readAcrossGaps) {
    return null;
  }
  const timing = { ...connection.getTiming(), interFrameMs };
  const acrossGapsProfile = { ...profile, readAcrossGaps: true };
  const currentCycle = estimateCycle(profile, timing);
  const acrossGapsCycle = estimateCycle(acrossGapsProfile, timing);
  if (acrossGapsCycle.requestCount >= currentCycle.requestCount) {
    return null;
  }
  return (
    <NoticeLine
      severity="info"
      title="Polling could be faster"
      message={`The registers do not all fit the poll interval. Reading across gaps needs ${formatCount(acrossGapsCycle.requestCount, 'request')} instead of ${currentCycle.requestCount}, about ${acrossGapsCycle.cycleMs} ms. It also reads unlisted addresses, and a few devices clear a register when it is read.`}
      actions={[
        { label: 'Not now', color: 'textSecondary', onPress: () => setIsDeclined(true) },
        { label: 'Read across gaps', onPress: () => saveProfile(acrossGapsProfile) },
      ]}
    />
  );
}
