import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/** Without a JIT, chardet takes about 20 ms per KB, so it gets only the bytes around the first non-ASCII one. */
const SAMPLE_BYTE_COUNT = 4096;

export function decodeFileText(bytes: Uint8Array): string {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  // An even start keeps UTF-16 aligned.
  const start = Math.max(0, index - (index % 2) - SAMPLE_BYTE_COUNT / 2);
  const sample = bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
  return legacyHookDecode(bytes, normalizeEncoding(detect(sample) ?? '') ?? 'utf-8');
}
