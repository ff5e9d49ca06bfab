import frameVectors from '../../../test/fixtures/frameVectors.json';
import { formatHex, parseHex } from '../../models/text/hex';
import { decodeResponse } from '../pdu/decodeResponse';
import { encodeRequest } from '../pdu/encodeRequest';
import { encodeResponse } from '../pdu/encodeResponse';
import { answersRequest } from '../pdu/matchResponse';
import { decodeRequestFrame } from './framing';
import { rtuCodec } from './rtu';
import { createResponseScanner } from './streamParsers';

const formatMessage = (message) => formatHex(rtuCodec.encodeFrame(message));

// The vectors are the standard's examples and limit cases, cross-checked with pymodbus.
describe.each(frameVectors)('$id', ({ request, requestHex, responseHex, expected }) => {
  it('encodes the request', () => {
    expect(formatMessage(encodeRequest(request))).toBe(requestHex);
  });

  it('finds and decodes the response', () => {
    const scanner = createResponseScanner(decodeRequestFrame(parseHex(requestHex)), false);

    const [{ message }] = scanner.addChunk(parseHex(responseHex));

    expect(answersRequest(request, message)).toBe(true);
    expect(decodeResponse(request, message)).toMatchObject(expected);
  });

  it('encodes the response', () => {
    const response = decodeResponse(request, rtuCodec.decodeFrame(parseHex(responseHex)));

    expect(formatMessage(encodeResponse(request, response))).toBe(responseHex);
  });
});

it('encodes a custom request without data', () => {
  expect(
    formatMessage(encodeRequest({ slaveId: 0xf8, fc: 'custom', functionCode: 0x42, data: [] })),
  ).toBe('F8 42 C2 41');
});

it.each(
  [
    [{ fc: 1, quantity: 2001 }, 'quantity must be in 1..2000, received 2001'],
    [{ fc: 2, quantity: 0 }, 'quantity must be in 1..2000, received 0'],
    [{ fc: 3, quantity: 126 }, 'quantity must be in 1..125, received 126'],
    [{ fc: 4, quantity: 1.5 }, 'quantity must be in 1..125, received 1.5'],
    [
      { fc: 3, address: 65412, quantity: 125 },
      'address + quantity must be in 1..65536, received 65537',
    ],
    [{ fc: 3, slaveId: 0, quantity: 1 }, 'slaveId must be in 1..255, received 0'],
    [{ fc: 5, values: [2] }, 'values[0] must be in 0..1, received 2'],
    [{ fc: 6, values: [65536] }, 'values[0] must be in 0..65535, received 65536'],
    [{ fc: 15, values: Array(1969).fill(0) }, 'quantity must be in 1..1968, received 1969'],
    [{ fc: 16, values: Array(124).fill(0) }, 'quantity must be in 1..123, received 124'],
    [
      { fc: 23, quantity: 1, writeAddress: 0, values: Array(122).fill(0) },
      'quantity must be in 1..121, received 122',
    ],
  ].map(([fields, message]) => ({ fields, message })),
)('throws "$message"', ({ fields, message }) => {
  expect(() => encodeRequest({ slaveId: 1, address: 0, ...fields })).toThrow(message);
});
