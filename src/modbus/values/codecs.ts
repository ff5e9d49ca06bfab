import { latin1toString } from '@exodus/bytes/single-byte.js';

import { packWords, unpackWords } from '../pdu/packing';
import {
  BCD,
  BOOLEAN,
  MODULO_10000,
  SIGN_MAGNITUDE,
  TWOS_COMPLEMENT,
  UNSIGNED,
  type IntegerEncoding,
  type IntegerLimits,
} from './integerEncodings';

interface IntegerCodec {
  kind: 'bool' | 'integer';
  registerCount: number;
  limits: IntegerLimits;
  /** How a bit field of this type is stored; null if the type has no bit fields. */
  fieldEncoding: IntegerEncoding | null;
  /** Returns NaN for an invalid pattern. A 64-bit value is a bigint, which is exact beyond 2^53. */
  decode(words: readonly number[]): number | bigint;
  /** value must be an integer inside the limits. */
  encode(value: number | bigint): number[];
}

interface FloatCodec {
  kind: 'float';
  registerCount: number;
  decode(words: readonly number[]): number;
  encode(value: number | bigint): number[];
}

interface TextCodec {
  kind: 'text';
  /** The length is a field of the register. */
  registerCount: null;
  decode(words: readonly number[]): string;
}

/** Converts between a value and its words in the order AB_CD. */
type Codec = IntegerCodec | FloatCodec | TextCodec;

/** Returns the bits of words, of which the first is the most significant. */
export function joinWords(words: readonly number[]): bigint {
  return words.reduce((bits, word) => (bits << 16n) | BigInt(word), 0n);
}

export function splitIntoWords(bits: bigint, wordCount: number): number[] {
  return Array.from({ length: wordCount }, (_, index) =>
    Number((bits >> BigInt(16 * (wordCount - 1 - index))) & 0xffffn),
  );
}

function createIntegerCodec(
  registerCount: number,
  encoding: IntegerEncoding,
  fieldEncoding: IntegerEncoding | null = UNSIGNED,
): IntegerCodec {
  const bitCount = 16 * registerCount;
  return {
    kind: 'integer',
    registerCount,
    limits: encoding.getLimits(bitCount),
    fieldEncoding,
    decode: (words) => {
      const value = encoding.decode(joinWords(words), bitCount) ?? NaN;
      return bitCount === 64 ? value : Number(value);
    },
    encode: (value) => splitIntoWords(encoding.encode(BigInt(value), bitCount), registerCount),
  };
}

function createFloatCodec(bitCount: 32 | 64): FloatCodec {
  const registerCount = bitCount / 16;
  const bytes = new Uint8Array(2 * registerCount);
  const view = new DataView(bytes.buffer);
  const getFloat = view[`getFloat${bitCount}`].bind(view);
  const setFloat = view[`setFloat${bitCount}`].bind(view);
  return {
    kind: 'float',
    registerCount,
    decode: (words) => {
      bytes.set(packWords(words));
      return getFloat(0);
    },
    encode: (value) => {
      setFloat(0, Number(value));
      return unpackWords(bytes, 0, registerCount);
    },
  };
}

/** Every data type, in the order of the app's lists: the common ones come first. */
export const CODECS = {
  bool: { ...createIntegerCodec(1, BOOLEAN, null), kind: 'bool' },
  uint16: createIntegerCodec(1, UNSIGNED),
  int16: createIntegerCodec(1, TWOS_COMPLEMENT),
  uint32: createIntegerCodec(2, UNSIGNED),
  int32: createIntegerCodec(2, TWOS_COMPLEMENT),
  float32: createFloatCodec(32),
  uint64: createIntegerCodec(4, UNSIGNED),
  int64: createIntegerCodec(4, TWOS_COMPLEMENT),
  float64: createFloatCodec(64),
  string: {
    kind: 'text',
    registerCount: null,
    // Text is Latin-1, and ends before its trailing NULs.
    decode: (words) => latin1toString(Uint8Array.from(packWords(words))).replace(/\0+$/, ''),
  },
  uint48: createIntegerCodec(3, UNSIGNED),
  int48: createIntegerCodec(3, TWOS_COMPLEMENT),
  bcd16: createIntegerCodec(1, BCD, BCD),
  bcd32: createIntegerCodec(2, BCD, BCD),
  signMagnitude16: createIntegerCodec(1, SIGN_MAGNITUDE, SIGN_MAGNITUDE),
  signMagnitude32: createIntegerCodec(2, SIGN_MAGNITUDE, SIGN_MAGNITUDE),
  mod10k32: createIntegerCodec(2, MODULO_10000, null),
} satisfies Record<string, Codec>;
