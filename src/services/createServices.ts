import { EMPTY_REPORT_FORM, type ReportForm } from '../models/report/report';
import type { Platform } from '../platform/Platform';
import { BackgroundActivities } from './background/BackgroundActivities';
import { BuilderSender } from './builder/BuilderSender';
import { createBusServices } from './BusServices';
import {
  createCommissioningServices,
  type CommissioningServices,
} from './commissioning/CommissioningServices';
import { configureServices } from './configureServices';
import { BleScanner } from './connection/BleScanner';
import type { CoreServices } from './CoreServices';
import { DeviceScanner } from './discovery/deviceScan/DeviceScanner';
import { DeviceRecognizer } from './discovery/recognition/DeviceRecognizer';
import { RegisterScanner } from './discovery/registerScan/RegisterScanner';
import { Sniffer } from './discovery/sniffer/Sniffer';
import { DoubleTapFilter } from './DoubleTapFilter';
import { EventLog } from './events/EventLog';
import { ReadingHistory } from './history/ReadingHistory';
import { DeviceLibrary } from './library/DeviceLibrary';
import { ProfileListener } from './listen/ProfileListener';
import { Poller } from './monitor/Poller';
import { QuickMessageRunner } from './quick/QuickMessageRunner';
import { AlarmTracker } from './readings/AlarmTracker';
import { ReadingFeed } from './readings/ReadingFeed';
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

/** What every group of services is built on. */
interface BaseServices extends CoreServices {
  savedData: SavedDataStores;
}

/** The readings of a profile, and everything that keeps or changes them. */
interface ReadingServices {
  readingFeed: ReadingFeed;
  alarmTracker: AlarmTracker;
  eventLog: EventLog;
  recordingStorage: RecordingStorage;
  recorder: Recorder;
  registerWriter: RegisterWriter;
  poller: Poller;
  readingHistory: ReadingHistory;
  writeHistoryStore: WriteHistoryStore;
}

interface DiscoveryServices {
  deviceLibrary: DeviceLibrary;
  deviceRecognizer: DeviceRecognizer;
  deviceScanner: DeviceScanner;
  registerScanner: RegisterScanner;
  sniffer: Sniffer;
}

interface SlaveServices {
  slaveValueStore: SlaveValueStore;
  slaveServer: SlaveServer;
}

/** State of the screens that outlasts their components. */
interface ScreenServices {
  /** The Overlay choice of each trend. */
  overlaidIds: Store<Map<string, string[]>>;
  /** The ID of the quick message that was created last, for a Quick tab that mounts later. */
  newQuickMessageId: Store<string | null>;
  reportForm: Store<ReportForm>;
  doubleTapFilter: DoubleTapFilter;
  retainedScreens: RetainedScreens;
}

export interface Services
  extends
    BaseServices,
    ReadingServices,
    DiscoveryServices,
    SlaveServices,
    CommissioningServices,
    ScreenServices {
  logCapture: LogCapture;
  recordingGuard: RecordingGuard;
  profileListener: ProfileListener;
  builderSender: BuilderSender;
  quickMessageRunner: QuickMessageRunner;
  bleScanner: BleScanner;
  backgroundActivities: BackgroundActivities;
  storage: SavedDataStorage;
}

function createBaseServices(platform: Platform): BaseServices {
  const bus = createBusServices(platform);
  return { ...bus, platform, trafficLog: new TrafficLog(bus), savedData: createSavedDataStores() };
}

function createReadingServices(base: BaseServices): ReadingServices {
  const readingFeed = new ReadingFeed(base);
  const alarmTracker = new AlarmTracker(base, readingFeed);
  const eventLog = new EventLog(base, readingFeed, alarmTracker);
  const recordingStorage = new RecordingStorage(base.platform);
  const registerWriter = new RegisterWriter(base, readingFeed);
  return {
    readingFeed,
    alarmTracker,
    eventLog,
    recordingStorage,
    recorder: new Recorder({ ...base, readingFeed, eventLog, recordingStorage }),
    registerWriter,
    poller: new Poller(base, readingFeed),
    readingHistory: new ReadingHistory(base, readingFeed),
    writeHistoryStore: new WriteHistoryStore(base, readingFeed, registerWriter),
  };
}

function createDiscoveryServices(base: BaseServices): DiscoveryServices {
  const deviceLibrary = new DeviceLibrary(base.platform.documentFiles, base.clock);
  return {
    deviceLibrary,
    deviceRecognizer: new DeviceRecognizer(base, deviceLibrary),
    deviceScanner: new DeviceScanner(base),
    registerScanner: new RegisterScanner(base),
    sniffer: new Sniffer(base),
  };
}

function createSlaveServices(base: BaseServices, readingFeed: ReadingFeed): SlaveServices {
  const slaveValueStore = new SlaveValueStore(base, base.savedData, readingFeed);
  const slaveServer = new SlaveServer(base, base.savedData.profiles, (profile) =>
    slaveValueStore.openMemory(profile),
  );
  return { slaveValueStore, slaveServer };
}

function createScreenServices({ clock }: BaseServices): ScreenServices {
  return {
    overlaidIds: new Store(new Map<string, string[]>()),
    newQuickMessageId: new Store<string | null>(null),
    reportForm: new Store(EMPTY_REPORT_FORM),
    doubleTapFilter: new DoubleTapFilter(clock),
    retainedScreens: new RetainedScreens(),
  };
}

/** Call it once per platform: the services subscribe to it and are never disposed. */
export function createServices(platform: Platform): Services {
  const base = createBaseServices(platform);
  const reading = createReadingServices(base);
  const discovery = createDiscoveryServices(base);
  const { connection, savedData } = base;
  const { poller, readingFeed, recorder, recordingStorage, registerWriter } = reading;
  const { sniffer } = discovery;
  const logCapture = new LogCapture(base, recordingStorage, savedData.settings);
  const services = {
    ...base,
    ...reading,
    ...discovery,
    ...createSlaveServices(base, readingFeed),
    ...createCommissioningServices({ ...base, poller, registerWriter }),
    ...createScreenServices(base),
    logCapture,
    recordingGuard: new RecordingGuard(recorder, logCapture, connection),
    profileListener: new ProfileListener({ ...base, sniffer, recorder }, readingFeed),
    builderSender: new BuilderSender(base),
    quickMessageRunner: new QuickMessageRunner(base),
    bleScanner: new BleScanner(platform),
    backgroundActivities: new BackgroundActivities(platform, connection),
    storage: new SavedDataStorage(platform.documentFiles, savedData),
  };
  configureServices(services);
  return services;
}
