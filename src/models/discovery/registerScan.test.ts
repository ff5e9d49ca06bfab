import { findScanRangeError } from './registerScan';
import { findValueMatches, parseSearchValue } from './valueSearch';

function searchWords(
  text: string,
  words: number[],
  addressStep = 1,
  startAddress = 0,
  firstAddress = 0,
) {
  const registers = words.map((value, index) => ({
    address: startAddress + index * addressStep,
    value,
    previousValue: null,
    isStale: false,
  }));
  const table = { firstAddress, registers, requiresPairs: false };
  return findValueMatches(table, parseSearchValue(text).value!).map(
    ({ registers: [{ address }], format }) =>
      `${address} ${format.dataType} ${format.wordOrder} ${format.scale}`,
  );
}

it.each([
  ['23.5', [235], '0 int16 AB_CD 0.1'],
  ['23,5', [2350], '0 int16 AB_CD 0.01'],
  ['23.5', [2347], '0 int16 AB_CD 0.01'],
  ['23.5', [2345], '0 int16 AB_CD 0.01'],
  ['230.2', [0x4366, 0x2666], '0 float32 AB_CD 1'],
  ['-12.5', [0xff83], '0 int16 AB_CD 0.1'],
  ['500.12', [50012], '0 uint16 AB_CD 0.01'],
  ['23.5', [0x41bc, 0x0000], '0 float32 AB_CD 1'],
  ['23.5', [0x0000, 0x41bc], '0 float32 CD_AB 1'],
  ['23.5', [0xbc41, 0x0000], '0 float32 BA_DC 1'],
  ['23.5', [0x0000, 0xbc41], '0 float32 DC_BA 1'],
  ['12345.6', [0xe240, 0x0001], '0 int32 CD_AB 0.1'],
  ['23.5', [0, 235, 0], '1 int16 AB_CD 0.1'],
  ['-12.5', [0x807d], '0 signMagnitude16 AB_CD 0.1'],
  ['-1234.56', [0x8001, 0xe240], '0 signMagnitude32 AB_CD 0.01'],
  ['23.5', [0x0235], '0 bcd16 AB_CD 0.1'],
  ['123456.78', [0x1234, 0x5678], '0 bcd32 AB_CD 0.01'],
  ['12345678', [5678, 1234], '0 mod10k32 CD_AB 1'],
  ['3000000.123', [0xb2d0, 0x5e7b], '0 uint32 AB_CD 0.001'],
  ['12345678901', [0x0002, 0xdfdc, 0x1c35], '0 int48 AB_CD 1'],
  ['-12.5', [0xffff, 0xffff, 0xff83], '2 int16 AB_CD 0.1'],
  ['0', [3, 0], '1 int16 AB_CD 1'],
])('finds %s in %j', (text, words, expected) => {
  expect(searchWords(text, words)).toEqual([expected]);
});

it.each([
  ['the high word first', [1, 184, 0x422a, 0x0100], 0, '2 float32 AB_CD 1'],
  ['the low word first', [0x0100, 0x422a, 184, 1], 0, '0 float32 CD_AB 1'],
  ['a value that has changed slightly', [1, 184, 0x422a, 0x51ec], 0, '2 float32 AB_CD 1'],
  ['a table that starts at 1', [1, 184, 0x422a, 0x0100], 1, '3 float32 AB_CD 1'],
])(
  'selects the aligned one of two overlapping floats, with %s',
  (_, words, startAddress, expected) => {
    expect(searchWords('42.5', words, 1, startAddress)).toEqual([expected]);
  },
);

it.each([
  [
    'an odd address',
    [0x4367, 0x851f, 0x4248, 0x147b],
    ['3000 float32 CD_AB 1', '3001 float32 AB_CD 1'],
  ],
  ['an even address', [0x0100, 0x4248, 0x147b, 0x4367], ['3000 float32 AB_CD 1']],
])('lists an AB_CD float at %s if the scan began at an odd address', (_, words, expected) => {
  expect(searchWords('50.0', words, 1, 2999, 2999)).toEqual(expected);
});

it.each([
  ['17', [0x4188, 0x0000], '0 float32 AB_CD 1'],
  ['-16.0', [0xc180, 0x0000], '0 float32 AB_CD 1'],
  ['172.0', [0x0000, 0x432c], '0 float32 CD_AB 1'],
  ['23', [0x41b8, 23_100], '0 float32 AB_CD 1'],
])('finds the float %s in %j, although one word rounds to it too', (text, words, expected) => {
  expect(searchWords(text, words)).toEqual([expected]);
});

it.each([
  ['an exact integer to a float', '50', [50, 0x4248], '0 int16 AB_CD 1'],
  ['a rounded integer to a float with swapped bytes', '8', [81, 65], '0 int16 AB_CD 0.1'],
])('prefers %s', (_, text, words, expected) => {
  expect(searchWords(text, words)).toEqual([expected]);
});

it('does not match a value that a display would round differently', () => {
  expect(searchWords('23.5', [234, 236, 2356, 23, 24])).toEqual([]);
});

it('does not combine registers across an address gap', () => {
  expect(searchWords('23.5', [0x41bc, 0x0000], 2)).toEqual([]);
});

it.each([
  [9, 'The last address is before the first'],
  [10_009, null],
  [10_010, 'Scan at most 10000 addresses at a time'],
])('checks the range from 10 to %i', (lastAddress, expected) => {
  expect(findScanRangeError({ slaveId: 1, fc: 3, firstAddress: 10, lastAddress })).toBe(expected);
});

it.each([
  [false, 1],
  [true, 0],
])('with requiresPairs %s, finds %i matches of one register', (requiresPairs, expectedCount) => {
  const registers = [235, 9999].map((value, address) => ({ address, value }));

  const matches = findValueMatches(
    { firstAddress: 0, registers, requiresPairs },
    { value: 23.5, tolerance: 0.05 },
  );

  expect(matches).toHaveLength(expectedCount);
});
