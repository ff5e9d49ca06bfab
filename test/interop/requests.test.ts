import { runCleanupSteps } from './cleanup';
import { connectToPymodbus } from './connectToPymodbus';

describe.each(['rtu', 'ascii'])('%s framing', (framing) => {
  let bus;

  beforeAll(async () => {
    bus = await connectToPymodbus(framing);
  });
  afterAll(runCleanupSteps);

  function sendRead(fc, address, quantity) {
    return bus.requestQueue.send({ slaveId: 1, fc, address, quantity, values: null });
  }

  it.each([
    [1, [1, 0, 1, 1, 0, 0, 0, 0, 1]],
    [2, [0, 1, 1, 0]],
    [3, [253, 0xff83, 0x4366, 0x199a, 0xeb85, 0xc247]],
    [4, [1000, 2000, 65535]],
  ])('reads with FC%d', async (fc, expected) => {
    expect(await sendRead(fc, 0, expected.length)).toMatchObject({ status: 'ok', data: expected });
  });

  it('reads the maximum of 125 registers', async () => {
    const expected = [1000, 2000, 65535, ...new Array(122).fill(0)];

    expect(await sendRead(4, 0, 125)).toMatchObject({ status: 'ok', data: expected });
  });

  it.each([
    [5, 1, 100, [1]],
    [6, 3, 100, [0xbeef]],
    [15, 1, 110, [1, 1, 0, 1, 0, 0, 1, 0, 1, 1]],
    [16, 3, 110, [1, 0x8000, 0xffff]],
  ])(
    'writes with FC%d and reads the values back with FC%d',
    async (fc, readFc, address, values) => {
      const result = await bus.requestQueue.send({
        slaveId: 1,
        fc,
        address,
        quantity: null,
        values,
      });

      expect(result.status).toBe('ok');
      expect(await sendRead(readFc, address - 1, values.length + 2)).toMatchObject({
        status: 'ok',
        data: [0, ...values, 0],
      });
    },
  );

  it('writes and reads in one exchange with FC23', async () => {
    const request = {
      slaveId: 1,
      fc: 23,
      address: 120,
      quantity: 4,
      writeAddress: 121,
      values: [7, 8],
    };

    expect(await bus.requestQueue.send(request)).toMatchObject({
      status: 'ok',
      data: [0, 7, 8, 0],
    });
  });

  it('reads the basic identification with FC43', async () => {
    const result = await bus.requestQueue.send({
      slaveId: 1,
      fc: 43,
      readDeviceIdCode: 1,
      objectId: 0,
    });

    expect(result.status).toBe('ok');
    expect(String.fromCharCode(...result.data)).toBe(
      '\x0e\x01\x83\x00\x00\x03\x00\x04Acme\x01\x04PM-1\x02\x033.0',
    );
  });

  it('reports exception 02 for an unmapped address', async () => {
    expect(await sendRead(3, 5000, 1)).toMatchObject({ status: 'exception', exceptionCode: 2 });
  });

  it('times out on an absent slave and then reads the present one', async () => {
    const request = { slaveId: 9, fc: 3, address: 0, quantity: 1, values: null };

    expect(await bus.requestQueue.send(request, { timeoutMs: 300 })).toMatchObject({
      status: 'timeout',
    });
    expect(await sendRead(3, 0, 1)).toMatchObject({ status: 'ok', data: [253] });
  });
});
