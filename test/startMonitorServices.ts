import { connectFakeBus } from '../dev/fakes/connectFakeBus';
import { createSimpleSlave } from '../dev/simulator/simpleSlave';
import { ReadingHistory } from '../src/services/history/ReadingHistory';
import { AlarmTracker } from '../src/services/monitor/AlarmTracker';
import { Poller } from '../src/services/monitor/Poller';
import { RegisterWriter } from '../src/services/monitor/RegisterWriter';
import { Recorder } from '../src/services/recording/Recorder';
import { RecordingStorage } from '../src/services/recording/RecordingStorage';
import { TrafficLog } from '../src/services/terminal/TrafficLog';
import { buildProfile } from './pollingFixture';

/** Starts a Poller and the services that listen to it, on a bus with slaves 1 and 2. */
export async function startMonitorServices(registers, profileFields = {}) {
  const slaves = [createSimpleSlave(1), createSimpleSlave(2)];
  const bus = await connectFakeBus({ slaves, recordsTraffic: false });
  const core = { ...bus, trafficLog: new TrafficLog(bus) };
  const poller = new Poller(core);
  const recordingStorage = new RecordingStorage(core.platform);
  const services = {
    ...core,
    poller,
    recordingStorage,
    registerWriter: new RegisterWriter(core, poller),
    readingHistory: new ReadingHistory(poller),
    alarmTracker: new AlarmTracker(core, poller),
    recorder: new Recorder(core, poller, recordingStorage),
  };

  /** Runs one cycle for each item: the word, or words, that slave 1 then holds from address 0. */
  async function pollWords(...cycles: (number | number[])[]) {
    for (const words of cycles) {
      slaves[0].holdingRegisters.setValues(0, [words].flat());
      let unsubscribe;
      await core.platform.fakeClock.runUntilSettled(
        new Promise((resolve) => (unsubscribe = poller.on('cycle', resolve))),
      );
      unsubscribe();
    }
  }

  const profile = buildProfile(registers, profileFields);
  poller.start(profile);
  return { ...services, profile, slaves, pollWords };
}
