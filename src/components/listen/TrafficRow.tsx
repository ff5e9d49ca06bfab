import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import type { TrafficEntry } from '../../models/discovery/busTraffic';
import { describeEntryOutcome, describeEntryRequest } from '../../models/discovery/trafficText';
import { formatFrame } from '../../models/text/frameText';
import { formatTimestamp } from '../../models/text/timeText';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { TRAFFIC_APPEARANCES } from './trafficAppearances';

/** This many characters hold 24 bytes in hex. The export has every byte. */
const MAX_SHOWN_LENGTH = 71;

function FrameBytes({ bytes }: { bytes: Uint8Array }): ReactElement {
  const text = formatFrame(bytes);
  return (
    <AppText variant="mono" color="textSecondary" style={styles.bytes}>
      {text.slice(0, MAX_SHOWN_LENGTH)}
      {text.length > MAX_SHOWN_LENGTH && ' …'}
    </AppText>
  );
}

/** One exchange: its request in white, and its outcome under it. */
export const TrafficRow = memo(function TrafficRow({
  entry,
}: {
  entry: TrafficEntry;
}): ReactElement {
  const requestText = describeEntryRequest(entry, useSettings().addressNotation);
  const { icon, color } = TRAFFIC_APPEARANCES[entry.status];
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {formatTimestamp(entry.ts)}
      </AppText>
      {requestText !== null && (
        <View style={styles.line}>
          <AppIcon name="arrow-right" size={16} />
          <AppText variant="detail" style={styles.text}>
            {requestText}
          </AppText>
        </View>
      )}
      {entry.request && <FrameBytes bytes={entry.request} />}
      <View style={styles.line}>
        <AppIcon name={icon} color={color} size={16} />
        <AppText variant="detail" color={color} style={styles.text}>
          {describeEntryOutcome(entry)}
        </AppText>
      </View>
      {entry.response && <FrameBytes bytes={entry.response} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 10, paddingVertical: 5 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
  bytes: { paddingLeft: 22 },
});
