import reportedCases from '../../../test/fixtures/wireCases.json';
import { READ_REQUEST } from '../../../test/helpers/data/requests';
import { replayExchanges } from '../../../test/helpers/services/exchanges';
import { ECHO_CASES } from '../../../test/wireCases/echoCases';
import { FRAMING_CASES } from '../../../test/wireCases/framingCases';
import { STALE_CASES } from '../../../test/wireCases/staleCases';

const wireCases = [...reportedCases, ...ECHO_CASES, ...FRAMING_CASES, ...STALE_CASES];

const READ_ONE_HEX = '01 03 00 00 00 01 84 0A';
const VALUE_7_HEX = '01 03 02 00 07 F9 86';
const WRITE_ONE = { slaveId: 1, fc: 6, address: 210, quantity: null, values: [475] };
const WRITE_ONE_HEX = '01 06 00 D2 01 DB 68 38';

/** chunksByTime maps the time after the write, in ms, to the bytes that arrive then. */
async function replayExchange(request, chunksByTime, options = {}) {
  const chunks = Object.entries(chunksByTime).map(([atMs, hex]) => ({ atMs: Number(atMs), hex }));
  const { results } = await replayExchanges({ exchanges: [{ request, chunks }], ...options });
  return results[0];
}

describe.each(['CdcAcmSerialDriver', 'FtdiSerialDriver'])('wire faults with %s', (driverName) => {
  it.each(wireCases)('$id', async (wireCase) => {
    const { results } = await replayExchanges({ ...wireCase, driverName });

    const failureStatus = expect.stringMatching(/^(timeout|crc|mismatch)$/);
    expect(results).toMatchObject(
      wireCase.exchanges.map(({ expected }) =>
        expected.status === 'not-ok' ? { status: failureStatus } : expected,
      ),
    );
  });
});

it.each(
  wireCases.filter(({ exchanges }) => exchanges.every(({ expected }) => expected.status === 'ok')),
)('recovers from $id without a retry', async (wireCase) => {
  const { writtenFrames } = await replayExchanges(wireCase);

  expect(writtenFrames).toEqual(wireCase.exchanges.map(({ requestHex }) => requestHex));
});

it.each(STALE_CASES)(
  'returns no false success for $id if the slave ignores checks',
  async (wireCase) => {
    const { results } = await replayExchanges({ ...wireCase, answersChecks: false });

    expect(results).toMatchObject(
      wireCase.exchanges.map(({ expected }, index) =>
        results[index].status === 'ok' ? expected : {},
      ),
    );
  },
);

describe('recovery', () => {
  it.each([
    ['noise that looks like the header of a long frame', { 10: '09 03 F0', 30: VALUE_7_HEX }],
    ['noise that looks like the expected header', { 10: '01 03 02', 30: VALUE_7_HEX }],
    ['a corrupt copy long before the response', { 10: '01 03 02 00 06 F9 86', 250: VALUE_7_HEX }],
    ['a stale frame of another length', { 10: '01 03 04 00 01 00 02 2A 32', 40: VALUE_7_HEX }],
    ['noise before the echo', { 10: `00 ${READ_ONE_HEX}`, 40: VALUE_7_HEX }],
    ['a pause inside the response', { 30: '01 03 02 00', 280: '07 F9 86' }],
    [
      'a response inside the payload of another slave',
      { 20: '02 03 08 01 03 02 00 63 F8 6D', 36: `00 DA 98 ${VALUE_7_HEX}` },
    ],
  ])('reads the value after %s', async (_name, chunks) => {
    expect(await replayExchange(READ_REQUEST, chunks)).toMatchObject({ status: 'ok', data: [7] });
  });

  it('waits for a slow response that is still arriving at the timeout', async () => {
    const chunks = { 310: '01 03', 360: '02 00', 410: '07 F9', 460: '86' };

    expect(await replayExchange(READ_REQUEST, chunks)).toMatchObject({ status: 'ok', data: [7] });
  });
});

describe('echo', () => {
  it('does not accept an echo with a trailing 00 as a response, although its CRC is valid', async () => {
    const request = { ...READ_REQUEST, address: 0x0400, quantity: 2 };

    const result = await replayExchange(request, { 10: '01 03 04 00 00 02 C5 3B 00' });

    expect(result).toEqual({ status: 'timeout', diagnosis: { cause: 'echoOnly' } });
  });

  it('does not decode coil values from an echo that has the form of a response', async () => {
    const request = { ...READ_REQUEST, fc: 1, address: 0x0300, quantity: 24 };

    const result = await replayExchange(request, { 30: '01 01 03 00 00 18 3C 44' });

    expect(result).toEqual({ status: 'timeout', diagnosis: { cause: 'echoOnly' } });
  });

  it('recognises the echo of a first write by its early arrival on a bridge chip', async () => {
    const result = await replayExchange(
      WRITE_ONE,
      { 10: WRITE_ONE_HEX },
      { driverName: 'FtdiSerialDriver' },
    );

    expect(result).toEqual({ status: 'timeout', diagnosis: { cause: 'echoOnly' } });
  });

  it('accepts an instant write response from a CDC board', async () => {
    expect(await replayExchange(WRITE_ONE, { 1: WRITE_ONE_HEX })).toMatchObject({
      status: 'ok',
      rttMs: 1,
    });
  });

  it('does not confirm a first write whose echo is followed by a corrupt response', async () => {
    const result = await replayExchange(
      WRITE_ONE,
      {
        10: WRITE_ONE_HEX,
        40: '01 06 00 D2 01 DA 68 38',
      },
      { hasEcho: true },
    );

    expect(result.status).toBe('crc');
  });
});

