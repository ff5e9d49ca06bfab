import { parseJsonObject } from '../../models/schema/json';
import type { ValueLabels } from '../../models/schema/register';

const KEY_PATTERN = /^(-?\d{1,20}(\.\d+)?|0x[\da-f]{1,16})$/i;
/** The start of an entry: "0=", "; 1: " or " 2 - ". In "1-98" the dash is a range. */
const ENTRY_START_PATTERN = /(?:^|[\s,;|])(-?\d{1,20}|0x[\da-f]{1,16}) ?(?:[=:]|[-–](?!-?\d))/i;

function splitEntries(cell: string): [string, unknown][] {
  if (cell.startsWith('{')) {
    return Object.entries(parseJsonObject(cell).value ?? {});
  }
  const [leadingText, ...parts] = cell.split(ENTRY_START_PATTERN);
  const entries = Array.from({ length: parts.length / 2 }, (_, index): [string, string] => [
    parts[2 * index],
    parts[2 * index + 1]
      .trim()
      .replace(/[,;|]$/, '')
      .trim(),
  ]);
  // Leading text, as in "Bit 0: Run", changes what the numbers mean. A single entry is a remark.
  return leadingText === '' && entries.length > 1 ? entries : [];
}

/** Parses "0=Off; 1=On", "0: Off 1: On" or a JSON object. Returns null for anything else. */
export function parseValueLabelsCell(cell: string): ValueLabels | null {
  const labels: ValueLabels = {};
  const entries = /^[-\d{]/.test(cell) ? splitEntries(cell) : [];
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
