import { parseHex } from '../../models/text/hex';
import { decodeRequest } from './decodeRequest';

function decodePayload(hex: string) {
  const bytes = parseHex(hex);
  return decodeRequest({ slaveId: bytes[0], pdu: bytes.subarray(1) });
}

// The PDUs are the examples in section 6 of the Modbus Application Protocol Specification V1.1b3.
it.each([
  ['11 01 00 13 00 13', { fc: 1, address: 19, quantity: 19, values: null }],
  ['11 03 00 6B 00 03', { fc: 3, address: 107, quantity: 3, values: null }],
  ['11 05 00 AC FF 00', { fc: 5, address: 172, quantity: null, values: [1] }],
  ['11 06 00 01 00 03', { fc: 6, address: 1, quantity: null, values: [3] }],
  [
    '11 0F 00 13 00 0A 02 CD 01',
    { fc: 15, address: 19, quantity: 10, values: [1, 0, 1, 1, 0, 0, 1, 1, 1, 0] },
  ],
  ['11 10 00 01 00 02 04 00 0A 01 02', { fc: 16, address: 1, quantity: 2, values: [10, 258] }],
  [
    '11 17 00 03 00 06 00 0E 00 03 06 00 FF 00 FF 00 FF',
    { fc: 23, address: 3, quantity: 6, writeAddress: 14, values: [255, 255, 255] },
  ],
  ['11 2B 0E 01 00', { fc: 43, readDeviceIdCode: 1, objectId: 0 }],
])('decodes %s', (hex, fields) => {
  expect(decodePayload(hex)).toEqual({ slaveId: 17, ...fields });
});

it.each([
  ['a vendor function code', '01 42', 0x42, []],
  ['FC05 with a value that is neither on nor off', '01 05 00 00 55 00', 5, [0, 0, 0x55, 0]],
  [
    'FC16 whose quantity and byte count differ',
    '01 10 00 00 00 09 02 00 01',
    16,
    [0, 0, 0, 9, 2, 0, 1],
  ],
])('decodes %s as a custom request', (_, hex, functionCode, data) => {
  expect(decodePayload(hex)).toEqual({ slaveId: 1, fc: 'custom', functionCode, data });
});

it.each([
  ['a read response', '01 03 02 00 FD'],
  ['an FC16 response', '01 10 00 01 00 02'],
  ['an exception response', '01 83 02'],
])('returns null for %s', (_, hex) => {
  expect(decodePayload(hex)).toBeNull();
});
