import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { formatHex, parseHex } from '../../models/text/hex';

const READ = { slaveId: 1, fc: 3, address: 0, quantity: 1, values: null };
const ABSENT_READ = { ...READ, slaveId: 9 };
const WRITE = { slaveId: 1, fc: 6, address: 1, quantity: null, values: [5] };

async function connectQueue(options = {}) {
  const slave = createSimpleSlave(1);
  slave.holdingRegisters.setValues(0, [100, 200]);
  const { platform, connection, requestQueue } = await connectFakeBus({
    slaves: [slave],
    ...options,
  });
  const { fakeClock, bus, serialPort, lifecycle } = platform;
  return { platform, fakeClock, bus, serialPort, lifecycle, connection, queue: requestQueue };
}

it.each(['usb', 'ble'])('answers concurrent requests in order over %s', async (transport) => {
  const { queue, fakeClock } = await connectQueue({ transport });

  const results = await fakeClock.runUntilSettled(
    Promise.all([queue.send(READ), queue.send({ ...READ, address: 1 })]),
  );

  expect(results.map(({ data }) => data)).toEqual([[100], [200]]);
});

it.each([
  ['3.5 characters', { interFrameMs: 0 }, 0, 3.65],
  ['the interFrameMs setting', { interFrameMs: 40 }, 0, 40],
  ['the gapMs option', { interFrameMs: 5 }, 60, 60],
])(
  'keeps the line silent for %s before a request',
  async (_name, settings, gapMs, expectedGapMs) => {
    const { queue, fakeClock, bus } = await connectQueue();
    queue.applySettings({ responseTimeoutMs: 1000, ...settings });

    await fakeClock.runUntilSettled(queue.send(READ));
    const responseAtMs = fakeClock.getMonotonicMs();
    await fakeClock.runUntilSettled(queue.send(READ, { gapMs }));

    expect(bus.getRequests()[1].startMs - responseAtMs).toBeCloseTo(expectedGapMs, 1);
  },
);

it('does not count wire time towards the timeout', async () => {
  const { queue, fakeClock } = await connectQueue({ baudRate: 1200 });

  const result = await fakeClock.runUntilSettled(
    queue.send({ ...WRITE, fc: 16, values: Array(123).fill(1) }, { timeoutMs: 100 }),
  );

  expect(result.status).toBe('ok');
});

it('does not count a slow write towards the timeout', async () => {
  const { queue, fakeClock, serialPort } = await connectQueue();
  const writeBytes = serialPort.write.bind(serialPort);
  jest.spyOn(serialPort, 'write').mockImplementation(async (bytes) => {
    await new Promise((resolve) => fakeClock.setTimer(resolve, 300));
    await writeBytes(bytes);
  });

  const result = await fakeClock.runUntilSettled(queue.send(READ, { timeoutMs: 100 }));

  expect(result.status).toBe('ok');
});

it('times out during continuous noise', async () => {
  const { queue, fakeClock, serialPort } = await connectQueue();
  for (let atMs = 0; atMs < 10_000; atMs += 2) {
    fakeClock.setTimer(() => serialPort.receiveBytes([1, 3]), atMs);
  }

  await fakeClock.runUntilSettled(queue.send(ABSENT_READ, { timeoutMs: 200 }));

  expect(fakeClock.getMonotonicMs()).toBeLessThan(2000);
});

it('reports a broadcast as sent after the turnaround delay', async () => {
  const { queue, fakeClock } = await connectQueue();

  const result = await fakeClock.runUntilSettled(queue.send({ ...WRITE, slaveId: 0 }));

  expect(result).toEqual({ status: 'sent' });
  expect(fakeClock.getMonotonicMs()).toBeCloseTo(108.3, 1);
});

it('emits every received byte once, in order and classified', async () => {
  const { queue, fakeClock, bus } = await connectQueue();
  const frames = [];
  queue.on('receive', ({ kind, bytes }) => frames.push(`${kind} ${formatHex(bytes)}`));
  bus.faults.hasEcho = true;
  bus.faults.replaceNextResponse((response) => [parseHex('00 02 83 02 30 F1'), response]);

  await fakeClock.runUntilSettled(queue.send(READ));

  expect(frames).toEqual([
    'echo 01 03 00 00 00 01 84 0A',
    'noise 00',
    'foreign 02 83 02 30 F1',
    'response 01 03 02 00 64 B9 AF',
  ]);
});

it('sends no other request between those of a transaction', async () => {
  const { queue, fakeClock } = await connectQueue();

  void queue.runTransaction(async (send) => {
    const { data } = await send({ ...READ, address: 1 });
    return send({ ...WRITE, values: [data[0] + 1] });
  });
  const result = await fakeClock.runUntilSettled(queue.send({ ...READ, address: 1 }));

  expect(result.data).toEqual([201]);
});

