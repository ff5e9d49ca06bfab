import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/** Without a JIT, chardet takes about 20 ms per KB, so it gets only the bytes around the first non-ASCII one. */
const SAMPLE_BYTE_COUNT = 4096;
/** chardet's score for valid UTF-8 with few non-ASCII characters. English text can score higher as Latin-1. */
const VALID_UTF8_CONFIDENCE = 80;

export function decodeFileText(bytes: Uint8Array): string {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  // An even start keeps UTF-16 aligned.
  const start = Math.max(0, index - (index % 2) - SAMPLE_BYTE_COUNT / 2);
  const sample = bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
  const matches = analyse(sample);
  const match =
    matches.find(
      ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
    ) ?? matches.at(0);
  return legacyHookDecode(bytes, normalizeEncoding(match?.name ?? '') ?? 'utf-8');
}
