import { nat, sample } from 'fast-check';

import { runSoak } from '../../../dev/bench/soak/runSoak';
import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createSimpleSlave, getInitialValue } from '../../../dev/simulator/simpleSlave';
import { createRead } from '../../../test/helpers/data/requests';
import { parseHex } from '../../models/text/hex';

const TIMEOUT_MS = 200;
/** Equal neighbours make a late response look like a confirmation. */
const VALUES = [100, 200, 0, 0, 300, 0, 0, 0, 400];

async function connectSlave(slaveOptions = {}) {
  const slave = createSimpleSlave(1, slaveOptions);
  slave.holdingRegisters.setValues(0, VALUES);
  const { platform, requestQueue } = await connectFakeBus({ slaves: [slave] });
  const { fakeClock, bus } = platform;
  const sendRequest = (request, timeoutMs = TIMEOUT_MS) =>
    fakeClock.runUntilSettled(requestQueue.send(request, { timeoutMs }));
  const lateByMsValues = [];
  requestQueue.on(
    'receive',
    (frame) => frame.kind === 'lateResponse' && lateByMsValues.push(frame.lateByMs),
  );
  return { fakeClock, bus, slave, requestQueue, sendRequest, lateByMsValues };
}

async function findWrongValues({ fakeClock, sendRequest }, pauseMs: number) {
  const wrongValues = [];
  for (let index = 0; index < 45; index++) {
    const address = index % VALUES.length;
    const result = await sendRequest(createRead(address));
    if (result.status === 'ok' && result.data[0] !== VALUES[address]) {
      wrongValues.push({ index, pauseMs, value: result.data[0] });
    }
    await fakeClock.advanceTime(pauseMs);
  }
  return wrongValues;
}

describe.each([false, true])('with queuesRequests=%s', (queuesRequests) => {
  it.each([220, 280, 500, 1200, 3000, 5150, 8500])(
    'returns no wrong value after one response delayed by %d ms',
    async (delayMs) => {
      const context = await connectSlave({ queuesRequests, turnaroundMs: 120 });
      context.bus.faults.delayNextResponse(delayMs);

      expect(await findWrongValues(context, 0)).toEqual([]);
    },
  );

  it.each([215, 250, 330, 390, 450, 700])(
    'returns no wrong value from a slave that always takes %d ms',
    async (turnaroundMs) => {
      for (const pauseMs of [0, 70, 150, 400]) {
        expect(
          await findWrongValues(await connectSlave({ queuesRequests, turnaroundMs }), pauseMs),
        ).toEqual([]);
      }
    },
  );
});

it.each([
  ['a shorter read', 2, '01 03 00 04 00 01 C5 CB'],
  ['FC43 where no read is shorter', 1, '01 2B 0E 01 00 70 77'],
])('resynchronises with %s after a lost response', async (_name, quantity, checkHex) => {
  const { bus, fakeClock, sendRequest } = await connectSlave();
  bus.faults.dropNextResponse();

  for (const address of [0, 4, 6, 8]) {
    await sendRequest({ ...createRead(address), quantity });
  }

  const frames = bus.getRequests().map(({ bytes }) => bytes);
  expect(frames.splice(2, 1)).toEqual([parseHex(checkHex)]);
  expect(frames.map((bytes) => bytes[3])).toEqual([0, 4, 4, 6, 8]);
  expect(fakeClock.getMonotonicMs()).toBeLessThan(TIMEOUT_MS + 250);
});

it('keeps reading at 10% loss', async () => {
  const { bus, sendRequest } = await connectSlave();
  for (const randomDigit of sample(nat(9), { seed: 1, numRuns: 10_000, unbiased: true })) {
    bus.faults.replaceNextResponse((response) => (randomDigit === 0 ? [] : [response]));
  }
  let okCount = 0;

  for (let index = 0; index < 600; index++) {
    const { status, data } = await sendRequest(createRead(index % 2), 1000);
    expect(data).toEqual(status === 'ok' ? [VALUES[index % 2]] : undefined);
    okCount += Number(status === 'ok');
  }

  expect(okCount / 600).toBeGreaterThan(0.85);
});

it('does not attribute a response that is 59 s late to the next read', async () => {
  const { bus, fakeClock, sendRequest } = await connectSlave();
  bus.faults.delayNextResponse(59_000);
  await sendRequest(createRead(0));
  await fakeClock.advanceTime(58_700);

  expect(await sendRequest(createRead(1))).toMatchObject({ status: 'ok', data: [200] });
});

it('does not diagnose a timely exception after a lost response as late', async () => {
  const { bus, lateByMsValues, sendRequest } = await connectSlave({ ranges: [[0, 9]] });
  bus.faults.dropNextResponse();
  await sendRequest(createRead(0));

  expect(await sendRequest(createRead(50))).toMatchObject({ exceptionCode: 2 });
  expect(lateByMsValues).toEqual([]);
});

it('returns no wrong value after a repeated read lagged by one response for 15 s', async () => {
  const { bus, fakeClock, sendRequest } = await connectSlave({
    queuesRequests: true,
    turnaroundMs: 120,
  });
  bus.faults.delayNextResponse(280);
  while (fakeClock.getMonotonicMs() < 15_000) {
    await sendRequest(createRead(0));
  }

  expect(await sendRequest(createRead(1))).toMatchObject({ status: 'ok', data: [200] });
});

