import { z } from 'zod';

import { EventList, type EventChange } from '../../models/events/EventList';
import { monitorEventSchema, type MonitorEvent } from '../../models/events/monitorEvent';
import { FORMAT_VERSION } from '../../models/schema/formatVersion';
import { parseJsonObject } from '../../models/schema/json';
import type { Clock } from '../../platform/Clock';
import type { FileStore } from '../../platform/FileStore';
import { DeferredCall } from '../timers';

const MIN_SAVE_DELAY_MS = 1000;
/** Each save writes the whole list, so a long list waits longer: 30 s when it is full. */
const SAVE_DELAY_PER_EVENT_MS = 60;

const eventFileSchema = z.object({
  isClosed: z.boolean(),
  events: z.array(monitorEventSchema),
  /** The slaves of the columns whose cyclic reads have shown neither an answer nor an outage. */
  unreadSlaveIds: z.array(z.number()).default([]),
});
type EventFile = z.infer<typeof eventFileSchema>;

/** A save writes the copy and renames it, so a crash or a full disk leaves one of the two files whole. */
export function getEventFileNames(recordingName: string): [name: string, copyName: string] {
  return [`${recordingName}.events.json`, `${recordingName}.events.tmp`];
}

/** Resolves to null if the recording has no readable event file. */
export async function readEventFile(
  files: FileStore,
  recordingName: string,
): Promise<EventFile | null> {
  const [name, copyName] = getEventFileNames(recordingName);
  // A save in progress can rename the copy between the first two reads.
  for (const fileName of [name, copyName, name]) {
    const text = await files.readText(fileName).catch(() => '');
    const { data } = eventFileSchema.safeParse(parseJsonObject(text).value);
    if (data) {
      return data;
    }
  }
  return null;
}

/** Keeps the events of one recording, and saves them shortly after each change. */
export class EventFileWriter {
  private readonly eventList: EventList;
  private saveDelayMs = MIN_SAVE_DELAY_MS;
  private readonly deferredSave: DeferredCall;
  private pendingSave = Promise.resolve();

  /** applyProvisionalChanges gets a copy of the list for each save before closeFile. */
  constructor(
    clock: Clock,
    private readonly files: FileStore,
    private readonly recordingName: Promise<string>,
    startMs: number,
    private readonly unreadSlaveIds = new Set<number>(),
    private readonly applyProvisionalChanges?: (eventList: EventList) => void,
  ) {
    this.eventList = new EventList(startMs);
    this.deferredSave = new DeferredCall(clock, () => this.saveEvents());
    this.saveEvents();
  }

  applyChange(change: EventChange, nowMs: number): void {
    this.eventList.applyChange(change, nowMs);
    this.scheduleSave();
  }

  markSlaveRead(slaveId: number): void {
    if (this.unreadSlaveIds.delete(slaveId)) {
      this.scheduleSave();
    }
  }

  saveEvents(): void {
    const savedList = this.eventList.createCopy();
    this.applyProvisionalChanges?.(savedList);
    const events = savedList.getEvents();
    this.saveDelayMs = Math.max(MIN_SAVE_DELAY_MS, events.length * SAVE_DELAY_PER_EVENT_MS);
    void this.queueSave(events, false);
  }

  closeFile(): Promise<void> {
    return this.queueSave(this.eventList.getEvents(), true);
  }

  scheduleSave(): void {
    this.deferredSave.schedule(this.saveDelayMs);
  }

  /** A failure is left to the next save to repair. If the disk is full, the rows report it. */
  private queueSave(events: MonitorEvent[], isClosed: boolean): Promise<void> {
    const content = { isClosed, events, unreadSlaveIds: [...this.unreadSlaveIds] };
    this.deferredSave.cancel();
    this.pendingSave = this.pendingSave.then(() => this.writeFile(content)).catch(() => undefined);
    return this.pendingSave;
  }

  private async writeFile(content: EventFile): Promise<void> {
    const [name, copyName] = getEventFileNames(await this.recordingName);
    const text = JSON.stringify({ version: FORMAT_VERSION, ...content });
    await this.files.writeText(copyName, text);
    await this.files.deleteFile(name);
    await this.files.renameFile(copyName, name);
  }
}
