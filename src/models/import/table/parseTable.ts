import type { ReadFunctionCode } from '../../../modbus/request';
import type { ParseResult } from '../../numberText';
import { parseAddressCell } from '../cells/addressCell';
import { findMentionedTable, parseTableName } from '../cells/tableCell';
import { parseTypeCell } from '../cells/typeCell';
import { MAX_IMPORT_ROW_COUNT, ROW_LIMIT_ERROR } from '../limits';
import { matchHeader, type Columns } from './columnNames';
import { detectColumns } from './detectColumns';
import { splitRows, type TextRow } from './splitRows';

export interface TableRow {
  line: number;
  cells: string[];
  /** The table that the nearest title above names. */
  sectionFc?: ReadFunctionCode;
  /** Why the cells cannot be trusted, in the user's words. */
  defect?: string;
}

export interface Table {
  fileName: string;
  delimiter: string;
  /** Empty if the file has none. */
  header: string[];
  columnCount: number;
  rows: TableRow[];
  detectedColumns: Columns;
}

/** The first of equally good delimiters wins, so a decimal comma does not split a row. */
const DELIMITERS = ['\t', ';', '|', ','];
/** These also occur inside labels, so they count only if no other delimiter gives a table. */
const FALLBACK_DELIMITERS = [':', ' '];
/** How many rows are searched for the header and the delimiter. */
const LEADING_ROW_COUNT = 60;
const LEADING_TEXT_LENGTH = 32_768;
export const MAX_COLUMN_COUNT = 200;
const COMMENT_PATTERN = /^(#(?!\d)|\/\/)/;

function hasAddress({ cells }: Pick<TextRow, 'cells'>): boolean {
  return cells.some((cell) => parseAddressCell(cell) !== null);
}

/** Returns the number of fields that the row names, or 0 if it cannot be a header. */
function countHeaderFields(row: TextRow): number {
  if (row.cells.length < 2 || row.cells.length > MAX_COLUMN_COUNT || hasAddress(row)) {
    return 0;
  }
  const { size } = new Set(row.cells.flatMap((cell) => matchHeader(cell)?.field ?? []));
  return size < 2 ? 0 : size;
}

/** Returns the index of the first highest score, or -1 if all are 0. */
function findBestIndex(scores: number[]): number {
  const bestScore = Math.max(0, ...scores);
  return bestScore === 0 ? -1 : scores.indexOf(bestScore);
}

function findDelimiter(text: string, delimiters: string[]): string | undefined {
  const scores = delimiters.map((delimiter) => {
    const rows = splitRows(text.slice(0, LEADING_TEXT_LENGTH), delimiter, LEADING_ROW_COUNT);
    const dataRowCount = rows.filter((row) => row.cells.length > 1 && hasAddress(row)).length;
    return LEADING_ROW_COUNT * Math.max(0, ...rows.map(countHeaderFields)) + dataRowCount;
  });
  return delimiters[findBestIndex(scores)];
}

/** Returns the header's cell count, or the median row's if that is higher. */
function getMaxCellCount(rows: TextRow[], header: string[]): number {
  const counts = Uint32Array.from(rows, ({ cellCount }) => cellCount).sort();
  const headerCount = rows.find(({ cells }) => cells === header)?.cellCount ?? Infinity;
  return Math.max(headerCount, counts[Math.floor((counts.length - 1) / 2)]);
}

function findDefect(
  row: TextRow,
  maxCellCount: number,
  otherHeaderLine: number | null,
): string | undefined {
  if (row.lastMalformedLine !== undefined) {
    return `A quote is out of place, so the text up to line ${row.lastMalformedLine} cannot be read`;
  }
  if (COMMENT_PATTERN.test(row.cells[0])) {
    return 'It is commented out';
  }
  if (row.cellCount > maxCellCount) {
    return 'It has more cells than the header, so its values may be in the wrong columns';
  }
  return otherHeaderLine === null
    ? undefined
    : `Its header, on line ${otherHeaderLine}, differs from the main one. Import this part as a file of its own`;
}

/** Leaves out headers, comments and the titles above the data. Every other row is kept, to be converted or listed. */
function collectDataRows(textRows: TextRow[], header: string[]): TableRow[] {
  const rows: TableRow[] = [];
  const maxCellCount = getMaxCellCount(textRows, header);
  let sectionFc: ReadFunctionCode | undefined;
  let otherHeaderLine: number | null = null;
  let isAboveHeader = header.length > 0;
  for (const row of textRows) {
    const { line, cells } = row;
    const isText = !hasAddress(row);
    const isHeader = cells === header || (isText && countHeaderFields(row) > cells.length / 2);
    if (isHeader) {
      // A second header line, such as "Dec, Hex", comes before any data.
      const isMainHeader = cells.join() === header.join() || (!isAboveHeader && rows.length === 0);
      otherHeaderLine = isMainHeader ? null : line;
      isAboveHeader = false;
      continue;
    }
    const filledCount = isText || isAboveHeader ? cells.filter(Boolean).length : cells.length;
    const isComment = isText && COMMENT_PATTERN.test(cells[0]);
    if (isComment || (isText && filledCount <= 2)) {
      sectionFc = findMentionedTable(cells.join(' ')) ?? sectionFc;
    }
    const isTitle = isAboveHeader
      ? isText || filledCount <= 2
      : isText && filledCount === 1 && header.length + rows.length === 0;
    if (!isComment && !isTitle) {
      const defect = isAboveHeader
        ? 'It is above the header'
        : findDefect(row, maxCellCount, otherHeaderLine);
      rows.push({ line, cells, sectionFc, defect });
    }
  }
  return rows;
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
      row.cells.some(parseTableName),
  );
}

