import {
  playTraffic,
  READ_0,
  startListening,
  VALUE_7,
} from '../../../test/helpers/services/listening';
import {
  createCycles,
  recordTraffic,
  startListenRecording,
} from '../../../test/helpers/services/listenRecording';
import { stopAndReadRecording } from '../../../test/helpers/services/recording';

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

it('dates a pause from the last request, also if it gets no response', async () => {
  const cycles = createCycles(3, 1000);
  const { eventTexts } = await recordTraffic([0], ...cycles, READ_0, 601_000, ...cycles);
  expect(eventTexts).toContain('No reads from the master. Resumed after 10 min 0 s');
});

it('writes the empty row at the start of a pause that follows an unanswered request', async () => {
  const cycles = createCycles(5, 900, [READ_0, VALUE_7, 100, '02 03 00 00 00 01']);
  const { rowTimesMs, eventStartsMs } = await recordTraffic([0, { slaveId: 2 }], ...cycles, 60_000);
  expect(rowTimesMs.at(-1)).toBe(eventStartsMs.at(-1));
});

it('lists no pause between the reads of a master that polls every five minutes', async () => {
  const { eventTexts } = await recordTraffic([0], ...createCycles(4, 300_000));
  expect(eventTexts).toEqual([]);
});

it('lists a pause of a master that has received only exceptions', async () => {
  const cycles = createCycles(4, 1000, [READ_0, '01 83 02']);
  const { eventTexts } = await recordTraffic([0], ...cycles, 600_000, ...cycles);
  expect(eventTexts).toContain('No reads from the master. Resumed after 10 min 0 s');
});

it('lists no outage for a slave whose responses have the wrong length', async () => {
  const { eventTexts } = await recordTraffic(
    [0],
    ...createCycles(3, 1000),
    ...createCycles(5, 1000, [READ_0, '01 03 04 00 07 00 00']),
  );
  expect(eventTexts).toEqual([expect.stringMatching(/^Slave 1: 5 unexpected responses/)]);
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
  const { platform, connection, readingFeed } = await startListenRecording(
    [0],
    createCycles(3, 1000),
  );

  platform.serialPort.unplugAdapter();
  platform.serialPort.replugAdapter();
  void connection.reconnect();
  await platform.fakeClock.advanceTime(20_000);

  expect(readingFeed.getState().pauseReason).toBe('masterSilent');
});

it('records the last cycle before a dropped adapter', async () => {
  const services = await startListenRecording([0], createCycles(3, 1000));

  services.platform.serialPort.unplugAdapter();

  expect((await stopAndReadRecording(services)).cells).toEqual(['7', '7', '7', '']);
});

it.each([1000, 6000])(
  'marks a suspension that starts %d ms after a read and ends with a dropped adapter',
  async (periodMs) => {
    const services = await startListenRecording([0], createCycles(3, periodMs));
    const { fakeClock, lifecycle, serialPort } = services.platform;
    lifecycle.enterBackground();

    // Monotonic time stops while the phone sleeps.
    fakeClock.setEpochMs(fakeClock.getEpochMs() + 600_000);
    serialPort.unplugAdapter();

    expect((await stopAndReadRecording(services)).eventTexts[0]).toMatch(
      /^App suspended.* 10 min 0 s$/,
    );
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

  expect((await stopAndReadRecording(services)).eventTexts).toEqual([]);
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

it('does not attribute a suspension to a master that was silent before it', async () => {
  const services = await startListenRecording([0], [...createCycles(3, 1000), 60_000]);
  const { fakeClock, lifecycle } = services.platform;
  lifecycle.enterBackground();

  fakeClock.setEpochMs(fakeClock.getEpochMs() + 600_000);
  await playTraffic(services.platform, createCycles(3, 1000));

  expect((await stopAndReadRecording(services)).eventTexts).toEqual([
    'No reads from the master. For at least 1 min 0 s',
    expect.stringMatching(/^App suspended.* 10 min 0 s$/),
  ]);
});

describe('Detect settings', () => {
  async function stopAndListPauseTexts(services) {
    const { eventTexts } = await stopAndReadRecording(services);
    return eventTexts.filter((text) => !text.startsWith('Serial settings'));
  }

  it('is not attributed to a silent master', async () => {
    const noise = createCycles(30, 1000, [new Array(15).fill(0xfe)]);
    const services = await startListenRecording([0], [...createCycles(3, 1000), ...noise]);

    void services.sniffer.detectConfig();
    await playTraffic(services.platform, noise);
    services.sniffer.cancelDetection();
    await playTraffic(services.platform, noise);

    expect(await stopAndListPauseTexts(services)).toEqual([
      expect.stringMatching(/^Unreadable traffic. 2 times, at least 59 s in all/),
      'Detecting settings. Resumed after 30 s',
    ]);
  });

  it('is not listed as unreadable traffic on a silent bus', async () => {
    const services = await startListenRecording([0], [...createCycles(3, 1000), 60_000]);

    void services.sniffer.detectConfig();
    await playTraffic(services.platform, [30_000]);

    expect(await stopAndListPauseTexts(services)).toEqual([
      'No reads from the master. For at least 1 min 0 s',
      'Detecting settings. For at least 30 s',
    ]);
  });

  it('pauses a feed that starts during it', async () => {
    const services = await startListening([0]);
    await services.sniffer.start();
    void services.sniffer.detectConfig();

    await services.startListener();

    expect(services.readingFeed.getState().pauseReason).toBe('detectingSettings');
  });
});
