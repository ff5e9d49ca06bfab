import { parseAddressCell } from '../cells/addressCell';
import { shortenCell } from '../cells/cellText';
import { findMentionedBits } from '../cells/remarkCell';
import { findMentionedTable, parseTableTitle } from '../cells/tableCell';
import { isTypeName } from '../cells/typeCell';
import { FIELDS, getFieldCell, type Columns, type Field } from '../columns/columnNames';
import { hasAddress } from '../layout/header';
import { COMMENT_PATTERN, isComment, type TableRow } from '../layout/parseTable';

const MAX_TITLE_CELL_COUNT = 3;
const REMARK_FIELDS: Field[] = ['description', 'valueLabels', 'range', 'unit'];
const VALUE_FIELDS: Field[] = ['dataType', 'unit', 'scale', 'access', 'bit'];
/** An entry of a list that continues the row above, such as "Bit 3" or "1 = On". */
const LIST_ENTRY_PATTERN = /^(bit ?\d|\w{0,2}\d+ ?=)/i;
/** A mistyped address such as "1O5", or the numbering of a title, as in "2.Coils" and "FC01: Outputs". */
const NUMBERED_TEXT_PATTERN = /^(\d\S*$|\w{0,2}\d+ ?:)/i;
/** Ends the first address of "100-199". */
const RANGE_SEPARATOR_PATTERN = /[-–~ ]/;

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
export function readTitle(
  cells: string[],
  previousCells: string[],
  columns: Columns,
): Title | null {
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
export function readAddressedTitle(
  row: TableRow,
  nextRow: TableRow | undefined,
  columns: Columns,
): Title | null {
  const getCell = (other: TableRow, field: Field): string => getFieldCell(other, columns, field);
  if (!nextRow || VALUE_FIELDS.some((field) => getCell(row, field))) {
    return null;
  }
  const [firstAddress] = getCell(row, 'address').split(RANGE_SEPARATOR_PATTERN);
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
