import { readFileSync } from 'node:fs';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { describeEvent } from '../../models/events/describeEvent';
import { listAvailabilities } from '../../models/recording/availability';
import { summarizeBuckets } from '../../models/trend/trendStatistics';
import { EventFileWriter, readEventFile } from './eventFile';
import { readColumnTrend, readRecordingSummary } from './readRecording';
import { RecordingStorage } from './RecordingStorage';

const STARTED_AT = Date.UTC(2026, 0, 15, 12);

/** rows has the cells after the time, for each second from STARTED_AT. null is a second without a row. */
function formatCsv(titles, rows) {
  const lines = rows.map((cells, index) => {
    const time = new Date(STARTED_AT + index * 1000).toISOString().replace('Z', '+00:00');
    return cells === null ? '' : `${time},${cells}\r\n`;
  });
  return `\uFEFFTime,${titles}\r\n${lines.join('')}`;
}

async function openRecording(
  csv,
  metadata = JSON.stringify({ version: 1, profileName: 'Bus', startedAt: STARTED_AT }),
) {
  const platform = createFakePlatform();
  const { recordingFiles, fakeClock } = platform;
  await recordingFiles.writeText('a.csv', csv);
  await recordingFiles.writeText('a.csv.json', metadata);
  const [recording] = await new RecordingStorage(platform).listRecordings();
  const summary = await fakeClock.runUntilSettled(readRecordingSummary(platform, recording, {}));

  async function readStatistics(columnIndex, span = summary, control = {}) {
    const { series } = await fakeClock.runUntilSettled(
      readColumnTrend(platform, recording, { ...span, columnIndex }, control),
    );
    return summarizeBuckets(series[0].buckets);
  }

  const eventTexts = summary.events.map((event) => Object.values(describeEvent(event)).join('. '));
  return { summary, eventTexts, readStatistics };
}

function openLongRecording() {
  const rows = Array.from({ length: 12_000 }, (_, index) => `${index},${'x'.repeat(400)}`);
  return openRecording(formatCsv('Count,Text', rows));
}

it('opens a recording of format 1', async () => {
  const [csv, metadata] = ['csv', 'csv.json'].map((extension) =>
    readFileSync(`test/fixtures/format-1/recording.${extension}`, 'utf8'),
  );
  const { summary, readStatistics } = await openRecording(csv, metadata);

  expect(summary).toMatchObject({ profileName: 'Boiler', columns: [{ title: 'Setpoint (°C)' }] });
  expect(await readStatistics(0)).toMatchObject({ min: -12.5, readingCount: 1 });
});

it('derives an outage where all the cells of a slave are empty', async () => {
  const { eventTexts } = await openRecording(
    formatCsv('A,Slave 7: B,Slave 7: C', ['1,2,3', '1,,3', '1,,', '1,,', '1,2,3']),
  );
  expect(eventTexts).toEqual(['Slave 7 gave no values. Back after 2 s']);
});

it('derives a pause from an empty row before a gap, and excludes it from the availability', async () => {
  const rows = ['1,2', '1,', '1,2', ',', ...Array(9).fill(null), '1,2', '1,2'];
  const { summary, eventTexts } = await openRecording(formatCsv('A,Slave 7: B', rows));

  expect(eventTexts[1]).toBe('Paused in the background. Resumed after 10 s');
  expect(listAvailabilities(summary)).toMatchObject([
    { slaveId: 7, ratio: 0.75 },
    { slaveId: null, ratio: 1 },
  ]);
});

it('parses quoted commas, and ignores a truncated last row', async () => {
  const csv = formatCsv(`"Name, long",'=Flow`, ['"a, ""b""",10', '"c,d",20', 'e,3000']);
  const { summary, readStatistics } = await openRecording(csv.slice(0, -5));

  expect(summary.columns.map(({ title }) => title)).toEqual(['Name, long', '=Flow']);
  expect(await readStatistics(1)).toMatchObject({ min: 10, max: 20, readingCount: 2 });
});

it('counts every row of a file of several chunks once, and reports progress', async () => {
  const { summary, readStatistics } = await openLongRecording();
  const onProgress = jest.fn();

  const statistics = await readStatistics(0, summary, { onProgress });

  expect(statistics).toMatchObject({ max: 11_999, average: 5999.5, readingCount: 12_000 });
  expect(onProgress).toHaveBeenCalledTimes(2);
});

it('reads exactly the rows of a span', async () => {
  const { readStatistics } = await openLongRecording();
  const span = { startMs: STARTED_AT + 7_000_000, endMs: STARTED_AT + 7_240_000 };
  expect(await readStatistics(0, span)).toMatchObject({ min: 7000, max: 7240, readingCount: 241 });
});

