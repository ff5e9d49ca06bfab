import type { ReadFunctionCode } from '../../modbus/pdu/request';
import { parseModiconReference } from '../../models/text/address';
import { parseAddressCell, type AddressCell } from '../cells/addressCell';
import { shortenCell } from '../cells/cellText';
import { findMentionedTable, parseTableName, parseTableTitle } from '../cells/tableCell';
import { parseTypeCell } from '../cells/typeCell';
import { getFieldCell, type Columns, type Field } from '../columns/columnNames';
import type { Table, TableRow } from '../layout/parseTable';
import { readAddressedTitle, readTitle } from './readTitle';

/** A run of rows that are in one table, unless a row states its own. */
export interface Section {
  line: number;
  /** Empty if the section has none. The first section's is the last title above the header. */
  title: string;
  /** The title, or the label of the first row if the section has none. */
  name: string;
  group: string;
  /** The last title that is above the header, or directly above another title. */
  parentTitle: string;
  /** The table, if a title is nothing but its name. */
  statedFc?: ReadFunctionCode;
  /** The table that a title, the file name or the section above mentions. */
  suggestedFc?: ReadFunctionCode;
  /** Some row lacks an address or a type, so it may be a title that was not recognised. */
  hasIncompleteRow?: boolean;
  /** Keyed by the slave ID and address cells. */
  rowsByAddress: Map<string, TableRow>;
}

export interface SectionRow extends TableRow {
  address: AddressCell | null;
  section: Section;
  /** An earlier row of the section, other than the one above, has the same address. */
  isDuplicate: boolean;
  /** An earlier row of any section, other than the one above, gives the same slave, table and address another label. */
  repeatsLocation: boolean;
}

const LOCATION_FIELDS: Field[] = ['slaveId', 'fc', 'address'];

/** The sheet's name, the titles above the header and the address header describe the first section. */
function createFirstSection(table: Table, addressHeader: string): Section {
  const titles = [table.sheetName ?? '', ...table.titles, addressHeader];
  const statedFcs = new Set(titles.flatMap((text) => parseTableTitle(text) ?? []));
  const title = shortenCell(table.titles.at(-1) ?? '');
  return {
    line: table.rows[0]?.line ?? 1,
    title,
    name: '',
    group: '',
    parentTitle: title,
    statedFc: statedFcs.size === 1 ? [...statedFcs][0] : undefined,
    suggestedFc: findMentionedTable([...titles, table.fileName].join(' ')),
    rowsByAddress: new Map(),
  };
}

function createNextSection(previous: Section, line: number, title: string): Section {
  const statedFc = parseTableTitle(title);
  return {
    line,
    title,
    name: title,
    group: statedFc ? '' : title || previous.group,
    parentTitle: previous.parentTitle,
    statedFc,
    suggestedFc: findMentionedTable(title) ?? previous.statedFc ?? previous.suggestedFc,
    rowsByAddress: new Map(),
  };
}

/** Returns null for a row that states its own table or a bit, whose address may rightly repeat. */
function getAddressKey(row: TableRow | undefined, columns: Columns): string | null {
  const getCell = (field: Field): string => getFieldCell(row, columns, field);
  const mayRepeat = getCell('fc') || getCell('bit') || parseTableName(getCell('dataType'));
  return mayRepeat ? null : `${getCell('slaveId')} ${getCell('address')}`;
}

function getLocationKey(row: TableRow, columns: Columns): string {
  const typeTable = parseTableName(getFieldCell(row, columns, 'dataType'));
  return [typeTable, ...LOCATION_FIELDS.map((field) => getFieldCell(row, columns, field))].join();
}

/** False for a bool and for a vendor's own type, either of which may get a table of its own. */
function isInSectionTable(row: TableRow, columns: Columns): boolean {
  const cell = getFieldCell(row, columns, 'dataType');
  return !cell || (parseTypeCell(cell)?.dataType ?? 'bool') !== 'bool';
}

/** A merged cell that was saved as CSV states the table only in the first row of its block. */
function startsTableBlock({ rows }: Table, index: number, columns: Columns): boolean {
  return (
    getFieldCell(rows[index], columns, 'fc') !== '' &&
    getFieldCell(rows[index + 1], columns, 'fc') === '' &&
    parseAddressCell(getFieldCell(rows[index + 1], columns, 'address')) !== null
  );
}

/** True for 31005 and 41001. The prefixes may name two tables even if the device takes them as part of the address. */
function changesTablePrefix(addresses: (AddressCell | null)[]): boolean {
  const [first, second] = addresses.map((address) => parseModiconReference(address?.digits ?? ''));
  return first !== null && second !== null && first.fc !== second.fc;
}

