import { MAX_READ_REGISTER_COUNT } from '../../modbus/pdu/limits';
import { WRITE_FUNCTION_CODES } from '../../modbus/pdu/request';
import { isWritableCell } from '../cells/accessCell';
import { parseNumberCell, splitRangeCell } from '../cells/numberCell';
import { parseFunctionCodes } from '../cells/tableCell';
import {
  correlatesWithAddresses,
  countDistinctValues,
  getColumnNumbers,
  isCounterOrConstant,
  matchesMajority,
  MIN_COUNTER_LENGTH,
  MODICON_PREFIX_WEIGHT,
  type ColumnSample,
} from './columnContent';
import type { Columns, Field } from './columnNames';

const DIVISOR_PATTERN = /^[125]0*$/;
const TABLE_COUNT = 4;
const MAX_TYPE_NAME_COUNT = 8;
/** An offset such as -40 lies below the exponents and the -1 that stands for no value. */
const MAX_TYPICAL_OFFSET = -10;
/** A type or a table is named by a letter, or by one or two words. */
const CATEGORY_NAME_PATTERN = /^([A-Z]|[^ -@]{2,}\d{0,2}( [^ -@]+)?)$/;

/** True if cells of other repeat, and column tells all those rows apart. */
export function separatesRepeatedCells(column: ColumnSample, other: ColumnSample): boolean {
  const keys = other.cells.flatMap((cell, index) => (cell ? `${cell} ${column.cells[index]}` : []));
  return countDistinctValues(other) < keys.length && new Set(keys).size === keys.length;
}

/** True if most cells equal the distance to the next address. */
function matchesAddressSteps(column: ColumnSample, addressColumn: ColumnSample): boolean {
  const addresses = getColumnNumbers(addressColumn);
  const lengths = column.cells
    .map(Number)
    .filter((length, index) => length === addresses[index + 1] - addresses[index]);
  return lengths.length >= column.cells.length / 2 && lengths.some((length) => length > 1);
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

/** True if a few words sort all rows into categories, as the names of types or tables do in any language. */
function isCategoryColumn(
  column: ColumnSample,
  addressColumn: ColumnSample,
  maxCount: number,
): boolean {
  const count = countDistinctValues(column);
  return (
    column.values.length >= addressColumn.values.length &&
    count > 1 &&
    count <= Math.min(maxCount, column.values.length - 1) &&
    column.values.every((cell) => CATEGORY_NAME_PATTERN.test(cell))
  );
}

/** True if each cell is the address of another row, which has no such cell itself. */
function refersToAddresses(column: ColumnSample, addressColumn: ColumnSample): boolean {
  return column.values.every((cell) => column.cells[addressColumn.cells.indexOf(cell)] === '');
}

/** Returns the numbers of a column of quantities, or none for a column of text, addresses or parameter numbers. */
function listQuantities(column: ColumnSample, addressColumn: ColumnSample): number[] {
  const numbers = column.values.flatMap((cell) => parseNumberCell(cell).value ?? []);
  const isNumbering =
    numbers.length >= MIN_COUNTER_LENGTH &&
    numbers.slice(1).every((number, index) => number > numbers[index]);
  const isQuantityColumn =
    numbers.length > column.values.length / 2 &&
    !isNumbering &&
    !isCounterOrConstant(column) &&
    !correlatesWithAddresses(column, addressColumn);
  return isQuantityColumn ? numbers : [];
}

function hasWritableRows(samples: ColumnSample[], columns: Columns): boolean {
  const accessColumn = samples[columns.access ?? -1];
  const codes = samples[columns.writeFc ?? columns.fc ?? -1]?.values.flatMap(parseFunctionCodes);
  return accessColumn
    ? accessColumn.values.some((cell) => isWritableCell(cell, accessColumn.headerKeyword))
    : WRITE_FUNCTION_CODES.some((fc) => codes?.includes(fc));
}

/** True if other has several values, and column's cell always predicts which. */
function determinesColumn(column: ColumnSample, other: ColumnSample | undefined): boolean {
  const pairs = column.cells.map((cell, index) => `${cell} ${other?.cells[index]}`);
  return new Set(other?.cells).size > 1 && new Set(pairs).size === new Set(column.cells).size;
}

/** Returns the fields that column's relation to the other columns suggests, whatever its language. */
export function findRelatedFields(
  column: ColumnSample,
  samples: ColumnSample[],
  columns: Columns,
): Field[] {
  const addressColumn = samples[columns.address ?? -1];
  const lacksColumn = (field: Field): boolean => typeof columns[field] !== 'number';
  const isCategory = (maxCount: number): boolean =>
    column.index !== columns.labelDetail && isCategoryColumn(column, addressColumn, maxCount);
  const separatesAddresses =
    column.values.length >= addressColumn.values.length &&
    countDistinctValues(column) <= Math.min(TABLE_COUNT, addressColumn.values.length - 1) &&
    separatesRepeatedCells(column, addressColumn);
  const quantities = listQuantities(column, addressColumn);
  const needsLimits = lacksColumn('range') && hasWritableRows(samples, columns);
  const mayBeLimit = needsLimits && quantities.length > 0;
  const mayBeTable =
    lacksColumn('dataType') || determinesColumn(column, samples[columns.access ?? -1]);
  const matches: Partial<Record<Field, boolean>> = {
    dataType: lacksColumn('dataType') && !separatesAddresses && isCategory(MAX_TYPE_NAME_COUNT),
    fc: lacksColumn('fc') && (separatesAddresses || (mayBeTable && isCategory(TABLE_COUNT))),
    length: matchesAddressSteps(column, addressColumn),
    lastAddress:
      hasSameAddresses(column, addressColumn) && isLastAddressColumn(column, addressColumn),
    scale:
      lacksColumn('scale') &&
      quantities.length > 1 &&
      quantities.every((number) => DIVISOR_PATTERN.test(String(number))),
    scaleFactorAddress: refersToAddresses(column, addressColumn),
    offset:
      lacksColumn('offset') &&
      quantities.every((number) => number <= 0) &&
      quantities.some((number) => number <= MAX_TYPICAL_OFFSET),
    minValue: mayBeLimit && lacksColumn('minValue'),
    maxValue: mayBeLimit && lacksColumn('maxValue'),
    range:
      needsLimits &&
      lacksColumn('maxValue') &&
      matchesMajority(column, (cell) => splitRangeCell(cell).length),
  };
  return (Object.keys(matches) as Field[]).filter((field) => matches[field]);
}
