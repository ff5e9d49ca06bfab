import { importText } from '../../../test/helpers/services/import';

const CHOICES = { addressing: 'zero-based', fc: 3 };
const HEADER = 'Name,Address,Type,Scale,Unit';
const BODY = 'Voltage,100,u16,0.1,V\nCurrent,101,s16,0.01,A';

describe('layout', () => {
  it.each([
    ...[';', '\t', '|', '@', ':', ' '].map((mark) => [
      `the delimiter ${JSON.stringify(mark)}`,
      `${HEADER}\n${BODY}`.replaceAll(',', mark),
    ]),
    ['decimal commas and no header', BODY.replaceAll(',', ';').replaceAll('.', ',')],
    ['titles', `sep=,\nMeter 3000; revision 2\nSlave address,1\n\n${HEADER}\n${BODY}`],
    ['comments and empty rows', `# Export\n${HEADER}\n,,,,\n// Phase 1\n${BODY}\n\n`],
    ['a commented header', `# ${HEADER}\n${BODY}`],
    ['a header on every page', `${HEADER}\n${BODY.replace('\n', `\n${HEADER}\n`)}`],
    ['a title and no header', `Meter map\n${BODY}`],
    ['mixed line endings', `${HEADER}\r${BODY}\r\n`],
    [
      'padded cells and trailing delimiters',
      `${HEADER}\n${BODY.replace(/$/gm, ',').replaceAll(',', ' , ')}`,
    ],
    [
      'columns aligned with spaces',
      `${HEADER}\n${BODY}`.replaceAll(',', '   ').replace('Type', 'Data type'),
    ],
    ['a Markdown rule', `${HEADER}\n---,:-:,---,---,---\n${BODY}`.replaceAll(',', ' | ')],
    ['a section title that names the table', `${HEADER}\nHolding registers\n${BODY}`],
    ['other column names', `Tag,Register No.,FORMAT,Gain,Eng. units\n${BODY}`],
  ])('reads a table with %s', (_, text) => {
    expect(importText(text, CHOICES)).toMatchObject({
      registers: [
        { label: 'Voltage', address: 100, dataType: 'uint16', scale: 0.1, unit: 'V' },
        { label: 'Current', address: 101, dataType: 'int16', scale: 0.01, unit: 'A' },
      ],
      skippedRows: [],
    });
  });

  it('finds a header in an unknown language', () => {
    const { converter } = importText(`Nimi,Osoite,Tyyppi,Kerroin,Yksikkö\n${BODY}`, CHOICES);
    expect(converter.table.header).toContain('Osoite');
  });

  it('reads a single row without a header', () => {
    expect(importText('100;Flow;s16;0,1;V', CHOICES).registers).toMatchObject([
      { address: 100, scale: 0.1 },
    ]);
  });

  it('does not split a multi-word label in a typed list', () => {
    expect(
      importText('100 - Tank 1 level u16 0.1 %\n101  Speed u16 1 rpm', CHOICES).registers,
    ).toMatchObject([
      { label: 'Tank 1 level', scale: 0.1, unit: '%' },
      { label: 'Speed', scale: 1, unit: 'rpm' },
    ]);
  });

  it('continues under a header that only omits the last columns', () => {
    const text = `${HEADER}\n${BODY}\nCoils\nName,Address\nPump,5`;
    expect(importText(text, CHOICES).registers[2]).toMatchObject({
      label: 'Pump',
      fc: 1,
      address: 5,
    });
  });

  it('counts the lines inside quoted cells', () => {
    const text = 'Name,Address,Type\n"Two\nlines",1,u16\n\nBad,soon,u16\nLast,2,u16';
    expect(importText(text, CHOICES).skippedRows).toMatchObject([
      { line: 5, reason: 'The address “soon” is not understood' },
    ]);
  });

  it.each([
    ['an unclosed quote', '"Pipe,102,u16,1,V\nNext,103,u16,1,V', 'up to line 5'],
    ['an unquoted decimal comma', 'Power,102,u16,2,5,W', 'more cells than the header'],
    ['a comment mark', '# Power,102,u16,1,W', 'commented out'],
  ])('skips a row with %s', (_, row, reason) => {
    const { registers, skippedRows } = importText(`${HEADER}\n${BODY}\n${row}`, CHOICES);
    expect(registers).toHaveLength(2);
    expect(skippedRows).toMatchObject([{ reason: expect.stringContaining(reason) }]);
  });

  it('rejects a file whose blocks each select a table', () => {
    const text =
      'block,input_register,10,2\nitem,input_reg 1,10,uint16\nitem,input_reg 2,11,uint16';
    expect(() => importText(text, CHOICES)).toThrow('not one table: line 1');
  });
});

