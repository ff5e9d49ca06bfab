import type { DataType, WordOrder } from '../../modbus/values/dataTypes';

export function formatDataType(dataType: DataType): string {
  return dataType === 'string' ? 'text' : dataType;
}

/** Returns text such as "CD AB". */
export function formatWordOrder(wordOrder: WordOrder): string {
  return wordOrder.replace('_', ' ');
}
