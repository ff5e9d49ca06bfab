import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import type { Profile } from '../../models/schema/profile';
import { describeActiveFaults, NO_FAULTS } from '../../models/slave/slaveFaults';
import { formatCount } from '../../models/text/countText';
import { Banner } from '../common/Banner';
import { NoticeLine } from '../common/NoticeLine';
import { InterruptionBanner } from '../discovery/InterruptionBanner';
import { SerialConfigOffer } from '../monitor/SerialConfigOffer';

interface Props {
  profile: Profile;
  /** Undefined while the requests are on the screen. */
  onShowRequests?: () => void;
}

function StatisticsNotice({ onShow }: { onShow: () => void }): ReactElement {
  const { rows, requestCount, okCount } = useStore(useServices().slaveServer.statistics);
  const rejectedCount = rows.filter(({ outcome }) => outcome.status === 'exception').length;
  const mainAction = { label: 'Show', accessibilityLabel: 'Show the requests', onPress: onShow };
  if (requestCount === 0) {
    return <NoticeLine severity="info" title="No requests yet" mainAction={mainAction} />;
  }
  return rejectedCount > 0 ? (
    <NoticeLine
      severity="warning"
      title={`${rejectedCount} of ${formatCount(rows.length, 'range')} refused`}
      mainAction={mainAction}
    />
  ) : (
    <NoticeLine
      severity={rows.some(({ outcome }) => outcome.status === 'unanswered') ? 'info' : 'success'}
      title={`${okCount} of ${requestCount} answered`}
      mainAction={mainAction}
    />
  );
}

export function SlaveNotices({ profile, onShowRequests }: Props): ReactElement {
  const { slaveServer } = useServices();
  const state = useStore(slaveServer);
  const faultText = describeActiveFaults(useStore(slaveServer.faults));
  const { status, stopCause } =
    state.profileId === profile.id ? state : { status: 'stopped', stopCause: null };
  return (
    <>
      <SerialConfigOffer profile={profile} />
      {status === 'listening' && (
        <NoticeLine
          severity="info"
          icon="ear-hearing"
          title="Checking that nothing else answers…"
        />
      )}
      {status === 'serving' && onShowRequests && <StatisticsNotice onShow={onShowRequests} />}
      {faultText && (
        <NoticeLine
          severity="warning"
          title={faultText}
          mainAction={{ label: 'Turn off', onPress: () => slaveServer.faults.setState(NO_FAULTS) }}
        />
      )}
      {stopCause && (
        <View style={styles.banner}>
          {stopCause.cause === 'occupied' ? (
            <Banner
              severity="error"
              title={`Something already answers as slave ${stopCause.slaveId}`}
              message="Two responses would collide. Disconnect that device, or give this profile another slave ID."
            />
          ) : (
            <InterruptionBanner
              status="disconnected"
              title="Answering stopped"
              resumeLabel="Start answering"
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: layout.gutter, paddingVertical: 8 },
});
