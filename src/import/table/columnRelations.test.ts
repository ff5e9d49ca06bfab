import { importText } from '../../../test/importText';

const ROWS = ['0;Level;R', '10;Setpoint;RW', '20;Pump;RW'];

function listAnswers(cells, typeCell = '') {
  const rows = ROWS.map((row, index) => `${row};${cells[index]};${typeCell}`);
  const header = `Address;Name;Access;Sarake;${typeCell && 'Type'}`;
  const { fileQuestions } = importText([header, ...rows].join('\n')).converter;
  return fileQuestions.flatMap(({ answers }) => answers.map(({ label }) => label));
}

it.each([
  [['Analog', 'Analog', 'Bobin'], 'Table'],
  [['A', 'A', 'D'], 'Table'],
  [['50', '200', '20'], 'Scale'],
  [['singola', 'singola', 'doppia'], 'Type'],
  [['0', '11', '20'], 'Last address'],
  [['20', '', ''], 'Scale factor address'],
  [['-40', '0', '0'], 'Value offset'],
  [['', '60', ''], 'Maximum'],
  [['', '0,5 - 60', '0…1'], 'Range'],
])('asks whether %j under an unknown header is the %s', (cells, label) => {
  expect(listAnswers(cells)).toContain(label);
});

it('asks about words that sort typed rows by their access', () => {
  expect(listAnswers(['tulo', 'pito', 'pito'], 'u16')).toEqual(['Table', 'Not needed']);
});

it('does not ask about other words beside typed rows', () => {
  expect(listAnswers(['User', 'User', 'Service'], 'u16')).toEqual([]);
});

it('does not take a column of last addresses as proof of 0-based addressing', () => {
  const text = 'Startadresse;Endadresse;Name;Type\n1;2;Voltage;float\n3;4;Current;float';
  expect(importText(text).converter).toMatchObject({
    choices: { addressing: undefined },
    fileQuestions: [{ answers: [{ label: 'Last address' }, { label: 'Not needed' }] }],
  });
});
