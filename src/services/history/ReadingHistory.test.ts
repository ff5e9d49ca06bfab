import { playTraffic, startListening } from '../../../test/helpers/services/listening';
import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { createSequence } from '../../../test/helpers/services/polling';
import { TREND_WINDOWS } from '../../models/trend/trend';
import { createChartModel, createSparklinePath } from '../../models/trend/trendChart';
import { summarizeBuckets } from '../../models/trend/trendStatistics';

const [MINUTE, , HOUR] = TREND_WINDOWS;

async function startHistory(registers = [0], profileFields = {}) {
  const services = await startMonitorServices(registers, profileFields);
  const { readingHistory, profile } = services;
  const getTrend = (window = MINUTE) =>
    readingHistory.getTrend('boiler', profile.registers, window);

  /** Returns [first, highest, last] of each unbroken line that the chart draws for one series. */
  function getSegments(window = MINUTE, key = 'y0') {
    const segments = [[]];
    for (const row of createChartModel(getTrend(window)).rows) {
      if (row[key] === null) {
        segments.push([]);
      } else {
        segments.at(-1).push(row[key]);
      }
    }
    return segments
      .filter((values) => values.length > 1)
      .map((values) => [values[0], Math.max(...values), values.at(-1)]);
  }

  return { ...services, getTrend, getSegments };
}

it('connects successful readings that are several buckets apart', async () => {
  const { pollWords, getSegments } = await startHistory([0], { pollMs: 5000 });
  await pollWords(10, 30, 20);
  expect(getSegments()).toEqual([[10, 30, 20]]);
});

it('breaks the line at a failed reading', async () => {
  const { pollWords, platform, getSegments } = await startHistory();
  await pollWords(10, 11);

  platform.bus.faults.corruptNextCrc();
  await pollWords(12, 13);

  expect(getSegments()).toEqual([
    [10, 11, 11],
    [13, 13, 13],
  ]);
});

it('breaks the sparkline at a failed reading', async () => {
  const { pollWords, platform, getTrend } = await startHistory();
  await pollWords(10, 11);

  platform.bus.faults.corruptNextCrc();
  await pollWords(12, 13);

  expect(createSparklinePath(getTrend().series[0].buckets, 100).match(/M/g)).toHaveLength(2);
});

it('breaks only the overlaid line whose reading failed', async () => {
  const { pollWords, platform, getSegments } = await startHistory([0, 2]);
  await pollWords([10, 0, 20]);

  platform.bus.faults.corruptNextCrc();
  await pollWords([11, 0, 21], [12, 0, 22]);

  expect(getSegments(MINUTE, 'y0')).toHaveLength(2);
  expect(getSegments(MINUTE, 'y1')).toEqual([[20, 22, 22]]);
});

it('breaks the line at a pause', async () => {
  const { pollWords, platform, getSegments } = await startHistory();
  await pollWords(10, 11);

  platform.lifecycle.enterBackground();
  await platform.fakeClock.advanceTime(5000);
  platform.lifecycle.enterForeground();
  await pollWords(12, 13);

  expect(getSegments()).toEqual([
    [10, 11, 11],
    [12, 13, 13],
  ]);
});

it('keeps the history across Stop and Start, with a gap', async () => {
  const { pollWords, platform, poller, profile, getSegments } = await startHistory();
  await pollWords(10);

  poller.stop();
  await platform.fakeClock.advanceTime(5000);
  poller.start(profile.id);
  await pollWords(12);

  expect(getSegments()).toHaveLength(2);
});

it('keeps a one-sample spike and a single failure in the one-hour chart', async () => {
  const { pollWords, platform, getSegments } = await startHistory();
  await pollWords(...Array(40).fill(10), 900);

  platform.bus.faults.corruptNextCrc();
  await pollWords(...Array(60).fill(10));

  expect(getSegments(HOUR)).toEqual([
    [10, 900, 900],
    [10, 10, 10],
  ]);
});

it('summarises exactly the readings of the window after older buckets were dropped', async () => {
  const { pollWords, getTrend } = await startHistory([0], { pollMs: 200 });

  await pollWords(...Array(400).keys());

  expect(summarizeBuckets(getTrend().series[0].buckets)).toEqual({
    min: 100,
    average: 249.5,
    max: 399,
    readingCount: 300,
    gapCount: 0,
  });
});

describe.each([-3_600_000, 3_600_000])('after the clock is changed by %d ms', (changeMs) => {
  let services;

  beforeEach(async () => {
    services = await startHistory();
    await services.pollWords(10, 30);
    services.platform.fakeClock.setEpochMs(services.clock.getEpochMs() + changeMs);
    await services.pollWords(20, 15);
  });

  it('continues the line', () => {
    expect(services.getSegments()).toEqual([[10, 30, 15]]);
  });

  it('ends the time axis at the new time', () => {
    const endMs = services.getTrend().startMs + 60_000;
    expect(Math.abs(endMs - services.clock.getEpochMs())).toBeLessThanOrEqual(MINUTE.bucketMs);
  });
});

