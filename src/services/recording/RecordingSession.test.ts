import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { startRecording, stopAndReadRecording } from '../../../test/helpers/services/recording';
import { describeEvent } from '../../models/events/describeEvent';
import { formatAvailability, listAvailabilities } from '../../models/recording/availability';
import { readRecordingSummary } from './readRecording';
import { RecordingStorage } from './RecordingStorage';

/** Records for 10 s from now, and resolves to the summary of that recording. */
async function recordSummary({ platform, recorder, recordingStorage }) {
  recorder.start('zeroBased');
  await platform.fakeClock.advanceTime(10_000);
  recorder.stop();
  await platform.fakeClock.advanceTime(0);
  const [recording] = await recordingStorage.listRecordings();
  return readRecordingSummary(platform, recording, {});
}

it('does not count the time before the first request as available for a slave that never answered', async () => {
  const services = await startMonitorServices([0, { slaveId: 8 }, { slaveId: 9 }]);

  const slaves = listAvailabilities(await recordSummary(services));

  expect(slaves.map(({ ratio }) => formatAvailability(ratio))).toEqual(['0%', '0%', '100%']);
});

it('lists an alarm that began before the recording with its value at the start', async () => {
  const services = await startMonitorServices([{ label: 'Flow', alarmHigh: 80 }]);
  await services.pollWords(81, 95);

  const { events } = await recordSummary(services);

  expect(events.map((event) => describeEvent(event).title)).toEqual(['Flow too high: 95']);
});

it('gives no availability to a slave whose registers are read only once', async () => {
  const services = await startMonitorServices([0, { slaveId: 2, readMode: 'once' }]);

  const slaves = listAvailabilities(await recordSummary(services));

  expect(slaves.map(({ slaveId }) => slaveId)).toEqual([1]);
});

it('does not list a missed response from before its start', async () => {
  const services = await startMonitorServices([0]);
  await services.pollWords(1);
  services.platform.bus.faults.dropNextResponse();
  services.platform.bus.faults.delayNextResponse(900);
  // The repeat of the missed read is outstanding after this time.
  await services.platform.fakeClock.advanceTime(2500);

  expect((await recordSummary(services)).events).toEqual([]);
});

it('does not list an earlier alarm of a register that now fails', async () => {
  const services = await startMonitorServices([{ label: 'Flow', alarmHigh: 80 }]);
  await services.pollWords(81);
  jest.spyOn(services.platform.bus.faults, 'takeNextFault').mockReturnValue({ exceptionCode: 4 });
  await services.platform.fakeClock.advanceTime(60_000);

  const { events } = await recordSummary(services);

  expect(events.map(({ details }) => details.kind)).toEqual(['error']);
});

it('lists no outage for a slave that got no request after a pause', async () => {
  const services = await startRecording([0, { slaveId: 9 }], { timeoutMs: 3000 });
  const { fakeClock, lifecycle } = services.platform;
  await fakeClock.advanceTime(14_000);
  lifecycle.enterBackground();

  fakeClock.setEpochMs(services.clock.getEpochMs() + 600_000);
  await fakeClock.advanceTime(5000);

  const { eventTexts, availabilities } = await stopAndReadRecording(services);
  expect(eventTexts.at(-1)).toMatch(/^Slave 9: State unknown. For at least [45] s$/);
  expect(formatAvailability(availabilities[0].ratio)).toBe('0%');
});

it('records a value that is read once, although an edit restarts the first cycle', async () => {
  const services = await startRecording([{ readMode: 'once' }, { slaveId: 9 }]);
  const { platform, profile, savedData, slaves } = services;
  slaves[0].holdingRegisters.setValues(0, [42]);
  await platform.fakeClock.advanceTime(500);

  savedData.profiles.setState([{ ...profile, pollMs: 2000 }]);
  await platform.fakeClock.advanceTime(10_000);

  expect((await stopAndReadRecording(services)).cells).toContain('42');
});

