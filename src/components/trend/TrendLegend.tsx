import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { seriesColors } from '../../constants/colors';
import { useSettings } from '../../context/SettingsContext';
import { formatCount } from '../../models/text/countText';
import { formatTime } from '../../models/text/timeText';
import type { Trend } from '../../models/trend/trend';
import { summarizeBuckets } from '../../models/trend/trendStatistics';
import { getQualifiedName } from '../../models/values/registerDisplay';
import { AppText } from '../common/AppText';

/** Returns text such as "58 readings since 12:00:01, 2 gaps", or null if the first series is empty. */
function describeCoverage({ series: [{ buckets }], startMs, window }: Trend): string | null {
  if (buckets.length === 0) {
    return null;
  }
  const { readingCount, gapCount } = summarizeBuckets(buckets);
  const startTime = formatTime(startMs + buckets[0].index * window.bucketMs);
  const gapText = gapCount > 0 ? `, ${formatCount(gapCount, 'gap')}` : '';
  return `${formatCount(readingCount, 'reading')} since ${startTime}${gapText}`;
}

/** Names the lines if there are several, and says which readings the statistics cover. */
export function TrendLegend({ trend }: { trend: Trend }): ReactElement {
  const { addressNotation } = useSettings();
  return (
    <View style={styles.legend}>
      {trend.series.length > 1 &&
        trend.series.map(({ register }, index) => (
          <View key={register.id} style={styles.item}>
            <View style={[styles.swatch, { backgroundColor: seriesColors[index] }]} />
            <AppText variant="caption" numberOfLines={1} style={styles.name}>
              {getQualifiedName(register, addressNotation)}
            </AppText>
          </View>
        ))}
      <AppText variant="caption" color="textSecondary">
        {describeCoverage(trend)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    rowGap: 2,
    paddingHorizontal: 12,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  swatch: { width: 14, height: 4, borderRadius: 2 },
  name: { flexShrink: 1 },
});
