import { importText } from '../../../test/helpers/services/import';

function importColumn(header, cells, choices = {}) {
  const rows = cells.map((cell, index) => `${10 * index};${'ABC'[index]};u16;${cell}`);
  return importText([`Address;Name;Type;${header}`, ...rows].join('\n'), { fc: 3, ...choices });
}

it.each([
  ['Pituus', ['1', '2', '1'], 'Length'],
  ['Desimaalit', ['0', '1', '0'], 'Scale'],
  ['Toiminto', ['0x03', '0x04', '03/06'], 'Table'],
  ['Команды', ['0х04.', '0х03', '0х03, 0х06.'], 'Table'],
  ['Järjestys', ['ABCD', 'CD AB', ''], 'Word order'],
  ['Järjestys', ['little endian', 'big endian', ''], 'Word order'],
])('asks whether %s, with %j, is the %s', (header, cells, label) => {
  const [{ answers }] = importColumn(header, cells).converter.fileQuestions;
  expect(answers).toContainEqual(expect.objectContaining({ label }));
});

it('skips the rows that have a cell in an unresolved column', () => {
  expect(importColumn('Pituus', ['2', '', '2']).registers).toMatchObject([{ label: 'B' }]);
});

it('imports the rows once the column is dismissed', () => {
  expect(importColumn('Pituus', ['1', '2', '1'], { dismissedColumns: [3] }).registers).toHaveLength(
    3,
  );
});

it.each([
  ['Default', ['0', '1', '2']],
  ['Model A', ['x', '', 'x']],
  ['Address (hex)', ['0', 'A', '14']],
])('does not ask about %s', (header, cells) => {
  expect(importColumn(header, cells).converter.fileQuestions).toEqual([]);
});

it.each([
  ['Scale;Gain', ['0.1;10', '1;1', '0.1;10'], 'scale: “Scale” or “Gain”'],
  ['Register', ['7', '300', '41'], 'address: “Address” or “Register”'],
])('asks which of two columns to use, given %s', (header, cells, prompt) => {
  expect(importColumn(header, cells).converter.fileQuestions[0].prompt).toContain(prompt);
});

it('asks about a column in any language that distinguishes equal addresses', () => {
  const text = 'Address;Name;Alue\n0;Speed;Pito\n1;Ramp;Pito\n0;Run;Kela';
  expect(importText(text).converter.fileQuestions).toMatchObject([
    { answers: [{ label: 'Table' }, { label: 'Access' }, { label: 'Not needed' }] },
  ]);
});

it('dismisses many open columns with one answer', () => {
  const names = Array.from({ length: 12 }, (_, index) => `Land ${index}`).join(';');
  const text = `Address;Name;Type;${names}\n0;Trip;u16${';253'.repeat(12)}\n1;Delay;u16${';75'.repeat(12)}`;
  const [question] = importText(text).converter.fileQuestions;
  const choices = question.answers.at(-1).applyTo({ fc: 3 });
  expect(importText(text, choices).registers).toHaveLength(2);
});
