import { importRow, importText } from '../../../test/helpers/services/import';

describe('addresses', () => {
  it.each([
    ['40001', 'zero-based', 3, 40001],
    ['40001', 'one-based', 3, 40000],
    ['40001', 'modicon', 3, 0],
    ['40001', 'modicon-zero-based', 3, 1],
    ['30000', 'modicon-zero-based', 4, 0],
    ['30,011', 'modicon', 4, 10],
    ['465536', 'modicon', 3, 65535],
    ['10001', 'modicon', 2, 0],
    ['3x0011', 'modicon', 4, 10],
    ['0x001F', 'zero-based', 3, 31],
    ['0100H', 'zero-based', 3, 256],
    ['１００', 'zero-based', 3, 100],
    ['100.0', 'zero-based', 3, 100],
  ])('reads %s as %s', (Address, addressing, fc, address) => {
    expect(importRow({ Address, Type: fc === 2 ? 'bool' : 'u16' }, { addressing })).toMatchObject({
      fc,
      address,
      bitOffset: null,
    });
  });

  it.each(['40001', '501', '0x0100'])('asks for the addressing of %s', (address) => {
    const text = `Name,Address,Type\nFlow,${address},u16`;
    expect(importText(text, { fc: 3 }).skippedRows[0].missingChoice).toBe('addressing');
  });

  it.each([
    ['an address of 0', 'Name,Address\nFlow,7\nLevel,0'],
    ['its header', 'Name,Address (1-based)\nFlow,8'],
    ['six-digit references', 'Name,Address\nFlow,400008'],
    ['a register number beside the address', 'Name,Register,Address\nFlow,8,7'],
  ])('infers the addressing from %s', (_, text) => {
    expect(importText(text, { fc: 3, dataType: 'uint16' }).registers[0].address).toBe(7);
  });

  it.each(['0010', '001A'])('asks whether %s is hex', (Address) => {
    expect(importRow({ Address }).missingChoice).toBe('radix');
  });

  it('reads bare digits as hex under a hex header', () => {
    const text = 'Name,Address (hex),Type\nFlow,0010,u16\nLevel,0000,u16';
    expect(importText(text, { fc: 3 }).registers[0].address).toBe(16);
  });

  it.each([
    [{ Address: '0' }, 'one-based', 'outside 0 to 65535'],
    [{ Address: '65536' }, 'zero-based', 'outside 0 to 65535'],
    [{ Address: '501' }, 'modicon', 'not a Modicon reference'],
    [{ Address: '32600', Table: 'Holding' }, 'modicon', 'the row says holding register'],
  ])('skips %j as %s', (cells, addressing, reason) => {
    expect(importRow(cells, { addressing }).reason).toContain(reason);
  });

  it('reads a coil reference that lost its leading zeros', () => {
    expect(importRow({ Address: '5', Type: 'Boolean' }, { addressing: 'modicon' })).toMatchObject({
      fc: 1,
      address: 4,
    });
  });
});

describe('tables', () => {
  it.each([
    [{ 'Function code': '0x04' }, 4],
    [{ FC: '02', Type: 'bool' }, 2],
    [{ Function: 'Read Input Registers (04)' }, 4],
    [{ 'Register type': 'MODBUS_INPUT_REGISTER' }, 4],
    [{ Table: '3x' }, 4],
    [{ Area: 'Coil', Type: 'bool' }, 1],
    [{ Type: 'Discrete input' }, 2],
  ])('prefers %j to the choice', (cells, fc) => {
    expect(importRow(cells).fc).toBe(fc);
  });

  it('asks about a register type of 4, which could be FC04 or 4x', () => {
    expect(importRow({ 'Register type': '4' }).missingChoice).toBe('namedTables');
  });

  it('applies the table that the user maps to a name', () => {
    expect(importRow({ Table: 'Messwert' }, { namedTables: new Map([['messwert', 4]]) }).fc).toBe(
      4,
    );
  });

  it('reads the table from the section titles', () => {
    const text = 'Name,Address,Type\nInput registers\nFlow,0,u16\nHolding registers\nMode,0,u16';
    expect(importText(text).registers).toMatchObject([{ fc: 4 }, { fc: 3 }]);
  });

  it('only suggests the table in the file name', () => {
    const [row] = importText(
      'Name,Address,Type\nFlow,0,u16',
      {},
      'input-registers.tsv',
    ).skippedRows;
    expect(row.dependencies.at(-1)).toMatchObject({
      name: 'fc',
      value: undefined,
      suggestedValue: 4,
    });
  });
});

describe('access', () => {
  it.each([
    [{}, false],
    [{ Access: 'R/W' }, true],
    [{ Access: 'R/-' }, false],
    [{ Access: '1' }, false],
    [{ Writable: 'yes' }, true],
    [{ 'Read only': 'yes' }, false],
    [{ FC: '03/06/16' }, true],
    [{ FC: '03/06', Access: 'RO' }, false],
    [{ FC: '4', Access: 'RW' }, false],
    [{ Measure: 'W' }, false],
  ])('with %j, isWritable is %s', (cells, isWritable) => {
    expect(importRow(cells).isWritable).toBe(isWritable);
  });
});

