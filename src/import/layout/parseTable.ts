import type { ParseResult } from '../../models/text/parseResult';
import { isErrorCell } from '../cells/cellText';
import { parseTableName } from '../cells/tableCell';
import { parseTypeCell } from '../cells/typeCell';
import type { ColumnSample } from '../columns/columnContent';
import type { Columns } from '../columns/columnNames';
import { detectColumns } from '../columns/detectColumns';
import { sampleColumns } from '../columns/sampleColumns';
import { MAX_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT, ROW_LIMIT_ERROR } from '../limits';
import {
  alignHeader,
  applyLayout,
  countFilledCells,
  findHeaderRow,
  hasAddress,
  hasAdjacentTables,
  resemblesHeader,
  type RowLayout,
} from './header';
import type { TextRow } from './splitRows';

/** A cell of a sheet that spans several rows. Only the first of them holds its text. */
export interface MergedCell {
  line: number;
  lastLine: number;
  columnIndex: number;
  text: string;
}

/** The cells of a text file or of one sheet. */
export interface Grid {
  fileName: string;
  sheetName?: string;
  /** null for a sheet. */
  delimiter: string | null;
  textRows: TextRow[];
  mergedCells?: MergedCell[];
}

export interface TableRow {
  line: number;
  cells: string[];
  /** Why the cells cannot be trusted, in the user's words. */
  defect?: string;
  isHeader?: boolean;
  /** Set below a header that differs from the first. cells are already in the table's order. */
  layout?: RowLayout;
}

export interface Table extends Omit<Grid, 'textRows'> {
  /** The first header, and the columns that later ones add. Empty if the file has none. */
  header: string[];
  /** The lines of text above the header. */
  titles: string[];
  /** Every other row, section titles and later headers included. */
  rows: TableRow[];
  /** One for each column. */
  samples: ColumnSample[];
  detectedColumns: Columns;
}

