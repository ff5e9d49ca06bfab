import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import {
  describeGattProperties,
  formatUuid,
  type GattCharacteristic,
} from '../../models/connection/gattCharacteristic';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { CountedHeading } from '../common/CountedHeading';
import { RowGroup, rowStyles } from '../form/RowGroup';

interface Props {
  title: string;
  characteristics: GattCharacteristic[];
  value: GattCharacteristic | undefined;
  onChange: (characteristic: GattCharacteristic) => void;
}

/** One choice among characteristics. */
export function CharacteristicList({
  title,
  characteristics,
  value,
  onChange,
}: Props): ReactElement {
  function renderRow(characteristic: GattCharacteristic, index: number): ReactElement {
    const isChecked = characteristic === value;
    const color = isChecked ? 'accent' : 'textPrimary';
    const uuid = formatUuid(characteristic.uuid);
    const detail = `${describeGattProperties(characteristic)} · Service ${formatUuid(characteristic.serviceUUID)}`;
    return (
      <TouchableRipple
        key={index}
        role="radio"
        aria-label={`${title}: ${uuid}`}
        aria-checked={isChecked}
        accessibilityHint={detail}
        onPress={() => onChange(characteristic)}
        style={rowStyles.divided}
      >
        <View style={rowStyles.content}>
          <AppIcon name={isChecked ? 'radiobox-marked' : 'radiobox-blank'} color={color} />
          <View style={styles.text}>
            <AppText variant="strong" color={color}>
              {uuid}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
      </TouchableRipple>
    );
  }

  return (
    <View role="radiogroup">
      <CountedHeading title={title} count={characteristics.length} />
      <RowGroup>{characteristics.map(renderRow)}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: 6 } });
