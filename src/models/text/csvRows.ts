import { unparse } from 'papaparse';

import { BYTE_ORDER_MARK, escapeSpreadsheetText } from './spreadsheetText';
import { formatIsoTime } from './timeText';

export function formatCsvLine(cells: string[]): string {
  return `${unparse([cells])}\r\n`;
}

/** Also removes line breaks, so that every line feed in a file ends a row. */
export function formatTextCell(text: string): string {
  return escapeSpreadsheetText(text.replace(/[\r\n]+/g, ' '));
}

/** Starts a CSV file whose first column is the time. */
export function formatCsvHeader(titles: string[]): string {
  return BYTE_ORDER_MARK + formatCsvLine(['Time', ...titles.map(formatTextCell)]);
}

export function formatTimedCsvRow(epochMs: number, cells: string[]): string {
  return formatCsvLine([formatIsoTime(epochMs), ...cells]);
}
