import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { buildProfile } from '../../../test/helpers/data/profiles';
import { startPolling } from '../../../test/helpers/services/polling';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';

function createSensor(options = {}) {
  const slave = createSimpleSlave(1, options);
  slave.holdingRegisters.setValues(0, [253, 480]);
  return slave;
}

it('starts a cycle at each poll interval', async () => {
  const { fakeClock, bus } = await startPolling([0, 1], undefined, { pollMs: 500 });

  await fakeClock.advanceTime(1600);

  expect(bus.getRequests().map(({ startMs }) => Math.round(startMs))).toEqual([0, 500, 1000, 1500]);
});

it('leaves requestGapMs before each request', async () => {
  const slave = createSimpleSlave(1, { minRequestGapMs: 150 });
  const { runCycles } = await startPolling([0, 50], [slave], { requestGapMs: 150 });

  expect((await runCycles()).statuses).toEqual(['ok', 'ok']);
});

it('keeps the last successful reading, with its timestamp, through failures', async () => {
  const { runCycles, bus } = await startPolling([{ scale: 0.1 }], [createSensor()]);
  const [{ ts }] = (await runCycles()).readings;

  bus.faults.rejectNextRequest(6);
  bus.faults.corruptNextCrc();

  expect((await runCycles(2)).readings).toMatchObject([
    { status: 'crc', value: null, raw: [], lastGoodReading: { value: 25.3, ts } },
  ]);
});

it.each([
  ['and its lateness', true, expect.closeTo(100, -1)],
  ['but no lateness if the slave has also ignored a request', false, null],
])('reports a late response %s', async (_name, queuesRequests, lateByMs) => {
  const sensor = createSensor({ turnaroundMs: 300, queuesRequests });
  const { runCycles } = await startPolling([0], [sensor], { timeoutMs: 200 });

  const [{ diagnosis }] = (await runCycles(2)).readings;

  expect(diagnosis).toEqual({ cause: 'lateResponse', lateByMs });
});

it('repeats a lost read once, with no check if the next read has another length', async () => {
  const { runCycles, bus } = await startPolling([0, { address: 50, dataType: 'uint32' }]);
  await runCycles();
  bus.faults.dropNextResponse();

  expect((await runCycles()).statuses).toEqual(['ok', 'ok']);
  // The second request is SingleReadVerifier's, in the first cycle.
  expect(bus.getRequests().map(({ bytes }) => bytes[3])).toEqual([0, 50, 50, 0, 0, 50]);
});

it('counts requests, and failures by cause, for each slave', async () => {
  const { runCycles, readingFeed, bus } = await startPolling([0, { slaveId: 9 }]);
  bus.faults.corruptNextCrc();

  await runCycles(2);

  expect(readingFeed.statistics.getState()).toMatchObject({
    successCount: 1,
    errorCount: 4,
    slaves: [
      {
        slaveId: 1,
        successCount: 1,
        failureCounts: [{ failure: { diagnosis: { cause: 'badCrc' } }, count: 1 }],
      },
      {
        slaveId: 9,
        sentCount: 3,
        responseTimes: null,
        failureCounts: [{ failure: { diagnosis: { cause: 'silence' } }, count: 3 }],
      },
    ],
  });
});

it('sends another sender’s request after one poll request', async () => {
  const { fakeClock, requestQueue, runCycles } = await startPolling([0, 50, 100]);
  await fakeClock.advanceTime(1);

  void requestQueue.send({ slaveId: 1, fc: 3, address: 7, quantity: 2, values: null });

  expect((await runCycles()).requests).toEqual(['1:0+1', '1:7+2', '1:50+1', '1:100+1']);
});

it('notifies only the listeners of the register that was read', async () => {
  const { fakeClock, readingFeed } = await startPolling([0, 50], undefined, { requestGapMs: 500 });
  const notifiedIds = [];
  ['r0', 'r1'].forEach((id) => readingFeed.readings.subscribe(id, () => notifiedIds.push(id)));

  await fakeClock.advanceTime(300);

  expect(notifiedIds).toEqual(['r0']);
});

it('ignores a second start of the polled profile', async () => {
  const { poller, profile, fakeClock, bus } = await startPolling([0]);
  await fakeClock.advanceTime(1);

  poller.start(profile.id);
  await fakeClock.advanceTime(900);

  expect(bus.getRequests()).toHaveLength(1);
});

it('does not apply the outstanding response of the previous profile to a new one', async () => {
  const { savedData, profile, poller, readingFeed, fakeClock } = await startPolling(
    [0],
    [createSensor()],
  );
  const values = [];
  readingFeed.on('readings', ([{ value }]) => values.push(value));
  await fakeClock.advanceTime(1);

  savedData.profiles.setState([profile, buildProfile([1], { id: 'other' })]);
  poller.start('other');
  await fakeClock.advanceTime(1500);

  expect(values).toEqual([480, 480]);
});

it('plans with the inter-frame gap of the settings', async () => {
  const { runCycles, savedData } = await startPolling([0, 60], undefined, { readAcrossGaps: true });
  expect((await runCycles(2)).requests).toEqual(['1:0+1', '1:60+1']);

  savedData.settings.updateState({ interFrameMs: 200 });

  expect((await runCycles(2)).requests).toEqual(['1:0+61']);
});

