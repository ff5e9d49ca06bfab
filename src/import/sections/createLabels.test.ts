import { importText } from '../../../test/helpers/services/import';

function importRows(header, rows) {
  const lines = rows.map((row, index) => `${row};${index};u16`);
  return importText([`${header};Address;Type`, ...lines].join('\n'), { fc: 3 }).registers;
}

it.each([
  ['Name;Vaihe', ['Current;A', 'Current;B'], 'Current B'],
  ['Suure;Vaihe', ['Virta;L1', 'Virta;L2', 'Jännite;L1'], 'Virta L2'],
  ['Name;Kanava', ['Level;1', 'Level;2'], 'Level 2'],
  ['Name;Description', ['Current;Phase A', 'Current;Phase B'], 'Current Phase B'],
  ['Name;Vaihe', ['Current;L1', ';L2'], 'Current L2'],
])('disambiguates duplicate labels under %s', (header, rows, label) => {
  expect(importRows(header, rows)[1].label).toBe(label);
});

it('creates groups from a distinguishing column that is too long for a label', () => {
  const rows = ['com.example.energy.battery;Voltage', 'com.example.energy.charger;Voltage'];
  expect(importRows('Service;Name', rows)[1]).toMatchObject({
    label: 'Voltage',
    group: 'com.example.energy.charger',
  });
});

it('treats phase names that start like access values as label details', () => {
  const text = 'Name;相;Address;Type\n電流;R相;0;u16\n電流;W相;1;u16';
  expect(importText(text, { fc: 3 }).registers[1]).toMatchObject({
    label: '電流 W相',
    isWritable: false,
  });
});

it('adds no detail that is the same in all rows of a label', () => {
  const text = 'Name;Phase;Address;Type\nU;L1;0;u16\nU;L2;1;u16\nAux;N;2;u16\nAux;N;3;u16';
  expect(importText(text, { fc: 3 }).registers.map(({ label }) => label)).toEqual([
    'U L1',
    'U L2',
    'Aux',
    'Aux',
  ]);
});

it('adds no detail from the lines that continue a row', () => {
  const text = 'Address;Name;Type;Notes\n0;Alarms;u16;Bit0:Dry\n;;;Bit1:Hot\n1;Flags;u16;Bit0:On';
  expect(importText(text, { fc: 3 }).registers[0].label).toBe('Alarms');
});

it('reads the states that are listed below a name', () => {
  expect(importRows('Name', ['"Valve:\n12 = Shut\n47 = Open"'])).toMatchObject([
    { label: 'Valve', valueLabels: { 12: 'Shut', 47: 'Open' } },
  ]);
});

it.each([
  ['Not needed', ['Mode', 'Mode', 'Flow']],
  ['Label detail', ['Mode 1', 'Mode 0', 'Flow']],
])('labels the rows of a column answered %s as %j', (answerLabel, expectedLabels) => {
  const text = 'Address;Name;Type;Wert\n0;Mode;u16;1\n5;Mode;u16;0\n9;Flow;u16;3';
  const [{ answers }] = importText(text).converter.fileQuestions;
  const choices = answers.find(({ label }) => label === answerLabel).applyTo({ fc: 3 });
  expect(importText(text, choices).registers.map(({ label }) => label)).toEqual(expectedLabels);
});
