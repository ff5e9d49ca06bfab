import type { AddressNotation } from '../text/address';
import { decodeUtf8ByteString, isWholeText } from './byteString';
import { createTimestampFormatter } from './createTimestampFormatter';
import { DIRECTION_LABELS, type LogEntry } from './logEntry';
import { formatEntryText } from './logText';

/** As in a CSV recording, so that the last line of either gives the duration of the file. */
const formatIsoTime = createTimestampFormatter("yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

/** Returns a line of a capture file. Text stays as it was on the wire, and other data becomes hex. */
export function formatCaptureLine(entry: LogEntry, notation: AddressNotation): string {
  const { ts, dir, bytes } = entry;
  if (!isWholeText(bytes)) {
    return `${formatIsoTime(ts)} ${formatEntryText(entry, 'hex', notation)}\n`;
  }
  const lineFeed = bytes.endsWith('\n') ? '' : '\n';
  return `${formatIsoTime(ts)} ${DIRECTION_LABELS[dir]} ${decodeUtf8ByteString(bytes)}${lineFeed}`;
}
