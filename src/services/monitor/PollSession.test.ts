import { createSimpleSlave, getInitialValue } from '../../../dev/simulator/simpleSlave';
import { createSequence, startPolling } from '../../../test/helpers/services/polling';

/** 100 separate registers take about 3 s. The last, at address 990, gets lastFields. */
function createLargeMap(lastFields = {}) {
  return [...createSequence(99, 10), { address: 990, ...lastFields }];
}

it('reads every register in merged requests while all fit the interval', async () => {
  const { runCycles } = await startPolling([0, { address: 1, isStarred: true }, 2, 50]);

  expect((await runCycles(2)).requests).toEqual(['1:0+3', '1:50+1']);
});

describe('when the registers do not fit the interval', () => {
  it('reads all registers in each cycle if none has priority', async () => {
    const { runCycles } = await startPolling(createLargeMap());

    expect((await runCycles(2)).requests).toHaveLength(100);
  });

  it.each([{ isStarred: true }, { alarmHigh: 5 }])(
    'starts each second with a register that has %j',
    async (fields) => {
      const { runCycles, fakeClock } = await startPolling(createLargeMap(fields));

      for (let second = 1; second <= 5; second++) {
        expect((await runCycles()).requests[0]).toBe('1:990+1');
        expect(fakeClock.getMonotonicMs() / 1000).toBeCloseTo(second, 1);
      }
    },
  );

  it.each(['visible', 'recorded'])(
    'reads a register in each cycle while it is %s',
    async (reason) => {
      const { runCycles, readingFeed, profile } = await startPolling(
        createLargeMap({ isStarred: true }),
      );
      const removeDemand = readingFeed.demand.addRegisters(reason, profile.id, [
        profile.registers[5],
      ]);
      for (let cycle = 0; cycle < 3; cycle++) {
        expect((await runCycles()).requests).toContain('1:50+1');
      }

      removeDemand();

      // The next cycle may have started already.
      expect((await runCycles(2)).requests).not.toContain('1:50+1');
    },
  );

  it('reads the registers without priority round-robin', async () => {
    const { runCycles, requests } = await startPolling(createLargeMap({ isStarred: true }));

    await runCycles(4);

    const otherRequests = requests.filter((request) => request !== '1:990+1');
    expect(otherRequests.slice(0, 100)).toEqual(
      [...createSequence(99, 10), 0].map((address) => `1:${address}+1`),
    );
  });

  it('sends one request without priority in each cycle, even if starred registers fill the interval', async () => {
    const starred = createSequence(10, 10).map((address) => ({ address, isStarred: true }));
    const { runCycles } = await startPolling([...starred, 500, 600], undefined, { pollMs: 200 });

    expect((await runCycles()).requests.slice(10)).toEqual(['1:500+1']);
    expect((await runCycles()).requests.slice(10)).toEqual(['1:600+1']);
  });

  it('reads a register that becomes visible directly after the outstanding request', async () => {
    const { fakeClock, readingFeed, profile } = await startPolling(createLargeMap());
    await fakeClock.advanceTime(200);

    readingFeed.demand.addRegisters('visible', profile.id, [profile.registers[90]]);
    await fakeClock.advanceTime(70);

    expect(readingFeed.readings.getEntry('r90').isLive).toBe(true);
  });

  it.each([
    ['the register after it', [{ address: 2000, isStarred: true }, 2001, 2002, 2003], '1:2000+2'],
    ['the register before it', [{ address: 2003, isStarred: true }, 2000, 2001, 2002], '1:2002+2'],
    [
      'the value that contains it',
      [
        { address: 2001, isStarred: true },
        { address: 2000, dataType: 'uint32' },
      ],
      '1:2000+2',
    ],
    [
      'the value after an address gap',
      [
        { address: 2000, isStarred: true },
        { address: 2002, dataType: 'uint32' },
      ],
      '1:2000+4',
    ],
  ])(
    'reads a starred uint16 of a meter that requires even reads with %s',
    async (_name, registers, expectedRequest) => {
      const meter = createSimpleSlave(1, {
        requiresEvenAddressAndCount: true,
        singleRegisterValue: 0x70,
      });
      const others = createSequence(19, 100).map((address) => ({ address, dataType: 'uint32' }));
      const { runCycles } = await startPolling([...registers, ...others], [meter], {
        pollMs: 200,
        readAcrossGaps: true,
      });

      const { requests, readings } = await runCycles(2);

      expect(readings[0].value).toBe(getInitialValue(1, 3, registers[0].address));
      expect(requests[0]).toBe(expectedRequest);
    },
  );

  it('detects after one cycle that a slow slave overruns the interval', async () => {
    const slave = createSimpleSlave(1, { turnaroundMs: 300 });
    const { runCycles } = await startPolling(
      [0, 10, 20, 30, { address: 40, isStarred: true }],
      [slave],
    );

    expect((await runCycles(2)).requests).toEqual(['1:40+1', '1:0+1', '1:10+1']);
  });
});

