import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { FormRow, type FormRowProps } from './FormRow';
import type { ChoiceProps } from './options';

/** A choice of two to four short options, all visible and one tap away. It is as wide as its labels. */
export function Segments<Value>({
  label,
  value,
  options,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, disabled && styles.disabled]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.label}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'accent' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

export function SegmentsRow<Value>(props: ChoiceProps<Value> & FormRowProps): ReactElement {
  return (
    <FormRow {...props}>
      <Segments {...props} />
    </FormRow>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    borderRadius: layout.controlRadius,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  disabled: { opacity: 0.6 },
  segment: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: layout.controlRadius,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
});
