import { DECIMAL_COUNT_RANGE, type RegisterDef } from '../../models/schema/register';
import { quoteCell } from '../cells/cellText';
import { removeRoundingError } from '../cells/numberCell';
import { normalizeRanges, splitRangeCell } from '../cells/rangeCell';
import { UNIT_SOURCE } from '../cells/unitCell';
import { RowReader } from './RowReader';

const RANGE_FIELDS = {
  stated: ['minValue', 'maxValue', 'range'],
  raw: ['rawMinValue', 'rawMaxValue', 'rawRange'],
} as const;
const ROUND_SCALE_DIGIT_COUNT = 3;
/** A "raw" range such as 4-20 mA is that of the signal, not of the register. */
const SIGNAL_UNIT_PATTERN = /\d ?(mA|m?V)\b/;
/** Captures a common unit after the last number, but not the H of a hex number or the k of thousands. */
const TRAILING_UNIT_PATTERN = new RegExp(`\\d(?![hk]$) ?(${UNIT_SOURCE})$`, 'i');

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

/** Returns the text of the minimum and the maximum, each from its own column or from the range. */
export function readRangeCells(row: RowReader, kind: keyof typeof RANGE_FIELDS): string[] {
  const [minimum, maximum, range] = RANGE_FIELDS[kind].map((field) => row.getCell(field));
  const [start = '', end = ''] = splitRangeCell(range);
  return [minimum || start, maximum || end];
}

/** Returns the unit of a range such as "0~80 °C", or an empty string. */
export function findRangeUnit(text: string): string {
  const cell = normalizeRanges(text);
  const isValueRange = splitRangeCell(cell).length > 0 && !SIGNAL_UNIT_PATTERN.test(cell);
  return (isValueRange && TRAILING_UNIT_PATTERN.exec(cell)?.[1]) || '';
}

/** Returns the decimals that resolve one step of a scale such as 10 / 4095, or null for a round scale. */
function limitDecimalCount(scale: number): number | null {
  const decimalCount = Math.max(0, Math.ceil(-Math.log10(Math.abs(scale))));
  return scale === Number(scale.toPrecision(ROUND_SCALE_DIGIT_COUNT))
    ? null
    : Math.min(decimalCount, DECIMAL_COUNT_RANGE.max);
}

/** Returns the scale and offset that map the raw range to the stated one, if the row has both. */
export function readRangeScaling(
  row: RowReader,
  unit: string,
): Pick<RegisterDef, 'scale' | 'offset' | 'decimalCount'> | undefined {
  const rawCell = row.getCell('rawRange') || row.getCell('rawMaxValue');
  const statedCell = rawCell && (row.getCell('range') || row.getCell('maxValue'));
  if (!statedCell) {
    return undefined;
  }
  const [[rawMin, rawMax], [min, max]] = (['raw', 'stated'] as const).map((kind) =>
    readRangeCells(row, kind).map((cell) => readLimit(row, cell, unit) ?? NaN),
  );
  const scale = removeRoundingError((max - min) / (rawMax - rawMin));
  if (!Number.isFinite(scale) || scale === 0 || SIGNAL_UNIT_PATTERN.test(rawCell)) {
    row.addWarning(
      'scale',
      `No scale follows from raw ${quoteCell(rawCell)} and ${quoteCell(statedCell)}`,
    );
    return undefined;
  }
  const offset = (min * rawMax - max * rawMin) / (rawMax - rawMin);
  return { scale, offset: removeRoundingError(offset), decimalCount: limitDecimalCount(scale) };
}
