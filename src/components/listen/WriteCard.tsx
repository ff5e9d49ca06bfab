import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import type { ObservedWrite } from '../../models/discovery/busTraffic';
import { describeEntryOutcome } from '../../models/discovery/trafficText';
import { listWrittenValues } from '../../models/listen/observedValues';
import type { Profile } from '../../models/schema/profile';
import { describeAddressRange } from '../../models/text/address';
import { formatTime } from '../../models/text/timeText';
import { AppText } from '../common/AppText';
import { cardStyles, cardSurface } from '../common/cardStyles';
import { StatusLabel } from '../common/StatusLabel';
import { NamedValueList } from './NamedValueList';
import { TRAFFIC_APPEARANCES } from './trafficAppearances';

interface Props {
  write: ObservedWrite;
  /** Without it, the values are raw. */
  profile: Profile | undefined;
  /** Replaces the address range. */
  title?: string;
}

/** Shows the master's latest write to one range, and the slave's response to it. */
export const WriteCard = memo(function WriteCard({ write, profile, title }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const { latestEntry } = write;
  return (
    <View accessible style={[cardSurface, cardStyles.content]}>
      <AppText variant="strong">
        {title ?? `Write to ${describeAddressRange(write, write.quantity, addressNotation)}`}
      </AppText>
      {profile ? (
        <NamedValueList
          values={listWrittenValues(profile, write, addressNotation)}
          color="textPrimary"
        />
      ) : (
        <AppText variant="mono">{write.values.join(', ')}</AppText>
      )}
      <View style={cardStyles.line}>
        <StatusLabel icon="clock-outline" text={formatTime(latestEntry.ts)} />
        {latestEntry.status === 'ok' ? (
          <StatusLabel icon="check-circle" color="success" text="Confirmed" />
        ) : (
          <StatusLabel
            {...TRAFFIC_APPEARANCES[latestEntry.status]}
            text={describeEntryOutcome(latestEntry)}
          />
        )}
      </View>
    </View>
  );
});