describe('on a bridge chip', () => {
  const driverName = 'FtdiSerialDriver';

  it('ignores a frame that arrives before the minimum response time', async () => {
    const chunks = { 4: '01 03 02 00 63 F8 6D', 30: VALUE_7_HEX };

    expect(await replayExchange(READ_REQUEST, chunks, { driverName })).toMatchObject({ data: [7] });
  });

  it('recognises an early echo although the line was silent before', async () => {
    const exchanges = [
      { request: READ_REQUEST, chunks: [] },
      { request: WRITE_ONE, chunks: [{ atMs: 10, hex: WRITE_ONE_HEX }] },
    ];

    const { results } = await replayExchanges({ exchanges, driverName });

    expect(results[1]).toEqual({ status: 'timeout', diagnosis: { cause: 'echoOnly' } });
  });
});

describe('diagnosis', () => {
  it.each([
    [{}, 'timeout', { cause: 'silence' }],
    [{ 10: READ_ONE_HEX }, 'timeout', { cause: 'echoOnly' }],
    [{ 30: '02 03 02 00 07 BD 86' }, 'timeout', { cause: 'otherSlave', slaveId: 2 }],
    [{ 30: 'F8 78 E0 00 66' }, 'timeout', { cause: 'unreadableBytes' }],
    [{ 30: '01 03 02 00' }, 'timeout', { cause: 'truncated' }],
    [{ 30: '01 03 02 00 06 F9 86' }, 'crc', { cause: 'badCrc' }],
    [{ 30: '01 03 02 00 07 86 F9' }, 'crc', { cause: 'swappedCrc' }],
    [{ 30: '01 03 04 00 01 00 02 2A 32' }, 'mismatch', { cause: 'mismatch' }],
  ])('%j is %s with %j', async (chunks, status, diagnosis) => {
    expect(await replayExchange(READ_REQUEST, chunks)).toEqual({ status, diagnosis });
  });

  it('reports a bad CRC, not the exception frame inside the corrupt payload', async () => {
    const result = await replayExchange(
      { ...READ_REQUEST, quantity: 3 },
      { 30: '01 03 06 01 83 02 C0 F1 00 12 34' },
    );

    expect(result.status).toBe('crc');
  });
});

describe('custom requests', () => {
  const custom = { slaveId: 1, fc: 'custom', functionCode: 0x41, data: [1] };

  it('ends a response of unknown structure at silence', async () => {
    const result = await replayExchange(custom, { 30: '01 41 AA BB', 46: 'CC 5F 79' });

    expect(result).toMatchObject({ status: 'ok', data: [0xaa, 0xbb, 0xcc] });
  });

  it('accepts a response that equals the request, from the real ID of a reserved address', async () => {
    const energyReset = { slaveId: 0xf8, fc: 'custom', functionCode: 0x42, data: [] };

    expect(await replayExchange(energyReset, { 30: '01 42 80 11' })).toMatchObject({
      status: 'ok',
      slaveId: 1,
      data: [],
    });
  });

  it('uses the standard length when noise follows a standard function code', async () => {
    const result = await replayExchange(
      { ...custom, functionCode: 7, data: [] },
      { 30: '01 07 6D E3 DD 00' },
    );

    expect(result).toMatchObject({ status: 'ok', data: [0x6d] });
  });

  it.each([
    ['a stray 00 follows', '01 41 AA BB CC 5F 79 00', true],
    ['another stray byte follows', '01 41 AA BB CC 5F 79 FF', undefined],
  ])(
    'adds no data byte if %s, and reports whether the CRC is also valid with it',
    async (_name, hex, isLengthAmbiguous) => {
      expect(await replayExchange(custom, { 30: hex })).toMatchObject({
        data: [0xaa, 0xbb, 0xcc],
        isLengthAmbiguous,
      });
    },
  );

  it('reports an exception', async () => {
    const result = await replayExchange(
      { ...custom, functionCode: 0x42 },
      { 30: '01 C2 04 70 A3' },
    );

    expect(result).toMatchObject({ status: 'exception', exceptionCode: 4 });
  });

  it('reports a corrupt response as a CRC error', async () => {
    expect((await replayExchange(custom, { 30: '01 41 AA BB CD 5F 79' })).status).toBe('crc');
  });
});
