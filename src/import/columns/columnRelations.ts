import { MAX_READ_REGISTER_COUNT } from '../../modbus/pdu/limits';
import {
  countDistinctValues,
  getColumnNumbers,
  isScaleExpressionColumn,
  MODICON_PREFIX_WEIGHT,
  type ColumnSample,
} from './columnContent';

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
