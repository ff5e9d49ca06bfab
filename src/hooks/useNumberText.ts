import { useEffect, useEffectEvent, useState } from 'react';

import type { ParseResult } from '../models/text/parseResult';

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

/** Keeps what the user typed, until value or its format changes to something that the text does not stand for. */
export function useNumberText<Value extends number | null>({
  value,
  onChange,
  parseText,
  formatValue,
}: Options<Value>): NumberText {
  const formattedText = value === null || Number.isNaN(value) ? '' : formatValue(value);
  const [text, setText] = useState(formattedText);
  const [previous, setPrevious] = useState({ value, formattedText });

  function parseValue(candidateText: string): Value | number {
    const parsed = parseText(candidateText);
    return parsed.error === undefined ? parsed.value : NaN;
  }

  function changeText(typedText: string): void {
    setText(typedText);
    onChange(parseValue(typedText));
  }

  if (!Object.is(value, previous.value) || formattedText !== previous.formattedText) {
    setPrevious({ value, formattedText });
    setText(Object.is(parseValue(text), value) ? text : formattedText);
  }

  // Invalid text becomes valid without a keystroke when its range or its table changes.
  const { error } = parseText(text);
  const reportValidText = useEffectEvent(() => {
    if (error === undefined && Number.isNaN(value)) {
      onChange(parseValue(text));
    }
  });
  useEffect(() => reportValidText(), [error]);

  return { text, error, changeText };
}
