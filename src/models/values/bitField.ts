import { CODECS, joinWords, splitIntoWords } from '../../modbus/values/codecs';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import {
  createBitMask,
  UNSIGNED,
  type IntegerEncoding,
  type IntegerLimits,
} from '../../modbus/values/integerEncodings';
import { reorderWords } from '../../modbus/values/values';
import type { RegisterDef } from '../schema/register';

/** The bits of a value: its bit field, or all bits of its registers if it has none. */
export type BitLayout = Pick<RegisterDef, 'dataType' | 'wordOrder'> &
  Partial<Pick<RegisterDef, 'bitOffset' | 'bitCount'>>;

export function getBitCount(layout: BitLayout): number {
  return layout.bitCount ?? 16 * getRegisterCount(layout);
}

/** A single bit has no room for a sign, so it is unsigned in every type. */
export function getFieldEncoding({ dataType, bitCount }: BitLayout): IntegerEncoding {
  const codec = CODECS[dataType];
  return (codec.kind === 'integer' && bitCount !== 1 && codec.fieldEncoding) || UNSIGNED;
}

/** Returns the range of an integer or its bit field, before scale and offset. */
export function getRawLimits(layout: BitLayout): IntegerLimits {
  const codec = CODECS[layout.dataType];
  return 'limits' in codec && !layout.bitCount
    ? codec.limits
    : getFieldEncoding(layout).getLimits(getBitCount(layout));
}

/** Returns the bits of the value as an unsigned number. */
export function extractBits(layout: BitLayout, words: readonly number[]): bigint {
  const allBits = joinWords(reorderWords(words, layout.wordOrder));
  return BigInt.asUintN(getBitCount(layout), allBits >> BigInt(layout.bitOffset ?? 0));
}

/** Returns words with the bits of the value replaced, and every other bit unchanged. */
export function replaceBits(layout: BitLayout, words: readonly number[], bits: bigint): number[] {
  const shift = BigInt(layout.bitOffset ?? 0);
  const mask = createBitMask(getBitCount(layout)) << shift;
  const allBits = (joinWords(reorderWords(words, layout.wordOrder)) & ~mask) | (bits << shift);
  return reorderWords(splitIntoWords(allBits, getRegisterCount(layout)), layout.wordOrder);
}
