import * as fc from 'fast-check';

import { createSimpleSlave, getInitialValue } from '../../../dev/simulator/simpleSlave';
import { buildProfile } from '../../../test/helpers/data/profiles';
import { createSequence, startPolling } from '../../../test/helpers/services/polling';

const ACROSS_GAPS = { readAcrossGaps: true };

/** rangesText lists the mapped addresses, such as "0-4 6-9". */
function createSlave(rangesText, options = {}) {
  const ranges = rangesText.split(' ').map((range) => range.split('-').map(Number));
  return createSimpleSlave(1, { ranges, ...options });
}

describe.each([
  ['an exception', { ignoresUnmappedAddresses: false }, 'exception'],
  ['silence', { ignoresUnmappedAddresses: true }, 'timeout'],
])('a slave that rejects by %s', (_name, options, failedStatus) => {
  it('receives a read that is split only at the rejected gap', async () => {
    const slave = createSlave('0-10 12-30', options);
    const { runCycles } = await startPolling([0, 5, 10, 12, 20, 30], [slave], ACROSS_GAPS);

    const { requests, statuses } = await runCycles(3);

    expect(requests).toEqual(['1:0+11', '1:12+19']);
    expect(statuses).toEqual(new Array(6).fill('ok'));
  });

  it.each([0, 1, 2, 3, 4])('fails only the reading of unmapped address %d', async (address) => {
    const ranges = createSequence(5).filter((mapped) => mapped !== address);
    const slave = createSlave(ranges.map((mapped) => `${mapped}-${mapped}`).join(' '), options);
    const { runCycles } = await startPolling(createSequence(5), [slave]);

    const { readings } = await runCycles(4);

    expect(readings.filter(({ status }) => status !== 'ok')).toMatchObject([
      { registerId: `r${address}`, status: failedStatus },
    ]);
  });

  it('still yields a value that lies inside a rejected one', async () => {
    const slave = createSlave('0-1', options);
    const { runCycles } = await startPolling([0, 1, { address: 1, dataType: 'uint32' }], [slave]);

    expect((await runCycles(4)).statuses).toEqual(['ok', 'ok', failedStatus]);
  });

  it('receives the merged read again once the address is mapped', async () => {
    const slave = createSlave('0-1 3-4', options);
    const { runCycles } = await startPolling(createSequence(5), [slave]);
    await runCycles(3);

    slave.holdingRegisters.addRange({ firstAddress: 2, lastAddress: 2, getValue: () => 7 });

    expect((await runCycles(35)).requests).toEqual(['1:0+5']);
  });

  it('receives one read for each mapped block by the fifth cycle', async () => {
    const blockArbitrary = fc.uniqueArray(fc.nat(15), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(fc.array(blockArbitrary, { minLength: 5, maxLength: 5 }), async (blocks) => {
        const addresses = blocks.flatMap((block, index) => block.map((item) => 20 * index + item));
        const slave = createSlave('0-15 20-35 40-55 60-75 80-95', options);
        const { runCycles } = await startPolling(addresses, [slave], ACROSS_GAPS);

        const { requests, readings } = await runCycles(5);

        expect(requests).toHaveLength(5);
        expect(readings.map(({ value }) => value)).toEqual(
          addresses.map((address) => getInitialValue(1, 3, address)),
        );
      }),
      { seed: 1, numRuns: 15 },
    );
  });
});

it('detects the longest read that a slave accepts', async () => {
  const slave = createSimpleSlave(1, { maxReadCount: 32 });
  const { runCycles } = await startPolling(createSequence(90), [slave]);

  expect((await runCycles(2)).requests).toEqual(['1:0+32', '1:32+32', '1:64+26']);
});

it('stops reading across gaps when a slave ignores every such read', async () => {
  const addresses = createSequence(30, 2);
  const slave = createSlave(addresses.map((address) => `${address}-${address}`).join(' '), {
    ignoresUnmappedAddresses: true,
  });
  const { runCycles, fakeClock } = await startPolling(addresses, [slave], ACROSS_GAPS);

  expect((await runCycles(3)).statuses).toEqual(new Array(30).fill('ok'));
  expect(fakeClock.getMonotonicMs()).toBeLessThan(20000);
});