/**
 * A table without a title starts with another Modicon prefix, with a lower address below a header,
 * or with bools at another address below an empty line.
 */
function startsUntitledTable(
  { rows }: Table,
  index: number,
  previous: SectionRow | undefined,
  columns: Columns,
): boolean {
  const row = rows[index];
  if (!previous?.address) {
    return false;
  }
  const address = parseAddressCell(getFieldCell(row, columns, 'address'));
  const isTableOpen = !previous.section.statedFc && !getFieldCell(row, columns, 'fc');
  if (isTableOpen && changesTablePrefix([previous.address, address])) {
    return true;
  }
  if (row.line === previous.line + 1) {
    return false;
  }
  const step = Number(address?.digits) - Number(previous.address.digits);
  const isBool = parseTypeCell(getFieldCell(row, columns, 'dataType'))?.dataType === 'bool';
  return rows[index - 1].isHeader
    ? step < 0
    : isBool && !previous.section.statedFc && Math.abs(step) > 1;
}

/**
 * Returns the rows that are neither titles nor headers. A section ends at a title, at a header that
 * renames the address column, and where the addresses start again, as they do in a new table.
 */
export function splitSections(table: Table, columns: Columns): SectionRow[] {
  const addressIndex = columns.address ?? -1;
  const rows: SectionRow[] = [];
  const rowsByLocation = new Map<string, TableRow>();
  let addressHeader = table.header[addressIndex] ?? '';
  let section = createFirstSection(table, addressHeader);
  table.rows.forEach((row, index) => {
    const { line, cells } = row;
    const addressText = cells[addressIndex] ?? '';
    if (row.isHeader) {
      if (addressText !== addressHeader && (section.rowsByAddress.size > 0 || !section.statedFc)) {
        const statedFc = parseTableTitle(addressText);
        section = { ...createNextSection(section, line, ''), statedFc };
      }
      addressHeader = addressText;
      return;
    }
    const addressCell = parseAddressCell(addressText);
    const title = addressCell
      ? readAddressedTitle(row, table.rows[index + 1], columns)
      : !row.defect && addressIndex >= 0 && readTitle(cells, rows.at(-1)?.cells ?? [], columns);
    const defect = addressCell && title ? 'It is read as a heading' : row.defect;
    const address = defect ? null : addressCell;
    if (title) {
      const isEmpty = rows.at(-1)?.section !== section;
      const parentTitle = (isEmpty && section.name) || section.parentTitle;
      section = { ...createNextSection(section, line, title.text), parentTitle };
      if (!title.mayBeRegister) {
        return;
      }
    }
    const key = address && getAddressKey(row, columns);
    const { rowsByAddress } = section;
    const isRepeated =
      key !== null && rowsByAddress.has(key) && addressText !== rows.at(-1)?.cells[addressIndex];
    const startsAgain =
      isRepeated &&
      (key === rowsByAddress.keys().next().value ||
        rowsByAddress.has(getAddressKey(table.rows[index + 1], columns) ?? ''));
    if (
      startsAgain ||
      startsTableBlock(table, index, columns) ||
      (rows.at(-1)?.section === section && startsUntitledTable(table, index, rows.at(-1), columns))
    ) {
      section = createNextSection(section, line, '');
    }
    if (key !== null) {
      section.rowsByAddress.set(key, row);
    }
    section.hasIncompleteRow ||= !address || !getFieldCell(row, columns, 'dataType');
    section.name ||= section.group || getFieldCell(row, columns, 'label') || addressText;
    const locationKey = getLocationKey(row, columns);
    const earlierRow = rowsByLocation.get(locationKey);
    const repeatsLocation =
      earlierRow !== undefined &&
      earlierRow.line !== rows.at(-1)?.line &&
      getFieldCell(earlierRow, columns, 'label') !== getFieldCell(row, columns, 'label');
    rowsByLocation.set(locationKey, row);
    const isDuplicate = isRepeated && !startsAgain;
    rows.push({ ...row, defect, address, section, isDuplicate, repeatsLocation });
  });
  return rows;
}

/** True if both sections start at one address, or other has at least half of section's addresses. */
export function overlapsSection(section: Section, other: Section, columns: Columns): boolean {
  const sharedKeys = [...section.rowsByAddress].flatMap(([key, row]) => {
    const otherRow = other.rowsByAddress.get(key);
    return otherRow && isInSectionTable(row, columns) && isInSectionTable(otherRow, columns)
      ? key
      : [];
  });
  const startsTogether = [section, other].every(
    ({ rowsByAddress }) => rowsByAddress.keys().next().value === sharedKeys[0],
  );
  return (
    sharedKeys.length > 0 && (startsTogether || sharedKeys.length >= section.rowsByAddress.size / 2)
  );
}
