import { importRow, importText } from '../../../test/helpers/services/import';

const RAMP = { Access: 'RW', Scale: '0.1', Min: '5', Max: '600' };

it('keeps the limits of an unscaled row without a question', () => {
  expect(importRow({ ...RAMP, Scale: '1' })).toMatchObject({ minValue: 5, maxValue: 600 });
});

it('asks whether the limits of a scaled row are raw', () => {
  expect(importRow(RAMP).missingChoice).toBe('limitBasis');
});

it.each([
  ['scaled', '0.1', 5, 600],
  ['raw', '0.1', 0.5, 60],
  ['raw', '-0.1', -60, -0.5],
])('reads %s limits under the scale %s', (limitBasis, Scale, minValue, maxValue) => {
  expect(importRow({ ...RAMP, Scale }, { limitBasis })).toMatchObject({ minValue, maxValue });
});

it('reads limits from a range', () => {
  expect(importRow({ Access: 'RW', Range: '1~247' })).toMatchObject({ minValue: 1, maxValue: 247 });
});

it('warns about a limit that is not a number', () => {
  expect(importRow({ Access: 'RW', Max: 'P0.04' }).warning.cause).toBe('limits');
});

it('never reads a write-only row', () => {
  expect(importRow({ Access: 'WO' })).toMatchObject({ isWritable: true, readMode: 'never' });
});

it.each(['5 till 30 °C', '5 to 30 seconds', '0x05~0x1E'])('reads the range %s', (Range) => {
  expect(importRow({ Access: 'RW', Range })).toMatchObject({ minValue: 5, maxValue: 30 });
});

it('warns about a range that it cannot enforce', () => {
  expect(importRow({ Access: 'RW', Range: '≤ 8 bar' })).toMatchObject({
    warning: { cause: 'limits' },
  });
});

it('reads an unknown access as read-only, as a choice that the user can change', () => {
  const namedAccess = new Map([['rwc', 'writable']]);
  expect(importRow({ Access: 'RWC' }).isWritable).toBe(false);
  expect(importRow({ Access: 'RWC' }, { namedAccess }).isWritable).toBe(true);
});

it.each(['[2,90]', '【2， 90】'])('reads the limits from the interval %s', (Notes) => {
  expect(importRow({ Access: 'RW', Notes })).toMatchObject({ minValue: 2, maxValue: 90 });
});

it('takes a bracketed range with decimals as scaled, although other limits are raw', () => {
  const cells = { Access: 'RW', Scale: '0.1', Unit: '%', Notes: '[5.0%-95.0%]' };
  expect(importRow(cells, { limitBasis: 'raw' })).toMatchObject({ minValue: 5, maxValue: 95 });
});

it('enforces equal limits as the only allowed value', () => {
  expect(importRow({ Access: 'RW', Min: '170', Max: '170' })).toMatchObject({
    minValue: 170,
    maxValue: 170,
  });
});

it('warns about the limits 0 and 0', () => {
  expect(importRow({ Access: 'RW', Min: '0', Max: '0' }).warning.cause).toBe('limits');
});

describe('with the access in a title', () => {
  const text = 'Setpoints, R/W\nAddress;Name;Type\n0;Target;u16\nReadings\n1;Actual;u16';

  it('reads the rows as read-only by default', () => {
    expect(importText(text, { fc: 3 }).registers[0].isWritable).toBe(false);
  });

  it('applies the choice only to that section', () => {
    const namedAccess = new Map([['setpoints, r/w', 'writable']]);
    const { registers } = importText(text, { fc: 3, namedAccess });
    expect(registers).toMatchObject([{ isWritable: true }, { isWritable: false }]);
  });
});
