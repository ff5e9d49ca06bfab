import { isJsonObject, type JsonObject } from '../../models/schema/json';
import type { Profile } from '../../models/schema/profile';
import type { ParseResult } from '../../models/text/parseResult';
import type { ImportSource, RowResult, StatedRow } from '../importSource';
import { MAX_JSON_REGISTER_COUNT } from '../limits';

/** Returns the source for the "registers" array of a JSON file. */
export function createJsonSource(
  profile: Profile,
  items: unknown,
  convertItem: (item: JsonObject, line: number) => RowResult,
  readStatedItem?: (item: JsonObject) => StatedRow,
): ParseResult<ImportSource> {
  if (!Array.isArray(items)) {
    return { error: 'This JSON file has no list of registers.' };
  }
  if (items.length > MAX_JSON_REGISTER_COUNT) {
    return { error: `This file has more than ${MAX_JSON_REGISTER_COUNT} registers.` };
  }
  const getItem = (index: number): JsonObject => (isJsonObject(items[index]) ? items[index] : {});
  const createConverter: ImportSource['createConverter'] = () => ({
    choices: {},
    fileQuestions: [],
    table: null,
    rowCount: items.length,
    convertRow: (index) => {
      const item = getItem(index);
      const label = item.label ?? item.name;
      const line = index + 1;
      return {
        line,
        label: typeof label === 'string' ? label : '',
        slaveId: typeof item.slaveId === 'number' ? item.slaveId : undefined,
        ...convertItem(item, line),
      };
    },
    readStatedRow: (line) => readStatedItem?.(getItem(line - 1)),
  });
  return { value: { profile, createConverter } };
}
