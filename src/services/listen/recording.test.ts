import {
  playTraffic,
  startListening,
  type TrafficStep,
} from '../../../test/helpers/services/listening';
import { describeEvent } from '../../models/events/describeEvent';
import { listAvailabilities } from '../../models/recording/availability';
import { readSummary } from '../recording/readRecording';

const READ_0 = '01 03 00 00 00 01';
const READ_1 = '01 03 00 01 00 01';
const READ_0_AND_1 = '01 03 00 00 00 02';
const VALUE_7 = '01 03 02 00 07';
const EXCEPTION_02 = '01 83 02';

function createCycles(count: number, periodMs: number, steps: TrafficStep[] = [READ_0, VALUE_7]) {
  return Array.from({ length: count }, () => [...steps, periodMs]).flat();
}

/** Records the other master's traffic as the profile of registers. */
async function startRecording(registers, steps: TrafficStep[]) {
  const services = await startListening(registers);
  await services.startListener();
  services.recorder.start('zeroBased');
  await playTraffic(services.platform, steps);
  return services;
}

async function stopAndRead({ platform, recorder, recordingStorage }) {
  recorder.stop();
  await platform.fakeClock.advanceTime(0);

  const [recording] = await recordingStorage.listRecordings();
  const summary = await readSummary(platform, recording, {});
  const rows = (await platform.recordingFiles.readText(recording.name)).split('\r\n').slice(1, -1);
  return {
    cells: rows.map((row) => row.split(',')[1]),
    availabilities: listAvailabilities(summary),
    eventStartsMs: summary.events.map(({ startMs }) => startMs - summary.startMs),
    eventTexts: summary.events.map((event) => Object.values(describeEvent(event)).join('. ')),
  };
}

async function recordTraffic(registers, ...steps: TrafficStep[]) {
  return stopAndRead(await startRecording(registers, steps));
}

describe('a master that stops for ten minutes', () => {
  const steps = [...createCycles(3, 1000), 600_000, ...createCycles(3, 1000)];

  it('is listed as a pause', async () => {
    const { eventTexts } = await recordTraffic([0], ...steps);
    expect(eventTexts).toEqual(['No reads from the master. Resumed after 10 min 0 s']);
  });

  it('is recorded as an empty row', async () => {
    const { cells } = await recordTraffic([0], ...steps);
    expect(cells).toEqual(['7', '7', '7', '', '7', '7', '7']);
  });
});

it('lists no pause between the reads of a master that polls every five minutes', async () => {
  const { eventTexts } = await recordTraffic([0], ...createCycles(4, 300_000));
  expect(eventTexts).toEqual([]);
});

it('keeps an outage open while the master waits to retry a slave that does not answer', async () => {
  const { eventTexts } = await recordTraffic(
    [0],
    ...createCycles(3, 1000),
    ...createCycles(3, 1000, [READ_0]),
    60_000,
    ...createCycles(3, 1000),
  );
  expect(eventTexts).toEqual(['Slave 1 stopped answering. Back after 2 s to 1 min 3 s']);
});

it('lists an outage if the master falls back to a read that it had not sent before', async () => {
  const { eventTexts } = await recordTraffic(
    [0],
    ...createCycles(3, 1000),
    ...createCycles(1, 1000, [READ_0]),
    ...createCycles(59, 1000, [READ_0_AND_1]),
    ...createCycles(3, 1000),
  );
  expect(eventTexts).toEqual(['Slave 1 stopped answering. Back after 1 min 0 s']);
});

it('lists an outage of a slave that had answered only with exceptions', async () => {
  const { eventTexts } = await recordTraffic(
    [0],
    ...createCycles(3, 1000, [READ_0, EXCEPTION_02]),
    ...createCycles(30, 500, [READ_0]),
  );
  expect(eventTexts[1]).toBe('Slave 1 stopped answering. For at least 15 s');
});

it('lists no outage for the retries of a read that the slave always ignores', async () => {
  const cycle = [READ_0, VALUE_7, ...createCycles(5, 200, [READ_0_AND_1])];
  const { availabilities } = await recordTraffic([0], ...createCycles(5, 1000, cycle));
  expect(availabilities[0].outages).toEqual([]);
});

