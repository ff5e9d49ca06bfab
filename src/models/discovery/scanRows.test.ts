import { listScanRows } from './scanRows';

function listPairFormats(words, searchValue?) {
  const registers = words.map((value, address) => ({ address, value }));
  return listScanRows(
    { firstAddress: 0, registers, requiresPairs: true },
    new Map(),
    searchValue,
  ).map(({ format }) => `${format.dataType} ${format.wordOrder}`);
}

it.each([
  ['float32 AB_CD', [0x4366, 0xcccd, 0x4248, 0]],
  ['float32 CD_AB', [0, 0x4366, 0, 0x4248]],
  ['int32 AB_CD', [0, 2301, 1, 500]],
  ['int32 CD_AB', [2301, 0, 500, 1]],
])('lists pairs as %s', (format, words) => {
  expect(listPairFormats(words)).toEqual([format, format]);
});

it.each([
  ['float32 AB_CD', [0x4366, 0xcccd]],
  ['int32 AB_CD', [0, 2301]],
])('gives a zero the format %s of the other values', (format, words) => {
  expect(listPairFormats([...words, 0, 0, 0, 0])).toEqual([format, format, format]);
});

it('lists a serial number among floats as an integer', () => {
  expect(listPairFormats([0x4248, 0, 0x3f80, 0, 0x0140, 0xf647]).at(-1)).toBe('int32 AB_CD');
});

it.each([
  [230.1, 'int32 AB_CD', [0, 2301, 0, 5001]],
  [230.1, 'int32 CD_AB', [5001, 0, 2301, 0]],
  [-12.5, 'int32 AB_CD', [0xffff, 0xff83, 0, 5001]],
  [0, 'int32 AB_CD', [0, 2301, 0, 0]],
  [0, 'float32 CD_AB', [0xcccd, 0x4366, 0, 0x4248, 0, 0]],
])('finds %d among pairs as %s, although it fits one register', (value, format, words) => {
  expect(listPairFormats(words, { value, tolerance: 0.05 })).toEqual([format]);
});

it('does not match the high word of the float 1, which is 16256, among pairs', () => {
  expect(listPairFormats([0x3f80, 0], { value: 16.3, tolerance: 0.05 })).toEqual([]);
});
