import { importText } from '../../../test/helpers/services/import';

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
  [['40', '0', '273'], 'Value offset'],
  [['256', '3.6', '256'], 'Scale'],
  [['1', '1', '1'], 'Scale'],
  [['11', '11', '25'], 'Slave ID'],
  [['', '60', ''], 'Maximum'],
  [['', '0,5 - 60', '0…1'], 'Range'],
])('asks whether %j under an unknown header is the %s', (cells, label) => {
  expect(listAnswers(cells)).toContain(label);
});

it('asks about a column whose words correlate with the access of typed rows', () => {
  expect(listAnswers(['tulo', 'pito', 'pito'], 'u16')).toEqual(['Table', 'Not needed']);
});

it('does not ask about other words beside typed rows', () => {
  expect(listAnswers(['User', 'User', 'Service'], 'u16')).toEqual([]);
});

it('does not infer 0-based addressing from a column of last addresses', () => {
  const text = 'Startadresse;Endadresse;Name;Type\n1;2;Voltage;float\n3;4;Current;float';
  expect(importText(text).converter).toMatchObject({
    choices: { addressing: undefined },
    fileQuestions: [{ answers: [{ label: 'Last address' }, { label: 'Not needed' }] }],
  });
});

it('asks about a column whose words partition typed rows, if there is no access column', () => {
  const text = 'Address;Name;Type;Område\n0;Ude;u16;Indgang\n1;Frem;u16;Indgang\n20;Nat;u16;Holde';
  expect(importText(text).converter.fileQuestions[0].answers[0].label).toBe('Table');
});

it('detects a column that matches the type sizes as the length', () => {
  const text = 'Address;Name;Type;Délka\n0;U;float;2\n2;I;float;2\n4;Stav;u16;1\n5;E;u32;2';
  expect(importText(text).converter).toMatchObject({
    choices: { columns: { length: 3 } },
    fileQuestions: [],
  });
});

it('detects a column of states under an unknown header as the value labels', () => {
  const text = 'Address;Name;Type;Waarden\n0;Pomp;u16;0=Uit, 1=Aan';
  expect(importText(text, { fc: 3 }).registers[0].valueLabels).toEqual({ 0: 'Uit', 1: 'Aan' });
});

it.each([
  [['Analoginen', 'Kokonaisluku', 'Kela']],
  [['Pitorekisteri', '', 'Kela']],
  [['', '', 'Kela']],
  [['Rekisteri', 'Rekisteri', 'Kela/Rele']],
  [['Rekisteri', 'Rekisteri', '"Kela\nRelay"']],
  [['Registro de retención', 'Registro de retención', 'Salida de relé']],
  [['Rekisteri (4x)', 'Rekisteri (4x)', 'Kela (0x)']],
])('asks whether %j is the table of rows without a type', (cells) => {
  expect(listAnswers(cells)).toContain('Table');
});

it('asks about a column with a name that only rows without a type have', () => {
  const text = 'Address;Name;Laji;Type\n0;Asetus;Rekisteri;int16\n12;Pumppu;Kela;';
  expect(importText(text).converter.fileQuestions[0].answers[0].label).toBe('Table');
});

it('detects short Korean words as labels, and asks about the longer table names', () => {
  const text = '이름,주소,종류,R/W\n온도,4,아날로그,R\n펌프,12,코일,R/W';
  expect(importText(text).converter).toMatchObject({
    choices: { columns: { label: 0 } },
    fileQuestions: [{ title: '종류' }],
  });
});

it('asks about a mostly empty column whose names start blocks of typed rows', () => {
  const text =
    'Address;Name;Type;Alue\n0;Ulko;u16;Tulo\n1;Meno;u16;\n2;Paluu;u16;\n8;Yö;u16;Pito\n9;Päivä;u16;';
  expect(importText(text).converter.fileQuestions[0].answers[0].label).toBe('Table');
});

it('imports no row with an empty cell in a column that may be the table', () => {
  const text = 'Address;Name;Alue\n0;Asetus;Rekisteri\n12;Pumppu;Kela\n13;Puhallin;';
  expect(importText(text, { fc: 3, dataType: 'uint16' }).registers).toEqual([]);
});

it('asks about table names that were detected as labels, once the labels are assigned', () => {
  const text = '종류,주소,이름\n아날로그,4,온도\n코일,12,펌프';
  const [, labelAnswer] = importText(text).converter.fileQuestions[0].answers;
  expect(importText(text, labelAnswer.applyTo({})).converter.fileQuestions).toMatchObject([
    { title: '종류', answers: [{ label: 'Table' }, { label: 'Access' }, { label: 'Not needed' }] },
  ]);
});

it.each([
  [['normaal', 'omgekeerd', 'normaal'], 'float', 'Word order'],
  [['', 'laag woord eerst', 'hoog woord eerst'], 'float', 'Word order'],
  [['etumerkillinen', 'etumerkitön', 'etumerkillinen'], 'word', 'Signed'],
])('asks whether %j beside %s is the column %s', (cells, typeCell, label) => {
  expect(listAnswers(cells, typeCell)).toContain(label);
});

it('offers Write function for a column of write function codes', () => {
  const { converter } = importText('Address,Name,Type,Skriv\n0,Flow,u16,FC06\n1,Mode,u16,FC16');
  expect(converter.fileQuestions[0].answers.map(({ label }) => label)).toContain('Write function');
});

describe('a column of short words under an unknown header', () => {
  function listUnitAnswers(units) {
    const rows = units.map((unit, index) => `${index};Axis value ${index};u16;${unit}`);
    const { converter } = importText(['Address;Name;Type;Yksikkö', ...rows].join('\n'));
    return converter.fileQuestions.flatMap(({ answers }) => answers.map(({ label }) => label));
  }

  it('is asked about if two of them are common units', () => {
    expect(listUnitAnswers(['mm', 'rad', 'Nm', 'kg', 'lx', 'mA', '%'])).toEqual([
      'Unit',
      'Not needed',
    ]);
  });

  it('is not asked about if it lists phases', () => {
    expect(listUnitAnswers(['A', 'B', 'C', 'N'])).toEqual([]);
  });
});

it('reads Italian and Spanish headers without a question', () => {
  const text =
    'Indirizzo;Nome;Tipo;Codice funzione;Risoluzione;Observaciones\n0;Portata;u16;04;0,1;\n1;Modo;u16;03;1;0=Paro, 1=Marcha';
  expect(importText(text).registers).toMatchObject([
    { fc: 4, scale: 0.1 },
    { fc: 3, valueLabels: { 0: 'Paro', 1: 'Marcha' } },
  ]);
});