it('does not count uncertain responses as part of the following outage', async () => {
  const { eventTexts } = await recordTraffic(
    [0, 1],
    ...createCycles(1, 500),
    ...createCycles(1, 500, [READ_1]),
    ...createCycles(60, 500, [READ_0, VALUE_7, 500, READ_1, VALUE_7]),
    ...createCycles(8, 500, [READ_0]),
    ...createCycles(1, 500),
  );
  expect(eventTexts).toEqual([
    'Slave 1: 1 missed response. Once',
    'Slave 1 stopped answering. Back after 4 s',
  ]);
});

it('lists a missed response at the time of its request', async () => {
  const { eventStartsMs } = await recordTraffic(
    [0],
    ...createCycles(2, 300_000),
    ...createCycles(1, 300_000, [READ_0]),
    ...createCycles(1, 1000),
  );
  expect(eventStartsMs).toEqual([600_000]);
});

it('saves the missed responses of a slave that the master no longer reads', async () => {
  const read = '02 03 00 00 00 01';
  const { eventTexts } = await recordTraffic(
    [0, { slaveId: 2 }],
    ...createCycles(1, 1000, [read, '02 03 02 00 07']),
    ...createCycles(2, 1000, [read]),
    ...createCycles(10, 1000),
  );
  expect(eventTexts).toEqual([expect.stringMatching(/^Slave 2: 2 missed responses/)]);
});

it('omits a missed response from before the recording', async () => {
  const services = await startListening([0]);
  await services.startListener();
  await playTraffic(services.platform, [READ_0, VALUE_7, READ_0, 8000]);

  services.recorder.start('zeroBased');
  await playTraffic(services.platform, createCycles(2, 1000));

  expect((await stopAndRead(services)).eventTexts).toEqual([]);
});

it.each([
  ['For at least 2 s', []],
  ['Back inside limits after 2 s to 10 min 3 s', [READ_0, '01 03 02 00 01']],
])('reports "%s" for an alarm whose register the master stops reading', async (expected, steps) => {
  const { eventTexts } = await recordTraffic(
    [{ label: 'Flow', alarmHigh: 5 }, 1],
    ...createCycles(3, 1000),
    ...createCycles(600, 1000, [READ_1, VALUE_7]),
    ...steps,
  );
  expect(eventTexts).toEqual([`Flow too high: 7. ${expected}`]);
});

it('records a value although a later read of the same cycle fails for it', async () => {
  const cycle = [READ_0, VALUE_7, READ_0_AND_1, EXCEPTION_02];
  const { cells } = await recordTraffic([0], ...createCycles(3, 6000, cycle));
  expect(cells).toEqual(['7', '7', '7']);
});

it('computes no availability for a slave that the master never reads', async () => {
  const { availabilities } = await recordTraffic([0, { slaveId: 2 }], ...createCycles(3, 1000));
  expect(availabilities).toMatchObject([{ slaveId: 1, ratio: 1 }]);
});

it('computes 0% availability for a slave that answers neither before nor after a pause', async () => {
  const cycles = createCycles(5, 1000, [READ_0, VALUE_7, 3000, '02 03 00 00 00 01']);
  const { availabilities } = await recordTraffic(
    [0, { slaveId: 2 }],
    '02 03 00 00 00 01',
    ...cycles,
    60_000,
    ...cycles,
  );
  expect(availabilities[0]).toMatchObject({ slaveId: 2, ratio: 0 });
});

it('pauses again if the master is silent after a reconnection', async () => {
  const { platform, connection, readingFeed } = await startRecording([0], createCycles(3, 1000));

  platform.serialPort.unplugAdapter();
  platform.serialPort.replugAdapter();
  void connection.reconnect();
  await platform.fakeClock.advanceTime(20_000);

  expect(readingFeed.getState().pauseReason).toBe('masterSilent');
});

it('records the last cycle before a dropped adapter', async () => {
  const services = await startRecording([0], createCycles(3, 1000));

  services.platform.serialPort.unplugAdapter();

  expect((await stopAndRead(services)).cells).toEqual(['7', '7', '7', '']);
});

