import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import type { Activity } from '../../hooks/useActivities';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { OptionalButton } from '../common/OptionalButton';

/** A running job in the status bar. The icon is above the text, which leaves room for the connection. */
export function ActivityBadge({
  icon,
  text,
  color,
  accessibilityLabel = text,
  onPress,
}: Activity): ReactElement {
  return (
    <OptionalButton label={accessibilityLabel} onPress={onPress}>
      <View style={styles.content}>
        <AppIcon name={icon} size={16} color={color} />
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.15}>
          {text}
        </AppText>
      </View>
    </OptionalButton>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.compactRowHeight,
    minWidth: layout.compactRowHeight,
  },
});
