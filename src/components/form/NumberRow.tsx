import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useNumberText } from '../../hooks/useNumberText';
import { parseDecimal, parseInteger, type ParseResult } from '../../models/numberText';
import type { Range } from '../../models/range';
import { AppText } from '../common/AppText';
import { FieldInput } from './FieldInput';
import { FormRow, type FormRowProps } from './FormRow';

const INPUT_WIDTH = 112;

interface CommonProps extends FormRowProps {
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
}: CommonProps & { text: string; onChangeText: (text: string) => void }): ReactElement {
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

interface Props<Value> extends CommonProps {
  /** NaN while the text is invalid. */
  value: Value;
  onChange: (value: Value) => void;
  /** Makes it an integer field; without it, any decimal is valid. */
  range?: Range;
}

function parseNumber(text: string, range?: Range): ParseResult<number> {
  return range ? parseInteger(text, range) : parseDecimal(text);
}

/** Shows its own error for invalid text, and the error prop otherwise. */
export function NumberRow({ value, onChange, range, ...rowProps }: Props<number>): ReactElement {
  const field = useNumberText({
    value,
    onChange,
    formatValue: String,
    parseText: (text) => parseNumber(text, range),
  });
  return (
    <NumberTextRow
      {...rowProps}
      text={field.text}
      onChangeText={field.changeText}
      error={field.error ?? rowProps.error}
    />
  );
}

/** A NumberRow whose empty text is null. */
export function OptionalNumberRow({
  value,
  onChange,
  range,
  ...rowProps
}: Props<number | null>): ReactElement {
  const field = useNumberText({
    value,
    onChange,
    formatValue: String,
    parseText: (text) => (text.trim() === '' ? { value: null } : parseNumber(text, range)),
  });
  return (
    <NumberTextRow
      placeholder="None"
      {...rowProps}
      text={field.text}
      onChangeText={field.changeText}
      error={field.error ?? rowProps.error}
    />
  );
}

const styles = StyleSheet.create({ input: { flexShrink: 1, textAlign: 'center' } });
