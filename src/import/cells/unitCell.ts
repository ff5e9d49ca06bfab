import { isBlankCell, MAX_KEYWORD_LENGTH, shortenCell } from './cellText';
import { parseValueLabelsCell } from './valueLabelsCell';

export interface UnitCell {
  unit: string;
  scaleText?: string;
  /** The word after the number is no common unit: "5 days" is a scale, but "55 resets" is a state. */
  mayBeState?: boolean;
}

/** The most common units, such as "kWh". Others are accepted wherever a cell is known to be a unit. */
export const UNIT_SOURCE =
  '(?:[kmµ]?(?:varh|var|vah|va|wh|ah|hz|pa|bar|v|a|w|s)(?: ?[ad]c)?|%|° ?[cf]|℃|k|h|min|rpm|ppm|m[³3](?:/h)?|l/(?:h|min))';

/** "0.1V", "x0.1 V", "1/10 °C" and "1/10th s", but neither the unit "1/min" nor the range "4-20mA". */
const LEADING_SCALE_PATTERN =
  /^([x×*]? ?-?(?:1\/\d+|10\^-?\d|10⁻?[¹²³⁴]|\d*[.,]?\d+))(?: ?[×*]| x|(?<=\/10+)ths?\b)? ?((?!x|to |bit|byte|char|word|e[-+]?\d)[^\d\s\-–~=:/.,…^*].*)?$/i;
export const COMMON_UNIT_PATTERN = new RegExp(`^${UNIT_SOURCE}$`, 'i');
/** A whole number other than a power of ten, such as "55". */
const STATE_KEY_PATTERN = /^(?!10*$)\d+$/;
/** "V/10", "°C x 10" and "V (0.1)". */
const TRAILING_SCALE_PATTERN =
  /^(\D*?[^\d\s(][23]?) ?(?:\(?([x×*/] ?\d[\d.,]*)\)?|\((0[.,]\d+)\))$/i;
/** A number that no unit has, as in "V·0.1", "V 10^2" and "uint32", but neither "l/100km" nor "°C (-40)". */
const EMBEDDED_NUMBER_PATTERN = /\b0[.,]0*1(?!\d)|(?<![-+\d])\d{2,}(?![\da-z])/i;
/** Two numbers in brackets, as in "V (0~10)". */
const BRACKETED_RANGE_PATTERN = /\(-?[\d.]+ ?[-–~]+ ?[\d.]+\)/;
/** "[1,12]", but not the scale "[0,1]". */
const INTERVAL_PATTERN = /\[(?!0,0*1\])-?\d+, ?\d+\]/;
/** The words around the resolution in "0.1 V/bit" and "1 LSB = 0.1 V". */
const PER_COUNT_PATTERN =
  /^1 ?(bit|lsb|count|digit|unit)? ?(=|corresponds? to) ?(?=\d)| ?(\/|per) ?(bit|lsb|count|digit)$/i;
/** More than 20 characters, the punctuation of a list, three words, five Han characters, two hiragana, or the Han for "see". */
const PROSE_PATTERN =
  /.{21}|[=:;＝：；，。]|[^ /] (?!per |of )[^ /]+ [^ /]|[\u4E00-\u9FFF]{5}|[ぁ-ん]{2}|参[照见考]/;
/** Two words such as "Service only", but neither "Degrees Celsius" nor "V AC". */
const TWO_WORD_REMARK_PATTERN =
  /^(?!.*(deg|grad|volt|amp|watt|hour|cubic|square|rms))[a-z]{2,} ([a-z]{3,}|[a-z]+\.)$/i;
/** "ASCII", "ModeEnum" and "Bit field", which vendors list among the units. */
const FORMAT_NAME_PATTERN =
  /^(ascii|text|string|code|id|[a-z]{0,40}enum(erated)?|bit ?(field|map|mask))$/i;

export function isProse(text: string): boolean {
  return PROSE_PATTERN.test(text);
}

function separateScale(text: string): UnitCell {
  const leading = LEADING_SCALE_PATTERN.exec(text);
  if (leading) {
    const [, scaleText, unit = ''] = leading;
    const mayBeState =
      STATE_KEY_PATTERN.test(scaleText) && unit !== '' && !COMMON_UNIT_PATTERN.test(unit);
    return { unit, scaleText, mayBeState };
  }
  const trailing = TRAILING_SCALE_PATTERN.exec(text);
  return trailing ? { unit: trailing[1], scaleText: trailing[2] ?? trailing[3] } : { unit: text };
}

/**
 * Separates a scale that is written inside a unit. A bare number, as in "10 Wh", is the size of one
 * count. Returns null if cell is no unit but a remark.
 */
export function parseUnitCell(cell: string): UnitCell | null {
  // "NA" means not applicable, whereas "nA" is a unit.
  if (isBlankCell(cell) || cell === 'NA' || FORMAT_NAME_PATTERN.test(cell)) {
    return { unit: '' };
  }
  if (cell.length > MAX_KEYWORD_LENGTH) {
    return null;
  }
  const text = cell
    .replace(/^\[(.*)\]$/, '$1')
    .replace(/\s+/g, ' ')
    .replace(PER_COUNT_PATTERN, '');
  const parts = /\d/.test(text) ? separateScale(text) : { unit: text };
  const isRemark =
    isProse(parts.unit) ||
    EMBEDDED_NUMBER_PATTERN.test(parts.unit) ||
    TWO_WORD_REMARK_PATTERN.test(text) ||
    BRACKETED_RANGE_PATTERN.test(text) ||
    INTERVAL_PATTERN.test(cell) ||
    parseValueLabelsCell(parts.unit);
  return isRemark ? null : parts;
}

/** Returns the scale or the common unit of a remark such as "0.1 V (0~100)", or null. In "H (0~17)", H means hex. */
export function findUnitBeforeRange(remark: string): UnitCell | null {
  const parts = parseUnitCell(shortenCell(remark).replace(BRACKETED_RANGE_PATTERN, ''));
  const hasCommonUnit = parts && parts.unit !== 'H' && COMMON_UNIT_PATTERN.test(parts.unit);
  return parts?.scaleText || hasCommonUnit ? parts : null;
}
