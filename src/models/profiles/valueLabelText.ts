import { Big } from 'big.js';

import { splitIntoChunks } from '../lists/itemLists';
import type { ValueLabels } from '../schema/register';
import { normalizeNumberText } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';

const ENTRY_PATTERN = /^([^=:]+)([=:])(.*\S)/;
const INTEGER_SOURCE = String.raw`(?:-?\d+|0x[\da-f]+)`;

type LabelEntry = [value: string, label: string];

function formatEntry([value, label]: LabelEntry): string {
  return `${value} = ${label.replaceAll('\n', ' ')}`;
}

export function formatValueLabels(valueLabels: ValueLabels): string {
  return Object.entries(valueLabels).map(formatEntry).join('\n');
}

/**
 * Returns the [value, label] pairs of line, or null if it has none or is ambiguous. A further pair
 * follows a comma or semicolon, and has the separator of the first pair.
 */
function parseLine(line: string): LabelEntry[] | null {
  const [, valueText = '', separator, remainder] = ENTRY_PATTERN.exec(line) ?? [];
  if (separator === undefined) {
    return null;
  }
  const entryStartPattern = new RegExp(`[,;] *(${INTEGER_SOURCE}) *${separator}`, 'i');
  // "0: Alarm 1: Overheat" can be one entry or two.
  const ambiguousPattern = new RegExp(`\\s${INTEGER_SOURCE} *${separator} *[^\\d ]`, 'i');
  const parts = [valueText, ...remainder.split(entryStartPattern)];
  const entries: LabelEntry[] = [];
  for (const [numberText, labelText] of splitIntoChunks(parts, 2)) {
    const { value } = normalizeNumberText(numberText);
    const label = labelText.replace(/[,;]$/, '').trim();
    if (value === undefined || label === '' || ambiguousPattern.test(label)) {
      return null;
    }
    entries.push([new Big(value).toString(), label]);
  }
  return entries;
}

/**
 * Returns the one entry of a line that shows a stored label. A label such as "Auto, 2 = day only"
 * reads like a list, and stays one label when it is edited.
 */
function parseStoredLine(line: string, storedLabels: ValueLabels): LabelEntry[] | null {
  const [value] = line.split(' = ');
  if (!Object.hasOwn(storedLabels, value)) {
    return null;
  }
  const storedEntry: LabelEntry = [value, storedLabels[value]];
  if (line === formatEntry(storedEntry)) {
    return [storedEntry];
  }
  const label = line.slice(formatEntry([value, '']).length).trim();
  const readsLikeList = parseLine(formatEntry(storedEntry))?.length !== 1;
  return readsLikeList && label !== '' ? [[value, label]] : null;
}

/**
 * Parses entries such as "0 = Stopped" or "0: Stopped", between line breaks, commas or semicolons.
 * storedLabels are the labels that text showed before it was edited.
 */
export function parseValueLabels(
  text: string,
  storedLabels: ValueLabels = {},
): ParseResult<ValueLabels> {
  const valueLabels: ValueLabels = {};
  for (const [index, line] of text.split('\n').entries()) {
    const entries =
      line.trim() === '' ? [] : (parseStoredLine(line, storedLabels) ?? parseLine(line));
    if (entries === null) {
      return { error: `Line ${index + 1}: write one value and its label, such as 0 = Stopped` };
    }
    for (const [value, label] of entries) {
      if (value in valueLabels) {
        return { error: `Line ${index + 1}: ${value} already has a label` };
      }
      valueLabels[value] = label;
    }
  }
  return { value: valueLabels };
}