it.each([
  ['a title', 'Adressen hexadezimal\nAddress;Name\n10;Flow'],
  ['the header', 'Address (H);Name\n10;Flow'],
  ['another address', 'Address;Name\n10;Flow\n0x0F;Mode'],
])('asks for the radix if %s suggests hex', (_, text) => {
  expect(importText(text).skippedRows[0].missingChoice).toBe('radix');
});

describe('plain addresses from 0 beside Modicon references', () => {
  const text =
    'Address,Name,Table,Type\n40011,Speed,Holding,u16\n0,Run,Coil,bool\n7,Reset,Coil,bool\n20,Ramp,Holding,u16';

  it('are a question of their own', () => {
    const { registers, skippedRows } = importText(text, { addressing: 'modicon' });
    expect(registers).toMatchObject([{ label: 'Speed' }]);
    expect(skippedRows).toMatchObject(Array(3).fill({ missingChoice: 'shortAddressing' }));
  });

  it('follow its answer', () => {
    const { registers } = importText(text, {
      addressing: 'modicon',
      shortAddressing: 'zero-based',
    });
    expect(registers.map(({ address }) => address)).toEqual([10, 0, 7, 20]);
  });

  it('are held if the answer counts them from 1', () => {
    const choices = { addressing: 'modicon', shortAddressing: 'one-based' };
    expect(importText(text, choices).warningRows).toMatchObject([
      { label: 'Reset' },
      { label: 'Ramp' },
    ]);
  });
});

it('asks about a short address of a discrete input beside Modicon references', () => {
  const text = 'Table;Address;Name;Type\nDiscrete input;3;Door;bool\nHolding;40011;Speed;u16';
  const choices = { addressing: 'modicon' };
  expect(importText(text, choices).skippedRows[0].missingChoice).toBe('shortAddressing');
  expect(importText(text, { ...choices, shortAddressing: 'one-based' }).registers).toMatchObject([
    { fc: 2, address: 2 },
    { fc: 3, address: 10 },
  ]);
});

it.each(['16#01F4 = 00500', '500 (0x1F4)', '1F4h (500)'])(
  'reads the address %s as 500',
  (Address) => {
    expect(importRow({ Address }).address).toBe(500);
  },
);

it('does not take the row numbers if the address column has an unknown notation', () => {
  const text = 'Name;Address;Type;Seq\nFlow;0x20 = 33;u16;1\nLevel;0x30 = 49;u16;2';
  const { skippedRows } = importText(text, { addressing: 'zero-based', fc: 3 });
  expect(skippedRows).toMatchObject(Array(2).fill({ missingChoice: 'columns' }));
});

it('reads a five-digit coil among six-digit references', () => {
  const text = 'Address,Name,Type,FC\n12001,Pump,bool,1\n400001,Flow,u16,3\n400002,Mode,u16,3';
  expect(importText(text).registers[0]).toMatchObject({ fc: 1, address: 12000 });
});

it('asks for the table again where the prefix of 0-based addresses changes', () => {
  const { registers, skippedRows } = importText(
    'Address,Name,Type\n32010,Flow,u16\n42010,Mode,u16',
    {
      addressing: 'zero-based',
      sectionTables: new Map([['2', 4]]),
    },
  );
  expect(registers).toMatchObject([{ fc: 4, address: 32010 }]);
  expect(skippedRows).toMatchObject([{ missingChoice: 'sectionTables' }]);
});

it.each([
  [
    'the length column',
    'Address,Name,Type,Size\n0,Run,u16,bit0\n0,Trip,u16,bit1\n1,Flow,u16,1\n2,Mode,u16,1\n3,Level,u16,1',
  ],
  [
    'a column of suffixes',
    'Address,,Name,Type\n0,.0,Run,u16\n,.1,Trip,u16\n1,,Flow,u16\n2,,Mode,u16\n3,,Level,u16',
  ],
])('reads the bits in %s', (_, text) => {
  expect(importText(text, { fc: 3 }).registers.slice(0, 3)).toMatchObject([
    { address: 0, bitOffset: 0 },
    { address: 0, bitOffset: 1 },
    { address: 1, bitOffset: null },
  ]);
});

describe('a row that states its table and repeats an earlier address', () => {
  const header = 'Address;Name;Type;FC\n';
  const zeroBasedChoices = { addressing: 'zero-based' };

  it.each([
    ['function code', '0;Voltage;u16;4\n1;Current;u16;4\n0;Pressure;u16;4', zeroBasedChoices],
    [
      'Modicon prefix',
      '30001;Voltage;u16\n30002;Current;u16\n30001;Pressure;u16',
      { addressing: 'modicon' },
    ],
  ])('is held if it has the same %s', (_, rows, choices) => {
    expect(importText(header + rows, choices).warningRows).toMatchObject([
      { label: 'Pressure', warning: { cause: 'overlap' } },
    ]);
  });

  it('is imported if it also has the same label', () => {
    const rows = '0;Voltage;u16;4\n1;Current;u16;4\n0;Voltage;u16;4';
    expect(importText(header + rows, zeroBasedChoices).registers).toHaveLength(3);
  });

  it('is imported from another table', () => {
    const rows = '0;Voltage;u16;4\n1;Current;u16;4\n0;Setpoint;u16;3';
    expect(importText(header + rows, zeroBasedChoices).registers).toMatchObject([
      { fc: 4 },
      { fc: 4 },
      { fc: 3 },
    ]);
  });
});
