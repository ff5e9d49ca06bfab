import { migrateFormat1 } from '../../models/schema/format1';
import { findVersionError, FORMAT_VERSION } from '../../models/schema/formatVersion';
import { isJsonObject, type JsonObject } from '../../models/schema/json';
import { parseHandEditedFields } from '../../models/schema/parseFields';
import { profileSchema, type Profile } from '../../models/schema/profile';
import { registerSchema } from '../../models/schema/register';
import type { ParseResult } from '../../models/text/parseResult';
import {
  getRowId,
  pickValidFields,
  type ImportSource,
  type RowResult,
  type StatedRow,
} from '../importSource';
import { createJsonSource } from './jsonSource';

/** Writes one register a line, which keeps a full profile far below the import size limit. */
export function formatProfileJson({ registers, ...fields }: Profile): string {
  const fieldLines = Object.entries({ version: FORMAT_VERSION, ...fields }).map(
    ([key, value]) => `  "${key}": ${JSON.stringify(value)},\n`,
  );
  const registerLines = registers.map((register) => `\n    ${JSON.stringify(register)}`);
  return `{\n${fieldLines.join('')}  "registers": [${registerLines.join(',')}\n  ]\n}\n`;
}

function hasDistinctIds(items: unknown): boolean {
  return (
    Array.isArray(items) &&
    new Set(items.filter(isJsonObject).map(({ id }) => id)).size === items.length
  );
}

function readStatedItem({ id, ...item }: JsonObject): StatedRow {
  // This repairs the hand-edited fields of item in place.
  parseHandEditedFields(registerSchema, item);
  return { fields: pickValidFields(item), warnings: [] };
}

export function parseProfileJson(file: JsonObject): ParseResult<ImportSource> {
  const error = findVersionError(file);
  if (error) {
    return { error };
  }
  migrateFormat1(file);
  const result = parseHandEditedFields(profileSchema, {
    id: 'import',
    createdAt: 0,
    updatedAt: 0,
    ...file,
    registers: [],
  });
  if (result.error !== undefined) {
    return { error: `This profile is not valid. ${result.error}` };
  }
  // Copying a line in a text editor repeats its id.
  const keepsIds = hasDistinctIds(file.registers);
  const convertItem = (item: JsonObject, line: number): RowResult => {
    const id = (keepsIds && item.id) || getRowId(line);
    const register = parseHandEditedFields(registerSchema, { ...item, id });
    return register.error === undefined ? { register: register.value } : { reason: register.error };
  };
  const source = createJsonSource(result.value, file.registers, convertItem, readStatedItem);
  return source.value
    ? { value: { ...source.value, statesFraming: Boolean(file.framing) } }
    : source;
}
