import { MAX_ADDRESS } from '../../modbus/pdu/limits';
import {
  READ_FUNCTION_CODES,
  WRITE_FUNCTION_CODES,
  type ReadFunctionCode,
} from '../../modbus/pdu/request';
import {
  getTableFunctionCode,
  parseModiconReference,
  TABLE_NAMES,
  type TableAddress,
} from '../../models/text/address';
import { getAddressNumbers, type AddressCell } from '../cells/addressCell';
import { quoteCell } from '../cells/cellText';
import { findMentionedTable, parseFunctionCodes, parseTableName } from '../cells/tableCell';
import { parseTypeCell } from '../cells/typeCell';
import { isProblem, type RowProblem } from '../importSource';
import { requireChoice, type RowReader } from './RowReader';

export interface RowLocation extends TableAddress {
  /** The number of addresses, if the cell is a range. */
  span?: number;
  bit?: number;
  /** The write function codes that the row lists. */
  writeCodes: number[];
}

/** Under these headers, 4 could be FC04 or the 4x of holding registers. */
const TABLE_HEADER_PATTERN = /typ|table|area|bank/;
/** Such an address has the same value in decimal and in hex. */
const SINGLE_DIGIT_PATTERN = /^0*\d$/;

function readTableCell(
  row: RowReader,
): { fc?: ReadFunctionCode; writeCodes: number[] } | RowProblem {
  const cell = row.getCell('fc');
  const namedFc = cell === '' ? undefined : parseTableName(cell);
  if (cell === '' || namedFc) {
    return { fc: namedFc, writeCodes: [] };
  }
  const codes = TABLE_HEADER_PATTERN.test(row.view.getHeaderKeyword('fc'))
    ? []
    : parseFunctionCodes(cell);
  const writeCodes = codes.filter((code) => WRITE_FUNCTION_CODES.some((fc) => fc === code));
  const fc =
    findMentionedTable(cell) ??
    READ_FUNCTION_CODES.find((code) => codes.includes(code)) ??
    writeCodes.map(getTableFunctionCode).at(0);
  return fc ? { fc, writeCodes } : { reason: `The table ${quoteCell(cell)} is not understood` };
}

function hasBoolType(row: RowReader): boolean {
  return parseTypeCell(row.getCell('dataType'))?.dataType === 'bool';
}

function readReference(
  row: RowReader,
  { digits, isMarkedHex }: AddressCell,
  statedFc: ReadFunctionCode | undefined,
): TableAddress | RowProblem {
  // A spreadsheet drops the leading zeros of a coil's reference, 00001.
  const isCoil = digits.length < 5 && (statedFc ? statedFc === 1 : hasBoolType(row));
  const reference = parseModiconReference(isCoil ? digits.padStart(5, '0') : digits);
  const cell = quoteCell(row.getCell('address'));
  if (reference === null || isMarkedHex) {
    return { reason: `${cell} is not a Modicon reference, such as 40001` };
  }
  return statedFc && statedFc !== reference.fc
    ? {
        reason: `${cell} is among the ${TABLE_NAMES[reference.fc]}s, but the row says ${TABLE_NAMES[statedFc]}`,
      }
    : reference;
}

/** A row's own table comes first, then the title above it, then the choice. */
export function readLocation(row: RowReader): RowLocation | RowProblem {
  if (!row.view.hasColumn('address')) {
    return requireChoice('columns');
  }
  const text = row.getCell('address');
  const cell = row.view.addresses[row.index];
  if (cell === null) {
    return {
      reason: text ? `The address ${quoteCell(text)} is not understood` : 'It has no address',
    };
  }
  const table = readTableCell(row);
  if (isProblem(table)) {
    return table;
  }
  const dependsOnRadix = !cell.isMarkedHex && !SINGLE_DIGIT_PATTERN.test(cell.digits);
  const radix = dependsOnRadix ? row.getChoice('radix', cell.digits) : 'decimal';
  const addressing = row.getChoice('addressing', text);
  if (!radix || !addressing) {
    return requireChoice(radix ? 'addressing' : 'radix');
  }
  const { first, last } = getAddressNumbers(cell, radix === 'hex');
  if (Number.isNaN(first) || Number.isNaN(last) || last < first) {
    return { reason: `The address ${quoteCell(text)} is not understood` };
  }
  const bit =
    cell.bit === 0 && !row.conventions.hasBitAddresses && !hasBoolType(row) ? undefined : cell.bit;
  const { writeCodes } = table;
  const span = cell.lastDigits === undefined ? undefined : last - first + 1;
  if (addressing === 'modicon' && !cell.fc) {
    const reference = readReference(row, cell, table.fc);
    return isProblem(reference) ? reference : { ...reference, span, bit, writeCodes };
  }
  const address = addressing === 'zero-based' ? first : first - 1;
  if (address < 0 || address > MAX_ADDRESS) {
    return { reason: `${quoteCell(text)} gives address ${address}, outside 0 to ${MAX_ADDRESS}` };
  }
  const { sectionFc } = row.view.table.rows[row.index];
  const fc = table.fc ?? cell.fc ?? sectionFc ?? row.getChoice('fc', text);
  return fc ? { fc, address, span, bit, writeCodes } : requireChoice('fc');
}
