import type { ReadFunctionCode } from '../../modbus/pdu/request';
import { parseModiconReference } from '../../models/text/address';
import { parseAddressCell, type AddressCell } from '../cells/addressCell';
import { shortenCell } from '../cells/cellText';
import { findMentionedBits } from '../cells/remarkCell';
import { findMentionedTable, parseTableName, parseTableTitle } from '../cells/tableCell';
import { isTypeName, parseTypeCell } from '../cells/typeCell';
import { FIELDS, type Columns, type Field } from '../columns/columnNames';
import { hasAddress } from '../layout/header';
import { COMMENT_PATTERN, isComment, type Table, type TableRow } from '../layout/parseTable';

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
}

const MAX_TITLE_CELL_COUNT = 3;
const REMARK_FIELDS: Field[] = ['description', 'valueLabels', 'range', 'unit'];
const VALUE_FIELDS: Field[] = ['dataType', 'unit', 'scale', 'access', 'bit'];
/** An entry of a list that continues the row above, such as "Bit 3" or "1 = On". */
const LIST_ENTRY_PATTERN = /^(bit ?\d|\w{0,2}\d+ ?=)/i;
/** A mistyped address such as "1O5", or the numbering of a title, as in "2.Coils" and "FC01: Outputs". */
const NUMBERED_TEXT_PATTERN = /^(\d\S*$|\w{0,2}\d+ ?:)/i;

interface Title {
  text: string;
  /** The row is also listed as skipped, as it could be a register whose address is wrong or missing. */
  mayBeRegister: boolean;
}

/** A cell on the right that continues the text of the row above is no title. */
function isContinuation(cells: string[], previousCells: string[], columns: Columns): boolean {
  const index = cells.findIndex(Boolean);
  const field = FIELDS.find((name) => columns[name] === index) ?? 'description';
  return (
    index > Math.max(columns.address ?? 0, columns.label ?? 0) &&
    REMARK_FIELDS.includes(field) &&
    Boolean(previousCells[index])
  );
}

/** Returns null unless a row without an address can be a title. */
function readTitle(cells: string[], previousCells: string[], columns: Columns): Title | null {
  const texts = [...new Set(cells.filter(Boolean))].map(shortenCell);
  const text = shortenCell(
    texts.join(' ').replace(COMMENT_PATTERN, '').replace(/\s+/g, ' ').trim(),
  );
  const isShort = texts.length <= MAX_TITLE_CELL_COUNT;
  if (isComment(texts[0]) || (isShort && parseTableTitle(text))) {
    return { text, mayBeRegister: false };
  }
  const isNumbered = texts.some((cell) => NUMBERED_TEXT_PATTERN.test(cell));
  const isData =
    (!isShort && hasAddress({ cells })) ||
    texts.some((cell) => LIST_ENTRY_PATTERN.test(cell) || (texts.length > 1 && isTypeName(cell))) ||
    (isNumbered && cells.findIndex(Boolean) > Number(columns.address)) ||
    isContinuation(cells, previousCells, columns);
  return isData ? null : { text, mayBeRegister: isNumbered || !isShort };
}

/**
 * Returns null unless a row with an address can be a title: it describes no value, and it has the
 * address of the next row or, above a row with a type, a round address or a table's name.
 */
function readAddressedTitle(
  row: TableRow,
  nextRow: TableRow | undefined,
  columns: Columns,
): Title | null {
  const getCell = ({ cells }: TableRow, field: Field): string => cells[columns[field] ?? -1] ?? '';
  if (!nextRow || VALUE_FIELDS.some((field) => getCell(row, field))) {
    return null;
  }
  const [firstAddress] = getCell(row, 'address').split(/[-–~ ]/);
  const sharesAddress =
    firstAddress === getCell(nextRow, 'address') &&
    getCell(row, 'slaveId') + getCell(row, 'fc') + getCell(nextRow, 'bit') === '' &&
    !findMentionedBits(getCell(nextRow, 'label'));
  const text =
    (sharesAddress || getCell(nextRow, 'dataType')) &&
    row.cells.find((cell) => cell !== '' && !parseAddressCell(cell));
  return text && (sharesAddress || firstAddress.endsWith('000') || findMentionedTable(text))
    ? { text: shortenCell(text), mayBeRegister: true }
    : null;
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
    rowsByAddress: new Map(),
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
    rowsByAddress: new Map(),
  };
}

/** Returns null for a row that states its own table or a bit, whose address may rightly repeat. */
function getAddressKey(row: TableRow | undefined, columns: Columns): string | null {
  const getCell = (field: Field): string => row?.cells[columns[field] ?? -1] ?? '';
  const mayRepeat = getCell('fc') || getCell('bit') || parseTableName(getCell('dataType'));
  return mayRepeat ? null : `${getCell('slaveId')} ${getCell('address')}`;
}

/** False for a bool and for a vendor's own type, either of which may get a table of its own. */
function isInSectionTable({ cells }: TableRow, columns: Columns): boolean {
  const cell = cells[columns.dataType ?? -1];
  return !cell || (parseTypeCell(cell)?.dataType ?? 'bool') !== 'bool';
}

/** A merged cell that was saved as CSV states the table only in the first row of its block. */
function startsTableBlock(
  row: TableRow,
  nextRow: TableRow | undefined,
  { fc, address }: Columns,
): boolean {
  return (
    Boolean(row.cells[fc ?? -1]) &&
    !nextRow?.cells[fc ?? -1] &&
    parseAddressCell(nextRow?.cells[address ?? -1] ?? '') !== null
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
  const { line, cells } = rows[index];
  if (!previous?.address) {
    return false;
  }
  const address = parseAddressCell(cells[columns.address ?? -1] ?? '');
  const isTableOpen = !previous.section.statedFc && !cells[columns.fc ?? -1];
  if (isTableOpen && changesTablePrefix([previous.address, address])) {
    return true;
  }
  if (line === previous.line + 1) {
    return false;
  }
  const step = Number(address?.digits) - Number(previous.address.digits);
  const isBool = parseTypeCell(cells[columns.dataType ?? -1] ?? '')?.dataType === 'bool';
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
      section = createNextSection(section, line, title.text);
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
      startsTableBlock(row, table.rows[index + 1], columns) ||
      (rows.at(-1)?.section === section && startsUntitledTable(table, index, rows.at(-1), columns))
    ) {
      section = createNextSection(section, line, '');
    }
    if (key !== null) {
      section.rowsByAddress.set(key, row);
    }
    section.hasIncompleteRow ||= !address || !cells[columns.dataType ?? -1];
    section.name ||= section.group || cells[columns.label ?? -1] || addressText;
    rows.push({ ...row, defect, address, section, isDuplicate: isRepeated && !startsAgain });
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
