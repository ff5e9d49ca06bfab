import * as fc from 'fast-check';

import { planReads } from './readPlan';

const COST = { requestMs: 20, addressMs: 2 };
const LIMITS = {
  maxQuantity: 125,
  readAcrossGaps: false,
  isListed: () => false,
  rejectedRanges: [],
};

/** Ranges are written "address+quantity". */
function planRanges(text, limits = {}) {
  const values = text.split(' ').map((range) => {
    const [address, quantity] = range.split('+').map(Number);
    return { address, quantity };
  });
  return planReads(values, { ...LIMITS, ...limits }, COST)
    .map(({ address, quantity }) => `${address}+${quantity}`)
    .join(' ');
}

it.each([
  ['merges adjacent values in any order', '2+2 0+1 1+1', {}, '0+4'],
  ['merges overlapping, nested and equal values', '0+6 1+1 1+1 4+1 5+2', {}, '0+7'],
  ['reads no unlisted address by default', '0+1 2+1', {}, '0+1 2+1'],
  [
    'crosses only a gap that is listed',
    '0+1 2+1 5+1',
    { isListed: (address) => address < 4 },
    '0+3 5+1',
  ],
  ['crosses a gap that costs less than a request', '0+1 10+1', { readAcrossGaps: true }, '0+11'],
  ['skips a gap that costs more than a request', '0+1 12+1', { readAcrossGaps: true }, '0+1 12+1'],
  ['splits between values at maxQuantity', '0+2 2+2 4+2', { maxQuantity: 5 }, '0+4 4+2'],
  ['does not split a value longer than maxQuantity', '0+4 4+1', { maxQuantity: 2 }, '0+4 4+1'],
  [
    'splits at the widest gap rather than filling the first read',
    '0+1 8+1 9+1 10+1',
    { readAcrossGaps: true, maxQuantity: 10 },
    '0+1 8+3',
  ],
  [
    'avoids a rejected range',
    '0+1 2+1 4+1 6+1',
    { readAcrossGaps: true, rejectedRanges: [{ address: 2, quantity: 3 }] },
    '0+3 4+3',
  ],
])('%s', (_title, values, limits, expected) => {
  expect(planRanges(values, limits)).toBe(expected);
});

function getReadCost(quantity) {
  return COST.requestMs + COST.addressMs * quantity;
}

function searchCheapestCost(addresses, limits) {
  const [first] = addresses;
  const costs = addresses.map((last, index) => {
    const isRejected = limits.rejectedRanges.some(
      ({ address, quantity }) => first <= address && address + quantity - 1 <= last,
    );
    return index > 0 && (isRejected || last - first >= limits.maxQuantity)
      ? Infinity
      : getReadCost(last - first + 1) + searchCheapestCost(addresses.slice(index + 1), limits);
  });
  return addresses.length === 0 ? 0 : Math.min(...costs);
}

it('costs the same as the best plan of an exhaustive search', () => {
  const addressesArbitrary = fc.uniqueArray(fc.nat(60), { maxLength: 10 });
  const limitsArbitrary = fc.record({
    readAcrossGaps: fc.constant(true),
    maxQuantity: fc.integer({ min: 1, max: 40 }),
    rejectedRanges: fc.array(
      fc.record({ address: fc.nat(60), quantity: fc.integer({ min: 1, max: 9 }) }),
      { maxLength: 3 },
    ),
  });
  fc.assert(
    fc.property(addressesArbitrary, limitsArbitrary, (addresses, limits) => {
      const values = addresses.map((address) => ({ address, quantity: 1 }));
      const sortedAddresses = [...addresses].sort((first, second) => first - second);

      const reads = planReads(values, limits, COST);

      expect(reads.reduce((sum, { quantity }) => sum + getReadCost(quantity), 0)).toBe(
        searchCheapestCost(sortedAddresses, limits),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
