import { MAX_ADDRESS } from '../../modbus/pdu/limits';
import type { ReadFunctionCode } from '../../modbus/pdu/request';
import { parseModiconReference, TABLE_NAMES, type TableAddress } from '../../models/text/address';
import { getAddressNumbers, parseAddressCell, type AddressCell } from '../cells/addressCell';
import { quoteCell } from '../cells/cellText';
import type { ScalarChoices } from '../choices';
import { isProblem, type RowProblem } from '../importSource';
import { addDuplicateWarning, hasBoolType, readSectionTable, readStatedTable } from './readTable';
import { RowReader } from './RowReader';

export interface RowLocation extends TableAddress {
  /** The number of addresses, if the row states its last one. */
  span?: number;
}

/** An address such as "0007" has the same value in decimal and in hex. */
const SINGLE_DIGIT_PATTERN = /^0*\d$/;
const REFERENCE_DIGIT_COUNT = 5;

/** Returns the table that the row or the title of its section states. */
function readOwnTable(row: RowReader): ReadFunctionCode | undefined {
  return readStatedTable(row) ?? row.source.section.statedFc;
}

/** An answer for a file's Modicon references does not settle the plain addresses beside them. */
function readAddressing(row: RowReader, { digits, fc }: AddressCell): ScalarChoices['addressing'] {
  const { view } = row;
  const text = row.getCell('address');
  const addressing = row.requireChoice('addressing', text);
  const isShort =
    view.maxDigitCount >= REFERENCE_DIGIT_COUNT && !fc && digits.length < REFERENCE_DIGIT_COUNT;
  // Only a coil's reference can be short, by losing its leading zeros, and it is never 0.
  const isPlain = (): boolean => view.hasZeroAddress || (readOwnTable(row) ?? 1) !== 1;
  if (!isShort || !addressing.startsWith('modicon') || !isPlain()) {
    return addressing;
  }
  const shortAddressing = row.requireChoice('shortAddressing', text);
  if (shortAddressing === 'one-based' && view.hasZeroAddress) {
    row.addWarning('cell', `${quoteCell(text)} is counted from 1, but another row has address 0`);
  }
  return shortAddressing;
}

/** Returns the number that the file gives to address 0, without a table prefix. */
function readAddressBase(row: RowReader, addressing: ScalarChoices['addressing']): 0 | 1 {
  if (addressing === 'modicon' && row.view.zeroReference) {
    return row.requireChoice('firstReference', row.view.zeroReference) === 40000 ? 0 : 1;
  }
  return addressing.endsWith('zero-based') ? 0 : 1;
}

function readReference(
  row: RowReader,
  { digits, isMarkedHex }: AddressCell,
  addressBase: 0 | 1,
  statedFc: ReadFunctionCode | undefined,
): TableAddress | RowProblem {
  // A spreadsheet drops the leading zeros of a coil's reference, 00001 or 012001.
  const tableFc = readOwnTable(row);
  const isCoil = tableFc ? tableFc === 1 : hasBoolType(row);
  const digitCount = isCoil
    ? Math.max(row.view.maxDigitCount, REFERENCE_DIGIT_COUNT)
    : digits.length;
  const oneBasedDigits = String(Number(digits) + 1 - addressBase).padStart(digitCount, '0');
  const reference = isMarkedHex || /\D/.test(digits) ? null : parseModiconReference(oneBasedDigits);
  const cell = quoteCell(row.getCell('address'));
  if (reference === null) {
    return { reason: `${cell} is not a Modicon reference, such as ${40000 + addressBase}` };
  }
  return statedFc && statedFc !== reference.fc
    ? {
        reason: `${cell} is among the ${TABLE_NAMES[reference.fc]}s, but the row says ${TABLE_NAMES[statedFc]}`,
      }
    : reference;
}

/** hasBit is true if the row names a bit of its register. */
export function readLocation(row: RowReader, hasBit: boolean): RowLocation | RowProblem {
  const text = row.getCell('address');
  const cell = row.source.address;
  if (cell === null) {
    return {
      reason: text ? `The address ${quoteCell(text)} is not understood` : 'It has no address',
    };
  }
  const dependsOnRadix = !cell.isMarkedHex && !SINGLE_DIGIT_PATTERN.test(cell.digits);
  const isHex = dependsOnRadix && row.requireChoice('radix', cell.digits) === 'hex';
  const addressing = readAddressing(row, cell);
  const addressBase = readAddressBase(row, addressing);
  const lastDigits = cell.lastDigits ?? parseAddressCell(row.getCell('lastAddress'))?.digits;
  const { first, last } = getAddressNumbers({ ...cell, lastDigits }, isHex);
  if (Number.isNaN(first) || Number.isNaN(last) || last < first) {
    return { reason: `The address ${quoteCell(text)} is not understood` };
  }
  const span = lastDigits === undefined ? undefined : last - first + 1;
  const statedFc = readStatedTable(row);
  const isModicon = addressing.startsWith('modicon');
  if ((statedFc || isModicon) && row.source.repeatsLocation && !hasBit && !row.view.isSharedCsv) {
    addDuplicateWarning(row);
  }
  if (isModicon && !cell.fc) {
    const reference = readReference(row, cell, addressBase, statedFc);
    return isProblem(reference) ? reference : { ...reference, span };
  }
  const address = first - addressBase;
  return address < 0 || address > MAX_ADDRESS
    ? { reason: `${quoteCell(text)} gives address ${address}, outside 0 to ${MAX_ADDRESS}` }
    : { fc: statedFc ?? readSectionTable(row, hasBit), address, span };
}
