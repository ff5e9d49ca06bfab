import { format } from 'date-fns/format';
import { unparse } from 'papaparse';

import { BYTE_ORDER_MARK, escapeSpreadsheetText } from './spreadsheetText';

function formatLine(cells: string[]): string {
  return `${unparse([cells])}\r\n`;
}

/** Also removes line breaks, so that every line feed in a file ends a row. */
export function formatTextCell(text: string): string {
  return escapeSpreadsheetText(text.replace(/[\r\n]+/g, ' '));
}

/** Starts a CSV file whose first column is the time. */
export function formatHeader(titles: string[]): string {
  return BYTE_ORDER_MARK + formatLine(['Time', ...titles.map(formatTextCell)]);
}

export function formatRow(epochMs: number, cells: string[]): string {
  return formatLine([format(epochMs, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx"), ...cells]);
}
