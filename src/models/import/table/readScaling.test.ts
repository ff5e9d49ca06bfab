import { importRow, importText } from '../../../../test/importText';

describe('scales', () => {
  it.each([
    [{ Scale: '0,001' }, 0.001],
    [{ Scale: '1/10' }, 0.1],
    [{ Scale: '÷100' }, 0.01],
    [{ Scale: 'x0.1' }, 0.1],
    [{ Scale: '1E-03' }, 0.001],
    [{ Scale: '10^-2' }, 0.01],
    [{ Scale: '-' }, 1],
    [{ Multiplier: '10' }, 10],
    [{ 'Division factor': '10' }, 0.1],
    [{ Resolution: '0.1 V' }, 0.1],
    [{ Scale: '0.1', Unit: '0.1V' }, 0.1],
  ])('reads %j as %d', (cells, scale) => {
    expect(importRow(cells).scale).toBe(scale);
  });

  it.each([{ Scale: '10' }, { Gain: '*10' }, { SF: '-1' }, { Decimals: '1' }, { Unit: 'V x 10' }])(
    'asks what %j does',
    (cells) => {
      expect(importRow(cells).missingChoice).toBe('scaleMode');
    },
  );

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

  it.each([
    [{ Multiplier: '1,000' }, 'The scale “1,000” could be 1 or 1000'],
    [{ Scaling: 'Linear' }, 'The scale “Linear” is not a number'],
    [{ Multiplier: '0' }, 'The scale cannot be “0”'],
    [{ Scale: '0.1', Unit: '0.01A' }, 'The scale is 0.1, but the unit says 0.01'],
    [{ Unit: 'steps of 0.1 V' }, 'The scale “steps of 0.1 V” is not a number'],
    [{ Formula: 'x*x' }, 'It needs a further calculation, “x*x”'],
    [{ Offset: 'low' }, 'The offset “low” is not a number'],
  ])('skips %j', (cells, reason) => {
    expect(importRow(cells).reason).toBe(reason);
  });
});

describe('units', () => {
  it.each([
    ['0.1V', 0.1, 'V'],
    ['0,01 kWh', 0.01, 'kWh'],
    ['0.1*V', 0.1, 'V'],
    ['10 min', 10, 'min'],
    ['1/10 °C', 0.1, '°C'],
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
    'takes %s for value labels',
    (Unit) => {
      expect(importRow({ Unit })).toMatchObject({
        scale: 1,
        unit: '',
        valueLabels: { 0: 'Off', 1: 'On' },
      });
    },
  );

  it('does not take the names of bits for value labels', () => {
    expect(importRow({ Values: 'Bit 0: Run, Bit 1: Fault' }).valueLabels).toEqual({});
  });
});
