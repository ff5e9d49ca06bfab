import { hasUnappliedOperand, mentionsScale } from '../cells/arithmetic';
import type { Columns } from './columnNames';
import type { Table } from './parseTable';
import type { Section, SectionRow } from './sections';

const MAX_NOTE_LENGTH = 240;
/** Bounds the time that a file of prose takes. */
const MAX_NOTE_LINE_COUNT = 3000;
const UNSCALED = { scale: 1, offset: 0, isInteger: true };

/** The text outside the registers' own rows that mentions a scale, keyed by what it may describe. */
export type ScaleNotes = ReadonlyMap<SectionRow | Section | Table, string>;

/**
 * A line without an address may continue the register above it, and a title describes its section.
 * The header, the titles above it and a title without rows, such as a footnote, describe the table.
 */
export function findScaleNotes(table: Table, rows: SectionRow[], columns: Columns): ScaleNotes {
  const notes = new Map<SectionRow | Section | Table, string>();
  function addNote(scope: SectionRow | Section | Table, texts: string[]): void {
    const note = texts
      .map((text) => text.slice(0, MAX_NOTE_LENGTH))
      .find(
        (text) => mentionsScale(text) || ('cells' in scope && hasUnappliedOperand(text, UNSCALED)),
      );
    if (note) {
      notes.set(scope, note);
    }
  }

  addNote(table, [...table.titles, ...table.header.filter((_, index) => index !== columns.scale)]);
  const registerRows = new Map(rows.filter(({ address }) => address).map((row) => [row.line, row]));
  const sections = new Map(rows.map(({ section }) => [section.line, section]));
  const bodyLines = new Set(rows.map(({ line }) => line));
  let previousRow: SectionRow | undefined;
  let noteLineCount = 0;
  for (const { line, cells } of table.rows) {
    if (registerRows.has(line)) {
      previousRow = registerRows.get(line);
    } else if (noteLineCount < MAX_NOTE_LINE_COUNT) {
      noteLineCount++;
      addNote((bodyLines.has(line) ? previousRow : sections.get(line)) ?? table, cells);
    }
  }
  return notes;
}