describe.each(['usb', 'ble'])('the first request over %s', (transport) => {
  const COIL_WRITE = { ...WRITE, fc: 5, values: [1] };
  const CUSTOM = { slaveId: 1, fc: 'custom', functionCode: 0x42, data: [] };

  it.each([COIL_WRITE, WRITE, CUSTOM])('is not confirmed by its echo: FC $fc', async (request) => {
    const { queue, fakeClock, bus } = await connectQueue({
      transport,
      adapter: { latencyTimerMs: 20 },
    });
    bus.faults.hasEcho = true;

    const result = await fakeClock.runUntilSettled(queue.send({ ...request, slaveId: 9 }));

    expect(result).toEqual({ status: 'timeout', diagnosis: { cause: 'echoOnly' } });
  });

  it('is confirmed by one read of the written address', async () => {
    const { queue, fakeClock, bus } = await connectQueue({ transport });

    const result = await fakeClock.runUntilSettled(queue.send(WRITE));

    expect(result.status).toBe('ok');
    expect(bus.getRequests().map(({ bytes }) => formatHex(bytes))).toEqual([
      '01 06 00 01 00 05 18 09',
      '01 03 00 01 00 01 D5 CA',
    ]);
  });

  it('is confirmed although the slave ignores that read', async () => {
    const { queue, fakeClock, bus } = await connectQueue({ transport });
    bus.faults.delayNextResponse(10);
    bus.faults.dropNextResponse();

    expect(await fakeClock.runUntilSettled(queue.send(WRITE))).toMatchObject({ status: 'ok' });
  });

  it('is confirmed by a response that follows its echo by 600 ms', async () => {
    const { queue, fakeClock, bus } = await connectQueue({
      transport,
      adapter: { latencyTimerMs: 20 },
    });
    bus.faults.hasEcho = true;
    bus.faults.delayNextResponse(600);

    expect(await fakeClock.runUntilSettled(queue.send(WRITE))).toMatchObject({ status: 'ok' });
  });

  it('after a reconnection does not rely on the echo state of the previous connection', async () => {
    const { queue, fakeClock, bus, connection } = await connectQueue({
      transport,
      adapter: { latencyTimerMs: 100 },
    });
    await fakeClock.runUntilSettled(queue.send(READ));
    await fakeClock.runUntilSettled(connection.reconnect());
    bus.faults.hasEcho = true;

    const result = await fakeClock.runUntilSettled(queue.send({ ...WRITE, slaveId: 9 }));

    expect(result.status).toBe('timeout');
  });
});

describe('raw bytes', () => {
  it('wait for the response to the Modbus frame before them', async () => {
    const { queue, fakeClock } = await connectQueue();
    const frames = [
      '01 04 00 00 00 50 F0 36',
      '01 06 00 01 00 05 18 09',
      '01 03 00 01 00 01 D5 CA',
    ];

    const results = await fakeClock.runUntilSettled(
      Promise.all(frames.map((hex) => queue.sendRaw(parseHex(hex)))),
    );

    expect(results).toMatchObject([{ status: 'ok' }, { status: 'ok' }, { data: [5] }]);
  });

  it('are sent immediately if they are not a Modbus frame', async () => {
    const { queue, fakeClock } = await connectQueue();

    const result = await fakeClock.runUntilSettled(
      queue.sendRaw(parseHex('01 03 00 00 00 01 84 0B')),
    );

    expect([result, fakeClock.getMonotonicMs()]).toEqual([{ status: 'sent' }, 0]);
  });
});

describe('cancellation', () => {
  it('never transmits an aborted request that is still queued', async () => {
    const { queue, fakeClock, bus } = await connectQueue();
    const controller = new AbortController();
    queue.send(ABSENT_READ);
    const pendingWrite = queue.send(WRITE, { signal: controller.signal });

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
    const pendingResults = Promise.all([queue.send(ABSENT_READ), queue.send(WRITE)]);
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
    queue.send(ABSENT_READ);
    await fakeClock.advanceTime(50);

    serialPort.unplugAdapter();
    await fakeClock.advanceTime(0);

    expect(platform.clock.getPendingTimerCount()).toBe(0);
  });

  it('reports no timeout, and sends no queued write, after the background', async () => {
    const { queue, fakeClock, lifecycle } = await connectQueue();
    const pendingResults = Promise.all([queue.send(ABSENT_READ), queue.send(WRITE)]);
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

    const result = await fakeClock.runUntilSettled(queue.send(WRITE));

    expect(result).toMatchObject({ status: 'cancelled', reason: 'disconnected' });
    expect(connection.getState()).toMatchObject({ state: 'error', lastError: 'writeFailed' });
  });
});

describe('lock', () => {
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
    queue.send(ABSENT_READ, { timeoutMs: 500 });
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

    expect(await lock.sendProbe(READ)).toMatchObject({
      status: 'cancelled',
      wasTransmitted: false,
    });
  });
});