it.each([1000, 6000])(
  'marks a suspension that starts %d ms after a read and ends with a dropped adapter',
  async (periodMs) => {
    const services = await startRecording([0], createCycles(3, periodMs));
    const { fakeClock, lifecycle, serialPort } = services.platform;
    lifecycle.enterBackground();

    // Monotonic time stops while the phone sleeps.
    fakeClock.setEpochMs(fakeClock.getEpochMs() + 600_000);
    serialPort.unplugAdapter();

    expect((await stopAndRead(services)).eventTexts[0]).toMatch(/^App suspended.* 10 min 0 s$/);
  },
);

describe('a master that starts ten minutes after the recording', () => {
  const steps = [600_000, ...createCycles(30, 1000), ...createCycles(30, 1000, [READ_0])];

  it('is listed as a pause', async () => {
    const { eventTexts } = await recordTraffic([0], ...steps);
    expect(eventTexts[0]).toBe('No reads from the master. Resumed after 10 min 0 s');
  });

  it('does not add that time to the availability', async () => {
    const { availabilities } = await recordTraffic([0], ...steps);
    expect(availabilities[0].ratio).toBeCloseTo(0.5, 1);
  });
});

it('lists no pause before the next read of a master that is known to be slow', async () => {
  const services = await startListening([0]);
  await playTraffic(services.platform, [READ_0, VALUE_7, 60_000, READ_0, VALUE_7, 1000]);

  await services.startListener();
  services.recorder.start('zeroBased');
  await playTraffic(services.platform, [59_000, READ_0, VALUE_7]);

  expect((await stopAndRead(services)).eventTexts).toEqual([]);
});

it('distinguishes unreadable traffic from a silent master', async () => {
  const { eventTexts } = await recordTraffic(
    [0],
    ...createCycles(3, 1000),
    ...createCycles(120, 1000, [new Array(15).fill(0xfe)]),
    300_000,
    ...createCycles(3, 1000),
  );
  expect(eventTexts).toEqual([
    'Unreadable traffic. For at least 2 min 0 s',
    'No reads from the master. Resumed after 5 min 0 s',
  ]);
});

it('does not attribute a sleep of the phone to a master that was silent before it', async () => {
  const services = await startRecording([0], [...createCycles(3, 1000), 60_000]);
  const { fakeClock, lifecycle } = services.platform;
  lifecycle.enterBackground();

  fakeClock.setEpochMs(fakeClock.getEpochMs() + 600_000);
  await playTraffic(services.platform, createCycles(3, 1000));

  expect((await stopAndRead(services)).eventTexts).toEqual([
    'No reads from the master. For at least 1 min 0 s',
    expect.stringMatching(/^App suspended.* 10 min 0 s$/),
  ]);
});

it.each([
  ['stays unread', [], []],
  ['is read again', createCycles(2, 1000), ['Flow too high: 7. For at least 2 s']],
])('lists an earlier alarm only as read, if its register %s', async (_, steps, expected) => {
  const services = await startListening([{ label: 'Flow', alarmHigh: 5 }, 1]);
  const otherReads = createCycles(10, 1000, [READ_1, VALUE_7]);
  await services.startListener();
  await playTraffic(services.platform, [...createCycles(3, 1000), ...otherReads]);

  services.recorder.start('zeroBased');
  await playTraffic(services.platform, [...otherReads, ...steps]);

  expect((await stopAndRead(services)).eventTexts).toEqual(expected);
});

describe('a value whose exponent the master reads first', () => {
  const createSteps = (periodMs: number) =>
    [1, 2, 3].flatMap((word) => [
      READ_1,
      '01 03 02 00 01',
      READ_0,
      `01 03 02 00 0${word}`,
      periodMs,
    ]);

  it.each([1000, 30_000])('is recorded in the row of its own cycle of %d ms', async (periodMs) => {
    const steps = createSteps(periodMs);
    const { cells } = await recordTraffic([{ scaleFactorAddress: 1 }], ...steps, ...steps);
    expect(cells.slice(1)).toEqual(['20', '30', '10', '20', '']);
  });

  it('does not withhold the last row before a pause', async () => {
    const registers = [1, { scaleFactorAddress: 1 }];
    const { cells } = await recordTraffic(registers, ...createSteps(1000), 60_000);
    expect(cells).toEqual(['1', '1', '1', '']);
  });
});
