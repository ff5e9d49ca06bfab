import { isBlankCell, normalizeKeyword, shortenCell } from '../cells/cellText';
import { hasAddress } from '../layout/header';
import type { TableRow } from '../layout/parseTable';
import type { ColumnSample } from './columnContent';
import { matchHeader } from './columnNames';

const SAMPLE_SIZE = 200;

/** Returns evenly spread row indices, so that detection takes the same time for any rowCount. */
export function getSampleIndices(rowCount: number): number[] {
  const length = Math.min(rowCount, SAMPLE_SIZE);
  return Array.from({ length }, (_, index) => Math.floor((index * rowCount) / length));
}

export function sampleColumns(
  header: string[],
  rows: TableRow[],
  columnCount: number,
): ColumnSample[] {
  const isDataRow = (row: TableRow): boolean => !row.defect && hasAddress(row);
  const sampledRows = getSampleIndices(rows.length)
    .map((index) => rows[index])
    .filter(isDataRow);
  return Array.from({ length: columnCount }, (_, index) => {
    const getCell = (row: TableRow): string => shortenCell(row.cells[index] ?? '');
    const cells = sampledRows.map(getCell);
    // The sample can miss every cell of a sparse column.
    const valueCells = cells.some(Boolean)
      ? cells
      : rows
          .filter((row) => row.cells[index])
          .slice(0, SAMPLE_SIZE)
          .filter(isDataRow)
          .map(getCell);
    return {
      index,
      headerKeyword: normalizeKeyword(header[index] ?? ''),
      headerMatch: matchHeader(header[index] ?? ''),
      cells,
      values: valueCells.filter((cell) => !isBlankCell(cell)),
    };
  });
}
