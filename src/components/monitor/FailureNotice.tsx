import { useMemo, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { describeFailures } from '../../models/monitor/readingProblems';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import { NoticeLine } from '../common/NoticeLine';

interface Props {
  /** It must be the profile of the feed. */
  profile: Profile;
  onShow: () => void;
}

/** Names the slaves whose registers fail, and after a tap says what to try for each cause. */
export function FailureNotice({ profile, onShow }: Props): ReactElement | null {
  const failures = useStore(useServices().readingFeed.readings.failures);
  const slaveIdsByRegisterId = useMemo(
    () =>
      new Map(profile.registers.map((register) => [register.id, getSlaveId(profile, register)])),
    [profile],
  );
  if (failures.length === 0) {
    return null;
  }
  return (
    <NoticeLine
      severity="warning"
      {...describeFailures(failures, slaveIdsByRegisterId)}
      mainAction={{ label: 'Show', accessibilityLabel: 'Show failing registers', onPress: onShow }}
    />
  );
}
