import type { Range } from '../schema/range';
import type { ParseResult } from './parseResult';

/** A double keeps any decimal of this many significant digits. */
export const DOUBLE_DIGIT_COUNT = 15;

const HEX_PATTERN = /^0x[0-9a-f]+$/i;
const INTEGER_PATTERN = /^-?\d+$/;
const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,3})?$/i;
/** 1,500 is 1500 in English and 1.5 in German. */
const AMBIGUOUS_COMMA_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;
/** 1.234 is 1234 in German. */
const AMBIGUOUS_POINT_PATTERN = /^-?[1-9]\d{0,2}\.\d{3}$/;
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([,.'\s]\d{3})+$/;

function normalizeSign(text: string): string {
  return text
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/^\+(?=[\d.,])/, '');
}

/** Makes a decimal that the app has formatted acceptable as typed text: 1.234 becomes 1.2340. */
export function padAmbiguousDecimal(text: string): string {
  return AMBIGUOUS_POINT_PATTERN.test(text) ? `${text}0` : text;
}

function createAmbiguityError(signedText: string): { error: string } {
  const decimalText = padAmbiguousDecimal(String(Number(signedText.replace(',', '.'))));
  return { error: `Write ${signedText.replace(/[.,]/, '')} or ${decimalText}` };
}

/** Returns an error if the point in typed text could be a thousands separator. */
export function findAmbiguousPointError(text: string): { error: string } | null {
  const signedText = normalizeSign(text);
  return AMBIGUOUS_POINT_PATTERN.test(signedText) ? createAmbiguityError(signedText) : null;
}

/**
 * Returns typed text as an exact decimal literal. It takes 0x hex, a decimal comma, a plus sign and
 * the minus sign U+2212.
 */
export function normalizeNumberText(text: string): ParseResult<string> {
  const signedText = normalizeSign(text);
  if (HEX_PATTERN.test(signedText)) {
    return { value: BigInt(signedText).toString() };
  }
  const value = signedText.replace(',', '.');
  if (AMBIGUOUS_COMMA_PATTERN.test(signedText)) {
    return createAmbiguityError(signedText);
  }
  return DECIMAL_PATTERN.test(value) ? { value } : { error: 'Enter a number' };
}

export function parseDecimal(text: string): ParseResult<number> {
  const { value, error } = normalizeNumberText(text);
  if (error !== undefined) {
    return { error };
  }
  return Number.isFinite(Number(value))
    ? { value: Number(value) }
    : { error: 'This number is too large' };
}

export function parseInteger(text: string, { min, max }: Range): ParseResult<number> {
  if (GROUPED_DIGITS_PATTERN.test(text.trim())) {
    return { error: 'Enter a whole number with no thousands separator' };
  }
  const normalized = normalizeNumberText(text);
  if (normalized.error !== undefined || !INTEGER_PATTERN.test(normalized.value)) {
    return { error: `Enter a whole number from ${min} to ${max}` };
  }
  // Adding 0 turns -0 into 0.
  const value = Number(normalized.value) + 0;
  if (value < min) {
    return { error: `The minimum is ${min}` };
  }
  return value > max ? { error: `The maximum is ${max}` } : { value };
}
