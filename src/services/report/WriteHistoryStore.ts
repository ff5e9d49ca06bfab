import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import { mayChangeSlave, type ModifyingRequest } from '../../modbus/pdu/request';
import { wasTransmitted, type ModbusResult } from '../../modbus/pdu/result';
import { upsertById } from '../../models/lists/itemLists';
import type { RegisterWrite, WriteOrigin } from '../../models/monitor/registerWrite';
import { appendRecord, mergeRecord } from '../../models/report/writeHistory';
import {
  completeWriteRecord,
  createWriteRecord,
  labelWriteRecord,
} from '../../models/report/writeRecord';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import {
  UNASSIGNED_HISTORY_ID,
  type WriteHistory,
  type WriteRecord,
} from '../../models/schema/writeHistory';
import { trackWriteTimes } from '../bus/trackWriteTimes';
import type { MonitorServices } from '../BusServices';
import type { ReadingFeed } from '../readings/ReadingFeed';
import { createItemsSetter, subscribeToDeletions } from '../storage/savedDataStores';
import { DeferredCall } from '../timers';
import type { RegisterWriter } from '../writes/RegisterWriter';

/** Repeat and a snapshot write many times a second, so the writes of this interval share a save. */
const SAVE_INTERVAL_MS = 2000;

function getAddressedIds(profile: Profile): Set<number> {
  return new Set([BROADCAST_SLAVE_ID, ...listSlaveIds(profile)]);
}

/**
 * Keeps the writes to each profile's slaves until the user clears them. It takes them from the
 * request queue, so no tool has to report its own. Profiles of different sites often share a slave
 * ID, so a request that names no profile is unassigned unless its slave is being polled.
 */
export class WriteHistoryStore {
  /** By profile ID. They are newer than those in savedData. */
  private readonly unsavedHistories = new Map<string, WriteHistory>();
  /** By writeId, the records that wait for the read-back of their register. */
  private readonly pendingRecords = new Map<number, WriteRecord>();
  private savedAtMs = -Infinity;
  private readonly deferredSave: DeferredCall;
  private readonly setSavedHistories: (histories: WriteHistory[]) => void;
  private readonly getWriteTimeMs: (request: ModifyingRequest) => number;

  constructor(
    private readonly services: MonitorServices,
    private readonly feed: ReadingFeed,
    writer: RegisterWriter,
  ) {
    const { clock, lifecycle, requestQueue, savedData } = services;
    this.deferredSave = new DeferredCall(clock, () => this.saveHistories());
    this.setSavedHistories = createItemsSetter(savedData.writeHistories, (...histories) =>
      this.mergeLoadedHistories(...histories),
    );
    this.getWriteTimeMs = trackWriteTimes(requestQueue, () => clock.getEpochMs());
    requestQueue.on('result', (request, result, origin) => {
      if (mayChangeSlave(request) && wasTransmitted(result)) {
        this.addWrite(request, result, origin);
      }
    });
    writer.on('write', (origin, write) => this.completeWrite(origin, write));
    lifecycle.on('background', () => this.saveHistories());
    subscribeToDeletions(savedData.profiles, (id) => this.clearHistory(id));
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
    this.setSavedHistories(writeHistories.getState().filter(({ id }) => id !== profileId));
  }

  /** Returns the unassigned writes that may belong to profile, oldest first. */
  listUnassignedRecords(profile: Profile): WriteRecord[] {
    const slaveIds = getAddressedIds(profile);
    return this.getHistory(UNASSIGNED_HISTORY_ID).records.filter(
      ({ slaveId, excludedProfileIds }) =>
        slaveIds.has(slaveId) && !excludedProfileIds.includes(profile.id),
    );
  }

