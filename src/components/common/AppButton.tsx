import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, type TextColor } from '../../constants/colors';
import { layout } from '../../constants/layout';
import type { IconName } from './AppIcon';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: TextColor;
  disabled?: boolean;
  /** Replaces label for a screen reader, as "Edit Boiler" does "Edit". */
  accessibilityLabel?: string;
}

export interface AppButtonProps extends ButtonAction {
  /** pill is the filled shape of Save and Scan. */
  variant?: 'filled' | 'pill' | 'outlined' | 'text';
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, its label wraps at large font sizes and its touch target is 48 dp. */
export function AppButton({
  label,
  onPress,
  icon,
  color = 'action',
  disabled = false,
  accessibilityLabel = label,
  variant = 'filled',
  style,
}: AppButtonProps): ReactElement {
  const isFilled = variant === 'filled' || variant === 'pill';
  const tint = disabled ? colors.surfaceVariant : colors[color];
  const enabledContentColor = isFilled ? colors.background : tint;
  const contentColor = disabled ? colors.outline : enabledContentColor;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isFilled ? { backgroundColor: tint } : { borderColor: tint },
        style,
      ]}
    >
      <View style={styles.content}>
        {icon && <MaterialCommunityIcons name={icon} size={20} color={contentColor} aria-hidden />}
        <Text
          style={[variant === 'text' ? styles.textLabel : styles.label, { color: contentColor }]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  filled: { borderRadius: layout.cardRadius, paddingHorizontal: 16 },
  pill: { borderRadius: 35, paddingHorizontal: 24 },
  outlined: { borderRadius: layout.cardRadius, paddingHorizontal: 16, borderWidth: 1 },
  text: { borderRadius: layout.controlRadius, paddingHorizontal: 10 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
  },
  label: { flexShrink: 1, fontSize: 16, fontWeight: '600', textAlign: 'center' },
  textLabel: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
});
