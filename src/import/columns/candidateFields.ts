import { WRITE_FUNCTION_CODES } from '../../modbus/pdu/request';
import { parseMaskCell } from '../cells/addressCell';
import { parseNumberCell } from '../cells/numberCell';
import { splitRangeCell } from '../cells/rangeCell';
import { parseFunctionCodes } from '../cells/tableCell';
import {
  countDistinctValues,
  hasIrrelevantHeader,
  isAddressColumn,
  isFunctionCodeColumn,
  isScaleColumn,
  isSlaveIdColumn,
  isSmallNumberColumn,
  matchesMajority,
  SINGLE_DIGIT_PATTERN,
  type ColumnSample,
} from './columnContent';
import type { Columns, Field } from './columnNames';
import {
  correlatesWithAddresses,
  hasSameAddresses,
  isLastAddressColumn,
  separatesRepeatedCells,
} from './columnRelations';
import { fitsHeader } from './detectColumns';
import { matchWordFields, type FieldColumns, type FieldMatches } from './matchWordFields';

/** A second column for one of these fields cannot make a value wrong. */
const TEXT_FIELDS: Field[] = ['label', 'labelDetail', 'description', 'group', 'valueLabels'];
/** Fewer rising numbers, such as 0, 1 and 2, may as well be decimal counts. */
const MIN_NUMBERING_LENGTH = 5;
/** A numbering may start again in each section. */
const MIN_RISING_RATIO = 0.75;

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

/** True if the file has a column that can make rows writable, and no range. */
function needsLimits({ access, writeFc, fc, range }: FieldColumns): boolean {
  return !range && (access ?? writeFc ?? fc) !== undefined;
}

function listsWriteCodes(cell: string): boolean {
  return parseFunctionCodes(cell).every((code) => WRITE_FUNCTION_CODES.some((fc) => fc === code));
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
  return {
    length: isSmall || (isCount && !fields.length),
    scale: isSmall || isScaleColumn(column) || (isNumeric && !fields.scale),
    fc: isFunctionCodeColumn(column),
    writeFc:
      !fields.writeFc && isFunctionCodeColumn(column) && column.values.every(listsWriteCodes),
    slaveId: isCount && !fields.slaveId,
    offset:
      isNumeric &&
      !column.values.every((cell) => SINGLE_DIGIT_PATTERN.test(cell)) &&
      !isScaleColumn(column) &&
      !fields.offset,
    minValue: isNumeric && needsLimits(fields) && !fields.minValue,
    maxValue: isNumeric && needsLimits(fields) && !fields.maxValue,
  };
}

function isRangeColumn({ values }: ColumnSample): boolean {
  const rangeCount = values.filter((cell) => splitRangeCell(cell).length > 0).length;
  return rangeCount > 0 && rangeCount >= values.length / 2;
}

/** One column of ranges may limit the writes, and two may give the scale. */
function matchRangeFields(
  column: ColumnSample,
  fields: FieldColumns,
  samples: ColumnSample[],
): FieldMatches {
  if (!isRangeColumn(column)) {
    return {};
  }
  const { address, maxValue, rawRange } = fields;
  const isSecondRange = samples.some(
    (other) =>
      other !== column && other !== address && (other === maxValue || isRangeColumn(other)),
  );
  return {
    range: !maxValue && (isSecondRange || needsLimits(fields)),
    rawRange: !rawRange && isSecondRange,
  };
}

/** A scale factor's address is that of another row, which has no such cell itself. Masks divide a shared address. */
function matchAddressFields(column: ColumnSample, { address }: FieldColumns): FieldMatches {
  return {
    lastAddress: hasSameAddresses(column, address) && isLastAddressColumn(column, address),
    scaleFactorAddress: column.values.every(
      (cell) => column.cells[address.cells.indexOf(cell)] === '',
    ),
    bitMask: column.cells.some(
      (cell, index) =>
        address.cells[index] === address.cells[index + 1] &&
        cell !== column.cells[index + 1] &&
        [cell, column.cells[index + 1]].every(parseMaskCell),
    ),
  };
}

/** Returns the fields of a second column that is headed like an address. None replaces a "Modbus address". */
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
  // Vendors put all kinds of things under Type, Format and Range, so their cells decide.
  if (namedField && namedField !== 'dataType' && namedField !== 'range' && fitsHeader(column)) {
    return TEXT_FIELDS.includes(namedField) ? [] : [namedField];
  }
  if (hasIrrelevantHeader(column)) {
    return [];
  }
  const entries = Object.entries(columns).map(
    ([field, index]) => [field, samples[index ?? -1]] as const,
  );
  const fields = { ...Object.fromEntries(entries), address };
  const candidates = [matchWordFields, matchNumberFields, matchRangeFields, matchAddressFields]
    .flatMap((matchFields) => Object.entries(matchFields(column, fields, samples)))
    .flatMap(([field, isMatch]) => (isMatch ? (field as Field) : []));
  return [...new Set(candidates)];
}
