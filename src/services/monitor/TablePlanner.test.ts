import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { createSequence, startPolling } from '../../../test/helpers/services/polling';

it('merges a pair again after a device failure, although different cycles read its halves', async () => {
  const slave = createSimpleSlave(1);
  slave.holdingRegisters.getValues = (_address, count) => (count === 2 ? [5, 6] : null);
  const otherRegisters = createSequence(18, 10).map((address) => ({ fc: 4 as const, address }));
  const { runCycles, requestQueue, bus } = await startPolling(
    [{ isStarred: true }, 1, ...otherRegisters],
    [slave],
    { pollMs: 200 },
  );
  await runCycles(10);
  const endFailure = requestQueue.on('transmit', () => bus.faults.rejectNextRequest(4));
  await runCycles(20);

  endFailure();

  expect((await runCycles(30)).statuses).toEqual(new Array(20).fill('ok'));
});
