import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import type { LinkStatistics, SlaveStatistics } from '../../models/monitor/linkStatistics';
import { describeFailureCount } from '../../models/monitor/readingProblems';
import { formatCount } from '../../models/text/countText';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { StatTiles } from '../common/StatTiles';
import { CounterTiles } from './CounterTiles';

interface Props {
  statistics: LinkStatistics;
  pollMs: number;
  onDismiss: () => void;
}

function SlaveSection({ slave }: { slave: SlaveStatistics }): ReactElement {
  const { slaveId, responseTimes, failureCounts } = slave;
  return (
    <View style={styles.section}>
      <AppText variant="strong" role="heading">{`Slave ${slaveId}`}</AppText>
      <CounterTiles counts={slave} />
      {responseTimes && (
        <StatTiles
          stats={[
            { label: 'Fastest', value: `${responseTimes.minMs} ms` },
            { label: 'Average', value: `${Math.round(responseTimes.averageMs)} ms` },
            { label: 'Slowest', value: `${responseTimes.maxMs} ms` },
          ]}
        />
      )}
      {failureCounts.map(describeFailureCount).map((text) => (
        <AppText key={text} variant="hint" color="textSecondary">
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function StatisticsDialog({ statistics, pollMs, onDismiss }: Props): ReactElement {
  const { cycleMs, slaves, refusedTrialCount } = statistics;
  return (
    <AppDialog title="Link statistics" dismissLabel="Close" onDismiss={onDismiss}>
      {slaves.length === 0 && (
        <AppText color="textSecondary">
          Start polling to see the response times and failures of each slave.
        </AppText>
      )}
      {cycleMs !== null && (
        <AppText color="textSecondary">
          {`The last cycle took ${cycleMs} ms. The poll interval is ${pollMs} ms.`}
        </AppText>
      )}
      {slaves.map((slave) => (
        <SlaveSection key={slave.slaveId} slave={slave} />
      ))}
      {refusedTrialCount > 0 && (
        <AppText variant="hint" color="textSecondary">
          {`Not counted: ${formatCount(refusedTrialCount, 'read')} refused while finding what the device accepts.`}
        </AppText>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: 8,
    padding: 10,
    borderRadius: layout.groupRadius,
    backgroundColor: colors.background,
  },
});
