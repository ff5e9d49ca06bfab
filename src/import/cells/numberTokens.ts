import { replaceFullWidthCharacters } from './cellText';
import { RANGE_MARK_SOURCE } from './rangeCell';
import { UNIT_SOURCE } from './unitCell';

export interface NumberToken {
  text: string;
  value: number;
  /** The text on each side of the number, cut to CONTEXT_LENGTH. */
  prefix: string;
  suffix: string;
}

export const CONTEXT_LENGTH = 24;
const MAX_TOKEN_COUNT = 40;
/** A number that is not part of a name, a hex code, a version or an ordinal, as in "BT10", "0x10", "4.9.2" and "31st". */
const NUMBER_PATTERN =
  /(?<![\da-wyzA-Z]|[\da-z]x|\d[.,’])\d{1,10}(?:[.,’]\d{1,10})?(?![\d_]|[.,]\d|x[\da-fA-F]|(?:st|nd|rd)\b)/g;
/** The decimal mark of "23.5" and "23,5". */
export const DECIMAL_MARK_PATTERN = /[.,’]/;
/** Follows the number of a quantity, as in "10 V", "30 minutes" and "15-minute". */
const UNIT_SUFFIX_PATTERN = new RegExp(
  `^ ?\\[?(${UNIT_SOURCE}(?![a-z])|-?(se[ck]|minut|hour|day|byte|bit|位|char|regist))`,
  'i',
);
/** Follows the 0 of "0 V to 10 V". */
const RANGE_START_PATTERN = new RegExp(`^ ?${UNIT_SOURCE}? ?${RANGE_MARK_SOURCE} ?[-+]?\\d`, 'i');
/** Precedes the 10 of "0 V to 10 V". */
export const RANGE_END_PATTERN = new RegExp(
  `\\d ?${UNIT_SOURCE}? ?${RANGE_MARK_SOURCE} ?[-+]?$`,
  'i',
);
/** Precedes the key of a state: nothing, or earlier text such as "0=Off; ". */
const STATE_PREFIX_PATTERN = /^$|[\d\n,;:=(]/;
/** Follows the key of a state, as in "10=Stopped". */
const STATE_SUFFIX_PATTERN = /^ ?[-–—=:] ?[^\d\s]/;
/** Precedes the last number of "10, 40" and "M1M 30". */
const LIST_PREFIX_PATTERN = /(\d ?[/,] ?|[a-z]\d\w* )$/i;
/** Follows the 10 of "10, 40" and "/10/". */
const LIST_SUFFIX_PATTERN = /^(\/|, ?\d)/;

export function findNumberTokens(cell: string): NumberToken[] {
  if (!/[\d０-９]/.test(cell)) {
    return [];
  }
  const text = replaceFullWidthCharacters(cell);
  return Array.from(text.matchAll(NUMBER_PATTERN))
    .slice(0, MAX_TOKEN_COUNT)
    .map(({ 0: digits, index }) => ({
      text: digits,
      value: Number(digits.replace(DECIMAL_MARK_PATTERN, '.')),
      prefix: text.slice(Math.max(0, index - CONTEXT_LENGTH), index),
      suffix: text.slice(index + digits.length, index + digits.length + CONTEXT_LENGTH),
    }));
}

export function isInRange({ prefix, suffix }: NumberToken): boolean {
  return RANGE_START_PATTERN.test(suffix) || RANGE_END_PATTERN.test(prefix);
}

export function hasUnit({ suffix }: NumberToken): boolean {
  return UNIT_SUFFIX_PATTERN.test(suffix);
}

/** A number in a list, a path, a model name or an index, as in "10, 40", "/10/", "M1M 30" and "[20]". */
export function isListedName({ prefix, suffix }: NumberToken): boolean {
  return (
    LIST_PREFIX_PATTERN.test(prefix) || LIST_SUFFIX_PATTERN.test(suffix) || prefix + suffix === '[]'
  );
}

export function isStateKey({ prefix, suffix }: NumberToken): boolean {
  return STATE_SUFFIX_PATTERN.test(suffix) && STATE_PREFIX_PATTERN.test(prefix);
}
