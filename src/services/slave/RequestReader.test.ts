import { createRtuFrame } from '../../../test/helpers/data/requests';
import { startSlaveServer } from '../../../test/helpers/services/slave';
import { parseHex } from '../../models/text/hex';

const READ = parseHex('01 03 0000 0001 840A');
const READ_RESPONSE = parseHex('01 03 02 00FD 79C5');
const WRITE = createRtuFrame('01 06 0001 002A');
const OTHER_READ = createRtuFrame('02 03 0000 0004');
/** Its data is a valid request to slave 1. */
const OTHER_RESPONSE = createRtuFrame('02 03 08 01 03 0000 0001 840A');
const CHUNK_LENGTHS = [1, 2, 3, 5, 7, 11, Infinity];

describe.each(CHUNK_LENGTHS)('in chunks of %d bytes', (chunkLength) => {
  it.each([
    ['nothing', []],
    ['an exchange with another slave', [OTHER_READ, OTHER_RESPONSE]],
    ['a response whose request was missed', [OTHER_RESPONSE]],
    ['an FC16 confirmation whose request was missed', [createRtuFrame('02 10 0000 0002')]],
    ['an exception of another slave', [OTHER_READ, createRtuFrame('02 83 02')]],
    [
      'an unanswered request that starts like its response',
      [0, 1].map(() => createRtuFrame('02 03 2000 0010')),
    ],
    ['a noise byte', [parseHex('00')]],
    ['noise that holds the header of a long frame', [parseHex('FF 7E 55 02 03 F0')]],
    ['a request with a wrong CRC', [parseHex('01 03 0001 0001 840A')]],
    ['a broadcast', [createRtuFrame('00 06 0001 0009')]],
  ])(
    'answers, immediately and once, a request that directly follows %s',
    async (_, precedingParts) => {
      const { receiveBytes, responses, fakeClock } = await startSlaveServer();

      await receiveBytes([...precedingParts, READ], chunkLength);
      expect(responses).toEqual([READ_RESPONSE]);

      await fakeClock.advanceTime(2000);
      expect(responses).toHaveLength(1);
    },
  );

  it.each([
    ['a vendor function code', '01 41 0102 03', '01 C1 01'],
    ['FC08 with more data than usual', '01 08 0000 1234 5678', '01 88 01'],
    ['FC17', '01 11', '01 91 01'],
    ['FC43', '01 2B 0E 01 00', '01 AB 01'],
    ['a read that is too long', '01 03 0000 0001 55', '01 83 03'],
    ['a write of 124 registers', `01 10 0000 007C F8 ${'00'.repeat(248)}`, '01 90 03'],
  ])('answers %s with an exception', async (_, request, expected) => {
    const { receiveBytes, responses } = await startSlaveServer();

    await receiveBytes([OTHER_READ, OTHER_RESPONSE, createRtuFrame(request)], chunkLength);

    expect(responses).toEqual([createRtuFrame(expected)]);
  });

  it.each([
    ['FC03', READ],
    ['FC06', WRITE],
    ['FC16', createRtuFrame('01 10 0001 0001 02 002A')],
    ['exception', createRtuFrame('01 04 0000 0001')],
  ])('ignores the echo of its first %s response', async (_, request) => {
    const { receiveBytes, responses } = await startSlaveServer();
    await receiveBytes([request]);

    await receiveBytes([responses[0], READ], chunkLength);

    expect(responses.slice(1)).toEqual([READ_RESPONSE]);
  });

  it('ignores an echo that is a valid request without its final 00', async () => {
    const { receiveBytes, responses, memory, fakeClock } = await startSlaveServer();
    memory.writeWords({ slaveId: 1, fc: 3, address: 0 }, [0, 0x0185]);
    await receiveBytes([createRtuFrame('01 03 0000 0002')]);

    await receiveBytes([responses[0]], chunkLength);
    await fakeClock.advanceTime(2000);

    expect(responses).toEqual([parseHex('01 03 04 0000 0185 3A00')]);
  });
});

describe('with an echo that a following 00 makes a valid request', () => {
  const REQUEST = createRtuFrame('11 03 0000 0001');
  const ECHO = parseHex('11 03 02 0000 7987');

  it('does not answer it', async () => {
    const { receiveBytes, responses } = await startSlaveServer({}, [{ slaveId: 17 }]);
    await receiveBytes([REQUEST]);

    await receiveBytes([ECHO, parseHex('00')]);

    expect(responses).toEqual([ECHO]);
  });

  it('executes a broadcast that directly follows it', async () => {
    const { receiveBytes, memory } = await startSlaveServer({}, [{ slaveId: 17 }]);
    await receiveBytes([REQUEST]);
    await receiveBytes([ECHO, REQUEST]);

    await receiveBytes([ECHO, createRtuFrame('00 06 0000 0009')]);

    expect(memory.readWords({ slaveId: 17, fc: 3, address: 0, quantity: 1 })).toEqual([9]);
  });
});

it('ignores a request inside a damaged frame', async () => {
  const { receiveBytes, responses, fakeClock } = await startSlaveServer();

  await receiveBytes([OTHER_READ, OTHER_RESPONSE.with(-1, 0x55)]);
  await fakeClock.advanceTime(2000);

  expect(responses).toEqual([]);
});

