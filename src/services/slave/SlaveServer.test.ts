import { SecondMaster } from '../../../dev/simulator/SecondMaster';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { createRtuFrame, READ_REQUEST } from '../../../test/helpers/data/requests';
import { createSlaveServer, startSlaveServer } from '../../../test/helpers/services/slave';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';

const READ = createRtuFrame('01 03 0001 0001');
const WRITE = createRtuFrame('01 06 0001 002A');
const WRITE_REQUEST = { slaveId: 1, fc: 6, address: 0, quantity: null, values: [5] };

function readWord(memory, slaveId = 1) {
  return memory.readWords({ slaveId, fc: 3, address: 1, quantity: 1 })[0];
}

describe.each([READ_REQUEST, WRITE_REQUEST])('with a master that repeats FC$fc', (request) => {
  async function startBesideMaster(slaves) {
    const context = await createSlaveServer();
    const { fakeClock, platform, server } = context;
    platform.bus.slaves = slaves;
    new SecondMaster(fakeClock, platform.bus, DEFAULT_SERIAL_CONFIG, [request]).startPolling();
    await fakeClock.runUntilSettled(server.start('boiler'));
    return context;
  }

  it('does not start if another device answers at the slave ID', async () => {
    const { server, responses, requestQueue } = await startBesideMaster([createSimpleSlave(1)]);

    expect(server.getState()).toMatchObject({
      status: 'stopped',
      stopCause: { cause: 'occupied', slaveId: 1 },
    });
    expect(responses).toEqual([]);
    expect(requestQueue.lockPurpose.getState()).toBeNull();
  });

  it('sends no response until the listening phase ends', async () => {
    const { responses, fakeClock } = await startBesideMaster([]);
    expect(responses).toEqual([]);

    await fakeClock.advanceTime(1000);

    expect(responses).toHaveLength(4);
  });
});

it('stops when another device starts to answer at the ID', async () => {
  const { server, receiveBytes, fakeClock } = await startSlaveServer();
  await receiveBytes([READ]);

  await receiveBytes([createRtuFrame('01 03 02 1234')]);
  await fakeClock.advanceTime(200);

  expect(server.getState().stopCause).toEqual({ cause: 'occupied', slaveId: 1 });
});

it('executes a broadcast on every slave, without a response', async () => {
  const { receiveBytes, responses, memory } = await startSlaveServer();

  await receiveBytes([createRtuFrame('00 06 0001 0009')]);

  expect([readWord(memory, 1), readWord(memory, 3), responses]).toEqual([9, 9, []]);
});

it('waits for the frame gap, and not for the inter-frame setting', async () => {
  const { platform, fakeClock, responses, requestQueue } = await startSlaveServer();
  requestQueue.applySettings({ interFrameMs: 100, responseTimeoutMs: 1000 });

  platform.serialPort.receiveBytes(READ);
  await fakeClock.advanceTime(3.6);
  expect(responses).toHaveLength(0);
  await fakeClock.advanceTime(0.1);

  expect(responses).toHaveLength(1);
});

it.each([
  [{ isSilent: true }, []],
  [{ exceptionCode: 6 }, [createRtuFrame('01 86 06')]],
])('executes no write with the fault %j', async (faults, expected) => {
  const { server, receiveBytes, responses, memory } = await startSlaveServer();
  server.faults.updateState(faults);

  await receiveBytes([WRITE]);

  expect([readWord(memory), responses]).toEqual([7, expected]);
});

it('sends a delayed response even if the master has sent another request', async () => {
  const { server, receiveBytes, responses, fakeClock } = await startSlaveServer();
  server.faults.updateState({ delayMs: 500 });
  await receiveBytes([WRITE]);
  await receiveBytes([READ]);

  await fakeClock.advanceTime(450);
  expect(responses).toEqual([]);
  await fakeClock.advanceTime(1000);

  expect(responses).toEqual([WRITE]);
});

it('drops a delayed response at a stop', async () => {
  const { server, receiveBytes, responses, fakeClock } = await startSlaveServer();
  server.faults.updateState({ delayMs: 500 });
  await receiveBytes([READ]);

  server.stop();
  await fakeClock.advanceTime(1000);

  expect([responses, server.faults.getState().delayMs]).toEqual([[], 0]);
});

it.each([0, 500])(
  'drops a response that fell due while the timers were suspended, with delayMs %i',
  async (delayMs) => {
    const { server, platform, receiveBytes, responses, fakeClock } = await startSlaveServer();
    server.faults.updateState({ delayMs });
    platform.lifecycle.enterBackground();
    await receiveBytes([READ]);
    await fakeClock.advanceTime(2000);

    platform.lifecycle.enterForeground();
    await fakeClock.advanceTime(1000);

    expect(responses).toEqual([]);
    expect(server.statistics.getState()).toMatchObject({ requestCount: 1, okCount: 0 });
  },
);

it('sends a response after the longest delay', async () => {
  const { server, receiveBytes, responses, fakeClock } = await startSlaveServer();
  server.faults.updateState({ delayMs: 5000 });

  await receiveBytes([WRITE]);
  await fakeClock.advanceTime(5000);

  expect(responses).toEqual([WRITE]);
});

it('cancels the requests of other senders', async () => {
  const { requestQueue } = await startSlaveServer();

  expect(await requestQueue.sendRaw(READ)).toMatchObject({ reason: 'locked' });
});

it('repeats the listening phase when the slave ID of the profile changes', async () => {
  const { server, profiles } = await startSlaveServer();

  profiles.setState([{ ...profiles.getState()[0], slaveId: 9 }]);

  expect(server.getState()).toMatchObject({ status: 'listening', slaveIds: [9, 3] });
});

it('stops when the profile is deleted', async () => {
  const { profiles, requestQueue } = await startSlaveServer();

  profiles.setState([]);

  expect(requestQueue.lockPurpose.getState()).toBeNull();
});

it.each([{ isSilent: true }, { delayMs: 0 }])(
  'drops a delayed response when the faults change to %j',
  async (faults) => {
    const { server, receiveBytes, responses, fakeClock } = await startSlaveServer();
    server.faults.updateState({ delayMs: 5000 });
    await receiveBytes([READ]);

    server.faults.updateState(faults);
    await fakeClock.advanceTime(6000);

    expect(responses).toEqual([]);
  },
);

it('does not take its last echo for another device when a slave ID changes', async () => {
  const { server, profiles, receiveBytes, responses, fakeClock } = await startSlaveServer();
  await receiveBytes([createRtuFrame('03 03 0000 0001')]);

  profiles.setState([{ ...profiles.getState()[0], slaveId: 9 }]);
  await receiveBytes(responses);
  await fakeClock.advanceTime(3000);

  expect(server.getState().status).toBe('serving');
});

it.each([
  ['07', '87'],
  ['08 0000 1234', '88'],
  ['0B', '8B'],
  ['11', '91'],
  ['14 07 06 0004 0001 0002', '94'],
  ['16 0001 00F2 0025', '96'],
  ['18 0000', '98'],
  ['2B 0E 01 00', 'AB'],
])('does not take the retried request %s for another device', async (pdu, exceptionByte) => {
  const { server, receiveBytes, responses, fakeClock } = await createSlaveServer();
  void server.start('boiler');

  for (let attempt = 0; attempt < 3; attempt++) {
    await fakeClock.advanceTime(1000);
    await receiveBytes([createRtuFrame(`01 ${pdu}`)]);
  }

  expect(responses).toEqual([createRtuFrame(`01 ${exceptionByte} 01`)]);
});
