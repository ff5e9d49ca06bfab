import { isUnanswered } from '../../modbus/pdu/readResult';
import type { EventChange, EventList } from '../../models/events/EventList';
import { getSlaveStatistics } from '../../models/monitor/linkStatistics';
import type { RegisterReading } from '../../models/monitor/reading';
import { formatRecordingHeader, formatRecordingRow } from '../../models/monitor/readingCsv';
import { isUnresponsiveStatus } from '../../models/monitor/slaveHealth';
import type { StorageFailure } from '../../models/recording/recordingEnd';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { AddressNotation } from '../../models/text/address';
import type { Unsubscribe } from '../../platform/EventSource';
import { AscendingClock } from '../AscendingClock';
import { Heartbeat } from '../background/Heartbeat';
import type { CoreServices } from '../CoreServices';
import type { EventLog } from '../events/EventLog';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { EventFileWriter } from './eventFile';
import { RecordingRowWriter } from './RecordingRowWriter';
import type { RecordingStorage } from './RecordingStorage';

/** A longer suspension is marked in the recording. */
const MAX_HEARTBEAT_GAP_MS = 5000;

export interface RecordingServices extends CoreServices {
  readingFeed: ReadingFeed;
  eventLog: EventLog;
  recordingStorage: RecordingStorage;
}

/** Writes one recording: a row for each cycle of the feed, an empty row for each gap, and the events. */
export class RecordingSession {
  private readonly rowClock: AscendingClock;
  private readonly startMs: number;
  private readonly createdName: Promise<string>;
  private readonly rowWriter: RecordingRowWriter;
  private readonly eventWriter: EventFileWriter;
  private readonly subscriptions: Unsubscribe[];
  private lastRowMs: number | null = null;
  private readonly heartbeat: Heartbeat;

  constructor(
    private readonly services: RecordingServices,
    profile: Profile,
    readonly registers: RegisterDef[],
    notation: AddressNotation,
    onFailure: (failure: StorageFailure) => void,
  ) {
    const { clock, connection, platform, readingFeed, eventLog, recordingStorage } = services;
    // What the feed's services hold back is from before the recording.
    readingFeed.requestFlush();
    this.rowClock = new AscendingClock(services);
    const startedAt = this.rowClock.readEpochMs();
    this.startMs = startedAt;
    this.heartbeat = new Heartbeat(clock, this.rowClock, MAX_HEARTBEAT_GAP_MS, (gapMs) => {
      const { source, pauseReason } = readingFeed.getState();
      // A listener goes on watching the bus while it waits for the master.
      if (pauseReason === null || (source === 'listener' && pauseReason !== 'disconnected')) {
        readingFeed.addSuspension(gapMs);
      }
    });
    const columns = registers.map((register) => ({
      registerId: register.id,
      slaveId: getSlaveId(profile, register),
    }));
    this.createdName = recordingStorage.createRecording(
      { profileName: profile.name, startedAt, columns },
      formatRecordingHeader(registers, notation),
    );
    this.rowWriter = new RecordingRowWriter(clock, recordingStorage, this.createdName, onFailure);
    this.eventWriter = new EventFileWriter(
      clock,
      platform.recordingFiles,
      this.createdName,
      startedAt,
      new Set(columns.map(({ slaveId }) => slaveId)),
      (eventList) => this.addUnknownStates(eventList),
    );
    for (const details of eventLog.listOngoingDetails()) {
      this.eventWriter.applyChange({ phase: 'started', details }, startedAt);
    }
    // A row has only the readings of its cycle, so these values must be read again.
    const expireOnceValues = (): void =>
      readingFeed.expireValues(({ readMode }) => readMode === 'once');
    expireOnceValues();
    this.subscriptions = [
      this.rowClock.unsubscribe,
      readingFeed.demand.addRegisters('recorded', profile.id, registers),
      readingFeed.on('cycle', (readings, ageMs) => this.addCycle(readings, ageMs)),
      // An edit can restart the cycle, whose readings then get no row.
      readingFeed.on('profileChange', expireOnceValues),
      ...this.trackSlaveReads(profile),
      readingFeed.on('pause', (_reason, ageMs) => this.addGap(ageMs)),
      readingFeed.on('resume', () => this.heartbeat.resetGap()),
      eventLog.on('change', (change) => this.addEventChange(change)),
      // An answer ends an unknown state without a change of the event log.
      readingFeed.on('healthChange', () => this.eventWriter.scheduleSave()),
      // A suspended app can receive a disconnection or a response before any of its timers fires.
      connection.subscribe(() => this.heartbeat.checkGap()),
      readingFeed.on('beforeResult', () => this.heartbeat.checkGap()),
      readingFeed.on('flush', () => this.heartbeat.checkGap()),
    ];
  }

