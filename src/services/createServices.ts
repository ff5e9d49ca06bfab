import { EMPTY_REPORT_FORM, type ReportForm } from '../models/report/report';
import type { Platform } from '../platform/Platform';
import { BackgroundActivities } from './background/BackgroundActivities';
import { BuilderSender } from './builder/BuilderSender';
import { createBusServices } from './BusServices';
import {
  createCommissioningServices,
  type CommissioningServices,
} from './commissioning/CommissioningServices';
import { BleScanner } from './connection/BleScanner';
import type { CoreServices } from './CoreServices';
import { DeviceScanner } from './discovery/deviceScan/DeviceScanner';
import { DeviceRecognizer } from './discovery/recognition/DeviceRecognizer';
import { RegisterScanner } from './discovery/registerScan/RegisterScanner';
import { Sniffer } from './discovery/sniffer/Sniffer';
import { DoubleTapFilter } from './DoubleTapFilter';
import { EventLog } from './events/EventLog';
import { ReadingHistory } from './history/ReadingHistory';
import { keepAwakeWhile } from './keepAwakeWhile';
import { DeviceLibrary } from './library/DeviceLibrary';
import { ProfileListener } from './listen/ProfileListener';
import { Poller } from './monitor/Poller';
import { QuickMessageRunner } from './quick/QuickMessageRunner';
import { AlarmTracker } from './readings/AlarmTracker';
import { ReadingFeed } from './readings/ReadingFeed';
import { configureUnattendedRecording } from './recording/configureUnattendedRecording';
import { Recorder } from './recording/Recorder';
import { RecordingGuard } from './recording/RecordingGuard';
import { RecordingStorage } from './recording/RecordingStorage';
import { WriteHistoryStore } from './report/WriteHistoryStore';
import { RetainedScreens } from './RetainedScreens';
import { SlaveServer } from './slave/SlaveServer';
import { SlaveValueStore } from './slave/SlaveValueStore';
import { SavedDataStorage } from './storage/SavedDataStorage';
import { createSavedDataStores, type SavedDataStores } from './storage/savedDataStores';
import { Store } from './Store';
import { LogCapture } from './terminal/LogCapture';
import { TrafficLog } from './terminal/TrafficLog';
import { RegisterWriter } from './writes/RegisterWriter';

export interface Services extends CoreServices, CommissioningServices {
  savedData: SavedDataStores;
  storage: SavedDataStorage;
  backgroundActivities: BackgroundActivities;
  deviceLibrary: DeviceLibrary;
  deviceRecognizer: DeviceRecognizer;
  bleScanner: BleScanner;
  builderSender: BuilderSender;
  quickMessageRunner: QuickMessageRunner;
  deviceScanner: DeviceScanner;
  registerScanner: RegisterScanner;
  sniffer: Sniffer;
  slaveValueStore: SlaveValueStore;
  slaveServer: SlaveServer;
  readingFeed: ReadingFeed;
  poller: Poller;
  profileListener: ProfileListener;
  registerWriter: RegisterWriter;
  writeHistoryStore: WriteHistoryStore;
  readingHistory: ReadingHistory;
  /** The Compare choice of each trend, which outlasts its screen. */
  comparedIds: Store<Map<string, string[]>>;
  alarmTracker: AlarmTracker;
  eventLog: EventLog;
  recordingStorage: RecordingStorage;
  recorder: Recorder;
  recordingGuard: RecordingGuard;
  logCapture: LogCapture;
  /** Outlasts the Report screen, so that leaving it loses no text. */
  reportForm: Store<ReportForm>;
  doubleTapFilter: DoubleTapFilter;
  retainedScreens: RetainedScreens;
}

function applySettings(services: Services): void {
  const settings = services.savedData.settings.getState();
  services.requestQueue.applySettings(settings);
  services.trafficLog.applySettings(settings);
  services.quickMessageRunner.applySettings(settings);
  services.alarmTracker.applySettings(settings);
}

function registerKeepAwakeConditions(services: Services): void {
  const { display } = services.platform;
  keepAwakeWhile(display, services.savedData.settings, ({ keepAwake }) => keepAwake);
  keepAwakeWhile(display, services.snapshotLoader, ({ status }) =>
    ['comparing', 'writing'].includes(status),
  );
  keepAwakeWhile(display, services.quickMessageRunner, (runs) => runs.some((run) => run.isRunning));
}

