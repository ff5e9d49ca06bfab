import { buildProfile } from '../../../test/helpers/data/profiles';
import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { describeEvent } from '../../models/events/describeEvent';

/** Ends after the first cycle. */
async function startEventLog(registers = [0], profileFields = {}) {
  const services = await startMonitorServices(registers, { timeoutMs: 200, ...profileFields });
  const { eventLog, platform, pollWords } = services;
  await pollWords(10);

  async function readEventTexts() {
    await platform.fakeClock.advanceTime(100);
    return eventLog.list.getState().map((event) => Object.values(describeEvent(event)).join('. '));
  }

  const advanceTime = (durationMs) => platform.fakeClock.advanceTime(durationMs);
  return { ...services, readEventTexts, advanceTime };
}

it('lists an outage once, from the first unanswered request', async () => {
  const { slaves, clock, eventLog, advanceTime, readEventTexts } = await startEventLog();
  const nextCycleMs = clock.getEpochMs() + 1000;

  slaves[0].isSilent = true;
  await advanceTime(8500);
  slaves[0].isSilent = false;
  await advanceTime(2000);

  expect(await readEventTexts()).toEqual(['Slave 1 stopped answering. Back after 8 s']);
  expect(Math.abs(eventLog.list.getState()[0].startMs - nextCycleMs)).toBeLessThan(200);
});

it('lists an outage while a gateway reports that the slave does not respond', async () => {
  const { platform, advanceTime, readEventTexts } = await startEventLog([0], { timeoutMs: 5000 });
  const takeNextFault = jest.spyOn(platform.bus.faults, 'takeNextFault');

  takeNextFault.mockReturnValue({ exceptionCode: 0x0b });
  await advanceTime(8500);
  takeNextFault.mockRestore();
  await advanceTime(2000);

  expect(await readEventTexts()).toEqual(['Slave 1 stopped answering. Back after 8 s']);
});

it.each([3, 1])('reports both bounds of an 8 s outage beside %d absent slaves', async (count) => {
  const absentRegisters = Array.from({ length: count }, (_, index) => ({ slaveId: 20 + index }));
  const { slaves, advanceTime, readEventTexts } = await startEventLog(
    [0, { slaveId: 2 }, ...absentRegisters],
    { timeoutMs: 1000 },
  );
  await advanceTime(30_000);

  slaves[0].isSilent = true;
  await advanceTime(8000);
  slaves[0].isSilent = false;
  await advanceTime(60_000);

  expect((await readEventTexts()).at(-1)).toMatch(/^Slave 1 .* Back after [1-8] s to \d\d s$/);
});

it('does not report that a slave stopped if it never answered', async () => {
  const { readEventTexts } = await startEventLog([0, { slaveId: 9 }]);
  expect(await readEventTexts()).toEqual(['Slave 9 did not answer. Ongoing']);
});

it('lists one lost response as an error, not as an outage', async () => {
  const { platform, pollWords, readEventTexts } = await startEventLog();
  platform.bus.faults.dropNextResponse();
  await pollWords(10);
  expect(await readEventTexts()).toEqual(['Slave 1: 1 missed response. Once']);
});

it('does not start an outage at misses that an answered control read followed', async () => {
  const { platform, slaves, requestQueue, pollWords, readEventTexts } = await startEventLog(
    [0, { fc: 4 }],
    { pollMs: 60_000 },
  );
  const unsubscribe = requestQueue.on('result', () => {
    unsubscribe();
    platform.bus.faults.dropNextResponse();
    platform.bus.faults.dropNextResponse();
  });
  await pollWords(10);

  slaves[0].isSilent = true;
  await pollWords(10);
  slaves[0].isSilent = false;
  await pollWords(10);

  expect(await readEventTexts()).toEqual([
    expect.stringMatching(/^Slave 1: 2 missed responses/),
    'Slave 1 stopped answering. Back after 0.2 s to 1 min 0 s',
  ]);
});

it('reports a corrupt ASCII response as an LRC error', async () => {
  const { platform, connection, slaves, pollWords, readEventTexts } = await startEventLog();
  slaves[0].options.framing = 'ascii';
  platform.bus.faults.corruptNextCrc();
  connection.setFraming('ascii');
  await pollWords(10, 10);
  expect(await readEventTexts()).toContain('Slave 1: 1 LRC error. Once');
});