it('never reads a register whose readMode is never', async () => {
  const { runCycles, requests } = await startPolling([0, { address: 1, readMode: 'never' }]);

  expect((await runCycles(2)).readings).toHaveLength(1);
  expect(requests).toEqual(['1:0+1', '1:0+1']);
});

describe('a register whose readMode is once', () => {
  const REGISTERS = [0, { address: 50, readMode: 'once' }];
  const WRITE_REQUEST = { slaveId: 1, fc: 6, address: 50, quantity: null, values: [7] };

  function countReads(requests) {
    return requests.filter((request) => request === '1:50+1').length;
  }

  it('is read at the start, and stays live', async () => {
    const { runCycles, requests, readingFeed } = await startPolling(REGISTERS);

    await runCycles(20);

    expect(countReads(requests)).toBe(1);
    expect(readingFeed.readings.getEntry('r1').isLive).toBe(true);
  });

  it('is read until that succeeds', async () => {
    const { runCycles, requests, bus } = await startPolling([REGISTERS[1]]);
    bus.faults.corruptNextCrc();

    expect((await runCycles(4)).statuses).toEqual(['ok']);
    expect(countReads(requests)).toBe(2);
  });

  it.each([
    ['FC06', WRITE_REQUEST],
    ['FC22', { slaveId: 0, fc: 'custom', functionCode: 22, data: [0, 50, 0, 0, 0, 7] }],
  ])('gets the value of an %s write that takes effect after a second', async (_name, request) => {
    const slave = createSimpleSlave(1);
    slave.holdingRegisters.addWritable(50, [1], () => {});
    const { runCycles, fakeClock, requestQueue } = await startPolling(REGISTERS, [slave]);
    await fakeClock.advanceTime(500);

    void requestQueue.send(request);
    fakeClock.setTimer(() => slave.holdingRegisters.setValues(50, [7]), 1000);

    expect((await runCycles(4)).readings[1].value).toBe(7);
  });

  it('is read after a write by any sender, only until that has settled', async () => {
    const { runCycles, requests, fakeClock, requestQueue } = await startPolling(REGISTERS);
    await fakeClock.advanceTime(500);

    void requestQueue.send(WRITE_REQUEST);
    await runCycles(10);

    expect(countReads(requests)).toBe(4);
  });

  it.each([
    ['a refresh', ({ poller, profile }) => poller.refreshReadings(profile.id)],
    [
      'its slave returns',
      async ({ bus, runCycles }) => {
        bus.faults.isSilent = true;
        await runCycles();
        bus.faults.isSilent = false;
      },
    ],
  ])('is read once more after %s', async (_name, trigger) => {
    const fixture = await startPolling(REGISTERS);
    await fixture.runCycles(2);

    await trigger(fixture);
    await fixture.runCycles(4);

    expect(countReads(fixture.requests)).toBe(2);
  });
});

it('discards an overwritten value that awaits its exponent, after an edit during a cycle', async () => {
  const { runCycles, requestQueue, profile, savedData } = await startPolling([
    { address: 5, scaleFactorAddress: 0 },
  ]);
  const registers = [{ ...profile.registers[0], isStarred: true }];
  savedData.profiles.setState([{ ...profile, registers }]);
  await runCycles(2);
  const unsubscribe = requestQueue.on('result', ({ address }) => {
    if (address === 5) {
      unsubscribe();
      void requestQueue.send({ slaveId: 1, fc: 6, address, quantity: null, values: [42] });
    }
  });

  expect((await runCycles()).readings[0].raw).toEqual([42]);
});
