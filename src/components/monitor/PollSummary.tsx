import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useLinkStatistics } from '../../hooks/useLinkStatistics';
import { useStore } from '../../hooks/useStore';
import type { Profile } from '../../models/schema/profile';
import { formatCount } from '../../models/text/countText';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { StatusLabel } from '../common/StatusLabel';
import { CounterTiles } from './CounterTiles';
import { StatisticsDialog } from './StatisticsDialog';

/** The profile's name, whether it is being polled, the alarm count and the request counters. */
export function PollSummary({ profile }: { profile: Profile }): ReactElement {
  const { readingFeed, alarmTracker } = useServices();
  const feedState = useStore(readingFeed);
  const alarmCount = useStore(alarmTracker.alarmIds).length;
  const statistics = useLinkStatistics(profile.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const status = feedState.profileId === profile.id ? feedState.status : 'stopped';
  const cycleText = statistics.cycleMs === null ? '' : ` · cycle ${statistics.cycleMs} ms`;
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {profile.name}
          </AppText>
          <View style={styles.labels}>
            {status === 'running' && (
              <StatusLabel icon="sync" color="success" text={`Polling${cycleText}`} />
            )}
            {status === 'paused' && (
              <StatusLabel icon="pause" color="warning" text="Paused in the background" />
            )}
            {status === 'stopped' && <StatusLabel icon="stop" text="Not polling" />}
            {status === 'running' && alarmCount > 0 && (
              <StatusLabel icon="bell-ring" color="error" text={formatCount(alarmCount, 'alarm')} />
            )}
          </View>
        </View>
        <AppIconButton
          isRound
          icon="poll"
          label="Link statistics"
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      <CounterTiles counts={statistics} />
      {isDialogOpen && (
        <StatisticsDialog
          statistics={statistics}
          pollMs={profile.pollMs}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingTop: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, gap: 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
});
