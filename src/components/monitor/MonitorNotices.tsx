import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsMonitored } from '../../hooks/useActiveProfileId';
import { useIsListening } from '../../hooks/useIsListening';
import { useStore } from '../../hooks/useStore';
import type { RegisterSubset } from '../../models/monitor/registerSections';
import type { Profile } from '../../models/schema/profile';
import { formatCount } from '../../models/text/countText';
import { NoticeLine } from '../common/NoticeLine';
import { MasterReadsNotice } from '../listen/MasterReadsNotice';
import { MasterWritesNotice } from '../listen/MasterWritesNotice';
import { RecordingSavedBanner } from '../recording/RecordingSavedBanner';
import { FailureNotice } from './FailureNotice';
import { GapMismatchNotice } from './GapMismatchNotice';
import { ReadAcrossGapsOffer } from './ReadAcrossGapsOffer';
import { SerialConfigOffer } from './SerialConfigOffer';

interface Props {
  profile: Profile;
  onShowSubset: (subset: RegisterSubset) => void;
}

/** The notices about profile, the most urgent first. Each is shown only while it applies. */
export function MonitorNotices({ profile, onShowSubset }: Props): ReactElement {
  const alarmIds = useStore(useServices().alarmTracker.alarmIds);
  const isMonitored = useIsMonitored(profile.id);
  const isListening = useIsListening(profile.id);
  return (
    <>
      {isMonitored && alarmIds.length > 0 && (
        <NoticeLine
          severity="error"
          icon="bell-ring"
          title={formatCount(alarmIds.length, 'alarm')}
          mainAction={{
            label: 'Show',
            accessibilityLabel: 'Show alarms',
            onPress: () => onShowSubset('alarm'),
          }}
        />
      )}
      {isMonitored && <FailureNotice profile={profile} onShow={() => onShowSubset('failing')} />}
      {isListening && isMonitored && (
        <>
          <MasterReadsNotice profile={profile} onShow={() => onShowSubset('requested')} />
          <MasterWritesNotice profile={profile} />
        </>
      )}
      {!isListening && <SerialConfigOffer profile={profile} />}
      <RecordingSavedBanner profileId={profile.id} />
      <ReadAcrossGapsOffer profile={profile} />
      <GapMismatchNotice profile={profile} />
    </>
  );
}
