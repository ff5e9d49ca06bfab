import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { RecordingStorage } from './RecordingStorage';

const HEADER = '\uFEFFTime,Temperature (°C)\r\n';
const ROW = '2026-01-15T13:01:30.000+01:00,25.3\r\n';
const STARTED_AT = Date.UTC(2026, 0, 15, 12);

/** storage is a new instance, as after a crash; the recording is still open in openStorage. */
async function createRecording(text) {
  const platform = createFakePlatform();
  const openStorage = new RecordingStorage(platform);
  const name = await openStorage.createRecording(
    { profileName: 'Boiler #2', startedAt: STARTED_AT },
    HEADER,
  );
  await openStorage.appendRows(name, text);
  return { platform, name, openStorage, storage: new RecordingStorage(platform) };
}

it('lists a recording up to its last complete row', async () => {
  const { storage } = await createRecording(`${ROW}2026-01-15T13:01:31.000+01:00,2`);
  expect(await storage.listRecordings()).toMatchObject([
    { profileName: 'Boiler #2', startedAt: STARTED_AT, durationMs: 90000, hasPartialRow: true },
  ]);
});

it('lists a recording without rows', async () => {
  const { storage } = await createRecording('');
  expect(await storage.listRecordings()).toMatchObject([{ durationMs: 0, sizeBytes: 27 }]);
});

it('lists a recording with unreadable metadata under its file name', async () => {
  const { platform, name, storage } = await createRecording(ROW);
  await platform.recordingFiles.writeText(`${name}.json`, '{');
  expect(await storage.listRecordings()).toMatchObject([{ profileName: name, startedAt: null }]);
});

it('reads only the end of a large file with 2,000 columns to list it', async () => {
  const wideRow = ROW.replace(',25.3', ',25.3'.repeat(2000));
  const { platform, storage } = await createRecording(wideRow.repeat(200));
  const readBytes = jest.spyOn(platform.recordingFiles, 'readBytes');

  expect(await storage.listRecordings()).toMatchObject([{ durationMs: 90000 }]);
  expect(readBytes.mock.calls.reduce((sum, [, , length]) => sum + length, 0)).toBeLessThan(30000);
});

it('shares every complete row of a file that is longer than one chunk', async () => {
  const rows = ROW.repeat(120000);
  const { platform, name, storage } = await createRecording(`${rows}2026-01`);
  const [recording] = await storage.listRecordings();

  const uri = await platform.fakeClock.runUntilSettled(storage.prepareSharedFile(recording));

  expect(uri).toBe(platform.cacheFiles.getFileUri(name));
  expect(await platform.cacheFiles.readText(name)).toBe(HEADER + rows);
});

it('shares a complete file without needing free storage', async () => {
  const { platform, name, storage } = await createRecording(ROW);
  const [recording] = await storage.listRecordings();
  expect(await storage.prepareSharedFile(recording)).toBe(platform.recordingFiles.getFileUri(name));
});

it('rejects the deletion of an open recording', async () => {
  const { name, openStorage } = await createRecording(ROW);
  await expect(openStorage.deleteRecording(name)).rejects.toThrow('must be closed');
  expect(await openStorage.listRecordings()).toHaveLength(1);
});

it('marks a recording of a newer version, and shares it unchanged', async () => {
  const { platform, name, storage } = await createRecording('an unknown layout');
  await platform.recordingFiles.writeText(`${name}.json`, '{"version":3}');

  const [recording] = await storage.listRecordings();

  expect(recording.isFromNewerVersion).toBe(true);
  expect(await storage.prepareSharedFile(recording)).toBe(platform.recordingFiles.getFileUri(name));
});

it('deletes a shared copy that has filled the disk', async () => {
  const { platform, openStorage } = await createRecording(ROW.repeat(10));
  const [recording] = await openStorage.listRecordings();
  platform.cacheFiles.capacityBytes = 100;

  await expect(openStorage.prepareSharedFile(recording)).rejects.toThrow();

  expect(await platform.cacheFiles.listFiles()).toEqual([]);
});
