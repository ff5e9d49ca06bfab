import { MAX_READ_REGISTER_COUNT } from '../../modbus/pdu/limits';
import { getAddressNumbers, parseAddressCell } from '../cells/addressCell';
import { isBlankCell } from '../cells/cellText';
import { getTypeRegisterCount, parseTypeCell } from '../cells/typeCell';
import {
  countDistinctValues,
  isScaleExpressionColumn,
  matchesMajority,
  type ColumnSample,
} from './columnContent';

/** With fewer rows, a column of decimal counts may equal the types' sizes by chance. */
const MIN_SIZE_MATCH_COUNT = 4;
/** The place value of the table prefix in a five-digit reference. */
const MODICON_PREFIX_WEIGHT = 10_000;
/** A hex number without a prefix, such as "001A". */
const UNMARKED_HEX_PATTERN = /^\d+[A-F][\dA-F]*$/i;

/** Returns the address in each cell, or NaN. */
export function getColumnNumbers({ cells, headerKeyword }: ColumnSample): number[] {
  const isHex =
    headerKeyword.includes('hex') || cells.some((cell) => UNMARKED_HEX_PATTERN.test(cell));
  return cells.map((cell) => {
    const address = parseAddressCell(cell);
    return address ? getAddressNumbers(address, isHex).first : NaN;
  });
}

/** True if column counts along with addressColumn, in registers or bytes, as the "Offset" 0 of 40001 does. */
export function correlatesWithAddresses(
  column: ColumnSample,
  addressColumn: ColumnSample,
): boolean {
  const [numbers, addresses] = [column, addressColumn].map(getColumnNumbers);
  const matchCount = numbers.filter((number, index) => {
    const step = (number - numbers[index - 1]) / (addresses[index] - addresses[index - 1]);
    return step === 1 || step === 2 || number === (addresses[index] - 1) % MODICON_PREFIX_WEIGHT;
  }).length;
  return matchCount > numbers.length / 2;
}

/** True if each number is the size of its row's type, in registers or in bytes, for several sizes. */
export function repeatsTypeSizes(
  column: ColumnSample,
  typeColumn: ColumnSample | undefined,
): boolean {
  const ratios = column.cells.flatMap((cell, index) => {
    const registerCount = getTypeRegisterCount(parseTypeCell(typeColumn?.cells[index] ?? ''));
    return registerCount ? Number(cell) / registerCount : [];
  });
  return (
    ratios.length >= MIN_SIZE_MATCH_COUNT &&
    countDistinctValues(column) > 1 &&
    [1, 2].some((unitRatio) => ratios.every((ratio) => ratio === unitRatio))
  );
}

/** True if column's cells name other rows, which have no such cell themselves, as scale factor references do. */
export function isReferenceColumn(column: ColumnSample, otherColumns: ColumnSample[]): boolean {
  const references = new Set(column.values.filter((cell) => /\D{2}/.test(cell)));
  const blankIndices = column.cells.flatMap((cell, index) => (isBlankCell(cell) ? index : []));
  return otherColumns.some(({ cells }) => {
    const names = blankIndices
      .filter((index) => references.has(cells[index]))
      .map((index) => cells[index])
      .filter((name) => cells.indexOf(name) === cells.lastIndexOf(name));
    return names.length > 0 && matchesMajority(column, (cell) => names.includes(cell));
  });
}

/** True if cells of other repeat, and column tells all those rows apart. */
export function separatesRepeatedCells(column: ColumnSample, other: ColumnSample): boolean {
  const keys = other.cells.flatMap((cell, index) => (cell ? `${cell} ${column.cells[index]}` : []));
  return countDistinctValues(other) < keys.length && new Set(keys).size === keys.length;
}

/** True if both columns give the same addresses, apart from the radix, a table prefix or a base of 1. */
export function hasSameAddresses(column: ColumnSample, addressColumn: ColumnSample): boolean {
  const addresses = getColumnNumbers(addressColumn);
  const differences = getColumnNumbers(column)
    .map((number, index) => Math.abs(number - addresses[index]) % MODICON_PREFIX_WEIGHT)
    .filter((difference) => !Number.isNaN(difference));
  return differences.filter((difference) => difference <= 1).length >= differences.length / 2;
}

/**
 * True if each number lies between its row's address and the next. A constant distance of 1 also
 * fits a register number, so it counts only in the next column, under a header of the same kind.
 */
export function isLastAddressColumn(column: ColumnSample, addressColumn: ColumnSample): boolean {
  const addresses = getColumnNumbers(addressColumn);
  const spans = getColumnNumbers(column)
    .map((number, index) => ({
      distance: number - addresses[index],
      reachesNextRow: number === addresses[index + 1],
    }))
    .filter(({ distance }) => !Number.isNaN(distance));
  const distances = new Set(spans.map(({ distance }) => distance));
  const isPairedHeader =
    column.index === addressColumn.index + 1 &&
    column.headerMatch?.rank === addressColumn.headerMatch?.rank;
  return (
    (distances.size > 1 || (distances.has(1) && isPairedHeader)) &&
    spans.every(
      ({ distance, reachesNextRow }) =>
        distance >= 0 && distance < MAX_READ_REGISTER_COUNT && !reachesNextRow,
    )
  );
}

/** True if other has several values, and column's cell always predicts which. */
export function determinesColumn(column: ColumnSample, other: ColumnSample | undefined): boolean {
  const pairs = column.cells.map((cell, index) => `${cell} ${other?.cells[index]}`);
  return new Set(other?.cells).size > 1 && new Set(pairs).size === new Set(column.cells).size;
}

/** True if column also holds scales, but for more or fewer rows than scaleColumn. */
export function complementsScaleColumn(column: ColumnSample, scaleColumn: ColumnSample): boolean {
  return (
    (column.headerMatch?.field === 'scale' || isScaleExpressionColumn(column)) &&
    column.values.length !== scaleColumn.values.length
  );
}
