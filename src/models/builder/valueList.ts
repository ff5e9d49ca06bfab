import { isIntegerType } from '../../modbus/values/dataTypes';
import type { ParseResult } from '../text/parseResult';
import type { WriteFormat } from './writeValues';

const DECIMAL_COMMA_PATTERN = /^[^.,]+,\d+(e[+-]?\d+)?$/i;
/** One number with grouped digits: 250,000.5, 250.000,5, or 2,50,000, whose 000 is no list item. */
const GROUPED_NUMBER_PATTERNS = [
  /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/,
  /^-?[1-9]\d{0,2}(\.\d{3})+,\d+$/,
  /^-?[1-9]\d?(,\d{2})+,0\d{2}(\.\d+)?$/,
];
/** Spreadsheets of many locales group thousands with a no-break, thin or narrow no-break space. */
const THOUSANDS_SPACES_PATTERN = /\b\d{1,3}([\u00a0\u2009\u202f]\d{3})+([.,]\d+)?\b/;
const CELL_SEPARATORS = [',', ';', '\t'];

/** True if a value of line follows an empty cell. Tabs that only indent the line are not separators. */
function hasEmptyCell(line: string): boolean {
  return CELL_SEPARATORS.filter((separator) => line.trim().includes(separator))
    .map((separator) => line.split(separator).map((cell) => cell.trim()))
    .some((cells) => cells.some((cell, index) => cell !== '' && cells[index - 1] === ''));
}

/** Skipping an empty cell would shift each later value to another address. An empty line has no cells. */
function findEmptyCellError(text: string): { error: string } | null {
  return text.split('\n').some(hasEmptyCell)
    ? { error: 'The list has an empty cell. Enter its value, or remove the extra separator.' }
    : null;
}

/** The inverse of splitValueList. An empty value needs semicolons, because spaces would drop it. */
export function joinValueList(valueTexts: string[]): string {
  return valueTexts.join(valueTexts.some((text) => text.trim() === '') ? '; ' : ' ');
}

/**
 * Splits at white space, semicolons and commas. In a float, a single comma between digits is a
 * decimal comma, unless the list also separates values with bare commas.
 */
export function splitValueList(text: string, { dataType }: WriteFormat): ParseResult<string[]> {
  const groupedNumber = THOUSANDS_SPACES_PATTERN.exec(text)?.[0];
  if (groupedNumber !== undefined) {
    return {
      error: `The space in ${groupedNumber} is unclear. Remove it if it separates thousands.`,
    };
  }
  const tokens = text.split(/[\s;]+/).map((token) => token.replace(/,$/, ''));
  const hasCommaSeparator = tokens.some(
    (token) => token.includes(',') && !DECIMAL_COMMA_PATTERN.test(token),
  );
  const ambiguousToken = tokens.find(
    (token) =>
      GROUPED_NUMBER_PATTERNS.some((pattern) => pattern.test(token)) ||
      (hasCommaSeparator && DECIMAL_COMMA_PATTERN.test(token)) ||
      (isIntegerType(dataType) ? DECIMAL_COMMA_PATTERN.test(token) : token.startsWith(',')),
  );
  if (ambiguousToken !== undefined) {
    return {
      error: `The comma in ${ambiguousToken} is unclear. Put a space after it if it separates values.`,
    };
  }
  const valueTexts = tokens
    .flatMap((token) => (DECIMAL_COMMA_PATTERN.test(token) ? token : token.split(',')))
    .filter(Boolean);
  return valueTexts.length > 0
    ? (findEmptyCellError(text) ?? { value: valueTexts })
    : { error: 'Enter at least one value' };
}

/** Parses one 1 or 0 per coil, with or without white space, commas or semicolons between them. */
export function parseCoilStates(text: string): ParseResult<number[]> {
  const digits = text.replace(/[\s,;]/g, '');
  return /^[01]+$/.test(digits)
    ? (findEmptyCellError(text) ?? { value: Array.from(digits, Number) })
    : { error: 'Enter 1 (ON) or 0 (OFF) for each coil' };
}
