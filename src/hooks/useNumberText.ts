import { useState } from 'react';

import type { ParseResult } from '../models/numberText';

interface Options<Value> {
  /** NaN stands for text that does not parse, so a schema rejects the draft that holds it. */
  value: Value | number;
  onChange: (value: Value | number) => void;
  parseText: (text: string) => ParseResult<Value | number>;
  formatValue: (value: number) => string;
}

interface NumberText {
  text: string;
  error: string | undefined;
  changeText: (text: string) => void;
}

/** Keeps what the user typed for as long as it stands for value, and formats value otherwise. */
export function useNumberText<Value extends number | null>({
  value,
  onChange,
  parseText,
  formatValue,
}: Options<Value>): NumberText {
  const [typedText, setTypedText] = useState('');

  function parseValue(text: string): Value | number {
    const parsed = parseText(text);
    return parsed.error === undefined ? parsed.value : NaN;
  }

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseValue(text));
  }

  const formattedText = value === null || Number.isNaN(value) ? '' : formatValue(value);
  const text = Object.is(parseValue(typedText), value) ? typedText : formattedText;
  return { text, error: parseText(text).error, changeText };
}
