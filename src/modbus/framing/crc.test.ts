import { formatHex, parseHex } from '../../models/text/hex';
import { appendCrc, hasValidCrc } from './crc';

it.each([
  ['00', '00 BF 40'],
  ['01 03 00 00 00 01', '01 03 00 00 00 01 84 0A'],
  ['31 32 33 34 35 36 37 38 39', '31 32 33 34 35 36 37 38 39 37 4B'],
])('appends the CRC of %s low byte first', (payloadHex, frameHex) => {
  expect(formatHex(appendCrc(parseHex(payloadHex)))).toBe(frameHex);
});

it('accepts a valid frame inside a larger buffer', () => {
  expect(hasValidCrc(parseHex('FF 01 03 00 00 00 01 84 0A FF'), 1, 9)).toBe(true);
});

it('rejects a CRC with the high byte first', () => {
  expect(hasValidCrc(parseHex('01 03 00 00 00 01 0A 84'))).toBe(false);
});
