import type { DataType, WordOrder } from '../../modbus/values/dataTypes';

const DATA_TYPE_NAMES: Partial<Record<DataType, string>> = {
  string: 'text',
  bcd16: 'BCD 16',
  bcd32: 'BCD 32',
  signMagnitude16: 'sign-magnitude 16',
  signMagnitude32: 'sign-magnitude 32',
  mod10k32: 'modulo 10000',
};

export function formatDataType(dataType: DataType): string {
  return DATA_TYPE_NAMES[dataType] ?? dataType;
}

/** Returns text such as "CD AB". */
export function formatWordOrder(wordOrder: WordOrder): string {
  return wordOrder.replace('_', ' ');
}
