import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { layout } from '../../constants/layout';
import type { Activity } from '../../hooks/useActivities';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

/** A running job in the status bar. The icon is above the text, which leaves room for the connection. */
export function ActivityBadge({
  icon,
  text,
  color,
  accessibilityLabel = text,
  onPress,
}: Activity): ReactElement {
  const content = (
    <View style={styles.content}>
      <AppIcon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.15}>
        {text}
      </AppText>
    </View>
  );
  return onPress ? (
    <TouchableRipple role="button" aria-label={accessibilityLabel} onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  ) : (
    <View accessible aria-label={accessibilityLabel}>
      {content}
    </View>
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
