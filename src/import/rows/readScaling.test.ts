import { importRow, importText } from '../../../test/helpers/services/import';

describe('scales', () => {
  it.each([
    [{ Scale: '0,001' }, 0.001],
    [{ Scale: '1/10' }, 0.1],
    [{ Scale: '÷100' }, 0.01],
    [{ Scale: 'x0.1' }, 0.1],
    [{ Scale: '1E-03' }, 0.001],
    [{ Scale: '10^-2' }, 0.01],
    [{ Scale: '10⁻²' }, 0.01],
    [{ Scale: 'value / 100' }, 0.01],
    [{ Scale: 'div 10' }, 0.1],
    [{ Conversion: 'raw*10' }, 10],
    [{ Format: 'FIX2' }, 0.01],
    [{ Resolution: '0.1 V/bit', Unit: 'V' }, 0.1],
    [{ Resolution: '1 LSB corresponds to 0.1V' }, 0.1],
    [{ Scale: '0.1', Unit: 'V x10' }, 0.1],
    [{ Scale: '-' }, 1],
    [{ Resolution: '10' }, 10],
    [{ Scale: 'TEMP' }, 0.1],
    [{ 'Division factor': '10' }, 0.1],
    [{ Resolution: '0.1 V' }, 0.1],
    [{ Scale: '0.1', Unit: '0.1V' }, 0.1],
  ])('reads %j as %d', (cells, scale) => {
    expect(importRow(cells).scale).toBe(scale);
  });

  it.each([
    { Scale: '10' },
    { Multiplier: '10' },
    { Gain: '*10' },
    { SF: '-1' },
    { Decimals: '1' },
    { Unit: 'V x 10' },
  ])('asks whether %j multiplies or divides', (cells) => {
    expect(importRow(cells).missingChoice).toBe('scaleMode');
  });

  it.each([
    ['10', 'multiply', 10],
    ['-10', 'divide', -0.1],
    ['1/10', 'divide', 0.1],
    ['-2', 'exponent', 0.01],
    ['1', 'decimals', 0.1],
    ['10', 'ignore', 1],
  ])('reads %s with %s as %d', (Scale, scaleMode, scale) => {
    expect(importRow({ Scale }, { scaleMode }).scale).toBe(scale);
  });

  it.each([
    ['1.000', '0,1', 1000],
    ['1,000', '0,100', 1],
    ['1,000', '0.1', 1000],
  ])('reads %s beside %s as %d', (cell, otherCell, scale) => {
    const text = `Name;Address;Type;Multiplier\nA;0;u16;${cell}\nB;1;u16;${otherCell}`;
    expect(importText(text, { fc: 3 }).registers[0].scale).toBe(scale);
  });

  it('asks for the decimal mark of 1,000', () => {
    expect(importRow({ Multiplier: '1,000' }).missingChoice).toBe('decimalSeparator');
  });

  it.each([
    [{ Scaling: 'Linear' }, 'The scale “Linear” is not a number'],
    [{ Resolution: '0' }, 'The scale cannot be “0”'],
    [{ Scale: '0.1', Unit: '0.01A' }, 'The scale is 0.1, but the unit says 0.01'],
    [{ Unit: 'steps of 0.1 V' }, '“steps of 0.1 V” may describe a calculation'],
    [{ Multiplier: '1', Unit: 'V x10' }, 'The scale “x10” could multiply or divide'],
    [{ Type: 'floatbe', Resolution: '0.1' }, 'A float rarely needs scaling'],
    [{ Formula: 'x*x' }, '“x*x” may describe a calculation'],
    [{ Offset: 'low' }, 'The offset “low” is not a number'],
    [{ Scale: '0.1', Offset: '-400' }, 'some devices add it before'],
  ])('warns about %j', (cells, reason) => {
    expect(importRow(cells).warning.reason).toContain(reason);
  });

  it('warns about the rows of a series below a merged scale cell', () => {
    const text = 'Name,Address,Type,Scale\nVoltage L1,0,u16,0.1\nVoltage L2,1,u16,\nMode,2,u16,';
    expect(importText(text, { fc: 3 }).warningRows).toMatchObject([{ label: 'Voltage L2' }]);
  });
});

