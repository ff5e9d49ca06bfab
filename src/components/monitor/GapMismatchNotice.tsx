import { useState, type ReactElement } from 'react';

import { useLinkStatistics } from '../../hooks/useLinkStatistics';
import type { Profile } from '../../models/schema/profile';
import { describeSlaves } from '../../models/text/slaveText';
import { NoticeLine } from '../common/NoticeLine';

/** Names the slaves that gave other values in a read across gaps than in separate reads. */
export function GapMismatchNotice({ profile }: { profile: Profile }): ReactElement | null {
  const { slaves } = useLinkStatistics(profile.id);
  const [isDismissed, setIsDismissed] = useState(false);
  const slaveIds = slaves.filter((slave) => slave.hasGapMismatch).map((slave) => slave.slaveId);
  if (slaveIds.length === 0 || !profile.readAcrossGaps || isDismissed) {
    return null;
  }
  return (
    <NoticeLine
      severity="info"
      title={`Not reading across gaps on ${describeSlaves(slaveIds).toLowerCase()}`}
      message="One long read gave other values than separate reads, so the values here are read separately. Some devices count addresses in bytes."
      actions={[{ label: 'Dismiss', onPress: () => setIsDismissed(true) }]}
    />
  );
}
