import type { ReadFunctionCode } from '../../modbus/pdu/request';
import type { ParseResult } from '../../models/text/parseResult';
import { findMentionedTable, parseTableName } from '../cells/tableCell';
import { parseTypeCell } from '../cells/typeCell';
import { MAX_IMPORT_ROW_COUNT, ROW_LIMIT_ERROR } from '../limits';
import type { Columns } from './columnNames';
import { detectColumns } from './detectColumns';
import type { TextRow } from './splitRows';
import {
  countHeaderFields,
  hasAddress,
  LEADING_ROW_COUNT,
  MAX_COLUMN_COUNT,
  splitTable,
} from './splitTable';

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

const COMMENT_PATTERN = /^(#(?!\d)|\/\/)/;
/** A cell of the rule under a Markdown or plain-text header. */
const RULE_PATTERN = /^[-=:+ ]*$/;
const MAX_TITLE_CELL_COUNT = 2;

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

/** Leaves out headers, comments, the titles above the data and those that name a table. Every other row is kept, to be converted or listed. */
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
      const isMainHeader =
        cells.every((cell, index) => cell === header[index]) ||
        (!isAboveHeader && rows.length === 0);
      otherHeaderLine = isMainHeader ? null : line;
      isAboveHeader = false;
      continue;
    }
    const filledCount = isText || isAboveHeader ? cells.filter(Boolean).length : cells.length;
    const isComment =
      isText && (COMMENT_PATTERN.test(cells[0]) || cells.every((cell) => RULE_PATTERN.test(cell)));
    const mentionedFc =
      isComment || (isText && filledCount <= MAX_TITLE_CELL_COUNT)
        ? findMentionedTable(cells.join(' '))
        : undefined;
    sectionFc = mentionedFc ?? sectionFc;
    const isSectionTitle =
      isText &&
      filledCount === 1 &&
      (mentionedFc !== undefined || (header.length === 0 && rows.length === 0));
    const isTitle = isAboveHeader ? isText || filledCount <= MAX_TITLE_CELL_COUNT : isSectionTitle;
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
  const maxRowCount = MAX_IMPORT_ROW_COUNT + LEADING_ROW_COUNT;
  const { delimiter, header, textRows } = splitTable(text, maxRowCount + 1);
  if (textRows.length > maxRowCount) {
    return { error: ROW_LIMIT_ERROR };
  }
  const columnCount = textRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  if (columnCount > MAX_COLUMN_COUNT) {
    return { error: `This file has more than ${MAX_COLUMN_COUNT} columns.` };
  }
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
