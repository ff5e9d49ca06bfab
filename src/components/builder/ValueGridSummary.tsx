import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../constants/colors';
import type { RecordedOutcome } from '../../models/builder/requestOutcome';
import { describeOutcome } from '../../models/text/describeResult';
import { formatTime } from '../../models/text/timeText';
import { AppText } from '../common/AppText';
import { PANE_GUTTER } from './paneLayout';
import { LastFailureText, RepeatCountsLine } from './RepeatCountsView';
import { RequestText, ResponseSource } from './ResponseSummary';

/** It fits the title and the round-trip time. With less room, the status takes a line of its own. */
const MIN_STATUS_WIDTH = 64;

interface Props {
  outcome: RecordedOutcome;
  /** If true, a form already shows the outcome's request, so its text follows the values. */
  matchesForm: boolean;
}

/** The part of a successful read's summary that fits above its values in a window of small height. */
export function ValueGridHeader({
  outcome,
  matchesForm,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { result, epochMs, repeatCounts } = outcome;
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {repeatCounts && <RepeatCountsLine repeatCounts={repeatCounts} />}
      <View style={styles.line}>
        <View style={[styles.line, styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
          <AppText variant="strong" color="success" aria-live="polite">
            {describeOutcome(result).title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {'rttMs' in result && `${Math.round(result.rttMs)} ms`}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTime(epochMs)}
          </AppText>
        </View>
        {children}
      </View>
      {!matchesForm && <RequestText outcome={outcome} />}
      <ResponseSource outcome={outcome} />
    </View>
  );
}

/** The rest of that summary, which follows the values. */
export function ValueGridFooter({ outcome, matchesForm }: Props): ReactElement {
  return (
    <View style={styles.footer}>
      {matchesForm && <RequestText outcome={outcome} />}
      {outcome.repeatCounts && <LastFailureText repeatCounts={outcome.repeatCounts} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    paddingHorizontal: PANE_GUTTER,
    paddingVertical: 4,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  status: { flexGrow: 1 },
  footer: { gap: 2, paddingHorizontal: PANE_GUTTER, paddingVertical: 8 },
});
