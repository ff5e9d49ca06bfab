import { startMonitorServices } from '../../../test/helpers/services/monitoring';

async function startRecording(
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

it('starts with a byte order mark and escaped labels', async () => {
  const { pollWords, getLines } = await startRecording([
    { label: '=1+1', unit: '°C' },
    { label: '<b>, "x"' },
    { slaveId: 2, address: 7 },
  ]);
  await pollWords(0);
  expect(getLines()[0]).toBe(`\uFEFFTime,'=1+1 (°C),"<b>, ""x""",Slave 2: Holding register 7`);
});

it('adds the address to column titles that are equal', async () => {
  const { pollWords, getLines } = await startRecording([
    { label: 'Current', unit: 'A' },
    { label: 'Current', unit: 'A', address: 1 },
  ]);
  await pollWords(0);
  expect(getLines()[0]).toBe(
    '\uFEFFTime,Current (A) · Holding register 0,Current (A) · Holding register 1',
  );
});

it('includes a read-once value that was read before it started', async () => {
  const { pollWords, recorder, platform } = await startMonitorServices([{ readMode: 'once' }, 1]);
  await pollWords([7, 8]);

  recorder.start('zeroBased');
  await platform.fakeClock.advanceTime(3000);

  expect(Object.values(platform.recordingFiles.getTexts()).join()).toContain(',7,8\r\n');
});

it('stamps each row with the ISO 8601 time of its cycle, with an offset', async () => {
  const { pollWords, clock, getLines, stopAndGetRows } = await startRecording();
  await pollWords(0);
  await stopAndGetRows();

  const [time] = getLines()[1].split(',');
  expect(time).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}[+-]\d\d:\d\d$/);
  expect(Date.parse(time)).toBe(clock.getEpochMs());
});

it.each([
  ['a negative number', { dataType: 'int16', scale: 0.1 }, [0xff83], '-12.5'],
  ['a named value as its number', { valueLabels: { 1: 'Running' } }, [1], '1'],
  [
    'a scaled uint64 in full',
    { dataType: 'uint64', scale: 0.1 },
    Array(4).fill(0xffff),
    '1844674407370955161.5',
  ],
  ['a formula from the device as text', { dataType: 'string', registerCount: 1 }, [0x3d31], "'=1"],
  ['-Infinity as an empty cell', { dataType: 'float32' }, [0xff80, 0], ''],
])('records %s', async (_name, register, words, expectedCell) => {
  const { pollWords, stopAndGetRows } = await startRecording([register]);
  await pollWords(words);
  expect(await stopAndGetRows()).toEqual([expectedCell]);
});

it('leaves the cell of a failed reading empty', async () => {
  const { pollWords, platform, stopAndGetRows } = await startRecording([0, 2]);
  await pollWords([10, 0, 20]);

  platform.bus.faults.corruptNextCrc();
  await pollWords([11, 0, 21]);

  expect(await stopAndGetRows()).toEqual(['10,20', ',21']);
});

it('omits a read-back of a slave that the cycle skipped', async () => {
  const services = await startRecording([0, { slaveId: 2, isWritable: true }], { timeoutMs: 500 });
  const { pollWords, slaves, profile, registerWriter, stopAndGetRows } = services;
  slaves[1].isSilent = true;
  await pollWords(1, 2);

  slaves[1].isSilent = false;
  const write = registerWriter.writeRegister(profile, profile.registers[1], '77');
  await pollWords(3);

  expect((await write).readBack.sample.raw).toEqual([77]);
  expect(await stopAndGetRows()).toEqual(['1,', '2,', '3,']);
});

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

it('has columns only for the starred registers with the scope starred', async () => {
  const registers = [0, { address: 1, isStarred: true }];
  const { pollWords, stopAndGetRows } = await startRecording(registers, {}, { scope: 'starred' });
  await pollWords([10, 20]);
  expect(await stopAndGetRows()).toEqual(['20']);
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
