import type { ParseResult } from '../../models/text/parseResult';
import type { ScalarChoices } from '../choices';
import { parseNumberCell, removeRoundingError, type DecimalSeparator } from './numberCell';

interface ScaleCell {
  number: number;
  /** True if number can only be a multiplier, as for 1/10. Vendors write x10 for both directions. */
  isMultiplier: boolean;
}

/** "1/10" and "/10". */
const FRACTION_PATTERN = /^([\d.,]*) ?[/÷] ?([\d.,]+)$/;
/** "10^-2" and "10**(-2)". */
const POWER_PATTERN = /^10 ?(?:\^|\*\*) ?\(?(-?\d{1,2})\)?$/;
/** SMA's name for a number of decimals, such as "FIX2". Its format TEMP has one decimal. */
export const FIXED_POINT_PATTERN = /^fix(\d)$/i;
/** "E2" is 100. */
export const BARE_EXPONENT_PATTERN = /^E[-+]?\d$/;
/** The variable of an expression such as "value / 10". */
const VARIABLE_PATTERN = /^(x|raw|value) ?(?=[x×*/÷])/i;
/** The start of "divide by 10". */
const DIVIDE_PATTERN = /^div(ided?)?( by)? ?/i;
/** The operator of "x10" and "10×". */
const TIMES_PATTERN = /^[x×*] ?| ?[x×*]$/i;
/** The start of "raw * 10", which can only multiply. */
const VARIABLE_PRODUCT_PATTERN = /^(x|raw) ?\*/i;
/** The exponent of "10⁻²". */
const SUPERSCRIPT_PATTERN = /⁻?[¹²³⁴]$/;

export function parseScaleCell(cell: string, separator: DecimalSeparator): ParseResult<ScaleCell> {
  const text = cell
    .replace(/^TEMP$/, 'FIX1')
    .replace(/^E0$/, 'FIX0')
    .replace(BARE_EXPONENT_PATTERN, '1$&')
    .replace(FIXED_POINT_PATTERN, '10^-$1')
    .replace(SUPERSCRIPT_PATTERN, (exponent) => `^${exponent.replace('⁻', '-').normalize('NFKC')}`)
    .replace(VARIABLE_PATTERN, '')
    .replace(DIVIDE_PATTERN, '/')
    .replace(TIMES_PATTERN, '');
  const [, exponent] = POWER_PATTERN.exec(text) ?? [];
  if (exponent) {
    return { value: { number: Number(`1e${exponent}`), isMultiplier: true } };
  }
  const fraction = FRACTION_PATTERN.exec(text);
  const dividend = parseNumberCell(fraction ? fraction[1] || '1' : text, separator);
  if (dividend.error !== undefined) {
    return dividend;
  }
  const divisor = fraction ? parseNumberCell(fraction[2], separator) : { value: 1 };
  const isMultiplier = fraction !== null || VARIABLE_PRODUCT_PATTERN.test(cell);
  return divisor.error === undefined
    ? { value: { number: dividend.value / divisor.value, isMultiplier } }
    : divisor;
}

/** Returns NaN if mode needs an integer and number is not one. */
export function applyScaleMode(number: number, mode: ScalarChoices['scaleMode']): number {
  // No value has 100 decimals, so such a number is already the power of ten.
  const exponent = /^10+$/.test(String(number)) ? String(number).length - 1 : number;
  switch (mode) {
    case 'multiply':
      return number;
    case 'divide':
      return removeRoundingError(1 / number);
    case 'exponent':
      return Number(`1e${exponent}`);
    case 'decimals':
      return Number(`1e${-exponent}`);
    case 'ignore':
      return 1;
  }
}