it('counts a system suspension as elapsed time', async () => {
  const { pollWords, platform, clock, getSegments } = await startHistory();
  await pollWords(10, 11);

  platform.lifecycle.enterBackground();
  platform.fakeClock.setEpochMs(clock.getEpochMs() + 120_000);
  platform.lifecycle.enterForeground();
  await pollWords(12, 13);

  expect(getSegments()).toEqual([[12, 13, 13]]);
});

it('treats NaN and Infinity as gaps', async () => {
  const { pollWords, getSegments } = await startHistory([{ dataType: 'float32' }]);
  await pollWords([0x3f80, 0], [0x7fc0, 0], [0x7f80, 0], [0x4000, 0]);
  expect(getSegments()).toEqual([
    [1, 1, 1],
    [2, 2, 2],
  ]);
});

it('breaks the line for the time in which a register was shown as hex', async () => {
  const { pollWords, savedData, profile, getSegments } = await startHistory();
  await pollWords(10);
  const registers = [{ ...profile.registers[0], displayFormat: 'hex' }];
  savedData.profiles.setState([{ ...profile, registers }]);
  await pollWords(99, 10);

  savedData.profiles.setState([profile]);
  await pollWords(10);

  expect(getSegments()).toHaveLength(2);
});

it('breaks the line while another master reads only other registers', async () => {
  const { platform, profile, readingHistory, startListener } = await startListening([0, 1]);
  await startListener();
  const readBoth = ['01 03 00 00 00 02', '01 03 04 00 07 00 09', 1000];
  const readFirst = ['01 03 00 00 00 01', '01 03 02 00 07', 1000];

  for (const steps of [readBoth, readFirst, readBoth]) {
    await playTraffic(platform, Array(15).fill(steps).flat());
  }

  const { series } = readingHistory.getTrend(profile.id, profile.registers, MINUTE);
  expect(series.map(({ buckets }) => summarizeBuckets(buckets).gapCount)).toEqual([0, 1]);
});

it('breaks the line while the timeouts of other slaves make a polled value overdue', async () => {
  const absentSlaveRegisters = [3, 4, 5, 6].map((slaveId) => ({ slaveId, address: 0 }));
  const { pollWords, getSegments } = await startHistory([0, ...absentSlaveRegisters], {
    timeoutMs: 1000,
  });

  await pollWords(10, 20);

  expect(getSegments()).toEqual([
    [10, 10, 10],
    [20, 20, 20],
  ]);
});

it('keeps the lines of a large profile unbroken when its registers gain priority', async () => {
  const { platform, profile, readingFeed, getTrend } = await startHistory(
    [{ address: 0, isStarred: true }, ...createSequence(40, 2)],
    { requestGapMs: 200 },
  );
  await platform.fakeClock.advanceTime(20_000);

  readingFeed.demand.addRegisters('visible', profile.id, profile.registers.slice(-4));
  await platform.fakeClock.advanceTime(5000);

  const gapCounts = getTrend().series.map(({ buckets }) => summarizeBuckets(buckets).gapCount);
  expect(gapCounts.slice(-4)).toEqual([0, 0, 0, 0]);
});

it('drops the history of a register whose scale changed', async () => {
  const { pollWords, savedData, profile, getTrend } = await startHistory([0, 1]);
  await pollWords([10, 20]);

  const [first, second] = profile.registers;
  savedData.profiles.setState([{ ...profile, registers: [{ ...first, scale: 2 }, second] }]);

  expect(getTrend().series.map(({ buckets }) => buckets.length)).toEqual([0, 1]);
});

describe('for another profile with the same register IDs', () => {
  const getCopyBuckets = ({ readingHistory, profile }) =>
    readingHistory.getTrend('copy', profile.registers, MINUTE).series[0].buckets;

  it('returns no history while the first profile is polled', async () => {
    const services = await startHistory();

    await services.pollWords(10);

    expect(getCopyBuckets(services)).toEqual([]);
  });

  it('starts with no history', async () => {
    const services = await startHistory();
    const { pollWords, poller, savedData, profile } = services;
    await pollWords(10);

    savedData.profiles.setState([profile, { ...profile, id: 'copy' }]);
    poller.start('copy');

    expect(getCopyBuckets(services)).toEqual([]);
  });
});

it('breaks the line for the time in which a register was read only once', async () => {
  const { pollWords, savedData, profile, getSegments } = await startHistory([0, 1]);
  await pollWords(10);
  const [first, second] = profile.registers;
  savedData.profiles.setState([
    { ...profile, registers: [{ ...first, readMode: 'once' }, second] },
  ]);
  await pollWords(99, 10);

  savedData.profiles.setState([profile]);
  await pollWords(10);

  expect(getSegments()).toHaveLength(2);
});
