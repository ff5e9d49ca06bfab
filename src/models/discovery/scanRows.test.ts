import { listScanRows } from './scanRows';

function listPairFormats(words) {
  const registers = words.map((value, address) => ({ address, value }));
  return listScanRows({ firstAddress: 0, registers, requiresPairs: true }, new Map()).map(
    ({ format }) => `${format.dataType} ${format.wordOrder}`,
  );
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
