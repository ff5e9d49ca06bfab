import type { ReadFunctionCode } from '../../modbus/pdu/request';
import { MAX_KEYWORD_LENGTH, replaceFullWidthCharacters } from './cellText';
import { parseTableName } from './tableCell';

/** The parts of an address as written, before radix and addressing are known. */
export interface AddressCell {
  digits: string;
  /** Written with 0x, x, $, 16# or h. */
  isMarkedHex: boolean;
  /** The end of a range or list. */
  lastDigits?: string;
  /** From a suffix such as .3, :3 or "bit 3". */
  bit?: number;
  /** From a prefix such as 4x or HR. */
  fc?: ReadFunctionCode;
}

export interface BitRange {
  bitOffset: number;
  bitCount: number;
}

/** "100" and "400001". */
const PLAIN_PATTERN = /^\d{1,6}$/;
/** "40,001" and "40 001". */
const GROUPED_PATTERN = /^([1-9]\d{0,2})[,.'’\s](\d{3})$/;
/** The start of "4x0001" and "HR 100". */
const TABLE_PREFIX_PATTERN = /^([134]x|[hi]r(?:eg)?|coil|di)[\s:-]?(?=\d)/i;
/** "100", "0x64" and "64h". Captures the hex prefix, the digits and the hex suffix. */
const NUMBER_SOURCE = '(0?x|\\$|16#)?([\\da-f]{1,8})(\\s?h)?';
/** The middle of "100~101" and "100, 101". */
const SEPARATOR_SOURCE = '\\s*(?:[-–~,;/&+]|\\.\\.\\.?|to)\\s*';
/** One number, then a bit, as in "100.3", or the rest of a range or list, as in "100-103". */
const ADDRESS_PATTERN = new RegExp(
  `^${NUMBER_SOURCE}(?:(?:[.:]|[ .,]+bit ?)(\\d{1,2})|(?:${SEPARATOR_SOURCE}${NUMBER_SOURCE})+)?$`,
  'i',
);
/** Accepts "FFFF", but not words such as "DC" and "A", which consist of hex digits too. */
const NUMERIC_TEXT_PATTERN = /[\d０-９]|^(0x)?[A-F]{4}H?$/;
/** "3", "bit 3", ".3" and "4-7". */
const BIT_RANGE_PATTERN = /^(?:bits?|b|\.)? ?(\d{1,2})(?: ?(?:[-–~:]|\.\.) ?(\d{1,2}))?$/i;
/** Two numbers, as in "0x64 = 100" and "100 (64h)". */
const DUAL_NOTATION_PATTERN = /^([\w#$]+)\s?(?:=\s?([\w#$]+)|\(([\w#$]+)\))$/;
/** "0x00F0". */
const HEX_MASK_PATTERN = /^0x[\da-f]{1,8}$/i;
/** The binary digits of a mask without gaps, such as "11110000". */
const ADJACENT_BITS_PATTERN = /^(1+)(0*)$/;

/** Returns the hex address of a cell that also gives the same number in decimal. */
function parseDualNotation(cell: string): AddressCell | null {
  const parts = DUAL_NOTATION_PATTERN.exec(cell)?.slice(1).filter(Boolean) ?? [];
  const hexAddress = parts.map(parseAddressCell).find((address) => address?.isMarkedHex);
  const decimal = Number(parts.find((part) => PLAIN_PATTERN.test(part)));
  return hexAddress && parseInt(hexAddress.digits, 16) === decimal ? hexAddress : null;
}

/** Returns null if cell is not an address. */
export function parseAddressCell(text: string): AddressCell | null {
  if (PLAIN_PATTERN.test(text)) {
    return { digits: text, isMarkedHex: false };
  }
  if (text.length > MAX_KEYWORD_LENGTH || !NUMERIC_TEXT_PATTERN.test(text)) {
    return null;
  }
  const cell = replaceFullWidthCharacters(text);
  // 40,001 has a thousands separator, but 100,101 is a list.
  const [, thousands, units] = GROUPED_PATTERN.exec(cell) ?? [];
  if (thousands && Number(units) !== Number(thousands) + 1) {
    return { digits: thousands + units, isMarkedHex: false };
  }
  const [prefix = '', tableName = ''] = TABLE_PREFIX_PATTERN.exec(cell) ?? [];
  const match = ADDRESS_PATTERN.exec(cell.slice(prefix.length).replace(/^'/, ''));
  if (!match) {
    return parseDualNotation(cell);
  }
  const [, hexPrefix, digits, hexSuffix, bit, , lastDigits, lastHexSuffix] = match;
  return {
    digits,
    isMarkedHex: Boolean(hexPrefix ?? hexSuffix ?? lastHexSuffix),
    lastDigits,
    bit: bit === undefined ? undefined : Number(bit),
    fc: tableName ? parseTableName(tableName) : undefined,
  };
}

/** Returns the numbers of the first and last address; NaN for hex digits in a decimal address. */
export function getAddressNumbers(
  { digits, lastDigits = digits, isMarkedHex }: AddressCell,
  isHex: boolean,
): { first: number; last: number } {
  const parseDigits = (text: string): number => {
    if (isHex || isMarkedHex) {
      return parseInt(text, 16);
    }
    return /\D/.test(text) ? NaN : Number(text);
  };
  return { first: parseDigits(digits), last: parseDigits(lastDigits) };
}

export function parseBitCell(cell: string): BitRange | null {
  const match = BIT_RANGE_PATTERN.exec(cell);
  if (!match) {
    return null;
  }
  const [first, last] = [Number(match[1]), Number(match[2] ?? match[1])];
  return { bitOffset: Math.min(first, last), bitCount: Math.abs(last - first) + 1 };
}

/** Parses a hex mask of adjacent bits, such as "0x00F0". Returns null for anything else. */
export function parseMaskCell(cell: string): BitRange | null {
  const match = HEX_MASK_PATTERN.test(cell) && ADJACENT_BITS_PATTERN.exec(Number(cell).toString(2));
  return match ? { bitOffset: match[2].length, bitCount: match[1].length } : null;
}
