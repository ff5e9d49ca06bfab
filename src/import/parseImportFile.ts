import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { parseJsonObject } from '../models/schema/json';
import { findFileSizeError } from '../models/text/fileSize';
import type { ParseResult } from '../models/text/parseResult';
import { isUnicode } from './formats/encodings';
import { parseMbmap } from './formats/mbmap';
import { parseProfileJson } from './formats/profileJson';
import { parseTextFile } from './formats/textFile';
import { findFormatError } from './formats/unsupportedFormats';
import { isZipArchive, parseWorkbook } from './formats/workbook';
import type { ImportSource } from './importSource';
import { MAX_IMPORT_SIZE_MB } from './limits';

export interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

/** Also matches after one stray line, so that such a file gets a JSON error instead of being read as a table. */
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{\]])|^.*\r?\n\{\s*"\w+":/;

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

/** Parses any format but a workbook, and recognises it by its content. */
export function parseImportFile(bytes: Uint8Array, fileName: string): ParseResult<ImportSource> {
  const text = legacyHookDecode(bytes, 'utf-8');
  if (JSON_START_PATTERN.test(text)) {
    return isUnicode(bytes)
      ? parseJsonFile(text)
      : { error: 'This JSON file is not Unicode. Save it as UTF-8.' };
  }
  const error = findFormatError(text, fileName);
  return error ? { error } : parseTextFile(bytes, fileName);
}

/** Parses a file of any format. After signal aborts, the result is meaningless. */
export async function openImportFile(
  { bytes, name }: ImportFile,
  signal?: AbortSignal,
): Promise<ParseResult<ImportSource>> {
  const error = findFileSizeError(bytes.length, MAX_IMPORT_SIZE_MB);
  if (error) {
    return { error };
  }
  return isZipArchive(bytes) ? parseWorkbook(bytes, name, signal) : parseImportFile(bytes, name);
}
