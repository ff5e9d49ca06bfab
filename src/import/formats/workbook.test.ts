import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createWorkbook } from '../../../test/helpers/data/workbook';
import { convertAllRows } from '../importSource';
import { openImportFile } from '../parseImportFile';

const HEADER = ['Name', 'Address', 'Type', 'Scale'];
const METER_ROWS = [['Meter'], [], HEADER, ['Voltage', 0, 'u16', 0.1 + 0.2]];
const TWO_LISTS = createWorkbook({ Meter: METER_ROWS, Pump: [HEADER, ['Speed', 0, 'u16']] });

async function createConverter(bytes, choices = {}) {
  return (await openImportFile({ name: 'map.xlsx', bytes })).value.createConverter(choices);
}

function replaceXml(bytes, path, text, replacement) {
  const files = unzipSync(bytes);
  return zipSync({ ...files, [path]: strToU8(strFromU8(files[path]).replace(text, replacement)) });
}

function addCell(column, row) {
  const xml = `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>$&`;
  return replaceXml(
    createWorkbook({ Meter: METER_ROWS }),
    'xl/worksheets/sheet1.xml',
    '</sheetData>',
    xml,
  );
}

/** Gives the scale cell of METER_ROWS a number format. */
function formatScaleCell(formatId, formatsXml) {
  const styles = `<styleSheet>${formatsXml}<cellXfs><xf/><xf numFmtId="${formatId}"/></cellXfs></styleSheet>`;
  const files = unzipSync(createWorkbook({ Meter: METER_ROWS }));
  const bytes = replaceXml(
    zipSync({ ...files, 'xl/styles.xml': strToU8(styles) }),
    'xl/_rels/workbook.xml.rels',
    /<Relationship .*Type="(.*?)worksheet".*?>/,
    '$&<Relationship Id="rId2" Type="$1styles" Target="styles.xml"/>',
  );
  return replaceXml(bytes, 'xl/worksheets/sheet1.xml', 'r="D4"', '$& s="1"');
}

it('reads the only register list of a workbook, with its row numbers', async () => {
  const bytes = createWorkbook({
    History: [
      ['Revision', 'Change'],
      [1, 'First'],
    ],
    Meter: METER_ROWS,
  });
  expect(convertAllRows(await createConverter(bytes, { fc: 3 }))).toMatchObject([
    { line: 4, register: { label: 'Voltage', scale: 0.3 } },
  ]);
});

it('asks for the sheet if several list registers', async () => {
  expect(await createConverter(TWO_LISTS)).toMatchObject({
    rowCount: 0,
    fileQuestions: [{ answers: [{ label: 'Meter' }, { label: 'Pump' }], currentAnswer: undefined }],
  });
});

it('reads the chosen sheet', async () => {
  const converter = await createConverter(TWO_LISTS, { sheet: 'Pump', fc: 3 });
  expect(convertAllRows(converter)).toMatchObject([{ register: { label: 'Speed' } }]);
});

it('reads the table from the sheet name', async () => {
  const converter = await createConverter(createWorkbook({ 'Input registers': METER_ROWS }));
  expect(convertAllRows(converter)).toMatchObject([{ register: { fc: 4 } }]);
});

it('ignores a sheet that is a chart', async () => {
  const bytes = replaceXml(TWO_LISTS, 'xl/_rels/workbook.xml.rels', '/worksheet"', '/chartsheet"');
  expect((await createConverter(bytes)).table.sheetName).toBe('Pump');
});

it('ignores a stray value in the last cell of a sheet', async () => {
  expect((await createConverter(addCell('XFD', 1_048_576))).rowCount).toBe(1);
});

it('reads a large sheet without a Worker', async () => {
  jest.useRealTimers();
  const rows = Array.from({ length: 4000 }, (_, index) => [`Cell ${index}`, index, 'u16']);
  const converter = await createConverter(createWorkbook({ Cells: [HEADER, ...rows] }));
  expect(converter.rowCount).toBe(4000);
});

it('stops parsing when the signal aborts', async () => {
  const controller = new AbortController();
  const result = openImportFile({ name: 'map.xlsx', bytes: TWO_LISTS }, controller.signal);
  controller.abort();
  expect((await result).value).toBeUndefined();
});

it('warns about a scale cell whose formula has failed', async () => {
  const bytes = replaceXml(
    createWorkbook({ Meter: METER_ROWS }),
    'xl/worksheets/sheet1.xml',
    /<c r="D4">.*?<\/c>/,
    '<c r="D4" t="e"><v>#REF!</v></c>',
  );
  expect(convertAllRows(await createConverter(bytes, { fc: 3 }))).toMatchObject([
    { warnings: [{ reason: 'The scale “#REF!” is not a number' }] },
  ]);
});

it.each([
  [9, '', { scale: 30, unit: '%' }],
  [164, '<numFmt numFmtId="164" formatCode="0.0 %"/>', { scale: 30, unit: '%' }],
  [164, '<numFmt numFmtId="164" formatCode="0.0\\%"/>', { scale: 0.3 }],
])('reads 0.3 in the number format %i %s as %j', async (formatId, formatsXml, expected) => {
  const converter = await createConverter(formatScaleCell(formatId, formatsXml), {
    fc: 3,
    scaleMode: 'multiply',
  });
  expect(convertAllRows(converter)).toMatchObject([{ register: expected }]);
});

it.each([
  ['a truncated workbook', () => TWO_LISTS.slice(0, 300), 'damaged'],
  ['a row number that Excel does not have', () => addCell('A', 2e9), 'damaged'],
  ['another ZIP archive', () => zipSync({ 'a.txt': new Uint8Array(1) }), 'not an Excel workbook'],
  ['a workbook of prose', () => createWorkbook({ Cover: [['Manual']] }), 'No register addresses'],
  ['21 MB unpacked', () => zipSync({ 'a.xml': new Uint8Array(21 << 20) }), 'limit of 20 MB'],
])('rejects %s', async (_, createBytes, cause) => {
  expect((await openImportFile({ name: 'map.xlsx', bytes: createBytes() })).error).toContain(cause);
});
