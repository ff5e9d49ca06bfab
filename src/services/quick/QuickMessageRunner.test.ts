import { createMessage } from '../../../test/helpers/data/quickMessages';
import { READ_REQUEST, WRITE_REQUEST } from '../../../test/helpers/data/requests';
import { connectQuickRunner } from '../../../test/helpers/services/quickMessages';
import { describeStepResponses } from '../../models/quick/quickRun';

const READ_HEX = '01 03 00 00 00 01 84 0A';
const DELAYED_WRITE = createMessage('Start', [
  { modbus: READ_REQUEST, delayAfterMs: 2000 },
  { modbus: WRITE_REQUEST },
]);

it.each([
  ['raw', { payloadHex: '01' }, 'The connection is closed.'],
  [
    'Modbus',
    { modbus: WRITE_REQUEST },
    'The write may or may not have taken effect. The connection is closed.',
  ],
])('does not report a %s step as sent if its write fails', async (_kind, step, expectedAdvice) => {
  const { runAndAdvance, writes, describeRun } = await connectQuickRunner();
  writes.failNextWrite();

  await runAndAdvance(createMessage('Start', [step]), 100);

  expect(describeRun()).toMatchObject({
    title: 'Interrupted in step 1 of 1',
    advice: expectedAdvice,
  });
});

it.each([
  ['raw', { text: 'A'.repeat(250) }],
  [
    'broadcast',
    { modbus: { slaveId: 0, fc: 16, address: 0, quantity: 120, values: new Array(120).fill(1) } },
  ],
])(
  'does not report a %s step as sent after an unplug during its wire time',
  async (_kind, step) => {
    const { runAndAdvance, serialPort, fakeClock, describeRun } = await connectQuickRunner({
      baudRate: 1200,
    });
    await runAndAdvance(createMessage('Start', [step]), 1000);

    serialPort.unplugAdapter();
    await fakeClock.advanceTime(100);

    expect(describeRun().title).toBe('Interrupted in step 1 of 1');
  },
);

it('sends hex and UTF-8 text with their line endings', async () => {
  const { runAndAdvance, writes } = await connectQuickRunner();

  await runAndAdvance(
    createMessage('Raw', [{ payloadHex: 'a1b2' }, { text: '°', lineEnding: 'crlf' }]),
    100,
  );

  expect(writes.getHexStrings()).toEqual(['A1 B2', 'C2 B0 0D 0A']);
});

it('counts a delay from the transmission, not from the time in the queue', async () => {
  const { runAndAdvance, writes, requestQueue } = await connectQuickRunner();
  requestQueue.send({ ...READ_REQUEST, slaveId: 99 });

  await runAndAdvance(DELAYED_WRITE, 5000);

  expect(writes.entries[2].timeMs - writes.entries[1].timeMs).toBeCloseTo(2000);
});

describe('after a failure of the first step', () => {
  async function runFailingMessage() {
    const fixture = await connectQuickRunner();
    const steps = [READ_REQUEST, READ_REQUEST, WRITE_REQUEST, READ_REQUEST].map((modbus) => ({
      modbus,
    }));
    fixture.bus.faults.rejectNextRequest(6);
    await fixture.runAndAdvance(createMessage('Mixed', steps), 1000);
    return fixture;
  }

  it('sends only the reads before the first write', async () => {
    const { writes } = await runFailingMessage();

    expect(writes.getHexStrings()).toEqual([READ_HEX, READ_HEX]);
  });

  it('reports the failure and the unsent steps', async () => {
    const { describeRun } = await runFailingMessage();

    expect(describeRun()).toEqual({
      status: 'failed',
      title: 'Step 1 failed: Exception 06, device busy',
      advice: 'Try again in a moment. Steps 3 to 4 were not sent.',
    });
  });

  it('lists the response of each sent step', async () => {
    const { runner } = await runFailingMessage();

    expect(describeStepResponses(runner.getState()[0])).toEqual([
      'Step 1: Exception 06, device busy',
      'Step 2: Slave 1, value 253',
    ]);
  });
});

it('stops sending in the background, and logs the cause', async () => {
  const { runAndAdvance, writes, lifecycle, fakeClock, trafficLog } = await connectQuickRunner();
  await runAndAdvance(DELAYED_WRITE, 100);

  lifecycle.enterBackground();
  lifecycle.enterForeground();
  await fakeClock.advanceTime(5000);

  expect(writes.getHexStrings()).toEqual([READ_HEX]);
  expect(trafficLog.addInfo.mock.calls).toEqual([
    ['Start: Stopped, 1 of 2 sent. The app went to the background. Step 2 was not sent.'],
  ]);
});

it('sends nothing more after an unplug and a reconnection', async () => {
  const { runAndAdvance, writes, serialPort, connection, fakeClock, describeRun } =
    await connectQuickRunner();
  await runAndAdvance(DELAYED_WRITE, 100);

  serialPort.unplugAdapter();
  serialPort.replugAdapter();
  await connection.reconnect();
  await fakeClock.advanceTime(5000);

  expect(writes.getHexStrings()).toEqual([READ_HEX]);
  expect(describeRun().advice).toBe('The connection is closed. Step 2 was not sent.');
});

