import { describeDeviceIdObject } from './describeDeviceIdObject';

it.each([
  ['names a standard object', 2, [0x56, 0x32], 'Revision', 'V2'],
  ['removes NUL padding', 0, [0x41, 0, 0], 'Vendor', 'A'],
  ['shows a binary object as hex', 0x80, [0x01, 0xfe], 'Object 0x80', '01 FE'],
  ['shows an object of zeros as hex', 0x81, [0, 0], 'Object 0x81', '00 00'],
])('%s', (_title, id, bytes, name, text) => {
  expect(describeDeviceIdObject({ id, bytes: Uint8Array.from(bytes) })).toEqual({ name, text });
});
