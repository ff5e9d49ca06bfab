import { Big } from 'big.js';

import { normalizeNumberText, type ParseResult } from '../numberText';
import type { RegisterDef } from '../register';

type ValueLabels = RegisterDef['valueLabels'];

const LINE_PATTERN = /^([^=:]+)[=:](.*\S)/;
const SECOND_VALUE_PATTERN = /[,;]\s*\d+\s*=/;

export function formatValueLabels(valueLabels: ValueLabels): string {
  return Object.entries(valueLabels)
    .map(([value, label]) => `${value} = ${label}`)
    .join('\n');
}

/** Parses one "0 = Stopped" or "0: Stopped" a line. */
export function parseValueLabels(text: string): ParseResult<ValueLabels> {
  const valueLabels: ValueLabels = {};
  for (const [index, line] of text.split('\n').entries()) {
    if (line.trim() === '') {
      continue;
    }
    const [, valueText = '', label] = LINE_PATTERN.exec(line) ?? [];
    const { value } = normalizeNumberText(valueText);
    if (value === undefined || SECOND_VALUE_PATTERN.test(label)) {
      return { error: `Line ${index + 1}: write one value and its label, such as 0 = Stopped` };
    }
    const key = new Big(value).toString();
    if (key in valueLabels) {
      return { error: `Line ${index + 1}: ${key} already has a label` };
    }
    valueLabels[key] = label.trim();
  }
  return { value: valueLabels };
}
