import { buildProfile } from '../../../test/helpers/data/profiles';
import { decodeRequest } from '../../modbus/pdu/decodeRequest';
import { encodeResponse } from '../../modbus/pdu/encodeResponse';
import { parseHex } from '../text/hex';
import { canExtendProfile, extendProfile } from './extendProfile';
import { serveRequest } from './serveRequest';
import { SlaveMemory } from './SlaveMemory';

const PROFILE = buildProfile([
  { fc: 1, address: 0, dataType: 'bool', isWritable: true },
  { fc: 1, address: 1, dataType: 'bool', isWritable: true },
  { fc: 2, address: 4, dataType: 'bool' },
  { address: 10, dataType: 'uint32', isWritable: true },
  { address: 12 },
  { address: 15, isWritable: true, scaleFactorAddress: 16 },
]);

function parseRequest(pduText: string) {
  return decodeRequest({ slaveId: 1, pdu: parseHex(pduText) });
}

/** Returns the response PDU of the last request. */
function servePdus(pduTexts: string[], profile = PROFILE) {
  const memory = new SlaveMemory(profile);
  memory.writeWords({ slaveId: 1, fc: 3, address: 10 }, [1, 2, 3]);
  return pduTexts
    .map(parseRequest)
    .map((request) => encodeResponse(request, serveRequest(memory, request)).pdu)
    .at(-1);
}

it.each([
  [
    'reads unlisted addresses between listed ones as zero',
    ['03 000B 0004'],
    '03 08 0002 0003 0000 0000',
  ],
  ['serves an exponent that has no register', ['03 0010 0001'], '03 02 0000'],
  ['reads discrete inputs', ['02 0004 0001'], '02 01 00'],
  ['writes one coil', ['05 0001 FF00', '01 0000 0002'], '01 01 02'],
  ['writes several coils', ['0F 0000 0002 01 01', '01 0000 0002'], '01 01 01'],
  ['writes half of a 32-bit value', ['06 000B ABCD', '03 000A 0002'], '03 04 0001 ABCD'],
  ['confirms FC16 with its quantity', ['10 000A 0002 04 0005 0006'], '10 000A 0002'],
  ['writes before it reads in FC23', ['17 000A 0002 000B 0001 02 0009'], '17 04 0001 0009'],
  [
    'writes nothing of a partly read-only range',
    ['10 000B 0002 04 0005 0006', '03 000B 0001'],
    '03 02 0002',
  ],
  [
    'writes nothing if the read of FC23 is rejected',
    ['17 0000 0001 000B 0001 02 0009', '03 000B 0001'],
    '03 02 0002',
  ],
])('%s', (_, requests, expected) => {
  expect(servePdus(requests)).toEqual(parseHex(expected));
});

it.each([
  ['FC22', '16 000A 00FF 0000', 1],
  ['0 registers at an unlisted address', '03 0100 0000', 3],
  ['126 registers', '03 000A 007E', 3],
  ['2001 coils', '01 0000 07D1', 3],
  ['a write of 1969 coils', `0F 0000 07B1 F7 ${'00'.repeat(247)}`, 3],
  ['a write of 0 registers', '10 000A 0000 00', 3],
  ['an invalid value for an unlisted coil', '05 0009 0001', 3],
  ['a byte count that contradicts the quantity', '10 000A 0002 02 0001', 3],
  ['FC23 that reads 126 and writes an unlisted address', '17 000A 007E 0000 0001 02 0001', 3],
  ['a range past the last address', '03 FFFF 0002', 2],
])('rejects %s, which no register can change', (_, request, exceptionCode) => {
  expect(servePdus([request])).toEqual(Uint8Array.of(parseHex(request)[0] | 0x80, exceptionCode));
  expect(canExtendProfile(new SlaveMemory(PROFILE), parseRequest(request))).toBe(false);
});

it.each([
  ['a read that starts before the first register', '03 0009 0002'],
  ['a read that ends after the last register', '03 0010 0002'],
  ['a read of an empty table', '04 000A 0001'],
  ['a write to a read-only register', '06 000C 0001'],
  ['a write between two registers', '06 000D 0001'],
  ['a write to an unlisted coil', '05 0004 FF00'],
])('returns exception 02 for %s until the profile is extended', (_, request) => {
  const functionCode = parseHex(request)[0];

  expect(servePdus([request])).toEqual(Uint8Array.of(functionCode | 0x80, 2));
  expect(servePdus([request], extendProfile(PROFILE, parseRequest(request)))[0]).toBe(functionCode);
});

it('accepts a write to any listed register if the profile marks none as writable', () => {
  const profile = extendProfile(buildProfile([{ address: 10 }]), parseRequest('06 0020 0001'));

  expect(servePdus(['06 000A 0005'], profile)).toEqual(parseHex('06 000A 0005'));
});
