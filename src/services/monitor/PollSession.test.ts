import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { startPolling } from '../../../test/pollingFixture';

it('counts no error for a responding slave that refuses a merged read', async () => {
  const { poller, runCycles } = await startPolling(
    [0, 1, 2, 3],
    [createSimpleSlave(1, { maxReadCount: 2 })],
  );

  const { statuses, requests } = await runCycles();

  const { sentCount, successCount, errorCount, refusedTrialCount } = poller.statistics.getState();
  expect(statuses).toEqual(['ok', 'ok', 'ok', 'ok']);
  expect([errorCount, sentCount - successCount]).toEqual([0, 0]);
  expect(refusedTrialCount).toBeGreaterThan(0);
  expect(sentCount + refusedTrialCount).toBe(requests.length);
});

it('counts as errors only the last trial and the own read of a refused address', async () => {
  const { poller, runCycles } = await startPolling(
    [0, 1, 2, 3],
    [createSimpleSlave(1, { ranges: [[0, 2]] })],
  );
  await runCycles();
  expect(poller.statistics.getState().slaves[0].errorCountsByCause).toEqual({
    'Exception 02, illegal data address': 2,
  });
});

it('counts the first read of a silent slave as an error', async () => {
  const { poller, runCycles } = await startPolling([0, 1], [], { timeoutMs: 100 });
  await runCycles();
  expect(poller.statistics.getState()).toMatchObject({
    sentCount: 1,
    errorCount: 1,
    refusedTrialCount: 0,
  });
});

it.each([
  ['corruptNextCrc', 'crc'],
  ['dropNextResponse', 'timeout'],
])('notifies a card of %s although the next cycle is overdue', async (faultName, status) => {
  const { bus, fakeClock, poller } = await startPolling([0]);
  await fakeClock.advanceTime(500);
  const statuses = [];
  poller.readings.subscribe('r0', () =>
    statuses.push(poller.readings.getEntry('r0').reading.status),
  );

  bus.faults[faultName]();
  await fakeClock.advanceTime(2400);

  expect(statuses).toEqual([status, 'ok']);
});
