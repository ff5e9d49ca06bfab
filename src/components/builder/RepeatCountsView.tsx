import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RepeatCounts } from '../../models/builder/repeatCounts';
import { describeOutcome } from '../../models/text/describeResult';
import { formatTime } from '../../models/text/timeText';
import { AppText } from '../common/AppText';
import { StatusLabel } from '../common/StatusLabel';

interface Props {
  repeatCounts: RepeatCounts;
}

export function LastFailureText({ repeatCounts: { lastFailure } }: Props): ReactElement | null {
  return (
    lastFailure && (
      <AppText variant="detail" color="error">
        {`Last failure at ${formatTime(lastFailure.epochMs)}: ${describeOutcome(lastFailure.result).title}`}
      </AppText>
    )
  );
}

/** The counts without icons, which fit one line of a narrow pane. */
export function RepeatCountsLine({ repeatCounts }: Props): ReactElement {
  const { sentCount, successCount, failedCount } = repeatCounts;
  return (
    <AppText variant="detail" color="textSecondary">
      {`${sentCount} sent · ${successCount} good · `}
      <AppText variant="detail" color={failedCount > 0 ? 'error' : 'textSecondary'}>
        {`${failedCount} failed`}
      </AppText>
    </AppText>
  );
}

/** The counts of a repeat and its last failure, which the next good response would hide. */
export function RepeatCountsView({ repeatCounts }: Props): ReactElement {
  const { sentCount, successCount, failedCount, lastFailure } = repeatCounts;
  return (
    <View style={styles.repeatCounts}>
      <View style={styles.counts}>
        <StatusLabel icon="repeat" text={`${sentCount} sent`} />
        <StatusLabel icon="check-circle-outline" text={`${successCount} good`} />
        <StatusLabel
          icon="alert-circle-outline"
          text={`${failedCount} failed`}
          color={lastFailure ? 'error' : 'textSecondary'}
        />
      </View>
      <LastFailureText repeatCounts={repeatCounts} />
    </View>
  );
}

const styles = StyleSheet.create({
  repeatCounts: { gap: 2 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14 },
});
