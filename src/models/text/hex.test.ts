import { formatHex, parseHex, suggestHexConversion } from './hex';

it.each(['01 0a ff', '010AFF', ' 01\t0Aff\n'])('parses %j', (text) => {
  expect([...parseHex(text)]).toEqual([1, 10, 255]);
});

it.each(['1 3', '013', '0G', '0x01'])('rejects %j', (text) => {
  expect(parseHex(text)).toBeNull();
});

it.each(['0x01, 0x03', '{0x1,0x3}', '01-03', '01:03', '\\x01\\x03', '01h 03h'])(
  'offers to convert %j',
  (text) => {
    expect(suggestHexConversion(text)).toBe('01 03');
  },
);

it.each(['1 3', '1, 3', 'hello', '01 03'])('offers no conversion for %j', (text) => {
  expect(suggestHexConversion(text)).toBeNull();
});

it('formats upper-case pairs', () => {
  expect(formatHex(Uint8Array.of(1, 10, 255))).toBe('01 0A FF');
});
