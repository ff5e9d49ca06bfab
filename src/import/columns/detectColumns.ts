import { parseAddressCell } from '../cells/addressCell';
import { parseTableName, parseTableTitle } from '../cells/tableCell';
import { parseValueLabelsCell } from '../cells/valueLabelsCell';
import { ColumnAssignment } from './ColumnAssignment';
import {
  countDistinctValues,
  isAccessColumn,
  isAddressColumn,
  isBitSuffixColumn,
  isMostlyFilled,
  isScaleColumn,
  isScaleExpressionColumn,
  isSlaveIdColumn,
  isSmallNumberColumn,
  isTableNameColumn,
  isTypeColumn,
  isUnitColumn,
  matchesMajority,
  type ColumnSample,
} from './columnContent';
import { FIELDS, type Columns, type Field } from './columnNames';
import { correlatesWithAddresses, repeatsTypeSizes } from './columnRelations';

type ColumnPredicate = (column: ColumnSample) => boolean;

/** What a column must hold for its header to count. "Function" and "Quantity" also head labels. */
const CONTENT_CHECKS: Partial<Record<Field, ColumnPredicate>> = {
  label: (column) =>
    isMostlyFilled(column) && !matchesMajority(column, (cell) => BARE_NUMBER_PATTERN.test(cell)),
  dataType: (column) => !hasValueLabels(column),
  address: (column) =>
    !ADDRESS_BYTE_PATTERN.test(column.headerKeyword) && matchesMajority(column, parseAddressCell),
  lastAddress: (column) => matchesMajority(column, parseAddressCell),
  fc: (column) =>
    !/^f\w+(ione?|ao)$/.test(column.headerKeyword) || matchesMajority(column, startsWithDigit),
  length: (column) => matchesMajority(column, startsWithDigit),
  unit: (column) => isScaleColumn(column) || column.values.some((cell) => /\D/.test(cell)),
};

/** "Type" and "Size" are used for data types, tables and access alike. */
const AMBIGUOUS_HEADER_FIELDS: Field[] = ['dataType', 'fc', 'length', 'sign'];
/** Formats such as FIX2 also stand under "Type", "Format" and "Unit". */
const SCALE_HEADER_FIELDS: Field[] = ['dataType', 'formula', 'unit'];

/** A label column with this share of its cells filled is preferred to a better named one with gaps. */
const FULL_COLUMN_RATIO = 0.9;
const WORD_LENGTH = 5;
/** Every character of "0…90 °C" but the C. */
const NON_LETTER_PATTERN = /[ -@~°…～]/g;
/** Captures the letters of a code such as "P12". */
const NUMBERED_CODE_PATTERN = /^([A-Z]{1,2})\d+$/;
/** Two kana, Han or Hangul characters are a whole word. */
const CJK_WORD_PATTERN = /[\u3040-\uD7AF]{2}/;

/** The header of a column that holds one byte of the address, such as "Address Hi Byte". */
const ADDRESS_BYTE_PATTERN = /(hi|high|lo|low)(byte|(hex)?$)/;
/** "10" and "0,1", without a unit or an operator. */
const BARE_NUMBER_PATTERN = /^[\d.,]+$/;
/** Hex bytes such as "43 F0", or source code with an assignment such as "addr=7,". */
const MACHINE_TEXT_PATTERN = /^[\da-f]{2}( [\da-f]{2})+$|[a-z] ?:?= ?\d\w* ?[,;]/i;
/** The keywords of "Description" and "Beschreibung". */
const DESCRIPTION_HEADER_PATTERN = /desc|beschreibung/;

function startsWithDigit(cell: string): boolean {
  return /^\d/.test(cell);
}

/** "Encoding" and "Format" also head value labels. */
function hasValueLabels({ values }: ColumnSample): boolean {
  return values.some(parseValueLabelsCell);
}

/** False if the column's cells contradict its header. */
export function fitsHeader(column: ColumnSample): boolean {
  const isValid = column.headerMatch && CONTENT_CHECKS[column.headerMatch.field];
  return isValid ? isValid(column) : true;
}

