import { parse } from 'papaparse';

import { MAX_COLUMN_COUNT } from '../limits';

export interface TextRow {
  line: number;
  /** Without trailing empty cells. Each is trimmed, unless a leading apostrophe marks it as verbatim. */
  cells: string[];
  /** With trailing empty cells. */
  cellCount: number;
  /** Set if a stray quote ran this row together with the lines up to this one. */
  lastMalformedLine?: number;
}

/** The prefix 0x, typed with the Cyrillic letter that looks like x. */
const CYRILLIC_HEX_PATTERN = /\b0[хХ](?=\w)/g;

function countLineBreaks(cells: string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count),
    0,
  );
}

/** Returns null for an empty row. */
export function createTextRow(texts: string[], line: number): TextRow | null {
  // One cell past the limit is enough for parseTable to refuse the row.
  const cells = texts
    .slice(0, MAX_COLUMN_COUNT + 1)
    .map((cell) => (cell.startsWith("'") ? cell : cell.trim().replace(CYRILLIC_HEX_PATTERN, '0x')));
  while (cells.at(-1) === '') {
    cells.pop();
  }
  return cells.length > 0 ? { line, cells, cellCount: texts.length } : null;
}

/** Returns the first maxRowCount rows that are not empty. Lines of text must end in \n. */
export function splitRows(text: string, delimiter: string, maxRowCount: number): TextRow[] {
  const rows: TextRow[] = [];
  let line = 1;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first row.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      const lastLine = line + countLineBreaks(data);
      const row = createTextRow(data, line);
      if (row) {
        rows.push(errors.length > 0 ? { ...row, lastMalformedLine: lastLine } : row);
      }
      line = lastLine + 1;
      if (rows.length >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}
