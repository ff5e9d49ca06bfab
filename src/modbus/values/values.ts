import { CODECS } from './codecs';
import type { DataType, RegisterValue, WordOrder } from './dataTypes';

export type NumericDataType = Exclude<DataType, 'string'>;

function swapBytes(words: readonly number[], wordOrder: WordOrder): readonly number[] {
  return wordOrder === 'BA_DC' || wordOrder === 'DC_BA'
    ? words.map((word) => ((word & 0xff) << 8) | (word >>> 8))
    : words;
}

/** Converts words between wordOrder and AB_CD, in either direction. */
export function reorderWords(words: readonly number[], wordOrder: WordOrder): number[] {
  const swappedWords = [...swapBytes(words, wordOrder)];
  return wordOrder === 'CD_AB' || wordOrder === 'DC_BA' ? swappedWords.reverse() : swappedWords;
}

/** Decodes the registers of one value, without scaling. An invalid pattern, as in BCD, is NaN. */
export function decodeValue(
  words: readonly number[],
  dataType: DataType,
  wordOrder: WordOrder,
): RegisterValue {
  const codec = CODECS[dataType];
  // Text keeps its register sequence in every order.
  return codec.decode(
    codec.kind === 'text' ? swapBytes(words, wordOrder) : reorderWords(words, wordOrder),
  );
}

/** Returns the registers of one value. Throws RangeError if an integer type cannot hold it. */
export function encodeValue(
  value: number | bigint,
  dataType: NumericDataType,
  wordOrder: WordOrder,
): number[] {
  const codec = CODECS[dataType];
  if (codec.kind !== 'float') {
    const { min, max } = codec.limits;
    if (value < min || value > max) {
      throw new RangeError(`a ${dataType} value must be in ${min}..${max}, received ${value}`);
    }
  }
  return reorderWords(codec.encode(value), wordOrder);
}
