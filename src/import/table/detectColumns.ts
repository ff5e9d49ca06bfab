import { parseAddressCell } from '../cells/addressCell';
import { isBlankCell, normalizeKeyword } from '../cells/cellText';
import { ColumnAssignment } from './ColumnAssignment';
import {
  countDistinctValues,
  correlatesWithAddresses,
  matchesMajority,
  isAccessColumn,
  isAddressColumn,
  isScaleExpressionColumn,
  isScaleColumn,
  isSlaveIdColumn,
  isTableNameColumn,
  isTypeColumn,
  isUnitColumn,
  isWordOrderColumn,
  isMostlyFilled,
  type ColumnSample,
} from './columnContent';
import { FIELDS, matchHeader, type Columns, type Field } from './columnNames';
import type { TableRow } from './parseTable';
import { getSampleIndices } from './sampleIndices';

type ColumnPredicate = (column: ColumnSample) => boolean;

/** What a column must hold for its header to count. "Function" and "Quantity" also head labels. */
const CONTENT_CHECKS: Partial<Record<Field, ColumnPredicate>> = {
  label: isMostlyFilled,
  fc: (column) => column.headerKeyword !== 'function' || matchesMajority(column, startsWithDigit),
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

/** The header of a column that holds one byte of the address. */
const ADDRESS_BYTE_PATTERN = /(hi|high|lo|low)(byte|(hex)?$)/;

function startsWithDigit(cell: string): boolean {
  return /^\d/.test(cell);
}

function sampleColumns(header: string[], rows: TableRow[], columnCount: number): ColumnSample[] {
  const sampledRows = getSampleIndices(rows.length)
    .map((index) => rows[index])
    .filter(({ cells, defect }) => !defect && cells.some(parseAddressCell));
  return Array.from({ length: columnCount }, (_, index) => {
    const cells = sampledRows.map((row) => row.cells[index] ?? '');
    return {
      index,
      headerKeyword: normalizeKeyword(header[index] ?? ''),
      headerMatch: matchHeader(header[index] ?? ''),
      cells,
      values: cells.filter((cell) => !isBlankCell(cell)),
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

  assignField('dataType', isTypeColumn);
  assignField('fc', isTableNameColumn);
  assignment.assignColumn('access', assignment.getNamedColumns('access')[0]);
  assignField('access', isAccessColumn);
  if (assignment.getNamedColumns('scale').length === 0) {
    assignment.assignColumn('scale', assignment.getFreeColumns().find(isScaleExpressionColumn));
  }
}

function assignByHeader(assignment: ColumnAssignment): void {
  // An "Address" that repeats one number is the slave's.
  const candidates = assignment
    .getNamedColumns('address')
    .filter(({ headerKeyword }) => !ADDRESS_BYTE_PATTERN.test(headerKeyword))
    .filter((column) => matchesMajority(column, parseAddressCell));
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
  for (const field of FIELDS.filter((name) => name !== 'address' && name !== 'offset')) {
    assignment.assignColumn(
      field,
      assignment.getNamedColumns(field).find(CONTENT_CHECKS[field] ?? Boolean),
    );
  }
}

function assignByContent(assignment: ColumnAssignment): void {
  const candidates = assignment.getUnnamedColumns().filter(isAddressColumn);
  const addresses = candidates.filter(
    (column) => candidates.length === 1 || !isScaleColumn(column),
  );
  // If several columns could be the address, the user chooses.
  assignment.assignColumn('address', addresses.length === 1 ? addresses[0] : undefined);
  assignment.assignColumn('scale', assignment.getUnnamedColumns().find(isScaleColumn));
  assignment.assignColumn('wordOrder', assignment.getUnnamedColumns().find(isWordOrderColumn));
  assignment.assignColumn('unit', assignment.getUnnamedColumns().find(isUnitColumn));
  const [mostDistinctColumn] = assignment
    .getFreeColumns()
    .filter((column) => isMostlyFilled(column) && !matchesMajority(column, parseAddressCell))
    .sort((first, second) => countDistinctValues(second) - countDistinctValues(first));
  assignment.assignColumn('label', mostDistinctColumn ?? assignment.getNamedColumns('label')[0]);
}

export function detectColumns(header: string[], rows: TableRow[], columnCount: number): Columns {
  const assignment = new ColumnAssignment(sampleColumns(header, rows, columnCount));
  assignByKeywords(assignment);
  assignByHeader(assignment);
  assignByContent(assignment);
  return assignment.getIndices();
}