/** The start of "# Coils" and "// Coils", but not of the label "#1". */
export const COMMENT_PATTERN = /^(#+(?!\d)|\/\/)/;
/** A cell of the rule under a Markdown or plain-text header, such as ":---". */
const RULE_PATTERN = /^[-=:+ ]*$/;
const MAX_TITLE_CELL_COUNT = 2;
/** If the rows that exceed a header outnumber the others by more, the header itself is split wrongly. */
const MAX_LONG_ROW_SURPLUS = 10;
/** A file without an address in this many rows is refused before its other rows are examined. */
export const ADDRESS_SEARCH_ROW_COUNT = 500;

/** Returns the header's cell count, or the median row's if that is higher. Cells of a sheet cannot shift. */
function getMaxCellCount({ textRows, delimiter }: Grid, headerRow: TextRow | undefined): number {
  if (!headerRow || delimiter === null) {
    return Infinity;
  }
  const counts = Uint32Array.from(textRows, ({ cellCount }) => cellCount).sort();
  return Math.max(headerRow.cellCount, counts[Math.floor((counts.length - 1) / 2)]);
}

export function isComment(cell: string): boolean {
  return COMMENT_PATTERN.test(cell) && !isErrorCell(cell);
}

function findDefect(
  row: TextRow,
  maxCellCount: number,
  longRowSurplus: number,
): string | undefined {
  if (row.lastMalformedLine !== undefined) {
    return `A quote is out of place, so the text up to line ${row.lastMalformedLine} cannot be read`;
  }
  if (isComment(row.cells[0])) {
    return 'It is commented out';
  }
  if (row.cellCount > maxCellCount) {
    return 'It has more cells than the header, so its values may be in the wrong columns';
  }
  return longRowSurplus > MAX_LONG_ROW_SURPLUS
    ? 'Most rows above it do not fit the header, so its values may be in the wrong columns'
    : undefined;
}

/** Brings the rows below every header into one order of columns. Appends the new columns to header. */
function collectBodyRows(
  textRows: TextRow[],
  header: string[],
  columnCount: number,
  maxCellCount: number,
): TableRow[] {
  const addressFlags = textRows.map(hasAddress);
  let layout: RowLayout | undefined;
  let headerIndex = -1;
  let longRowSurplus = 0;
  return textRows.map((row, index) => {
    const precedesData = addressFlags[index + 1] || addressFlags[index + 2];
    const isRepeated = row.cells.every((cell, columnIndex) => cell === header[columnIndex]);
    const isHeader = addressFlags[index]
      ? isRepeated
      : precedesData && resemblesHeader(row, header);
    // The second line of a header, such as a translation, has the columns of the first.
    if (isHeader && index > headerIndex + 1) {
      const paddedCells = Array.from({ length: columnCount }, (_, other) => row.cells[other] ?? '');
      layout = isRepeated ? undefined : alignHeader(paddedCells, header);
    }
    headerIndex = isHeader ? index : headerIndex;
    const cellLimit = Math.max(maxCellCount, textRows[headerIndex]?.cellCount ?? 0);
    const mayHoldData = addressFlags[index] || row.lastMalformedLine !== undefined;
    // A title of one cell stays in its column.
    const cells = layout && row.cells.length > 1 ? applyLayout(row.cells, layout) : row.cells;
    longRowSurplus = isHeader ? 0 : longRowSurplus + (row.cellCount > cellLimit ? 1 : -1);
    const defect = mayHoldData ? findDefect(row, cellLimit, longRowSurplus) : undefined;
    return { line: row.line, cells, isHeader, layout, defect };
  });
}

/** Finds a row that starts a block of one table, in a file whose rows are of several kinds. */
function findBlockRow(rows: TableRow[], { fc, dataType }: Columns): TableRow | undefined {
  if (typeof fc === 'number' || typeof dataType !== 'number') {
    return undefined;
  }
  return rows.find(
    (row) =>
      !parseTypeCell(row.cells[dataType] ?? '') &&
      hasAddress(row) &&
      row.cells.some((cell, index) => index !== dataType && parseTableName(cell)),
  );
}

/** Finds the header and the columns. */
export function parseTable(grid: Grid): ParseResult<Table> {
  const { textRows: allRows, ...origin } = grid;
  const columnCount = allRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  if (columnCount > MAX_COLUMN_COUNT) {
    return { error: `This file has more than ${MAX_COLUMN_COUNT} columns.` };
  }
  if (!allRows.slice(0, ADDRESS_SEARCH_ROW_COUNT).some(hasAddress)) {
    return { error: 'No register addresses were found. The file needs one register in each row.' };
  }
  const textRows = allRows.filter(({ cells }) => !cells.every((cell) => RULE_PATTERN.test(cell)));
  const headerRow = findHeaderRow(textRows);
  const header = [...(headerRow?.cells ?? [])];
  const bodyIndex = headerRow ? textRows.indexOf(headerRow) + 1 : 0;
  if (textRows.length - bodyIndex > MAX_IMPORT_ROW_COUNT) {
    return { error: ROW_LIMIT_ERROR };
  }
  const leadingRows = textRows.slice(0, Math.max(0, bodyIndex - 1));
  const isTitle = (row: TextRow): boolean =>
    !hasAddress(row) || countFilledCells(row) <= MAX_TITLE_CELL_COUNT;
  const rows = [
    ...leadingRows
      .filter((row) => !isTitle(row))
      .map(({ line, cells }) => ({ line, cells, defect: 'It is above the header' })),
    ...collectBodyRows(
      textRows.slice(bodyIndex),
      header,
      columnCount,
      getMaxCellCount(grid, headerRow),
    ),
  ];
  const samples = sampleColumns(header, rows, Math.max(columnCount, header.length));
  const detectedColumns = detectColumns(samples, columnCount);
  const blockRow = !headerRow && findBlockRow(rows, detectedColumns);
  if (blockRow) {
    return {
      error: `This file is not one table: line ${blockRow.line} starts a block with columns of its own. The file needs one register in each row.`,
    };
  }
  if (hasAdjacentTables(headerRow?.cells ?? [], detectedColumns)) {
    // An error would remove the sheet from a workbook's choices without a reason.
    for (const row of rows.filter(hasAddress)) {
      row.defect = 'It holds tables side by side. The file needs one register in each row';
    }
  }
  const titles = leadingRows.filter(isTitle).map(({ cells }) => cells.join(' ').trim());
  return { value: { ...origin, header, titles, rows, samples, detectedColumns } };
}
