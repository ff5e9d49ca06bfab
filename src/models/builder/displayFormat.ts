import { z } from 'zod';

import { DATA_TYPES, WORD_ORDERS } from '../../modbus/values/dataTypes';
import { formatDataType, formatWordOrder } from '../text/dataTypeText';

export const displayFormatSchema = z.object({
  dataType: z.enum(DATA_TYPES),
  wordOrder: z.enum(WORD_ORDERS),
});
export type DisplayFormat = z.infer<typeof displayFormatSchema>;

export const DEFAULT_DISPLAY_FORMAT: DisplayFormat = { dataType: 'uint16', wordOrder: 'AB_CD' };

/** Returns text such as " as float32" or " as float32 CD AB", and nothing for the default format. */
export function getFormatSuffix({ dataType, wordOrder }: DisplayFormat): string {
  const typeSuffix = ` as ${formatDataType(dataType)}`;
  if (wordOrder !== DEFAULT_DISPLAY_FORMAT.wordOrder) {
    return `${typeSuffix} ${formatWordOrder(wordOrder)}`;
  }
  return dataType === DEFAULT_DISPLAY_FORMAT.dataType ? '' : typeSuffix;
}
