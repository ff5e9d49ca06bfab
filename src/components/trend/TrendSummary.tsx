import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useReading } from '../../hooks/useReading';
import { describeAlarmLimits } from '../../models/monitor/alarm';
import type { ReadingEntry } from '../../models/monitor/liveness';
import { getLastGoodReading } from '../../models/monitor/reading';
import type { Profile } from '../../models/schema/profile';
import type { TrendSeries } from '../../models/trend/trend';
import { formatStatistics, summarizeBuckets } from '../../models/trend/trendStatistics';
import { applyExponent } from '../../models/values/registerSample';
import { AppText } from '../common/AppText';
import { StatTiles, type Stat } from '../common/StatTiles';
import { StatusLabel } from '../common/StatusLabel';
import { getReadingDisplay } from '../monitor/readingDisplay';
import { ReadingValue } from '../monitor/ReadingValue';

interface Props {
  profile: Profile;
  series: TrendSeries;
}

function createStats({ register, buckets }: TrendSeries, { reading }: ReadingEntry): Stat[] {
  // The latest exponent gives the statistics the decimals of the current value.
  const goodReading = getLastGoodReading(reading);
  const format = goodReading ? applyExponent(register, goodReading) : register;
  const texts = buckets.length > 0 ? formatStatistics(format, summarizeBuckets(buckets)) : [];
  return ['Minimum', 'Average', 'Maximum'].map((label, index) => ({
    label,
    value: texts[index] ?? '--',
  }));
}

/** The current value and the statistics. In landscape they take one line, to leave the height to the chart. */
export function TrendSummary({ profile, series }: Props): ReactElement {
  const { register } = series;
  const isLandscape = useIsLandscape();
  const entry = useReading(profile, register.id);
  const { text, unit, time, color, status, description } = getReadingDisplay(register, entry);
  const limits = describeAlarmLimits(register);
  const stats = createStats(series, entry);

  if (isLandscape) {
    return (
      <View style={[styles.line, styles.wideLine]}>
        <View style={styles.line}>
          <AppText variant="title" color={color}>{`${text} ${unit}`}</AppText>
          <StatusLabel {...status} />
        </View>
        {stats.map(({ label, value }) => (
          <AppText key={label} variant="detail" color="textSecondary">
            {label} <AppText variant="strong">{value}</AppText>
          </AppText>
        ))}
      </View>
    );
  }
  return (
    <>
      <View accessible aria-label={`Current value: ${description}`} style={styles.card}>
        <ReadingValue isWide text={text} unit={unit} color={color} />
        <View style={styles.line}>
          <StatusLabel {...status} />
          {time && <StatusLabel icon="clock-outline" text={time} />}
          {limits && <StatusLabel icon="bell-outline" text={limits} />}
        </View>
      </View>
      <StatTiles stats={stats} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: layout.groupRadius,
    backgroundColor: colors.surface,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 12,
  },
  wideLine: { justifyContent: 'space-between', paddingHorizontal: 12 },
});
