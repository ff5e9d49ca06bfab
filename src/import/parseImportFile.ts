import { parseJsonObject } from '../models/schema/json';
import { createProfile } from '../models/schema/profile';
import type { ParseResult } from '../models/text/parseResult';
import { decodeFileText } from './decodeFileText';
import type { ImportSource } from './importSource';
import { parseMbmap } from './mbmap';
import { parseProfileJson } from './profileJson';
import { createTableConverter } from './table/createTableConverter';
import { parseTable } from './table/parseTable';

/** Also matches after one stray line, so that such a file gets a JSON error instead of being read as a table. */
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{\]])|^.*\r?\n\{\s*"\w+":/;
/** The extension, and the timestamp that createFileName puts before it. */
const FILE_NAME_END_PATTERN = /(-\d{4}-\d\d-\d\d-\d{6})?\.\w+$/;
const BINARY_PATTERN = /^%PDF|\0/;

function parseJsonFile(text: string): ParseResult<ImportSource> {
  const { value: file, error } = parseJsonObject(text);
  if (error !== undefined) {
    return { error };
  }
  if ('mbmap' in file) {
    return parseMbmap(file);
  }
  if ('registers' in file) {
    return parseProfileJson(file);
  }
  return {
    error:
      'profiles' in file
        ? 'This file is a backup. Open it with Restore in Settings.'
        : 'This JSON file is neither a Twinlead profile nor an mbmap register map.',
  };
}

/** Recognises the format by content. The caller checks the size first, with findFileSizeError. */
export function parseImportFile(bytes: Uint8Array, fileName: string): ParseResult<ImportSource> {
  const text = decodeFileText(bytes);
  if (BINARY_PATTERN.test(text)) {
    return { error: 'This is not a text file. If it is a spreadsheet, save it as CSV first.' };
  }
  if (JSON_START_PATTERN.test(text)) {
    return parseJsonFile(text);
  }
  const { value: table, error } = parseTable(text, fileName);
  if (error !== undefined) {
    return { error };
  }
  return {
    value: {
      profile: createProfile({
        id: 'import',
        createdAt: 0,
        name: fileName.replace(FILE_NAME_END_PATTERN, ''),
      }),
      rowCount: table.rows.length,
      table,
      createConverter: (userChoices) => createTableConverter(table, userChoices),
    },
  };
}