it.each([0, 100])(
  'answers immediately after a truncated response, a gap and %d ms more',
  async (delayMs) => {
    const { receiveBytes, responses, fakeClock } = await startSlaveServer();
    await receiveBytes([createRtuFrame('02 03 0000 0064'), parseHex('02 03 C8 00 00')]);
    await fakeClock.advanceTime(delayMs);

    await receiveBytes([READ]);

    expect(responses).toEqual([READ_RESPONSE]);
  },
);

it('answers only the last of several requests that arrive together', async () => {
  const { receiveBytes, responses } = await startSlaveServer();

  await receiveBytes([createRtuFrame('01 03 0001 0001'), READ]);

  expect(responses).toEqual([READ_RESPONSE]);
});

it('answers a write that is repeated immediately, if a read has shown that there is no echo', async () => {
  const { receiveBytes, responses } = await startSlaveServer();

  for (const request of [READ, WRITE, WRITE, WRITE]) {
    await receiveBytes([request]);
  }

  expect(responses).toEqual([READ_RESPONSE, WRITE, WRITE, WRITE]);
});

it('answers a write that is repeated immediately, if a different write had no echo', async () => {
  const { receiveBytes, responses, fakeClock } = await startSlaveServer();
  await receiveBytes([createRtuFrame('01 06 0001 0005')]);
  await fakeClock.advanceTime(500);

  await receiveBytes([WRITE]);
  await receiveBytes([WRITE]);

  expect(responses.slice(1)).toEqual([WRITE, WRITE]);
});

it.each([
  ['once, while echo is unknown', [], 2],
  ['never, after a read has shown the echo', [READ], 1],
])('answers an echo that a stall has delayed %s', async (_, earlierRequests, expectedCount) => {
  const { receiveBytes, responses, platform, fakeClock, requestQueue } = await startSlaveServer();
  requestQueue.on('transmit', (bytes) => {
    const isStalled = responses.length === earlierRequests.length + 1;
    fakeClock.setTimer(() => platform.serialPort.receiveBytes(bytes), isStalled ? 400 : 24);
  });

  for (const request of [...earlierRequests, WRITE]) {
    await receiveBytes([request]);
    await fakeClock.advanceTime(2000);
  }

  expect(responses.length - earlierRequests.length).toBe(expectedCount);
});

it.each([false, true])(
  'answers each of a master’s identical writes once (echo: %s)',
  async (hasEcho) => {
    const { receiveBytes, responses, platform, fakeClock } = await startSlaveServer();
    platform.bus.faults.hasEcho = hasEcho;

    for (let index = 0; index < 3; index++) {
      await receiveBytes([WRITE]);
      await fakeClock.advanceTime(34);
    }

    expect(responses).toEqual([WRITE, WRITE, WRITE]);
  },
);

it('answers a repeated write that directly follows the echo', async () => {
  const { receiveBytes, responses } = await startSlaveServer();
  await receiveBytes([WRITE]);

  await receiveBytes([WRITE, WRITE]);

  expect(responses).toEqual([WRITE, WRITE]);
});

it.each([1, 4, Infinity])(
  'answers in ASCII, after noise and a wrong LRC, in chunks of %d bytes',
  async (chunkLength) => {
    const { receiveBytes, responses, connection, fakeClock } = await startSlaveServer();
    await connection.setFraming('ascii');
    await fakeClock.advanceTime(3000);

    await receiveBytes([Buffer.from('\0:0103:010300010001FB\r\n:010300000001FB\r\n')], chunkLength);

    expect(Buffer.concat(responses).toString()).toBe(':01030200FDFD\r\n');
  },
);

it('does not answer its own confirmation when an echo first appears later', async () => {
  const { receiveBytes, responses, platform, fakeClock } = await startSlaveServer();
  await receiveBytes([READ]);
  platform.bus.faults.hasEcho = true;

  await receiveBytes([WRITE]);
  await fakeClock.advanceTime(1000);

  expect(responses).toEqual([READ_RESPONSE, WRITE]);
});

it.each([
  ['a request to another slave', WRITE, OTHER_READ, 1],
  ['another write', WRITE, createRtuFrame('01 06 0001 0005'), 2],
  ['another read', READ, createRtuFrame('01 03 0001 0001'), 2],
])('ignores an echo that arrives after %s', async (_, request, nextRequest, expectedCount) => {
  const { responses, platform, fakeClock, requestQueue, server } = await startSlaveServer();
  const receiveAfterDelay = (bytes, delayMs) =>
    fakeClock.setTimer(() => platform.serialPort.receiveBytes(bytes), delayMs);
  // This is the wire time and the 16 ms of an FTDI chip's latency timer.
  requestQueue.on('transmit', (bytes) => receiveAfterDelay(bytes, 24));

  receiveAfterDelay(request, 0);
  receiveAfterDelay(nextRequest, 5);
  await fakeClock.advanceTime(1000);

  expect([responses.length, server.getState().status]).toEqual([expectedCount, 'serving']);
});