/** A Type column that also has other words, such as Analog beside Coil, is read row by row. */
function isTableColumn(column: ColumnSample): boolean {
  return column.headerMatch?.field === 'dataType'
    ? column.values.length > 0 && column.values.every(parseTableName)
    : isTableNameColumn(column);
}

/** Finds the fields whose cells are unmistakable words. */
function assignByKeywords(assignment: ColumnAssignment): void {
  function assignField(field: Field, isFieldColumn: ColumnPredicate): void {
    const otherColumns = assignment.getAmbiguousColumns(AMBIGUOUS_HEADER_FIELDS);
    const candidates = [...assignment.getNamedColumns(field), ...otherColumns];
    assignment.assignColumn(field, candidates.find(isFieldColumn));
  }

  if (assignment.getNamedColumns('scale').length === 0) {
    const scaleColumn = assignment
      .getAmbiguousColumns(SCALE_HEADER_FIELDS)
      .find((column) => !isTypeColumn(column) && isScaleExpressionColumn(column));
    assignment.assignColumn('scale', scaleColumn);
  }
  assignField('dataType', isTypeColumn);
  assignField('fc', isTableColumn);
  assignment.assignColumn('access', assignment.getNamedColumns('access')[0]);
  assignField('access', isAccessColumn);
}

/** An "Address" that repeats one number is the slave's, and an "Offset" may be an address. */
function assignAddress(assignment: ColumnAssignment): void {
  const candidates = assignment.getNamedColumns('address').filter(fitsHeader);
  const address = candidates.find(isAddressColumn) ?? candidates.at(0);
  const [offset] = assignment.getNamedColumns('offset');
  const isAddressOffset =
    offset?.headerKeyword === 'offset' &&
    (address ? correlatesWithAddresses(offset, address) : isAddressColumn(offset));
  assignment.assignColumn('address', address);
  assignment.assignColumn(isAddressOffset ? 'address' : 'offset', offset);
}

function isFullColumn({ cells, values }: ColumnSample): boolean {
  return values.length >= cells.length * FULL_COLUMN_RATIO;
}

function isBareScaleColumn(column: ColumnSample): boolean {
  return isScaleColumn(column) && column.values.every((cell) => BARE_NUMBER_PATTERN.test(cell));
}

/** "Registers" heads both addresses and lengths. */
function isRegisterCountColumn(column: ColumnSample): boolean {
  return (
    column.headerKeyword === 'registers' && isSmallNumberColumn(column) && !isAddressColumn(column)
  );
}

function assignByHeader(assignment: ColumnAssignment): void {
  function assignField(field: Field, headerField: Field, isMatch: ColumnPredicate): void {
    assignment.assignColumn(field, assignment.getNamedColumns(headerField).find(isMatch));
  }

  // A "Unit" that holds nothing but numbers is a slave ID or a scale, unless those have a column.
  assignField('slaveId', 'slaveId', fitsHeader);
  assignField('slaveId', 'unit', isSlaveIdColumn);
  assignField('scale', 'scale', fitsHeader);
  assignField('scale', 'unit', isBareScaleColumn);
  assignField('fc', 'fc', fitsHeader);
  assignField('fc', 'group', (column) => matchesMajority(column, parseTableTitle));
  assignField('label', 'label', (column) => isFullColumn(column) && fitsHeader(column));
  const fields = FIELDS.filter((field) => !['address', 'offset', 'description'].includes(field));
  fields.forEach((field) => assignField(field, field, fitsHeader));
  assignField('length', 'address', isRegisterCountColumn);
}

function scoreLabelCell(cell: string): number {
  return CJK_WORD_PATTERN.test(cell)
    ? WORD_LENGTH
    : Math.min(cell.replace(NON_LETTER_PATTERN, '').length, WORD_LENGTH);
}

/** Counts the distinct cells. A range such as "0…90 °C" counts less than a word, and codes such as "P1" and "P2" count once. */
function scoreLabelColumn({ values }: ColumnSample): number {
  const cells = values.map((cell) => cell.replace(NUMBERED_CODE_PATTERN, '$1'));
  return [...new Set(cells)].reduce((score, cell) => score + scoreLabelCell(cell), 0);
}

