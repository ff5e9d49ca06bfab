import { importText } from '../../../test/helpers/services/import';

const HEADER = 'Address;Name;Type;Notes';
const [FLOW, SPEED] = ['0;Flow;u16;0-50', '1;Speed;u16;'];

function listWarningLabels(lines) {
  return importText(lines.join('\n'), { fc: 3 }).warningRows.map(({ label }) => label);
}

it.each([
  ['the title', ['Wszystkie wartości razy 10', HEADER, FLOW, SPEED], ['Flow', 'Speed']],
  ['a header', [`${HEADER} (x0.1)`, FLOW, SPEED], ['Flow', 'Speed']],
  ['a footnote', [HEADER, FLOW, SPEED, '* 235 betyder 23,5'], ['Flow', 'Speed']],
  ['a section title', [HEADER, FLOW, 'Motor (x10)', SPEED], ['Speed']],
  ['a wrapped remark', [HEADER, FLOW, ';;;offset 273', SPEED], ['Flow']],
])('warns about the rows that a calculation in %s may describe', (_, lines, expectedLabels) => {
  expect(listWarningLabels(lines)).toEqual(expectedLabels);
});

it.each([
  'Vitocal 100',
  'Wait 100 ms',
  'Every 1 min for block 100 - 199',
  'Tank of 100 litres',
  'Page 3 of 10',
  'Meter 3×230 V, rev. 0.1',
])('finds no scale in the title %s', (title) => {
  expect(listWarningLabels([title, HEADER, FLOW])).toEqual([]);
});

it('does not warn about a row that states its own scale', () => {
  expect(listWarningLabels(['Values x10', 'Address;Name;Type;Scale', '0;Mode;u16;1'])).toEqual([]);
});

it.each([
  ['a wrapped line', [HEADER, FLOW, ';;;jaa sadalla', SPEED]],
  ['a footnote', [HEADER, '0;Flow;u16;*', SPEED, '* jaa sadalla']],
])('treats %s as a remark of its row', (_, lines) => {
  expect(importText(lines.join('\n'), { fc: 3 }).warningRows).toMatchObject([
    { label: 'Flow', warning: { reason: expect.stringContaining('jaa sadalla') } },
  ]);
});
