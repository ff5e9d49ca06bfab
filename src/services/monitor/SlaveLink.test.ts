import * as fc from 'fast-check';

import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { buildProfile } from '../../../test/helpers/data/profiles';
import { createSequence, startPolling } from '../../../test/helpers/services/polling';

function createRegisters(slaveIds, addresses) {
  return slaveIds.flatMap((slaveId) => addresses.map((address) => ({ slaveId, address })));
}

describe('a slave that stops responding', () => {
  it('receives two requests and then one per cycle, and fails all its readings', async () => {
    const slave = createSimpleSlave(1);
    const { runCycles } = await startPolling([0, 50, 100], [slave]);
    await runCycles();

    slave.isSilent = true;

    for (const requestCount of [2, 1, 1, 1]) {
      const { requests, statuses } = await runCycles();
      expect(requests).toHaveLength(requestCount);
      expect(statuses).toEqual(['timeout', 'timeout', 'timeout']);
    }
  });

  it('reports each change of its health once', async () => {
    const slave = createSimpleSlave(7);
    const { runCycles, readingFeed } = await startPolling([0], [slave], { slaveId: 7 });
    const changes = [];
    readingFeed.on('healthChange', (slaveId, status) => changes.push(`${slaveId} ${status}`));

    for (const isSilent of [false, true, false]) {
      slave.isSilent = isSilent;
      await runCycles(3);
    }

    expect(changes).toEqual(['7 responding', '7 silent', '7 absent', '7 responding']);
  });
});

describe('an absent slave', () => {
  const registers = createRegisters([1, 2], [0, 50, 100]);

  it('is retried about every 6 s while another slave answers', async () => {
    const { fakeClock, requests } = await startPolling(registers);
    await fakeClock.advanceTime(5000);
    const startIndex = requests.length;

    await fakeClock.advanceTime(60000);

    expect(requests.slice(startIndex).filter((request) => request.startsWith('2:'))).toHaveLength(
      10,
    );
  });

  it('is retried soon after a pause that began during a retry', async () => {
    const { fakeClock, platform, requestQueue, requests } = await startPolling(registers);
    await fakeClock.advanceTime(5000);
    await fakeClock.runUntilSettled(
      new Promise((resolve) =>
        requestQueue.on('transmit', ([slaveId]) => slaveId === 2 && resolve()),
      ),
    );

    platform.lifecycle.enterBackground();
    await fakeClock.advanceTime(600_000);
    platform.lifecycle.enterForeground();
    await fakeClock.advanceTime(2000);
    const startIndex = requests.length;
    await fakeClock.advanceTime(7000);

    expect(requests.slice(startIndex)).toContainEqual(expect.stringMatching(/^2:/));
  });

  it('is read in full as soon as it answers', async () => {
    const { runCycles, bus } = await startPolling(registers);
    await runCycles(3);

    bus.slaves.push(createSimpleSlave(2));

    expect((await runCycles(6)).statuses).toEqual(new Array(6).fill('ok'));
  });
});

describe('eight absent slaves among 32', () => {
  const slaveIds = createSequence(32).map((index) => index + 1);
  const presentIds = slaveIds.filter((slaveId) => slaveId % 4 !== 0);

  function startBus(polledIds) {
    const slaves = presentIds.map((slaveId) => createSimpleSlave(slaveId));
    return startPolling(createRegisters(polledIds, [0]), slaves, { pollMs: 200 });
  }

  async function measureSteadyTimeMs({ runCycles, fakeClock }) {
    await runCycles();
    const startMs = fakeClock.getMonotonicMs();
    await runCycles(20);
    return fakeClock.getMonotonicMs() - startMs;
  }

  it('increase the cycle time by a factor of at most 1.5', async () => {
    const presentMs = await measureSteadyTimeMs(await startBus(presentIds));

    expect(await measureSteadyTimeMs(await startBus(slaveIds))).toBeLessThan(1.5 * presentMs);
  });

  it('are retried round-robin', async () => {
    const { runCycles, requests } = await startBus(slaveIds);
    const firstCycle = await runCycles();

    await runCycles(60);

    const retriedIds = requests
      .slice(firstCycle.requests.length)
      .map((request) => parseInt(request))
      .filter((slaveId) => slaveId % 4 === 0);
    expect(retriedIds.slice(0, 9)).toEqual([4, 8, 12, 16, 20, 24, 28, 32, 4]);
  });

  it('do not mask an interval overrun by the other slaves', async () => {
    const { runCycles, readingFeed } = await startBus(slaveIds);

    await runCycles(2);

    expect(readingFeed.statistics.getState().hasOverrun).toBe(true);
  });
});

