import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useSettings } from '../../context/SettingsContext';
import { useIsRangeLive } from '../../hooks/useIsRangeLive';
import { getLatestBlock, type ObservedRange } from '../../models/discovery/busTraffic';
import { describeEntryOutcome } from '../../models/discovery/trafficText';
import { findWholeRegisters } from '../../models/listen/observedValues';
import type { Profile } from '../../models/schema/profile';
import { isReadableRegister } from '../../models/schema/register';
import { describeAddressRange } from '../../models/text/address';
import { formatTime } from '../../models/text/timeText';
import { formatValueWithUnit, getRegisterName } from '../../models/values/registerDisplay';
import { extractSample, type ValueBlock } from '../../models/values/valueBlock';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { cardStyles, cardSurface } from '../common/cardStyles';
import { StatusLabel } from '../common/StatusLabel';
import { NamedValueList } from './NamedValueList';
import { TRAFFIC_APPEARANCES } from './trafficAppearances';

/** A card names this many values, and Monitor shows the others. */
const MAX_NAMED_VALUE_COUNT = 4;

interface Props {
  range: ObservedRange;
  /** The profile that the user has assigned to the slave, if any. */
  profile: Profile | undefined;
  onInspect: (block: ValueBlock) => void;
}

/** A range that the master reads, with its latest values: by name if profile has them, and otherwise raw. */
export const RangeCard = memo(function RangeCard({
  range,
  profile,
  onInspect,
}: Props): ReactElement {
  const { addressNotation } = useSettings();
  const { latestEntry, latestOkEntry } = range;
  const color = useIsRangeLive(range) ? 'accent' : 'textSecondary';
  const block = getLatestBlock(range);
  const registers =
    profile && latestOkEntry ? findWholeRegisters(profile, block).filter(isReadableRegister) : [];
  const namedValues = registers.slice(0, MAX_NAMED_VALUE_COUNT).map((register) => ({
    name: getRegisterName(register, addressNotation),
    text: formatValueWithUnit(register, extractSample(block, register)),
  }));
  const omittedCount = registers.length - namedValues.length;
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityHint="Opens the register inspector"
      disabled={latestOkEntry === null}
      onPress={() => onInspect(block)}
      style={cardSurface}
    >
      <View style={cardStyles.content}>
        <View style={cardStyles.line}>
          <AppText variant="strong">
            {describeAddressRange(range, range.quantity, addressNotation)}
          </AppText>
          {latestOkEntry && <AppIcon name="chevron-right" size={20} color="textSecondary" />}
        </View>
        <NamedValueList values={namedValues} color={color} />
        {latestOkEntry && registers.length === 0 && (
          <AppText variant="mono" color={color}>
            {block.values.join(', ')}
          </AppText>
        )}
        {latestOkEntry && (
          <View style={cardStyles.line}>
            <StatusLabel icon="clock-outline" text={formatTime(latestOkEntry.ts)} />
            {omittedCount > 0 && (
              <AppText
                variant="caption"
                color="textSecondary"
              >{`${omittedCount} more in Monitor`}</AppText>
            )}
          </View>
        )}
        {latestEntry !== latestOkEntry && (
          <StatusLabel
            {...TRAFFIC_APPEARANCES[latestEntry.status]}
            text={describeEntryOutcome(latestEntry)}
          />
        )}
      </View>
    </TouchableRipple>
  );
});