function registerBackgroundActivities({
  backgroundActivities,
  slaveServer,
  sniffer,
  logCapture,
}: Services): void {
  backgroundActivities.registerActivity(slaveServer, ({ status, profileId, slaveIds }) =>
    status === 'stopped' || profileId === null ? null : { kind: 'slave', profileId, slaveIds },
  );
  backgroundActivities.registerActivity(sniffer, ({ status }) =>
    status === 'stopped' ? null : { kind: 'listen' },
  );
  backgroundActivities.registerActivity(logCapture, ({ isCapturing }) =>
    isCapturing ? { kind: 'capture' } : null,
  );
}

function configureOtherMasterGuard({ requestQueue, readingFeed }: Services): void {
  const guard = requestQueue.otherMasterGuard;
  readingFeed.on('start', () => guard.revokeConsent());
  readingFeed.on('stop', () => guard.revokeConsent());
}

/** The initial values become the kept ones at a start, and a stop saves the master's last writes. */
function saveSlaveValuesOnStartAndStop({ slaveServer, slaveValueStore }: Services): void {
  slaveServer.subscribe(() => {
    const { status, profileId } = slaveServer.getState();
    if (status !== 'serving' && profileId !== null) {
      slaveValueStore.saveValues(profileId);
    }
  });
}

/** Call it once per platform: the services subscribe to it and are never disposed. */
export function createServices(platform: Platform): Services {
  const savedData = createSavedDataStores();
  const bus = createBusServices(platform);
  const core = { ...bus, platform, trafficLog: new TrafficLog(bus) };
  const readingFeed = new ReadingFeed({ ...bus, savedData });
  const alarmTracker = new AlarmTracker(core, readingFeed);
  const eventLog = new EventLog({ ...bus, savedData }, readingFeed, alarmTracker);
  const recordingStorage = new RecordingStorage(platform);
  const deviceLibrary = new DeviceLibrary(platform.documentFiles, platform.clock);
  const recorder = new Recorder({ ...core, readingFeed, eventLog, recordingStorage });
  const logCapture = new LogCapture(core, recordingStorage, savedData.settings);
  const poller = new Poller({ ...bus, savedData }, readingFeed);
  const registerWriter = new RegisterWriter(core, readingFeed);
  const slaveValueStore = new SlaveValueStore(platform.clock, savedData, readingFeed);
  const sniffer = new Sniffer(core);
  const services = {
    ...core,
    savedData,
    storage: new SavedDataStorage(platform.documentFiles, savedData),
    backgroundActivities: new BackgroundActivities(platform, bus.connection),
    deviceLibrary,
    deviceRecognizer: new DeviceRecognizer(bus, deviceLibrary),
    bleScanner: new BleScanner(platform),
    builderSender: new BuilderSender(core),
    quickMessageRunner: new QuickMessageRunner(core),
    deviceScanner: new DeviceScanner(core),
    registerScanner: new RegisterScanner(core),
    sniffer,
    slaveValueStore,
    slaveServer: new SlaveServer(bus, savedData.profiles, (profile) =>
      slaveValueStore.openMemory(profile),
    ),
    readingFeed,
    poller,
    profileListener: new ProfileListener({ ...bus, savedData, sniffer, recorder }, readingFeed),
    registerWriter,
    writeHistoryStore: new WriteHistoryStore({ ...bus, savedData }, readingFeed, registerWriter),
    ...createCommissioningServices({ ...bus, savedData, poller, registerWriter }),
    readingHistory: new ReadingHistory(core, readingFeed),
    comparedIds: new Store(new Map<string, string[]>()),
    alarmTracker,
    eventLog,
    recordingStorage,
    recorder,
    recordingGuard: new RecordingGuard(recorder, logCapture, bus.connection),
    logCapture,
    reportForm: new Store(EMPTY_REPORT_FORM),
    doubleTapFilter: new DoubleTapFilter(),
    retainedScreens: new RetainedScreens(),
  };
  registerKeepAwakeConditions(services);
  configureUnattendedRecording(services);
  registerBackgroundActivities(services);
  configureOtherMasterGuard(services);
  saveSlaveValuesOnStartAndStop(services);
  savedData.settings.subscribe(() => applySettings(services));
  // A failed save is repeated when the user returns from freeing storage.
  platform.lifecycle.on('foreground', () => services.storage.saveChanges());
  return services;
}
