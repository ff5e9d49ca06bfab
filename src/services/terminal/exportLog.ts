import { formatBusConfig } from '../../models/schema/serialConfig';
import type { LogEntry } from '../../models/terminal/logEntry';
import { formatEntryText } from '../../models/terminal/logText';
import type { AddressNotation } from '../../models/text/address';
import { createFileName } from '../../models/text/fileName';
import { splitIntoChunks } from '../../models/text/splitIntoChunks';
import { formatDateTime } from '../../models/text/timeText';
import type { Platform } from '../../platform/Platform';
import type { ConnectionState } from '../connection/connectionState';
import { yieldToEventLoop } from '../timers';

const BATCH_LINE_COUNT = 1000;

function formatHeader(
  { transport, name, config, framing }: ConnectionState,
  epochMs: number,
): string {
  const lines = [
    'Twinlead terminal log',
    `Exported: ${formatDateTime(epochMs)}`,
    `Device: ${transport === null ? 'none' : `${name} (${transport.toUpperCase()})`}`,
    transport === 'usb' && `Serial settings: ${formatBusConfig({ ...config, framing })}`,
  ];
  return `${lines.filter(Boolean).join('\n')}\n\n`;
}

function formatLines(entries: readonly LogEntry[], notation: AddressNotation): string {
  // Formatting a date costs more than the rest of a line, so it is done once per second of log.
  let epochSeconds = NaN;
  let dateTime = '';
  const lines = entries.map((entry) => {
    if (Math.floor(entry.ts / 1000) !== epochSeconds) {
      epochSeconds = Math.floor(entry.ts / 1000);
      dateTime = formatDateTime(entry.ts);
    }
    const milliseconds = String(entry.ts % 1000).padStart(3, '0');
    return `${dateTime}.${milliseconds} ${formatEntryText(entry, 'both', notation)}\n`;
  });
  return lines.join('');
}

/**
 * Writes entries to a text file in the cache directory and returns its URI. It yields between
 * batches, so that reception and the screen go on during a long export.
 */
export async function exportLog(
  { clock, cacheFiles }: Pick<Platform, 'clock' | 'cacheFiles'>,
  entries: readonly LogEntry[],
  connection: ConnectionState,
  notation: AddressNotation,
): Promise<string> {
  const epochMs = clock.getEpochMs();
  const fileName = createFileName('Twinlead log', epochMs, 'txt');
  await cacheFiles.writeText(fileName, formatHeader(connection, epochMs));
  for (const [index, batch] of splitIntoChunks(entries, BATCH_LINE_COUNT).entries()) {
    if (index > 0) {
      await yieldToEventLoop(clock);
    }
    await cacheFiles.appendText(fileName, formatLines(batch, notation));
  }
  return cacheFiles.getFileUri(fileName);
}
