import { getRegisterCount, isIntegerType } from '../../modbus/values/dataTypes';
import {
  isNumericRegister,
  supportsWriting,
  type ReadMode,
  type RegisterDef,
} from '../../models/schema/register';
import { scaleDecimal } from '../../models/values/registerValue';
import { isAccessCell, isWritableCell, isWriteOnlyCell } from '../cells/accessCell';
import { quoteCell } from '../cells/cellText';
import { normalizeRanges, splitRangeCell } from '../cells/rangeCell';
import { readLimit, readRangeCells } from './readRange';
import type { RowValue } from './readScaling';
import { readWriteCodes } from './readTable';
import { readLabels } from './readText';
import { RowReader } from './RowReader';

type WriteLimits = Partial<Pick<RegisterDef, 'minValue' | 'maxValue'>>;

/** A number with any other text, as in "≤60", but not a list of codes such as "0/1/2". */
const BOUND_PATTERN = /^(?![\d ,;/、]+$).*\d/;
/** The end of "5.0" and "95,00". */
const ZERO_DECIMALS_PATTERN = /[.,]00?$/;
/** Everything before the unit of "0~60 s". */
const NUMBERS_PATTERN = /^.*\d ?/;
/** "Read/Write" and "R/W" in a title. */
const TITLE_ACCESS_PATTERN = /\b(read ?[/&-] ?write|r\/?w)\b/i;

/** An integer's limit with decimals can only be scaled. Any other limit of a scaled row could also be raw. */
function hasRawLimits(
  row: RowReader,
  value: RowValue,
  limits: (number | null)[],
  cells: string[],
): boolean {
  const isScaled = value.scale !== 1 || value.offset !== 0 || value.scaleFactorAddress !== null;
  const numbers = limits.filter((limit) => limit !== null);
  const hasDecimals =
    !numbers.every(Number.isInteger) || cells.every((cell) => ZERO_DECIMALS_PATTERN.test(cell));
  const mustBeScaled = isIntegerType(value.dataType) && hasDecimals;
  return (
    isScaled &&
    numbers.length > 0 &&
    !mustBeScaled &&
    row.requireChoice('limitBasis', String(numbers.at(-1))) === 'raw'
  );
}

/** Returns the ends of a range that is all of another cell. One in a foreign unit, such as 4-20 mA, is no limit. */
function findRangeInRemarks(row: RowReader, unit: string): string[] {
  const remark = normalizeRanges(row.getCell('description'));
  const isInRowUnit =
    /\d$/.test(remark) || (unit !== '' && remark.replace(NUMBERS_PATTERN, '') === unit);
  return splitRangeCell(row.getCell('valueLabels') || (isInRowUnit ? remark : ''));
}

function readWriteLimits(row: RowReader, value: RowValue): WriteLimits {
  const rangeCell = row.getCell('range') || row.getCell('rawRange');
  const rawCells = readRangeCells(row, 'raw');
  const remarkCells = row.view.isSharedCsv ? [] : findRangeInRemarks(row, value.unit);
  const cells =
    [readRangeCells(row, 'stated'), rawCells, remarkCells].find((ends) => ends.some(Boolean)) ?? [];
  const [minValue = null, maxValue = null] = cells.map((cell) => readLimit(row, cell, value.unit));
  if (row.view.isSharedCsv) {
    return { minValue, maxValue };
  }
  if (maxValue === null && BOUND_PATTERN.test(rangeCell) && !readLabels(row, 'range')) {
    row.addWarning(
      'limits',
      `The range ${quoteCell(rangeCell)} is not understood, so it is not enforced`,
    );
  }
  if (minValue === 0 && maxValue === 0) {
    row.addWarning('limits', 'The limits 0 and 0 often mean none, so they are not enforced');
    return {};
  }
  if (minValue !== null && maxValue !== null && minValue > maxValue) {
    row.addWarning('limits', `The minimum ${quoteCell(cells[0])} is above the maximum`);
    return {};
  }
  const isRaw = rawCells.some(Boolean)
    ? cells === rawCells
    : hasRawLimits(row, value, [minValue, maxValue], cells);
  if (!isRaw) {
    return { minValue, maxValue };
  }
  if (value.scaleFactorAddress !== null) {
    row.addWarning('limits', 'Raw limits cannot be enforced on a value whose scale changes');
    return {};
  }
  const [first, second] = [minValue, maxValue].map((limit) =>
    limit === null ? null : scaleDecimal(limit, value).toNumber(),
  );
  return value.scale > 0
    ? { minValue: first, maxValue: second }
    : { minValue: second, maxValue: first };
}

function isChosenWritable(row: RowReader, text: string): boolean {
  return (
    row.requireChoiceForCell('namedAccess', text, { defaultValue: 'read-only' }) === 'writable'
  );
}

/** An access cell that is not understood is read-only until the user says otherwise. */
function allowsWriting(row: RowReader, access: string): boolean {
  return (
    isWritableCell(access, row.view.getHeaderKeyword('access')) ||
    (!isAccessCell(access) && isChosenWritable(row, access))
  );
}

/** A title's access may not hold for all of its rows, so they are read-only until the user says otherwise. */
function hasWritableTitle(row: RowReader): boolean {
  const { title } = row.source.section;
  return TITLE_ACCESS_PATTERN.test(title) && isChosenWritable(row, title);
}

/** A row is writable only if it says so. */
export function readWriting(row: RowReader, value: RowValue): Record<string, unknown> {
  const access = row.getCell('access');
  const writeCodes = readWriteCodes(row);
  // The register's schema validates the cell.
  const readMode = (row.getCell('readMode').toLowerCase() ||
    (isWriteOnlyCell(access) ? 'never' : 'cycle')) as ReadMode;
  const fields = { ...value, bitOffset: value.bitOffset ?? null, readMode };
  const isWritable =
    supportsWriting(fields) &&
    (access ? allowsWriting(row, access) : writeCodes.length > 0 || hasWritableTitle(row));
  const hasLimits = row.view.isSharedCsv || (isWritable && isNumericRegister(value));
  // Vendors repeat "03/06" on rows that FC06 cannot write.
  const usableCodes = writeCodes.filter((code) => code !== 6 || getRegisterCount(value) === 1);
  return {
    isWritable,
    readMode,
    writeFc: writeCodes.length === 1 ? usableCodes[0] : null,
    ...(hasLimits && readWriteLimits(row, value)),
  };
}
