import { parseDecimal } from '../../models/text/numberText';
import type { ParseResult } from '../../models/text/parseResult';
import { MAX_KEYWORD_LENGTH, quoteCell, replaceFullWidthCharacters } from './cellText';

/** null if the file does not show which it uses. */
export type DecimalSeparator = '.' | ',' | null;

/** 1,000 and 1.000 are one or a thousand, depending on the country. */
const AMBIGUOUS_PATTERN = /^[-+−]?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_PATTERN = /^[-+−]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const DECIMAL_PATTERN = /^[-+−]?\d*([.,])\d+$/;

/** Returns the separator of the cells that can only be decimals, if they agree; otherwise fallback if there are none. */
export function detectDecimalSeparator(
  cells: string[],
  fallback: DecimalSeparator,
): DecimalSeparator {
  const decimals = cells.filter(
    (cell) => DECIMAL_PATTERN.test(cell) && !AMBIGUOUS_PATTERN.test(cell),
  );
  const hasComma = decimals.some((cell) => cell.includes(','));
  const hasPoint = decimals.some((cell) => cell.includes('.'));
  if (hasComma === hasPoint) {
    return hasComma ? null : fallback;
  }
  return hasComma ? ',' : '.';
}

/** The error continues a sentence such as "The scale ...". */
export function parseNumberCell(rawCell: string, separator: DecimalSeparator): ParseResult<number> {
  const cell = replaceFullWidthCharacters(rawCell);
  const [, ambiguousMark] = AMBIGUOUS_PATTERN.exec(cell) ?? [];
  if (ambiguousMark && separator === null) {
    const [decimal, whole] = ['.', ''].map(
      (mark) => parseDecimal(cell.replace(/[.,]/, mark)).value,
    );
    return { error: `${quoteCell(cell)} could be ${decimal} or ${whole}` };
  }
  const [, groupMark] = ambiguousMark === separator ? [] : (GROUPED_PATTERN.exec(cell) ?? []);
  const text = (groupMark ? cell.replaceAll(groupMark, '') : cell).replace(',', '.');
  const value = text.length > MAX_KEYWORD_LENGTH ? undefined : parseDecimal(text).value;
  return value === undefined ? { error: `${quoteCell(cell)} is not a number` } : { value };
}
