import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListenActions } from '../../hooks/useListenActions';
import { useListenDisabledReason } from '../../hooks/useSendDisabledReason';
import type { Profile } from '../../models/schema/profile';
import { formatCount } from '../../models/text/countText';
import type { ObservedSlave } from '../../services/discovery/sniffer/TrafficRecord';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { StatusLabel } from '../common/StatusLabel';

interface Props {
  slave: ObservedSlave;
  /** The profile that the user has assigned to the slave, if any. */
  profile: Profile | undefined;
  /** The monotonic time from which profile applies. */
  trafficStartMs: number | undefined;
}

export function SlaveHeading({ slave, profile, trafficStartMs }: Props): ReactElement {
  const navigation = useNavigation();
  const { listenInMonitor } = useListenActions();
  // Monitor would open in its polling mode if Listen could not start.
  const canListen = useListenDisabledReason() === null;
  const { slaveId, requestCount, responseCount, corruptCount, lateCount, isUnanswered } = slave;
  const lateText = lateCount > 0 ? `, ${lateCount} late` : '';
  const corruptText = corruptCount > 0 ? `, ${corruptCount} damaged` : '';
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText variant="title" role="heading">{`Slave ${slaveId}`}</AppText>
            {isUnanswered && (
              <StatusLabel icon="alert-outline" color="warning" text="No response" />
            )}
          </View>
          <AppText variant="detail" color="textSecondary">
            {`${formatCount(requestCount, 'request')}, ${responseCount} answered${lateText}${corruptText}`}
          </AppText>
        </View>
        <AppButton
          variant="text"
          label="Show as…"
          accessibilityLabel={`Show slave ${slaveId} as…`}
          disabled={!canListen}
          onPress={() => navigation.navigate('ShowAs', { slaveId })}
        />
      </View>
      {profile && (
        <AppButton
          variant="outlined"
          icon="gauge"
          label={`Monitor ${profile.name}`}
          disabled={!canListen}
          onPress={() => listenInMonitor(profile.id, trafficStartMs)}
        />
      )}
      {isUnanswered && (
        <AppButton
          variant="outlined"
          icon="reply"
          label="Act as this device"
          accessibilityLabel={`Act as this device, slave ${slaveId}`}
          onPress={() => navigation.navigate('SlavePicker', { slaveId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
