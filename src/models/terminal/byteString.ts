import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

/**
 * One character, U+0000..U+00FF, per byte. The log holds bytes in this form because the engine
 * searches strings natively, and a short string takes less memory than a Uint8Array.
 */
export type ByteString = string;

/** The first two bytes of an overlong sequence, a surrogate, or a code point above U+10FFFF. */
const INVALID_UTF8_SOURCE = String.raw`\xe0[\x80-\x9f]|\xed[\xa0-\xbf]|\xf0[\x80-\x8f]|\xf4[\x90-\xbf]`;

/** A regular expression for one character of text: BEL, BS, TAB, ESC, printable ASCII or a UTF-8 sequence. */
export const TEXT_CHARACTER_SOURCE = String.raw`(?:[\x07-\x09\x1b -~]|[\xc2-\xdf][\x80-\xbf]|(?!${INVALID_UTF8_SOURCE})(?:[\xe0-\xef][\x80-\xbf]{2}|[\xf0-\xf4][\x80-\xbf]{3}))`;

const PARTIAL_CHARACTER_PATTERN =
  /(?:[\xc2-\xdf]|[\xe0-\xef][\x80-\xbf]?|[\xf0-\xf4][\x80-\xbf]{0,2})$/;
const NON_ASCII_PATTERN = /[\x80-\xff]/;
const TEXT_PATTERN = new RegExp(String.raw`^(?:${TEXT_CHARACTER_SOURCE}|[\r\n])+$`);

/** Returns bytes without a final UTF-8 sequence that is incomplete. */
export function trimPartialCharacter(bytes: ByteString): ByteString {
  const partialLength = PARTIAL_CHARACTER_PATTERN.exec(bytes.slice(-3))?.[0].length ?? 0;
  return bytes.slice(0, bytes.length - partialLength);
}

/** True for UTF-8 text that ends with a whole character. */
export function isWholeText(bytes: ByteString): boolean {
  return TEXT_PATTERN.test(bytes);
}

/** True for UTF-8 text, whose last character may be incomplete. */
export function isText(bytes: ByteString): boolean {
  return isWholeText(trimPartialCharacter(bytes));
}

export function encodeUtf8ByteString(text: string): ByteString {
  return latin1toString(new TextEncoder().encode(text));
}

export function decodeUtf8ByteString(bytes: ByteString): string {
  return NON_ASCII_PATTERN.test(bytes) ? utf8toStringLoose(latin1fromString(bytes)) : bytes;
}
