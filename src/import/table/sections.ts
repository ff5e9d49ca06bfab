import type { ReadFunctionCode } from '../../modbus/pdu/request';
import { parseAddressCell, type AddressCell } from '../cells/addressCell';
import { shortenCell } from '../cells/cellText';
import { findMentionedTable, parseTableTitle } from '../cells/tableCell';
import { isTypeName } from '../cells/typeCell';
import type { Columns } from './columnNames';
import { COMMENT_PATTERN, type Table, type TableRow } from './parseTable';

/** A run of rows that are in one table, unless a row states its own. */
export interface Section {
  line: number;
  /** The title, or the label of the first row if the section has none. */
  name: string;
  group: string;
  /** The table, if a title is nothing but its name. */
  statedFc?: ReadFunctionCode;
  /** The table that a title, the file name or the section above mentions. */
  suggestedFc?: ReadFunctionCode;
  addressKeys: Set<string>;
}

export interface SectionRow extends TableRow {
  address: AddressCell | null;
  section: Section;
}

const MAX_TITLE_CELL_COUNT = 3;
/** A number, a mistyped address, or an entry of a list such as "Bit 3" or "1 = On". */
const DATA_CELL_PATTERN = /^(\d\S*$|bit ?\d|\w{0,2}\d+ ?[=:])/i;

/** A cell on the right that continues the text of the row above is no title. */
function isContinuation(cells: string[], previousCells: string[], columns: Columns): boolean {
  const index = cells.findIndex(Boolean);
  return (
    index > Math.max(columns.address ?? 0, columns.label ?? 0, columns.dataType ?? 0) &&
    Boolean(previousCells[index])
  );
}

/** Returns the text of a row without an address, if it is a title. */
function readTitle(cells: string[], previousCells: string[], columns: Columns): string | null {
  const texts = [...new Set(cells.filter(Boolean))].map(shortenCell);
  const title = shortenCell(
    texts.join(' ').replace(COMMENT_PATTERN, '').replace(/\s+/g, ' ').trim(),
  );
  if (COMMENT_PATTERN.test(texts[0])) {
    return title;
  }
  if (texts.length > MAX_TITLE_CELL_COUNT) {
    return null;
  }
  const isData =
    texts.some((text) => DATA_CELL_PATTERN.test(text) || (texts.length > 1 && isTypeName(text))) ||
    isContinuation(cells, previousCells, columns);
  return isData && !parseTableTitle(title) ? null : title;
}

/** The sheet's name, the titles above the header and the address header describe the first section. */
function createFirstSection(table: Table, addressHeader: string): Section {
  const titles = [table.sheetName ?? '', ...table.titles, addressHeader];
  const statedFcs = new Set(titles.flatMap((title) => parseTableTitle(title) ?? []));
  return {
    line: table.rows[0]?.line ?? 1,
    name: '',
    group: '',
    statedFc: statedFcs.size === 1 ? [...statedFcs][0] : undefined,
    suggestedFc: findMentionedTable([...titles, table.fileName].join(' ')),
    addressKeys: new Set(),
  };
}

function createNextSection(previous: Section, line: number, title: string): Section {
  const statedFc = parseTableTitle(title);
  return {
    line,
    name: title,
    group: statedFc ? '' : title || previous.group,
    statedFc,
    suggestedFc: findMentionedTable(title) ?? previous.statedFc ?? previous.suggestedFc,
    addressKeys: new Set(),
  };
}

/**
 * Returns the rows that are neither titles nor headers. A section ends at a title, at a header that
 * renames the address column, and where an address comes a second time, as at a new table.
 */
export function splitSections(table: Table, columns: Columns): SectionRow[] {
  const addressIndex = columns.address ?? -1;
  const rows: SectionRow[] = [];
  let addressHeader = table.header[addressIndex] ?? '';
  let section = createFirstSection(table, addressHeader);
  let previousKey = '';
  for (const { line, cells, defect, isHeader } of table.rows) {
    const addressText = cells[addressIndex] ?? '';
    if (isHeader) {
      if (addressText !== addressHeader && (section.addressKeys.size > 0 || !section.statedFc)) {
        const statedFc = parseTableTitle(addressText);
        section = { ...createNextSection(section, line, ''), statedFc };
      }
      addressHeader = addressText;
      continue;
    }
    const address = defect ? null : parseAddressCell(addressText);
    const mayBeTitle = !address && !defect && addressIndex >= 0;
    const title = mayBeTitle ? readTitle(cells, rows.at(-1)?.cells ?? [], columns) : null;
    if (title !== null) {
      section = createNextSection(section, line, title);
      continue;
    }
    if (address && address.bit === undefined && !cells[columns.bit ?? -1]) {
      const key = `${cells[columns.slaveId ?? -1]} ${addressText}`;
      if (key !== previousKey && section.addressKeys.has(key)) {
        section = createNextSection(section, line, '');
      }
      section.addressKeys.add(key);
      previousKey = key;
    }
    section.name ||= section.group || cells[columns.label ?? -1] || addressText;
    rows.push({ line, cells, defect, address, section });
  }
  return rows;
}

/** True if both sections start at one address, or other has at least half of section's addresses. */
export function overlapsSection(section: Section, other: Section): boolean {
  const keys = [...section.addressKeys];
  const [otherFirstKey] = other.addressKeys;
  const sharedCount = keys.filter((key) => other.addressKeys.has(key)).length;
  return sharedCount > 0 && (keys[0] === otherFirstKey || sharedCount >= keys.length / 2);
}
