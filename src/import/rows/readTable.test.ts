import { importRow, importText } from '../../../test/helpers/services/import';

it.each([{ Access: 'R/W' }, { Notes: 'Read with FC03' }, { Notes: 'Coil' }, { FC03: 'x' }])(
  'warns about an input register with %j',
  (cells) => {
    expect(importRow(cells, { fc: 4 })).toMatchObject({ warning: { cause: 'section' } });
  },
);

it.each(['Heating coil', 'FC03 or FC04'])(
  'accepts an input register with the remark %s',
  (Notes) => {
    expect(importRow({ Notes, Scale: '1' }, { fc: 4 }).fc).toBe(4);
  },
);

it.each([
  ['Table', 'Holding', 'Coil'],
  ['Category', 'Holding', 'Coil'],
  ['Function code', '03', '01'],
  ['Type', 'uint16', 'Coil'],
  ['Type', 'uint16', 'BOOL'],
])(
  'warns about an empty %s cell below a coil, in a column of %s and %s',
  (header, registerCell, coilCell) => {
    const text = `Address;Name;${header}\n0;Speed;${registerCell}\n1;Ramp;\n8;Pump;${coilCell}\n9;Fan;`;
    const boolTables = new Map([['bool', 1]]);
    expect(importText(text, { fc: 3, dataType: 'uint16', boolTables }).warningRows).toMatchObject([
      { label: 'Fan', warning: { cause: 'section' } },
    ]);
  },
);

it.each([[{ Table: 'Input (1x)' }], [{ Table: 'Input', Type: 'bool' }]])(
  'asks for the table of %j',
  (cells) => {
    expect(importRow(cells).missingChoice).toBe('namedTables');
  },
);

it('reads the table from a column of groups that are table names', () => {
  expect(importRow({ Category: 'Input registers' }).fc).toBe(4);
});

describe('two sections with the same addresses', () => {
  const text = 'Address;Name;Type\nBoiler\n0;Flow;u16\nChiller\n0;Level;u16';

  it('are held if both are given one table', () => {
    const sectionTables = new Map([
      ['2', 3],
      ['4', 3],
    ]);
    expect(importText(text, { sectionTables }).warningRows).toMatchObject(
      Array(2).fill({ warning: { reason: expect.stringContaining('another device') } }),
    );
  });

  it('are imported from different tables', () => {
    const sectionTables = new Map([['2', 4]]);
    expect(importText(text, { sectionTables, fc: 3 }).registers).toMatchObject([
      { fc: 4 },
      { fc: 3 },
    ]);
  });
});
