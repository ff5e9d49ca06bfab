import { z } from 'zod';

import { DATA_TYPES, getRegisterCount, WORD_ORDERS } from '../../modbus/values/dataTypes';
import { splitIntoChunks } from '../lists/itemLists';
import { padAmbiguousDecimal } from '../text/numberText';
import { formatScaledValue } from '../values/registerValue';
import { parseValueInput } from '../values/valueInput';

export const writeFormatSchema = z.object({
  dataType: z.enum(DATA_TYPES).exclude(['bool', 'string']),
  wordOrder: z.enum(WORD_ORDERS),
});
export type WriteFormat = z.infer<typeof writeFormatSchema>;

export const DEFAULT_WRITE_FORMAT: WriteFormat = { dataType: 'uint16', wordOrder: 'AB_CD' };

/** Register values as the user typed them. */
export interface WriteValues {
  writeFormat: WriteFormat;
  valueTexts: string[];
}

/** Returns texts that encode to exactly words: in writeFormat if it can express them, else as uint16. */
export function formatWriteValues(words: number[], writeFormat: WriteFormat): WriteValues {
  const wordCount = getRegisterCount(writeFormat);
  const valueTexts = splitIntoChunks(words, wordCount)
    .filter((chunk) => chunk.length === wordCount)
    .map((chunk) => formatScaledValue(writeFormat, chunk));
  const encodedWords = valueTexts.flatMap(
    (text) => parseValueInput(padAmbiguousDecimal(text), writeFormat).value ?? [],
  );
  return encodedWords.join() === words.join()
    ? { writeFormat, valueTexts }
    : { writeFormat: DEFAULT_WRITE_FORMAT, valueTexts: words.map(String) };
}

/** Returns the texts of formatWriteValues, padded so that a value field does not reject them as ambiguous. */
export function formatEditableValues(words: number[], writeFormat: WriteFormat): WriteValues {
  const values = formatWriteValues(words, writeFormat);
  return { ...values, valueTexts: values.valueTexts.map(padAmbiguousDecimal) };
}
