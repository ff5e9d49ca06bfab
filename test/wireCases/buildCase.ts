import { appendCrc } from '../../src/modbus/framing/crc';
import { encodeRequestFrame } from '../../src/modbus/framing/framing';
import { packWords } from '../../src/modbus/pdu/packing';
import { formatHex } from '../../src/models/text/hex';

export const READ_A = { slaveId: 1, fc: 3, address: 10, quantity: 2, values: null };
export const READ_B = { ...READ_A, address: 20 };
export const READ_C = { ...READ_A, address: 30 };
export const WRITE_5 = { slaveId: 1, fc: 6, address: 10, quantity: null, values: [5] };
export const WRITE_7 = { ...WRITE_5, values: [7] };
export const WRITE_PAIR = { slaveId: 1, fc: 16, address: 10, quantity: 2, values: [5, 6] };

export const buildFrame = (...bytes: number[]) => formatHex(appendCrc(bytes));
export const buildEcho = (request) => formatHex(encodeRequestFrame(request, 'rtu').bytes);
export const buildResponse = (words: number[]) =>
  buildFrame(1, 3, 2 * words.length, ...packWords(words));
export const sliceHex = (hex: string, start: number, end?: number) =>
  hex.split(' ').slice(start, end).join(' ');
export const expectData = (...data: number[]) => ({ status: 'ok', data });
export const expectException = (exceptionCode: number) => ({ status: 'exception', exceptionCode });

export const RESPONSE_A = buildResponse([11, 12]);
export const RESPONSE_B = buildResponse([21, 22]);
export const RESPONSE_C = buildResponse([31, 32]);
export const PAIR_RESPONSE = buildFrame(1, 16, 0, 10, 0, 2);
export const OK = { status: 'ok' };
export const NOT_OK = { status: 'not-ok' };

export const CLEAN_A = [READ_A, { 32: RESPONSE_A }, expectData(11, 12)];
export const CLEAN_B = [READ_B, { 32: RESPONSE_B }, expectData(21, 22)];
export const CLEAN_C = [READ_C, { 32: RESPONSE_C }, expectData(31, 32)];

/**
 * Returns a case in the format of fixtures/wireCases.json. A row is [request, chunksByTime,
 * expected, pauseMs?]; chunksByTime maps the time after each write, in ms, to the bytes that arrive.
 */
export function buildCase(id: string, rows, options = {}) {
  const exchanges = rows.map(([request, chunksByTime, expected, pauseMs]) => ({
    request,
    requestHex: buildEcho(request),
    chunks: Object.entries(chunksByTime).map(([atMs, hex]) => ({ atMs: Number(atMs), hex })),
    expected,
    pauseMs,
  }));
  return { id, baudRate: 9600, timeoutMs: 300, exchanges, ...options };
}
