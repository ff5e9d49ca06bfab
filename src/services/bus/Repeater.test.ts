import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { Repeater } from './Repeater';

async function startRepeater(intervalMs: number, { byteCount = 1, ...options } = {}) {
  const services = await connectFakeBus(options);
  const repeater = new Repeater(services);
  repeater.start(
    (signal) => services.requestQueue.sendRaw(new Uint8Array(byteCount), { signal }),
    intervalMs,
  );
  return {
    ...services,
    ...services.platform,
    repeater,
    writes: services.platform.serialPort.writes.entries,
  };
}

it('does not drift although timers fire on display frames', async () => {
  const { fakeClock, writes } = await startRepeater(110, { hasFrameTimers: true });

  await fakeClock.advanceTime(11_050);

  expect(writes).toHaveLength(101);
});

it('queues no backlog when a send takes longer than the interval', async () => {
  // 120 bytes take one second at 1200 baud.
  const { fakeClock, writes, repeater } = await startRepeater(50, {
    baudRate: 1200,
    byteCount: 120,
  });
  await fakeClock.advanceTime(2500);

  repeater.stop();
  await fakeClock.advanceTime(10_000);

  expect(writes).toHaveLength(3);
});

it('does not send twice in a row after the queue has held a send back', async () => {
  const { fakeClock, writes, requestQueue } = await startRepeater(1000);
  const absentSlaveRead = { slaveId: 99, fc: 3, address: 0, quantity: 1, values: null };

  await fakeClock.runUntilSettled(requestQueue.send(absentSlaveRead, { timeoutMs: 3000 }));
  await fakeClock.advanceTime(400);

  expect(writes.map(({ bytes }) => bytes.length)).toEqual([1, 8, 1]);
});

it.each([
  ['an unplug', 'disconnected', ({ serialPort }) => serialPort.unplugAdapter()],
  ['the background', 'background', ({ lifecycle }) => lifecycle.enterBackground()],
  ['a lock', 'locked', ({ requestQueue }) => requestQueue.acquireLock('listen')],
])('stops immediately on %s, with the cause %s', async (_name, cause, interrupt) => {
  const context = await startRepeater(60_000);
  await context.fakeClock.advanceTime(100);

  interrupt(context);

  expect(context.repeater.getState()).toBe(false);
  expect(context.repeater.stopCause.getState()).toBe(cause);
  expect(context.clock.getPendingTimerCount()).toBe(0);
});
