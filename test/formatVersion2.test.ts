import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakePlatform } from '../dev/fakes/createFakePlatform';
import { parseBackup } from '../src/models/schema/backup';
import { parseSnapshotFile } from '../src/models/schema/snapshot';
import { readColumnTrend, readRecordingSummary } from '../src/services/recording/readRecording';
import { RecordingStorage } from '../src/services/recording/RecordingStorage';
import { getSavedData } from '../src/services/storage/savedDataStores';
import expectedData from './fixtures/format-2/expected.json';
import { importText } from './helpers/services/import';
import { createFiles, openStorage } from './helpers/services/storage';

// Release 1.1 wrote these fixtures, and a later format must load them unedited. They leave out the
// fields that have their default, and expected.json states those, so a changed default fails too.

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/format-2');
const RECORDING_NAME = 'Boiler-2026-01-15-130003.csv';
const CAPTURE_NAME = 'CH340-capture-2026-01-15-130000.txt';
const [EXPECTED_PROFILE] = expectedData.profiles;

function readFixture(name: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8');
}

function loadDirectory(directory: string) {
  const names = readdirSync(path.join(FIXTURE_DIRECTORY, directory));
  return createFiles(
    Object.fromEntries(names.map((name) => [name, readFixture(`${directory}/${name}`)])),
  );
}

async function openRecording(name: string) {
  const platform = { ...createFakePlatform(), recordingFiles: await loadDirectory('recordings') };
  const recordings = await new RecordingStorage(platform).listRecordings();
  return { platform, recording: recordings.find((recording) => recording.name === name) };
}

it('loads every field of the stored files, in their stored order', async () => {
  const { stores } = await openStorage(await loadDirectory('stored'));

  expect(getSavedData(stores)).toMatchObject(expectedData);
});

describe('an exported file', () => {
  it('restores every field of a backup', async () => {
    const { profiles, quickMessages, snapshots, settings } = expectedData;

    const { value } = await parseBackup(Buffer.from(readFixture('exported/backup.json')));

    expect(value).toMatchObject({ profiles, quickMessages, snapshots, settings, problems: [] });
  });

  it('imports every field of a profile', () => {
    const { profile, registers } = importText(readFixture('exported/profile.json'));

    expect({ ...profile, registers }).toMatchObject(EXPECTED_PROFILE);
  });

  it('imports every register field of a profile CSV', () => {
    const { registers } = importText(readFixture('exported/profile.csv'));

    expect(registers).toMatchObject(
      EXPECTED_PROFILE.registers.map((register) => ({
        ...register,
        id: expect.any(String),
        slaveId: register.slaveId ?? EXPECTED_PROFILE.slaveId,
      })),
    );
  });

  it('imports every field of a snapshot', () => {
    const { value } = parseSnapshotFile(Buffer.from(readFixture('exported/snapshot.json')));

    expect(value).toMatchObject(expectedData.snapshots[0]);
  });
});

describe('a recording', () => {
  it('loads its metadata', async () => {
    const { platform, recording } = await openRecording(RECORDING_NAME);

    expect(await readRecordingSummary(platform, recording, {})).toMatchObject({
      profileName: 'Boiler',
      startMs: Date.parse('2026-01-15T13:00:03.032+01:00'),
      endMs: Date.parse('2026-01-15T13:00:18.734+01:00'),
      columns: [
        { registerId: 'r0', slaveId: 1, title: 'Temperature (°C)' },
        { registerId: 'r1', slaveId: 2, title: 'Slave 2: Speed (rpm)' },
      ],
      wasInterrupted: false,
    });
  });

  it('loads every field of its events', async () => {
    const { platform, recording } = await openRecording(RECORDING_NAME);
    const eventFile = JSON.parse(readFixture(`recordings/${RECORDING_NAME}.events.json`));

    const { events } = await readRecordingSummary(platform, recording, {});

    expect(events).toMatchObject(eventFile.events);
  });

  it.each([
    { columnIndex: 0, expectedCount: 14, expectedSum: 2 * 65.3 + 82.5 + 11 * 70.1 },
    { columnIndex: 1, expectedCount: 12, expectedSum: 8 * 1200 + 4 * 1500 },
  ])(
    'charts every value of column $columnIndex',
    async ({ columnIndex, expectedCount, expectedSum }) => {
      const { platform, recording } = await openRecording(RECORDING_NAME);
      const { startMs, endMs } = await readRecordingSummary(platform, recording, {});

      const trend = await readColumnTrend(platform, recording, { columnIndex, startMs, endMs }, {});

      const { buckets } = trend.series[0];
      expect(buckets.reduce((total, { count }) => total + count, 0)).toBe(expectedCount);
      expect(buckets.reduce((total, { sum }) => total + sum, 0)).toBeCloseTo(expectedSum);
    },
  );
});

it('lists a capture with its device and duration', async () => {
  const { recording } = await openRecording(CAPTURE_NAME);

  expect(recording).toMatchObject({
    kind: 'capture',
    profileName: 'CH340 capture',
    durationMs: 2032,
    hasPartialRow: false,
  });
});
