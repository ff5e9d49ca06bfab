import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';

interface Props extends TextInputProps {
  /** Only a screen reader uses it, because the row shows the visible label. */
  label: string;
  hasError?: boolean;
}

/** The grey input box of a row. */
export function FieldInput({ label, hasError, style, ...inputProps }: Props): ReactElement {
  return (
    <TextInput
      // Android keeps the password flag of visible-password when a mounted input becomes numeric.
      key={inputProps.keyboardType}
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
        styles.alignment,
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
  // On Android a centred or right-aligned input keeps a drag, so its form would not scroll.
  alignment: { textAlign: 'left' },
  invalid: { borderColor: colors.error },
  readOnly: { color: colors.textSecondary },
});
