import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { createSequence, startPolling } from '../../../test/helpers/services/polling';

describe('the counters', () => {
  it('count no error for a responding slave that rejects a merged read', async () => {
    const { readingFeed, runCycles } = await startPolling(
      [0, 1, 2, 3],
      [createSimpleSlave(1, { maxReadCount: 2 })],
    );

    const { statuses, requests } = await runCycles();

    const { sentCount, errorCount, rejectedTrialCount } = readingFeed.statistics.getState();
    expect(statuses).toEqual(['ok', 'ok', 'ok', 'ok']);
    expect(errorCount).toBe(0);
    expect(rejectedTrialCount).toBeGreaterThan(0);
    expect(sentCount + rejectedTrialCount).toBe(requests.length);
  });

  it('count as errors only the last trial read and the single read of a rejected address', async () => {
    const { readingFeed, runCycles } = await startPolling(
      [0, 1, 2, 3],
      [createSimpleSlave(1, { ranges: [[0, 2]] })],
    );

    await runCycles();

    expect(readingFeed.statistics.getState().slaves[0].failureCounts).toMatchObject([
      { failure: { exceptionCode: 2 }, count: 2 },
    ]);
  });

  it('count the read of a silent slave and its retry as errors', async () => {
    const { readingFeed, runCycles } = await startPolling([0, 1], [], { timeoutMs: 100 });

    await runCycles();

    expect(readingFeed.statistics.getState()).toMatchObject({
      sentCount: 2,
      errorCount: 2,
      rejectedTrialCount: 0,
    });
  });

  it('are consistent at every moment, in total and for each slave', async () => {
    const { readingFeed, fakeClock, bus } = await startPolling([0, 50, { slaveId: 9 }], undefined, {
      timeoutMs: 100,
    });
    bus.faults.dropNextResponse();
    bus.faults.delayNextResponse(150);
    bus.faults.corruptNextCrc();

    for (let step = 0; step < 200; step++) {
      await fakeClock.advanceTime(13);
      const total = readingFeed.statistics.getState();
      for (const { sentCount, successCount, errorCount } of [total, ...total.slaves]) {
        expect(sentCount).toBe(successCount + errorCount);
      }
      expect(total.slaves.reduce((sum, { sentCount }) => sum + sentCount, 0)).toBe(total.sentCount);
    }
    expect(readingFeed.statistics.getState().errorCount).toBeGreaterThan(3);
  });
});

describe('a value', () => {
  it('stops being live within 3.5 s while the bus waits for other slaves', async () => {
    const slaves = [1, 2, 3].map((slaveId) => createSimpleSlave(slaveId));
    const registers = slaves.map(({ id }) => ({ slaveId: id }));
    const { readingFeed, runCycles, fakeClock, bus } = await startPolling(registers, slaves, {
      timeoutMs: 5000,
    });
    await runCycles();

    bus.faults.isSilent = true;
    await fakeClock.advanceTime(3500);

    expect(readingFeed.readings.getEntry('r2')).toMatchObject({
      reading: { status: 'ok' },
      isLive: false,
    });
  });

  it('stays live between its round-robin reads if it has no priority', async () => {
    const registers = [...createSequence(300, 10), { address: 5000, isStarred: true }];
    const { readingFeed, fakeClock } = await startPolling(registers);
    const handleExpiry = jest.fn();
    readingFeed.on('expiry', handleExpiry);

    await fakeClock.advanceTime(25000);

    expect(readingFeed.readings.getEntry('r299').isLive).toBe(true);
    expect(handleExpiry).not.toHaveBeenCalled();
  });

  it.each([
    ['a write', { slaveId: 1, address: 1 }, [true, false]],
    ['a broadcast', { slaveId: 0, address: 0 }, [false, true]],
    ['a write to a reserved slave ID', { slaveId: 248, address: 0 }, [false, true]],
    ['a write to another slave', { slaveId: 2, address: 0 }, [true, true]],
    ['a write to a coil', { slaveId: 1, fc: 5, address: 1 }, [true, true]],
  ])('stops being live after %s only if that covers it', async (_name, fields, expectedFlags) => {
    const { readingFeed, runCycles, fakeClock, requestQueue } = await startPolling([0, 1]);
    await runCycles();

    await fakeClock.runUntilSettled(
      requestQueue.send({ fc: 6, quantity: null, values: [1], ...fields }),
    );

    expect(['r0', 'r1'].map((id) => readingFeed.readings.getEntry(id).isLive)).toEqual(
      expectedFlags,
    );
  });

  it('is read again after a write to its slave if the profile uses a reserved slave ID', async () => {
    const slave = createSimpleSlave(248);
    const { runCycles, fakeClock, requestQueue } = await startPolling(
      [{ readMode: 'once' }],
      [slave],
      { slaveId: 248 },
    );
    await runCycles();

    slave.id = 1;
    await fakeClock.runUntilSettled(
      requestQueue.send({ slaveId: 1, fc: 6, address: 0, quantity: null, values: [7] }),
    );
    slave.id = 248;

    expect((await runCycles()).readings[0].value).toBe(7);
  });
});

it('has no failures once an absent slave responds, although most registers are not yet read again', async () => {
  const registers = [...createSequence(300, 10), { address: 5000, isStarred: true }];
  const { readingFeed, fakeClock, bus } = await startPolling(registers, undefined, {
    timeoutMs: 100,
  });
  bus.faults.isSilent = true;
  await fakeClock.advanceTime(3000);
  expect(readingFeed.readings.failures.getState()).toHaveLength(301);

  bus.faults.isSilent = false;
  await fakeClock.advanceTime(2000);

  expect(readingFeed.readings.failures.getState()).toHaveLength(0);
});

it('shows a failure to its listeners for 500 ms, although the next read succeeds sooner', async () => {
  const { bus, fakeClock, readingFeed, runCycles } = await startPolling([0], undefined, {
    pollMs: 200,
  });
  await fakeClock.advanceTime(150);
  let shownStatus;
  readingFeed.readings.subscribe(
    'r0',
    () => (shownStatus = readingFeed.readings.getEntry('r0').reading.status),
  );
  bus.faults.corruptNextCrc();
  await runCycles();

  await fakeClock.advanceTime(450);
  expect([shownStatus, readingFeed.readings.getEntry('r0').reading.status]).toEqual(['crc', 'ok']);

  await fakeClock.advanceTime(200);
  expect(shownStatus).toBe('ok');
});
