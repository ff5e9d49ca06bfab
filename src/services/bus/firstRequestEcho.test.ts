import { READ_REQUEST } from '../../../test/helpers/data/requests';
import { connectQueue, REGISTER_WRITE } from '../../../test/helpers/services/queue';
import { formatHex } from '../../models/text/hex';

describe.each(['usb', 'ble'])('the first request over %s', (transport) => {
  const COIL_WRITE = { ...REGISTER_WRITE, fc: 5, values: [1] };
  const CUSTOM = { slaveId: 1, fc: 'custom', functionCode: 0x42, data: [] };

  it.each([COIL_WRITE, REGISTER_WRITE, CUSTOM])(
    'is not confirmed by its echo: FC $fc',
    async (request) => {
      const { queue, fakeClock, bus } = await connectQueue({
        transport,
        adapter: { latencyTimerMs: 20 },
      });
      bus.faults.hasEcho = true;

      const result = await fakeClock.runUntilSettled(queue.send({ ...request, slaveId: 9 }));

      expect(result).toEqual({ status: 'timeout', diagnosis: { cause: 'echoOnly' } });
    },
  );

  it('is confirmed by one read of the written address', async () => {
    const { queue, fakeClock, bus } = await connectQueue({ transport });

    const result = await fakeClock.runUntilSettled(queue.send(REGISTER_WRITE));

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

    expect(await fakeClock.runUntilSettled(queue.send(REGISTER_WRITE))).toMatchObject({
      status: 'ok',
    });
  });

  it('is confirmed by a response that follows its echo by 600 ms', async () => {
    const { queue, fakeClock, bus } = await connectQueue({
      transport,
      adapter: { latencyTimerMs: 20 },
    });
    bus.faults.hasEcho = true;
    bus.faults.delayNextResponse(600);

    expect(await fakeClock.runUntilSettled(queue.send(REGISTER_WRITE))).toMatchObject({
      status: 'ok',
    });
  });

  it('after a reconnection does not rely on the echo state of the previous connection', async () => {
    const { queue, fakeClock, bus, connection } = await connectQueue({
      transport,
      adapter: { latencyTimerMs: 100 },
    });
    await fakeClock.runUntilSettled(queue.send(READ_REQUEST));
    await fakeClock.runUntilSettled(connection.reconnect());
    bus.faults.hasEcho = true;

    const result = await fakeClock.runUntilSettled(queue.send({ ...REGISTER_WRITE, slaveId: 9 }));

    expect(result.status).toBe('timeout');
  });
});
