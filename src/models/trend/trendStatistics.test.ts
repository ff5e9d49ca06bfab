import { createRegister } from '../schema/register';
import { formatStatistics, summarizeBuckets } from './trendStatistics';

it.each([
  ['a scaled integer', { scale: 0.1 }, [0.1, 0.2, 25], ['0.1', '8.43', '25.0']],
  ['a sum with float noise', { dataType: 'float64' }, [0.1, 0.2], ['0.1', '0.15', '0.2']],
  ['readings that cancel out', { dataType: 'float32' }, [0.1, 0.2, -0.3], ['-0.3', '0', '0.2']],
  ['a constant', { dataType: 'float32' }, [4821.6597, 4821.6597], Array(3).fill('4821.6597')],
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