describe('remarks', () => {
  it.each([
    [{ Name: 'Voltage (0.1V)' }, 0.1],
    [{ Notes: 'Unit: 0.01Hz' }, 0.01],
    [{ Notes: '1 = 0.1 V' }, 0.1],
    [{ Notes: 'Please divide by 100' }, 0.01],
  ])('reads the scale of %j as %d', (cells, scale) => {
    expect(importRow(cells).scale).toBe(scale);
  });

  it.each([
    'Terminal X10',
    'Write 0x10',
    'Default 0.1',
    'Range (0.1-10)',
    '20 mA / 10 V',
    '0: 1 kWh 1: (0.1 kWh)',
  ])('finds no scale in %s', (Notes) => {
    const row = importRow({ Notes });
    expect((row.register ?? row).scale).toBe(1);
  });

  it('warns about a scale that is spelled out', () => {
    expect(importRow({ Notes: 'In tenths of a degree' }).warning.cause).toBe('arithmetic');
  });

  it('asks whether x10 in a label multiplies or divides', () => {
    expect(importRow({ Name: 'Temperature x10' }).missingChoice).toBe('scaleMode');
  });

  it('applies no remark if the user chooses no scale column', () => {
    expect(importRow({ Name: 'Voltage (0.1V)' }, { columns: { scale: null } }).register.scale).toBe(
      1,
    );
  });
});

describe('units', () => {
  it.each([
    ['0.1V', 0.1, 'V'],
    ['0,01 kWh', 0.01, 'kWh'],
    ['0.1*V', 0.1, 'V'],
    ['10 min', 10, 'min'],
    ['1/10 °C', 0.1, '°C'],
    ['1/100th', 0.01, ''],
    ['1/10th s', 0.1, 's'],
    ['Hz/100', 0.01, 'Hz'],
    ['m3/10', 0.1, 'm3'],
    ['A (x0.1)', 0.1, 'A'],
    ['1/min', 1, '1/min'],
    ['4-20mA', 1, '4-20mA'],
    ['m3/h', 1, 'm3/h'],
  ])('reads %s as %d %s', (Unit, scale, unit) => {
    expect(importRow({ Unit })).toMatchObject({ scale, unit });
  });

  it.each(['0=Off;1=On', '0 - Off; 1 - On', '0: Off 1: On', '{"0": "Off", "0x1": "On"}'])(
    'reads %s as value labels',
    (Unit) => {
      expect(importRow({ Unit })).toMatchObject({
        scale: 1,
        unit: '',
        valueLabels: { 0: 'Off', 1: 'On' },
      });
    },
  );

  it.each(['See the note below', '10 minutes after each start', '详见附录中的说明'])(
    'stores the free text %s as the description',
    (Unit) => {
      expect(importRow({ Unit, Scale: '1' })).toMatchObject({
        scale: 1,
        unit: '',
        description: Unit,
      });
    },
  );

  it('does not read the names of bits as value labels', () => {
    expect(importRow({ Values: 'Bit 0: Run, Bit 1: Fault' }).valueLabels).toEqual({});
  });
});

it.each(['0=shut, 1=open', '0=shut\\1=open'])(
  'reads the states %s in the scale column',
  (Scale) => {
    expect(importRow({ Scale })).toMatchObject({ scale: 1, valueLabels: { 0: 'shut', 1: 'open' } });
  },
);

it('does not apply the scale of a state that follows other text', () => {
  expect(importRow({ Notes: 'Display step. 0: coarse (1 bar), 1: fine (0.1 bar)' })).toMatchObject({
    register: { scale: 1 },
    warning: { reason: expect.stringContaining('calculation that was not applied') },
  });
});

it('holds two points of a conversion in the scale column', () => {
  expect(importRow({ Scale: '0=4 mA, 4095=20 mA' }).warning.cause).toBe('scale');
});

it('reads the scale 1 unit = 0.1 kW', () => {
  expect(importRow({ Scale: '1 unit = 0.1 kW' }, { scaleMode: 'multiply' })).toMatchObject({
    scale: 0.1,
    unit: 'kW',
  });
});

it.each(['divide', 'decimals'])('reads the scale E2 as 0.01 in the mode %s', (scaleMode) => {
  expect(importRow({ Scale: 'E2' }, { scaleMode }).scale).toBe(0.01);
});

it('reads the scale E0 as 1, although the scales count decimals', () => {
  expect(importRow({ Scale: 'E0' }, { scaleMode: 'decimals' }).scale).toBe(1);
});

it('reads the scale in the remark Register/100', () => {
  expect(importRow({ Notes: 'Register/100' }).scale).toBe(0.01);
});

it('does not read the indices [0,1] as a scale', () => {
  expect(importRow({ Name: 'MAC[0,1]' }).register.scale).toBe(1);
});