it('stops reading across gaps before trying them all if each returns an exception', async () => {
  const addresses = createSequence(100, 2);
  const slave = createSlave(addresses.map((address) => `${address}-${address}`).join(' '));
  const { runCycles } = await startPolling(addresses, [slave], ACROSS_GAPS);

  const { statuses, requests } = await runCycles();

  expect(statuses).toEqual(new Array(100).fill('ok'));
  expect(requests.length).toBeLessThan(200);
});

it('reads values individually when a slave ignores every merged read from the start', async () => {
  const slave = createSimpleSlave(1, { ignoresUnmappedAddresses: true });
  slave.holdingRegisters.getValues = (address, count) => (count === 1 ? [address] : null);
  const { runCycles, fakeClock } = await startPolling(createSequence(30), [slave]);

  expect((await runCycles(4)).readings.map(({ value }) => value)).toEqual(createSequence(30));
  expect(fakeClock.getMonotonicMs()).toBeLessThan(25000);
});

it('retries an ignored address once in 30 s', async () => {
  const slave = createSlave('0-3', { ignoresUnmappedAddresses: true });
  const { runCycles, fakeClock, readingFeed } = await startPolling(createSequence(5), [slave]);
  await runCycles(3);
  const { errorCount } = readingFeed.statistics.getState();

  await fakeClock.advanceTime(65000);

  expect(readingFeed.statistics.getState().errorCount - errorCount).toBe(2);
});

it('reports the exception of an address again after that response was lost in the search', async () => {
  const { runCycles, requestQueue, requests, bus } = await startPolling(
    [0, 9],
    [createSlave('0-3')],
  );
  requestQueue.on('result', () => {
    if (requests.join() === '1:0+1,1:9+1,1:9+1') {
      bus.faults.dropNextResponse();
    }
  });
  expect((await runCycles()).statuses).toEqual(['ok', 'timeout']);

  expect((await runCycles(40)).statuses).toEqual(['ok', 'exception']);
});

it('keeps retrying an ignored address after a second one is ignored much later', async () => {
  const slave = createSlave('0-3', { ignoresUnmappedAddresses: true });
  const { runCycles, savedData } = await startPolling([0, 9], [slave], { pollMs: 30000 });
  await runCycles(40);
  savedData.profiles.setState([buildProfile([0, 9, 20], { pollMs: 30000 })]);
  await runCycles(2);

  slave.holdingRegisters.setValues(9, [7]);

  expect((await runCycles(6)).statuses).toEqual(['ok', 'ok', 'timeout']);
});

it('retries the second of two ignored addresses if their turn comes only every few minutes', async () => {
  const slave = createSlave('0-2000', { ignoresUnmappedAddresses: true, turnaroundMs: 900 });
  const registers = [{ address: 2000, isStarred: true }, ...createSequence(60, 10), 3000, 3010];
  const { fakeClock, readingFeed } = await startPolling(registers, [slave]);
  await fakeClock.advanceTime(200000);

  slave.holdingRegisters.setValues(3010, [7]);
  await fakeClock.advanceTime(400000);

  expect(readingFeed.readings.getEntry('r62').reading.value).toBe(7);
});

describe('with an ignored address in each of two tables', () => {
  async function pollIgnoredAddresses() {
    const slave = createSlave('0-3', { ignoresUnmappedAddresses: true });
    const fixture = await startPolling([0, 9, { fc: 4, address: 9 }], [slave], { pollMs: 10000 });
    await fixture.runCycles(2);
    return { ...fixture, slave };
  }

  it('retries the one in the second table too', async () => {
    const { runCycles, slave } = await pollIgnoredAddresses();

    slave.inputRegisters.setValues(9, [7]);

    expect((await runCycles(10)).statuses).toEqual(['ok', 'timeout', 'ok']);
  });

  it('keeps retrying one after the other is deleted', async () => {
    const { runCycles, slave, savedData, profile } = await pollIgnoredAddresses();
    savedData.profiles.setState([{ ...profile, registers: profile.registers.slice(0, 2) }]);
    await runCycles(10);

    slave.holdingRegisters.setValues(9, [7]);

    expect((await runCycles(10)).statuses).toEqual(['ok', 'ok']);
  });
});

