import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import type { ParseResult } from '../../models/text/parseResult';
import type { ImportSource } from '../importSource';
import { parseTable, type Table } from '../layout/parseTable';
import { splitTable } from '../layout/splitTable';
import { memoize } from '../memoize';
import { createEncodingQuestion } from '../questions/fileQuestions';
import { findEncodingCandidates, isUnicode } from './encodings';
import { createTableSource } from './tableSource';

/** Parses a table of delimited text. */
export function parseTextFile(bytes: Uint8Array, fileName: string): ParseResult<ImportSource> {
  const parseInEncoding = memoize((encoding: string): ParseResult<Table> => {
    const { value: grid, error } = splitTable(legacyHookDecode(bytes, encoding));
    return error === undefined ? parseTable({ ...grid, fileName }) : { error };
  });
  // The delimiters and digits are ASCII, so any encoding shows whether the file is a table.
  const hasUnicodeText = isUnicode(bytes);
  const { value: table, error } = parseInEncoding(hasUnicodeText ? 'utf-8' : 'windows-1252');
  if (error !== undefined) {
    return { error };
  }
  if (hasUnicodeText) {
    return { value: createTableSource(fileName, () => ({ table })) };
  }
  const { detectedEncoding, exampleLines } = findEncodingCandidates(bytes);
  return {
    value: createTableSource(fileName, ({ encoding = detectedEncoding }) => ({
      table: encoding ? parseInEncoding(encoding).value : undefined,
      question: createEncodingQuestion(exampleLines, encoding),
    })),
  };
}