it.each([{ isStarred: true }, { alarmHigh: 80 }])(
  'writes the row of the cycle that is in progress during the edit %j',
  async (changes) => {
    // A cycle takes about 6 s.
    const services = await startRecording([0, 50, 100], { requestGapMs: 2000 });
    const { platform, profile, savedData } = services;
    await platform.fakeClock.advanceTime(3500);

    const registers = profile.registers.map((register) => ({ ...register, ...changes }));
    savedData.profiles.setState([{ ...profile, registers, updatedAt: 1 }]);
    await platform.fakeClock.advanceTime(3000);

    expect((await services.stopAndGetRows()).at(-1)).toMatch(/^\d+,\d+,\d+$/);
  },
);

it('lists an outage although the profile is renamed after each timeout', async () => {
  const services = await startRecording([0]);
  const { platform, pollWords, profile, savedData, slaves } = services;
  await pollWords(1);

  slaves[0].isSilent = true;
  for (let index = 0; index < 5; index++) {
    savedData.profiles.setState([{ ...profile, name: `Boiler ${index}` }]);
    await platform.fakeClock.advanceTime(1500);
  }

  const { eventTexts } = await stopAndReadRecording(services);
  expect(eventTexts).toEqual([expect.stringMatching(/^Slave 1 stopped answering/)]);
});

it('gives no minimum duration to an event that was ongoing when the process ended', async () => {
  const { platform, pollWords } = await startRecording([{ label: 'Flow', alarmHigh: 80 }]);
  await pollWords(81);
  jest.spyOn(platform.bus.faults, 'takeNextFault').mockReturnValue({ exceptionCode: 4 });
  await platform.fakeClock.advanceTime(60_000);

  const [recording] = await new RecordingStorage(platform).listRecordings();
  const { events } = await readRecordingSummary(platform, recording, {});

  expect(describeEvent(events[0]).detail).toMatch(/^No end seen by [\d:]{8}$/);
});

it('is ended by an edit that stops the cyclic reads of a recorded register', async () => {
  const { recorder, profile } = await startRecording([0]);
  const registers = [{ ...profile.registers[0], readMode: 'once' }];

  expect(recorder.isEndedByEdit({ ...profile, registers })).toBe(true);
});

it('continues with a value in each row after a register changes from one read to cyclic reads', async () => {
  const services = await startRecording([{ readMode: 'once' }, 1]);
  const { platform, profile, savedData, slaves } = services;
  await platform.fakeClock.advanceTime(3000);
  slaves[0].holdingRegisters.setValues(0, [42]);

  const registers = profile.registers.map((register) => ({ ...register, readMode: 'cycle' }));
  savedData.profiles.setState([{ ...profile, registers }]);
  await platform.fakeClock.advanceTime(5000);

  expect((await stopAndReadRecording(services)).cells.slice(-3)).toEqual(['42', '42', '42']);
});

it('dates a write at its transmission, although a pause delays its result', async () => {
  const services = await startRecording([0], {}, { isServiceDenied: true });
  const { fakeClock, lifecycle } = services.platform;
  await fakeClock.advanceTime(2500);

  void services.requestQueue.send({ slaveId: 9, fc: 6, address: 0, quantity: 1, values: [99] });
  await fakeClock.advanceTime(100);
  lifecycle.enterBackground();
  await fakeClock.advanceTime(600_000);
  lifecycle.enterForeground();
  await fakeClock.advanceTime(3000);

  expect((await stopAndReadRecording(services)).eventStartsMs).toEqual([2500, 2600]);
});

describe('in progress, with a slave that has been out since before a pause', () => {
  let services;

  async function readWorstRatio() {
    const [recording] = await services.recordingStorage.listRecordings();
    const summary = await readRecordingSummary(services.platform, recording, {});
    return listAvailabilities(summary)[0].ratio;
  }

  beforeEach(async () => {
    services = await startRecording([0, { slaveId: 2 }], { timeoutMs: 3000 });
    const { fakeClock, lifecycle } = services.platform;
    services.slaves[1].isSilent = true;
    await fakeClock.advanceTime(14_000);
    lifecycle.enterBackground();
    fakeClock.setEpochMs(services.clock.getEpochMs() + 600_000);
    await fakeClock.advanceTime(5000);
  });

  it('does not count the time before its next request as available', async () => {
    expect(await readWorstRatio()).toBe(0);
  });

  it('counts the time after its next answer as available', async () => {
    services.slaves[1].isSilent = false;
    await services.platform.fakeClock.advanceTime(60_000);

    expect(await readWorstRatio()).toBeCloseTo(0.82, 1);
  });
});
