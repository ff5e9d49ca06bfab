import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { describeEvent } from '../../models/events/describeEvent';
import { formatAvailability, listAvailabilities } from '../../models/recording/availability';
import { readRecordingSummary } from './readRecording';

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
