import { parseJsonObject } from '../../models/schema/json';
import type { ValueLabels } from '../../models/schema/register';

/** "-1", "0xFF" and, from JSON, "0.5". */
const KEY_PATTERN = /^(-?\d{1,20}(\.\d+)?|0x[\da-f]{1,16})$/i;
/** The key of a list's entry, such as "-1" and "0xFF". */
const KEY_SOURCE = '(-?\\d{1,20}|0x[\\da-f]{1,16}) ?';
/** A list uses one mark after its keys: "0=", "0: " or "0 - ". In "1-98" the dash is a range. */
const LIST_STYLES = ['[=＝]', '[:：]', '[-–](?! ?-?\\d)'].map((mark) => ({
  firstEntry: new RegExp(`^${KEY_SOURCE}${mark}`, 'i'),
  delimitedEntry: new RegExp(`(?:^|[\\n,;|，；、\\\\]) {0,4}${KEY_SOURCE}${mark}`, 'i'),
  spacedEntry: new RegExp(`(?:^|[\\s,;|，；、\\\\])${KEY_SOURCE}${mark}`, 'i'),
}));
/** "1=Reset", but not the scale "1 = 0.1 V". */
const SINGLE_ENTRY_PATTERN = /^\w+ ?[=＝] ?[^\d０-９\s]/;
/** The end of the label "Off,". */
const TRAILING_SEPARATOR_PATTERN = /[,;|/，；]$/;
/** The first character of "0=Off" and of a JSON object. */
const LIST_START_PATTERN = /^[-\d{]/;
/** A line such as "0: Off". Inside a label, it shows that the numbers before it were prose, as in "2-way 3-port valve". */
const NESTED_LIST_PATTERN = /\n0 ?[:：=]/;

function splitAtKeys(cell: string, pattern: RegExp): [string, string][] {
  const [leadingText, ...parts] = cell.split(pattern);
  // Leading text, as in "0-3 Mode, 4: Run", changes what the numbers mean.
  const length = leadingText === '' ? parts.length / 2 : 0;
  return Array.from({ length }, (_, index) => [
    parts[2 * index],
    parts[2 * index + 1].trim().replace(TRAILING_SEPARATOR_PATTERN, '').trim(),
  ]);
}

/** Spaces separate entries only if nothing else does or the keys count up, because a label may hold "Fault 1: Open". */
export function splitLabelEntries(cell: string): [string, unknown][] {
  if (cell.startsWith('{')) {
    return Object.entries(parseJsonObject(cell).value ?? {});
  }
  const style = LIST_STYLES.find(({ firstEntry }) => firstEntry.test(cell));
  if (!style) {
    return [];
  }
  const delimitedEntries = splitAtKeys(cell, style.delimitedEntry);
  const spacedEntries = splitAtKeys(cell, style.spacedEntry);
  const isWrappedList =
    !/[;|；]/.test(cell) &&
    spacedEntries.every(([key], index) => Number(key) === Number(spacedEntries[0][0]) + index);
  const entries = delimitedEntries.length > 1 && !isWrappedList ? delimitedEntries : spacedEntries;
  const isList = entries.length > 1 || SINGLE_ENTRY_PATTERN.test(cell);
  return isList && !entries.some(([, label]) => NESTED_LIST_PATTERN.test(label)) ? entries : [];
}

/** Parses "0=Off; 1=On", "0: Off 1: On" or a JSON object. Returns null for anything else. */
export function parseValueLabelsCell(cell: string): ValueLabels | null {
  const labels: ValueLabels = {};
  const entries = LIST_START_PATTERN.test(cell) ? splitLabelEntries(cell) : [];
  for (const [key, label] of entries) {
    if (!KEY_PATTERN.test(key) || typeof label !== 'string') {
      return null;
    }
    labels[key.includes('.') ? key : String(BigInt(key))] = label;
  }
  return entries.length > 0 && Object.keys(labels).length === entries.length ? labels : null;
}

/** Returns "0=Off; 1=On", or JSON where parseValueLabelsCell would not give labels back from that. */
export function formatValueLabelsCell(labels: ValueLabels): string {
  const text = Object.entries(labels)
    .map(([value, label]) => `${value}=${label}`)
    .join('; ');
  const json = JSON.stringify(labels);
  return JSON.stringify(parseValueLabelsCell(text) ?? {}) === json ? text : json;
}

/** Separates a name from the list of states on the lines below it. listText is empty if cell has no such list. */
export function splitLabelCell(cell: string): { name: string; listText: string } {
  const index = cell.indexOf('\n');
  const listText = index < 0 ? '' : cell.slice(index).trim();
  return listText && parseValueLabelsCell(listText)
    ? { name: cell.slice(0, index).trim().replace(/:$/, ''), listText }
    : { name: cell, listText: '' };
}
