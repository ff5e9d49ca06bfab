import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { startRecording, stopAndReadRecording } from '../../../test/helpers/services/recording';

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

it('has columns only for the starred registers with the scope starred', async () => {
  const registers = [0, { address: 1, isStarred: true }];
  const { pollWords, stopAndGetRows } = await startRecording(registers, {}, { scope: 'starred' });
  await pollWords([10, 20]);
  expect(await stopAndGetRows()).toEqual(['20']);
});

describe('after three disconnections, with no complete cycle between the last two', () => {
  let recording;

  beforeEach(async () => {
    // A cycle takes about 6 s.
    const services = await startRecording([0, 50, 100], { requestGapMs: 2000 });
    const { fakeClock, serialPort } = services.platform;
    for (const [pollingMs, pauseMs] of [
      [8000, 30_000],
      [8000, 1000],
      [3000, 2000],
    ]) {
      await fakeClock.advanceTime(pollingMs);
      serialPort.unplugAdapter();
      await fakeClock.advanceTime(pauseMs);
      serialPort.replugAdapter();
      void services.connection.reconnect();
    }
    recording = await stopAndReadRecording(services);
  });

  it('has an empty row for each pause', () => {
    expect(recording.cells.filter((cell) => cell === '')).toHaveLength(3);
  });

  it('states only the last pause as following the last row', () => {
    expect(recording.pauseText).toBe(
      'Nothing was recorded for 31 s, shown in grey. After its last row, the recording was paused for 2 s.',
    );
  });
});
