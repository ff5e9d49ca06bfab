import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { startRecording } from '../../../test/helpers/services/recording';

it('writes a row to the file within a second', async () => {
  const { pollWords, platform, getRows } = await startRecording([0], { pollMs: 60000 });
  await pollWords(10);
  await platform.fakeClock.advanceTime(1000);
  expect(getRows()).toEqual(['10']);
});

describe('when polling pauses in the background', () => {
  async function pauseRecording() {
    const services = await startRecording([0], {}, { isServiceDenied: true });
    await services.pollWords(10);
    services.platform.lifecycle.enterBackground();
    await services.platform.fakeClock.advanceTime(60000);
    return services;
  }

  it('writes an empty row immediately', async () => {
    const { getRows } = await pauseRecording();

    expect(getRows()).toEqual(['10', '']);
  });

  it('continues in the foreground', async () => {
    const { pollWords, platform, stopAndGetRows } = await pauseRecording();

    platform.lifecycle.enterForeground();
    await pollWords(11);

    expect(await stopAndGetRows()).toEqual(['10', '', '11']);
  });
});

it.each([
  ['locked', ({ requestQueue }) => void requestQueue.acquireLock('scan')],
  [
    'profileEdited',
    ({ savedData, profile }) => savedData.profiles.setState([{ ...profile, slaveId: 2 }]),
  ],
  [
    'requested',
    ({ poller, savedData, profile }) => {
      savedData.profiles.setState([profile, { ...profile, id: 'copy' }]);
      poller.start('copy');
    },
  ],
])('closes the file with its buffered rows for the reason %s', async (endReason, interrupt) => {
  const services = await startRecording();
  const { pollWords, platform, recorder, recordingStorage, getRows } = services;
  await pollWords(10);

  interrupt(services);
  await platform.fakeClock.advanceTime(3000);

  expect(getRows()).toEqual(['10']);
  expect(recorder.getState()).toMatchObject({ isRecording: false, endReason });
  expect(await recordingStorage.listRecordings()).toMatchObject([{ isOpen: false }]);
  expect(platform.foregroundService.isRunning()).toBe(false);
});

it.each([{ alarmLow: 1 }, { isStarred: true }])('continues after the edit %j', async (changes) => {
  const { pollWords, savedData, profile, stopAndGetRows } = await startRecording();
  await pollWords(10);

  savedData.profiles.setState([
    { ...profile, registers: [{ ...profile.registers[0], ...changes }] },
  ]);
  await pollWords(11);

  expect(await stopAndGetRows()).toEqual(['10', '11']);
});

it.each([
  ['a new name', () => ({ name: 'Boiler 2' })],
  ['Read across gaps', () => ({ readAcrossGaps: true })],
  [
    'an added register',
    ({ registers }) => ({ registers: [...registers, { ...registers[0], id: 'new' }] }),
  ],
])('continues with the same columns after %s', async (_name, getChanges) => {
  const { pollWords, savedData, profile, stopAndGetRows } = await startRecording();
  await pollWords(10);

  savedData.profiles.setState([{ ...profile, ...getChanges(profile) }]);
  await pollWords(11);

  expect(await stopAndGetRows()).toEqual(['10', '11']);
});

it.each([-3_600_000, 3_600_000])(
  'keeps its duration when the clock is changed by %d ms',
  async (changeMs) => {
    const { pollWords, platform, recordingStorage, stopAndGetRows } = await startRecording();
    await pollWords(10, 11);

    platform.fakeClock.setEpochMs(platform.fakeClock.getEpochMs() + changeMs);
    await pollWords(12, 13);
    await stopAndGetRows();

    const [{ durationMs }] = await recordingStorage.listRecordings();
    expect(Math.round(durationMs / 1000)).toBe(3);
  },
);

it('reports a full disk that rejects the last rows', async () => {
  const { pollWords, platform, recorder, stopAndGetRows } = await startRecording();
  await pollWords(10);

  platform.recordingFiles.isDiskFull = true;
  await stopAndGetRows();

  expect(recorder.getState().endReason).toBe('writeFailed');
});

it('creates no file if the disk is full at the start', async () => {
  const { pollWords, platform, recorder } = await startMonitorServices([0]);
  platform.recordingFiles.isDiskFull = true;

  recorder.start('zeroBased');
  await pollWords(10);

  expect(recorder.getState()).toMatchObject({ isRecording: false, endReason: 'createFailed' });
  expect(platform.recordingFiles.getTexts()).toEqual({});
});

it('deletes a recording that ends before its first row, and does not report it as saved', async () => {
  const { platform, recorder } = await startRecording();

  recorder.stop();
  await platform.fakeClock.advanceTime(0);

  expect(recorder.getState().endReason).toBe('noRows');
  expect(platform.recordingFiles.getTexts()).toEqual({});
});

it('creates separate files for two recordings of the same second', async () => {
  const { pollWords, recorder, recordingStorage } = await startRecording();
  await pollWords(10);

  recorder.stop();
  recorder.start('zeroBased');
  await pollWords(10);

  expect(await recordingStorage.listRecordings()).toHaveLength(2);
});
