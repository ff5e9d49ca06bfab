import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { FRAME_CODECS, encodeRequestFrame } from '../../modbus/framing/framing';

const OWN_READ = { slaveId: 1, fc: 3, address: 1, quantity: 1, values: null };
const OTHER_READ = { ...OWN_READ, address: 200 };

function corruptByte(bytes, corruptIndex) {
  return bytes.map((byte, index) => (index === corruptIndex ? byte ^ 0x40 : byte));
}

/** Returns a bus without slaves, on which the test plays another master and the slave. */
async function connectScriptedBus(framing) {
  const { connection, platform, requestQueue } = await connectFakeBus({ slaves: [] });
  connection.setFraming(framing);

  async function receiveBytes(bytes) {
    await platform.fakeClock.advanceTime(100);
    platform.serialPort.receiveBytes(bytes);
  }

  return {
    ...platform,
    requestQueue,
    receiveBytes,
    receiveRequest: (request) => receiveBytes(encodeRequestFrame(request, framing).bytes),
    receiveResponse: (value) =>
      receiveBytes(
        FRAME_CODECS[framing].encodeFrame({ slaveId: 1, pdu: Uint8Array.of(3, 2, 0, value) }),
      ),
  };
}

describe.each(['rtu', 'ascii'])('in %s, a read', (framing) => {
  it('skips the response to a request that another master sends meanwhile', async () => {
    const { fakeClock, requestQueue, receiveRequest, receiveResponse } =
      await connectScriptedBus(framing);
    const result = requestQueue.send(OWN_READ);

    await receiveRequest(OTHER_READ);
    await receiveResponse(99);
    await receiveResponse(7);

    expect(await fakeClock.runUntilSettled(result)).toMatchObject({ status: 'ok', data: [7] });
  });

  it.each([false, true])(
    'skips the response to a request that another master sent before it, with hasEcho=%s',
    async (hasEcho) => {
      const { bus, fakeClock, requestQueue, receiveRequest, receiveResponse } =
        await connectScriptedBus(framing);
      bus.faults.hasEcho = hasEcho;
      await receiveRequest(OTHER_READ);

      const result = requestQueue.send(OWN_READ);
      await receiveResponse(99);

      expect((await fakeClock.runUntilSettled(result)).status).not.toBe('ok');
    },
  );

  const otherBytes = encodeRequestFrame(OTHER_READ, framing).bytes;
  const ownBytes = encodeRequestFrame(OWN_READ, framing).bytes;

  /** Returns the result of a read that receives bytes, and then responses with 99 and 7. */
  async function readAfterBytes(bytes) {
    const { fakeClock, requestQueue, receiveBytes, receiveResponse } =
      await connectScriptedBus(framing);
    const result = requestQueue.send(OWN_READ);
    await receiveBytes(bytes);
    await receiveResponse(99);
    await receiveResponse(7);
    return fakeClock.runUntilSettled(result);
  }

  it.each([...otherBytes.keys()])(
    'skips the response to another master’s request whose byte %d is corrupt',
    async (index) => {
      expect((await readAfterBytes(corruptByte(otherBytes, index))).data).toEqual([7]);
    },
  );

  it.each([
    ['lacks its first two bytes', otherBytes.subarray(2)],
    ['is followed by a turnaround byte', Uint8Array.of(...otherBytes, 0xff)],
  ])('skips the response to another master’s request that %s', async (_, bytes) => {
    expect((await readAfterBytes(bytes)).data).toEqual([7]);
  });

  it.each([...ownBytes.keys()])(
    'accepts the response after its own echo whose byte %d is corrupt',
    async (index) => {
      expect((await readAfterBytes(corruptByte(ownBytes, index))).data).toEqual([99]);
    },
  );

  it('accepts its response after the response to the other master', async () => {
    const { fakeClock, requestQueue, receiveRequest, receiveResponse } =
      await connectScriptedBus(framing);
    await receiveRequest(OTHER_READ);
    await receiveResponse(99);

    const result = requestQueue.send(OWN_READ);
    await receiveResponse(7);

    expect(await fakeClock.runUntilSettled(result)).toMatchObject({ status: 'ok', data: [7] });
  });
});

describe('after a corrupt response that resembles a read request', () => {
  /** Returns the statuses of requests. The response to the first has a bad CRC. */
  async function sendAfterCorruption(slave, requests) {
    const { platform, requestQueue } = await connectFakeBus({ slaves: [slave] });
    platform.bus.faults.corruptNextCrc();
    const results = await platform.fakeClock.runUntilSettled(
      Promise.all(requests.map((request) => requestQueue.send(request))),
    );
    return results.map(({ status }) => status);
  }

  it('the same read succeeds', async () => {
    const slave = createSimpleSlave(1);
    slave.holdingRegisters.setValues(1, [0, 0x0258]);
    const read = { ...OWN_READ, quantity: 2 };

    expect(await sendAfterCorruption(slave, [read, read, read])).toEqual(['crc', 'ok', 'ok']);
  });

  it('reads recover although each response resembles the next request', async () => {
    const slave = createSimpleSlave(1);
    slave.holdingRegisters.setValues(1, [0, 0x0320, 0, 0x0258, 0]);
    const reads = [
      { ...OWN_READ, quantity: 2 },
      { ...OWN_READ, address: 3, quantity: 3 },
    ];

    expect((await sendAfterCorruption(slave, [...reads, ...reads])).slice(2)).toEqual(['ok', 'ok']);
  });
});