it('rejects a file without a header', async () => {
  await expect(openRecording('')).rejects.toThrow('must have a header');
});

it.each([1, 2, 3])('keeps the saved events after a crash at step %d of a save', async (step) => {
  const { clock, fakeClock, recordingFiles } = createFakePlatform();
  const writer = new EventFileWriter(clock, recordingFiles, Promise.resolve('a.csv'), 0);
  const change = { phase: 'instant', details: { kind: 'error', slaveId: 1, cause: 'crc' } };
  writer.applyChange(change, 0);
  await fakeClock.advanceTime(1000);

  recordingFiles.crashAtOperation(step);
  writer.applyChange(change, 0);
  await fakeClock.advanceTime(1000);
  recordingFiles.recoverFromCrash();

  expect((await readEventFile(recordingFiles, 'a.csv')).events).toHaveLength(1);
});

it('finds the column after a quoted text that has commas and quotes', async () => {
  const { readStatistics } = await openRecording(formatCsv('Text,Count', ['"1,2 ""a,3"",",7']));

  expect(await readStatistics(1)).toMatchObject({ min: 7, readingCount: 1 });
});

it('keeps the saved events after two failed saves on a nearly full disk', async () => {
  const { clock, fakeClock, recordingFiles } = createFakePlatform();
  const writer = new EventFileWriter(clock, recordingFiles, Promise.resolve('a.csv'), 0);
  async function saveErrors(...slaveIds) {
    for (const slaveId of slaveIds) {
      writer.applyChange(
        { phase: 'instant', details: { kind: 'error', slaveId, cause: 'crc' } },
        0,
      );
    }
    await fakeClock.advanceTime(1000);
  }
  await saveErrors(1);

  recordingFiles.capacityBytes = 3 * (await recordingFiles.listFiles())[0].sizeBytes;
  await saveErrors(2);
  await saveErrors(3, 4);

  expect((await readEventFile(recordingFiles, 'a.csv'))?.events).toHaveLength(2);
});

it('does not take a label of format 1 for a slave ID', async () => {
  const { summary } = await openRecording(
    formatCsv('Slave 1 cell voltage (V),Flow of slave 2,Slave 7: Pump', ['1,2,3']),
  );
  expect(summary.columns.map(({ slaveId }) => slaveId)).toEqual([null, null, 7]);
});

it.each([
  ['after the first row', ['1', ''], ['1', '1']],
  ['before the first reading', [''], ['1', '1']],
  ['during an outage', ['1', '1', '', ''], ['', '1']],
  ['that a failed cycle follows', ['1', '1', ''], ['', '1']],
])('derives a pause %s', async (_name, earlierRows, laterRows) => {
  const rows = [...earlierRows, ...Array(599).fill(null), ...laterRows];
  const { eventTexts } = await openRecording(formatCsv('A', rows));

  expect(eventTexts.filter((text) => text.startsWith('Paused'))).toEqual([
    'Paused in the background. Resumed after 10 min 0 s',
  ]);
});

it('does not derive a pause from the timeouts of the cycle in which one slave returns', async () => {
  const timeouts = Array(3).fill(null);
  const rows = ['1,2', '1,2', ...timeouts, ',', ...timeouts, ',', ...timeouts, ',2', '1,2'];
  const { eventTexts } = await openRecording(formatCsv('A,Slave 7: B', rows));

  expect(eventTexts).toEqual([
    'The profile’s slave gave no values. Back after 9 s',
    'Slave 7 gave no values. Back after 8 s',
  ]);
});

it('derives one outage from empty cells on both sides of a short pause', async () => {
  const rows = ['1,2', '1,', ',', ...Array(9).fill(null), '1,', '1,2'];
  const { eventTexts } = await openRecording(formatCsv('A,Slave 7: B', rows));

  expect(eventTexts[0]).toMatch(/^Slave 7 gave no values. Until \S+, 2 s in all$/);
});

it.each([
  ['no row', [], []],
  ['only the empty row of a pause', [null, ''], []],
  ['only empty rows, the first of them after 2 s', [null, null, '', '', ''], [0]],
  ['a pause and then only empty rows', [null, '', ...Array(599).fill(null), '', ''], [0]],
  ['empty rows before its first value', [null, null, '', '1', '1'], [0.5]],
])('derives no available time before the first value, from %s', async (_name, rows, expected) => {
  const { summary } = await openRecording(formatCsv('A', rows));

  expect(listAvailabilities(summary).map(({ ratio }) => ratio)).toEqual(expected);
});
