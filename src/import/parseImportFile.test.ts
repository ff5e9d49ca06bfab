import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { importText } from '../../test/helpers/services/import';
import { parseBackup } from '../models/schema/backup';
import { findFileSizeError } from '../models/text/fileSize';
import { convertAllRows } from './importSource';
import { parseImportFile } from './parseImportFile';
import { QUESTION_TEXTS } from './questions/questionTexts';
import { createRowQuestion, describeAnswer, listChoiceUsages } from './questions/rowQuestions';

const CHOICES = { addressing: 'modicon', wordOrder: 'AB_CD' };

describe('encodings', () => {
  const windowsBytes = readFileSync('test/fixtures/import/heat-pump-windows-1252.csv');
  const text = windowsBytes.toString('latin1');

  it.each([
    ['Windows-1252', windowsBytes],
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${text}`)],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ])('reads %s', (_, bytes) => {
    expect(importText(bytes, CHOICES).registers).toMatchObject([
      { label: 'Außentemperatur', fc: 4, address: 0, dataType: 'int16', scale: 0.1, unit: '°C' },
      { label: 'Wärmemenge der Heizung', fc: 4, address: 2, dataType: 'uint32', scale: 0.001 },
      { label: 'Betriebsart', fc: 3, address: 0, dataType: 'uint16', scale: 1, unit: '' },
    ]);
  });

  it.each(['utf8', 'latin1'])('reads %s whose first non-ASCII byte comes late', (encoding) => {
    const rows = [
      'Name,Address,Type,Unit',
      ...Array.from({ length: 500 }, (_, index) => `Voltage,${40001 + index},u16,V`),
      'Room,40600,u16,°C',
    ].join('\n');
    expect(importText(Buffer.from(rows, encoding), CHOICES).registers[500].unit).toBe('°C');
  });
});

describe('refusals', () => {
  const createTable = (rowCount) => `Name,Address\n${'Flow,1\n'.repeat(rowCount)}`;

  it.each([
    ['an empty file', '\r\n', 'This file is empty'],
    ['a binary file', '\xD0\xCF\x11\xE0\0\0', 'save it as CSV'],
    ['HTML', '<!DOCTYPE html>\n<table><tr><td>1</td></tr></table>', 'This is an HTML page'],
    ['HTML below a title', 'Map\n<tr><td> 1 </td></tr>', 'This is an HTML page'],
    ['100,001 lines', `${'\n'.repeat(100_000)}Flow,1`, 'more than 100000 lines'],
    ['prose', 'Dear customer,\nthank you.', 'No register addresses'],
    ['broken JSON', '{"registers": [', 'not valid JSON'],
    ['JSON with a repeated key', '{"registers": [], "registers": []}', 'same key twice'],
    ['other JSON', '{"name": "app"}', 'neither a Twinlead profile'],
    ['a backup', '{"version": 1, "profiles": []}', 'Restore in Settings'],
    ['20,001 rows', createTable(20_001), 'more than 20000 rows'],
    ['201 columns', `Flow${',1'.repeat(200)}`, 'more than 200 columns'],
  ])('rejects %s with the cause', (_, text, cause) => {
    expect(() => importText(text)).toThrow(cause);
  });

  it('accepts exactly 20,000 rows', () => {
    const source = parseImportFile(Buffer.from(createTable(20_000)), 'a.csv').value;
    expect(source.createConverter({}).rowCount).toBe(20_000);
  });

  it('accepts a file of exactly the size limit', () => {
    expect(findFileSizeError(5_242_880, 5)).toBeNull();
  });

  it('rejects a file one byte over the size limit', () => {
    expect(findFileSizeError(5_242_881, 5)).toBe('This file is larger than the limit of 5 MB.');
  });
});

describe('no input makes a parser throw', () => {
  const createWordArbitrary = (text) => fc.constantFrom(...text.split('|'));
  const createAnswerArbitrary = (name) =>
    fc.constantFrom(...QUESTION_TEXTS[name].answers.map(({ value }) => value));
  const choices = fc.record(
    {
      addressing: createAnswerArbitrary('addressing'),
      radix: createAnswerArbitrary('radix'),
      fc: fc.constantFrom(1, 3, 4),
      dataType: createWordArbitrary('uint16|float32|string|skip'),
      wordOrder: fc.constant('CD_AB'),
      scaleMode: createAnswerArbitrary('scaleMode'),
      limitBasis: createAnswerArbitrary('limitBasis'),
      typeDefinitions: fc.double().map((scale) => new Map([['2', { dataType: 'int16', scale }]])),
    },
    { requiredKeys: ['addressing', 'fc'] },
  );
  const headerCell = createWordArbitrary(
    'Name|Type|Scale|Unit|Offset|FC|Bit|Bit count|Length|Min|Max|Slave ID|Enum|Access|Word order|Decimals',
  );
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.double().map(String),
    fc.integer({ min: -2, max: 20 }).map(String),
    createWordArbitrary(
      '|"|40001|0xFFFF|5.17|9-2|1/0|0/0|10^99|1e999|0,001|x10|0V|0.1V|int|bool|string[999]|0=a;0x1=b|-0=a;1=b|{"a":1}|{|coil',
    ),
  );
  const table = fc
    .tuple(
      fc.array(headerCell),
      fc.array(fc.tuple(fc.nat(70_000), fc.array(cell))),
      createWordArbitrary(',|;|\t'),
    )
    .map(([header, rows, delimiter]) =>
      [['Address', ...header], ...rows.map((row) => row.flat())]
        .map((row) => row.join(delimiter))
        .join('\n'),
    );
  const overrides = fc.dictionary(
    createWordArbitrary(
      'id|name|address|type|dataType|bit|bits|length|enum|enums|sentinels|scale|unit_id|baudrate|valueLabels|registers|version|__proto__',
    ),
    fc.oneof(fc.jsonValue({ maxDepth: 2 }), cell, createWordArbitrary('constructor|string|bool')),
    { maxKeys: 2 },
  );
  const createJson = (file, register) =>
    fc.tuple(overrides, fc.array(overrides)).map(([changes, items]) =>
      JSON.stringify({
        ...file,
        registers: items.map((item) => ({ ...register, ...item })),
        ...changes,
      }),
    );

  it.each([
    ['bytes', fc.uint8Array({ maxLength: 300 })],
    ['JSON', fc.json()],
    ['tables', table],
    [
      'maps',
      createJson(
        { mbmap: 2, vendor: 'A', model: 'B' },
        { name: 'C', area: 'input', address: 1, type: 'uint16' },
      ),
    ],
    [
      'profiles',
      createJson(
        { name: 'A', slaveId: 1, pollMs: 500, timeoutMs: 500, profiles: [] },
        { label: 'B', fc: 3 },
      ),
    ],
  ])('for arbitrary %s', (_, content) => {
    const property = fc.property(content, choices, (file, userChoices) => {
      const bytes = Uint8Array.from(Buffer.from(file));
      parseBackup(bytes);
      const { value: source, error } = parseImportFile(bytes, 'map');
      if (!source) {
        return error.length > 0;
      }
      const converter = source.createConverter(userChoices);
      const rows = convertAllRows(converter);
      for (const question of listChoiceUsages(rows).map(createRowQuestion)) {
        question.answers.forEach((answer) => describeAnswer(converter, question, answer, 'hex'));
      }
      return rows.every((row) => 'register' in row || row.reason.length > 0);
    });
    expect(() => fc.assert(property, { numRuns: 200 })).not.toThrow();
  });
});

it('skips a register whose id cannot be converted to a string', () => {
  const register = { id: { toString: null }, label: 'Flow', fc: 3 };
  const profile = { name: 'Pump', slaveId: 1, pollMs: 500, timeoutMs: 500, registers: [register] };
  expect(importText(JSON.stringify(profile)).skippedRows).toHaveLength(1);
});
