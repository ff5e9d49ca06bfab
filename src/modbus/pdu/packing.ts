/** Returns the big-endian bytes of 16-bit words. */
export function packWords(words: readonly number[]): number[] {
  const bytes: number[] = [];
  for (const word of words) {
    bytes.push(word >>> 8, word & 0xff);
  }
  return bytes;
}

/** Reads wordCount big-endian 16-bit words from bytes, starting at offset. */
export function unpackWords(bytes: Uint8Array, offset: number, wordCount: number): number[] {
  const words = new Array<number>(wordCount);
  for (let index = 0; index < wordCount; index++) {
    const byteIndex = offset + 2 * index;
    words[index] = (bytes[byteIndex] << 8) | bytes[byteIndex + 1];
  }
  return words;
}

/** Packs bits eight to a byte, least significant bit first. */
export function packBits(bits: readonly number[]): number[] {
  const bytes = new Array<number>(Math.ceil(bits.length / 8)).fill(0);
  bits.forEach((bit, index) => {
    bytes[index >>> 3] |= bit << (index & 7);
  });
  return bytes;
}

/** Reads bitCount bits from bytes, starting at the least significant bit of bytes[offset]. */
export function unpackBits(bytes: Uint8Array, offset: number, bitCount: number): number[] {
  return Array.from(
    { length: bitCount },
    (_, index) => (bytes[offset + (index >>> 3)] >>> (index & 7)) & 1,
  );
}

export function concatBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** Returns how many leading bytes of prefix are repeated at bytes[offset]. */
export function countMatchingBytes(prefix: Uint8Array, bytes: Uint8Array, offset = 0): number {
  let count = 0;
  while (count < prefix.length && prefix[count] === bytes[offset + count]) {
    count++;
  }
  return count;
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && countMatchingBytes(first, second) === first.length;
}