it('cancels a step that waits in the queue when it is stopped', async () => {
  const { runAndAdvance, writes, requestQueue, runner, fakeClock, clock } =
    await connectQuickRunner();
  requestQueue.send({ ...READ_REQUEST, slaveId: 99 });
  await runAndAdvance(DELAYED_WRITE, 100);

  runner.stopRun(DELAYED_WRITE.id);
  await fakeClock.advanceTime(1500);

  expect(writes.entries).toHaveLength(1);
  expect(clock.getPendingTimerCount()).toBe(0);
});

it('does not start a running message again', async () => {
  const { runAndAdvance, writes } = await connectQuickRunner();

  await runAndAdvance(DELAYED_WRITE, 1000);
  await runAndAdvance(DELAYED_WRITE, 5000);

  expect(writes.entries).toHaveLength(2);
});

it('sends another message during a delay', async () => {
  const { runAndAdvance, writes } = await connectQuickRunner();

  await runAndAdvance(DELAYED_WRITE, 100);
  await runAndAdvance(createMessage('Other', [{ payloadHex: '01' }]), 100);

  expect(writes.getHexStrings()).toEqual([READ_HEX, '01']);
});

it('continues after a broadcast', async () => {
  const { runAndAdvance, runner } = await connectQuickRunner();
  const message = createMessage('Broadcast', [
    { modbus: { ...WRITE_REQUEST, slaveId: 0 } },
    { modbus: READ_REQUEST },
  ]);

  await runAndAdvance(message, 1000);

  expect(describeStepResponses(runner.getState()[0])).toEqual(['Step 2: Slave 1, value 253']);
});

it('reads every continuation of an identification', async () => {
  const { runAndAdvance, runner } = await connectQuickRunner();
  const message = createMessage('Identify', [
    { modbus: { slaveId: 3, fc: 43, readDeviceIdCode: 1, objectId: 0 } },
  ]);

  await runAndAdvance(message, 1000);

  expect(describeStepResponses(runner.getState()[0])).toEqual([
    'Slave 3, device identification, Twinlead, SIM-VFD-750, V2.14',
  ]);
});

it('awaits and reports the response to each raw Modbus frame', async () => {
  const { runAndAdvance, runner } = await connectQuickRunner();
  const frames = [READ_HEX, '02 05 00 00 FF 00 8C 09', '02 01 00 00 00 01 FD F9'];

  await runAndAdvance(
    createMessage(
      'Raw',
      frames.map((payloadHex) => ({ payloadHex })),
    ),
    1000,
  );

  expect(describeStepResponses(runner.getState()[0])).toEqual([
    'Step 1: Slave 1, value 253',
    'Step 2: Slave 2, write confirmed',
    expect.stringMatching(/^Step 3: Slave 2, value (1|on)$/i),
  ]);
});

it.each([{ modbus: READ_REQUEST }, { payloadHex: READ_HEX }])(
  'changes the advice for the step %j when its response arrives late',
  async (step) => {
    const { runAndAdvance, bus, describeRun } = await connectQuickRunner();
    bus.faults.delayNextResponse(1350);

    await runAndAdvance(createMessage('Read', [step]), 2000);

    expect(describeRun().advice).toMatch(/^The response came 3\d\d ms after the timeout/);
  },
);

it('removes a result when another device connects', async () => {
  const { runner, runAndAdvance, connection, fakeClock, simulator } = await connectQuickRunner();
  await runAndAdvance(createMessage('Read', [{ modbus: READ_REQUEST }]), 500);

  await fakeClock.runUntilSettled(connection.connectBle(simulator.bleModules.nus));

  expect(runner.getState()).toEqual([]);
});

it('logs the unsent steps of a run that is removed', async () => {
  const { runner, runAndAdvance, fakeClock, trafficLog } = await connectQuickRunner();
  await runAndAdvance(DELAYED_WRITE, 100);

  runner.removeRun(DELAYED_WRITE.id);
  await fakeClock.advanceTime(0);

  expect(trafficLog.addInfo.mock.calls).toEqual([
    ['Start: Stopped, 1 of 2 sent. Sending was stopped. Step 2 was not sent.'],
  ]);
});

it('does not attribute the late response of a duplicate to the original message', async () => {
  const { runner, runAndAdvance, bus } = await connectQuickRunner();
  const original = createMessage('Read', [
    { modbus: READ_REQUEST, delayAfterMs: 60_000 },
    { modbus: READ_REQUEST },
  ]);
  bus.faults.dropNextResponse();
  await runAndAdvance(original, 30_000);
  bus.faults.delayNextResponse(1350);

  await runAndAdvance({ ...original, id: 'duplicate' }, 2000);

  expect(runner.getState().map(({ outcomes }) => outcomes[0].result.diagnosis.cause)).toEqual([
    'silence',
    'lateResponse',
  ]);
});
