import { latin1fromString } from '@exodus/bytes/single-byte.js';
import Anser from 'anser';

import type { Settings } from '../schema/settings';
import type { AddressNotation } from '../text/address';
import { formatHex, formatHexNumber } from '../text/hex';
import { formatIsoTime } from '../text/timeText';
import {
  decodeUtf8ByteString,
  isText,
  isWholeText,
  trimPartialCharacter,
  type ByteString,
} from './byteString';
import { DIRECTION_LABELS, getEntrySummary, type LogEntry } from './logEntry';

export type DisplayMode = Settings['displayMode'];
export type LogDisplay = Pick<Settings, 'displayMode' | 'showsTimestamps' | 'showsLineEndings'>;

interface TextSpan {
  text: string;
  /** An anser class name, such as "ansi-bright-red"; null for the default colour. */
  ansiColor: string | null;
}

const CONTROL_NAMES: Record<string, string | undefined> = {
  '\t': 'TAB',
  '\n': 'LF',
  '\r': 'CR',
  '\x1b': 'ESC',
};
/** The C0 control characters, and the C1 ones in UTF-8. */
const CONTROL_PATTERN = /[^ -~\x80-\xff]|\xc2[\x80-\x9f]/g;
const UNPRINTABLE_PATTERN = /[^ -~]/g;
/** What follows "ESC [" in a complete control sequence. */
const SEQUENCE_BODY_SOURCE = String.raw`[!<-?]*[\d;]*[ -,]*[@-~]`;
/** A colour and an erase to the end of the line are the only sequences that leave text continuous. */
const INLINE_SEQUENCE_PATTERN = /\x1b\[(?:[\d;]*m|0?K)/g;
/** Every other control sequence, and ESC 7 and ESC 8, which save and restore the cursor. */
const SEPARATING_SEQUENCE_PATTERN = new RegExp(
  String.raw`(?:(?!${INLINE_SEQUENCE_PATTERN.source})\x1b(?:\[${SEQUENCE_BODY_SOURCE}|[78]))+`,
  'g',
);
/** Anser removes only the "ESC [" of an incomplete sequence, which would append its digits to the text. */
const INCOMPLETE_SEQUENCE_PATTERN = new RegExp(String.raw`\x1b\[(?!${SEQUENCE_BODY_SOURCE})`, 'g');

/** Replaces each unprintable byte with its name or value, such as "<CR>" or "<01>". */
export function escapeBytes(bytes: ByteString): string {
  return bytes.replace(
    UNPRINTABLE_PATTERN,
    (byte) => `<${CONTROL_NAMES[byte] ?? formatHexNumber(byte.charCodeAt(0), 2)}>`,
  );
}

function decodeWithEscapes(bytes: ByteString): string {
  const wholeCharacters = trimPartialCharacter(bytes);
  return (
    decodeUtf8ByteString(wholeCharacters.replace(CONTROL_PATTERN, escapeBytes)) +
    escapeBytes(bytes.slice(wholeCharacters.length))
  );
}

/** Anser removes a sequence such as a cursor movement, which would join the numbers on either side of it. */
function replaceSeparatingSequences(bytes: ByteString): ByteString {
  return bytes.replace(SEPARATING_SEQUENCE_PATTERN, ' ');
}

/** Removes each ANSI sequence of a line of text, or replaces it by a space, as getTextSpans does. */
export function stripAnsiSequences(bytes: ByteString): ByteString {
  const strippedBytes = bytes.replace(INLINE_SEQUENCE_PATTERN, '');
  // Most lines have no other sequence, and includes is far faster than the pattern.
  return strippedBytes.includes('\x1b')
    ? replaceSeparatingSequences(bytes).replace(INLINE_SEQUENCE_PATTERN, '')
    : strippedBytes;
}

export function formatByteStringHex(bytes: ByteString): string {
  return formatHex(latin1fromString(bytes));
}

/**
 * Returns bytes as text such as "25°C<CR><LF>". In binary data an unprintable byte is "<01>", or a
 * dot if mode also shows the hex.
 */
export function getTextSpans(bytes: ByteString, mode: DisplayMode): TextSpan[] {
  if (!isText(bytes)) {
    const text = mode === 'both' ? bytes.replace(UNPRINTABLE_PATTERN, '.') : escapeBytes(bytes);
    return [{ text, ansiColor: null }];
  }
  const ansiText = replaceSeparatingSequences(
    bytes.replace(INCOMPLETE_SEQUENCE_PATTERN, escapeBytes),
  );
  return Anser.ansiToJson(ansiText, { use_classes: true, remove_empty: true }).map(
    ({ content, fg }) => ({ text: decodeWithEscapes(content), ansiColor: fg }),
  );
}

/** Returns a line without its timestamp, such as "→ TX 41 54 0D 0A | AT<CR><LF>". */
export function formatEntryText(
  entry: LogEntry,
  mode: DisplayMode,
  notation: AddressNotation,
): string {
  const { bytes, dir } = entry;
  const summary = getEntrySummary(entry, notation);
  // The summary of a binary frame replaces its text, which would be a row of dots.
  const hasText = mode === 'both' ? summary === undefined || isText(bytes) : mode === 'ascii';
  const columns = [
    mode !== 'ascii' && formatByteStringHex(bytes),
    hasText &&
      getTextSpans(bytes, mode)
        .map(({ text }) => text)
        .join(''),
    summary,
  ];
  return `${DIRECTION_LABELS[dir]} ${columns.filter(Boolean).join(' | ')}`;
}

/** Returns a line of a capture file. Text stays as it was on the wire, and other data becomes hex. */
export function formatCaptureLine(entry: LogEntry, notation: AddressNotation): string {
  const { ts, dir, bytes } = entry;
  if (!isWholeText(bytes)) {
    return `${formatIsoTime(ts)} ${formatEntryText(entry, 'hex', notation)}\n`;
  }
  const lineFeed = bytes.endsWith('\n') ? '' : '\n';
  return `${formatIsoTime(ts)} ${DIRECTION_LABELS[dir]} ${decodeUtf8ByteString(bytes)}${lineFeed}`;
}
