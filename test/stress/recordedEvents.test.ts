import { assert, asyncProperty } from 'fast-check';

import { getMinDurationMs, selectPauses, sumEvents } from '../../src/models/events/monitorEvent';
import { listAvailabilities } from '../../src/models/recording/availability';
import { recordingScenarioArbitrary, recordScenario } from './recordingScenario';

/** A failure prints the seed and the shortest scenario found, which recordScenario takes as it is. */
const PARAMETERS = {
  seed: Number(process.env.STRESS_SEED ?? 20270108),
  numRuns: Number(process.env.STRESS_RUN_COUNT ?? 100),
  unbiased: true,
  includeErrorInReport: true,
};
const TIMEOUT_MS = 900_000;

/** Covers the bounds that an event reports as one duration, and the interval of the heartbeat. */
const TOLERANCE_MS = 1600;
/** More than a read, its repeat and the control reads of a lossy link, which may be listed as errors. */
const MIN_OUTAGE_MISS_COUNT = 7;

function hasSampleNear(samples, expectedMs) {
  return samples.some(({ timeMs }) => Math.abs(timeMs - expectedMs) <= TOLERANCE_MS);
}

function sumOverlapsMs(spans, { startMs, endMs }) {
  return spans
    .map((span) => Math.min(span.endMs, endMs) - Math.max(span.startMs, startMs))
    .reduce((sumMs, overlapMs) => sumMs + Math.max(0, overlapMs), 0);
}

/**
 * Divides the time outside pauses at each sample. startsWithFault and endsWithFault are undefined
 * at the edge of a pause.
 */
function listIntervals(samples, pauses) {
  const boundaries = [
    { startMs: -Infinity, endMs: -Infinity },
    ...pauses,
    ...samples.map(({ timeMs, isFault }) => ({ startMs: timeMs, endMs: timeMs, isFault })),
    { startMs: Infinity, endMs: Infinity },
  ].sort((first, second) => first.startMs - second.startMs || first.endMs - second.endMs);
  return boundaries.slice(1).map((next, index) => ({
    startMs: boundaries[index].endMs,
    endMs: next.startMs,
    startsWithFault: boundaries[index].isFault,
    endsWithFault: next.isFault,
  }));
}

/** An occurrence that continues after a pause is counted once, but each segment has its own bounds. */
function countSegments(event, samples, pauses) {
  const spannedPauses = pauses.filter(
    ({ startMs, endMs }) =>
      event.startMs < startMs &&
      endMs < event.endMs &&
      samples.findLast(({ timeMs }) => timeMs <= startMs)?.isFault &&
      samples.find(({ timeMs }) => timeMs >= endMs)?.isFault,
  );
  return event.occurrenceCount + spannedPauses.length;
}

/** events are the outages or the alarms of one slave, and samples the reads that could show them. */
function checkDurations(events, samples, pauses) {
  const possibleIntervals = listIntervals(samples, pauses).filter(
    ({ startsWithFault, endsWithFault }) => startsWithFault ?? endsWithFault,
  );
  const confirmedIntervals = possibleIntervals.filter(({ endsWithFault }) => endsWithFault);
  const goodSamples = samples.filter(({ isFault }) => !isFault);
  for (const event of events) {
    const toleranceMs = TOLERANCE_MS * countSegments(event, samples, pauses);
    expect(event.durationMs).toBeLessThan(sumOverlapsMs(possibleIntervals, event) + toleranceMs);
    expect(getMinDurationMs(event)).toBeLessThan(
      sumOverlapsMs(confirmedIntervals, event) + toleranceMs,
    );
  }
  expect(
    events.filter(({ status, endMs }) => status === 'ended' && !hasSampleNear(goodSamples, endMs)),
  ).toEqual([]);
}

function checkMissTimes(errors, requests) {
  const misses = requests.filter(({ isFault }) => isFault);
  const timesMs = errors
    .filter(({ details }) => details.cause === 'timeout')
    .flatMap(({ startMs, endMs }) => [startMs, endMs]);
  expect(timesMs.filter((timeMs) => !hasSampleNear(misses, timeMs))).toEqual([]);
}

function checkOutagesHaveMisses(outages, requests, summary) {
  const hasMiss = ({ startMs, endMs }) =>
    requests.some(
      ({ isFault, timeMs }) => isFault && timeMs > startMs - TOLERANCE_MS && timeMs <= endMs,
    );
  // The misses of an outage that was ongoing at the start can all precede the recording.
  expect(outages.filter((outage) => outage.startMs > summary.startMs && !hasMiss(outage))).toEqual(
    [],
  );
}

function checkOutagesAreListed(outages, intervals, summary) {
  let missCount = 0;
  for (const { startMs, startsWithFault } of intervals) {
    missCount = startsWithFault && startMs > summary.startMs ? missCount + 1 : 0;
    if (missCount === MIN_OUTAGE_MISS_COUNT) {
      const span = { startMs: startMs - TOLERANCE_MS, endMs: startMs };
      expect(sumOverlapsMs(outages, span)).toBeGreaterThan(0);
    }
  }
}

function checkRatio({ ratio, outages }, intervals, { summary, pauses }) {
  const answeredIntervals = intervals.filter(
    ({ startsWithFault, endsWithFault }) => (startsWithFault ?? endsWithFault) === false,
  );
  const toleranceMs = TOLERANCE_MS * (1 + pauses.length + sumEvents(outages).occurrenceCount);
  const minAnsweredMs = sumOverlapsMs(answeredIntervals, summary) - toleranceMs;
  expect(ratio).toBeGreaterThan(minAnsweredMs / sumOverlapsMs(intervals, summary));
  expect(ratio).toBeLessThanOrEqual(answeredIntervals.length > 0 ? 1 : 0);
}

function checkPauses({ summary, rows, pauses }) {
  const { durationMs } = sumEvents(selectPauses(summary.events));
  expect(Math.abs(durationMs - sumOverlapsMs(pauses, summary))).toBeLessThanOrEqual(
    TOLERANCE_MS * pauses.length,
  );
  const lastRows = pauses.flatMap(
    ({ endMs }) => rows.findLast(({ timeMs }) => timeMs < endMs) ?? [],
  );
  expect(lastRows.filter(({ isEmpty }) => !isEmpty)).toEqual([]);
}

async function checkScenario(scenario) {
  const result = await recordScenario(scenario);
  const { summary, models, pauses } = result;
  checkPauses(result);
  for (const availability of listAvailabilities(summary)) {
    const { slaveId, outages, errors } = availability;
    const { requests, alarmReads } = models.find(({ slave }) => slave.id === slaveId);
    const alarms = summary.events.filter(({ details }) => details.registerId === `level${slaveId}`);
    const intervals = listIntervals(requests, pauses);
    checkDurations(outages, requests, pauses);
    checkDurations(alarms, alarmReads, pauses);
    checkMissTimes(errors, requests);
    checkOutagesHaveMisses(outages, requests, summary);
    checkOutagesAreListed(outages, intervals, summary);
    checkRatio(availability, intervals, result);
  }
}

it(
  'saves events and availabilities that agree with the simulated bus for any faults and pauses',
  () => assert(asyncProperty(recordingScenarioArbitrary, checkScenario), PARAMETERS),
  TIMEOUT_MS,
);
