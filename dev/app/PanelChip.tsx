import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { PANEL_COLORS } from './panelTheme';

interface PanelChipProps {
  label: string;
  /** undefined for a button. */
  isOn: boolean | undefined;
  onPress(): void;
}

export function PanelChip({ label, isOn, onPress }: PanelChipProps): ReactElement {
  const isSwitch = isOn !== undefined;
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, isOn && styles.onChip, pressed && styles.pressedChip]}
    >
      <Text style={[styles.label, isOn && styles.onLabel]}>
        {isSwitch && (isOn ? '● ' : '○ ')}
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.control,
  },
  onChip: { backgroundColor: PANEL_COLORS.accent },
  pressedChip: { opacity: 0.6 },
  label: { fontSize: 13, color: PANEL_COLORS.text },
  onLabel: { color: PANEL_COLORS.background },
});