it('lists a burst of CRC errors as one event', async () => {
  const { platform, pollWords, readEventTexts } = await startEventLog();
  for (let index = 0; index < 3; index++) {
    platform.bus.faults.corruptNextCrc();
    await pollWords(10, 10);
  }
  expect(await readEventTexts()).toEqual([expect.stringMatching(/^Slave 1: 3 CRC errors. Until/)]);
});

it('lists an alarm with its first value and its duration', async () => {
  const { pollWords, readEventTexts } = await startEventLog([
    { label: 'Flow', unit: '°C', alarmHigh: 80 },
  ]);
  await pollWords(81, 90, 70);
  expect(await readEventTexts()).toEqual(['Flow too high: 81 °C. Back inside limits after 2 s']);
});

it('lists a write from any tool', async () => {
  const { requestQueue, pollWords, readEventTexts } = await startEventLog();
  void requestQueue.send({ slaveId: 2, fc: 6, address: 5, quantity: 1, values: [42] });
  await pollWords(10);
  expect(await readEventTexts()).toEqual(['Slave 2, write 1 holding register at 5: 42. OK']);
});

it('lists a write that a disconnection interrupts', async () => {
  const { requestQueue, platform, advanceTime, readEventTexts } = await startEventLog();
  void requestQueue.send({ slaveId: 9, fc: 6, address: 5, quantity: 1, values: [42] });
  await advanceTime(100);

  platform.serialPort.unplugAdapter();
  await advanceTime(1000);

  expect(await readEventTexts()).toEqual([
    'Slave 9, write 1 holding register at 5: 42. Interrupted',
  ]);
});

it('does not list Report Server ID as a write', async () => {
  const { requestQueue, pollWords, readEventTexts } = await startEventLog();
  void requestQueue.send({ slaveId: 1, fc: 'custom', functionCode: 17, data: [] });
  await pollWords(10, 10);
  expect(await readEventTexts()).toEqual([]);
});

it('does not count a pause as part of an outage', async () => {
  const { slaves, platform, advanceTime, readEventTexts } = await startEventLog();
  slaves[0].isSilent = true;
  await advanceTime(4000);

  platform.lifecycle.enterBackground();
  await advanceTime(120_000);
  platform.lifecycle.enterForeground();
  await advanceTime(1000);

  expect(await readEventTexts()).toEqual([
    'Slave 1 stopped answering. For at least 3 s',
    'Paused in the background. Resumed after 2 min 0 s',
    'Slave 1 did not answer. Ongoing',
  ]);
});

describe('an outage before a short pause', () => {
  let services;

  beforeEach(async () => {
    services = await startEventLog();
    services.slaves[0].isSilent = true;
    await services.advanceTime(4000);
    services.platform.lifecycle.enterBackground();
    await services.advanceTime(20_000);
  });

  /** Resumes polling, and keeps the slave in each of silentStates for 3.5 s. */
  async function readOutageTextAfter(silentStates) {
    services.slaves[0].isSilent = silentStates[0];
    services.platform.lifecycle.enterForeground();
    for (const isSilent of silentStates) {
      services.slaves[0].isSilent = isSilent;
      await services.advanceTime(3500);
    }
    return (await services.readEventTexts())[0];
  }

  it('counts once, without the time of the pause, if it continues after it', async () => {
    expect(await readOutageTextAfter([true, false])).toMatch(
      /^Slave 1 stopped answering. Until \S+, 7 s in all$/,
    );
  });

  it('counts apart from the next outage if the slave answers between them', async () => {
    expect(await readOutageTextAfter([false, true])).toMatch(/^Slave 1 stopped answering. 2 times/);
  });
});

it('starts an outage at the resumption if its slave has not answered since the pause', async () => {
  const { slaves, platform, clock, eventLog, advanceTime } = await startEventLog([
    0,
    { slaveId: 2 },
  ]);
  platform.lifecycle.enterBackground();
  slaves.forEach((slave) => (slave.isSilent = true));
  await advanceTime(120_000);
  const resumedAtMs = clock.getEpochMs();

  platform.lifecycle.enterForeground();
  await advanceTime(2000);

  const outages = eventLog.list.getState().filter(({ details }) => details.kind === 'outage');
  expect(outages.map(({ startMs }) => Math.abs(startMs - resumedAtMs) < 5)).toEqual([true, true]);
});

