import {
  playTraffic,
  startListening,
  type TrafficStep,
} from '../../../test/helpers/services/listening';
import { describeEvent } from '../../models/events/describeEvent';
import { listAvailabilities } from '../../models/recording/availability';
import { readSummary } from '../recording/readRecording';

const READ_0 = '01 03 00 00 00 01';
const VALUE_7 = '01 03 02 00 07';

function createCycles(count: number, periodMs: number, steps: TrafficStep[] = [READ_0, VALUE_7]) {
  return Array.from({ length: count }, () => [...steps, periodMs]).flat();
}

/** Records the other master's traffic as the profile of registers, and opens the recording. */
async function recordTraffic(registers, ...steps: TrafficStep[]) {
  const { platform, recorder, recordingStorage, startListener } = await startListening(registers);
  await startListener();
  recorder.start('zeroBased');
  await playTraffic(platform, steps);
  recorder.stop();
  await platform.fakeClock.advanceTime(0);

  const [recording] = await recordingStorage.listRecordings();
  const summary = await readSummary(platform, recording, {});
  const rows = (await platform.recordingFiles.readText(recording.name)).split('\r\n').slice(1, -1);
  return {
    cells: rows.map((row) => row.split(',')[1]),
    availabilities: listAvailabilities(summary),
    eventTexts: summary.events.map((event) => Object.values(describeEvent(event)).join('. ')),
  };
}

describe('a master that stops for ten minutes', () => {
  const steps = [...createCycles(3, 1000), 600_000, ...createCycles(3, 1000)];

  it('is listed as a pause', async () => {
    const { eventTexts } = await recordTraffic([0], ...steps);
    expect(eventTexts).toEqual(['No reads from the master. Resumed after 10 min 0 s']);
  });

  it('is recorded as an empty row', async () => {
    const { cells } = await recordTraffic([0], ...steps);
    expect(cells).toEqual(['7', '7', '7', '', '7', '7']);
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
  expect(eventTexts).toEqual([expect.stringMatching(/stopped answering. Back after 1 min/)]);
});

it('computes no availability for a slave that the master never reads', async () => {
  const { availabilities } = await recordTraffic([0, { slaveId: 2 }], ...createCycles(3, 1000));
  expect(availabilities).toMatchObject([{ slaveId: 1, ratio: 1 }]);
});

it('gives 0% to a slave that answers neither before nor after a pause', async () => {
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
  const { platform, connection, recorder, readingFeed, startListener } = await startListening([0]);
  await startListener();
  recorder.start('zeroBased');
  await playTraffic(platform, createCycles(3, 1000));

  platform.serialPort.unplugAdapter();
  platform.serialPort.replugAdapter();
  void connection.reconnect();
  await platform.fakeClock.advanceTime(20_000);

  expect(readingFeed.getState().pauseReason).toBe('masterSilent');
});
