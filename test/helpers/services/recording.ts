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