/** If several columns could be the address, by their header or by their cells, the user chooses. */
function findUnnamedAddress(assignment: ColumnAssignment): ColumnSample | undefined {
  const columns = assignment.getUnnamedColumns().filter(isAddressColumn);
  const candidates = columns.filter((column) => columns.length === 1 || !isScaleColumn(column));
  const hasUnknownNotation = assignment
    .getNamedColumns('address')
    .some((column) => matchesMajority(column, (cell) => /\d\d/.test(cell)));
  return candidates.length === 1 && !hasUnknownNotation ? candidates[0] : undefined;
}

function assignByContent(assignment: ColumnAssignment, typeColumn?: ColumnSample): void {
  function assignField(field: Field, isMatch: ColumnPredicate): void {
    assignment.assignColumn(field, assignment.getUnnamedColumns().find(isMatch));
  }

  assignField(
    'length',
    (column) => isSmallNumberColumn(column) && repeatsTypeSizes(column, typeColumn),
  );
  assignment.assignColumn('address', findUnnamedAddress(assignment));
  assignField('bit', isBitSuffixColumn);
  assignField('scale', isScaleColumn);
  assignField('unit', isUnitColumn);
  assignment.assignColumn('unit', assignment.getNamedColumns('dataType').find(isUnitColumn));
  assignField('valueLabels', (column) => matchesMajority(column, parseValueLabelsCell));
  assignment.assignColumn(
    'valueLabels',
    assignment.getNamedColumns('dataType').find(hasValueLabels),
  );
}

function mayHoldLabels(column: ColumnSample): boolean {
  const hasRepeatedNotes =
    column.headerMatch?.field === 'description' &&
    countDistinctValues(column) < column.values.length / 2;
  return (
    isMostlyFilled(column) &&
    !hasRepeatedNotes &&
    !matchesMajority(column, (cell) => MACHINE_TEXT_PATTERN.test(cell))
  );
}

function assignTextColumns(assignment: ColumnAssignment): void {
  const textColumns = assignment
    .getFreeColumns()
    .filter((column) => column.values.length > 0 && !matchesMajority(column, parseAddressCell))
    .sort((first, second) => scoreLabelColumn(second) - scoreLabelColumn(first));
  assignment.assignColumn(
    'label',
    textColumns.find(mayHoldLabels) ??
      assignment.getNamedColumns('label').at(0) ??
      textColumns.find(({ headerMatch }) => !headerMatch) ??
      assignment.getNamedColumns('description').find(isMostlyFilled),
  );
  const labelColumns = assignment.getNamedColumns('label');
  assignment.assignColumn(
    'description',
    labelColumns.find(({ headerKeyword }) => DESCRIPTION_HEADER_PATTERN.test(headerKeyword)) ??
      assignment.getNamedColumns('description')[0],
  );
}

/** Sparse columns to the right of an empty one may be a second table, such as a legend, whose cells do not describe their rows. */
function omitSideTable(samples: ColumnSample[], gridColumnCount: number): ColumnSample[] {
  const gapIndex = samples.findIndex(
    ({ index, headerKeyword, values }) =>
      !headerKeyword && values.length === 0 && !samples.slice(index).some(isMostlyFilled),
  );
  return samples.filter(
    ({ index }) => gapIndex <= 0 || index < gapIndex || index >= gridColumnCount,
  );
}

/** The samples from index gridColumnCount onwards are the columns that later headers add. */
export function detectColumns(samples: ColumnSample[], gridColumnCount: number): Columns {
  const assignment = new ColumnAssignment(omitSideTable(samples, gridColumnCount));
  // The headers of the app's own CSV count whatever its cells hold.
  if (samples.some(({ headerMatch }) => headerMatch?.field === 'sentinelLabels')) {
    FIELDS.forEach((field) => assignment.assignColumn(field, assignment.getNamedColumns(field)[0]));
  }
  assignByKeywords(assignment);
  assignAddress(assignment);
  assignByHeader(assignment);
  assignByContent(assignment, samples[assignment.getIndices().dataType ?? -1]);
  assignTextColumns(assignment);
  return assignment.getIndices();
}
