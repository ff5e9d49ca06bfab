import { fromHex } from '@exodus/bytes/hex.js';

const HEX_PAIRS = Array.from({ length: 256 }, (_, byte) => formatHexNumber(byte, 2));
const HEX_PAIRS_PATTERN = /^(?:[0-9a-f]{2})*$/i;
const PASTED_BYTE_PATTERN = /^(?:0x([0-9a-f]{1,2})|\$?([0-9a-f]{2})h?)$/i;
const PASTED_SEPARATOR_PATTERN = /[\s,;:{}[\]-]+/;

/** Returns text such as "01 03 0A". */
export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => HEX_PAIRS[byte]).join(' ');
}

/** Returns value in upper-case hex, padded to digitCount digits, with no prefix. */
export function formatHexNumber(value: number | bigint, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

/** Parses pairs of digits with white space or nothing between them. Returns null for other text, such as "1 3". */
export function parseHex(text: string): Uint8Array | null {
  const groups = text.split(/\s+/);
  return groups.every((group) => HEX_PAIRS_PATTERN.test(group)) ? fromHex(groups.join('')) : null;
}

/** Returns "01 03" for bytes in another notation, such as "0x01, 0x03" or "01-03"; otherwise null. */
export function suggestHexConversion(text: string): string | null {
  if (parseHex(text) !== null) {
    return null;
  }
  const tokens = text.replace(/\\x/gi, ' 0x').split(PASTED_SEPARATOR_PATTERN).filter(Boolean);
  const digits = tokens.map((token) => PASTED_BYTE_PATTERN.exec(token)?.slice(1).join(''));
  return digits.length > 0 && digits.every((pair) => pair !== undefined)
    ? digits.map((pair) => pair.toUpperCase().padStart(2, '0')).join(' ')
    : null;
}

/** Returns text such as "4000 0000". */
export function formatWords(words: readonly number[]): string {
  return words.map((word) => formatHexNumber(word, 4)).join(' ');
}
