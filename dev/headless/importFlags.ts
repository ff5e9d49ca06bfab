import { parseArgs } from 'node:util';

import { normalizeEncoding } from '@exodus/bytes/encoding.js';

import {
  setChoice,
  type ChoiceName,
  type ImportChoices,
  type TypeDefinition,
} from '../../src/import/choices';
import { FIELDS } from '../../src/import/columns/columnNames';
import { ENCODING_NAMES } from '../../src/import/formats/encodings';
import { MAX_COLUMN_COUNT } from '../../src/import/limits';
import { assignColumn, dismissColumn } from '../../src/import/questions/fileQuestions';
import { QUESTION_TEXTS } from '../../src/import/questions/questionTexts';
import { DATA_TYPES } from '../../src/modbus/values/dataTypes';
import { parseIntegerOption } from './commandLine';

interface Flag {
  flag: string;
  /** The placeholder for the key, if the flag takes KEY=VALUE. */
  keyName?: string;
  /** The placeholder for the value, if the choice has no list of answers. */
  valueName?: string;
}

const FLAGS: Record<ChoiceName, Flag> = {
  sheet: { flag: 'sheet', valueName: 'NAME' },
  encoding: { flag: 'encoding', valueName: 'NAME' },
  columns: { flag: 'column', keyName: 'FIELD', valueName: 'NUMBER|none' },
  dismissedColumns: { flag: 'ignore-column', valueName: 'NUMBER' },
  radix: { flag: 'radix' },
  addressing: { flag: 'addressing' },
  firstReference: { flag: 'first-reference' },
  shortAddressing: { flag: 'short-addressing' },
  fc: { flag: 'fc' },
  sectionTables: { flag: 'section', keyName: 'LINE' },
  namedTables: { flag: 'table-name', keyName: 'NAME' },
  boolTables: { flag: 'bool-table', keyName: 'NAME' },
  dataType: { flag: 'type' },
  typeDefinitions: { flag: 'type-name', keyName: 'NAME', valueName: 'TYPE[:SCALE]' },
  lengthUnit: { flag: 'length' },
  lengthReadings: { flag: 'row-length', keyName: 'LINE' },
  textLengthUnit: { flag: 'text-length' },
  wordOrder: { flag: 'word-order' },
  namedOrders: { flag: 'order-name', keyName: 'NAME' },
  wordPairing: { flag: 'word-pairs' },
  namedWordPairing: { flag: 'named-word-pairs' },
  otherWordPairs: { flag: 'word-pair', keyName: 'WORD/WORD' },
  decimalSeparator: { flag: 'decimal-mark' },
  scaleMode: { flag: 'scale' },
  namedAccess: { flag: 'access-name', keyName: 'NAME' },
  limitBasis: { flag: 'limits' },
};
const CHOICE_NAMES = Object.keys(FLAGS) as ChoiceName[];

function listAnswerValues(name: ChoiceName): unknown[] {
  return QUESTION_TEXTS[name as keyof typeof QUESTION_TEXTS].answers.map(({ value }) => value);
}

/** Returns the syntax of the flag for a choice, or for one key of it. */
export function formatFlag(name: ChoiceName, key = FLAGS[name].keyName): string {
  const { flag, valueName = listAnswerValues(name).join('|') } = FLAGS[name];
  return `--${flag} ${key === undefined ? '' : `${key}=`}${valueName}`;
}

function parseListValue<Value>(flag: string, text: string, values: readonly Value[]): Value {
  const value = values.find((candidate) => String(candidate) === text.replace(/^0+/, ''));
  if (value === undefined) {
    throw new Error(`--${flag} must be one of ${values.join(', ')}, received ${text}`);
  }
  return value;
}

function parseColumnIndex(flag: string, text: string): number {
  return parseIntegerOption(flag, text, { min: 1, max: MAX_COLUMN_COUNT }) - 1;
}

function parseTypeDefinition(flag: string, text: string): TypeDefinition {
  const [dataType, scale = '1'] = text.split(':');
  return {
    dataType: parseListValue(flag, dataType, [...DATA_TYPES, 'skip'] as const),
    scale: Number(scale),
  };
}

function parseEncoding(text: string): string {
  const encoding = Object.hasOwn(ENCODING_NAMES, text) ? text : normalizeEncoding(text);
  if (encoding === null) {
    throw new Error(`--encoding must be a name such as windows-1252 or gbk, received ${text}`);
  }
  return encoding;
}

function applyFlag(choices: ImportChoices, name: ChoiceName, argument: string): ImportChoices {
  const { flag, keyName } = FLAGS[name];
  const [, key, text = argument] = (keyName && /^(.+)=(.+)$/.exec(argument)) || [];
  if (keyName && key === undefined) {
    throw new Error(`expected ${formatFlag(name)}, received ${argument}`);
  }
  switch (name) {
    case 'sheet':
      return { ...choices, sheet: text };
    case 'encoding':
      return { ...choices, encoding: parseEncoding(text) };
    case 'columns': {
      const index = text === 'none' ? null : parseColumnIndex(flag, text);
      return assignColumn(choices, parseListValue(flag, key, FIELDS), index);
    }
    case 'dismissedColumns':
      return dismissColumn(choices, parseColumnIndex(flag, text));
    default: {
      const value =
        name === 'typeDefinitions'
          ? parseTypeDefinition(flag, text)
          : parseListValue(flag, text, listAnswerValues(name));
      return setChoice(choices, { name, key: key?.toLowerCase() }, value);
    }
  }
}

export function parseImportFlags(args: string[]): { path: string; choices: ImportChoices } {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      CHOICE_NAMES.map((name) => [FLAGS[name].flag, { type: 'string', multiple: true } as const]),
    ),
  });
  if (positionals.length !== 1) {
    const flags = CHOICE_NAMES.map((name) => `[${formatFlag(name)}]`);
    throw new Error(`usage: import FILE ${flags.join(' ')}`);
  }
  let choices: ImportChoices = {};
  for (const name of CHOICE_NAMES) {
    for (const argument of values[FLAGS[name].flag] ?? []) {
      choices = applyFlag(choices, name, argument);
    }
  }
  return { path: positionals[0], choices };
}
