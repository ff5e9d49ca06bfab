import { parseAddressCell } from '../cells/addressCell';
import { isBlankCell, normalizeKeyword, shortenCell } from '../cells/cellText';
import { parseTableName, parseTableTitle } from '../cells/tableCell';
import { parseValueLabelsCell } from '../cells/valueLabelsCell';
import { hasAddress } from '../layout/header';
import type { TableRow } from '../layout/parseTable';
import { getSampleIndices, SAMPLE_SIZE } from '../layout/sampleIndices';
import { ColumnAssignment } from './ColumnAssignment';
import {
  correlatesWithAddresses,
  matchesMajority,
  isAccessColumn,
  isAddressColumn,
  isBitSuffixColumn,
  isReferenceColumn,
  isScaleExpressionColumn,
  isScaleColumn,
  isSlaveIdColumn,
  isTableNameColumn,
  isTypeColumn,
  isUnitColumn,
  isFullWordOrderColumn,
  isMostlyFilled,
  isSmallNumberColumn,
  repeatsTypeSizes,
  type ColumnSample,
} from './columnContent';
import { FIELDS, matchHeader, type Columns, type Field } from './columnNames';

type ColumnPredicate = (column: ColumnSample) => boolean;

/** What a column must hold for its header to count. "Function" and "Quantity" also head labels. */
const CONTENT_CHECKS: Partial<Record<Field, ColumnPredicate>> = {
  label: isMostlyFilled,
  address: (column) =>
    !ADDRESS_BYTE_PATTERN.test(column.headerKeyword) && matchesMajority(column, parseAddressCell),
  lastAddress: (column) => matchesMajority(column, parseAddressCell),
  fc: (column) =>
    !/^f\w+(ione?|ao)$/.test(column.headerKeyword) || matchesMajority(column, startsWithDigit),
  length: (column) => matchesMajority(column, startsWithDigit),
  unit: (column) => isScaleColumn(column) || column.values.some((cell) => /\D/.test(cell)),
};

/** "Type" and "Size" are used for data types, tables and access alike. */
const AMBIGUOUS_HEADER_FIELDS: (Field | undefined)[] = [
  undefined,
  'dataType',
  'fc',
  'length',
  'sign',
];
/** Formats such as FIX2 also stand under "Type", "Format" and "Unit". */
const SCALE_HEADER_FIELDS: (Field | undefined)[] = [undefined, 'dataType', 'formula', 'unit'];

/** A label column with this share of its cells filled is preferred to a better named one with gaps. */
const FULL_COLUMN_RATIO = 0.9;
const WORD_LENGTH = 5;
const NON_LETTER_PATTERN = /[ -@~°…～]/g;
/** Two kana, Han or Hangul characters are a whole word. */
const CJK_WORD_PATTERN = /[\u3040-\uD7AF]{2}/;

/** The header of a column that holds one byte of the address. */
const ADDRESS_BYTE_PATTERN = /(hi|high|lo|low)(byte|(hex)?$)/;

function startsWithDigit(cell: string): boolean {
  return /^\d/.test(cell);
}

/** False if the column's cells contradict its header. */
export function fitsHeader(column: ColumnSample): boolean {
  const isValid = column.headerMatch && CONTENT_CHECKS[column.headerMatch.field];
  return isValid ? isValid(column) : true;
}

export function sampleColumns(
  header: string[],
  rows: TableRow[],
  columnCount: number,
): ColumnSample[] {
  const isDataRow = (row: TableRow): boolean => !row.defect && hasAddress(row);
  const sampledRows = getSampleIndices(rows.length)
    .map((index) => rows[index])
    .filter(isDataRow);
  return Array.from({ length: columnCount }, (_, index) => {
    const getCell = (row: TableRow): string => shortenCell(row.cells[index] ?? '');
    const cells = sampledRows.map(getCell);
    // The sample can miss every cell of a sparse column.
    const valueCells = cells.some(Boolean)
      ? cells
      : rows
          .filter((row) => row.cells[index])
          .slice(0, SAMPLE_SIZE)
          .filter(isDataRow)
          .map(getCell);
    return {
      index,
      headerKeyword: normalizeKeyword(header[index] ?? ''),
      headerMatch: matchHeader(header[index] ?? ''),
      cells,
      values: valueCells.filter((cell) => !isBlankCell(cell)),
    };
  });
}

/** Finds the fields whose cells are unmistakable words. */
function assignByKeywords(assignment: ColumnAssignment): void {
  function assignField(field: Field, isFieldColumn: ColumnPredicate): void {
    const others = assignment
      .getFreeColumns()
      .filter(({ headerMatch }) => AMBIGUOUS_HEADER_FIELDS.includes(headerMatch?.field));
    assignment.assignColumn(
      field,
      [...assignment.getNamedColumns(field), ...others].find(isFieldColumn),
    );
  }

  if (assignment.getNamedColumns('scale').length === 0) {
    const candidates = assignment
      .getFreeColumns()
      .filter(({ headerMatch }) => SCALE_HEADER_FIELDS.includes(headerMatch?.field))
      .filter((column) => !isTypeColumn(column));
    assignment.assignColumn(
      'scale',
      candidates.find(isScaleExpressionColumn) ??
        candidates.find((column) => isReferenceColumn(column, assignment.getFreeColumns())),
    );
  }
  assignField('dataType', isTypeColumn);
  // A Type column that also has other words, such as Analog beside Coil, is read row by row.
  assignField('fc', (column) =>
    column.headerMatch?.field === 'dataType'
      ? column.values.length > 0 && column.values.every(parseTableName)
      : isTableNameColumn(column),
  );
  assignment.assignColumn(
    'fc',
    assignment.getNamedColumns('fc').length > 0
      ? undefined
      : assignment
          .getNamedColumns('group')
          .find((column) => matchesMajority(column, parseTableTitle)),
  );
  assignment.assignColumn('access', assignment.getNamedColumns('access')[0]);
  assignField('access', isAccessColumn);
}

