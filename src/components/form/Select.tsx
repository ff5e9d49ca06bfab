import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { ActionMenu } from '../common/ActionMenu';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { FormRow, type FormRowProps } from './FormRow';
import type { ChoiceProps } from './options';

interface SelectBoxProps {
  label: string;
  /** The current choice. */
  text: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A closed dropdown. Use it alone where the choices are too many for a menu. */
export function SelectBox({ label, text, disabled, onPress }: SelectBoxProps): ReactElement {
  const color = disabled ? 'textSecondary' : 'textPrimary';
  return (
    <TouchableRipple
      borderless
      role="combobox"
      aria-label={label}
      aria-valuetext={text}
      disabled={disabled}
      onPress={onPress}
      style={styles.box}
    >
      <View style={styles.content}>
        <AppText color={color} style={styles.shrink}>
          {text}
        </AppText>
        <AppIcon name="chevron-down" size={20} color={color} />
      </View>
    </TouchableRipple>
  );
}

/** A dropdown. */
export function Select<Value>({
  label,
  value,
  options,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactElement {
  const text = options.find((option) => option.value === value)?.label ?? 'Choose…';
  return (
    <View style={styles.shrink}>
      <ActionMenu
        actions={options.map((option) => ({
          label: option.label,
          isChecked: option.value === value,
          onPress: () => onChange(option.value),
        }))}
        renderAnchor={(openMenu) => (
          <SelectBox label={label} text={text} disabled={disabled} onPress={openMenu} />
        )}
      />
    </View>
  );
}

export function SelectRow<Value>(props: ChoiceProps<Value> & FormRowProps): ReactElement {
  return (
    <FormRow {...props}>
      <View style={styles.rowControl}>
        <Select {...props} />
      </View>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  rowControl: { flexShrink: 1, minWidth: 112 },
  box: {
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    borderRadius: layout.controlRadius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 6,
  },
});
