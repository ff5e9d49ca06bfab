import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import {
  ADDRESSINGS,
  RADIXES,
  SCALE_MODES,
  TEXT_LENGTH_UNITS,
  WORD_PAIRINGS,
  type ChoiceName,
  type ImportChoices,
  type TypeMeaning,
} from '../../src/import/choices';
import { convertAllRows, type RowProblem, type SkippedRow } from '../../src/import/importSource';
import { MAX_IMPORT_SIZE_MB } from '../../src/import/limits';
import { parseImportFile } from '../../src/import/parseImportFile';
import { FIELDS, type Field } from '../../src/import/table/columnNames';
import { MAX_COLUMN_COUNT } from '../../src/import/table/splitTable';
import { READ_FUNCTION_CODES } from '../../src/modbus/pdu/request';
import { DATA_TYPES, WORD_ORDERS } from '../../src/modbus/values/dataTypes';
import { findFileSizeError } from '../../src/models/text/fileSize';
import { parseIntegerOption, printJsonLine } from './commandLine';

/** The choices that take one value from a list. */
const LIST_FLAGS = {
  addressing: { flag: 'addressing', values: ADDRESSINGS },
  radix: { flag: 'radix', values: RADIXES },
  fc: { flag: 'fc', values: READ_FUNCTION_CODES },
  dataType: { flag: 'type', values: DATA_TYPES },
  wordOrder: { flag: 'word-order', values: WORD_ORDERS },
  wordPairing: { flag: 'word-pairs', values: WORD_PAIRINGS },
  scaleMode: { flag: 'scale', values: SCALE_MODES },
  textLengthUnit: { flag: 'text-length', values: TEXT_LENGTH_UNITS },
} as const;

function formatFlag(name: ChoiceName): string {
  if (name === 'columns') {
    return '--column FIELD=NUMBER|none';
  }
  return name === 'typeMeanings'
    ? '--type-name NAME=TYPE[:SCALE]'
    : `--${LIST_FLAGS[name].flag} ${LIST_FLAGS[name].values.join('|')}`;
}

function parseListValue<Value>(flag: string, text: string, values: readonly Value[]): Value {
  const value = values.find((candidate) => String(candidate) === text.replace(/^0+/, ''));
  if (value === undefined) {
    throw new Error(`--${flag} must be one of ${values.join(', ')}, received ${text}`);
  }
  return value;
}

function parseColumnFlag(text: string): [Field, number | null] {
  const [name, number] = text.split('=');
  const range = { min: 1, max: MAX_COLUMN_COUNT };
  return [
    parseListValue('column', name, FIELDS),
    number === 'none' ? null : parseIntegerOption('column', number ?? text, range) - 1,
  ];
}

function parseTypeNameFlag(text: string): [string, TypeMeaning] {
  const [, name, type, scale = '1'] = /^(.+)=(\w+)(?::(-?\d*\.?\d+))?$/.exec(text) ?? [];
  if (name === undefined) {
    throw new Error(`expected ${formatFlag('typeMeanings')}, received ${text}`);
  }
  const dataType = parseListValue('type-name', type, DATA_TYPES);
  return [name.toLowerCase(), { dataType, scale: Number(scale) }];
}

function parseCommandLine(args: string[]): { path: string; choices: ImportChoices } {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ...Object.fromEntries(
        Object.values(LIST_FLAGS).map(({ flag }) => [flag, { type: 'string' } as const]),
      ),
      column: { type: 'string', multiple: true, default: [] },
      'type-name': { type: 'string', multiple: true, default: [] },
    },
  });
  if (positionals.length !== 1) {
    const names = [...Object.keys(LIST_FLAGS), 'typeMeanings', 'columns'] as ChoiceName[];
    throw new Error(`usage: import FILE ${names.map((name) => `[${formatFlag(name)}]`).join(' ')}`);
  }
  const texts: Record<string, unknown> = values;
  const listChoices = Object.entries(LIST_FLAGS)
    .filter(([, { flag }]) => flag in texts)
    .map(([name, option]) => [
      name,
      parseListValue<unknown>(option.flag, String(texts[option.flag]), option.values),
    ]);
  const choices = {
    ...(Object.fromEntries(listChoices) as ImportChoices),
    columns: Object.fromEntries(values.column.map(parseColumnFlag)),
    typeMeanings: new Map(values['type-name'].map(parseTypeNameFlag)),
  };
  return { path: positionals[0], choices };
}

function describeProblem({ reason, missingChoice }: RowProblem): string {
  return missingChoice ? `${reason} (${formatFlag(missingChoice)})` : reason;
}

/** Prints the rows of the import preview. Rejects if the file has rows and all are skipped. */
export async function runImportCommand(args: string[]): Promise<void> {
  const { path, choices } = parseCommandLine(args);
  const sizeError = findFileSizeError((await stat(path)).size, MAX_IMPORT_SIZE_MB);
  if (sizeError) {
    throw new Error(sizeError);
  }
  const { value: source, error } = parseImportFile(await readFile(path), basename(path));
  if (error !== undefined) {
    throw new Error(error);
  }
  const rows = convertAllRows(source, choices);
  const skippedRows = rows.filter((row) => 'reason' in row);
  if (rows.length > 0 && skippedRows.length === rows.length) {
    const firstRowPerChoice = new Map<ChoiceName | undefined, SkippedRow>();
    for (const row of skippedRows) {
      if (!firstRowPerChoice.has(row.missingChoice)) {
        firstRowPerChoice.set(row.missingChoice, row);
      }
    }
    const lines = [...firstRowPerChoice.values()].map(
      (row) => `line ${row.line}: ${describeProblem(row)}`,
    );
    throw new Error(['No row can be imported.', ...lines].join('\n'));
  }
  printJsonLine({
    registers: rows.flatMap((row) => ('register' in row ? { ...row.register, id: undefined } : [])),
    skippedRows: skippedRows.map((row) => ({ line: row.line, reason: describeProblem(row) })),
  });
}
