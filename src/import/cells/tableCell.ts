import { READ_FUNCTION_CODES, type ReadFunctionCode } from '../../modbus/pdu/request';
import { MAX_KEYWORD_LENGTH, normalizeKeyword } from './cellText';

type TablePatterns = Record<ReadFunctionCode, RegExp>;

const NAME_PATTERNS: TablePatterns = {
  1: /^(coil(s|status)?|(discrete|digital)outputs?|0x{1,5})$/,
  2: /^(discrete(inputs?)?|digitalinputs?|inputstatus|di|1x{1,5})$/,
  3: /^(hold(ing)?(reg(ister)?s?)?|hr|hreg|4x{1,5})$/,
  4: /^(input(reg(ister)?s?)?|ir|ireg|3x{1,5})$/,
};

const MENTION_PATTERNS: TablePatterns = {
  1: /\bcoils\b|\b(fc|function( code)?) ?(0x)?0?1\b/,
  2: /\bdiscrete ?inputs?\b|\b(fc|function( code)?) ?(0x)?0?2\b/,
  3: /\bholding ?reg(ister|istry)?s?\b|\b(fc|function( code)?) ?(0x)?0?3\b/,
  4: /\binput ?reg(ister|istry)?s?\b|\b(fc|function( code)?) ?(0x)?0?4\b/,
};

/** Also matches a table prefix such as "4x", which then parses as NaN and not as 4. */
const CODE_TOKEN_PATTERN = /0x[\da-f]+|\d[\da-f]h\b|\d+x?/gi;

/** Parses a cell such as "Holding", "input_register" or "4x". */
export function parseTableName(cell: string): ReadFunctionCode | undefined {
  const keyword = normalizeKeyword(cell.split('(')[0]).replace(/^(modbus|read)/, '');
  return READ_FUNCTION_CODES.find((fc) => NAME_PATTERNS[fc].test(keyword));
}

/** Returns the table that a title or file name mentions, if it mentions exactly one. */
export function findMentionedTable(text: string): ReadFunctionCode | undefined {
  const words = text.toLowerCase().replace(/[^a-z\d]+/g, ' ');
  const codes = READ_FUNCTION_CODES.filter((fc) => MENTION_PATTERNS[fc].test(words));
  return codes.length === 1 ? codes[0] : undefined;
}

/** Parses a cell such as "3", "FC04", "03H" or "0x03/0x06/0x10". */
export function parseFunctionCodes(cell: string): number[] {
  const tokens = cell.slice(0, MAX_KEYWORD_LENGTH).match(CODE_TOKEN_PATTERN) ?? [];
  return tokens.map((token) => (/h$/i.test(token) ? parseInt(token, 16) : Number(token)));
}
