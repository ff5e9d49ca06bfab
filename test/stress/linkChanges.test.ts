import { describeQuickRun } from '../../src/models/quick/quickRun';
import { TREND_WINDOWS } from '../../src/models/trend/trend';
import { captureReport } from '../../src/services/report/captureReport';
import { waitForState } from '../../src/services/Store';
import { READ_REQUEST, WRITE_REQUEST } from '../helpers/data/requests';
import { ACTIONS } from './actions';
import {
  createStressContext,
  delayNativeCalls,
  FAST_CONFIG,
  PROFILE,
  SEQUENCE,
} from './stressContext';

const READ_FRAME = [0x01, 0x03, 0x00, 0x00, 0x00, 0x01, 0x84, 0x0a];

async function startPolling() {
  const context = await createStressContext();
  context.simulator.slaves.sensor.holdingRegisters.setValues(0, [253]);
  context.poller.start(PROFILE.id);
  await context.fakeClock.advanceTime(1000);
  return context;
}

describe('after a change of adapter', () => {
  it('no card shows a value of the previous bus', async () => {
    const { connectAdapter, readingFeed } = await startPolling();

    await connectAdapter('cp2102');

    expect(readingFeed.readings.getEntry('r0').reading).toBeNull();
  });

  it('a trend does not continue that of the previous bus', async () => {
    const { connectAdapter, poller, readingHistory } = await startPolling();

    await connectAdapter('cp2102');
    poller.start(PROFILE.id);

    const { series } = readingHistory.getTrend(PROFILE.id, PROFILE.registers, TREND_WINDOWS[0]);
    expect(series[0].buckets).toEqual([]);
  });

  it('the report does not name the previous adapter', async () => {
    const context = await startPolling();

    await context.connectAdapter('cp2102');

    expect(captureReport(context, PROFILE).link).toBeNull();
  });

  it('Listen does not add to the traffic of the previous bus', async () => {
    const { connectAdapter, fakeClock, serialPort, sniffer } = await createStressContext();
    await sniffer.start();
    serialPort.receiveBytes(READ_FRAME);
    await fakeClock.advanceTime(10_000);
    expect(sniffer.getState().entries).toHaveLength(1);

    await connectAdapter('cp2102');
    await sniffer.start();

    expect(sniffer.getState()).toMatchObject({ status: 'listening', entries: [], slaves: [] });
  });

  it('the found devices are cleared although both BLE modules have one name', async () => {
    const { connection, deviceScanner, fakeClock, simulator } = await createStressContext('ble');
    void deviceScanner.start();
    await fakeClock.advanceTime(5000);
    expect(deviceScanner.getState().devices).toHaveLength(4);

    const { hm10, nus } = simulator.bleModules;
    await connection.connectBle({ id: nus.id, name: hm10.name });
    await fakeClock.advanceTime(1000);

    expect(deviceScanner.getState()).toMatchObject({ status: 'idle', devices: [] });
  });
});

it.each([
  ['adapter', ({ connectAdapter }) => connectAdapter('cp2102')],
  ['baud rate', ({ connection }) => connection.setConfig(FAST_CONFIG)],
])('does not read a write back at another %s', async (_name, changeLink) => {
  const context = await createStressContext();
  const { countWrites, fakeClock, registerWriter, simulator } = context;
  // The relay acknowledges the write but stays off, so the read-back is repeated.
  simulator.slaves.relayBoard.coils.writeValues = () => true;
  const write = registerWriter.writeRegister(PROFILE, PROFILE.registers[1], '1');
  await fakeClock.advanceTime(450);
  const writeCount = countWrites();

  await changeLink(context);

  expect(await fakeClock.runUntilSettled(write)).toMatchObject({ outcome: 'notReadBack' });
  expect(countWrites()).toBe(writeCount);
});

it('keeps the last values after a replug of the same adapter', async () => {
  const { connection, readingFeed, serialPort } = await startPolling();

  serialPort.unplugAdapter();
  serialPort.replugAdapter();
  await connection.reconnect();

  expect(readingFeed.readings.getEntry('r0')).toMatchObject({
    reading: { value: 253 },
    isLive: false,
  });
});

