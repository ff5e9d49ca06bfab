import { runSoak } from '../../../dev/bench/soak/runSoak';
import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { parseHex } from '../../models/text/hex';

const TIMEOUT_MS = 200;
/** Equal neighbours make a late response look like a confirmation. */
const VALUES = [100, 200, 0, 0, 300, 0, 0, 0, 400];

function createRead(address: number) {
  return { slaveId: 1, fc: 3, address, quantity: 1, values: null };
}

async function connectSlave(slaveOptions = {}) {
  const slave = createSimpleSlave(1, slaveOptions);
  slave.holdingRegisters.setValues(0, VALUES);
  const { platform, requestQueue } = await connectFakeBus({ slaves: [slave] });
  const { fakeClock, bus } = platform;
  const sendRequest = (request) =>
    fakeClock.runUntilSettled(requestQueue.send(request, { timeoutMs: TIMEOUT_MS }));
  return { fakeClock, bus, slave, requestQueue, sendRequest };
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
  it.each([220, 280, 500, 1200, 3000, 5150])(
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

it('repeats only one read after a lost response', async () => {
  const { bus, sendRequest } = await connectSlave();
  bus.faults.dropNextResponse();

  for (const address of [0, 1, 4, 8]) {
    await sendRequest(createRead(address));
  }

  expect(bus.getRequests().map(({ bytes }) => bytes[3])).toEqual([0, 1, 1, 4, 8]);
});

it('returns no wrong value after a repeated read was one response behind for 15 s', async () => {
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

it('reports how late a response was', async () => {
  const { bus, fakeClock, requestQueue, sendRequest } = await connectSlave();
  const onLateResponse = jest.fn();
  requestQueue.on('lateResponse', onLateResponse);
  bus.faults.delayNextResponse(TIMEOUT_MS + 300);

  await sendRequest(createRead(0));
  await fakeClock.advanceTime(1000);

  expect(onLateResponse.mock.calls).toEqual([[createRead(0), expect.closeTo(300, -1)]]);
});

it('neither confirms nor repeats a write that receives the late response of another', async () => {
  const { bus, sendRequest } = await connectSlave();
  const write = { slaveId: 1, fc: 16, address: 0, quantity: 1 };
  bus.faults.delayNextResponse(300);
  await sendRequest({ ...write, values: [1] });

  const result = await sendRequest({ ...write, values: [2] });

  expect(result).toEqual({ status: 'timeout', diagnosis: { cause: 'ambiguousResponse' } });
  expect(bus.getRequests()).toHaveLength(2);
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
