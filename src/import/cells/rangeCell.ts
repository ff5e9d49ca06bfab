import { UNIT_SOURCE } from './unitCell';

/** The middle of "0~60", "0...60", "0----60" and "0 to 60". */
export const RANGE_MARK_SOURCE = '(?:-{4}|[-–—~～…]|\\.{2,3}|to|bis|à)';

/** One end of a range, such as "-5.5 °C". Captures its number. */
const LIMIT_SOURCE = '([-+−]?\\d+(?:[.,]\\d+)?) ?[^\\d\\s()]{0,10}?';
/** A short word between two numbers means "to" in any language. */
const RANGE_PATTERN = new RegExp(
  `^\\[?${LIMIT_SOURCE} ?(?:${RANGE_MARK_SOURCE}| [a-zа-я]{1,4} ) ?${LIMIT_SOURCE}$`,
  'i',
);
/** "[0,1]" and "[0,01]" are left out, as they may be scales with a decimal comma. */
const INTERVAL_PATTERN = /[[【](?!0,0*1\])(-?[\d.]{1,12}) ?[,，] ?(-?[\d.]{1,12})[\]】]/g;
const HEX_NUMBER_PATTERN = /\b0x[\da-f]{1,8}\b/gi;
/** "5…60 s", "Mode_1-3", "max. 60" and "≥ 5", but not "L1-2" or "bits 0-3". Captures the unit. */
const BOUND_PATTERN = new RegExp(
  `(?:(?<![a-z\\d.-]|bits?[ _])-?[\\d.,]{0,8}\\d ?(?:${UNIT_SOURCE} ?)?${RANGE_MARK_SOURCE}|\\b(?:max\\w{0,4}|min(?:im\\w{1,2})?)[.:=]{0,2}|[≤≥]|^\\.{2,3}|最[大小]) ?(?:[-+] ?)?\\d[\\d.,]{0,8}(?![\\d.,-])(?: ?(${UNIT_SOURCE})(?![a-z]))?`,
  'i',
);
/** Text that is wholly in brackets, such as "[5-95]". */
const BRACKETED_PATTERN = /^\[([^\]]*)\]$/;

/** Rewrites the hex numbers in text as decimal, and an interval such as "[0, 60]" as "0~60". Removes the brackets around all of text. */
export function normalizeRanges(text: string): string {
  return text
    .replace(HEX_NUMBER_PATTERN, (hex) => String(Number(hex)))
    .replace(INTERVAL_PATTERN, ' $1~$2')
    .replace(BRACKETED_PATTERN, '$1')
    .trim();
}

/** Returns the two numbers of a cell that is only a range, such as "0~60 s", or none. */
export function splitRangeCell(cell: string): string[] {
  return RANGE_PATTERN.exec(normalizeRanges(cell))?.slice(1) ?? [];
}

/** True if text has a range, a minimum or a maximum. One in another unit than unit describes something else. */
export function mentionsBound(text: string, unit: string): boolean {
  const [bound, boundUnit = unit] = BOUND_PATTERN.exec(normalizeRanges(text)) ?? [];
  return bound !== undefined && (unit === '' || boundUnit === unit);
}
