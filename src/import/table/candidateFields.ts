import { WRITE_FUNCTION_CODES } from '../../modbus/pdu/request';
import { isWritableCell } from '../cells/accessCell';
import { isBlankCell } from '../cells/cellText';
import { parseNumberCell, splitRangeCell } from '../cells/numberCell';
import { parseFunctionCodes, parseTableTitle } from '../cells/tableCell';
import {
  correlatesWithAddresses,
  countDistinctValues,
  hasIrrelevantHeader,
  isAccessColumn,
  isAddressColumn,
  isDecimalFormatColumn,
  isFunctionCodeColumn,
  isMostlyFilled,
  isScaleColumn,
  isScaleExpressionColumn,
  isSlaveIdColumn,
  isSmallNumberColumn,
  isTableNameColumn,
  isTypeColumn,
  isWordOrderColumn,
  matchesMajority,
  type ColumnSample,
} from './columnContent';
import type { Columns, Field } from './columnNames';
import {
  determinesColumn,
  hasSameAddresses,
  isLastAddressColumn,
  separatesRepeatedCells,
} from './columnRelations';
import { fitsHeader } from './detectColumns';

/** The sampled column of each field that has one. */
type FieldColumns = Partial<Record<Field, ColumnSample>> & { address: ColumnSample };
type FieldMatches = Partial<Record<Field, boolean>>;

/** A second column for one of these fields cannot make a value wrong. */
const TEXT_FIELDS: Field[] = [
  'label',
  'labelDetail',
  'description',
  'group',
  'valueLabels',
  'range',
];
const TABLE_COUNT = 4;
const MAX_TYPE_NAME_COUNT = 8;
/** Fewer rising numbers, such as 0, 1 and 2, may as well be decimal counts. */
const MIN_NUMBERING_LENGTH = 5;
/** A numbering may start again in each section. */
const MIN_RISING_RATIO = 0.75;
/** A type or a table is named by a letter, or by one or two words. */
const CATEGORY_NAME_PATTERN = /^([A-Z]|[^ -@]{2,}\d{0,2}( [^ -@]+)?)$/;
/** Up to four words, such as "Registro de retención (4x)". A slash marks access, as in "Lezen/Schrijven". */
const SHORT_PHRASE_PATTERN = /^[^ -@][^ /]*( [^ /]+){0,3}$/;

/** True for a column that numbers the rows, the parameters or the channels of repeated labels. */
function isNumberingColumn(column: ColumnSample, { label, labelDetail }: FieldColumns): boolean {
  const numbers = column.values.map(Number);
  const steps = numbers.slice(1).map((number, index) => number - numbers[index]);
  return (
    (countDistinctValues(column) >= MIN_NUMBERING_LENGTH &&
      steps.filter((step) => step > 0).length > steps.length * MIN_RISING_RATIO) ||
    (column.index === 0 && steps.every((step) => step === 1)) ||
    (column === labelDetail &&
      label !== undefined &&
      countDistinctValues(label) <= label.values.length / 2 &&
      separatesRepeatedCells(column, label))
  );
}

/** True if equal cells are always adjacent. */
function formsBlocks(column: ColumnSample): boolean {
  const { values } = column;
  return (
    values.filter((cell, index) => cell !== values[index - 1]).length ===
    countDistinctValues(column)
  );
}

function hasWritableRows({ access, writeFc, fc }: FieldColumns): boolean {
  const codes = (writeFc ?? fc)?.values.flatMap(parseFunctionCodes);
  return access
    ? access.values.some((cell) => isWritableCell(cell, access.headerKeyword))
    : WRITE_FUNCTION_CODES.some((code) => codes?.includes(code));
}

/** Any column of numbers may change a reading, unless it numbers the rows or holds only zeros. */
function matchNumberFields(column: ColumnSample, fields: FieldColumns): FieldMatches {
  if (isNumberingColumn(column, fields) || column.values.every((cell) => Number(cell) === 0)) {
    return {};
  }
  // As a length or a multiplier, 1 changes nothing, but it may be a number of decimals.
  if (column.values.every((cell) => Number(cell) === 1)) {
    return { scale: !fields.scale };
  }
  const isSmall = isSmallNumberColumn(column);
  const isNumeric =
    matchesMajority(column, (cell) => parseNumberCell(cell).error === undefined) &&
    !correlatesWithAddresses(column, fields.address);
  const isCount = isNumeric && isSlaveIdColumn(column);
  const rangeCount = column.values.filter((cell) => splitRangeCell(cell).length > 0).length;
  const needsLimits = !fields.range && hasWritableRows(fields);
  return {
    length: isSmall || (isCount && !fields.length),
    scale: isSmall || isScaleColumn(column) || (isNumeric && !fields.scale),
    fc: isFunctionCodeColumn(column),
    slaveId: isCount && !fields.slaveId,
    offset:
      isNumeric &&
      !column.values.every((cell) => /^-?\d$/.test(cell)) &&
      !isScaleColumn(column) &&
      !fields.offset,
    minValue: isNumeric && needsLimits && !fields.minValue,
    maxValue: isNumeric && needsLimits && !fields.maxValue,
    range: needsLimits && !fields.maxValue && rangeCount >= column.values.length / 2,
  };
}

