import { getRegisterCount, isIntegerType } from '../../modbus/values/dataTypes';
import {
  isNumericRegister,
  supportsWriting,
  type ReadMode,
  type RegisterDef,
} from '../../models/schema/register';
import { scaleDecimal } from '../../models/values/registerValue';
import { isWritableCell, isWriteOnlyCell } from '../cells/accessCell';
import { quoteCell } from '../cells/cellText';
import { splitRangeCell } from '../cells/numberCell';
import type { RowFormat } from './readFormat';
import type { RowScaling } from './readScaling';
import { readWriteCodes } from './readTable';
import { readLabels } from './readText';
import type { RowReader } from './RowReader';

type RowValue = Pick<RegisterDef, 'fc'> & RowFormat & RowScaling;
type WriteLimits = Partial<Pick<RegisterDef, 'minValue' | 'maxValue'>>;

/** A number with any other text, as in "≤60", but not a list of codes such as "0/1/2". */
const BOUND_PATTERN = /^(?![\d ,;/、]+$).*\d/;

/** cell may end in the row's unit. */
export function readLimit(row: RowReader, cell: string, unit: string): number | null {
  if (cell === '') {
    return null;
  }
  const hasUnit = /\D$/.test(unit) && cell.endsWith(unit);
  const { value = null, error } = row.parseNumber(hasUnit ? cell.slice(0, -unit.length) : cell);
  if (error) {
    row.addWarning('limits', `The limit ${error}, so it is not enforced`);
  }
  return value;
}

/** An integer's limit with decimals can only be scaled. Any other limit of a scaled row could also be raw. */
function hasRawLimits(row: RowReader, value: RowValue, limits: (number | null)[]): boolean {
  const isScaled = value.scale !== 1 || value.offset !== 0 || value.scaleFactorAddress !== null;
  const numbers = limits.filter((limit) => limit !== null);
  const mustBeScaled = isIntegerType(value.dataType) && !numbers.every(Number.isInteger);
  return (
    isScaled &&
    numbers.length > 0 &&
    !mustBeScaled &&
    row.requireChoice('limitBasis', String(numbers.at(-1))) === 'raw'
  );
}

function readWriteLimits(row: RowReader, value: RowValue): WriteLimits {
  const rangeCell = row.view.isSharedCsv ? '' : row.getCell('range') || row.getCell('valueLabels');
  const range = splitRangeCell(rangeCell);
  const cells = [row.getCell('minValue') || range[0], row.getCell('maxValue') || range[1]];
  const [minValue, maxValue] = cells.map((cell = '') => readLimit(row, cell, value.unit));
  if (row.view.isSharedCsv) {
    return { minValue, maxValue };
  }
  if (maxValue === null && BOUND_PATTERN.test(row.getCell('range')) && !readLabels(row, 'range')) {
    row.addWarning(
      'limits',
      `The range ${quoteCell(rangeCell)} is not understood, so it is not enforced`,
    );
  }
  if (minValue !== null && maxValue !== null && minValue >= maxValue) {
    // Vendors write 0 and 0 for no limits.
    if (minValue > maxValue) {
      row.addWarning('limits', `The minimum ${quoteCell(cells[0])} is above the maximum`);
    }
    return {};
  }
  if (!hasRawLimits(row, value, [minValue, maxValue])) {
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
    (access ? isWritableCell(access, row.view.getHeaderKeyword('access')) : writeCodes.length > 0);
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
