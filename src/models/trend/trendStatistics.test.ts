import { createRegister } from '../schema/register';
import { formatStatistics, summarizeBuckets } from './trendStatistics';

it.each([
  ['a scaled integer', { scale: 0.1 }, [0.1, 0.2, 25], ['0.1', '8.43', '25.0']],
  [
    'a sum with float noise',
    { dataType: 'float64' },
    [0.1, 0.2],
    ['0.10000', '0.15000', '0.20000'],
  ],
  [
    'readings whose sum is zero',
    { dataType: 'float32' },
    [0.1, 0.2, -0.3],
    ['-0.30000', '0.00000', '0.20000'],
  ],
  ['a constant', { dataType: 'float32' }, [4821.6597, 4821.6597], Array(3).fill('4821.7')],
  ['a voltage', { dataType: 'float32' }, [229.52846, 231.1], ['229.53', '230.31', '231.10']],
  [
    'a slow counter',
    { dataType: 'float32' },
    [123456.1, 123456.4],
    ['123456.1', '123456.25', '123456.4'],
  ],
  [
    'a register with a decimal count',
    { dataType: 'float32', decimalCount: 1 },
    [229.52846, 231],
    ['229.5', '230.3', '231.0'],
  ],
  [
    'readings with different exponents',
    { scaleFactorAddress: 1 },
    [3276.5, 3300],
    ['3276.5', '3288.25', '3300.0'],
  ],
  [
    'an average just below 0',
    { dataType: 'int16' },
    [-1, ...Array(99).fill(0)],
    ['-1', '0.0', '0'],
  ],
  [
    'an integer beyond a double',
    { dataType: 'uint64' },
    [2 ** 63],
    Array(3).fill('≈9.22337203685e+18'),
  ],
])('formats the statistics of %s', (_name, fields, values, expectedTexts) => {
  const buckets = values.map((value) => ({
    firstExtreme: value,
    lastExtreme: value,
    sum: value,
    count: 1,
  }));
  const register = createRegister({ id: 'r0', ...fields });
  expect(formatStatistics(register, summarizeBuckets(buckets))).toEqual(expectedTexts);
});

it('keeps every digit for an export', () => {
  const register = createRegister({ id: 'r0', dataType: 'float32', decimalCount: 1 });
  const statistics = { min: 229.52846, max: 229.53846, average: 229.53345999999 };

  expect(formatStatistics(register, statistics, 'exact')).toEqual([
    '229.52846',
    '229.53346',
    '229.53846',
  ]);
});

it('exports plain numbers if the scale has more digits than a double holds', () => {
  const scale = 100 / 65535;
  const register = createRegister({ id: 'r0', scale });
  const value = 254 * scale;

  expect(formatStatistics(register, { min: value, max: value, average: value }, 'exact')).toEqual(
    Array(3).fill('0.387579156176'),
  );
});