  /**
   * isIncludedByTs has the user's answer for unassigned records, by their ts. An included record moves
   * to the history of profile, and an excluded one stays for the other profiles.
   */
  assignRecords(profile: Profile, isIncludedByTs: ReadonlyMap<number, boolean>): void {
    const unassignedHistory = this.getHistory(UNASSIGNED_HISTORY_ID);
    const remainingRecords: WriteRecord[] = [];
    let history = this.getHistory(profile.id);
    for (const record of unassignedHistory.records) {
      const isIncluded = isIncludedByTs.get(record.ts);
      if (isIncluded === undefined) {
        remainingRecords.push(record);
      } else if (isIncluded) {
        history = appendRecord(history, labelWriteRecord(profile, record));
      } else {
        const excludedProfileIds = [...record.excludedProfileIds, profile.id];
        remainingRecords.push({ ...record, excludedProfileIds });
      }
    }
    const records = [...history.records].sort((first, second) => first.lastTs - second.lastTs);
    this.setHistory({ ...history, records });
    this.setHistory({ ...unassignedHistory, records: remainingRecords });
    this.saveHistories();
  }

  private setHistory(history: WriteHistory): void {
    this.unsavedHistories.set(history.id, history);
  }

  /** Appends the writes that were recorded while the file of their history could not be read. */
  private mergeLoadedHistories(
    loadedHistories: WriteHistory[],
    previousHistories: WriteHistory[],
  ): void {
    for (const loaded of loadedHistories) {
      const newer =
        this.unsavedHistories.get(loaded.id) ??
        previousHistories.find(({ id }) => id === loaded.id);
      if (newer) {
        const droppedCount = loaded.droppedCount + newer.droppedCount;
        this.setHistory(newer.records.reduce(appendRecord, { ...loaded, droppedCount }));
      }
    }
    this.saveHistories();
  }

  private addWrite(request: ModifyingRequest, result: ModbusResult, origin?: WriteOrigin): void {
    const { savedData } = this.services;
    const record = createWriteRecord(request, result, this.getWriteTimeMs(request));
    if (origin === undefined) {
      const profile = this.findActiveProfile(request.slaveId);
      const history = this.getHistory(profile?.id ?? UNASSIGNED_HISTORY_ID);
      this.setHistory(mergeRecord(history, profile ? labelWriteRecord(profile, record) : record));
    } else if (savedData.profiles.getState().some(({ id }) => id === origin.profile.id)) {
      const labelledRecord = labelWriteRecord(origin.profile, record);
      this.pendingRecords.set(origin.writeId, labelledRecord);
      this.setHistory(appendRecord(this.getHistory(origin.profile.id), labelledRecord));
    }
    this.scheduleSave();
  }

  private completeWrite({ writeId, profile }: WriteOrigin, write: RegisterWrite): void {
    const history = this.getHistory(profile.id);
    const pendingRecord = this.pendingRecords.get(writeId);
    this.pendingRecords.delete(writeId);
    const index = pendingRecord ? history.records.lastIndexOf(pendingRecord) : -1;
    if (index >= 0) {
      const records = history.records.slice();
      records[index] = completeWriteRecord(records[index], write);
      this.setHistory({ ...history, records });
      this.scheduleSave();
    }
  }

  private findActiveProfile(slaveId: number): Profile | null {
    const profile = this.feed.getActiveId() === null ? null : this.feed.getProfile();
    return profile && getAddressedIds(profile).has(slaveId) ? profile : null;
  }

  private scheduleSave(): void {
    const { clock, lifecycle } = this.services;
    const delayMs = this.savedAtMs + SAVE_INTERVAL_MS - clock.getMonotonicMs();
    // Timers may not run in the background.
    if (delayMs <= 0 || !lifecycle.isInForeground()) {
      this.saveHistories();
    } else {
      this.deferredSave.schedule(delayMs);
    }
  }

  private saveHistories(): void {
    this.deferredSave.cancel();
    if (this.unsavedHistories.size === 0) {
      return;
    }
    const { clock, savedData } = this.services;
    const histories = [...this.unsavedHistories.values()].reduce(
      upsertById,
      savedData.writeHistories.getState(),
    );
    this.unsavedHistories.clear();
    this.savedAtMs = clock.getMonotonicMs();
    this.setSavedHistories(histories);
  }
}
