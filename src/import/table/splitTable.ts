import { isAccessCell } from '../cells/accessCell';
import { parseAddressCell } from '../cells/addressCell';
import { isTypeName } from '../cells/typeCell';
import { matchHeader } from './columnNames';
import { splitRows, type TextRow } from './splitRows';

interface TextTable {
  delimiter: string;
  /** The cells of one of textRows, or empty. */
  header: string[];
  textRows: TextRow[];
}

/** The first of equally good delimiters wins, so a decimal comma does not split a row. */
const DELIMITERS = ['\t', ';', '|', ','];
/** These also occur inside labels, so they count only if no other delimiter gives a table. */
const FALLBACK_DELIMITERS = [':', ' '];
/** How many rows are searched for the header and the delimiter. */
export const LEADING_ROW_COUNT = 60;
const LEADING_TEXT_LENGTH = 32_768;
export const MAX_COLUMN_COUNT = 200;
const SCALE_PATTERN = /^(10+|0[.,]\d+)$/;

export function hasAddress({ cells }: Pick<TextRow, 'cells'>): boolean {
  return cells.some((cell) => parseAddressCell(cell) !== null);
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
function findBestIndex(scores: number[]): number {
  const bestScore = Math.max(0, ...scores);
  return bestScore === 0 ? -1 : scores.indexOf(bestScore);
}

function findDelimiter(text: string, delimiters: string[]): string | undefined {
  const scores = delimiters.map((delimiter) => {
    const rows = splitRows(text.slice(0, LEADING_TEXT_LENGTH), delimiter, LEADING_ROW_COUNT);
    const dataRowCount = rows.filter((row) => row.cells.length > 1 && hasAddress(row)).length;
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
  if (!parseAddressCell(address) || words.length > MAX_COLUMN_COUNT) {
    return row;
  }
  const endIndex = words.findIndex(
    (word) => isTypeName(word) || isAccessCell(word) || SCALE_PATTERN.test(word),
  );
  const label = words.splice(0, endIndex < 0 ? words.length : endIndex).join(' ');
  return { ...row, cells: [address, label.replace(/^[-–=] /, ''), ...words] };
}

/** Finds the delimiter and the header, and returns the first maxRowCount rows that are not empty. */
export function splitTable(fileText: string, maxRowCount: number): TextTable {
  const fileDelimiter = findDelimiter(fileText, DELIMITERS);
  const text = fileDelimiter ? fileText : collapseSpaces(fileText);
  const delimiter =
    fileDelimiter ?? findDelimiter(text, ['\t']) ?? findDelimiter(text, FALLBACK_DELIMITERS) ?? ',';
  const textRows = splitRows(text, delimiter, maxRowCount);
  const headerIndex = findBestIndex(textRows.slice(0, LEADING_ROW_COUNT).map(countHeaderFields));
  const header = textRows[headerIndex]?.cells ?? [];
  const isTypedList = delimiter === ' ' && header.length === 0;
  return { delimiter, header, textRows: isTypedList ? textRows.map(joinLabelWords) : textRows };
}
