import { buildProfile } from '../../../test/helpers/data/profiles';
import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { formatEntryText } from '../../models/terminal/logText';

const PRESSURE = { label: 'Pressure', unit: 'bar', alarmLow: 2, alarmHigh: 6 };

function getAlarmLines(trafficLog) {
  return trafficLog
    .getEntries()
    .map((entry) => formatEntryText(entry, 'hex', 'zeroBased'))
    .filter((line) => line.includes('limits'));
}

it('treats a value equal to a limit as within the limits', async () => {
  const { pollWords, trafficLog } = await startMonitorServices([PRESSURE]);

  await pollWords(2, 6);

  expect(getAlarmLines(trafficLog)).toEqual([]);
});

it('logs each crossing once', async () => {
  const { pollWords, trafficLog } = await startMonitorServices([PRESSURE]);

  await pollWords(7, 8, 1, 4, 4);

  expect(getAlarmLines(trafficLog)).toEqual([
    'INFO High: Pressure is 7 bar (limits: 2 to 6 bar)',
    'INFO Low: Pressure is 1 bar (limits: 2 to 6 bar)',
    'INFO Back inside limits: Pressure is 4 bar (limits: 2 to 6 bar)',
  ]);
});

it('names the group of a label that two groups share', async () => {
  const { pollWords, trafficLog } = await startMonitorServices([
    { ...PRESSURE, group: 'Inlet' },
    { label: 'Pressure', group: 'Outlet', address: 1 },
  ]);

  await pollWords(7);

  expect(getAlarmLines(trafficLog)[0]).toContain('High: Pressure (Inlet) is 7 bar');
});

it('does not count a failed reading as an alarm', async () => {
  const { pollWords, platform, alarmTracker } = await startMonitorServices([PRESSURE]);
  await pollWords(7);

  platform.bus.faults.corruptNextCrc();
  await pollWords(7);
  expect(alarmTracker.alarmIds.getState()).toHaveLength(0);
});

it('does not log a crossing again after a failed reading', async () => {
  const { pollWords, platform, trafficLog } = await startMonitorServices([PRESSURE]);
  await pollWords(7);

  platform.bus.faults.corruptNextCrc();
  await pollWords(7, 7, 7);
  expect(getAlarmLines(trafficLog)).toHaveLength(1);
});

it('counts NaN as an alarm', async () => {
  const { pollWords, alarmTracker } = await startMonitorServices([
    { dataType: 'float32', alarmHigh: 6 },
  ]);
  await pollWords([0x7fc0, 0]);
  expect(alarmTracker.alarmIds.getState()).toHaveLength(1);
});

it('counts no alarm once an edit puts the value inside its limits', async () => {
  const { pollWords, savedData, alarmTracker } = await startMonitorServices([PRESSURE]);
  await pollWords(7);
  savedData.profiles.setState([buildProfile([{ ...PRESSURE, alarmHigh: 8 }])]);
  expect(alarmTracker.alarmIds.getState()).toHaveLength(0);
});

it('counts no alarm after a stop', async () => {
  const { pollWords, poller, alarmTracker } = await startMonitorServices([PRESSURE]);
  await pollWords(7);
  poller.stop();
  expect(alarmTracker.alarmIds.getState()).toHaveLength(0);
});
