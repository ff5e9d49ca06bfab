import { parseDecimal, parseInteger } from './numberText';

it.each([
  ['0,1', 0.1],
  ['0,001', 0.001],
  [' -40 ', -40],
  ['−2.5', -2.5],
  ['+3', 3],
  ['.5', 0.5],
  ['1e-3', 0.001],
  ['0x1F', 31],
])('parses the decimal "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

it.each(['', '-', '1.2.3', '1,234.5', '12abc', 'Infinity', '1 2'])(
  'rejects the decimal "%s"',
  (text) => {
    expect(parseDecimal(text)).toEqual({ error: 'Enter a number' });
  },
);

it('reports both interpretations of an ambiguous comma', () => {
  expect(parseDecimal('1,500')).toEqual({ error: 'Write 1500 or 1.5' });
});

it.each([
  ['0X7d', { value: 125 }],
  ['126', { error: 'The maximum is 125' }],
  ['0', { error: 'The minimum is 1' }],
  ['1.5', { error: 'Enter a whole number from 1 to 125' }],
])('parses the integer "%s" as %j', (text, expected) => {
  expect(parseInteger(text, { min: 1, max: 125 })).toEqual(expected);
});

it.each(['115,200', '1.000', '60 000'])(
  'reports the thousands separator in the integer "%s"',
  (text) => {
    expect(parseInteger(text, { min: 1, max: 921600 })).toEqual({
      error: 'Enter a whole number with no thousands separator',
    });
  },
);
