import { parseISO } from 'date-fns/parseISO';

import type { FileInfo, FileStore } from '../../platform/FileStore';
import type { Platform } from '../../platform/Platform';
import { yieldToEventLoop } from '../timers';

export const LINE_FEED = 0x0a;
const SEARCH_CHUNK_BYTES = 8192;
/** More than the longest row: 2,000 texts of 250 characters. */
const COPY_CHUNK_BYTES = 4_000_000;
const TIME_CELL_BYTES = '2027-01-07T14:25:01.000+01:00'.length;

/** Returns the offset after the last line feed before endOffset, or 0 if there is none. */
export async function findLineStart(
  files: FileStore,
  name: string,
  endOffset: number,
): Promise<number> {
  for (let end = endOffset; end > 0; end -= SEARCH_CHUNK_BYTES) {
    const start = Math.max(0, end - SEARCH_CHUNK_BYTES);
    const index = (await files.readBytes(name, start, end - start)).lastIndexOf(LINE_FEED);
    if (index !== -1) {
      return start + index + 1;
    }
  }
  return 0;
}

/** Resolves to null if the line at rowOffset does not start with a whole time. */
export async function readRowTime(
  files: FileStore,
  name: string,
  rowOffset: number,
): Promise<number | null> {
  const timeBytes = await files.readBytes(name, rowOffset, TIME_CELL_BYTES);
  const epochMs = parseISO(new TextDecoder().decode(timeBytes)).getTime();
  return timeBytes.length < TIME_CELL_BYTES || Number.isNaN(epochMs) ? null : epochMs;
}

/** Reads only the end of a recording. lastRowMs is the time of its last complete row, or null. */
export async function inspectTail(
  files: FileStore,
  { name, sizeBytes }: FileInfo,
): Promise<{ hasPartialRow: boolean; lastRowMs: number | null }> {
  const completeBytes = await findLineStart(files, name, sizeBytes);
  const rowOffset = await findLineStart(files, name, completeBytes - 1);
  return {
    hasPartialRow: completeBytes < sizeBytes,
    lastRowMs: await readRowTime(files, name, rowOffset),
  };
}

/** Copies the complete rows of a recording to the cache directory, and yields between chunks. */
export async function copyCompleteRows(
  { clock, recordingFiles, cacheFiles }: Pick<Platform, 'clock' | 'recordingFiles' | 'cacheFiles'>,
  name: string,
): Promise<void> {
  await cacheFiles.writeText(name, '');
  let offset = 0;
  while (true) {
    const chunk = await recordingFiles.readBytes(name, offset, COPY_CHUNK_BYTES);
    const rows = chunk.slice(0, chunk.lastIndexOf(LINE_FEED) + 1);
    await cacheFiles.appendBytes(name, rows);
    if (chunk.length < COPY_CHUNK_BYTES || rows.length === 0) {
      return;
    }
    offset += rows.length;
    await yieldToEventLoop(clock);
  }
}
