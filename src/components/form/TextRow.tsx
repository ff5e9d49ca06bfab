import type { ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { layout } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { FieldError } from './FieldError';
import { FieldInput } from './FieldInput';
import { rowStyles } from './RowGroup';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
}

/** A label with a text box that takes the rest of the line. */
export function TextRow({ label, error, style, ...inputProps }: Props): ReactElement {
  return (
    <View style={[rowStyles.divided, styles.row]}>
      <View style={styles.line}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <FieldInput
          label={label}
          hasError={Boolean(error)}
          {...inputProps}
          style={[styles.input, style]}
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: layout.rowPadding, paddingVertical: 4 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  label: { minWidth: 84, paddingVertical: 6 },
  input: { flexGrow: 1, width: 160 },
});