it('does not delay the reads of one slave after a timeout of another', async () => {
  const { bus, fakeClock, sendRequest } = await connectSlave();
  await sendRequest({ ...createRead(0), slaveId: 2 });
  await sendRequest(createRead(0));
  const responseAtMs = fakeClock.getMonotonicMs();

  await sendRequest(createRead(1));

  expect(bus.getRequests()[2].startMs - responseAtMs).toBeCloseTo(5);
});

it.each([
  ['a prompt', (faults) => faults.addTrailingByte(), expect.closeTo(300, -1)],
  ['a truncated', (faults) => faults.truncateNextResponse(), expect.closeTo(300, -1)],
  ['a lost', (faults) => faults.dropNextResponse(), null],
])(
  'reports lateByMs only if it is known, after %s response',
  async (_name, injectFault, expected) => {
    const { bus, fakeClock, lateByMsValues, sendRequest } = await connectSlave();
    injectFault(bus.faults);
    bus.faults.delayNextResponse(TIMEOUT_MS + 300);
    await sendRequest(createRead(0));
    await fakeClock.advanceTime(3000);

    await sendRequest(createRead(0));
    await fakeClock.advanceTime(1000);

    expect(lateByMsValues).toEqual([expected]);
  },
);

it.each([false, true])(
  'diagnoses each further timeout of a slow slave as late, with queuesRequests=%s',
  async (queuesRequests) => {
    const { sendRequest } = await connectSlave({ turnaroundMs: TIMEOUT_MS + 60, queuesRequests });
    const causes = [];

    for (let index = 0; index < 8; index++) {
      causes.push((await sendRequest(createRead(0))).diagnosis?.cause);
    }

    expect(causes.slice(3)).toEqual(Array(5).fill('lateResponse'));
  },
);

it('confirms a first write whose echo check also matches a lost read', async () => {
  const { bus, sendRequest } = await connectSlave();
  bus.faults.dropNextResponse();
  await sendRequest(createRead(0));

  const result = await sendRequest({ slaveId: 1, fc: 6, address: 1, quantity: null, values: [5] });

  expect(result.status).toBe('ok');
});

describe('a write after an unanswered one', () => {
  const WRITE = { slaveId: 1, fc: 16, address: 0, quantity: 1, values: [1] };

  it('is confirmed and transmitted once', async () => {
    const { bus, fakeClock, sendRequest } = await connectSlave();
    bus.faults.dropNextResponse();
    await sendRequest(WRITE);
    await fakeClock.advanceTime(4000);

    expect(await sendRequest({ ...WRITE, values: [2] })).toMatchObject({ status: 'ok' });
    expect(bus.getRequests().map(({ bytes }) => bytes[1])).toEqual([16, 3, 16]);
  });

  it.each([6, 16])(
    'is neither confirmed nor repeated if it receives the late response: FC %d',
    async (fc) => {
      const { bus, sendRequest } = await connectSlave();
      bus.faults.delayNextResponse(500);
      await sendRequest({ ...WRITE, fc });

      const result = await sendRequest({ ...WRITE, fc });

      expect(result).toEqual({ status: 'timeout', diagnosis: { cause: 'ambiguousResponse' } });
      expect(bus.getRequests().filter(({ bytes }) => bytes[1] === fc)).toHaveLength(2);
    },
  );
});

it('does not attribute the response to a raw frame to the next read', async () => {
  const { requestQueue, sendRequest } = await connectSlave({ turnaroundMs: 60 });

  requestQueue.sendRaw(parseHex('01 03 00 00 00 01 84 0A'));

  expect(await sendRequest(createRead(1))).toMatchObject({ status: 'ok', data: [200] });
});

it('does not attribute the response to a probe to a read after the scan', async () => {
  const { fakeClock, requestQueue, sendRequest } = await connectSlave({ turnaroundMs: 60 });
  const lock = await requestQueue.acquireLock('scan');
  await fakeClock.runUntilSettled(lock.sendProbe(createRead(0)));
  lock.release();

  expect(await sendRequest(createRead(1))).toMatchObject({ status: 'ok', data: [200] });
});

it('returns no wrong value in 3000 exchanges with 10% mixed faults', async () => {
  const { okCount, wrongValueCount } = await runSoak(3000, 1);

  expect(wrongValueCount).toBe(0);
  expect(okCount).toBeGreaterThan(2500);
});

it('returns no wrong value from a slave whose backlog takes minutes', async () => {
  const { bus, sendRequest } = await connectSlave({ queuesRequests: true, turnaroundMs: 40 });
  for (let index = 0; index < 14; index++) {
    bus.faults.delayNextResponse(9000);
  }

  const counts = { correct: 0, incorrect: 0 };
  for (let index = 0; index < 600; index++) {
    const address = 20 + (index % 5) * 11;
    const result = await sendRequest({ ...createRead(address), quantity: 3 }, 350);
    if (result.status === 'ok') {
      counts[result.data[0] === getInitialValue(1, 3, address) ? 'correct' : 'incorrect']++;
    }
  }

  expect(counts.incorrect).toBe(0);
  expect(counts.correct).toBeGreaterThan(100);
});
