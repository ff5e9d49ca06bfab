import { CODECS } from './codecs';

export type DataType = keyof typeof CODECS;
export const DATA_TYPES = Object.keys(CODECS) as [DataType, ...DataType[]];

/** CD_AB reverses the register sequence, BA_DC swaps the bytes of each register, DC_BA does both. */
export const WORD_ORDERS = ['AB_CD', 'CD_AB', 'BA_DC', 'DC_BA'] as const;
export type WordOrder = (typeof WORD_ORDERS)[number];

/** 64-bit integers are bigint, so that they stay exact beyond 2^53. */
export type RegisterValue = number | bigint | string;

/** Returns the number of consecutive addresses that one value occupies. */
export function getRegisterCount(value: {
  dataType: DataType;
  registerCount?: number | null;
}): number {
  return CODECS[value.dataType].registerCount ?? value.registerCount ?? 1;
}

/** False for bool, the floats and text. */
export function isIntegerType(dataType: DataType): boolean {
  return CODECS[dataType].kind === 'integer';
}

/** True for the integer types that hold no negative value. */
export function isUnsignedType(dataType: DataType): boolean {
  const codec = CODECS[dataType];
  return codec.kind === 'integer' && codec.limits.min === 0n;
}
