import { DOUBLE_DIGIT_COUNT, parseDecimal } from '../../models/text/numberText';
import type { ParseResult } from '../../models/text/parseResult';
import type { ImportChoices } from '../choices';
import { MAX_KEYWORD_LENGTH, quoteCell, replaceFullWidthCharacters } from './cellText';

/** undefined if the file does not show which it uses. */
export type DecimalSeparator = ImportChoices['decimalSeparator'];

const DECIMAL_MARKS = { point: '.', comma: ',' };
/** 1,000 and 1.000 are one or a thousand, depending on the country. */
const AMBIGUOUS_PATTERN = /(?:^|[^\d.,])[1-9]\d{0,2}([.,])\d{3}(?![\d.,])/;
/** "12,000.5" and "12 000". Captures the thousands separator. */
const GROUPED_PATTERN = /^[-+−]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
/** "0.5" and "-2,25". */
const DECIMAL_PATTERN = /^[-+−]?\d*([.,])\d+$/;

/** Turns 0.30000000000000004 into 0.3. */
export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(DOUBLE_DIGIT_COUNT));
}

export function hasAmbiguousNumber(cell: string): boolean {
  return AMBIGUOUS_PATTERN.test(cell);
}

/** Returns the separator of the cells that can only be decimals, if they agree, or fallback if there are none. */
export function detectDecimalSeparator(
  cells: string[],
  fallback: DecimalSeparator,
): DecimalSeparator {
  const decimals = cells.filter((cell) => DECIMAL_PATTERN.test(cell) && !hasAmbiguousNumber(cell));
  const hasComma = decimals.some((cell) => cell.includes(','));
  const hasPoint = decimals.some((cell) => cell.includes('.'));
  if (hasComma === hasPoint) {
    return hasComma ? undefined : fallback;
  }
  return hasComma ? 'comma' : 'point';
}

/** separator matters only for an ambiguous number. The error continues a sentence such as "The scale ...". */
export function parseNumberCell(
  rawCell: string,
  separator: DecimalSeparator = 'point',
): ParseResult<number> {
  const cell = replaceFullWidthCharacters(rawCell);
  const isDecimal = AMBIGUOUS_PATTERN.exec(cell)?.[1] === DECIMAL_MARKS[separator];
  const [, groupMark] = isDecimal ? [] : (GROUPED_PATTERN.exec(cell) ?? []);
  const text = (groupMark ? cell.replaceAll(groupMark, '') : cell).replace(',', '.');
  const value = text.length > MAX_KEYWORD_LENGTH ? undefined : parseDecimal(text).value;
  return value === undefined ? { error: `${quoteCell(cell)} is not a number` } : { value };
}
