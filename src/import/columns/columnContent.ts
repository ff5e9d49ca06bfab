import { isAccessCell } from '../cells/accessCell';
import { parseAddressCell } from '../cells/addressCell';
import { normalizeKeyword } from '../cells/cellText';
import { FIXED_POINT_PATTERN } from '../cells/scaleCell';
import { findMentionedTable, parseTableName } from '../cells/tableCell';
import { isTypeName } from '../cells/typeCell';
import { COMMON_UNIT_PATTERN, UNIT_SOURCE } from '../cells/unitCell';
import { parseValueLabelsCell } from '../cells/valueLabelsCell';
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

/** "V" and "0.1 kWh". */
const UNIT_PATTERN = new RegExp(`^([\\d.,]+ ?)?${UNIT_SOURCE}$`, 'i');
/** "100", "0.01", "x10" and "1/10". */
const POWER_OF_TEN_PATTERN = /^[-x×*/]?(1\/)?(10*([.,]0+)?|0[.,]0*10*)$/;
/** "0.25" and "-0,5". */
const FRACTION_PATTERN = /^-?0[.,]\d+$/;
/** "x/10" and "raw * 0.1". */
const SCALE_EXPRESSION_PATTERN = /^(x|raw|value) ?[*/] ?[\d.,]+$/i;
/** The headers of columns that hold a value of the register, such as "Default" and "Step". */
const VALUE_HEADER_PATTERN =
  /step|defaul?t|defecto|predefinit|standard(wert|value)?$|werkse|initial|factory|example|^value$/;
/** The headers of other columns that do not affect a reading, such as "Firmware". */
const METADATA_HEADER_PATTERN =
  /version|firmware|revision|refresh|update|interval(m?s)?$|poll|scan|deadband|level|^(location|index|(parameter)?(no|nr|nummer)|page)$/;
/** The keywords of "Decimals", "Exponent" and "SF". */
const EXPONENT_HEADER_PATTERN = /^(decimal|exponent|sf$)/;
/** "CD AB", "3412", "little endian" and "high word first". */
const WORD_ORDER_PATTERN =
  /endian|swap|^(ab.?cd|cd.?ab|ba.?dc|dc.?ba|1234|3412|2143|4321)$|^(big|little|[ml]s[wb]\b|(hi(gh)?|low?)\W+(lo|hi|word))/i;
/** A length such as "2" or "2 words", an exponent or a number of decimals. */
const SMALL_NUMBER_PATTERN = /^(-?[0-8]|16|32|64)([.,]0)?( ?[^\d\s=:.,;~–-]{2,10})?$/;
/** "FC03", "04H" and "03/06/16". */
const FUNCTION_CODES_PATTERN = /^((fc ?|0x)?(0?[1-6]|0f|1[056])[hx]?([\s,;/&、，]+|\.?$)){1,5}$/i;
/** "1" to "999". */
const SLAVE_ID_PATTERN = /^[1-9]\d{0,2}$/;
/** A scale such as 0.1, which also parses as bit 1 of address 0. */
const DECIMAL_SCALE_PATTERN = /^0[.,]0*1$/;
/** "-2" and "0.1", but not the name of an exponent. */
const NUMBER_PATTERN = /^-?[\d.,]+$/;
/** "2" and "-1". */
export const SINGLE_DIGIT_PATTERN = /^-?\d$/;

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
    column.values.some((cell) => normalizeKeyword(cell) !== 'w' && isAccessCell(cell))
  );
}

/** A mere mention counts only under a known header, because labels mention tables too. */
export function isTableNameColumn(column: ColumnSample): boolean {
  return matchesMajority(
    column,
    (cell) => parseTableName(cell) ?? (column.headerMatch && findMentionedTable(cell)),
  );
}

/** Some vendors list Coil among the types. */
export function isTypeColumn({ values }: ColumnSample): boolean {
  const typeCount = values.filter(isTypeName).length;
  return typeCount > 0 && typeCount + values.filter(parseTableName).length > values.length / 4;
}

export function isWordOrderColumn(column: ColumnSample): boolean {
  return matchesMajority(column, (cell) => WORD_ORDER_PATTERN.test(cell));
}

export function hasValueHeader({ headerKeyword }: ColumnSample): boolean {
  return VALUE_HEADER_PATTERN.test(headerKeyword);
}

export function hasMetadataHeader({ headerKeyword }: ColumnSample): boolean {
  return METADATA_HEADER_PATTERN.test(headerKeyword);
}

export function hasIrrelevantHeader(column: ColumnSample): boolean {
  return hasValueHeader(column) || hasMetadataHeader(column);
}

export function isSmallNumberColumn(column: ColumnSample): boolean {
  return matchesMajority(column, (cell) => SMALL_NUMBER_PATTERN.test(cell));
}

export function isFunctionCodeColumn(column: ColumnSample): boolean {
  return (
    matchesMajority(column, (cell) => FUNCTION_CODES_PATTERN.test(cell)) && !isScaleColumn(column)
  );
}

/** A multiplier is never 0, and a column of single digits with a negative one holds powers of ten. */
export function isExponentColumn({ headerKeyword, values }: ColumnSample): boolean {
  const numbers = values.filter((cell) => NUMBER_PATTERN.test(cell));
  return (
    EXPONENT_HEADER_PATTERN.test(headerKeyword) ||
    (numbers.every((cell) => SINGLE_DIGIT_PATTERN.test(cell)) &&
      numbers.some((cell) => Number(cell) <= 0))
  );
}

/** True for the suffixes .0, .1 and .2 of addresses. A column of scales has no .0. */
export function isBitSuffixColumn(column: ColumnSample): boolean {
  return (
    column.values[0] === '.0' &&
    !hasIrrelevantHeader(column) &&
    column.values.every((cell) => cell.startsWith('.'))
  );
}

export function isUnitColumn({ values }: ColumnSample): boolean {
  // Vendors also list states among the units.
  const cells = values.filter((cell) => !parseValueLabelsCell(cell));
  // Beside B, A is a phase; beside D, for digital, it means analogue.
  return (
    !values.some((cell) => cell === 'B' || cell === 'D') &&
    cells.filter((cell) => UNIT_PATTERN.test(cell)).length > cells.length / 3
  );
}

/** One common unit, such as A or W, may as well be a phase or an access. */
export function hasSeveralUnits({ values }: ColumnSample): boolean {
  return new Set(values.filter((cell) => COMMON_UNIT_PATTERN.test(cell))).size > 1;
}

export function isScaleColumn(column: ColumnSample): boolean {
  const isScale = (cell: string): boolean =>
    POWER_OF_TEN_PATTERN.test(cell) || FRACTION_PATTERN.test(cell);
  return (
    !hasIrrelevantHeader(column) &&
    matchesMajority(column, isScale) &&
    column.values.some((cell) => cell !== '1' && isScale(cell))
  );
}

/** Cells such as "x/10" and "FIX2" are scales under any header. */
export function isScaleExpressionColumn({ values }: ColumnSample): boolean {
  return (
    values.some((cell) => FIXED_POINT_PATTERN.test(cell)) ||
    values.filter((cell) => SCALE_EXPRESSION_PATTERN.test(cell)).length > values.length / 4
  );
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
