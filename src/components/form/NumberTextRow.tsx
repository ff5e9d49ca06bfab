import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../common/AppText';
import { FieldInput } from './FieldInput';
import { FormRow, type FormRowProps } from './FormRow';

const INPUT_WIDTH = 112;

export interface NumberFieldProps extends FormRowProps {
  unit?: string;
  /** Shows a keyboard with letters. Text such as 0x1F is accepted either way. */
  hasHexKeyboard?: boolean;
  placeholder?: string;
  disabled?: boolean;
  onBlur?: () => void;
}

/** The row of a number whose text the caller parses. */
export function NumberTextRow({
  text,
  onChangeText,
  unit,
  hasHexKeyboard,
  placeholder,
  disabled,
  onBlur,
  ...rowProps
}: NumberFieldProps & { text: string; onChangeText: (text: string) => void }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <FormRow {...rowProps}>
      <FieldInput
        label={rowProps.label}
        value={text}
        onChangeText={onChangeText}
        onBlur={onBlur}
        placeholder={placeholder}
        readOnly={disabled}
        hasError={Boolean(rowProps.error)}
        keyboardType={hasHexKeyboard ? 'visible-password' : 'numeric'}
        selectTextOnFocus
        style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
      />
      {unit ? <AppText variant="label">{unit}</AppText> : null}
    </FormRow>
  );
}

const styles = StyleSheet.create({ input: { flexShrink: 1 } });
