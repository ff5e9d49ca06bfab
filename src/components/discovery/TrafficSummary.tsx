import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import {
  describeEntryOutcome,
  describeObservedRange,
  getLatestValues,
  type ObservedRange,
} from '../../models/discovery/busTraffic';
import { formatCount } from '../../models/text/countText';
import { formatTime } from '../../models/text/timeText';
import type { ObservedSlave } from '../../services/discovery/sniffer/TrafficRecord';
import { AppText } from '../common/AppText';
import { CardList } from '../common/CardList';
import { StatusLabel } from '../common/StatusLabel';
import { ActAsDeviceButton } from '../slave/ActAsDeviceButton';
import { TRAFFIC_APPEARANCES } from './trafficAppearances';

function SlaveHeading({ slave }: { slave: ObservedSlave }): ReactElement {
  const { slaveId, requestCount, responseCount, corruptCount } = slave;
  const corruptText = corruptCount > 0 ? `, ${corruptCount} damaged` : '';
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading">{`Slave ${slaveId}`}</AppText>
      <AppText variant="detail" color="textSecondary">
        {`${formatCount(requestCount, 'request')}, ${responseCount} answered${corruptText}`}
      </AppText>
    </View>
  );
}

function RangeCard({ range }: { range: ObservedRange }): ReactElement {
  const { addressNotation } = useSettings();
  const { latestEntry, latestOkEntry } = range;
  const isCurrent = latestEntry === latestOkEntry;
  return (
    <View accessible style={styles.card}>
      <AppText variant="strong">{describeObservedRange(range, addressNotation)}</AppText>
      {latestOkEntry && (
        <>
          <AppText variant="mono" color={isCurrent ? 'accent' : 'textSecondary'}>
            {getLatestValues(range).join(', ')}
          </AppText>
          <StatusLabel icon="clock-outline" text={formatTime(latestOkEntry.ts)} />
        </>
      )}
      {!isCurrent && (
        <StatusLabel
          {...TRAFFIC_APPEARANCES[latestEntry.status]}
          text={describeEntryOutcome(latestEntry)}
        />
      )}
    </View>
  );
}

/** Each slave, and the ranges that its master reads with their latest values. */
export function TrafficSummary({ slaves }: { slaves: ObservedSlave[] }): ReactElement {
  return (
    <CardList
      data={slaves.flatMap((slave) => [slave, ...slave.ranges])}
      keyExtractor={(item) =>
        'ranges' in item
          ? `${item.slaveId}`
          : `${item.slaveId}:${item.fc}:${item.address}:${item.quantity}`
      }
      renderCard={(item) =>
        'ranges' in item ? (
          <>
            <SlaveHeading slave={item} />
            <ActAsDeviceButton slave={item} />
          </>
        ) : (
          <RangeCard range={item} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  card: { gap: 4, padding: 12, borderRadius: layout.groupRadius, backgroundColor: colors.surface },
});
