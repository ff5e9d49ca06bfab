import { READ_REQUEST } from '../../../test/helpers/data/requests';
import { ABSENT_SLAVE_READ, connectQueue } from '../../../test/helpers/services/queue';

it('cancels the requests of other senders', async () => {
  const { queue } = await connectQueue();
  await queue.acquireLock('listen');

  expect(await queue.sendRaw(Uint8Array.of(1))).toEqual({
    status: 'cancelled',
    reason: 'locked',
    wasTransmitted: false,
  });
});

it('is granted only after the outstanding request', async () => {
  const { queue, fakeClock } = await connectQueue();
  queue.send(ABSENT_SLAVE_READ, { timeoutMs: 500 });
  await fakeClock.advanceTime(50);

  await fakeClock.runUntilSettled(queue.acquireLock('scan'));

  expect(fakeClock.getMonotonicMs()).toBeGreaterThan(500);
});

it('has one holder at a time', async () => {
  const { queue } = await connectQueue();
  await queue.acquireLock('listen');

  expect(await queue.acquireLock('scan')).toBeNull();
});

it('is released by a disconnection', async () => {
  const { queue, serialPort } = await connectQueue();
  await queue.acquireLock('scan');

  serialPort.unplugAdapter();

  expect(queue.lockPurpose.getState()).toBeNull();
});

it('cannot send after its release', async () => {
  const { queue } = await connectQueue();
  const lock = await queue.acquireLock('scan');

  lock.release();

  expect(await lock.sendProbe(READ_REQUEST)).toMatchObject({
    status: 'cancelled',
    wasTransmitted: false,
  });
});
