import { importText } from '../../../test/helpers/services/import';

function importRows(rows, choices = {}) {
  return importText(`Address;Name;Type;Notes\n${rows}`, { addressing: 'zero-based', ...choices });
}

it.each([
  ['Coil Status', 1],
  ['2.3 Read discrete inputs (FC02)', 2],
  ['# 04 - READ INPUT REGISTER', 4],
  ['输入寄存器', 4],
])('reads the table from the title %s', (title, fc) => {
  expect(importRows(`${title}\n7;Run;bool`).registers).toMatchObject([{ fc }]);
});

it.each([
  'Spulen',
  ';Sorties TOR',
  ';;Relais',
  '3. Катушки;(0x)',
  'Fan coils',
  '风机 coils',
  'Digital inputs',
])('ends a section at the title %s, and asks for the table', (title) => {
  expect(importRows(`Holding registers\n0;Speed;u16\n${title}\n7;Run;u16`)).toMatchObject({
    registers: [{ label: 'Speed' }],
    skippedRows: [{ label: 'Run', missingChoice: 'sectionTables' }],
  });
});

it('does not end a section at a remark that continues on the next line', () => {
  const rows = 'Holding registers\n0;Mode;u16;Set it\n;;;while stopped\n1;Speed;u16';
  expect(importRows(rows).registers.at(-1)).toMatchObject({ label: 'Speed', fc: 3 });
});

it('ends a section where the addresses start again', () => {
  const rows = 'Holding registers\n0;Speed;u16\n1;Ramp;u16\n\n0;Run;u16';
  expect(importRows(rows).skippedRows).toMatchObject([{ missingChoice: 'sectionTables' }]);
});

describe('with two titles that name no table', () => {
  const rows = 'Messwerte\n0;Flow;u16\nParameter\n100;Mode;u16';

  it('applies a separate answer to each section', () => {
    const sectionTables = new Map([['2', 4]]);
    expect(importRows(rows, { sectionTables, fc: 3 }).registers).toMatchObject([
      { fc: 4 },
      { fc: 3 },
    ]);
  });

  it('uses the titles as groups', () => {
    expect(importRows(rows, { fc: 3 }).registers).toMatchObject([
      { group: 'Messwerte' },
      { group: 'Parameter' },
    ]);
  });

  it('warns if one answer produces duplicate addresses in a table', () => {
    const { warningRows } = importRows(rows.replace('100', '0'), { fc: 3 });
    expect(warningRows.map(({ warning }) => warning.cause)).toEqual(['section', 'section']);
  });
});

describe('a bool among numbers', () => {
  const rows = '0;Speed;u16\n9;Run;BOOL';

  it('does not inherit the table of the numbers', () => {
    expect(importRows(rows, { fc: 3 }).skippedRows).toMatchObject([
      { missingChoice: 'boolTables' },
    ]);
  });

  it.each([
    [1, 1],
    ['register', 3],
  ])('applies the answer %s', (answer, fc) => {
    const boolTables = new Map([['bool', answer]]);
    expect(importRows(rows, { fc: 3, boolTables }).registers[1].fc).toBe(fc);
  });
});

it.each(['2.;Cewki', '2.コイル', 'FC01: Spoelen', 'Kelat;luku 01;kirjoitus 05;bitti'])(
  'ends a section at the title %s',
  (title) => {
    const text = `Address;Name;Type;Unit\nHolding registers\n0;Setpoint;u16\n${title}\n5;Run;bool`;
    expect(importText(text).skippedRows.at(-1)).toMatchObject({
      label: 'Run',
      missingChoice: 'sectionTables',
    });
  },
);

it('asks for each block whose table is stated only in its first row', () => {
  const text = 'Address;Name;Type;FC\n0;Level;u16;4\n1;Flow;u16;\n10;Setpoint;u16;3\n11;Ramp;u16;';
  expect(importText(text).skippedRows.map(({ dependencies }) => dependencies.at(-1).key)).toEqual([
    '2',
    '4',
  ]);
});

it('asks about a bool below a title that looks like a register', () => {
  const text = 'Address;Name;Type\nHolding registers\n0;Setpoint;u16\n2;Spolar\n5;Run;bool';
  expect(importText(text).skippedRows.at(-1)).toMatchObject({
    label: 'Run',
    missingChoice: 'boolTables',
  });
});

it.each(['100;Mittaukset', '100-199;Mittaukset', '99;Input registers', '3000;Mittaukset'])(
  'ends a section at the heading %s, which has an address',
  (heading) => {
    const { skippedRows } = importRows(`Holding registers\n0;Mode;u16\n${heading} A\n100;Flow;u16`);
    expect(skippedRows).toMatchObject([
      { reason: 'It is read as a heading' },
      { missingChoice: 'sectionTables' },
    ]);
  },
);

it('skips a row whose address is a spreadsheet error, without ending the section', () => {
  expect(importRows('Holding registers\n#REF!;Mode;u16\n1;Flow;u16')).toMatchObject({
    registers: [{ fc: 3 }],
    skippedRows: [{ reason: 'The address “#REF!” is not understood' }],
  });
});

it.each([
  ['bools at another address below an empty line', '500;Door;bool\n\n800;Lamp;bool', ['2', '4']],
  [
    'a lower address below a header',
    '90;Speed;u16\nAddress;Name;Type;Notes\n4;Run;u16',
    ['2', '4'],
  ],
])('asks again for the table of %s', (_, rows, keys) => {
  expect(importRows(rows).skippedRows.map(({ dependencies }) => dependencies.at(-1).key)).toEqual(
    keys,
  );
});

it.each(['500;Door;bool\n\n501;Lamp;bool', '4;Speed;u16\nAddress;Name;Type;Notes\n90;Ramp;u16'])(
  'keeps %j in one section',
  (rows) => {
    expect(importRows(rows).skippedRows.map(({ missingChoice }) => missingChoice)).toEqual([
      'fc',
      'fc',
    ]);
  },
);
