import { readFileSync } from 'node:fs';

import { parseImportFlags } from '../dev/headless/importFlags';
import cases from './fixtures/import/cases/index.json';
import { importText } from './helpers/services/import';

/** What the preview raises for the files that cannot be read without the user. */
const OPEN_POINTS = {
  'references-from-40000.csv': { flags: ['--first-reference', '40000'] },
  'two-scale-columns.csv': { flags: ['--column', 'scale=6'] },
  'heat-meter-windows-1252.csv': { flags: ['--encoding', 'windows-1252'] },
  'short-table-gbk.csv': { flags: ['--encoding', 'gbk'] },
  'scale-in-range.csv': { cause: 'arithmetic' },
  'remark-with-two-operations.csv': { cause: 'arithmetic' },
  'length-header-french.csv': { cause: 'length' },
  'length-exceeds-type.csv': { flags: ['--bool-table', 'BIT=register'], cause: 'length' },
  'array-row.csv': { flags: ['--ignore-column', '7', '--column', 'length=9'], cause: 'length' },
};
const TABLE_CASES = cases
  .filter(({ expected }) => expected.length > 0)
  .map((testCase) => ({ ...testCase, ...OPEN_POINTS[testCase.file] }));

function importCase({ file, importArguments }, flags = []) {
  const { choices } = parseImportFlags([file, ...importArguments, ...flags]);
  return importText(readFileSync(`test/fixtures/import/cases/${file}`), choices, file);
}

function matchRegisters(expected) {
  return expect.arrayContaining(
    expected.map(({ label, ...fields }) =>
      expect.objectContaining({ ...fields, label: expect.stringContaining(label) }),
    ),
  );
}

it.each(TABLE_CASES.filter(({ cause }) => !cause))('reads $file', (testCase) => {
  expect(importCase(testCase, testCase.flags).registers).toEqual(matchRegisters(testCase.expected));
});

it.each(TABLE_CASES.filter(({ flags }) => flags))('waits for an answer about $file', (testCase) => {
  const labels = importCase(testCase).registers.map(({ label }) => label);
  expect(labels).not.toContain(testCase.expected[0].label);
});

it.each(TABLE_CASES.filter(({ cause }) => cause))('reports warning rows for $file', (testCase) => {
  expect(importCase(testCase, testCase.flags).warningRows).toMatchObject(
    testCase.expected.map(({ label }) => ({ label, warning: { cause: testCase.cause } })),
  );
});

it.each(['esphome-config.yaml', 'config.txt'])('rejects YAML in a file named %s', (fileName) => {
  const bytes = readFileSync('test/fixtures/import/cases/esphome-config.yaml');
  expect(() => importText(bytes, {}, fileName)).toThrow('This is a YAML file');
});
