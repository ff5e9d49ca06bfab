import { Big } from 'big.js';

import { splitIntoChunks } from '../lists/itemLists';
import type { ValueLabels } from '../schema/register';
import { findAmbiguousPointError, normalizeNumberText } from '../text/numberText';
import type { ParseResult } from '../text/parseResult';

const ENTRY_PATTERN = /^([^=:]+)([=:])(.*\S)/;
/** It also matches 1-3 and 0AH, so that such a value is refused and not joined to the previous label. */
const VALUE_SOURCE = String.raw`[-+−–]?(?:0[xX][\da-fA-F]+|\d[\dA-F]*H|\d+(?:[-–~.]+\d+)?)`;
const SYNTAX_ERROR = { error: 'Write one value and its label, such as 0 = Stopped' };

type LabelEntry = [value: string, label: string];

/** Returns the key for a value that was typed as hex. */
type PatternDecoder = (pattern: bigint) => ParseResult<string>;

const decodeUnsignedPattern: PatternDecoder = (pattern) => ({ value: String(pattern) });

function formatEntry([value, label]: LabelEntry): string {
  return `${value} = ${label.replaceAll('\n', ' ')}`;
}

export function formatValueLabels(valueLabels: ValueLabels): string {
  return Object.entries(valueLabels).map(formatEntry).join('\n');
}

/**
 * Returns the [value, label] pairs of line, or an error if it has none or is ambiguous. A further
 * pair follows a comma or semicolon, and has the separator of the first pair.
 */
function parseLine(line: string, decodePattern: PatternDecoder): ParseResult<LabelEntry[]> {
  const [, valueText = '', separator, remainder] = ENTRY_PATTERN.exec(line) ?? [];
  if (separator === undefined) {
    return SYNTAX_ERROR;
  }
  const entryStartPattern = new RegExp(`[,;] *(${VALUE_SOURCE}) *${separator}`);
  // "0: Alarm 1: Overheat", "0:1200 1:2400" and "0=Off/1=On" can be one entry or two, unlike "0: Ratio 1:2".
  const ambiguousPattern = new RegExp(
    separator === ':'
      ? `\\s${VALUE_SOURCE}(:\\s| *: *[^\\d ])|^\\d.*\\s${VALUE_SOURCE} *:`
      : `[\\s/|]${VALUE_SOURCE} *= *\\S`,
  );
  const parts = [valueText, ...remainder.split(entryStartPattern)];
  const entries: LabelEntry[] = [];
  for (const [numberText, labelText] of splitIntoChunks(parts, 2)) {
    const { value } = normalizeNumberText(numberText);
    const label = labelText.replace(/[,;]$/, '').trim();
    if (value === undefined || label === '') {
      return SYNTAX_ERROR;
    }
    if (ambiguousPattern.test(label)) {
      const otherSeparator = separator === ':' ? '=' : ':';
      return {
        error: `Give each value a line of its own. If this is one label, write “${otherSeparator}” after ${numberText.trim()} instead`,
      };
    }
    const pointError = findAmbiguousPointError(numberText);
    if (pointError !== null) {
      return pointError;
    }
    const key: ParseResult<string> = /0x/i.test(numberText)
      ? decodePattern(BigInt(value))
      : { value: new Big(value).toString() };
    if (key.error !== undefined) {
      return key;
    }
    entries.push([key.value, label]);
  }
  return { value: entries };
}

/**
 * Returns the one entry of a line that shows a stored label. A label such as "Auto, 2 = day only"
 * reads like a list, and stays one label when it is edited.
 */
function parseStoredLine(
  line: string,
  storedLabels: ValueLabels,
): ParseResult<LabelEntry[]> | null {
  const [value] = line.split(' = ');
  if (!Object.hasOwn(storedLabels, value)) {
    return null;
  }
  const storedEntry: LabelEntry = [value, storedLabels[value]];
  if (line === formatEntry(storedEntry)) {
    return { value: [storedEntry] };
  }
  const label = line.slice(formatEntry([value, '']).length).trim();
  const readsLikeList =
    parseLine(formatEntry(storedEntry), decodeUnsignedPattern).value?.length !== 1;
  return readsLikeList && label !== '' ? { value: [[value, label]] } : null;
}

/**
 * Parses entries such as "0 = Stopped" or "0: Stopped", between line breaks, commas or semicolons.
 * storedLabels are the labels that text showed before it was edited.
 */
export function parseValueLabels(
  text: string,
  storedLabels: ValueLabels = {},
  decodePattern = decodeUnsignedPattern,
): ParseResult<ValueLabels> {
  const valueLabels: ValueLabels = {};
  for (const [index, line] of text.split('\n').entries()) {
    if (line.trim() === '') {
      continue;
    }
    const entries = parseStoredLine(line, storedLabels) ?? parseLine(line, decodePattern);
    if (entries.error !== undefined) {
      return { error: `Line ${index + 1}: ${entries.error}` };
    }
    for (const [value, label] of entries.value) {
      if (value in valueLabels) {
        return { error: `Line ${index + 1}: ${value} already has a label` };
      }
      valueLabels[value] = label;
    }
  }
  return { value: valueLabels };
}
