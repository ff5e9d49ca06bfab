import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import type { ReadingEntry } from '../../models/monitor/liveness';
import { getLastGoodReading } from '../../models/monitor/reading';
import { getFailureAdvice } from '../../models/monitor/readingProblems';
import type { RegisterDef } from '../../models/schema/register';
import type { TrendBucket } from '../../models/trend/trend';
import { getQualifiedName } from '../../models/values/registerDisplay';
import { applyExponent } from '../../models/values/registerSample';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { cardSurface } from '../common/cardStyles';
import { StatTiles, type Stat } from '../common/StatTiles';
import { StatusLabel } from '../common/StatusLabel';
import { getReadingDisplay } from '../monitor/readingDisplay';
import { ReadingValue } from '../monitor/ReadingValue';
import { createTrendStats } from '../trend/trendStats';

/** The header of the narrowest phone cuts off a longer title, so the card repeats it in full. */
const MAX_TITLE_LENGTH = 16;

interface Props {
  register: RegisterDef;
  entry: ReadingEntry;
  /** null if the register has no trend. */
  buckets: TrendBucket[] | null;
  /** Shows everything on one line. */
  isCompact: boolean;
}

function createStats(register: RegisterDef, entry: ReadingEntry, buckets: TrendBucket[]): Stat[] {
  // The latest exponent gives the statistics the decimals of the current value.
  const goodReading = getLastGoodReading(entry.reading);
  return createTrendStats({
    register: goodReading ? applyExponent(register, goodReading) : register,
    buckets,
  });
}

/** The current value, what to try if it fails, and the statistics of its trend. */
export function RegisterSummary({ register, entry, buckets, isCompact }: Props): ReactElement {
  const name = getQualifiedName(register, useSettings().addressNotation);
  const display = getReadingDisplay(register, entry);
  const { text, unit, time, color, status, cause } = display;
  const stats = buckets && createStats(register, entry, buckets);
  const failureBanner = cause && entry.isLive && entry.reading && (
    <Banner severity="warning" title={cause} message={getFailureAdvice(entry.reading)} />
  );

  if (isCompact) {
    return (
      <>
        <View style={[styles.line, styles.wideLine]}>
          <View style={styles.line}>
            <AppText variant="title" color={color}>{`${text} ${unit}`}</AppText>
            <StatusLabel {...status} />
          </View>
          {stats?.map(({ label, value }) => (
            <AppText key={label} variant="detail" color="textSecondary">
              {label} <AppText variant="strong">{value}</AppText>
            </AppText>
          ))}
        </View>
        {failureBanner}
      </>
    );
  }
  return (
    <>
      <View accessible aria-label={`Current value: ${display.description}`} style={styles.card}>
        {(register.slaveId !== null || name.length > MAX_TITLE_LENGTH) && (
          <AppText variant="hint" style={styles.name}>
            {name}
          </AppText>
        )}
        <ReadingValue isWide text={text} unit={unit} color={color} />
        <View style={styles.line}>
          <StatusLabel {...status} />
          {time && <StatusLabel icon="clock-outline" text={time} />}
        </View>
      </View>
      {failureBanner}
      {stats && <StatTiles stats={stats} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, alignItems: 'center', paddingHorizontal: 12, paddingVertical: 8 },
  name: { textAlign: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 12,
  },
  wideLine: { justifyContent: 'space-between', paddingHorizontal: 12 },
});
