export const DATA_TYPES = [
  'bool',
  'uint16',
  'int16',
  'uint32',
  'int32',
  'float32',
  'uint64',
  'int64',
  'float64',
  'string',
] as const;
export type DataType = (typeof DATA_TYPES)[number];

/** CD_AB reverses the register sequence, BA_DC swaps the bytes of each register, DC_BA does both. */
export const WORD_ORDERS = ['AB_CD', 'CD_AB', 'BA_DC', 'DC_BA'] as const;
export type WordOrder = (typeof WORD_ORDERS)[number];

/** 64-bit integers are bigint, so that they stay exact beyond 2^53. */
export type RegisterValue = number | bigint | string;

const REGISTER_COUNT_BY_TYPE: Record<Exclude<DataType, 'string'>, number> = {
  bool: 1,
  uint16: 1,
  int16: 1,
  uint32: 2,
  int32: 2,
  float32: 2,
  uint64: 4,
  int64: 4,
  float64: 4,
};

/** Returns the number of consecutive addresses that one value occupies. */
export function getRegisterCount(value: {
  dataType: DataType;
  registerCount?: number | null;
}): number {
  return value.dataType === 'string'
    ? (value.registerCount ?? 1)
    : REGISTER_COUNT_BY_TYPE[value.dataType];
}
