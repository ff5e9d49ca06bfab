import { READ_REQUEST } from '../../../test/helpers/data/requests';
import {
  ABSENT_SLAVE_READ,
  connectQueue,
  REGISTER_WRITE,
} from '../../../test/helpers/services/queue';
import { formatHex, parseHex } from '../../models/text/hex';

it.each(['usb', 'ble'])('answers concurrent requests in order over %s', async (transport) => {
  const { queue, fakeClock } = await connectQueue({ transport });

  const results = await fakeClock.runUntilSettled(
    Promise.all([queue.send(READ_REQUEST), queue.send({ ...READ_REQUEST, address: 1 })]),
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

    await fakeClock.runUntilSettled(queue.send(READ_REQUEST));
    const responseAtMs = fakeClock.getMonotonicMs();
    await fakeClock.runUntilSettled(queue.send(READ_REQUEST, { gapMs }));

    expect(bus.getRequests()[1].startMs - responseAtMs).toBeCloseTo(expectedGapMs, 1);
  },
);

it('does not count wire time towards the timeout', async () => {
  const { queue, fakeClock } = await connectQueue({ baudRate: 1200 });

  const result = await fakeClock.runUntilSettled(
    queue.send({ ...REGISTER_WRITE, fc: 16, values: Array(123).fill(1) }, { timeoutMs: 100 }),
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

  const result = await fakeClock.runUntilSettled(queue.send(READ_REQUEST, { timeoutMs: 100 }));

  expect(result.status).toBe('ok');
});

it('times out during continuous noise', async () => {
  const { queue, fakeClock, serialPort } = await connectQueue();
  for (let atMs = 0; atMs < 10_000; atMs += 2) {
    fakeClock.setTimer(() => serialPort.receiveBytes([1, 3]), atMs);
  }

  await fakeClock.runUntilSettled(queue.send(ABSENT_SLAVE_READ, { timeoutMs: 200 }));

  expect(fakeClock.getMonotonicMs()).toBeLessThan(2000);
});

it('reports a broadcast as sent after the turnaround delay', async () => {
  const { queue, fakeClock } = await connectQueue();

  const result = await fakeClock.runUntilSettled(queue.send({ ...REGISTER_WRITE, slaveId: 0 }));

  expect(result).toEqual({ status: 'sent' });
  expect(fakeClock.getMonotonicMs()).toBeCloseTo(108.3, 1);
});

it('emits every received byte once, in order and classified', async () => {
  const { queue, fakeClock, bus } = await connectQueue();
  const frames = [];
  queue.on('receive', ({ kind, bytes }) => frames.push(`${kind} ${formatHex(bytes)}`));
  bus.faults.hasEcho = true;
  bus.faults.replaceNextResponse((response) => [parseHex('00 02 83 02 30 F1'), response]);

  await fakeClock.runUntilSettled(queue.send(READ_REQUEST));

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
    const { data } = await send({ ...READ_REQUEST, address: 1 });
    return send({ ...REGISTER_WRITE, values: [data[0] + 1] });
  });
  const result = await fakeClock.runUntilSettled(queue.send({ ...READ_REQUEST, address: 1 }));

  expect(result.data).toEqual([201]);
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
