import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { AppText } from '../common/AppText';

interface Props {
  label: string;
  accessibilityLabel?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A switch as narrow as its label. */
export function ToggleChip({
  label,
  accessibilityLabel = label,
  value,
  disabled,
  onChange,
}: Props): ReactElement {
  const { doubleTapFilter } = useServices();
  return (
    <TouchableRipple
      borderless
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        doubleTapFilter.allowSecondTap();
        onChange(!value);
      }}
      style={[styles.chip, value && styles.checked, disabled && styles.disabled]}
    >
      <AppText
        variant="hint"
        color={value ? 'accent' : 'textPrimary'}
        style={[styles.label, value && styles.checkedLabel]}
      >
        {label}
      </AppText>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: layout.controlRadius,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'box-only',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  disabled: { opacity: 0.5 },
  label: { textAlign: 'center' },
  checkedLabel: { fontWeight: '700' },
});
