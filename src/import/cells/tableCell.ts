import { READ_FUNCTION_CODES, type ReadFunctionCode } from '../../modbus/pdu/request';
import { MAX_KEYWORD_LENGTH, normalizeKeyword, replaceFullWidthCharacters } from './cellText';

type TablePatterns = Record<ReadFunctionCode, RegExp>;

/** The names that mean nothing but a Modbus table, such as "Holding registers". */
const STANDARD_NAME_PATTERNS: TablePatterns = {
  1: /^coil(s|status|registers?)?$/,
  2: /^discreteinputs?$/,
  3: /^holding(reg(ister)?s?)?$/,
  4: /^inputreg(ister)?s?$/,
};

/** These name a table in a row's cell. As a title, "Digital inputs" may head a group of registers. */
const SHORT_NAME_PATTERNS: TablePatterns = {
  1: /^((discrete|digital)outputs?|spulen?|bobin[ae]s?|0x{1,5})$/,
  2: /^(discrete|digitalinputs?|inputstatus|di|1x{1,5})$/,
  3: /^(hold(reg(ister)?s?)?|hr|hreg|4x{1,5})$/,
  4: /^(input|ir|ireg|3x{1,5})$/,
};

/** A name or a function code among other words, as in "fan coils" and "read with fc 3". */
const MENTION_PATTERNS: TablePatterns = {
  1: /\bcoils?\b|\b(fc|function( code)?) ?(0x)?0?1\b/,
  2: /\bdiscrete ?inputs?\b|\binput status\b|\b(fc|function( code)?) ?(0x)?0?2\b/,
  3: /\bholding\b|\bholdingreg|\b(fc|function( code)?) ?(0x)?0?3\b/,
  4: /\binput ?reg(ister|istry)?s?\b|\b(fc|function( code)?) ?(0x)?0?4\b/,
};

/** What accompanies a table's name in a title such as "2. Modbus coil list (FC01)". */
const TITLE_FILLER_PATTERN =
  /\b(fc ?\d+|\d\w*|modbus|read|write|only|r|w|ro|rw|table|list|map|section|function|codes?)\b|[\s!-/:-@[-`–—]/gi;
/** Also matches a table prefix such as "4x", which then parses as NaN and not as 4. */
const CODE_TOKEN_PATTERN = /0x[\da-f]+|\d[\da-f]h\b|\d+x?/gi;
/** "FC03" and "function code 0x04". */
const CITED_CODE_PATTERN = /\b(?:fc|function code) ?(?:0x)?0?[1-4]\b/gi;
/** A part of a standard name, such as "hold", or a character that may translate to one. */
const NAME_PART_PATTERN = /coil|input|hold|[^ -~]/i;
/** The start of the keywords of "Modbus coil" and "Read holding registers". */
const NAME_PREFIX_PATTERN = /^(modbus|read)/;

function matchTable(patterns: TablePatterns, keyword: string): ReadFunctionCode | undefined {
  return READ_FUNCTION_CODES.find((fc) => patterns[fc].test(keyword));
}

/** Parses a cell such as "Holding", "input_register" or "4x", but not the contradictory "Input (1x)". */
export function parseTableName(cell: string): ReadFunctionCode | undefined {
  const [fc, bracketedFc = fc] = cell.split('(', 2).map((text) => {
    const keyword = normalizeKeyword(text).replace(NAME_PREFIX_PATTERN, '');
    return matchTable(STANDARD_NAME_PATTERNS, keyword) ?? matchTable(SHORT_NAME_PATTERNS, keyword);
  });
  return fc === bracketedFc ? fc : undefined;
}

/** Returns the table if title is nothing but its name: "2. Coil status (FC01)", but not "Fan coils". */
export function parseTableTitle(title: string): ReadFunctionCode | undefined {
  // Every remark comes through here, and this test is far cheaper than the steps below.
  if (!NAME_PART_PATTERN.test(title)) {
    return undefined;
  }
  const words = replaceFullWidthCharacters(title.slice(0, MAX_KEYWORD_LENGTH))
    .replace(TITLE_FILLER_PATTERN, ' ')
    .split(' ')
    .filter(Boolean);
  // A word in an unknown script normalizes to nothing, but still changes the meaning.
  const keyword = words.map((word) => normalizeKeyword(word) || word).join('');
  return matchTable(STANDARD_NAME_PATTERNS, keyword);
}

/** Returns the table that text mentions, if it mentions exactly one. */
export function findMentionedTable(text: string): ReadFunctionCode | undefined {
  const words = text.toLowerCase().replace(/[^a-z\d]+/g, ' ');
  const codes = READ_FUNCTION_CODES.filter((fc) => MENTION_PATTERNS[fc].test(words));
  return codes.length === 1 ? codes[0] : undefined;
}

/** Returns the tables that remark is the name of, or whose function codes it cites. */
export function listCitedTables(remark: string): number[] {
  const fc = remark.length > MAX_KEYWORD_LENGTH ? undefined : parseTableTitle(remark);
  return fc ? [fc] : (remark.match(CITED_CODE_PATTERN) ?? []).map((code) => Number(code.at(-1)));
}

/** Parses a cell such as "3", "FC04", "03H" or "0x03/0x06/0x10". */
export function parseFunctionCodes(cell: string): number[] {
  const tokens = cell.slice(0, MAX_KEYWORD_LENGTH).match(CODE_TOKEN_PATTERN) ?? [];
  return tokens.map((token) => (/h$/i.test(token) ? parseInt(token, 16) : Number(token)));
}
