import {
  buildCase,
  buildEcho,
  buildFrame,
  buildResponse,
  CLEAN_A,
  CLEAN_B,
  CLEAN_C,
  expectData,
  expectException,
  NOT_OK,
  OK,
  PAIR_RESPONSE,
  READ_A,
  READ_B,
  READ_C,
  RESPONSE_A,
  RESPONSE_B,
  RESPONSE_C,
  sliceHex,
  WRITE_5,
  WRITE_7,
  WRITE_PAIR,
} from './buildCase';

const SLOW_B = [READ_B, { 70: RESPONSE_B }, expectData(21, 22)];
const OTHER_PAIR = { ...WRITE_PAIR, values: [7, 8] };

export const STALE_CASES = [
  buildCase('duplicate in the chunk of the response', [
    [READ_A, { 42: `${RESPONSE_A} ${RESPONSE_A}` }, expectData(11, 12)],
    CLEAN_B,
  ]),
  ...[44, 58].map((atMs) =>
    buildCase(`duplicate at ${atMs} ms, during the next read`, [
      [READ_A, { 32: RESPONSE_A, [atMs]: RESPONSE_A }, expectData(11, 12)],
      CLEAN_B,
      CLEAN_C,
    ]),
  ),
  buildCase('duplicate of every response, with BLE timing', [
    [READ_A, { 120: RESPONSE_A, 165: RESPONSE_A }, expectData(11, 12)],
    [READ_B, { 120: RESPONSE_B, 165: RESPONSE_B }, expectData(21, 22)],
    [READ_C, { 120: RESPONSE_C, 165: RESPONSE_C }, expectData(31, 32)],
  ]),
  buildCase('two duplicates of one response', [
    [READ_A, { 70: RESPONSE_A, 95: RESPONSE_A, 110: RESPONSE_A }, expectData(11, 12)],
    SLOW_B,
  ]),
  buildCase('duplicate write response before the exception to the next write', [
    [WRITE_PAIR, { 60: PAIR_RESPONSE, 90: PAIR_RESPONSE }, OK],
    [OTHER_PAIR, { 60: buildFrame(1, 0x90, 3) }, expectException(3)],
  ]),
  buildCase('equal values at two addresses, the second sooner', [
    [READ_B, { 90: RESPONSE_A }, expectData(11, 12)],
    CLEAN_A,
  ]),
  buildCase('late exception', [[READ_A, { 350: buildFrame(1, 0x83, 2) }, NOT_OK], SLOW_B]),
  buildCase('late response before an exception', [
    [READ_A, { 350: RESPONSE_A }, NOT_OK],
    [READ_B, { 70: buildFrame(1, 0x83, 2) }, expectException(2)],
  ]),
  buildCase('late response during an unanswered read', [
    [READ_A, { 350: RESPONSE_A }, NOT_OK],
    [READ_B, {}, NOT_OK],
    CLEAN_C,
  ]),
  buildCase('late response of another length', [
    [{ ...READ_A, quantity: 1 }, { 350: buildResponse([11]) }, NOT_OK],
    SLOW_B,
  ]),
  buildCase('late response to a reserved slave ID', [
    [{ ...READ_A, slaveId: 255 }, { 350: RESPONSE_A }, NOT_OK],
    SLOW_B,
  ]),
  buildCase('late end of a response', [
    [READ_A, { 40: sliceHex(RESPONSE_A, 0, 4), 350: sliceHex(RESPONSE_A, 4) }, NOT_OK],
    SLOW_B,
  ]),
  buildCase('two late responses', [
    [READ_A, { 670: RESPONSE_A }, NOT_OK],
    [READ_C, { 365: RESPONSE_C }, NOT_OK],
    SLOW_B,
  ]),
  buildCase('late FC06 response during a write of another value', [
    [WRITE_5, { 350: buildEcho(WRITE_5) }, NOT_OK],
    [WRITE_7, {}, NOT_OK],
  ]),
  buildCase('late exception before the response to the next write', [
    [WRITE_5, { 350: buildFrame(1, 0x86, 3) }, NOT_OK],
    [WRITE_7, { 70: buildEcho(WRITE_7) }, OK],
  ]),
  buildCase('late FC16 response before the exception to the next write', [
    [WRITE_PAIR, { 360: PAIR_RESPONSE }, NOT_OK],
    [OTHER_PAIR, { 70: buildFrame(1, 0x90, 3) }, expectException(3)],
  ]),
  buildCase('late FC16 response in the chunk of the next response', [
    [WRITE_PAIR, {}, NOT_OK],
    [OTHER_PAIR, { 50: `${PAIR_RESPONSE} ${PAIR_RESPONSE}` }, OK],
  ]),
  buildCase('retry of a lost read', [[READ_A, {}, NOT_OK], CLEAN_A, CLEAN_B]),
  buildCase('retry of a lost write', [
    [WRITE_5, {}, NOT_OK],
    [WRITE_5, { 32: buildEcho(WRITE_5) }, OK],
  ]),
  buildCase('late response to a write that another write may have undone', [
    [WRITE_5, { 700: buildEcho(WRITE_5) }, NOT_OK],
    [WRITE_7, { 420: buildEcho(WRITE_7) }, NOT_OK],
    [WRITE_5, {}, NOT_OK],
  ]),
  buildCase('retry that receives the late response, and is then answered as late', [
    [READ_A, { 4000: RESPONSE_A }, NOT_OK, 3600],
    [READ_A, { 4000: RESPONSE_A }, NOT_OK, 3250],
    SLOW_B,
  ]),
];
