import { describeEvent } from '../../../src/models/events/describeEvent';
import { describePauses, listAvailabilities } from '../../../src/models/recording/availability';
import { readRecordingSummary } from '../../../src/services/recording/readRecording';
import { startMonitorServices } from './monitoring';

/** Starts polling and recording the profile of registers, without advancing the clock. */
export async function startRecording(
  registers = [0],
  profileFields = {},
  { scope = 'all', isServiceDenied = false } = {},
) {
  const services = await startMonitorServices(registers, profileFields);
  const { recorder, platform } = services;
  platform.foregroundService.isStartDenied = isServiceDenied;
  recorder.start('zeroBased', scope);
  const getLines = () =>
    Object.entries(platform.recordingFiles.getTexts())
      .find(([name]) => name.endsWith('.csv'))[1]
      .split('\r\n');
  /** Returns the rows that are in the file, without their time. */
  const getRows = () =>
    getLines()
      .slice(1, -1)
      .map((line) => line.replace(/^.*?,/, ''));

  async function stopAndGetRows() {
    recorder.stop();
    await platform.fakeClock.advanceTime(0);
    return getRows();
  }

  return { ...services, getLines, getRows, stopAndGetRows };
}

/** Stops the recorder and reads the newest recording. cells is its first value column. */
export async function stopAndReadRecording({ platform, recorder, recordingStorage }) {
  recorder.stop();
  await platform.fakeClock.advanceTime(0);

  const [recording] = await recordingStorage.listRecordings();
  const summary = await readRecordingSummary(platform, recording, {});
  const rows = (await platform.recordingFiles.readText(recording.name)).split('\r\n').slice(1, -1);
  return {
    cells: rows.map((row) => row.split(',')[1]),
    rowTimesMs: rows.map((row) => Date.parse(row.split(',')[0]) - summary.startMs),
    availabilities: listAvailabilities(summary),
    pauseText: describePauses(summary),
    eventStartsMs: summary.events.map(({ startMs }) => startMs - summary.startMs),
    eventTexts: summary.events.map((event) => Object.values(describeEvent(event)).join('. ')),
  };
}