/** A spreadsheet writes a row of delimiters for every row that was ever formatted, up to a million. */
function removeTrailingEmptyRows(text: string): string {
  let length = text.length;
  while (length > 0 && ',;\t \r\n'.includes(text[length - 1])) {
    length--;
  }
  const lineEndIndex = text.indexOf('\n', length);
  return lineEndIndex < 0 ? text : text.slice(0, lineEndIndex);
}

export function parseTable(fileText: string, fileName: string): ParseResult<Table> {
  const text = removeTrailingEmptyRows(fileText).replace(/\r\n?/g, '\n');
  if (text.trim() === '') {
    return { error: 'This file is empty.' };
  }
  const delimiter =
    findDelimiter(text, DELIMITERS) ?? findDelimiter(text, FALLBACK_DELIMITERS) ?? ',';
  const maxRowCount = MAX_IMPORT_ROW_COUNT + LEADING_ROW_COUNT;
  const textRows = splitRows(text, delimiter, maxRowCount + 1);
  if (textRows.length > maxRowCount) {
    return { error: ROW_LIMIT_ERROR };
  }
  const columnCount = textRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  if (columnCount > MAX_COLUMN_COUNT) {
    return { error: `This file has more than ${MAX_COLUMN_COUNT} columns.` };
  }
  const headerIndex = findBestIndex(textRows.slice(0, LEADING_ROW_COUNT).map(countHeaderFields));
  const header = textRows[headerIndex]?.cells ?? [];
  const rows = collectDataRows(textRows, header);
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    return { error: ROW_LIMIT_ERROR };
  }
  if (!rows.some((row) => row.defect ?? hasAddress(row))) {
    return { error: 'No register addresses were found. The file needs one register in each row.' };
  }
  const detectedColumns = detectColumns(header, rows, columnCount);
  const blockRow = header.length === 0 && findBlockRow(rows, detectedColumns);
  if (blockRow) {
    return {
      error: `This file is not one table: line ${blockRow.line} starts a block with columns of its own. The file needs one register in each row.`,
    };
  }
  return { value: { fileName, delimiter, header, columnCount, rows, detectedColumns } };
}
