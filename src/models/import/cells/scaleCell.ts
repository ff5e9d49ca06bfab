import type { ParseResult } from '../../numberText';
import type { ScaleMode } from '../choices';
import { isBlankCell, MAX_KEYWORD_LENGTH } from './cellText';
import { parseNumberCell, type DecimalSeparator } from './numberCell';

export interface ScaleCell {
  number: number;
  /** True if number can only be a multiplier, as for 1/10. Vendors write x10 for both directions. */
  isMultiplier: boolean;
}

const FRACTION_PATTERN = /^([\d.,]*) ?[/÷] ?([\d.,]+)$/;
const POWER_PATTERN = /^10 ?(?:\^|\*\*) ?\(?(-?\d{1,2})\)?$/;
const TIMES_PATTERN = /^[x×*] ?| ?[x×*]$/i;

export function parseScaleCell(cell: string, separator: DecimalSeparator): ParseResult<ScaleCell> {
  const text = cell.replace(TIMES_PATTERN, '');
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
  return divisor.error === undefined
    ? { value: { number: dividend.value / divisor.value, isMultiplier: fraction !== null } }
    : divisor;
}

/** Returns NaN if mode needs an integer and number is not one. */
export function applyScaleMode(number: number, mode: ScaleMode): number {
  switch (mode) {
    case 'multiply':
      return number;
    case 'divide':
      // Rounding makes 1 / 0.00001 exactly 100000.
      return Number((1 / number).toPrecision(15));
    case 'exponent':
      return Number(`1e${number}`);
    case 'decimals':
      return Number(`1e${-number}`);
    case 'ignore':
      return 1;
  }
}

/** "0.1V", "x0.1 V" and "1/10 °C", but neither the unit "1/min" nor the range "4-20mA". */
const LEADING_SCALE_PATTERN =
  /^([x×*]? ?-?(?:1\/\d+|10\^-?\d|\d*[.,]?\d+)) ?((?![x×*]|to )[^\d\s\-–~=:/.,…].*)?$/i;
/** "V/10", "°C x 10" and "V (0.1)". */
const TRAILING_SCALE_PATTERN = /^(\D*?[^\d\s(]) ?(?:\(?([x×*/] ?\d[\d.,]*)\)?|\((0[.,]\d+)\))$/i;

/** Separates a scale that is written inside a unit. A bare number, as in "10 Wh", is the size of one count. */
export function splitUnitCell(cell: string): { unit: string; scaleText?: string } {
  if (!/\d/.test(cell) || cell.length > MAX_KEYWORD_LENGTH) {
    return { unit: isBlankCell(cell) ? '' : cell };
  }
  const leading = LEADING_SCALE_PATTERN.exec(cell);
  if (leading) {
    return { unit: leading[2] ?? '', scaleText: leading[1] };
  }
  const trailing = TRAILING_SCALE_PATTERN.exec(cell);
  return trailing ? { unit: trailing[1], scaleText: trailing[2] ?? trailing[3] } : { unit: cell };
}
