import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useLinkStatistics } from '../../hooks/useLinkStatistics';
import { usePolledProfileId } from '../../hooks/usePolledProfileId';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { describeSlaves } from '../../models/text/slaveText';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { StatTiles } from '../common/StatTiles';
import { StatusLabel } from '../common/StatusLabel';
import { StatisticsDialog } from './StatisticsDialog';

/** The profile's name, whether its slaves are polled, and the request counters. children are more buttons. */
export function PollSummary({
  profile,
  children,
}: PropsWithChildren<{ profile: Profile }>): ReactElement {
  const isPolled = usePolledProfileId() === profile.id;
  const statistics = useLinkStatistics(profile.id);
  const { cycleMs, sentCount, successCount, errorCount } = statistics;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const slavesText = useMemo(() => describeSlaves(listSlaveIds(profile)).toLowerCase(), [profile]);
  const cycleText = cycleMs === null ? '' : ` · cycle ${cycleMs} ms`;
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.text}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {profile.name}
          </AppText>
          {isPolled ? (
            <StatusLabel icon="sync" color="success" text={`Polling ${slavesText}${cycleText}`} />
          ) : (
            <StatusLabel icon="sync-off" text={`Not polling · ${slavesText}`} />
          )}
        </View>
        {children}
        <AppIconButton
          isRound
          icon="poll"
          label="Link statistics"
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      <StatTiles
        stats={[
          { label: 'Sent', value: sentCount },
          { label: 'Good', value: successCount, color: successCount > 0 ? 'success' : undefined },
          { label: 'Errors', value: errorCount, color: errorCount > 0 ? 'error' : undefined },
        ]}
      />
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
  summary: { gap: 8, paddingHorizontal: layout.gutter, paddingVertical: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1, gap: 2 },
});
