import { parseAddressCell } from '../cells/addressCell';
import { isTypeName } from '../cells/typeCell';
import { matchHeader, type Columns } from '../columns/columnNames';
import { MAX_COLUMN_COUNT } from '../limits';
import { memoize } from '../memoize';
import type { TextRow } from './splitRows';

/** For each cell of a row below a later header: that header's cell, and the table's column for it. */
export type RowLayout = { headerCell: string; columnIndex: number }[];

/** How many rows are searched for the header and the delimiter. */
export const LEADING_ROW_COUNT = 60;
const PROBED_ROW_COUNT = 3;
/** "FC03" and "FC16", which also parse as hex addresses. */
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

/** True if most cells of row name a field or, in any language, are cells of header. */
export function resemblesHeader(row: TextRow, header: string[]): boolean {
  const cells = new Set(row.cells);
  const sharedCount = header.filter((cell) => cell !== '' && cells.has(cell)).length;
  const minCount = Math.max(1, countFilledCells(row) / 2);
  return !hasAddress(row) && (sharedCount > minCount || countHeaderFields(row) > minCount);
}

/** True if a cell of the row at index names the address column, and most cells just below it are addresses. */
function headsAddressColumn(rows: TextRow[], index: number): boolean {
  const nextRows = rows.slice(index + 1, index + 1 + PROBED_ROW_COUNT);
  return rows[index].cells.some(
    (cell, columnIndex) =>
      matchHeader(cell)?.field === 'address' &&
      nextRows.filter(({ cells }) => parseAddressCell(cells[columnIndex] ?? '')).length >
        PROBED_ROW_COUNT / 2,
  );
}

/** Returns the row that names the most fields. In an unknown language, it is the full row of text directly above the data. */
export function findHeaderRow(textRows: TextRow[]): TextRow | undefined {
  const rows = textRows.slice(0, LEADING_ROW_COUNT);
  const namedIndex = findBestIndex(rows.map(countHeaderFields));
  if (namedIndex >= 0) {
    // An earlier section may have a header with fewer columns.
    const isEarlierHeader = (row: TextRow, index: number): boolean =>
      hasAddress(rows[index + 1]) &&
      resemblesHeader(row, rows[namedIndex].cells) &&
      row.cells.some((cell) => matchHeader(cell)?.field === 'address');
    return rows.slice(0, namedIndex).find(isEarlierHeader) ?? rows[namedIndex];
  }
  const dataIndex = rows.findIndex(hasAddress);
  // A header may have numbers of its own, such as firmware versions.
  if (
    dataIndex >= 0 &&
    countFilledCells(rows[dataIndex]) > 2 &&
    headsAddressColumn(rows, dataIndex)
  ) {
    return rows[dataIndex];
  }
  return rows
    .slice(0, Math.max(0, dataIndex))
    .reverse()
    .find(
      (row) =>
        countFilledCells(row) >= Math.max(2, countFilledCells(rows[dataIndex])) &&
        !row.cells.some(isTypeName),
    );
}

/**
 * Finds the column of each cell of a later header: the one with its text, or else a free one of its
 * field. A cell without either gets a new column. The names of new columns are added to header.
 */
export function alignHeader(cells: string[], header: string[]): RowLayout {
  const getField = memoize((cell: string) => matchHeader(cell)?.field);
  const freeIndices = new Set([...cells.keys(), ...header.keys()]);
  let columnCount = freeIndices.size;
  return cells.map((headerCell, index) => {
    const field = getField(headerCell);
    const indices = freeIndices.has(index) ? [index, ...freeIndices] : [...freeIndices];
    const mayBeRenamed = (other: number): boolean =>
      (!header[other] || !cells.includes(header[other])) &&
      (getField(header[other] ?? '') === field || (other === index && !(field && header[other])));
    const columnIndex =
      indices.find((other) => header[other] === headerCell) ??
      indices.find(mayBeRenamed) ??
      columnCount++;
    if (header.length > 0 && !header[columnIndex]) {
      header.push(...Array<string>(Math.max(0, columnIndex - header.length)).fill(''));
      header[columnIndex] = headerCell;
    }
    freeIndices.delete(columnIndex);
    return { headerCell, columnIndex };
  });
}

/** Moves each cell to its column of the table. */
export function applyLayout(cells: string[], layout: RowLayout): string[] {
  const alignedCells: string[] = [];
  cells.forEach((cell, index) => {
    alignedCells[layout[index].columnIndex] = cell;
  });
  return Array.from(alignedCells, (cell = '') => cell);
}

/** True if the address and label headers alternate, as in "Address, Name, Address, Name". */
export function hasAdjacentTables(header: string[], { address, label }: Columns): boolean {
  const names = [address, label].map((index) => header[index ?? -1]);
  const cells = header.filter((cell) => cell !== '' && names.includes(cell));
  return cells.filter((cell, index) => cell !== cells[index - 1]).length >= 2 * names.length;
}
