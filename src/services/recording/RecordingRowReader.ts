import { latin1toString } from '@exodus/bytes/single-byte.js';
import { parse } from 'papaparse';

import type { TimeSpan } from '../../models/recording/recordingSummary';
import { unescapeSpreadsheetText } from '../../models/text/spreadsheetText';
import type { FileInfo } from '../../platform/FileStore';
import type { Platform } from '../../platform/Platform';
import { yieldToEventLoop } from '../timers';
import { findLineStart, inspectTail, LINE_FEED, readRowTime } from './csvFile';

/** Each chunk costs a display frame of waiting, and blocks the screen while it is parsed. */
const CHUNK_BYTES = 2_000_000;
const CSV_OPTIONS = { delimiter: ',', newline: '\r\n' } as const;
const QUOTED_TEXT_PATTERN = /"[^"]*"/g;

export interface ReadControl {
  /** The read resolves early, with a partial result. */
  signal?: AbortSignal;
  /** progress runs from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Reads a recording's CSV in constant memory. It ignores what was appended after file.sizeBytes. */
export class RecordingRowReader {
  constructor(
    private readonly platform: Pick<Platform, 'clock' | 'recordingFiles'>,
    private readonly file: FileInfo,
  ) {}

  /** titles omits the time column. The times are null if there are no rows. */
  async readTitlesAndTimes(): Promise<{
    titles: string[];
    firstRowMs: number | null;
    lastRowMs: number | null;
  }> {
    const { recordingFiles } = this.platform;
    const { name } = this.file;
    const bytes = await recordingFiles.readBytes(name, 0, CHUNK_BYTES);
    const header = bytes.subarray(0, bytes.indexOf(LINE_FEED) + 1);
    const [cells = []] = parse<string[]>(new TextDecoder().decode(header), CSV_OPTIONS).data;
    if (cells.length < 2) {
      throw new Error(`recording ${name} must have a header with a column after the time`);
    }
    return {
      titles: cells.slice(1).map(unescapeSpreadsheetText),
      firstRowMs: await readRowTime(recordingFiles, name, header.length),
      lastRowMs: (await inspectTail(recordingFiles, this.file)).lastRowMs,
    };
  }

  /**
   * Passes each complete row of span to onRow. Only times, numbers and empty cells are exact. For
   * speed on the phone, text is decoded as Latin-1, and quoted text is replaced by a placeholder.
   */
  async readRows(
    { startMs, endMs }: TimeSpan,
    { signal, onProgress }: ReadControl,
    onRow: (timeMs: number, cells: string[]) => void,
  ): Promise<void> {
    const { clock, recordingFiles } = this.platform;
    const startOffset = await this.findRowOffset(startMs);
    const endOffset = await this.findRowOffset(endMs + 1);
    let partialRow = '';
    for (let offset = startOffset; offset < endOffset && !signal?.aborted; offset += CHUNK_BYTES) {
      if (offset > startOffset) {
        onProgress?.((offset - startOffset) / (endOffset - startOffset));
        await yieldToEventLoop(clock);
      }
      const length = Math.min(CHUNK_BYTES, endOffset - offset);
      const text =
        partialRow + latin1toString(await recordingFiles.readBytes(this.file.name, offset, length));
      const rows = text.split(CSV_OPTIONS.newline);
      partialRow = rows.pop() ?? '';
      for (const row of rows) {
        const timeMs = Date.parse(row.slice(0, row.indexOf(',')));
        if (timeMs >= startMs && timeMs <= endMs) {
          onRow(timeMs, row.replace(QUOTED_TEXT_PATTERN, 'text').split(','));
        }
      }
    }
  }

  /** A binary search for the first row at or after timeMs. Resolves to the file's size if there is none. */
  private async findRowOffset(timeMs: number): Promise<number> {
    const { recordingFiles } = this.platform;
    const { name, sizeBytes } = this.file;
    let low = 0;
    let high = sizeBytes;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const rowOffset = await findLineStart(recordingFiles, name, middle);
      // A line without a time is the header, or a truncated last row.
      const rowMs =
        (await readRowTime(recordingFiles, name, rowOffset)) ??
        (rowOffset === 0 ? -Infinity : Infinity);
      if (rowMs < timeMs) {
        low = middle + 1;
      } else {
        high = rowOffset;
      }
    }
    return high;
  }
}
