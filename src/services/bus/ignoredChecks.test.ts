import { nat, sample } from 'fast-check';

import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createSimpleSlave, getInitialValue } from '../../../dev/simulator/simpleSlave';
import { createRead } from '../../../test/helpers/data/requests';

const TIMEOUT_MS = 200;

/** The slave ignores FC43, the only standard check for a read of one register. Its first response is lost. */
async function connectSlave(slaveOptions = {}) {
  const slave = createSimpleSlave(1, { ignoresUnknownFunctions: true, ...slaveOptions });
  const { platform, connection, requestQueue } = await connectFakeBus({ slaves: [slave] });
  const { fakeClock, bus } = platform;
  const sendRequest = (request, options = {}) =>
    fakeClock.runUntilSettled(requestQueue.send(request, { timeoutMs: TIMEOUT_MS, ...options }));

  /** Reads addresses in turn, and returns 'correct', 'wrong' or 'failed' for each read. */
  async function readRoundRobin(addresses: number[], readCount: number, pauseMs = 0) {
    const outcomes = [];
    for (let index = 0; index < readCount; index++) {
      const address = addresses[index % addresses.length];
      const { data } = await sendRequest(createRead(address));
      const isCorrect = data?.[0] === getInitialValue(1, 3, address);
      outcomes.push(data ? (isCorrect ? 'correct' : 'wrong') : 'failed');
      await fakeClock.advanceTime(pauseMs);
    }
    return outcomes;
  }

  async function countTransmissions(request, options = {}) {
    const previousCount = bus.getRequests().length;
    await sendRequest(request, options);
    return bus.getRequests().length - previousCount;
  }

  bus.faults.dropNextResponse();
  return {
    fakeClock,
    bus,
    slave,
    connection,
    requestQueue,
    sendRequest,
    readRoundRobin,
    countTransmissions,
  };
}

it.each([300, 6000, 20_000])(
  'returns no wrong value after a further response is delayed by %d ms',
  async (delayMs) => {
    const { bus, readRoundRobin } = await connectSlave({ queuesRequests: true, turnaroundMs: 120 });
    await readRoundRobin([0, 10, 20], 6);
    bus.faults.delayNextResponse(280);
    bus.faults.delayNextResponse(delayMs);

    const outcomes = await readRoundRobin([0, 10, 20], 120);

    expect(outcomes).toContain('correct');
    expect(outcomes).not.toContain('wrong');
  },
);

it('returns no wrong value from a slave that holds each response until the next request', async () => {
  const { bus, readRoundRobin } = await connectSlave();
  let heldResponses = [];
  for (let index = 0; index < 1000; index++) {
    bus.faults.replaceNextResponse((response) => {
      const releasedResponses = heldResponses;
      heldResponses = [response];
      return releasedResponses;
    });
  }

  const outcomes = await readRoundRobin([0, 10, 20], 40, 2000);

  expect(outcomes.slice(2)).toEqual(Array(38).fill('correct'));
});

it.each([[[0]], [[0, 10, 20]]])(
  'keeps reading addresses %j at 10%% loss, and reads no other',
  async (addresses) => {
    const { bus, readRoundRobin } = await connectSlave();
    for (const randomDigit of sample(nat(9), { seed: 1, numRuns: 3000, unbiased: true })) {
      bus.faults.replaceNextResponse((response) => (randomDigit === 0 ? [] : [response]));
    }

    const outcomes = await readRoundRobin(addresses, 300);

    const reads = bus.getRequests().filter(({ bytes }) => bytes[1] === 3);
    expect(outcomes).not.toContain('wrong');
    expect(outcomes.filter((outcome) => outcome === 'correct').length).toBeGreaterThan(240);
    expect(new Set(reads.map(({ bytes }) => `${bytes[3]}+${bytes[5]}`))).toEqual(
      new Set(addresses.map((address) => `${address}+1`)),
    );
  },
);

it('stops repeating reads once their values prove that the slave does not lag', async () => {
  const { readRoundRobin, countTransmissions } = await connectSlave();

  expect(await readRoundRobin([0, 10], 3)).toEqual(['failed', 'correct', 'correct']);

  expect(await countTransmissions(createRead(20))).toBe(1);
});

it('keeps repeating reads whose values are equal', async () => {
  const { slave, readRoundRobin, countTransmissions } = await connectSlave();
  slave.holdingRegisters.setValues(0, Array(11).fill(7));

  await readRoundRobin([0, 10], 6);

  expect(await countTransmissions(createRead(0))).toBeGreaterThan(1);
});

it('resynchronises with an answered read of another length', async () => {
  const { bus, sendRequest, readRoundRobin } = await connectSlave();
  await readRoundRobin([0, 10], 3);
  await sendRequest(createRead(50, 2));
  bus.faults.dropNextResponse();

  await readRoundRobin([0, 10], 2);

  const addresses = bus.getRequests().map(({ bytes }) => bytes[3]);
  expect(addresses.slice(-4)).toEqual([0, 10, 50, 10]);
});

it('does not repeat a read of the previous connection as a check', async () => {
  const { bus, fakeClock, connection, sendRequest, readRoundRobin } = await connectSlave();
  await readRoundRobin([0, 10], 3);
  await sendRequest(createRead(50, 2));
  await fakeClock.runUntilSettled(connection.reconnect());
  bus.faults.dropNextResponse();

  await readRoundRobin([0, 10], 4);

  expect(bus.getRequests().filter(({ bytes }) => bytes[3] === 50)).toHaveLength(1);
});

it('does not repeat a read more often with each read of an ignored address', async () => {
  const { readRoundRobin, countTransmissions } = await connectSlave({
    ranges: [[0, 0]],
    ignoresUnmappedAddresses: true,
  });

  await readRoundRobin([0, 10], 40, 15_000);

  expect(await countTransmissions(createRead(0))).toBeLessThanOrEqual(4);
});

describe('a response that fits an earlier, identical read', () => {
  it('is accepted', async () => {
    const { readRoundRobin, countTransmissions } = await connectSlave();
    await readRoundRobin([0], 3);

    expect(await countTransmissions(createRead(0))).toBe(1);
  });

  it('is not accepted after an unanswered write', async () => {
    const { bus, sendRequest, readRoundRobin, countTransmissions } = await connectSlave();
    await readRoundRobin([0], 3);
    bus.faults.dropNextResponse();
    await sendRequest({ slaveId: 1, fc: 16, address: 0, quantity: 1, values: [5] });

    expect(await countTransmissions(createRead(0))).toBe(2);
  });

  it('is not accepted in a transaction', async () => {
    const { bus, fakeClock, requestQueue, readRoundRobin } = await connectSlave();
    await readRoundRobin([0], 3);
    const previousCount = bus.getRequests().length;

    await fakeClock.runUntilSettled(requestQueue.runTransaction((send) => send(createRead(0))));

    expect(bus.getRequests()).toHaveLength(previousCount + 2);
  });
});