it('plans again when the baud rate changes', async () => {
  const { runCycles, connection } = await startPolling([0, 60], undefined, {
    readAcrossGaps: true,
  });
  await runCycles();

  await connection.setConfig({ ...DEFAULT_SERIAL_CONFIG, baudRate: 115200 });

  expect((await runCycles(2)).requests).toEqual(['1:0+61']);
});

it.each([
  ['Stop', 'requested', ({ poller }) => poller.stop()],
  ['an unplug', 'disconnected', ({ platform }) => platform.serialPort.unplugAdapter()],
  ['a bus lock', 'locked', ({ requestQueue }) => void requestQueue.acquireLock('scan')],
  ['deleting the profile', 'requested', ({ savedData }) => savedData.profiles.setState([])],
])(
  '%s in mid-request leaves no transmission, timer, error or live reading',
  async (_name, reason, interrupt) => {
    const fixture = await startPolling([0, 50]);
    const { readingFeed, fakeClock, bus, platform } = fixture;
    const handleStop = jest.fn();
    readingFeed.on('stop', handleStop);
    await fakeClock.advanceTime(1005);

    interrupt(fixture);
    await fakeClock.advanceTime(10000);

    expect(handleStop.mock.calls).toEqual([[reason]]);
    expect(bus.getRequests()).toHaveLength(3);
    expect(platform.clock.getPendingTimerCount()).toBe(0);
    expect(readingFeed.statistics.getState().errorCount).toBe(0);
    expect(readingFeed.readings.getEntry('r0').isLive).toBe(false);
  },
);

describe('in the background', () => {
  it('sends nothing, and has no live reading', async () => {
    const { readingFeed, fakeClock, bus, platform } = await startPolling([0, 50]);
    await fakeClock.advanceTime(1005);

    platform.lifecycle.enterBackground();
    await fakeClock.advanceTime(60000);

    expect(readingFeed.getState().status).toBe('paused');
    expect(bus.getRequests()).toHaveLength(3);
    expect(readingFeed.readings.getEntry('r0').isLive).toBe(false);
  });

  it('resumes with no timeout and no burst of missed cycles', async () => {
    const { readingFeed, fakeClock, bus, platform } = await startPolling([0]);
    bus.faults.dropNextResponse();
    await fakeClock.advanceTime(5);
    platform.lifecycle.enterBackground();
    await fakeClock.advanceTime(60000);

    platform.lifecycle.enterForeground();
    await fakeClock.advanceTime(1500);

    expect(readingFeed.statistics.getState()).toMatchObject({ successCount: 2, errorCount: 0 });
  });
});

describe('an edit of the profile', () => {
  it.each([{ address: 5 }, { scale: 0.1 }, { slaveId: 2 }, { unit: 'V' }])(
    'removes only the reading of a register that gets %j',
    async (changes) => {
      const { readingFeed, savedData, runCycles } = await startPolling([0, 1], [createSensor()]);
      await runCycles();

      savedData.profiles.setState([buildProfile([changes, { address: 1, label: 'Renamed' }])]);

      expect(readingFeed.readings.getEntry('r0').reading).toBeNull();
      expect(readingFeed.readings.getEntry('r1').reading.value).toBe(480);
    },
  );

  it('keeps live values and the known rejected ranges when a register is starred', async () => {
    const slave = createSimpleSlave(1, { maxReadCount: 2 });
    const { savedData, readingFeed, runCycles } = await startPolling([0, 1, 2, 3], [slave]);
    await runCycles();

    savedData.profiles.setState([buildProfile([{ isStarred: true }, 1, 2, 3])]);

    expect(readingFeed.readings.getEntry('r3').isLive).toBe(true);
    expect((await runCycles()).requests).toEqual(['1:0+2', '1:2+2']);
  });

  it('discards the response to a request for the old definition', async () => {
    const { readingFeed, savedData, fakeClock } = await startPolling([0], [createSensor()]);
    const values = [];
    readingFeed.on('readings', ([{ value }]) => values.push(value));
    await fakeClock.advanceTime(1);

    savedData.profiles.setState([buildProfile([1])]);
    await fakeClock.advanceTime(500);

    expect(values).toEqual([480]);
  });
});

it.each([
  ['its exponent', [{ address: 5, scaleFactorAddress: 0 }], {}],
  ['the check of its gaps', [5, 9], { readAcrossGaps: true }],
])(
  'does not yield a value that is overwritten while it awaits %s',
  async (_, registers, profileFields) => {
    const { runCycles, requestQueue } = await startPolling(registers, undefined, {
      ...profileFields,
      pollMs: 50000,
    });
    await runCycles(2);
    const unsubscribe = requestQueue.on('result', (request) => {
      if (request.address === 5) {
        unsubscribe();
        void requestQueue.send({ slaveId: 1, fc: 6, address: 5, quantity: null, values: [42] });
      }
    });

    expect((await runCycles()).readings[0].raw).toEqual([42]);
  },
);
