import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
  normalizeEncoding,
} from '@exodus/bytes/encoding.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { analyse } from 'chardet';

import { shortenCell } from '../cells/cellText';

/** The encodings that are offered for a file that is not Unicode, with their names for the user. */
export const ENCODING_NAMES: Record<string, string> = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'iso-8859-2': 'Central European (ISO)',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
  macintosh: 'Western European (Mac)',
  ibm866: 'Cyrillic (DOS)',
  'koi8-r': 'Cyrillic (KOI8)',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
};

/** Without a JIT, chardet blocks the app for 10 ms per KB. Above this size, the user is asked. */
const MAX_DETECTION_BYTE_COUNT = 100_000;
/** A match is likely if its confidence reaches this share of the best one's. */
const MIN_CONFIDENCE_RATIO = 1 / 3;
/** chardet's confidence in an East Asian encoding if a file has too few such characters to judge. */
const INCONCLUSIVE_CONFIDENCE = 10;
/** Latin text has single non-ASCII bytes, as in "°C"; a word of another script is a run of them. */
const NON_LATIN_WORD_PATTERN = /[\x80-\xff]{3}/;
const NON_ASCII_PATTERN = /[^\0-~]/;
/** A byte that an encoding does not define is decoded as a control or the replacement character. */
const UNDEFINED_CHARACTER_PATTERN = /[\x80-\x9f\uFFFD]/;
const MAX_EXAMPLE_LINE_COUNT = 200;
/** How much of an example line is shown before its first non-ASCII character. */
const EXAMPLE_PREFIX_LENGTH = 30;

interface EncodingCandidates {
  /** undefined if the likely encodings give different text. */
  detectedEncoding?: string;
  /** One affected line, for each encoding that gives valid text of its own. The likely encodings are first. */
  exampleLines: Map<string, string>;
}

export function isUnicode(bytes: Uint8Array): boolean {
  try {
    utf8toString(bytes);
    return true;
  } catch {
    return getBOMEncoding(bytes) !== null;
  }
}

function listLikelyEncodings(bytes: Uint8Array, hasNonLatinWord: boolean): string[] {
  const matches = bytes.length > MAX_DETECTION_BYTE_COUNT ? [] : analyse(bytes);
  const encodings = matches
    .filter(({ confidence }) =>
      confidence <= INCONCLUSIVE_CONFIDENCE
        ? hasNonLatinWord && confidence > 0
        : confidence >= matches[0].confidence * MIN_CONFIDENCE_RATIO,
    )
    // chardet reports Windows-1250 as ISO-8859-2 unless the file has one of a few letters.
    .flatMap(({ name }) => (name === 'ISO-8859-2' ? ['windows-1250', name] : name))
    .flatMap((name) => normalizeEncoding(name) ?? []);
  // chardet often ranks Windows-1252 below a rarer encoding.
  encodings.sort(
    (first, second) => Number(second === 'windows-1252') - Number(first === 'windows-1252'),
  );
  return encodings.length > 0 ? encodings : Object.keys(ENCODING_NAMES);
}

function shortenLine(line: string): string {
  return shortenCell(
    line.slice(Math.max(0, line.search(NON_ASCII_PATTERN) - EXAMPLE_PREFIX_LENGTH)),
  );
}

/** Chooses the line that tells the most likelyEncodings apart, and then the most others. byteLines have one character per byte. */
function createExampleLines(byteLines: string[], likelyEncodings: string[]): Map<string, string> {
  const bytes = isomorphicEncode(byteLines.join('\n'));
  const decodings = [...new Set([...likelyEncodings, ...Object.keys(ENCODING_NAMES)])]
    .map((encoding) => ({ encoding, text: legacyHookDecode(bytes, encoding) }))
    .filter(({ text }) => !text.includes('\uFFFD'))
    .filter(({ text }, index, all) => all.findIndex((other) => other.text === text) === index)
    .map(({ encoding, text }) => ({ encoding, lines: text.split('\n').map(shortenLine) }));
  const likelyDecodings = decodings.filter(({ encoding }) => likelyEncodings.includes(encoding));
  const countVariants = (candidates: typeof decodings, index: number): number =>
    new Set(candidates.map(({ lines }) => lines[index])).size;
  const scores = byteLines.map(
    (_, index) =>
      countVariants(likelyDecodings, index) * decodings.length + countVariants(decodings, index),
  );
  const lineIndex = scores.indexOf(Math.max(...scores));
  return new Map(decodings.map(({ encoding, lines }) => [encoding, lines[lineIndex]]));
}

/** fileBytes must not be Unicode. Its ASCII lines are left out, as they are the same in every encoding. */
export function findEncodingCandidates(fileBytes: Uint8Array): EncodingCandidates {
  const byteLines = isomorphicDecode(fileBytes)
    .split(/[\r\n]+/)
    .filter((line) => NON_ASCII_PATTERN.test(line));
  const byteText = byteLines.join('\n');
  const bytes = isomorphicEncode(byteText);
  const encodings = listLikelyEncodings(bytes, NON_LATIN_WORD_PATTERN.test(byteText));
  const text = legacyHookDecode(bytes, encodings[0]);
  const isAmbiguous =
    UNDEFINED_CHARACTER_PATTERN.test(text) ||
    encodings.some((encoding) => legacyHookDecode(bytes, encoding) !== text);
  return {
    detectedEncoding: isAmbiguous ? undefined : encodings[0],
    exampleLines: createExampleLines(byteLines.slice(0, MAX_EXAMPLE_LINE_COUNT), encodings),
  };
}
