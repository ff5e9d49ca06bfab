import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor } from '../../constants/colors';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export interface StatusLabelProps {
  icon: IconName;
  text: string;
  color?: TextColor;
}

/** A small icon and a word, so that no status relies on colour alone. */
export function StatusLabel({
  icon,
  text,
  color = 'textSecondary',
}: StatusLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <AppIcon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
