import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { layout } from '../../constants/layout';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { rowStyles } from './RowGroup';

interface Props {
  icon: IconName;
  title: string;
  /** One line each. */
  details?: string[];
  accessibilityLabel?: string;
  /** Shown before the chevron. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A row of a RowGroup that leads somewhere: a device, a tool or another screen. */
export function LinkRow({
  icon,
  title,
  details = [],
  accessibilityLabel = title,
  trailing,
  disabled,
  onPress,
}: Props): ReactElement {
  const color = disabled ? 'textSecondary' : 'textPrimary';
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={details.join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyles.divided}
    >
      <View style={[rowStyles.content, styles.row]}>
        <AppIcon name={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="strong" color={color} numberOfLines={2}>
            {title}
          </AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="detail" color="textSecondary">
              {detail}
            </AppText>
          ))}
        </View>
        {trailing}
        {!disabled && <AppIcon name="chevron-right" color="textSecondary" />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.rowHeight, paddingVertical: 12 },
  text: { flex: 1, gap: 1 },
});
