import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import type { ModbusRequest } from '../../modbus/pdu/request';
import { wasTransmitted, type ModbusResult } from '../../modbus/pdu/result';
import type { RegisterWrite } from '../../models/monitor/registerWrite';
import { appendRecord, mergeRecord } from '../../models/report/writeHistory';
import {
  completeWriteRecord,
  createWriteRecord,
  isRecordedRequest,
  type RecordedRequest,
} from '../../models/report/writeRecord';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import { isSameBusConfig } from '../../models/schema/serialConfig';
import type { WriteHistory, WriteRecord } from '../../models/schema/writeHistory';
import type { CancelTimer } from '../../platform/Clock';
import { getBusConfig, type ConnectionState } from '../connection/connectionState';
import type { MonitorServices, ReadingFeed } from '../readings/ReadingFeed';
import type { RegisterWriter } from '../writes/RegisterWriter';

/** Repeat and a snapshot write many times a second, so the writes of this interval share a save. */
const SAVE_INTERVAL_MS = 2000;

function hasSlave(profile: Profile, slaveId: number): boolean {
  return (
    slaveId === BROADCAST_SLAVE_ID ||
    profile.registers.some((register) => getSlaveId(profile, register) === slaveId)
  );
}

/** Serial settings that the profile or the connection does not know count as equal. */
function matchesConnection({ serialConfig, framing }: Profile, state: ConnectionState): boolean {
  const config = state.transport === 'usb' && serialConfig !== null ? serialConfig : state.config;
  return isSameBusConfig({ ...config, framing }, getBusConfig(state));
}

/**
 * Keeps the writes to each profile's slaves until the user clears them. It takes them from the
 * request queue, so no tool has to report its own.
 */
export class WriteHistoryStore {
  /** By profile ID. They are newer than those in savedData. */
  private readonly unsavedHistories = new Map<string, WriteHistory>();
  /** The records that wait for the read-back of their register. */
  private readonly pendingRecords = new WeakMap<ModbusRequest, WriteRecord>();
  /** The profiles that Monitor has shown live since the connection opened. */
  private readonly monitoredIds = new Set<string>();
  private savedAtMs = -Infinity;
  private cancelSave: CancelTimer | null = null;

  constructor(
    private readonly services: MonitorServices,
    feed: ReadingFeed,
    private readonly writer: RegisterWriter,
  ) {
    const { connection, lifecycle, requestQueue, savedData } = services;
    requestQueue.on('result', (request, result) => {
      if (isRecordedRequest(request) && wasTransmitted(result)) {
        this.addWrite(request, result);
      }
    });
    writer.on('write', (profile, write) => this.completeWrite(profile, write));
    feed.subscribe(() => {
      const { status, profileId } = feed.getState();
      if (status === 'running' && profileId !== null) {
        this.monitoredIds.add(profileId);
      }
    });
    connection.on('closed', () => this.monitoredIds.clear());
    lifecycle.on('background', () => this.saveHistories());
    let previousProfiles = savedData.profiles.getState();
    savedData.profiles.subscribe(() => {
      const ids = new Set(savedData.profiles.getState().map(({ id }) => id));
      previousProfiles.filter(({ id }) => !ids.has(id)).forEach(({ id }) => this.clearHistory(id));
      previousProfiles = savedData.profiles.getState();
    });
  }

  /** Includes the writes that savedData.writeHistories gets only with the next save. */
  getHistory(profileId: string): WriteHistory {
    const savedHistories = this.services.savedData.writeHistories.getState();
    const history =
      this.unsavedHistories.get(profileId) ?? savedHistories.find(({ id }) => id === profileId);
    return history ?? { id: profileId, records: [], droppedCount: 0 };
  }

  clearHistory(profileId: string): void {
    const { writeHistories } = this.services.savedData;
    this.unsavedHistories.delete(profileId);
    writeHistories.setState(writeHistories.getState().filter(({ id }) => id !== profileId));
  }

  private addWrite(request: RecordedRequest, result: ModbusResult): void {
    const { clock, savedData } = this.services;
    const ts = clock.getEpochMs();
    const writerProfile = this.writer.findRequestProfile(request);
    if (writerProfile === null) {
      for (const profile of this.findSlaveProfiles(request.slaveId)) {
        const record = createWriteRecord(profile, request, result, ts);
        this.unsavedHistories.set(profile.id, mergeRecord(this.getHistory(profile.id), record));
      }
    } else if (savedData.profiles.getState().some(({ id }) => id === writerProfile.id)) {
      const { id } = writerProfile;
      const record = createWriteRecord(writerProfile, request, result, ts);
      this.pendingRecords.set(request, record);
      this.unsavedHistories.set(id, appendRecord(this.getHistory(id), record));
    }
    this.scheduleSave();
  }

  private completeWrite({ id }: Profile, write: RegisterWrite): void {
    const history = this.getHistory(id);
    const pendingRecord = this.pendingRecords.get(write.request);
    const index = pendingRecord ? history.records.lastIndexOf(pendingRecord) : -1;
    if (index >= 0) {
      const records = history.records.slice();
      records[index] = completeWriteRecord(records[index], write);
      this.unsavedHistories.set(id, { ...history, records });
      this.scheduleSave();
    }
  }

  /**
   * Profiles of different sites often share a slave ID. Those monitored on this connection are known
   * to be on this bus; without one, any profile that has its serial settings may be.
   */
  private findSlaveProfiles(slaveId: number): Profile[] {
    const { connection, savedData } = this.services;
    const selectProfiles = (isOnBus: (profile: Profile) => boolean): Profile[] =>
      savedData.profiles.getState().filter((item) => isOnBus(item) && hasSlave(item, slaveId));
    const monitoredProfiles = selectProfiles(({ id }) => this.monitoredIds.has(id));
    return monitoredProfiles.length > 0
      ? monitoredProfiles
      : selectProfiles((profile) => matchesConnection(profile, connection.getState()));
  }

  private scheduleSave(): void {
    const { clock, lifecycle } = this.services;
    const delayMs = this.savedAtMs + SAVE_INTERVAL_MS - clock.getMonotonicMs();
    // Timers may not run in the background.
    if (delayMs <= 0 || !lifecycle.isInForeground()) {
      this.saveHistories();
    } else {
      this.cancelSave ??= clock.setTimer(() => this.saveHistories(), delayMs);
    }
  }

  private saveHistories(): void {
    this.cancelSave?.();
    this.cancelSave = null;
    if (this.unsavedHistories.size === 0) {
      return;
    }
    const { clock, savedData } = this.services;
    const histories = [...savedData.writeHistories.getState(), ...this.unsavedHistories.values()];
    const historiesById = new Map(histories.map((history) => [history.id, history]));
    this.unsavedHistories.clear();
    this.savedAtMs = clock.getMonotonicMs();
    savedData.writeHistories.setState([...historiesById.values()]);
  }
}