describe('after a change of baud rate', () => {
  it('a sequence sends no further step', async () => {
    const { connection, countWrites, fakeClock, quickMessageRunner } = await createStressContext();
    void quickMessageRunner.runMessage(SEQUENCE);
    await fakeClock.advanceTime(500);

    await connection.setConfig(FAST_CONFIG);
    await fakeClock.advanceTime(10_000);

    expect(countWrites()).toBe(1);
    expect(describeQuickRun(quickMessageRunner.getState()[0]).title).toBe('Stopped, 1 of 3 sent');
  });

  it('a write that was queued is not transmitted', async () => {
    const { connection, fakeClock, requestQueue } = await createStressContext();
    void requestQueue.send({ ...READ_REQUEST, slaveId: 9 });
    const result = requestQueue.send(WRITE_REQUEST);
    await fakeClock.advanceTime(500);

    await connection.setConfig(FAST_CONFIG);

    expect(await fakeClock.runUntilSettled(result)).toMatchObject({
      status: 'cancelled',
      wasTransmitted: false,
    });
  });

  it('a sequence sends no step while the adapter has yet to confirm the change', async () => {
    const context = await createStressContext();
    const { connection, countWrites, fakeClock, quickMessageRunner } = context;
    delayNativeCalls(context, 20);
    void quickMessageRunner.runMessage(SEQUENCE);
    await fakeClock.advanceTime(SEQUENCE.steps[0].delayAfterMs - 10);

    await fakeClock.runUntilSettled(connection.setConfig(FAST_CONFIG));

    expect(countWrites()).toBe(1);
  });

  it('no alarm is counted for a value that is no longer live', async () => {
    const { alarmTracker, connection } = await startPolling();
    expect(alarmTracker.alarmIds.getState()).toHaveLength(1);

    await connection.setConfig(FAST_CONFIG);

    expect(alarmTracker.alarmIds.getState()).toHaveLength(0);
  });

  it.each([0, 3, 12, 24, 70, 1500])(
    'polling recovers if it is undone %d ms later',
    async (delayMs) => {
      const { connection, fakeClock, readingFeed } = await startPolling();
      const { config } = connection.getState();

      await connection.setConfig(FAST_CONFIG);
      await fakeClock.advanceTime(delayMs);
      await connection.setConfig(config);
      await fakeClock.advanceTime(3000);

      expect(readingFeed.readings.getEntry('r0')).toMatchObject({
        reading: { value: 253 },
        isLive: true,
      });
    },
  );
});

it('does not show a read-back on a register whose address was edited during the write', async () => {
  const { fakeClock, readingFeed, savedData, registerWriter, requestQueue } = await startPolling();
  void requestQueue.send({ ...READ_REQUEST, slaveId: 9 });
  const write = registerWriter.writeRegister(PROFILE, PROFILE.registers[1], '1');

  savedData.profiles.setState([
    { ...PROFILE, registers: [{ ...PROFILE.registers[1], address: 1 }] },
  ]);
  await fakeClock.runUntilSettled(write);

  expect(readingFeed.readings.getEntry('r1').reading).toMatchObject({ raw: [0] });
});

it.each(['a device scan', 'a register scan', 'Listen with detection'])(
  'restores the baud rate if %s starts at the trial rate of a link change',
  async (operationName) => {
    const context = await createStressContext();
    const { connection, fakeClock } = context;
    delayNativeCalls(context, 20);
    void ACTIONS['start a change of ID and baud rate'](context);
    await fakeClock.runUntilSettled(
      waitForState(connection, ({ config }) => config.baudRate === 19200),
    );

    void ACTIONS[`start ${operationName}`](context);
    await fakeClock.advanceTime(2000);
    await fakeClock.runUntilSettled(ACTIONS[`stop ${operationName}`](context));

    expect(connection.getState().config.baudRate).toBe(9600);
  },
);
