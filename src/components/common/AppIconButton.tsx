import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import type { ButtonAction } from './AppButton';
import type { IconName } from './AppIcon';

interface Props extends Omit<ButtonAction, 'accessibilityLabel'> {
  icon: IconName;
  /** Draws a grey circle behind the icon. */
  isRound?: boolean;
}

/** label is for a screen reader only. */
export function AppIconButton({
  label,
  icon,
  onPress,
  color = 'textPrimary',
  disabled,
  isRound,
}: Props): ReactElement {
  return (
    <IconButton
      icon={icon}
      iconColor={colors[color]}
      containerColor={isRound ? colors.surfaceVariant : undefined}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      hitSlop={0}
      style={styles.button}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: layout.touchTarget / 2,
    margin: 0,
  },
  content: { pointerEvents: 'box-only' },
});