/**
 * True if column has a few names, one of which occurs only in rows without a type: no other cell
 * would show that those rows are coils. Merged cells leave gaps, but never in the first row.
 */
function hasUntypedCategory(column: ColumnSample, { dataType }: FieldColumns): boolean {
  const { cells, values } = column;
  const nameCount = countDistinctValues(column);
  const typedNames = new Set(
    cells.filter((_, index) => !isBlankCell(dataType?.cells[index] ?? '')),
  );
  return (
    nameCount > 1 &&
    nameCount <= MAX_TYPE_NAME_COUNT &&
    (isMostlyFilled(column) || cells[0] === values[0]) &&
    values.every((cell) => SHORT_PHRASE_PATTERN.test(cell)) &&
    values.some((cell) => !typedNames.has(cell))
  );
}

/** Matches the known keywords and, in any language, a few words that sort all rows into categories. */
function matchWordFields(column: ColumnSample, fields: FieldColumns): FieldMatches {
  const { address } = fields;
  const hasCategories = (maxCount: number): boolean =>
    column.values.length >= address.values.length &&
    countDistinctValues(column) <= Math.min(maxCount, address.values.length - 1);
  const hasNames =
    column !== fields.labelDetail &&
    countDistinctValues(column) > 1 &&
    column.values.every((cell) => CATEGORY_NAME_PATTERN.test(cell));
  const separatesAddresses = hasCategories(TABLE_COUNT) && separatesRepeatedCells(column, address);
  const mayNameTables =
    (column !== fields.labelDetail && hasUntypedCategory(column, fields)) ||
    (hasNames &&
      hasCategories(TABLE_COUNT) &&
      (fields.access ? determinesColumn(column, fields.access) : formsBlocks(column)));
  const mayNameTypes = hasNames && hasCategories(MAX_TYPE_NAME_COUNT) && !separatesAddresses;
  return {
    dataType: isTypeColumn(column) || (mayNameTypes && !fields.dataType),
    fc:
      isTableNameColumn(column) ||
      column.values.some(parseTableTitle) ||
      ((separatesAddresses || mayNameTables) && !fields.fc),
    // In a short file with unknown headers, the table names may have been detected as the labels.
    label:
      mayNameTables &&
      !fields.fc &&
      !fields.label?.headerMatch &&
      countDistinctValues(column) === address.values.length,
    access: isAccessColumn(column),
    wordOrder: isWordOrderColumn(column),
    scale: isScaleExpressionColumn(column) || isDecimalFormatColumn(column),
  };
}

/** A scale factor's address is that of another row, which has no such cell itself. */
function matchAddressFields(column: ColumnSample, { address }: FieldColumns): FieldMatches {
  return {
    lastAddress: hasSameAddresses(column, address) && isLastAddressColumn(column, address),
    scaleFactorAddress: column.values.every(
      (cell) => column.cells[address.cells.indexOf(cell)] === '',
    ),
  };
}

/** Returns the fields of a second column that is headed like an address. "Modbus address" has no rival. */
function findSecondAddressFields(column: ColumnSample, addressColumn: ColumnSample): Field[] {
  if (isLastAddressColumn(column, addressColumn)) {
    return ['lastAddress'];
  }
  const isOutranked = addressColumn.headerMatch?.rank === 0 && column.headerMatch?.rank !== 0;
  if (isOutranked || !fitsHeader(column) || hasSameAddresses(column, addressColumn)) {
    return [];
  }
  return countDistinctValues(column) === 1 && column.values.length > 1 ? ['slaveId'] : ['address'];
}

/** Returns the fields that an unused column could hold, and that would change how its rows are read. */
export function findCandidateFields(
  column: ColumnSample,
  samples: ColumnSample[],
  columns: Columns,
): Field[] {
  const address = samples[columns.address ?? -1];
  const namedField = column.headerMatch?.field;
  if (!address) {
    return isAddressColumn(column) ? ['address'] : [];
  }
  if (namedField === 'address') {
    return findSecondAddressFields(column, address);
  }
  if (namedField === 'offset' && correlatesWithAddresses(column, address)) {
    return [];
  }
  // Vendors put all kinds of things under Type and Format, so their cells decide.
  if (namedField && namedField !== 'dataType' && fitsHeader(column)) {
    return TEXT_FIELDS.includes(namedField) ? [] : [namedField];
  }
  if (hasIrrelevantHeader(column)) {
    return [];
  }
  const entries = Object.entries(columns).map(
    ([field, index]) => [field, samples[index ?? -1]] as const,
  );
  const fields = { ...Object.fromEntries(entries), address };
  const candidates = [matchWordFields, matchNumberFields, matchAddressFields]
    .flatMap((matchFields) => Object.entries(matchFields(column, fields)))
    .flatMap(([field, isMatch]) => (isMatch ? (field as Field) : []));
  return [...new Set(candidates)];
}
