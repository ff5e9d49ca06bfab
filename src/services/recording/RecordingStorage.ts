import { z } from 'zod';

import { FORMAT_VERSION, hasNewerVersion } from '../../models/schema/formatVersion';
import { parseJsonObject, type JsonObject } from '../../models/schema/json';
import { createFileName } from '../../models/text/fileName';
import { EventEmitter } from '../../platform/EventSource';
import type { FileInfo } from '../../platform/FileStore';
import type { Platform } from '../../platform/Platform';
import { copyCompleteRows, inspectTail } from './csvFile';
import { getEventFileNames } from './eventFile';

/** createFileName includes the time to the second. */
const FILE_NAME_RESOLUTION_MS = 1000;

const metadataSchema = z.object({
  profileName: z.string(),
  startedAt: z.number(),
  /** One for each column after the time. Format 1 and captures have none. */
  columns: z.array(z.object({ registerId: z.string(), slaveId: z.number() })).optional(),
});
type RecordingMetadata = z.infer<typeof metadataSchema>;

/** A profile's readings, or a capture of the Terminal's log. Each line of either starts with its time. */
type RecordingKind = 'readings' | 'capture';

export const RECORDING_FILE_TYPES: Record<RecordingKind, { extension: string; mimeType: string }> =
  {
    readings: { extension: 'csv', mimeType: 'text/csv' },
    capture: { extension: 'txt', mimeType: 'text/plain' },
  };

export interface Recording extends FileInfo, Pick<RecordingMetadata, 'columns'> {
  kind: RecordingKind;
  /** A capture is named after its device. */
  profileName: string;
  /** Both are null if the metadata file is unreadable or isFromNewerVersion. */
  startedAt: number | null;
  durationMs: number | null;
  /** The recorder is still appending to it. */
  isOpen: boolean;
  /** A crash or a full disk cut its last row short. */
  hasPartialRow: boolean;
  /** Its format is unknown, so it is not interpreted, and is shared as it is. */
  isFromNewerVersion: boolean;
}

function hasKind({ name }: FileInfo, kind: RecordingKind): boolean {
  return name.endsWith(`.${RECORDING_FILE_TYPES[kind].extension}`);
}

/** This empty file exists while a recording is open, so one that is left over shows a crash. */
function getOpenMarkerName(name: string): string {
  return `${name}.open`;
}

function getMetadataName(name: string): string {
  return `${name}.json`;
}

/** Each recording is a file of lines, and a JSON file with its metadata that is written once. */
export class RecordingStorage extends EventEmitter<{ change(): void }> {
  private readonly openNames = new Set<string>();
  /** By name; an entry is valid while the file keeps its size. */
  private readonly cachedRecordings = new Map<string, Omit<Recording, 'isOpen'>>();

  constructor(
    private readonly platform: Pick<Platform, 'clock' | 'recordingFiles' | 'cacheFiles'>,
  ) {
    super();
  }

  /** Returns the name of the new file, which is open until closeRecording. */
  async createRecording(
    metadata: RecordingMetadata,
    header: string,
    kind: RecordingKind = 'readings',
  ): Promise<string> {
    const { recordingFiles } = this.platform;
    const name = await this.findUnusedName(metadata, kind);
    this.openNames.add(name);
    try {
      const json = JSON.stringify({ version: FORMAT_VERSION, ...metadata });
      await recordingFiles.writeText(getMetadataName(name), json);
      await recordingFiles.writeText(getOpenMarkerName(name), '');
      await this.appendRows(name, header);
    } catch (error) {
      this.closeRecording(name);
      await this.deleteRecording(name);
      throw error;
    }
    return name;
  }

  async appendRows(name: string, text: string): Promise<void> {
    await this.platform.recordingFiles.appendText(name, text);
    this.events.emit('change');
  }

  closeRecording(name: string): void {
    this.openNames.delete(name);
    // If this fails, the next start reports the recording as interrupted and tries again.
    this.platform.recordingFiles.deleteFile(getOpenMarkerName(name)).catch(() => undefined);
    this.events.emit('change');
  }

