import {
  buildCase,
  buildEcho,
  buildFrame,
  buildResponse,
  CLEAN_A,
  expectData,
  expectException,
  NOT_OK,
  OK,
  PAIR_RESPONSE,
  READ_A,
  READ_B,
  RESPONSE_A,
  RESPONSE_B,
  sliceHex,
  WRITE_5,
  WRITE_7,
  WRITE_PAIR,
} from './buildCase';

const ECHO_A = buildEcho(READ_A);
const ECHO_5 = buildEcho(WRITE_5);
const ECHOED_READ = [READ_A, { 10: ECHO_A, 40: RESPONSE_A }, expectData(11, 12)];
const UNANSWERED_WRITE = [WRITE_5, { 20: ECHO_5 }, NOT_OK];
/** The high byte of each address equals the byte count of the response. */
const READ_0400 = { ...READ_A, address: 0x0400 };
const READ_WRITE_0A00 = {
  slaveId: 1,
  fc: 23,
  address: 0x0a00,
  quantity: 5,
  writeAddress: 0,
  values: [1],
};

const EXCHANGE_PER_FUNCTION_CODE = [
  [{ ...READ_A, fc: 1 }, buildFrame(1, 1, 1, 2), expectData(0, 1)],
  [{ ...READ_A, fc: 2 }, buildFrame(1, 2, 1, 1), expectData(1, 0)],
  [READ_0400, RESPONSE_A, expectData(11, 12)],
  [{ ...READ_A, fc: 4 }, buildFrame(1, 4, 4, 0, 1, 0, 2), expectData(1, 2)],
  [{ ...WRITE_5, fc: 5, values: [1] }, buildFrame(1, 5, 0, 10, 0xff, 0), OK],
  [WRITE_5, ECHO_5, OK],
  [{ ...WRITE_PAIR, fc: 15, values: [1, 0] }, buildFrame(1, 15, 0, 10, 0, 2), OK],
  [WRITE_PAIR, PAIR_RESPONSE, OK],
  [{ ...READ_WRITE_0A00, quantity: 1 }, buildFrame(1, 23, 2, 0, 9), expectData(9)],
  [
    { slaveId: 1, fc: 43, readDeviceIdCode: 1, objectId: 0 },
    buildFrame(1, 43, 14, 1, 1, 0, 0, 1, 0, 1, 65),
    expectData(14, 1, 1, 0, 0, 1, 0, 1, 65),
  ],
  [{ slaveId: 1, fc: 'custom', functionCode: 65, data: [1] }, buildFrame(1, 65, 9), expectData(9)],
];

const ECHOING_ADAPTER_CASES = [
  ...EXCHANGE_PER_FUNCTION_CODE.map(([request, response, expected]) =>
    buildCase(`echo of function code ${request.fc} with a response, then alone`, [
      [request, { 50: `${buildEcho(request)} ${response}` }, expected],
      [request, { 50: buildEcho(request) }, NOT_OK],
    ]),
  ),
  buildCase('noise between echo and write response', [
    [WRITE_5, { 10: `${ECHO_5} 00`, 40: `FF ${ECHO_5}` }, OK],
  ]),
  buildCase('echo that ends in the chunk of the response', [
    [
      READ_A,
      { 5: sliceHex(ECHO_A, 0, 3), 40: `${sliceHex(ECHO_A, 3)} ${RESPONSE_A}` },
      expectData(11, 12),
    ],
  ]),
  buildCase('echo without its first byte', [
    [READ_A, { 10: sliceHex(ECHO_A, 1), 40: RESPONSE_A }, expectData(11, 12)],
  ]),
  buildCase('echo with a 100 ms pause, then the echo of a write', [
    [
      READ_A,
      { 10: sliceHex(ECHO_A, 0, 5), 110: sliceHex(ECHO_A, 5), 140: RESPONSE_A },
      expectData(11, 12),
    ],
    UNANSWERED_WRITE,
  ]),
  buildCase('one partial echo, then the echo of a write', [
    ECHOED_READ,
    [READ_A, { 10: sliceHex(ECHO_A, 0, 3), 40: RESPONSE_A }, expectData(11, 12)],
    UNANSWERED_WRITE,
  ]),
  buildCase('late response before the echo of a retry, then the echo of a write', [
    [READ_A, { 10: ECHO_A, 338: RESPONSE_A }, NOT_OK],
    [READ_A, { 22: ECHO_A, 60: RESPONSE_A }, expectData(11, 12)],
    UNANSWERED_WRITE,
  ]),
  buildCase('response before the echo of every retry, then the echo of a write', [
    [READ_A, { 10: ECHO_A }, NOT_OK],
    [READ_A, { 20: RESPONSE_A, 22: ECHO_A }, expectData(11, 12)],
    UNANSWERED_WRITE,
  ]),
  buildCase('corrupt echo with the header of a response, then a late response', [
    ECHOED_READ,
    [READ_0400, { 10: '01 03 04 00 00 02 C5 3A 00', 350: RESPONSE_A }, NOT_OK],
    [READ_B, { 10: buildEcho(READ_B), 70: RESPONSE_B }, expectData(21, 22)],
  ]),
  buildCase('FC23 echo that has the form of its response', [
    [READ_WRITE_0A00, { 40: buildEcho(READ_WRITE_0A00) }, NOT_OK],
  ]),
  buildCase('FC16 echo whose values are its response', [
    [
      { ...WRITE_PAIR, quantity: 4, values: [0x0110, 0x000a, 0x0004, 0xe1c8] },
      { 40: buildFrame(1, 16, 0, 10, 0, 4, 8, 1, 16, 0, 10, 0, 4, 0xe1, 0xc8) },
      NOT_OK,
    ],
  ]),
  buildCase('echo of a first write, then a response with another value', [
    [WRITE_5, { 40: `${ECHO_5} ${buildEcho(WRITE_7)}` }, NOT_OK],
  ]),
  buildCase('echo of a first write, then a corrupt exception', [
    [WRITE_5, { 20: ECHO_5, 45: '01 86 03 02 60' }, NOT_OK],
  ]),
  buildCase('echo of a first write, then a truncated exception', [
    [WRITE_5, { 20: ECHO_5, 45: '01 86 03' }, NOT_OK],
  ]),
  buildCase('echo of a first write, then a response from another ID', [
    [WRITE_5, { 20: ECHO_5, 45: buildFrame(5, 6, 0, 10, 0, 5) }, NOT_OK],
  ]),
  buildCase('echo and corrupt response of a first write, then the echo of its retry', [
    [WRITE_5, { 20: ECHO_5, 45: `${sliceHex(ECHO_5, 0, 7)} 00` }, NOT_OK],
    UNANSWERED_WRITE,
  ]),
  buildCase('echo of a write, then a slow exception', [
    ECHOED_READ,
    [WRITE_5, { 10: ECHO_5, 270: buildFrame(1, 0x86, 4) }, expectException(4)],
  ]),
];

export const ECHO_CASES = [
  ...ECHOING_ADAPTER_CASES.map((wireCase) => ({ ...wireCase, hasEcho: true })),
  buildCase('response that starts with the request, without echo', [
    CLEAN_A,
    [READ_0400, { 32: buildResponse([0, 709]) }, expectData(0, 709)],
  ]),
  buildCase('stale frame before the response to a first write', [
    [WRITE_5, { 20: RESPONSE_A, 45: ECHO_5 }, OK],
  ]),
];
