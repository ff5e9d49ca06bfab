import { DOUBLE_DIGIT_COUNT, parseDecimal } from '../../models/text/numberText';
import type { ParseResult } from '../../models/text/parseResult';
import type { ImportChoices } from '../choices';
import { MAX_KEYWORD_LENGTH, quoteCell, replaceFullWidthCharacters } from './cellText';

/** undefined if the file does not show which it uses. */
export type DecimalSeparator = ImportChoices['decimalSeparator'];

export const RANGE_MARK_SOURCE = '(?:[-–—~～…]|\\.{2,3}|to|bis|à)';

const DECIMAL_MARKS = { point: '.', comma: ',' };
/** 1,000 and 1.000 are one or a thousand, depending on the country. */
const AMBIGUOUS_PATTERN = /(?:^|[^\d.,])[1-9]\d{0,2}([.,])\d{3}(?![\d.,])/;
const GROUPED_PATTERN = /^[-+−]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const DECIMAL_PATTERN = /^[-+−]?\d*([.,])\d+$/;
const LIMIT_SOURCE = '([-+−]?\\d+(?:[.,]\\d+)?) ?[^\\d\\s()]{0,10}?';
/** A short word between two numbers means "to" in any language. */
const RANGE_PATTERN = new RegExp(
  `^\\[?${LIMIT_SOURCE} ?(?:${RANGE_MARK_SOURCE}| [a-zа-я]{1,4} ) ?${LIMIT_SOURCE}$`,
  'i',
);
/** "[0,1]" and "[0,01]" are left out, as they may be scales with a decimal comma. */
const INTERVAL_PATTERN = /[[【](?!0,0*1\])(-?[\d.]{1,12}) ?[,，] ?(-?[\d.]{1,12})[\]】]/g;
const HEX_NUMBER_PATTERN = /\b0x[\da-f]{1,8}\b/gi;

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

/** Rewrites the hex numbers in text as decimal, and an interval such as "[0, 60]" as "0~60". Removes the brackets around all of text. */
export function normalizeRanges(text: string): string {
  return text
    .replace(HEX_NUMBER_PATTERN, (hex) => String(Number(hex)))
    .replace(INTERVAL_PATTERN, ' $1~$2')
    .replace(/^\[([^\]]*)\]$/, '$1')
    .trim();
}

/** Returns the two numbers of a cell that is only a range, such as "0~60 s", or none. */
export function splitRangeCell(cell: string): string[] {
  return RANGE_PATTERN.exec(normalizeRanges(cell))?.slice(1) ?? [];
}
