import { importRow, importText } from '../../../test/helpers/services/import';
import { listRowRegisters } from '../importSource';
import { classifyRows, editRows, EMPTY_REVIEW } from '../review';

const ORDER = { wordOrder: 'CD_AB' };

function listAddresses(row) {
  return listRowRegisters(row).map(({ address }) => address);
}

it('warns about a last address that does not fit the type', () => {
  expect(importRow({ 'End address': '101' }, ORDER)).toMatchObject({
    warning: { cause: 'length' },
  });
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
    expect(importText(text, { fc: 3, dataType: 'uint16', ...ORDER }).warningRows).toMatchObject([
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

it.each([
  [{ Type: 'uint16[2]' }, [100, 101]],
  [{ Type: '3 x float' }, [100, 102, 104]],
  [{ Type: 'uint32', Words: '6' }, [100, 102, 104]],
  [{ Type: 'Coil', Address: '100-102' }, [100, 101, 102]],
  [{ Type: 'uint16[8]', Address: '65534' }, [65534, 65535]],
])('proposes one register per element of %j', (cells, expectedAddresses) => {
  expect(listAddresses(importRow(cells, ORDER))).toEqual(expectedAddresses);
});

it('proposes one wider value for a 16-bit type with two registers', () => {
  expect(importRow({ Words: '2' }, ORDER).register).toMatchObject({ dataType: 'uint32', ...ORDER });
});

it('proposes the type if the next row starts inside the length', () => {
  const text = 'Address;Name;Type;Words\n0;Flow;u16;4\n1;Mode;u16;1';
  expect(listAddresses(importText(text, { fc: 3 }).warningRows[0])).toEqual([0]);
});

it.each([
  ['One uint32', [{ label: 'Flow', dataType: 'uint32' }]],
  ['2 values', [{ label: 'Flow 1' }, { label: 'Flow 2' }]],
  ['One uint16', [{ label: 'Flow', dataType: 'uint16' }]],
])('resolves a length conflict with the answer %s', (answerLabel, expectedRegisters) => {
  const text = 'Address;Name;Type;Words\n0;Flow;u16;2';
  const choices = { fc: 3, ...ORDER };
  const { answers } = importText(text, choices).warningRows[0].warning;
  const answer = answers.find(({ label }) => label === answerLabel);
  expect(importText(text, answer.applyTo(choices)).registers).toMatchObject(expectedRegisters);
});

it('keeps the span of an array whose type is edited', () => {
  const row = importRow({ Type: 'uint16[4]' });
  const review = editRows(EMPTY_REVIEW, [row], { dataType: 'uint32' });
  expect(listAddresses(classifyRows([row], review).registerRows[0])).toEqual([100, 102]);
});

it('warns about untyped rows at every other address', () => {
  const text = 'Address;Name\n0;Mode\n1;Inflow\n3;Outflow\n5;Bypass\n20;State';
  const { warningRows } = importText(text, { fc: 3, dataType: 'uint16', wordOrder: 'AB_CD' });
  expect(warningRows.map(({ label }) => label)).toEqual(['Inflow', 'Outflow', 'Bypass']);
});

it.each([
  ['Cells 1-4', 'uint16'],
  ['Current L1, L2', 'uint32'],
])('offers to read %s, an Unsigned of 4 registers, as an array of %s', (Name, dataType) => {
  const cells = { Name, Type: 'Unsigned', Words: '4' };
  const answer = importRow(cells, ORDER).warning.answers.find(({ label }) => /values/.test(label));
  expect(importRow(cells, answer.applyTo(ORDER))).toMatchObject({ label: `${Name} 1`, dataType });
});

it.each(['Voltage L1-L2', 'Tariff 1, import'])('reads %s as one value', (Name) => {
  expect(importRow({ Name, Type: 'Unsigned', Words: '2' }, ORDER).dataType).toBe('uint32');
});
