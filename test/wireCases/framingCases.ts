import {
  buildCase,
  buildFrame,
  buildResponse,
  CLEAN_B,
  expectData,
  expectException,
  NOT_OK,
  OK,
  PAIR_RESPONSE,
  READ_A,
  RESPONSE_A,
  sliceHex,
  WRITE_5,
  WRITE_PAIR,
} from './buildCase';

const WORDS = Array.from({ length: 30 }, (_, index) => 1000 + index);
const LONG_READ = { ...READ_A, quantity: 30 };
const LONG_RESPONSE = buildResponse(WORDS);
const PACKETS = [0, 20, 40, 60].map((start) => sliceHex(LONG_RESPONSE, start, start + 20));

export const FRAMING_CASES = [
  buildCase('lost middle chunk, then a clean exchange', [
    [LONG_READ, { 60: PACKETS[0], 120: PACKETS[2], 150: PACKETS[3] }, NOT_OK],
    [{ ...LONG_READ, address: 50 }, { 100: LONG_RESPONSE }, expectData(...WORDS)],
  ]),
  buildCase('lost middle chunk, then the whole frame', [
    [LONG_READ, { 60: PACKETS[0], 90: PACKETS[3], 190: LONG_RESPONSE }, expectData(...WORDS)],
  ]),
  buildCase('repeated chunk', [
    [LONG_READ, { 60: PACKETS[0], 90: PACKETS[1], 120: PACKETS.slice(1).join(' ') }, NOT_OK],
    CLEAN_B,
  ]),
  buildCase('swapped chunks', [
    [LONG_READ, { 60: PACKETS[0], 90: PACKETS[2], 120: PACKETS[1], 150: PACKETS[3] }, NOT_OK],
    CLEAN_B,
  ]),
  buildCase(
    'chunks 200 ms apart',
    [
      [
        LONG_READ,
        { 150: PACKETS[0], 350: PACKETS[1], 550: PACKETS[2], 750: PACKETS[3] },
        expectData(...WORDS),
      ],
    ],
    { timeoutMs: 1000 },
  ),
  buildCase(
    'response that spans the timeout at 1200 baud',
    [
      [
        LONG_READ,
        { 520: PACKETS[0], 720: PACKETS[1], 920: PACKETS[2], 1000: PACKETS[3] },
        expectData(...WORDS),
      ],
    ],
    { baudRate: 1200 },
  ),
  buildCase('exception with a 120 ms pause', [
    [READ_A, { 40: '01 83', 160: '02 C0 F1' }, expectException(2)],
  ]),
  buildCase('exception between text', [
    [READ_A, { 40: '4F 4B 0D 0A 01 83 02 C0 F1 4F 4B' }, expectException(2)],
  ]),
  buildCase('header of an exception before the response', [
    [READ_A, { 20: '01 83', 40: RESPONSE_A }, expectData(11, 12)],
  ]),
  buildCase('exception of another slave first', [
    [READ_A, { 20: buildFrame(2, 0x83, 2), 40: RESPONSE_A }, expectData(11, 12)],
  ]),
  buildCase('exception to another function code first', [
    [READ_A, { 20: buildFrame(1, 0x84, 2), 40: RESPONSE_A }, expectData(11, 12)],
  ]),
  buildCase('slave ID, function code, byte count and noise all 04', [
    [
      { ...READ_A, slaveId: 4, fc: 4 },
      { 40: `04 04 ${buildFrame(4, 4, 4, 4, 4, 4, 4)}` },
      expectData(0x0404, 0x0404),
    ],
  ]),
  buildCase('noise before the response to a reserved slave ID', [
    [{ ...READ_A, slaveId: 248 }, { 40: `FF 03 ${RESPONSE_A}` }, expectData(11, 12)],
  ]),
  buildCase('payload that equals the request', [
    [
      { ...READ_A, quantity: 4 },
      { 40: buildResponse([0x0103, 10, 4, 0x640b]) },
      expectData(0x0103, 10, 4, 0x640b),
    ],
  ]),
  buildCase('payload that ends in the CRC of the bytes before it', [
    [READ_A, { 30: '01 03 04 00 07 19 87', 130: '00 00' }, expectData(7, 0x1987)],
  ]),
  buildCase('too small a byte count', [[READ_A, { 32: buildResponse([11]) }, NOT_OK], CLEAN_B]),
  buildCase('byte count of 0', [[READ_A, { 32: buildResponse([]) }, NOT_OK], CLEAN_B]),
  buildCase('byte count that counts registers', [
    [READ_A, { 32: buildFrame(1, 3, 2, 0, 11, 0, 12) }, NOT_OK],
    CLEAN_B,
  ]),
  buildCase('coil padding of ones', [
    [{ ...READ_A, fc: 1, quantity: 3 }, { 32: buildFrame(1, 1, 1, 0xfd) }, expectData(1, 0, 1)],
  ]),
  buildCase('surplus byte of coils', [
    [{ ...READ_A, fc: 1, quantity: 8 }, { 32: buildFrame(1, 1, 2, 0, 0xff) }, NOT_OK],
  ]),
  buildCase('FC06 response with another address', [
    [WRITE_5, { 32: buildFrame(1, 6, 0, 11, 0, 5) }, NOT_OK],
    CLEAN_B,
  ]),
  buildCase('FC16 response with another quantity', [
    [WRITE_PAIR, { 36: buildFrame(1, 16, 0, 10, 0, 1) }, NOT_OK],
    [WRITE_PAIR, { 36: PAIR_RESPONSE }, OK],
  ]),
];