  hasRows(): boolean {
    return this.lastRowMs !== null;
  }

  /** A recording without rows is deleted. */
  async closeFiles(): Promise<void> {
    const { eventLog, readingFeed, recordingStorage } = this.services;
    readingFeed.requestFlush();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.heartbeat.stop();
    eventLog.listInterruptions().forEach((change) => this.addEventChange(change));
    await this.eventWriter.closeFile();
    await this.rowWriter.closeFile();
    if (!this.hasRows()) {
      await this.createdName
        .then((name) => recordingStorage.deleteRecording(name))
        // The file was never created, or it stays in the list, where the user can delete it.
        .catch(() => undefined);
    }
  }

  /** A missed response counts only as part of an outage. Alone, it would give an availability of 100%. */
  private trackSlaveReads(profile: Profile): Unsubscribe[] {
    const { readingFeed } = this.services;
    // A slave that is read only once shows nothing about the rest of the recording.
    const cyclicRegisters = profile.registers.filter(({ readMode }) => readMode === 'cycle');
    const cyclicSlaveIds = new Set(
      cyclicRegisters.map((register) => getSlaveId(profile, register)),
    );
    const addRead = (slaveId: number, isAnswered: boolean): void => {
      const { health } = getSlaveStatistics(readingFeed.statistics.getState(), slaveId);
      const isCyclic = cyclicSlaveIds.has(slaveId) || readingFeed.getState().source === 'listener';
      if (isCyclic && (isAnswered || isUnresponsiveStatus(health))) {
        this.eventWriter.markSlaveRead(slaveId);
      }
    };
    return [
      readingFeed.on('result', (slaveId, result) => addRead(slaveId, !isUnanswered(result))),
      // The health changes after the result of the read that starts an outage.
      readingFeed.on('healthChange', (slaveId) => addRead(slaveId, false)),
    ];
  }

  private addEventChange(change: EventChange): void {
    const nowMs = this.rowClock.readEpochMs();
    // A missed response is reported only after its repeats, so it can precede the recording.
    if (change.phase !== 'instant' || nowMs - (change.ageMs ?? 0) >= this.startMs) {
      this.eventWriter.applyChange(change, nowMs);
    }
  }

  /** A recording that is opened in progress, or is never closed, must not count them as available. */
  private addUnknownStates(eventList: EventList): void {
    for (const change of this.services.eventLog.listUnknownStateStarts()) {
      eventList.applyChange(change, this.rowClock.readEpochMs());
    }
  }

  private addCycle(readings: ReadonlyMap<string, RegisterReading>, ageMs: number): void {
    // A cycle that spans a suspension has readings from long before the time of its row.
    if (!this.heartbeat.checkGap()) {
      this.addRow(readings, ageMs);
    }
  }

  private addGap(ageMs: number): void {
    // describePauses can divide merged pauses at the last row only if none of them starts after it.
    if (this.hasRows()) {
      this.addRow(new Map(), ageMs);
    }
    // Timers may stop during the pause, and Android may end the process.
    this.rowWriter.flushRows();
    this.eventWriter.saveEvents();
  }

  /** Row times never decrease, because RecordingRowReader finds a row by a binary search. */
  private addRow(readings: ReadonlyMap<string, RegisterReading>, ageMs: number): void {
    const timeMs = Math.max(this.rowClock.readEpochMs() - ageMs, this.lastRowMs ?? this.startMs);
    this.rowWriter.addRow(
      formatRecordingRow(timeMs, this.registers, (id) => readings.get(id) ?? null),
    );
    this.lastRowMs = timeMs;
  }
}