describe('columns', () => {
  it.each([
    ['the table', 'Name,Address,Type,Format\nFlow,1,input,s16', { fc: 4, dataType: 'int16' }],
    ['the access', 'Name,Address,Type,Format\nFlow,1,R/W,s16', { isWritable: true }],
  ])('recognises %s under the header Type', (_, text, expected) => {
    expect(importText(text, CHOICES).registers).toMatchObject([expected]);
  });

  it('recognises a column of mostly 8-bit types under any header', () => {
    const text = 'Name,Address,Size of variable\nA,1,s16\nB,2,u8\nC,3,u8\nD,4,s8\nE,5,u8';
    expect(importText(text, { ...CHOICES, dataType: 'uint16' }).registers).toMatchObject([
      { dataType: 'int16' },
    ]);
  });

  it('does not add an address offset to the value', () => {
    const text = 'Name,Register,Offset,Type\nFlow,40011,10,u16\nLevel,40013,12,u16';
    expect(importText(text).registers).toMatchObject([
      { address: 10, offset: 0 },
      { address: 12, offset: 0 },
    ]);
  });

  it('reads Offset as the address if there is no other', () => {
    expect(importText('Name,Offset,Type\nFlow,10,u16', CHOICES).registers).toMatchObject([
      { address: 10, offset: 0 },
    ]);
  });

  it.each([
    'Slave address',
    'Slave-Adresse',
    'Geräteadresse',
    'Adresse de l’esclave',
    'Dirección del esclavo',
    'Indirizzo slave',
    'Endereço do escravo',
    'Адрес устройства',
    '从站地址',
  ])('reads the column %s as the slave ID', (header) => {
    const text = `${header},Register,Name,Type\n7,10,Flow,u16`;
    expect(importText(text, CHOICES)).toMatchObject({
      converter: { commonSlaveId: 7 },
      registers: [{ address: 10 }],
    });
  });

  it('treats neither a repeated Address nor a numeric Unit as part of the register', () => {
    const text = 'Name,Address,Unit,Register,Type\nFlow,2,2,10,u16\nLevel,2,2,11,u16';
    expect(importText(text, CHOICES).registers[1]).toMatchObject({ address: 11, scale: 1 });
  });

  it('reads a Unit column of whole numbers as slave IDs', () => {
    const text = 'Unit,Address,Name,Type\n1,0,A,u16\n2,0,B,u16\n10,0,C,u16';
    expect(importText(text, CHOICES).registers[2]).toMatchObject({ slaveId: 10, scale: 1 });
  });

  it('does not read one byte of an address as the address', () => {
    const text = 'Name,Type,Address Hi Byte,Address Lo Byte\nA,u16,00,06\nB,u16,01,56';
    expect(importText(text, CHOICES).skippedRows[0].missingChoice).toBe('columns');
  });

  it.each([
    ['German', 'Adresse;Bezeichnung;Datentyp;Faktor;Zugriff\n7;Soll;INT16;0,1;Lesen/Schreiben'],
    [
      'French',
      'Adresse;Nom;Type de données;Facteur;Accès\n7;Consigne;Entier signé 16 bits;0,1;L/E',
    ],
    ['Chinese', '序号,寄存器地址,名称,数据类型,系数,读写\n1,7,输入电压,16位有符号整数,0.1,读写'],
    ['Russian', 'Адрес;Наименование;Тип;Делитель;Доступ\n7;Уставка;int16;10;Чтение/запись'],
  ])('reads a table in %s', (_, text) => {
    expect(importText(text, CHOICES)).toMatchObject({
      registers: [{ fc: 3, address: 7, dataType: 'int16', scale: 0.1, isWritable: true }],
      skippedRows: [],
    });
  });

  it('does not read a step size as a scale', () => {
    const text = 'Name,Address,Type,Step size\nFlow,1,u16,0.1';
    expect(importText(text, CHOICES).warningRows).toMatchObject([{ register: { scale: 1 } }]);
  });

  it('asks about scales under an unknown header', () => {
    const text = 'Name,Address,Type,Mnożnik\nFlow,1,u16,0.1';
    expect(importText(text, CHOICES).skippedRows).toMatchObject([{ missingChoice: 'scaleMode' }]);
  });

  describe('with two columns that could be the address', () => {
    const text = '1,Flow,200,u16\n2,Level,204,u16';

    it('asks for the column', () => {
      expect(importText(text, CHOICES).skippedRows[0].missingChoice).toBe('columns');
    });

    it('reads the chosen column', () => {
      const { registers } = importText(text, { ...CHOICES, columns: { address: 2 } });
      expect(registers[1].address).toBe(204);
    });
  });
});

it('finds the type, scale and unit under each other’s headers', () => {
  const text = 'Address;Name;Type;Format;Unit\n0;Pressure;bar;U16;FIX2\n1;Speed;rpm;S16;FIX0';
  expect(importText(text, { fc: 3 }).registers).toMatchObject([
    { dataType: 'uint16', scale: 0.01, unit: 'bar' },
    { dataType: 'int16', scale: 1, unit: 'rpm' },
  ]);
});
