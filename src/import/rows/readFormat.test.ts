import { importRow, importText } from '../../../test/helpers/services/import';

const CHOICES = { addressing: 'zero-based', fc: 3, wordOrder: 'AB_CD' };

describe('types', () => {
  it.each([
    ['U16', 'uint16'],
    ['Word', 'uint16'],
    ['16-bit unsigned integer', 'uint16'],
    ['SHORT', 'int16'],
    ['INT32U', 'uint32'],
    ['int32_t', 'int32'],
    ['IEEE 754 float', 'float32'],
    ['LREAL', 'float64'],
    ['32-bit BCD', 'bcd32'],
    ['Sign-magnitude 16', 'signMagnitude16'],
    ['MOD10K', 'mod10k32'],
    ['U48', 'uint48'],
  ])('reads %s as %s', (Type, dataType) => {
    expect(importRow({ Type }, CHOICES).dataType).toBe(dataType);
  });

  it.each(['2', 'byte', 'BCD', 'INT', 'INT[16]', 'int16 без знака', 'constructor'])(
    'never applies the default type to %s',
    (Type) => {
      expect(importRow({ Type }, { dataType: 'uint16' }).missingChoice).toBe('typeDefinitions');
    },
  );

  it('applies the user’s definition of a vendor code', () => {
    const typeDefinitions = new Map([['2', { dataType: 'int16', scale: 0.1 }]]);
    expect(importRow({ Type: '2' }, { typeDefinitions })).toMatchObject({
      dataType: 'int16',
      scale: 0.1,
    });
  });

  it('asks for the type of a row without one', () => {
    expect(importRow({ Type: '' }).missingChoice).toBe('dataType');
  });

  it.each([{ Min: '-999' }, { Range: '-40~85' }, { Signed: 'yes' }])(
    'uses the signed variant of the chosen type for %j',
    (cells) => {
      expect(importRow({ Type: '', ...cells }, { dataType: 'uint16' }).dataType).toBe('int16');
    },
  );

  it('warns about a length that contradicts the type, and quotes the cell', () => {
    expect(importRow({ Words: '2' }, { wordOrder: 'AB_CD' }).warning.reason).toBe(
      '“2” gives it 2 registers, but uint16 takes 1',
    );
  });

  it('warns about both rows if one would overlap the next', () => {
    const { warningRows } = importText('10;Flow\n11;Level', { ...CHOICES, dataType: 'float32' });
    expect(warningRows).toMatchObject([
      { line: 1, warning: { cause: 'overlap' } },
      { line: 2, warning: { cause: 'overlap' } },
    ]);
  });

  it('warns about an unsigned type with a negative minimum', () => {
    expect(importRow({ Min: '-40' }).warning.cause).toBe('sign');
  });

  it.each([{ Type: 'float' }, { Type: 'bool', Scale: '0.1' }, { Type: 'bool', Length: '8' }])(
    'warns about a coil with %j',
    (cells) => {
      expect(importRow(cells, { fc: 1 }).warning.cause).toBe('coil');
    },
  );

  it.each([
    ['an address range', 'Name,Address,Type\nA,0x011A~011B,UINT', 'uint32'],
    ['the next address', 'Name,Address,Type\nA,10,UINT\nB,11,UINT', 'uint16'],
    ['PLC type names', 'Name,Address,Type\nA,10,INT\nB,20,REAL', 'int16'],
    ['a size in bytes', 'Name,Address,Type,Size\nA,10,INT,2\nB,20,float,4', 'int16'],
  ])('infers the width of INT from %s', (_, text, dataType) => {
    expect(importText(text, CHOICES).registers[0].dataType).toBe(dataType);
  });

  it.each([
    [18, 8],
    [14, 4],
  ])('reads string[8] at 10, before a row at %d, as %d registers', (nextAddress, count) => {
    const text = `Name,Address,Type\nModel,10,string[8]\nFlow,${nextAddress},u16`;
    expect(importText(text, CHOICES).registers[0].registerCount).toBe(count);
  });

  it('asks for the length unit of a string in the last row', () => {
    expect(importRow({ Type: 'string[8]' }).missingChoice).toBe('textLengthUnit');
  });
});

describe('bits', () => {
  it.each([
    [{ Address: '100.3', Type: 'bool' }, 3, 1],
    [{ Type: 'bool (bit 5)' }, 5, 1],
    [{ Bit: '4-7' }, 4, 4],
    [{ Bit: '2.0' }, 2, 1],
  ])('reads %j as a bit field', (cells, bitOffset, bitCount) => {
    expect(importRow(cells)).toMatchObject({ dataType: 'uint16', bitOffset, bitCount });
  });

  it('does not import flags that share a register and have no bit number', () => {
    expect(importText('Name,Address,Type\nRun,5,bit\nFault,5,bit', CHOICES).registers).toEqual([]);
  });
});

describe('word order', () => {
  it.each([
    [{ Type: 'floatbe' }, 'AB_CD'],
    [{ Type: 'uint32sw' }, 'CD_AB'],
    [{ Type: 'Float (CD AB)' }, 'CD_AB'],
    [{ Type: 'u32', 'Byte order': 'DCBA' }, 'DC_BA'],
    [{ Type: 'u32', 'Word order': 'little', 'Byte order': 'big' }, 'CD_AB'],
    [{ Type: 'u32', 'Word swap': 'yes' }, 'CD_AB'],
    [{ Type: 'u16' }, 'AB_CD'],
  ])('prefers %j to the choice', (cells, wordOrder) => {
    expect(importRow(cells, { wordOrder: 'BA_DC' }).wordOrder).toBe(wordOrder);
  });

  it.each([{ Type: 'float' }, { Type: 'float', Endianness: 'little' }])(
    'is asked for %j',
    (cells) => {
      expect(importRow(cells).missingChoice).toBe('wordOrder');
    },
  );
});