describe('a meter that needs an even address and quantity', () => {
  const options = { requiresEvenAddressAndCount: true, singleRegisterValue: 0x70 };

  it('keeps even reads around a rejected gap', async () => {
    const slave = createSlave('0-3 10-11', options);
    const { runCycles } = await startPolling([0, 1, 2, 3, 10, 11], [slave], ACROSS_GAPS);

    expect((await runCycles(2)).requests).toEqual(['1:0+4', '1:10+2']);
  });

  it('keeps even reads under its length limit', async () => {
    const slave = createSlave('0-99', { ...options, maxReadCount: 8 });
    const { runCycles } = await startPolling(createSequence(12), [slave]);

    expect((await runCycles(2)).requests).toEqual(['1:0+8', '1:8+4']);
  });
});

it('merges values that a slave rejects alone again after its device failure has ended', async () => {
  const slave = createSimpleSlave(1);
  slave.holdingRegisters.getValues = (_address, count) => (count === 2 ? [5, 6] : null);
  const { runCycles, requestQueue, bus } = await startPolling([0, 1], [slave]);
  await runCycles();
  const endFailure = requestQueue.on('transmit', () => bus.faults.rejectNextRequest(4));
  await runCycles(5);

  endFailure();

  expect((await runCycles(2)).statuses).toEqual(['ok', 'ok']);
});

it('does not take an ignored address for a silent slave after a device failure has ended', async () => {
  const slave = createSlave('0-3', { ignoresUnmappedAddresses: true });
  const { runCycles, requestQueue, bus } = await startPolling([9, { fc: 4 }], [slave], {
    timeoutMs: 100,
  });
  const endFailure = requestQueue.on('transmit', () => bus.faults.rejectNextRequest(4));
  await runCycles(3);
  endFailure();
  await runCycles(4);

  for (let cycle = 0; cycle < 8; cycle++) {
    expect((await runCycles()).statuses).toEqual(['timeout', 'ok']);
  }
});

describe.each([0, 2])('after %d good cycles', (cycleCount) => {
  it.each([
    ['one lost response', (faults) => faults.dropNextResponse()],
    ['one exception 02', (faults) => faults.rejectNextRequest(2)],
    ['one bad CRC', (faults) => faults.corruptNextCrc()],
    ['five lost responses', (faults) => createSequence(5).forEach(() => faults.dropNextResponse())],
    [
      'five busy exceptions',
      (faults) => createSequence(5).forEach(() => faults.rejectNextRequest(6)),
    ],
  ])('keeps the plan merged through %s', async (_name, injectFault) => {
    const { runCycles, bus } = await startPolling(createSequence(6));
    await runCycles(cycleCount);

    injectFault(bus.faults);

    expect((await runCycles(8)).requests).toEqual(['1:0+6']);
  });
});

it('splits a rejected read that comes 9 s into a cycle', async () => {
  const slave = createSlave('0-1000 1002-1002', { turnaroundMs: 150 });
  const addresses = [...createSequence(50, 10), 1000, 1001, 1002];
  const { runCycles } = await startPolling(addresses, [slave], { pollMs: 20000 });

  expect((await runCycles()).statuses.slice(50)).toEqual(['ok', 'exception', 'ok']);
});

it('retries a previously accepted read one minute after splitting it', async () => {
  const slave = createSimpleSlave(1);
  const { runCycles } = await startPolling(createSequence(4), [slave]);
  await runCycles();
  slave.options.maxReadCount = 2;
  expect((await runCycles(4)).requests).toEqual(['1:0+2', '1:2+2']);

  slave.options.maxReadCount = 125;

  expect((await runCycles(61)).requests).toEqual(['1:0+4']);
});
