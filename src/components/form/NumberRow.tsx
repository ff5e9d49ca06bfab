import type { ReactElement } from 'react';

import { useNumberText } from '../../hooks/useNumberText';
import type { Range } from '../../models/schema/range';
import {
  findAmbiguousPointError,
  padAmbiguousDecimal,
  parseDecimal,
  parseInteger,
} from '../../models/text/numberText';
import type { ParseResult } from '../../models/text/parseResult';
import { NumberTextRow, type NumberFieldProps } from './NumberTextRow';

interface ValueProps<Value> extends NumberFieldProps {
  /** NaN while the text is invalid. */
  value: Value | number;
  onChange: (value: Value | number) => void;
}

interface Props<Value> extends ValueProps<Value> {
  /** Makes it an integer field; without it, any decimal is valid. */
  range?: Range;
}

function parseNumber(text: string, range?: Range): ParseResult<number> {
  return range ? parseInteger(text, range) : (findAmbiguousPointError(text) ?? parseDecimal(text));
}

/** Shows the error of parseText for invalid text, and the error prop otherwise. */
export function ParsedNumberRow<Value extends number | null>({
  value,
  onChange,
  parseText,
  ...rowProps
}: ValueProps<Value> & { parseText: (text: string) => ParseResult<Value> }): ReactElement {
  const field = useNumberText({
    value,
    onChange,
    parseText,
    formatValue: (number) => padAmbiguousDecimal(String(number)),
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

export function NumberRow({ range, ...rowProps }: Props<number>): ReactElement {
  return <ParsedNumberRow {...rowProps} parseText={(text) => parseNumber(text, range)} />;
}

/** A NumberRow whose empty text is null. */
export function OptionalNumberRow({ range, ...rowProps }: Props<number | null>): ReactElement {
  return (
    <ParsedNumberRow<number | null>
      placeholder="None"
      {...rowProps}
      parseText={(text) => (text.trim() === '' ? { value: null } : parseNumber(text, range))}
    />
  );
}
