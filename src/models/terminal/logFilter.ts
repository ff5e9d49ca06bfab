import { latin1toString } from '@exodus/bytes/single-byte.js';

import type { AddressNotation } from '../text/address';
import { parseHex, suggestHexConversion } from '../text/hex';
import { formatTimestamp } from '../text/timeText';
import { encodeUtf8ByteString, isText, type ByteString } from './byteString';
import { getEntrySummary, type LogEntry } from './logEntry';
import { escapeBytes, stripAnsiSequences } from './logText';

export interface LogFilter {
  /** Matches text, summaries, a time or a label such as INFO in either letter case, and bytes as hex. */
  query: string;
  direction: 'all' | 'tx' | 'rx';
}

export const EMPTY_LOG_FILTER: LogFilter = { query: '', direction: 'all' };

/** Digits alone are not taken for a time, because they would match most timestamps. */
const TIME_QUERY_PATTERN = /^[\d:.]*(?:\d:|:\d|\.\d{3})[\d:.]*$/;
const QUERY_TOKEN_PATTERN = /<\w{2,3}>|./gsu;
const BYTE_BY_ESCAPED_TEXT = new Map(
  Array.from({ length: 256 }, (_, code) => String.fromCharCode(code)).map((byte) => [
    escapeBytes(byte),
    byte,
  ]),
);

/** Returns a pattern for the UTF-8 bytes of text in either letter case. "<CR>" also matches its byte. */
function createTextPattern(text: string): RegExp {
  const quoteBytes = (bytes: ByteString): string => bytes.replace(/\W/g, '\\$&');
  const createCharacterSource = (character: string): string => {
    const variants = [...new Set([character, character.toLowerCase(), character.toUpperCase()])];
    return `(?:${variants.map(encodeUtf8ByteString).map(quoteBytes).join('|')})`;
  };
  const source = text.replace(QUERY_TOKEN_PATTERN, (token) => {
    const literalSource = [...token].map(createCharacterSource).join('');
    const byte = token.length > 1 && BYTE_BY_ESCAPED_TEXT.get(token.toUpperCase());
    return byte ? `(?:${literalSource}|${quoteBytes(byte)})` : literalSource;
  });
  return new RegExp(source);
}

/** Binary data is displayed with its ANSI sequences. isText is slow, so it is evaluated last. */
function matchesDisplayedText(bytes: ByteString, pattern: RegExp): boolean {
  const strippedBytes = stripAnsiSequences(bytes);
  return (
    pattern.test(strippedBytes) ||
    (strippedBytes !== bytes && pattern.test(bytes) && !isText(bytes))
  );
}

function createQueryPredicate(
  query: string,
  notation: AddressNotation,
): (entry: LogEntry) => boolean {
  if (query === '') {
    return () => true;
  }
  const parsedHex = parseHex(suggestHexConversion(query) ?? query);
  const hexBytes = parsedHex && latin1toString(parsedHex);
  const textPattern = createTextPattern(query);
  const lowerCaseQuery = query.toLowerCase();
  const isTimeQuery = TIME_QUERY_PATTERN.test(query);
  return (entry) =>
    entry.dir === lowerCaseQuery ||
    (isTimeQuery && formatTimestamp(entry.ts).includes(query)) ||
    (hexBytes !== null && entry.bytes.includes(hexBytes)) ||
    matchesDisplayedText(entry.bytes, textPattern) ||
    (getEntrySummary(entry, notation)?.toLowerCase().includes(lowerCaseQuery) ?? false);
}

/** Returns a function that filters successive states of one log, and tests only what has changed. */
export function createEntryFilter(
  { query, direction }: LogFilter,
  notation: AddressNotation,
): (entries: readonly LogEntry[]) => readonly LogEntry[] {
  const matchesQuery = createQueryPredicate(query.trim(), notation);
  let matches: LogEntry[] = [];
  let lastTestedId = -1;
  return (entries) => {
    const testedCount = entries.findLastIndex(({ id }) => id <= lastTestedId) + 1;
    // The log drops entries at its start and replaces them at its end.
    const minId = entries[0]?.id ?? Infinity;
    const maxId = entries[testedCount - 1]?.id ?? -1;
    const newMatches = entries
      .slice(testedCount)
      .filter((entry) => (direction === 'all' || entry.dir === direction) && matchesQuery(entry));
    matches = matches.filter(({ id }) => id >= minId && id <= maxId).concat(newMatches);
    // The newest line may still grow, so it is tested again next time.
    lastTestedId = entries.at(-2)?.id ?? -1;
    return matches;
  };
}
