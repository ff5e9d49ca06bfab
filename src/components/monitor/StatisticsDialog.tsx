import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasListened } from '../../hooks/useIsListening';
import { useLinkStatistics } from '../../hooks/useLinkStatistics';
import {
  isUnresponsiveSlave,
  sortByErrorSeverity,
  type SlaveStatistics,
} from '../../models/monitor/linkStatistics';
import { describeFailureCount } from '../../models/monitor/readingProblems';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { formatCount } from '../../models/text/countText';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { rowStyles } from '../form/RowGroup';

const REMOVED_STATUS: StatusLabelProps = {
  icon: 'minus-circle-outline',
  text: 'No longer in the profile',
};

interface Props {
  profile: Profile;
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

function SlaveRow({
  slave,
  isRemoved,
}: {
  slave: SlaveStatistics;
  isRemoved: boolean;
}): ReactElement {
  return (
    <View style={[rowStyles.divided, styles.row]}>
      <View style={styles.heading}>
        <AppText variant="strong" role="heading">{`Slave ${slave.slaveId}`}</AppText>
        <StatusLabel {...(isRemoved ? REMOVED_STATUS : getSlaveStatus(slave))} />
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

export function StatisticsDialog({ profile, onDismiss }: Props): ReactElement {
  const { cycleMs, slaves, rejectedTrialCount } = useLinkStatistics(profile.id);
  const hasListened = useHasListened(profile.id);
  const slaveIds = listSlaveIds(profile);
  return (
    <AppDialog title="Link statistics" dismissLabel="Close" onDismiss={onDismiss}>
      {slaves.length === 0 && (
        <AppText color="textSecondary">
          {hasListened
            ? 'The response times and failures of each slave appear here with the master’s next read of it.'
            : 'The response times and failures of each slave appear here once it has been polled.'}
        </AppText>
      )}
      {cycleMs !== null && (
        <AppText color="textSecondary">
          {hasListened
            ? `The master’s last cycle took ${cycleMs} ms.`
            : `The last cycle took ${cycleMs} ms. The poll interval is ${profile.pollMs} ms.`}
        </AppText>
      )}
      <View>
        {sortByErrorSeverity(slaves).map((slave) => (
          <SlaveRow
            key={slave.slaveId}
            slave={slave}
            isRemoved={!slaveIds.includes(slave.slaveId)}
          />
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
