import { importRow, importText } from '../../../test/helpers/services/import';

it('warns about a last address that does not fit the type', () => {
  expect(importRow({ 'End address': '101' })).toMatchObject({ warning: { cause: 'length' } });
});

it.each([
  ['Ogniwa 1-16', 16, 1],
  ['Stroom L1, L2, L3', 3, 1],
  ['Akım R/S/T', 3, 1],
  ['Relays 1-16', 1, 0],
  ['Voltage, H1 magnitude, %', 3, 0],
])('for %s, followed by address %i, reports %i warnings', (label, nextAddress, warningCount) => {
  const text = `Address;Name;Type\n0;${label};u16\n${nextAddress};Mode;u16`;
  expect(importText(text, { fc: 3 }).warningRows).toHaveLength(warningCount);
});

it('warns about a coil whose type has several bits', () => {
  expect(importRow({ Type: 'bool32' }, { fc: 1 })).toMatchObject({ warning: { cause: 'coil' } });
});

it.each(['32-bit', 'zajmuje 2 rejestry'])(
  'warns about a row without a type that contains %s',
  (remark) => {
    const text = `Address;Name;Notes\n0;Energy;${remark}\n2;Mode;`;
    expect(importText(text, { fc: 3, dataType: 'uint16' }).warningRows).toMatchObject([
      { warning: { cause: 'length' } },
    ]);
  },
);

it.each([
  ['One for each of 8 strings', 1],
  ['8 strings', 1],
  ['String 8', 0],
])(
  'for the remark %s, before a gap of 8 registers, reports %i warnings',
  (remark, warningCount) => {
    const text = `Address;Name;Type;Notes\n0;Current;u16;${remark}\n8;Mode;u16;`;
    expect(importText(text, { fc: 3 }).warningRows).toHaveLength(warningCount);
  },
);
