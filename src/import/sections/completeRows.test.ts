import { createWorkbook } from '../../../test/helpers/data/workbook';
import { importRow, importText } from '../../../test/helpers/services/import';
import { formatProfileCsv } from '../formats/profileCsv';
import { convertAllRows } from '../importSource';
import { openImportFile } from '../parseImportFile';

it('skips the rows that only list the later words of a value', () => {
  const text = 'Address;Name;Type\n0;Energy;u64\n1;;\n2;;\n3;;\n4;Mode;u16';
  const { registers, skippedRows } = importText(text, {
    fc: 3,
    dataType: 'uint16',
    wordOrder: 'AB_CD',
  });
  expect(registers).toMatchObject([{ label: 'Energy' }, { label: 'Mode' }]);
  expect(skippedRows).toMatchObject([{ line: 3 }, { line: 4 }, { line: 5 }]);
});

it('applies a merged cell to the rows that it spans, and to no other', async () => {
  const rows = [
    ['Name', 'Address', 'Function code', 'Type', 'Scale'],
    ['Voltage', 0, 4, 's16', 0.1],
    ['Frequency', 1],
    ['Mode', 0, 3, 'u16'],
  ];
  const bytes = createWorkbook({ Meter: rows }, ['C2:C3', 'D2:D3', 'E2:E3']);
  const { value: source } = await openImportFile({ name: 'map.xlsx', bytes });
  expect(convertAllRows(source.createConverter({})).slice(1)).toMatchObject([
    { register: { fc: 4, dataType: 'int16', scale: 0.1 } },
    { register: { fc: 3, dataType: 'uint16', scale: 1 } },
  ]);
});

it('joins a label that runs over both lines of a merged address', async () => {
  const rows = [['Name', 'Address', 'Type'], ['Volume', 0, 'u16'], ['forward'], ['Mode', 1, 'u16']];
  const bytes = createWorkbook({ Meter: rows }, ['B2:B3']);
  const { value: source } = await openImportFile({ name: 'map.xlsx', bytes });
  expect(convertAllRows(source.createConverter({ fc: 3 }))).toMatchObject([
    { register: { label: 'Volume forward' } },
    { register: { label: 'Mode', group: '' } },
  ]);
});

it.each(['Reserved', 'Réservé', 'reserved 4', 'Reserved - factory only', 'Spare'])(
  'skips the row %s, although it has a type',
  (Name) => {
    expect(importRow({ Name }).reason).toBe('It is reserved');
  },
);

it('imports only the named rows of a list that is mostly bare addresses', () => {
  const text = '10,\n11,Pump speed\n12,\n13,\n14,';
  const choices = { addressing: 'zero-based', fc: 3, dataType: 'uint16' };
  expect(importText(text, choices).registers).toMatchObject([{ label: 'Pump speed' }]);
});

it('skips a row without a name whose remark says that it is reserved', () => {
  expect(importRow({ Name: '-', Notes: 'Reserved' }, { columns: { label: 0 } }).reason).toBe(
    'It is reserved',
  );
});

it('replaces a run of ditto marks with the cell above', () => {
  const text = 'Address;Name;Type;Scale\n0;Supply;s16;0.1\n1;Return;s16;〃\n2;Tank;〃;〃';
  expect(importText(text, { fc: 3 }).registers[2]).toMatchObject({ dataType: 'int16', scale: 0.1 });
});

it('warns about a ditto mark that may be the unit inch', () => {
  const text = 'Address;Name;Type;Unit\n0;Supply;s16;0.1 V\n1;Level;s16;″';
  expect(importText(text, { fc: 3 }).warningRows).toMatchObject([{ label: 'Level' }]);
});

it('keeps a quote as a label in a shared CSV', () => {
  const { registers } = importText('Address,Name,Type\n0,Flow,u16\n1,Mode,u16', { fc: 3 });
  registers[1].label = '"';
  expect(importText(formatProfileCsv({ slaveId: 1, registers })).registers[1].label).toBe('"');
});

it('does not give the bits below a title the address of the register above it', () => {
  const text = 'Address;Name;Type;Bit\n0;Alarms;u16;\n1;Speed;u16;\nAlarm legend\n;Overheat;;2';
  const { skippedRows } = importText(text, { fc: 3 });
  expect(skippedRows).toMatchObject([{ label: 'Overheat', reason: 'It has no address' }]);
});