it.each([
  ['once if it continues after a short pause', [10], 1],
  ['twice if its value is inside the limits after a short pause', [1, 10], 2],
])('counts an alarm %s', async (_title, words, expectedCount) => {
  const { platform, slaves, eventLog, advanceTime } = await startEventLog([{ alarmHigh: 5 }]);
  platform.lifecycle.enterBackground();
  await advanceTime(20_000);

  platform.lifecycle.enterForeground();
  for (const word of words) {
    slaves[0].holdingRegisters.setValues(0, [word]);
    await advanceTime(2000);
  }

  expect(eventLog.list.getState()[0]).toMatchObject({
    status: 'ongoing',
    occurrenceCount: expectedCount,
  });
});

it('does not count a pause as part of an alarm', async () => {
  const { platform, advanceTime, readEventTexts } = await startEventLog([
    { label: 'Flow', alarmHigh: 5 },
  ]);
  await advanceTime(3000);

  platform.lifecycle.enterBackground();
  await advanceTime(120_000);
  platform.lifecycle.enterForeground();
  await advanceTime(1000);

  expect(await readEventTexts()).toEqual([
    'Flow too high: 10. For at least 3 s',
    'Paused in the background. Resumed after 2 min 0 s',
    'Flow too high: 10. Ongoing',
  ]);
});

it('does not count an outage as part of an alarm of that slave', async () => {
  const { slaves, advanceTime, readEventTexts } = await startEventLog([
    { label: 'Flow', alarmHigh: 5 },
    { label: 'Level', slaveId: 2, alarmLow: 50_000 },
  ]);
  await advanceTime(3000);

  slaves[0].isSilent = true;
  await advanceTime(120_000);

  expect(await readEventTexts()).toEqual([
    'Flow too high: 10. For at least 3 s',
    expect.stringMatching(/^Slave 2: Level too low: \d+. Ongoing$/),
    'Slave 1 stopped answering. Ongoing',
  ]);
});

it('interrupts the outage of a slave that an edit removes from the profile', async () => {
  const { savedData, pollWords, readEventTexts } = await startEventLog([0], { slaveId: 9 });

  savedData.profiles.setState([buildProfile([0], { slaveId: 1 })]);
  await pollWords(10);

  expect(await readEventTexts()).toEqual([
    expect.stringMatching(/^Slave 9 did not answer. For at least/),
  ]);
});

it.each([{ scale: 0.1 }, { address: 1 }, { alarmHigh: 20 }, { alarmHigh: null }])(
  'does not say that a value returned inside its limits after the edit %j',
  async (edit) => {
    const register = { label: 'Flow', alarmHigh: 5 };
    const { savedData, pollWords, readEventTexts } = await startEventLog([register]);

    savedData.profiles.setState([buildProfile([{ ...register, ...edit }])]);
    await pollWords([10, 0]);

    expect(await readEventTexts()).toEqual([
      expect.stringMatching(/^Flow too high: 10. For at least/),
    ]);
  },
);

it('keeps its events after Stop', async () => {
  const { poller, readEventTexts } = await startEventLog([0, { slaveId: 9 }]);

  poller.stop();

  expect(await readEventTexts()).toEqual([expect.stringMatching(/For at least/)]);
});

it('clears its events at the next Start', async () => {
  const { poller, profile, eventLog, readEventTexts } = await startEventLog([0, { slaveId: 9 }]);
  poller.stop();
  expect(await readEventTexts()).toHaveLength(1);

  poller.start(profile.id);

  expect(eventLog.list.getState()).toEqual([]);
});

it('does not start an outage at an edit that was made during a pause of its slave', async () => {
  const { readingFeed, profile, savedData, advanceTime, readEventTexts } = await startEventLog();
  readingFeed.start(profile, 'listener', () => 1000);
  readingFeed.setSlavePaused(1, true);
  savedData.profiles.setState([{ ...profile, name: 'Chiller' }]);
  await advanceTime(60_000);

  readingFeed.setSlavePaused(1, false);
  readingFeed.setSlaveHealth(1, { status: 'silent' });
  await advanceTime(1000);
  readingFeed.setSlaveHealth(1, { status: 'responding' });

  expect((await readEventTexts()).at(-1)).toBe('Slave 1 did not answer. Back after 0 s to 1 s');
});