  /** Newest first. */
  async listRecordings(): Promise<Recording[]> {
    const files = await this.platform.recordingFiles.listFiles();
    const recordings: Recording[] = [];
    for (const file of files.filter(
      (info) => hasKind(info, 'readings') || hasKind(info, 'capture'),
    )) {
      const cached = this.cachedRecordings.get(file.name);
      const recording =
        cached?.sizeBytes === file.sizeBytes ? cached : await this.inspectFile(file);
      this.cachedRecordings.set(file.name, recording);
      recordings.push({ ...recording, isOpen: this.openNames.has(file.name) });
    }
    return recordings.sort((first, second) => (second.startedAt ?? 0) - (first.startedAt ?? 0));
  }

  /** Returns the recordings that an earlier process left open, until closeRecording is called for them. */
  async listInterruptedRecordings(): Promise<Recording[]> {
    const files = await this.platform.recordingFiles.listFiles();
    const names = new Set(files.map(({ name }) => name));
    return Promise.all(
      files
        .filter(({ name }) => names.has(getOpenMarkerName(name)) && !this.openNames.has(name))
        .map(async (file) => ({ ...(await this.inspectFile(file)), isOpen: false })),
    );
  }

  /** Returns the URI of a file that ends with a complete row and will not change. */
  async prepareSharedFile({ name, isOpen, hasPartialRow }: Recording): Promise<string> {
    if (!isOpen && !hasPartialRow) {
      return this.platform.recordingFiles.getFileUri(name);
    }
    try {
      await copyCompleteRows(this.platform, name);
    } catch (error) {
      // A copy that has filled the disk would end the recording in progress at its next row.
      await this.platform.cacheFiles.deleteFile(name);
      throw error;
    }
    return this.platform.cacheFiles.getFileUri(name);
  }

  async deleteRecording(name: string): Promise<void> {
    if (this.openNames.has(name)) {
      throw new Error(`recording ${name} must be closed before it is deleted`);
    }
    const { recordingFiles, cacheFiles } = this.platform;
    const sidecarNames = [
      getMetadataName(name),
      getOpenMarkerName(name),
      ...getEventFileNames(name),
    ];
    for (const fileName of [name, ...sidecarNames]) {
      await recordingFiles.deleteFile(fileName);
    }
    await cacheFiles.deleteFile(name);
    this.cachedRecordings.delete(name);
    this.events.emit('change');
  }

  private async findUnusedName(
    { profileName, startedAt }: RecordingMetadata,
    kind: RecordingKind,
  ): Promise<string> {
    for (let epochMs = startedAt; ; epochMs += FILE_NAME_RESOLUTION_MS) {
      const name = createFileName(profileName, epochMs, RECORDING_FILE_TYPES[kind].extension);
      if (!(await this.platform.recordingFiles.hasFile(name)) && !this.openNames.has(name)) {
        return name;
      }
    }
  }

  /** Resolves to an empty object if the metadata file is missing or unreadable. */
  private async readMetadataFile(name: string): Promise<JsonObject> {
    const text = await this.platform.recordingFiles.readText(getMetadataName(name)).catch(() => '');
    return parseJsonObject(text).value ?? {};
  }

  private async inspectFile(file: FileInfo): Promise<Omit<Recording, 'isOpen'>> {
    const metadataFile = await this.readMetadataFile(file.name);
    const recording: Omit<Recording, 'isOpen'> = {
      ...file,
      kind: hasKind(file, 'capture') ? 'capture' : 'readings',
      profileName: file.name,
      startedAt: null,
      durationMs: null,
      hasPartialRow: false,
      isFromNewerVersion: hasNewerVersion(metadataFile),
    };
    if (recording.isFromNewerVersion) {
      return recording;
    }
    const { hasPartialRow, lastRowMs } = await inspectTail(this.platform.recordingFiles, file);
    const { data: metadata } = metadataSchema.safeParse(metadataFile);
    if (metadata === undefined) {
      return { ...recording, hasPartialRow };
    }
    const durationMs = Math.max(0, (lastRowMs ?? metadata.startedAt) - metadata.startedAt);
    return { ...recording, ...metadata, hasPartialRow, durationMs };
  }
}
