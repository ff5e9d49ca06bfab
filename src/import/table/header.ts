import { parseAddressCell } from '../cells/addressCell';
import { isTypeName } from '../cells/typeCell';
import { MAX_COLUMN_COUNT } from '../limits';
import { matchHeader } from './columnNames';
import type { TextRow } from './splitRows';

/** How many rows are searched for the header and the delimiter. */
export const LEADING_ROW_COUNT = 60;
/** These also parse as hex addresses. */
const FUNCTION_CODE_PATTERN = /^FC(0?[1-6]|1[56])$/;

export function hasAddress({ cells }: Pick<TextRow, 'cells'>): boolean {
  return cells.some((cell) => parseAddressCell(cell) !== null && !FUNCTION_CODE_PATTERN.test(cell));
}

export function countFilledCells({ cells }: Pick<TextRow, 'cells'>): number {
  return cells.filter(Boolean).length;
}

/** Returns the number of fields that the row names, or 0 if it cannot be a header. */
export function countHeaderFields(row: TextRow): number {
  if (row.cells.length < 2 || row.cells.length > MAX_COLUMN_COUNT || hasAddress(row)) {
    return 0;
  }
  const { size } = new Set(row.cells.flatMap((cell) => matchHeader(cell)?.field ?? []));
  return size < 2 ? 0 : size;
}

/** Returns the index of the first highest score, or -1 if all are 0. */
export function findBestIndex(scores: number[]): number {
  const bestScore = Math.max(0, ...scores);
  return bestScore === 0 ? -1 : scores.indexOf(bestScore);
}

/** Returns the row that names the most fields. In an unknown language, it is the full row of text directly above the data. */
export function findHeaderRow(textRows: TextRow[]): TextRow | undefined {
  const rows = textRows.slice(0, LEADING_ROW_COUNT);
  const namedIndex = findBestIndex(rows.map(countHeaderFields));
  if (namedIndex >= 0) {
    return rows[namedIndex];
  }
  const dataIndex = rows.findIndex(hasAddress);
  return rows
    .slice(0, Math.max(0, dataIndex))
    .reverse()
    .find(
      (row) =>
        countFilledCells(row) >= Math.max(2, countFilledCells(rows[dataIndex])) &&
        !row.cells.some(isTypeName),
    );
}

/** True if cells has header's fields in the same columns. It may omit the last ones. */
export function hasSameLayout(cells: string[], header: string[]): boolean {
  return cells.every(
    (cell, index) =>
      cell === header[index] ||
      matchHeader(cell)?.field === matchHeader(header[index] ?? '')?.field,
  );
}
