import type { ParseResult } from '../../models/text/parseResult';
import { isAccessCell } from '../cells/accessCell';
import { parseAddressCell } from '../cells/addressCell';
import { isTypeName } from '../cells/typeCell';
import { MAX_IMPORT_LINE_COUNT, MAX_IMPORT_ROW_COUNT, ROW_LIMIT_ERROR } from '../limits';
import { countHeaderFields, findBestIndex, hasAddress, LEADING_ROW_COUNT } from './header';
import { ADDRESS_SEARCH_ROW_COUNT, type Grid } from './parseTable';
import { splitRows, type TextRow } from './splitRows';

/** The first of equally good delimiters wins, so a decimal comma does not split a row. */
const DELIMITERS = ['\t', ';', '|', ',', '@'];
/** These also occur inside labels, so they count only if no other delimiter gives a table. */
const FALLBACK_DELIMITERS = [':', ' '];
const LEADING_TEXT_LENGTH = 32_768;
/** "10" and "0.1". */
const SCALE_PATTERN = /^(10+|0[.,]\d+)$/;
/** Lines of nothing but delimiters, such as ";;;". */
const EMPTY_ROWS_PATTERN = /^[,;\s]*$/;
/** The dash before the label in "40001 - Tank level". */
const LABEL_DASH_PATTERN = /^[-–=] /;
const TRIM_BLOCK_LENGTH = 4096;
/** A line with more words is a sentence, unless it starts with its address. */
const MAX_LIST_WORD_COUNT = 6;

function isDataRow(row: TextRow, delimiter: string): boolean {
  const { cells } = row;
  const isSentence =
    delimiter === ' ' && cells.length > MAX_LIST_WORD_COUNT && !parseAddressCell(cells[0]);
  return cells.length > 1 && !isSentence && hasAddress(row);
}

function findDelimiter(text: string, delimiters: string[]): string | undefined {
  const scores = delimiters.map((delimiter) => {
    const rows = splitRows(text.slice(0, LEADING_TEXT_LENGTH), delimiter, LEADING_ROW_COUNT);
    const dataRowCount = rows.filter((row) => isDataRow(row, delimiter)).length;
    // One header field counts as much as all the data rows.
    return LEADING_ROW_COUNT * Math.max(0, ...rows.map(countHeaderFields)) + dataRowCount;
  });
  return delimiters[findBestIndex(scores)];
}

/** Replaces each run of spaces with a tab if most lines have one, as aligned columns do, and otherwise with one space. */
function collapseSpaces(text: string): string {
  const lines = text
    .slice(0, LEADING_TEXT_LENGTH)
    .split('\n')
    .filter((line) => /\d/.test(line));
  const isAligned = lines.filter((line) => line.trim().includes('  ')).length > lines.length / 2;
  return text.replace(/^ +/gm, '').replace(/ {2,}/g, isAligned ? '\t' : ' ');
}

/** In a typed list such as "40001 - Tank level u16", the words after the address are one cell. */
function joinLabelWords(row: TextRow): TextRow {
  const [address, ...words] = row.cells;
  if (!parseAddressCell(address)) {
    return row;
  }
  const endIndex = words.findIndex(
    (word) => isTypeName(word) || isAccessCell(word) || SCALE_PATTERN.test(word),
  );
  const label = words.splice(0, endIndex < 0 ? words.length : endIndex).join(' ');
  return { ...row, cells: [address, label.replace(LABEL_DASH_PATTERN, ''), ...words] };
}

/** A spreadsheet writes a row of delimiters for every row that was ever formatted, up to a million. */
function removeTrailingEmptyRows(text: string): string {
  let length = text.length;
  while (
    length > TRIM_BLOCK_LENGTH &&
    EMPTY_ROWS_PATTERN.test(text.slice(length - TRIM_BLOCK_LENGTH, length))
  ) {
    length -= TRIM_BLOCK_LENGTH;
  }
  return text.slice(0, length);
}

/** Finds the delimiter, and returns the rows that are not empty. */
export function splitTable(fileText: string): ParseResult<Pick<Grid, 'delimiter' | 'textRows'>> {
  const lines = removeTrailingEmptyRows(fileText).split(/\r\n?|\n/, MAX_IMPORT_LINE_COUNT + 1);
  if (lines.length > MAX_IMPORT_LINE_COUNT) {
    return {
      error: `This file has more than ${MAX_IMPORT_LINE_COUNT} lines, empty ones included.`,
    };
  }
  // Rows of delimiters are emptied here, because parsing their cells would take seconds.
  const lineText = lines.map((line) => (EMPTY_ROWS_PATTERN.test(line) ? '' : line)).join('\n');
  if (lineText.trim() === '') {
    return { error: 'This file is empty.' };
  }
  const fileDelimiter = findDelimiter(lineText.trimStart(), DELIMITERS);
  const text = fileDelimiter ? lineText : collapseSpaces(lineText);
  const delimiter =
    fileDelimiter ?? findDelimiter(text, ['\t']) ?? findDelimiter(text, FALLBACK_DELIMITERS) ?? ',';
  const leadingRows = splitRows(text, delimiter, ADDRESS_SEARCH_ROW_COUNT);
  const maxRowCount = MAX_IMPORT_ROW_COUNT + LEADING_ROW_COUNT;
  const textRows = leadingRows.some(hasAddress)
    ? splitRows(text, delimiter, maxRowCount + 1)
    : leadingRows;
  if (textRows.length > maxRowCount) {
    return { error: ROW_LIMIT_ERROR };
  }
  const isTypedList =
    delimiter === ' ' && !leadingRows.slice(0, LEADING_ROW_COUNT).some(countHeaderFields);
  return { value: { delimiter, textRows: isTypedList ? textRows.map(joinLabelWords) : textRows } };
}
