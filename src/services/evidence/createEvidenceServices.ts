import { EMPTY_REPORT_FORM, type ReportForm } from '../../models/report/report';
import type { CoreServices } from '../CoreServices';
import { ReadingHistory } from '../history/ReadingHistory';
import { AlarmTracker } from '../monitor/AlarmTracker';
import type { MonitorServices } from '../monitor/createMonitorServices';
import { Recorder } from '../recording/Recorder';
import { RecordingStorage } from '../recording/RecordingStorage';
import { Store } from '../Store';

export interface EvidenceServices {
  readingHistory: ReadingHistory;
  alarmTracker: AlarmTracker;
  recordingStorage: RecordingStorage;
  recorder: Recorder;
  /** Outlasts the Report screen, so that leaving it loses no text. */
  reportForm: Store<ReportForm>;
}

export function createEvidenceServices(
  dependencies: CoreServices & MonitorServices,
): EvidenceServices {
  const { poller, platform } = dependencies;
  const recordingStorage = new RecordingStorage(platform);
  return {
    readingHistory: new ReadingHistory(poller),
    alarmTracker: new AlarmTracker(dependencies, poller),
    recordingStorage,
    recorder: new Recorder(dependencies, poller, recordingStorage),
    reportForm: new Store(EMPTY_REPORT_FORM),
  };
}
