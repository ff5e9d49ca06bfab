import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { usePolledProfileId } from '../../hooks/usePolledProfileId';
import { useStore } from '../../hooks/useStore';
import { groupFailures } from '../../models/monitor/readingProblems';
import { formatCount } from '../../models/text/countText';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

/** What to try about the failed cards, once for each cause. A tap collapses it to one line. */
export function ProblemPanel({ profileId }: { profileId: string }): ReactElement | null {
  const failures = useStore(useServices().readingFeed.readings.failures);
  const isPolled = usePolledProfileId() === profileId;
  const [isExpanded, setIsExpanded] = useState(true);
  if (!isPolled || failures.length === 0) {
    return null;
  }
  return (
    <TouchableRipple
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.panel}
    >
      <View style={styles.row}>
        <AppIcon name="alert-outline" color="warning" size={20} />
        <View style={styles.problems}>
          {isExpanded ? (
            groupFailures(failures).map(({ title, advice }) => (
              <View key={title}>
                <AppText variant="detail" color="warning">
                  {title}
                </AppText>
                <AppText variant="detail" color="textSecondary">
                  {advice}
                </AppText>
              </View>
            ))
          ) : (
            <AppText
              variant="detail"
              color="warning"
            >{`${formatCount(failures.length, 'register')} failed`}</AppText>
          )}
        </View>
        <AppIcon
          name={isExpanded ? 'chevron-down' : 'chevron-up'}
          color="textSecondary"
          size={20}
        />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.surfaceVariant },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: layout.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  problems: { flex: 1, gap: 6 },
});
