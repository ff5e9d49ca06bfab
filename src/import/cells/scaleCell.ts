import { DOUBLE_DIGIT_COUNT } from '../../models/text/numberText';
import type { ParseResult } from '../../models/text/parseResult';
import type { ScaleMode } from '../choices';
import { isBlankCell, MAX_KEYWORD_LENGTH } from './cellText';
import { parseNumberCell, type DecimalSeparator } from './numberCell';

interface ScaleCell {
  number: number;
  /** True if number can only be a multiplier, as for 1/10. Vendors write x10 for both directions. */
  isMultiplier: boolean;
}

export interface UnitCell {
  unit: string;
  scaleText?: string;
}

const FRACTION_PATTERN = /^([\d.,]*) ?[/÷] ?([\d.,]+)$/;
const POWER_PATTERN = /^10 ?(?:\^|\*\*) ?\(?(-?\d{1,2})\)?$/;
/** SMA's name for a number of decimals. */
const FIXED_POINT_PATTERN = /^fix(\d)$/i;
/** The variable of an expression such as "value / 10". */
const VARIABLE_PATTERN = /^(x|raw|value) ?(?=[x×*/÷])/i;
const DIVIDE_PATTERN = /^div(ided?)?( by)? ?/i;
const TIMES_PATTERN = /^[x×*] ?| ?[x×*]$/i;
const VARIABLE_PRODUCT_PATTERN = /^(x|raw) ?\*/i;
const SUPERSCRIPT_PATTERN = /⁻?[¹²³⁴]$/;

export function parseScaleCell(cell: string, separator: DecimalSeparator): ParseResult<ScaleCell> {
  const text = cell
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
export function applyScaleMode(number: number, mode: ScaleMode): number {
  switch (mode) {
    case 'multiply':
      return number;
    case 'divide':
      // Rounding makes 1 / 0.00001 exactly 100000.
      return Number((1 / number).toPrecision(DOUBLE_DIGIT_COUNT));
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
  /^([x×*]? ?-?(?:1\/\d+|10\^-?\d|10⁻?[¹²³⁴]|\d*[.,]?\d+))(?: ?[×*]| x)? ?((?!x|to |bit|byte|char|word|e[-+]?\d)[^\d\s\-–~=:/.,…^*].*)?$/i;
/** "V/10", "°C x 10" and "V (0.1)". */
const TRAILING_SCALE_PATTERN =
  /^(\D*?[^\d\s(][23]?) ?(?:\(?([x×*/] ?\d[\d.,]*)\)?|\((0[.,]\d+)\))$/i;
/** A scale in any other form, as in "steps of 0.1 V". */
const EMBEDDED_SCALE_PATTERN = /\b0[.,]0*1(?!\d)|[x×*/] ?10+\b|10\^/i;
/** The words around the resolution in "0.1 V/bit" and "1 LSB = 0.1 V". */
const PER_COUNT_PATTERN =
  /^1 ?(bit|lsb|count|digit)? ?(=|corresponds? to) ?(?=\d)| ?(\/|per) ?(bit|lsb|count|digit)$/i;

/**
 * Separates a scale that is written inside a unit. A bare number, as in "10 Wh", is the size of one
 * count. If the scale cannot be separated, scaleText is the whole cell, so that the row is skipped.
 */
export function splitUnitCell(cell: string): UnitCell {
  if (!/\d/.test(cell) || cell.length > MAX_KEYWORD_LENGTH) {
    return { unit: isBlankCell(cell) ? '' : cell };
  }
  const text = cell
    .replace(/^\[(.*)\]$/, '$1')
    .replace(/\s+/g, ' ')
    .replace(PER_COUNT_PATTERN, '');
  const leading = LEADING_SCALE_PATTERN.exec(text);
  if (leading && !/\b0[.,]0*1/.test(leading[2] ?? '')) {
    return { unit: leading[2] ?? '', scaleText: leading[1] };
  }
  const trailing = TRAILING_SCALE_PATTERN.exec(text);
  if (trailing) {
    return { unit: trailing[1], scaleText: trailing[2] ?? trailing[3] };
  }
  return EMBEDDED_SCALE_PATTERN.test(text) ? { unit: '', scaleText: cell } : { unit: cell };
}
