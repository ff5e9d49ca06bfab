import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';

interface Props extends TextInputProps {
  /** For a screen reader; the visible label is the row's. */
  label: string;
  hasError?: boolean;
}

/** The grey input box of a row. */
export function FieldInput({ label, hasError, style, ...inputProps }: Props): ReactElement {
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      disableFullscreenUI
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...inputProps}
      style={[
        styles.input,
        hasError && styles.invalid,
        inputProps.readOnly && styles.readOnly,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: layout.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: layout.controlRadius,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
    color: colors.textPrimary,
    fontSize: 16,
  },
  invalid: { borderColor: colors.error },
  readOnly: { color: colors.textSecondary },
});
