import type { AddressNotation } from '../text/address';
import { formatIsoTime } from '../text/timeText';
import { decodeUtf8ByteString, isWholeText } from './byteString';
import { DIRECTION_LABELS, type LogEntry } from './logEntry';
import { formatEntryText } from './logText';

/** Returns a line of a capture file. Text stays as it was on the wire, and other data becomes hex. */
export function formatCaptureLine(entry: LogEntry, notation: AddressNotation): string {
  const { ts, dir, bytes } = entry;
  if (!isWholeText(bytes)) {
    return `${formatIsoTime(ts)} ${formatEntryText(entry, 'hex', notation)}\n`;
  }
  const lineFeed = bytes.endsWith('\n') ? '' : '\n';
  return `${formatIsoTime(ts)} ${DIRECTION_LABELS[dir]} ${decodeUtf8ByteString(bytes)}${lineFeed}`;
}
