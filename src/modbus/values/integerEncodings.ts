export interface IntegerLimits {
  min: bigint;
  max: bigint;
}

/** How an integer is stored in bitCount bits, which are whole registers or a bit field. */
export interface IntegerEncoding {
  getLimits(bitCount: number): IntegerLimits;
  /** Returns null if bits is no valid pattern of this encoding. */
  decode(bits: bigint, bitCount: number): bigint | null;
  /** value must be inside the limits. */
  encode(value: bigint, bitCount: number): bigint;
}

const MODULUS = 10000n;

export function createBitMask(bitCount: number): bigint {
  return (1n << BigInt(bitCount)) - 1n;
}

export const UNSIGNED: IntegerEncoding = {
  getLimits: (bitCount) => ({ min: 0n, max: createBitMask(bitCount) }),
  decode: (bits) => bits,
  encode: (value) => value,
};

export const TWOS_COMPLEMENT: IntegerEncoding = {
  getLimits: (bitCount) => ({
    min: ~createBitMask(bitCount - 1),
    max: createBitMask(bitCount - 1),
  }),
  decode: (bits, bitCount) => BigInt.asIntN(bitCount, bits),
  encode: (value, bitCount) => BigInt.asUintN(bitCount, value),
};

/** The highest bit is the sign, and the other bits are the absolute value. */
export const SIGN_MAGNITUDE: IntegerEncoding = {
  getLimits: (bitCount) => ({
    min: -createBitMask(bitCount - 1),
    max: createBitMask(bitCount - 1),
  }),
  decode: (bits, bitCount) => {
    const magnitude = bits & createBitMask(bitCount - 1);
    return magnitude === bits ? magnitude : -magnitude;
  },
  encode: (value, bitCount) => (value < 0n ? (1n << BigInt(bitCount - 1)) | -value : value),
};

/** Each group of four bits is one decimal digit, so the hex digits of the bits are the value. */
export const BCD: IntegerEncoding = {
  getLimits: (bitCount) => ({
    min: 0n,
    max: BigInt(createBitMask(bitCount).toString(16).replaceAll('f', '9')),
  }),
  decode: (bits) => {
    const digits = bits.toString(16);
    return /[a-f]/.test(digits) ? null : BigInt(digits);
  },
  encode: (value) => BigInt(`0x${value}`),
};

/** Two registers: the high word × 10000 + the low word, which is at most 9999. */
export const MODULO_10000: IntegerEncoding = {
  getLimits: () => ({ min: 0n, max: 0x10000n * MODULUS - 1n }),
  decode: (bits) => {
    const lowWord = bits & 0xffffn;
    return lowWord < MODULUS ? (bits >> 16n) * MODULUS + lowWord : null;
  },
  encode: (value) => ((value / MODULUS) << 16n) | (value % MODULUS),
};

/** Any pattern other than 0 is true. */
export const BOOLEAN: IntegerEncoding = {
  getLimits: () => ({ min: 0n, max: 1n }),
  decode: (bits) => (bits === 0n ? 0n : 1n),
  encode: (value) => value,
};