it.each([
  [1, 300],
  [5, 200],
  [200, 8],
])(
  'fails at most 12%% of the readings at 10%% loss, with %d reads a cycle',
  async (readCount, cycleCount) => {
    const { runCycles, bus, readingFeed } = await startPolling(createSequence(readCount, 10));
    for (const randomDigit of fc.sample(fc.nat(9), {
      seed: readCount,
      numRuns: 3000,
      unbiased: true,
    })) {
      bus.faults.replaceNextResponse((response) => (randomDigit === 0 ? [] : [response]));
    }
    let goodCount = 0;
    readingFeed.on('cycle', (readings) => {
      goodCount += [...readings.values()].filter(({ status }) => status === 'ok').length;
    });

    await runCycles(cycleCount);

    expect(goodCount / (readCount * cycleCount)).toBeGreaterThanOrEqual(0.88);
  },
);

it('reads a slave that ignores the first request of every cycle', async () => {
  const { runCycles, bus } = await startPolling([0, 50], undefined, { pollMs: 10000 });

  for (let cycle = 0; cycle < 4; cycle++) {
    bus.faults.dropNextResponse();
    expect((await runCycles()).statuses).toEqual(['ok', 'ok']);
  }
});

it('reads a slave in sleep mode again after an outage', async () => {
  const { runCycles, bus } = await startPolling([0], undefined, { pollMs: 10000 });
  await runCycles();
  bus.faults.isSilent = true;
  await runCycles(2);

  bus.faults.isSilent = false;
  bus.faults.dropNextResponse();

  expect((await runCycles()).statuses).toEqual(['ok']);
});

describe.each([0x0a, 0x0b])('a slave for which a gateway sends exception %d', (exceptionCode) => {
  async function startOutage() {
    const slave = createSimpleSlave(1);
    const fixture = await startPolling([0, { address: 50, readMode: 'once' }], [slave]);
    await fixture.runCycles();
    const outage = jest
      .spyOn(fixture.bus.faults, 'takeNextFault')
      .mockReturnValue({ exceptionCode });
    return { ...fixture, slave, outage, cycle: await fixture.runCycles(3) };
  }

  it('is absent, and keeps no live value', async () => {
    const { readingFeed, cycle } = await startOutage();

    expect(readingFeed.statistics.getState().slaves[0].health).toBe('absent');
    expect(cycle.statuses).toEqual(['exception', 'exception']);
  });

  it('has its read-once registers read again when it returns', async () => {
    const { slave, outage, runCycles } = await startOutage();

    slave.holdingRegisters.setValues(50, [777]);
    outage.mockRestore();

    expect((await runCycles(2)).readings[1].value).toBe(777);
  });
});

it('fails only the register that a slave behind a gateway ignores', async () => {
  const slave = createSimpleSlave(1);
  const { bus, readingFeed, runCycles } = await startPolling([0, 50, 100], [slave]);
  const changes = [];
  readingFeed.on('healthChange', (_slaveId, status) => changes.push(status));
  const isIgnored = () => bus.getRequests().at(-1).bytes[3] === 0;
  jest
    .spyOn(bus.faults, 'takeNextFault')
    .mockImplementation(() => (isIgnored() ? { exceptionCode: 0x0b } : {}));
  await runCycles(5);
  changes.length = 0;

  expect((await runCycles(10)).statuses).toEqual(['exception', 'ok', 'ok']);
  expect(changes).toEqual([]);
});

it.each([
  ['a register is set to never', false, buildProfile([0, { address: 2, readMode: 'never' }])],
  ['a register is deleted', false, buildProfile([0])],
  ['a register gets another address', false, buildProfile([0, 3])],
  ['a register gets another slave ID', false, buildProfile([0, { address: 2, slaveId: 2 }])],
  ['readAcrossGaps is turned off', true, buildProfile([0, 2])],
])(
  'does not probe a silent slave with its last read after %s',
  async (_, readAcrossGaps, profile) => {
    const slave = createSimpleSlave(1);
    const fixture = await startPolling([0, 2], [slave], { readAcrossGaps });
    const lastRequest = (await fixture.runCycles(2)).requests.at(-1);
    slave.isSilent = true;
    await fixture.runCycles();
    const requestCount = fixture.requests.length;

    fixture.savedData.profiles.setState([profile]);
    await fixture.runCycles(4);

    expect(fixture.requests.slice(requestCount + 1)).not.toContain(lastRequest);
  },
);

it('keeps the control read when another register moves to an ignored address', async () => {
  const slave = createSimpleSlave(1, { ranges: [[2, 9]], ignoresUnmappedAddresses: true });
  const { readingFeed, runCycles, savedData } = await startPolling([2, 9], [slave]);
  await runCycles(2);
  const onHealthChange = jest.fn();
  readingFeed.on('healthChange', onHealthChange);

  savedData.profiles.setState([buildProfile([0, 9])]);

  expect((await runCycles(2)).statuses).toEqual(['timeout', 'ok']);
  expect(onHealthChange).not.toHaveBeenCalled();
});
