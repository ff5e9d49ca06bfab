import { translateKeyword } from './translateKeyword';

/** "-", "N/A" and "none". */
const BLANK_PATTERN = /^([-–—/\\]{0,3}|n\/a|n\.a\.|none|null)$/i;
/** "#REF!", "#DIV/0!" and "#N/A", also as other languages spell them. */
const ERROR_PATTERN = /^#([^\s#a-z]{2,12}[!?]|N\/?[ABDV])$/;
/** A quotation mark, "idem" and "同上". */
const DITTO_PATTERN = /^(["″〃]|-"-|同上|ditto|idem|dto\.)$/i;

/** Longer text is prose. Not matching it against patterns bounds their cost. */
export const MAX_KEYWORD_LENGTH = 80;
/** The East Asian forms of ASCII characters, as in "（１０）". */
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]+/g;
/** A letter such as "ж" and "相". */
const NON_LATIN_LETTER_PATTERN = /[\u0370-\u1FFF\u3040-\uD7FF]/;
const NON_ASCII_PATTERN = /[^ -~]+/g;

/** True for an empty cell and for the usual signs that stand for one. */
export function isBlankCell(cell: string): boolean {
  return cell === '' || BLANK_PATTERN.test(cell);
}

export function isErrorCell(cell: string): boolean {
  return cell.startsWith('#') && ERROR_PATTERN.test(cell);
}

/** True for a mark that stands for the cell above. */
export function isDittoCell(cell: string): boolean {
  return DITTO_PATTERN.test(cell);
}

/** Decomposes after translating, because NFKD splits the й of a Russian term. */
function normalizeNonAsciiText(text: string): string {
  return translateKeyword(text.normalize('NFKC').toLowerCase()).normalize('NFKD');
}

/** Returns only the Latin letters and digits, in lower case and without accents: "Data_Type" is "datatype". */
export function normalizeKeyword(cell: string): string {
  return cell
    .slice(0, MAX_KEYWORD_LENGTH)
    .replace(NON_ASCII_PATTERN, normalizeNonAsciiText)
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

/** True if normalizeKeyword drops a word of cell, as it does for the phase "W相". */
export function hasUntranslatedWord(cell: string): boolean {
  return NON_LATIN_LETTER_PATTERN.test(cell.replace(NON_ASCII_PATTERN, normalizeNonAsciiText));
}

/** Normalizing the whole cell instead would turn 10² into 102. */
export function replaceFullWidthCharacters(cell: string): string {
  return cell.replace(FULL_WIDTH_PATTERN, (text) => text.normalize('NFKC'));
}

export function shortenCell(cell: string): string {
  return cell.length > MAX_KEYWORD_LENGTH ? `${cell.slice(0, MAX_KEYWORD_LENGTH)}…` : cell;
}

/** Returns a cell for use in a message. */
export function quoteCell(cell: string): string {
  return `“${shortenCell(cell)}”`;
}