describe('signs', () => {
  it.each([
    [{ Type: '16-bit signed' }, 'int16'],
    [{ Type: 'Word', Sign: 'signed' }, 'int16'],
    [{ Type: 'Word', Sign: 'unsigned' }, 'uint16'],
    [{ Type: 'Word', Min: '-40' }, 'int16'],
    [{ Type: 'Word', Min: '-40', 'Value offset': '-40' }, 'uint16'],
  ])('reads %j as %s', (cells, dataType) => {
    expect(importRow(cells).dataType).toBe(dataType);
  });
});

describe('bit rows', () => {
  const choices = { addressing: 'zero-based', fc: 3 };

  it('assigns a bit without an address to the preceding register', () => {
    const text = 'Address,Table,Bit,Name,Type\n100,input,,Status,uint32sw\n,,17,Fault,bit';
    expect(importText(text, choices).registers[1]).toMatchObject({
      fc: 4,
      address: 100,
      dataType: 'uint32',
      wordOrder: 'CD_AB',
      bitOffset: 17,
      bitCount: 1,
    });
  });

  it.each([
    ['Bit 3: Run', 3, 1],
    ['Hour (high byte)', 8, 8],
  ])('reads the bits of %s in a shared register', (label, bitOffset, bitCount) => {
    const text = `Address,Name,Type\n5,Status,u16\n5,${label},u16`;
    expect(importText(text, choices).registers[1]).toMatchObject({ bitOffset, bitCount });
  });
});

it.each([
  { Notes: 'BCD coded' },
  { Notes: 'Sign in bit 15' },
  { Signed: 'sin signo' },
  { Type: 'uint32', Notes: 'Low word first' },
])('warns about an unsigned value with %j', (cells) => {
  expect(importRow(cells, { wordOrder: 'AB_CD' })).toMatchObject({ warning: { cause: 'sign' } });
});

it('asks for each unknown name in a word order column', () => {
  const text = 'Name,Address,Type,Word order\nFlow,0,float,normaal\nSum,2,float,omgekeerd';
  const namedOrders = new Map([['omgekeerd', 'CD_AB']]);
  expect(importText(text, { ...CHOICES, wordOrder: 'AB_CD', namedOrders })).toMatchObject({
    registers: [{ label: 'Sum', wordOrder: 'CD_AB' }],
    skippedRows: [{ missingChoice: 'namedOrders' }],
  });
});

it.each([
  ['a remark', '0;Power;1;IEEE 754'],
  ['a remark without a space', '0;Power;1;IEEE754'],
  ['a negative range', '0;Outdoor;0.1;-40...80'],
  ['the label', '0;Power (float);1;'],
  ['the section title', 'Floating point (IEEE 754)\n0;Power;1;'],
])('warns if %s contradicts the type that the user chose', (_, rows) => {
  const { warningRows } = importText(`Address;Name;Scale;Notes\n${rows}`, {
    ...CHOICES,
    dataType: 'uint16',
  });
  expect(warningRows).toMatchObject([{ warning: { cause: 'sign' } }]);
});

describe('a negative value in a remark', () => {
  const Notes = 'Covers -30~120 °C';

  it('holds an unsigned row', () => {
    expect(importRow({ Notes, Scale: '1' }).warning.cause).toBe('sign');
  });

  it.each([{ Type: 'int16' }, { Offset: '-30' }])('is explained by %j', (cells) => {
    expect(importRow({ Notes, Scale: '1', ...cells }).address).toBe(100);
  });
});

it('reads the length of text from Address length', () => {
  expect(importRow({ Type: 'string', 'Address length': '6' }).registerCount).toBe(6);
});

it('warns if a remark contradicts the definition of an unknown type', () => {
  const typeDefinitions = new Map([['sana', { dataType: 'uint16', scale: 1 }]]);
  const row = importRow({ Type: 'sana', Scale: '1', Notes: 'as ASCII' }, { typeDefinitions });
  expect(row.warning.cause).toBe('sign');
});

it('takes the length of a text from the next address, with a warning', () => {
  const { warningRows } = importText('Address,Name,Type\n0,Site,string\n6,Flow,u16', { fc: 3 });
  expect(warningRows).toMatchObject([
    { register: { registerCount: 6 }, warning: { cause: 'length' } },
  ]);
});

it.each([
  ['float32', ['Flow', 'Level']],
  ['int32', ['Starts', 'Hours']],
] as const)(
  'imports only the rows whose parent title allows the chosen %s',
  (dataType, expectedLabels) => {
    const text = [
      'Address;Name',
      'Values - Floating point\nPipe\n10;Flow\nTank\n20;Level',
      'Values - Integer\nPump\n30;Starts\nFan\n40;Hours',
    ].join('\n');
    const { registers } = importText(text, { ...CHOICES, dataType });
    expect(registers.map(({ label }) => label)).toEqual(expectedLabels);
  },
);
