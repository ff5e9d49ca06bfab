import { connectFakeBus } from '../dev/fakes/connectFakeBus';
import { createPollingServices } from '../dev/headless/pollCycles';
import { createSimpleSlave } from '../dev/simulator/simpleSlave';
import { EventLog } from '../src/services/events/EventLog';
import { ReadingHistory } from '../src/services/history/ReadingHistory';
import { AlarmTracker } from '../src/services/readings/AlarmTracker';
import { Recorder } from '../src/services/recording/Recorder';
import { RecordingStorage } from '../src/services/recording/RecordingStorage';
import { WriteHistoryStore } from '../src/services/report/WriteHistoryStore';
import { TrafficLog } from '../src/services/terminal/TrafficLog';
import { RegisterWriter } from '../src/services/writes/RegisterWriter';
import { buildProfile, runUntilCycleEnd } from './pollingFixture';

/** Starts a Poller and the services that use its readings, on a bus with slaves 1 and 2. */
export async function startMonitorServices(registers, profileFields = {}) {
  const slaves = [createSimpleSlave(1), createSimpleSlave(2)];
  const bus = await connectFakeBus({ slaves, recordsTraffic: false });
  const profile = buildProfile(registers, profileFields);
  const core = createPollingServices({ ...bus, trafficLog: new TrafficLog(bus) }, profile);
  const { readingFeed } = core;
  const alarmTracker = new AlarmTracker(core, readingFeed);
  const eventLog = new EventLog(core, readingFeed, alarmTracker);
  const recordingStorage = new RecordingStorage(core.platform);
  const registerWriter = new RegisterWriter(core, readingFeed);
  const services = {
    ...core,
    recordingStorage,
    registerWriter,
    writeHistoryStore: new WriteHistoryStore(core, readingFeed, registerWriter),
    readingHistory: new ReadingHistory(core, readingFeed),
    alarmTracker,
    eventLog,
    recorder: new Recorder({ ...core, eventLog, recordingStorage }),
  };

  /** Runs one cycle for each item: the word, or words, that slave 1 then holds from address 0. */
  async function pollWords(...cycles: (number | number[])[]) {
    for (const words of cycles) {
      slaves[0].holdingRegisters.setValues(0, [words].flat());
      await runUntilCycleEnd(core);
    }
  }

  core.poller.start(profile.id);
  return { ...services, profile, slaves, pollWords };
}
