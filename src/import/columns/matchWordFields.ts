import { isBlankCell } from '../cells/cellText';
import { BARE_EXPONENT_PATTERN } from '../cells/scaleCell';
import { parseTableTitle } from '../cells/tableCell';
import {
  countDistinctValues,
  hasSeveralUnits,
  isAccessColumn,
  isScaleExpressionColumn,
  isTableNameColumn,
  isTypeColumn,
  isWordOrderColumn,
  matchesMajority,
  type ColumnSample,
} from './columnContent';
import type { Field } from './columnNames';
import { determinesColumn, isReferenceColumn, separatesRepeatedCells } from './columnRelations';

/** The sampled column of each field that has one. */
export type FieldColumns = Partial<Record<Field, ColumnSample>> & { address: ColumnSample };
export type FieldMatches = Partial<Record<Field, boolean>>;

const TABLE_COUNT = 4;
const MAX_TYPE_NAME_COUNT = 8;
/** A type, a table or an access is named by a letter, or by one or two words, as in "Kela/Rele". */
const CATEGORY_NAME_PATTERN = /^([A-Z](\/[A-Z])?|[^ -@]{2,}\d{0,2}([ /]+[^ -@]+)?)$/;
/** Up to four words, such as "Registro de retención (4x)". */
const SHORT_PHRASE_PATTERN = /^[^ -@][^ ]*( [^ ]+){0,3}$/;
/** The type cells that leave a field open. Without a type, no cell shows that a row is a coil. */
const OPEN_TYPE_PATTERNS = { fc: /^[-–—/]*$/, wordOrder: /32|float|real/i, sign: /^d?word$/i };

/** True if equal cells are always adjacent. */
function formsBlocks(column: ColumnSample): boolean {
  const { values } = column;
  return (
    values.filter((cell, index) => cell !== values[index - 1]).length ===
    countDistinctValues(column)
  );
}

/** True if column has a few names, one of which occurs only in rows whose type cell matches typePattern. */
function hasNameOnlyForType(
  { cells, values }: ColumnSample,
  { dataType }: FieldColumns,
  typePattern: RegExp,
): boolean {
  const nameCount = new Set(cells).size;
  const otherNames = new Set(
    cells.filter((_, index) => !typePattern.test(dataType?.cells[index] ?? '')),
  );
  return (
    nameCount > 1 &&
    nameCount <= MAX_TYPE_NAME_COUNT &&
    values.every((cell) => SHORT_PHRASE_PATTERN.test(cell)) &&
    values.some((cell) => !otherNames.has(cell))
  );
}

/** Repeats each cell in the empty ones below it, as a merged cell that was saved as CSV requires. */
function fillColumn(column: ColumnSample): ColumnSample {
  let lastCell = '';
  const cells = column.cells.map((cell) => (lastCell = cell || lastCell));
  return { ...column, cells, values: cells.filter((cell) => !isBlankCell(cell)) };
}

/** Matches the known keywords and, in any language, a few words that sort all rows into categories. */
export function matchWordFields(
  column: ColumnSample,
  fields: FieldColumns,
  samples: ColumnSample[],
): FieldMatches {
  const { address } = fields;
  const filledColumn = fillColumn(column);
  const hasCategories = (maxCount: number): boolean =>
    filledColumn.values.length >= address.values.length &&
    countDistinctValues(column) <= Math.min(maxCount, address.values.length - 1);
  const hasNames =
    column !== fields.labelDetail &&
    countDistinctValues(column) > 1 &&
    column.values.every((cell) => CATEGORY_NAME_PATTERN.test(cell));
  const separatesAddresses =
    hasCategories(TABLE_COUNT) && separatesRepeatedCells(filledColumn, address);
  const mayNameTables =
    (column !== fields.labelDetail && hasNameOnlyForType(column, fields, OPEN_TYPE_PATTERNS.fc)) ||
    (hasNames &&
      hasCategories(TABLE_COUNT) &&
      (fields.access ? determinesColumn(filledColumn, fields.access) : formsBlocks(column)));
  const mayName = (field: 'wordOrder' | 'sign'): boolean =>
    !fields[field] &&
    !column.headerMatch &&
    column !== fields.labelDetail &&
    countDistinctValues(column) === 2 &&
    hasNameOnlyForType(column, fields, OPEN_TYPE_PATTERNS[field]);
  const mayNameTypes = hasNames && hasCategories(MAX_TYPE_NAME_COUNT) && !separatesAddresses;
  return {
    fc:
      isTableNameColumn(column) ||
      column.values.some(parseTableTitle) ||
      ((separatesAddresses || mayNameTables) && !fields.fc),
    dataType: isTypeColumn(column) || (mayNameTypes && !fields.dataType),
    // In a short file with unknown headers, the table names may have been detected as the labels.
    label:
      mayNameTables &&
      !fields.fc &&
      !fields.label?.headerMatch &&
      countDistinctValues(column) === address.values.length,
    access: isAccessColumn(column) || (mayNameTables && !fields.fc && !fields.access),
    wordOrder: isWordOrderColumn(column) || mayName('wordOrder'),
    sign: mayName('sign'),
    unit: !fields.unit && hasSeveralUnits(column),
    scale:
      isScaleExpressionColumn(column) ||
      (!fields.scale && matchesMajority(column, (cell) => BARE_EXPONENT_PATTERN.test(cell))) ||
      (!fields.scale && isReferenceColumn(column, samples)),
  };
}
