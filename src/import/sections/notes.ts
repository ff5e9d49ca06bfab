import { mentionsScale } from '../cells/arithmetic';
import { shortenCell } from '../cells/cellText';
import type { Columns } from '../columns/columnNames';
import { countFilledCells } from '../layout/header';
import type { Table } from '../layout/parseTable';
import type { Section, SectionRow } from './splitSections';

const MAX_NOTE_LENGTH = 240;
/** These bound the time that a file of prose takes. */
const MAX_NOTE_LINE_COUNT = 3000;
const MAX_ROW_REMARK_COUNT = 200;
/** The mark at the start of a footnote, such as "*" and "1)". */
const FOOTNOTE_PATTERN = /^(\*{1,3}\d?|\(?\d\))/;
/** The same mark at the end of a cell, as in "Flow *" and "Flow (1)". */
const FOOTNOTE_REFERENCE_PATTERN = /(\*{1,3}\d?|\(\d\)|(?<=^[^(]* )\d\))\)?$/;

/** The text outside the registers' own rows, keyed by what it may describe. */
export interface Notes {
  /** The lines that continue a row, and the footnotes that it refers to. They count as its remarks. */
  rowRemarks: Map<SectionRow, string[]>;
  /** A title, header or footnote that mentions a scale. */
  scaleNotes: Map<Section | Table, string>;
}

function findFootnotes({ cells }: SectionRow, footnotes: Map<string, string>): string[] {
  return cells.flatMap(
    (cell) => footnotes.get(FOOTNOTE_REFERENCE_PATTERN.exec(shortenCell(cell))?.[1] ?? '') ?? [],
  );
}

/** A title describes its section. The header, the titles above it and a title without rows describe the table. */
export function findNotes(table: Table, rows: SectionRow[], columns: Columns): Notes {
  const notes: Notes = { rowRemarks: new Map(), scaleNotes: new Map() };
  function addRemarks(row: SectionRow, texts: string[]): void {
    notes.rowRemarks.set(
      row,
      (notes.rowRemarks.get(row) ?? []).concat(texts).slice(0, MAX_ROW_REMARK_COUNT),
    );
  }
  function addScaleNote(scope: Section | Table, texts: string[]): void {
    const note = texts.map((text) => text.slice(0, MAX_NOTE_LENGTH)).find(mentionsScale);
    if (note) {
      notes.scaleNotes.set(scope, note);
    }
  }

  addScaleNote(table, [
    ...table.titles,
    ...table.header.filter((_, index) => index !== columns.scale),
  ]);
  const rowsByLine = new Map(rows.map((row) => [row.line, row]));
  const sections = new Map(rows.map(({ section }) => [section.line, section]));
  const footnotes = new Map<string, string>();
  let previousRow: SectionRow | undefined;
  let noteLineCount = 0;
  for (const { line, cells } of table.rows) {
    const row = rowsByLine.get(line);
    // A skipped row with an address cell is a register of its own, and continues no other.
    if (row && (row.address || (cells[columns.address ?? -1] && countFilledCells(row) > 1))) {
      previousRow = row;
    } else if (noteLineCount++ < MAX_NOTE_LINE_COUNT) {
      const texts = cells.filter(Boolean);
      const [mark] = FOOTNOTE_PATTERN.exec(texts[0]) ?? [];
      if (mark) {
        footnotes.set(mark, texts.join(' '));
      }
      if (row && previousRow) {
        addRemarks(previousRow, [texts.join(' ')]);
      } else {
        addScaleNote(sections.get(line) ?? table, texts);
      }
    }
  }
  if (footnotes.size > 0) {
    rows.forEach((row) => addRemarks(row, findFootnotes(row, footnotes)));
  }
  return notes;
}