function assignByHeader(assignment: ColumnAssignment): void {
  // An "Address" that repeats one number is the slave's.
  const candidates = assignment.getNamedColumns('address').filter(fitsHeader);
  const address = candidates.find(isAddressColumn) ?? candidates.at(0);
  const [offset] = assignment.getNamedColumns('offset');
  const isAddressOffset =
    offset?.headerKeyword === 'offset' &&
    (address ? correlatesWithAddresses(offset, address) : isAddressColumn(offset));
  assignment.assignColumn('address', address);
  assignment.assignColumn(isAddressOffset ? 'address' : 'offset', offset);
  assignment.assignColumn(
    'slaveId',
    assignment.getNamedColumns('slaveId').at(0) ??
      assignment.getNamedColumns('unit').find(isSlaveIdColumn),
  );
  // A "Unit" that holds nothing but numbers is a scale, which may multiply or divide.
  assignment.assignColumn(
    'scale',
    assignment.getNamedColumns('scale').at(0) ??
      assignment
        .getNamedColumns('unit')
        .find((column) => isScaleColumn(column) && !/[^\d.,]/.test(column.values.join())),
  );
  assignment.assignColumn(
    'label',
    assignment
      .getNamedColumns('label')
      .find(({ cells, values }) => values.length >= cells.length * FULL_COLUMN_RATIO),
  );
  for (const field of FIELDS.filter(
    (name) => !['address', 'offset', 'description'].includes(name),
  )) {
    assignment.assignColumn(field, assignment.getNamedColumns(field).find(fitsHeader));
  }
}

function scoreLabelCell(cell: string): number {
  return CJK_WORD_PATTERN.test(cell)
    ? WORD_LENGTH
    : Math.min(cell.replace(NON_LETTER_PATTERN, '').length, WORD_LENGTH);
}

/** Counts the distinct cells. A code such as "L1" or a range such as "0…90 °C" counts less than a word. */
function scoreLabelColumn({ values }: ColumnSample): number {
  return [...new Set(values)].reduce((score, cell) => score + scoreLabelCell(cell), 0);
}

function assignByContent(assignment: ColumnAssignment): void {
  const candidates = assignment.getUnnamedColumns().filter(isAddressColumn);
  const addresses = candidates.filter(
    (column) => candidates.length === 1 || !isScaleColumn(column),
  );
  const hasUnknownNotation = assignment
    .getNamedColumns('address')
    .some((column) => matchesMajority(column, (cell) => /\d\d/.test(cell)));
  // If several columns could be the address, by their header or by their cells, the user chooses.
  assignment.assignColumn(
    'address',
    addresses.length === 1 && !hasUnknownNotation ? addresses[0] : undefined,
  );
  assignment.assignColumn('bit', assignment.getUnnamedColumns().find(isBitSuffixColumn));
  assignment.assignColumn('scale', assignment.getUnnamedColumns().find(isScaleColumn));
  assignment.assignColumn('wordOrder', assignment.getUnnamedColumns().find(isFullWordOrderColumn));
  assignment.assignColumn(
    'unit',
    [...assignment.getUnnamedColumns(), ...assignment.getNamedColumns('dataType')].find(
      isUnitColumn,
    ),
  );
  assignment.assignColumn(
    'valueLabels',
    assignment.getUnnamedColumns().find((column) => matchesMajority(column, parseValueLabelsCell)),
  );
  const textColumns = assignment
    .getFreeColumns()
    .filter((column) => column.values.length > 0 && !matchesMajority(column, parseAddressCell))
    .sort((first, second) => scoreLabelColumn(second) - scoreLabelColumn(first));
  assignment.assignColumn(
    'label',
    textColumns.find(isMostlyFilled) ??
      assignment.getNamedColumns('label').at(0) ??
      textColumns.find(({ headerMatch }) => !headerMatch),
  );
  const labelColumns = assignment.getNamedColumns('label');
  assignment.assignColumn(
    'description',
    labelColumns.find(({ headerKeyword }) => /desc|beschreibung/.test(headerKeyword)) ??
      assignment.getNamedColumns('description')[0],
  );
}

export function detectColumns(samples: ColumnSample[]): Columns {
  const assignment = new ColumnAssignment(samples);
  // The headers of the app's own CSV count whatever its cells hold.
  if (samples.some(({ headerMatch }) => headerMatch?.field === 'sentinelLabels')) {
    FIELDS.forEach((field) => assignment.assignColumn(field, assignment.getNamedColumns(field)[0]));
  }
  assignByKeywords(assignment);
  assignByHeader(assignment);
  const typeColumn = samples[assignment.getIndices().dataType ?? -1];
  assignment.assignColumn(
    'length',
    assignment
      .getUnnamedColumns()
      .find((column) => isSmallNumberColumn(column) && repeatsTypeSizes(column, typeColumn)),
  );
  assignByContent(assignment);
  return assignment.getIndices();
}
