import { latin1fromString } from '@exodus/bytes/single-byte.js';

import { splitIntoChunks } from '../../models/lists/itemLists';
import type { LogEntry } from '../../models/terminal/logEntry';
import { formatEntryText } from '../../models/terminal/logText';
import type { AddressNotation } from '../../models/text/address';
import { createFileName } from '../../models/text/fileName';
import { createTimestampFormatter, formatDateTime } from '../../models/text/timeText';
import type { Clock } from '../../platform/Clock';
import type { Platform } from '../../platform/Platform';
import { yieldToEventLoop } from '../timers';

const BATCH_LINE_COUNT = 1000;

const formatLineTime = createTimestampFormatter('yyyy-MM-dd HH:mm:ss.SSS');

/** Names each device that entries came from, with the serial settings that it was used at. */
function formatDevices(entries: readonly LogEntry[]): string {
  const settingsByDevice = new Map<string, Set<string>>();
  for (const link of new Set(entries.map((entry) => entry.link))) {
    if (link) {
      const settings = settingsByDevice.get(link.device) ?? new Set();
      settingsByDevice.set(link.device, settings.add(link.serialSettings));
    }
  }
  const lines = [...settingsByDevice].map(([device, settings]) => {
    const settingsText = [...settings].join(', ');
    return `Device: ${device}${settingsText && `\nSerial settings: ${settingsText}`}`;
  });
  return lines.join('\n') || 'Device: none';
}

/** Yields between batches, so that reception and rendering continue during a long export. */
async function writeBatches(
  clock: Clock,
  entries: readonly LogEntry[],
  writeBatch: (batch: LogEntry[]) => Promise<void>,
): Promise<void> {
  for (const [index, batch] of splitIntoChunks(entries, BATCH_LINE_COUNT).entries()) {
    if (index > 0) {
      await yieldToEventLoop(clock);
    }
    await writeBatch(batch);
  }
}

/** Writes entries with their times, hex and text to the cache directory, and returns the file's URI. */
export async function exportLog(
  { clock, cacheFiles }: Pick<Platform, 'clock' | 'cacheFiles'>,
  entries: readonly LogEntry[],
  notation: AddressNotation,
): Promise<string> {
  const epochMs = clock.getEpochMs();
  const fileName = createFileName('Twinlead log', epochMs, 'txt');
  await cacheFiles.writeText(
    fileName,
    `Twinlead terminal log\nExported: ${formatDateTime(epochMs)}\n${formatDevices(entries)}\n\n`,
  );
  const formatLine = (entry: LogEntry): string =>
    `${formatLineTime(entry.ts)} ${formatEntryText(entry, 'both', notation)}\n`;
  await writeBatches(clock, entries, (batch) =>
    cacheFiles.appendText(fileName, batch.map(formatLine).join('')),
  );
  return cacheFiles.getFileUri(fileName);
}

/** Returns the entries that exportReceivedText takes. */
export function selectReceivedEntries(entries: readonly LogEntry[]): LogEntry[] {
  return entries.filter(({ dir, isGap }) => dir === 'rx' || isGap);
}

/** Like exportLog, but writes only the bytes, unchanged, and a note where some are missing. */
export async function exportReceivedText(
  { clock, cacheFiles }: Pick<Platform, 'clock' | 'cacheFiles'>,
  receivedEntries: readonly LogEntry[],
): Promise<string> {
  const fileName = createFileName('Twinlead text', clock.getEpochMs(), 'txt');
  await cacheFiles.writeText(fileName, '');
  await writeBatches(clock, receivedEntries, (batch) => {
    const lines = batch.map(({ bytes, note, isGap }) => (isGap ? `\n[${note}]\n` : bytes));
    return cacheFiles.appendBytes(fileName, latin1fromString(lines.join('')));
  });
  return cacheFiles.getFileUri(fileName);
}
