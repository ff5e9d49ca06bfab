import { latin1toString } from '@exodus/bytes/single-byte.js';

import { packWords, unpackWords } from '../pdu/packing';
import { getRegisterCount, type DataType, type RegisterValue, type WordOrder } from './dataTypes';

export type NumericDataType = Exclude<DataType, 'string'>;
export type IntegerDataType = Exclude<NumericDataType, 'float32' | 'float64'>;

export const INTEGER_LIMITS: Record<IntegerDataType, { min: bigint; max: bigint }> = {
  bool: { min: 0n, max: 1n },
  uint16: { min: 0n, max: 0xffffn },
  int16: { min: -0x8000n, max: 0x7fffn },
  uint32: { min: 0n, max: 0xffffffffn },
  int32: { min: -0x80000000n, max: 0x7fffffffn },
  uint64: { min: 0n, max: 0xffffffffffffffffn },
  int64: { min: -0x8000000000000000n, max: 0x7fffffffffffffffn },
};

export function isIntegerType(dataType: DataType): dataType is IntegerDataType {
  return dataType in INTEGER_LIMITS;
}

function swapBytes(words: readonly number[], wordOrder: WordOrder): readonly number[] {
  return wordOrder === 'BA_DC' || wordOrder === 'DC_BA'
    ? words.map((word) => ((word & 0xff) << 8) | (word >>> 8))
    : words;
}

/** Converts words between wordOrder and AB_CD, in either direction. */
function reorderWords(words: readonly number[], wordOrder: WordOrder): number[] {
  const swappedWords = [...swapBytes(words, wordOrder)];
  return wordOrder === 'CD_AB' || wordOrder === 'DC_BA' ? swappedWords.reverse() : swappedWords;
}

/** Text is Latin-1, keeps its register sequence in every order, and ends before its trailing NULs. */
function decodeText(words: readonly number[], wordOrder: WordOrder): string {
  const bytes = Uint8Array.from(packWords(swapBytes(words, wordOrder)));
  return latin1toString(bytes).replace(/\0+$/, '');
}

/** Decodes the registers of one value, without scaling. */
export function decodeValue(
  words: readonly number[],
  dataType: DataType,
  wordOrder: WordOrder,
): RegisterValue {
  if (dataType === 'string') {
    return decodeText(words, wordOrder);
  }
  const view = new DataView(new Uint8Array(packWords(reorderWords(words, wordOrder))).buffer);
  switch (dataType) {
    case 'bool':
      return words[0] === 0 ? 0 : 1;
    case 'uint16':
      return view.getUint16(0);
    case 'int16':
      return view.getInt16(0);
    case 'uint32':
      return view.getUint32(0);
    case 'int32':
      return view.getInt32(0);
    case 'float32':
      return view.getFloat32(0);
    case 'uint64':
      return view.getBigUint64(0);
    case 'int64':
      return view.getBigInt64(0);
    case 'float64':
      return view.getFloat64(0);
  }
}

/** Returns the registers of one value. Throws RangeError if an integer type cannot hold it. */
export function encodeValue(
  value: number | bigint,
  dataType: NumericDataType,
  wordOrder: WordOrder,
): number[] {
  const wordCount = getRegisterCount({ dataType });
  // The value is written into the last wordCount words.
  const bytes = new Uint8Array(8);
  const offset = bytes.length - 2 * wordCount;
  const view = new DataView(bytes.buffer);
  if (dataType === 'float32') {
    view.setFloat32(offset, Number(value));
  } else if (dataType === 'float64') {
    view.setFloat64(offset, Number(value));
  } else {
    const { min, max } = INTEGER_LIMITS[dataType];
    if (value < min || value > max) {
      throw new RangeError(`a ${dataType} value must be in ${min}..${max}, received ${value}`);
    }
    view.setBigUint64(0, BigInt.asUintN(64, BigInt(value)));
  }
  return reorderWords(unpackWords(bytes, offset, wordCount), wordOrder);
}
