import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  isUnresponsiveSlave,
  sortByErrorSeverity,
  type LinkStatistics,
  type SlaveStatistics,
} from '../../models/monitor/linkStatistics';
import { describeFailureCount } from '../../models/monitor/readingProblems';
import { formatCount } from '../../models/text/countText';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { rowStyles } from '../form/RowGroup';

interface Props {
  statistics: LinkStatistics;
  /** null while listening to another master. */
  pollMs: number | null;
  onDismiss: () => void;
}

function getSlaveStatus(slave: SlaveStatistics): StatusLabelProps {
  const errorText = formatCount(slave.errorCount, 'error');
  if (isUnresponsiveSlave(slave)) {
    return { icon: 'alert-circle', color: 'error', text: `Not answering, ${errorText}` };
  }
  return slave.errorCount > 0
    ? { icon: 'alert-outline', color: 'warning', text: errorText }
    : { icon: 'check-circle', color: 'success', text: 'No errors' };
}

function describeResponses({ sentCount, successCount, responseTimes }: SlaveStatistics): string {
  const countText = `${successCount} of ${sentCount} good`;
  if (responseTimes === null) {
    return countText;
  }
  const { minMs, averageMs, maxMs } = responseTimes;
  return `${countText} · average ${Math.round(averageMs)} ms (${minMs}–${maxMs})`;
}

function SlaveRow({ slave }: { slave: SlaveStatistics }): ReactElement {
  return (
    <View style={[rowStyles.divided, styles.row]}>
      <View style={styles.heading}>
        <AppText variant="strong" role="heading">{`Slave ${slave.slaveId}`}</AppText>
        <StatusLabel {...getSlaveStatus(slave)} />
      </View>
      {[describeResponses(slave), ...slave.failureCounts.map(describeFailureCount)].map(
        (text, index) => (
          <AppText key={index} variant="detail" color="textSecondary">
            {text}
          </AppText>
        ),
      )}
    </View>
  );
}

export function StatisticsDialog({ statistics, pollMs, onDismiss }: Props): ReactElement {
  const { cycleMs, slaves, rejectedTrialCount } = statistics;
  return (
    <AppDialog title="Link statistics" dismissLabel="Close" onDismiss={onDismiss}>
      {slaves.length === 0 && (
        <AppText color="textSecondary">
          {pollMs === null
            ? 'The master has not read from this profile’s slaves yet.'
            : 'The response times and failures of each slave appear here once it has been polled.'}
        </AppText>
      )}
      {cycleMs !== null && (
        <AppText color="textSecondary">
          {pollMs === null
            ? `The master’s last cycle took ${cycleMs} ms.`
            : `The last cycle took ${cycleMs} ms. The poll interval is ${pollMs} ms.`}
        </AppText>
      )}
      <View>
        {sortByErrorSeverity(slaves).map((slave) => (
          <SlaveRow key={slave.slaveId} slave={slave} />
        ))}
      </View>
      {rejectedTrialCount > 0 && (
        <AppText variant="hint" color="textSecondary">
          {`Not counted: ${formatCount(rejectedTrialCount, 'read')} refused while finding what the device accepts.`}
        </AppText>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 8 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
