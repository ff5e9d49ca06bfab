import { isAccessCell } from '../cells/accessCell';
import { getAddressNumbers, parseAddressCell } from '../cells/addressCell';
import { findMentionedTable, parseTableName } from '../cells/tableCell';
import { isTypeName } from '../cells/typeCell';
import type { HeaderMatch } from './columnNames';

/** One column of the sampled rows. */
export interface ColumnSample {
  index: number;
  headerKeyword: string;
  headerMatch: HeaderMatch | null;
  cells: string[];
  /** The cells that are not blank. */
  values: string[];
}

const UNIT_PATTERN =
  /^([\d.,]+ ?)?([kmµ]?(v|a|w|wh|va|vah|var|varh|ah|hz|pa|bar|s)( [ad]c)?|%|°[cf]|℃|k|h|min|rpm|ppm|m[³3](\/h)?|l\/(h|min))$/i;
const POWER_OF_TEN_PATTERN = /^[-x×*/]?(1\/)?(10*([.,]0+)?|0[.,]0*10*)$/;
const FRACTION_PATTERN = /^-?0[.,]\d+$/;
const SCALE_EXPRESSION_PATTERN = /^(fix\d|(x|raw|value) ?[*/] ?[\d.,]+)$/i;
/** Headers of columns whose numbers resemble scales. */
const NOT_A_SCALE_PATTERN =
  /step|default|initial|value|version|rate|interval|poll|scan|min|max|dead/;
const WORD_ORDER_PATTERN = /^(AB.?CD|CD.?AB|BA.?DC|DC.?BA)$/i;
const SLAVE_ID_PATTERN = /^[1-9]\d{0,2}$/;
/** A scale such as 0.1, which also parses as bit 1 of address 0. */
const DECIMAL_SCALE_PATTERN = /^0[.,]0*1$/;
/** The place value of the table prefix in a five-digit reference. */
const MODICON_PREFIX_WEIGHT = 10_000;

export function matchesMajority(
  { values }: ColumnSample,
  isMatch: (cell: string) => unknown,
): boolean {
  return values.filter(isMatch).length > values.length / 2;
}

export function isMostlyFilled({ cells, values }: ColumnSample): boolean {
  return values.length >= cells.length / 2;
}

export function countDistinctValues({ values }: ColumnSample): number {
  return new Set(values).size;
}

/** A column of only "W" holds watts. */
export function isAccessColumn(column: ColumnSample): boolean {
  return (
    matchesMajority(column, isAccessCell) &&
    column.values.some((cell) => /^r/i.test(cell) && isAccessCell(cell))
  );
}

/** A mere mention counts only under a known header, because labels mention tables too. */
export function isTableNameColumn(column: ColumnSample): boolean {
  return matchesMajority(
    column,
    (cell) => parseTableName(cell) ?? (column.headerMatch && findMentionedTable(cell)),
  );
}

export function isTypeColumn({ values }: ColumnSample): boolean {
  return values.filter(isTypeName).length > values.length / 4;
}

export function isWordOrderColumn(column: ColumnSample): boolean {
  return matchesMajority(column, (cell) => WORD_ORDER_PATTERN.test(cell));
}

export function isUnitColumn({ values }: ColumnSample): boolean {
  return values.filter((cell) => UNIT_PATTERN.test(cell)).length > values.length / 3;
}

export function isScaleColumn(column: ColumnSample): boolean {
  const isScale = (cell: string): boolean =>
    POWER_OF_TEN_PATTERN.test(cell) || FRACTION_PATTERN.test(cell);
  return (
    !NOT_A_SCALE_PATTERN.test(column.headerKeyword) &&
    matchesMajority(column, isScale) &&
    column.values.some((cell) => cell !== '1' && isScale(cell))
  );
}

/** Cells such as "x/10" and "FIX2" are scales under any header. */
export function isScaleExpressionColumn({ values }: ColumnSample): boolean {
  return values.filter((cell) => SCALE_EXPRESSION_PATTERN.test(cell)).length > values.length / 4;
}

/** True for whole numbers that are not all powers of ten. */
export function isSlaveIdColumn({ values }: ColumnSample): boolean {
  return (
    values.every((cell) => SLAVE_ID_PATTERN.test(cell)) &&
    !values.every((cell) => POWER_OF_TEN_PATTERN.test(cell))
  );
}

export function isAddressColumn(column: ColumnSample): boolean {
  return (
    isMostlyFilled(column) &&
    matchesMajority(
      column,
      (cell) => parseAddressCell(cell) && !DECIMAL_SCALE_PATTERN.test(cell),
    ) &&
    countDistinctValues(column) > column.values.length / 2
  );
}

/** Returns the address in each cell, or NaN. */
export function getColumnNumbers({
  cells,
  headerKeyword,
}: Pick<ColumnSample, 'cells' | 'headerKeyword'>): number[] {
  return cells.map((cell) => {
    const address = parseAddressCell(cell);
    return address ? getAddressNumbers(address, headerKeyword.includes('hex')).first : NaN;
  });
}

/** True if column counts along with addressColumn, in registers or bytes, as the "Offset" 0 of 40001 does. */
export function correlatesWithAddresses(
  column: ColumnSample,
  addressColumn: ColumnSample,
): boolean {
  const [numbers, addresses] = [column, addressColumn].map(getColumnNumbers);
  const matchCount = numbers.filter((number, index) => {
    const step = (number - numbers[index - 1]) / (addresses[index] - addresses[index - 1]);
    return step === 1 || step === 2 || number === (addresses[index] - 1) % MODICON_PREFIX_WEIGHT;
  }).length;
  return matchCount > numbers.length / 2;
}
