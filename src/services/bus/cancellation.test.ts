import {
  ABSENT_SLAVE_READ,
  connectQueue,
  REGISTER_WRITE,
} from '../../../test/helpers/services/queue';

it('never transmits an aborted request that is still queued', async () => {
  const { queue, fakeClock, bus } = await connectQueue();
  const controller = new AbortController();
  queue.send(ABSENT_SLAVE_READ);
  const pendingWrite = queue.send(REGISTER_WRITE, { signal: controller.signal });

  controller.abort();
  await fakeClock.advanceTime(3000);

  expect(await pendingWrite).toEqual({
    status: 'cancelled',
    reason: 'aborted',
    wasTransmitted: false,
  });
  expect(bus.getRequests()).toHaveLength(1);
});

it('sends nothing after Reconnect that was queued before the unplug', async () => {
  const { queue, fakeClock, bus, serialPort, connection } = await connectQueue();
  const pendingResults = Promise.all([queue.send(ABSENT_SLAVE_READ), queue.send(REGISTER_WRITE)]);
  await fakeClock.advanceTime(50);

  serialPort.unplugAdapter();
  serialPort.replugAdapter();
  await connection.reconnect();
  await fakeClock.advanceTime(3000);

  expect(await pendingResults).toEqual([
    { status: 'cancelled', reason: 'disconnected', wasTransmitted: true },
    { status: 'cancelled', reason: 'disconnected', wasTransmitted: false },
  ]);
  expect(bus.getRequests()).toHaveLength(1);
});

it('leaves no timer after an unplug', async () => {
  const { queue, fakeClock, serialPort, platform } = await connectQueue();
  queue.send(ABSENT_SLAVE_READ);
  await fakeClock.advanceTime(50);

  serialPort.unplugAdapter();
  await fakeClock.advanceTime(0);

  expect(platform.clock.getPendingTimerCount()).toBe(0);
});

it('reports no timeout, and sends no queued write, after the background', async () => {
  const { queue, fakeClock, lifecycle } = await connectQueue();
  const pendingResults = Promise.all([queue.send(ABSENT_SLAVE_READ), queue.send(REGISTER_WRITE)]);
  await fakeClock.advanceTime(50);

  lifecycle.enterBackground();
  await fakeClock.advanceTime(60_000);
  lifecycle.enterForeground();

  expect(await fakeClock.runUntilSettled(pendingResults)).toEqual([
    { status: 'cancelled', reason: 'background', wasTransmitted: true },
    { status: 'cancelled', reason: 'background', wasTransmitted: false },
  ]);
});

it('closes the connection when a write fails', async () => {
  const { queue, fakeClock, serialPort, connection } = await connectQueue();
  serialPort.writes.failNextWrite();

  const result = await fakeClock.runUntilSettled(queue.send(REGISTER_WRITE));

  expect(result).toMatchObject({ status: 'cancelled', reason: 'disconnected' });
  expect(connection.getState()).toMatchObject({ state: 'error', lastError: 'writeFailed' });
});
