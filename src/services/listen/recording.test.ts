import {
  playTraffic,
  READ_0,
  READ_1,
  startListening,
  VALUE_7,
} from '../../../test/helpers/services/listening';
import {
  createCycles,
  recordTraffic,
  startListenRecording,
} from '../../../test/helpers/services/listenRecording';
import { stopAndReadRecording } from '../../../test/helpers/services/recording';

const READ_0_AND_1 = '01 03 00 00 00 02';
const EXCEPTION_02 = '01 83 02';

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

  expect((await stopAndReadRecording(services)).eventTexts).toEqual([]);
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

it('dates a row from its last request, also if that gets no response', async () => {
  const cycles = createCycles(3, 3900, [READ_0, VALUE_7, 100, '02 03 00 00 00 01']);
  const { rowTimesMs } = await recordTraffic([0, { slaveId: 2 }], ...cycles);
  expect(rowTimesMs.slice(0, 2)).toEqual([100, 4100]);
});

it.each([8000, 60_000])(
  'writes one row for each cycle of %d ms whose last request gets no response',
  async (periodMs) => {
    const steps = [READ_0, VALUE_7, 100, '02 03 00 00 00 01'];
    const { cells } = await recordTraffic(
      [0, { slaveId: 2 }],
      ...createCycles(4, periodMs, steps),
      ...createCycles(1, periodMs, [...steps, '02 03 02 00 09']),
    );
    expect(cells).toEqual(['7', '7', '7', '7', '7']);
  },
);

it('records a response that arrives after its cycle has ended', async () => {
  const steps = [READ_0, VALUE_7, 3000, '02 03 00 00 00 01', 3000, '02 03 02 00 09'];
  const { cells } = await recordTraffic([{ slaveId: 2 }, 0], ...createCycles(1, 8000, steps));
  expect(cells).toEqual(['', '9']);
});

it('writes a row for each cycle of a slow master whose only slave does not answer', async () => {
  const { rowTimesMs } = await recordTraffic([0], ...createCycles(4, 8000, [READ_0]));
  expect(rowTimesMs).toEqual([0, 8000, 16_000, 24_000]);
});

it('computes no availability for a slave that the master never reads', async () => {
  const { availabilities } = await recordTraffic([0, { slaveId: 2 }], ...createCycles(3, 1000));
  expect(availabilities).toMatchObject([{ slaveId: 1, ratio: 1 }]);
});

it.each([
  [2, []],
  [3, [0]],
])(
  'after %d missed responses and no answer, has the availabilities %j',
  async (missCount, expected) => {
    const { availabilities } = await recordTraffic(
      [0],
      ...createCycles(missCount, 5000, [READ_0]),
      5000,
    );
    expect(availabilities.map(({ ratio }) => ratio)).toEqual(expected);
  },
);

it('computes an availability of 0 from one missed response of a slave that was already out', async () => {
  const services = await startListening([0]);
  await services.startListener();
  await playTraffic(services.platform, createCycles(3, 8000, [READ_0]));

  services.recorder.start('zeroBased');
  await playTraffic(services.platform, [READ_0, 8000]);

  expect((await stopAndReadRecording(services)).availabilities).toMatchObject([{ ratio: 0 }]);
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

  expect((await stopAndReadRecording(services)).eventTexts).toEqual(expected);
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

  it('is recorded in the cycle in which a register is starred', async () => {
    const services = await startListenRecording([{ scaleFactorAddress: 1 }], createSteps(1000));
    const { profiles } = services.savedData;
    const [profile] = profiles.getState();

    profiles.setState([{ ...profile, registers: [{ ...profile.registers[0], isStarred: true }] }]);
    await playTraffic(services.platform, createSteps(1000));

    const { cells } = await stopAndReadRecording(services);
    expect(cells.slice(1)).toEqual(['20', '30', '10', '20', '']);
  });

  it('does not withhold the last row before a pause', async () => {
    const registers = [1, { scaleFactorAddress: 1 }];
    const { cells } = await recordTraffic(registers, ...createSteps(1000), 60_000);
    expect(cells).toEqual(['1', '1', '1', '']);
  });
});
